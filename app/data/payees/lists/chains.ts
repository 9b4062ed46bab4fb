import type { ByCategory } from '../bankRow'

/** Large chains as banks spell them, and those that the list of brands has under several trades. Model-written. */
export const chains: ByCategory = {
  Groceries: `
    Tesco, Sainsbury's = sainsbury, Asda, Morrisons = wm morrisons = w m morrison, Waitrose, Lidl, Aldi
    Co-op Food = co-op group, Coop, M&S Food = m&s simply food, Iceland, Spar, Eurospar, Interspar, Budgens, Londis
    Nisa, Costcutter, Dunnes, SuperValu, Centra, Walmart = wm supercenter, Costco, Sam's Club, Kroger, Safeway
    Albertsons, Publix, Wegmans, Trader Joe's = trader joe, H-E-B, Meijer, Whole Foods = wholefds, Fred Meyer
    King Soopers, Ralphs, Vons, QFC, Jewel-Osco, Hy-Vee, WinCo, Sprouts, ShopRite, Giant?, 7-Eleven, Loblaws
    No Frills, Sobeys, FreshCo, Metro?, Real Canadian Superstore = real cdn, Provigo, Maxi?, IGA, LCBO, SAQ
    Woolworths = ww metro, Coles, Dan Murphy's, BWS, Countdown, Pak'nSave, Rewe, Edeka, Penny?, Netto, Kaufland
    Norma?, Tegut, Globus, Alnatura, Denns, Nahkauf, Billa, Hofer?, MPreis, Migros, Denner, Volg, Carrefour = crf
    E.Leclerc = leclerc, Auchan, Intermarché, Monoprix = monop, Franprix, Super U = hyper u = u express, Casino?
    Picard?, Biocoop, Naturalia, Grand Frais, Mercadona, Dia?, Eroski, Alcampo, Consum, Caprabo, Bonpreu, Ahorramas
    Hipercor, Esselunga, Conad, Eurospin, Pam?, Despar, Ipercoop, Unicoop, Continente, Pingo Doce, Minipreço
    Pão de Açúcar, Assaí, Zaffari, Oxxo, Soriana, Albert Heijn = ah to go = ah?, Jumbo, Dirk? = dirk vd broek
    Hoogvliet, Ekoplaza, Colruyt, Delhaize, ICA = maxi ica, Willys, Hemköp, City Gross, Systembolaget
    Stora Coop
    Rema 1000 = rema, Kiwi, Meny, Bunnpris, Vinmonopolet, Føtex, Bilka, SuperBrugsen, K-Market, K-Citymarket, S-market
    Prisma, Alepa, Alko, Biedronka = jmp s.a. biedronka, Żabka, Dino?, Stokrotka, Albert?, DMart = avenue supermarts
    Reliance Fresh, Reliance Smart, セブンイレブン, ファミリーマート = ファミマ, ローソン, イオン, 西友
    イトーヨーカドー, まいばすけっと, マルエツ, 成城石井, 永辉, 沃尔玛, 大润发, 华润万家, 山姆, 全家, 罗森, Farmfoods
    Heron Foods, Booths, One Stop?, Premier Stores, Stop & Shop, Hannaford, Giant Eagle, Winn-Dixie, Food 4 Less
    Smith's Food = smiths food, Fry's Food = frys food, Stater Bros, Save Mart, Raley's, Market Basket, Price Chopper
    Weis?, Ingles?, Schnucks, Piggly Wiggly, Grocery Outlet, Save A Lot, BJ's Wholesale, H Mart, 99 Ranch
    Acme Markets, Shaw's, Cub Foods, Save-On-Foods, Food Basics, Zehrs, Fortinos, Farm Boy, Longo's, Super C
    Foodworks, Harris Farm, Drakes?, Liquorland, Four Square?, FreshChoice, Marktkauf, Famila, Combi?, Wasgau
    Bio Company, Trinkgut, Unimarkt, Nah&Frisch, Cora?, Match?, Leader Price, G20?, La Vie Claire, Plus Supermarkt
    DekaMarkt, Vomar, Poiesz, Okay?, Gadis, Froiz, Condis, BonÀrea, Covirán, Hiperdino, Supercor, Masymas, Bennet?
    Tigros, Il Gigante, Unes?, Crai, Sigma?, Todis, MD?, Iper?, Decò?, NaturaSì, Atacadão, Guanabara?, Angeloni
    Savegnago, Chedraui, La Comer, Superama, Casa Ley, Coto?, Líder?, Unimarc, Tottus, Éxito?, Carulla, Tiendas D1
    Plaza Vea, Coop Extra, Joker?, Obs?, Fakta?, Dagli'Brugsen, Kvickly, 365discount, K-Supermarket, Lewiatan
    Polomarket, Hruška?, CBA?, Mega Image, Profi?, BİM?, A101, Şok?, Sklavenitis, Konzum, Rimi?, Maxima?, Пятёрочка
    Сільпо, More Retail, Spencer's Retail, Star Bazaar, Ratnadeep, FairPrice = ntuc fp, Cold Storage, Sheng Siong
    ParknShop, Wellcome?, Indomaret, Alfamart, Puregold, Pick n Pay = pnp, Checkers Hyper, ライフ, オーケー, サミット
    ヤオコー, 이마트, 홈플러스, GS25, Fresko`,

  'Eating out': `
    McDonald's = mcdonald = mcdo = mc donalds = マクドナルド = 麦当劳, Burger King, KFC = 肯德基, Subway, Domino's
    Pizza Hut, Nando's, Wagamama, Greggs, Wetherspoon = jd wetherspoon, Itsu, Leon?, Dishoom, Franco Manca, Chipotle
    Chick-fil-A, Wendy's, Panera, Sweetgreen, Popeyes, Arby's, A&W, Grill'd, Vapiano, Nordsee, Telepizza, Autogrill
    Hesburger, Haldiram's`,

  Coffee: `
    Starbucks = sbux = スターバックス = 星巴克, Costa Coffee = costa?, Pret A Manger = pret?, Caffè Nero, Gail's
    Dunkin', Tim Hortons, Peet's, Dutch Bros, Blue Bottle, Philz, Second Cup, Espresso House, Joe & The Juice, Chaayos
    ドトール, タリーズ, コメダ, 瑞幸 = luckin, 喜茶, 蜜雪冰城`,

  Shopping: `
    IKEA, H&M = hennes & mauritz = hm?, Zara?, Uniqlo = ユニクロ = 优衣库, Primark, Penneys, Next?, Mango?, Gap?, C&A
    Nike, Adidas, Decathlon, Apple Store = apple?, Sephora, Lush, Muji = 無印良品, Lego, John Lewis
    Marks & Spencer = m&s = marks spencer, Argos, Currys, B&Q, Wickes, Screwfix, Homebase, Dunelm, TK Maxx, B&M
    Poundland, Waterstones, WHSmith, Halfords, Smyths, Woodie's, Target, Best Buy, The Home Depot = home depot, Lowe's
    Macy's, Nordstrom, Kohl's, TJ Maxx, Marshalls, Ross?, REI, Ulta, Staples, Petco, PetSmart
    Canadian Tire = cdn tire, Dollarama, Winners, Rona?, Kmart, Big W, Bunnings, JB Hi-Fi, Officeworks, Myer?
    dm = dm drogerie, Rossmann, Müller?, Bipa, MediaMarkt, Saturn, OBI, Bauhaus, Hornbach, Thalia?, Deichmann, Galeria
    Tchibo, Douglas?, Manor?, Fnac, Darty, Boulanger?, Leroy Merlin, Castorama, Kiabi, Cultura?
    El Corte Inglés = corte ingles, MediaWorld, OVS, Worten, Renner?, Riachuelo, Americanas, HEMA, Action?, Kruidvat
    Blokker, Gamma?, Praxis?, Karwei, Zeeman, De Bijenkorf, Clas Ohlson, Biltema, Jula, Elgiganten, Elkjøp, Åhléns
    Tokmanni, Empik, Pepco, Croma = infiniti retail, Reliance Digital, ニトリ, ダイソー, ヨドバシ, ビックカメラ, ヤマダデンキ, Coppel
    Europris, XXL`,

  Health: `
    Boots, Superdrug, Specsavers, Holland & Barrett, NHS, Bupa Dental, CVS, Walgreens, Rite Aid, Kaiser Permanente
    Labcorp, Rexall, Shoppers Drug Mart, Jean Coutu, Chemist Warehouse, Medicare, Fielmann, DocMorris, Amavita
    Doctolib, CPAM, Etos, Drogasil, Droga Raia = raia, Pague Menos, Kry, Mehiläinen, Terveystalo, Lux Med, Medicover
    Dr. Max, 1mg, PharmEasy, Netmeds, MedPlus, Practo, マツモトキヨシ, ウエルシア, Unichem, CUF
    Farmacias Guadalajara = farm guadalajara`,

  Leisure: `
    Odeon, Vue, Cineworld, Picturehouse, Everyman, AMC?, Regal?, Cinemark, Cineplex, Hoyts, CinemaxX, CineStar, Pathé
    UGC, MK2, Kinepolis, Cinesa, Yelmo, Filmstaden, Finnkino, PVR, INOX, Disneyland, Legoland, Efteling`,
}
