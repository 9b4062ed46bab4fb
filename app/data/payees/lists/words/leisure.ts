import type { TellingWords } from '../../bankRow'

/** Model-written. */
export const leisure: TellingWords = {
  trade: `
    acquario, acuario, aquarium, aquatic, bäder*, basen, biglietteria, billetterie, biograf, biografen, biografer
    bioscoop, boulder gym, boulderhalle, bowling, box office, cine, cinema*, cines, climbing, concert*, cricket club
    dierenpark, dierentuin, divadlo, elokuvateatteri, entradas, erlebnispark, escape room, europa-park, football club
    freibad, freizeitpark, golf, gymnastics, hallenbad, hockey club, idrottsförening*, karaoke, kino*, *kino, kletter*
    konzert*, leisure, lichtspiel*, little league, loteria*, lottery, lotto, minor hockey, musée, museo, museu
    netball, padel, piscina, piscine, polideportivo, polisportiva, pretpark, rugby club, schwimmbad, sesselbahn*
    simhall, skilift*, soccer club, soft play, sportverein, sportvereniging, svømmehal*, swim*, taquilla*, teatr
    teatro, tennis, theater*, *theater, theatre*, theme park, therme, tierpark, trampolin*, turnverein, uimahalli
    youth soccer, zoo, zwembad, カラオケ, シネマ, 影城, 映画, 景区, 水族館, 温泉, 游戏, 电影, 美術館`,

  hint: `
    arena, festival, gallery, games, jegy, *museum, muzeum, opera, parques, pilates, soccer, stadium, tickets, yoga`,
}
