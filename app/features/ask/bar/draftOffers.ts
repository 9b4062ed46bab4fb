import type { Drafts } from '../../../data/threads/openDrafts'
import { reportUnsavedDraft } from './reportUnsavedDraft'

/** An offer replaces the one before it, and never what the user wrote. */
export function draftOffers(drafts: Drafts): (place: string, words: string) => void {
  let last = ''
  return (place, words) => {
    const { text } = drafts.at(place)
    const own = (text.endsWith(last) ? text.slice(0, text.length - last.length) : text).trimEnd()
    last = words
    drafts.change(place, { text: own ? `${own}\n${words}` : words }).catch(reportUnsavedDraft)
  }
}
