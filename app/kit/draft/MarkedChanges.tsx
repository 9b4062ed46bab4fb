import { limits } from '@va/contract/limits'
import { type } from 'arktype'
import { Fragment, useEffect, useMemo, useState, type ReactElement } from 'react'
import { Platform, type Role } from 'react-native'
import { isRightToLeft } from '../../ui/layout'
import { Text, TextRun } from '../../ui/Text'
import { themedStyles } from '../../ui/theme'
import type { Host } from '../host'
import { Words } from '../markup/RichText'
import { useLibrary } from '../useLibrary'
import { readViewState, useViewState } from '../viewState'
import type { Piece } from './changes'

/** `original` is the user's own text, kept here because a saved screen has no question. `compared` names versions. */
export const DraftState = type({ 'original?': 'string', 'compared?': 'string[]' })

const loadChanges = (): Promise<typeof import('./changes')> => import('./changes')

/** Looks for the user's own text in the question, and then in the earlier ones, which a follow-up is about. */
export function useOriginal(host: Host, id: string, draft?: string): { original?: string; isBusy: boolean } {
  const [{ original }] = useViewState(host, id, DraftState)
  const { library, isLoading } = useLibrary(loadChanges, draft !== undefined)
  const [searched, setSearched] = useState<string>()
  const isSearching = library !== undefined && draft !== undefined && original === undefined && searched !== draft
  useEffect(() => {
    if (!isSearching) return
    void host.questions().then((questions) => {
      let found: string | undefined
      for (const question of questions.slice(0, limits.historyTurns))
        found = found ?? library.findOriginal(question, draft)
      if (found) host.viewState.set(id, { ...readViewState(host, id, DraftState), original: found })
      setSearched(draft)
    })
  }, [isSearching, library, draft, host, id])
  return { original: draft === undefined ? undefined : original, isBusy: isLoading || isSearching }
}

export function useChanges(original: string | undefined, draft: string): Piece[] | undefined {
  const { library } = useLibrary(loadChanges, original !== undefined)
  return useMemo(() => (original ? library?.markChanges(original, draft) : undefined), [library, original, draft])
}

function describe(piece: Piece): string[] {
  if ('kept' in piece) return []
  const [removed, added] = [piece.removed.trim(), piece.added.trim()]
  if (removed && added) return [`“${removed}” became “${added}”`]
  return [added ? `Added “${added}”` : `Removed “${removed}”`]
}

/** A comma that was taken out belongs against the word before it. */
const isLostMark = (piece?: Piece): boolean =>
  piece !== undefined && 'added' in piece && !piece.added && /^[,;:.!?].* $/.test(piece.removed)

/** Only a browser has these roles. A phone's screen reader is given the clean text, and then each change. */
const roles = Platform.select({ web: { added: 'insertion' as Role, removed: 'deletion' as Role } })

type Props = {
  pieces: Piece[]
  /** Shows what each change replaced. Otherwise only words that nothing replaced are struck out. */
  isCompared: boolean
}

/** A version with its new words marked. */
export function MarkedChanges({ pieces, isCompared }: Props): ReactElement {
  const styles = useStyles()
  const clean = pieces.map((piece) => ('kept' in piece ? piece.kept : piece.added)).join('')

  function draw(piece: Piece, i: number): ReactElement {
    if ('kept' in piece)
      return <Words key={i} text={isLostMark(pieces[i + 1]) ? piece.kept.replace(/ $/, '') : piece.kept} />
    const [removed, added] = [piece.removed.trim(), piece.added.trimEnd()]
    const isStruck = removed !== '' && (isCompared || added === '')
    return (
      <Fragment key={i}>
        {isStruck && (
          <TextRun role={roles?.removed} style={styles.removed}>
            {removed}
          </TextRun>
        )}
        {isStruck && removed !== piece.removed && ' '}
        {added !== '' && (
          <TextRun role={roles?.added} style={styles.added}>
            {added}
          </TextRun>
        )}
        {piece.added.slice(added.length)}
      </Fragment>
    )
  }

  return (
    <Text
      variant="prose"
      selectable
      aria-label={roles ? undefined : [clean, ...pieces.flatMap(describe)].join('\n')}
      style={isRightToLeft(clean) && styles.rightToLeft}
    >
      {pieces.map(draw)}
    </Text>
  )
}

const mark = { borderRadius: 4, paddingHorizontal: 2 }

const useStyles = themedStyles((colors) => ({
  rightToLeft: { writingDirection: 'rtl', textAlign: 'right' },
  added: { ...mark, fontWeight: '600', color: colors.success, backgroundColor: colors.successTint },
  removed: {
    ...mark,
    textDecorationLine: 'line-through',
    userSelect: 'none',
    color: colors.danger,
    backgroundColor: colors.dangerTint,
  },
}))
