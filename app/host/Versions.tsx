import { isSameJson } from '@va/contract/json'
import { applyPatch } from '@va/contract/screen/edit/patch'
import type { StoredScreen } from '@va/contract/screen/stored'
import ChevronDown from 'lucide-react-native/icons/chevron-down'
import ChevronRight from 'lucide-react-native/icons/chevron-right'
import History from 'lucide-react-native/icons/history'
import Pencil from 'lucide-react-native/icons/pencil'
import Redo from 'lucide-react-native/icons/redo-2'
import Undo from 'lucide-react-native/icons/undo-2'
import { useMemo, useState, type PropsWithChildren, type ReactElement } from 'react'
import { View } from 'react-native'
import { undoneNoteOf, versionOf, withChange, withoutLastChange, type LivingScreen } from '../data/screens/versions'
import { ChangedContext, findChanged } from '../kit/edit/changed'
import { HandEditor } from '../kit/edit/HandEditor'
import { createKeyedState } from '../kit/viewState'
import { Icon } from '../ui/Icon'
import { Notice } from '../ui/Notice'
import { Press } from '../ui/Press'
import { Text } from '../ui/Text'
import { size, space, themedStyles } from '../ui/theme'
import { toast } from '../ui/toast'
import { usePorts } from './context'
import { HostedScreen, type StoredViewState } from './HostedScreen'
import { ScreenAction } from './ScreenActions'

/** A finished screen, and how its turn or its saved copy keeps another version of it. */
export type Changeable = Omit<LivingScreen, 'viewState'> & {
  viewState: StoredViewState
  store: (version: LivingScreen) => void
  /** A model may be changing it, and its edit would no longer fit. */
  isBusy: boolean
}

const present = ({ screen, results, changes, viewState }: Changeable): LivingScreen => ({
  screen,
  results,
  changes,
  viewState: viewState.values(),
})

type Props = PropsWithChildren<{
  /** Absent while the screen is arriving. */
  living?: Changeable
  /** The note of the change that this place stands for, if that was undone. */
  undone?: string
  /** A change before this time is no news, and is not marked. */
  since?: string
}>

/** Says above a screen what last changed, marks that in it, and leads back to its earlier versions. */
export function WithChanges({ living, undone, since = '', children }: Props): ReactElement {
  const [screen, last] = [living?.screen, living?.changes.at(-1)]
  const isNews = last && !last.isByHand && !undone && last.at >= since
  const changed = useMemo(() => {
    const before = isNews && screen && applyPatch(screen, last.back)
    return before ? findChanged(before, screen) : undefined
  }, [isNews, screen, last])
  return (
    <>
      {living && <ChangeBar living={living} undone={undone} />}
      <ChangedContext value={changed}>{children}</ChangedContext>
    </>
  )
}

function ChangeBar({ living, undone }: { living: Changeable; undone?: string }): ReactElement | null {
  const styles = useStyles()
  const { changes, store, isBusy } = living
  const [isListed, setListed] = useState(false)
  const [left, setLeft] = useState<LivingScreen[]>([])
  const last = changes.at(-1)
  const ahead = left.findLast((version) => version.changes.at(-2)?.id === last?.id)
  const undoneNote = undoneNoteOf({ own: undone, last, next: ahead?.changes.at(-1) })
  if (!last && !undoneNote) return null

  function undo(): void {
    const now = present(living)
    const before = withoutLastChange(now)
    if (!before) return toast.failed("That change can't be undone.")
    setLeft([...left, now])
    store(before)
  }

  function redo(): void {
    const [now, change] = [present(living), ahead?.changes.at(-1)]
    if (!ahead || !change) return
    const isUntouched = isSameJson(withoutLastChange(ahead), now)
    store(isUntouched ? ahead : withChange(now, { ...change, screen: ahead.screen, results: ahead.results }))
  }

  return (
    <View>
      <Text aria-live="polite" variant="secondary" tone={undoneNote ? 'muted' : 'text'}>
        {undoneNote ? `Undone: ${undoneNote}` : last?.note}
      </Text>
      <View style={styles.actions}>
        {last && (
          <ScreenAction active label="Undo change" text="Undo change" icon={Undo} disabled={isBusy} onPress={undo} />
        )}
        {ahead && <ScreenAction active label="Redo" text="Redo" icon={Redo} disabled={isBusy} onPress={redo} />}
        {last && (
          <ScreenAction
            label="Versions"
            text="Versions"
            icon={History}
            aria-expanded={isListed}
            onPress={() => setListed(!isListed)}
          />
        )}
      </View>
      {isListed &&
        changes.map(({ id }, count) => (
          <EarlierVersion key={id} note={changes[count - 1]?.note} read={() => versionOf(present(living), count)} />
        ))}
    </View>
  )
}

