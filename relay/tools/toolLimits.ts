export const toolLimits = {
  callsPerTurn: 20,
  queryCharacters: 400,
  placeCharacters: 200,
  codeCharacters: 32_000,
  /** What one run of code may print, its last value included. */
  outputBytes: 16 * 1024,
  searchResults: 6,
  titleCharacters: 200,
  snippetCharacters: 700,
  urlCharacters: 2000,
} as const
