import { useIsFocused } from '@react-navigation/native'
import { useLayoutEffect, useState, type PropsWithChildren, type ReactElement, type RefCallback } from 'react'
import { createPortal } from 'react-dom'
import { focusHeading } from './focusHeading'
import { hasKeys } from './keyboard'

type Holder = { element: HTMLElement; attach: RefCallback<HTMLElement>; resume: () => void }

/** An element that remembers its scrolling and focus, which a browser forgets when it leaves the document. */
function createHolder(): Holder {
  const element = document.createElement('div')
  element.style.display = 'contents'
  const offsets = new Map<Element, Pick<Element, 'scrollLeft' | 'scrollTop'>>()
  let focused: HTMLElement | undefined

  function noteScrolling({ target }: Event): void {
    if (target instanceof Element) offsets.set(target, { scrollLeft: target.scrollLeft, scrollTop: target.scrollTop })
  }
  element.addEventListener('scroll', noteScrolling, { capture: true })
  element.addEventListener('focusin', ({ target }) => (focused = target as HTMLElement))
  // The second half of the double click that led here must not take the focus from this screen's field.
  let wasPressed = false
  element.addEventListener('mousedown', (event) => {
    if (event.detail > 1 && !wasPressed) event.preventDefault()
    wasPressed = true
  })

  return {
    element,
    attach(place) {
      wasPressed = false
      place?.append(element)
    },
    resume() {
      for (const [scroller, offset] of offsets) {
        if (element.contains(scroller)) Object.assign(scroller, offset)
        else offsets.delete(scroller)
      }
      if (focused && hasKeys() && document.activeElement === document.body) focused.focus({ preventScroll: true })
      focusHeading(element)
    },
  }
}

/**
 * Has a screen in the document only while it is in front, and keeps its state meanwhile.
 * If it were merely covered, the Tab key and the browser's Find would still reach it.
 */
export function InFront({ children }: PropsWithChildren): ReactElement {
  const isInFront = useIsFocused()
  const [{ element, attach, resume }] = useState(createHolder)
  useLayoutEffect(() => {
    // A tab is back in the document only once the screen around the tabs is too.
    if (isInFront) queueMicrotask(resume)
  }, [isInFront, resume])
  return (
    <>
      {isInFront && <div ref={attach} style={{ display: 'contents' }} />}
      {createPortal(children, element)}
    </>
  )
}
