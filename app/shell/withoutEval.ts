import { configure } from 'arktype/config'

// The page's content security policy forbids eval, and reports even an attempt. Import this before any schema.
if ('document' in globalThis) configure({ jitless: true })
