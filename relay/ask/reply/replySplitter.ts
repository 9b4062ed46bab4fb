import { componentList, type ComponentList, type ListListener } from './componentList'
import { unquote } from './unquote'
import { withoutThinking } from './withoutThinking'

export type SplitListener = ListListener & { onTitle: (title: string) => void }
export type ReplySplitter = { write: (text: string) => void; finish: () => void }

const listKey = /"(?:ui|components)"[\s{}[\]]{0,16}:/
const longestListKey = 32
const titleField = /"title"\s*:\s*("(?:[^"\\]|\\.)*")[\s{}[\]]{0,16},/g

/** Finds the title and the component list in a streaming reply, whatever prose or fence is around them. */
export function replySplitter(listener: SplitListener): ReplySplitter {
  const answerIn = withoutThinking()
  let head = ''
  let recent = ''
  let list: ComponentList | undefined
  let hasTitle = false
  let hasComponent = false

  function setTitle(quoted: string | undefined): void {
    const title = quoted && unquote(quoted)
    hasTitle = Boolean(title)
    if (title) listener.onTitle(title)
  }

  function seekList(text: string): string {
    const window = recent + text
    const found = listKey.exec(window)
    if (!found) {
      head += text
      recent = window.slice(-longestListKey)
      return ''
    }
    const end = found.index + found[0].length - recent.length
    setTitle([...(head + text.slice(0, end)).matchAll(titleField)].at(-1)?.[1])
    head = recent = ''
    list = componentList({
      ...listener,
      onComponent: (written) => {
        hasComponent = true
        listener.onComponent(written)
      },
    })
    return text.slice(end)
  }

  function finish(): void {
    const lateTitle = list?.finish()
    if (!hasTitle) setTitle(lateTitle)
    list = undefined
  }

  function write(piece: string): void {
    let text = answerIn(piece)
    // A list that held nothing was only prose that mentioned one, so the search goes on after it.
    while (text !== '' && (list || !hasComponent)) {
      if (!list) text = seekList(text)
      const rest = list?.write(text)
      if (rest === undefined) return
      finish()
      text = rest
    }
  }

  return { write, finish }
}
