import { parseJson } from '@va/contract/json'
import { componentTypes } from '@va/contract/kit'
import { parseScreen, type ScreenSpec } from '@va/contract/screen/spec'
import CalendarPlus from 'lucide-react-native/icons/calendar-plus'
import { useRef, useState, type ReactElement } from 'react'
import { ScrollView, StyleSheet, View } from 'react-native'
import { SafeAreaProvider } from 'react-native-safe-area-context'
import { createStore, useStore, type StoreApi } from 'zustand'
import type { Standing } from '../../app/data/proposals/proposal'
import { ProposalCard } from '../../app/host/proposals/ProposalCard'
import { HandOverButton } from '../../app/kit/HandOverButton'
import type { Host } from '../../app/kit/host'
import { screenToText } from '../../app/kit/screenToText'
import { ScreenView } from '../../app/kit/ScreenView'
import { createKeyedState } from '../../app/kit/viewState'
import { Button } from '../../app/ui/Button'
import { Chip } from '../../app/ui/Chip'
import { Field } from '../../app/ui/Field'
import { layout, Page } from '../../app/ui/Page'
import { Text } from '../../app/ui/Text'
import { space } from '../../app/ui/theme'
import { TickRow } from '../../app/ui/TickRow'
import { galleryScreens } from './samples'
import { correctedQuestions } from './samples/draft'

/** A host on a fixed day that does nothing but report what a view asked of it. */
function galleryHost(report: (action: string) => void): Host {
  const reporting =
    (name: string) =>
    (...values: unknown[]): void =>
      report(`${name} ${values.map((value) => JSON.stringify(value)).join(' ')}`)
  return {
    now: () => new Date(2027, 2, 15, 9, 41),
    locale: 'en-GB',
    temperature: 'C',
    viewState: createKeyedState(),
    timers: createKeyedState(),
    haptic: () => {},
    keepAwake: () => () => {},
    voiceFor: async (language) => ({
      speak(text) {
        reporting('speak')(language, text)
        return reporting('stop speaking')
      },
    }),
    questions: async () => correctedQuestions,
    ask: reporting('ask'),
    draft: reporting('draft'),
    openUrl: reporting('openUrl'),
    copy: (text) => Promise.resolve(reporting('copy')(text)).then(() => true),
    openPlace: reporting('openPlace'),
    PlanTick: ({ id, text }) => <TickRow text={text} ticked={false} onToggle={() => reporting('tickPlan')(id)} />,
    Proposal({ label, payload }) {
      const press = (): void => reporting('saveRecord')(payload)
      const standing: Standing = { lines: [{ shape: 'note', title: 'Proposal', detail: payload }] }
      return <ProposalCard label={label} standing={standing} onAccept={press} onEdit={press} onUndo={press} />
    },
    AddToCalendar: ({ entries, style }) => (
      <HandOverButton
        icon={CalendarPlus}
        label="Add to calendar"
        style={style}
        onPress={() => reporting('addToCalendar')(entries)}
      />
    ),
    handOver: {
      mail: reporting('mail'),
      share: reporting('share'),
      table: async ({ props }, inOrder) => reporting('saveTable')(inOrder(props.rows)),
    },
    logMeasurement: async (entry) => reporting('logMeasurement')(entry),
    showBudgets: reporting('showBudgets'),
    showRecords: ({ counted, ...selection }) => reporting('showRecords')(selection),
    chooseCategory: reporting('chooseCategory'),
    async connectCalendar() {
      report('connectCalendar')
      return 'denied'
    },
    canConnectCalendar: async () => true,
    posterUri: (posterUrl) => posterUrl,
    pictureCredit: () => Promise.reject(new Error('The gallery has no relay.')),
  }
}

/** Draws any ScreenSpec, validated as an answer would be. */
function PastedScreen({ host }: { host: Host }): ReactElement {
  const text = useRef('')
  const [screen, setScreen] = useState<ScreenSpec | null>()
  return (
    <>
      <Field
        label="ScreenSpec"
        multiline
        spellCheck={false}
        error={screen === null ? 'Paste JSON with a title and components.' : undefined}
        onChangeText={(typed) => (text.current = typed)}
      />
      <Button kind="tinted" label="Draw" onPress={() => setScreen(parseScreen(parseJson(text.current)) ?? null)} />
      {screen && <ScreenView key={screen.title} screen={screen} host={host} isNew />}
    </>
  )
}

/** Every component type with its samples. `?type=chart` shows one type, and `&sample=Example` one sample of it. */
export function Gallery(): ReactElement {
  const [lastAction] = useState(() => createStore(() => ''))
  const [host] = useState(() => galleryHost((action) => lastAction.setState(action)))
  const query = new URLSearchParams(location.search)
  const isShown = (key: string, value: string): boolean => (query.get(key) ?? value) === value

  return (
    <SafeAreaProvider>
      <Page title="Gallery">
        <ScrollView testID="gallery" contentContainerStyle={[layout.column, styles.types]}>
          <View role="navigation" style={styles.chips}>
            {[...componentTypes, 'paste'].map((type) => (
              <Chip
                key={type}
                role="link"
                label={type}
                active={type === query.get('type')}
                onPress={() => location.assign(type === query.get('type') ? '?' : `?type=${type}`)}
              />
            ))}
          </View>
          {query.get('type') === 'paste' && <PastedScreen host={host} />}
          {componentTypes
            .filter((type) => isShown('type', type))
            .flatMap((type) =>
              galleryScreens(type)
                .filter(({ name }) => isShown('sample', name))
                .map(({ name, screen }) => (
                  <View key={`${type}/${name}`} testID={`${type}/${name}`}>
                    <View style={styles.caption}>
                      <Text heading={2} variant="footnote" strong tone="muted" style={styles.name}>
                        {type} · {name}
                      </Text>
                      <Button
                        small
                        kind="quiet"
                        label="As text"
                        onPress={() => lastAction.setState(screenToText(screen, host))}
                      />
                    </View>
                    <ScreenView screen={screen} host={host} isNew={false} />
                  </View>
                )),
            )}
        </ScrollView>
        <LastAction store={lastAction} />
      </Page>
    </SafeAreaProvider>
  )
}

function LastAction({ store }: { store: StoreApi<string> }): ReactElement {
  return (
    <Text testID="last-action" variant="footnote" tone="muted" numberOfLines={6} style={[layout.column, styles.action]}>
      {useStore(store) || 'What a component asks of the app shows here.'}
    </Text>
  )
}

const styles = StyleSheet.create({
  types: { gap: space.m, paddingBottom: space.xxl },
  chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.s },
  caption: { flexDirection: 'row', alignItems: 'center' },
  name: { flex: 1 },
  action: { paddingVertical: space.s },
})
