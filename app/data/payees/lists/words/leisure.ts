import type { TellingWords } from '../../bankRow'

/** Model-written. */
export const leisure: TellingWords = {
  purpose: `
    club dues, club fees, club subs, court booking, court hire, cuota club, green fee, green fees, licence sportive
    match fees, quota associativa, reitstunde*, riding lessons, schwimmkurs*, season tickets football, spartenbeitrag
    swim lessons, swimming lessons, tennis lessons, träningsavgift, treningsavgift, vereinsbeitrag`,

  trade: `
    acquario, acuario, adventure park, alpenverein, amusement*, apuestas, aquapark*, aquarium, aquatic, aquatics
    arts center, arts centre, asd, association sportive, athletic association, athletics club, auditorio, bäder*
    badhus*, badminton, baseball, basen, basketball, bazén, bibliotheek, biglietteria, billetterie, billiard*
    bingo hall, biograf, biografen, biografer, bioscoop, bioskop, boldklub*, boliche, bookmakers, botanic garden
    boulderbar, boulder gym, boulderhalle, bouldering, boulderwelt, bowling, bowls club, boxing club, box office
    *bühne, bühnen, calcio, cancha*, centre aquatique, centre équestre, centro deportivo, centro sportivo, choir, cine
    cinema*, *cinema*, cinemas*, cineplex*, cines, circolo, climbing, climbing gym, club de campo, club deportivo
    club náutico, club sportif, comedy club, concert*, concierto*, cricket club, dierenpark, dierentuin, divadlo
    dive centre, driving range, eishalle, elokuvateatteri, entradas, equestrian, erlebnisbad, erlebnispark
    escape room, espectáculo*, europa-park, farm park, *festspiele, filharmoni*, filmhuis, football, football club
    fotball*, fotboll*, freibad, freizeitpark, funfair, fun park, *fürdő*, fußball*, fútbol, futebol, gaa club, gaming
    gesangverein, girlguiding, go kart, golf, golf course, gymnastics, hallenbad, handball*, hockey, hockey club
    ice arena, ice rink, idrætsforening*, idrettslag*, idrott*, idrottsförening*, imax, ingresso*, jfc, jiu jitsu
    judo, kabarett, karaoke, karate, karting, kazalište, kino*, *kino, kletter*, klub sportowy, kolam renang, konzert*
    laser tag, leisure, lichtspiel*, liikuntakeskus, little league, loteria*, lottery, lotto, manege, martial arts
    médiathèque, minigolf, minor hockey, movie, movies, mozi, multiplex, musée, musei, museo, museu, museums
    music hall, musikverein, muzeu*, natação, natación, netball, nuoto, opera house, orchestra, padel, paintball
    parc d'attraction*, parks & rec, parque acuático, parque de atracciones, patinoire, pc방, performing arts
    philharmon*, pickleball, piscina, piscine, planetarium, plavecký, playhouse, pływalnia, polideportivo
    polisportiva, poppodium, pretpark, rec center, rec centre, reiterhof, reitverein, riding school, rowing club
    rugby club, safari park, sailing, sauna, schauspielhaus, schouwburg*, schützenverein, schwimmbad, science center
    science centre, scout group, scouting, scouts, sesselbahn*, simhall, sinema*, skate park, skating, ski area
    ski hill, skilift*, ski resort, ski school, snooker, soccer club, softball, soft play, spectacle*, speeltuin*
    spielbank, spor kulübü, sportcentrum, sportsbook, sports center, sports centre, sports club, sports complex
    sportverein, *sportverein*, sportvereniging, squash, staatsoper, stabilimento balneare, sundlaug*, surf school
    svømmehal*, swim*, symphony, színház*, taekwondo, tanzschule, tanzstudio, taquilla*, teater*, *teater, *teatern
    teatr, teatre, teatro, *teatteri*, tennis, tennisclub, tennisvereniging, termy, theater*, *theater, theatre*
    *theatre, theme park, therme, *therme*, *tickets, tierpark, tiyatro*, trampolin*, tsv, turn- und sport*
    turnverein, uimahalli, urheiluseura*, uszoda, videogames, voetbal*, volleyball, water park, wildlife park
    yacht club, youth soccer, zoo, zoological, zoológico, zwembad, θέατρο, κινηματογράφ*, бассейн, кино, кинотеатр
    кінотеатр, музей, театр, סינמה, קולנוע, سينما, 골프, 공연, 노래방, 미술관, 박물관, 볼링, 수영장, 시네마, 영화
    클라이밍, 클라임, カラオケ, ゴルフ, シネマ, ボウリング, 乐园, 剧院, 劇場, 動物園, 博物館, 影城, 影院, 映画, 景区
    樂園, 水族館, 温泉, 游戏, 电影, 美術館, 遊園地`,

  hint: `
    arena, festival, gallery, games, jegy, *museum, muzeum, opera, parques, pilates, soccer, stadium, tickets, yoga`,

  faint: `
    asociación deportiva, baths, centrum nauki, climb, club, clube, country club, dance, danse, danza, entertainment
    escalade, event, events, fc, film, förening, fun, game, hobby, klub, *klub, lanes, lido, music, musik
    picture house, pottery, recreation, rfc, science centrum, sport, stables, ticket, ticketing, verein, vereniging
    vstupenk*`,
}
