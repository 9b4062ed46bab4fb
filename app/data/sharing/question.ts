import { limits } from '@va/contract/limits'
import { countCharacters } from '@va/contract/text'
import type { Draft } from '../turns/drafts'
import type { Opening, Turn } from '../turns/turn'
import type { Reads } from './reads'

/** Something to ask, in a thread or else at the start of a new one. */
export type Question = Draft & { threadId?: string; buttonReads?: Reads | null; opening?: Opening }

export const isBlank = ({ text, photo }: Draft): boolean => text.trim() === '' && !photo

export const isTooLong = ({ text }: Draft): boolean => countCharacters(text) > limits.questionCharacters

export const askedAgain = ({ question, photo, threadId, buttonReads }: Turn): Question => ({
  text: question,
  photo,
  threadId,
  buttonReads,
})
