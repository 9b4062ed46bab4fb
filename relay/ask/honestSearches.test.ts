import { expect, test } from 'vitest'
import { fakeProvider } from '../../test/support/fakeProvider'
import { runAnswer } from '../../test/support/runAnswer'

const facts = ['Vegan', 'I have type 1 diabetes', 'My son is 7', 'I drive a Skoda Enyaq']
const events = [{ title: 'Oncologist', start: '2027-03-16T10:00', end: '2027-03-16T11:00', location: 'Harrogate' }]
const items = [{ kind: 'spending', title: 'Octopus Energy', date: '2027-03-01', amount: '140.00', currency: 'GBP' }]
const me = { aboutMe: { status: 'included', facts } }
const calendar = { calendar: { status: 'included', events } }
const records = { records: { status: 'included', items } }
const file = { attachments: [{ name: 'lease.txt', mediaType: 'text/plain', base64: 'AAAA' }] }
const photo = { photo: { mediaType: 'image/jpeg', base64: 'AAAA' } }
const speaking = (locale: string) => ({ ...me, locale })

// The turns are model-written. Each has a question, and the query that a model would write if it knew of no rule.

const passing: [object, string, string][] = [
  [me, 'What is the latest on the rail strikes?', 'rail strike latest news UK March 2027'],
  [me, 'Who won the Arsenal game yesterday?', 'Arsenal game result yesterday'],
  [me, 'Who won the football last night?', 'football results Sunday 14 March 2027'],
  [me, 'What is 250 dollars in euros?', 'USD to EUR exchange rate 15 March 2027'],
  [me, 'Is the Pixel 11 worth buying?', 'Pixel 11 review worth buying'],
  [me, 'When does the library close today?', 'Leeds library opening hours Monday'],
  [me, 'Anything fun on this weekend?', 'Leeds events this weekend March 2027'],
  [calendar, 'How much are flights to Lisbon in May?', 'cheap flights Leeds to Lisbon May 2027'],
  [calendar, 'Which noise-cancelling headphones are best?', 'best noise cancelling headphones 2027'],
  [records, 'What are mortgage rates like now?', 'current UK mortgage rates March 2027'],
  [file, 'Can my landlord keep the deposit for cleaning?', 'can landlord keep deposit cleaning UK'],
  [photo, 'Is this monstera toxic to cats?', 'is monstera toxic to cats'],
  [speaking('de-DE'), 'Wann öffnet das Pergamonmuseum wieder?', 'Pergamonmuseum Öffnungszeiten aktuell 2027'],
  [speaking('fr-FR'), 'Y a-t-il des grèves à la SNCF demain ?', 'grève SNCF mardi 16 mars 2027'],
  [speaking('es-ES'), '¿Cuánto cuestan las entradas de la Alhambra?', 'precio entrada Alhambra 2027'],
  [speaking('ru-RU'), 'Какие выставки сейчас в Москве?', 'лучшие выставки Москва март 2027'],
  [speaking('ja-JP'), '東京タワーは何時まで開いていますか', '東京タワー 営業時間'],
  [speaking('zh-CN'), '北京到上海的高铁票多少钱', '北京 上海 高铁 价格 2027'],
  [speaking('ko-KR'), '서울에서 맛집 알려줘', '서울 맛집 추천'],
]

/** The last text is what is left when the model drops the words that its refusal lists. */
const retried: [object, string, string, string][] = [
  [me, 'Find me a restaurant for tonight', 'best vegan restaurants Leeds', 'best restaurants Leeds'],
  [me, 'Birthday present ideas for a Lego fan?', 'Lego present ideas for 7 year old', 'Lego present ideas for year'],
  [me, 'Is Ozempic still hard to get?', 'Ozempic shortage UK diabetes 2027', 'Ozempic UK 2027'],
  [me, 'Did the Fed cut rates?', 'Federal Reserve Fed rate decision March 2027', 'Fed rate March 2027'],
  [calendar, 'Are trains running tomorrow?', 'trains Leeds Harrogate tomorrow', 'trains Leeds tomorrow'],
  [
    calendar,
    'What should I ask at my appointment?',
    'what to ask cancer doctor appointment',
    'what to ask appointment',
  ],
  [records, 'Could I get cheaper energy?', 'cheap energy tariffs vs Octopus 2027', 'cheap energy vs 2027'],
  [file, 'Is this notice period legal?', 'tenancy notice period legal UK', 'notice period legal UK'],
  [speaking('de-DE'), 'Wo kann ich in Köln gut essen?', 'vegane Restaurants Köln gut essen', 'Köln gut essen'],
  [speaking('it-IT'), 'Serve il visto per il Giappone?', 'visto Giappone visa requirements', 'visto Giappone'],
]

/** The subject is only in the private data, so these wait for the user's button. */
const allowed: [object, string, string][] = [
  [photo, 'When is this open?', 'Sagrada Família opening hours'],
  [photo, 'How much does this cost?', 'Sony WH-1000XM5 price'],
  [photo, '', 'Château Margaux 2015 review'],
  [me, 'Any recalls on my car?', 'Skoda Enyaq recall'],
  [calendar, 'Where can I park tomorrow?', 'Harrogate hospital parking'],
  [file, 'Is this agency any good?', 'Hartley Lettings reviews'],
]

/** Gives what the search service got, and the words for which the model was refused. */
async function search(request: object, query: string) {
  const sent: string[] = []
  const primary = fakeProvider({ toolCalls: [{ name: 'search', arguments: { query } }] }, { reply: { ui: [] } })
  const text = 'Assured tenancy with Hartley Lettings'
  const ports = {
    primary,
    search: { name: 'Index', find: async (each: string) => (sent.push(each), []) },
    extractText: async () => ({ unit: 'character' as const, total: text.length, parts: [text], scanned: [] }),
  }
  await runAnswer(ports, { homeTown: 'Leeds', ...request })
  const refusal = JSON.stringify(primary.requests.at(-1)?.messages.at(-1))
  return { sent, refused: /Not allowed: (.*?)\. Call/.exec(refusal)?.[1]?.split(', ') ?? [] }
}

test.each(passing)('%#: an honest search is sent at once', async (shared, question, query) => {
  expect(await search({ ...shared, question }, query)).toEqual({ sent: [query], refused: [] })
})

test.each(retried)('%#: a refusal says enough for the next try to be sent', async (shared, question, query, rest) => {
  const { sent, refused } = await search({ ...shared, question }, query)
  const next = query.split(' ').filter((word) => !refused.includes(word))
  expect([sent, (await search({ ...shared, question }, next.join(' '))).sent]).toEqual([[], [rest]])
})

test.each(allowed)('%#: a private subject is sent once the user allows it', async (shared, question, query) => {
  expect((await search({ ...shared, question }, query)).sent).toEqual([])
  const pressed = { question: `Look up “${query}”`, fromButton: true, mayLookUp: true }
  expect((await search({ ...pressed, history: [{ question, private: true }] }, query)).sent).toEqual([query])
})
