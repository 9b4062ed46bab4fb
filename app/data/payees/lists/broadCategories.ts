import { builtInCategories, type Category } from '../bankRow'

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
