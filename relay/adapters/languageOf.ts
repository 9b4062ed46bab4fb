/** "pt" for "pt-BR". Services refuse a request whose language tag they cannot read. */
export const languageOf = (locale: string): string => /^[a-z]{2,3}(?![a-z])/.exec(locale.toLowerCase())?.[0] ?? 'en'
