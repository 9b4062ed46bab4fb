import { formatAmount } from '@va/contract/money'
import ChevronRight from 'lucide-react-native/icons/chevron-right'
import { useState, type ComponentProps, type ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import { lineKey } from '../../../data/import/sheet/cells'
import type { Sheet as FileSheet } from '../../../data/import/sheet/sheet'
import { Button } from '../../../ui/Button'
import { Card } from '../../../ui/Card'
import { Icon } from '../../../ui/Icon'
import { Press } from '../../../ui/Press'
import { Group } from '../../../ui/Row'
import { Sheet } from '../../../ui/Sheet'
import { Text } from '../../../ui/Text'
import { size, space } from '../../../ui/theme'
import { OptionRows } from './OptionRows'
import { PreviewSummary } from './PreviewSummary'
import type { EditRow } from './RowList'
import { accountSettings, columnSettings, conventionSettings, type Change, type ImportSetting } from './settings'

type Props = ComponentProps<typeof PreviewSummary> & {
  sheet: FileSheet
  onChange: (change: Change) => void
  onEdit: EditRow
}

export function PreviewHeader({ name, sheet, preview, onChange, onEdit, onShow }: Props): ReactElement {
  const [openName, open] = useState<string>()
  const accounts = accountSettings(preview.plan)
  const columns = columnSettings(sheet.columns, preview.plan.reading)
  const conventions = conventionSettings(preview.plan.reading)
  const settings = [...accounts, ...columns, ...conventions]
  const opened = settings.find((setting) => setting.name === openName)
  const toRow = (setting: ImportSetting): ReactElement => (
    <SettingRow key={setting.name} setting={setting} onPress={() => open(setting.name)} />
  )

  function choose(change: Change): void {
    open(undefined)
    onChange(change)
  }

  return (
    <View style={styles.header}>
      <View style={styles.cards}>
        <PreviewSummary name={name} preview={preview} onShow={onShow} />
        {settings.map(
          ({ name: key, options, question }) =>
            question && (
              <Card key={key} style={styles.question}>
                <Text heading={2} variant="headline">
                  {question.text}
                </Text>
                <OptionRows label={question.text} options={question.options} onChange={choose} />
                {options.length > question.options.length + 2 && (
                  <Button small kind="tinted" label="More choices" onPress={() => open(key)} />
                )}
              </Card>
            ),
        )}
        <StandingPayments preview={preview} onEdit={onEdit} />
      </View>
      {accounts.length > 0 && <Group title="Import into">{accounts.map(toRow)}</Group>}
      <Group title="Columns">{columns.map(toRow)}</Group>
      <Group title="Read as">{conventions.map(toRow)}</Group>
      {Object.keys(preview.skipped).length > 0 && (
        <Text heading={2} variant="secondary" strong tone="muted" style={styles.heading}>
          Skipped rows
        </Text>
      )}
      {opened && (
        <Sheet title={opened.name} onClose={() => open(undefined)}>
          <OptionRows label={opened.name} options={opened.options} onChange={choose} />
        </Sheet>
      )}
    </View>
  )
}

const answers = [
  { kind: 'spending', label: 'To someone else', detail: 'It counts as spending' },
  { kind: 'transfer', label: 'To my own savings or account', detail: 'It counts as a transfer' },
] as const

function StandingPayments({ preview, onEdit }: Pick<Props, 'preview' | 'onEdit'>): ReactElement[] {
  return preview.doubtful.flatMap((lines) => {
    const { id, amount, currency, title, kind: chosen } = lines[0]?.record ?? {}
    if (!amount || !currency) return []
    const text = `Where do the ${lines.length} payments of ${formatAmount(amount, currency)} to “${title}” go?`
    return (
      <Card key={id} style={styles.question}>
        <Text heading={2} variant="headline">
          {text}
        </Text>
        <OptionRows
          label={text}
          options={answers.map(({ kind, ...words }) => ({ ...words, isChosen: kind === chosen, change: kind }))}
          onChange={(kind) => lines.forEach(({ source }) => onEdit(lineKey(source), { kind }))}
        />
      </Card>
    )
  })
}

function SettingRow({ setting, onPress }: { setting: ImportSetting; onPress: () => void }): ReactElement {
  const value = setting.options.find(({ isChosen }) => isChosen)?.label ?? 'None'
  return (
    <Press label={`${setting.name}: ${value}`} style={styles.row} onPress={onPress}>
      <View style={styles.words}>
        <Text>{setting.name}</Text>
        <Text tone="muted" numberOfLines={2}>
          {value}
        </Text>
      </View>
      <Icon of={ChevronRight} tone="muted" size={18} />
    </Press>
  )
}

const styles = StyleSheet.create({
  header: { gap: space.xl, paddingVertical: space.s },
  cards: { gap: space.m },
  question: { gap: space.s },
  heading: { paddingHorizontal: space.l },
  row: {
    minHeight: size.button,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    paddingHorizontal: space.l,
    paddingVertical: space.s,
    outlineOffset: -2,
  },
  // The value drops under the name where the two do not fit side by side.
  words: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', columnGap: space.m },
})
