import type { Edited } from '@va/contract/screen/edit/applyEdit'
import type { ScreenSpec } from '@va/contract/screen/spec'
import ArrowDown from 'lucide-react-native/icons/arrow-down'
import ArrowUp from 'lucide-react-native/icons/arrow-up'
import CircleMinus from 'lucide-react-native/icons/circle-minus'
import Plus from 'lucide-react-native/icons/plus'
import Undo from 'lucide-react-native/icons/undo-2'
import { useEffect, useEffectEvent, useRef, useState, type ReactElement } from 'react'
import { View } from 'react-native'
import { nameDay } from '../../format/time'
import { announce } from '../../ui/announce'
import { Button, IconButton } from '../../ui/Button'
import { Field } from '../../ui/Field'
import { Gradual } from '../../ui/later'
import { Notice } from '../../ui/Notice'
import { Press } from '../../ui/Press'
import { Sheet } from '../../ui/Sheet'
import { Text } from '../../ui/Text'
import { size, space, themedStyles } from '../../ui/theme'
import { applySheet, fieldsOf, invalidRow, sheetOf, wordsOfRow, type Row, type Section } from './handEdit'

type Props = {
  screen: ScreenSpec
  /** Gets all that was done since the editor opened: after each pause, so that nothing typed is lost, and as it closes. */
  onEdit: (edited: Extract<Edited, { screen: ScreenSpec }>) => void
  onClose: () => void
}

const pauseMs = 600

/** Moves a row by one place. An agenda is ordered by its times, so there it moves to another day. */
function withMoved(sections: Section[], from: Section, row: Row, by: 1 | -1): Section[] | undefined {
  const at = from.rows.indexOf(row) + by
  const to = from.kind === 'day' ? sections[sections.indexOf(from) + by] : from.rows[at] && from
  if (to?.id !== from.id) return undefined
  return sections.map((section) => {
    const rows = section.rows.filter((each) => each !== row)
    if (section === to) rows.splice(to === from ? at : rows.length, 0, row)
    return { ...section, rows }
  })
}

/** Changes a screen's title, lists, agendas and drafts, with no model and no connection. */
export function HandEditor({ screen, onEdit, onClose }: Props): ReactElement {
  const styles = useStyles()
  const [sheet, setSheet] = useState(() => sheetOf(screen))
  const [openKey, setOpenKey] = useState<string>()
  const [refused, setRefused] = useState<typeof sheet>()
  const added = useRef(0)
  const { sections } = sheet

  async function store(onStored?: () => void): Promise<boolean> {
    const edited = invalidRow(sheet) ? undefined : await applySheet(screen, sheet)
    if (!edited || edited.problem !== undefined) return false
    onEdit(edited)
    onStored?.()
    return true
  }
  const storeLatest = useEffectEvent(store)
  useEffect(() => {
    const timer = setTimeout(() => void storeLatest(), pauseMs)
    return () => clearTimeout(timer)
  }, [sheet])

  async function close(): Promise<void> {
    // Closing in the same render as the edit spares drawing the editor again.
    if (await store(onClose)) return
    setRefused(sheet)
    setOpenKey(invalidRow(sheet)?.key)
  }

  const setRows = (section: Section, rows: Row[]): void =>
    setSheet({ ...sheet, sections: sections.map((each) => (each === section ? { ...section, rows } : each)) })

  function add(section: Section): void {
    const key = `added ${++added.current}`
    const typed = section.rows.filter(({ before, cells }) => before ?? cells.some(Boolean))
    setRows(section, [...typed, { key, cells: fieldsOf[section.kind].labels.map(() => '') }])
    setOpenKey(key)
  }

  function mover(section: Section, row: Row, by: 1 | -1): (() => void) | undefined {
    const moved = row.key === openKey && withMoved(sections, section, row, by)
    if (!moved) return undefined
    return () => {
      setSheet({ ...sheet, sections: moved })
      announce('Moved')
    }
  }

  return (
    <Sheet title="Change by hand" onClose={close}>
      <Field
        label="Title"
        value={sheet.title}
        maxLength={200}
        onChangeText={(title) => setSheet({ ...sheet, title })}
      />
      {sections.map((section) => {
        const { kind, rows } = section
        const heading = kind === 'day' ? nameDay(section.heading) : section.heading
        const isText = kind === 'draft' || kind === 'subject'
        const RowView = isText ? TextRow : ItemRow
        return (
          <View key={section.key} style={isText && styles.texts}>
            {heading !== '' && (
              <Text heading={3} variant="heading">
                {heading}
              </Text>
            )}
            <Gradual first={14}>
              {rows.map((row) => (
                <RowView
                  key={row.key}
                  section={section}
                  row={row}
                  isOpen={row.key === openKey}
                  isInvalid={refused === sheet && row.key === openKey}
                  onOpen={() => setOpenKey(row.key)}
                  onChange={(change) =>
                    setRows(
                      section,
                      rows.map((each) => (each === row ? { ...row, ...change } : each)),
                    )
                  }
                  onSubmit={() => (row.before || !wordsOfRow(section, row) ? setOpenKey(undefined) : add(section))}
                  onUp={mover(section, row, -1)}
                  onDown={mover(section, row, 1)}
                />
              ))}
            </Gradual>
            {!isText && (
              <Button
                small
                kind="plain"
                icon={Plus}
                label="Add"
                aria-label={`Add to ${heading || 'the list'}`}
                style={styles.add}
                onPress={() => add(section)}
              />
            )}
          </View>
        )
      })}
      {sections.length === 0 && (
        <Text variant="secondary" tone="muted">
          To change anything else on this screen, ask for it.
        </Text>
      )}
      {refused === sheet && !openKey && <Notice tone="danger" text="A screen can't be empty. Keep or add one item." />}
      <Button label="Done" onPress={close} />
    </Sheet>
  )
}

