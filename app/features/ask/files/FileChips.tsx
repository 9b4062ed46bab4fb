import { useQuery } from '@tanstack/react-query'
import FileText from 'lucide-react-native/icons/file-text'
import X from 'lucide-react-native/icons/x'
import { useState, type ReactElement } from 'react'
import { View } from 'react-native'
import { readText, type Attached } from '../../../data/turns/attachments'
import { usePorts, useStores } from '../../../host/context'
import { Button, IconButton } from '../../../ui/Button'
import { Icon } from '../../../ui/Icon'
import { Notice } from '../../../ui/Notice'
import { Press } from '../../../ui/Press'
import { Sheet } from '../../../ui/Sheet'
import { Text } from '../../../ui/Text'
import { radius, size, space, themedStyles } from '../../../ui/theme'
import { toast } from '../../../ui/toast'

const unopened = "Couldn't open that. It may no longer be on this device."
const charactersAtOnce = 20_000

function TextSheet({ attached, onClose }: { attached: Attached; onClose: () => void }): ReactElement {
  const { files } = useStores()
  const [shown, setShown] = useState(charactersAtOnce)
  const { data: text = '', isPending } = useQuery({
    queryKey: ['attachment', attached],
    queryFn: async () => (await readText(attached, files)) ?? '',
    gcTime: 0,
  })
  return (
    <Sheet title={attached.name} onClose={onClose}>
      {!text && !isPending && <Notice tone="danger" text={unopened} />}
      <Text selectable variant="secondary">
        {text.slice(0, shown)}
      </Text>
      {text.length > shown ? (
        <Button kind="tinted" label="Show more" onPress={() => setShown(shown + charactersAtOnce)} />
      ) : (
        <Button kind="tinted" label="Done" onPress={onClose} />
      )}
    </Sheet>
  )
}

const formatSize = (bytes: number): string =>
  bytes < 1000 * 1024 ? `${Math.ceil(bytes / 1024)} KB` : `${(bytes / 1024 ** 2).toFixed(1)} MB`

const describeFile = (attached: Attached): string =>
  `${attached.mediaType === 'text/plain' ? 'Text' : 'PDF'} · ${formatSize(attached.size)}`

type Props = { attachments?: Attached[]; onRemove?: (attached: Attached) => void }

/** Text opens in a sheet, and a PDF goes to whatever shows one on this device. */
export function FileChips({ attachments = [], onRemove }: Props): ReactElement {
  const styles = useStyles()
  const { files } = useStores()
  const { documents } = usePorts()
  const [opened, setOpened] = useState<Attached>()

  async function open(attached: Attached): Promise<void> {
    const { file, name, mediaType } = attached
    if (mediaType === 'text/plain') return setOpened(attached)
    const bytes = await files.read(file)
    if (!bytes) throw new Error('The file is gone')
    // A name from a backup could be a path.
    await documents.save({ name: name.replace(/[/\\]/g, '-'), mediaType, bytes: new Uint8Array(bytes) })
  }

  return (
    <View style={styles.chips}>
      {attachments.map((attached) => (
        <View key={attached.file} style={styles.chip}>
          <Press
            label={`Open ${attached.name}, ${describeFile(attached)}`}
            style={[styles.face, !onRemove && styles.alone]}
            onPress={() => void open(attached).catch(() => toast.failedAtTop(unopened))}
          >
            <Icon of={FileText} tone="accent" />
            <View style={styles.words}>
              <Text variant="footnote" strong numberOfLines={1}>
                {attached.name}
              </Text>
              <Text variant="axis" tone="muted" numberOfLines={1}>
                {describeFile(attached)}
              </Text>
            </View>
          </Press>
          {onRemove && (
            <IconButton label={`Remove ${attached.name}`} icon={X} kind="quiet" onPress={() => onRemove(attached)} />
          )}
        </View>
      ))}
      {opened && <TextSheet attached={opened} onClose={() => setOpened(undefined)} />}
    </View>
  )
}

const useStyles = themedStyles((colors) => ({
  chips: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
  chip: {
    maxWidth: 260,
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: radius.card,
    backgroundColor: colors.fill,
  },
  face: {
    minHeight: size.target,
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.s,
    paddingVertical: space.xs,
    paddingStart: space.m,
    borderRadius: radius.card,
  },
  alone: { paddingEnd: space.l },
  words: { flexShrink: 1 },
}))
