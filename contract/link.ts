const longestLink = 4000

/** A link that the app will open: `https:` with no credentials, which could disguise its host. */
export function parseLink(text: string): URL | undefined {
  if (text.length > longestLink || !/^https:\/\/[^\s\\]+$/i.test(text) || !URL.canParse(text)) return undefined
  const url = new URL(text)
  // Node and browsers spell a look-alike such as аррӏе.com as xn--…, but a phone's `URL` leaves it as it is.
  const mayDeceive = /[^!-~]/.test(url.host)
  return url.username || url.password || mayDeceive ? undefined : url
}
