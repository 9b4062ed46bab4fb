/**
 * A phone set to English in Germany says `en-DE`, which no recogniser offers. This finds the same language and region
 * whatever the script, then the language where it is at home, then the language anywhere.
 */
export function closestLocale(wanted: string, offered: string[]): string | undefined {
  const [language = '', ...rest] = wanted.split('-')
  const region = rest.find((part) => /^([A-Z]{2}|\d{3})$/.test(part))
  const homes: Record<string, string> = { en: 'US', zh: rest.includes('Hant') ? 'TW' : 'CN' }
  const closest = [wanted, `${language}-${region}`, `${language}-${homes[language] ?? language.toUpperCase()}`]
  return closest.find((tag) => offered.includes(tag)) ?? offered.find((tag) => tag.startsWith(`${language}-`))
}
