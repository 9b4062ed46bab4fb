import { useMutation } from '@tanstack/react-query'
import { toggled } from '@va/contract/lists'
import { useEffect, useRef, useState, type ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import { useStore } from 'zustand'
import { failureWording } from '../../../data/relay/failureWording'
import { isConsented } from '../../../data/sharing/mayShare'
import { namesToSend, proposeCategories, withoutFigures, type Proposals } from '../../../data/sharing/payeeNames'
import { formatCount } from '../../../format/numbers'
import { useAbout, useRelay, useSession, useStores } from '../../../host/context'
import { useNavigator } from '../../../host/routes'
import { Button } from '../../../ui/Button'
import { Notice } from '../../../ui/Notice'
import { Row } from '../../../ui/Row'
import { Sheet } from '../../../ui/Sheet'
import { Text } from '../../../ui/Text'
import { size, space } from '../../../ui/theme'
import { Tick } from '../list/RecordRow'

type Props = { payees: string[]; onProposed: (proposals: Proposals) => void; onClose: () => void }

/** Shows the very names that would leave the device, and sends those that stay ticked. Closing it cancels. */
export function SendNamesSheet({ payees: unknown, onProposed, onClose }: Props): ReactElement {
  const [stores, relay, session] = [useStores(), useRelay(), useSession()]
  const navigator = useNavigator()
  const { primary = 'its AI provider', alternate } = useAbout()?.providers ?? {}
  const mayAsk = useStore(stores.consent, (consent) => isConsented({}, consent))
  // A change that is stored after the sheet opens must not move the names under a thumb.
  const [payees] = useState(unknown)
  const names = namesToSend(payees)
  const [ticked, setTicked] = useState(names)
  const call = useRef<AbortController>(undefined)
  useEffect(() => () => call.current?.abort(), [])

  const {
    mutate,
    isPending,
    data: failure,
  } = useMutation({
    async mutationFn() {
      call.current = new AbortController()
      const chosen = payees.filter((payee) => ticked.includes(withoutFigures(payee)))
      const outcome = await proposeCategories(chosen, { stores, relay, session }, call.current)
      if (typeof outcome === 'string') return outcome
      onProposed(outcome)
      onClose()
      return undefined
    },
  })

  return (
    <Sheet title="Send these names?" onClose={onClose}>
      <Text variant="secondary" tone="muted">
        {`Only the ticked names go through our server to ${primary}${alternate ? `, or to ${alternate} when that is unavailable` : ''}. No amounts, dates or accounts go. Nothing changes until you take a suggestion.`}
      </Text>
      <View>
        {names.map((name) => (
          <Row
            key={name}
            role="checkbox"
            aria-checked={ticked.includes(name)}
            title={name}
            disabled={isPending}
            leading={<Tick isOn={ticked.includes(name)} />}
            style={styles.name}
            onPress={() => setTicked(toggled(ticked, name))}
          />
        ))}
      </View>
      {failure && failure !== 'no_consent' && (
        <Notice tone="danger" text={failureWording[failure]}>
          {failure === 'unauthorized' && (
            <Button small kind="tinted" label="Sign in" onPress={() => navigator.navigate('SignIn')} />
          )}
        </Notice>
      )}
      {!mayAsk && (
        <Notice text="Nothing can be sent while Questions and conversation is off.">
          <Button small kind="tinted" label="Choose what to share" onPress={() => navigator.navigate('Consent')} />
        </Notice>
      )}
      <Button
        label={`Send ${formatCount(ticked.length, 'name')}`}
        disabled={!mayAsk || ticked.length === 0}
        busy={isPending}
        onPress={mutate}
      />
    </Sheet>
  )
}

const styles = StyleSheet.create({ name: { minHeight: size.target, paddingHorizontal: 0, paddingVertical: space.xs } })
