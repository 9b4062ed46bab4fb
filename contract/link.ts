const longestLink = 4000

/** A link that the app will open: `https:` with no credentials, which could disguise its host. */
export function parseLink(text: string): URL | undefined {
  if (text.length > longestLink || !/^https:\/\/[^\s\\]+$/i.test(text) || !URL.canParse(text)) return undefined
  const url = new URL(text)
  return url.username || url.password ? undefined : url
}
