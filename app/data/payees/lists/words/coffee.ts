import type { TellingWords } from '../../bankRow'

/** Model-written. */
export const coffee: TellingWords = {
  trade: `
    barista, boba, brew bar, bubble tea, cafe, cafenea, cafeteria, caffe, cà phê, chai, coffe, coffee*, *coffee
    espresso*, kafé, kafejnīca, kafekopteio, kafeneio, kaffe*, kaffee*, kahve*, kahvila, kavana, kavárna, kávézó
    kaviareň, kavinė, kawiarnia, koffie*, kohvik, kopi, roaster*, roasting, *rösterei, tea house, tea room, torréfact*
    torrefazione, καφέ, καφενείο, кав'ярня, кофе*, קפה, كافيه, مقهى, กาแฟ, 카페, 커피, カフェ, コーヒー, 咖啡, 喫茶
    奶茶, 珈琲`,

  hint: `
    coff`,
}
