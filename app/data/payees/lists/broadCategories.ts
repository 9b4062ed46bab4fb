import { builtInCategories, type Category } from '../bankRow'

/** Banks' categories and codes that take in several of ours. Model-written. */
export const broadCategories: [within: Category[], names: string][] = [
  [
    ['Groceries', 'Eating out', 'Coffee'],
    `food, food & drink, food & drinks, food & dining, food & beverage, essen, essen & trinken, alimentation
    nourriture, comida, alimentación, alimentação, cibo, eten & drinken, mat, mad, ruoka, jedzenie, jídlo, étkezés
    mâncare, hrana, yemek, еда, їжа, makanan, 食費, 식비, 餐饮美食, 餐饮, 5499, 5462, food & beverages, f&b, food & groceries, groceries & dining, meals
    ernährung, verpflegung, lebensmittel & restaurants, alimentation & restauration, alimentos, comida & bebida
    comidas & bebidas, alimentos & bebidas, cibo & bevande, alimentari & ristoranti, eten, voeding, mat & dryck
    mat & drikke, mad & drikke, ruoka & juoma, matur, jedzenie & picie, żywność, jídlo & pití, jedlo, strava, élelmezés
    étel & ital, mâncare & băutură, hrana & piće, yeme içme, yeme & içme, gıda, питание, еда & напитки, харчування
    храна, φαγητό, διατροφή, makanan & minuman, makan, ăn uống, อาหาร, طعام, אוכל, מזון, 飲食, 食品`,
  ],
  [
    ['Eating out', 'Coffee'],
    `dining, restaurants, restaurant, fast food, restaurantes, restauration, gastronomie, horeca, 5812, 5814`,
  ],
  [
    ['Housing', 'Bills', 'Shopping', 'Groceries'],
    `home, house, household, living, home & garden, wohnen, haushalt, logement, maison, habitation, hogar, casa
    vivienda, moradia, habitação, wonen, huishouden, boende, hem, hushåll, bolig, asuminen, koti, dom, mieszkanie
    bydlení, domácnost, otthon, locuință, ev, дом, 住宅, 住まい, 주거, 생활
    household & utilities, home & utilities, household expenses, haushaltsausgaben, wohnen & haushalt, wohnen & energie
    gastos del hogar, casa varie, spese per la casa, huis & tuin, hem & trädgård, hjem & hage, husholdning
    dům & zahrada, háztartás, σπίτι, 주거/통신`,
  ],
  [
    ['Housing', 'Bills', 'Subscriptions', 'Education'],
    `bills & utilities, bills & services, television, fixed costs, recurring, fixkosten, verträge, factures, abonnements
    abonnements & téléphonie, recibos, servicios, serviços, vaste lasten, rachunki, 4899, 4816
    faste utgifter, faste udgifter, fasta kostnader, gastos fijos, spese fisse, charges fixes, numérique
    domiciliazioni & utenze`,
  ],
  [
    ['Leisure', 'Subscriptions', 'Travel', 'Eating out', 'Coffee'],
    `entertainment, recreation, sport, sports, media, freizeit, unterhaltung, medien, loisirs, sorties, ocio, lazer
    tempo libero, vrije tijd, nöje, fritid, rozrywka, zábava, 趣味・娯楽, 5735, 7941, travel & entertainment
    entertainment & leisure, leisure & travel, sports & fitness, sport & fitness, freizeit & unterhaltung
    freizeit & reisen, freizeit & sport, loisirs & sorties, loisirs & vacances, ocio & viajes, ocio & tiempo libre
    entretenimiento, svago, intrattenimento, entretenimento, ontspanning, underholdning, vapaa-aika, volný čas
    szórakozás, szabadidő, divertisment, eğlence, развлечения, розваги, ψυχαγωγία, hiburan, 娱乐, 문화/여가`,
  ],
  [
    ['Health', 'Subscriptions', 'Shopping'],
    `health & wellness, health & fitness, health & beauty, personal care, wellness, beauty, drogerie, körperpflege
    bien-être, cuidado personal, verzorging, uroda, self care, beauty & wellness, gesundheit & wellness, pflege
    gesundheit & drogerien, beauté, soins, belleza, salud & belleza, salud & deporte, bellezza, cura della persona
    salute & benessere, beleza, cuidados pessoais, persoonlijke verzorging, skönhet, hälsa & skönhet, personlig pleie
    personlig pleje, kauneus, hyvinvointi, zdrowie & uroda, krása, szépségápolás, kişisel bakım, kozmetik, красота
    uiterlijk, краса, 美容, 衣服・美容, 뷰티`,
  ],
  [
    ['Bills', 'Subscriptions'],
    `tv, internet, cable, multimedia, multimédia à domicile, telecommunications, telekommunikation, kommunikation
    telecomunicaciones, telecomunicazioni, telecomunicações, phone/cable, cable/satellite services, 通信費`,
  ],
  [
    ['Transport', 'Travel'],
    `travel & transport, transport & travel, travel & commute, other travel, travel/entertainment, gas, mobilität
    verkehr, transports, voyages, viajes, resor, reise, reisen & verkehr, voyages & transports, viajes & transporte
    viaggi & trasporti, vervoer & reizen, transport & resor, transport & reise, podróże & transport, ulaşım & seyahat
    seyahat, matkailu & liikenne, doprava & cestování`,
  ],
  [
    ['Shopping', 'Groceries', 'Health', 'Subscriptions'],
    `merchandise, general merchandise, merchandise & supplies, shops, retail, retail & grocery, wholesale
    wholesale stores, warehouse clubs, superstores, discount stores, department stores, internet purchase, einkaufen
    einzelhandel, handel, commerce, commerces, magasins, comercio, comercios, tiendas, negozi, lojas, varejo, winkelen
    winkels, inköp, innkjøp, indkøb, ostokset, vásárlás, cumpărături, kupovina, alışveriş, покупки, αγορές, belanja
    mua sắm, تسوق, קניות, 買い物, 日用品, 日用百货, 购物, 購物, 쇼핑, nakupování, 5300, 5310, 5311, 5331, 5399`,
  ],
  [
    ['Housing', 'Bills', 'Transport', 'Education', 'Fees'],
    `finance, finances, financial, financial services, loan, loans, debt, debt repayment, finanzen, kredite, kredit, crédits, emprunts
    préstamos, finanzas, prestiti, empréstimos, leningen, lån, kredyty, půjčky
    banque, banque & assurances, rate prestiti, spłaty rat, splátky, hitel, 금융`,
  ],
  [
    [...builtInCategories],
    `personal, family, kids, children, lifestyle, services, professional services, business services, everyday
    expenses, other expenses, familie, kinder, leben, lebenshaltung, dienstleistungen, sonstige ausgaben, einkäufe
    vie quotidienne, famille, enfants, achat, achats, familia, hijos, otros gastos, compra, compras, famiglia, figli
    acquisti, altre uscite, gezin, kinderen, aankopen, overige uitgaven, barn, familj, lapset, dzieci, zakupy, děti
    nákupy, servizi, diensten, tjänster, tjenester, palvelut, usługi, služby, szolgáltatások, servicii, hizmetler, услуги
    family & personal, family & kids, kids & family, child, baby, pets, pet, pet care, animals, gifts, gift, business
    work, essentials, living expenses, daily living, day to day, personal & household, personal & family, online
    other services, professional, professional & financial services, government & non-profit, organizations, community
    persönliches, privat, alltag, haustiere, tiere, geschenke, kinder & familie, familie & kinder, personnel, animaux
    cadeaux, dépenses courantes, gastos personales, mascotas, regalos, niños, educación & salud, persona, animali
    regali, spese personali, pessoal, animais, presentes, filhos, persoonlijk, huisdieren, cadeaus, personligt, husdjur
    personlig, kjæledyr, børn, kæledyr, perhe, lemmikit, osobiste, codzienne wydatki, bieżące, zwierzęta, prezenty
    osobní, rodina, zvířata, család, gyerek, copii, animale, kişisel, çocuk, evcil hayvan, hizmet, дети, животные
    подарки, сервис, діти, тварини, послуги, υπηρεσίες, keluarga, 交際費, 特別な支出, 生活服务, 商业服务, 母婴亲子
    essential spend, non-essential spend, good life, life admin, admin, digital payments, business miscellaneous
    haustier, persönliche ausgaben, allgemeine ausgaben, konsum, services financiers & professionnels, famiglia varie
    addebiti vari, despesas pessoais, t&e, övriga utgifter, øvrige udgifter, wydatki bieżące, מוסדות, 商户消费, 宠物
    자녀/육아, 반려동물`,
  ],
]
