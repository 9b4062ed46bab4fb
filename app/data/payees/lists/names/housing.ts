/** Landlords, their agents, mortgage lenders and those who look after a home. Model-written. */
export const housing = `
  ABG Frankfurt, Accord Mortgages, Action Logement, Adler Group, Ailo, Aldar, Allbau, Allreal, Alquiler Seguro
  American Homes 4 Rent, AmeriHome, AMLI, Amvest, Anticipa, Apartments.com, Apleona, ApnaComplex, AppFolio, Assetplan
  Associa, Asteco, Athena Home, Auxiliadora Predial, Avail Rent, AvalonBay, Avara?, Ayala Land, Bajaj Housing, Balder?
  Barfoot & Thompson, Barry Plant, Batigère, Bayleys, Belle Property, Belvoir, Bilt Rent, BM Solutions, Boardwalk REIT
  Bouwinvest, Bozzuto, Buildium, BUWOG, Caliber Home, Camden Property, CAPREIT, Carrington Mortgage, CDC Habitat
  Cenlar, Century 21, Chase Home, Chestertons, Citya, Clarion Housing, ClickPay, Cobblestone?, Cogir, Connells
  Cortland?, Countrywide?, Covivio, Crédit Foncier, Crédit Logement, Crockers, CrossCountry Mortgage, Dawonia
  De Alliantie, DEAS?, DEFT = deft payments = deft rent, Degewo, Deutsche Wohnen, Dewaele, Dexters, DJ Alexander
  DMCI Homes, Dogewo, Dovenmuehle, DSL Bank, DUWO, Eigen Haard, Einar Mattsson, Ejar, Emaar, Entrata?
  Equity Residential, Essex Property, Familjebostäder, FirstKey Homes, First National Financial, FirstPort
  FirstService Residential, Flagstar, Flex Rent, Florius, Foncia, Fondo Nacional del Ahorro, Foxtons, Freedom Mortgage
  fsb?, GAG Immobilien, Gesiba, Gesobau, Get Living, GEWOBA, Gewobag, Gewofag, Goodlord, Grainger?
  Grand City Property, Greystar, Guild Mortgage, Guinness Partnership, Guy Hoquet, GWG, Haag Wonen, Haart, Hamptons?
  Harcourts, Havensteder, Hazelview, HDB, Heimstaden, Heka?, HOAS?, Holland2Stay, Homestead Land, Homie?
  Hooke & MacDonald, Houm, Howoge, HSB, Husbanken, Hyde Housing, Hypoteket, ICF Habitat, Immobilière 3F
  Immo de France, In'li, Innago, Interhyp, Invitation Homes, Ires Reit, Irvine Company, Jellis Craig, Jyske Realkredit
  KAB?, Kāinga Ora, Kensington Mortgage, Killam, Knight Frank, Kojamo, Kolmeo, Laforêt?, Lakeview Loan, Lamy?
  Leaders?, LEG Wohnen, Lejerbo, Lello, LIC Housing, Lieven de Key, Lincoln Property, Little Real Estate, Livit
  LJ Hooker, LoanCare, loanDepot, Loiselet, L&Q, Lumo?, LWB, M2-Kodit, MAA Communities, Mainstreet Equity, Mamikos
  Martin & Co, MCAP, McGrath?, Merix, Minto?, Mitros, MKB Fastighets, Mr. Cooper = nationstar, Münchener Hyp
  Münchner Wohnen, Munt Hypotheken, MVGM, MyGate, Naef, Nakheel, Nassauische Heimstätte, Nationwide Mortgage
  Nelson Alexander, NestAway, Nesto?, Newrez, Nexity, NoBroker, Nordea Kredit, Notting Hill Genesis, Nykredit, OBOS
  Obvion, Onity, OpenRent, Orpi, ÖSW, Pag-IBIG Housing, Pam Golding, Paris Habitat, PayLease, PayProp, Peabody?
  PennyMac, Pepper Finance, PHH, Places for People, Platform Home, PNB Housing, Portaal, Poseidon Bostads, Privera
  Progress Residential, Property Brokers, PropertyMe, Quicken Loans, Quinovic, Quintain Living, QuintoAndar, Quion
  Raine & Horne, Rawson, Ray White, Realkredit Danmark, RealPage, Realstar, Reeds Rains, Related Management
  Rendall & Rittner, Rental Rewards, RentCafe, Rent Manager, RentRedi, Resi4Rent, ResidentPortal, Retta Isännöinti
  Riksbyggen, Rikshem, RIVP, Rochdale Woningstichting, Rocket Mortgage, Rotsvast, RoundPoint, SAGA Unternehmensgruppe
  SA Home Loans, Sanctuary Housing, SATO?, Savills, SBAB, Seeff, Select Portfolio, Seqens, Sergic, ServiceMac
  Shellpoint, Sherry FitzGerald, Skyline Living, Sozialbau, Square Habitat, Stabelo, Stadgenoot, Stadshypotek
  Stadt und Land, Staedion, Starlight Investments, Stater?, Stena Fastigheter, Stockholmshem, Superlógica
  Svenska Bostäder, SWSG, TA-Asumisoikeus, TAG Wohnen, Tecnocasa, Testa Home, The Mortgage Works, Totalkredit
  Trafalgar Property, Travelio, Trevi?, Tricon, TurboTenant, UCI?, UDR?, United Wholesale = uwm, Unite Students
  UR都市機構, USBL, Utleiemegleren, Valon, Verit, Vesteda, Vestia, Victoriahem, Vilogia, Vivawest, Vonovia, Wallenstam
  Wasl, WBM, Wells Fargo Home = wf home mtg, Wiener Wohnen, Willhem, Wincasa, Winkworth, Woonbron, Woonin, Woonpunt
  Woonstad, Yardi, Ymere, Your Move, Zego?, Zillow Rent, 한국토지주택공사, アパマン, エイブル, ダイトウケンタク
  ダイワリビング, ミニミニ, レオパレス, 万科物业, 住宅金融支援機構, 全保連 = ゼンホレン, 大和リビング, 大東建託
  日本セーフティー, 積水ハウス = セキスイハウス, 自如, 贝壳, 链家`
