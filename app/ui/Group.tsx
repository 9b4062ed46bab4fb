import { Children, Fragment, isValidElement, type PropsWithChildren, type ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import { Card, Divider } from './Card'
import { Text } from './Text'
import { space } from './theme'

type Props = PropsWithChildren<{ title?: string; footer?: string }>

/** Rows in one card with hairlines between them, as in the system's settings. */
export function Group({ title, footer, children }: Props): ReactElement {
  return (
    <View style={styles.group}>
      {title ? (
        <Text heading={2} variant="secondary" strong tone="muted" style={styles.note}>
          {title}
        </Text>
      ) : null}
      <Card flush>
        {Children.toArray(children)
          .filter(isValidElement)
          .map((row, i) => (
            <Fragment key={row.key}>
              {i > 0 && <Divider inset={space.l} />}
              {row}
            </Fragment>
          ))}
      </Card>
      {footer ? (
        <Text variant="footnote" tone="muted" style={styles.note}>
          {footer}
        </Text>
      ) : null}
    </View>
  )
}

const styles = StyleSheet.create({ group: { gap: space.s }, note: { paddingHorizontal: space.l } })
