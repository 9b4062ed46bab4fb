import ArrowUp from 'lucide-react-native/icons/arrow-up'
import X from 'lucide-react-native/icons/x'
import { useState, type ReactElement, type Ref } from 'react'
import { useWindowDimensions, View, type TextInput } from 'react-native'
import { useStore } from 'zustand'
import { isBlank, isTooLong } from '../../../data/sharing/question'
import { emptyDraft, homePlace } from '../../../data/threads/openDrafts'
import { useStores } from '../../../host/context'
import { IconButton } from '../../../ui/Button'
import { hasKeys } from '../../../ui/keyboard'
import { layout } from '../../../ui/Page'
import { useTextScale } from '../../../ui/textScale'
import { floating, radius, size, space, themedStyles } from '../../../ui/theme'
import { storageFailure, toast } from '../../../ui/toast'
import { useAsk } from '../askContext'
import { PhotoButton } from '../photo/PhotoButton'
import { Thumbnail } from '../Thumbnail'
import { MicButton } from '../voice/MicButton'
import { BarNotices } from './BarNotices'
import { LengthCounter } from './LengthCounter'
import { QuestionField } from './QuestionField'
import { reportUnsavedDraft } from './reportUnsavedDraft'

type Props = { threadId?: string; isAnswering?: boolean; fieldRef?: Ref<TextInput> }

const buttonsAndGutters = 200
const characterWidth = 9

export function AskBar({ threadId, isAnswering, fieldRef }: Props): ReactElement {
  const styles = useStyles()
  const { send } = useAsk()
  const {
    consent,
    threads: { drafts },
  } = useStores()
  const place = threadId ?? homePlace
  const draft = useStore(drafts, (all) => all[place] ?? emptyDraft)
  const hasConsent = useStore(consent, ({ shareQuestions }) => shareQuestions)
  const [isFocused, setFocused] = useState(false)
  const canSend = hasConsent && !isAnswering && !isBlank(draft) && !isTooLong(draft)

  // Once the words no longer fit beside the buttons, they take the whole width above them.
  const placeholder = threadId ? 'Ask more' : 'Ask anything'
  const room = (Math.min(useWindowDimensions().width, size.column) - buttonsAndGutters) / useTextScale()
  const isStacked = (draft.text || placeholder).length * characterWidth > room || draft.text.includes('\n')

  const write = (text: string): void => void drafts.change(place, { text }).catch(reportUnsavedDraft)
  const submit = (): void => {
    if (canSend) send({ ...drafts.at(place), threadId })
  }
  const attach = (photo: Uint8Array): void =>
    void drafts.attach(place, photo).catch(() => toast.failedAtTop(storageFailure('save the photo')))

  return (
    <View style={[layout.column, styles.bar]}>
      <BarNotices hasConsent={hasConsent} />
      <View style={[styles.pill, isFocused && styles.focused]}>
        {draft.photo && (
          <View style={styles.photo}>
            <Thumbnail photo={draft.photo} />
            <IconButton
              label="Remove photo"
              icon={X}
              kind="quiet"
              onPress={() => drafts.detach(place).catch(reportUnsavedDraft)}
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
          onChangeText={write}
          onSubmit={submit}
          onFocus={() => setFocused(true)}
          onBlur={() => setFocused(false)}
        />
        <LengthCounter text={draft.text} />
        <PhotoButton disabled={!hasConsent} onPhoto={attach} />
        <MicButton text={draft.text} disabled={!hasConsent} onChangeText={write} />
        <IconButton label="Send" icon={ArrowUp} kind="filled" disabled={!canSend} onPress={submit} />
      </View>
    </View>
  )
}

const useStyles = themedStyles((colors) => ({
  bar: { gap: space.s, paddingTop: space.xs, paddingBottom: space.m },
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
  beside: { flex: 1 },
  above: { width: '100%' },
}))
