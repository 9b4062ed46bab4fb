import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import { Card } from '../../ui/Card'
import { BigFigure } from '../../ui/Figures'
import { Text } from '../../ui/Text'
import { space } from '../../ui/theme'
import type { ViewProps } from '../host'
import { HeaderPhoto } from '../photos/HeaderPhoto'
import { OriginMark } from '../results/OriginMark'
import { Headline, recordsOpener, RecordsTotal } from '../results/Readout'
import { RecordsGap } from '../results/RecordsGap'
import { leadOf } from '../results/wording'

export function CardView(view: ViewProps<'card'>): ReactElement {
  const { id, props, origin, coverage, host } = view
  const { title, value, body, image, spending } = props
  if (spending && (coverage?.gap || !value))
    return <RecordsGap id={id} title={title} query={spending} coverage={coverage} host={host} />

  const openRecords = recordsOpener(view)
  return (
    <Card flush>
      <HeaderPhoto image={image} />
      <View style={styles.content}>
        <View style={styles.idea}>
          <Text heading={3} variant={value ? 'headline' : 'section'} selectable>
            {title}
          </Text>
          {spending?.per && (
            <Text variant="secondary" tone="muted">
              {leadOf(coverage, spending.per).name}
            </Text>
          )}
          {value && openRecords ? <RecordsTotal total={value} onPress={() => openRecords(title)} /> : null}
          {value && !openRecords ? <BigFigure text={value} /> : null}
          <Headline coverage={coverage} query={spending} host={host} />
          {body ? (
            <Text variant={value ? 'secondary' : 'body'} tone={value ? 'muted' : 'text'} selectable>
              {body}
            </Text>
          ) : null}
        </View>
        <OriginMark origin={origin} coverage={coverage} props={props} host={host} />
      </View>
    </Card>
  )
}

const styles = StyleSheet.create({ content: { padding: space.l, gap: space.m }, idea: { gap: space.xs } })
