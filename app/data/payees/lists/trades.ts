import type { ByCategory } from '../bankRow'
import { phrasesIn } from '../phrases'
import { councils } from './places'

// "LEEDS CC" is a city council, and no credit card.
const councilsInShort = phrasesIn(councils).flatMap((place) => [`${place} cc`, `${place} mc`])

/** Words that name a trade. Model-written. */
export const trades: ByCategory = {
  Groceries: `
    grocer*, greengrocer*, supermar*, supermerc*, superstore, hypermar*, hipermerc*, ipermerc*, minimar*, minimerc*
    s/mkt, food market, food store, food mart, food co-op, foodhall, farmers market, farm shop, convenience, butcher*
    fishmonger*, bakery, bakehouse, off licence, liquor*, bottle shop, lebensmittel*, *bäcker*, backstube, backhaus
    metzger*, fleischer*, getränke*, biomarkt, bioladen, hofladen, wochenmarkt, boulang*, fournil, boucherie
    fromagerie, épicerie, poissonnerie, primeur*, dépanneur, alimenta*, panader*, carnicer*, fruter*, pescader*
    panificio, panetteria, macelleria, ortofrutta, padaria, panificadora, mercearia, açougue, talho, hortifruti
    sacolão, atacad*, *bakkerij, slagerij, slijterij, *bageri*, *bakeri, livs, leipomo, piekarnia, spożywcz*
    delikatesy, potraviny, pekárna, pekařství, kirana, general store, general stores, provision st, provision store
    provisions, dairy, vegetable*, スーパー, 青果, 精肉, ベーカリー, 生協, 超市, 便利店, 生鲜, 菜市场, 水果, 买菜, 마트, 편의점, bakers, bakeries
    fruit & veg, fruit market, fish market, delicatessen, cheese shop, cellars, feinkost, obst, naturkost, charcuter*
    horno, forn, frutas, verduras, verduler*, tortiller*, abarrotes, forno, salumeria, pescheria, frutta, caseificio
    enoteca, frutaria, peixaria, kaashandel, kaaswinkel, vishandel, groente*, bakker, slager, toko, warzyw*, mięsny
    řeznictví, foodland, food centre, food center, fresh market, meat market, halal meat, asian market, bodega market
    superette, frischemarkt, verbrauchermarkt, autoservicio, minisuper, mercadinho, mercadão, kruidenier, beenhouwer*
    livsmedel*, matbutik*, dagligvare*, købmand*, slagter*, ruokakauppa, élelmiszer*, pékség, brutărie, bakkal, fırın*
    kasap, manav, продукты, супермаркет, mini market, mini mart, food city, food basket, wholefoods, organic market
    fruiterer*, butchery, wine & spirits, beer store, bottlemart, sari sari, spaza, kiosk, späti, caviste, maraîcher
    almacén, minimercado, despensa, bodega, charcutería, fiambrería, dietética, botillería, cremería, recaudería
    quitanda, empório, versmarkt, buurtsuper, närbutik, matkasse, kolonial, sklep spożywczy, samoobsluha, večerka
    mäsiarstvo, pekáreň, zöldség*, húsbolt, magazin alimentar, măcelărie, pekara, mesnica, mesara, trgovina, toidupood
    pārtika, gıda, şarküteri, marketleri, продукти, пекарня, хранителни, σούπερ μάρκετ, αρτοποι*, φούρνος, κρεοπωλ*
    fournos, swalayan, pasar, pasaraya, kedai runcit, siêu thị, bách hóa, ตลาด, سوبرماركت, هايبر, بقالة, أسواق
    تموينات, סופרמרקט, מכולת, מאפיית, 食品, 八百屋, 超級市場, 슈퍼, 정육, 식자재, 베이커리, sabzi, doodh, brood, banket*, hofmarkt
    käserei, molkerei, fruits et légumes, fruttivendolo, fishmarket, superm, gemüse*, fiskbutik*, fiskhandel
    fiskehandl*, frukt, carnes, pescados, asia shop, asia markt
    victualler*, sweet house, mithai, departmental, pastificio, ostehandel, grønthandel*
    kreopol*, artopoi*, oporopol*, ichthyopol*, ixthyopol*, pantopol*, manaviko, οπωροπωλ*, ιχθυοπωλ*, παντοπωλ*
    carmangeri*, aprozar, fleischhauer*, greissler*, chäsi`,

  'Eating out': `
    restaur*, *restaurant, resto, ristor*, bistro*, brasserie, trattoria, osteria, pizz*, *burger, burgers, sushi*
    ramen, noodle*, taco, tacos, taqueria, burrito*, kebab*, kebap*, döner*, falafel, shawarma, curry, tandoori
    biryani, pho, dumpling*, grill, grille, bbq, steakhouse, diner, eatery, takeaway, fish bar, fish & chips, chippy
    pub, tavern*, taproom, brewpub, brewery, brewing, wine bar, cocktail*, canteen, food truck, gelat*, ice cream
    *imbiss, gasthaus, gasthof, gaststätte, wirtshaus, brauhaus, biergarten, kneipe, kantine, mensa, eiscafé, heuriger
    beisl, crêperie, traiteur, bouchon, taberna, tapas, cervecer*, cervejaria, mesón, asador, tasca, marisqu*
    helader*, churrasc*, lanchonete, lanches, boteco, hamburgue*, eetcafé, snackbar, frituur, krog, ravintola
    pierogarnia, bar mleczny, hospoda, hostinec, pivnice, dhaba, étterem, lokanta, 食堂, 居酒屋, レストラン, ラーメン, 寿司, 焼肉, うどん
    そば, 餐厅, 餐饮, 饭店, 火锅, 小吃, 面馆, 烧烤, 外卖, 식당, rte, shwarma, poke, gyros, souvlaki, brewhouse, alehouse, gastropub
    roadhouse, rotisserie, rosticceria, piadineria, paninoteca, birreria, arrocer*, bocater*, chiringuito, broodje*
    pannenkoek*, eethuis, lunchroom, gatukök, jadłodajnia, karczma, cremeria, creamery, glacier, smokehouse, chophouse
    cookhouse, bar & kitchen, wings, teriyaki, hibachi, izakaya, dim sum, bao, tikka, masala, peri peri, fried chicken
    saloon, beer garden, taphouse, public house, catering, food court, pizzeria, gastronomie, ratskeller, weinstube
    friterie, estaminet, parrilla, antojitos, cenaduría, fonda, comedor, polleria, cevicher*, empanada*, petisqueira
    pastelaria e snack, espetinho, tavola calda, friet*, cafetaria, spiseri, pølse*, grilli, bufet, bistró, büfé
    vendéglő, kebapçı, köfte*, ресторан, ταβέρνα, warung, bhavan, 치킨, churrasqu*, eats, eating house, hawker, kopitiam
    mamak, nasi, bakso, ayam, rumah makan, restoran*, kedai makan, nhà hàng, quán ăn, ร้านอาหาร, مطعم, مطاعم, מסעדת
    מסעדה, reštaurác*, restavracija, gostilna, konoba, picerija, söökla, restoranas, lokantası, pide, börek*, кафе
    столовая, пицц*, піцерія, εστιατόριο, ψητοπωλείο, taverna, psistaria, 定食, 餃子, 弁当, 餐廳, 飯館, 便當, 早餐, 분식, 김밥, 국밥, 갈비
    피자, 반점, *brauerei, *bräu, bräustüberl, beiz, beizli, besenwirtschaft, brouwerij, birrificio, focacceria, caterer*
    restau, restaurace, compass group, sodexo, eurest, aramark, sv group, sv restaurant, elior, lounas*, bisztró, kocsma
    söröző, kifőzde, csárda
    mariscos, carnitas, birria, tortas, pozole*, barbacoa, cocina económica, lonchería, arepa*, pollos, rotisería
    espetaria, petiscaria, sorveteria, açaí, marmita*, esfiha*, botequim, hostaria, friggitoria, spaghetteria
    braceria, bak kut teh, yong tau foo, laksa, satay, hotpot, tiffin*, chaat, bhojanalay*, momos, carvery, smørrebrød
    spisehus, værtshus, värdshus, schnitzel*, currywurst, würstel*, banh mi, udon, yakitori, mezze
    estiatorio, psitopol*, mezedopol*, ouzeri, tsipouradiko, ουζερί, ψησταριά, gastwirtschaft, speisewirtschaft
    buschenschank, foodhouse, berărie, shaorm*, covrigări*, grillbar, grillen, krogen, kroen, sidrería, freiduría`,

  Coffee: `
    coffee*, *coffee, coffe, cafe, caffe, espresso*, roaster*, roasting, barista, tea room, tea house, kaffee*
    *rösterei, cafeteria, koffie*, kaffe*, kafé, kahvila, kawiarnia, kavárna, kahve*, chai, コーヒー, 珈琲, カフェ, 喫茶, 咖啡, 奶茶
    커피, 카페, kopi, cà phê, กาแฟ, مقهى, كافيه, קפה, кофе*, кав'ярня, καφέ, kaviareň, kávézó, cafenea, kavana, kohvik
    kafejnīca, kavinė, bubble tea, boba, brew bar, torréfact*, torrefazione
    kafeneio, kafekopteio, καφενείο`,

  Transport: `
    taxi*, cab, cabs, minicab*, transit, railway*, rail, trains, bus, buses, tram, toll, tolls, tollway, turnpike
    car wash, service station, service stat, service stn, auto repair, auto service, auto parts, automotive, motors
    mot, tire, tires, dmv, rego, metro rail, metro card, petroleum, *verkehrs*, parkhaus, parkplatz, parkschein
    parken, tiefgarage, autohaus, *autowerkstatt, kfz, reifen*, waschstrasse, fahrkarte*, vignette, péage, autoroute*
    stationnement, station service, aparcamiento, peaje, autopista*, estación de servicio, autobus*, metro de
    parcheggi*, pedaggi*, autostrad*, benzin*, autofficina, estacionamento, pedágio, portagem, portagens, posto
    autoposto, parkeer*, parkeren, tankstation, *parkering*, bensin*, bompeng*, pysäköinti, taksi, stacja paliw
    paliw*, čerpací, jízdn*, parkovné, dopravní podnik, fastag, タクシー, 鉄道, 電鉄, 地下鉄, 交通, 高速, 定期券, 地铁, 公交, 出行, 打车, 铁路, 单车
    택시, 주유소, gas stn, carshare, car share, autoservice, autobedrijf, talleres, gommista, carrozzeria, carrosserie
    contrôle technique, bilprovning, bilverkstad, myjnia, itv, toyota finance, nissan finance, hyundai finance
    hyundai motor finance, kia finance, bmw financial, bmw bank, mercedes-benz financial, subaru motors finance
    mazda finance, fuel stop, truck stop, travel plaza, petrol station, oil change, autocentre, auto body, smog check
    ev charging, parkade, park and ride, ladestation, autowäsche, lavage auto, estacionamiento, parqueadero, caseta
    autolavado, llantas, neumáticos, pneus, oficina mecânica, distributore, laadpaal, fietsenmaker, bilvask
    bilverksted, bomstasjon, katsastus, benzinkút, parkolás, otopark, азс, spbu, motor credit, motor acceptance
    auto credit, financial services auto, autobank, mechanic*, smash repairs, panelbeater*, muffler, lube, car service
    car care, car repair, motor group, dealership, roadside, breakdown, coaches, buslines, subway fare, ferrovi*
    tramway, verkehrsbetrieb*, stadtbahn, s-bahn, autoteile, tankst, garage auto, taller mecánico, taller, grifo
    servicentro, estación servicio, est servicio, officina, stazione servizio, autopeças, autogarage, fietsen*
    autoværksted, autohuolto, wulkanizacja, warsztat, autoservis, pneuservis, benzinska, bencinski, tankla, degalinė
    petrol ofisi, такси, метро, парковка, таксі, πρατήριο, bengkel, tol, 中油, 捷運, 高鐵, 客運, 버스, 지하철, 교통, 철도, tyre, tyres
    däckia, hire purchase, staz serv, staz di servizio, area di servizio, area servizio, est serv, serv stn, svc stn
    gas stat, huoltoasema, liikenneasema, black horse finance, black horse ltd, credipar, ally paymt
    ip stazione, stazione ip, stazione eni, autolavaggio, verificentro, refaccionaria, borracharia, lava jato, synshal
    nct booking
    pratirio, kafsima, diodia`,

  Travel: `
    hotel*, *hotel, motel, hostel*, hostal, resort, resorts, guest house, b&b, campsite, campground, camping*
    airline*, airways, air lines, cruise*, ferries, travel agency, holidays, cottages, reisebüro, *reisen
    jugendherberge, ferienh*, ferienpark, voyages, gîte, gîtes, viajes, parador, albergo, agriturismo, viaggi, pousada
    viagens, linhas aéreas, vakantiepark, reizen, nocleg*, penzion, ホテル, 旅館, 航空, トラベル, 旅行, 酒店, 民宿, 机票, 호텔, casa rural
    holiday park, caravan park, alojamiento*, chambres d'hôtes, auberge de jeunesse, vandrarhem, pensjonat, aerolíneas
    aerolinea, havayolları, aviation, lignes aériennes, tour operator, touristik, turismo, turizm, reisebyrå, resebyrå
    rejser, matkat, biuro podróży, cestovní kancelář, utazás*, szálloda, pensiunea, apartmani, otel, отель, готель
    гостиница, авиа*, ξενοδοχ*, khách sạn, โรงแรม, فندق, طيران, מלון, aparthotel, bed & breakfast, backpackers, ryokan
    chalet*, ski pass, bergbahn*, 항공, 여행사, 리조트, 펜션`,

  Housing: `
    letting, lettings, estate agent, estate agents, real estate, realty, property management, property mgmt
    property mgt, prop mgmt, ppty, properties, property group, apartments, apts, apartment homes, residential, housing
    tenancy, homeowners, *hausverwaltung*, immobilien*, wohnungsbau*, wohnungsgen*, wohnungsges*, wohnbau*
    *baugenossenschaft, vermiet*, liegenschaft*, wohnen, immobilier*, syndic, gérance, inmobiliari*, fincas
    immobiliare, imobiliári*, imóveis, senhorio, woningcorporatie, woningstichting, woonstichting, vastgoed*
    *bostäder, bostads*, fastighet*, borettslag*, sameie*, boligselskab*, boligforening*, ejerforening*, asunto oy
    mieszkaniow*, bytové družstvo, svj, 不動産, フドウサン, 公寓, housing association, housing trust, home lending, home finance
    loan servicing, residences, rentals llc, wohnungsverwaltung, grundstücksverwaltung, siedlungsgen*
    régie immobilière, hlm, administración de fincas, administradora de condomínios, woonmaatschappij, verhuurder
    huisvesting, boligbyggelag, andelsbolig*, boligkontor*, isännöinti, wspólnota, társasház, asociația de proprietari
    property services, property partners, property rentals, prop man, prop mgt, realtors, realtor, real est
    rentals trust, rent trust, lofts, townhomes, communities, apartment community, community association
    owners association, owners assn, condo corp, housing society, chs, apartment owners, rwa, home lenders
    mortgage services, wohnungs*, wohnbaugen*, immobilienverwaltung, grundbesitz*, grundstücks*, bauverein
    agence immobilière, gestion locative, office public habitat, oph, opac, bailleur, propiedades, bienes raíces
    arrendamientos, amministrazione stabili, administradora de imóveis, woning*, woonbedrijf, makelaar*, hypotheken
    bostad, hyresbostäder, eiendom*, utleie*, ejendom*, bolig*, asunnot, vuokra-asunnot, as oy, spółdzielnia
    nieruchomości, společenství vlastníků, správa domů, bytový podnik, ingatlan*, imobiliar*, nekretnin*, upravnik
    kinnisvara, emlak, site yönetimi, apartman yönetimi, тсж, управляющая компания, 管理組合, カンリクミアイ, ハウジング, 住宅, ジュウタク
    賃貸, チンタイ, 物業, 부동산, plumbing, plumber*, roofing, roofer*, electrician*, locksmith*, handyman, pest control, hvac
    chimney sweep, sanitär*, dachdecker*, schornsteinfeger*, kaminfeger*, rauchfangkehrer*, plombier, plomberie
    serrurier, fontaner*, idraulico, canalizador, loodgieter*, rørlegger*, rörmokare, hydraulik, ccpp, cp calle
    cp avda, kodit, barfoot`,

  Bills: `
    ${councilsInShort.join()}, mbc, mdc
    energy, electric, gas & electric, power & light, gas company, gas co, hydro, water, waterworks, waste, sanitation
    telecom*, wireless, cable, fiber, fibre, mutual ins, ins co, life ins, council, stadtwerk*, *energie*
    *wasserwerk*, wasserbetrieb*, wasserversorg*, elektrizität*, bkk, eau, eaux, gaz, energia, aguas, agua, fibra
    telefon*, luce, acqua, acquedotto, rifiuti, saneamento, energi, elnät, fjärrvärme, fjernvarme, *forsyning*
    a-kassa, a-kasse, *sähkö*, wodociąg*, vodárn*, plyn*, sipo, bijli, vidyut, dth, lpg, 瓦斯, util, hmrc, irs
    finanzamt, steueramt, dgfip, impôt, impôts, belastingdienst, f24, aigües, aigua, zorgverzeker*, waterbedrijf
    vatten, energetyka, gazownia, health fund, electric co, power co, gas & power, light & power, public service co
    water co, disposal, telecomunica*, telekom*, communications, assurances, energieversorg*, gasversorg*
    zweckverband, entsorgung*, stadtkasse, gemeindekasse, ayuntamiento, ajuntament, diputación, municipalidad
    prefeitura, câmara municipal, serviços municipalizados, smas, kraftlag, energiverk, vandværk, renhållning*
    renovasjon, vesihuolto, teplárn*, vízmű*, belediye*, electric company, electric cooperative, power company
    power corp, gas service, gas light, natural gas, pud, municipality, water auth, recycling, cellular, telephone
    telco, mobile ltd, broadband, casualty, indemnity, underwrit*, life assurance, mutual life, health plan
    health cover, farm bureau, alarm monitoring, home security, gemeindewerk*, elektrizitätswerk*, überlandwerk*
    wasserverband, versorgungsbetrieb*, kabel, électrique, régie des eaux, mutua, eléctrica, aguas de
    telecomunicaciones, telefonica, idrico, energética, distribuidora de energia, companhia de água, nutsbedrijf
    hoogheemraadschap, belastingsamenwerking, kraft as, kraft ab, elnet, elverk, *energi, vand, varme, *energia, vesi
    energetyk*, ciepło*, elektrár*, vodáren*, energetik*, energija, elektro distribucija, plinara, čistoća, enerji
    энергосбыт, *энерго*, *енерго*, телеком, fagforening*, fackförbund*, gewerkschaft, teachers health, defence health
    police health, empresas públicas, téléphonie`,

  Subscriptions: `
    gym, gyms, *fitness*, health club, crossfit, salle de sport, gimnasio, palestra, ginásio, sportschool
    treningssenter, kuntosali, siłownia, フィットネス, 健身, 会员, *gym, athletic club, leisure club, fitnessstudio
    sportstudio, fitnesscenter, träningscenter, edzőterem, spor salonu, 헬스`,

  Shopping: `
    clothing, apparel, fashion*, shoes, footwear, jewel*, furniture, hardware, electronics, bookshop, bookstore, books
    toys, florist*, garden centre, garden center, plant nursery, department store, stationer*, pet supplies, pet shop
    outfitters, thrift, charity shop, *baumarkt, buchhandlung, bücher, möbel*, kaufhaus, drogerie*, schuh*, spielwaren
    blumen*, librairie, fleuriste, bricolage, chaussures, jardinerie, libreria, ferreter*, papeler*, zapater*
    ferramenta, abbigliamento, livraria, papelaria, calçados, boekhandel, bouwmarkt, tuincentrum, bokhandel
    księgarnia, knihkupectví, 書店, 百貨店, 百货, 商城, 旗舰店, 服饰, juguet*, jouets, giocattoli, speelgoed*, brinquedos, leksak*
    zabawk*, cartoleria, profumeria, perfumer*, parfumerie, calzature, calzados, schoenen, kleding, muebles, meubles
    arredament*, drogist*, homewares, newsagen*, home improvement, home centre, sporting goods, furnishings, menswear
    womenswear, cosmetics, warenhaus, modehaus, schreibwaren, gartencenter, tierbedarf, quincaillerie, papeterie
    animalerie, mueblería, tienda departamental, elettrodomestici, móveis, byggvaru*, byggevare*, byggemarked
    rautakauppa, boghandel, kirjakauppa, odzież*, obuwie, drogeria, kırtasiye, giyim, home center, builders merchants
    lumber, appliance*, computers, pet food, petstore, sportswear, einrichtung*, elektromarkt, sporthaus
    électroménager, electrodomésticos, almacenes, bazar, mobilya, züccaciye, kitabevi, одежда, одяг, toko buku, 家電
    ホームセンター, 百貨, 백화점, 아울렛, 문구, 서점
    vivliopol*, anthopol*, βιβλιοπωλ*, ανθοπωλ*, librărie, florărie`,

  Health: `
    pharm*, chemist, drugstore, drug mart, drugs, dental, dentist*, dds, orthodont*, medical, clinic*, doctor*
    physician*, physio*, pediatric*, paediatric*, dermatolog*, chiropract*, osteopat*, optometr*, optical, optician
    eye care, urgent care, therapy, healthcare, psycholog*, patholog*, radiolog*, diagnostic*, veterinar*, vet, vets
    barber*, hairdress*, hair, *arzt*, *praxis, *klinik*, *krankenhaus, optik*, friseur*, coiff*, médecin, docteur
    dentaire, kiné, kinésith*, laboratoire, clinique, opticien, fisioterap*, optica, medico, medica, peluquer*, ottica
    *ambulatorio, parrucch*, drogaria, odonto*, laboratorio, *apotheek, tandarts*, huisarts*, fysio*, kapper, kapsalon
    apotek*, tandläk*, *tandvård*, vårdcentral*, frisör*, tannlege*, legesenter, legekontor, tandlæge*, *apteekki
    hammas*, apteka, przychodnia, stomatolog*, lékárna, zubní, eczane, medicals, medicos, 薬局, ドラッグ, 病院, 医院, 歯科, クリニック
    内科, 眼科, 药房, 药店, 诊所, 口腔, 약국, 병원, fcia, podiatr*, dentistic*, logoped*, psicolog*, folktandvård*, family practice
    family practic, ausl, medical center, health centre, family medicine, orthoped*, ophthalm*, counselling
    counseling, sanitätshaus, heilpraktik*, ergotherap*, ostéopathe, orthophon*, infirmi*, consultorio
    análises clínicas, studio dentistico, kinesist, läkar*, legevakt, lægehus*, lääkäri*, lekarz, lekáreň
    gyógyszertár, patika, fogorvos*, farmacie, hastane*, аптека, φαρμακείο, apotik, mychart, medical group
    medical practice, health system, health partners, hospital billing, obgyn, anesthes*, imaging, orthopaedic*
    audiolog*, vision center, animal hospital, nail salon, nails, beauty salon, massage, kieferorthop*, zahnmedizin*
    zahnklinik, labor dr, mvz, hebamme, psychothera*, cabinet médical, cabinet dentaire, centre de santé, ophtalmo*
    pédiatre, sage-femme, droguería, botica, boticas, sanatorio, policlínic*, pediatr*, farmacias, farma, *farma
    poliambulatorio, drogarias, mondzorg, verloskund*, tandklinik*, naprapat*, kiroprakt*, terveys*, dentyst*
    centrum medyczne, poliklinik*, lékař*, mudr, rendelő*, clinica, ljekarna, apoteka, dom zdravlja, apteek, aptieka
    vaistinė, eczanesi, клиника, стоматолог*, клініка, farmakeio, ιατρ*, klinik, rumah sakit, farmasi, nhà thuốc
    bệnh viện, phòng khám, โรงพยาบาล, คลินิก, ร้านยา, صيدلية, مستشفى, عيادة, מרקחת, קופת חולים, ヤッキョク, ビョウイン, 皮膚科, 小児科
    整骨院, 美容室, 藥局, 診所, 醫院, 牙醫, 의원, 치과, 한의원, 소아과, 미용실, médecins, farm comunale, farm com, parafarmacia
    odontiatr*, iatreio, kommotirio, οδοντιατρ*, κομμωτήριο, ordination, frizerie`,

  Leisure: `
    cinema*, cine, cines, theatre*, theater*, *theater, concert*, bowling, golf, climbing, boulder gym, swim*, leisure
    tennis, padel, escape room, soft play, karaoke, zoo, aquarium, theme park, box office, lottery, lotto
    football club, kino*, *kino, konzert*, schwimmbad, freibad, hallenbad, bäder*, therme, tierpark, sportverein
    turnverein, boulderhalle, kletter*, musée, piscine, teatro, museo, museu, piscina, loteria*, bioscoop, zwembad
    simhall, teatr, basen, divadlo, 映画, シネマ, カラオケ, 美術館, 水族館, 温泉, 电影, 影城, 景区, 游戏, entradas, taquilla*, billetterie
    biglietteria, acuario, acquario, dierenpark, dierentuin, pretpark, aquatic, trampolin*, netball, cricket club
    rugby club, sportvereniging, idrottsförening*, polisportiva, polideportivo, youth soccer, minor hockey
    little league, soccer club, hockey club, gymnastics, freizeitpark, europa-park, erlebnispark, sesselbahn*
    skilift*
    biograf, biografen, biografer, svømmehal*, uimahalli, elokuvateatteri, lichtspiel*`,

  Education: `
    nursery, nurseries, primary school, high school, elementary, school district, learning center, learning centre
    learning experience, tutor*, lessons, *schule, nachhilfe, vhs, école, scolaire, lycée, conservatoire, colegio
    escuela, autoescuela, ampa, scuola, escola, faculdade, basisschool, *skolan, *skole, szkoła, škola, vidyalaya
    coaching, 学校, 学習塾, 学園, 教育, 培训, 학원, music school, driving school, rijschool, autoscuola, academia de idiomas
    grammar school, prep school, preparatory, middle school, public school, international school, christian school
    catholic school, day school, isd, pta, language school, swim school, gymnasium, *schulen, studierendenwerk
    universität, collège, ogec, liceo, instituto educativo, universidad, istituto comprensivo, università
    universidade, hogeschool, universiteit, *koulu, szkoły, gimnazj*, gimnázium, egyetem, universitat*, üniversitesi
    школа, σχολ*, bimbel, 塾, ガッコウ, ガクエン, 學校, 학교, centro social paroq, centro social paroquial
    centro paroquial, jardim escola, ipss, externato, ceip, educativa, educativo, elterninitiative, elternverein
    tagespflege, tagesfamilie*, tageseltern*, kinderfreunde, klub malucha, klub dziecięcy, dětská skupina
    onthaalouder*, petits chaperons`,

  Giving: `charity, charitable, food bank, hospice, fundrais*, hilfswerk, 基金会, 公益, 慈善`,
}

