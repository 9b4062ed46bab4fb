import { form, type FormField } from '@va/contract/kit/form'
import { limits } from '@va/contract/limits'
import { itemKeys, labelKeys } from '@va/contract/screen/stored'
import { countCharacters, joinLines } from '@va/contract/text'
import { type } from 'arktype'
import Check from 'lucide-react-native/icons/check'
import CornerDownRight from 'lucide-react-native/icons/corner-down-right'
import { useRef, useState, type ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import { announce } from '../../ui/announce'
import { Button } from '../../ui/Button'
import { Chip, ChipRow } from '../../ui/Chip'
import { Field } from '../../ui/Field'
import { Gradual } from '../../ui/later'
import { directionOf, isRightToLeft } from '../../ui/layout'
import { Text } from '../../ui/Text'
import { scalable, textWidth, useTextScale } from '../../ui/textScale'
import { size, space, typeScale } from '../../ui/theme'
import { useHasGrown, useIsGrowing } from '../growth'
import type { Shown, ViewProps } from '../host'
import { Panel } from '../Panel'
import { readViewState, useViewState } from '../viewState'

const State = type({ 'answers?': 'Record<string, string>' })

const doubleTapMs = 600

/** Each field's line of the message, where it has an answer. A choice that is no longer offered is none. */
function answeredLines(fields: FormField[], answers: Record<string, string> = {}): (string | undefined)[] {
  const keys = labelKeys(fields)
  return fields.map(({ label, choices }, i) => {
    const answer = answers[keys[i] ?? ''] ?? ''
    if (!answer.trim() || (choices?.length && !choices.includes(answer))) return undefined
    return `${label.trim()}${/[?:？：؟]\s*$/.test(label) ? '' : ':'} ${answer.trim()}`
  })
}

export function FormView({ id, props: { title, fields, submit }, host }: ViewProps<'form'>): ReactElement {
  const [{ answers = {} }, change] = useViewState(host, id, State)
  const [problem, setProblem] = useState<string>()
  const sentAt = useRef(-Infinity)
  const keys = labelKeys(fields)
  const isGrowing = useIsGrowing()

  function refuse(words: string): void {
    setProblem(words)
    announce(words)
  }

  function send(): void {
    const lines = joinLines(...answeredLines(fields, answers))
    const message = joinLines(submit?.trim(), lines)
    const excess = countCharacters(message) - limits.questionCharacters
    if (!lines) return refuse('Answer at least one of these first.')
    if (excess > 0) return refuse(`That is too long to send. Shorten it by ${excess} or more characters.`)
    if (performance.now() - sentAt.current < doubleTapMs) return
    sentAt.current = performance.now()
    host.haptic('select')
    // A model wrote the labels, so the message goes as a button's and never counts as typed.
    host.ask(message)
  }

  return (
    <Panel title={title}>
      <View style={[directionOf(fields[0]?.label ?? ''), styles.fields]}>
        <Gradual first={10}>
          {fields.map((field, i) => {
            const key = keys[i] ?? ''
            const Control = field.choices?.length ? Choices : Entry
            const answer = (value: string): void => {
              setProblem(undefined)
              change({ answers: { ...readViewState(host, id, State).answers, [key]: value } })
            }
            return <Control key={key} {...field} value={answers[key] ?? ''} onChange={answer} />
          })}
        </Gradual>
      </View>
      {problem && (
        <Text role="alert" variant="footnote" tone="danger">
          {problem}
        </Text>
      )}
      {!isGrowing && (
        <Button small kind="tinted" icon={CornerDownRight} label={submit?.trim() || 'Send answers'} onPress={send} />
      )}
    </Panel>
  )
}

FormView.toText = ({ id, props, host }: Shown<'form'>): string => {
  const lines = answeredLines(props.fields, readViewState(host, id, State).answers)
  return form.toText({ ...props, fields: props.fields.map((field, i) => (lines[i] ? { label: lines[i] } : field)) })
}

type ControlProps = FormField & { value: string; onChange: (value: string) => void }

/** Two share a line where both their labels and their hints fit. One that is drawn before the next cannot know that. */
function Entry({ label, hint = '', value, onChange }: ControlProps): ReactElement {
  const words = Math.max(
    textWidth(label, typeScale.secondary.size, true),
    textWidth(hint, typeScale.prose.size) + 2 * space.m + 4,
    110,
  )
  const scale = useTextScale()
  const flexBasis = useHasGrown() ? '100%' : words * scale
  return (
    <View style={[styles.entry, { flexBasis }]}>
      <Field
        label={label}
        placeholder={hint}
        value={value}
        onChangeText={onChange}
        autoComplete="off"
        returnKeyType="done"
        style={[styles.input, isRightToLeft(label) && styles.rightToLeft]}
      />
    </View>
  )
}

function Choices({ label, choices = [], value, onChange }: ControlProps): ReactElement {
  const keys = itemKeys(choices)
  return (
    <View role="radiogroup" aria-label={label} style={styles.choices}>
      <Text variant="secondary" strong tone="muted">
        {label}
      </Text>
      <ChipRow style={directionOf(label)}>
        {choices.map((choice, i) => (
          <Chip
            key={keys[i]}
            outlined
            role="radio"
            label={choice}
            active={choice === value}
            aria-checked={choice === value}
            icon={choice === value ? Check : undefined}
            onPress={() => onChange(choice === value ? '' : choice)}
          />
        ))}
      </ChipRow>
    </View>
  )
}

const styles = StyleSheet.create({
  fields: { flexWrap: 'wrap', gap: 10 },
  entry: { flexGrow: 1, flexShrink: 1, minWidth: 0 },
  input: { minHeight: size.target, paddingVertical: space.s, fontSize: scalable(typeScale.prose.size) },
  rightToLeft: { textAlign: 'right' },
  choices: { width: '100%', marginBottom: -space.xs },
})
