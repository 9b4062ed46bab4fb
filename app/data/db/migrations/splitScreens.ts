import { upgradeScreen, type FilledScreen } from '@va/contract/screen/upgrade'
import type { SqlConnection } from '../../../ports'

type Query = SqlConnection['query']

/** Moves the screens of turns and saved screens to one table, each as a spec, its results and its state. */
export const splitScreens = [
  'CREATE TABLE screens (id TEXT PRIMARY KEY, state TEXT NOT NULL, results TEXT NOT NULL, spec TEXT) STRICT',
  ...moveScreens('turns', 'created_at, filling'),
  ...moveScreens('saved_screens', "saved_at, '[]'"),
  'ALTER TABLE turns DROP COLUMN filling',
  upgradeOpenings,
]

function moveScreens(table: string, timeAndFilling: string): (string | ((query: Query) => Promise<void>))[] {
  async function upgrade(query: Query): Promise<void> {
    // Most screens have no state and nothing filled in, and those never leave SQLite.
    const page = `SELECT id, ${timeAndFilling}, view_state, screen FROM ${table}
      WHERE id > ? AND screen NOTNULL AND (view_state <> '{}' OR instr(screen, '"origin":')) ORDER BY id LIMIT 100`
    for (let rows = await query(page, ['']); rows.length > 0; rows = await query(page, [String(rows.at(-1)?.[0])])) {
      const upgraded = rows.map(([id, at, ...columns]) => {
        const [filling, viewState, screen] = columns.map((json) => JSON.parse(String(json)))
        return { id, ...upgradeScreen({ screen, viewState, filling }, String(at)) }
      })
      await query(
        `UPDATE screens SET spec = value -> 'screen', results = value -> 'results', state = value -> 'viewState'
          FROM json_each(?) WHERE screens.id = value ->> 'id'`,
        [JSON.stringify(upgraded)],
      )
    }
  }

  return [
    `INSERT INTO screens SELECT id, view_state, '{}', screen FROM ${table}`,
    upgrade,
    `ALTER TABLE ${table} DROP COLUMN screen`,
    `ALTER TABLE ${table} DROP COLUMN view_state`,
    `CREATE TRIGGER ${table}_removed AFTER DELETE ON ${table} BEGIN DELETE FROM screens WHERE id = old.id; END`,
  ]
}

/** The saved screen that began a thread is only ever read by the model, so its spec is all that stays. */
async function upgradeOpenings(query: Query): Promise<void> {
  for (const [id, at, json] of await query('SELECT id, created_at, opening FROM threads WHERE opening NOTNULL')) {
    const opening: FilledScreen = JSON.parse(String(json))
    const { screen } = upgradeScreen(opening, String(at))
    await query('UPDATE threads SET opening = ? WHERE id = ?', [JSON.stringify({ ...opening, screen }), String(id)])
  }
}
