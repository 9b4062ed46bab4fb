import Circle from 'lucide-react-native/icons/circle'
import CircleCheck from 'lucide-react-native/icons/circle-check'
import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import { Icon } from '../../../ui/Icon'
import { Row } from '../../../ui/Row'
import { size, space } from '../../../ui/theme'
import type { Option } from './settings'

type Props<Value> = { label: string; options: Option<Value>[]; onChange: (change: Value) => void }

export function OptionRows<Value>({ label, options, onChange }: Props<Value>): ReactElement {
  return (
    <View role="radiogroup" aria-label={label}>
      {options.map(({ label: title, detail, isChosen, change }, i) => (
        <Row
          key={i}
          role="radio"
          aria-checked={isChosen}
          title={title}
          detail={detail}
          leading={<Icon of={isChosen ? CircleCheck : Circle} tone={isChosen ? 'accent' : 'muted'} size={22} />}
          style={styles.row}
          onPress={() => onChange(change)}
        />
      ))}
    </View>
  )
}

const styles = StyleSheet.create({ row: { minHeight: size.target, paddingHorizontal: 0, paddingVertical: space.s } })
