import type { ByCategory } from '../bankRow'

/** Further national providers and chains of Europe, with Turkey and Ukraine. Model-written. */
export const europe: ByCategory = {
  Bills: `
    Yorkshire Water, South West Water, South East Water, Scottish Water, Welsh Water, Bristol Water, SES Water
    Bulb Energy, Fuse Energy, Power NI, Firmus, SSE Airtricity, Energia?, Yuno Energy
    Panda Waste = panda recycling = dd panda
    Greyhound Recycling, Sky Mobile, Sky Ireland, BT Group, EE Limited, Gigaclear, YouFibre, Saga Services
    Sheilas Wheels, Swinton?, Policy Expert, Marshmallow?, Beagle Street, AIG Life, Urban Jungle?, Benenden
    AXA Health, Vodafone Kabel, Tele Columbus, Otelo, Blau?, Lidl Connect, WinSIM, Simplytel, Maingau, Grünwelt
    Polarstern, Ostrom, Rabot, Lekker Energie, Mitgas, Westenergie, MVV Energie, Badenova, Pfalzwerke, DEW21, SWB?
    Sachsenenergie, Hamburg Wasser, Gelsenwasser, WGV, SV Sparkassenversicherung, VGH, Concordia Vers, Hallesche
    Ottonova, Getsafe, Hannoversche, Zurich?, WWK, Volkswohl Bund, Itzehoer, DA Direkt, ADAC Versicherung
    Die Techniker, SBK, Energie AG, Linz AG, Salzburg AG, TIWAG, Energie Steiermark, Wiener Netze, Yesss
    Merkur Versicherung, ÖGK, SVS?, OBS Haushaltsabgabe, CKW, AEW, EWB?, SIG?, Primeo, Sanagate, Agrisano, EGK
    Smile Direct, Init7, Galaxus Mobile, Coop Mobile, Alpiq, Ohm Énergie, Octopus Énergie, Eau de Paris
    Eau du Grand Lyon, SEDIF, B&You, La Poste Mobile, NRJ Mobile, Coriolis, Alan?, April Santé, Allianz IARD, ACM IARD
    BPCE Assurances, CNP, GAN?, Aésio, Apivia, MNH, L'Olivier Assurance, Leocare, Orange SA, Orange Belgium
    Mega Energie, Ecopower, Bolt Energie, Sibelga, ORES?, CILE?, BASE?, Hey Telecom, Christelijke Mutualiteit, P&V
    Pure Energie, Coolblue Energie, ANWB Energie, Budget Energie, NextEnergy, Oasen, Waterbedrijf Groningen, WMD?
    Ben?, Simpel?, Caiway, Ennatuurlijk, BsGW, GBLT, SVHW, Zorgdirect, Promovendum, Unigarant, Dela?, Monuta, Achmea
    Klaverblad, Allsecur, TotalEnergies Gas, Curenergía, Energía XXI, Som Energia, Factor Energía, Lucera
    Gana Energía, Agbar, Emaya, Emasa, Aguas de Alicante, Avatel, Adamo?, Telecable, R Cable, Orange Espagne
    Digi Spain, Securitas Direct, Verisure, Prosegur, Sector Alarm, Reale Seguros, Génesis Seguros, Fiatc
    SUMA Gestión, Eni Gas e Luce, Hera?, Iren?, AGSM, E.ON Energia, NeN?, Pulsee, Acquedotto Pugliese, Publiacqua
    SMAT, Gruppo CAP, Abbanoa, AMA Roma, Telecom Italia, CoopVoce, Sky Italia, Vittoria Assicurazioni
    Sara Assicurazioni, ConTe?, Poste Vita, SU Eletricidade, Luzboa, Lisboagás, Águas do Porto, Digi Portugal
    Ok Teleseguros, Lusitania?, Ocidental, Logo Seguros, Skellefteå Kraft, Jämtkraft, GodEl, Telge Energi
    Öresundskraft, Kraftringen, Tekniska Verken, Stockholm Exergi, Bahnhof?, Boxer?, Fello, Chilimobil, ICA Försäkring
    Dina Försäkringar, Agria, Unionen, Akademikernas, Sveriges Ingenjörer, Kommunal?, Vision?, If?, Fortum Strøm
    Gudbrandsdal Energi, Ishavskraft, Tensio, BKK Nett, Eviny, Glitre, Lnett, Ice?, NextGenTel, RiksTV, Frende, KLP?
    Eika Forsikring, Andel?, Radius Elnet, NRGi, Ewii, Aura Energi, OK El, Novafos, Aarhus Vand, Kredsløb, Fibia
    Stofa, Call Me?, Eesy, GF Forsikring, Lærerstandens, Vantaan Energia, Tampereen Energia, Lumme Energia, Elenia
    HSY, Turva?, Pohjantähti, If Vahinkovakuutus, Veitur, Orkusalan, Síminn, Nova?, Sjóvá, VÍS?, Orange Polska
    Orange Flex, Nju Mobile, Toya?, Multimedia Polska, Aquanet, Veolia Energia, Stoen, myOrlen, Compensa
    Pražská energetika, PVK, MND?, Centropol, Bohemia Energy, Nej.cz, Česká televize, Český rozhlas, Česká pojišťovna
    ČPP, VZP, ZSE, VSE?, SPP?, BVS?, Slovak Telekom, Orange Slovensko, 4ka, Union poisťovňa, Dôvera, RTVS, MVM Next
    Magyar Telekom, Díjbeszedő, MOHU, Főgáz, ELMŰ, One Magyarország, PPC Energie, Premier Energy, Digi Romania
    Orange Romania, Termoenergetica, Omniasig, HEP?, HEP Elektra, Hrvatski Telekom, Telemach, Zagrebački holding, HRT?
    Croatia osiguranje, GEN-I, Elektro Ljubljana, Telekom Slovenije, Triglav, Vzajemna, RTV Slovenija, EPS?, Infostan
    SBB Srbija, Telekom Srbija, Vivacom, Електрохолд, Electrohold, Софийска вода, Sofiyska Voda, Toplofikatsia, DEI?
    EYDAP, EYATH, Protergia, Elpedison, Zenith?, Heron?, Interamerican, Ethniki Asfalistiki, Eesti Energia, Enefit
    Elektrum, Alexela Energia, Tallinna Vesi, Utilitas, Latvenergo, Tet?, LMT?, Bite?, Ignitis, Vilniaus vandenys
    Lietuvos draudimas, Türknet, Superonline, Digiturk, BEDAŞ, AYEDAŞ, CK Boğaziçi, Başkentgaz, İzmirgaz, ASKİ, İZSU
    Gediz Elektrik, Anadolu Sigorta, Київстар, Kyivstar, Lifecell, Нафтогаз, Naftogaz, Yasno, ДТЕК, Укртелеком, МТС
    Билайн, Beeline, Мегафон, Ростелеком, Казахтелеком, Kcell, Magti, Silknet, Greyhound Household, City Bin`,

  Housing: `
    Nationwide Mortgage, Accord Mortgages, BM Solutions, Kensington Mortgage, Platform Home, The Mortgage Works
    Pepper Finance, L&Q, Sanctuary Housing, Hyde Housing, Guinness Partnership, Get Living, Quintain Living, FirstPort
    Rendall & Rittner, Knight Frank, Hamptons?, Winkworth, Chestertons, Belvoir, Leaders?, Your Move, Reeds Rains
    Haart, Martin & Co, Countrywide?, DJ Alexander, Unite Students, Ires Reit, Sherry FitzGerald, Hooke & MacDonald
    Adler Group, Stadt und Land, WBM, GAG Immobilien, ABG Frankfurt, Nassauische Heimstätte, GWG, Gewofag
    Münchner Wohnen, Dawonia, GEWOBA, LWB, SWSG, Allbau, Dogewo, Interhyp, DSL Bank, Münchener Hyp, Sozialbau, Gesiba
    ÖSW, Privera, Apleona, Verit, Allreal, Naef, ICF Habitat, Immobilière 3F, In'li, Seqens, Batigère, Vilogia, RIVP
    Lamy?, Square Habitat, Century 21, Guy Hoquet, Immo de France, Loiselet, Dewaele, Trevi?, Woonpunt, Havensteder
    Staedion, Haag Wonen, Vestia, Mitros, Woonin, Lieven de Key, Bouwinvest, Amvest, MVGM, Rotsvast, Munt Hypotheken
    Quion, Stater?, Testa Home, Anticipa, Tecnocasa, UCI?, Familjebostäder, Svenska Bostäder, Poseidon Bostads
    MKB Fastighets, Victoriahem, Stena Fastigheter, Einar Mattsson, Hypoteket, Stabelo, Utleiemegleren, USBL
    Husbanken, KAB?, fsb?, Realkredit Danmark, Nordea Kredit, Jyske Realkredit, Cobblestone?, TA-Asumisoikeus
    M2-Kodit, Avara?, Retta Isännöinti, Resi4Rent`,

  Groceries: `
    Co-operative Food = co-operative = coop food, Scotmid, Marks & Spencer Food, Majestic Wine, Fresh The Good Food
    Mace?, Daybreak?, Hit Markt, Feneberg, Mix Markt, E-Center, Netto Marken, Sutterlüty, Adeg, Migrolino, Landi?
    Aligro, Spar Express, Magasins U, Système U, Marché U, Géant?, Vival, Proxi?, Chronodrive, Lidl Plus, Bio c' Bon
    Proxy Delhaize, Bio-Planet, Alvo?, Nettorama, Boni?, Jan Linders, Odin?, Gall & Gall, Alimerka, Lupa?
    BM Supermercados, Dinosol, Ametller Origen, Sorli, La Sirena, El Jamón, Tigre?, Basko, Iperal, Alì?, Prix?
    In's Mercato, Penny Market, Carrefour Express, Apolónia, Meu Super, Tempo?, Matöppet, Coop Prix, Coop Mega, Extra?
    Nærbutikken, Brugsen, Løvbjerg, Min Købmand, Sale?, K-Ruoka, Bónus?, Krónan, Hagkaup, Delikatesy Centrum, Społem
    Topaz?, Chata Polska, Groszek, Coop Jednota, Terno?, Kraj?, Fresh?, Tesco Expres, Príma?, Reál?, Kifli
    La Doi Pași, Sezamo, Freshful, Plodine, Tommy?, Studenac, Mercator, Tuš?, Idea?, Univerexport, Fantastico
    Фантастико, Билла, Кауфланд, Лидл, Σκλαβενίτης, Βασιλόπουλος = vassilopoulos = vasilopoulos, Masoutis = μασούτης
    My Market, Kritikos, Galaxias, Alphamega, Selver, Iki?, Norfa, Barbora, CarrefourSA, Macrocenter, File Market
    BİM Birleşik = bim a.s., Şok Market, АТБ, ATB Market, Silpo, Novus, Varus, Фора, Fora?, Перекрёсток = perekrestok
    Pyaterochka, Магнит = magnit, ВкусВилл = vkusvill, Лента, Ашан, Magnum Cash`,

  Transport: `
    Northern Trains = northern rail, West Midlands Trains, East Midlands Railway, Great Western Railway, c2c
    Go North East, Brighton & Hove Bus, Nexus Metro, Bus Éireann, Go-Ahead Ireland, Certa?, Close Brothers Motor
    VWFS = vw financial = volkswagen bank, Moneybarn, Zuto, Lex Autolease, Arval, LeasePlan, ALD Automotive
    Stellantis Financial, Mobilize Financial, RCI Banque, Toyota Kreditbank, Mercedes-Benz Bank, Ford Bank, AMAG
    The AA, Green Flag, Halfords Autocentre, Euro Car Parts, ATU?, Pitstop, Euromaster, Norauto, Feu Vert, Midas?
    Speedy?, Carglass, Autoglass, Bosch Car Service, EnBW mobility, Allego, Shell Recharge, bft?, Westfalen Tankstelle
    TCS?, Mobility?, Bernmobil, BVB?, VAG?, RNV, KVV, VRS?, Linz Linien, TER?, TGV Inoui, TAN?, CTS?, STAR Rennes
    TaM?, Bip&Go, Cofiroute, ASF?, Escota, Indigo Park, Effia, Saba?, Empark, Telpark, Yellowbrick, Parkbee, Firezone
    Argos Tankstation, Bonarea Gasolinera, Plenergy, Avanza?, Metro Bilbao, Euskotren, Cercanías, Bicing, Enilive
    Enimoov, IP?, Autostrade per l'Italia = aspit, UnipolMove, Mooney Go, Busitalia, ACTV
    AMT?, Brisa?, Comboios de Portugal
    Metro do Porto, UL?, Hallandstrafiken, Transportstyrelsen, Parkster, Aimo Park, Mekonomen, Ferde, Flyt?
    SkyttelPASS, OK Plus, F24 Tank, Go'on, FDM?, ABC Asema, Matkahuolto, Onnibus, Traficom, Strætó, N1?, Orkan?, Olís
    Amic, SkyCash, moBilet, Intercity?, Leo Express, EuroOil, Tank Ono, DPMB, PID Lítačka, Slovnaft, DPB?, Volánbusz
    BudapestGO, STB?, Socar, INA?, Tifon, Crodux, ZET?, HAC?, HŽPP, Petrol?, DARS?, LPP?, NIS Petrol, EKO?, Avin?
    Elin?, OASA = οασα, Attiki Odos, Hellenic Train, Olerex, Elron, Virši, Viada, Rīgas satiksme, BiTaksi, Martı?
    TCDD, Aytemiz, Belbim, OKKO = окко, WOG, Uklon, Укрзалізниця, Ukrzaliznytsia, Лукойл, Газпромнефть
    Yandex Go = яндекс такси = yandex taxi, РЖД, Milano Serravalle, Pedemontana, Storebælt`,

  Shopping: `
    Home Bargains, The Range, Wilko, Sports Direct, JD Sports, Pets at Home, Toolstation, Matalan, New Look
    River Island, Hobbycraft, Harvey Norman, Brown Thomas, Arnotts, Easons, Toom, Hagebau, XXXLutz, Höffner, Poco?
    Roller?, Kik?, Takko, Tedi, Woolworth, Ernsting's, Peek & Cloppenburg, Breuninger, Fressnapf, Hugendubel
    Intersport, Cyberport, Libro?, Interdiscount, Brack, Jelmoli, Ochsner Sport, Conforama, But?, Brico Dépôt
    Bricomarché, Gifi, Maisons du Monde, Galeries Lafayette, Printemps, Vertbaudet, Jardiland, Truffaut, Krëfel
    Vanden Borre, Brico?, Hubo, Dreamland, Intratuin, Xenos, Wibra, Kwantum, Bershka, Stradivarius, Pull & Bear
    Massimo Dutti, Bricomart, Obramat, Sprinter?, Unieuro, Euronics, Tigotà, Acqua & Sapone, Rinascente, Feltrinelli
    Calzedonia, Bricoman, Sport Zone, Rádio Popular, Wells?, Jysk, Rusta, Kjell, NetOnNet, Lindex, KappAhl, Stadium?
    Dollarstore, Byggmax, Power?, Normal?, Matas, Harald Nyborg, Jem & Fix, Silvan?, Imerco, Magasin du Nord, Gigantti
    K-Rauta, Motonet, Puuilo, Stockmann, Media Expert, RTV Euro AGD, x-kom, Reserved?, Sinsay, Smyk, Hebe?, Datart
    Mall.cz, Teta?, Sportisimo, eMAG, Dedeman, Altex, Praktiker, Pevex, Technopolis, Kotsovolos, Plaisio, Skroutz
    Senukai, Pigu, Hepsiburada, LC Waikiki, Koçtaş, Teknosa, DeFacto, Boyner, Gratis?, Rozetka, Епіцентр, Epicentr
    Wildberries, Ozon`,

  Health: `
    LloydsPharmacy, Well Pharmacy, Pharmacy2U, Vision Express, mydentist, Spire Healthcare, Shop Apotheke
    Apollo Optik, PVS?, BFS Health, DZR, Ärztekasse, Sun Store, TopPharm, Medbase, Benu, Multipharma, Infomedics
    Famed, Pearle, Hans Anders, Optic 2000, Krys, Afflelou, Cerballiance, Biogroup, Synlab, Quirónsalud, Vithas
    Vitaldent, Humanitas, Lusíadas, Hospital da Luz, Apotea, Kronans Apotek, Capio, Aleris, Volvat, Dr.Dropin
    Vitusapotek, Synsam, Pihlajalainen, Yliopiston Apteekki, Enel-Med, Diagnostyka, DOZ?, Gemini Apteka, Pilulka
    Regina Maria, MedLife, Catena?, Help Net, Acıbadem, Medical Park, Euroapotheca`,

  Travel: `
    On the Beach, Haven Holidays, Butlin's, Parkdean, Hoseasons, Brittany Ferries, P&O, Irish Ferries, Loganair
    Dertour, Alltours, Schauinsland, AIDA?, Check24 Reisen, FeWo-direkt, Motel One, Edelweiss Air, Hotelplan
    Pierre & Vacances, Abritel, Belambra, Sunweb, Corendon, Roompot, Brussels Airlines, Meliá, NH Hoteles, Barceló?
    Riu?, Baleària, Binter, Logitravel, ITA Airways, Alpitour, Grimaldi Lines, Moby?, Tirrenia, Pestana, Ving?
    Apollo?, Spies?, Strawberry?, Color Line, Hurtigruten, Widerøe, Viking Line, Tallink, Aurinkomatkat, airBaltic
    Itaka, Rainbow Tours, Wakacje.pl, Čedok, Invia, Tarom, Croatia Airlines, Jadrolinija, Air Serbia, Aegean
    Sky Express, Ferryhopper, Turkish Airlines = thy, Pegasus?, SunExpress, AJet, Etstur, Аэрофлот`,

  Subscriptions: `
    NOW Entertainment = now?, WOW?, Sky Deutschland, SkyShowtime, Discovery+? = discovery plus, Zattoo, Molotov?, OCS?
    Atresplayer, Movistar Plus, NLZiet, Podimo, Nextory, Readly, Mofibo, Ruutu, C More, Player.pl, Legimi
    Polsat Box Go, Oneplay, BluTV, Exxen, Megogo, Sweet.tv, Кинопоиск, Яндекс Плюс = yandex plus, Fitness First
    Fitness Park, Fitness World, Fitness Hut, Holmes Place, Better Gym = gll better, Flyefit, Evo Fitness, STC?
    Benefit Systems, World Class?, MACFit`,

  Education: `
    Student Loans Company = slc receipts, Kidsunlimited, Bright Stars, Monkey Puzzle, Koru Kids, Famly, iPayimpact
    ScoPay, Kinderzentren Kunterbunt, Schülerhilfe, Studienkreis, Acadomia, Cesu?, Kinderrijk, Korein, Ludens, Dibber
    Vittra, Kidsandus, Wall Street English`,

  'Eating out': `
    Pizza Express, Zizzi, Prezzo?, Harvester, Toby Carvery, Greene King, Five Guys, Wasabi?, Supermac's, L'Osteria
    Hans im Glück, Backwerk, Flunch, Buffalo Grill, Quick?, O'Tacos, 100 Montaditos, VIPS?, Goiko, Old Wild West
    Max Burgers, Sibylla, Peppes, Kotipizza, Yemeksepeti, Trendyol Yemek, Getir Yemek, efood, Tazz`,
}
