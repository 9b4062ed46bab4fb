/** Utilities, telecoms, insurers, lenders and tax offices of Asia, the Pacific and Africa. Model-written. */
export const billsElsewhere = `
  1Life, 1st for Women, 2degrees, 3BB, 3HK@HKD, 9mobile, AADC, AAMI, Absher, Accuro, Acenda, Acko, ActewAGL
  ACT Fibernet, Adani, Adani Electricity, ADDC, Aditya Birla Health, ADNIC, AEDC, Aetra, Afrihost, AGL, ahamo, ahm
  AIA?, AIICO, Air Selangor = pengurusan air, Airtel = bharti airtel, AirtelTigo, AIS@THB, Aldi Mobile, Alinta
  Amaysim, Amber Electric, Amendis, AMI Insurance, APCPDCL, APDCL, APEPDCL, Apia@AUD, APSPDCL, Asianet, Assupol
  Asteron, Astro@MYR, Atria Convergence, au@JPY, Aurora Energy, Aussie Broadband, Australian Unity, Auto & General
  AVBOB, AVVNL, Axis Max Life, Axxess, Bajaj Allianz, Bajaj Life, Banglalink, Bảo Việt, Batelco, BBMP, Beagle Watch
  Belong@AUD, BESCOM, BEST Undertaking, Bezeq, Bharat Gas, BIGLOBE = ビッグローブ, Bigpipe, Bingle, Biznet
  Boost Prepaid, Bowtie, Bow Wow Meow, BPJS, BrightRock, Britam, BRPL, BSES, BSNL, Budget Direct, Buffalo City
  BuyPower, BWSSB, BYPL, by.U@IDR, Canara HSBC Life, Care Health, Cartrack, CBHS, CBN@IDR, CEB@LKR, Celcom, CelcomDigi
  Cell C, Cellcom, CESC, Ceylinco, CGU@AUD, CHESCOM, China Mobile, Chola MS, CIE@XOF, Cignal, Circles.Life, Citiq
  City of Cape Town, City of Johannesburg = city of joburg, City of Tshwane, City Power, Clientèle@ZAR, CLP Power
  CMHK, CMWSSB, Coliban, Contact Energy, Converge ICT, Cool Ideas, CPF Medisave, CSL Mobile, CSPDCL, d2h@INR
  Dai-ichi Life, Daman@AED, Davao Light, Dawasa, DBKL, DB손해보험, Delhi Jal Board, Den Networks, DESCO, DEWA, DGVCL
  DHBVN, Dialog Axiata, DirectAxis, Discovery Insure, Discovery Life, Discovery Vitality, Dish TV, DITO@PHP, Djezzy
  Dodo@AUD, Dotsure, DPDC, dtac, du@AED, ECG@GHS, Econet, EEDC, EFU@PKR, EKEDC, Ekurhuleni, Electric Kiwi, Elgas
  Emicool, Emirates Gas, Empower@AED, ENEOSでんき, EnergyAustralia, EnviroWaste, eo光, Ergon, Eskom, eThekwini, Etiqa
  Etisalat = e&@AED = e and digital, Everyday Mobile, Excitel, Exetel, Faiba, Felix Mobile, FESCO, FEWA, Fidelity ADT
  Fidelity Life, First Media, Flick Electric, FMG@NZD, FPT Telecom, Frank Energy, Frank Health, GAIL Gas, Gas Malaysia
  Geneco, Genesis Energy, GEPCO, GESCOM, GHMC, giga@SGD, GIG Gulf, GIO@AUD, Globe@PHP, Globe Telecom, GloBird, Globug
  Glo@NGN, GMHBA, Go Digit, Grameenphone, Great Eastern, Great Eastern Life, GTPL, Gujarat Gas, Harmoney, Hathway, HBF
  HCF, HDB Financial, HDFC Ergo, HDFC Life, Herotel, HESCOM, HIF@AUD, HKBN, HK Electric, HKT, HMWSSB, Hollard
  Horizon Power, Hotlink, HP Gas, HSBC Life, IAM@MAD, IBEDC, ICEA Lion, ICICI Lombard, ICICI Prudential Life
  ICICI Pru Life, Iconnet, Icon Water, IESCO, IFFCO Tokio, IGL@INR, IIJ, iiNet, IKEDC, Income Insurance, Indah Water
  Indane, IndiHome, Indosat, Indraprastha Gas, Initio@NZD, Insular Life, Internode, Inwi, ipNX, iPrimus, IRAS
  Jazz@PKR, JBVNL, J:COM, JEPCO, Jio = reliance jio, JioFiber, Jiwasraya, JTL@KES, Jubilee Insurance, Jubilee Life
  JVVNL, Kahramaa, Kartu Halo, KB손해보험, KDDI, KEDCO, K-Electric, Kenya Power = kplc, Keppel Electric, King Price
  Kleenheat, Kogan Mobile, Kotak Life, KreditBee, Krungthai-AXA, KSEB, KSEBL, KT@KRW, KT통신, Kurnia@MYR, KWSB
  Latrobe Health, Launtel, LAWMA, Leadway, LECO@LKR, LESCO, LG U+, LG유플러스, LHDN, Liberty Life
  LIC@INR = lic of india = licindia, Life Insurance Corporation, LINEMO, Link3, LIRS, Lonpac, Looopでんき, Lootah
  Luku@TZS, Lumo Energy, Lydec, M1 Limited, Mahanagar Gas, Mangaung, Manila Water, ManipalCigna, Marafiq
  Maroc Telecom, Maxis@MYR, Max Life, Maynilad, MBPJ, MBSA, MBSJ, MCD@INR, MCGM = bmc@INR, MCWD, MEA@THB, Medgulf
  Medibank, MEPCO, Meralco, Mercury NZ, Mercury@NZD, Meridian Energy, MESCOM, MetroFibre, Metropolitan Life, MGL@INR
  MGVCL, MiWay, Miyahuna, MNGL, Mobifone, Mobilis, Mobily, Momentum Energy, Momentum@ZAR, MoneyMe, Moneyview
  Moose Mobile, MPMKVVCL, MPPKVVCL, MSEDCL = mahavitaran, M-Shwari Loan, MSIG, Msunduzi, MTN, MTNL, Muang Thai Life
  MVVNL, MWA@THB, MWEB, MyRepublic, Nairobi Water, Nama@OMR, Nayatel, NBPDCL, Ncell, NEA@NPR, Nectr
  Nelson Mandela Bay, NESCO, Netstar, Netvigator, New India Assurance, NHIF, NHK, nib, Niva Bupa, NobleOak
  Nova Energy, NPCL, NRMA, NTT, NTTファイナンス, NTUC Income, NURO, NWSC, NWSDB, NZI@NZD, OCN, Ogero, Old Mutual
  Omantel, ONEE, One NZ, Oneplan, Ooredoo, Openserve, Optus, Orange Egypt, Orcon, Origin Energy = origin@AUD
  OUTsurance, Oxygen.id, PacificLight, Palyja, PAM Jaya, Partners Life, PBAPP, PCCW, PEA@THB, Pelephone, Peoplecare
  PESCO@PKR, Petrotrade, PetSure, PGN@IDR, PGVCL, PHED, PhilHealth, PLDT, PLN Pascabayar
  PLN Prabayar = pln@IDR = pln prepaid = pln postpaid, PMC Property, PNB MetLife, Poa Internet, Policybazaar, povo
  Powershop, Prepaid24, Primewater, Pru Life, PSPCL, PTCL, PVVNL, PWA@THB, QBE, QIC@QAR, RAA@AUD, RACQ, RACT, RACV
  Radeema, Rain@ZAR, Ranhill SAJ, Rating & Valuation, Redal, Red Energy, Reliance General, Revenue NSW, Robi@BDT
  Rockgas, Royal Sundaram, RSAWEB, Sabarmati Gas, SABC, Safaricom, Saham@MAD, Salama@AED, Salam Mobile, Sanlam, Santam
  Saudi Electricity, Saudi Telecom = stc pay bill, Sawaco, SA Water, SBI General, SBI Life, SBPDCL, SCTV
  Sembcorp Power, Senelec, Senoko, Sequis, SESB, SEWA@AED, SGIC, SGIO, SHA@KES, Shannons@AUD, SHIF, Simba Telecom
  Simply Energy, Singapore Power, Singlife, Singtel, Skinny@NZD, SKT@KRW, SK매직, SK브로드밴드, SK텔레콤
  Slingshot@NZD, SLT Mobitel, Smart Communications, Smartfren, SmarTone, SMFG India, SNGPL, Sodeci, Sonatel, SONEDE
  Sonelgaz, So-net, Southern Cross Health, Southern Phone, Spark NZ, Spark@NZD, Spectranet, SP Group = sp digital
  SP Services, SSGC, Star Health, StarHub, State Insurance, State Life, State Revenue Office, STEG@TND, StormFiber
  Sui Northern, Sui Southern, Sukoon, Sumo Power, Suncorp Insurance, Sun Direct, Superloop, Supersonic@ZAR, Syabas
  Sydney Water, Synergy@AUD, Tabreed, TAL Life, Tanesco, Tangerine Telecom, TAQA@AED, Tasheel@AED, TasWater, Tata AIA
  Tata AIG, Tata Play, Tata Power, Tata Sky, Tawuniya, Telecel, Telecom Egypt, Telkom, Telkomsel, Telstra
  Tenaga Nasional, TEPCO, TGSPDCL, Thai Life, Tikona, TIME dotCom, Titas Gas, TNB, TNEB = tangedco, TNPDCL
  Torrent Power, Tower Insurance, Towngas, TPCODL, TPDDL, TPG, Tracker Connect, True Corp, TrueMove, True Online
  Trustpower, TSSPDCL, Tuas Power, Tune Talk, Ufone, UGVCL, UHBVN, Umeme, Umniah, U Mobile, Unifi@MYR, Unitywater
  UPCL, UPPCL, UQ mobile, Urban Utilities, Vero@NZD, Viettel, ViewQwest, Vi@INR, Vinaphone, Vi Prepaid, Viriyah
  Visayan Electric = veco, VNPT, Vodacom, Vodafone Idea, Voyager Internet, VTVcab, Vumatel, Wafasalaf, Walaa, WASA
  Watercare, WBSEDCL, Webafrica, Westfund, WhizComms, Wisr, Wonga, WorldLink, XL Axiata, Yarra Valley Water, Yes 5G
  Youi, Zain?, ZESA, Zesco, Zong, Zuku, Zurich Australia, איילון, אמישראגז, בזק, גולן טלקום, הגיחון, הוט, הפניקס, הראל
  יס, מגדל, מנורה, מקורות, סופרגז, סלקום, פזגז, פלאפון, פרטנר, 교보생명, 라이나, 메리츠, 삼성생명, 삼성화재, 삼천리
  서울도시가스, 스카이라이프, 에스케이텔레콤, 엘지유플러스, 예스코, 위택스, 지역난방, 케이티, 코원에너지, 코웨이
  쿠쿠렌탈, 한국전력, 한전, 한화생명, 헬로비전, 현대해상, 흥국, あいおい, アイフル, アコム, アフラック, エヌエイチケイ
  エヌティティ, オリックス生命, カンサイデンリョク, かんぽ = カンポ, ケイディディアイ, こくみん共済, サイブガス
  ジェイコム, スカパー, ソニー損保, ソニー生命, ソフトバンク = softbank, トウキョウカイジョウ, トウホウガス
  ドコモ = docomo, ニチガス, ニッセイ, ニフティ, ニホンセイメイ, ぷらら, プルデンシャル, メットライフ, ユーキュー
  ライフネット, ラインモ, ワイモバイル, 三井住友海上, 中国人寿, 中国平安, 中国广电, 中国电信, 中国移动, 中国联通
  中国電力, 中華煤氣, 中華電信, 中華電力, 中部電力, 中電, 九州電力, 京葉ガス, 众安, 住友生命 = スミトモセイメイ, 保誠
  凱擘, 北海道電力, 北陸電力, 华润燃气, 南山人壽, 南方电网, 友邦, 台水, 台灣之星, 台灣大哥大, 台灣自來水, 台灣電力
  台電, 四国電力, 国家电网 = 国网, 國泰人壽, 大台北瓦斯, 大阪ガス = オオサカガス, 太平洋保险, 宏利, 富邦人壽
  損保ジャパン, 新光人壽, 新华保险, 新奥燃气, 日本生命, 明治安田, 東京ガス = トウキョウガス, 東京海上
  東京電力 = トウキョウデンリョク, 東京電力エナジーパートナー = トウデン, 東北電力, 東邦ガス
  楽天モバイル = ラクテンモバイル, 欣欣天然氣, 水務署, 泰康, 港燈, 県民共済, 第一生命, 網上行, 西部ガス, 遠傳
  関西電力, 香港寬頻`
