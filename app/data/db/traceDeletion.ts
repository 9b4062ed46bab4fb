import type { SqlConnection, SqlValue } from '../../ports'

type Query = SqlConnection['query']
type Table = { name: string; key: string; columns: string[] }

/** A deletion rewrites rows of these. In the others it only removes rows, or adds a tombstone or a pin's copy. */
const rewritten = ['threads', 'pins', 'preferences']

/** Triggers or the next scrub take care of the rest. */
async function keyedTables(query: Query): Promise<Table[]> {
  const rows = await query(`SELECT list.name, json_group_array(info.name)
    FROM pragma_table_list AS list, pragma_table_info(list.name) AS info
    WHERE list.type = 'table' AND list.name <> 'versions' GROUP BY 1`)
  return rows.flatMap(([name, json]) => {
    const columns: string[] = JSON.parse(String(json))
    const key = columns.find((column) => column === 'id' || column === 'key')
    return key ? { name: String(name), key, columns } : []
  })
}

async function rowsByKey(query: Query, { name, key, columns }: Table): Promise<Map<string, string>> {
  const content = rewritten.includes(name) ? `json_array(${columns.join()}) || ''` : "''"
  const [row] = await query(`SELECT json_group_array(json_array(${key}, ${content})) FROM ${name}`)
  return new Map(JSON.parse(String(row?.[0])))
}

/** Runs a deletion on upgraded tables, and gives a way to repeat it on the tables as an older version stored them. */
export async function traceDeletion<Result>(
  query: Query,
  work: () => PromiseLike<Result>,
): Promise<{ result: Result; repeat?: () => Promise<void> }> {
  const before: [Table, Map<string, string>][] = []
  for (const table of await keyedTables(query)) before.push([table, await rowsByKey(query, table)])
  const result = await work()

  type Step = [table: string, statement: string, values: SqlValue[]]
  const [removals, additions]: [Step[], Step[]] = [[], []]
  for (const [table, was] of before) {
    const { name, key, columns } = table
    const is = await rowsByKey(query, table)
    const named = `FROM ${name} WHERE ${key} IN (SELECT value FROM json_each(?))`
    const gone = [...was.keys()].filter((each) => !is.has(each))
    if (gone.length > 0) removals.push([name, `DELETE ${named}`, [JSON.stringify(gone)]])
    const changed = [...is.keys()].filter((each) => is.get(each) !== was.get(each))
    // A REPLACE would take a thread's turns with it.
    const put = `INSERT INTO ${name} (${columns.join()}) VALUES (${columns.map(() => '?').join()})
      ON CONFLICT DO UPDATE SET ${columns.map((column) => `${column} = excluded.${column}`).join()}`
    for (const row of await query(`SELECT ${columns.join()} ${named}`, [JSON.stringify(changed)]))
      additions.push([name, put, row])
  }

  const steps = [...removals, ...additions]
  async function repeat(): Promise<void> {
    const stored = (await keyedTables(query)).map(({ name }) => name)
    for (const [table, statement, values] of steps) if (stored.includes(table)) await query(statement, values)
  }
  return { result, ...(steps.length > 0 && { repeat }) }
}
