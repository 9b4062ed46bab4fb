import type { CalculatorInput } from '@va/contract/kit/calculator'
import { loneMarkOf, type DecimalMark } from '@va/contract/money'
import { formatNumber } from '@va/contract/numbers'
import Diff from 'lucide-react-native/icons/diff'
import { useId, useState, type ReactElement } from 'react'
import { TextInput, View } from 'react-native'
import { IconButton } from '../../ui/Button'
import { FieldNote } from '../../ui/Field'
import { oneLineInput, Text } from '../../ui/Text'
import { radius, size, space, themedStyles } from '../../ui/theme'
import { readEntry, type Entry } from './readEntry'

type Props = { input: CalculatorInput; entry?: Entry; mark: DecimalMark; onChange: (text: string) => void }

/** Such an input needs a button for its sign, since a phone's decimal keypad has no minus. */
export const mayBeNegative = ({ value, min, unit = '' }: CalculatorInput): boolean =>
  min === undefined ? value < 0 || unit.startsWith('°') : min < 0

/** A number to type. At rest its thousands are grouped, but never in the text being edited, where "300,00" would be 300. */
export function NumberInput({ input, entry, mark, onChange }: Props): ReactElement {
  const styles = useStyles()
  const noteId = useId()
  const [isEditing, setEditing] = useState(false)
  const { label, unit } = input
  const [value] = readEntry(input, entry, mark)
  const text = typeof entry === 'string' ? entry : String(value).replace('.', mark)
  const error = Number.isNaN(value) && /[^\s.,+-]/.test(text) ? `Enter a number, such as 12${mark}5.` : undefined
  const isGuessed = (loneMarkOf(text.trim().replace('-', '')) ?? mark) !== mark
  const note = error ?? (isGuessed ? `Read as ${value}. For decimals, use “${mark}”.` : undefined)

  return (
    <>
      <View style={[styles.box, isEditing && styles.editing, error !== undefined && styles.invalid]}>
        <View style={styles.field}>
          <TextInput
            aria-label={label}
            {...{ 'aria-invalid': error !== undefined, 'aria-describedby': note && noteId }}
            accessibilityHint={note ?? unit}
            value={text}
            inputMode="decimal"
            returnKeyType="done"
            selectTextOnFocus
            maxLength={40}
            style={[oneLineInput, styles.input]}
            onFocus={() => setEditing(true)}
            onBlur={() => setEditing(false)}
            onChangeText={onChange}
          />
          <View style={[styles.cover, isEditing && styles.lifted]}>
            <Text
              aria-hidden
              variant="prose"
              strong
              tabular
              numberOfLines={1}
              style={[styles.number, isEditing && styles.hidden]}
            >
              {typeof entry === 'string' ? entry : formatNumber(value, unit)}
            </Text>
            {unit ? (
              <Text
                variant="footnote"
                tone="muted"
                style={[styles.unit, isEditing && text.length > 6 && styles.hidden]}
              >
                {` ${unit}`}
              </Text>
            ) : null}
          </View>
        </View>
        {mayBeNegative(input) && (
          <View style={styles.sign}>
            <IconButton
              label="Change sign"
              icon={Diff}
              onPress={() => onChange(text.startsWith('-') ? text.slice(1) : `-${text}`)}
            />
          </View>
        )}
      </View>
      <FieldNote id={noteId} error={error} hint={note} />
    </>
  )
}

const boxHeight = 34
/** The box looks smaller than what can be tapped. */
const reach = (boxHeight - size.target) / 2

const useStyles = themedStyles((colors) => ({
  box: {
    zIndex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: radius.thumbnail,
    borderWidth: 1.5,
    borderColor: colors.fill,
    backgroundColor: colors.fill,
  },
  editing: { borderColor: colors.accent },
  invalid: { borderColor: colors.danger },
  field: { flex: 1, minWidth: 0 },
  input: {
    position: 'absolute',
    top: reach,
    bottom: reach,
    width: '100%',
    paddingHorizontal: space.s,
    paddingVertical: 0,
    color: colors.text,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  cover: {
    minHeight: boxHeight,
    flexDirection: 'row',
    alignItems: 'center',
    marginHorizontal: space.s,
    backgroundColor: colors.fill,
    pointerEvents: 'none',
  },
  lifted: { backgroundColor: 'transparent' },
  hidden: { opacity: 0 },
  number: { flex: 1 },
  unit: { maxWidth: '45%' },
  sign: { marginVertical: reach },
}))
