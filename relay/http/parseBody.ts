import { withoutNulls } from '@va/contract/json'
import { type, type ArkErrors } from 'arktype'
import type { FastifyRequest } from 'fastify'
import { refusal } from './refusal'

export function parseBody<Body>(schema: (data: unknown) => Body | ArkErrors, request: FastifyRequest): Body {
  const body = schema(withoutNulls(request.body ?? {}))
  if (body instanceof type.errors) throw refusal('bad_request')
  return body
}
