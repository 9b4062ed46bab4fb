/** Utilities, telecoms, insurers, lenders and tax offices of Europe. Model-written. */
export const billsInEurope = `
  1&1 = 1u1 = 1und1, 1pMobile, 1st Central = first central, 4ka, 48 Ireland, 100Green, 118 118 Money, 123.ie, A1@EUR
  A1 Hrvatska, A2A, Aarhus Vand, Abbanoa, ABC Napoli, Abeille Assurances, ABVV, Acea, Acheel, Achmea, ACM IARD
  Acqualatina, Acquedotto Pugliese, Acquevenete, ACV@EUR, ADAC Versicherung, Adamo@EUR, Adam Riese
  Adeslas = segurcaixa, Admiral@GBP, Admiral Loans, AdRA@EUR, ADSE, AdvanceCare, Adven, Advocard, Aegon, AEK@CHF
  Aésio, AEW, Affinity Water, AG2R, Agbar, Ageas, Agere@EUR, Agila, AG Insurance, Agria, Agrisano, AGSM
  Aguas de Alicante, Aguas de Valencia = emivasa, Águas do Porto, Agur@EUR, Agva, AIG Life, Aigües de Barcelona
  Akademikerförsäkring, Akademikernas, Akavia, Aksigorta, Alan@EUR, Aldi Talk, Alexela Energia, Alia Servizi, Alka@DKK
  Allente, Allianz, Allianz IARD, Allianz-Țiriac, Allsecur, Alm. Brand, Alperia, Alpiq, Alte Leipziger, Alterna@EUR
  Altibox, Amaguiz, AMAP, AMA Roma, Amiu, Ammerländer, Amsa@EUR, Anadolu Sigorta, Andel@DKK, Andel Energi, Anderzorg
  Anglian Water, Animal Friends, An Post TV, Antargaz, Antik@EUR, ANWB Energie, AOK, Apa Nova, Apavital, Apicil
  Apivia, April Santé, Aquaduin, Aqualia, Aquanet, Aquatim, Aquilana, Aquona, ARAG, Arcosana, Ardanta, ARMS Ltd
  Arva@NOK, ASAT, Ascotrade, Asda Mobile, Asirom, Asisa, ASKİ, Aspiravi, ASR, Assura, Atupri, Audax, Aura Energi
  auxmoney, Avacon, Avanssur, Avatel, Aviva, AWB@EUR, AWM@EUR, AXA, AXA Health, Aydem, AYEDAŞ, Azercell, Azəriqaz
  Azərişıq, Badenova, Bahnhof?, Bahnhof AB, Bakcell, Baloise, Balta@EUR, Baltcom, Balumba@EUR, Barmenia, Barmer
  BASE@EUR, BASE Gestió, Başkentgaz, Bauta, Beagle Street, BEDAŞ, Beeline, Beesafe, Benenden, Ben@EUR
  Beogradske elektrane, Berliner Wasserbetriebe = bwb@EUR, BghU, BGV@EUR, BIG direkt, Bite@EUR, Bixia, BKK Nett
  BKM@HUF, BKW, Blau@EUR, Bliwa, Bluenergy, Bohemia Energy, BoilerJuice, Bolt Energie, Bonbon@EUR, Boost Power
  Bord Gáis, Bord na Móna, Bouygues = bytel, Boxer@SEK, BPCE Assurances, Brabant Water, Brantner, Bredband2
  Bredbandsbolaget, BrianzAcque, Bristol Water, British Gas, Brsk, BsGW, BSOB, BSR@EUR, BT, BTA@EUR, BT Group
  Budget Energie, Budget Mobiel, Budget Thuis, Bulb Energy, Bupa, BUPL, Bursagaz, BUSKİ, Butagaz, BVS@EUR, By Miles
  B&You, Cablenet, Caiway, Call Me@DKK, Calor@GBP, Canal+ Polska, Canal de Isabel II = canal isabel, Canal Digitaal
  Caravela@EUR, Cardif, Caruna, Caser, Catalana Occidente, Cattolica Assicurazioni, CBB Mobil, CCOO, Centraal Beheer
  Centropol, Cerius, Česká pojišťovna, Česká televize, Český rozhlas, ČEZ, Cgates, CGIL, Chilimobil
  Christelijke Mutualiteit, Churchill@GBP, CILE@EUR, CISL, City Bin, CK Boğaziçi, CKW, Clean R, Clear Mobile
  Close Premium, CMCM, CNP, CNV@EUR, Cocensus, Codan, Comercializadora Regulada, Com Hem, Community Fibre, Compensa
  Comviq, Concordia@CHF, Concordia Vers, Congstar, Contarina, ConTe@EUR, Continentale, Coolblue Energie, Coopérnico
  Coop Mobile, CoopVoce, Coriolis, Corona Direct, CosmosDirekt, Cosmote, ČPP, ČPZP, Creos, Croatia osiguranje, CSS
  Curenergía, Cuvva, Cyfrowy Polsat, Cyta, CZ@EUR, CZ Groep, DA Direkt, DAK, Dansk Metal, DAS Rechtsbijstand, Dazure
  DBH@HUF, DBV@EUR, DDOR, Debeka, Defam, De Friesland, De Goudse, DEI@EUR, Dela@EUR, Delta Fiber, DÉMÁSZ, Denplan
  Det Faglige Hus, Deutsche GigaNetz, Deutsche Glasfaser, DEVK, DEW21, De Watergroep, Dial Direct, Dialog Leben
  Die Bayerische, Die Techniker, Digi@EUR@RON@HUF@MYR, Digi Kft, Digi Portugal, Digi Romania, Digi Spain, Digiturk
  Digiweb, Díjbeszedő, Dina Försäkringar, Direct Assurance, Direct Line, DITL, Ditzo, Djøf, DKV, DNA@EUR, DNA Oyj
  Dolomiti Energia, Domestic & General = d&g, Donau Versicherung, Dôvera, Drei@EUR, Drillisch, DRV@HUF, D-Smart, DSW
  Dunea, DVV@EUR, Dŵr Cymru, EAC@EUR, Easybell, easyCredit = teambank, Easy Sana, Eau de Paris, Eau du Grand Lyon
  EBL@CHF, ECA@CHF, Ecopower, Ecotricity, Edeka smart, EDF, Edison@EUR, EDP, Edpnet, EE, EE Limited, Eesti Energia
  Eesti Gaas, Eesti Keskkonnateenused, Eesy, EGK, Eika Forsikring, Eir, EKT@CHF, Ekwateur, EKZ, Electrica Furnizare
  Electric Ireland, Electrohold, ELE@EUR, Elektrilevi, Elektro Ljubljana, Elektroprivreda, Elektrum, Elenger, Elenia
  Elisa@EUR, Elisa Oyj, Ellevio, ELMŰ, Elmy@EUR, Elpedison, Eltrona, Elvia, Emacsa, Emalsa, Emasa, Emasagra, Emasesa
  ÉMÁSZ, Emaya, Emmasa, Emuasa, EnBW, Endesa, Enea, Eneco, Enefit, Enel, Enercity, Enercoop, Energa, Energia@GBP@EUR
  Energía XXI, Energie AG, Energiedirect, Energie Steiermark, EnergiFyn, Enerjisa, Enervie, Enerya, Enexis
  Engie = electrabel, Eni Gas e Luce, Eniwa, Ennatuurlijk, Enovos, Entega, enviaM, Envivas, Eolo, E.ON = eon next
  E.ON Energia, EPAL, EP Energy Trading = epet, Epic?, Eprimo, EPS@RSD, EPS Snabdevanje, Ergo, Ergo Hestia, Essent
  Essex & Suffolk, Estenergy, Estra@EUR, esure, ESWE, Ethias, Ethniki Asfalistiki, Etra@EUR, Euro Accident, Eurofil
  Euroherc, Euroins, Euskaltel, Evida@DKK, Evides, Eviny, EVM@EUR, EVN, EVO@EUR, EWB@CHF, EWE, E wie Einfach, Ewii
  EWL@CHF, EWS Schönau, EWZ, ExtraEnergie, EYATH, EYDAP, Facsa, Factor Energía, Fagne@NOK, Farys, Fastspeed, Fastweb
  FBD, FBTO, FCSM, Fellesforbundet, Fello, Feníe, Fénix Directo, Fennia, FGTB, Fiatc, Fibia, Fibrus, Fidelidade
  Finetwork, Firmus, Fjordkraft, Floene, Flogas, Fluvius, FNV@EUR, FOA@DKK, Főgáz, Folksam, Fórsa@EUR, Fortum
  Fortum Strøm, Főtáv, Fraenk, Frank Energie, Freebox = free haut debit, Freedom Internet, Free@EUR, Free Mobile
  Freenet, Fremtind, Frende, Freo@EUR, Fuse Energy, Fysiko Aerio, Gældsstyrelsen, Galaxus Mobile, Galp Power
  Gana Energía, GAN@EUR, GASAG, GBLT, Gediz Elektrik, Gelir İdaresi, Gelsenwasser, Generali, Genertel, Génesis Seguros
  GEN-I, Genialloyd, Gestagua, Getsafe, GEW@EUR, GF Forsikring, Ghișeul.ro, GİB@TRY, giffgaff, Gigaclear, GIS Gebühren
  Gjensidige, Glitre, GlobalConnect, Global Omnium, GMB@GBP, GMF, GodEl, Golden Charter, Goldenergy, goldgas, GoMo
  Good Energy, GoSkippy, Göteborg Energi, Gothaer, Grawe, GRDF, Greenchoice, Greenely, Greentel, Greyhound Household
  Greyhound Recycling, Groupama, Groupe E, Groupe Mutuel, Grünwelt, Gruppo CAP, Guardian 1821, Gudbrandsdal Energi
  Guuk, GVB Gebäude, GWP@GEL, Hafren Dyfrdwy, Hafslund, Halebop, Hallesche, Hallon, Hamburg Wasser, Hannoversche
  HanseMerkur, Happybytes, Harmonie Mutuelle, Hastings Direct, HDI, Health Shield, Hedvig@SEK, Hefpunt, Hehku, HEK@EUR
  Helan, Helen@EUR, Helen Oy, Hellas Direct, Helsana, Helvetia, Henner, HEP Elektra, HEP@EUR, HEP Opskrba, HEP Plin
  HEP Toplinarstvo, Hera Comm, Hera@EUR, Heron@EUR, Herrfors, Heyme, Hey Telecom, Hi3G, Hidralia, Hidraqua
  Hidroelectrica, Hiper@DKK, Hiscox, HK Danmark, HKK, HOFOR, Holaluz, Hollandsnieuwe, Homenet, Homeprotect, HomeServe
  ho. Mobile, HoT Telekom, Hringdu, HRT@EUR, Hrvatski Telekom, HSF@GBP, HS Orka, HS Veitur, HSY, htp@EUR, HUK24
  HUK-Coburg = huk, Hutchison Drei, HVC@EUR, Hyperoptic, Iberdrola, ICA Försäkring, Ice@NOK, iD Mobile, IECBW
  If@EUR@SEK@NOK@DKK, IF Metall, If Skadeförsäkring, If Vahinkovakuutus, IG BCE, IGCP Pagamento, İGDAŞ, IG Metall
  Ignitis, IKB Innsbruck, IKK, Ilek, Iliad, Illumia, illwerke vkw, Ilmatar, Immergrün, IMQ@EUR, Inalan, Indaqua, Inea
  Infostan, Ingenie@GBP, Init7, INMO, Innogy, InShared, Interamerican, Intériale, Interpolis, InterRisk, Intradel
  Invitel, Iren@EUR, Iren Mercato, Ireti@EUR, Irish Life, Ishavskraft, İSKİ, Iskon, Italgas, Itzehoer, Ivago, IWB
  IZA@EUR, İzgaz, İzmirgaz, İZSU, IZZ@EUR, Jambox, ja! mobil, Jämtkraft, Jazztel, JBF@NOK, JHL@EUR, Kabelplus
  Kablonet, Kaktus@CZK, Kcell, KCOM, Kelag, Kena, KennCo, KKH, Klarmobil, Klaverblad, KLP@NOK, Knappschaft, Köbe@HUF
  Købstædernes, Kommunal@SEK, Kooperativa, KPN, KPT, Kraftringen, Kredsløb, Kviknet, Kyivstar, Lærerstandens
  LähiTapiola, Lalux, Land & Property Services, Länsförsäkringar = lf@SEK, La Poste Mobile, Lassie@SEK, Latvenergo
  Latvijas Gāze, Laya Healthcare, Lebara, Ledarna@SEK, Lede@NOK, Legal & General = l&g, Lekker Energie, Lendable
  Lendo?, Leocare, Level Health, Liander, LichtBlick, Lidl Connect, Lietuvos draudimas, Lifecell, Línea Directa
  Linear@EUR, Linja@NOK, Link4, Linkem, Linz AG, Liquigas, Lisboagás, Liwest, Llamaya, LMDE, LMT@EUR, Lnett
  Logo Seguros, L'Olivier Assurance, LOS@NOK, Lounea, Lovys, Lowi, Lowi.es, Lucera, Luko, Luminus, Lumme Energia
  Lusitania@EUR, Luzboa, LV, LVM, Lycamobile, Lyse@NOK, MAAF, MACIF, MACSF, Magenta@EUR, Magti, Magyar Telekom, MAIF
  Maingau, Mainova, Malakoff Humanis, Mälarenergi, ManyPets, Mapfre, Mark-E@EUR, Marshmallow@GBP, MásMóvil, Matmut
  MaxEnergy, M-Budget Mobile, Mecklenburgische, Medicare Portugal, Medicash, Médis, Mega Energie, Melita@EUR, Menzis
  MEO, Mercer Santé, Meridiano@EUR, Merkur Versicherung, MGEN, MGP@EUR, MGS@EUR, mhplus, Millenicom, Minetta
  Mint Énergie, Mitgas, MMA, MM SpA, MND@CZK, M-net, MNH, MNT@EUR, Mobile Vikings, Mobiliar = die mobiliar, Moche@EUR
  Modstrøm, MOHU, Moi Mobiili, Moldovagaz, Moldtelecom, Montana Energie, Monuta, More Than@GBP, Motkraft, Movistar
  MPEC, MPGK, MPWiK, mts@RSD, Mudum, Muki@EUR, Multicare, Multimedia Polska, Münchener Verein, Munitax
  Mutua Madrileña, MVM, MVM Next, MVV Energie, MyCall, myOrlen, MZGK, N1 A/S, Naftogaz, Napo@GBP, NASUWT
  Nationale-Nederlanden, NaturEnergie, Naturgy, Naturstrom, Nedgia, Nej.cz, NeN@EUR, Neodigital, N-Ergie, NetCologne
  Netia, Nettopower, NEU@GBP, NextEnergy, NextGenTel, NFU Mutual, Nh1816, Niederösterreichische@EUR, NITO@NOK
  Nju Mobile, NKM@HUF, NN Hellas, Noordelijk Belastingkantoor, Noordhollandsche, Nordic Green, Norðurorka, Noréade
  NorgesEnergi, Norgesnett, Norlys, Northumbrian Water, NOS@EUR = nos comunicações, Nova@EUR@ISK, Novafos, Nova Power
  Novuna, NOW Broadband, NOWO, NRGi, NRJ Mobile, NSVA, NTE@NOK, Nürnberger@EUR, O2, OAJ@EUR, Oasen
  Oberösterreichische@EUR, OBS Haushaltsabgabe, Ocaso, Occident@EUR, Ocidental, Octa+@EUR, Octopus Énergie
  Octopus Energy = octopus?, Octopus España, Octopus Italia, Odido, oekostrom, Öffentliche@EUR, ÖGB@EUR, ÖGK
  Ohm Énergie, OHRA, Oister, OK El, ÖKK, Ok Teleseguros, Omniasig, Omni Capital, OneCall, One Magyarország, Onestream
  ONVZ, Oomi, OOWV, OPAEF, Optima Italia, ÖRAG, Orange Belgium, Orange Espagne, Orange@EUR@PLN@RON@MAD@EGP
  Orange Flex, Orange Polska, Orange Romania, Orange SA, Orange Slovensko, ORES@EUR, Öresundskraft, ORF
  ORF-Beitrag = orf beitrags service, ORGT, Orka náttúrunnar, Orkusalan, Ørsted, Ostrom, Otelo, Ottonova, Outfox, OVO
  Ownit, Oxigen, Oxxio, OZF@EUR, OZP@CZK, Pacifica@EUR, Palgaz, Panda Waste = panda recycling = dd panda, Parlem@EUR
  Partenamut, Patronato de Recaudación, Pelayo@EUR, Pepephone, Petplan, Pfalzwerke, PGE, PGNiG, Philos@CHF, Pidpa
  Pildyk, Pinergy, PKS@EUR, Play@PLN = p4, Plenitude = eni plenitude = eni gas, Plus GSM, Plusnet = pnet, Plus@PLN
  Poda@CZK, Podo@EUR, Pohjantähti, Pohjola, Polar Kraft, Polarstern, Polenergia, Policy Expert, Polkomtel, PosteMobile
  Poste Vita, Power NI, Powerpeers, PPC Energie, Pražská energetika, Pražská plynárenská, Pražská teplárenská, PRE@CZK
  Predica, Premier Energy, PremiumSIM, PrepayPower, Preventiva@EUR, Prima Assicurazioni = prima.it, Primagaz, Primeo
  Primetel, Privatsikring, Prixtel, Proama, Progrès@CHF, Promax, Promovendum, Pronova, Prosegur, Protekta, Protergia
  Provident Polska, Provinzial, Proximus, Publiacqua, Pulsee, Pure Energie, P&V, PVK, PWN, Pÿur, PZU, Quatro@EUR
  Quickline, Quixa, Quotemehappy, R+V, Rabot, Radiotjänst, Radius Elnet, Ragn-Sells, RARIK, R Cable, RCN@GBP
  RCS & RDS, Reaal, Reale Mutua, Reale Seguros, RED by SFR, Redexis, Rega@CHF, Régsiti, Repower, Repsol Gás
  Repsol Luz, Retim, Rheinenergie, Rhenusana, Rīgas siltums, Rīgas ūdens, RiksTV, Romande Energie, Romprest, Rosal@RON
  Royal London, RSA@GBP, RTVS, RTV Slovenija, Rundfunkbeitrag = ard zdf = beitragsservice = rundfunk ard, RWE, SaBeWa
  Sachsenenergie, Sadales tīkls, Saga Services, SAK@CHF, Salland, Salt@CHF, Salt Mobile, Salzburg AG, Sanagate
  Sanitas, Santalucía, SantéVet, Sappa, Sara Assicurazioni, Saur, Savon Voima, SBB Srbija, SBK, Scarlet@EUR, Scildon
  Scottish Power, Scottish Water, Scottish Widows, SčVK, SDK@EUR, SEAS-NVE, Sector Alarm, Securitas Direct, SEDIF
  Sepaş, Serafe, Services Industriels, Servizio Elettrico, SES Water, Severn Trent, SFR, Sheilas Wheels, Shell Energy
  Sibelga, SIG@CHF, Signal Iduna, Silknet, SIMAR, SIMAS, sim.de, Síminn, Simpel@EUR, Simplyhealth, Simplytel, Simyo
  SIPTU, Sjóvá, Skellefteå Kraft, Sky@GBP@EUR = sky digital, Sky Ireland, Sky Italia, Skylink, Sky Mobile
  Slovak Telekom, SMACL, Smarty@GBP, SMAT, Smava, Smile Direct, SmVaK, So Energy, Sofiyska Voda, Sogedo
  Sogefinancement, Sogessur, Solidaris, Som Energia, Sompo, Sorea, Sorgenia, Sosh, South East Water, Southern Water
  South West Water, SPP@EUR, Spusu, Srbijagas, SSE, SSE Airtricity, Stad Holland, Starnet, STAWAG, Stedin
  Stockholm Exergi, Stoen, Stofa, Storebrand, Stromio, Stuttgarter@EUR, Sudenergie, SU Eletricidade, Suez
  SUMA Gestión, Sumiswalder, Sunrise@CHF, Sunrise GmbH, Supercom, Superonline, Suravenir, Süwag, Svea Solar, Sveland
  Sveriges Ingenjörer, Sveriges Lärare, SVHW, SVS@EUR, SV Sparkassenversicherung, SWB@EUR, SWDE, Swica, Swinton@GBP
  Swisscom, Swiss Life, SWM, Sygeforsikring, Sygeforsikringen danmark, Sykepleierforbundet, Syma, Sympany, Sýn@ISK
  T-2@EUR, TAF@EUR, Talkmobile, Talkmore, TalkTalk, Tallinna Vesi, Tampereen Energia, Tango Mobile, Targobank Kredit
  Tarr@HUF, Tauron, TDC, TEAG, Techniker Krankenkasse, Tedom, Tehy, Tekna, Tekniska Verken, Telasi, Tele2, Teleboy
  Telecable, Tele Columbus, Telecom Italia, Telefónica, Telekom = deutsche telekom = tm unifi, Telekom Slovenije
  Telekom Srbija, Telemach, Telenet, Telenor, Telge Energi, Telia, Telmico, Telmore, Tensio, Termoenergetica
  Tesco Mobile, Tesco Pet, Tet@EUR, Thames Water, The Exeter@GBP, Thélem, Three@GBP@EUR = h3g = three ireland, Tibber
  Tigáz, TIM@EUR@BRL, Tiscali, TIWAG, Toob, Topdanmark, Toplofikatsia, Toroslar
  TotalEnergies Électricité = totalenergies clientes, TotalEnergies Gas, Toya@PLN, Tranquilidade, Tre@SEK, Tribuut@EUR
  Triglav, Tryg, Trygg-Hansa, TT Mobil, TTNET, Turien, Turkcell, Türknet, Türksat, Türk Telekom, Turva@EUR, TUZ@PLN
  TVL@GBP, Uelzener, UGT@EUR, Uisce Éireann, UKV@EUR, UMC Zorg, Unéo, Uniacque, Unigarant, Unionen, Union poisťovňa
  Unipol = unipolsai, Uniqa, UniSalute, Unison@GBP, UnitedConsumers, United Utilities, Unite the Union, Unitymedia
  Univé, Unogas, UPC, Urban Jungle@GBP, USDAW, Utdanningsforbundet, Utilita, Utilitas, Utility Warehouse, Uzo@EUR
  V12 Retail, Valoo, Vandebron, Vantaan Energia, Vårdförbundet, Väre@EUR, VA Syd, Vattenfall, Vaudoise, Vectra, Veitur
  Veolia, Veolia Energia, Verbund, ver.di, Verdo, Verisure, Veritas@EUR, Versicherungskammer, Verti, Very Mobile
  Vestforbrænding, VGH, VGZ, Vhi, VHV, Viactiv, Via Directa, Viaqua, Viasanté, Viena sąskaita, Vilniaus šilumos
  Vilniaus vandenys, Vimla, Vindstød, Virgin Media, Virgin Mobile, Visana, Vision@SEK, VÍS@ISK, Vitality@GBP
  VitalityHealth, VitalityLife, Vitens, Viteos, Vittoria Assicurazioni, Vivacom, Vivao, Vivaqua, Viveracqua, VKB@EUR
  Vodafone, Vodafone Kabel, Vodoopskrba, VOKA, Volkswohl Bund, Volton, VOO, Vörður, Voxi, VoZP, Vrijopnaam, VSE@EUR
  Všeobecná zdravotná, Vzajemna, VZP, Waggel, Waoo, Warta, Wasa Kredit, Waterbedrijf, Waterbedrijf Groningen
  Water-link, Waternet, Waterpower, Watt+Volt, Wekiwi, Welsh Water, Wessex Water, Westenergie, Westfälische Provinzial
  Westfield Health, WGV, Wien Energie, Wiener Netze, Wiener Städtische, wilhelm.tel, Wind Hellas, WindTre, Wingo
  WinSIM, WMD@EUR, WML, Wody Polskie, WPA@GBP, WSW@EUR, Württembergische, WWK, Xfera, Yallo, Yarden, Yasno, Ydrogeios
  Yello, Yesss, Yettel, Yoigo, Yorkshire Water, YouFibre, Youfone, Younited, YouSee, Yuno Energy, Yuno@EUR, Yuzzu
  Zagrebački holding, Zekur, Zen Internet, Zenith@EUR, Ziggo, Zilveren Kruis, Zilveren Kruis Achmea, Zonneplan
  Zopa Loan, Zorgdirect, Zorg en Zekerheid, ZP MV, ZSE, Zurich Assurance, Zurich Connect, Zurich@GBP@EUR
  Zurich Portugal, Zzoomm, ZZZS, ΔΕΔΔΗΕ, ΔΕΗ, ΔΕΥΑ = deya, ΕΥΑΘ, ΕΥΔΑΠ, А1 България, Алматыэнергосбыт, Алсеко, Билайн
  Булсатком, Булстрад, Виваком, Водафон, Воля@UAH, ГЕРЦ, ДЗИ, Дом.ру, ДТЕК, ЕВН = evn bulgaria, Електрохолд
  Енерго-Про = energo-pro, Ингосстрах, Йеттел, Йота = yota, Казахтелеком, Київводоканал, Київгаз, Київстар
  Київтеплоенерго, Ланет, Лев Инс, МГТС, Мегафон, Межрегионгаз, Мосводоканал, Мосэнергосбыт, МТС, Нафтогаз
  Овергаз = overgas, Петроэлектросбыт, РЕСО, Росгосстрах, Ростелеком, СОГАЗ, Софийска вода, Теле2, Тріолан, Укртелеком
  ЯСНО`
