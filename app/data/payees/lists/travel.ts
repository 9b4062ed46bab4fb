import type { ByCategory } from '../bankRow'

/** Transport operators, fuel, airlines and places to stay. Model-written. */
export const carriers: ByCategory = {
  Transport: `
    # Rides
    Uber = ubr = uberrides, Lyft, Bolt?, FreeNow, Cabify, BlaBlaCar, Addison Lee
    99? = 99app = 99 pop, Ola? = olacabs = ani technologies
    Rapido = roppen, Grab?, DiDi = 滴滴, Careem, Lime? = lime ride, Voi, Tier?, Dott?, Zipcar
    Share Now, Miles Mobility, Cambio?
    Greenwheels, Swapfiets, Communauto, Citi Bike, Santander Cycles, Nextbike, Vélib, 哈啰, 美团单车
    # Public transport
    TfL = transport for london, Oyster?, Trainline, LNER, GWR, Avanti West Coast, ScotRail, Southeastern?, Thameslink
    CrossCountry, TransPennine, Stagecoach, First Bus, Arriva, National Express, Megabus, Metrolink, Translink
    Leap Card = tfi leap, Luas, Irish Rail = iarnród éireann, MTA, OMNY, BART?, Clipper?, Ventra, CTA, MBTA, WMATA
    SEPTA, ORCA?, TriMet, RTD, Caltrain, Amtrak, Presto?, TTC, STM, Compass? = compass card
    Opal? = transportfornsw = tfnsw, Myki, Deutsche Bahn = db? = db vertrieb = db fernverkehr = db regio, BVG, MVG
    MVV, HVV, RMV, KVB, VRR, VVS, LVB, DVB, Rheinbahn, FlixBus = flix, ÖBB, Wiener Linien, Westbahn, SBB = cff, ZVV
    VBZ, BLS, SNCF, Ouigo, RATP, Navigo = ile-de-france mobilités = comutitres, TCL, Tisséo, Keolis, Transdev, Renfe
    Iryo, Alsa, EMT, TMB, CRTM, Trenitalia, Italo? = italotreno, Trenord, ATAC, ATM Milano, GTT, TPER, CP?, Carris
    Navegante, Bilhete Único, NS? = ns groep = ns reizigers, OVpay, OV-chipkaart, GVB, RET?, HTM, NMBS = sncb
    STIB = mivb, De Lijn, SL?, SJ?, Västtrafik, Skånetrafiken, Ruter, Vy, DSB, Rejsekort, HSL, VR?, PKP, Koleo
    Jakdojade, ZTM, MPK, České dráhy, RegioJet, DPP, Lítačka, IRCTC, DMRC, BMRCL, BMTC, redBus
    Suica = スイカ = モバイルsuica, PASMO = パスモ, ICOCA, JR東日本, JR西日本, JR東海, 東京メトロ, 12306, Southern Railway
    South Western Railway = swr, Greater Anglia, Chiltern Railways, Merseyrail, Transport for Wales = tfw
    Bee Network = tfgm, Lothian Buses, Go-Ahead?, Trainpal, Dublin Bus, NJ Transit = njt, PATH?, LIRR
    Metro-North = mnr, Metra?, MARTA?, SmarTrip, GO Transit, VIA Rail, OC Transpo, Transperth, Adelaide Metro, AT HOP
    Metlink, VBB, VGN, Üstra, BSAG, SSB?, TPG Genève, PostAuto, RTM?, Ilévia, TBM?, Naolib, Connexxion, Qbuzz, TEC?
    FGC, Metrovalencia, Tussam, Cotral, ANM?, Metropolitano de Lisboa, STCP, Andante?, Fertagus, Rede Expressos
    SPTrans, Riocard, SUBE?, Metrobús, TransMilenio, Östgötatrafiken, Mälartåg, Skyss, Kolumbus, Entur, Flytoget
    Movia?, Midttrafik, Nysse, Föli, Koleje Mazowieckie, Polregio, IDS JMK, ZSSK, BKK Automata, MÁV, CFR Călători
    Metrorex, İstanbulkart, SimplyGo = bus/mrt, EZ-Link, ComfortDelGro, Gojek, Touch 'n Go, Salik, Gautrain, 코레일, 티머니
    AtB?, Snapper? = snapper services
    # Fuel, roads and cars
    Shell, BP, Esso, Texaco, Chevron, ExxonMobil = exxon = mobil?, Sunoco, Citgo, Valero, Arco?
    Marathon? = marathon petro, Speedway, Phillips 66, Conoco, Circle K, QuikTrip = qt, Costco Gas, Petro-Canada
    Ultramar, Ampol, Caltex, Applegreen, Maxol, Aral, Jet?, TotalEnergies = total?, OMV, Avia, Agip, Eni, Q8, Tamoil
    Migrol, Repsol, Cepsa, Moeve, Galp, Ipiranga, Petrobras, Tinq, Tango?, OKQ8, Preem, Ingo?, St1, Neste, Uno-X
    Statoil, Orlen = pkn orlen, MOL?, Indian Oil = iocl, HPCL, BPCL, ENEOS = エネオス, 出光, 中国石化, 中国石油, Pemex
    Tesla Supercharger, ChargePoint, Ionity, Fastned, Pod Point, RingGo, NCP, JustPark, PayByPhone, EasyPark
    ParkMobile, SpotHero, Q-Park, Apcoa, E-ZPass, FasTrak, SunPass, 407 ETR, Linkt, eFlow, Dart Charge, Asfinag
    Vinci Autoroutes, APRR, Sanef, Telepass, Via Verde, Sem Parar, AutoPASS, DVLA, VicRoads, RAC, ADAC, ANWB, ÖAMTC
    TÜV, Dekra, Kwik Fit, Jiffy Lube, Toyota Financial, Honda Financial, Ford Credit, GM Financial
    Volkswagen Financial = vw leasing = volkswagen leasing, RaceTrac, Kwik Trip, Casey's, Maverik, Sinclair?, Kum & Go
    Cumberland Farms, Love's Travel, Thorntons?, Gulf Oil, AutoZone, O'Reilly Auto, Valvoline, Firestone?, Pep Boys
    TxTag, I-Pass, Electrify America, EVgo, Husky?, Irving Oil, Pioneer Energy, United Petroleum, Reddy Express
    EG Group, Gull?, Rontec, Moto Hospitality, Welcome Break, Gridserve, InstaVolt, HEM?, Star Tankstelle, Turmöl
    Avanti?, Agrola, Ulys, Fulli?, DATS 24, Lukoil, Ballenoil, Plenoil, Petroprix, Petronor, ConectCar, Veloe, Copec
    YPF, Terpel, Primax, Tanka?, YX?, Fjellinjen, BroBizz, Teboil, Lotos?, Moya?, Benzina?, Petrom, Rompetrol, Opet
    Petrol Ofisi, Petronas, Pertamina, Petron?, Engen?, Sasol, ADNOC, ENOC, Ally Auto, Santander Consumer
    Chrysler Capital, CarMax Auto, Black Horse Finance, MotoNovo, Motability, DIAC, Ayvens, Sheetz, Murphy USA, MFG
    Oxxo Gas, Prio = prio energy, Waitomo, Z Energy, AutoSync`,

  Travel: `
    Airbnb, Booking.com = booking?, Expedia, Hotels.com, Vrbo, Agoda, Trip.com, Hostelworld, Priceline?, Opodo
    eDreams, Kiwi.com, Lastminute, loveholidays, TUI, Center Parcs, Landal, Club Med, GetYourGuide, Viator
    Flight Centre, Webjet, Decolar, MakeMyTrip, Goibibo, Cleartrip, OYO = oravel, じゃらん, JTB
    携程, 去哪儿, 飞猪, Marriott, Hilton
    Hyatt, IHG, Accor, Ibis, Novotel, Premier Inn, Scandic, Travelodge, Hertz, Avis?, Sixt, Europcar, Localiza, Turo
    Eurostar, Eurotunnel, DFDS, Stena Line, easyJet, Ryanair, British Airways, Jet2 = jet2holidays, Wizz Air
    Virgin Atlantic, Virgin Australia, Aer Lingus, Lufthansa = deutsche lufthansa, Eurowings, Condor?
    Swiss? = swiss intl, Austrian?, Air France, KLM, Transavia, Iberia, Vueling, Volotea, Air Europa, TAP? = tap air
    SAS?, Norwegian? = norwegian air, Finnair, Icelandair, LOT?, Smartwings, Delta? = delta air, United?
    Southwest? = southwes, JetBlue, American Airlines = american air, Alaska Air, Air Canada, WestJet, Air Transat
    Qantas, Jetstar, Air New Zealand = air nz, Emirates?, Etihad, LATAM, Gol?, Azul?
    IndiGo? = interglobe aviation, Air India, SpiceJet
    AirAsia, Cathay Pacific, JAL?, 全日空, Volaris, Viva Aerobus, Aeroméxico, Avianca`,
}
