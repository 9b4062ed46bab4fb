import { limitHeader } from '@va/contract/ask'

/** The limit that a request met, or else its status. */
export const outcome = (response: Response) => response.headers.get(limitHeader) ?? response.status