/** Words that tell only when nothing else does: the "Museum Cafe" is a cafe. Model-written. */
export const hints: ByCategory = {
  Groceries: `
    market, mart, foods, produce, fruit, fruits, meats, wines, milk, markt, marché, mercado, mercato, meat, veg
    cheese, bread, brot, käse, hofgut, kaas, ferme, fromages, pane, sklep u
    butc, butche, groc, groce, superma, organics`,
  'Eating out': `
    tst, bar, arms, kitchen, deli, chicken, thai, wok, bagel*, donut*, doughn*, pint, sandwich*, cantina, cucina, lunch, dinner
    pâtisserie, pasticceria, pastelaria*, pasteleria, konditor*, cukiernia, rest
    seafood, steak, pasta, locanda, takea, takeaw, resta, cocina, cozinha, sabor, sabores, cuisine, spice
    wirtschaft, brunch, etentje, abendessen, mittagessen, déjeuner, almuerzo, concepto cena, causale cena, pranzo
    almoço, jantar, middag, frokost, aftensmad, obiad, kolacja`,
  Transport: `
    transport, transports, transportes, trasporti, metro, garage, ferry, gasol, auto, toyota, honda, nissan, hyundai
    subaru, mazda, volkswagen, renault, peugeot, skoda, volvo, bmw, leasing, stn`,
  Travel: `
    travel, travels, tours, inn, inns, lodge, suites, flight, flights, duty free, air, airport hotel, villas`,
  Housing: `
    property, estates, homes, apartment, condo, wohnung, whg, darlehen*, tilgung, habitat, immo, sci, échéance prêt,
    remboursement de prêt, remboursement prêt
    ysi, web pmts, comunidad, wonen, kiinteistö*, amortering, mieszkanie, rls, lease, leasing office, rental, rentals
    renta, apt, piso, appartement, appartamento, apartamento, flat, byt, lakás, cond, cons prop, resid`,
  Bills: `
    power, internet, mobile phone, ins, borough, rates, gemeente, wasser, abschlag, luz, móvil, recharge, ガス, premie
    premium due, aanslag, bpy, utenze, utenza, city of, town of, county of, village of, gas, tax, taxes, premium
    policy, mobile, phone, life, mutual, stadt, gemeinde, kommun, kommune, comune di, mairie, gmina, prämie
    beitragsrechnung, steuer, termijnbedrag, voorschot, cotisation, rachunek za, vers, pol, shire, city cou, záloha
    zálohy, *energy`,
  Subscriptions: `
    subscription, subscr, membership, paddle.net, abo, abonnement, suscripción, assinatura, prenumeration, athletic
    contributie, mitgliedsbeitrag, abbonamento`,
  Shopping: `
    store, shop, boutique, outlet, gifts, flowers, sports, cycles, tienda, loja, lojas, negozio, klarna, afterpay
    clearpay, affirm, zippay, scalapay, riverty, pets, hardw, hardwa, jewe, furnit`,
  Health: `
    hospital*, *health, phie, surgery, salon, dr med, spital, hôpital, ospedale, ziekenhuis, szpital, nemocnice, saúde
    phar, denta, medic, clini, optici
    dr dent, dr med dent`,
  Leisure: `*museum, muzeum, gallery, stadium, arena, festival, tickets, games, opera, yoga, pilates, soccer, parques, jegy`,
  Education: `
    school, schools, college, universi*, univ, academy, education*, educação, uniwersytet, cantine, matrícula, curso
    大学, child, children, childrens, kinder*, kindy, elc, infantil, infanzia, enfance, peuter*, learning, junior
    primary, prep, little, tots, bambini, niños, violin, guitar, ballet, maths, math, tuition centre, klavier, solfège
    inglés, angielski, centro social, *wichtel, *zwerge, *strolche, *spatzen, rasselbande, tiny toes, toddler*
    stepping stones, first steps, early birds, lutins, pitchoun*, bambins, peques, pequeños, pequenos, kabouter*
    ukkie*`,
  Giving: `church, parish, mosque, synagogue, kirchengemeinde, paroisse, parroquia, igreja, fundacja`,

  Coffee: `
    coff`,
}

