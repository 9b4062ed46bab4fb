/** Supermarkets, and those who deliver groceries. Model-written. */
export const groceries = `
  7-Eleven, 99 Ranch, 99 Speedmart, 365discount, 759阿信屋, A101, Aarstiderne, Aavin, ABC Lavpris, ABC Sklep
  Abel & Cole, AB Food, Abu Dhabi Coop, Acima@MAD, Acme Markets, AD Delhaize, Addide, Adeg, Adonis@CAD, Aeon
  Agora@BDT, Agrohub, Ahorramas, Aibė, Akí@USD, Akshayakalpa, Albert@CZK, Albert Heijn = ah to go = ah@EUR, Albertsons
  Alcampo, Aldi, Alepa, Alfamart, Alfamidi, Al-Fatah, Alì@EUR, Aligro, Alimerka, Alìper, Alko, Alkosto, AllDay@PHP
  Al Maya, Al Meera, Alnatura, Alphamega, Al Raya, Alsuper, Alvi@CLP, Alvo@EUR, Amanhecer@EUR, Aman@RSD
  Amazing Oriental, Amazon Fresh, Ametller Origen, Amul@INR, Angeloni, Anker@EUR, Apolónia, Araz?, Arhelan, Arpico
  Arteli, Asda, Assaí, Aswak Assalam, Atacadão, Atakarejo, ATB Market, Atlantic Superstore, Auchan, Automercado
  avec@CHF, Bách Hóa Xanh, Barbora, Bargain Booze, Bashas, Basic Bio, Basko, BBdaily, BB Now, Bennet@EUR
  Ben's Independent, Berkeley Bowl, Best-one, BevMo, Bhat-Bhateni, Bi1@EUR, Biedronka = jmp s.a. biedronka
  BigBasket = innovative retail, Big C, Big Y, Bilka, Billa, Bi-Lo, BİM Birleşik = bim a.s., BİM@TRY, Bin Dawood
  Binny's, Bio c' Bon, Bio Company, Biocoop, Bio-Planet, Bistek, BJ's Wholesale, Blinkit = blink commerce, Blue Apron
  BM Supermercados, Bodega aCuenta, Bodega Aurrera = aurrera, Bofrost, Bokku, Bompreço, BonÀrea, Boni@EUR, Bonpreu
  Bónus@ISK, Boon's Markt, Booths, Boso@EUR, Boxer Superstores, Bravo Market, Breadfast, BreadTalk, Bretas@BRL, Bringo
  Bristol Farms, Brookshire, Brugsen, Brumby's, Budgens, Bulk Barn, Bunnpris, Bünting@EUR, ButcherBox, BWS, Cactus@EUR
  Cadoro, Çağrı Market, Calgary Co-op, Calimax, Cañaveral@COP, Caprabo, Cardenas Market, Cargills
  Carrefour = crf = maf hyper, Carrefour Express, CarrefourSA, Carulla, Casa Ley, Cash Fresh, Casino@EUR, CBA?
  Celeiro@EUR, Cellarbrations, Centra, Central Co-op, Central Market, Cermak?, Chaldal, Chalkiadakis, Chandarana
  Changomas, Chase Up, Chata Polska, Checkers Hyper, Checkers@ZAR = checkers sixty60, Chedraui, Chefs Plate
  Choices Market, Choithrams, Choppies, Chronodrive, Citti, City Gross, City Market, City'super, CJ More, Cleanshelf
  Coborn's, Cobs Bread, Coccinelle@EUR, Cold Storage, Colemans@CAD, Coles, Collect&Go, Colruyt, Colsubsidio, Combi@EUR
  Commissary@USD, Commonsense Organics, Comper, Conad, Condis, Condor Super, Confiança@BRL, Consum, Continente
  Cook Food, Coop, Cooperativa Obrera, Co-operative Food = co-operative, Coop Extra, Co-op Food = co-op group
  Coop Jednota, Co.opmart, Coop Mega, Coop Prix, Cora?, Cornershop, Cortilia, Costco, Costcutter, Coto@ARS
  Couche-Tard, Countdown, Country Delight, Covabra, Covirán, Cozmo, CP All, CP Axtra, CP Freshmart, Crai, Crisp@EUR
  Cru@EUR, CS Fresh, C-Town, Cub Foods, CU@KRW, D1@COP, Dagli'Brugsen, Daki@BRL, Dali Everyday, Dan Murphy's
  Danube@SAR, Daybreak@EUR, Decò@EUR, DekaMarkt, Delhaize, Delikatesy Centrum, Denner, Denns, Der Mann, Despar, Devoto
  Dia?, Dia Brasil, Dialprix, Diarco, Dierbergs, Dillons, Dinnerly, Dino@PLN, Dinosol, Dirk@EUR = dirk vd broek
  Disco@ARS@UYU, Diska@EUR, DIS Market, DMart = avenue supermarts, Dok@EUR, Don Don Donki, Dpiù, Drakes@AUD, Dunnes
  Dunzo, Duży Ben, Earth Fare, Eataly, eBag, E-Center, Econsave, Edeka, Eismann, Ekom, Ekono, Ekoplaza
  Eko Stormarknad, El Ahorro Supermarket, E.Leclerc = leclerc, El Jamón, El Super, Elvi@EUR, Emart, Emisfero@EUR
  EPA@BRL, Erewhon, Eroski, Esclat, Esselunga, Eurospar, Eurospin, Euro Super, EveryPlate, Éxito@COP, Extra Hiper
  Extra@NOK, Factor75, FairPrice = ntuc fp, Fairway Market, Fakta@DKK, Famila, Family Cash, FamilyMart, Fantastico
  Fareway, Farm Boy, Farmer Jack's, Farmfoods, Farm Superstores, Farmy, Farro@NZD, Felber@EUR, Feneberg
  Festival Foods, Fiesta Mart, File Market, Fine Wine & Good Spirits, Fjarðarkaup, Flaschenpost, Flink
  Flipkart Minutes, Flop@CZK, Food 4 Less, Food Basic, Food Basics, Food Lion, Food Lover's = flm@ZAR, FoodMaxx
  Foods Co, Foodstuffs, Foodtown, Food Warehouse, Foodworks, Fora@UAH, Fort Atacadista, Fortinos, Føtex
  Four Square@NZD, Franprix, Fred Meyer, FreshChoice, FreshCo, FreshDirect, Fresh@EUR, Freshful, Fresh The Good Food
  Fresh Thyme, FreshToHome, Fresko, Frisco@PLN, Fristo, Froiz, Fry's Food, G20@EUR, Gadis, Gaisano, Galaxias
  Gall & Gall, GBarbosa, Géant?, Géant UAE, Gelson's, Getir, Giant?, Giant Eagle, Giant Food, Giassi, Globus
  Godtlevert, Gomex, Goodfood, Gopuff, Gourmet Egypt, Gourmet Market, Gousto, Grand Frais, Grandiose@AED, Grand Lucky
  Granier@EUR, Gristedes, Grocery Outlet, Grossi@EUR, Groszek, Grupo Mateus, GS25, Guanabara@BRL, Gurkerl, Haggen@USD
  Hagkaup, Hakmar, Halpa-Halli, Hannaford, Hao Mart, Happy Center, Harmons, Harps@USD, Harris Farm, Harris Teeter
  H-E-B, Heinen's, HelloFresh, Hemköp, Heritage Fresh, Herkku@EUR, Hero Market, Heron Foods, Hi-Lo?, Hiperber
  Hipercor, Hiperdino, Hiper Libertad, Hiper Líder = express de lider = lider express = hip lider, Hipermaxi
  Hiper Usera, Hirota, Hit Markt, H Mart, Hofer@EUR, Hofer Slovenija, Hofpfisterei, Holdbart@NOK, Home Chef, Homeplus
  Hoogvliet, Hornbacher's, Hruška@CZK, Hubmart, Hungryroot, Hyper Casino, Hypermart, Hyper One, Hy-Vee, ICA = maxi ica
  Iceland, Idea?, IGA, Ihle@EUR, Iki@EUR, Il Gigante, Imperfect Foods, Imtiaz, Indomaret = idm@IDR, Ingles@USD
  In's Mercato, Instacart, InstaShop, Intermarché, Interspar, Iperal, Ipercoop, Iper@EUR, Ísimo, İstegelsin, Italmark
  Jacques' Wein-Depot, Jager@EUR, Jan Linders, Jaya Grocer, Jednota, Jewel-Osco, JioMart, Joker@NOK, Jumbo, Jüsto@MXN
  Justrite, Kamps@EUR, Kaufland, Kazyon, K-Citymarket, Keells, Keisy, Ketal, Key Food, Keystore, Kheir Zaman, Khetia's
  Kibsons, Kifli, Kingfoodmart, King Soopers, Kiwi, Kjörbúðin, KK Mart = kk super, Klaas & Kock = k+k klaas
  Klik Indomaret, K-Market, Knuspr, Komprão, Konzum, Korzinka, Košík, Kowalski's, Kraj@EUR, Kritikos, Kroger, Krónan
  K-Ruoka, K-Supermarket, KTC@EUR, Kvickly, Kwikspar, La Anónima, Label'Vie, La Comer, La Doi Pași, La Europea
  La Fourche, Lagkagehuset, Laithwaites, Landers, Landi@CHF, La Ruche qui dit Oui, La Sirena, La Vaquita
  La Vie Claire, Lawson?, LCBO, Leader Price, L'Eau Vive, Le Marche@INR, Let-Køb, Lewiatan
  Licious = delightful gourmet, Líder@CLP, Lidl, Lidl Plus, Lincolnshire Co-op, Linella, Lipóti, Liquorland, Lisek
  Little Farms, Loblaws, Londis, Longo's, Lotte Mart, Lotus's, Louis Delhaize, Løvbjerg, Lowes Foods, LPG Biomarkt
  Lubaszka, Lufa Farms, Lulu Hypermarket = lulu?, Lunds, Lunys, Lupa@EUR, Mace@GBP@EUR, Macey's, Macrocenter
  Magasin Général, Magasins U, Magnum Cash, Majestic Wine, Makro, Manna ABC, Manor Food, Marcel & Fils, Marché Tau
  Marché U, Marc's@USD, Mariano's, Marie Blachère, Marjane, Market Basket, Market In, Marks & Spencer Food, Marktkauf
  Marley Spoon, Marqt, Martin's Food, Mart Minas, Masoutis = μασούτης, Mass@PEN, Massy Stores, Más x Menos, Masymas
  Match@EUR, Mathem, Matkroken, Matöppet, Matsmart, Maxi?, Maxiconsumo, Maxima@EUR, Maximarché, Maximarkt, Maxi Palí
  MaxMart, MaxValu, Mayorista 10, McColl's, MD@EUR, Meena Bazar, Mega Image, Mega Market, Megamaxi, Mego@EUR, Meijer
  Melcom, Meny, Mercadona, Mercaldas, Mercato@MYR, Mercator, Merqueo, Merza, Metro?, Metro Cash, Metro Cencosud
  Metro Grossmarket, Metro Market, Metropolitan Market, Metro Retail, Meu Super, Mi Comisariato, Midcounties
  Migrolino, Migros, Migross, Milk-Agro, Milkbasket, Milk & More, Milkrun, Mindful Chef, Minimani, Minipreço
  Min Købmand, Minuto Pão, Misfits Market, Mitsuwa, Mix Markt, Mix Mateus, Mlinar, M&M Food, Modelo Continente
  Modern Bazaar, Moja Samoška, Monoprix = monop, Moore Wilson, More Megastore, More Retail
  Morrisons = wm morrisons = w m morrison, Morton Williams, MPreis, M&S Food = m&s simply food, Muffato, Mundial@BRL
  Mydin, My Food Bag, My Market, myNEWS, Nærbutikken, Naheed@PKR, Nah&Frisch, Nahkauf, Nah und Gut, Naivas
  Naked Wines, Namdhari, Nandini@INR, Narvesen, Natural Grocers, Naturalia, NaturaSì, Nature's Basket, Nemlig, Nesters
  Netto, Netto Marken, Nettorama, New Seasons, New World, Nicolas@EUR, Night 'n Day, Nikora, Nilgiris, Nisa, No Frills
  Noon Minutes, Norfa, Norma?, Norma CZ, Northgate Market, Novacoop, Novus, NP-Markt, NQR@AUD, NSK Trade, NSLC
  NTL@EUR, NTUC@SGD, Nugget Market, Oasi@EUR, Oba Hortifruti, O'Briens Wine, Obs@NOK, Ocado, Oda@NOK, Oddbox, Odin@EUR
  Okay@EUR, OK Foods, OK Market, Olímpica, Ölz@EUR, One Stop@GBP, Onur Market, Ori Nabiji, Osher Ad, O'Tera@EUR
  Othaim, Otipy, Otto's@CHF, Oxxo, Özdilek, Pak'nSave, Palí@CRC, Pam@EUR, Pam Panorama, Panda Retail, Pão de Açúcar
  Papantoniou, ParknShop, Patel Brothers, Pavi@EUR, Pavilions, Pazhamudir, PCC@USD, Penny?, Penny Market, Perimercados
  Pewex, Picard@EUR, Pick n Pay = pnp, Pick 'n Save, Picnic@EUR, Piggly, Piggly Wiggly, Pingo Doce, Plaza Vea, Plodine
  PLUS@EUR, Plusfresc, Plus Supermarkt, Poiesz, Polomarket, Polonez, Premier Stores, Pressbyrån, Prezunic, Price Chopper
  Price Rite, PriceSmart, Príma@HUF, Prime Supermarket, Prim Market, Prince Ebeano, Prisma, Prix@EUR, Profi@RON
  Provigo, Proxi@EUR, Proxy Delhaize, Publix, Puregold, Putka, PX Mart, Pyaterochka, QFC, Quality Foods, Quickmart
  Quitoque, Raley's, Ralphs, Ranch Market, Randalls, Ratnadeep, Real Canadian Superstore = real cdn = rcss, Reál@HUF
  Reasor's, RedMart, Redner's@USD, Reliance Fresh, Reliance Smart, Rema 1000 = rema, Renmans, Rewe, Riba Smith, Ribola
  Rimi@EUR, Rissul, Ritchies, Riverford, R-kioski, Robinsons Supermarket, Roche Bros, Rohlík, Roldão@BRL, Roni ABC
  Rosauers, Rossetto@EUR, Rouses@USD, Safeer, Safeway, Sainsbury's = sainsbury = sainsburys smkt = js online, Sale@EUR
  Salling@DKK, Sam's Club, Sánchez Romero, Santa Isabel@CLP = sta isabel, SAQ, Satoriz, Save A Lot, Savegnago
  Save Mart, Savemore, Save-On-Foods, Sayurbox, Schnucks, Scotmid, Scuk, Seafood City, Sedano's, Segari, Seiyu
  Selgros, Selver, Sendik's, Seoudi, Sezamo, Sharjah Coop, Shaw's, Sheng Siong, Shipt, ShopRite, Shopwise, Shwapno
  Sid's Farm, Sigma@EUR, Silpo, Simply Market, Sing Kee, Sklavenitis, Sligro, S-market, Smart Bazaar, Smart & Final
  Smart & Final México, S-Mart@MXN, Smart Point, Smatch, Smith's Food, SM Supermarket, Sobeys, So.bio, Şok Market
  Şok@TRY, Sole 365, Sonda@BRL, Soriana, Sorli, Southern Co-op, Spani, Spar, Spar Express, Spec's@USD
  Spencer's Retail, Spinneys, Społem, Sprouts, Spudshed, S&R, Star Bazaar, Star Market, Stater Bros, Steinecke@EUR
  Stew Leonard's, St Marche, Stok Center, Stokrotka, Stop & Shop, Stora Coop, Ströck, Studenac, Sultan Center, Sumesa
  Supabarn, Supeco, Super Ahorro, Súper Aki, Superama, SuperBioMarkt, SuperBrugsen, Super C, Supercor, Superindo
  Super Inter, Supermaxi, Supermercados BH, Supernosso, Súper San Francisco, Superseis, Super Selectos, Superspar
  Super U = hyper u = u express, SuperValu, SuperValue, Supr Daily, Surtimax, Sutterlüty, Swiggy Instamart = instamart
  Systembolaget, Système U, Tai Ping@NZD, Talabat Mart, Tambo@PEN, Tamda, Tamimi, Tarım Kredi, Ta-Ta, Tauste, Tegut
  Tempo@SEK, Tenda Atacado, Terno@EUR, Tesco, Tesco Expres, TF Value, Thanopoulos, The Fresh Market, Thiriet
  Thirsty Camel, Thrifty Foods, Thrive Market, Tienda Inglesa, Tiendas 3B, Tiendas Ara = ara@COP
  Tiendas D1 = tienda d1, Tiendas Neto, Tigre@EUR, Tigros, Tinex, Tiv Taam, T Market, Todis, Tommy@EUR, Tom Thumb
  Too Good To Go, Topaz@PLN, Tops?, Tops at Spar, Tops Markets, Tosano@EUR, Total Wine, Tottus
  Trader Joe's = trader joe, Transmart, Treff 3000, Trinkgut, T&T, Tuodì, Tuš@EUR, Udaco, Uncle John's, Unes@EUR
  Unicoop, Unide, Unimarc, Unimarkt, Union Coop, Univerexport, Urban Fare, Usave, Utile@EUR, Uwajimaya, Vallarta@USD
  Valu-mart, Varus, Vea@ARS, Verdemar@BRL, Veritas Eco, Vijetha, Village Grocer, Villa Market, Vínbúðin, Vinmonopolet
  Vishal Mega Mart, Vital Mayorista, Vival, Vivanda, Viva Supermarket, V-Markt, Voilà@CAD, Volg, Voli@EUR, Vomar, Vons
  Waitrose, Walmart = wm supercenter = wm express, WalterMart, Wasgau, Weee@USD, Wegmans, Weis@USD, Welbee's
  Wellcome@HKD, West Zone@AED, Whole Foods = wholefds, Willys, WinCo, WinMart, Winn-Dixie, Wong@PEN, Woodman's
  Woolies Dash, Woolworths = ww metro, Yogya@IDR, Yohananof, Youfoodz, Your Independent Grocer, Yunus Market, Żabka
  Zaffari, Zé Delivery, Zehrs, Zepto = zeptonow = kiranakart, Zona Sul, Βασιλόπουλος = vassilopoulos = vasilopoulos
  Σκλαβενίτης, Азбука Вкуса, АТБ, Ашан, Билла, Варус, Велмарт, Верный, ВкусВилл = vkusvill, Дикси = dixy, Евроопт
  Еко Маркет, Кауфланд, Красное и Белое, Купер, Лента, Лидл, Магнит = magnit, Магнум, Наш Край, Новус, Окей
  Перекрёсток = perekrestok, Пятёрочка, Рукавичка, Самокат = samokat, Светофор, Сільпо, Таврія В, Фантастико, Фора
  Чижик, אושר עד, ויקטורי, חצי חינם, טיב טעם, יוחננוף, יינות ביתן, מחסני השוק, קרפור, רמי לוי = rami levy
  שופרסל = shufersal, 노브랜드, 뚜레쥬르, 롯데마트, 마켓컬리 = 컬리, 세븐일레븐, 쓱닷컴, 씨유, 오아시스, 이마트
  지에스25, 코스트코, 트레이더스, 파리바게뜨, 하나로마트, 한살림, 홈플러스, アピタ, イオン, イオンリテール, イズミヤ
  イトーヨーカドー, いなげや, オーケー, オーケーストア, オイシックス, オオゼキ, カスミ, カルディ, コープ, コストコ
  コモディイイダ, サニー, サミット, サミットストア, サンディ, セイキョウ, セイコーマート, セブンイレブン, ダイエー
  デイリーヤマザキ, トライアル, パルシステム, バロー, ピアゴ, ファミリーマート = ファミマ, フジ, ベイシア, ベルク
  まいばすけっと, マックスバリュ, マルエツ, マルナカ, ミニストップ, ヤオコー, ユーコープ, ゆめタウン, ヨークベニマル
  ヨークマート, ヨシケイ, ライフ, ライフコーポレーション, ローソン, ロピア, 一田, 万代, 京王ストア, 佳寶, 全家, 全聯
  华润万家, 叮咚买菜, 多多买菜, 大润发, 好市多, 家樂福, 小象超市, 山姆, 平和堂, 惠康, 愛買, 成城石井, 朴朴, 東急ストア
  楓康, 業務スーパー, 永辉, 沃尔玛, 物美, 生活クラブ, 百佳, 百果园, 盒马, 統一超商, 罗森, 美团买菜, 美宜佳, 美廉社
  联华, 萊爾富, 西友, 钱大妈, 関西スーパー, 阪急オアシス`
