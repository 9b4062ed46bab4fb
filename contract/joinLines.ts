/** Leaves out the lines that are absent or empty. */
export const joinLines = (...lines: (string | undefined)[]): string => lines.filter(Boolean).join('\n')
