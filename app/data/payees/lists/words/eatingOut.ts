import type { TellingWords } from '../../bankRow'

/** Model-written. */
export const eatingOut: TellingWords = {
  trade: `
    açaí, alehouse, antojitos, aramark, arepa*, arrocer*, asador, ayam, bak kut teh, bakso, banh mi, bao, barbacoa
    bar & kitchen, bar mleczny, bbq, beer garden, beisl, beiz, beizli, berărie, besenwirtschaft, bhavan, bhojanalay*
    biergarten, birreria, birria, birrificio, biryani, bistro*, bistró, bisztró, bocater*, börek*, boteco, botequim
    bouchon, braceria, brasserie, *bräu, *brauerei, brauhaus, bräustüberl, brewery, brewhouse, brewing, brewpub
    broodje*, brouwerij, büfé, bufet, *burger, burgers, burrito*, buschenschank, cafetaria, canteen, carnitas, carvery
    caterer*, catering, cenaduría, cervecer*, cervejaria, cevicher*, chaat, chippy, chiringuito, chophouse, churrasc*
    churrasqu*, cocina económica, cocktail*, comedor, compass group, cookhouse, covrigări*, creamery, cremeria
    crêperie, csárda, curry, currywurst, dhaba, dim sum, diner, döner*, dumpling*, eatery, eating house, eats, eetcafé
    eethuis, eiscafé, elior, empanada*, esfiha*, espetaria, espetinho, estaminet, estiatorio, étterem, eurest, falafel
    fish bar, fish & chips, focacceria, fonda, food court, foodhouse, food truck, freiduría, fried chicken, friet*
    friggitoria, friterie, frituur, gasthaus, gasthof, gastronomie, gastropub, gaststätte, gastwirtschaft, gatukök
    gelat*, glacier, gostilna, grill, grillbar, grille, grillen, grilli, gyros, hamburgue*, hawker, helader*, heuriger
    hibachi, hospoda, hostaria, hostinec, hotpot, ice cream, *imbiss, izakaya, jadłodajnia, kantine, karczma, kebab*
    kebap*, kebapçı, kedai makan, kifőzde, kneipe, kocsma, köfte*, konoba, kopitiam, kroen, krog, krogen, laksa
    lanches, lanchonete, lokanta, lokantası, lonchería, lounas*, lunchroom, mamak, mariscos, marisqu*, marmita*
    masala, mensa, mesón, mezedopol*, mezze, momos, nasi, nhà hàng, noodle*, osteria, ouzeri, paninoteca, pannenkoek*
    parrilla, pastelaria e snack, peri peri, petiscaria, petisqueira, pho, piadineria, picerija, pide, pierogarnia
    pivnice, pizz*, pizzeria, poke, polleria, pollos, pølse*, pozole*, psistaria, psitopol*, pub, public house
    quán ăn, ramen, ratskeller, ravintola, restau, restaur*, reštaurác*, restaurace, *restaurant, restavracija, resto
    restoran*, restoranas, ristor*, roadhouse, rosticceria, rotisería, rotisserie, rte, rumah makan, saloon, satay
    schnitzel*, shaorm*, shawarma, shwarma, sidrería, smokehouse, smørrebrød, snackbar, sodexo, söökla, söröző
    sorveteria, souvlaki, spaghetteria, speisewirtschaft, spisehus, spiseri, steakhouse, sushi*, sv group
    sv restaurant, taberna, taco, tacos, takeaway, tandoori, tapas, taphouse, taproom, taqueria, tasca, tavern*
    taverna, tavola calda, teriyaki, tiffin*, tikka, tortas, traiteur, trattoria, tsipouradiko, udon, værtshus
    värdshus, vendéglő, warung, weinstube, wine bar, wings, wirtshaus, würstel*, yakitori, yong tau foo, εστιατόριο
    ουζερί, ταβέρνα, ψησταριά, ψητοπωλείο, кафе, пицц*, піцерія, ресторан, столовая, מסעדה, מסעדת, مطاعم, مطعم
    ร้านอาหาร, 갈비, 국밥, 김밥, 반점, 분식, 식당, 치킨, 피자, うどん, そば, ラーメン, レストラン, 便當, 外卖, 定食
    寿司, 小吃, 居酒屋, 弁当, 早餐, 火锅, 烧烤, 焼肉, 面馆, 食堂, 飯館, 饭店, 餃子, 餐厅, 餐廳, 餐饮`,

  hint: `
    abendessen, aftensmad, almoço, almuerzo, arms, bagel*, bar, brunch, cantina, causale cena, chicken, cocina
    concepto cena, cozinha, cucina, cuisine, cukiernia, déjeuner, deli, dinner, donut*, doughn*, etentje, frokost
    jantar, kitchen, kolacja, konditor*, locanda, lunch, middag, mittagessen, obiad, pasta, pastelaria*, pasteleria
    pasticceria, pâtisserie, pint, pranzo, rest, resta, sabor, sabores, sandwich*, seafood, spice, steak, takea
    takeaw, thai, tst, wirtschaft, wok`,
}
