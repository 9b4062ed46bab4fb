/** Pharmacies, hospitals, laboratories, opticians and vets. Model-written. */
export const health = `
  1mg, Acıbadem, Afflelou, Ahumada?, Aleris, Amavita, Amcal, Apollo Hospitals, Apollo Optik, Apollo Pharmacy, Apotea
  Ärztekasse, Aspen Dental, Aster?, Banfield, Benu, BetterHelp, BFS Health, Biogroup, Boots, Bumrungrad, Bupa Dental
  Capio, Catena?, Cerballiance, Chemist Warehouse, Chopo, CityMD, Clicks, CPAM, Cruz Verde, CUF, CVS, Dasa
  Diagnostyka, Dis-Chem, DocMorris, Doctolib, DOZ?, Dr.Dropin, Dr. Max, Drogal?, Droga Raia = raia, Drogasil
  Duane Reade, DZR, Enel-Med, Etos, Euroapotheca, Express Scripts, Famed, Familiprix, Farmacia San Pablo
  Farmacias del Ahorro = f ahorro = farm del ahorro, Farmacias Guadalajara = farm guadalajara, Farmacias Similares
  Farmacity, Farmatodo, Fielmann, Fleury?, Fortis?, Gemini Apteka, Goodlife Pharmacy, GoodRx, Great Clips, Guardian?
  Halodoc, Hans Anders, Help Net, Holland & Barrett, Hospital da Luz, Humanitas, Infomedics, Inkafarma, Integramédica
  Jean Coutu, Kaiser Permanente, Kimia Farma, KPJ, Kronans Apotek, Kry, Krys, Labcorp, Lal PathLabs, Lancet Lab
  La Rebaja, LensCrafters, Lenskart, LifeLabs, Life Pharmacy, LloydsPharmacy, London Drugs, Long Châu, Lusíadas
  Lux Med, Manipal Hospital, Mannings, Mayo Clinic, Medbase, Medical Park, Medicare, Mediclinic, Medicover, MedLife
  MedPlus, Mehiläinen, Mercury Drug, Mifarma, Multipharma, mydentist, Nahdi, Netcare, Netmeds, NHS, One Medical
  Optic 2000, OptumRx, Pacheco?, Pague Menos, Panvel, Pearle, Pharmacity, Pharmacy2U, Pharmaprix, PharmEasy
  Pihlajalainen, Pilulka, Polyclinic, Practo, Priceline Pharmacy, PVS?, Quest Diagnostics, Quirónsalud
  Raffles Medical, RedSalud, Regina Maria, Rexall, Rite Aid, Salcobrand, Salud Digna, Shop Apotheke
  Shoppers Drug Mart, Siloam, SingHealth, Specsavers, Spire Healthcare, Sun Store, Supercuts, Superdrug, Sutter Health
  Synlab, Synsam, Teladoc, TerryWhite, Terveystalo, TopPharm, Unichem, Uniprix, Vision Express, Vitaldent, Vithas
  Vitusapotek, Volvat, Walgreens, Warby Parker, Watsons, Well Pharmacy, Yliopiston Apteekki, כללית, מכבי, סופר פארם
  ウエルシア, ココカラファイン, サンドラッグ, スギ薬局, ツルハ, マツモトキヨシ, 屈臣氏, 康是美, 萬寧`
