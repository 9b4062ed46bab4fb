import { memo, useMemo, type ReactElement } from 'react'
import { Platform, View, type TextStyle } from 'react-native'
import { Gradual } from '../../ui/later'
import { useContentWidth } from '../../ui/layout'
import { IsDarkContext } from '../../ui/SchemeProvider'
import { Text, TextRun, Unbroken } from '../../ui/Text'
import { monospaceFont, scalable, useTextScale } from '../../ui/textScale'
import { codeColors, inset, space, themedStyles } from '../../ui/theme'
import { byValueOf, useHasGrown } from '../growth'
import type { Host, ViewProps } from '../host'
import { CopyButton } from '../markup/CopyButton'
import { Panel } from '../Panel'
import { useLibrary } from '../useLibrary'
import type { Token } from './highlight'

type Props = Pick<ViewProps<'code'>, 'props'> & { host?: Pick<Host, 'copy'> }

/** Code is dark in both schemes. Without a host it has no header, and so no Copy. */
export function CodeView({ props, host }: Props): ReactElement {
  return (
    <IsDarkContext value>
      <Panel flush>
        {host && <Header props={props} host={host} />}
        <Lines code={props.code} lang={props.lang} />
      </Panel>
    </IsDarkContext>
  )
}

function Header({ props: { code, lang, title }, host }: Required<Props>): ReactElement {
  const styles = useStyles()
  return (
    <View style={styles.header}>
      <View style={styles.names}>
        {title?.trim() ? (
          <Text heading={3} variant="secondary" strong style={styles.name}>
            {title}
          </Text>
        ) : null}
        <Text variant="axis" tone="muted" numberOfLines={1} style={[styles.name, styles.lang]}>
          {lang}
        </Text>
      </View>
      <CopyButton text={code} host={host} tone="text" />
    </View>
  )
}

/** Each line and each coloured word is a native view, so longer code is drawn as one plain text. */
const most = { characters: 20_000, lines: 600 }
/** On some input the highlighter's time grows with the square of the length. */
const mostColoured = 6000
/** The width of a monospace character, in ems. */
const advance = 0.603
/** However deep its indent, a wrapped line keeps this many. */
const fewestColumns = 20
const fontSizes = { smallest: 12, usual: 13.5 }
/** Code that is drawn as it is written takes its size from this, before its longest line is known. */
const expectedColumns = 46

const fontOf = (size: number): TextStyle => ({ fontSize: scalable(size), lineHeight: scalable(size * 1.45) })

function Lines({ code, lang }: { code: string; lang?: string }): ReactElement {
  const styles = useStyles()
  const scale = useTextScale()
  const [room, onLayout] = useContentWidth()
  const lines = useMemo(() => code.replaceAll('\t', '  ').trimEnd().split(/\r?\n/), [code])
  const isLong = code.length > most.characters || lines.length > most.lines
  const { tokens, isLoading } = useTokens(lines, isLong || code.length > mostColoured ? undefined : lang)

  // The type shrinks a little to keep lines whole. A line that is longer still wraps under its own indent.
  const longest = useHasGrown() ? expectedColumns : lines.reduce((widest, { length }) => Math.max(widest, length), 1)
  const fitting = Math.floor((4 * room) / (longest * advance * scale)) / 4
  const size = Math.max(fontSizes.smallest, Math.min(fontSizes.usual, fitting))

  return (
    <View style={styles.lines} onLayout={onLayout} aria-busy={isLoading}>
      {isLong ? (
        <Text selectable style={[styles.code, fontOf(size)]} {...leftToRight}>
          {code}
        </Text>
      ) : (
        <Gradual first={50}>
          {lines.map((line, row) => (
            <Line key={row} tokens={tokens?.[row]} {...{ line, size, scale, room }} />
          ))}
        </Gradual>
      )}
    </View>
  )
}

type LineProps = { line: string; tokens?: Token[]; size: number; scale: number; room: number }

const Line = memo(function Line({ line, tokens, size, scale, room }: LineProps): ReactElement {
  const styles = useStyles()
  const column = size * advance * scale
  const indent = Math.max(0, Math.min(room - fewestColumns * column, line.search(/\S/) * column))
  const hang = indent + 2 * column
  // Only a browser can hang an indent, and there a selection should keep the spaces and line breaks.
  const isWeb = Platform.OS === 'web'
  const wrap = (isWeb ? { paddingLeft: hang, textIndent: `${-hang}px` } : { paddingLeft: indent }) as TextStyle
  return (
    <Text selectable style={[styles.code, fontOf(size), wrap, !line.trim() && styles.blank]} {...leftToRight}>
      {(tokens ?? [{ text: line }]).map(({ text, look }: Token, i) => {
        const shown = i === 0 && !isWeb ? text.trimStart() : text
        return look ? (
          <TextRun key={i} style={{ color: codeColors[look] }}>
            {shown}
          </TextRun>
        ) : (
          shown.split(flag).map((part, at) => (at % 2 ? <Unbroken key={at}>{part}</Unbroken> : part))
        )
      })}
      {isWeb && '\n'}
    </Text>
  )
}, byValueOf('tokens'))

/** The start of "--force", which a browser would break after the dashes. */
const flag = /(\B--?\w)/

/** A browser would turn a whole line round for a comment in Arabic. */
const leftToRight = Platform.select({ web: { dir: 'ltr' } })

export const loadHighlighter = (): Promise<typeof import('./highlight')> => import('./highlight')

/** The highlighter comes with the first code on any screen. Until then, and if it never does, code is plain. */
function useTokens(lines: string[], lang?: string): { tokens?: Token[][]; isLoading: boolean } {
  const { library, isLoading } = useLibrary(loadHighlighter, Boolean(lang))
  const colour = library?.highlight
  const tokens = useMemo(() => (lang ? colour?.(lines.join('\n'), lang) : undefined), [colour, lines, lang])
  return { tokens, isLoading }
}

const useStyles = themedStyles((colors) => ({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.s,
    paddingLeft: inset,
    paddingRight: space.s,
    backgroundColor: colors.fill,
  },
  names: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: space.s,
    paddingVertical: space.s,
  },
  name: { flexShrink: 1 },
  lang: { textTransform: 'uppercase', letterSpacing: 0.5 },
  lines: { marginHorizontal: inset, marginVertical: space.m },
  code: { fontFamily: monospaceFont, writingDirection: 'ltr', textAlign: 'left' },
  blank: { height: 9 },
}))
