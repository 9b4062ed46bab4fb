import type { ReactElement, ReactNode } from 'react'
import { View, type ViewProps } from 'react-native'
import { inset, radius, size, space, themedStyles } from '../ui/theme'
import { RichText } from './markup/RichText'

type Props = ViewProps & {
  title?: string
  /** No padding or gaps, for rows and pictures that reach the edge. They keep their words `inset` from it. */
  flush?: boolean
  /** For the answer itself, such as a figure. */
  tinted?: boolean
  /** A quiet icon button, at the end of the title's line, or else under the card. `null` keeps its room. */
  action?: ReactNode
}

/** The card that a component is drawn on. Its title stands on the page above it, nearer to what it names. */
export function Panel({ title = '', flush, tinted, action, style, ...rest }: Props): ReactElement {
  const styles = useStyles()
  const isTitled = title.trim() !== ''
  return (
    <>
      {isTitled && (
        <RichText
          text={title}
          heading={3}
          variant="heading"
          style={[styles.title, action !== undefined && styles.short]}
        />
      )}
      <View style={[styles.panel, tinted ? styles.tinted : styles.plain, !flush && styles.padded, style]} {...rest} />
      {action && <View style={isTitled ? styles.beside : styles.under}>{action}</View>}
    </>
  )
}

const useStyles = themedStyles((colors) => ({
  title: { marginTop: space.xs, marginBottom: 6 },
  short: { marginRight: size.target },
  // Most of an action's target lies over what is above and below.
  beside: { position: 'absolute', top: -6, right: 0 },
  under: { alignSelf: 'flex-end', marginTop: -10, marginBottom: -14 },
  panel: { borderRadius: radius.panel, borderCurve: 'continuous', overflow: 'hidden' },
  // An edge that takes no room, so that a view knows its width before it is laid out.
  plain: { backgroundColor: colors.card, boxShadow: `0 0 0 0.5px ${colors.hairline}` },
  tinted: { backgroundColor: colors.accentTint },
  padded: { paddingHorizontal: inset, paddingVertical: space.m, gap: space.s },
}))
