import type { AskRequest } from '@va/contract/ask'
import { commonWordsOf } from '@va/contract/commonWords'
import { shiftDay } from '@va/contract/day'

/** They say what kind of answer is sought, and nothing about its subject or the person who asks. */
const searchWords = `s t la average buy cheap compare comparison cost current date event guide hours idea info latest
  live local menu near nearby news official open opening price rate recent release result review schedule score site
  status ticket timetable tip tonight top update weather website weekend discount exchange eur gbp usd
  aktuell beste kosten nachrichten öffnungszeiten preis test wetter
  cerca horario mejor noticias opiniones precio tiempo
  actualités avis horaires meilleur météo près prix tarif
  migliori notizie orari prezzo recensioni melhor preço openingstijden prijs
  лучшие новости отзывы погода цена
  の おすすめ 営業時間 価格 値段 料金 最新 今日 明日 天気 ニュース 年 月 日 的 推荐 价格 今天 明天 天气 新闻 추천 가격 날씨 뉴스`

/** What any query may say: the words above, the small words of English and the user's language, the date and the locale's country. */
export function neutralWords({ now, locale: tag }: Pick<AskRequest, 'now' | 'locale'>): (string | undefined)[] {
  const { language, region } = readLocale(tag)
  const today = now.slice(0, 10)
  const spelled = ['en', language].flatMap((each) => {
    const dates = new Intl.DateTimeFormat(each, { dateStyle: 'full', timeZone: 'UTC' })
    const countries = (['long', 'short'] as const).map(
      (style) => new Intl.DisplayNames(each, { type: 'region', style }),
    )
    return [
      commonWordsOf(each),
      ...[-1, 0, 1].map((days) => dates.format(new Date(shiftDay(today, days)))),
      ...countries.map((names) => region && names.of(region)),
    ]
  })
  const year = Number(today.slice(0, 4))
  return [searchWords, today, `${year - 1} ${year + 1}`, ...spelled]
}

function readLocale(tag: string): Intl.Locale {
  try {
    return new Intl.Locale(tag.replace(/^und\b/, 'en'))
  } catch {
    return new Intl.Locale('en')
  }
}
