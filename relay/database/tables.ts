import type { Generated } from 'kysely'

/** All that the relay stores. No column holds a question, an answer, an e-mail address or a client's address. */
export type Tables = {
  users: { id: Generated<string>; auth_provider_id: string; apple_token: string | null; created_at: Generated<Date> }
  sessions: { id: Generated<string>; user_id: string; expires_at: Date }
  sign_in_codes: { email_hash: string; code_hash: string; attempts: number; expires_at: Date }
  apple_nonces: { nonce_hash: string; expires_at: Date }
  referrals: { install_id: string; platform: string | null; code: string | null; created_at: Generated<Date> }
  rate_limits: { key: string; points: number; expire: number }
}
