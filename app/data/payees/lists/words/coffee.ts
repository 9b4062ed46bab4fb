import type { TellingWords } from '../../bankRow'

/** Model-written. */
export const coffee: TellingWords = {
  trade: `
    barista, beanery, boba, brew bar, brew lab, bubble tea, cafe, cafenea, cafés, cafeteria, cafezinho, caffe, caffé*
    caffe bar, cà phê, chai, coffe, coffee*, *coffee, espresso*, kafé, kafejnīca, kafekopteio, kafeneio, kafeterya
    kaffe*, *kaffe, kaffebar*, kaffee*, *kaffee, kafić, kahve*, kahveci*, kahvi*, kahvila, *kahvila, káva, kavana
    kavárna, kávézó, kaviareň, kavinė, kawiarnia, koffie*, *koffie*, kohvik, kopi, matcha, milk tea, roaster*
    roasting, *rösterei, salon de thé, tea bar, tea house, tea room, teashop, tea stall, torréfact*, torrefazione
    tostador*, trà sữa, warkop, καφέ, καφενείο, καφετέρια, кава, кав'ярня, кофе*, קפה, قهوة, كافيه, مقهى, กาแฟ, 카페
    커피, カフェ, コーヒー, 咖啡, 喫茶, 奶茶, 珈琲, 茶飲, 茶饮`,

  hint: `
    coff`,

  faint: `
    amruttulya, beans, brew, brews, cortado, cukrárn*, cukrászd*, grind, latte, mocca, mocha, roast, röstbar, sbx`,
}