type VersionProps = PropsWithChildren<{ note?: string; read: () => StoredScreen | undefined }>

/** A line that opens to show a screen as it once was, and then its children. */
export function EarlierVersion({ note = 'First version', read, children }: VersionProps): ReactElement {
  const styles = useStyles()
  const [opened, setOpened] = useState<{ version?: StoredScreen }>()
  return (
    <View>
      <Press
        label={note}
        accessibilityHint="Shows the screen as it was"
        aria-expanded={opened !== undefined}
        style={styles.line}
        onPress={() => setOpened(opened ? undefined : { version: read() })}
      >
        <Icon of={opened ? ChevronDown : ChevronRight} tone="muted" size={16} />
        <Text variant="secondary" style={styles.note}>
          {note}
        </Text>
      </Press>
      {opened && (
        <View style={styles.earlier}>
          {opened.version ? <Frozen {...opened.version} /> : <Notice text="This version can't be shown." />}
          {children}
        </View>
      )}
    </View>
  )
}

const onlyInNewest = (): void => toast.failed('This is an earlier version. Use the newest one for that.')

/** Nothing that is done to it is kept. */
export function Frozen({ screen, results, viewState: stored }: StoredScreen): ReactElement {
  const [viewState] = useState(() => createKeyedState(stored))
  const components = screen.components.filter(({ type }) => type !== 'button')
  return (
    <HostedScreen
      id="earlier"
      isEarlier
      screen={{ ...screen, components }}
      results={results}
      viewState={viewState}
      isNew={false}
      onAsk={onlyInNewest}
      onDraft={onlyInNewest}
      onResolve={() => {}}
    />
  )
}

/** The one way into editing by hand. All that is done before the editor closes is one change. */
export function ChangeByHand({ living }: { living: Changeable }): ReactElement {
  const { newId, now } = usePorts()
  const [base, setBase] = useState<LivingScreen>()
  if (base && living.isBusy) setBase(undefined)
  return (
    <>
      <ScreenAction
        label="Change by hand"
        icon={Pencil}
        disabled={living.isBusy}
        onPress={() => setBase(present(living))}
      />
      {base && (
        <HandEditor
          screen={base.screen}
          onEdit={({ screen, lineage }) => {
            if (isSameJson(screen, living.screen)) return
            const made = { id: newId(), at: now().toISOString(), note: 'Changed by hand', isByHand: true } as const
            living.store(isSameJson(screen, base.screen) ? base : withChange(base, { ...made, screen, lineage }))
          }}
          onClose={() => setBase(undefined)}
        />
      )}
    </>
  )
}

const useStyles = themedStyles((colors) => ({
  actions: { flexDirection: 'row', flexWrap: 'wrap', marginStart: -10, marginBottom: -space.xs },
  line: { minHeight: size.target, flexDirection: 'row', alignItems: 'center', gap: space.xs },
  note: { flex: 1 },
  earlier: { gap: space.s, paddingBottom: space.m, borderBottomWidth: 1, borderColor: colors.outline },
}))
