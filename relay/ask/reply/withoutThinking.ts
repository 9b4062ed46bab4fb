const opening = '<think'
const closing = /<\/think(?:ing)?>/
const longestClosing = '</thinking>'.length

/**
 * Takes the pieces of a reply, and leaves out a `<think>` block at its start. Some servers pass a model's reasoning on
 * as text, and it often holds a draft screen that the model went on to reject.
 */
export function withoutThinking(): (piece: string) => string {
  let phase: 'unknown' | 'thinking' | 'answering' = 'unknown'
  let held = ''

  return (piece) => {
    if (phase === 'answering') return piece
    held = (held + piece).trimStart()
    if (phase === 'unknown') {
      if (opening.startsWith(held)) return ''
      phase = held.startsWith(opening) ? 'thinking' : 'answering'
      if (phase === 'answering') return held
    }
    const end = closing.exec(held)
    if (!end) {
      held = held.slice(-longestClosing)
      return ''
    }
    phase = 'answering'
    return held.slice(end.index + end[0].length)
  }
}
