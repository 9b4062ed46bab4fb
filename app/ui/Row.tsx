import {
  Children,
  Fragment,
  isValidElement,
  useId,
  type ComponentProps,
  type PropsWithChildren,
  type ReactElement,
  type ReactNode,
} from 'react'
import { StyleSheet, View } from 'react-native'
import { Card, Divider } from './Card'
import { Press, type PressProps } from './Press'
import { SwitchMark } from './SwitchMark'
import { Text } from './Text'
import { space, type Tone } from './theme'

type Props = Partial<Omit<PressProps, 'children'>> & {
  title: string
  detail?: string
  tone?: Tone
  /** The most lines that the title and the detail may each take. */
  lines?: number
  detailLines?: number
  leading?: ReactNode
  trailing?: ReactNode
}

/** A line in a list or a flush card. With `onPress`, all of it can be pressed. */
export function Row({
  title,
  detail,
  tone,
  lines,
  detailLines = lines,
  leading,
  trailing,
  label,
  style,
  ...press
}: Props): ReactElement {
  const content = (
    <>
      {leading}
      <View style={styles.words}>
        <Text tone={tone} numberOfLines={lines}>
          {title}
        </Text>
        {detail ? (
          <Text variant="footnote" tone="muted" numberOfLines={detailLines}>
            {detail}
          </Text>
        ) : null}
      </View>
      {trailing}
    </>
  )
  if (!press.onPress) return <View style={[styles.row, style]}>{content}</View>
  return (
    <Press label={label ?? (detail ? `${title}, ${detail}` : title)} style={[styles.row, style]} {...press}>
      {content}
    </Press>
  )
}

/** A control that is named by its title alone. The detail explains it from below, and is no part of it. */
export function ExplainedRow({ detail, ...row }: ComponentProps<typeof Row>): ReactElement {
  const id = useId()
  if (!detail) return <Row {...row} />
  return (
    <View>
      <Row {...row} {...{ 'aria-describedby': id }} style={styles.control} />
      <Text id={id} variant="footnote" tone="muted" style={[styles.detail, row.leading ? styles.indented : null]}>
        {detail}
      </Text>
    </View>
  )
}

type ToggleProps = {
  label: string
  detail?: string
  leading?: ReactNode
  value: boolean
  onChange: (value: boolean) => void
}

/** A row that is one large switch. */
export function Toggle({ label, detail, leading, value, onChange }: ToggleProps): ReactElement {
  return (
    <ExplainedRow
      role="switch"
      aria-checked={value}
      title={label}
      detail={detail}
      leading={leading}
      trailing={<SwitchMark value={value} />}
      onPress={() => onChange(!value)}
    />
  )
}

type GroupProps = PropsWithChildren<{ title?: string; footer?: string }>

/** Rows in one card with hairlines between them, as in the system's settings. */
export function Group({ title, footer, children }: GroupProps): ReactElement {
  return (
    <View style={styles.group}>
      {title ? (
        <Text heading={2} variant="secondary" strong tone="muted" style={styles.groupNote}>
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
        <Text variant="footnote" tone="muted" style={styles.groupNote}>
          {footer}
        </Text>
      ) : null}
    </View>
  )
}

const styles = StyleSheet.create({
  group: { gap: space.s },
  groupNote: { paddingHorizontal: space.l },
  row: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.m,
    paddingHorizontal: space.l,
    paddingVertical: space.m,
    outlineOffset: -2,
  },
  words: { flex: 1, gap: 2 },
  control: { minHeight: 44, paddingTop: 10, paddingBottom: space.xs },
  detail: { paddingHorizontal: space.l, paddingBottom: space.m },
  indented: { paddingStart: space.l + 20 + space.m },
})
