import ChevronRight from 'lucide-react-native/icons/chevron-right'
import type { ReactElement } from 'react'
import { useController } from 'react-hook-form'
import { StyleSheet, View } from 'react-native'
import { payeeOf, type UserRecord } from '../../../data/ledger/userRecord'
import { useNavigator } from '../../../host/routes'
import { Chip, ChipRow } from '../../../ui/Chip'
import { Icon } from '../../../ui/Icon'
import { Group, Row } from '../../../ui/Row'
import { Text } from '../../../ui/Text'
import { monospaceFont } from '../../../ui/textScale'
import { space } from '../../../ui/theme'
import { useAccounts } from '../pickers'
import type { FormControl } from './fields'

/** What the bank said of a row, which no edit changes. */
export function BankOrigin({ record }: { record: UserRecord }): ReactElement {
  const navigator = useNavigator()
  const account = useAccounts().find(({ id }) => id === record.accountId)?.name ?? 'Your bank'
  const payee = payeeOf(record)
  return (
    <Group>
      <View role="group" aria-label="From your bank" style={styles.said}>
        <Text variant="footnote" tone="muted">
          {record.bank?.isPending ? `${account} · Pending` : account}
        </Text>
        {record.bankText ? (
          <Text variant="cell" selectable style={styles.text}>
            {record.bankText}
          </Text>
        ) : null}
      </View>
      {payee !== '' && (
        <Row
          title={`Rule for ${payee}`}
          tone="accent"
          lines={1}
          trailing={<Icon of={ChevronRight} size={16} tone="muted" />}
          // The rule may change this record, so the form, which would put the old values back, makes way.
          onPress={() => navigator.replace('Rules', { payee })}
        />
      )}
    </Group>
  )
}

/** Which account a typed record belongs to, if any. */
export function AccountChips({ control }: { control: FormControl }): ReactElement | null {
  const accounts = useAccounts()
  const {
    field: { value, onChange },
  } = useController({ name: 'accountId', control })
  if (accounts.length === 0) return null
  return (
    <View>
      <Text aria-hidden variant="secondary" strong tone="muted">
        Account
      </Text>
      <ChipRow role="radiogroup" aria-label="Account">
        {[{ id: '', name: 'None' }, ...accounts].map(({ id, name }) => (
          <Chip
            key={id}
            role="radio"
            aria-checked={id === value}
            label={name}
            active={id === value}
            onPress={() => onChange(id)}
          />
        ))}
      </ChipRow>
    </View>
  )
}

const styles = StyleSheet.create({
  said: { gap: 2, paddingHorizontal: space.l, paddingVertical: space.m },
  text: { fontFamily: monospaceFont },
})
