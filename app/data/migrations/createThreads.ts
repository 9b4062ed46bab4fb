export const createThreads: string[] = []
