import type { TellingWords } from '../../bankRow'

/** Model-written. */
export const travel: TellingWords = {
  purpose: `
    alquiler coche, alquiler de coches, aluguel de carros, autonoleggio, autoverhuur, autovermietung, car hire
    car rental, ferienwohnung, holiday rental, location de voiture, mietwagen, rent a car, vacation rental`,

  trade: `
    aerolinea, aerolíneas, agriturismo, airline*, air lines, airways, albergo, alojamiento*, aparthotel, apartmani
    auberge de jeunesse, aviation, backpackers, b&b, bed & breakfast, bergbahn*, biuro podróży, campground, camping*
    campsite, caravan park, casa rural, cestovní kancelář, chalet*, chambres d'hôtes, cottages, cruise*, ferienh*
    ferienpark, ferries, gîte, gîtes, guest house, havayolları, holiday park, holidays, hostal, hostel*, hotel*
    *hotel, jugendherberge, khách sạn, lignes aériennes, linhas aéreas, matkat, motel, nocleg*, otel, parador
    pensiunea, pensjonat, penzion, pousada, reisebüro, reisebyrå, *reisen, reizen, rejser, resebyrå, resort, resorts
    ryokan, ski pass, szálloda, touristik, tour operator, travel agency, turismo, turizm, utazás*, vakantiepark
    vandrarhem, viagens, viaggi, viajes, voyages, ξενοδοχ*, авиа*, гостиница, готель, отель, מלון, طيران, فندق, โรงแรม
    리조트, 여행사, 펜션, 항공, 호텔, トラベル, ホテル, 旅行, 旅館, 机票, 民宿, 航空, 酒店`,

  hint: `
    air, airport hotel, duty free, flight, flights, inn, inns, lodge, suites, tours, travel, travels, villas`,
}
