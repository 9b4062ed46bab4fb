/** Utilities, telecoms, insurers, lenders and tax offices of Asia, the Pacific and Africa. Model-written. */
export const billsElsewhere = `
  2degrees, 3BB, 9mobile, AAMI, Acko, ActewAGL, ACT Fibernet, Adani, Adani Electricity, ADDC, AEDC, Afrihost, AGL
  ahamo, ahm, AIA?, Air Selangor, Airtel = bharti airtel, AIS?, Aldi Mobile, Alinta, Amaysim, Amber Electric
  AMI Insurance, APSPDCL, Astro?, au?, Aurora Energy, Aussie Broadband, Australian Unity, Bajaj Allianz, Bảo Việt
  Belong?, BESCOM, Bezeq, Bharat Gas, BIGLOBE = ビッグローブ, Bingle, Biznet, Bonitas, Boost Prepaid, BPJS, Britam
  BSES, BSNL, Budget Direct, BWSSB, Care Health, Celcom, CelcomDigi, Cell C, Cellcom, CESC, CGU?, Circles.Life
  City of Cape Town, City of Johannesburg = city of joburg, City of Tshwane, City Power, CLP Power, Contact Energy
  Converge ICT, Cool Ideas, CSL Mobile, Daman?, Delhi Jal Board, DESCO, DEWA, DHBVN, Dialog Axiata, Discovery Health
  Discovery Insure, Discovery Life = disc prem, Dodo?, dtac, du?, EKEDC, Ekurhuleni, Electric Kiwi, Empower?
  EnergyAustralia, Ergon, Eskom, eThekwini, Etiqa, Etisalat, Excitel, Felix Mobile, Fidelity ADT, First Media
  Flick Electric, FPT Telecom, Frank Energy, Geneco, Genesis Energy, GIO?, Glo?, Globe?, Globe Telecom, GMHBA
  Grameenphone, Great Eastern Life, Gujarat Gas, Hathway, HBF, HCF, HDFC Ergo, HDFC Life, HKBN, HK Electric, HKT
  Hollard, HP Gas, ICICI Lombard, ICICI Pru Life, Icon Water, IIJ, iiNet, IKEDC, Income Insurance, Indah Water, Indane
  IndiHome, Indosat, Indraprastha Gas, Inwi, IRAS, Jazz?, J:COM, Jio = reliance jio, JioFiber, Jubilee Insurance
  Kahramaa, KDDI, K-Electric, Kenya Power = kplc, Keppel Electric, King Price, Kleenheat, KSEB, KT?, LESCO, LG U+
  LG유플러스, LHDN, Liberty Life, LIC, Life Insurance Corporation, LINEMO, Lumo Energy, Lydec, M1 Limited
  Mahanagar Gas, Manila Water, Maroc Telecom, Maxis?, Max Life, Maynilad, MEA?, Medibank, Medihelp, Meralco, Mercury?
  Meridian Energy, MiWay, Mobifone, Mobily, Momentum?, Momentum Energy, MSEDCL = mahavitaran, MTN, MWEB, MyRepublic
  Nairobi Water, New India Assurance, NHIF, NHK, nib, Niva Bupa, Nova Energy, NRMA, NTT, NTUC Income, NURO, OCN
  Old Mutual, One NZ, Ooredoo, Optus, Origin Energy = origin?, OUTsurance, Partners Life, PCCW, PEA?, PhilHealth, PLDT
  PLN, PLN Prabayar, Policybazaar, povo, Powershop, Pru Life, PSPCL, PTCL, QBE, RAA?, RACQ, RACV, Rain?, Redal
  Red Energy, Safaricom, Sanlam, Santam, Saudi Electricity, SA Water, SBI Life, Senoko, SEWA?, Simba Telecom
  Simply Energy, Singlife, Singtel, Skinny?, SKT?, SK브로드밴드, SK텔레콤, Slingshot?, Smart Communications, Smartfren
  SmarTone, SNGPL, So-net, Southern Cross Health, Spark?, Spectranet, SP Group = sp digital, SP Services, SSGC
  Star Health, StarHub, State Insurance, Sukoon, Suncorp Insurance, Superloop, Sydney Water, Synergy?, Tabreed
  TAL Life, Tangerine Telecom, Tata AIA, Tata AIG, Tata Play, Tata Power, Tawuniya, Telecom Egypt, Telkom, Telkomsel
  Telstra, Tenaga Nasional, TEPCO, TIME dotCom, TNB, TNEB = tangedco, Torrent Power, Tower Insurance, Towngas, TPDDL
  TPG, TrueMove, True Online, Trustpower, TSSPDCL, Tuas Power, U Mobile, Unifi?, Unitywater, UPPCL, UQ mobile
  Urban Utilities, Vero?, Vi?, Viettel, VNPT, Vodacom, Vodafone Idea, Vumatel, Watercare, WBSEDCL, Webafrica
  XL Axiata, Yarra Valley Water, Youi, Zain?, Zong, Zuku, בזק, הוט, הפניקס, הראל, מגדל, סלקום, פלאפון, פרטנר, 교보생명
  메리츠, 삼성화재, 삼천리, 한국전력, 한전, 현대해상, アフラック, エヌエイチケイ, ソフトバンク = softbank
  ドコモ = docomo, ニッセイ, メットライフ, ラインモ, ワイモバイル, 中国人寿, 中国平安, 中国电信, 中国移动, 中国联通
  中華電信, 中部電力, 中電, 九州電力, 南方电网, 台灣大哥大, 台灣電力, 台電, 国家电网 = 国网, 國泰人壽
  大阪ガス = オオサカガス, 日本生命, 明治安田, 東京ガス = トウキョウガス, 東京海上, 東京電力 = トウキョウデンリョク
  東北電力, 東邦ガス, 楽天モバイル = ラクテンモバイル, 水務署, 港燈, 県民共済, 第一生命, 西部ガス, 遠傳, 関西電力`
