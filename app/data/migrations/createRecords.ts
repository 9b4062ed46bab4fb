export const createRecords: string[] = []
