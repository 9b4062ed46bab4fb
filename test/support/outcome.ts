import { limitHeader } from '@va/contract/refusal'

/** The limit that a request met, or else its status. */
export const outcome = (response: Response) => response.headers.get(limitHeader) ?? response.status
