import type { TellingWords } from '../../bankRow'

/** Model-written. */
export const eatingOut: TellingWords = {
  trade: `
    açaí, agrituristica, alehouse, amala, anticuch*, antojitos, aramark, arepa*, arrocer*, asador, asados, ayam
    bacalh*, bak kut teh, bakmi, bakso, banh mi, bao, barbacoa, bar & kitchen, bar mleczny, bar tabac, bbq
    beer garden, beer hall, beerhouse, beisl, beiz, beizli, berărie, besenwirtschaft, bhavan, bhojan*, bhojanalay*
    bibimbap, biergarten, bierstube, birreria, birria, birrier*, birrificio, biryani, bistro*, bistró, *bistro
    bisztró, bocater*, bodegón, börek*, boteco, botequim, bouchon, bowlo, braai, braceria, brasserie, *brasserie
    *bräu, *brauerei, brauhaus, bräustüberl, brewery, brewhouse, brewing, brewpub, broodje*, brouwerij, büfé, bufet
    buffet*, bún@VND, *burger, burgers, *burgers, burrito*, buschenschank, buvette, cafetaria, cafeteria@AED@SAR@QAR
    camst, canteen, cantonese, carinderia, carnitas, carryout, carvery, casse-croûte, caterer*, catering, cenaduría
    cervecer*, cervejaria, cerveseria, ćevab*, cevicher*, chaat, chicken rice, chifa, chipper, chippy, chiringuito
    choperia, chophouse, churrasc*, churrasqu*, churrería, churro*, cirfood, cocina económica, cocktail*, comedor
    comida caseira, compass group, cơm@VND, cookhouse, çorbacı*, covrigări*, crab house, creamery, cremeria, crepe*
    crêperie, csárda, cuisines, curry, currywurst, darshini, dessert*, dhaba, dim sum, diner, distillery, donburi
    döner*, *döner*, dönerci*, dosa, drive-in, drive thru, duck rice, dumpling*, dürümcü*, eatery, eatery*
    eating house, eats, eetbar, eetcafé, eethuis, eetkamer, eiscafé, eisdiele, eissalon, elior, empanada*, enoteca bar
    esfiha*, espetaria, espetinho, estaminet, estiatorio, étterem, *étterem*, eurest, falafel, fast food, fish bar
    fish & ch, fish & chips, fish co, fish fry, focacceria, fonda, food corner, food court, foodhouse, food hub
    food plaza, food point, food stall, food truck, freiduría, fried chicken, friet*, friggitoria, friterie, frituur
    froyo, frozen yogurt, fuente de soda, gasthaus, *gasthaus*, gasthof, *gasthof*, gastro, gastrobar, gastronomie
    gastropub, gaststätte, gaststube, gastwirtschaft, *gasztro*, gatukök, gelat*, gepre*, geprek, glacier, gorditas
    gostilna, grand café, grill, *grill, grillbar, grille, grillen, grillhouse, grilli, grillroom, guinguette, gyro
    gyros, gyros*, hamburgue*, hamburguer*, hamburgues*, hawker, helader*, heuriger, hibachi, hospoda, hostaria
    hostinec, hotpot, hummus, hütte, ice cream, icecream*, idli, ijssalon, *imbiss, inasal, izakaya, jadłodajnia
    jídelna, juice, kabab*, kabob*, kafana, *källaren, kantine, *kantine, karak@AED@QAR, karczma, kebab*, *kebab*
    kebap*, kebapçı, kedai makan, kifőzde, kitchen & bar, *klause, kneipe, kocsma, köfte*, kök & bar, koliba, konoba
    kopitiam, kro@DKK@NOK, kroen, krog, krogen, kulfi, kumrucu*, lahmacun, laksa, lanches, lanchon*, lanchonete
    lángos, lángosozó, lẩu@VND, leagues club, lechon, leitão, leitões, lodziarnia, lokal@CZK, lokanta, lokantası
    lonchería, lounas*, lunchroom, mamak, manakish, mandi@AED@SAR, mariscos, marisq*, marisqu*, marmita*, martabak
    masala, medan selera, mensa, mesón, meyhane, mezedopol*, mezze, mie@IDR, mixed rice, momos, nasi, nhà hàng
    nightclub, noodle*, nyama choma, občerstvení, ocakbaşı, osteria, *osteria, ouzeri, oyster bar, pad thai, pancake*
    paninoteca, pannenkoek*, paratha*, parrilla, parrillada*, pastéis, pastelaria e snack, pečenjara, peri peri
    petiscaria, petisqueira, pho, piadineria, picanter*, picerija, pide, pierog*, pierogarnia, pintxos, pivnica
    pivnice, pivovar*, pizz*, pizza*, *pizza, pizzabutik*, pizzaria*, pizzeria, *pizzeria, poke, polleria, pollos
    pølse*, poutine*, pozole*, psistaria, psitopol*, pub, public house, pulpería gallega, pupuser*, quán ăn, quán@VND
    ramen, ratskeller, ravintola, *ravintola*, restau, restaur*, reštaurác*, restaurace, restauracj*, restauran*
    *restaurang*, *restaurant, restaurante*, *restauration, restavracija, resto, restobar, restoran*, restoranas
    restoren, ristor*, ristoran*, rm@IDR, roadhouse, rodizio, rosticceria, rotisería, rotisserie, rsl, rstrnt, rte
    rumah makan, salad, saladerie, saloon, sandwicherie, sandwiches, sanguch*, satay, sate, *schänke, *schenke
    schnitzel*, shaorm*, shawarma, shisanyama, shoarma*, shwarma, sichuan, sidrería, smokehouse, smoothie*, smørrebrød
    snackbar, social club, sodexo, sofrası, söökla, söröző, sorveteria, soto@IDR, soup, souvlaki, spaghetteria
    speakeasy, speisewirtschaft, spisehus, spiseri, *spiseri, sports bar, steakhouse, street food, *stüberl, *stübli
    sub shop, sushi*, *sushi*, suya, sv group, sv restaurant, szechuan, taberna, taco, tacos, tacos*, takeaway
    takeaways, take out, tamales, tandoor*, tandoori, tantuni, tapas, taphouse, taproom, taquer*, taqueria, tasca
    tavern*, taverna, taverna*, tavola calda, tea & snacks, tempura, teppanyaki, terasa, teriyaki, tiffin*, tikka
    tim sum, tortas, torteria, traiteur, trattoria, *trattoria, tsipouradiko, udon, vada pav, værtshus, värdshus
    veitinga*, vendéglő, *vendéglő*, vermuter*, wadewale, waffle*, warmindo, waroeng, warteg, warung, weinstube
    wine bar, winery, wings, wirtshaus, *wirtshaus*, wonton, würstel*, yakitori, yong tau foo, zaatar, zapiekank*
    γύρος, εστιατόριο, μεζεδοπωλ*, ουζερί, σουβλάκ*, ταβέρνα, ψησταριά, ψητοπωλείο, бар, бургер*, закусочная, кафе
    механа, пицц*, піцерія, ресторан, столовая, суши, суші, шаурма, מסעדה, מסעדות, מסעדת, פיצה, פלאפל, שווארמה, شاورما
    كافتيريا, مطاعم, مطعم, ก๋วยเตี๋ยว, ร้านอาหาร, 갈비, 고기, 곱창, 교촌, 국밥, 국수, 김밥, 냉면, 덮밥, 도시락, 돈가스
    돈까스, 떡볶이, 마라탕, 반점, 밥상, 버거, 보쌈, 본죽, 분식, 비비큐, 삼겹, 샐러드, 순대, 순두부, 식당, 식탁, 우동
    이자카야, 족발, 주점, 짜장, 짬뽕, 찌개, 초밥, 치킨, 칼국수, 파스타, 포차, 피자, 한솥, 호프, 횟집, うどん, お好み焼
    カレー, そば, ダイナー, ダイニング, とんかつ, バーガー, パスタ, ピザ, ビストロ, ラーメン, レストラン, 串カツ, 便當
    外卖, 天ぷら, 定食, 寿司, 小吃, 小館, 居酒屋, 弁当, 快餐, 料理, 早餐, 火锅, 烧烤, 焼き鳥, 焼肉, 焼鳥, 牛丼, 米线
    菜馆, 酒場, 酒楼, 面馆, 食事, 食堂, 飯館, 饭店, 餃子, 饺子, 餐厅, 餐廳, 餐饮, 鮨, 麵, 麺, 麻辣烫`,

  hint: `
    abendessen, aftensmad, almoço, almuerzo, arms, bagel*, bar, brunch, cantina, causale cena, chicken, cocina
    concepto cena, cozinha, cucina, cuisine, cukiernia, déjeuner, deli, dinner, donut*, doughn*, etentje, frokost
    jantar, kitchen, kolacja, konditor*, locanda, lunch, middag, mittagessen, obiad, pasta, pastelaria*, pasteleria
    pasticceria, pâtisserie, pint, pranzo, rest, resta, sabor, sabores, sandwich*, seafood, spice, steak, takea
    takeaw, thai, tst, wirtschaft, wok`,

  faint: `
    auberge, barrel, bite, bites, bodegas, bowl, bowls, chef, chefs, chez, chinese, cod, comidas, dining, dough, eat
    flavor*, flavour*, fork, fuente de, gourmet, greek, hops, italian, lounge, mexican, oven, peking, saigon, seaf
    snack, snacks, spoon, taps, taste, tasty, tavola, thali`,
}
