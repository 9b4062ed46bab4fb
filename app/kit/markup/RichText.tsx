import { parseLink } from '@va/contract/link'
import type { Markup } from '@va/contract/markup/component'
import { parseInline, type Span } from '@va/contract/markup/inline'
import { plainText, sourcesOf, texOf, type CitedSource } from '@va/contract/markup/plainText'
import { findFormula, type Formula } from '@va/contract/markup/typeset'
import { createContext, Fragment, use, useMemo, type ReactElement, type ReactNode } from 'react'
import { Platform, View } from 'react-native'
import { isRightToLeft, useIsLargeText } from '../../ui/layout'
import { Press } from '../../ui/Press'
import { Text, TextRun, Unbroken, type TextProps } from '../../ui/Text'
import { monospaceFont, scalable } from '../../ui/textScale'
import { size, themedStyles, typeScale } from '../../ui/theme'
import { DrawnContext } from '../host'
import { InlineFormula } from '../math/Formula'
import { figure } from './figures'

/** The markup of the component being drawn. Outside one, and in one that is not marked, text is literal. */
export const MarkupContext = createContext<Markup>({})

/** Cleans a string of this component, to measure, sort or send it. `aloud` is for an accessible name. */
export function usePlainText(): (text: string, options?: { aloud: boolean }) => string {
  const { marked, typeset, sources } = use(MarkupContext)
  return (text, options) => (marked ? plainText(text, { typeset, sources, ...options }) : text)
}

export type RichTextProps = Omit<TextProps, 'children'> & {
  text: string
  /** What follows the text on its last line. */
  children?: ReactNode
}

/** Each span is a native view, so a string with more of them than any writer needs is drawn clean. */
const mostSpans = 400

/** A `Text` for a string that a model wrote: emphasis, code and formulas, with figures kept on one line. */
export function RichText({ text, children, style, ...rest }: RichTextProps): ReactElement {
  const styles = useStyles()
  const { marked, typeset, sources } = use(MarkupContext)
  const spans = useMemo((): Span[] => {
    if (!marked) return [{ kind: 'words', text }]
    const parsed = parseInline(text)
    return parsed.length <= mostSpans ? parsed : [{ kind: 'words', text: plainText(text, { typeset }) }]
  }, [marked, text, typeset])
  const { size } = typeScale[rest.variant ?? 'body']

  function formulaAt(at: number): Formula | undefined {
    const tex = spans[at] && texOf(spans[at])
    return tex && findFormula(typeset, tex)
  }

  const citedAt = (at: number): CitedSource[] => (spans[at] ? sourcesOf(spans[at], sources) : [])

  function punctuationAfter(at: number): string {
    const next = spans[at + 1]
    const isView = formulaAt(at) ?? citedAt(at)[0]
    return (next?.kind === 'words' && isView && /^[.,;:!?)，。、；：]{1,3}/.exec(next.text)?.[0]) || ''
  }

  function draw(span: Span, at: number): ReactNode {
    if (citedAt(at).length > 0) return <SourceMarks sources={citedAt(at)} punctuation={punctuationAfter(at)} />
    const formula = formulaAt(at)
    if (typeset && formula)
      return (
        <InlineFormula
          formula={formula}
          shapes={typeset.shapes}
          size={size}
          tone={rest.tone}
          punctuation={punctuationAfter(at)}
        />
      )
    const look = [
      span.bold && [styles.bold, (rest.tone === 'muted' || rest.tone === 'soft') && styles.unmuted],
      span.italic && styles.italic,
      span.struck && styles.struck,
      span.kind !== 'words' && span.kind !== 'cite' && [styles.code, { fontSize: scalable(size * 0.88) }],
    ]
    const own = span.text.slice(punctuationAfter(at - 1).length)
    const words = span.kind === 'words' && /[\d[]/.test(own) ? <Words text={own} /> : own
    return look.some(Boolean) ? <TextRun style={look}>{words}</TextRun> : words
  }

  // A phone's screen reader passes over the views inside a text.
  const spoken =
    marked && (typeset ?? sources) && Platform.OS !== 'web'
      ? plainText(text, { typeset, sources, aloud: true })
      : undefined
  return (
    <Text aria-label={spoken} style={[isRightToLeft(text) && styles.rightToLeft, style]} {...rest}>
      <IfChanged text={text}>
        {spans.map((span, i) => (
          <Fragment key={i}>{draw(span, i)}</Fragment>
        ))}
      </IfChanged>
      {children}
    </Text>
  )
}

