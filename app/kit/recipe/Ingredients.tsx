import { itemKeys } from '@va/contract/screen/stored'
import type { ReactElement } from 'react'
import { View } from 'react-native'
import { ShowAll, useFold } from '../../ui/ShowAll'
import { TickRow } from '../../ui/TickRow'
import { Emphasised } from './Emphasised'
import { scaleLine, type Scaling } from './scaleLine'

type Shared = { scaling: Scaling; onToggle: (key: string) => void }

/** A hidden ingredient spoils a dish, so only a list longer than any real one folds. */
const unfolded = 40

export function Ingredients({
  lines,
  ticked,
  ...shared
}: Shared & { lines: string[]; ticked?: string[] }): ReactElement {
  const fold = useFold(lines.length, unfolded)
  return (
    <View>
      {itemKeys(lines.slice(0, fold.shown)).map((key, i) => (
        <Ingredient
          key={key}
          itemKey={key}
          text={lines[i] ?? ''}
          isTicked={ticked?.includes(key) ?? false}
          {...shared}
        />
      ))}
      <ShowAll fold={fold} />
    </View>
  )
}

type RowProps = Shared & { itemKey: string; text: string; isTicked: boolean }

function Ingredient({ itemKey, text, isTicked, scaling, onToggle }: RowProps): ReactElement {
  const line = scaleLine(text, 'ingredient', scaling)
  const tone = scaling.factor === 1 ? 'text' : 'accent'
  return (
    <TickRow text={line.join('')} ticked={isTicked} onToggle={() => onToggle(itemKey)}>
      <Emphasised line={line} tone={isTicked ? 'muted' : tone} />
    </TickRow>
  )
}
