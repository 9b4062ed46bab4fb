import { limits } from '@va/contract/limits'
import { countCharacters } from '@va/contract/text'
import ArrowUp from 'lucide-react-native/icons/arrow-up'
import LogIn from 'lucide-react-native/icons/log-in'
import Paperclip from 'lucide-react-native/icons/paperclip'
import ShieldOff from 'lucide-react-native/icons/shield-off'
import WifiOff from 'lucide-react-native/icons/wifi-off'
import X from 'lucide-react-native/icons/x'
import { useRef, useState, type ReactElement, type Ref } from 'react'
import {
  Platform,
  ScrollView,
  StyleSheet,
  TextInput,
  useWindowDimensions,
  View,
  type TextInputKeyPressEvent,
  type TextInputProps,
  type TextStyle,
} from 'react-native'
import { useStore } from 'zustand'
import { isBlank, isTooLong, type Question } from '../../../data/sharing/buildRequest'
import { filesOf } from '../../../data/turns/attachments'
import { emptyDraft, homePlace } from '../../../data/turns/drafts'
import { formatCount } from '../../../format/numbers'
import { useIsOnline, useSession, useStores } from '../../../host/context'
import { useNavigator } from '../../../host/routes'
import { Button, IconButton } from '../../../ui/Button'
import { hasKeys } from '../../../ui/keyboard'
import { Notice } from '../../../ui/Notice'
import { layout } from '../../../ui/Page'
import { Text, textStyles } from '../../../ui/Text'
import { useTextScale } from '../../../ui/textScale'
import { floating, radius, size, space, themedStyles, useColors } from '../../../ui/theme'
import { reportUnsavedDraft, useAsk } from '../askContext'
import { FileChips } from '../files/FileChips'
import { useAttaching } from '../files/useAttaching'
import { PhotoButton } from '../photo/PhotoButton'
import { Thumbnail } from '../photo/Thumbnail'
import { MicButton } from '../voice/MicButton'
import { QuickAnswerList } from './QuickAnswerList'

type QuestionFieldProps = TextInputProps & { onSubmit: () => void; ref?: Ref<TextInput> }
type Key = { key: string; shiftKey?: boolean; isComposing?: boolean; keyCode?: number }

/** Safari ends a composition before it reports the Enter that ended it, which then has only this code to show. */
const inputMethodKey = 229

/** Grows with its text. In a browser, Enter sends and Shift+Enter starts a line. */
function QuestionField({ onSubmit, style, ...input }: QuestionFieldProps): ReactElement {
  const styles = useStyles()
  const colors = useColors()

  function onKeyPress(event: TextInputKeyPressEvent): void {
    const { key, shiftKey, isComposing, keyCode }: Key = event.nativeEvent
    if (Platform.OS !== 'web' || key !== 'Enter' || shiftKey || isComposing || keyCode === inputMethodKey) return
    event.preventDefault()
    onSubmit()
  }

  return (
    <TextInput
      multiline
      aria-label="Question"
      placeholderTextColor={colors.muted}
      style={[textStyles.body, styles.input, style]}
      onKeyPress={onKeyPress}
      {...input}
    />
  )
}

const most = limits.questionCharacters

/** Appears as a question nears its limit. */
function LengthCounter({ text }: { text: string }): ReactElement | null {
  const count = countCharacters(text)
  if (count < most * 0.9) return null
  const isOver = count > most
  return (
    <Text
      role={isOver ? 'alert' : undefined}
      variant="footnote"
      tabular
      tone={isOver ? 'danger' : 'muted'}
      style={styles.counter}
    >
      {isOver && 'Too long: '}
      {formatCount(count)} / {formatCount(most)}
    </Text>
  )
}

/** What stands in the way of asking, and what to do about it. */
function BarNotices({ hasConsent }: { hasConsent: boolean }): ReactElement {
  const navigator = useNavigator()
  const isOnline = useIsOnline()
  const isExpired = useStore(useSession(), (session) => session.isExpired)
  return (
    <>
      {!isOnline && <Notice icon={WifiOff} text="Offline — saved screens and records still work." />}
      {!hasConsent && (
        <Notice icon={ShieldOff} text="Asking is off, so nothing you type leaves this device.">
          <Button small label="Review consent" onPress={() => navigator.navigate('Consent')} />
        </Notice>
      )}
      {hasConsent && isOnline && isExpired && (
        <Button small kind="tinted" icon={LogIn} label="Sign in again" onPress={() => navigator.navigate('SignIn')} />
      )}
    </>
  )
}

type AskBarProps = {
  threadId?: string
  from?: Pick<Question, 'place' | 'opening' | 'about'>
  isAnswering?: boolean
  fieldRef?: Ref<TextInput>
}

const buttonsAndGutters = 244
const characterWidth = 9

