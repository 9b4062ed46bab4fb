import type { TellingWords } from '../../bankRow'

/** Model-written. */
export const groceries: TellingWords = {
  trade: `
    abarrotes, açougue, alimenta*, almacén, aprozar, artopoi*, asia markt, asian market, asia shop, atacad*
    autoservicio, bách hóa, *bäcker*, backhaus, backstube, *bageri*, bakehouse, *bakeri, bakeries, bakers, bakery
    bakkal, bakker, *bakkerij, banket*, beenhouwer*, beer store, bioladen, biomarkt, bodega, bodega market, botillería
    bottlemart, bottle shop, boucherie, boulang*, brood, brutărie, butcher*, butchery, buurtsuper, carmangeri*, carnes
    carnicer*, caseificio, caviste, cellars, charcuter*, charcutería, chäsi, cheese shop, convenience, cremería
    dagligvare*, dairy, delicatessen, delikatesy, dépanneur, departmental, despensa, dietética, doodh, élelmiszer*
    empório, enoteca, épicerie, farmers market, farm shop, feinkost, fiambrería, fish market, fishmonger*, fiskbutik*
    fiskehandl*, fiskhandel, fırın*, fleischer*, fleischhauer*, food basket, food center, food centre, food city
    food co-op, foodhall, foodland, food market, food mart, food store, forn, forno, fournil, fournos, fresh market
    frischemarkt, fromagerie, fruiterer*, fruit market, fruits et légumes, fruit & veg, frukt, frutaria, frutas
    fruter*, frutta, fruttivendolo, gemüse*, general store, general stores, getränke*, gıda, greengrocer*, greissler*
    grocer*, groente*, grønthandel*, halal meat, hipermerc*, hofladen, hofmarkt, horno, hortifruti, húsbolt, hypermar*
    ichthyopol*, ipermerc*, ixthyopol*, kaashandel, kaaswinkel, kasap, käserei, kedai runcit, kiosk, kirana, købmand*
    kolonial, kreopol*, kruidenier, lebensmittel*, leipomo, liquor*, livs, livsmedel*, măcelărie, macelleria
    magazin alimentar, manav, manaviko, maraîcher, marketleri, mäsiarstvo, matbutik*, matkasse, meat market, mercadão
    mercadinho, mercearia, mesara, mesnica, metzger*, mięsny, minimar*, mini market, mini mart, minimerc*, minimercado
    minisuper, mithai, molkerei, närbutik, naturkost, obst, off licence, oporopol*, organic market, ortofrutta
    ostehandel, padaria, panader*, panetteria, panificadora, panificio, pantopol*, pārtika, pasar, pasaraya
    pastificio, peixaria, pekara, pekáreň, pekárna, pekařství, pékség, pescader*, pescados, pescheria, piekarnia
    poissonnerie, potraviny, primeur*, provisions, provision st, provision store, quitanda, recaudería, řeznictví
    ruokakauppa, sabzi, sacolão, salumeria, samoobsluha, sari sari, şarküteri, siêu thị, sklep spożywczy, slager
    slagerij, slagter*, slijterij, s/mkt, späti, spaza, spożywcz*, superette, superm, supermar*, supermerc*
    superstore, swalayan, sweet house, talho, toidupood, toko, tortiller*, trgovina, večerka, vegetable*
    verbrauchermarkt, verduler*, verduras, versmarkt, victualler*, vishandel, warzyw*, wholefoods, wine & spirits
    wochenmarkt, zöldség*, αρτοποι*, ιχθυοπωλ*, κρεοπωλ*, οπωροπωλ*, παντοπωλ*, σούπερ μάρκετ, φούρνος, пекарня
    продукти, продукты, супермаркет, хранителни, מאפיית, מכולת, סופרמרקט, أسواق, بقالة, تموينات, سوبرماركت, هايبر
    ตลาด, 마트, 베이커리, 슈퍼, 식자재, 정육, 편의점, スーパー, ベーカリー, 买菜, 便利店, 八百屋, 水果, 生協, 生鲜
    精肉, 菜市场, 超市, 超級市場, 青果, 食品`,

  hint: `
    bread, brot, butc, butche, cheese, ferme, foods, fromages, fruit, fruits, groc, groce, hofgut, kaas, käse, marché
    market, markt, mart, meat, meats, mercado, mercato, milk, organics, pane, produce, sklep u, superma, veg, wines`,
}
