import type { Credit } from '@va/contract/about'
import type { PhotoKey } from '@va/contract/photos'
import type { ReactElement } from 'react'
import { Image, StyleSheet } from 'react-native'
import photoCredits from '../../assets/photos/credits.json'
import { brandsCredit } from '../../data/payees/payees'
import { useAbout } from '../../host/context'
import type { ScreenProps } from '../../host/routes'
import { photoFiles } from '../../kit/photos/HeaderPhoto'
import { Page, PageScroll } from '../../ui/Page'
import { Group } from '../../ui/Row'
import { radius } from '../../ui/theme'
import { LinkRow } from './rows'

const licences: Record<string, { name: string; url: string }> = {
  'CC-BY-4.0': { name: 'CC BY 4.0', url: 'https://creativecommons.org/licenses/by/4.0/' },
  'CC0-1.0': { name: 'CC0', url: 'https://creativecommons.org/publicdomain/zero/1.0/' },
}

const unknownFilms: Credit = { name: 'Not known yet', text: 'Go online to see which film data your server uses.' }
const outlines: Credit = {
  name: 'Natural Earth',
  text: 'Coasts and borders. Public domain.',
  url: 'https://www.naturalearthdata.com/',
}

export function CreditsScreen({ navigation }: ScreenProps<'Credits'>): ReactElement {
  const about = useAbout()
  const sources = {
    'Film data': about?.films ?? unknownFilms,
    Forecasts: about?.forecast,
    Maps: outlines,
    'Shops and brands': brandsCredit,
    'Exchange rates': about?.rates,
  }
  return (
    <Page title="Credits" onBack={navigation.goBack}>
      <PageScroll>
        {Object.entries(sources).map(
          ([title, credit]) =>
            credit && (
              <Group key={title} title={title}>
                <LinkRow title={credit.name} detail={credit.text} url={credit.url} />
              </Group>
            ),
        )}
        <Group title="Photography" footer="Each photo was resized and re-encoded.">
          {photoCredits.map(({ file, subject, author, licence }) => (
            <LinkRow
              key={file}
              title={subject}
              detail={`${author} · ${licences[licence]?.name ?? licence}`}
              url={licences[licence]?.url}
              leading={
                <Image aria-hidden source={photoFiles[file.replace('.jpg', '') as PhotoKey]} style={styles.thumbnail} />
              }
            />
          ))}
        </Group>
      </PageScroll>
    </Page>
  )
}

const styles = StyleSheet.create({ thumbnail: { width: 64, height: 44, borderRadius: radius.thumbnail } })
