/** Charities. Model-written. */
export const giving = `
  ACLU, Akshaya Patra, Amnesty, Artsen zonder Grenzen, Ärzte ohne Grenzen, ASPCA, Betterplace
  British Heart Foundation, Brot für die Welt, CanadaHelps, Cancer Council, Cancerfonden, Cancer Research, Caritas
  Člověk v tísni, Comic Relief, Doctors Without Borders, Feeding America, GiveDirectly, GiveIndia, GiveWell, GoFundMe
  Greenpeace, Habitat for Humanity, JustGiving, KWF, Läkare Utan Gränser, Leger Uten Grenser, Macmillan
  Médecins Sans Frontières = msf, Medici Senza Frontiere, Médicos Sem Fronteiras, Médicos Sin Fronteras, NSPCC, Oxfam
  Plan International
  Red Cross = british red cross = rotes kreuz = drk = croix-rouge = cruz roja = croce rossa = cruz vermelha = rode kruis
  Restos du Cœur = les restos du coeur, RNLI, Röda Korset, Røde Kors, RSPB, RSPCA, Salvation Army
  Save the Children = rädda barnen = redd barna = red barnet, Secours Populaire, Shelter?, Siepomaga, SOS-Kinderdorf
  St. Jude?, Trócaire, Trussell, UNHCR = acnur, UNICEF, United Way, WaterAid, Wikimedia, World Vision, WOŚP, WWF`
