import { builtInCategories, type ByCategory, type Category } from '../bankRow'

/** Banks' and budgeting apps' categories that plainly mean one of ours. "Home" and "General" do not. Model-written. */
export const bankCategories: ByCategory = {
  Groceries: `
    grocery, supermarket, supermarkets, food & groceries, lebensmittel, supermarkt, lebensmittel & supermärkte
    alimentation, supermarché, supermercado, supermercados, alimentación, mercado, alimentari, supermercato
    boodschappen, livsmedel, dagligvarer, matvarer, artykuły spożywcze, potraviny, 食料品, 食費, food shopping
    grocery stores, lebensmittel & getränke, nahrungsmittel, supermärkte, courses, épicerie, supermarchés, hypermarché
    despensa, súper, spesa, supermercati, generi alimentari, mercearia, supermarkten, matvaror, dagligvaror
    dagligvare, ruokakauppa, päivittäistavarat, żywność, żywność i chemia domowa, élelmiszer, alimente, супермаркеты
    продукты, 마트, food & household, supermarkets & groceries, lebensmittel & haushalt, hypermarchés, grande surface
    supermercados y alimentación, alimentação e mercado, spesa alimentare, mat & dryck, mat och dryck, mat og drikke
    ruoka, spożywcze, zakupy spożywcze, bevásárlás, market, namirnice, продукти, σούπερ μάρκετ, 식료품, 편의점`,
  'Eating out': `
    dining, dining out, restaurant, restaurants, food & drink, food & dining, fast food, takeaway, takeaways
    alcohol & bars, bars & restaurants, restaurants & bars, restaurants & cafes, restaurants & dining, pubs & bars
    eating out & takeaway, gastronomie, essen gehen, restaurante, restaurantes, bares e restaurantes, ristoranti
    uit eten, horeca, restaurang, restauracje, restaurace, 外食, 餐饮美食, 餐饮, bars, bar, pubs, takeout
    food delivery, eating & drinking, lieferdienste, restauration, bares, restauración, ristorazione, ristorante
    restauração, restauranger, uteliv, spisesteder, ravintolat, jedzenie poza domem, stravování, étterem, vendéglátás
    restoran, yeme içme, рестораны, фастфуд, 외식`,
  Coffee: `
    coffee shops, coffee shop, cafe, cafes, kaffee, カフェ, cafeterías, caffè, koffie, fika, kahvilat, kawiarnie
    kavárny, 카페`,
  Transport: `
    transportation, auto & transport, transport & car, public transport, public transportation, gas & fuel, gasoline
    fuel, petrol, automotive, parking, taxi, taxis, ride share, tolls, auto payment, vehicle & transport
    transport & auto, mobilität, verkehr, tanken, transports, auto & transports, carburant, transporte, transportes
    gasolina, trasporti, vervoer, paliwo, doprava, 交通費, 交通出行, 交通, car, auto, vehicle, commuting, transit
    gas stations, service & parts, car expenses, vehicle expenses, öpnv, parken, kraftstoff, transports en commun
    péage, stationnement, véhicule, coche, vehículo, combustible, peajes, aparcamiento, transporte público, carburante
    carburanti, pedaggi, parcheggi, combustível, portagens, estacionamento, brandstof, openbaar vervoer, parkeren, bil
    drivmedel, drivstoff, kollektivtrafik, parkering, liikenne, przejazdy, samochód, pohonné hmoty, közlekedés, ulaşım
    akaryakıt, транспорт, 교통`,
  Travel: `
    holiday, holidays, vacation, travel & holidays, air travel, airfare, airline, airlines, flights, hotel, hotels
    lodging, accommodation, other travel, car rental, reisen, urlaub, reisen & urlaub, voyages, vacances
    voyages & vacances, viajes, viaggi, viagem, viagens, vakantie, reizen, resor, podróże, cestování, 旅行, 酒店旅游
    trips, flüge, unterkunft, voyage, hébergement, vacaciones, hoteles, vuelos, alojamiento, vacanze, alberghi, férias
    hospedagem, semester, reise, ferie, rejser, matkailu, wyjazdy, dovolená, utazás, seyahat, путешествия, 여행`,
  Housing: `
    rent, mortgage, mortgage & rent, rent & mortgage, miete, wohnen, logement, loyer, vivienda, alquiler, hipoteca
    affitto, mutuo, moradia, aluguel, habitação, wonen, huur, boende, bolig, asuminen, czynsz, bydlení, 住宅, 家賃
    住房物业, mortgages, home loan, hoa dues, baufinanzierung, hypothek, nebenkosten, loyers, crédit immobilier
    emprunt immobilier, renta, arriendo, comunidad, condominio, renda, hypotheek, hyra, bolån, husleie, boliglån
    husleje, vuokra, wynajem, nájem, hypotéka, lakhatás, chirie, kira, 주거`,
  Bills: `
    utilities, bills & utilities, bills & services, household & utilities, insurance, auto insurance, home insurance
    health insurance, life insurance, internet, phone, mobile phone, phone/cable, television, electricity, water
    council tax, versicherung, versicherungen, haushalt & nebenkosten, strom, energie, assurance, assurances, factures
    seguros, suministros, bollette, utenze, assicurazioni, verzekeringen, försäkring, rachunki, 水道・光熱費, 通信費, 保険, 充值缴费
    保险, energy, power, cable, telephone, telecommunications, broadband, tv, gas & electric, telephone services
    cable/satellite services, property tax, telefon, mobilfunk, handy, wasser, heizung, rundfunkbeitrag, électricité
    eau, gaz, téléphonie, mutuelle, luz, agua, electricidad, teléfono, telefonía, móvil, seguro, luce, acqua
    telecomunicações, eletricidade, vaste lasten, verzekering, försäkringar, räkningar, forsikring, regninger, strøm
    vakuutukset, laskut, prąd, woda, ubezpieczenia, pojištění, rezsi, biztosítás, utilități, faturalar, жкх, связь, 통신
    taxes, tax, gas bill, phone & internet, internet & phone, steuern, abgaben, kommunikation, telekommunikation
    impôts, impôts & taxes, impuestos, servicios públicos, servicios básicos, tasse, imposte, impostos, contas
    belastingen, skatt, verot, podatki, opłaty i rachunki, energie a voda, daně, facturi, fatura, režije
    коммунальные услуги, мобильная связь, комунальні послуги, λογαριασμοί, tagihan, 税金, 光熱費, 공과금, 보험`,
  Subscriptions: `
    subscription, streaming, gym, dues & subscriptions, memberships, abos, abonnements, suscripciones, abbonamenti
    assinaturas, abonnementen, prenumerationer, subskrypcje, gyms, fitness, digital services, online services, abo
    mitgliedschaften, fitnessstudio, abonnement, gimnasio, subscrições, abonnemang, abonnementer, tilaukset
    předplatné, előfizetések, abonelikler`,
  Shopping: `
    merchandise, general merchandise, clothing, clothes, department stores, electronics, electronics & software, books
    media & electronics, sporting goods, furnishings, internet purchase, medien & elektronik, kleidung, elektronik
    vêtements, achats & shopping, compras, ropa, abbigliamento, vestuário, eletrônicos, kleding, winkelen, kläder
    odzież, 日用品, 衣服, 服饰装扮, 日用百货, 数码电器, 购物, retail, apparel, shoes, accessories, home improvement
    furniture, online shopping, homeware, bekleidung, schuhe, drogerie, möbel, habillement, chaussures, moda, calzado
    complementos, electrónica, calzature, accessori, elettronica, roupas, calçado, schoenen, skor, klær, sko, tøj
    vaatteet, ostokset, obuwie, elektronika, oblečení, ruházat, giyim, alışveriş, одежда, 쇼핑
    équipements sportifs, mobilier, high-tech, sportartikel, articoli sportivi, material deportivo, artigos esportivos`,
  Health: `
    healthcare, health & wellness, health & medical, health & beauty, healthcare & drug stores, medical
    medical services, pharmacy, pharmacies, doctor, dentist, eyecare, gesundheit, gesundheit & drogerien, santé, salud
    farmacia, salute, saúde, gezondheid, hälsa, helse, terveys, zdrowie, zdraví, 健康・医療, 医療費, 医疗健康, doctors
    dental, wellness, medical expenses, healthcare/medical, apotheke, arzt, pharmacie, médecin, médico, dentista
    spese mediche, zorg, apotheek, apotek, vård, sundhed, lekarstwa, apteka, lékárna, egészség, sănătate, sağlık
    аптеки, здоровье, 의료`,
  Leisure: `
    entertainment, leisure & entertainment, recreation, hobbies, movies & dvds, amusement, freizeit, unterhaltung
    freizeit & unterhaltung, loisirs, loisirs & sorties, ocio, tempo libero, svago, lazer, vrije tijd, nöje, fritid
    rozrywka, zábava, 趣味・娯楽, 文化休闲, 娱乐, culture, events, games, cinema, sport, hobby, kultur, sorties
    cultura, deporte, espectáculos, entretenimiento, intrattenimento, entretenimento, uitgaan, underholdning
    vapaa-aika, viihde, volný čas, szórakozás, divertisment, eğlence, развлечения`,
  Education: `
    tuition, childcare, babysitter & daycare, school, student loan, bildung, kinderbetreuung, scolarité, educación
    istruzione, educação, onderwijs, kinderopvang, utbildning, edukacja, vzdělání, 教養・教育, 教育培训, daycare, school fees
    child/dependent expenses, kita, schule, ausbildung, éducation, études, garde d'enfants, colegio, guardería
    estudios, scuola, escola, creche, barnomsorg, utdanning, barnehage, uddannelse, koulutus, przedszkole, oktatás
    educație, eğitim, образование, 교육, institution, børnepasning, pasning, barnepass, päivähoito, asilo
    creche e escola, školka`,
  Giving: `
    charity, donations, charitable giving, gifts & donations, spenden, dons, donaciones, doações, goede doelen, 公益捐赠
    gifts & charity, charities, donation, spende, beneficenza, donativos, välgörenhet, darowizny, благотворительность`,
  Fees: `
    fee, bank fee, bank fees, bank charges, fees & charges, fees & adjustments, fee/interest charge, atm fee, late fee
    service fee, finance charge, gebühren, bankgebühren, frais bancaires, comisiones, commissioni, tarifas, bankkosten
    手数料, service charges/fees, interest charges, frais, comissões, taxas, spese bancarie, bankavgifter, gebyrer
    prowizje, poplatky`,
  Cash: `
    atm, cash & atm, cash withdrawal, cash withdrawals, bargeld, geldautomat, retraits, efectivo, prelievi, saque
    contant, atm/cash withdrawals, bargeldabhebung, retrait, retraits d'espèces, cajero, cajeros, retiros, prelievo
    contanti, saques, geldopname, kontanter, käteinen, wypłata gotówki, výběr hotovosti, készpénz, nakit, наличные
    levantamentos`,
}

