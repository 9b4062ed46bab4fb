import { type } from 'arktype'
import { plainText } from './markup/plainText'

/** On a list or map: every item is pictured by its own name, or by the subject that is given here for that name. */
export const ItemSubjects = type('true').or(type('Record<string, string>').narrow((names) => !Array.isArray(names)))
type ItemSubjects = typeof ItemSubjects.infer

export function subjectOfItem(subjects: ItemSubjects | undefined, words: string): string | undefined {
  if (!subjects) return undefined
  const name = plainText(words, { sources: 'any' }).trim()
  return subjects !== true && Object.hasOwn(subjects, name) ? subjects[name] : name
}

/** Where the relay serves a subject's picture, if it finds one. The app loads a remote image from nowhere else. */
export const Picture = type({
  '+': 'delete',
  subject: 'string',
  url: type(/^\/pictures\/[\w-]{1,190}\.img$/).as<string>(),
})
export type Picture = typeof Picture.infer

/** `url` is the file's own page, which has the terms in full. */
export const PictureCredit = type({ author: 'string', licence: 'string', url: 'string' })
export type PictureCredit = typeof PictureCredit.infer

export const creditUrl = ({ url }: Picture): string => url.replace(/\.img$/, '.json')