export function AskBar({ threadId, from, isAnswering, fieldRef }: AskBarProps): ReactElement {
  const styles = useStyles()
  const { send } = useAsk()
  const {
    consent,
    threads: { drafts },
  } = useStores()
  const place = from?.place ?? threadId ?? homePlace
  const draft = useStore(drafts, (all) => all[place] ?? emptyDraft)
  const hasConsent = useStore(consent, ({ shareQuestions }) => shareQuestions)
  const [isFocused, setFocused] = useState(false)
  const barRef = useRef<View>(null)
  const { isAttaching, chooseFile, onChangeText, onSelect } = useAttaching(place, barRef)
  const canSend = hasConsent && !isAnswering && !isAttaching && !isBlank(draft) && !isTooLong(draft)
  // Words that a model offered may come from private data, and only Send keeps them tied to it.
  const isPlainQuestion = !from && !isAnswering && !draft.offer?.reads && filesOf(draft).length === 0

  // Once the words no longer fit beside the buttons, they take the whole width above them.
  const placeholder = from ? 'Ask or change' : threadId ? 'Ask more' : 'Ask anything'
  const room = (Math.min(useWindowDimensions().width, size.column) - buttonsAndGutters) / useTextScale()
  const isStacked = Math.max(draft.text.length, placeholder.length) * characterWidth > room || draft.text.includes('\n')

  const write = (text: string): void => void drafts.change(place, { text }).catch(reportUnsavedDraft)
  const submit = (): void => {
    if (canSend) send({ ...drafts.at(place), threadId, ...from })
  }

  return (
    <View style={[layout.column, styles.bar]}>
      <BarNotices hasConsent={hasConsent} />
      {isPlainQuestion && (isFocused || draft.text !== '') && (
        <QuickAnswerList text={draft.text} place={place} threadId={threadId} />
      )}
      <View ref={barRef} style={[styles.pill, isFocused && styles.focused]}>
        {Boolean(draft.attachments?.length) && (
          <ScrollView horizontal keyboardShouldPersistTaps="handled" style={styles.files}>
            <FileChips
              attachments={draft.attachments}
              onRemove={({ file }) => drafts.detach(place, [file]).catch(reportUnsavedDraft)}
            />
          </ScrollView>
        )}
        {draft.photo && (
          <View style={styles.photo}>
            <Thumbnail photo={draft.photo} />
            <IconButton
              label="Remove photo"
              icon={X}
              kind="quiet"
              onPress={() => drafts.detach(place, [draft.photo]).catch(reportUnsavedDraft)}
            />
          </View>
        )}
        <QuestionField
          ref={fieldRef}
          // Whoever has just asked from Home can go on typing.
          autoFocus={isAnswering && hasKeys()}
          value={draft.text}
          placeholder={placeholder}
          style={isStacked ? styles.above : styles.beside}
          onChangeText={onChangeText}
          onSelectionChange={({ nativeEvent }) => onSelect(nativeEvent.selection)}
          onSubmit={submit}
          onFocus={() => setFocused(true)}
          onBlur={() => setFocused(false)}
        />
        <LengthCounter text={draft.text} />
        <IconButton label="Attach file" icon={Paperclip} kind="quiet" disabled={!hasConsent} onPress={chooseFile} />
        <PhotoButton disabled={!hasConsent} place={place} />
        <MicButton text={draft.text} disabled={!hasConsent} onChangeText={write} />
        <IconButton label="Send" icon={ArrowUp} kind="filled" disabled={!canSend} onPress={submit} />
      </View>
    </View>
  )
}

const styles = StyleSheet.create({ counter: { flex: 1, alignSelf: 'center', paddingStart: space.m } })

const useStyles = themedStyles((colors) => ({
  input: {
    minWidth: 0,
    minHeight: size.target,
    maxHeight: 154,
    paddingVertical: 11,
    paddingHorizontal: space.m,
    color: colors.text,
    // The pill around it shows the focus.
    outlineStyle: 'solid',
    outlineWidth: 0,
    ...(Platform.select({ web: { fieldSizing: 'content' } }) as TextStyle),
  },
  // In a short window the answers give way, and the field stays where it is.
  bar: { flexShrink: 1, gap: space.s, paddingTop: space.xs, paddingBottom: space.m },
  pill: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'flex-end',
    justifyContent: 'flex-end',
    padding: 5,
    borderRadius: radius.sheet,
    borderWidth: 1,
    borderColor: colors.hairline,
    backgroundColor: colors.card,
    ...floating(colors),
  },
  focused: { borderColor: colors.accent },
  photo: { width: '100%', flexDirection: 'row', alignItems: 'center', paddingTop: space.s, paddingStart: space.m },
  files: { width: '100%', padding: space.xs },
  // The first button's target is margin enough, and a wide typeface needs the room.
  beside: { flex: 1, paddingEnd: 0 },
  above: { width: '100%' },
}))
