import ChevronRight from 'lucide-react-native/icons/chevron-right'
import type { ReactElement } from 'react'
import { StyleSheet } from 'react-native'
import { Icon } from '../../ui/Icon'
import { Press } from '../../ui/Press'
import { size, space } from '../../ui/theme'
import { BigFigure } from './BigFigure'

/** A total that opens the records behind it. */
export function RecordsTotal({ total, onPress }: { total: string; onPress: () => void }): ReactElement {
  return (
    <Press label={`${total}, show records`} style={styles.total} onPress={onPress}>
      <BigFigure text={total} />
      <Icon of={ChevronRight} tone="muted" />
    </Press>
  )
}

const styles = StyleSheet.create({
  total: {
    minHeight: size.target,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
  },
})
