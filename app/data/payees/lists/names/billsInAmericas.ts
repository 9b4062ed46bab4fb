/** Utilities, telecoms, insurers, lenders and tax offices of the Americas. Model-written. */
export const billsInAmericas = `
  Abastible, ADT, AEP, AES?, Aetna, Afinia, AFIP, Aflac, AGIP Rentas, Aguas Andinas, Águas do Rio, Agua y Drenaje
  Air-e, Alabama Power, Alectra, Algar, Alliant Energy, Allstate, Altice, Ambetter, Ameren, American Family = amfam
  American Water, Amica, Amil?, Antel, Anthem?, APS?, Aqua America, ARBA, Assurant, Astound, ATCO, Atmos, AT&T = att
  Austin Energy, Auto-Owners, Avista, AyA?, AySA, Bait?, Banmédica, Banner Life, BC Hydro, Belairdirect
  Bell Canada = bell? = bell mobility, Beneva, BGE, Bitel, Black Hills Energy, Blue Cross = bcbs, Blue Shield
  Boost Mobile, Bradesco Saúde, Brightspeed, Brisanet, BRK Ambiental, Cablevisión, Caesb, Cagece, Cálidda, Camuzzi
  Canada Life, Casan, Cedae, CEEE, Celesc, Celpe, Cemig, CenterPoint, Central Hudson, Central Maine Power, CenturyLink
  CESPT, CFE, CGE?, Charter Communications = charter comm, Chatr, Chilquinta, Chubb, Cigna, Claro?, Claro Flex
  Claro Móvel, Claro Residencial, CNFL, Codensa, Coelba, Cogeco, Colmédica, Colmena?, Colsanitas, Columbia Gas
  Comcast, ComEd, Comgás, Comisión Federal de Electricidad, Compensar?, Compesa, Con Edison = con ed, Consalud
  Consolidated Edison, Constellation?, Consumer Cellular, Consumers Energy, Co-operators, Copasa, Copel, Corsan
  Cosern, Country Financial, Cox? = cox comm, CPFL, CPS Energy, Cricket Wireless, Cruz Blanca, CSAA, Definity
  Delmarva, Delta Dental, Denver Water, Desjardins Assurances, Direct Energy, DirecTV, Dish Network, Dominion Energy
  DTE, Duke Energy, Duquesne Light, Eastlink, EBMUD, Ebox, Ecogas, Economical?, Edelap, Edenor, Edesur, Elektro?
  Eletropaulo, Embasa, Emcali, Enbridge, Enbridge Gas, Enel Colombia, Enercare, Énergir, Energisa, Enmax, Entel
  Entergy, Epcor, EPEC, EPM?, Equatorial Energia, Erie Insurance, Essbio, Esurance, Esval, ETB?, Evergy, Eversource
  Farmers Insurance = farmers ins, Fibertel, Fido, FirstEnergy, Fizz?, Florida Power, Fonasa, FortisBC, FPL
  Freedom Mobile, Frontier Communications, Galeno, Gasco, Gases del Caribe, Gases de Occidente, Gas Express Nieto
  Geico, Georgia Power, Gexa, GFL?, Globe Life, GNP?, Google Fi, Google Fiber, Green Mountain Power, Green Shield
  GTD?, Guardian Life, Hapvida, Haven Life, Healthy Paws, Highmark, Hippo?, Humana, Hydro One, Hydro Ottawa
  Hydro-Québec, ICBC?, ICE Kölbi, Idaho Power, Industrielle Alliance, Intact, Izzi, JAPAY, JCP&L, JEA?, John Hancock
  Kölbi, Koodo, La Caja?, LADWP, Lemonade?, LG&E, Liberty Mutual, Light?, Lincoln Financial, Lipigas, Lucky Mobile
  Luz del Sur, Manitoba Hydro, Manulife, MassMutual, Mediacom, Megacable, Mercury Insurance, Met-Ed, MetLife
  Metro by T-Mobile = metropcs, Metrogas, Metronet, MidAmerican, Mint Mobile, MPI Autopac, Mundo Pacífico
  Mutual of Omaha, National Fuel, National Grid = ngrid, Nationwide Insurance = nationwide ins, Naturgy México
  NB Power, Neoenergia, Net Serviços, New York Life, Nicor, NIPSCO, Northwestern Mutual, NotreDame Intermédica
  Nova Scotia Power, NV Energy, NW Natural, NYSEG, Odontoprev, OG&E, Ohio Edison, Oi?, Oi Fixo, Oncor, OPPD, Optimum?
  Oscar Health, OSDE, OSE?, Oxio, PacifiCorp, Pacífico Seguros, Pacific Power, PECO, Penelec, Peoples Gas
  Personal Flow, PG&E, PGW?, Piedmont Natural, Pluz, PNM?, Portland General, Porto Seguro, PPL?, Premera
  Prevent Senior, Primerica, Progressive?
  Progressive Insurance = prog direct = prog advanced = prog select = progressive ins, Promutuel, Protective Life
  Prudential, PSE&G, PSEG, Public Mobile, Puget Sound Energy, Quálitas, Quantum Fiber, Questar, Recology, Regence
  Reliance Home Comfort, Reliant?, Republic Services, Revenu Québec, RGE?, Rímac, Rocky Mountain Power, Rogers?
  Root Insurance, Rumpke, Sabesp, Sacmex, Saesa, Safeco, Sancor Seguros, Saneago, Sanepar, SAPAL, SaskEnergy
  SaskPower, SaskTel, SDG&E, Seattle City Light, Sedapal, Seguros Bolívar, Seguros Monterrey, SGI?, Shaw?
  Shelter Insurance, SIAPA, SimpliSafe, Sky México, SMUD, So Cal Edison, SoCalGas, Sonic.net, Sonnet?
  Southern California Edison = sce, Southwest Gas, Sparklight, Spectrum?, Spectrum Mobile, Spire?, SRP?, Starlink
  State Farm, Straight Talk, SulAmérica, SUNAT, Sun Life, Sura?, Suramericana, Swiss Medical, Tampa Electric
  TD Insurance, TECO, TekSavvy, Telcel, Telecentro, Telefônica Brasil, Tello?, Telmex, Telus, The Hartford, Tigo
  TIM Celular, Ting?, T-Mobile, Tokio Marine, Toronto Hydro, Totalplay, Transamerica, Travelers?, Travelers Insurance
  Trupanion, Tucson Electric, TXU, UGI?, Ultragaz, Unimed, UnitedHealthcare, USAA?, USAA Insurance = usaa p&c
  US Cellular, UTE?, Vanti?, Verizon = vzwrlss = vz wireless, Vidéotron, Virgin Plus, Visible?, Vivint, Vivo?
  Vivo Celular, Vivo Fixo, Vivo Móvel, VTR?, Washington Gas, Waste Connections, Waste Management = wm ezpay, Wawanesa
  We Energies, Windstream, WOM?, WOW Internet, WSSC, Xcel, Xfinity, Zeta Gas, Ziply`
