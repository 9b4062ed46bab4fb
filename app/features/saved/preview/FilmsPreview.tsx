import type { PropsOf } from '@va/contract/kit'
import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import { useStored } from '../../../data/db/useStored'
import type { SavedSummary } from '../../../data/saved/createSavedStore'
import { useStores } from '../../../host/context'
import { Cover } from '../../../kit/carousel/Cover'

/** The first three covers, fanned out. */
export function FilmsPreview({ items, saved }: PropsOf<'carousel'> & { saved: SavedSummary }): ReactElement {
  const store = useStores().saved
  const { data: uris } = useStored(['saved', 'posters', saved.id], () => store.posterUris(saved))
  const films = items.slice(0, 3)
  return (
    <View style={styles.fan}>
      {films.map((film, i) => (
        <View key={i} style={[styles.cover, { transform: [{ rotate: `${(i - (films.length - 1) / 2) * 8}deg` }] }]}>
          <Cover film={film} place={i} width={50} uri={film.posterUrl && uris?.[film.posterUrl]} />
        </View>
      ))}
    </View>
  )
}

const styles = StyleSheet.create({
  fan: { flex: 1, flexDirection: 'row', alignItems: 'center', justifyContent: 'center' },
  cover: { marginHorizontal: -9 },
})
