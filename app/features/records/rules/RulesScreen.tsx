import { limits } from '@va/contract/limits'
import CreditCard from 'lucide-react-native/icons/credit-card'
import Landmark from 'lucide-react-native/icons/landmark'
import Pencil from 'lucide-react-native/icons/pencil'
import Trash from 'lucide-react-native/icons/trash'
import { useState, type ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import { useStored } from '../../../data/db/useStored'
import { accountNameCharacters, type BankAccount } from '../../../data/ledger/accounts'
import type { Rule } from '../../../data/ledger/rules'
import { moneyKinds } from '@va/contract/money'
import { payeeKey } from '../../../data/payees/payees'
import { formatCount } from '../../../format/numbers'
import { useStores } from '../../../host/context'
import type { ScreenProps } from '../../../host/routes'
import { Button } from '../../../ui/Button'
import { Chip, ChipRow } from '../../../ui/Chip'
import { EmblemIcon } from '../../../ui/Emblem'
import { Field } from '../../../ui/Field'
import { Icon } from '../../../ui/Icon'
import { Unreadable } from '../../../ui/Notice'
import { Page, PageScroll } from '../../../ui/Page'
import { Group, Row } from '../../../ui/Row'
import { Sheet } from '../../../ui/Sheet'
import { Text } from '../../../ui/Text'
import { space } from '../../../ui/theme'
import { offerBriefUndo } from '../../../ui/toast'
import { emblemFor, kinds } from '../kinds'
import { CategoryChips, ChangeFailure, NameSheet, useAccounts, useChange } from '../pickers'
import { describeRule } from './ruleOffer'

const pencil = <Icon of={Pencil} size={16} tone="muted" />

function AccountRow({ account: { id, name, currency, number, isCard } }: { account: BankAccount }): ReactElement {
  const { ledger } = useStores()
  const [isOpen, setOpen] = useState(false)
  const changing = useChange(() => setOpen(false))
  return (
    <>
      <Row
        title={name}
        label={`${name}, rename`}
        detail={[currency, number && `ending ${number.slice(-4)}`].filter(Boolean).join(' · ')}
        leading={<EmblemIcon of={[isCard ? CreditCard : Landmark, 'blue']} />}
        trailing={pencil}
        onPress={() => setOpen(true)}
      />
      {isOpen && (
        <NameSheet
          title="Account"
          name={name}
          most={accountNameCharacters}
          changing={changing}
          onChoose={(typed) => changing.mutate(() => ledger.renameAccount(id, typed))}
          onClose={() => setOpen(false)}
        />
      )}
    </>
  )
}

function RuleSheet({ payee, rule, onClose }: { payee: string; rule?: Rule; onClose: () => void }): ReactElement {
  const { ledger } = useStores()
  const [name, setName] = useState(rule?.name ?? '')
  const [category, setCategory] = useState(rule?.category ?? '')
  const [kind, setKind] = useState(rule?.kind ?? null)
  const changing = useChange(onClose)
  const apply = (isKept: boolean): void =>
    changing.mutate(async () => {
      const { count, undo } = await (isKept
        ? ledger.applyRules([{ payee, name, category, kind }])
        : ledger.removeRule(payee))
      if (isKept || rule)
        offerBriefUndo(`Rule ${isKept ? 'saved' : 'removed'} · ${formatCount(count, 'record')} changed`, undo)
    })
  return (
    <Sheet title={`Rule for ${payee}`} isBusy={changing.isPending} onClose={onClose}>
      <Field
        label="Show as"
        value={name}
        placeholder={payee}
        maxLength={limits.recordTitleCharacters}
        onChangeText={setName}
      />
      <View style={styles.group}>
        <Field
          label="Category"
          value={category}
          placeholder="As it comes"
          maxLength={limits.recordCategoryCharacters}
          onChangeText={setCategory}
        />
        <CategoryChips value={category} onChoose={setCategory} />
      </View>
      <View>
        <Text aria-hidden variant="secondary" strong tone="muted">
          Kind
        </Text>
        <ChipRow role="radiogroup" aria-label="Kind">
          {[null, ...moneyKinds].map((each) => (
            <Chip
              key={String(each)}
              role="radio"
              aria-checked={each === kind}
              label={each ? kinds[each].name : 'As it comes'}
              active={each === kind}
              onPress={() => setKind(each)}
            />
          ))}
        </ChipRow>
      </View>
      <ChangeFailure of={changing} />
      <View style={styles.buttons}>
        {rule && (
          <Button
            kind="danger"
            label="Remove"
            icon={Trash}
            disabled={changing.isPending}
            style={styles.button}
            onPress={() => apply(false)}
          />
        )}
        <Button
          label="Save"
          busy={changing.isPending}
          style={styles.button}
          onPress={() => apply(Boolean(name.trim() || category.trim() || kind))}
        />
      </View>
    </Sheet>
  )
}

export function RulesScreen({ route, navigation }: ScreenProps<'Rules'>): ReactElement {
  const { ledger } = useStores()
  const accounts = useAccounts()
  const { data: rules, isError, refetch } = useStored(['records', 'rules'], ledger.rules)
  const [payee, setPayee] = useState(route.params?.payee)
  return (
    <Page title="Accounts and rules" onBack={navigation.goBack}>
      <PageScroll>
        {isError && <Unreadable what="your rules" onRetry={refetch} />}
        {rules && (
          <>
            <Group title="Accounts">
              {accounts.length === 0 && (
                <Row title="No accounts yet" detail="Import a bank's file, and its account appears here." />
              )}
              {accounts.map((account) => (
                <AccountRow key={account.id} account={account} />
              ))}
            </Group>
            <Group
              title="Rules"
              footer="A rule covers a payee's past and future records. What you set on a single record stays."
            >
              {rules.length === 0 && (
                <Row title="No rules yet" detail="Change a record's category, then apply that to all of its payee's." />
              )}
              {rules.map((rule) => (
                <Row
                  key={rule.id}
                  title={rule.payee}
                  detail={describeRule(rule)}
                  leading={<EmblemIcon of={emblemFor(rule.kind ?? 'spending', rule.category)} />}
                  trailing={pencil}
                  onPress={() => setPayee(rule.payee)}
                />
              ))}
            </Group>
          </>
        )}
      </PageScroll>
      {rules && payee ? (
        <RuleSheet
          payee={payee}
          rule={rules.find(({ id }) => id === payeeKey(payee))}
          onClose={() => setPayee(undefined)}
        />
      ) : null}
    </Page>
  )
}

const styles = StyleSheet.create({
  group: { gap: space.xs },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: space.s },
  button: { flexGrow: 1 },
})
