import type { PropsWithChildren, ReactElement } from 'react'
import { View, type ViewProps } from 'react-native'
import { inset, radius, space, themedStyles } from '../ui/theme'
import { RichText } from './markup/RichText'

/** A component under its title, where it has one. The title stands on the page, nearer to what it names. */
function Titled({ title, children }: PropsWithChildren<{ title?: string }>): ReactElement {
  const styles = useStyles()
  return (
    <>
      {title?.trim() ? <RichText text={title} heading={3} variant="heading" style={styles.title} /> : null}
      {children}
    </>
  )
}

type Props = ViewProps & {
  title?: string
  /** No padding or gaps, for rows and pictures that reach the edge. They keep their words `inset` from it. */
  flush?: boolean
  /** For the answer itself, such as a figure. */
  tinted?: boolean
}

/** The card that a component is drawn on, with its title above it. */
export function Panel({ title, flush, tinted, style, ...rest }: Props): ReactElement {
  const styles = useStyles()
  return (
    <Titled title={title}>
      <View style={[styles.panel, tinted ? styles.tinted : styles.plain, !flush && styles.padded, style]} {...rest} />
    </Titled>
  )
}

const useStyles = themedStyles((colors) => ({
  title: { marginTop: space.xs, marginBottom: 6 },
  panel: { borderRadius: radius.panel, borderCurve: 'continuous', overflow: 'hidden' },
  // An edge that takes no room, so that a view knows its width before it is laid out.
  plain: { backgroundColor: colors.card, boxShadow: `0 0 0 0.5px ${colors.hairline}` },
  tinted: { backgroundColor: colors.accentTint },
  padded: { paddingHorizontal: inset, paddingVertical: space.m, gap: space.s },
}))
