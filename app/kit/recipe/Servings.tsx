import Minus from 'lucide-react-native/icons/minus'
import Plus from 'lucide-react-native/icons/plus'
import type { ReactElement } from 'react'
import { View } from 'react-native'
import { formatCount } from '../../format/numbers'
import { announce } from '../../ui/announce'
import { IconButton } from '../../ui/Button'
import { Text } from '../../ui/Text'
import { radius, themedStyles } from '../../ui/theme'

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
