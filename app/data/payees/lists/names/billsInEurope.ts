/** Utilities, telecoms, insurers, lenders and tax offices of Europe. Model-written. */
export const billsInEurope = `
  1&1 = 1u1 = 1und1, 4ka, 123.ie, A1?, A2A, Aarhus Vand, Abbanoa, Abeille Assurances, Acea, Achmea, ACM IARD
  Acquedotto Pugliese, ADAC Versicherung, Adamo?, Adeslas = segurcaixa, Admiral?, Aegon, Aésio, AEW, Affinity Water
  AG2R, Agbar, Ageas, AG Insurance, Agria, Agrisano, AGSM, Aguas de Alicante, Aguas de Valencia = emivasa
  Águas do Porto, AIG Life, Aigües de Barcelona, Akademikernas, Alan?, Aldi Talk, Alexela Energia, Alka?, Allianz
  Allianz IARD, Allsecur, Alm. Brand, Alpiq, Alte Leipziger, Altibox, AMA Roma, Anadolu Sigorta, Andel?, Andel Energi
  Anderzorg, Anglian Water, Animal Friends, ANWB Energie, AOK, Apa Nova, Apivia, April Santé, Aqualia, Aquanet, ARAG
  Asisa, ASKİ, ASR, Assura, Atupri, Aura Energi, Avatel, Aviva, AXA, AXA Health, AYEDAŞ, Badenova, Bahnhof?
  Bahnhof AB, Baloise, Barmenia, Barmer, BASE?, Başkentgaz, Beagle Street, BEDAŞ, Beeline, Ben?, Benenden, Bite?
  BKK Nett, BKW, Blau?, Bohemia Energy, Bolt Energie, Bord Gáis, Bouygues, Boxer?, BPCE Assurances, Brabant Water
  Bredband2, Bristol Water, British Gas, BsGW, BT, BT Group, Budget Energie, Budget Thuis, Bulb Energy, Bupa, BVS?
  B&You, Caiway, Call Me?, Canal de Isabel II = canal isabel, Cardif, Caruna, Caser, Catalana Occidente
  Cattolica Assicurazioni, CBB Mobil, Centraal Beheer, Centropol, Česká pojišťovna, Česká televize, Český rozhlas, ČEZ
  Chilimobil, Christelijke Mutualiteit, Churchill?, CILE?, City Bin, CK Boğaziçi, CKW, CNP, Codan, Community Fibre
  Compensa, Comviq, Concordia?, Concordia Vers, Congstar, ConTe?, Continentale, Coolblue Energie, Coop Mobile
  CoopVoce, Coriolis, CosmosDirekt, Cosmote, ČPP, Croatia osiguranje, CSS, Curenergía, Cyfrowy Polsat, CZ?, CZ Groep
  DA Direkt, DAK, Debeka, De Friesland, DEI?, Dela?, Delta Fiber, Denplan, Deutsche Glasfaser, DEVK, DEW21
  De Watergroep, Die Techniker, Digi?, Digi Portugal, Digi Romania, Digi Spain, Digiturk, Díjbeszedő
  Dina Försäkringar, Direct Assurance, Direct Line, Ditzo, DKV, DNA?, Dolomiti Energia, Domestic & General = d&g
  Donau Versicherung, Dôvera, Drei?, Drillisch, DSW, Dunea, Dŵr Cymru, Eau de Paris, Eau du Grand Lyon, Ecopower
  Ecotricity, EDF, Edison?, EDP, EE, EE Limited, Eesti Energia, Eesy, EGK, Eika Forsikring, Eir, Ekwateur, EKZ
  Electrica Furnizare, Electric Ireland, Electrohold, Elektro Ljubljana, Elektrum, Elenia, Elisa?, Ellevio, ELMŰ
  Elpedison, Elvia, Emasa, Emasesa, Emaya, EnBW, Endesa, Enea, Eneco, Enefit, Enel, Enercity, Enercoop, Energa
  Energia?, Energía XXI, Energie AG, Energiedirect, Energie Steiermark, Enerjisa, Engie, Eni Gas e Luce, Ennatuurlijk
  Entega, enviaM, Eolo, E.ON = eon next, E.ON Energia, EPAL, Eprimo, EPS?, Ergo, Ergo Hestia, Essent, Estra?, esure
  Ethias, Ethniki Asfalistiki, Euskaltel, Evides, Eviny, EVN, EWB?, EWE, E wie Einfach, Ewii, EWZ, EYATH, EYDAP
  Factor Energía, Farys, Fastweb, FBD, FBTO, Fello, Fennia, Fiatc, Fibia, Fidelidade, Finetwork, Firmus, Fjordkraft
  Flogas, Fluvius, Főgáz, Folksam, Fortum, Fortum Strøm, Főtáv, Fraenk, Frank Energie, Free?
  Freebox = free haut debit, Free Mobile, Freenet, Fremtind, Frende, Fuse Energy, Galaxus Mobile, Galp Power, GAN?
  Gana Energía, GASAG, GBLT, Gediz Elektrik, Gelsenwasser, Generali, Genertel, Génesis Seguros, GEN-I, Getsafe
  GF Forsikring, giffgaff, Gigaclear, Gjensidige, Glitre, GMF, GodEl, Goldenergy, GoMo, Good Energy, Göteborg Energi
  Gothaer, Grawe, GRDF, Greenchoice, Greenely, Greyhound Household, Greyhound Recycling, Groupama, Groupe E
  Groupe Mutuel, Grünwelt, Gruppo CAP, Gudbrandsdal Energi, Hafslund, Halebop, Hallesche, Hallon, Hamburg Wasser
  Hannoversche, HanseMerkur, Harmonie Mutuelle, Hastings Direct, HDI, Hedvig?, Helan, Helen?, Helsana, Helvetia, HEP?
  HEP Elektra, Hera?, Hera Comm, Heron?, Hey Telecom, Hidralia, Hidroelectrica, Hiper?, HKK, HOFOR, Holaluz
  Hollandsnieuwe, HomeServe, ho. Mobile, HoT Telekom, HRT?, Hrvatski Telekom, HSY, HUK24, HUK-Coburg = huk, Hyperoptic
  Iberdrola, ICA Försäkring, Ice?, iD Mobile, If?, If Skadeförsäkring, If Vahinkovakuutus, İGDAŞ, Ignitis, IKK, Ilek
  Iliad, Illumia, Indaqua, Inea, Infostan, Init7, Innogy, InShared, Interamerican, Interpolis, Iren?, Iren Mercato
  Irish Life, Ishavskraft, İSKİ, Itzehoer, IWB, İzmirgaz, İZSU, Jämtkraft, Jazztel, Kcell, KCOM, Kelag, Kena, KKH
  Klarmobil, Klaverblad, KLP?, Knappschaft, Kommunal?, Kooperativa, KPN, KPT, Kraftringen, Kredsløb, Kyivstar
  Lærerstandens, LähiTapiola, Länsförsäkringar, La Poste Mobile, Latvenergo, Laya Healthcare, Lebara
  Legal & General = l&g, Lekker Energie, Leocare, LichtBlick, Lidl Connect, Lietuvos draudimas, Lifecell
  Línea Directa, Link4, Linz AG, Lisboagás, LMT?, Lnett, Logo Seguros, L'Olivier Assurance, Lowi, Lucera, Luko
  Luminus, Lumme Energia, Lusitania?, Luzboa, LV, LVM, Lycamobile, Lyse?, MAAF, MACIF, Magenta?, Magti, Magyar Telekom
  MAIF, Maingau, Mainova, Malakoff Humanis, Mälarenergi, ManyPets, Mapfre, Marshmallow?, MásMóvil, Matmut, Médis
  Mega Energie, Menzis, MEO, Merkur Versicherung, MGEN, Mint Énergie, Mitgas, MMA, MND?, M-net, MNH, Mobile Vikings
  Mobiliar = die mobiliar, MOHU, Moi Mobiili, Montana Energie, Monuta, More Than?, Movistar, MPWiK, Multicare
  Multimedia Polska, Mutua Madrileña, MVM, MVM Next, MVV Energie, myOrlen, Naftogaz, Nationale-Nederlanden, Naturgy
  Naturstrom, Nej.cz, NeN?, N-Ergie, NetCologne, Netia, NextEnergy, NextGenTel, NFU Mutual, Nju Mobile, NorgesEnergi
  Norlys, Northumbrian Water, NOS? = nos comunicações, Nova?, Novafos, NOW Broadband, NOWO, NRGi, NRJ Mobile
  Nürnberger?, O2, Oasen, OBS Haushaltsabgabe, Ocaso, Ocidental, Octopus Énergie, Octopus Energy = octopus?, Odido
  ÖGK, Ohm Énergie, OHRA, Oister, OK El, ÖKK, Ok Teleseguros, Omniasig, OneCall, One Magyarország, ONVZ, Oomi, Orange?
  Orange Belgium, Orange Espagne, Orange Flex, Orange Polska, Orange Romania, Orange SA, Orange Slovensko, ORES?
  Öresundskraft, ORF, Orkusalan, Ørsted, Ostrom, Otelo, Ottonova, Outfox, OVO, Oxxio, Pacifica?
  Panda Waste = panda recycling = dd panda, Partenamut, Pelayo?, Pepephone, Petplan, Pfalzwerke, PGE, PGNiG, Pidpa
  Pinergy, Play? = p4, Plenitude = eni plenitude = eni gas, Plus?, Plusnet = pnet, Pohjantähti, Pohjola, Polarstern
  Policy Expert, Polkomtel, PosteMobile, Poste Vita, Power NI, PPC Energie, Pražská energetika, Pražská plynárenská
  PRE?, Predica, Premier Energy, PrepayPower, Prima Assicurazioni = prima.it, Primeo, Prixtel, Promovendum, Prosegur
  Protergia, Provinzial, Proximus, Publiacqua, Pulsee, Pure Energie, P&V, PVK, PWN, Pÿur, PZU, Quickline, R+V, Rabot
  Radius Elnet, R Cable, RCS & RDS, Reaal, Reale Mutua, Reale Seguros, RED by SFR, Repsol Luz, Rheinenergie, RiksTV
  Romande Energie, Royal London, RTVS, RTV Slovenija, Rundfunkbeitrag = ard zdf = beitragsservice = rundfunk ard, RWE
  Sachsenenergie, Saga Services, Salland, Salt?, Salzburg AG, Sanagate, Sanitas, Santalucía, Sara Assicurazioni, Saur
  SBB Srbija, SBK, Scarlet?, Scottish Power, Scottish Water, Scottish Widows, Sector Alarm, Securitas Direct, SEDIF
  Serafe, Servizio Elettrico, SES Water, Severn Trent, SFR, Sheilas Wheels, Shell Energy, Sibelga, SIG?, Signal Iduna
  Silknet, Síminn, Simpel?, Simplyhealth, Simplytel, Simyo, Sjóvá, Skellefteå Kraft, Sky? = sky digital, Sky Ireland
  Sky Italia, Sky Mobile, Slovak Telekom, Smarty?, SMAT, Smile Direct, So Energy, Sofiyska Voda, Sogessur, Solidaris
  Som Energia, Sorgenia, Sosh, South East Water, Southern Water, South West Water, SPP?, Spusu, SSE, SSE Airtricity
  Stockholm Exergi, Stoen, Stofa, Storebrand, SU Eletricidade, Suez, SUMA Gestión, Sunrise?, Superonline, Suravenir
  Süwag, Sveriges Ingenjörer, SVHW, SVS?, SV Sparkassenversicherung, SWB?, SWDE, Swica, Swinton?, Swisscom, Swiss Life
  SWM, Sygeforsikringen danmark, Sympany, Talkmore, TalkTalk, Tallinna Vesi, Tampereen Energia, Tauron, TDC
  Techniker Krankenkasse, Tekniska Verken, Tele2, Telecable, Tele Columbus, Telecom Italia, Telefónica
  Telekom = deutsche telekom, Telekom Slovenije, Telekom Srbija, Telemach, Telenet, Telenor, Telge Energi, Telia
  Telmore, Tensio, Termoenergetica, Tesco Mobile, Tet?, Thames Water, Three? = h3g = three ireland, Tibber, TIM?
  Tiscali, TIWAG, Topdanmark, Toplofikatsia, TotalEnergies Électricité = totalenergies clientes, TotalEnergies Gas
  Toya?, Tranquilidade, Tre?, Triglav, Tryg, Trygg-Hansa, Turkcell, Türknet, Türk Telekom, Turva?, Uisce Éireann
  Unigarant, Unionen, Union poisťovňa, Unipol = unipolsai, Uniqa, United Utilities, Unitymedia, Univé, UPC
  Urban Jungle?, Utilita, Utilitas, Utility Warehouse, Vandebron, Vantaan Energia, Väre?, Vattenfall, Vaudoise, Vectra
  Veitur, Veolia, Veolia Energia, Verbund, Verisure, Verti, Very Mobile, VGH, VGZ, Vhi, VHV, Vilniaus vandenys, Vimla
  Virgin Media, Virgin Mobile, VÍS?, Visana, Vision?, Vitality?, Vitens, Vittoria Assicurazioni, Vivacom, Vivaqua
  Vodafone, Vodafone Kabel, Volkswohl Bund, VOO, Voxi, VSE?, Vzajemna, VZP, Warta, Waterbedrijf Groningen, Water-link
  Waternet, Welsh Water, Wessex Water, Westenergie, WGV, Wien Energie, Wiener Netze, Wiener Städtische, WindTre, Wingo
  WinSIM, WMD?, WML, Württembergische, WWK, Yallo, Yasno, Yello, Yesss, Yettel, Yoigo, Yorkshire Water, YouFibre
  Youfone, YouSee, Yuno Energy, Zagrebački holding, Zen Internet, Zenith?, Ziggo, Zilveren Kruis
  Zilveren Kruis Achmea, Zorgdirect, Zorg en Zekerheid, ZSE, Zurich?, Zurich Assurance, ΔΕΗ, ΕΥΔΑΠ, Билайн, ДТЕК
  Електрохолд, Казахтелеком, Київстар, Мегафон, МТС, Нафтогаз, Ростелеком, Софийска вода, Укртелеком`
