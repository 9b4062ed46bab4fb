const wholeNumbers = new Intl.NumberFormat('en-US')

/** `5,000`, or `5,000 entries` when given the words for one and for many. */
export function formatCount(count: number, one?: string, many = `${one}s`): string {
  const figure = wholeNumbers.format(count)
  return one ? `${figure} ${count === 1 ? one : many}` : figure
}
