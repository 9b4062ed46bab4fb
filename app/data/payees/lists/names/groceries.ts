/** Supermarkets, and those who deliver groceries. Model-written. */
export const groceries = `
  7-Eleven, 99 Ranch, 99 Speedmart, 365discount, A101, Abel & Cole, Acme Markets, Adeg, Adonis?, Aeon, Ahorramas
  Albert?, Albert Heijn = ah to go = ah?, Albertsons, Alcampo, Aldi, Alepa, Alfamart, Alfamidi, Alì?, Aligro, Alimerka
  Alko, Alkosto, Al Meera, Alnatura, Alphamega, Alsuper, Alvo?, Amazon Fresh, Ametller Origen, Angeloni, Apolónia
  Asda, Assaí, Atacadão, ATB Market, Atlantic Superstore, Auchan, Automercado, Bách Hóa Xanh, Barbora, Bashas, Basko
  BB Now, Bennet?, BevMo, Biedronka = jmp s.a. biedronka, BigBasket = innovative retail, Big C, Big Y, Bilka, Billa
  BİM?, BİM Birleşik = bim a.s., Bio c' Bon, Bio Company, Biocoop, Bio-Planet, BJ's Wholesale
  Blinkit = blink commerce, Blue Apron, BM Supermercados, Bodega aCuenta, Bodega Aurrera = aurrera, BonÀrea, Boni?
  Bonpreu, Bónus?, Booths, Boxer Superstores, Brookshire, Brugsen, Budgens, Bunnpris, BWS, Calgary Co-op, Calimax
  Caprabo, Cargills, Carrefour = crf, Carrefour Express, CarrefourSA, Carulla, Casa Ley, Casino?, CBA?, Centra
  Central Market, Chandarana, Changomas, Chata Polska, Checkers? = checkers sixty60, Checkers Hyper, Chedraui
  Choithrams, Chronodrive, City Gross, City Market, Cold Storage, Coles, Colruyt, Colsubsidio, Combi?, Conad, Condis
  Condor Super, Consum, Continente, Coop, Co-operative Food = co-operative, Coop Extra, Co-op Food = co-op group
  Coop Jednota, Co.opmart, Coop Mega, Coop Prix, Cora?, Costco, Costcutter, Coto?, Countdown, Country Delight, Covabra
  Covirán, CP Freshmart, Crai, Crisp?, CU?, Cub Foods, D1?, Dagli'Brugsen, Dan Murphy's, Danube?, Daybreak?, Decò?
  DekaMarkt, Delhaize, Delikatesy Centrum, Denner, Denns, Despar, Devoto, Dia?, Dillons, Dino?, Dinosol
  Dirk? = dirk vd broek, Disco?, DMart = avenue supermarts, Don Don Donki, Drakes?, Dunnes, E-Center, Econsave, Edeka
  Ekoplaza, El Ahorro Supermarket, E.Leclerc = leclerc, El Jamón, Emart, Eroski, Esselunga, Eurospar, Eurospin, Éxito?
  Extra?, Extra Hiper, FairPrice = ntuc fp, Fakta?, Famila, FamilyMart, Fantastico, Fareway, Farm Boy, Farmfoods
  Farro?, Feneberg, File Market, Flaschenpost, Flink, Food 4 Less, Food Basics, Food Lion, Food Lover's, Foodstuffs
  Foodworks, Fora?, Fort Atacadista, Fortinos, Føtex, Four Square?, Franprix, Fred Meyer, Fresh?, FreshChoice, FreshCo
  FreshDirect, Freshful, Fresh The Good Food, Fresh Thyme, Fresko, Frisco?, Froiz, Fry's Food, G20?, Gadis, Galaxias
  Gall & Gall, Géant?, Getir, Giant?, Giant Eagle, Giant Food, Globus, Gousto, Grand Frais, Grocery Outlet, Groszek
  Grupo Mateus, GS25, Guanabara?, Hagkaup, Hannaford, Harris Farm, Harris Teeter, H-E-B, HelloFresh, Hemköp
  Heron Foods, Hipercor, Hiperdino, Hiper Líder = express de lider = lider express, Hit Markt, H Mart, Hofer?
  Homeplus, Hoogvliet, Hruška?, Hypermart, Hy-Vee, ICA = maxi ica, Iceland, Idea?, IGA, Iki?, Il Gigante, Imtiaz
  Indomaret, Ingles?, In's Mercato, Instacart, Intermarché, Interspar, Iper?, Iperal, Ipercoop, Jan Linders
  Jaya Grocer, Jewel-Osco, JioMart, Joker?, Jumbo, Jüsto?, Justrite, Kaufland, K-Citymarket, Keells, Kibsons, Kifli
  King Soopers, Kiwi, K-Market, Knuspr, Konzum, Košík, Kraj?, Kritikos, Kroger, Krónan, K-Ruoka, K-Supermarket
  Kvickly, La Anónima, La Comer, La Doi Pași, Landers, Landi?, La Sirena, La Vie Claire, Lawson?, LCBO, Leader Price
  Lewiatan, Licious = delightful gourmet, Líder?, Lidl, Lidl Plus, Liquorland, Loblaws, Londis, Longo's, Lotus's
  Løvbjerg, Lowes Foods, Lulu Hypermarket = lulu?, Lunds, Lupa?, Mace?, Macrocenter, Magasins U, Magnum Cash
  Majestic Wine, Makro, Marché U, Mariano's, Marjane, Market Basket, Marks & Spencer Food, Marktkauf, Marley Spoon
  Masoutis = μασούτης, Mass?, Más x Menos, Masymas, Match?, Mathem, Matöppet, Maxi?, Maxima?, MD?, Mega Image, Meijer
  Meny, Mercadona, Mercator, Metro?, Meu Super, Mi Comisariato, Migrolino, Migros, Milkbasket, Milk & More, Minipreço
  Min Købmand, Misfits Market, Mix Markt, Monoprix = monop, Moore Wilson, More Retail
  Morrisons = wm morrisons = w m morrison, MPreis, M&S Food = m&s simply food, Muffato, Mundial?, Mydin, My Market
  Nærbutikken, Nah&Frisch, Nahkauf, Naivas, Natural Grocers, Naturalia, NaturaSì, Nature's Basket, Nemlig, Netto
  Netto Marken, Nettorama, New Seasons, New World, Nilgiris, Nisa, No Frills, Norfa, Norma?, Novus, NSK Trade, NTUC
  Oba Hortifruti, Obs?, Ocado, Oda?, Odin?, Okay?, Olímpica, One Stop?, Othaim, Oxxo, Pak'nSave, Palí?, Pam?
  Panda Retail, Pão de Açúcar, ParknShop, Pavilions, PCC?, Penny?, Penny Market, Picard?, Pick n Pay = pnp
  Pick 'n Save, Picnic?, Piggly Wiggly, Pingo Doce, Plaza Vea, Plodine, Plus Supermarkt, Poiesz, Polomarket
  Premier Stores, Prezunic, Price Chopper, PriceSmart, Príma?, Prime Supermarket, Prisma, Prix?, Profi?, Provigo
  Proxi?, Proxy Delhaize, Publix, Puregold, PX Mart, Pyaterochka, QFC, Quickmart, Raley's, Ralphs, Ranch Market
  Randalls, Ratnadeep, Reál?, Real Canadian Superstore = real cdn, RedMart, Reliance Fresh, Reliance Smart
  Rema 1000 = rema, Rewe, Rimi?, Ritchies, Riverford, Robinsons Supermarket, Rohlík, Safeway, Sainsbury's = sainsbury
  Sale?, Sam's Club, Santa Isabel? = sta isabel, SAQ, Save A Lot, Savegnago, Save Mart, Savemore, Save-On-Foods
  Sayurbox, Schnucks, Scotmid, Seiyu, Selver, Seoudi, Sezamo, Shaw's, Sheng Siong, Shipt, ShopRite, Shwapno, Sigma?
  Silpo, Sklavenitis, S-market, S-Mart?, Smith's Food, SM Supermarket, Sobeys, Şok?, Şok Market, Sonda?, Soriana
  Sorli, Spar, Spar Express, Spencer's Retail, Spinneys, Społem, Sprouts, Spudshed, S&R, Star Bazaar, Star Market
  Stater Bros, St Marche, Stokrotka, Stop & Shop, Stora Coop, Studenac, Super Ahorro, Superama, SuperBrugsen, Super C
  Supercor, Superindo, Supermaxi, Supermercados BH, Super U = hyper u = u express, SuperValu, Sutterlüty
  Swiggy Instamart = instamart, Systembolaget, Système U, Tambo?, Tamimi, Ta-Ta, Tegut, Tempo?, Tenda Atacado, Terno?
  Tesco, Tesco Expres, The Fresh Market, Thrifty Foods, Thrive Market, Tienda Inglesa, Tiendas 3B, Tiendas Ara = ara?
  Tiendas D1 = tienda d1, Tigre?, Tigros, Todis, Tommy?, Tom Thumb, Topaz?, Tops?, Tops Markets, Total Wine, Tottus
  Trader Joe's = trader joe, Trinkgut, T&T, Tuš?, Unes?, Unicoop, Unimarc, Unimarkt, Union Coop, Univerexport, Varus
  Vea?, Village Grocer, Villa Market, Vinmonopolet, Vishal Mega Mart, Vival, Vivanda, Viva Supermarket, Voilà?, Volg
  Vomar, Vons, Waitrose, Walmart = wm supercenter, Wasgau, Wegmans, Weis?, Wellcome?, Whole Foods = wholefds, Willys
  WinCo, WinMart, Winn-Dixie, Wong?, Woolworths = ww metro, Your Independent Grocer, Żabka, Zaffari, Zé Delivery
  Zehrs, Zepto = zeptonow = kiranakart, Zona Sul, Βασιλόπουλος = vassilopoulos = vasilopoulos, Σκλαβενίτης, АТБ, Ашан
  Билла, ВкусВилл = vkusvill, Кауфланд, Лента, Лидл, Магнит = magnit, Перекрёсток = perekrestok, Пятёрочка, Сільпо
  Фантастико, Фора, אושר עד, ויקטורי, טיב טעם, יוחננוף, רמי לוי = rami levy, שופרסל = shufersal, 롯데마트
  마켓컬리 = 컬리, 세븐일레븐, 씨유, 이마트, 지에스25, 코스트코, 하나로마트, 홈플러스, イオン, イトーヨーカドー
  いなげや, オーケー, オイシックス, コープ, コストコ, サミット, セブンイレブン, ダイエー, ファミリーマート = ファミマ
  ベルク, まいばすけっと, マックスバリュ, マルエツ, ミニストップ, ヤオコー, ライフ, ローソン, ロピア, 万代, 全家, 全聯
  华润万家, 叮咚买菜, 大润发, 好市多, 家樂福, 山姆, 平和堂, 惠康, 成城石井, 業務スーパー, 永辉, 沃尔玛, 物美, 百佳
  盒马, 統一超商, 罗森, 美团买菜, 美廉社, 联华, 西友`
