import { AskRequest } from '@va/contract/ask'
import { Cell } from '@va/contract/kit/fields'
import { Picture } from '@va/contract/pictures'
import { Money } from '@va/contract/query/findings'
import { SpendingQuery } from '@va/contract/query/query'
import { Attachment } from '@va/contract/reading'
import { Day } from '@va/contract/schemas'
import { parseScreen } from '@va/contract/screen/spec'
import { Working } from '@va/contract/working'
import { type } from 'arktype'
import { UserRecord } from '../data/ledger/userRecord'

/** Each builds the schemas of one module that most screens need. It follows those that it imports, so none takes long. */
export const schemaSteps = [
  () => type,
  () => Day,
  () => Cell,
  () => SpendingQuery,
  () => Money,
  () => Picture,
  () => parseScreen,
  () => Working,
  () => Attachment,
  () => AskRequest,
  () => UserRecord,
]
