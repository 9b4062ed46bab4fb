import { keepPreviousData, skipToken, useQuery } from '@tanstack/react-query'
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet'
import { useState, type ReactElement } from 'react'
import { ActivityIndicator } from 'react-native'
import { RefusedFile } from '../../../data/files/files'
import { previewImport } from '../../../data/import/previewImport'
import type { ImportChoices } from '../../../data/import/statement'
import { readSheet } from '../../../data/import/sheet/sheet'
import { usePorts, useStores } from '../../../host/context'
import { useNavigator } from '../../../host/routes'
import type { PickedFile } from '../../../ports'
import { Button } from '../../../ui/Button'
import { EmptyState } from '../../../ui/EmptyState'
import { Notice } from '../../../ui/Notice'
import { Page, PageScroll } from '../../../ui/Page'
import { useColors } from '../../../ui/theme'
import { ImportBar } from './ImportBar'
import { PreviewHeader } from './PreviewHeader'
import { SkippedList } from './SkippedList'
import { useImportSession } from './useImportSession'

export function ImportScreen(): ReactElement {
  const navigator = useNavigator()
  const { chosen, chooseFile } = useImportSession()
  const leave = (): void => navigator.popTo('Tabs', { screen: 'Records' })
  const choose = <Button label="Choose a file" onPress={chooseFile} />
  return (
    <Page title="Import preview" onBack={leave}>
      {chosen ? (
        <FilePreview key={chosen.id} {...chosen} choose={choose} onImported={leave} />
      ) : (
        <PageScroll>
          <EmptyState
            icon={FileSpreadsheet}
            title="No file chosen"
            hint="Take a CSV file from a bank, card or expense app."
          >
            {choose}
          </EmptyState>
        </PageScroll>
      )}
    </Page>
  )
}

type Props = { id: string; file: PickedFile; choose: ReactElement; onImported: () => void }

const unreadable = "Couldn't read this file. Save it again as CSV in UTF-8, then choose that file."

function FilePreview({ id, file, choose, onImported }: Props): ReactElement {
  const context = { stores: useStores(), ports: usePorts() }
  const colors = useColors()
  const [choices, setChoices] = useState<ImportChoices>({})
  const reading = useQuery({ queryKey: ['importSheet', id], queryFn: () => readSheet(file), structuralSharing: false })
  const sheet = reading.data
  const { data: preview, ...previewing } = useQuery({
    queryKey: ['importPreview', id, choices],
    queryFn: sheet ? () => previewImport(sheet, choices, context) : skipToken,
    placeholderData: keepPreviousData,
    structuralSharing: false,
  })

  const error = reading.error ?? previewing.error
  if (error) {
    return (
      <PageScroll>
        <Notice tone="danger" text={error instanceof RefusedFile ? error.message : unreadable} />
        {choose}
      </PageScroll>
    )
  }
  if (!sheet || !preview) {
    return (
      <EmptyState icon={FileSpreadsheet} title="Reading the file" hint="It stays on this device.">
        <ActivityIndicator aria-label="Reading" color={colors.accent} />
      </EmptyState>
    )
  }
  return (
    <>
      <SkippedList
        skipped={preview.skipped}
        header={<PreviewHeader name={file.name} sheet={sheet} preview={preview} onChange={setChoices} />}
      />
      <ImportBar preview={preview} isStale={previewing.isFetching} onImported={onImported} />
    </>
  )
}