/** Banks' categories and codes that take in several of ours. Model-written. */
export const broadCategories: [within: Category[], names: string][] = [
  [
    ['Groceries', 'Eating out', 'Coffee'],
    `food, food & drink, food & drinks, food & dining, food & beverage, essen, essen & trinken, alimentation
    nourriture, comida, alimentación, alimentação, cibo, eten & drinken, mat, mad, ruoka, jedzenie, jídlo, étkezés
    mâncare, hrana, yemek, еда, їжа, makanan, 食費, 식비, 餐饮美食, 餐饮, 5499, 5462`,
  ],
  [
    ['Eating out', 'Coffee'],
    `dining, restaurants, restaurant, fast food, restaurantes, restauration, gastronomie, horeca, 5812, 5814`,
  ],
  [
    ['Housing', 'Bills', 'Shopping', 'Groceries'],
    `home, house, household, living, home & garden, wohnen, haushalt, logement, maison, habitation, hogar, casa
    vivienda, moradia, habitação, wonen, huishouden, boende, hem, hushåll, bolig, asuminen, koti, dom, mieszkanie
    bydlení, domácnost, otthon, locuință, ev, дом, 住宅, 住まい, 주거, 생활`,
  ],
  [
    ['Housing', 'Bills', 'Subscriptions', 'Education'],
    `bills & utilities, bills & services, television, fixed costs, recurring, fixkosten, verträge, factures, abonnements
    abonnements & téléphonie, recibos, servicios, serviços, vaste lasten, rachunki, 4899, 4816`,
  ],
  [
    ['Leisure', 'Subscriptions', 'Travel', 'Eating out', 'Coffee'],
    `entertainment, recreation, sport, sports, media, freizeit, unterhaltung, medien, loisirs, sorties, ocio, lazer
    tempo libero, vrije tijd, nöje, fritid, rozrywka, zábava, 趣味・娯楽, 5735, 7941`,
  ],
  [
    ['Health', 'Subscriptions', 'Shopping'],
    `health & wellness, health & fitness, health & beauty, personal care, wellness, beauty, drogerie, körperpflege
    bien-être, cuidado personal, verzorging, uroda`,
  ],
  [
    ['Bills', 'Subscriptions'],
    `tv, internet, cable, multimedia, multimédia à domicile, telecommunications, telekommunikation, kommunikation
    telecomunicaciones, telecomunicazioni, telecomunicações, phone/cable, cable/satellite services, 通信費`,
  ],
  [['Transport', 'Travel'], `travel & transport, gas, mobilität, verkehr, transports, voyages, viajes, resor, reise`],
  [
    ['Housing', 'Bills', 'Transport', 'Education', 'Fees'],
    `finance, finances, financial, financial services, loan, loans, debt, debt repayment, finanzen, kredite, kredit, crédits, emprunts
    préstamos, finanzas, prestiti, empréstimos, leningen, lån, kredyty, půjčky`,
  ],
  [
    [...builtInCategories],
    `personal, family, kids, children, lifestyle, services, professional services, business services, everyday
    expenses, other expenses, familie, kinder, leben, lebenshaltung, dienstleistungen, sonstige ausgaben, einkäufe
    vie quotidienne, famille, enfants, achat, achats, familia, hijos, otros gastos, compra, compras, famiglia, figli
    acquisti, altre uscite, gezin, kinderen, aankopen, overige uitgaven, barn, familj, lapset, dzieci, zakupy, děti
    nákupy, servizi, diensten, tjänster, tjenester, palvelut, usługi, služby, szolgáltatások, servicii, hizmetler, услуги`,
  ],
]

/** Merchant category codes (ISO 18245), singly or as ranges. */
export const merchantCodes: ByCategory = {
  Groceries: `5300, 5411, 5422, 5441, 5451, 5462, 5499, 5921`,
  'Eating out': `5811-5814`,
  Transport: `4011, 4111, 4112, 4121, 4131, 4784, 4789, 5172, 5511, 5532, 5533, 5541, 5542, 5552, 7523, 7531-7549`,
  Travel: `3000-3999, 4411, 4511, 4582, 4722, 7011, 7012, 7033, 7512`,
  Housing: `6513`,
  Bills: `4812-4816, 4900, 5983, 5960, 6300, 6381, 9311`,
  Subscriptions: `4899, 5815, 5817, 5818, 5968, 7997`,
  Shopping: `5200-5261, 5309-5399, 5611-5699, 5712-5735, 5931-5949, 5045, 5262, 5964, 5965, 5970, 5977, 5992, 5994, 5995`,
  Health: `0742, 4119, 5122, 5912, 7298, 5975, 5976, 7230, 8011-8099`,
  Leisure: `5816, 7832, 7841, 7911-7996, 7998, 7999`,
  Education: `8211-8299, 8351`,
  Giving: `8398, 8661`,
  Cash: `6010, 6011`,
}
