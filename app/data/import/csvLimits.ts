export const csvLimits = { megabytes: 64, rows: 250_000, columns: 100 } as const
