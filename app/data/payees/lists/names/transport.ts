/** Public transport, rides, fuel, tolls, garages and those who finance cars. Model-written. */
export const transport = `
  13cabs, 99@BRL = 99app = 99 pop, 99 Tecnologia, 407 ETR, 12306, AAA@USD, AA Auto, AA Membership, Abastece Aí
  ABC Asema, Abdul Latif Jameel, AbhiBus, Absa Vehicle, Acciona Mobility, ACE Auto Club, ACI@EUR, ACTV
  Acura Financial, ADAC, Addison Lee, Adelaide Metro, Adira@IDR, Admyt, ADNOC, ADO@MXN, Adria Oil, Advance Auto
  Advance Pitstop, Advantage Finance, Aegean Oil, Afriquia, Agip, Agrola, Aimo Park, Aircoach, akf bank, AKT@NOK
  ALD Automotive, Aldrees, AL Finans, Allane, Allego, Allguth, Allsup's, Ally Auto
  Ally Financial Auto = ally payment = ally retail, Al Maha, Alpet, Alphabet Lease, Alsa, Alves Bandeira, AMAG, Amic
  Amicar, Amoco, Amparking, ampm, Ampol, AMTAB, AMT@EUR, Amtrak, Ancap, Andante@EUR, Angkas, Angle Auto, Ankarakart
  ANM@EUR, ANTAI, ANWB, Anwim, Apcoa, Api Ip, Applegreen, Applus, APRR, APSRTC, Aral, Aramco, ARBÖ, Arc Edmonton
  Arco@USD, Ardova, Argos Tankstation, Arlanda Express, Arnold Clark, Arriva, ARTM, Arval, Ascendi, Ascona@GBP, ASEAG
  ASF@EUR, Asfinag, Astra Credit = acc finance, Astra Honda, Astrol, Astron Energy, Astuce@EUR, ATAC, AtB@NOK
  Athlon@EUR, AT HOP, Atlantsolía, ATM Azienda Trasporti, ATMB, ATM Milano, ATS Euromaster, Attiki Odos, Attock
  ATU@EUR, ATV Verona, AUBASA, Auckland Transport, Audi Finance = audi financial = audi bank = audi leasing, Aurgi
  AUSA, Auto5, Auto2000, Autoahorro Volkswagen, AutoBAn, Autobarn, Autodoc, Autoglass, Automat1, AutoPASS
  Autopass Top, Autopay Mobility, Autopista Central, Autopistas Abertis = abertis, Autostrade per l'Italia = aspit
  Autosur, Autosweep RFID, AutoSync, Autotrolej, Autovision, AutoZone, Avanti@EUR, Avanti West Coast, Avanza@EUR
  AvD@EUR, Avia, Avin@EUR, AVV@EUR, Axion, Aymoré, Aytemiz, Ayvens, Bakwena, Ballenoil, Banco GM, Banco Hyundai
  Banco RCI, Banco Toyota, Banco Volkswagen, Bangchak, Barik, BART@USD, Bay Wheels, BCAA, BCA Finance, BC Ferries
  BDK@EUR, Beaurepaires, Bee Card, Bee Network = tfgm, Beep Card = beep load, Belbim, Benzina@CZK, Berkman, Bernmobil
  Bertel O. Steen, Besikta, Best Stasjon, Beyfin, bft@EUR, Bharat Petroleum, BHBus, BHPetrol, BiciMAD, Bicing, Big O
  BikeMi, Bilbobus, Bilhete Único, Bilia, Bina Istra, Biomax, Bip@CLP = recarga bip, Bip&Drive, Bip&Go, Bird App
  BiTaksi, Bixi, BKK Automata, BKK@HUF, BKV@HUF, BlaBlaCar, Blackcircles, Black Horse Finance, Blackpool Transport
  Blink Charging, BLS, Blue-bike, Bluebikes, Bluebird@IDR, Blue Motor, BlueSG, BluSmart, BMRCL, BMTC
  BMW Finance = bmw fs = bmw leasing = alphera, Bob Jane, Bogestra, Bolt?, Bonarea Gasolinera, Bosch Car Service, BP
  BPCL, Brakar@NOK, Brebemi, Bridgecrest, Bridgestone, Brightline, Brighton & Hove Bus, Brío@COP, Brisa@EUR
  Bristol Street, BroBizz, BSAG, BTS@THB, Buc-ee's, BudapestGO, Bundeskasse Kfz, Bunker Oil, Bus Éireann, Buser
  Busitalia, BVB?, BVG, Bykea, c2c, CAA@CAD, CA Auto Bank = fca bank = ca auto finance, Cabify, Cafu, Call a Bike
  Caltex, Caltrain, Cambio?, Campsa, Canadian Tire Gas, Capital Bikeshare, Capital One Auto, CapMetro, Capufe, Careem
  Care Park, Carglass, CarMax, CarMax Auto, Carmoola, Carris, Carspect, Carter-Cash, Carvana, Casey's, CCR@BRL
  CDG Zig, CellOPark, Cenex, Čepro, Cepsa, Cercanías, Certa@EUR, České dráhy, Ceypetco, CFL@EUR, CFR Călători
  CGI Finance, CGL@EUR, Chalo@INR, Chargefox, ChargePoint, CharlieCard, Chase Auto, Check Technologies
  Chevrolet Servicios, Chevron, Chevyplan, Chillout@EGP, Chiltern Railways, Cholamandalam, Christian Brothers Auto
  Chrysler Capital, Circle K, Citgo, Citi Bike, Citiz, CityBee, Citylink, Cívica@COP, CJIB, Cleanfuel, Clever A/S
  ClickBus, Clipper@USD, Close Brothers Motor, Close Motor, CMRL, CNAIR, Cofiroute, Coles Express
  Comboios de Portugal, ComfortDelGro, Communauto, Commuter Line, Compass@CAD = compass card, ConectCar, Confortauto
  Connexxion, Conoco, Conoil, Consumer Portfolio, Contipark, Controlauto, Co-op Gas, Coop Pronto, Copec, Corpogas
  Costanera Norte, Costco Gas, COTA@USD, Cotral, Couche-Tard Essence, Co Wheels, Cowry@NGN, Cowry Touch, CP@EUR, CPTM
  Credit Acceptance, Crevier, Crodux, CrossCountry, CRTM, Cruz del Sur, CTA, CTP@RON, CTS@EUR, Cumberland Farms
  Cutcsa, Cyclon@EUR, Dantaxi, Darb@AED, DARS@EUR, Dart Charge, DART@USD, DATS 24, Dekra, Delek, De Lijn, Detran
  Deutsche Bahn = db@EUR = db vertrieb = db fernverkehr = db regio, DGT@EUR, DIAC, DiDi = 滴滴, Dinoffentligetransport
  din-X, Disa@EUR, Discount Tire, Diskont Tank, Divia, Divvy, DMRC, Dor Alon, DOT Billetter, Dott?, DPaschoal, DPB@EUR
  DPMB, DPO@CZK, DPP, DriveEzMD, DriveTime, DSB, DSW21, Dublin Bus, DVB, DVLA, Dyneff, E-470, EastLink Toll
  East Midlands Railway, Easygas, EasyPark, Easytrip, Ecobici, Ecovias, eDalnice, Edinburgh Trams, Effia
  eFlow, EG Ampol, EG Fuelco, EG Group, Egnatia Odos, EKO@EUR, Electrify America, Electroverse, Elin@EUR, ElParking
  Elron, Emarat, Emil Frey, Emirates Transport, Emo Oil, Emova, Empark, EMT, EnBW mobility, Eneco eMobility
  ENEOS = エネオス, Enex, Engen@ZAR, Eni, Enilive, Enimoov, Enjoy Eni, ENOC, Enterprise Car Club, Entur, ePass?
  Epass24, EPPCO, ESB ecars, Esclatoil, Escota, Essar@GBP, Esso, Estapar, ESWE Verkehr, ETC@JPY, Eteka, ETN@MXN
  E-Toll, Euro Car Parts, Euroleasing, Euromaster, EuroOil, Europark, Euskotren, EVAG, Evans Cycles, Evans Halshaw
  EVgo, Evie Networks, Evo Car Share, Exeter Finance, exo@CAD, ExpressToll, ExxonMobil = exxon = mobil?, EZ-Link
  eznamka, E-ZPass, EZ Tag, F24 Tank, Fairtiq, Fas Gas, Fastned, FasTrak, FDM@DKK, Felyx, Ferde, Fertagus, Feu Vert
  FGC, Fieten@EUR, FIF@IDR, Fil Bleu, Finandina, Finn Auto, Finnpark, Firestone@USD@CAD, Firezone
  First Bus = first west = first glasgow = first essex = first south = first york, First Response Finance, Fjellinjen
  Fjord1, Flagship Credit, Flazz, Flinkster, FlixBus = flix, Flixtrain, Flowbird, Flygbussarna, Flying J, Flying V
  Flypass, Flyt@NOK, Flytoget, Föli, Ford Bank, Ford Credit, Ford Motor Credit = ford finance = frd motor cr
  Forest Bike, Formula One Autocentres, Forstinger, Forum Servicios, Főtaxi, FRAM@NOK, Free2Move, FreeNow
  Fremtind Service, Fulli@EUR, FynBus, G7@EUR, G500, Gabriëls@EUR, Galp, Gasmart, GAS NZ, Gatwick Express, Gautrain
  Genesis Finance, Genol@EUR, Getaround, GetGo, Gett@GBP@EUR, Getty@USD, Gleaner@GBP, Global Lending, GLS Auto
  GM Financial = americredit, GM Oil, Go-Ahead@GBP, Go-Ahead Ireland, Go-Ahead Nordic, GoCar, Go Card, GoGet, Goil
  Gojek, GoMechanic, GoMore, Go North East, Good To Go, Go'on, GoPass, Goride, GO Transit, Grab?, GrabBike, GrabCar
  Graz Linien, Grease Monkey, Greater Anglia, Great Northern, Great Western Railway, Green Flag, Green P, Greenwheels
  Greyhound Lines, Gridserve, GS칼텍스, GTT, GTÜ, Guaguas, Gulf Argentina, Gulf México, Gulf NL, Gulf Oil
  Gulf Sverige, Gull@NZD, GVB, GWR, GYSEV, Haan@EUR, HAC@EUR, Halfords Autocentre, Hallandstrafiken, Handyparken
  Harnois@CAD, Harvest Energy, Hauptzollamt, HAVAG, HCTRA, HEAG, Heathrow Express, H-E-B Gas, Hedin Bil, Heetch
  Helios Gas, Hellenic Train, HEM@EUR, Hero FinCorp, Hidrosina, Hiltermann, Hindustan Petroleum, Hi-Q@ZAR
  Holiday Stations, Honda Finance = ahfc = honda fin = honda leasing = honda credit
  Honda Financial = american honda = honda pmt, HonkMobile, Hoyer@EUR, HPCL, HP Pay, HSL, HTM, Humber Bridge
  Husky@CAD, HVV, Hyderabad Metro, Hyre@NOK, Hyundai Capital, Hyundai Motor Finance = hmf = hmfusa, HŽPP, iA Auto
  IAVE, ICOCA, IDS BK, IDS JMK, İETT, Ilévia, Imagine R@EUR, Impark, INA@EUR, Indian Oil = iocl
  Indian Railways = ir uts, Indigo Park, inDrive, Infiniti Financial, Ingo@SEK, InstaVolt, Inter Cars, Intercity?
  Interparking, Inver@EUR, Ionity, I-Pass, IP@EUR, Ipiranga, IRCTC, iRent, Irigo, Irish Rail = iarnród éireann
  Irving Oil, Iryo, İspark, İstanbulkart, Itabus, Italo@EUR = italotreno, iTaxi, IVB@EUR, İzmirim Kart, Jacksons Food
  Jaé@BRL, JAF@JPY, Jakdojade, Jasa Marga, Jeeny, Jet@GBP@EUR, Jetoil, Jiffy Lube, Jio-bp, JoyRide@PHP, JPJ@MYR
  JR東日本, JR東海, JR西日本, JUDU, Justlease, JustPark, Kadoil, KAI@IDR, Kamil Koç, Karos@EUR, Karwa, Kavak, Keolis
  Keropetrol, kfzteile24, Kia Finance = kmf, King County Metro, K-Lataus, KLO@UAH, KM-Prona, KNPC, Koç Finans
  Koleje Mazowieckie, Koleo, Kolumbus, Kople, Kotak Mahindra Prime = kotak prime = kmpl, KRL@IDR, Kroger Fuel
  Krungsri Auto, KSRTC, K-TAG, KTMB, Kum & Go, KÜS@EUR, KVB, KVG@EUR, KVV, Kwik Fill, Kwik Fit, Kwik Star, Kwik Trip
  LA Metro, LAZ Parking, Leap Card = tfi leap, LeasePlan, Leasys, Leo Express, Les Schwab, Lex Autolease
  Lexus Financial, Libero@CHF, Liberty Oil, Liftago, Lignes d'Azur, Lima Expresa, Lime? = lime ride, Linkt
  Linz Linien, LIRR, Lítačka, LNER, Loaf 'N Jug, London Northwestern, Lookers, Lothian Buses, Lotos@PLN, Love's Travel
  LPP@EUR, LTA@SGD, LTO@PHP, Luas, Lukoil, LVB, Lyft, M6toll, Macquarie Leasing, Madaraka Express, Makro Tank
  Mälartåg, manaca, Manaseer, Mandiri Tunas, Mapco, Marathon@USD = marathon petro, Marmaray, MARTA@USD, Martı@TRY
  Matkahuolto, MÁV, Maverik, MÁV-Start, Mawaqif, Maxol, Maxxia, Mazda Financial, MBTA, McGill's, MDV@EUR, MECA?
  Megabus, Meijer Express, Meineke, Mekonomen, Mercedes-Benz Bank
  Mercedes-Benz Finance = mbfs = mb financial = mercedes financial = daimler financial, Merkantil@HUF, Mer Norway
  Meroil, Merseyflow, Merseyrail, Metlink, Metra@USD, Metro Bilbao, Metrobús, Metro do Porto, Metrolink, Metrolinx
  Metronom@EUR, Metro-North = mnr, Metropolitano de Lisboa, Metrorex, Metrô Rio, Metro Turizm, Metrovalencia, MFC@ZAR
  MFG, M-Flow, Michelin?, Midas?, Midttrafik, Migrol, Milano Serravalle, Milano Tangenziali, Miles Mobility, MiPermit
  MisterGreen, Mitsubishi Finance, MMRDA, moBilet, Mobility@CHF, Mobilize Financial, Mobilly, Modo@CAD, Moeve
  MOIA@EUR, MOL?, MOL Bubi, Møller Bil, Molslinjen, Moneybarn, Monta?, Mooney Go, Moovit, Moovy, Moreas, Motability
  Moto Hospitality, MotoNovo, Motorstyrelsen, Move Mais, Movia@DKK, Mowasalat, Moya@PLN, mPay, MPK, MRS Oil, MRT
  MSRTC, MTA, MTF Finance, MTR, MTRX, MTS Pronto, Mugi@EUR, MultiLease, Mumbai Metro, Murco, Murphy USA, MVG, MVV
  mycar, MyCiTi, Myki, MyWay@AUD, MyWheels, N1@ISK, N3TC, NAF@NOK, Naftal, Naft@SAR, Namma Yatri, Naolib, NAPA Auto
  National Express, Navegante, Navigo = ile-de-france mobilités = comutitres, Nayara, NCP, NC Quick Pass, NCTS
  Nea Odos, Nemzeti Mobilfizetési, Neste, NETS FlashPay, NEXCO, Nextbike, Nexus Metro, NHAI, nimoca, NIS Petrol
  Nissan Financial = nissan credit = credinissan = nr finance, Nissan Motor Acceptance = nmac, NJ EZPass
  NJ Transit = njt, NLEX, NMBS = sncb, NNPC, Nol@AED, Norauto, Nordjyllands Trafikselskab, Norled
  Northern Trains = northern rail, Northgate@GBP@EUR, Northridge Finance, Nottingham City Transport = nctx, NPD@NZD
  NS@EUR = ns groep = ns reizigers, NS International, NTB@USD, NTSA, NTTA, NÚSZ, NVV@EUR, Nysse, NZTA, ÖAMTC, Oando
  OASA = οασα, OASTH, ÖBB, Obilet, Octopus Card, OC Transpo, OK a.m.b.a., OKKO = окко, OK Plus, OKQ8, Ola Energy
  Ola@INR = olacabs = ani technologies, Olerex, Olís, Olympia Odos, Oman Oil, OMNY, OMV, Onay?, ONCF, OnCue, Onepark
  Onnibus, Oodle, OÖVV, Opal@AUD = transportfornsw = tfnsw, Opet, ORCA@USD, O'Reilly Auto, Öresundsbron, Orkan@ISK
  Orlen = pkn orlen, Orsan, Oscaro, Osprey Charging, Østfold Kollektiv, Östgötatrafiken, Oto Multiartha, OTR@AUD
  Ouigo, OV-chipkaart, OVpay, Oxxo Gas, Oyster@GBP, Panek@PLN, Pango, Parivahan, Parkbee, Parker's Kitchen, Parkimovil
  Parkingeye, Parkingpay, Parking.sg, Park-line, ParkMobile, Park One, Parkster, ParkWhiz, PartSource, PASE@MXN
  PASMO = パスモ, PATCO, Pathao, PATH@USD, PayByPhone, Paz@ILS, Peach Pass, Pecsa, Pedemontana, Pemex, Pep Boys
  Pertamina, Petrobras, Petro-Canada, Petrocat, Petroecuador, Petrol?, Petrolimex, Petrolina, Petrol Ofisi, Petrom
  Petromin, Petronas, Petronor, Petron@PHP@MYR, Petroperú, Petroprix, Petro Seven, Phillips 66, Phương Trang@VND
  PickMe, PID Lítačka, PikePass, Pilot Travel, Pioneer Energy, Pitstop, PKP, Plan Óvalo, Plan Rombo, Plenergy, Plenoil
  PLUS Malaysia, PMDP, Pod Point, Polregio, Porsche Bank = porsche financial = porsche leasing, PostAuto, Postbus
  Power Oil, Prasarana, Precise ParkLink, Preem, Presto@CAD, Primax, Primera Plus, Prio = prio energy
  Profile Tyrecenter, Promet Split, Pronto Copec, Protyre, PSO@PKR, PT Station, PTT@THB, PubliBike
  Public Transport Victoria = ptv@AUD, Puma Energy, Putevi Srbije, PV Oil, Q1@EUR, Q8, Qazaq Oil, Qbuzz, Q-Park, Qstar
  QuickChek, Quickpot, Quick Quack, QuikTrip = qt, Rabbit Card, RAC, RACC, RaceTrac, Rapid KL, Rapido = roppen, RATP
  Rav Kav, RBS@CHF, RCI Banque, RDW@EUR, Recharge Infra, redBus, Redco, Reddy Express, Rede Expressos, Red Movilidad
  RegioJet, Regional Acceptance, Reifen.com, Rejsekort, RemServ, Renault Finance = rci financial = rci servicios
  Rendichicas, Renfe, Repco, Repsol, RET@EUR, Retitalia, Revoil, Rheinbahn, Rīgas satiksme, RingGo, Riocard, RMV, RNV
  Roady, Roam Express, Robin Oil, Rodalies, Rompetrol, Rontec, Rotten Robbie, Royal Farms, RSAG, RTA@AED, RTC Québec
  RTD, RTM@EUR, Rubis, Ruedi Rüssel, Ruhrbahn, Ruta del Maipo, Rutas de Lima, Ruter, Rutter's@USD, Ryde?
  Ryde Technologies, SAAQ, Saba@EUR, SafeBoda, Safelite, Salik, Sam's Club Fuel = sams fuel, Sanef, SANRAL
  Santander Auto, Santander Consumer, Santander Cycles, Santander Leasing, Sapn, Sasco, Sasol, Satap, SBB = cff
  Scotia Dealer, ScotRail, Seaoil, SEAT Financial, Secure Parking, Sécuritest, Semitan, Sem Parar, SEO@EUR, SEPTA
  Service NSW, ServiceOntario, Servifácil, SETA@EUR, Setel, SFMTA, SG Fleet, Share Now, Sheetz, Shell, Shell Box
  Shell Recharge, Sicrea, SimplyGo = bus/mrt, Sinclair@USD, Sinopec, Sitval, Sixt Leasing, SJ@SEK, Skånetrafiken
  SKM@PLN, Skoda Finance = skofin = škoda bank, SkyBus, SkyCash, Skyss, SkyttelPASS, SK에너지, SK주유
  Slovenske železnice, Slovnaft, SL@SEK, Smartleasing, SmartRider, SmarTrip, SMRT, SMTUC
  Snapper@NZD = snapper services, SNCF, Socar, Socibus, Soléa@EUR, Sonol, Sound Transit, Southeastern@GBP
  Southeast Toyota, Southern Railway, South Western Railway = swr, SPC@SGD, Speedway, Speedy@EUR, Spinx@USD, Spirii
  SpotHero, SP Plus, Sprint Tank, SPTrans, SPT Subway, SRT@KRW, SSB@EUR, St1, Stadtmobil, Stagecoach, Stalexport
  Stansted Express, Star Oil, STAR Rennes, Star Tankstelle, Startline, Start Romagna, STAS@EUR, STASY
  Statens vegvesen, Statoil, STB@RON, STCP
  Stellantis Bank = psa bank = psa finance = banque psa = opel bank = vauxhall finance, Stellantis Financial
  Stewart's Shops, STIB = mivb, STM, Storebælt, Storstockholms Lokaltrafik, Strætó, Stripes@USD, Student Agency
  Subaru Finance, SUBE@ARS, Suica = スイカ = モバイルsuica, Sufi@COP, Sunoco, SunPass, Supa Quick, Supercheap Auto, Supertram
  Supervia, Susco, Suzuki Finance, Swapfiets, SwissPass, Swvl, Sydtrafik, Sytner, T3出行, Tada@SGD, TAG Grenoble
  Taggy, TAG Pase, Take 5, Tallinja, TaM@EUR, Tamoil, TAN@EUR, Tango@EUR, Tanka@SEK, Tank Ono, TAP LA, Tarjeta Cívica
  Tasjeel, Taxa 4x35, TBM@EUR, TCDD, TCL, TCS@CHF, TD Auto, Teboil, TEC@EUR, Telepase, Telepass, TeleVía, Telpark
  Terberg Lease, TER@EUR, Terminal Oil, Terpel, Terrible Herbst, Tesla Finance, Tesla Supercharger, Texaco, TFI@EUR
  TfL = transport for london, TGV Inoui, Thameslink, Thansen, The AA, Thorntons@USD, Tier?, Tifon, Tiger Wheel, Tinq
  Tisséo, Titsa, TL Lausanne, TMB, T-mobilitat, TMR@AUD, TMR Qld, TNW@CHF, Tommy's Express, Top Oil
  TotalEnergies = total?, Total Parco, Touch 'n Go, Toyota Astra, Toyota Capital
  Toyota Fin = tfs? = toyota credit = toyota leasing = toyota finans = toyota bank = toyota sefl
  Toyota Financial = toyota ach = toyota motor credit, Toyota Kreditbank, TPER, TPG Genève, TRAC N4, Traficar
  Traficom, Trafi@EUR, Trainline, Trainpal, TrainSplit, Transdev, Transilien, TransitLink, Transjakarta, Translink
  TransMilenio, TransPennine, Transperth, Transport for Wales = tfw, Transportstyrelsen, Transtejo, Transurban
  Trenitalia, Trenord, Trent Barton, Trentino Trasporti, TriMet, TSRTC, TTC, Tullave, Turbus, Turkey Hill
  Türkiye Petrolleri, Turmöl, Tusker@GBP, Tussam, TÜV, TÜVTÜRK, TVS Credit, Twisto, TxTag, Tyne Tunnel, Tyrepower
  Uber = ubr = uberrides, Ubitricity, UDC Finance, Uklon, Ukrzaliznytsia, UL@SEK, Ultramar, Ultra Tune, Ulys, Unioil
  Union 76, UnipolMove, United Petroleum, Uno-X, UPG@UAH, Üstra, UTA@USD, UTS@INR, VAB@EUR, VAG@EUR, Valero
  Valley Metro, Valvoline, Värmlandstrafik, Västtrafik, Vattenfall InCharge, VBB, VBL@CHF, VBN@EUR, VBZ, Veezu
  Vegfinans, Vélib, Véligo, Veloe, Ventra, Vergölst, Vespucio Norte, Vespucio Sur, VETC, VGF@EUR, VGN, Viada, Vianor
  Viapass, VIA Rail, Via-T, Via Verde, Viaxel, Vicom, VicRoads, Villo, Vinasun, Vinci Autoroutes, Virši, Virta?
  Viva Energy, Vivo Energi, V/Line, Voi, Volánbusz
  Volkswagen Finance = vw finance = vw bank = volkswagen financial services
  Volkswagen Financial = vw leasing = volkswagen leasing, Volvo Car Financial, VOR@EUR, VR@EUR, VRN@EUR, VRR, VRS@EUR
  VR Snabbtåg, VTNZ, Vulco, VVS, VVT@EUR, VW Credit, VWFS = vw financial = volkswagen bank, Vy, Waitomo, Waka Kotahi
  Waltti, Wataniya, Wawa, Waylet, Waymo, Welcome Break, Wells Fargo Auto = wf auto = wfds, WesBank, Westbahn
  Westfalen Tankstelle, Westlake Financial, West Midlands Trains, Wiener Linien, Wilson Parking, Winxo, Wipark, Wissol
  WMATA, WOG, Woqod, World Omni, WTP@PLN, Xanh SM, X Convenience, X-trafik, Yandex Go = яндекс такси = yandex taxi
  Yango?, Yellowbrick, YourParkingSpace, YPF, Yuko@EUR, Yulu, YX@NOK, Zapmap, ZDiT, ZDM@PLN, Z Energy = z@NZD
  Zenith Vehicles, Zenpark, ZET@EUR, Zeuss, Zipcar, ZSSK, ZTM, Zul@BRL, Zuto, ZVV, ΚΤΕΛ = ktel, Автодор, БДЖ, БРСМ
  Газпромнефть, Делимобиль, Лукойл, Петрол, РЖД, Ромпетрол, Роснефть = rosneft, Ситидрайв, Татнефть
  Тройка = troika@RUB, Укрзалізниця, Укрнафта, ЦГМ, אגד, גט, דור אלון, טן, כביש 6, סונול, סלופארק, פז, פנגו, רב קו
  רכבת ישראל, 쏘카, 에쓰오일, 오일뱅크, 카카오T = 카카오모빌리티, 캐시비, 코레일, 티머니, 현대오일, 현대캐피탈
  후불교통, アポロステーション, イエローハット, えきねっと, オートバックス, キグナス, コスモ石油, スマートEX, タイムズ
  トヨタファイナンス, ニッサンフィナンシャル, ホンダファイナンス, 一卡通, 三井のリパーク, 中国石化, 中国石油, 九巴
  京急, 京成, 京王, 京阪, 八達通, 出光, 南海, 台亞, 台灣中油, 台灣大車隊, 台鐵, 名鉄, 和潤, 哈啰, 城巴, 壳牌, 宇佐美
  小田急, 悠遊卡, 易通行, 昭和シェル, 曹操出行, 東京メトロ, 東急電鉄, 東武, 港鐵, 相鉄, 美团单车, 裕融, 西武, 西鉄
  近鉄, 遠通電收, 都営, 阪急電鉄, 首都高, 高德打车`
