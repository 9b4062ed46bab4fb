import { usePreventRemove } from '@react-navigation/native'
import { keepPreviousData, skipToken, useQuery } from '@tanstack/react-query'
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet'
import { useEffect, useEffectEvent, useState, type ReactElement } from 'react'
import { ActivityIndicator, StyleSheet } from 'react-native'
import { RefusedFile } from '../../../data/files/files'
import type { PlanChoices } from '../../../data/import/plan'
import { planImport, previewImport, type RowEdits } from '../../../data/import/previewImport'
import { readSheet } from '../../../data/import/sheet/sheet'
import type { MoneyKind } from '../../../data/ledger/userRecord'
import { usePorts, useStores } from '../../../host/context'
import { useNavigator } from '../../../host/routes'
import type { PickedFile } from '../../../ports'
import { Button } from '../../../ui/Button'
import { Chip, ChipRow } from '../../../ui/Chip'
import { EmptyState } from '../../../ui/EmptyState'
import { Notice } from '../../../ui/Notice'
import { Page, PageScroll } from '../../../ui/Page'
import { space, useColors } from '../../../ui/theme'
import { ImportBar } from './ImportBar'
import { PreviewHeader } from './PreviewHeader'
import { kindNames, shownKinds } from './PreviewSummary'
import { RowList, type EditRow } from './RowList'
import { useImportSession } from './useImportSession'

export function ImportScreen(): ReactElement {
  const navigator = useNavigator()
  const { chosen, chooseFile } = useImportSession()
  const leave = (): void => navigator.popTo('Tabs', { screen: 'Records' })
  const choose = <Button label="Choose a file" onPress={chooseFile} />
  if (chosen) return <FilePreview key={chosen.id} {...chosen} choose={choose} leave={leave} />
  return (
    <Page title={title} onBack={leave}>
      <PageScroll>
        <EmptyState
          icon={FileSpreadsheet}
          title="No file chosen"
          hint="Take a CSV, XLSX, OFX, QIF or CAMT file from a bank, card or expense app."
        >
          {choose}
        </EmptyState>
      </PageScroll>
    </Page>
  )
}

type Props = { id: string; file: PickedFile; choose: ReactElement; leave: () => void }

const title = 'Import preview'
const unreadable =
  "Couldn't read this file. If you are offline, go online once and choose it again. Otherwise save it as CSV in UTF-8, then choose that file."

function FilePreview({ id, file, choose, leave }: Props): ReactElement {
  const context = { stores: useStores(), ports: usePorts() }
  const colors = useColors()
  const [choices, setChoices] = useState<PlanChoices>({})
  const [edits, setEdits] = useState<RowEdits>({})
  const [shown, show] = useState<MoneyKind | 'all'>()
  const [isImported, setImported] = useState(false)
  // Going back from the rows leads to the summary, and keeps what the user said of them.
  usePreventRemove(shown !== undefined && !isImported, () => show(undefined))
  const leaveOnce = useEffectEvent(leave)
  useEffect(() => void (isImported && leaveOnce()), [isImported])

  const kept = { placeholderData: keepPreviousData, structuralSharing: false }
  const { data: sheet, ...reading } = useQuery({
    queryKey: ['importSheet', id],
    queryFn: () => readSheet(file),
    ...kept,
  })
  const { data: plan, ...planning } = useQuery({
    queryKey: ['importPlan', id, choices],
    queryFn: sheet ? () => planImport(sheet, choices, context) : skipToken,
    ...kept,
  })
  const { data: preview, ...previewing } = useQuery({
    queryKey: ['importPreview', id, choices, edits],
    queryFn: plan && !planning.isPlaceholderData ? () => previewImport(plan, edits) : skipToken,
    ...kept,
  })
  const error = reading.error ?? planning.error ?? previewing.error
  const editRow: EditRow = (row, edit) => setEdits((all) => ({ ...all, [row]: { ...all[row], ...edit } }))
  const isInFile = (kind: MoneyKind): boolean =>
    kind === shown || [...(preview?.totals.values() ?? [])].some((sums) => sums[kind])
  const chips = (
    <ChipRow style={styles.chips}>
      {(['all', ...shownKinds.filter(isInFile)] as const).map((rows) => (
        <Chip
          key={rows}
          label={rows === 'all' ? 'All' : kindNames[rows].all}
          active={rows === shown}
          aria-pressed={rows === shown}
          onPress={() => show(rows)}
        />
      ))}
    </ChipRow>
  )

  return (
    <Page title={shown ? 'Rows' : title} onBack={shown ? () => show(undefined) : leave}>
      {error ? (
        <PageScroll>
          <Notice tone="danger" text={error instanceof RefusedFile ? error.message : unreadable} />
          {choose}
        </PageScroll>
      ) : sheet && preview ? (
        <>
          <RowList
            key={shown ? 'rows' : 'summary'}
            preview={preview}
            shown={shown ?? 'skipped'}
            header={
              shown ? (
                chips
              ) : (
                <PreviewHeader
                  name={file.name}
                  sheet={sheet}
                  preview={preview}
                  onChange={setChoices}
                  onEdit={editRow}
                  onShow={show}
                />
              )
            }
            onEdit={editRow}
          />
          <ImportBar preview={preview} isStale={previewing.isPlaceholderData} onImported={() => setImported(true)} />
        </>
      ) : (
        <EmptyState icon={FileSpreadsheet} title="Reading the file" hint="It stays on this device.">
          <ActivityIndicator aria-label="Reading" color={colors.accent} />
        </EmptyState>
      )}
    </Page>
  )
}

const styles = StyleSheet.create({ chips: { paddingBottom: space.s } })
