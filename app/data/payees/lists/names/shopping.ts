/** Shops, in the street and online. Model-written. */
export const shopping = `
  11번가, About You, Academy Sports, Ace Hardware, Ackermans, Acqua & Sapone, Action?, Adidas, Adlibris, Åhléns, Ajio
  AliExpress, Allegro, Altex, Alza, Amazon = amzn = amznmktplace = amazonmktplc = amz = アマゾン, Americanas, AO?
  Apple Store = apple?, Argos, Arnotts, ASOS, Back Market, Barnes & Noble, Bath & Body Works, Bauhaus, Belk, Bershka
  Best Buy, Big W, Biltema, Bipa, Blibli, Blokker, B&M, bol.com = bol?, Bonprix, Boohoo, Boozt, Boulanger?, Boyner
  B&Q, Brack, Breuninger, Brico?, Brico Dépôt, Bricoman, Bricomarché, Bricomart, Briscoes, Brown Thomas
  Builders Warehouse, Bukalapak, Bunnings, Burlington?, But?, Byggmax, C&A, Calzedonia, Canadian Tire = cdn tire
  Carter's?, Casas Bahia, Castorama, Cdiscount, CDON, Centauro, Centrepoint, Challenger?, Chewy, Clas Ohlson, Cobasi
  Conforama, Coolblue, Coppel, Cotton On, Coupang = 쿠팡, Courts?, Croma = infiniti retail, Cultura?, Currys
  Cyberport, Daiso, Daraz, Darty, Datart, David Jones, De Bijenkorf, Decathlon, Dedeman, DeFacto, Deichmann, Depop
  Dick's Sporting, Digitec, Dillard's, dm = dm drogerie, Dollarama, Dollar General, Dollarstore, Dollar Tree, Douglas?
  Dreamland, Dunelm, Easons, Easy?, eBay, El Corte Inglés = corte ingles, Elektra?, Elgiganten, Elkjøp, eMAG, Empik
  Epicentr, Ernsting's, Etsy, Euronics, Europris, Falabella, Family Dollar, Farmers?, Feltrinelli
  FirstCry = brainbees, Five Below, Flipkart, Fnac, Foschini, Frávega, Fressnapf, Gain City, Galaxus, Galeria
  Galeries Lafayette, Game?, GameStop, Gamma?, Gap?, Giant Tiger, Gifi, Gigantti, Gratis?, G마켓, Hagebau, Halfords
  Harald Nyborg, Harbor Freight, Harvey Norman, Havan, Hebe?, HEMA, Hepsiburada, HKTVmall
  H&M = hennes & mauritz = hm?, Hobbycraft, Hobby Lobby, Höffner, Home Bargains, Homebase, Homecenter, HomeGoods
  Home Hardware, HomePro, HomeSense, Hornbach, Hubo, Hugendubel, IKEA, Imerco, Indigo Books, Interdiscount, Intersport
  Intratuin, Jardiland, Jarir, JB Hi-Fi, JCPenney, JD Sports, Jelmoli, Jem & Fix, John Lewis, Jula, Jumia, Jysk, Kabum
  Kalunga, KappAhl, Karwei, Kiabi, Kik?, Kjell, Kmart, Koçtaş, Kogan, Kohl's, Komplett, Konga, Kotsovolos, K-Rauta
  Krëfel, Kruidvat, Kwantum, La Redoute, Lazada, LC Waikiki, Leboncoin, Lego, Leroy Merlin, Libro?, Lindex, Liverpool?
  Lowe's, Lululemon, Lush, Macy's, Magasin du Nord, Magazine Luiza = magalu, Maisons du Monde, Mall.cz, Mango?
  ManoMano, Manor?, Mark's?, Marks & Spencer = m&s = marks spencer, Marshalls, Massimo Dutti, Matalan, Matas, Mecca?
  Media Expert, MediaMarkt, MediaWorld, Meesho = fashnear, Menards, Mercado Libre, Mercado Livre, Michaels?
  Mighty Ape, Mitre 10, momo購物, Moonpig, Motonet, Mr DIY, Mr Price, Muji = 無印良品, Müller?, Myer?, Myntra, Namshi
  NetOnNet, Netshoes, Newegg, New Look, Next?, Nike, Noel Leeming, Noon?, Nordstrom, Normal?, Notino
  Nykaa = fsn ecommerce, OBI, O Boticário, Obramat, Ochsner Sport, Oechsle, Officeworks, Old Navy, Otto?, OVS, Ozon
  Palacio de Hierro, Pantaloons, PcComponentes, PChome, Peek & Cloppenburg, Penneys, PEP?, Pepco, Petbarn, Petco
  Pets at Home, PetSmart, Petz, Pevex, Pigu, Plaisio, Poco?, Popular Book, Poundland, Power?, Praktiker, Praxis?
  Primark, Printemps, Promart, Pull & Bear, Puuilo, Rádio Popular, Rakuten = 楽天市場, Rebel Sport, REI
  Reliance Digital, Renner?, Reserved?, Riachuelo, Rinascente, Ripley?, River Island, Roller?, Rona?, Ross?, Rossmann
  Rozetka, RTV Euro AGD, Rusta, Sanborns, Saturn, Scheels, Screwfix, Sears, Senukai, Sephora, Sharaf DG, Shein, Shopee
  Shoppers Stop, Silvan?, Simons?, Sinsay, Skroutz, SM Store, Smyk, Smyths, Sodimac, Sport Chek, Sportisimo
  Sports Direct, Sport Zone, Spotlight?, Sprinter?, Stadium?, Staples, Stockmann, Stradivarius, Suburbia, Takealot
  Takko, Tanishq, Taobao, Target, Tata Cliq, Tchibo, Technopolis, Tedi, Teknosa, Temu, Teta?, Thalia?
  Thế Giới Di Động, The Good Guys, The Home Depot = home depot, The Iconic, The Range, The Warehouse, Tigotà, Tiki?
  TikTok Shop, TJ Maxx, TK Maxx, Tokmanni, Tokopedia, Toolstation, Toom, Tractor Supply, Trade Me, Trendyol, Truffaut
  Truworths, Ulta, Unieuro, Uniqlo = ユニクロ = 优衣库, Vanden Borre, Veepee, Verkkokauppa, Vertbaudet, Very?, Vinted
  Wallapop, Waterstones, Wayfair, Wehkamp, Wells?, Westside?, WHSmith, Wibra, Wickes, Wildberries, Wilko, Winners
  Woodie's, Woolworth, Worten, Xenos, x-kom, XXL, XXXLutz, Zalando, Zappos, Zara?, Zeeman, Zooplus, ZOZOTOWN, Zudio
  Епіцентр, 다이소, 무신사, 올리브영, カインズ, コーナン, ジーユー, しまむら, セリア, ダイソー, ドンキホーテ, ニトリ
  パルコ, ビックカメラ, メルカリ, ヤマダデンキ, ヨドバシ, ルミネ, ロフト, 京东, 伊勢丹, 唯品会, 天猫, 拼多多, 淘宝
  蝦皮, 西松屋, 高島屋`
