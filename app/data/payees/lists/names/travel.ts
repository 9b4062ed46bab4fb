/** Airlines, ferries, tour operators, car hire and places to stay. Model-written. */
export const travel = `
  123milhas, Abritel, Accor, Aegean, Aer Lingus, Aeroméxico, Agoda, AIDA?, Air Arabia, AirAsia, airBaltic, Airbnb
  Air Canada, Air Europa, Air France, Air India, Airlink, Air New Zealand = air nz, Air Serbia, Air Transat, AJet
  Akasa Air, Alamo Rent, Alaska Air, Allegiant, Alltours, Almosafer, Alpitour, American Airlines = american air, ANA?
  Apollo?, Aurinkomatkat, Austrian?, Avianca, Avis?, Azul?, Baleària, Barceló?, Belambra, Best Western, BIG4, Binter
  Bookabach, Booking.com = booking?, British Airways, Brittany Ferries, Brussels Airlines, Budget Rent, Butlin's
  Carnival Cruise, Cathay Pacific, Cebu Pacific, Čedok, Center Parcs, Check24 Reisen, Citilink, Cleartrip, Club Med
  Color Line, Condor?, Copa Airlines, Corendon, Croatia Airlines, CVC?, Decolar, Delta? = delta air, Dertour, Despegar
  DFDS, EaseMyTrip, easyJet, Edelweiss Air, eDreams, El Al, Emirates?, Enterprise Rent, Etihad, Etstur, Europcar
  Eurostar, Eurotunnel, Eurowings, EVA Air, Expedia, Ferryhopper, FeWo-direkt, Finnair, Flair Airlines, Flight Centre
  Flybondi, flydubai, flynas, FlySafair, Frontier Airlines, Garuda?, GetYourGuide, Goibibo, Gol?, Grimaldi Lines
  Hampton Inn, Haven Holidays, Hawaiian Air, Hertz, Hilton, Holiday Inn, Hopper?, Hoseasons, Hostelworld, Hotelplan
  Hotels.com, Hurtigruten, Hyatt, Iberia, Ibis, Icelandair, IHG, IndiGo? = interglobe aviation, Interislander, Invia
  Irish Ferries, ITA Airways, Itaka, ixigo, Jadrolinija, JAL?, Jet2 = jet2holidays, JetBlue, JetSmart, Jetstar, JTB
  Kiwi.com, KLM, Klook, Korean Air, Landal, Lastminute, LATAM, LekkeSlaap, Lion Air, Localiza, Loganair, Logitravel
  LOT?, loveholidays, Lufthansa = deutsche lufthansa, Luxury Escapes, MakeMyTrip, Marriott, Meliá, Moby?, Motel One
  NH Hoteles, Norwegian? = norwegian air, Novotel, On the Beach, Opodo, OYO = oravel, Parkdean, Pegasus?, Pestana
  Pierre & Vacances, P&O, Porter Airlines, Premier Inn, Priceline?, Qantas, Rainbow Tours, Rex Airlines, Riu?, Roompot
  Royal Caribbean, Ryanair, SAS?, Saudia, Scandic, Schauinsland, Scoot?, Singapore Airlines, Sixt, Sky Airline
  Sky Express, Smartwings, Smiles?, Southwest? = southwes, SpiceJet, Spies?, Spirit Airlines, Stayz, Stena Line
  Strawberry?, Sun Country, SunExpress, Sunweb, Sunwing, Swiss? = swiss intl, Tallink, TAP? = tap air, Tarom
  Tiket.com, Tirrenia, Transavia, Travelodge, Traveloka, Trip.com, TUI, Turkish Airlines = thy, Turo, United?, Viator
  Vietjet, Viking Line, Ving?, Virgin Atlantic, Virgin Australia, Viva Aerobus, Volaris, Volotea, Vrbo, Vueling
  Wakacje.pl, Webjet, WestJet, Widerøe, Wingo Air, Wizz Air, Wotif, Wyndham, Yatra?, Аэрофлот, 대한항공, 아시아나
  야놀자, 여기어때, じゃらん, 全日空, 去哪儿, 携程, 日本航空, 東横イン, 楽天トラベル, 飞猪`
