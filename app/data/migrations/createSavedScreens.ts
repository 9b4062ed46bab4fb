export const createSavedScreens: string[] = []
