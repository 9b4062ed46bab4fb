import { parseBlocks, type Block } from '@va/contract/markup/blocks'
import { parseInline } from '@va/contract/markup/inline'
import { plainText } from '@va/contract/markup/plainText'
import { memo, use, useMemo, type ReactElement } from 'react'
import { View } from 'react-native'
import { Divider } from '../../ui/Card'
import { Gradual } from '../../ui/later'
import { directionOf, isRightToLeft } from '../../ui/layout'
import { Text, type TextProps } from '../../ui/Text'
import { useTextScale } from '../../ui/textScale'
import { space, themedStyles } from '../../ui/theme'
import { CodeView } from '../code/CodeView'
import { useHasGrown } from '../growth'
import type { Host } from '../host'
import { DisplayFormula } from '../math/Formula'
import { MarkupContext, RichText } from './RichText'

type Look = Pick<TextProps, 'variant' | 'tone' | 'selectable'> & {
  /** Gives Copy to code that was written between fences. */
  host?: Pick<Host, 'copy'>
}

/** Each block is a native view, so a text with more of them than any writer needs is drawn clean. */
const mostBlocks = 600

/** An opening answer is a sentence or two. A longer paragraph, or a verse, begins an essay or a poem. */
const isLead = ({ kind, text }: Block): boolean => kind === 'paragraph' && text.length <= 280 && !text.includes('\n')

type Props = Look & {
  text: string
  /** It opens the screen, so its first paragraph is slightly larger. */
  leads?: boolean
  /** Another component is above it, from which a first heading stands off. */
  follows?: boolean
}

/** Prose that a model wrote: paragraphs, headings, bullets and quotes, each with all that `RichText` draws. */
export function RichBlocks({ text, leads, follows, host, ...given }: Props): ReactElement {
  const { marked, typeset } = use(MarkupContext)
  const blocks = useMemo(() => (marked ? parseBlocks(text) : paragraphsOf(text)), [marked, text])
  // Words that were drawn as they came keep their size, however the paragraph goes on.
  const hasGrown = useHasGrown()
  const look: Look = { variant: 'prose', selectable: true, ...given }
  if (blocks.length > mostBlocks) return <Text {...look}>{marked ? plainText(text, { typeset }) : text}</Text>
  return (
    <View>
      <Gradual first={20}>
        {blocks.map((block, i) => (
          <BlockView
            key={i}
            {...block}
            {...look}
            {...(leads && i === 0 && (hasGrown ? block.kind === 'paragraph' : isLead(block)) && { variant: 'lead' })}
            host={host}
            gap={gapBetween(blocks[i - 1], block, follows)}
            followsQuote={blocks[i - 1]?.quoted}
          />
        ))}
      </Gradual>
    </View>
  )
}

/** The words under a lead or a figure: mostly one paragraph, which needs only one view, but they may hold bullets. */
export function Detail({
  text,
  tone = 'soft',
  variant = 'secondary',
}: Pick<Props, 'text' | 'tone' | 'variant'>): ReactElement {
  const Words = text.includes('\n') ? RichBlocks : RichText
  return <Words text={text} variant={variant} tone={tone} selectable />
}

const paragraphsOf = (text: string): Block[] =>
  text
    .trim()
    .split(/\n{2,}/)
    .map((paragraph) => ({ kind: 'paragraph', text: paragraph }))

function gapBetween(above: Block | undefined, block: Block, follows = false): number {
  if (!above) return follows && block.kind === 'heading' ? space.s : 0
  if (above.kind === 'heading' || block.kind === 'item') return space.xs
  return block.kind === 'heading' || block.kind === 'rule' || above.kind === 'rule' ? space.l : 10
}

type BlockProps = Block & Look & { gap: number; followsQuote?: boolean }

/** Its props are plain values, so a text that is being written draws only its last block again. */
const BlockView = memo(function BlockView(props: BlockProps): ReactElement {
  const styles = useStyles()
  const { text, quoted, gap, followsQuote } = props
  if (!quoted)
    return (
      <View style={{ marginTop: gap }}>
        <Content {...props} />
      </View>
    )
  return (
    <View style={[directionOf(text), styles.quote, !followsQuote && { marginTop: gap }]}>
      <View style={styles.bar} />
      <View style={[styles.rest, followsQuote && { paddingTop: gap }]}>
        <Content {...props} />
      </View>
    </View>
  )
})

function Content(block: BlockProps): ReactElement {
  const styles = useStyles()
  const scale = useTextScale()
  const { marked, typeset } = use(MarkupContext)
  const { text, variant, tone, selectable } = block
  const look = { variant, tone, selectable }
  switch (block.kind) {
    case 'rule':
      return <Divider />
    case 'code':
      return <CodeView props={{ code: text, lang: block.lang }} host={block.host} />
    case 'heading':
      return (
        <RichText
          text={text}
          heading={3}
          strong
          variant={block.level > 2 ? variant : 'heading'}
          selectable={selectable}
        />
      )
    case 'item': {
      const isBullet = block.marker === '•'
      return (
        <View style={directionOf(text)}>
          <View style={{ width: block.depth * 18 }} />
          <View style={[directionOf(text), styles.marker, { minWidth: (isBullet ? 18 : 24) * scale }]}>
            <Text variant={variant} tone="muted" tabular aria-hidden={isBullet}>
              {isRightToLeft(text) && '\u200F'}
              {isBullet && block.depth > 0 ? '◦' : block.marker}
            </Text>
          </View>
          <RichText text={text} {...look} style={styles.rest} />
        </View>
      )
    }
    case 'paragraph': {
      const [only, ...others] = marked ? parseInline(text.trim()) : []
      if (only?.kind === 'display' && others.length === 0)
        return <DisplayFormula tex={only.text} typeset={typeset} align="center" />
      return <RichText text={text} {...look} />
    }
  }
}

const useStyles = themedStyles((colors) => ({
  quote: { gap: space.m },
  bar: { width: 3, backgroundColor: colors.accent },
  marker: { paddingHorizontal: 3 },
  rest: { flex: 1 },
}))
