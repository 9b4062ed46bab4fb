/** Public transport, rides, fuel, tolls, garages and those who finance cars. Model-written. */
export const transport = `
  99? = 99app = 99 pop, 407 ETR, 12306, AAA?, Abastece Aí, ABC Asema, ACTV, ADAC, Addison Lee, Adelaide Metro, ADNOC
  ADO?, Advance Auto, Afriquia, Agip, Agrola, Aimo Park, ALD Automotive, Aldrees, Allego, Ally Auto, Alsa, AMAG, Amic
  ampm, Ampol, AMT?, Amtrak, Ancap, Andante?, Angkas, ANM?, ANWB, Apcoa, Applegreen, APRR, Aral, Aramco, Arco?
  Argos Tankstation, Arriva, Arval, ASF?, Asfinag, Astron Energy, ATAC, AtB?, AT HOP, ATM Milano, Attiki Odos, ATU?
  Auckland Transport, AUSA, Autoglass, AutoPASS, Autopass Top, Autopista Central, Autostrade per l'Italia = aspit
  Autosweep RFID, AutoSync, AutoZone, Avanti?, Avanti West Coast, Avanza?, Avia, Avin?, Axion, Aytemiz, Ayvens
  Ballenoil, Bangchak, BART?, Bay Wheels, BCAA, BC Ferries, Bee Network = tfgm, Belbim, Benzina?, Bernmobil, bft?
  Bharat Petroleum, Bicing, Bilhete Único, Biomax, Bip?, Bip&Go, BiTaksi, Bixi, BKK Automata, BlaBlaCar
  Black Horse Finance, BLS, Bluebird?, BluSmart, BMRCL, BMTC, Bolt?, Bonarea Gasolinera, Bosch Car Service, BP, BPCL
  Bridgecrest, Brighton & Hove Bus, Brisa?, BroBizz, BSAG, BTS?, Buc-ee's, BudapestGO, Bus Éireann, Buser, Busitalia
  BVB?, BVG, c2c, CAA?, Cabify, Caltex, Caltrain, Cambio?, Canadian Tire Gas, Capital One Auto, CapMetro, Capufe
  Careem, Carglass, CarMax Auto, Carris, Casey's, CDG Zig, Cepsa, Cercanías, Certa?, České dráhy, CFR Călători
  ChargePoint, Chase Auto, Chevron, Chiltern Railways, Chrysler Capital, Circle K, Citgo, Citi Bike, ClickBus
  Clipper?, Close Brothers Motor, Cofiroute, Comboios de Portugal, ComfortDelGro, Communauto, Compass? = compass card
  ConectCar, Connexxion, Conoco, Copec, Costanera Norte, Costco Gas, Cotral, CP?, Credit Acceptance, Crodux
  CrossCountry, CRTM, CTA, CTS?, Cumberland Farms, Darb?, DARS?, DART?, Dart Charge, DATS 24, Dekra, De Lijn, Detran
  Deutsche Bahn = db? = db vertrieb = db fernverkehr = db regio, DIAC, DiDi = 滴滴, Discount Tire, Divvy, DMRC, Dott?
  DPB?, DPMB, DPP, DSB, Dublin Bus, DVB, DVLA, EastLink Toll, East Midlands Railway, EasyPark, Easytrip, Effia, eFlow
  EG Group, EKO?, Electrify America, Elin?, Elron, Emarat, Empark, EMT, EnBW mobility, ENEOS = エネオス, Engen?, Eni
  Enilive, Enimoov, ENOC, Entur, EPPCO, Escota, Esso, Estapar, ETC?, E-Toll, Euro Car Parts, Euromaster, EuroOil
  Euskotren, EVgo, Evo Car Share, Exeter Finance, ExpressToll, ExxonMobil = exxon = mobil?, EZ-Link, E-ZPass, EZ Tag
  F24 Tank, Fastned, FasTrak, FDM?, Ferde, Fertagus, Feu Vert, FGC, Firestone?, Firezone, First Bus, Fjellinjen
  FlixBus = flix, Flying J, Flyt?, Flytoget, Föli, Ford Bank, Ford Credit, FreeNow, Fulli?, G500, Galp, Gautrain
  GetGo, GM Financial, Go-Ahead?, Go-Ahead Ireland, Go Card, Gojek, Go North East, Good To Go, Go'on, GO Transit
  Grab?, Greater Anglia, Great Western Railway, Green Flag, Green P, Greenwheels, Gridserve, GS칼텍스, GTT, Gulf Oil
  Gull?, GVB, GWR, HAC?, Halfords Autocentre, Hallandstrafiken, Hellenic Train, HEM?, Hindustan Petroleum
  Holiday Stations, Honda Financial = american honda = honda pmt, HPCL, HSL, HTM, Husky?, HVV
  Hyundai Motor Finance = hmf = hmfusa, HŽPP, IAVE, ICOCA, IDS JMK, Ilévia, Impark, INA?, Indian Oil = iocl
  Indigo Park, Ingo?, InstaVolt, Intercity?, Ionity, IP?, I-Pass, Ipiranga, IRCTC, Irish Rail = iarnród éireann
  Irving Oil, Iryo, İstanbulkart, Italo? = italotreno, Jakdojade, Jasa Marga, Jet?, Jiffy Lube, JR東日本, JR東海
  JR西日本, JustPark, KAI?, Keolis, Kia Finance = kmf, Koleje Mazowieckie, Koleo, Kolumbus, Kroger Fuel, Kum & Go, KVB
  KVV, Kwik Fit, Kwik Star, Kwik Trip, LA Metro, LAZ Parking, Leap Card = tfi leap, LeasePlan, Leo Express, Les Schwab
  Lex Autolease, Lime? = lime ride, Linkt, Linz Linien, LIRR, Lítačka, LNER, Lothian Buses, Lotos?, Love's Travel
  LPP?, Luas, Lukoil, LVB, Lyft, Mälartåg, Marathon? = marathon petro, MARTA?, Martı?, Matkahuolto, MÁV, Maverik
  Maxol, MBTA, Megabus, Meineke, Mekonomen, Mercedes-Benz Bank, Merseyrail, Metlink, Metra?, Metro Bilbao, Metrobús
  Metro do Porto, Metrolink, Metro-North = mnr, Metropolitano de Lisboa, Metrorex, Metrovalencia, MFC?, MFG, Midas?
  Midttrafik, Migrol, Milano Serravalle, Miles Mobility, moBilet, Mobility?, Mobilize Financial, Moeve, MOL?
  Moneybarn, Mooney Go, Motability, Moto Hospitality, MotoNovo, Movia?, Moya?, MPK, MRT, MTA, MTR, Murphy USA, MVG
  MVV, mycar, Myki, N1?, Namma Yatri, Naolib, NAPA Auto, National Express, Navegante
  Navigo = ile-de-france mobilités = comutitres, Nayara, NCP, Neste, Nextbike, Nexus Metro, NIS Petrol
  Nissan Motor Acceptance = nmac, NJ Transit = njt, NMBS = sncb, Nol?, Norauto, Northern Trains = northern rail, NPD?
  NS? = ns groep = ns reizigers, NTTA, Nysse, NZTA, ÖAMTC, OASA = οασα, ÖBB, Octopus Card, OC Transpo, OKKO = окко
  OK Plus, OKQ8, Ola? = olacabs = ani technologies, Olerex, Olís, OMNY, OMV, Onnibus, Opal? = transportfornsw = tfnsw
  Opet, ORCA?, O'Reilly Auto, Orkan?, Orlen = pkn orlen, Östgötatrafiken, OTR?, Ouigo, OV-chipkaart, OVpay, Oxxo Gas
  Oyster?, Parkbee, ParkMobile, Parkster, PASMO = パスモ, PATH?, PayByPhone, Peach Pass, Pedemontana, Pemex, Pep Boys
  Pertamina, Petrobras, Petro-Canada, Petrol?, Petrolimex, Petrol Ofisi, Petrom, Petron?, Petronas, Petronor
  Petroprix, Petro Seven, Phillips 66, PID Lítačka, Pilot Travel, Pioneer Energy, Pitstop, PKP, Plenergy, Plenoil
  PLUS Malaysia, Pod Point, Polregio, PostAuto, Preem, Presto?, Primax, Primera Plus, Prio = prio energy, PSO?, PTT?
  Puma Energy, Q8, Qbuzz, Q-Park, QuikTrip = qt, RAC, RaceTrac, Rapid KL, Rapido = roppen, RATP, RCI Banque, redBus
  Reddy Express, Rede Expressos, RegioJet, Rejsekort, Renfe, Repco, Repsol, RET?, Rheinbahn, Rīgas satiksme, RingGo
  Riocard, RMV, RNV, Rompetrol, Rontec, Royal Farms, RTA?, RTD, RTM?, Rubis, Ruter, SAAQ, Saba?, Salik, Sanef, SANRAL
  Santander Consumer, Santander Cycles, Sasol, SBB = cff, ScotRail, Seaoil, Secure Parking, Sem Parar, SEPTA
  Service NSW, Setel, SFMTA, Share Now, Sheetz, Shell, Shell Box, Shell Recharge, SimplyGo = bus/mrt, Sinclair?, SJ?
  Skånetrafiken, SkyCash, Skyss, SkyttelPASS, SK에너지, SL?, Slovnaft, SmarTrip, Snapper? = snapper services, SNCF
  Socar, Sound Transit, Southeastern?, Southern Railway, South Western Railway = swr, SPC?, Speedway, Speedy?
  SpotHero, SPTrans, SSB?, St1, Stagecoach, STAR Rennes, Star Tankstelle, Statoil, STB?, STCP, Stellantis Financial
  STIB = mivb, STM, Storebælt, Strætó, SUBE?, Suica = スイカ = モバイルsuica, Sunoco, SunPass, Supercheap Auto
  Swapfiets, Tada?, TAG Pase, Take 5, TaM?, Tamoil, TAN?, Tango?, Tanka?, Tank Ono, TBM?, TCDD, TCL, TCS?, Teboil
  TEC?, Telepase, Telepass, TeleVía, Telpark, TER?, Terpel, Tesla Finance, Tesla Supercharger, Texaco
  TfL = transport for london, TGV Inoui, Thameslink, The AA, Thorntons?, Tier?, Tifon, Tinq, Tisséo, TMB
  TotalEnergies = total?, Touch 'n Go, Toyota Financial = toyota ach = toyota motor credit, Toyota Kreditbank, TPER
  TPG Genève, Traficom, Trainline, Trainpal, Transdev, TransitLink, Transjakarta, Translink, TransMilenio
  TransPennine, Transperth, Transport for Wales = tfw, Transportstyrelsen, Transurban, Trenitalia, Trenord, TriMet
  TTC, Tullave, Turbus, Turmöl, Tussam, TÜV, TxTag, Uber = ubr = uberrides, Uklon, Ukrzaliznytsia, UL?, Ultramar, Ulys
  UnipolMove, United Petroleum, Uno-X, Üstra, VAG?, Valero, Valvoline, Västtrafik, VBB, VBZ, Vélib, Veloe, Ventra, VGN
  Viada, VIA Rail, Via Verde, VicRoads, Vinci Autoroutes, Virši, Voi, Volánbusz
  Volkswagen Financial = vw leasing = volkswagen leasing, VR?, VRR, VRS?, VTNZ, VVS, VW Credit
  VWFS = vw financial = volkswagen bank, Vy, Waitomo, Wawa, Welcome Break, WesBank, Westbahn, Westfalen Tankstelle
  Westlake Financial, West Midlands Trains, Wiener Linien, Wilson Parking, WMATA, WOG, Woqod, Xanh SM
  Yandex Go = яндекс такси = yandex taxi, Yellowbrick, YPF, YX?, Z Energy, ZET?, Zipcar, ZSSK, ZTM, Zul?, Zuto, ZVV
  Газпромнефть, Лукойл, РЖД, Укрзалізниця, סונול, פז, פנגו, רב קו, 쏘카, 에쓰오일, 오일뱅크, 카카오T = 카카오모빌리티
  코레일, 티머니, アポロステーション, コスモ石油, タイムズ, 中国石化, 中国石油, 京王, 八達通, 出光, 台鐵, 哈啰, 小田急
  悠遊卡, 東京メトロ, 東急電鉄, 美团单车, 近鉄, 阪急電鉄, 高德打车`
