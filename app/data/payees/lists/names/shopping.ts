/** Shops, in the street and online. Model-written. */
export const shopping = `
  1-800-Flowers, 4F@PLN, 6thStreet, 11번가, 220.lv, Aarong, Abcdin, ABCマート, Abenson, Abercrombie, About You
  Absolute Pets, Academy Sports, Ace Hardware, Ackermans, Acqua & Sapone, Action?, Adairs, Adidas, Adlibris
  Adore Beauty, Åhléns, Ajio, Akademibokhandeln, Alibaba, AliExpress, Alinéa@EUR, Allegro, Altex, Alza, Amart
  Amazon = amzn = amznmktplace = amazonmktplc = amz = アマゾン = amazon mktpl = amazon mktplace = amazon pay
  Americanas, American Eagle, Anaconda@AUD, Animates@NZD, Answear, Anthropologie, AO@GBP, Apohem
  Apple Store? = apple?, Arcaplanet, Arçelik, Arezzo@BRL, Argos, Aritzia, Arken Zoo, Arnotts, Arturo Calle, Asko?
  ASOS, Australia Post = auspost, Aveve, Baby Bunting, Baby City, Babyland, BabyOne, Babyshop, Baby-Walz, Back Market
  Banana Republic, Banggood, BarkBox, Barnes & Noble, Bash@ZAR, Bass Pro, Bata?, Bath & Body Works, Bauhaus, Baur@EUR
  BCC@EUR, BCF@AUD, Beauty Bay, Bed Bath, Beijer@SEK, Belk, Bench@PHP, Bergfreunde, Bershka, Best Buy, Best Denki
  Best & Less, Beter Bed, Bever@EUR, B&H Photo, Big Bang@EUR, Big Lots, Big W, Biltema, Bipa, Black Red White, Blibli
  Blocket@SEK, Blokker, Blomsterlandet, Bloomingdale's, Bloom & Wild, B&M, Bodega Coppel, Boden@GBP, Bog & idé
  Bohus@NOK, Bokus, bol.com = bol?, Bonprix, Boohoo, Booktopia, Boozt, Boscov's, Botanic@EUR, Boulanger@EUR, Boyner
  bpost, B&Q, Brack, Brands For Less, Breuninger, Bricocenter, Brico Dépôt, Brico Dépôt RO, Brico@EUR, Bricoman
  Bricomarché, Bricomart, Bricorama, Briscoes, Brown Thomas, Bruna@EUR, B.Tech, Budni, Builders Warehouse, Bukalapak
  Bunnings, Bureau en Gros, Bureau Vallée, Burlington@USD, Buscalibre, But@EUR, Butlers@EUR, Byggmakker, Byggmax, Byko
  C&A, Cabela's, Calzedonia, Camaïeu, Canac, Canada Post, Canadian Tire = cdn tire, Cape Union Mart, CaratLane
  Carousell, Carter's@USD@CAD, Cărturești, Casa del Libro, Casaideas, Casas Bahia, Cashbuild, Castorama, Catch.com
  CCC?, Cdiscount, CDON, Celio, Centauro, Centrakor, Central Department, Centrepoint, CEWE, Challenger@SGD
  Charles & Keith, Chewy, Chicorée, Çiçeksepeti, Cisalfa, City Beach, Clarks@GBP@EUR, Clas Ohlson, Cobasi, Comfy@UAH
  Con Cưng, Conforama, Container Store, Coolblue, Coppel, Correios, Correos, Cortefiel, Costco.com, Cotswold Outdoor
  Cotton On, Country Road, Coupang = 쿠팡, Courts@SGD@MYR, Crate & Barrel, Croma = infiniti retail, Cropp
  Crossword@INR, CTT@EUR, Cubus, Cuidado con el Perro, Cult Beauty, Cultura@EUR, Currys, Cyberport, CZC@CZK, Dafiti
  Daiso, Daraz, Darty, Datart, David Jones, Dealz, Debenhams, De Bijenkorf, Decathlon, Décimas@EUR, Dedeman, DeFacto
  Dehner, Deichmann, Dell?, Depo@EUR, Depop, Deutsche Post, DFS@GBP, DHL?, Dick's Sporting, DID Electrical, Digitec
  Dillard's, Dille & Kamille, dm = dm drogerie, DNS@RUB, Dobbies, Do it + Garden, Dollarama, Dollarcity
  Dollar General, Dollarstore, Dollar Tree, Dosenbach, Douglas?, Dreamland, Dressmann, D&R@TRY, Druni, Dubai Duty Free
  Dunelm, Dymocks, Dyson, Easons, Easy@ARS@CLP@COP, eBay, ebebek, Edgars@ZAR, El Corte Inglés = corte ingles
  Electro Dépôt, Electroplanet, Elektra@MXN, Elgiganten, Elkjøp, Elko@ISK, Elverys, eMAG, Emax, Emmezeta, Empik
  English Home, eobuwie, Epicentr, Erafone, Ernsting's, Esprit?, Etam, Etsy, Euronics, Europris, Eva@UAH, Evri
  Ex Libris, eXtra Stores, Extreme Digital, Fabindia, Fahasa, Falabella, Family Dollar, Farfetch, Farmers@NZD
  Fast Shop, FatFace, FedEx, Felleskjøpet, Feltrinelli, Fenwick@GBP, Finn.no, FirstCry = brainbees, Five Below
  Fix Price, Flaconi, Flanco@RON, Flipkart, Floor & Decor, Flying Tiger, Fnac, Foot Locker, Foschini, Fox Home
  Foxtrot@UAH, FPT Shop, Frávega, Fressnapf, Funky Pigeon, Fust@CHF, Gain City, Galaxus, Galeria, Galeries Lafayette
  GameStop, Game@ZAR, Gamma@EUR, Gamm Vert, Gap?, Garbarino, Gekås, Gémo@EUR, Germanos@EUR, Giant Tiger, Gifi
  Gigantti, Gigatron, Gina Tricot, Giunti@EUR, Glassons, Globetrotter@EUR, Goodwill@USD, Go Outdoors, Go Sport
  Gramedia, Granngården, Gratis@TRY, Gul Ahmed, Gymshark, G마켓, Hagebau, Halfords, Hallenstein, Hamleys
  Harald Nyborg, Harbor Freight, Harris Scarfe, Harrods, Harvey Norman, Havan, Hebe@PLN, Hellweg, HEMA, Hemtex
  Hepsiburada, Hering@BRL, Hervis, Hiraoka, Hirsch's@ZAR, Hites, HKTVmall, H&M = hennes & mauritz = hm?, Hobbycraft
  Hobby Lobby, Höffner, Home24, Home Bargains, Homebase, Home Box, Homecenter, HomeGoods, Home Hardware, HomePro
  HomeSense, Hondos, Hornbach, Hotpoint@KES, House of Fraser, Hubo, Hudson's Bay, Hugendubel, Húsasmiðjan, ICI Paris
  IKEA, Ilva@DKK, Imerco, Incredible Connection, Indigo Books, Inet@SEK, Informa@IDR, INNO@EUR, Innovasport, InPost
  Interdiscount, Interflora, Intersport, Intertoys, Intimissimi, Intratuin, Isetan, Isku@EUR, Jako-o, Jardiland, Jarir
  JBC@EUR, JB Hi-Fi, JCPenney, J.Crew, JD.com, JD Sports, Jelmoli, Jem & Fix, Jernia, Jet Stores, Jewson, Joann@USD
  John Lewis, JoJo Maman, Jollyroom, JouéClub, Joules@GBP, Joyalukkas, Jula, Jumia, Jysk, Kabum, Kaison, Kakadu@PLN
  Kalunga, KappAhl, Karaca@TRY, Kärkkäinen, Karwei, Kasanova, Kastner & Öhler, Kaup24, Khaadi, Kiabi, Kicks?
  Kiddy Palace, Kid Interiør, Kik?, Kilimall, King Jouet, Kinokuniya, Kitea, Kiwoko, Kjell, Kleinanzeigen, Kmart
  Knihy Dobrovský, Koaj, Koçtaş, Kogan, Kohl's, Komplett, Komputronik, Konga, Kop & Kande, Koton, Kotsovolos, K-Rauta
  Krëfel, Kruidvat, KSP@ILS, Ktronix, Kwantum, La Foir'Fouille, Lagerhaus@EUR, Lagerhaus Sverige, La Halle
  Lakeland@GBP, Lands' End, La Polar, La Poste@EUR, La Redoute, Lazada, LC Waikiki, LDLC, Leboncoin, Leen Bakker
  Lefties, Lego, Leitura@BRL, Lekia, Lenovo, Leon's@CAD, Leroy Merlin, Lesnina, Libri@HUF, Libro@EUR, Lidl Onlineshop
  Lifestyle International, Life Style Sports, Lindex, Liverpool@MXN, L.L.Bean, Loeb@CHF, Lookfantastic, Love Bonito
  Lowe's, Lululemon, Lush, Luxor@CZK, Lyko, Macpac, Macy's, Madame Coco, MadeiraMadeira, Madewell, Magasin@DKK
  Magasin du Nord, Magazine Luiza = magalu, Maisons du Monde, Malabar Gold, Mall.cz, Mamas & Papas, Mango?, ManoMano
  Manor@CHF, Marionnaud, Marisa@BRL, Mark's@CAD, Marks & Spencer = m&s = marks spencer, Marktplaats, Marshalls
  Martes Sport, Martinus@EUR, Massimo Dutti, Matahari, Matalan, Matas, Mavi@TRY, Maxbo, Maxi Zoo, Maxmat, Max Stock
  Mecca@AUD@NZD, MEC@CAD, Media Expert, MediaMarkt, MediaWorld, Medimax, Medimops, Meesho = fashnear, Menards
  Mercado Libre = mercadol, Mercado Livre, Mercari, Micasa, Michaels@USD@CAD, Micro Center, Microspot, Mighty Ape
  Mimovrste, Mindfactory, Miniso, Mio@SEK, Miravia, Mitre 10, Mobexpert, Modivo, Mohito, Mömax, Momox, momo購物
  Mondadori, Mondo Convenienza, Montér@NOK, Moonpig, Morele@PLN, Motonet, Mountain Warehouse, Mountfield, Mr DIY
  Mrówka, Mr Price = mrp@ZAR, Muji = 無印良品, Müller?, Mumzworld, Musimundo, Musti ja Mirri, Myer@AUD, Myntra
  Myrorna?, Mytheresa, myToys, N11@TRY, Namshi, Nanu-Nana, Natura?, Nature & Découvertes, Naturkompaniet
  Naver Pay = 네이버페이, Nay@EUR, Neiman Marcus, Neonet, Net-a-Porter, NetOnNet, Netshoes, Newegg, New Look, Next?
  Nice One, Nike, Nille@NOK, NKD@EUR, Nocibé, Noel Leeming, Noon?, Nordstrom, Noriel, Norli, Normal@EUR@SEK@NOK@DKK
  Notebooksbilliger, Notino, Notonthehighstreet, Noz@EUR, Nykaa = fsn ecommerce, Oak Furnitureland, OBI, O Boticário
  Obramat, Obs Bygg, Ochsner Sport, Oechsle, Office Depot, Office Max, Officeworks, Okaïdi, Okay Elektro, Old Navy
  Ollie's@USD, OLX?, ÖoB@SEK, Orell Füssli, Osiander, Otto@EUR, Ounass, Overstock, OVS, Oxybul, Oysho, Ozon, Padini
  Pagro, Palacio de Hierro, Panamericana@COP, Pantaloons, Paper Plus, Parfois, Paris.cl, Parkson, Patagonia?, PB Tech
  PcComponentes, PC Factory, PChome, Peek & Cloppenburg, Penneys, Penshoppe, Pepco, Pepperfry, PEP@ZAR, Pernambucanas
  Petbarn, Pet Circle, Petco, Petlove, Pets at Home, PetSmart, Pets Place, Petstock, Pet Valu, Petz, Pevex
  Pfister@CHF, Photobox, Piazza Italia, Pigu, PlaceMakers, Plaisio, Planeo?, Plantagen, PNA@ZAR, Poco@EUR
  Polarn O. Pyret, Ponto Frio, Poorvika, Popular Book, Poshmark, Postie@NZD, PostNL, Pothys, Pottery Barn, Poundland
  Power Buy, Power City, Power@EUR@SEK@NOK@DKK, Praktiker, Praxis@EUR, Prénatal@EUR, Primark, Primera@EUR, Primor@EUR
  Princess Auto, Printemps, Privalia, Promart, Promod, Prom.ua, Proshop, Public.gr, Pull & Bear, Puppis, Purplle
  Puuilo, Qoo10, Qualipet, QVC?, Rádio Popular, Rakuten = 楽天市場, Ramayana@IDR, Rebel Sport, Rebuy, Redbubble
  Regio Játék, REI, Reitmans, Reliance Digital, Reliance Retail, Reliance Trends, Renner@BRL, Réno-Dépôt, Reserved?
  Riachuelo, Ricardo.ch, Richer Sounds, Ri Happy, Rinascente, Ripley@CLP@PEN, Risparmio Casa, Rituals, River Island
  Robert Dyas, Robinson Department, Roller@EUR, Rona@CAD, Rooms To Go, Rossmann, Ross@USD, Royal Mail, Rozetka
  RTV Euro AGD, Rue du Commerce, Rúmfatalagerinn, Rusta, Ryman, Saco@SAR, Saks@USD, Salsa Jeans, Samsung?, Sanborns
  Sancta Domenica, Saravana Stores, Sarenza, Saturn, Savers@GBP, Saxo.com, Scapino, Scheels, Schuh@GBP@EUR, Sconto?
  Screwfix, ScS@GBP, Sears, Seasalt, Segmüller, Selfridges, Sellpy, Sendo@VND, Senheng, Senukai, Sephora, Sfera?
  Sharaf DG, Shein, Sherwin-Williams, Shopee, Shopify, Shoppers Stop, Showroomprivé, Shutterfly, Silvan@DKK
  Simons@CAD, Sinsay, Skechers, Skeidar, Skroutz, Sleep Country, Slot@NGN, SM Store, Smyk, Smyths, Snapdeal, Snipes?
  Sociolla, Sodimac, Sokos@EUR, S.Oliver, Sonos, Søstrene Grene, Sotka@EUR, Spartoo, Sport Chek, Sportisimo
  Sportmaster, Sportscene, SportScheck, Sports Direct, Sport Zone, Spotlight@AUD@NZD, Sprinter@EUR
  Stadium@EUR@SEK@NOK@DKK, Staples, Stark@DKK, Steren@MXN, Stitch Fix, Stockmann, Stokomani, Stradivarius, Structube
  Studystore, Subito@EUR, Suburbia, Sulpak, Superbalist, Super Zoo, Takashimaya, Takealot, Takko, Tangs@SGD, Tanishq
  Taobao, Target, Tata Cliq, Tchibo, Technodom, Technomarket, Technopolis, Tecnomat, Tedi, Tehnomanija, Teknosa
  Telhanorte, Temple & Webster, Temu, Terminal X, Terranova?, Teta?, Text Book Centre, Tezenis, Thai Watsadu, Thalia?
  The Body Shop, The Brick, The Entertainer, The Farmer's Dog, Thế Giới Di Động, The Good Guys
  The Home Depot = home depot, The Iconic, The Range, The Reject Shop, The Warehouse, The Works, Thomann, ThredUp
  Tiendanimal, Tigotà, Tiki@VND, TikTok Shop, TJ Maxx, TK Maxx, Tokmanni, Tokopedia, Tok&Stok, Tom&Co, Tom Tailor
  Toolstation, Toom, Torfs, Tori.fi, Torpedo7, Totalsports, Tractor Supply, Trade Me, Tradera, Transa@CHF
  Travis Perkins, Trekpleister, Trendyol, Trony, True Value, Truffaut, Truworths, UFF@EUR, Ulta, Unieuro, Uni Hobby
  Uniqlo = ユニクロ = 优衣库, Upim, UPS Store, Urban Ladder, USPS, Value Village, Vanden Borre, vanHaren, Varle
  Vatan Bilgisayar, Veepee, Verkkokauppa, Vertbaudet, Very@GBP, Victoria's Secret, Vijay Sales, Vinted, Vistaprint
  Wakefit, Waldo's@MXN, Wallapop, Waterstones, Wayfair, Webhallen, Wehkamp, Weldom, Welkoop, West Elm, Westside@INR
  Westwing, Whitcoulls, White Stuff, WHSmith, Wibra, Wickes, Wilcon, Wildberries, Wilko, Willhaben, Williams-Sonoma
  Winners, Wish.com, Witt Weiden, Woodie's, Woolworth, World Market, Worten, Xcite, Xenos, Xiaomi, x-kom, XL-Byg, XXL
  XXXLutz, Yenny@ARS, Yoox, Yuppiechef, Yves Rocher, Zalando, Zalora, Zappos, Zara?, Zásilkovna, ZEB@EUR, Zeeman
  Zippy@EUR, Zooplus, ZOZOTOWN, Zudio, Авито, Аврора, Алло, Детский мир, Епіцентр, Золотое яблоко, Ламода = lamoda
  Леруа Мерлен, М.Видео, Нова Пошта = nova poshta, Розетка, Спортмастер, Эльдорадо, Яндекс Маркет, 교보문고
  네이버쇼핑, 다이소, 무신사, 알라딘, 에이블리, 예스24, 오늘의집, 옥션, 올리브영, 유니클로, 이케아, 지그재그, 하이마트
  アカチャンホンポ, エディオン, カインズ, キャンドゥ, ケーズデンキ, コーナン, コメリ, ジーユー, しまむら, ジョーシン
  セリア, ダイソー, ツタヤ, トイザらス, ドンキホーテ, ニトリ, ノジマ, パルコ, ハンズ, ビックカメラ, ブックオフ, マルイ
  メルカリ, ヤフーショッピング, ヤマダデンキ, ヨドバシ, ルミネ, ロフト, ワークマン, 三越, 京东, 伊勢丹, 全國電子
  博客來, 名创优品, 唯品会, 大丸, 天猫, 宜家, 寶雅, 小红书, 得物, 抖音商城, 拼多多, 新光三越, 日本城, 楽天ブックス
  淘宝, 燦坤, 特力屋, 百老滙, 紀伊國屋, 苏宁, 蝦皮, 西松屋, 誠品, 豐澤, 迪卡侬, 闲鱼, 高島屋`
