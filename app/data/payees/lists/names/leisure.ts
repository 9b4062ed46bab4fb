/** Cinemas, tickets, games and days out. Model-written. */
export const leisure = `
  ActiveSG, Alamo Drafthouse, Allwyn, Alton Towers, AMC@USD, Artis@EUR, ATG@SEK, AXS, Bet9ja, bet365, Betano, Betclic
  Betfair, Betfred, Betika, Beto Carrero, Betway, Biletix, Billetlugen, Billetreduc, Blijdorp, Blizzard?, Boletia
  Boletomóvil, BookMyShow = bigtree entertainment, Bowlero, Busch Gardens, Bwin, Cedar Point, CGR@EUR, CGV@KRW@IDR@VND
  Chessington, Chuck E. Cheese, Cinehoyts, Cinemark, Cinemaximum, CinemaxX, Cinemex, Cineplanet, Cineplex, Cineplexx
  Cinépolis, Cinesa, CineStar, Cineworld, ClubSpark, Comfama, Computicket, Curzon, Danske Spil, Dave & Buster's, Dice?
  Disneyland, Dollywood, DraftKings, Dream11, Dreamworld, eBilet, Efteling, Emerald Park, Energylandia
  English Heritage, Entradas.com, Epic Games, Epic Pass, Etix, Eventbrite, Eventfinda, Eventim = cts eventim, Everyman
  Fandango, FanDuel, FDJ, Fever?, Filmstaden, Finnkino, Flip Out, Fnac Spectacles, Futuroscope, Games Workshop
  Gardaland, Garena, Gigantic@GBP, Go Ape, GOG.com, Golden Village = gv@SGD, GolfNow, GoOut, Gröna Lund, GSC@MYR
  Harkins, Heide Park, Helios@PLN, Historic Royal, Hollywoodbets, Hollywood Bowl, HoYoverse, Hoyts, Humanitix
  Humble Bundle, iaBilet, Ikon Pass, Ingresso.com, INOX, Jogos Santa Casa, Joinnus, Kew Gardens, Kide.app, Kinepolis
  Kinoplex, Kinopolis, Kolmården, Ladbrokes, LeagueApps, Legoland, Leo's Lekland, Linnanmäki, Lippu.fi, Liseberg
  Live Nation, Lottomatica, Magic Planet, Mandai@SGD, Matchi, Merlin Entertainments, Mirabilandia, MK2, Moshtix
  Multikino, Museumkaart, Muvi, National Lottery, National Trust, Nesine, Nintendo, Nordisk Film, Norsk Tipping
  Nu Metro, Ocine, Odeon, oeticket, Omniplex, OPAP, Oztix, Paddy Power, Pairi Daiza, Parc Astérix, Paribu Cineverse
  Parque Warner, Passo@TRY, Pathé, Phantasialand, Picturehouse, Platinumlist, PlayHQ, PlayStation = sony interactive
  Playtomic, Plopsa, PMU@EUR, PortAventura, Postcode Loterij, Puntoticket, Puy du Fou, PVR, Quicket, Regal@USD
  Reservix, Resident Advisor, Riot Games, Roblox, Sazka, Sea Life, SeatGeek, SeaWorld, See Tickets, Shotgun?
  Singapore Pools, Sisal@EUR, Sistic, Six Flags, Skiddle, Sky Bet, Sky Zone, Spond, Sportsbet, SportsEngine, SportyBet
  Staatsloterij, Steam? = steamgames = steampowered = steam purchase, Ster-Kinekor, StubHub, Superboletos, Supercell
  Svenska Spel, Swisslos, Sympla, Szerencsejáték, Tabcorp, TeamSnap, Teleticket, Tenpin@GBP, The Lott, Thorpe Park
  Ticketcorner, Ticketek, Ticketline, Ticketmaster, TicketOne, Ticketportal, TicketSwap, Tickster, Ticnet, Tiketti
  Timezone?, Tipico, Tipsport, Tivoli?, Tixr, TodayTix, TOHOシネマズ, Topgolf, Tropical Islands, TryBooking, Tuboleta
  Tusenfryd, Twitch, UGC, Unibet, Universal Orlando, Universal Studios, Urban Air, Vail Resorts, Veikkaus, Viagogo
  Vivaticket, Vivid Seats, Vue, Walibi, Walt Disney World, Webtickets, Weezevent, William Hill, Winamax, Wonderla
  Xbox = microsoft xbox, Yelmo, Yorck, 롯데월드, 메가박스, 에버랜드, 인터파크, イープラス, チケットぴあ, ディズニー
  ラウンドワン, 大麦, 威秀, 猫眼`
