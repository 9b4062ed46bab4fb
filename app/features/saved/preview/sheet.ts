/** Previews are drawn at this size and scaled to their tile. */
export const sheet = { width: 160, height: 112 }

export const sheetProps = { width: '100%', height: sheet.height, viewBox: `0 0 ${sheet.width} ${sheet.height}` }
