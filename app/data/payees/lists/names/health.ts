/** Pharmacies, hospitals, laboratories, opticians and vets. Model-written. */
export const health = `
  1-800 Contacts, 1mg, Aava@EUR, ABZ Zahn, Ace & Tate, Acıbadem, AdventHealth, Advocate Health, Affidea, Afflelou
  Aga Khan Hospital, Agilus, Ahumada@CLP, ALAB, Al Dawaa, Aleris, Allina, Alodokter, Alpro, Amavita, Amcal
  America's Best, Amil@BRL, Ampath, Amplifon, AniCura, Apollo 24/7, Apollo Hospitals, Apollo Optik, Apollo Pharmacy
  Apotea, Apotheka, Aprium, Ärztekasse, Asklepios, Aspen Dental, Assim Saúde, Aster?, Atol@EUR, Atrium Health, Audika
  Auna@PEN, Auxologico, Bailey Nelson, Banfield, Banmédica, Banner Health, Bartell@USD, Baylor Scott, Beacon Hospital
  Benu, Bestmed, Beter Horen, BetterHelp, BFS Health, BinSina, Bioclinica, Biogroup, Bioiatriki, Blackrock Health
  BluePearl, Bonitas?, Booksy, Boots, Bradesco Saúde, Brilleland, Brunet@CAD, Bumrungrad, Bupa Chile, Bupa Dental
  Burjeel, Cafam@COP, Capio, CareCredit, Caremark, CASMU, Cassi@BRL, Catena@RON, Cedars-Sinai, Centric Health
  Cerballiance, Charité, Chemist Warehouse, Chopo, Christus Muguerza, Chughtai, Circle Health, CityMD, Clalit, Clicks
  Cloudnine, Colmédica, Colmena@CLP, Colosseum Tann, Colsanitas, Columbia Asia, CommonSpirit, Compensar@COP, Concentra
  Consalud, Coomeva, Coop Vitality, Copidrogas, Corewell, CPAM, Cruz Blanca, Cruz Verde, CUF, Cutters@NOK, CVS, Dasa
  Day Lewis, Delboni, Dentalia, DentalPro, Dentego, Dentix, Devlyn, Diagnostyka, Dignity Health, Dis-Chem
  Discount Drug Stores, Discovery Health = disc prem, Distriktstandvården, DocMorris, Doctolib, Doktor24, Doktor.se
  Dorevitch, DOZ@PLN, Dr. Ahorro, Dr. Consulta, Dr.Dropin, Dr. Güldener, Dr. Max, Drogal@BRL, Droga Raia = raia
  Drogasil, Dr. Simi, Duane Reade, Dvago, Dynacare, DZR, El Ezaby, Elsan, Enel-Med, Etos, EUC@CZK, Euroapotheca
  Eurofins, Euromedica, European Wax, Eurovaistinė, Evidensia, Express Scripts, Extrafarma, Eye Wish, Fairview Health
  Famed, Familiprix, Famisanar, Farmacia San Pablo, Farmacias Benavides = benavides farm
  Farmacias del Ahorro = f ahorro = farm del ahorro, Farmacias Guadalajara = farm guadalajara, Farmacias Similares
  Farmacity, Farmaline, Farmaplus, Farmashop, Farmasiet, Farmatodo, Fascino@THB, Fedhealth, Fielmann, Fischel
  Fleury@BRL, Fonasa, Fortis@INR, Franck Provost, Frank Ross, Fresha, Fybeca, FYidoctors, Galeno@ARS, Geap, Geers@EUR
  Geisinger, Gemini Apteka, Germano de Sousa, Gidor, Gintarinė, Giphar, Gleneagles, GNC@USD, Golden Cross@BRL
  Goodlife Pharmacy, GoodRx, GrandOptical, Great Clips, Greencross, Green Trends, Guardian?, Halodoc, Hans Anders
  Hapvida, Hartlauer, HCA@GBP, Headway@USD, Health AG, HealthPartners, HealthPlus, Healthscope, Healthway, Helfo
  Help Net, Henry Ford Health, Hermes Pardini, Hims@USD, Hi-Precision, Hirslanden, HM Hospitales, Holland & Barrett
  Hospital Ángeles, Hospital da Luz, HotDoc, HSE@EUR, Humanitas, HUS@EUR, Hygeia, Hygeia Hospital, iHerb, I-MED
  Infomedics, Inkafarma, Inova@USD, Inovie, Instrumentarium, Integramédica, Intellicare, Intercare
  Intermountain Health, Interoptik, Jane App, Jawed Habib, Jean Coutu, Jean Louis David, JINS@JPY, Joaquim Chaves
  Just Cuts, K-24@IDR, Kaiser Permanente, KeyHealth, Kimia Farma, KKH Hospital, Klier@EUR, KPJ, Kronans Apotek, Kry
  Krys, Labcorp, Labtests, Lakmé Salon, Lal PathLabs, Lancet Lab, La Rebaja, Laverty, Lavoisier@BRL, Lawtons
  LensCrafters, Lenskart, LifeLabs, Life Pharmacy, Lifestance, Lilly Drogerie, Livi?, LloydsPharmacy, Locatel
  London Drugs, Long Châu, Louis Nielsen, Lumino, Lusíadas, Lux Med, Lyfja, Lyf og heilsa, Maccabi@ILS, Magrabi
  Manipal Hospital, Mannings, Mareshki, Mass General, Mater Private, Maxicare, Mayo Clinic, McCabes, McCauley@EUR
  McOptic, Medanta, Medas@EUR, Medbase, Medcare, MedExpress, Medical Park, Medicana, Medicard, Medicare, Medicas@EUR
  Mediclinic, Medicover, Medicus@ARS, Medifé, Medihelp, Medi-Market, Medipol, Medirite, Mediserv, Medisupport, Medivet
  Medlatec, MedLife, Medpex, MedPlus, MedSênior, Medshield, Meds@SEK, Megasalud, Mehiläinen, Mercury Drug, Mifarma
  Min Doktor, MinuteClinic, Mister Spex, Mitra Keluarga, Momentum Health, Mount Elizabeth, Mount Sinai, Multiópticas
  Multipharma, MYDAWA, mydentist, MyEyeDr, Nahdi, Narayana Health, Naturals Salon, Netcare, Netmeds
  Netpoint Factoring, Newpharma, NHS, NHSBSA, Nissei, NMC@AED, Northwell, NotreDame Intermédica, Novant@USD
  Nueva Masvida, NUH@SGD, NYU Langone, Ochsner Health, OdontoCompany, Odontoprev, Ofotért, OhioHealth, Omint
  Oncosalud, One Medical, OPSM, Optic 2000, Opticalia, OptumRx, Oscar Wylee, OSDE, Owndays, Pacheco@BRL
  Pacific Smiles, Pague Menos, Pantai Hospital, Panvel, Parkway Shenton, PathCare, Pearle, Peter Mark, Pharmabest
  Pharmacity, Pharmacy2U, Pharmaprix, Pharmasave, PharmEasy, Pihlajalainen, Pilulka, Planity, Polmed, Polyclinic
  Practo, Praktikertjänst, Prevent Senior, Priceline Pharmacy, Prodia, Profmed, PromoFarma, Providence Health, Proxim
  PVS@EUR, Qare, QBハウス, Q&M, Qualicorp, Qualitas Health, Quest Diagnostics, Quirónsalud, Raffles Medical
  Rainbow Hospital, Ramsay Health, Ramsay Santé, Redcare, Rede D'Or, RedSalud, Regina Maria, Rexall, Rite Aid
  Rowlands, Sabin@BRL, Saint Algue, Salcobrand, Salmoiraghi, Salud Digna, Saludsa, Salud Total, Samitivej, Sanador@RON
  SanaSana, Sancor Salud, Sanicare, San Raffaele, Santagostino, Scripps Health, Scrivens, Sensiblu, Sentara, Servaid
  Shop Apotheke, Shoppers Drug Mart, Silmäasema, Siloam, SimplePractice, SingHealth, Smarteyes, Sopharmacy, Sorbet@ZAR
  Sorridents, Southstar Drug, Specsavers, Spire Healthcare, Sport Clips, Südameapteek, Sulaiman Al Habib
  SulAmérica Saúde, Sullivan Nicolaides, Sun Store, Supercuts, Superdrug, Super-Pharm, Sutter Health, Synevo, Synlab
  Synsam, Talkspace, Tchip, Teladoc, Tend Health, TerryWhite, Terveystalo, The Generics, Thyrocare, Titan Eye
  Toni & Guy, TopPharm, Torga@ZAR, Treatwell, Trofa Saúde, Truemeds, UC Christus, UCHealth, Ultrafarma, Unichem
  Unilabs, Unimed, Uniodonto, Uniprix, UPMC, UZ Gent, UZ Leuven, VCA@USD, Vets4Pets, Vezeeta, Vida Tres, Vinmec
  Visilab, Vision Express, Visionworks, Vitaldent, Vitamin Shoppe, Vithas, Vitusapotek, Vivantes, Volvat, Walgreens
  Warby Parker, Watsons, Wellness Forever, Well Pharmacy, Wells@EUR, Wellstar, Yliopiston Apteekki, Zenni, Ziko
  ZnanyLekarz, Zocdoc, Zoff@JPY, Zur Rose, Гемотест, Горздрав, Добробут, Инвитро = invitro, Подорожник, Ригла, Софарма
  כללית, לאומית, מאוחדת, מכבי, סופר פארם, ウエルシア, クスリのアオキ, クリエイトSD, ココカラファイン, コスモス薬品
  サンドラッグ, スギ薬局, ツルハ, マツモトキヨシ, 大参林, 大樹藥局, 屈臣氏, 康是美, 杏一, 海王星辰, 萬寧, 老百姓
  醫管局, 長庚`
