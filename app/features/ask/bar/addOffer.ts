import type { Drafts, Offer } from '../../../data/threads/openDrafts'
import { reportUnsavedDraft } from './reportUnsavedDraft'

/** Puts words in an ask bar for the user to finish. They replace the offer before, and never what the user wrote. */
export function addOffer(drafts: Drafts, place: string, offer: Offer): void {
  const { text, offer: before } = drafts.at(place)
  const own = text.replace(before?.words.trim() ?? '', '').trim()
  drafts.change(place, { text: own ? `${own}\n${offer.words}` : offer.words, offer }).catch(reportUnsavedDraft)
}
