export const isDomError = (error: unknown, name: string): boolean =>
  error instanceof DOMException && error.name === name
