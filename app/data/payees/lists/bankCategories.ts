import type { ByCategory } from '../bankRow'

/** Banks' and budgeting apps' categories that plainly mean one of ours. "Home" and "General" do not. Model-written. */
export const bankCategories: ByCategory = {
  Groceries: `
    alimentação e mercado, alimentación, alimentari, alimentation, alimente, artykuły spożywcze, bevásárlás
    boodschappen, courses, dagligvare, dagligvarer, dagligvaror, despensa, élelmiszer, épicerie, food & groceries
    food & household, food shopping, generi alimentari, grande surface, grocery, grocery stores, hypermarché
    hypermarchés, lebensmittel, lebensmittel & getränke, lebensmittel & haushalt, lebensmittel & supermärkte
    livsmedel, market, mat & dryck, mat och dryck, mat og drikke, matvarer, matvaror, mercado, mercearia
    nahrungsmittel, namirnice, päivittäistavarat, potraviny, ruoka, ruokakauppa, spesa, spesa alimentare, spożywcze
    súper, supermarché, supermarchés, supermarket, supermarkets, supermarkets & groceries, supermarkt, supermärkte
    supermarkten, supermercado, supermercados, supermercados y alimentación, supermercati, supermercato
    zakupy spożywcze, żywność, żywność i chemia domowa, σούπερ μάρκετ, продукти, продукты, супермаркеты, 마트, 식료품
    편의점, 食料品, 食費`,
  'Eating out': `
    alcohol & bars, bar, bares, bares e restaurantes, bars, bars & restaurants, dining, dining out, eating & drinking
    eating out & takeaway, essen gehen, étterem, fast food, food delivery, food & dining, food & drink, gastronomie
    horeca, jedzenie poza domem, lieferdienste, pubs, pubs & bars, ravintolat, restauração, restaurace, restauración
    restauracje, restaurang, restauranger, restaurant, restaurante, restaurantes, restaurants, restaurants & bars
    restaurants & cafes, restaurants & dining, restauration, restoran, ristorante, ristoranti, ristorazione
    spisesteder, stravování, takeaway, takeaways, takeout, uit eten, uteliv, vendéglátás, yeme içme, рестораны
    фастфуд, 외식, 外食, 餐饮, 餐饮美食`,
  Coffee: `
    cafe, cafes, cafeterías, caffè, coffee shop, coffee shops, fika, kaffee, kahvilat, kavárny, kawiarnie, koffie
    카페, カフェ`,
  Transport: `
    akaryakıt, aparcamiento, auto, automotive, auto payment, auto & transport, auto & transports, bil, brandstof, car
    carburant, carburante, carburanti, car expenses, coche, combustible, combustível, commuting, doprava, drivmedel
    drivstoff, estacionamento, fuel, gas & fuel, gasolina, gasoline, gas stations, kollektivtrafik, közlekedés
    kraftstoff, liikenne, mobilität, openbaar vervoer, öpnv, paliwo, parcheggi, parken, parkeren, parkering, parking
    péage, peajes, pedaggi, petrol, pohonné hmoty, portagens, przejazdy, public transport, public transportation
    ride share, samochód, service & parts, stationnement, tanken, taxi, taxis, tolls, transit, transportation
    transport & auto, transport & car, transporte, transporte público, transportes, transports, transports en commun
    trasporti, ulaşım, vehicle, vehicle expenses, vehicle & transport, véhicule, vehículo, verkehr, vervoer, транспорт
    교통, 交通, 交通出行, 交通費`,
  Travel: `
    accommodation, airfare, airline, airlines, air travel, alberghi, alojamiento, car rental, cestování, dovolená
    férias, ferie, flights, flüge, hébergement, holiday, holidays, hospedagem, hotel, hoteles, hotels, lodging
    matkailu, other travel, podróże, reise, reisen, reisen & urlaub, reizen, rejser, resor, semester, seyahat
    travel & holidays, trips, unterkunft, urlaub, utazás, vacaciones, vacances, vacanze, vacation, vakantie, viagem
    viagens, viaggi, viajes, voyage, voyages, voyages & vacances, vuelos, wyjazdy, путешествия, 여행, 旅行, 酒店旅游`,
  Housing: `
    affitto, alquiler, aluguel, arriendo, asuminen, baufinanzierung, boende, bolån, bolig, boliglån, bydlení, chirie
    comunidad, condominio, crédit immobilier, czynsz, emprunt immobilier, habitação, hipoteca, hoa dues, home loan
    husleie, husleje, huur, hypotéka, hypotheek, hypothek, hyra, kira, lakhatás, logement, loyer, loyers, miete
    moradia, mortgage, mortgage & rent, mortgages, mutuo, nájem, nebenkosten, renda, rent, renta, rent & mortgage
    vivienda, vuokra, wohnen, wonen, wynajem, 주거, 住宅, 住房物业, 家賃`,
  Bills: `
    abgaben, acqua, agua, assicurazioni, assurance, assurances, auto insurance, belastingen, bills & services
    bills & utilities, biztosítás, bollette, broadband, cable, cable/satellite services, contas, council tax, daně
    eau, electricidad, électricité, electricity, eletricidade, energie, energie a voda, energy, factures, facturi
    fatura, faturalar, försäkring, försäkringar, forsikring, gas bill, gas & electric, gaz, handy
    haushalt & nebenkosten, health insurance, heizung, home insurance, household & utilities, imposte, impostos
    impôts, impôts & taxes, impuestos, insurance, internet, internet & phone, kommunikation, laskut, life insurance
    luce, luz, mobile phone, mobilfunk, móvil, mutuelle, opłaty i rachunki, phone, phone/cable, phone & internet
    podatki, pojištění, power, prąd, property tax, rachunki, räkningar, regninger, režije, rezsi, rundfunkbeitrag
    seguro, seguros, servicios básicos, servicios públicos, skatt, steuern, strom, suministros, tagihan, tasse, tax
    taxes, telecommunications, telecomunicações, telefon, telefonía, teléfono, telekommunikation, telephone
    telephone services, téléphonie, television, tv, ubezpieczenia, utenze, utilități, utilities, vakuutukset
    vaste lasten, verot, versicherung, versicherungen, verzekering, verzekeringen, wasser, water, woda, λογαριασμοί
    жкх, коммунальные услуги, комунальні послуги, мобильная связь, связь, 공과금, 보험, 통신, 保险, 保険, 充值缴费
    光熱費, 水道・光熱費, 税金, 通信費`,
  Subscriptions: `
    abbonamenti, abo, abonelikler, abonnemang, abonnement, abonnementen, abonnementer, abonnements, abos, assinaturas
    digital services, dues & subscriptions, előfizetések, fitness, fitnessstudio, gimnasio, gym, gyms, memberships
    mitgliedschaften, online services, předplatné, prenumerationer, streaming, subscrições, subscription, subskrypcje
    suscripciones, tilaukset`,
  Shopping: `
    abbigliamento, accessori, accessories, achats & shopping, alışveriş, apparel, articoli sportivi
    artigos esportivos, bekleidung, books, calçado, calzado, calzature, chaussures, clothes, clothing, complementos
    compras, department stores, drogerie, electrónica, electronics, electronics & software, elektronik, elektronika
    eletrônicos, elettronica, équipements sportifs, furnishings, furniture, general merchandise, giyim, habillement
    high-tech, home improvement, homeware, internet purchase, kläder, klær, kleding, kleidung, material deportivo
    media & electronics, medien & elektronik, merchandise, möbel, mobilier, moda, oblečení, obuwie, odzież
    online shopping, ostokset, retail, ropa, roupas, ruházat, schoenen, schuhe, shoes, sko, skor, sportartikel
    sporting goods, tøj, vaatteet, vestuário, vêtements, winkelen, одежда, 쇼핑, 数码电器, 日用品, 日用百货, 服饰装扮
    衣服, 购物`,
  Health: `
    apotek, apotheek, apotheke, apteka, arzt, dental, dentist, dentista, doctor, doctors, egészség, eyecare, farmacia
    gesundheit, gesundheit & drogerien, gezondheid, hälsa, health & beauty, healthcare, healthcare & drug stores
    healthcare/medical, health & medical, health & wellness, helse, lékárna, lekarstwa, médecin, medical
    medical expenses, medical services, médico, pharmacie, pharmacies, pharmacy, sağlık, salud, salute, sănătate
    santé, saúde, spese mediche, sundhed, terveys, vård, wellness, zdraví, zdrowie, zorg, аптеки, здоровье, 의료
    健康・医療, 医疗健康, 医療費`,
  Leisure: `
    amusement, cinema, cultura, culture, deporte, divertisment, eğlence, entertainment, entretenimento
    entretenimiento, espectáculos, events, freizeit, freizeit & unterhaltung, fritid, games, hobbies, hobby
    intrattenimento, kultur, lazer, leisure & entertainment, loisirs, loisirs & sorties, movies & dvds, nöje, ocio
    recreation, rozrywka, sorties, sport, svago, szórakozás, tempo libero, uitgaan, underholdning, unterhaltung
    vapaa-aika, viihde, volný čas, vrije tijd, zábava, развлечения, 娱乐, 文化休闲, 趣味・娯楽`,
  Education: `
    asilo, ausbildung, babysitter & daycare, barnehage, barnepass, barnomsorg, bildung, børnepasning, childcare
    child/dependent expenses, colegio, creche, creche e escola, daycare, educação, educación, educație, éducation
    edukacja, eğitim, escola, estudios, études, garde d'enfants, guardería, institution, istruzione, kinderbetreuung
    kinderopvang, kita, koulutus, oktatás, onderwijs, päivähoito, pasning, przedszkole, school, school fees, schule
    scolarité, scuola, školka, student loan, tuition, uddannelse, utbildning, utdanning, vzdělání, образование, 교육
    教育培训, 教養・教育`,
  Giving: `
    beneficenza, charitable giving, charities, charity, darowizny, doações, donaciones, donation, donations, donativos
    dons, gifts & charity, gifts & donations, goede doelen, spende, spenden, välgörenhet, благотворительность
    公益捐赠`,
  Fees: `
    atm fee, bankavgifter, bank charges, bank fee, bank fees, bankgebühren, bankkosten, comisiones, comissões
    commissioni, fee, fee/interest charge, fees & adjustments, fees & charges, finance charge, frais, frais bancaires
    gebühren, gebyrer, interest charges, late fee, poplatky, prowizje, service charges/fees, service fee
    spese bancarie, tarifas, taxas, 手数料`,
  Cash: `
    atm, atm/cash withdrawals, bargeld, bargeldabhebung, cajero, cajeros, cash & atm, cash withdrawal
    cash withdrawals, contant, contanti, efectivo, geldautomat, geldopname, käteinen, készpénz, kontanter
    levantamentos, nakit, prelievi, prelievo, retiros, retrait, retraits, retraits d'espèces, saque, saques
    výběr hotovosti, wypłata gotówki, наличные`,
}
