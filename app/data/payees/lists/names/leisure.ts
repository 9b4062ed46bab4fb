/** Cinemas, tickets, games and days out. Model-written. */
export const leisure = `
  ActiveSG, AMC?, AXS, Boletia, BookMyShow = bigtree entertainment, Cinemark, CinemaxX, Cinemex, Cineplex, Cinépolis
  Cinesa, CineStar, Cineworld, Dave & Buster's, Dice?, Disneyland, Efteling, English Heritage, Epic Games, Eventbrite
  Eventim = cts eventim, Everyman, Fandango, FDJ, Filmstaden, Finnkino, Golden Village, Hoyts, Ingresso.com, INOX
  Kinepolis, Legoland, Live Nation, MK2, National Lottery, National Trust, Nintendo, Norsk Tipping, Odeon, Pathé
  Picturehouse, PlayStation = sony interactive, Postcode Loterij, PVR, Regal?, Roblox, SeatGeek, See Tickets, Sistic
  Steam? = steamgames = steampowered = steam purchase, StubHub, Superboletos, Svenska Spel, Sympla, Ticketcorner
  Ticketek, Ticketmaster, TicketOne, TicketSwap, Topgolf, Twitch, UGC, Vue, Xbox = microsoft xbox, Yelmo, 大麦, 猫眼`
