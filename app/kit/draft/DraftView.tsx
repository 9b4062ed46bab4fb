import type { Version } from '@va/contract/kit/draft'
import { toggled } from '@va/contract/lists'
import { isOneLiner, isTerm } from '@va/contract/screen/parts'
import { itemKeys } from '@va/contract/screen/stored'
import Eye from 'lucide-react-native/icons/eye'
import EyeOff from 'lucide-react-native/icons/eye-off'
import Mail from 'lucide-react-native/icons/mail'
import Share from 'lucide-react-native/icons/share'
import Square from 'lucide-react-native/icons/square'
import Volume2 from 'lucide-react-native/icons/volume-2'
import { memo, use, useEffect, useState, type ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import type { Voice } from '../../ports'
import { Divider } from '../../ui/Card'
import { Icon } from '../../ui/Icon'
import { directionOf, isRightToLeft, useIsLargeText, useIsNarrow } from '../../ui/layout'
import { Press, useSingleTap } from '../../ui/Press'
import { Text } from '../../ui/Text'
import { inset, size, space } from '../../ui/theme'
import { GrowthContext, useIsGrowing } from '../growth'
import type { Host, ViewProps } from '../host'
import { CopyButton } from '../markup/CopyButton'
import { RichBlocks } from '../markup/RichBlocks'
import { HasBlanksContext, RichText, usePlainText } from '../markup/RichText'
import { Panel } from '../Panel'
import { readViewState, useViewState } from '../viewState'
import { DraftState, MarkedChanges, useChanges, useOriginal } from './MarkedChanges'

/** More one-line versions than this read better as rows. */
const mostWithHeaders = 2

export function DraftView({ id, props, host }: ViewProps<'draft'>): ReactElement {
  const { title, versions, subject, diff, speak } = props
  const plain = usePlainText()
  const [{ compared = [] }, change] = useViewState(host, id, DraftState)
  const growth = use(GrowthContext)
  const isGrowing = useIsGrowing()
  const [began] = useState(growth)
  const { original, isBusy } = useOriginal(host, id, diff && !isGrowing ? plain(versions[0]?.text ?? '') : undefined)
  const voice = useVoice(host, speak)
  const keys = itemKeys(versions.map(({ label, text }) => plain(label || text)))
  // A lone version with no label takes the title as one, which saves a line.
  const isTitleInside = (began ? began === 'words' : versions.length === 1) && !versions[0]?.label
  const needsHeader = began ? began === 'words' : versions.length <= mostWithHeaders && Boolean(versions[0]?.label)
  // The first version decides, so that all look alike. A header also holds the count of changes, which comes later.
  const isRow = !needsHeader && !diff && !subject && isOneLiner(plain(versions[0]?.text ?? '').trim())
  const compare = (key: string): void =>
    change({ compared: toggled(readViewState(host, id, DraftState).compared, key) })

  return (
    <Panel flush title={isTitleInside ? undefined : title} aria-busy={isBusy}>
      <HasBlanksContext value>
        {versions.map((version, i) => {
          const key = keys[i] ?? ''
          const label = isTitleInside && i === 0 ? title : version.label
          const isOpen = growth === 'words' && i === versions.length - 1
          return (
            <GrowthContext key={began ? i : key} value={isOpen ? growth : undefined}>
              {i > 0 && <Divider />}
              <VersionView
                {...version}
                label={label}
                subject={subject}
                showsSubject={i === 0}
                original={original}
                isCompared={compared.includes(key)}
                name={key}
                onCompare={compare}
                isRow={isRow}
                voice={voice}
                host={host}
              />
            </GrowthContext>
          )
        })}
      </HasBlanksContext>
    </Panel>
  )
}

DraftView.drawsMarkup = true

type VersionProps = Version & {
  subject?: string
  showsSubject: boolean
  original?: string
  isCompared: boolean
  name: string
  onCompare: (name: string) => void
  /** It has no header, and Copy stands beside its words. */
  isRow: boolean
  voice?: Voice
  host: Host
}

const VersionView = memo(function VersionView(props: VersionProps): ReactElement {
  const { label, text, note, subject, original, isCompared, voice, host } = props
  const plain = usePlainText()
  const isLarge = useIsLargeText()
  const words = plain(text).trim()
  const pieces = useChanges(original, words)
  const count = pieces?.filter((piece) => 'added' in piece).length
  const listen = voice && <ListenButton voice={voice} words={words} />
  const body = pieces && count ? <MarkedChanges pieces={pieces} isCompared={isCompared} /> : <RichBlocks text={text} />
  const remark = note?.trim() ? (
    // A note's brackets hold pronunciation, not blanks.
    <HasBlanksContext value={false}>
      <RichText text={note} variant="cell" tone="muted" selectable />
    </HasBlanksContext>
  ) : null

  const standsBeside = remark !== null && isTerm(words)
  if (props.isRow && !isLarge)
    return (
      <View style={[directionOf(words), styles.line]}>
        {standsBeside && <RichText text={text} variant="section" selectable style={styles.term} />}
        <View style={[styles.lineWords, isRightToLeft(words) ? styles.nearLeft : styles.nearRight]}>
          {label?.trim() ? <RichText text={label} variant="footnote" tone="accent" strong /> : null}
          {!standsBeside && body}
          {remark}
        </View>
        {listen}
        <CopyButton quiet text={words} host={host} />
      </View>
    )

  return (
    <View>
      <View style={[directionOf(label || words), styles.header, isLarge && styles.roomy]}>
        <RichText text={label?.trim() || 'Draft'} variant="footnote" tone="accent" strong style={styles.label} />
        <View style={[directionOf(label || words), styles.actions]}>
          {count !== undefined && <ChangeCount {...props} count={count} />}
          {listen}
          <SendButton
            subject={plain(subject ?? '')
              .replace(/\s+/g, ' ')
              .trim()}
            body={words}
            host={host}
          />
          <CopyButton text={words} host={host} />
        </View>
      </View>
      {props.showsSubject && subject?.trim() ? <Subject subject={subject} host={host} /> : null}
      <View style={styles.body}>
        {body}
        {remark}
      </View>
    </View>
  )
})

function Subject({ subject, host }: { subject: string; host: Host }): ReactElement {
  const plain = usePlainText()
  return (
    <View style={styles.subject}>
      <View style={[directionOf(subject), styles.line]}>
        <Text variant="secondary" tone="muted" selectable style={styles.lineWords}>
          {'Subject: '}
          <RichText text={subject} variant="secondary" strong />
        </Text>
        <CopyButton quiet label="Copy subject" text={plain(subject)} host={host} />
      </View>
      <Divider />
    </View>
  )
}

function ChangeCount({ count, name, isCompared, onCompare }: VersionProps & { count: number }): ReactElement {
  const words = `${count || 'No'} ${count === 1 ? 'change' : 'changes'}`
  // It arrives last, and must not push the header's buttons onto a second line.
  const isBrief = useIsNarrow() && count > 0
  const caption = (
    <Text variant="footnote" tone="muted">
      {isBrief ? count : words}
    </Text>
  )
  if (count === 0) return <View style={styles.action}>{caption}</View>
  return (
    <Press
      label={`${words}, show the original words`}
      aria-expanded={isCompared}
      onPress={() => onCompare(name)}
      style={styles.action}
    >
      <Icon of={isCompared ? EyeOff : Eye} size={15} tone="muted" />
      {caption}
    </Press>
  )
}

/** An e-mail goes to Mail, and other words to the share sheet, where there is one. */
function SendButton({ subject, body, host }: { subject: string; body: string; host: Host }): ReactElement {
  const once = useSingleTap()
  const isGrowing = useIsGrowing()
  const share = subject ? undefined : host.handOver.share
  const send = (): void => (share ? share(body) : host.handOver.mail({ subject, body }))
  return (
    <Press
      label={share ? 'Share draft' : 'Open in Mail'}
      disabled={isGrowing}
      onPress={() => once(send)}
      style={styles.action}
    >
      <Icon of={share ? Share : Mail} size={18} tone="accent" />
    </Press>
  )
}

function useVoice({ voiceFor }: Host, language?: string): Voice | undefined {
  const [found, setFound] = useState<{ language: string; voice?: Voice }>()
  useEffect(() => {
    if (!language) return
    voiceFor(language).then(
      (voice) => setFound({ language, voice }),
      () => setFound({ language }),
    )
  }, [voiceFor, language])
  return found?.language === language ? found?.voice : undefined
}

function ListenButton({ voice, words }: { voice: Voice; words: string }): ReactElement {
  const isGrowing = useIsGrowing()
  const [isSpeaking, setSpeaking] = useState(false)
  useEffect(() => (isSpeaking ? voice.speak(words, () => setSpeaking(false)) : undefined), [isSpeaking, voice, words])
  return (
    <Press
      label={isSpeaking ? 'Stop reading' : 'Read aloud'}
      disabled={isGrowing}
      onPress={() => setSpeaking(!isSpeaking)}
      style={styles.action}
    >
      <Icon of={isSpeaking ? Square : Volume2} size={18} tone="accent" />
    </Press>
  )
}

const styles = StyleSheet.create({
  header: { flexWrap: 'wrap', alignItems: 'center', paddingHorizontal: space.s },
  roomy: { paddingVertical: 6 },
  label: { flexGrow: 1, flexShrink: 1, flexBasis: 60, minWidth: 0, padding: inset - space.s },
  actions: { flexWrap: 'wrap', alignItems: 'center', maxWidth: '100%' },
  action: {
    minWidth: size.target,
    minHeight: size.target,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 5,
    paddingHorizontal: 10,
  },
  body: { gap: 6, marginTop: -space.xs, paddingHorizontal: inset, paddingBottom: space.m },
  subject: { marginTop: -space.xs, marginBottom: inset },
  line: { alignItems: 'center' },
  // A button's target has room enough around its icon.
  nearLeft: { paddingLeft: 0 },
  nearRight: { paddingRight: 0 },
  term: { minWidth: 76, maxWidth: '45%', paddingStart: inset },
  lineWords: { flex: 1, minWidth: 0, paddingHorizontal: inset, paddingVertical: space.s },
})
