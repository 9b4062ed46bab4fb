import { truncate } from '@va/contract/characters'
import type { ComponentType } from '@va/contract/kit'
import { componentToText } from '@va/contract/screen'
import { fold } from '../records/words'
import type { Turn } from './turn'

/** What Home shows of an answer. */
export type Glance = { title: string; shape: ComponentType }

const longestTitle = 120
const searchedCharacters = 20_000
const supporting: ComponentType[] = ['text', 'button', 'card']

/** What is kept beside a turn, so that listing and searching never parse a screen. */
export function indexTurn({ question, screen }: Pick<Turn, 'question' | 'screen'>): {
  glance: Glance | null
  words: string
} {
  if (!screen) return { glance: null, words: fold(question) }
  const types = screen.components.map(({ type }) => type)
  const shape = types.find((type) => !supporting.includes(type)) ?? (types.includes('card') ? 'card' : 'text')
  const answer = screen.components.map(componentToText).join('\n').slice(0, searchedCharacters)
  return {
    glance: { title: truncate(screen.title, longestTitle), shape },
    words: fold([question, screen.title, answer].join('\n')),
  }
}
