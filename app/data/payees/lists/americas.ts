import type { ByCategory } from '../bankRow'

/** Further national providers and chains of the Americas. Model-written. */
export const americas: ByCategory = {
  Bills: `
    Southern California Edison = sce, Consolidated Edison, Florida Power, Tampa Electric, Duquesne Light, PNM?
    Tucson Electric, Idaho Power, PacifiCorp, MidAmerican, OPPD, NIPSCO, AES?, LG&E, Ohio Edison, Met-Ed, Penelec
    Delmarva, Central Hudson, Central Maine Power, Green Mountain Power, CPS Energy, Austin Energy, Oncor, Gexa
    Direct Energy, Constellation?, Piedmont Natural, UGI?, PGW?, National Fuel, Black Hills Energy, Enbridge Gas
    Questar, EBMUD, WSSC, Aqua America, Denver Water, Waste Connections, Rumpke, GFL?
    Charter Communications = charter comm, Spectrum Mobile, Altice, Sparklight, WOW Internet, Ziply, Sonic.net
    Quantum Fiber, Metronet, Brightspeed, Tello?, Ting?, Nationwide Insurance = nationwide ins
    Progressive Insurance = prog direct = prog advanced = prog select = progressive ins, USAA Insurance = usaa p&c
    Travelers Insurance, Mercury Insurance, Root Insurance, Esurance, CSAA, Country Financial, Shelter Insurance
    Chubb, Hippo?, Assurant, Guardian Life, Lincoln Financial, Banner Life, Protective Life, Haven Life, Globe Life
    Transamerica, John Hancock, Anthem?, Ambetter, Oscar Health, Highmark, Premera, Regence, Delta Dental
    Healthy Paws, ADT, Vivint, SimpliSafe, Toronto Hydro, Hydro Ottawa, Manitoba Hydro, NB Power, Nova Scotia Power
    SaskEnergy, Reliance Home Comfort, Enercare, Chatr, Lucky Mobile, Oxio, Ebox, TD Insurance, Desjardins Assurances
    Economical?, Definity, Industrielle Alliance, Promutuel, Green Shield, SGI?, MPI Autopac, Revenu Québec
    Comisión Federal de Electricidad, Naturgy México, SIAPA, Agua y Drenaje, Gas Express Nieto, Zeta Gas, Sky México
    Bait?, Seguros Monterrey, Enel Colombia, Emcali, Air-e, Afinia, Gases del Caribe, Gases de Occidente, Sura?
    Suramericana, Colsanitas, Colmédica, Compensar?, Seguros Bolívar, WOM?, CGE?, Chilquinta, Saesa, Essbio, Esval
    Lipigas, Abastible, Gasco, Mundo Pacífico, GTD?, Colmena?, Banmédica, Consalud, Cruz Blanca, Fonasa, Camuzzi
    Ecogas, EPEC, Edelap, Telecentro, Personal Flow, Cablevisión, Fibertel, Swiss Medical, Galeno, Sancor Seguros
    La Caja?, AFIP, ARBA, AGIP Rentas, Cálidda, Pluz, Bitel, Rímac, Pacífico Seguros, SUNAT, UTE?, OSE?, Antel
    ICE Kölbi, Kölbi, CNFL, AyA?, Eletropaulo, Celpe, Cosern, Elektro?, RGE?, CEEE, Caesb, Cagece, Saneago, Casan
    Águas do Rio, BRK Ambiental, Ultragaz, Algar, Brisanet, Telefônica Brasil, Porto Seguro, Tokio Marine
    Prevent Senior, Odontoprev
    Vivo Fixo, Vivo Móvel, Vivo Celular, Claro Residencial, Claro Móvel, Claro Flex, TIM Celular, Oi Fixo
    Net Serviços, JAPAY, CESPT, SAPAL`,

  Housing: `
    Wells Fargo Home = wf home mtg, Chase Home, Freedom Mortgage, Guild Mortgage, Flagstar, PHH
    United Wholesale = uwm, CrossCountry Mortgage, Caliber Home, Onity, Valon, AmeriHome, MAA Communities, UDR?
    Essex Property, Irvine Company, Bozzuto, Cortland?, Lincoln Property, AMLI, Related Management
    American Homes 4 Rent, Tricon, FirstKey Homes, FirstService Residential, Associa, Avail Rent, Apartments.com
    Zillow Rent, Innago, ResidentPortal, Rent Manager, Flex Rent, Minto?, Killam, Hazelview, Realstar, Homestead Land
    Starlight Investments, Mainstreet Equity, Skyline Living, Cogir, Merix, Nesto?, Homie?, Houm, Assetplan
    Fondo Nacional del Ahorro, Lello, Superlógica, Auxiliadora Predial`,

  Groceries: `
    Harris Teeter, Food Lion, Lowes Foods, Giant Food, Tom Thumb, Randalls, Pavilions, Star Market, Big Y
    Tops Markets, Dillons, Pick 'n Save, Mariano's, Fareway, Brookshire, Bashas, Natural Grocers, Fresh Thyme
    The Fresh Market, Central Market, New Seasons, PCC?, Lunds, Total Wine, BevMo, Thrive Market, Misfits Market
    Shipt, Atlantic Superstore, Your Independent Grocer, Thrifty Foods, T&T, Calgary Co-op, Adonis?, Voilà?
    Bodega Aurrera = aurrera, City Market, Tiendas 3B, Alsuper, Calimax, S-Mart?, Olímpica, Tiendas Ara = ara?, D1?
    Colsubsidio, Alkosto, Makro, PriceSmart, Santa Isabel? = sta isabel
    Hiper Líder = express de lider = lider express, Disco?, Vea?, Changomas, La Anónima, Wong?, Vivanda, Tambo?, Mass?
    Tienda Inglesa, Devoto, Ta-Ta, Supermaxi, Mi Comisariato, Automercado, Más x Menos, Palí?, Extra Hiper, Sonda?
    St Marche, Oba Hortifruti, Zona Sul, Prezunic, Mundial?, Muffato, Condor Super, Supermercados BH, Grupo Mateus
    Fort Atacadista, Tenda Atacado, Bodega aCuenta, Tiendas D1 = tienda d1
    Covabra, Super Ahorro, El Ahorro Supermarket, Zé Delivery, Jüsto?`,

  Transport: `
    Toyota Financial = toyota ach = toyota motor credit, Honda Financial = american honda = honda pmt
    Nissan Motor Acceptance = nmac, Hyundai Motor Finance = hmf = hmfusa, Kia Finance = kmf, Capital One Auto
    Chase Auto, Westlake Financial, Credit Acceptance, Exeter Finance, Bridgecrest, VW Credit, Tesla Finance, Wawa
    Buc-ee's, Pilot Travel, Flying J, Kwik Star, Holiday Stations, Royal Farms, GetGo, ampm, Kroger Fuel
    Discount Tire, Les Schwab, Meineke, Take 5, NAPA Auto, Advance Auto, AAA?, CAA?, BCAA, NTTA, Peach Pass
    Good To Go, ExpressToll, EZ Tag, SFMTA, LA Metro, DART?, CapMetro, Sound Transit, Divvy, Bay Wheels, LAZ Parking
    Impark, Green P, Evo Car Share, Bixi, SAAQ, BC Ferries, Canadian Tire Gas, G500, Petro Seven, TAG Pase, TeleVía
    Capufe, IAVE, ADO?, Primera Plus, Tullave, Biomax, Autopista Central, Costanera Norte, Bip?, Aramco, Turbus, Axion
    Puma Energy, AUSA, Telepase, Ancap, Shell Box, Abastece Aí, Estapar, Zul?, Buser, ClickBus, Detran, Autopass Top`,

  Shopping: `
    Dollar General, Dollar Tree, Family Dollar, Five Below, HomeGoods, Burlington?, Old Navy, JCPenney, Dillard's
    Scheels, Belk, Dick's Sporting, Academy Sports, Michaels?, Hobby Lobby, Menards, Ace Hardware, Harbor Freight
    Tractor Supply, Bath & Body Works, Lululemon, Barnes & Noble, GameStop, Carter's?, Home Hardware, Sport Chek
    Mark's?, Simons?, HomeSense, Indigo Books, Giant Tiger, Liverpool?, Palacio de Hierro, Suburbia, Sanborns
    Elektra?, Sears, Falabella, Ripley?, Sodimac, Homecenter, Easy?, Frávega, Oechsle, Promart, Casas Bahia, Havan
    Centauro, Netshoes, Kabum, O Boticário, Petz, Cobasi, Kalunga`,

  Health: `
    Quest Diagnostics, One Medical, CityMD, Express Scripts, OptumRx, GoodRx, Teladoc, BetterHelp, Warby Parker
    LensCrafters, Aspen Dental, Sutter Health, Mayo Clinic, Banfield, Great Clips, Supercuts, Duane Reade
    London Drugs, Pharmaprix, Uniprix, Familiprix, LifeLabs
    Farmacias del Ahorro = f ahorro = fahorro = farm del ahorro, Farmacias Similares
    Farmacia San Pablo, Salud Digna, Chopo, Cruz Verde, Salcobrand, Ahumada?, Farmatodo, La Rebaja, Farmacity
    Inkafarma, Mifarma, Integramédica, RedSalud, Panvel, Pacheco?, Fleury?, Dasa, Drogal?`,

  Travel: `
    Spirit Airlines, Frontier Airlines, Allegiant, Hawaiian Air, Sun Country, Porter Airlines, Flair Airlines, Sunwing
    Hampton Inn, Holiday Inn, Best Western, Wyndham, Enterprise Rent, Alamo Rent, Budget Rent, Carnival Cruise
    Royal Caribbean, Hopper?, Despegar, Copa Airlines, JetSmart, Sky Airline, Flybondi, Wingo Air, CVC?, 123milhas
    Smiles?`,

  Subscriptions: `
    YouTube TV, Philo?, Starz, AMC Plus, Pandora Media, The Athletic, 24 Hour Fitness, Gold's Gym, EoS Fitness, ViX?
    Claro Video, Meli+? = meli plus, SportClub?, Megatlon`,

  Education: `
    Great Lakes Loan, Earnest Student, Learning Care, Childrens Courtyard, Cadence Academy, Right At School
    SchoolCash, School Cash Online, LINQ Connect, Blackbaud Tuition, Smartcare, OSAP, Icetex, Estácio, Anhanguera
    Cultura Inglesa`,

  'Eating out': `
    Taco Bell, Panda Express, Olive Garden, Chili's, Applebee's, Texas Roadhouse, Raising Cane's, In-N-Out
    Whataburger, Shake Shack, Jersey Mike's, Jimmy John's, Culver's, Cava?, Swiss Chalet, Harvey's?, St-Hubert, Toks
    Crepes & Waffles, El Corral, Frisby, Habib's, Outback?, Madero?, PedidosYa
    Vips, El Portón, Coco Bambu, Spoleto, Giraffas, Bembos, Juan Maestro, Keeta`,

  Coffee: `
    Caribou Coffee, Scooter's Coffee, Juan Valdez, Tostao, Havanna, Café Martínez, Cielito Querido`,

  Leisure: `
    Cinépolis, Cinemex, Boletia, Superboletos, Topgolf, Dave & Buster's`,
}
