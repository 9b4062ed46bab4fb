import type { ByCategory } from '../bankRow'

/** Banks' and budgeting apps' categories that plainly mean one of ours. "Home" and "General" do not. Model-written. */
export const bankCategories: ByCategory = {
  Groceries: `
    abarrotes, alcohol, alimentação e mercado, alimentación, alimentación y supermercados, alimentari, alimentation
    alimentation & supermarché, alimente, artykuły spożywcze, bäckerei, barang dapur, belanja harian, bevásárlás
    boodschappen, booze, courses, cumpărături alimentare, dagelijkse boodschappen, dagligvare, dagligvarer
    dagligvarer & husholdning, dagligvaror, despensa, élelmiszer, élelmiszerek, épicerie, everyday shopping
    food at home, food & groceries, food & household, food shopping, generi alimentari
    generi alimentari e supermercato, gıda, grandes surfaces, grande surface, groceries & household
    groceries & supermarkets, grocery, grocery & pharmacy, grocery stores, huishouden & boodschappen, hypermarché
    hypermarchés, hyper/supermarché, jedzenie i chemia, kebutuhan harian, lebensmittel, lebensmittel & drogerie
    lebensmitteleinkauf, lebensmittel & getränke, lebensmittel & haushalt, lebensmittel & supermärkte, livsmedel
    mandado, market, market alışverişi, matarinnkaup, mat & dryck, mat & hushåll, mat och dryck, mat og drikke
    matvarer, matvaror, matvöruverslanir, mercado, mercearia, nahrungsmittel, nákup potravin, namirnice
    napi bevásárlás, päivittäistavara, päivittäistavarat, petit commerçant, potraviny, ruoka
    ruoka ja päivittäistavarat, ruokakaupat, ruokakauppa, spesa, spesa alimentare, spożywcze, súper, supermarché
    supermarché / epicerie, supermarchés, supermarket, supermarket & groceries, supermarkets, supermarkets & groceries
    supermarketuri, supermarkety, supermarkt, supermärkte, supermarkten, supermarkt & lebensmittel, supermercado
    supermercado e mercearia, supermercados, supermercados y alimentación, supermercado y alimentación, supermercati
    supermercati e alimentari, supermercato, tiendas de conveniencia, zakupy spożywcze, żywność
    żywność i chemia domowa, σούπερ μάρκετ, τρόφιμα, продукти, продукти та супермаркети, продукты, продукты питания
    супермаркеты, храна, מזון ומשקאות, מזון וצריכה, סופרמרקט, بقالة, 마트, 마트/편의점, 식료품, 편의점, スーパー, 买菜
    生鲜, 食料品, 食材, 食費`,
  'Eating out': `
    alcohol & bars, ăn uống, ausgehen, ausgehen & essen, auswärts essen, bar, bar e ristoranti, bares
    bares e restaurantes, bars, bars & restaurants, café & restaurant, cafes & restaurants, cafeterías y restaurantes
    cibo & bevande, comer fuera, comida & bebida, comida rápida, comidas & bebidas, comidas fuera, delivery, dining
    dining & drinks, dining out, drinks, drinks & dining, eating, eating & drinking, eating out & takeaway
    essen gehen, essen & trinken, eten buiten de deur, eten & drinken, étterem, éttermek, fast food, f&b
    food & beverage, food & beverages, food delivery, food & dining, food & drink, food & drinks, food & restaurants
    gastronomie, going out, horeca, jedzenie & picie, jedzenie poza domem, lanches, lieferdienste, lieferservice
    lunch, makanan & minuman, mat & dryck ute, meals, meals out, nightlife, pubs, pubs & bars, pubs & clubs
    ravintolat, ravintolat ja kahvilat, restauração, restaurace, restaurace a kavárny, reštaurácie, restauración
    restauracje, restauracje i kawiarnie, restaurang, restaurang & café, restauranger, restaurant, restaurant & café
    restaurant/café/bar, restaurante, restauranter, restaurantes, restaurante și cafenele, restaurantes y bares
    restaurant og uteliv, restaurants, restaurants & bars, restaurants & bars & cafés, restaurants & cafes
    restaurants & dining, restaurants & takeaway, restaurants & takeaways, restauration, restauration rapide, restoran
    restorani, restoran / kafe, restos, ristorante, ristoranti, ristoranti e bar, ristorazione, sorties / restaurant
    spisesteder, stravování, takeaway, takeaway & delivery, takeaways, takeout, uit eten, uit eten & drinken
    ulkona syöminen, uteliv, vendéglátás, yeme içme, yeme & içme, εστίαση, εστιατόρια, кафе и рестораны
    кафе та ресторани, ресторанти, рестораны, фастфуд, מסעדות, קפה וברים, مطاعم, 배달, 술/유흥, 외식, 外食, 外食費
    美食, 餐飲, 餐饮, 餐饮美食`,
  Coffee: `
    cafe, cafes, cafeterías, caffè, coffee shop, coffee shops, fika, kaffee, kahvilat, kavárny, kawiarnie, koffie
    카페, カフェ`,
  Transport: `
    akaryakıt, aparcamiento, auto, auto a doprava, auto e moto, auto et moto, auto e trasporti, auto & gas
    auto i transport, auto ja liikenne, auto loan, auto maintenance, auto & mobilität, automotive, automotive expenses
    auto & moto, automóvel, automóvil, auto payment, auto & transport, auto & transports, auto & verkehr
    auto & vervoer, bahn, benzin, bil, bil og transport, bil & transport, brændstof, brandstof, bus, car, carburant
    carburante, carburanti, car costs, car expenses, car finance, car loan, car maintenance, car payment
    cars & transport, car & transport, coche, combustibil, combustible, combustível, commute, commuting, cycling
    déplacements, di chuyển, đi lại, doprava, drivmedel, drivstoff, entretien véhicule, estacionamento, fahrzeug
    fahrzeuge, fordon, fortbewegung, fuel, fuel & parking, gas/automotive, gas & fuel, gasolina, gasoline
    gasoline/fuel, gasolineras, gas stations, getting around, gorivo, kfz, kollektivtrafik, kollektivtransport
    komunikacja, közlekedés, kraftstoff, liikenne, liikkuminen, mantenimiento de vehículo, manutenzione veicoli
    mobilidade, mobilità, mobilität, mobiliteit, motoring, movilidad, öffentlicher verkehr, öffentliche verkehrsmittel
    openbaar vervoer, öpnv, paliwo, parcheggi, parken, parkeren, parkering, parking, parking & tolls, péage, péages
    peajes, pedaggi, pengangkutan, petrol, pohonné hmoty, polttoaine, portagens, prevoz, prijevoz, przejazdy
    public transport, public transportation, rail, relacionados a automotivo, ride share, samgöngur, samochód
    service & parts, serwis i części, stationnement, tanken, tankování, tankstelle, taxi, taxis, taxis & ride shares
    tolls, trains, transit, transportasi, transportation, transport & auto, transport & car, transporte
    transporte público, transportes, transporte y vehículo, transport & fordon, transport & fuel, transport i paliwo
    transports, transports en commun, transports quotidiens, trasporti, trasporti e carburante, ulaşım, üzemanyag
    vehicle, vehicle expenses, vehicle maintenance, vehicle running costs, vehicle & transport, véhicule, vehículo
    vehículo y transporte, veřejná doprava, verkehr, verkehr & mobilität, vervoer, καύσιμα, μετακινήσεις, μεταφορές
    авто, автомобиль, авто та азс, автоуслуги, азс, гориво, ж/д билеты, заправки, каршеринг, местный транспорт, пальне
    такси, топливо, транспорт, דלק, רכב, תחבורה, תחבורה ורכבים, النقل, مواصلات, เดินทาง, 교통, 자동차, 주유, ガソリン
    交通, 交通出行, 交通費, 加油, 爱车养车, 自動車, 車`,
  Travel: `
    accommodation, aerolíneas, airfare, airline, airlines, air travel, alberghi, alojamiento, billetes de viaje
    călătorii, car rental, cestování, cestovanie, dovolená, dovolenka, du lịch, ferðalög, férias, ferie, ferien
    ferien & reisen, ferie og reise, flights, flüge, hébergement, holiday, holidays, holidays & travel, hospedagem
    hospedaje, hotel, hoteles, hotels, hotels & accommodation, hotel & unterkunft, hotel y alojamiento, konaklama
    liburan, lodging, lomat, matkailu, matkat, noclegi, nyaralás, other travel, podróże, podróże i wyjazdy, putovanja
    reise, reisen, reisen & urlaub, reiser, reizen, rejser, rental car, rental cars, resor, resor & semester, semester
    seyahat, tatil, travel & accommodation, travel agencies, travel expenses, travel & holiday, travel & holidays
    travel & vacation, treno aereo nave, trips, übernachtung, unterkunft, urlaub, urlaub & reisen, utazás, vacaciones
    vacances, vacances & voyages, vacanțe, vacanze, vacation, vacation & travel, vakantie, vakantie & reizen
    vakanties, viagem, viagens, viagens e férias, viaggi, viaggi e vacanze, viajes, viajes y vacaciones, voyage
    voyages, voyages & vacances, voyages / vacances, vuelos, wakacje, wyjazdy, ταξίδια, авиабилеты, отели, подорожі
    путешествия, пътувания, טיסות, טיסות ותיירות, תיירות, سفر, ท่องเที่ยว, 여행, 여행/숙박, 旅游, 旅行, 旅遊, 酒店旅游`,
  Housing: `
    abitazione, affitto, affitto e mutuo, aidat, aide à domicile, alquiler, alquiler vivienda, alquiler y compra
    aluguel, arriendo, asuminen, asumiskulut, baufinanzierung, body corporate, boende, boendekostnader, bolån, bolig
    boliglån, boligudgifter, boutgifter, bydlení, bývanie, charges de copropriété, chirie, cleaning, comunidad
    condominio, crédit immobilier, crédito habitação, czynsz, czynsz i wynajem, domestic help, emprunt immobilier
    expensas, gastos comunes, habitação, hausgeld, haushaltsdienstleistungen, haushaltshilfe, hipoteca, hoa dues
    home loan, home loans, home maintenance, home & rent, home repairs, home services, household services
    housing costs, husleie, husleje, húsnæði, huur, huur & hypotheek, hypotéka, hypotheek, hypothek, hyra
    hyra & avgift, immobilienkredit, întreținere, kira, konut, kredyt hipoteczny, lakáshitel, lakbér, lakhatás
    lawn & garden, logement, loyer, loyer & charges, loyers, loyers & charges, maintenance & improvements
    mantenimiento del hogar, manutenzione casa, miete, miete & nebenkosten, miete & wohnen, moradia, mortgage
    mortgage payment, mortgage payments, mortgage & rent, mortgage/rent, mortgage repayments, mortgages, mutui, mutuo
    najam, nájem, nájemné, nebenkosten, perumahan, prêt immobilier, remont i ogród, renda, renovierung, rent, renta
    rent & mortgage, rent/mortgage, rent payment, repairs & maintenance, service charges & ground rent
    servicio doméstico, sewa, spese condominiali, stanovanje, strata, tiền nhà, travaux, vastike, vivienda, vuokra
    wohnen, wohnkosten, wohnung, wonen, woning, woonlasten, wynajem, ενοίκιο, στέγαση, аренда, жильё, житло, ипотека
    наем, оренда, ремонт, דיור, שכר דירה, إيجار, السكن, ค่าเช่า, 월세, 주거, 住宅, 住宅費, 住居費, 住房, 住房物业
    家賃, 居住, 房租`,
  Bills: `
    abgaben, acqua, adók, agua, agua y luz, airtime, asigurări, assicurazioni, assurance, assurances, asuransi
    auto insurance, behörden, belasting, belastingen, bills and bank charges, bills & payments, bills & services
    bills & utilities, biztosítás, biztosítások, bollette, bollette e utenze, broadband, cable
    cable/satellite services, car insurance, cell phone, cellulare, communication, communications
    complémentaires santé, contas, contas da casa, contas e serviços, council tax, cuentas, daně, eau, el
    electricidad, électricité, électricité / gaz, electricity, electricity & gas, eletricidade, el & värme, energie
    energie a služby, energie a voda, energie & wasser, energie & water, energy, energy & water, estado e impostos
    factures, facturi, faste utgifter, fatura, faturalar, federal tax, försäkring, försäkringar, forsikring
    forsikringer, gas, gas bill, gas & electric, gas & electricity, gas & water, gaz, government, government services
    government & tax, handy, haushalt & nebenkosten, health insurance, heizung, hóa đơn, home insurance
    household bills, household & utilities, imposte, imposte e tasse, impostos, impôts, impôts et taxes
    impôts & taxes, impuestos, impuestos y tasas, income tax, insurance, insurance premiums, insurances, internet
    internet & cable, internet & mobilfunk, internet & phone, internet & telefon, internet & téléphone, internet & tv
    kommunikation, komunalije, közművek, közüzemi díjak, krankenkasse, krankenversicherung, kurum ödemesi, laskut
    life insurance, loan payment, loan payments, loan repayment, loan repayments, luce, luce e gas, luz, luz y gas
    mobile, mobile phone, mobile recharge, mobilfunk, móvil, mutuelle, ogrzewanie, opłaty, opłaty i rachunki
    osiguranje, pago de servicios, pajak, personal loan, pet insurance, phone, phone/cable, phone & internet
    phone & tv, podatki, poistenie, pojištění, power, prąd, property tax, property taxes, puhelin ja internet, pulsa
    rachunki, rachunki i opłaty, računi, räkningar, rates, rates & taxes, recharge, recharges, rechnungen, regninger
    regular bills, režije, rezsi, rundfunkbeitrag, sähkö, seguro, seguros, servicios básicos, servicios públicos
    sigorta, skat, skatt, skatter, state tax, steuer, steuern, steuern & abgaben, strom, strom & gas, suministros
    tagihan, tasse, tasse e tributi, tax, taxes, taxes et impôts, taxe și impozite, tax & government, telecom
    telecommunications, telecom & tv, telecomunicaciones, telecomunicações, telefon, telefon a internet, telefoni
    telefonía, telefonía e internet, telefon & internet, teléfono, telefono e internet, telefon og internet
    telefoon & internet, telekommunikation, telephone, telephone services, téléphonie, television, tributos
    tryggingar, tv, tv & bredband, tv e internet, ubezpieczenia, ubezpieczenie, utenze, utilitas, utilități, utilities
    utilities & bills, utilities & phone, utility, utility bills, vakuutukset, vakuutus, vand & varme, vaste lasten
    vehicle tracking, vergi, verot, versicherung, versicherungen, verzekering, verzekeringen, wasser, water
    water & licht, water & sewer, woda, ασφάλειες, λογαριασμοί, φόροι, госуслуги, жкх, коммунальные платежи
    коммунальные услуги, комуналка, комуналка та інтернет, комунальні послуги, мобильная связь, мобільний, налоги
    поповнення мобільного, связь, связь и интернет, сметки, страхование, ביטוח, חשבונות, עירייה וממשלה, שירותי תקשורת
    תקשורת, תקשורת ומחשבים, تأمين, فواتير, 공과금, 보험, 세금, 주거/통신, 통신, 保险, 保険, 充值缴费, 光熱費, 公共服务
    携帯電話, 水道・光熱費, 水電, 生活缴费, 税・社会保障, 税金, 通信費, 通讯, 電気代`,
  Subscriptions: `
    abbonamenti, abo, abonamente, abonamenty, abonelik, abonelikler, abonnemang, abonnement, abonnementen
    abonnementer, abonnements, abos, abos & mitgliedschaften, academia, apps, apps & software, assinaturas, digital
    digitale güter, digital goods, digital services, digital subscriptions, dues & subscriptions, előfizetések
    fitness, fitness & gym, fitnessstudio, gimnasio, gym, gym & fitness, gym membership, gyms, langganan
    lidmaatschappen, media & streaming, medier, memberships, memberships & subscriptions, mitgliedschaften
    music & streaming, news, newspapers & magazines, online services, palestra, předplatné, prenumerationer, presse
    pretplate, servicios digitales, servicios y productos online, serviços digitais, software, sportschool, streaming
    streaming & abos, streaming services, streamingtjänster, strømmetjenester, subscrições, subscription
    subscriptions & memberships, subscriptions & renewals, subskrypcje, suoratoisto, suscripciones
    suscripciones y membresías, tilaukset, zeitungen & zeitschriften, συνδρομές, підписки, подписки, цифровые товары
    экосистема яндекс, מנויים, اشتراكات, 구독, サブスク, 订阅`,
  Shopping: `
    abbigliamento, abbigliamento e accessori, accessori, accessories, achats en ligne, achats & shopping
    acquisti online, akcesoria i wyposażenie, alışveriş, ameublement, apparel, arredamento, articoli sportivi
    artigos esportivos, baby supplies, baumarkt, bekleidung, belanja, belanja online, books, bricolage
    bricolage & jardin, bücher, calçado, calzado, calzature, chaussures, clothes, clothes & shoes, clothing
    clothing & accessories, clothing & shoes, complementos, compra de ropa, compras, compras online
    decoración y mobiliario, departamento, department stores, diy, diy & garden, dom i ogród, drogerie, einkauf
    einkaufen, einrichtung, électroménager, electrónica, electronics, electronics & appliances, electronics & gadgets
    electronics & software, electronique et informatique, elektro, elektrogeräte, elektronica, elektronik, elektronika
    elétrico, eletrônicos, elettronica, équipement maison, équipements sportifs, especialidade varejo, fashion
    furnishings, furniture, garden, general merchandise, general shopping, giyim, giyim ve aksesuar, habillement
    haine, hardware, haus & garten, hemelektronik, high-tech, home furnishings, home & furniture, home improvement
    home improvements, home supplies, homeware, homewares, household goods, household items, huis & tuin, îmbrăcăminte
    internet purchase, kläder, kläder & skor, klær, klær og sko, kleding, kleding & schoenen, kleidung
    kleidung & schuhe, kosmetyki, libros, livres, lojas, material deportivo, media & electronics, medien & elektronik
    merchandise, möbel, mobilier, moda, mua sắm, muebles, műszaki cikkek, negozi, oblečení, oblečenie, obuwie, odjeća
    odzież, odzież i obuwie, office supplies, onlinehandel, online nákupy, online purchases, online shopping
    online store, online winkelen, ostokset, pet food & supplies, pet supplies, retail, retail shopping, ropa
    ropa y calzado, ropa y complementos, roupas, ruházat, ruházkodás, schoenen, schuhe, shoes, shoppailu
    shopping & media, shopping & retail, shops, sko, skor, sportartikel, sporting goods, tabaccai e simili, technology
    tecnología, tiendas, tiendas departamentales, tøj, tøj & sko, toys, vaatteet, vaatteet ja kengät, vestuário
    vestuário e calçado, vêtements, vêtements & chaussures, vybavení domácnosti, warenhäuser, winkelen, winkels
    zakupy online, αγορές, ένδυση, детские товары, дом и ремонт, дрехи, маркетплейсы, одежда, одежда и обувь
    одяг та взуття, побутова техніка, различные товары, спорттовары, электроника, אופנה, חשמל ומחשבים, ספרים ודפוס
    עיצוב הבית, קוסמטיקה וטיפוח, קניות, ריהוט ובית, تسوق, ช้อปปิ้ง, 쇼핑, 온라인쇼핑, 패션/쇼핑, 家居家装, 数码电器
    日用品, 日用百货, 服饰装扮, 衣服, 衣服・美容, 购物, 買い物, 購物`,
  Health: `
    apotek, apotheek, apotheke, apteka, arzt, ärzte, coiffeur, dental, dentist, dentista, dentiste, doctor, doctors
    doctors & dentists, eczane, egészség, egészségügy, eyecare, farmacia, farmacias, farmacie, frais médicaux, friseur
    gesundheit, gesundheit & drogerien, gesundheit & pflege, gesundheit & wellness, gezondheid
    gezondheid & verzorging, gyógyszertár, hair, hair & beauty, hairdresser, hälsa, hälsa & skönhet, health & beauty
    healthcare, healthcare & drug stores, healthcare/medical, health & medical, health & pharmacy, health & wellness
    heilsa, helse, helse og velvære, hospital, kesehatan, kesihatan, lékárna, lekarstwa, léky, médecin, médecins
    medical, medical aid, medical & dental, medical expenses, medical & health, medical services, medicine, médico
    médicos, medikamente, medische kosten, optical, optique, péče o tělo, peluquería, pharmacie, pharmacies, pharmacy
    pharmacy & health, prescriptions, sağlık, salud, salud y belleza, salud y bienestar, salute, salute e benessere
    sănătate, santé, saúde, saúde e beleza, saúde e bem-estar, spa & massage, spese mediche, sức khỏe, sundhed
    terveys, terveys ja hyvinvointi, vård, vård & omsorg, vet, veterinary, visite mediche, wellbeing, wellness, zdraví
    zdraví a krása, zdravie, zdravlje, zdrowie, zdrowie i uroda, zorg, zorgkosten, υγεία, аптеки, здоровье, здоров'я
    здраве, краса та здоров'я, красота и здоровье, медицина, בריאות, רפואה, רפואה ובריאות, صحة, สุขภาพ, 의료
    의료/건강, 健康・医療, 医疗, 医疗健康, 医療, 医療費, 美容美发, 醫療`,
  Leisure: `
    afþreying, amusement, arts, arts & culture, attractions, cine, cinema, cultura, cultura e spettacoli, culture
    culture & loisirs, days out, deporte, deportes, diversão, diversión, divertimento, divertisment, divertissement
    divertissements, eğlence, entertainment, entertainment & leisure, entertainment & recreation, entretenimento
    entretenimiento, espectáculos, events, events & tickets, fornøjelser, freizeit, freizeitaktivitäten
    freizeit & hobby, freizeit & sport, freizeit & unterhaltung, fritid, fritid og underholdning, fun, fun money
    gambling, games, gaming, giải trí, harrastukset, hiburan, hobbies, hobby, hobbys, hobby & vrije tijd
    intrattenimento, kino, kultur, kultur & freizeit, lazer, lazer e cultura, leisure & entertainment
    libri film e musica, loisirs, loisirs & sorties, loterías y apuestas, lottery, movies, movies & dvds, music, nöje
    nöje & fritid, ocio, ocio y cultura, ocio y entretenimiento, ontspanning, recreation, recreation & leisure
    rozrywka, rozrywka i hobby, sorties, sorties culturelles, sport, sport e tempo libero, sport et loisirs
    sport & freizeit, sport & hobby, sport i hobby, sport & leisure, sports & hobbies, sports & recreation, svago
    szabadidő, szórakozás, tempo libero, timp liber, uitgaan, underholdning, unterhaltung, vapaa-aika, veranstaltungen
    verein, viihde, volný čas, vrije tijd, wyjścia i wydarzenia, zábava, διασκέδαση, ψυχαγωγία, забавления, кино
    развлечения, развлечения и хобби, розваги, розваги та спорт, בילויים, פנאי, ترفيه, บันเทิง, 문화/여가, 娛樂, 娯楽
    娱乐, 文化休闲, 趣味, 趣味・娯楽, 运动户外`,
  Education: `
    asilo, ausbildung, aus- & weiterbildung, babysitter & daycare, barnehage, barnepass, barnomsorg, bildung
    bildung & erziehung, børnepasning, cantine, childcare, childcare & education, child/dependent expenses
    colegiaturas, colegio, colegios, creche, creche e escola, daycare, educação, educación, educación y formación
    educație, éducation, education & childcare, éducation & famille, education & training, edukacja, eğitim
    enseignement, ensino, escola, estudios, études, formación, förskola, frais de scolarité, garde d'enfants, giáo dục
    guardería, institution, iskola, istruzione, istruzione e formazione, kinderbetreuung, kindergarten, kinderopvang
    kita, koulutus, menntun, mensalidade escolar, nursery, obrazovanje, oktatás, okul, onderwijs, opiskelu, opleiding
    päivähoito, pasning, pendidikan, przedszkole, school, school & childcare, school fees, schooling, school & studie
    schule, scolarité, scuola, scuola e istruzione, skola, skole, školka, student loan, student loans, studie, studium
    szkoła, tuition, tuition & fees, uddannelse, universidad, utbildning, utdanning, vzdělání, vzdelanie, vzdělávání
    weiterbildung, żłobek, εκπαίδευση, образование, образование и курсы, освіта, חינוך, تعليم, การศึกษา, 교육
    교육/학습, 学費, 教育, 教育培训, 教育費, 教養・教育`,
  Giving: `
    adomány, bağış, beneficenza, cadeaux & dons, charita, charitable, charitable donations, charitable giving
    charities, charity, charity & donations, charity & gifts, church, darowizny, dary, doação, doações, donación
    donaciones, donasi, donaties, donații, donation, donations, donations & gifts, donativos, donazioni, dons
    dons & cadeaux, gåvor, geschenke & spenden, giften, gifts & charity, gifts & donations, gifts & giving, giving
    goede doelen, hyväntekeväisyys, ong, regalos y donaciones, spende, spenden, spenden & geschenke, tithe, tithing
    välgörenhet, veldedighet, velgørenhed, zakat, благодійність, благотворительность, תרומות, 경조/선물, 기부
    公益捐赠, 寄付`,
  Fees: `
    account fees, atm fee, bankavgifter, bank charges, bank costs, bank fee, bank fees, bankgebühren, banki költségek
    banking fees, bankkosten, bankkostnader, bankovní poplatky, bankspesen, biaya admin, charges & fees, comisioane
    comisiones, comisiones bancarias, comisiones e intereses, comissões, commissioni, commissioni bancarie, fee
    fee/interest charge, fees & adjustments, fees & charges, fees & interest, finance charge
    foreign currency transactions, foreign transaction fee, frais, frais bancaires, frais & commissions
    gastos bancarios, gebühren, gebyrer, interest charges, interest & fees, kontoführung, late fee, opłaty bankowe
    opłaty i odsetki, pankkikulut, poplatky, prowizje, service charges/fees, service fee, spese bancarie, tarifas
    tarifas bancárias, taxas, zinsen & gebühren, комиссии, עמלות, 手数料`,
  Cash: `
    atm, atm & cash, atm/cash, atm/cash withdrawals, atm withdrawal, atm withdrawals, barabhebung, barauszahlung
    bargeld, bargeldabhebung, bargeldbezug, cajero, cajeros, cash & atm, cash out, cash withdrawal, cash withdrawals
    contant, contant geld, contanti, dinheiro, efectivo, espèces, geldautomat, geldopname, gotówka, hotovost, käteinen
    készpénz, készpénzfelvétel, kontanter, kontantuttag, kontantuttak, levantamentos, nakit, numerar, prelievi
    prelievo, retirada de efectivo, retiro de efectivo, retiros, retrait, retrait espèces, retraits
    retraits d'espèces, saque, saques, tarik tunai, výběr hotovosti, wypłata gotówki, μετρητά, готівка, наличные
    снятие наличных, מזומן, 現金, 現金・カード`,
}
