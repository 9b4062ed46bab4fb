/** Charities. Model-written. */
export const giving = `
  AACD, ACLU, ActBlue, ActionAid, Action contre la Faim, AECC = asoc esp contra, Age UK, Ahbap, AIRC, Akshaya Patra
  Aktion Mensch, Aldeas Infantiles, Alzheimer's Society, American Cancer Society, Amnesty, Artsen zonder Grenzen
  Ärzte ohne Grenzen, ASPCA, Ayuda en Acción, Banco Alimentar, Banco de Alimentos, Barnardo's, Barncancerfonden
  Battersea Dogs, Baznas, Berghilfe, Betterplace, Beyond Blue, British Heart Foundation, Brot für die Welt, BUND e.V.
  CAFOD, Campact, CanadaHelps, Cancer Council, Cancerfonden, Cancer Research, Caritas, Cats Protection, Centraide
  Charities Aid, Christian Aid, Church Center, Člověk v tísni, Comic Relief, Compassion International
  Concern Worldwide, Cordaid, Crisis@GBP, CRY@INR, Dansk Flygtningehjælp, Dăruiește Viață, Darujme, Darüşşafaka
  Deutsche Krebshilfe, Diakonie, Dierenbescherming, Dobrý anděl, Doctors Without Borders, Dogs Trust, Dompet Dhuafa
  Donio, Donorbox, Dubai Cares, Edhi, Ehsan@SAR, Emergency ONG, Emmaüs, Enthuse@GBP, Feeding America, Flyktninghjelpen
  Focus Ireland, Folkekirkens Nødhjælp, Fondation de France, Fred Hollows, Frelsesarmeen, Gift of the Givers
  Givealittle, Givebutter, GiveDirectly, GiveIndia, Givelify, GiveWell, Giving.sg, Glückskette, GoFundMe, Goonj
  GRAACC, Great Ormond Street = gosh charity, Greenpeace, Guide Dogs, Habitat for Humanity, Handicap International
  Hartstichting, Heart & Stroke, HelloAsso, HelpAge, Helvetas, Hjärt-Lungfonden, Hogar de Cristo, iDonate
  Institut Pasteur, Intermón, Irish Cancer Society, Isha Foundation, ISKCON, Johanniter, JustGiving, Ketto, KidsCan
  Kindernothilfe, Kirkens Bymisjon, Kirkon Ulkomaanapu, Kitabisa, Kiva?, Kızılay, Kom op tegen Kanker
  Kræftens Bekæmpelse, Kreftforeningen, KWF, Läkare Utan Gränser, Lega del Filo d'Oro, Leger Uten Grenser
  Lékaři bez hranic, Licht ins Dunkel, Liga Portuguesa Contra o Cancro = liga port contra, Ligue contre le Cancer
  LÖSEV, Macmillan, Malteser@EUR, Manos Unidas, Marie Curie, Médecins du Monde, Médecins Sans Frontières = msf
  Medici Senza Frontiere, Médicos Sem Fronteiras, Médicos Sin Fronteras, Milaap, Mind@GBP, Misereor, NABU
  Nature Conservancy, Naturskyddsföreningen, Natuurmonumenten, Natuurpunt, NPR@USD, NSPCC, Oxfam, PBS@USD
  Pelastakaa Lapset, Plan International, Planned Parenthood, Polska Akcja Humanitarna, Pomagam.pl, Pro Juventute
  Pro Natura, Punainen Risti, Pushpay, Red Crescent
  Red Cross = british red cross = rotes kreuz = drk = croix-rouge = cruz roja = croce rossa = cruz vermelha = rode kruis
  Restos du Cœur = les restos du coeur = restaurants du coeur, RNLI, Röda Korset, Røde Kors, Royal Flying Doctor, RSPB
  RSPCA, Salvați Copiii, Salvation Army, Samaritans, Samaritan's Purse
  Save the Children = rädda barnen = redd barna = red barnet, Secours Catholique, Secours Populaire, Shaukat Khanum
  Shelter@GBP, SickKids, Siepomaga, Sierra Club, Sightsavers, Simon Community, Smith Family, SOS Barnbyar
  SOS-Kinderdorf, Stadsmissionen, St John Ambulance, St. Jude@USD, St Vincent de Paul = svp@EUR, Subsplash
  Szlachetna Paczka, Tearfund, Téléthon, Teletón?, TEMA Vakfı, Tithe.ly, Trócaire, Trussell, Tzu Chi = 慈濟
  UNHCR = acnur, UNICEF, United24, United Way, Vier Pfoten, Vinnies@AUD, Vluchtelingenwerk, War Child, WaterAid
  Welthungerhilfe, Wikimedia, WinRed, Woodland Trust, World Vision, WOŚP, Wounded Warrior, WWF, Zeffy, Zrzutka
  Повернись живим, 굿네이버스, 월드비전, 유니세프, さとふる, ふるなび, ユニセフ, 赤十字`
