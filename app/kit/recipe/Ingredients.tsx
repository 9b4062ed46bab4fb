import { wordsOfKey } from '@va/contract/screen/stored'
import Minus from 'lucide-react-native/icons/minus'
import Plus from 'lucide-react-native/icons/plus'
import { memo, type ReactElement, type ReactNode } from 'react'
import { View } from 'react-native'
import { formatCount } from '../../format/numbers'
import { announce } from '../../ui/announce'
import { IconButton } from '../../ui/Button'
import { Gradual } from '../../ui/later'
import { ShowAll } from '../../ui/ShowAll'
import { Text, TextRun } from '../../ui/Text'
import { radius, themedStyles, type TextVariant } from '../../ui/theme'
import { TickRow } from '../../ui/TickRow'
import { byValueOf, useGrowingFold } from '../growth'
import { IfChanged, RichText, usePlainText } from '../markup/RichText'
import type { Parts, Recipe } from './readRecipe'

type LineProps = { parts: Parts; variant: TextVariant; isChanged: boolean }

/** A line with its scaled amounts in bold. It goes inside a `Text` of the same variant. */
export function ScaledLine({ parts, variant, isChanged }: LineProps): ReactNode {
  const styles = useStyles()
  const plain = usePlainText()
  const line = parts.join('')
  // Markup that reaches across an amount can only be read whole.
  if (parts.map((part) => plain(part)).join('') !== plain(line))
    return <RichText text={line} variant={variant} style={styles.words} />
  return parts.map((part, i) => {
    if (i % 2 === 0)
      return plain(part) === part ? part : <RichText key={i} text={part} variant={variant} style={styles.words} />
    return (
      <TextRun key={i} style={[styles.amount, isChanged && styles.changed]}>
        {part}
      </TextRun>
    )
  })
}

/** A hidden ingredient spoils a dish, so only a list longer than any real one folds. */
const unfolded = 60

type ListProps = { recipe: Recipe; ticked?: string[]; onToggle: (key: string) => void }

export function Ingredients({ recipe: { ingredients, isScaled }, ticked = [], onToggle }: ListProps): ReactElement {
  const fold = useGrowingFold(ingredients.length, unfolded)
  return (
    <View>
      <Gradual first={20}>
        {ingredients.slice(0, fold.shown).map(({ key, parts }) => (
          <Ingredient key={key} name={key} isTicked={ticked.includes(key)} {...{ parts, isScaled, onToggle }} />
        ))}
      </Gradual>
      <ShowAll fold={fold} />
    </View>
  )
}

type RowProps = Pick<ListProps, 'onToggle'> & { name: string; parts: Parts; isTicked: boolean; isScaled: boolean }

const Ingredient = memo(function Ingredient({ name, parts, isTicked, isScaled, onToggle }: RowProps): ReactElement {
  const plain = usePlainText()
  return (
    <TickRow text={plain(parts.join(''), { aloud: true })} ticked={isTicked} onToggle={() => onToggle(name)}>
      <IfChanged text={wordsOfKey(name)}>
        <ScaledLine parts={parts} variant="secondary" isChanged={isScaled && !isTicked} />
      </IfChanged>
    </TickRow>
  )
}, byValueOf('parts'))

/** A recipe that does not say how many it serves is scaled in batches. */
type Props = { count: number; inBatches: boolean; onChange: (count: number) => void }

export function Servings({ count, inBatches, onChange }: Props): ReactElement {
  const styles = useStyles()
  const least = inBatches ? 0.5 : 1
  const describe = (value: number): string => {
    if (!inBatches) return formatCount(value, 'serving')
    return value === least ? '½ batch' : formatCount(value, 'batch', 'batches')
  }
  const change = (value: number): void => {
    announce(describe(value))
    onChange(value)
  }
  return (
    <View style={styles.stepper}>
      <IconButton
        label="Fewer servings"
        icon={Minus}
        disabled={count <= least}
        onPress={() => change(Math.max(least, Math.ceil(count) - 1))}
      />
      <Text aria-live="polite" variant="secondary" strong tabular style={styles.count}>
        {describe(count)}
      </Text>
      <IconButton label="More servings" icon={Plus} onPress={() => change(Math.floor(count) + 1)} />
    </View>
  )
}

const useStyles = themedStyles((colors) => ({
  words: { fontWeight: '400' },
  amount: { fontWeight: '600' },
  changed: { color: colors.accent },
  stepper: {
    maxWidth: '100%',
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: radius.pill,
    backgroundColor: colors.fill,
  },
  count: { minWidth: 76, flexGrow: 1, flexShrink: 1, textAlign: 'center' },
}))
