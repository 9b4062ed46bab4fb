import { isProposal } from '@va/contract/kit/button'
import { parseLink } from '@va/contract/link'
import { itemKeys } from '@va/contract/screen/stored'
import { type } from 'arktype'
import ArrowUpRight from 'lucide-react-native/icons/arrow-up-right'
import { useRef, type ReactElement } from 'react'
import { StyleSheet } from 'react-native'
import { Chip, ChipRow } from '../../ui/Chip'
import { space } from '../../ui/theme'
import type { ViewProps } from '../host'
import { RichText, usePlainText } from '../markup/RichText'
import { useViewState } from '../viewState'

const State = type({ 'chosen?': 'string' })

const doubleTapMs = 600

/** Tells whether a press only repeats the one before it. */
function useDoubleTap(): () => boolean {
  const lastPress = useRef(-Infinity)
  return () => {
    const now = performance.now()
    if (now - lastPress.current < doubleTapMs) return true
    lastPress.current = now
    return false
  }
}

export function ButtonView({ id, props, host }: ViewProps<'button'>): ReactElement {
  const { label, action, payload, choices, title } = props
  const plain = usePlainText()
  const [{ chosen }, change] = useViewState(host, id, State)
  const isDoubleTap = useDoubleTap()
  const site = action === 'openUrl' ? parseLink(payload)?.host : undefined
  const labels = (choices ?? [label]).map((each) => plain(each))
  const keys = itemKeys(labels)

  if (isProposal(props)) return <host.Proposal id={id} label={plain(label)} payload={payload} />

  const act = (words: string, key?: string): void => {
    if (isDoubleTap()) return
    host.haptic('select')
    if (action === 'openUrl') return host.openUrl(payload)
    if (action === 'choose') change({ chosen: key })
    host.ask(choices || payload === label ? words : payload)
  }

  return (
    <>
      {title ? <RichText text={title} heading={3} variant="prose" strong style={styles.title} /> : null}
      <ChipRow>
        {labels.map((words, i) => (
          <Chip
            key={keys[i]}
            outlined
            label={site ? `${words}, ${site}` : words}
            text={site && `${words} · ${site}`}
            icon={site ? ArrowUpRight : undefined}
            active={keys[i] === chosen}
            {...(action === 'choose' && {
              'aria-pressed': keys[i] === chosen,
              accessibilityState: { selected: keys[i] === chosen },
            })}
            onPress={() => act(words, keys[i])}
          />
        ))}
      </ChipRow>
    </>
  )
}

ButtonView.drawsMarkup = true

const styles = StyleSheet.create({ title: { marginTop: space.xs, marginBottom: 2 } })
