import { countTokens, setMergeCacheSize } from 'gpt-tokenizer/encoding/o200k_base'

// Its cache would keep users' words in memory after their answer.
setMergeCacheSize(0)

/** @param {string[]} texts */
export default (texts) => texts.map((text) => countTokens(text, { disallowedSpecial: new Set() }))