/** These hold a telling word and say nothing. */
export const misleading = `
  hamburger, oldenburger, magdeburger, freiburger, augsburger, salzburger, limburger, duisburger, regensburger
  imposto de renda, pag seguro, porto seguro bank, internet banking, internet transfer, internet bill
  internet payment, internet withdrawal, internet deposit, money market, metro bank, assurance vie, national insurance
  försäkringskassan, store card, toll free, pago móvil, annual membership, pagamento internet, przelew internet
  via internet, da internet, par internet, por internet, internetbank, mobile banking, mobile transfer, mobile payment
  mobile purchase, mobile deposit, mobile app, mobile pmt, mobile pay, withdrawal mobile, via mobile, mobile channel
  auto pay, auto payment, auto debit, auto transfer, auto save, auto invest, auto top up, auto pmt, auto sweep
  mutual fund, mutual funds, tax free, premium bonds, renta fija, renta variable, renda fixa, air conditioning
  open air, internet trf, internet tfr, internet purchase, compra internet, paiement internet, platba internet
  banca móvil, banca internet, transferencia internet, virement internet, kbc mobile, cbc mobile, belfius mobile
  bank mobile, accèsd internet, accèsd mobile, app mobile, mobile xfer, da mobile
  payid phone, payid mobile, paynow mobile, payment from phone, phone banking, phone transfer`
