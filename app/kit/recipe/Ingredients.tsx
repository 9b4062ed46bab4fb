import type { ReactElement } from 'react'
import { View } from 'react-native'
import { ShowAll, useFold } from '../../ui/ShowAll'
import { TickRow } from '../../ui/TickRow'
import { Emphasised } from './Emphasised'
import { scaleLine, type Scaling } from './scaleLine'

type Shared = { scaling: Scaling; onToggle: (index: number) => void }

/** A hidden ingredient spoils a dish, so only a list longer than any real one folds. */
const unfolded = 40

export function Ingredients({
  lines,
  ticked,
  ...shared
}: Shared & { lines: string[]; ticked?: number[] }): ReactElement {
  const fold = useFold(lines.length, unfolded)
  return (
    <View>
      {lines.slice(0, fold.shown).map((text, i) => (
        <Ingredient key={i} index={i} text={text} isTicked={ticked?.includes(i) ?? false} {...shared} />
      ))}
      <ShowAll fold={fold} />
    </View>
  )
}

type RowProps = Shared & { index: number; text: string; isTicked: boolean }

function Ingredient({ index, text, isTicked, scaling, onToggle }: RowProps): ReactElement {
  const line = scaleLine(text, 'ingredient', scaling)
  const tone = scaling.factor === 1 ? 'text' : 'accent'
  return (
    <TickRow text={line.join('')} ticked={isTicked} onToggle={() => onToggle(index)}>
      <Emphasised line={line} tone={isTicked ? 'muted' : tone} />
    </TickRow>
  )
}
