import type { TellingWords } from '../../bankRow'

/** Model-written. */
export const travel: TellingWords = {
  purpose: `
    affitto casa vacanze, airfare, air ticket, air tickets, alojamento local, alquiler apartamento playa
    alquiler coche, alquiler de coches, alquiler vacacional, alquiler vacaciones, aluguel de carros, aluguel temporada
    anzahlung reise, autonoleggio, autoverhuur, autovermietung, autovuokra*, beach house rental, billet d'avion
    billets d'avion, biludlejning, boletos de avión, cabin rental, campervan hire, car hire, car rental, casa vacanze
    cazare, chalet rental, e-visa, feriehus*, ferienhausmiete, ferienunterkunft, ferienwohnung, fewo, flight booking
    flight ticket, flight tickets, holiday booking, holiday cottage, holiday home, holiday house, holiday let
    holiday rental, hospedagem, hospedaje, hotel booking, huurauto, hyrbil*, hytteleie, konaklama, kurtaxe, leiebil
    location de voiture, location gîte, location saisonnière, location vacances, mietwagen, mökkivuokra*
    package holiday, pasajes aéreos, passagem aérea, passagens aéreas, pauschalreise, reisepreis, rent a car
    renta de auto, renta de autos, rental car, rental cars, restzahlung reise, smještaj, sommerhusudlejning, stughyra
    szállás*, tassa di soggiorno, taxe de séjour, tiket pesawat, tiquetes aéreos, tourist tax, ubytování, ubytovanie
    urlaubsreise, vacation rental, vakantiehuis*, vakantiewoning*, van hire, vé máy bay, villa rental
    wypożyczalnia samochodów, 宿泊`,

  trade: `
    aerolinea, aerolíneas, affittacamere, agence de voyage, agenție de turism, agriturismo, agroturysty*, airline*
    air lines, *airlines, airlink, airways, *airways, albergo, almhütte, alojamiento*, apartamentos turísticos
    apartamenty, aparthotel, apartmanház, apartmani, auberge de jeunesse, aviation, backpackers, b&b, bed & breakfast
    bergbahn*, biuro podróży, bungalowpark*, cabañas, campeggio, campground, camping*, *camping, campsite
    caravan park, casa rural, cestovná kancelária, cestovní kancelář, chalet*, chambre d'hôtes, chambres d'hôtes
    cottages, crociere, croisière*, crucero*, cruise*, cruzeiros, du lịch, fähre, feriecenter, ferienanlage
    feriendorf, ferienh*, ferienpark, ferries, ferry line, fjällstation, fjellstue, game lodge, game reserve
    gästehaus, gîte, gîtes, glamping, guest house, guesthouse*, guest lodge, havayolları, holiday homes, holiday lets
    holiday park, holiday parks, holidays, holiday village, homestay*, hostal, hostel*, *hostel, hostería, hotéis
    hotel*, *hotel, *hotell*, *hotels, hytteutleie, inn & suites, jugendherberge, khách sạn, kreuzfahrt*, kylpylä*
    lignes aériennes, linhas aéreas, lomakylä, masseria, matkat, *matkat, motel, motor inn, motor lodge, naviera
    nocleg*, ośrodek wypoczynkowy, otel, pansiyon, panzió, parador, penginapan, pensiunea, pensjonat, penzion
    pokoje gościnne, pousada, recreatiepark*, reederei*, reisebüro, *reisebüro, reisebyrå, *reisen, reiseveranst*
    reizen, *reizen, rejser, *rejser, resebyrå, resebyrå*, résidence de vacances, resort, resorts, rifugio, rv park
    ryokan, safaris, seaways, serviced apartments, ski pass, stugby, szálloda, tatil köyü, taxidia, tourisme
    tourismus, touristik, tourist park, tour operator, tours & travel, tour & travel, traghetti, travel agency
    travel centre, travel group, travel ltd, travel services, turismo, turistička agencija, turistična, turizm
    utazás*, vacanze srl, vakantiepark, *vakanties, vandrarhem, vendégház, viagens, viaggi, viajes, villages vacances
    village vacances, villaggio turistico, voyages, xenodoch*, ξενοδοχ*, ταξιδ*, авиа*, гостиница, готель, отель
    санаторий, турагент*, туроператор, хотел, מלון, צימר, תיירות, السفر, طيران, فندق, للسياحة, รีสอร์ท, โรงแรม, 리조트
    모텔, 여행사, 투어, 펜션, 항공, 호텔, ツーリスト, トラベル, ホテル, リゾート, 客栈, 宾馆, 旅游, 旅行, 旅遊, 旅館
    机票, 民宿, 温泉旅館, 航空, 酒店`,

  hint: `
    air, airport hotel, duty free, flight, flights, inn, inns, lodge, suites, tours, travel, travels, villas`,

  faint: `
    adventures, aéroport, aeroporto, aeropuerto, airport, apartments booking, aufenthalt, balneario, cabin, cabins
    estancia, expeditions, ferien*, flughafen, flygplats, holiday, hytte, lakeside, lufthavn, mökki, pension haus
    pobyt, posada, retreat, rooms, seaside, séjour, ski, soggiorno, stays, stuga, tour, tourism, trip, trips, umrah
    urlaub, vacaciones, vacances, vakantie, verblijf, viagem, viaggio, viaje, voyage`,
}
