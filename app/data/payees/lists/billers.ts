import type { ByCategory } from '../bankRow'

/** Those who send a household its bills, and those it gives to. Model-written. */
export const billers: ByCategory = {
  Bills: `
    # United Kingdom and Ireland
    British Gas, Octopus Energy = octopus?, EDF, E.ON = eon next, OVO, Scottish Power, SSE, Utilita, Utility Warehouse
    Shell Energy, So Energy, Thames Water, Severn Trent, Dŵr Cymru, BT, EE, O2, Vodafone, Three? = h3g = three ireland
    giffgaff, Sky? = sky digital, Virgin Media, Virgin Mobile, TalkTalk, Plusnet = pnet, Hyperoptic, Tesco Mobile, Lebara
    Lycamobile, Smarty?, Voxi, iD Mobile, Aviva, Admiral?, Direct Line, Churchill?, Hastings Direct, LV
    Legal & General = l&g, Royal London, esure, Bupa, Vitality?, Petplan, Electric Ireland, Bord Gáis, Flogas
    Uisce Éireann, Eir, GoMo, Vhi, Laya Healthcare, Irish Life, FBD, Anglian Water, United Utilities, Southern Water
    Wessex Water, Affinity Water, Northumbrian Water, Good Energy, Ecotricity, Outfox, Community Fibre, Zen Internet
    KCOM, NOW Broadband, More Than?, NFU Mutual, Zurich Assurance, Scottish Widows, Simplyhealth, Denplan, ManyPets
    Animal Friends, HomeServe, Domestic & General = d&g, Pinergy, PrepayPower, 123.ie
    # United States and Canada
    Verizon = vzwrlss = vz wireless, AT&T = att, T-Mobile, Comcast, Xfinity, Spectrum?, Cox? = cox comm, CenturyLink
    Optimum?, Frontier Communications, Mint Mobile, Google Fi, Google Fiber, PG&E = pgande, Con Edison = con ed
    Duke Energy, ComEd, PSE&G, National Grid = ngrid, Eversource, Xcel, Dominion Energy, FPL, PECO, PSEG, Pepco, BGE
    DTE, Ameren, Entergy, SoCalGas, SDG&E, So Cal Edison, LADWP, Georgia Power, CenterPoint, Atmos, Nicor, Peoples Gas
    Columbia Gas, NW Natural, Portland General, AEP, Puget Sound Energy, Seattle City Light, Republic Services
    Recology, Geico, State Farm, Progressive?, Allstate, USAA?, Liberty Mutual, Travelers?, Lemonade?, Amica, MetLife
    Prudential, Northwestern Mutual, New York Life, Aetna, Cigna, Humana, Blue Cross = bcbs, Blue Shield
    UnitedHealthcare, Rogers?, Bell Canada = bell? = bell mobility, Telus, Fido, Koodo, Shaw?, Freedom Mobile
    Vidéotron, TekSavvy, Cogeco, Enbridge, FortisBC, Epcor, Enmax, Alectra, Énergir, BC Hydro, Hydro One, Hydro-Québec
    Intact, Belairdirect, Manulife, Sun Life, Canada Life, Wawanesa, ICBC?, Consumers Energy, FirstEnergy, PPL?
    Evergy, We Energies, Alliant Energy, NV Energy, APS?, SRP?, SMUD, TECO, JEA?, OG&E, TXU, Reliant?
    Rocky Mountain Power, Pacific Power, Alabama Power, Avista, NYSEG, JCP&L, Southwest Gas, Washington Gas, Spire?
    American Water, Waste Management = wm ezpay, Cricket Wireless, Boost Mobile, Metro by T-Mobile = metropcs
    US Cellular, Consumer Cellular, Visible?, Straight Talk, DirecTV, Dish Network, Starlink, Windstream, Mediacom
    Astound, Farmers Insurance = farmers ins, Erie Insurance, American Family = amfam, Safeco, The Hartford
    Auto-Owners, Aflac, MassMutual, Mutual of Omaha, Primerica, Trupanion, Virgin Plus, Public Mobile, Fizz?, Eastlink
    SaskTel, SaskPower, ATCO, Co-operators, Beneva, Sonnet?
    # Australia and New Zealand
    Telstra, Optus, TPG, iiNet, Aussie Broadband, Amaysim, Belong?, AGL, Origin Energy = origin?, EnergyAustralia
    Alinta, Ergon, Synergy?, Medibank, HCF, nib, ahm, NRMA, AAMI, RACV, RACQ, Youi, QBE, Budget Direct, Spark?, One NZ
    2degrees, Watercare, Red Energy, ActewAGL, Powershop, Dodo?, Superloop, Boost Prepaid, HBF, GIO?
    Suncorp Insurance, Bingle, Contact Energy, Genesis Energy, Meridian Energy, Electric Kiwi, Skinny?, Slingshot?
    Southern Cross Health, AMI Insurance, Mercury?
    # Germany, Austria and Switzerland
    Telekom = deutsche telekom, Telefónica, 1&1 = 1u1 = 1und1, Congstar, Freenet, Drillisch, Aldi Talk, Pÿur
    NetCologne, M-net, Vattenfall, EnBW, RWE, EWE, Eprimo, Yello, LichtBlick, Naturstrom, Mainova, Entega, GASAG, SWM
    Allianz, AXA, HUK-Coburg = huk, HUK24, Ergo, Debeka, DEVK, R+V, Generali, Signal Iduna, Gothaer, HDI, VHV, LVM
    ARAG, Barmenia, HanseMerkur, CosmosDirekt, Provinzial, AOK, Barmer, DAK, Techniker Krankenkasse
    Rundfunkbeitrag = ard zdf = beitragsservice = rundfunk ard, A1?, Drei?, Magenta?, Verbund, EVN, ORF, Uniqa
    Wiener Städtische, Swisscom, Sunrise?, Salt?, Wingo, Yallo, Serafe, EWZ, EKZ, BKW, IWB, CSS, Helsana, Swica
    Sanitas, Visana, Concordia?, Assura, Atupri, KPT, Groupe Mutuel, Mobiliar = die mobiliar, Helvetia, Baloise
    Rheinenergie, Süwag, N-Ergie, enviaM, Enercity, E wie Einfach, Montana Energie, Klarmobil, Fraenk
    Deutsche Glasfaser, Unitymedia, Württembergische, Alte Leipziger, Continentale, Nürnberger?, Knappschaft, IKK, KKH
    HKK, Wien Energie, Kelag, Spusu, HoT Telekom, Grawe, Donau Versicherung, Sympany, ÖKK, Vaudoise, Groupe E
    Romande Energie, Quickline
    # France and the Low Countries
    Engie, TotalEnergies Électricité = totalenergies clientes, Ekwateur, Enercoop, Veolia, Suez, Saur, Orange?, Sosh
    SFR, Free?, Free Mobile, Freebox = free haut debit, Bouygues, MAIF, MACIF, MAAF, Matmut, MMA, GMF, MGEN, Groupama
    Pacifica?, Swiss Life, Malakoff Humanis, AG2R, Eneco, Essent, Greenchoice, Vandebron, Budget Thuis, Vitens
    Waternet, Evides, Dunea, PWN, KPN, Ziggo, Odido, Simyo, Youfone, Zilveren Kruis, CZ?, CZ Groep, VGZ, Menzis, DSW
    Zorg en Zekerheid, ONVZ, Anderzorg, De Friesland, Salland
    OHRA, FBTO, Univé, Centraal Beheer, Interpolis, ASR, Nationale-Nederlanden, Aegon, InShared, Proximus, Telenet
    Luminus, Fluvius, Farys, Vivaqua, De Watergroep, Ethias, DKV, Mint Énergie, Ilek, GRDF, RED by SFR, Prixtel
    Harmonie Mutuelle, Direct Assurance, Abeille Assurances, Luko, Cardif, Predica, Sogessur, Suravenir, Oxxio
    Energiedirect, Frank Energie, Brabant Water, WML, Hollandsnieuwe, Delta Fiber, Zilveren Kruis Achmea, Ditzo, Reaal
    VOO, Mobile Vikings, Scarlet?, Pidpa, SWDE, Water-link, Partenamut, Solidaris, Helan, AG Insurance
    # Spain, Italy, Portugal and Latin America
    Iberdrola, Endesa, Naturgy, Holaluz, Repsol Luz, Canal de Isabel II = canal isabel, Aigües de Barcelona, Aqualia
    Emasesa, Movistar, Yoigo, MásMóvil, Jazztel, Digi?, Pepephone, Lowi, Mapfre, Mutua Madrileña, Línea Directa
    Adeslas = segurcaixa, Asisa, Ocaso, Enel, Plenitude = eni plenitude = eni gas, A2A, Hera Comm, Iren Mercato, Acea, Edison?
    Sorgenia, TIM?, WindTre, Iliad, Fastweb, Unipol = unipolsai, Genertel, Reale Mutua, EDP, Galp Power, Goldenergy
    EPAL, MEO, NOS? = nos comunicações, Fidelidade, Médis, Ageas, Vivo?, Claro?, Oi?, Sabesp, Cemig, Copel, CPFL
    Light?, Comgás, Neoenergia, Sanepar, Copasa, Cedae, Unimed, Amil?, SulAmérica, Hapvida, Telmex, Telcel, CFE, Izzi
    Totalplay, Aguas de Valencia = emivasa, Hidralia, Euskaltel, Finetwork, Santalucía, Caser, Pelayo?, Verti
    Catalana Occidente, Servizio Elettrico, Illumia, Estra?, Dolomiti Energia, ho. Mobile, Kena, Very Mobile
    PosteMobile, Tiscali, Eolo, Cattolica Assicurazioni, Prima Assicurazioni = prima.it, Indaqua, NOWO, Tranquilidade, Multicare
    Equatorial Energia, Energisa, Celesc, Coelba, Embasa, Compesa, Corsan, Bradesco Saúde, NotreDame Intermédica
    Megacable, Sacmex, GNP?, Quálitas, Edenor, Edesur, Metrogas, AySA, OSDE, Entel, VTR?, Aguas Andinas, EPM?, Codensa
    Vanti?, Tigo, ETB?, Sedapal, Luz del Sur
    # Northern and central Europe
    Telia, Tele2, Telenor, Tre?, Comviq, Hallon, Bahnhof AB, Fortum, Ellevio, Tibber, Folksam, Trygg-Hansa, Hedvig?
    Fjordkraft, Hafslund, Elvia, Altibox, Gjensidige, Tryg, Fremtind, Storebrand, Ørsted, Norlys, HOFOR, YouSee, TDC
    Telmore, Topdanmark, Alka?, Elisa?, DNA?, Helen?, Caruna, LähiTapiola, Pohjola, Fennia, PGE, PGNiG, Tauron, Enea
    Energa, MPWiK, Play? = p4, Plus?, Polkomtel, Netia, UPC, Vectra, PZU, Warta, ČEZ, PRE?, Innogy, Kooperativa
    Turkcell, Göteborg Energi, Mälarenergi, Greenely, Bredband2, Halebop, Vimla, Länsförsäkringar, If Skadeförsäkring
    Lyse?, NorgesEnergi, OneCall, Talkmore, Andel Energi, Hiper?, Oister, CBB Mobil, Codan, Alm. Brand
    Sygeforsikringen danmark, Oomi, Väre?, Moi Mobiili, Inea, Cyfrowy Polsat, Ergo Hestia, Link4, Pražská plynárenská
    MVM, Yettel, Főtáv, Hidroelectrica, Electrica Furnizare, Apa Nova, RCS & RDS, Türk Telekom, Enerjisa, İGDAŞ, İSKİ
    Cosmote, ΔΕΗ, ΕΥΔΑΠ
    # Asia
    Airtel = bharti airtel, Jio = reliance jio, Vi?, BSNL, ACT Fibernet, Hathway, Tata Power, Tata Play, Adani, BESCOM
    BWSSB, MSEDCL = mahavitaran, BSES, TNEB = tangedco, TSSPDCL, Mahanagar Gas, Indraprastha Gas, Indane, Bharat Gas
    HP Gas, LIC, HDFC Life, HDFC Ergo, ICICI Lombard, SBI Life, Max Life, Star Health, Acko, NTT, ドコモ = docomo
    KDDI, ソフトバンク = softbank, 楽天モバイル = ラクテンモバイル, ワイモバイル, NHK, 東京ガス = トウキョウガス
    大阪ガス = オオサカガス, 東京海上, TEPCO, 中国移动, 中国联通, 中国电信, 国家电网 = 国网, 中国人寿, Singtel
    StarHub, SP Services, Etisalat, DEWA, Vodacom, Torrent Power, CESC, KSEB, UPPCL, Niva Bupa, Bajaj Allianz
    Tata AIA, Tata AIG, ahamo, UQ mobile, IIJ, J:COM, 関西電力, 東邦ガス, SK텔레콤, LG유플러스, 한국전력, M1 Limited
    Senoko, Great Eastern Life, AIA?, CLP Power, HK Electric, Towngas, HKT, Tenaga Nasional, Maxis?, CelcomDigi
    Unifi?, PLN Prabayar, Telkomsel, IndiHome, Meralco, PLDT, Globe Telecom, Maynilad, Eskom, MTN, Telkom, Afrihost
    OUTsurance, Santam, Discovery Health, Old Mutual, Sanlam, Safaricom`,

  Housing: `
    OpenRent, Foxtons, Savills, Grainger?, Peabody?, Greystar, AvalonBay, Equity Residential, Invitation Homes
    AppFolio, RentCafe, Bilt Rent, Mr. Cooper = nationstar, PennyMac, loanDepot, Newrez, Quicken Loans, CAPREIT, MCAP
    DEFT = deft payments = deft rent, Rental Rewards
    Ray White, LJ Hooker, Harcourts, Barry Plant, Jellis Craig, Vonovia, Deutsche Wohnen, LEG Wohnen, Degewo, Howoge
    Gewobag, Gesobau, Vivawest, Wincasa, Livit, Foncia, Nexity, Citya, Orpi, Ymere, Vesteda, Woonbron, Eigen Haard
    Portaal, Obvion, Florius, Heimstaden, HSB, Riksbyggen, Stockholmshem, Wallenstam, SBAB, OBOS, Totalkredit
    Nykredit, Lumo?, NoBroker, MyGate, 大東建託, レオパレス, 自如, 链家, Rocket Mortgage, LoanCare, Lakeview Loan
    Cenlar, Dovenmuehle, Shellpoint, Carrington Mortgage, Select Portfolio, ServiceMac, RoundPoint, Buildium, Yardi
    Entrata?, RealPage, ClickPay, PayLease, Zego?, TurboTenant, RentRedi, Progress Residential, Camden Property
    Clarion Housing, Places for People, Notting Hill Genesis, Connells, Dexters, Goodlord, Boardwalk REIT
    First National Financial, Ailo, Barfoot & Thompson, SAGA Unternehmensgruppe, TAG Wohnen, Grand City Property
    Covivio, Wiener Wohnen, BUWOG, CDC Habitat, Paris Habitat, Action Logement, Laforêt?, Sergic, Crédit Foncier
    Crédit Logement, Alquiler Seguro, QuintoAndar, Rochdale Woningstichting, De Alliantie, Stadgenoot, Woonstad, DUWO
    Holland2Stay, Stadshypotek, Rikshem, Willhem, Balder?, Lejerbo, DEAS?, Kojamo, SATO?, Heka?, HOAS?, UR都市機構
    大和リビング`,

  Education: `
    Bright Horizons, KinderCare, Busy Bees, Goddard School, Primrose School, La Petite Academy, Brightwheel, Goodstart
    Kumon, Camp Australia, Mathnasium, ParentPay, MySchoolBucks, Nelnet, Navient, MOHELA, Sallie Mae, Aidvantage
    NSLSC, Pajemploi, Babilou, Les Petits Chaperons Rouges, Partou, Kindergarden, Smallsteps, Humankind, DUO?, CSN
    Lånekassen, Coursera, Udemy, edX, Preply, italki, Byju's, Unacademy, Vedantu, Kidzee, EuroKids, 公文, ベネッセ
    学而思, 新东方, Tutor Time, Childtime, Kiddie Academy, Lightbridge Academy, Procare?, Tuition Express, Care.com
    FACTS Tuition, EdFinancial, Kids Planet, N Family Club, ParentMail, sQuid Card, Arbor Education, G8 Education
    Guardian Childcare, Xplor, Kindercare Learning, People & Baby, La Maison Bleue, KidsFoundation, CompaNanny, Fröbel
    Pysslingen, Espira, Norlandia, Touhula, Pilke, Læringsverkstedet`,

  Giving: `
    Oxfam, UNICEF, UNHCR = acnur, WWF, Greenpeace, Amnesty, Save the Children = rädda barnen = redd barna = red barnet
    WaterAid
    Red Cross = british red cross = rotes kreuz = drk = croix-rouge = cruz roja = croce rossa = cruz vermelha = rode kruis
    Röda Korset, Røde Kors, Médecins Sans Frontières = msf, Doctors Without Borders, Ärzte ohne Grenzen
    Médicos Sin Fronteras, Medici Senza Frontiere, Médicos Sem Fronteiras, Artsen zonder Grenzen, Läkare Utan Gränser
    Leger Uten Grenser, Caritas, Cancer Research, Macmillan, British Heart Foundation, Shelter?, RSPCA, RSPB, NSPCC
    RNLI, Trussell, Comic Relief, Trócaire, JustGiving, GoFundMe, GiveDirectly, GiveWell, Wikimedia, World Vision
    Plan International, Salvation Army, United Way, ACLU, ASPCA, St. Jude?, Feeding America, Habitat for Humanity
    CanadaHelps, Cancer Council, Brot für die Welt, SOS-Kinderdorf, Betterplace, Restos du Cœur = les restos du coeur
    Secours Populaire, KWF, Cancerfonden, WOŚP, Siepomaga, Člověk v tísni, GiveIndia, Akshaya Patra`,
}