type RowProps = {
  section: Section
  row: Row
  isOpen: boolean
  isInvalid: boolean
  onOpen: () => void
  onChange: (change: Partial<Row>) => void
  onSubmit: () => void
  onUp?: () => void
  onDown?: () => void
}

const withCell = ({ cells }: Row, at: number, text: string): Partial<Row> => ({
  cells: Object.assign([...cells], { [at]: text }),
})

function TextRow({ section: { kind }, row, onChange }: RowProps): ReactElement {
  const styles = useStyles()
  const { labels, main } = fieldsOf[kind]
  return (
    <Field
      label={(kind === 'draft' && row.cells[0]) || (labels[main] ?? '')}
      multiline={kind === 'draft'}
      value={row.cells[main]}
      style={kind === 'draft' && (row.before?.cells[main]?.length ?? 0) > 200 && styles.long}
      onChangeText={(text) => onChange(withCell(row, main, text))}
    />
  )
}

function ItemRow({
  section,
  row,
  isOpen,
  isInvalid,
  onOpen,
  onChange,
  onSubmit,
  onUp,
  onDown,
}: RowProps): ReactElement | null {
  const styles = useStyles()
  const { labels, main } = fieldsOf[section.kind]
  const isDay = section.kind === 'day'
  const typed = wordsOfRow(section, row)
  const words = typed || (row.before?.cells[main] ?? '')
  const when = main > 0 && row.cells[0]
  const isGone = row.isRemoved === true || !typed
  const remove = (
    <IconButton
      label={`Remove ${words}`}
      icon={CircleMinus}
      kind="quiet"
      onPress={() => onChange({ isRemoved: true })}
    />
  )

  if (isOpen && !row.isRemoved)
    return (
      <View style={styles.open}>
        {labels.map((label = '', at) => (
          <Field
            key={label}
            label={label}
            value={row.cells[at] ?? ''}
            autoFocus={at === main && !row.before}
            enterKeyHint={row.before ? 'done' : 'next'}
            {...(isDay &&
              at === 0 && {
                placeholder: 'All day',
                error: isInvalid ? 'Type a time such as 9:30 or 9:30–11:00, or none for all day.' : undefined,
              })}
            onChangeText={(text) => onChange(withCell(row, at, text))}
            onSubmitEditing={onSubmit}
          />
        ))}
        <View style={styles.tools}>
          <IconButton
            label={isDay ? 'Move to the day before' : 'Move up'}
            icon={ArrowUp}
            kind="tinted"
            disabled={!onUp}
            onPress={onUp}
          />
          <IconButton
            label={isDay ? 'Move to the day after' : 'Move down'}
            icon={ArrowDown}
            kind="tinted"
            disabled={!onDown}
            onPress={onDown}
          />
          <View style={styles.fill} />
          {remove}
        </View>
      </View>
    )
  if (!words) return null
  return (
    <View style={styles.row}>
      <Press
        label={['Edit', when, words].filter(Boolean).join(' ')}
        disabled={isGone}
        style={styles.words}
        onPress={onOpen}
      >
        {when ? (
          <Text variant="footnote" tone="muted" tabular>
            {when}
          </Text>
        ) : null}
        <Text style={isGone && styles.struck}>{words}</Text>
      </Press>
      {isGone ? (
        <IconButton
          label={`Put back ${words}`}
          icon={Undo}
          onPress={() => onChange({ isRemoved: false, ...withCell(row, main, words) })}
        />
      ) : (
        remove
      )}
    </View>
  )
}

const useStyles = themedStyles((colors) => ({
  row: { flexDirection: 'row', alignItems: 'center', borderBottomWidth: 1, borderColor: colors.hairline },
  words: { flex: 1, minHeight: size.target, justifyContent: 'center', paddingVertical: space.xs },
  struck: { textDecorationLine: 'line-through' },
  open: { gap: space.s, paddingVertical: space.m, borderBottomWidth: 1, borderColor: colors.hairline },
  tools: { flexDirection: 'row', gap: space.s },
  fill: { flex: 1 },
  add: { alignSelf: 'flex-start', marginStart: -space.m },
  texts: { gap: space.m },
  long: { minHeight: 280 },
}))