/** The strings of the component being drawn that its last edit brought. */
export const NewWordsContext = createContext<ReadonlySet<string> | undefined>(undefined)

/** Inside a `Text`, tints what is drawn for a string if an edit brought it. */
export function IfChanged({ text, children = text }: { text: string; children?: ReactNode }): ReactNode {
  const styles = useStyles()
  return use(NewWordsContext)?.has(text) ? (
    <TextRun testID="changed-words" style={styles.changed}>
      {children}
    </TextRun>
  ) : (
    children
  )
}

/** Inside a draft, what stands in square brackets is for the user to fill in. */
export const HasBlanksContext = createContext(false)

/** "[Your name]", but not the reference "[12]". */
const blank = /(\[(?![\d\s,–-]{1,60}\])[^[\]\n]{1,120}\])/

/** Words inside a `Text`, with their figures kept whole and any blanks tinted. */
export function Words({ text }: { text: string }): ReactNode {
  const styles = useStyles()
  const parts = use(HasBlanksContext) ? text.split(blank) : [text]
  return (parts.length > mostSpans ? [text] : parts).map((part, i) =>
    i % 2 === 0 ? (
      <Joined key={i} text={part} />
    ) : (
      <TextRun key={i} style={styles.blank}>
        {part}
      </TextRun>
    ),
  )
}

/** With large text, a longer figure is wider than a narrow phone. */
const longestLargeFigure = 11

/** A browser can be told not to break a run. A phone has only the no-break characters for that. */
function Joined({ text }: { text: string }): ReactNode {
  const isLarge = useIsLargeText()
  const parts = text.split(figure)
  if (parts.length > mostSpans) return text
  return parts.map((part, i) => {
    if (i % 2 === 0 || (isLarge && part.length > longestLargeFigure)) return part
    if (Platform.OS !== 'web') return part.replaceAll(' ', '\u00A0').replace(/[-–]/g, '$&\u2060')
    return <Unbroken key={i}>{part}</Unbroken>
  })
}

const badge = 18
const reach = (size.target - badge) / 2

/** Inside a `Text`, the numbers that open a sentence's sources. `punctuation` stays on their line. */
function SourceMarks({ sources, punctuation }: { sources: CitedSource[]; punctuation: string }): ReactElement {
  const styles = useStyles()
  const { host } = use(DrawnContext)
  return (
    <Unbroken>
      {punctuation}
      {sources.map(({ number, title, url }) => (
        <Press
          key={number}
          role="link"
          label={`Source ${number}: ${title}, ${parseLink(url)?.host ?? url}`}
          hitSlop={reach}
          style={styles.target}
          onPress={() => host?.openUrl(url)}
        >
          <View style={styles.badge}>
            <Text variant="axis" tone="soft" strong selectable={false}>
              {number}
            </Text>
          </View>
        </Press>
      ))}
    </Unbroken>
  )
}

const useStyles = themedStyles((colors) => ({
  rightToLeft: { writingDirection: 'rtl', textAlign: 'right' },
  bold: { fontWeight: '600' },
  unmuted: { color: colors.text },
  changed: { backgroundColor: colors.successTint },
  blank: { color: colors.accent, backgroundColor: colors.accentTint, borderRadius: 4 },
  italic: { fontStyle: 'italic' },
  struck: { textDecorationLine: 'line-through', color: colors.danger },
  code: {
    fontFamily: monospaceFont,
    color: colors.text,
    backgroundColor: colors.wash,
    borderRadius: 5,
    paddingHorizontal: 4,
    paddingVertical: 1,
    writingDirection: 'ltr',
    ...Platform.select({ web: { unicodeBidi: 'isolate' } }),
  },
  target: Platform.select({
    // A browser has no hit slop, so the target is padded and then takes the room back. It stops short of the next badge.
    web: { padding: reach, marginVertical: -reach, marginStart: 4 - reach, marginEnd: 5 - reach },
    default: { paddingHorizontal: 4, transform: [{ translateY: 3 }] },
  }),
  badge: {
    minWidth: scalable(badge),
    height: scalable(badge),
    paddingHorizontal: 4,
    alignItems: 'center',
    justifyContent: 'center',
    // Square and grey, unlike the number of a step or a pin.
    borderRadius: 5,
    backgroundColor: colors.fill,
  },
}))
