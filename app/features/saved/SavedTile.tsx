import { format } from 'date-fns/format'
import Trash from 'lucide-react-native/icons/trash'
import { useId, useState, type ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import type { SavedScreen } from '../../data/screens/savedStore'
import { usePorts, useStores } from '../../host/context'
import { useNavigator } from '../../host/routes'
import { Card } from '../../ui/Card'
import { Icon } from '../../ui/Icon'
import { Press } from '../../ui/Press'
import { Text } from '../../ui/Text'
import { scalable } from '../../ui/textScale'
import { radius, size, space, typeScale } from '../../ui/theme'
import { offerUndo, storageFailure, toast } from '../../ui/toast'
import { Preview } from './Preview'
import { canvas } from './sketches'
import { SwipeToDelete } from './SwipeToDelete'

/** Deletes a saved screen, offers to undo that, and tells whether it is gone. */
export function useDeleteSaved({ id, title }: SavedScreen): () => Promise<boolean> {
  const { saved } = useStores()
  const { haptic } = usePorts()
  return () =>
    saved.remove(id).then(
      (copy) => {
        haptic('select')
        if (copy) offerUndo('Screen deleted', () => saved.restore(copy), title)
        return true
      },
      () => {
        toast.failed(storageFailure('delete this screen'))
        return false
      },
    )
}

export const savedDate = (savedAt: string): string => format(savedAt, 'd MMM y')

export function SavedTile({ saved }: { saved: SavedScreen }): ReactElement {
  const navigator = useNavigator()
  const remove = useDeleteSaved(saved)
  const [isPressed, setPressed] = useState(false)
  const titleId = useId()
  const title = saved.title.trim() || 'Untitled'
  const date = savedDate(saved.savedAt)
  return (
    <View style={styles.cell}>
      <SwipeToDelete onDelete={remove}>
        <Card flush>
          <Press
            label={`${title}, ${date}`}
            style={styles.tile}
            onPressIn={() => setPressed(true)}
            onPressOut={() => setPressed(false)}
            onPress={() => navigator.navigate('SavedScreen', { id: saved.id })}
          >
            <View style={styles.words}>
              <Text id={titleId} variant="secondary" strong numberOfLines={2} style={styles.title}>
                {title}
              </Text>
              <Text variant="footnote" tone="muted">
                {date}
              </Text>
            </View>
          </Press>
          <View style={[styles.preview, isPressed && styles.pressed]}>
            <Preview saved={saved} />
          </View>
          <Press
            label="Delete"
            accessibilityHint={title}
            aria-describedby={titleId}
            style={styles.remove}
            onPress={remove}
          >
            <Icon of={Trash} size={17} tone="muted" />
          </Press>
        </Card>
      </SwipeToDelete>
    </View>
  )
}

export const tileMargin = space.m / 2

const previewHeight = canvas.height + 2 * space.xs
const words = { gap: space.xs, paddingTop: 6, paddingBottom: 13 }
const titleHeight = 2 * typeScale.secondary.line

/** With its margins. Every tile has room for two lines of title, and a date. */
export function tileHeight(textScale: number): number {
  const spaces = 2 * tileMargin + words.gap + words.paddingTop + words.paddingBottom
  return Math.round(previewHeight + spaces + (titleHeight + typeScale.footnote.line) * textScale)
}

const styles = StyleSheet.create({
  cell: { padding: tileMargin },
  // It lies over the button and not inside it, where its words would have to be part of the button's name.
  preview: { position: 'absolute', top: 0, left: 0, right: 0, pointerEvents: 'none' },
  pressed: { opacity: 0.7 },
  tile: { paddingTop: previewHeight, borderRadius: radius.card, outlineOffset: -2 },
  words: { ...words, paddingHorizontal: space.m },
  title: { minHeight: scalable(titleHeight) },
  remove: {
    position: 'absolute',
    right: 0,
    bottom: 0,
    width: size.target,
    height: size.target,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    outlineOffset: -4,
  },
})
