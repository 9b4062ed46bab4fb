import type { Pin } from '@va/contract/kit/map'
import Navigation from 'lucide-react-native/icons/navigation'
import type { ReactElement } from 'react'
import { View } from 'react-native'
import { IconButton } from '../../ui/Button'
import { NumberBadge } from '../../ui/Figures'
import { directionOf } from '../../ui/layout'
import { Row } from '../../ui/Row'
import { radius, size, space, themedStyles } from '../../ui/theme'
import type { Host } from '../host'

type Props = { pin: Pin; index: number; isSelected: boolean; host: Host; onSelect: (index: number) => void }

export function PlaceRow({ pin, index, isSelected, host, onSelect }: Props): ReactElement {
  const styles = useStyles()
  const name = pin.label.trim() || `${pin.lat}, ${pin.lng}`
  return (
    <View style={[styles.place, directionOf(name), isSelected && styles.selected]}>
      <Row
        title={name}
        label={`${index + 1}. ${name}`}
        aria-pressed={isSelected}
        accessibilityState={{ selected: isSelected }}
        leading={<NumberBadge number={index + 1} active={isSelected} />}
        style={[styles.row, directionOf(name)]}
        onPress={() => onSelect(index)}
      />
      <IconButton
        label={`Open ${name} in Maps`}
        icon={Navigation}
        kind={isSelected ? 'plain' : 'quiet'}
        onPress={() => host.openPlace(pin)}
      />
    </View>
  )
}

const useStyles = themedStyles((colors) => ({
  place: { alignItems: 'center', borderRadius: radius.control },
  selected: { backgroundColor: colors.accentTint },
  row: { flex: 1, minHeight: size.button, paddingHorizontal: space.s, borderRadius: radius.control },
}))
