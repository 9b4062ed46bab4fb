/** Landlords, their agents, mortgage lenders and those who look after a home. Model-written. */
export const housing = `
  3B@DKK, 1001 Vies Habitat, A2Dominion, AAB@DKK, Aavas, ABG Frankfurt, ABZ@CHF, Accord Mortgages, Acer Bologna
  Action Logement, Actium, ActiveBuilding, ADDA@INR, Adler Group, Administrea, Adoma, Ailo, Airtasker, Akelius, Aldar
  Aler@EUR, Aliada@MXN, Allbau, Allreal, Allsopp, Alma Leigufélag, Alokabide, Alpenland@EUR, Alquiler Seguro, Alwel
  American Campus, American Homes 4 Rent, American Home Shield, AmeriHome, Amlak, AMLI, Amvest, Anchor Hanover, Angi
  Angor@ZAR, Anticimex, Anticipa, Apartments.com, Apleona, ApnaComplex, AppFolio, Apsa, Apsiyon, Aptive, Aquitanis
  Arpej, Asset Living, Assetplan, Associa, Asteco, Asuntosäätiö, Ater@EUR, Athena Home, Attens@EUR
  Auxiliadora Predial, Avail Rent, AvalonBay, Avara@EUR, Avenue Living, Ayala Land, Azaé, Bairstow Eves, Bajaj Housing
  Balder@SEK, Barfoot & Thompson, Barnard Marcus, Barry Plant, Baselane, Batigère, Batmaid, Bayleys, Belle Property
  Bell Partners, Belvoir, Berlin Hyp, Berlinovo, Bernard Nicod, Betterhomes, Bidaya, Biggin & Scott, Big Yellow
  Bilt Payment = biltprotect, Bilt Rent, Birmingham Midshires, Bjarg, BLG Wonen, Bluestep, BM Solutions
  Boardwalk REIT, BOB BBL, Bo-Ex, Boligbygg, Boligexperten, Book a Tiger, Bostadsbolaget, Botkyrkabyggen, Bouwinvest
  Bozzuto, Brabant Wonen, BRFkredit, Bromford, Brunata, bTaskee, Buildium, BUWOG, Buxton@AUD, Caliber Home
  Camden Property, Camplus, Can Fin Homes, CAPREIT, Carrington Mortgage, CDC Habitat, CEJ@DKK, Cenlar
  Centurion Apartment, Century 21, Cesu Urssaf = urssaf cesu = urssaf cncesu = cncesu, Chancellors@GBP, Chase Home
  Chas Everitt, Checkatrade, Chestertons, Chexy, CINC Systems, Citya, Citylets, Civica@DKK, Civinity, Clarion Housing
  Clésence, ClickPay, Clintu, Clúid, CMLS, Cobblestone@DKK, Cogir, Colive, ComunidadFeliz, Connells, Console Pay
  Coronis, Cortland@USD, Cotoit, Countrywide@GBP, Covivio, Credimo, Crédit Foncier, Crédit Logement
  Cred Rent = cred rentpay, Crewcut, Crockers, CrossCountry Mortgage, Crous Logement, CubeSmart, DAB@DKK, Damac
  Dawonia, De Alliantie, DEAS@DKK, DEFT = deft payments = deft rent, Degewo, Demetris@EUR, de Rham, Deutsche Annington
  Deutsche Wohnen, Dewaele, Dexters, Deyaar, d.i.i.@EUR, DJ Alexander, DLR Kredit, DMCI Homes, Dogewo, Domea
  Domestico24, Domicim, Domijn, Domofrance, Domuso, DoorLoop, Dovenmuehle, DoveVivo, Drewlo, Dr. Klein, DSL Bank
  Dubai Holding, DUWO, Dyno-Rod, DZ HYP, e-bloc, EBS@EUR, Edifito, Edward Rose, EHL@EUR, Eigen Haard, Einar Mattsson, Ejar
  Elan Wonen, Elkien, El Libertador@COP, Elogie-Siemp, Emaar, Emännöintitoimisto, EMVS, Entrata@USD
  Equity Residential, Erilia, Essex Property, Estates & Management, Evernest, Evoriel, Extra Space, Fac-Habitat
  Fairway Independent, Familjebostäder, Fantastic Services, Fastum, Fay Servicing, Feenstra@EUR, Félagsbústaðir
  Fidere, Finance Ireland, FirstKey Homes, Firstmac, First National Financial, FirstPort, FirstService Residential
  Flagstar, Flex Rent, Florius, Foncia, Fondo Nacional del Ahorro, Fonds du Logement, Foxtons, Freedom Mortgage
  Fresh Student, Freska, Frieda Rustler, fsb@DKK, Gabetti, GAG Immobilien, Gavlegårdarna, GBG Mannheim, Gebalis
  Gecina, Gentoo Group, Gerofinance, Gesiba, Gesobau, Get Living, GetNinjas, GEWOBA, Gewobag, Gewofag, GH Bank
  Goodlord, Grainger@GBP, Grand City Property, Green Acres, GreenThumb, Greenwin, Greystar, GSKG, GSWB
  Guaranteed Rate, Guarida@BRL, Guild Mortgage, Guinness Partnership, Guy Hoquet, GWG, GWH@EUR, Haag Wonen, Haart
  Hacking & Paterson, Hamptons@GBP, Hanova@EUR, Happy Helper, Harcourts, HassConsult, Havensteder, Hazelview, HDB
  HDFC Ltd = hdfc limited, Heimavellir, Heimstaden, Heka@EUR, Helpling, Helpling Singapore, Helsingborgshem, Hemfrid
  Hemlane, Het Poetsbureau, hipages, HML Group, HOAS@EUR, Hockingstuart, Hogaru, Holland2Stay, Hollyburn
  Home First Finance, Homeground, Homes for Students, Homestead Land, Homie@MXN, Hooke & MacDonald, Houm, Housekeep
  Housfy, HousingAnywhere, Howoge, HSB, Husbanken, Hyde Housing, Hypoteket, Hypotrust, Hyresbostäder
  Hyresgästföreningen, ICF Habitat, Idealis, Iglu@AUD, IHRU, Immobilière 3F, Immo de France, Immoveris, IMV@EUR
  Incasòl, In'li, Innago, Interhouse, Interhyp, InterRent, Invitation Homes, iQ Student, Ires Reit, Irvine Company
  ista@EUR, Ithemba, James Gibb, Jawitz, Jellis Craig, Jelpit, Jeudan, Justlife = justmop, Just Property
  Jyske Realkredit, K2A@SEK, KAB@DKK, Kāinga Ora, Kemkens, Kennards Self, Kennedy Wilson, Kensington Mortgage, Kereby
  Khidmah, Kiinteistö-Tahkola, Killam, Kinleigh Folkard = kfh@GBP, Knight Frank, KOAS, Kojamo, Kolmeo, Laforêt@EUR
  Laing & Simmons, Lakeview Loan, Lamy@EUR, Landshypotek, Länsförsäkringar Hypotek, LAWOG, Lazora, Leaders@GBP, Lefier
  LEG Immobilien = leg wohnen nrw, LEG Thüringen, LEG Wohnen, Lejerbo, Lello, Lendwise, Les Estudines, LICHFL
  LIC Housing, Lieven de Key, Lincoln Property, Linley & Simpson, Lisney, Little Real Estate, Livit, LJ Hooker
  LKF@SEK, LoanCare, loanDepot, loans.com.au, Loiselet, LPN@THB, LPPSA, L&Q, Lumo@EUR, LWB, Lyon Métropole Habitat
  M2-Kodit, MAA Communities, Maideasy, MaidPro, Maids.cc, Mainstreet Equity, Main Street Renewal, Maison et Services
  Maisons & Cités, Mamikos, Mano Būstas, Mars Capital, Marshall White, Marsh & Parsons, Martin & Co, Matera@EUR, MCAP
  McCarthy Stone, McGrath@AUD, Medallion Corp, Megaworld, MePay, Meraas, Meriton, Merius, Merix, MetCap, Metrocuadrado
  Metropolitan Thames Valley = mtvh, MICM, Mid-America Apartment, Mimer@SEK, Minol, Minto@CAD, Mitros, MKB Fastighets
  Mollak, Moser Vernet, Mr. Cooper = nationstar, Münchener Hyp, Münchner Wohnen, Munt Hypotheken, Musaned, MVGM
  MyGate, Mynd, Mzuri, Nabo@SEK, Naef, Nakheel, Nassauische Heimstätte, Nationwide Mortgage, Neivor, Nelson Alexander
  Néolia, Nestar, NestAway, Nesto@CAD, Neue Heimat, New American Funding, Newrez, Newsec, Nexity, Nijestee, NMG@EUR
  NoBroker, NoBrokerHood, Nordea Kredit, Northview, Notting Hill Genesis, NSM DBAMR, Nykredit, O2 Care, OBOS, Obvion
  Ocwen, One Hour Heating, Onity, OpenRent, Oralia, Örebrobostäder, Orkin, Orpi, ÖSW, ÖWG@EUR, Oxygen Property
  Pag-IBIG Housing, Pam Golding, Parafuzo, Paris Habitat, Park Property, Partenord, Parteon, PayHOA, PayLease, PayProp
  Peabody@GBP, Peach Property, PennyMac, Pepper Finance, PHH, PICA@AUD, Pilet & Renaud, Pinnacle Property
  Place Estate, Places for People, Planet Home, Plataforma de Pagos Siro, Platform Home, PNBHFL, PNB Housing, Portaal
  Poseidon Bostads, PRD@AUD, Pretor@ZAR, Pré Wonen, Privera, Progress Residential, Property Brokers, PropertyMe
  Propertyware, ProPotsdam, Provis, PSOAS@EUR, Public Storage, Putzfrauenagentur, QuadReal, Quicken Loans, Quinovic
  Quintain Living, QuintoAndar, Quion, Quitt@CHF, Raine & Horne, Rawson, Ray White, Realkredit Danmark, RealManage
  RealPage, Realstar, Recommend.my, RedGirraffe, Reeds Rains, Related Management, Rendall & Rittner, Rental Rewards
  RentCafe, Rentec, Rent Manager, Rentmaster, Rentmoola, Rentokil, RentPay, RentPayment, RentRedi, RentTrack
  Repco Home, Resi4Rent, ResidentPortal, Residomo, Resimac, ResMan, Retta Isännöinti, Rettie, Rheinwohnungsbau
  Richardson & Wrench, Riksbyggen, Rikshem, Riverside Group, RIVP, RMG, Rochdale@EUR, Rochdale Woningstichting
  Rocket Mortgage, Ross & Liddell, Roto-Rooter, Rotsvast, RoundPoint, RPM Living, RTBA, Rukita, Rushmore Loan
  Safestore, Saga Siedlungs, SAGA Unternehmensgruppe, Sagent, SA Home Loans, Sakani, Sammaan Capital
  Sanctuary Housing, Sansiri, SATO@EUR, Savills, SBAB, SBC@SEK, Scape@AUD, Schaeppi, Seeff, Select Portfolio
  Selene Finance, Sendhelper, Sentry Management, Seqens, Sergic, ServiceMac, ServiceMarket, Shellpoint
  Sherry FitzGerald, Shiva@EUR, Shurgard, Simpleko, SimpleRent, Sivakka, Skyline Living, SMDC, Snabbit, Sogima
  Solvia@EUR, Sozialbau, SpareRoom, Specialized Loan, Speedhome, Speirs Gumley, Spleet@NGN, SPL Ljubljana, Spotahome
  Square Habitat, SSH@EUR, SSSB, Stabelo, Stadgenoot, Stadlander, Stadshypotek, Stadt und Land, Staedion, Stångåstaden
  Staninvest, Stanza Living, Starlight Investments, Stater@EUR, Stena Fastigheter, Stéphane Plaza, Stockdale & Leggo
  Stockholmshem, StrataPay, Strive Capital, Studéa, Student Roost, Sundaram Home, Suomen Hypoteekkiyhdistys, Supalai
  Superlógica, Svenska Bostäder, SweepSouth, SWSG, Syndica, Syntrus Achmea, TA-Asumisoikeus, Tadbeer, TAG Wohnen
  Talis@EUR, TaskRabbit, Techem, Tecnocasa, Tempocasa, TenantCloud, Terminix, Testa Home, The Mortgage Works
  Thumbtack, Tic:Toc, Tiwos, TOAS@EUR, TOBB, TOKİ@TRY, Tommy's Property, Topaz Finance, Totalkredit, TownSq
  Trafalgar Property, Trafalgar@ZAR, Travelio, Trevi@EUR, Tricon, Trinity Estates, Trudo, TruGreen, Truly Nolen, Tuath
  TurboTenant, TYS@EUR, UCI@EUR, UDR@USD, Ulov Domov, Umega, UniLodge, Uniplaces, United Wholesale = uwm
  Unite Students, Unloan, Uppsalahem, Urban Company = urbanclap, UR都市機構, US Bank Home = us bank home mtg, USBL
  Utleiemegleren, Valon, Vantaca, Vardagsfrid, VAV@EUR, vb&t, VBW Bochum, Verit, Vestbo, Vesteda, Vestia, Victoriahem
  Vidomes, Vilogia, Vinhomes, Vita Student, Vivare, Vivawest, Vivook, Vogewosi, Volkswohnung, Von Graffenried, Vonovia
  VTS-kodit, WAG@EUR, Wåhlin, Wallenstam, Wasl, wbg Nürnberg, WBM, Wecasa, WeconnectU, Weed Man
  Wells Fargo Home = wf home mtg, Wheatley Homes, Whitfields, Wiener Wohnen, Wien-Süd, Willhem, William H Brown
  Willow Bridge, Wincasa, Winkworth, WIRO, Wohnservice Wien, WonenBreburg, Wonen Limburg, Woodards, Woonbedrijf
  Woonbron, Woonfonds, Woonhaven, Woonin, Woonpunt, Woonstad, Woonwaard, Wüstenrot Darlehen, Xisoft, Yardi, Ymere
  Your Move, Y-Säätiö, Yugo@GBP@EUR, Zappyrent, Zayaz, ZBI@EUR, Zego@USD, Zillow Rent, Zolo, Домклик, ЕИРЦ, МосОблЕИРЦ
  ПИК-Комфорт, ธอส, 미소, 서울주택도시공사, 아파트아이, 청소연구소, 한국주택금융공사 = 주택금융공사, 한국토지주택공사
  アパマン, アルヒ, エイブル, エポスヤチン, カジー, ジェイリース, シャーメゾン, ダイトウケンタク, ダイワリビング
  ダスキン, トシサイセイキコウ, ハウスメイト, ビレッジハウス, ベアーズ, ミニミニ, レオパレス, 万科物业, 三井不動産
  住友不動産, 住宅金融支援機構, 保利物业, 信義房屋, 全保連 = ゼンホレン, 啄木鸟家庭, 大京アステージ, 大和リビング
  大東建託, 天鹅到家, 我爱我家, 房屋署, 日本セーフティー, 日本ハウズイング, 日本賃貸保証, 旭化成ホームズ
  東建コーポレーション = トウケン, 東急コミュニティー = トウキュウコミュニティ, 永慶房屋, 泊寓, 碧桂园服务
  積水ハウス = セキスイハウス, 自如, 贝壳, 链家, 長谷工, 領展`
