// Places that card terminals add to a name. Model-written.

/** Countries, states and provinces. */
export const regions = `
  gb, gbr, uk, eng, lnd, ie, irl, ireland, us, usa, can, canada, au, aus, australia, nz, nzl, de, deu, deutschland
  germany, at, aut, österreich, ch, che, schweiz, suisse, fr, fra, france, es, esp, españa, it, ita, italia, pt, prt
  portugal, br, bra, brasil, nl, nld, nederland, be, bel, belgium, lu, lux, swe, sverige, no, nor, norge, dk, dnk
  danmark, fi, fin, pl, pol, polska, cz, cze, ind, jp, jpn, cn, chn, sg, eu, europe, al, ak, az, ar, ca, co, ct, dc
  fl, ga, hi, id, il, in, ia, ks, ky, la, me, md, ma, mi, mn, ms, mo, mt, ne, nv, nh, nj, nm, ny, nc, nd, oh, ok, or
  pa, ri, sc, sd, tn, tx, ut, vt, va, wa, wv, wi, wy, on, qc, bc, mb, sk, ns, nb, nsw, vic, qld, tas, act, nt, sp, rj
  mg, ro, hu, gr, tr, mx, ng, za, ae, ph, my, ee, lt, lv, hr, bg, hk, kr`

export const towns = `
  # United Kingdom and Ireland
  london, manchester, birmingham, leeds, liverpool, bristol, sheffield, newcastle, nottingham, leicester, glasgow
  edinburgh, cardiff, belfast, brighton, oxford, cambridge, york, reading, southampton, coventry, aberdeen, norwich
  exeter, luton, milton keynes, croydon, hackney, shoreditch, islington, camden, soho, brixton, dalston, clapham
  dublin, cork, galway, limerick, waterford
  # United States and Canada
  new york, brooklyn, los angeles, chicago, houston, phoenix, philadelphia, san antonio, san diego, dallas, san jose
  austin, san francisco, columbus, charlotte, indianapolis, seattle, denver, washington, boston, nashville, detroit
  portland, las vegas, baltimore, milwaukee, atlanta, miami, orlando, tampa, oakland, minneapolis, st paul, cleveland
  pittsburgh, cincinnati, st louis, kansas city, sacramento, raleigh, durham, richmond, madison, salt lake city
  boulder, new orleans, tucson, toronto, montréal, vancouver, calgary, edmonton, ottawa, winnipeg, québec, halifax
  mississauga
  # Australia and New Zealand
  sydney, melbourne, brisbane, perth, adelaide, canberra, hobart, gold coast, newtown, brunswick, fitzroy, parramatta
  auckland, wellington, christchurch
  # Germany, Austria and Switzerland
  berlin, hamburg, münchen, köln, frankfurt, frankfurt am main, stuttgart, düsseldorf, leipzig, dortmund, essen
  bremen, dresden, hannover, nürnberg, bonn, münster, karlsruhe, mannheim, freiburg, mainz, kiel, augsburg, wien, graz
  linz, salzburg, innsbruck, zürich, genève, basel, bern, lausanne, luzern, winterthur, st gallen
  # France and the Low Countries
  paris, marseille, lyon, toulouse, nice, nantes, montpellier, strasbourg, bordeaux, lille, rennes, grenoble, dijon
  villeurbanne, amsterdam, rotterdam, den haag, utrecht, eindhoven, groningen, tilburg, haarlem, leiden, nijmegen
  bruxelles, brussel, antwerpen, gent, leuven, liège, brugge, luxembourg
  # Spain, Italy, Portugal and Latin America
  madrid, barcelona, valencia, sevilla, zaragoza, málaga, bilbao, murcia, palma, alicante, granada, roma, milano
  napoli, torino, palermo, genova, bologna, firenze, bari, venezia, verona, padova, lisboa, porto, braga, coimbra
  faro, sintra, são paulo, rio de janeiro, belo horizonte, brasília, curitiba, porto alegre, salvador, recife
  fortaleza, campinas, osasco, cdmx, guadalajara, monterrey, bogotá, santiago, buenos aires
  # Northern and central Europe
  stockholm, göteborg, malmö, uppsala, lund, solna, oslo, bergen, trondheim, stavanger, københavn, aarhus, odense
  aalborg, helsinki, espoo, tampere, vantaa, turku, oulu, tallinn, riga, vilnius, warszawa, kraków, łódź, wrocław
  poznań, gdańsk, szczecin, lublin, katowice, praha, brno, ostrava, plzeň, bratislava, budapest, istanbul
  # Asia and Africa
  mumbai, delhi, new delhi, bangalore, bengaluru, hyderabad, chennai, kolkata, pune, ahmedabad, gurgaon, gurugram
  noida, tokyo, osaka, kyoto, shanghai, beijing, shenzhen, hong kong, singapore, seoul, dubai, cape town, johannesburg`

/** Cities and counties whose councils collect under their initials. */
export const councils = `
  birmingham, leeds, sheffield, manchester, liverpool, bristol, newcastle, nottingham, leicester, coventry, salford
  sunderland, wolverhampton, derby, stoke, plymouth, portsmouth, southampton, brighton, oxford, cambridge, norwich
  exeter, york, hull, preston, lancaster, lincoln, gloucester, worcester, winchester, canterbury, chelmsford
  peterborough, westminster, milton keynes, durham, kent, northumberland, kirklees, bradford, wakefield, glasgow
  edinburgh, aberdeen, dundee, cardiff, swansea, newport, powys, flintshire, denbighshire, ceredigion, pembrokeshire
  carmarthenshire, monmouthshire, dublin, cork, galway, brisbane, gold coast, wellington, christchurch, hamilton`

/** A telling word before one of these is an address: "Church Street". */
export const streets = `street, road, rd, lane, avenue, ave, blvd, square, strasse, str, platz, weg, straat`
