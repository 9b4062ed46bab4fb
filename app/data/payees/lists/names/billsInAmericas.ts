/** Utilities, telecoms, insurers, lenders and tax offices of the Americas. Model-written. */
export const billsInAmericas = `
  AARP, Abastible, Acuity@USD, ADT, Aegea, AEP, AES Indiana, AES@USD, Aetna, Afinia, AFIP, Aflac, AGIP Rentas, Aguakan
  Aguas Andinas, Águas do Rio, Agua y Drenaje, Air-e, Alabama Power, Alcanos, Alectra, Algar, Alliant Energy, Allstate
  Altafiber, Altice, Ambetter, Ambit@USD, Ameren, American Family = amfam, American Water, AmeriGas, Amica, ANDE@PYG
  Antel, Anthem@USD, Appalachian Power, APS@USD, Aqua America, ARBA, Arbella, Arizona Public Service, Assurant
  Astound, Asurion, ATCO, Athens Services, Atmos, AT&T = att, Austin Energy, Auto-Owners, Avista, Axtel, AyA@CRC, AySA
  Bait@MXN, Banner Life, BC Hydro, Belairdirect, Bell Aliant, Bell Canada = bell@CAD = bell mobility, Bell MTS, Beneva
  Best Egg, BGE, Bitel, Black Hills Energy, Blue Cross = bcbs, Blue Shield, Boost Mobile, Breezeline, Brightspeed
  Brinks Home, Brisanet, Bristol West, BRK Ambiental, BSE@UYU, Burrtec, CAASD, Cablemás, Cabletica, Cablevisión, Caern
  Caesb, Cagece, Cagepa, Cálidda, Camuzzi, Canada Life, CareFirst, Casan, Cascade Natural, Casella@USD, CEA Querétaro
  Cedae, CEEE, Celesc, Celpe, Celsia, Cemig, Cens@COP, CenterPoint, Central Hudson, Central Maine Power, CenturyLink
  Cesan, CESPT, CFE = cfe ssb, CGE@CLP, Charter Communications = charter comm, Chatr, CHEC@COP, Chilena Consolidada
  Chilquinta, Chubb, Chugach, Cigna, Cincinnati Bell, Cirro@USD, Citizens Gas, Citizens Property, Clark Public
  Claro@BRL@COP@CLP@ARS@PEN, Claro Flex, Claro Móvel, Claro NET, Claro Residencial, Clearcover, Cleco, CNEL, CNFL
  CNT@USD, Codensa, Coelba, Cogeco, Colonial Penn, Columbia Gas, Comcast, Comcel, ComEd, Comgás
  Comisión Federal de Electricidad, Compagas, Compesa, Con Edison = con ed, Consigaz, Consolidated Edison
  Constellation@USD, Consumer Cellular, Consumers Energy, Consumers Power, Co-operators, Copaco, Copagaz, Copasa
  Copel, Corsan, Cosern, CoServ, Country Financial, Covered California, Cox@USD = cox comm, CPFL, CPS Energy
  Credifiel, Crefisa, Cricket Wireless, CSAA, Dairyland, Definity, Delmarva, Delta Dental, Denver Water
  Desjardins Assurances, Desktop Internet, Deso@BRL, Digicel, Direct Energy, DirecTV, Dish México, Dish Network
  Distributel, Dominion Energy, DTE, Duke Energy, Duke Progress, Duquesne Light, EAAB, Eastlink, easyfinancial, EBMUD
  Ebox, Ecogas, Economical@CAD, EDEA, Edeeste, Edelap, Edemsa, Edenor, Edenorte, EDES@ARS, Edesur, EDET@ARS, EEGSA
  EEQ@USD, Efigas, Electro Dunas, Electrohuila, Elektro@BRL, Eletropaulo, Elevance, Elexicon, Elizabethtown Gas
  Embasa, Emblem Health, Embrace Pet, Emcali, Empire Life, Enbridge, Enbridge Gas, Enel Colombia, Enercare, Énergir
  Energisa, Energuate, Enmax, Enova Power, ENSA@PAB, Enstar, Entel, Entergy, Enwin, EPB@USD, Epcor, EPE@ARS, EPEC
  EPMAPS, EPM@COP, Equatorial@BRL, Equatorial Energia, Equitable Life, Erie Insurance, ESPH, Essa@COP, Essap, Essbio
  Esurance, Esval, ETB@COP, Ethos Life, Evergy, Eversource, EWEB, Excellus, Fairstone, Farmers Insurance = farmers ins
  Federación Patronal, Ferrellgas, Fetch Pet, Fibertel, Fido, FirstEnergy, Fizz@CAD, Florida Blue, Florida Power
  Fonacot, Foremost@USD, FortisBC, FPL, Freedom Mobile, Frontel, Frontier Communications, Frontpoint, Gasco
  Gases del Caribe, Gases de Occidente, Gas Express Nieto, Gas Imperial, Gasmig, Gas South, Gas Uribe, Gasvalpo
  Gazifère, Geico, Genworth, Georgia Natural, Georgia Power, Gerber Life, Gexa, GFL@USD@CAD, Giga Mais, Global Gas
  Globe Life, GoodLeap, Google Fi, Google Fiber, Gore Mutual, Green Mountain Power, Green Shield
  Grupo Nacional Provincial = gnp seguros = gnp, GTD@CLP, Guardian Life, Gulf Power, Happy Money, Harvard Pilgrim
  Haven Life, Hawaiian Electric = heco, Healthy Paws, Hidrandina, Highmark, Hippo@USD, Homesite, Horizon Blue
  HughesNet, Humana, Hydro One, Hydro Ottawa, Hydro-Québec, ICBC@CAD, ICE Kölbi, IDAAN, Idaho Power, Iguá
  Illuminating Company, Independence Blue, Indiana Michigan Power, Industrielle Alliance, Intact, Interagua, Interapas
  Intermountain Gas, Interseguro, iPlan, ivari, Izzi, JAPAY, JASEC, JCP&L, JEA@USD, JMAS, John Hancock, JPS@JMD
  Kaiser Foundation Health, Kansas Gas, Kemper@USD, Kölbi, Koodo, KUB@USD, La Caja@ARS, La Capitale, Ladder Life
  LADWP, La Personnelle, La Positiva, Lemonade@USD, LG&E, Liberty Mutual, Light@BRL, Light Serviços, LightStream
  Lincoln Financial, Lipigas, Litoral Gas, Lucky Mobile, Luz del Sur, Manitoba Hydro, Manulife, Mariner Finance
  MassMutual, Medavie, Mediacom, Medica Insurance, Medi-Share, Megacable, Mercantil Andina, Mercury Insurance, Met-Ed
  Metergy, MetLife, Metro by T-Mobile = metropcs, Metrogas, Metromile, Metronet, MGE@USD, MidAmerican, Midco
  Minnesota Power, Mint Mobile, Mi Planilla, Mississippi Power, MLGW, Molina Healthcare, Mongeral, Mon Power
  Montana-Dakota, Montevideo Gas, MPI Autopac, Mundo Pacífico, Mutual of Omaha, Nacional Gás, National Fuel
  National Grid = ngrid, Nationwide Insurance = nationwide ins, Nationwide P&C, Nationwide Pet
  Natl General = national general, Naturgy México, NB Power, Neoenergia, NES@USD, Netlife, Net Serviços
  Newfoundland Power, New Jersey Natural = njng, New York Life, Nicor, NIPSCO, NJM@USD, Northwestern Mutual
  Nova Scotia Power, Nuevosur, NV Energy, NWC@JMD, NW Natural, NYSEG, OAPAS, OG&E, Ohio Edison, Oi@BRL, Oi Fixo
  Oklahoma Natural, Oncor, OneMain, Ooma, OPDM, OPPD, Optimum@USD, Orange & Rockland, Oscar Health, OSE@UYU
  Otter Tail, OUC@USD, Oxio, Pacific Blue Cross, PacifiCorp, Pacífico Seguros, Pacific Power, PECO, Pedernales
  Pembridge, Pemco, Penelec, Penn Mutual, Peoples Gas, Personal Flow, Pets Best, PG&E, PGW@USD, Piedmont Natural, Pluz
  Plymouth Rock, PNM@USD, Portland General, Porto Seguro, Potomac Edison, PPL@USD, Premera, Primerica, Primus@CAD
  Progressive Insurance = prog direct = prog advanced = prog select = progressive ins, Progressive@USD, Promutuel
  Prosper Marketplace, Protective Life, Prudential, PSE&G, PSEG = psegli, Public Mobile, Puget Sound Energy, PureTalk
  Quálitas, Quantum Fiber, Questar, Radiomóvil Dipsa, Recology, Red Pocket, Regence, Reliance Home Comfort
  Reliant@USD, Republic Services, Revenu Québec, RG&E, RGE@BRL, Rímac, Rocky Mountain Power, Rogers@CAD
  Root Insurance, Rumpke, Sabesp, Sacmex, SADM, Saesa, Safeco, Sagicor, Salt River Project, Sanasa, Sancor Seguros
  San Diego Gas, Saneago, Sanepar, Santee Cooper, SAPAL, SaskEnergy, SaskPower, SaskTel, SAT Lima, SAWS@USD, Scana
  SDG&E, Seal Arequipa, Seattle City Light, Sedapal, Sedapar, Sefaz, Seguros Bolívar, Seguros Monterrey, SFPUC
  SGI@CAD, Shaw@CAD, Shelter Insurance, SIAPA, SilverScript, Simple Mobile, SimpliSafe, Sky Brasil, Sky México, Smapa
  SMUD, SOAPAP, So Cal Edison, SoCalGas, SOI@COP, Sonic.net, Soni Gas, Sonnet@CAD, Southern California Edison = sce
  South Jersey Gas, Southwest Gas, Sparklight, Spectrum Mobile, Spectrum@USD, Spire@USD, Spot Pet, SRP@USD, SSQ@CAD
  Starlink, Start.ca, State Farm, Straight Talk, Suddenlink, Suhai, SulAmérica, Sulgás, Sumicity, SUNAT, Sun Life
  Sunnova, Sunrun, Supergasbras, Sura@COP, Suramericana, Surtigas, SWEPCO, Tampa Electric, TD Insurance, TDS@USD, TECO
  TekSavvy, Telcel, Telecentro, Telefônica Brasil, Tello@USD, Telmex, Telus, The Hanover, The Hartford, Tigo
  TIM Brasil = tim s.a., TIM Celular, Ting@USD, T-Mobile, Tokio Marine, Toledo Edison, Tomza, Toronto Hydro, Totalplay
  Tracfone, Transamerica, Travelers Insurance, Travelers@USD, Tricare, Trupanion, Tucson Electric = tep@USD, Tuenti
  Tufts Health, TXU, UGI@USD, Ultragaz, UNE EPM, Unifique, Union Gas, UniSource, UnitedHealthcare, United Illuminating
  Unitil, Universal Property, Unum, Upstart@USD, USAA Insurance = usaa p&c, USAA@USD, US Cellular, US Mobile, UTE@UYU
  Vanti@COP, Vectren, Verizon = vzwrlss = vz wireless = fios, Vero Internet, Versant Power, Viasat, Vidéotron
  Virgin Plus, Visible@USD, Vivint, Vivo@BRL, Vivo Celular, Vivo Fixo, Vivo Móvel, Vonage, VSP@USD, VTR@CLP
  Washington Gas, Waste Connections, Waste Management = wm ezpay, Wawanesa, We Energies, Wellcare, Wellmark
  West Penn Power, Windstream, Win Internet, Wisconsin Public Service, WOM@CLP@COP, WOW Internet, WPS@USD, WSSC
  Wyse Meter, Xcel, Xfinity, Xplore@CAD, Youse, Zeta Gas, Ziply`
