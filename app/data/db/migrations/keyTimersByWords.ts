import { parseScreen } from '@va/contract/screen/spec'
import { itemKeys } from '@va/contract/screen/stored'
import CRC32 from 'crc-32'
import type { SqlConnection } from '../../../ports'

type Query = SqlConnection['query']

/** A timer's key was `turn/recipe/step/seconds` with the step's place, which becomes a checksum of its words. */
export async function keyTimersByWords(query: Query): Promise<void> {
  for (const [json] of await query("SELECT value FROM preferences WHERE key = 'timers'")) {
    const { timers }: { timers: { key: string }[] } = JSON.parse(String(json))
    for (const timer of timers) timer.key = await byWords(timer.key, query)
    await query("UPDATE preferences SET value = ? WHERE key = 'timers'", [JSON.stringify({ timers })])
  }
}

async function byWords(key: string, query: Query): Promise<string> {
  const [, turn = '', id, place, seconds] = /^([^/]+)\/(.+)\/(\d+)\/(\d+)$/s.exec(key) ?? []
  // A saved copy shares its turn's timers, and may have outlived it.
  const [row] = await query(
    'SELECT spec FROM screens WHERE spec NOTNULL AND (id = ? OR id IN (SELECT id FROM saved_screens WHERE turn_id = ?))',
    [turn, turn],
  )
  const recipe = row && parseScreen(JSON.parse(String(row[0])))?.components.find((each) => each.id === id)
  const step = recipe?.type === 'recipe' ? itemKeys(recipe.props.steps)[Number(place)] : undefined
  return step ? `${turn}/${id}/${CRC32.str(step)}/${seconds}` : key
}
