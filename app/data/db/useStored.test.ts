import { expect, test } from 'vitest'
import { createQueryClient, listIsRead, readAgain, readPageAhead } from './useStored'

test('a list that was read ahead is kept until a write outdates it', async () => {
  const client = createQueryClient()
  const key = ['records', 'next month']
  await readPageAhead(client, [key, { read: async () => 'as it was', next: () => undefined }], Infinity)

  readAgain(client, 'threads')
  await listIsRead(client)
  expect(client.getQueryData(key)).toMatchObject({ pages: ['as it was'] })

  readAgain(client, 'records')
  await listIsRead(client)
  expect(client.getQueryData(key)).toBeUndefined()
})
