import type { ComponentType } from '@va/contract/kit'
import { componentToText } from '@va/contract/screen/spec'
import { fold } from '../../format/words'
import type { Turn } from './turn'

const searchedCharacters = 20_000
const supporting: ComponentType[] = ['text', 'button', 'card']

/** What is kept beside a turn, so that listing and searching never parse a screen. */
export function indexTurn({ question, screen }: Pick<Turn, 'question' | 'screen'>): {
  shape: ComponentType | null
  words: string
} {
  const { title = '', components = [] } = screen ?? {}
  const answer = components.map(componentToText).join('\n').slice(0, searchedCharacters)
  return {
    shape: components.find(({ type }) => !supporting.includes(type))?.type ?? null,
    words: fold([question, title, answer].join('\n')),
  }
}
