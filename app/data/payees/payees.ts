import type { Credit } from '@va/contract/about'

/** What all spellings of one payee's name share. Changing it takes a migration. */
export { keyOf as payeeKey } from './phrases'

/** The word lists are large, so the rest of the app reaches them only through this. */
export async function loadPayees(): Promise<typeof import('./describeRow')> {
  const payees = await import('./describeRow')
  await payees.indexed
  return payees
}

export const brandsCredit: Credit = {
  name: 'Name Suggestion Index',
  text: 'Names of shops and their trades. © name-suggestion-index contributors, BSD 3-Clause licence.',
  url: 'https://github.com/osmlab/name-suggestion-index/blob/main/LICENSE.md',
}
