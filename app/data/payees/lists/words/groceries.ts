import type { TellingWords } from '../../bankRow'

/** Model-written. */
export const groceries: TellingWords = {
  purpose: `
    belanja sayur, biokiste, despensa semanal, doodhwala, gemüsekiste, matinköp, milk bill, milk delivery, milkman
    ökokiste, panier amap, sabziwala, spesa settimanale, wocheneinkauf`,

  trade: `
    abarrotes, abastos, abc áruház, abc store, açougue, adega, alimenta*, alkohole, almacén, aprozar, artopoi*
    asia markt, asian market, asia shop, atacad*, autoserv, autoservicio, bách hóa, *bäcker*, backhaus, backshop
    backstube, *backstube*, backwaren, bager, bageren, *bageri*, *bageriet, bakala, bakarí, bakehouse, *bakeri
    bakeries, bakers, bakery, bakery*, *bakery, bake shop, bakkal, bakker, *bakkerij, banket*, baqala, bauernladen
    bauernmarkt, beenhouwer*, beer distributor, beer store, biocoop*, bioladen, biomarkt, *biomarkt, bodega
    bodega market, boerderijwinkel, botillería, bottlemart, bottle-o, bottle shop, boucherie, boulang*, *boulangerie*
    bread co, brood, brotmanufaktur, brutari*, brutărie, butcher*, butchery, buurtsuper, cantina sociale, carmangeri*
    carnes, carnicer*, carnisseria, caseificio, cash & carry, cave à vin, cave coopérative, caviste, cellars
    charcuter*, charcutería, charkuteri*, chäsi, cheesemonger*, cheese shop, chicken center, chicken centre, colmado
    comestibles, community market, convenience, corner shop, corner store, cremería, crèmerie, csemege, dagligvare*
    dairies, dairy, delicatessen, delikatesy, dépanneur, departmental, departmental store, despensa, dietética
    distribuidora de bebidas, doodh, dorfladen, élelmiszer*, empório, enoteca, épicerie, farmers market, farm market
    farm shop, farm stand, farm store, feinkost, fiambrería, fine foods, fish market, fishmonger*, fish shop
    fish stall, fiskbúð, fiskbutik*, fiskehandl*, fiskhall*, fiskhandel, fırın*, fleischer*, *fleischerei*
    fleischhauer*, food barn, food basket, food bazaar, food center, food centre, food city, food co-op, food depot
    food fair, food giant, foodhall, foodland, food market, food mart, food mkt, food store, foodstore*, food stores
    foodstuff, food world, forn, forneria, forno, fournil, fournos, fresh foods, fresh market, fresh mart
    fresh produce, frigorífico, frischemarkt, *frischmarkt, fromagerie, frozen foods, fruit barn, fruiterer*
    fruiteria, fruiterie, fruit market, fruits et légumes, fruit shop, fruit & veg, fruit world, frukt, frutaria
    frutas, fruter*, frutos secos, frutta, fruttivendolo, fruttiver*, fruver, gaec, gårdsbutik*, garrafeira, gemüse*
    general store, general stores, getränke*, *getränkemarkt, gıda, granero, greengrocer*, greissler*, grocer*
    groente*, grønthandel*, halal meat, health foods, hentes*, hiperm*, hipermerc*, hofladen, *hofladen, hofmarkt
    horno, hortfruti, hortifrut*, hortifruti, húsbolt, hypermar*, hypermkt, ichthyopol*, international market
    ipermerc*, ixthyopol*, jamoner*, kaashandel, kaaswinkel, kasap, käserei, kauppahalli, kedai runcit, kepykla
    keurslager*, kiosco, kiosk, kirana, kiranam, kisbolt, kjøtt*, købmand*, kolonial, kreopol*, kruidenier, kuruyemiş*
    laticínios, latteria, lebensmittel*, *lebensmittel*, legumbrer*, legume fructe, leipomo, *leipomo*, licorer*
    licores, lihakauppa, lihapood, liquor*, livs, *livs, livsmedel*, măcelărie, macelleria, magazin alimentar, manav
    manaviko, maraîcher, marketleri, mäsiarstvo, matbutik*, matkasse, maxikiosco, meat centre, meat co, meatery
    meat market, meat shop, mercadão, mercadinho, mercadinho*, mercadito, mercearia, mercearia*, mesara, mesnica
    metzger*, *metzgerei*, mięsny, milk booth, milk parlour, minimar*, mini market, minimarket*, mini mart, minimerc*
    minimercado, minisuper, miscelánea, mithai, mithaiwale, molkerei, monopolowy, morarit*, nachtwinkel, nærbutikk*
    närbutik, natural foods, naturkost, naturkost*, natuurwinkel, obst, obsthof, off licence, off license, oporopol*
    organic market, oriental market, ortofrutt*, ortofrutta, ostehandel, ovoce zelenina, package store, padaria
    palengke, panader*, panetteria, panificad*, panificadora, panifici*, panificio, pantopol*, parduotuvė, pārtika
    pasar, pasaraya, pastificio, peixaria, peixateria, pekara, pekáreň, pekárn*, pekárna, pekařstv*, pekařství, pékség
    *pékség, pescader*, pescados, pescheria, piekarni*, piekarnia, poelier, poissonnerie, pollería fresca
    polleria macelleria, potravin*, potraviny, poultry, primeur*, provisions, provision st, provision store
    public market, pulpería, quesería, queviures, quitanda, recaudería, reformhaus, řeznictví, ruokakauppa, sabzi
    sacolão, saluhall*, salumeria, salumi*, samoobsluha, sari sari, şarküteri, sayur*, seafood market, sembako
    siêu thị, sklep spożywczy, slager, slagerij, *slagerij, slaghuis, slagter*, *slagter*, slijterij, s/mkt, späti
    spaza, spmkt, spoż, spożywcz*, super center, supercentre, superette, superette*, superm, supermar*, super marke
    *supermarket*, super market, *supermarkt*, supermart*, supermerc*, *supermercado*, supermercat*, supermkt
    superstore, supmkt, suprette, surtifruver, swalayan, sweet house, sweets, tahona, talho, tạp hóa, tekel, thực phẩm
    tienda de abarrotes, tienda de barrio, toidupood, toko, tortiller*, trgovina, ultramarinos, unlu mamul*
    unverpackt*, uzeniny, večerka, veg box, vegetable*, veikals, verbrauchermarkt, verduler*, verdura*, verduras
    versmarkt, victualler*, vignoble, village shop, village store, village stores, vinoteca, vinotéka, vinothek
    vishandel, visspecialist, viswinkel, vleis*, voćarna, warme bakker, warzyw*, weingut, weinhandlung, whole food
    wholefoods, wholesale club, wijnhandel, wine cellar, wine merchant*, wine shop, wine & spirits, wines & spirits
    wine store, winzer*, wochenmarkt, zacharoplast*, zöldség*, αρτοποι*, ζαχαροπλαστ*, ιχθυοπωλ*, κάβα, κρεοπωλ*
    μανάβ*, οπωροπωλ*, παντοπωλ*, σούπερ μάρκετ, φούρνος, гастроном, магазин продукт*, месарница, минимаркет, мясо
    овощи, пекарня, плод зеленчук, продукти, продукты, супермаркет, универсам, хлеб, хліб, хранителни, אטליז, ירקות
    מאפיית, מינימרקט, מכולת, סופר, סופרמרקט, أسواق, بقالة, تموينات, خضار, سوبرماركت, مخابز, مخبز, ملحمة, هايبر
    ซุปเปอร์, ตลาด, 농협하나로, 마트, 반찬, 베이커리, 슈퍼, 식자재, 정육, 청과, 축산, 편의점, コンビニ, スーパー
    ストア, パン工房, フーズ, ベーカリー, 买菜, 便利店, 八百屋, 果园, 水果, 烘焙, 生協, 生鲜, 精肉, 菜场, 菜市场, 街市
    超商, 超市, 超級市場, 酒屋, 酒店販, 青果, 面包, 食品, 鮮魚`,

  hint: `
    bread, brot, butc, butche, cheese, ferme, foods, fromages, fruit, fruits, groc, groce, hofgut, kaas, käse, marché
    market, markt, mart, meat, meats, mercado, mercato, milk, organics, pane, produce, sklep u, superma, veg, wines`,

  faint: `
    bazaar, belanja bulanan, beverage*, bier, bio, boodschappen, carne, chocolate*, co-op, fleisch, food shopping
    fresco, fresh, frische, fromage, hiper, hyper, mandado, nuts, obrador, orchards, organic, pão, queso
    super@COP@MXN@ARS@CLP@BRL@CRC@PEN@UYU@ILS, veggies, vinhos, vini, vinos, vlees, weekly shop, wein, wine`,
}
