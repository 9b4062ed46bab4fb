import { parseLink } from '@va/contract/link'
import type { CitedSource } from '@va/contract/markup/plainText'
import { use, type ReactElement } from 'react'
import { Platform, View } from 'react-native'
import { Press } from '../../ui/Press'
import { Text, Unbroken } from '../../ui/Text'
import { scalable } from '../../ui/textScale'
import { size, themedStyles } from '../../ui/theme'
import { DrawnContext } from '../host'

const badge = 18
const reach = (size.target - badge) / 2

/** Inside a `Text`, the numbers that open a sentence's sources. `punctuation` stays on their line. */
export function SourceMarks({ sources, punctuation }: { sources: CitedSource[]; punctuation: string }): ReactElement {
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
