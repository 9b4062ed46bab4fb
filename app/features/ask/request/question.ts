import { limits } from '@va/contract/limits'
import { countCharacters } from '@va/contract/text'
import type { Draft } from '../../../data/threads/openDrafts'
import type { Reads } from '../../../data/threads/reads'
import type { Opening, Turn } from '../../../data/threads/turn'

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
