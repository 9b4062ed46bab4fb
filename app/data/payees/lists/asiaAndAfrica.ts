import type { ByCategory } from '../bankRow'

/** Further national providers and chains of Asia, the Pacific and Africa. Model-written. */
export const asiaAndAfrica: ByCategory = {
  Bills: `
    Sydney Water, Yarra Valley Water, Urban Utilities, Unitywater, SA Water, Icon Water, Simply Energy
    Momentum Energy, Lumo Energy, Amber Electric, Aurora Energy, Kleenheat, Tangerine Telecom, Felix Mobile
    Aldi Mobile, Australian Unity, GMHBA, TAL Life, RAA?, CGU?, Nova Energy, Frank Energy, Flick Electric, Trustpower
    Tower Insurance, State Insurance, Partners Life, Vero?, 東京電力 = トウキョウデンリョク, 中部電力, 九州電力, 東北電力, 西部ガス, au?, ラインモ
    LINEMO, povo, BIGLOBE = ビッグローブ, OCN, So-net, NURO, ニッセイ, 日本生命, 第一生命, 明治安田, アフラック, メットライフ, 県民共済, エヌエイチケイ, KT?, SKT?
    LG U+, SK브로드밴드, 한전, 삼천리, 삼성화재, 현대해상, 교보생명, 메리츠, 南方电网, 中国平安, 中華電信, 台灣大哥大, 遠傳, 台電, 台灣電力, 國泰人壽, 中電, 港燈, 水務署, PCCW
    SmarTone, HKBN, CSL Mobile, SP Group = sp digital, Geneco, Keppel Electric, Tuas Power, Circles.Life
    Simba Telecom, MyRepublic, NTUC Income, Income Insurance, Singlife, IRAS, TNB, Air Selangor, Indah Water, Celcom
    U Mobile, TIME dotCom, Astro?, Etiqa, LHDN, PLN, Indosat, XL Axiata, Smartfren, Biznet, First Media, BPJS
    Manila Water, Converge ICT, Smart Communications, Globe?, PhilHealth, Pru Life, AIS?, TrueMove, True Online, dtac
    3BB, MEA?, PEA?, Viettel, VNPT, Mobifone, FPT Telecom, Bảo Việt, Vodafone Idea, JioFiber, Excitel
    Adani Electricity, TPDDL, PSPCL, WBSEDCL, APSPDCL, DHBVN, Gujarat Gas, Delhi Jal Board, Life Insurance Corporation
    ICICI Pru Life, Care Health, New India Assurance, Policybazaar, K-Electric, LESCO, SNGPL, SSGC, PTCL, Jazz?, Zong
    Grameenphone, DESCO, Dialog Axiata, du?, ADDC, SEWA?, Empower?, Tabreed, Daman?, Sukoon, Mobily, Zain?
    Saudi Electricity, Tawuniya, Ooredoo, Kahramaa, בזק, סלקום, פרטנר, פלאפון, הוט, הראל, מגדל, הפניקס, Bezeq, Cellcom
    Telecom Egypt, Maroc Telecom, Inwi, Lydec, Redal, City Power, City of Cape Town
    City of Johannesburg = city of joburg, City of Tshwane, eThekwini, Ekurhuleni, Cell C, Rain?, Vumatel, Webafrica
    MWEB, Cool Ideas, Discovery Life = disc prem, Discovery Insure, Momentum?, Bonitas, Medihelp, Hollard, MiWay
    King Price, Liberty Life, Fidelity ADT, Kenya Power = kplc, Zuku, Nairobi Water, NHIF, Jubilee Insurance, Britam
    IKEDC, EKEDC, AEDC, Glo?, 9mobile, Spectranet`,

  Housing: `
    McGrath?, Belle Property, Raine & Horne, Nelson Alexander, Little Real Estate, PropertyMe, Kolmeo, Athena Home
    Quinovic, Crockers, Property Brokers, Bayleys, Kāinga Ora, ダイトウケンタク, 積水ハウス = セキスイハウス, ダイワリビング, ミニミニ, エイブル, アパマン
    全保連 = ゼンホレン, 日本セーフティー, 住宅金融支援機構, 한국토지주택공사, 贝壳, 万科物业, HDB, Pag-IBIG Housing, DMCI Homes, Ayala Land, Mamikos
    Travelio, LIC Housing, PNB Housing, Bajaj Housing, NestAway, ApnaComplex, Emaar, Wasl, Aldar, Asteco, Nakheel
    Ejar, SA Home Loans, Pam Golding, Rawson, Seeff, Trafalgar Property, PayProp`,

  Groceries: `
    New World, Foodstuffs, Moore Wilson, Farro?, Spudshed, Ritchies, 業務スーパー, マックスバリュ, ダイエー, いなげや, コープ, ベルク, ロピア, 万代
    平和堂, ミニストップ, コストコ, オイシックス, Aeon, Lawson?, FamilyMart, Seiyu, 롯데마트, 하나로마트, 코스트코, 마켓컬리 = 컬리, 세븐일레븐, CU?, Emart
    Homeplus, 物美, 联华, 全聯, 家樂福, 好市多, 統一超商, 美廉社, 百佳, 惠康, PX Mart, NTUC, RedMart, Don Don Donki, Prime Supermarket
    Lotus's, Jaya Grocer, Village Grocer, Mydin, 99 Speedmart, Econsave, NSK Trade, Superindo, Hypermart, Alfamidi
    Ranch Market, Sayurbox, SM Supermarket, Savemore, Robinsons Supermarket, Landers, S&R, Big C, Tops?, Villa Market
    CP Freshmart, WinMart, Co.opmart, Bách Hóa Xanh, Nature's Basket, Nilgiris, Vishal Mega Mart, BB Now, Imtiaz
    Keells, Cargills, Shwapno, Lulu Hypermarket = lulu?, Spinneys, Choithrams, Union Coop, Viva Supermarket, Kibsons
    Panda Retail, Othaim, Tamimi, Danube?, Al Meera, שופרסל = shufersal, רמי לוי = rami levy, ויקטורי, יוחננוף
    אושר עד, טיב טעם, Marjane, Seoudi, Checkers? = checkers sixty60, Food Lover's, Boxer Superstores, Naivas
    Quickmart, Chandarana, Justrite, 씨유, 지에스25`,

  Transport: `
    Transurban, EastLink Toll, E-Toll, Service NSW, Go Card, Wilson Parking, Secure Parking, Supercheap Auto, Repco
    mycar, OTR?, NZTA, VTNZ, NPD?, Auckland Transport, コスモ石油, アポロステーション, ETC?, タイムズ, 東急電鉄, 小田急, 京王, 阪急電鉄, 近鉄
    카카오T = 카카오모빌리티, SK에너지, GS칼텍스, 에쓰오일, 오일뱅크, 쏘카, 高德打车, 悠遊卡, 台鐵, 八達通, MTR, Octopus Card, TransitLink, CDG Zig, Tada?
    SPC?, Rapid KL, PLUS Malaysia, Setel, Bluebird?, Transjakarta, KAI?, Jasa Marga, Autosweep RFID, Easytrip, Angkas
    Seaoil, PTT?, Bangchak, BTS?, MRT, Petrolimex, Xanh SM, Namma Yatri, BluSmart, Bharat Petroleum
    Hindustan Petroleum, Nayara, PSO?, RTA?, Nol?, Emarat, EPPCO, Darb?, Aldrees, Woqod, פז, סונול, פנגו, רב קו
    Afriquia, SANRAL, WesBank, MFC?, Astron Energy, Rubis`,

  Shopping: `
    The Good Guys, David Jones, Rebel Sport, Cotton On, Spotlight?, Petbarn, Mecca?, The Warehouse, Mitre 10, Briscoes
    Noel Leeming, Farmers?, Mighty Ape, Trade Me, ドンキホーテ, しまむら, カインズ, コーナン, セリア, ロフト, 西松屋, ジーユー, 高島屋, 伊勢丹, Daiso, 다이소
    ルミネ, パルコ
    올리브영, 무신사, 11번가, G마켓, 蝦皮, momo購物, PChome, HKTVmall, Taobao, Courts?, Mr DIY, Tokopedia, Blibli, Bukalapak
    SM Store, HomePro, Tiki?, Thế Giới Di Động, Tata Cliq, Westside?, Pantaloons, Shoppers Stop, Zudio, Daraz, Noon?
    Namshi, Sharaf DG, Centrepoint, Jarir, Mr Price, Ackermans, PEP?, Game?, Builders Warehouse, Truworths, Foschini
    Jumia, Konga, Challenger?, Gain City, Popular Book, Tanishq`,

  Health: `
    Priceline Pharmacy, TerryWhite, Amcal, Life Pharmacy, スギ薬局, ツルハ, サンドラッグ, ココカラファイン, 屈臣氏, 康是美, 萬寧, Watsons
    Guardian?, Mannings, Raffles Medical, SingHealth, Polyclinic, KPJ, Kimia Farma, Halodoc, Siloam, Mercury Drug
    Bumrungrad, Pharmacity, Long Châu, Apollo Pharmacy, Apollo Hospitals, Fortis?, Manipal Hospital, Lal PathLabs
    Lenskart, Aster?, Mediclinic, Nahdi, סופר פארם, מכבי, כללית, Clicks, Dis-Chem, Netcare, Lancet Lab
    Goodlife Pharmacy`,

  Travel: `
    Rex Airlines, Stayz, Wotif, Luxury Escapes, BIG4, Bookabach, Interislander, 楽天トラベル, 日本航空, 東横イン, ANA?, 대한항공, 아시아나
    야놀자, 여기어때, Korean Air, EVA Air, Singapore Airlines, Scoot?, Klook, Traveloka, Tiket.com, Garuda?, Lion Air
    Citilink, Cebu Pacific, Vietjet, Akasa Air, Yatra?, EaseMyTrip, ixigo, flydubai, Air Arabia, Saudia, flynas
    Almosafer, El Al, FlySafair, Airlink, LekkeSlaap`,

  Subscriptions: `
    Optus Sport, Sky Sport Now, Goodlife Health, Snap Fitness, CityFitness, スポティファイ, dアニメ, ABEMA, エニタイム, 넷플릭스, 유튜브, 티빙
    웨이브, 멜론, 쿠팡와우, KKBOX, iQIYI, Viu?, Vidio, JioSaavn, Shahid?, OSN, Anghami, DStv = multichoice, Showmax, GOtv`,

  Education: `
    BestStart, Kidsfirst, Only About Children, Affinity Education, TheirCare, OSHClub, クモン, 学研, 進研ゼミ, 日本学生支援機構, 웅진씽크빅
    눈높이, My First Skool, PCF Sparkletots, MindChamps, Ruangguru, GEMS Education, Taaleem, Curro?, ADvTECH`,

  'Eating out': `
    Hungry Jack's, Guzman y Gomez, Red Rooster, すき家, 吉野家, 松屋, サイゼリヤ, ガスト, スシロー, モスバーガー, 요기요, 쿠팡이츠, 우아한형제들, 맥도날드, 麥當勞
    海底捞, GoFood, ShopeeFood, LINE MAN, Jollibee, Chowking, Mang Inasal, HungerStation, Jahez, Al Baik, Mr D Food
    Steers, Spur?, Wimpy, Debonairs
    Koufu, Food Republic, Food Junction, Crystal Jade, Haidilao, Stuff'd, Jubilant Foodworks, Devyani International
    Sapphire Foods, Rebel Foods, Zambrero`,

  Coffee: `
    Gloria Jean's, The Coffee Club, 스타벅스, 이디야, 투썸플레이스, 빽다방, 路易莎, Ya Kun, Toast Box, ZUS Coffee, Tealive, Janji Jiwa
    Café Amazon, Phúc Long, Vida e Caffè, Java House`,

  Leisure: `
    Golden Village, ActiveSG, Sistic`,
}
