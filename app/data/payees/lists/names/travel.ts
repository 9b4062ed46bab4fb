/** Airlines, ferries, tour operators, car hire and places to stay. Model-written. */
export const travel = `
  123milhas, AAA Travel, Ab-in-den-Urlaub, Abreu@EUR, Abritel, Accor, Aegean, Aer Lingus, Aeroitalia, Aeroméxico
  Agoda, AIDA@EUR, Air Algérie, Airalo, Air Arabia, AirAsia, Air Astana, airBaltic, Airblue, Airbnb, Air Canada
  Air Caraïbes, Air China, Air Corsica, Air Dolomiti, Air Europa, Air France, Air India, Air Inuit, Airlink, Air Malta
  Air Mauritius, Air New Zealand = air nz, Air Nostrum, Air Peace, Air Serbia, Air Transat, AJet, Akasa Air
  Alamo Rent, Alaska Air, Aldiana, Allegiant, Alltours, Almosafer, Almundo, Aloft?, Alpitour
  American Airlines = american air, Amex Travel, ANA?, Anek, Anex Tour, Animawings, Apex Car, Apollo?, Apollo Resor
  Arajet, Arik Air, Arkia, Asiana, Atrápalo, Aurigny, Aurinkomatkat, Austrian?, Austrian Air, Auto Europe, Avelo
  Avianca, Aviasales, Aviatur, Avis?, Azul@BRL, Azul Linhas, Bachcare, Baleària, Barceló?, Batik Air, Belambra
  Belvilla, Berge & Meer, Best Day, Best Western, BIG4, Biman, Binter, Bluebridge, Blue Style, Bluvacanze, Bookabach
  Booking.com = booking?, Bravo Tours, British Airways, Brittany Ferries, Britz, Brussels Airlines, B Travel
  BudgetAir, Budget Rent, Bulgaria Air, Buquebus, Butlin's, Cabinn, Caesars@USD, CalMac, Camino Real, Campanile@EUR
  Canopy & Stars, Capfun, Capital One Travel, Caravan Club, Carnival Cruise, Casamundo, Cathay Pacific, Cebu Pacific
  Čedok, CemAir, Centauro Rent, Center Parcs, Chan Brothers, Chase Travel, CheapOair, CheapTickets, Check24 Reisen
  China Eastern, China Southern, Christian Tour, Citilink, citizenM, City Express, City Lodge, Civitatis, Cleartrip
  Clévacances, Click&Go, Club Mahindra, Club Med, Cocha@CLP, Color Line, Comfort Inn, Comfort Suites, Comwell, Condor?
  Contiki, Copa Airlines, Coral Travel, Corendon, Corsair?, Corsica Linea, Costco Travel, Cottages.com
  Croatia Airlines, Crowne Plaza, Crystal Ski, Cunard, CVC@BRL, DanCenter, Danhostel, Days Inn, Decameron, Decolar
  De Jong Intra, Delta? = delta air, Dertour, Despegar, Destination Gotland, Destinia, DFDS, DiscoverCars
  Discovery Parks, Disney Resort = wdw resort, dnata, Dollar Rent, Dorint, DoubleTree, Dream Ireland, D-reizen
  Drivalia, Drury Inn, EaseMyTrip, easyJet, Eckerö, Edelweiss Air, e-domizil, eDreams, EgyptAir, El Al, Eliza was here
  Embassy Suites, Emirates?, Enter Air, Enterprise Rent, Enuygun, Escapada Rural, eSky, Ethiopian Air, Etihad
  Etraveli, Etstur, Eurocamp, EuroParcs, Europcar, Eurostar, Eurostars, Eurotours, Eurotunnel, Eurowings, EVA Air
  Evolve Vacation, Exim Tours, Expedia, FabHotels, Fairfield Inn, Fairmont, Falkensteiner, Ferryhopper, FeWo-direkt
  Fiesta Americana, Fiesta Inn, Finnair, Finnlines, Firefly?, First Camp, Fischer CK, Fjord Line, Flair Airlines
  Flight Centre, Flightnetwork, Floreal@EUR, Fluege.de, Flugladen, flyadeal, Flybondi, flydubai, Flyin, flynas
  FlySafair, Fred Olsen, French Bee, Fritidsresor, Frontier Airlines, FTI@EUR, G Adventures, Garuda?, GetYourGuide
  GNV@EUR, Goibibo, Gol@BRL, Goldcar, Gol Linhas, Gotogate, Great Wolf, Grecos, Grimaldi Lines, Gulf Air, H10?
  Hampton Inn, Hapimag, Haven Holidays, Hawaiian Air, Hays Travel, Helloworld, Helvetic, Hertz, H-Hotels, Hilton
  Hipcamp, HiSky, HK Express, Holafly, HolidayCheck, Holiday Extras, Holiday Inn, Holidu, Holland America, Homair
  Home2 Suites, HomeToGo, Homewood Suites, Hopper?, Hoseasons, Hostelworld, Hotelplan, Hotels.com, HotelTonight
  Hotwire, House of Travel, HRS?, Hurb, Hurtigruten, Huttopia, Hyatt, Iberia, Iberostar, Ibis, Ibom Air, IBUSZ
  Icelandair, IHG, Imserso, Inatel?, IndiGo? = interglobe aviation, Inghams, Interchalet, IntercityHotel
  InterContinental, Interhome, Interislander, Interrail, Intrepid?, Invia, Irish Ferries, Israir, Issta, ITA Airways
  Itaka, ixigo, Jadrolinija, JAL?, Jambojet, Jeju Air, Jet2 = jet2holidays, JetBlue, JetSmart, Jetstar, Jin Air
  Join UP, Jolly Tur, JTB, Jucy, JUFA, Jurys Inn, Kayak?, Kesari@INR, Kimpton, Kiwi.com, KKday, KLM, Klook, KOA@USD
  Korean Air, Kuoni, Kyriad, Lalandia, Landal, Landmark Trust, La Quinta, Lastminute, LATAM, LekkeSlaap, LeShuttle
  Lion Air, Localiza, Loews@USD, Loganair, Logis@EUR, Logitravel, Lomarengas, LOT?, LOT Polish = pll lot, loveholidays
  L'TUR, Lufthansa = deutsche lufthansa, Luxair, Luxury Escapes, Maeva@EUR, MakeMyTrip, Maldron, Mantra@AUD, Maritim?
  Marmara@EUR, Marriott, MaxMilhas, Meininger, Mein Schiff, Meliá, Mercure, Meriton Suites, MGM Grand, Migros Ferien
  Minoan@EUR, Misterfly, MMV@EUR, Moby@EUR, Motel One, Mövenpick, Movida@BRL, Moxy, Mundosenior, Musafir, Musement
  Mytrip, National Car, Natuurhuisje, Nautalia, Neckermann, Neilson, Nekera, Neos?, NH Hoteles, Nocowanie, Nok Air
  Norse Atlantic, Norwegian? = norwegian air, Norwegian Cruise = ncl?, Nouvelles Frontières, Novasol, Novatours
  Novotel, NRMA Parks, Oberoi@INR, Odalys, OK Mobility, Olympic Air, Oman Air, Omio, Ontario Parks, On the Beach
  Opodo, Orbitz, Outdoorsy, OYO = oravel, Paradores, Paralela 45, Parkdean, Parks Canada, Pegasus Hava
  Pegasus@TRY@EUR@GBP, Pegipegi, Pelikan?, Pestana, Pierre & Vacances, Pitchup, Plataforma 10, P&O, Polferries
  Pontins, Porter Airlines, Première Classe, Premier Inn, Priceline?, PriceTravel, Prijsvrij, Promovacances, Pullman?
  Qantas, Quality Inn, Quest Apartments, Radisson, Rail Europe, Rainbow Tours, Ramada, Record Go, Recreation.gov
  RedDoorz, Red Funnel, Red Roof, Rehlat, Reka@CHF, Rentalcars, ReserveAmerica, Residence Inn, Rex Airlines
  Ritz-Carlton, Riu?, Riviera Travel, Rixos, Robinson Club, Roompot, Rotana, Rove@AED, Royal Air Maroc
  Royal Caribbean, Royal Jordanian, Ruefa, Rusticae, RwandAir, Ryanair, Rydges, Sandaya, SANParks, SAS?, Satena, Satur
  Saudia, Scandic, Scandlines, Schauinsland, Scoot?, Seajets, SeaLink, Secret Escapes, Selectour, Sépaq, Setur
  Shangri-La, Shearings, Sheraton, Siblu, Singapore Airlines, Sixt, Skistar, Sky Airline, Sky Express, Skyscanner
  SkyUp, Smartwings, Smiles@BRL, Sofitel, Sol og Strand, Solresor, Sonder?, SOTC, Southern Sun
  Southwest@USD = southwes, SpiceJet, Spies@DKK, Spirit Airlines, Spirit of Tasmania, SpringHill Suites, SriLankan
  Starlux, Stayokay, StayVista, Stayz, Steigenberger, Stena Line, Strawberry?, Studiosus, Sun Country, SunExpress
  Sun International, Sunny Cars, Sunparks, Sunway?, Sunweb, Sunwing, Super Air Jet, Swiss? = swiss intl, Swiss Air
  Sykes Cottages = sykes@GBP, Szallas.hu, Tallink, TAP? = tap air, Tarom, Tatilbudur, Tatilsepeti, Tez Tour, Thai Lion
  Thomas Cook, Thon?, Thrifty?, Ticket Privatresor, Tigerair, Tiket.com, Tiqets, Tirrenia, Titan Travel
  Top 10 Holiday, Top Atlântico, TopParken, TownePlace, Trailfinders, Transavia, Trasmed, Traum-Ferienwohnungen
  Travelgenio, Travelminit, Travelocity, Travelodge, Traveloka, Travelplanet, Travelstart, Travelzoo, Treebo
  Trident Holiday, TripADeal, Trip.com, Trivago, TT-Line, TUI, TUIfly, Tunisair, Turkish Airlines = thy, Turo, T'way
  UCPA, Unidas@BRL, United?, United Airlines = united air, Urlaubsguru, Úrval Útsýn, Vacansoleil, Vacasa
  Vakantiediscounter, Van der Valk, Veena World, Veratour, Viator, Vietjet, Viking Line, Vila Galé, Ving?
  Virgin Atlantic, Virgin Australia, Vistara, Viva Aerobus, Vliegtickets, Volagratis, Volaris, Vola.ro, Volotea
  Voyage Privé, Vrbo, Vtours, Vueling, VVF@EUR, Wakacje.pl, Wakanow, Warner Leisure, Webjet, Wego?, Westin, WestJet
  Widerøe, Wightlink, Wingo Air, Wizz Air, Wotif, Wyndham, Xcaret, Yatra@INR, Yelloh, YHA?, Yotel, Zoomcar, Zostel
  Аэрофлот, Островок = ostrovok, Победа, Туту = tutu.ru, 대한항공, 마이리얼트립, 모두투어, 아시아나, 야놀자, 여기어때
  하나투어, アパホテル, エイチアイエス, ジェットスター, じゃらん, スカイマーク, ドーミーイン, ピーチ, ルートイン
  るるぶ, 一休, 全日空, 华住, 去哪儿, 同程, 携程, 日本旅行, 日本航空, 易遊網, 星野リゾート, 東横イン, 楽天トラベル
  途家, 阪急交通社, 雄獅, 飞猪`
