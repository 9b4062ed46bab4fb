import type { Credit } from '@va/contract/about'

/** What all spellings of one payee's name share. Changing it takes a migration. */
export { keyOf as payeeKey } from './phrases'

/** The word lists are large, so the rest of the app reaches them only through this. */
export const loadPayees = (): Promise<typeof import('./describeRow')> => import('./describeRow')

export const brandsCredit: Credit = {
  name: 'Name Suggestion Index',
  text: 'Names of shops and their trades. © name-suggestion-index contributors, BSD 3-Clause licence.',
  url: 'https://github.com/osmlab/name-suggestion-index/blob/main/LICENSE.md',
}
