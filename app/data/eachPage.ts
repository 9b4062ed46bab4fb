/** Hands over page after page, each read from where the last one ended. */
export async function eachPage<Row>(
  read: (last?: Row) => PromiseLike<Row[]>,
  take: (rows: Row[]) => unknown,
): Promise<void> {
  for (let rows = await read(); rows.length > 0; rows = await read(rows.at(-1))) await take(rows)
}
