import type { TellingWords } from '../../bankRow'

/** Model-written. */
export const transport: TellingWords = {
  purpose: `
    abono transporte, ajoneuvovero, akaryakıt, auto fin, auto finance, autofinanz*, autokredit, autolaina, auto lease
    autoleasing, autolening, auto ln, auto loan, autópálya*, auto pymt, bencina, bensin, bilet miesięczny, billån
    bollo auto, brændstof, bus pass, carburant*, car finance, car instalment, car lease, car loan, car loan emi
    car park, carpay, car payment, cestarina, combusti*, congestion charge, crédit auto, crédito automotriz
    crédito automóvel, crédito vehicular, crédito vehículo, dac auchan, dac carrefour, dac hyper u, dac intermarché
    dac leclerc, dac super u, dálniční známka, deutschlandticket, diesel fuel, drivmedel, drivstoff, fahrzeugfinanz*
    filling station, financiamento veículo, financ veículo, finanziamento auto, fordonsskatt, fuel, fuels, gas bar
    gasolin*, gasoline, gas station, generalabonnement, gorivo, halbtax, hgs, impuesto de circulación
    impuesto vehículos, ipva, iuc, ivtm, jahreskarte öffi, jobticket, kfz-finanzierung, kfz-kredit, kfz-leasing
    kfz-steuer, klimaticket, kraftfahrzeugsteuer, kredit mobil, kredit motor, kredyt samochodowy, leasingrate
    licenciamento, lld, loa, monatskarte, monthly pass, motor finance, motor loan, motorrijtuigenbelasting, motor tax
    mtv ödemesi, nafta, novated lease, parking, parkir, pass navigo, pay at pump, permiso de circulación, petrol, pfs
    polttoaine, préstamo auto, préstamo automóvil, préstamo coche, prestito auto, prêt auto, private lease
    relais total, road tax, rovinieta, season ticket, station u, strassenverkehrsamt, tankbeurt, *tankstelle*
    taşıt kredisi, tenencia vehicular, trängselskatt, travelcard, ulez, unleaded, üzemanyag, vehicle finance
    vehicle loan, vehicle registration, vehicle tax, verkeersbelasting, wegenbelasting, xăng, διόδια, καύσιμα, бензин
    דלק, חניון, وقود, ทางด่วน, น้ำมัน, ผ่อนรถ, 자동차세, 주유, 주차, 하이패스, オートローン, ガソリン, マイカーローン
    停車, 停车, 加油, 自動車税, 車貸, 车贷, 駐車`,

  trade: `
    ally paymt, aparcamiento, area di servizio, area servizio, autobank, autobedrijf, auto body, autobus*, autocentre
    auto credit, autofficina, autogarage, autohaus, autohuolto, autolavado, autolavaggio, automotive, auto parts
    autopeças, autopista*, autoposto, auto repair, autoroute*, auto service, autoservis, autostrad*, autoteile
    autoværksted, autowäsche, *autowerkstatt, bencinski, bengkel, bensin*, benzin*, benzinkút, benzinska, bilprovning
    bilvask, bilverkstad, bilverksted, black horse finance, black horse ltd, bmw bank, bmw financial, bompeng*
    bomstasjon, borracharia, breakdown, bus, buses, buslines, cab, cabs, car care, car repair, carrosserie
    carrozzeria, car service, carshare, car wash, caseta, čerpací, coaches, contrôle technique, credipar, däckia
    dealership, degalinė, diodia, distributore, dmv, dopravní podnik, estacionamento, estacionamiento
    estación de servicio, estación servicio, est serv, est servicio, ev charging, fahrkarte*, fastag, ferrovi*
    fietsen*, fietsenmaker, financial services auto, fuel stop, garage auto, gas stat, gas stn, gommista, grifo
    hire purchase, huoltoasema, hyundai finance, hyundai motor finance, ip stazione, itv, jízdn*, kafsima, katsastus
    kfz, kia finance, laadpaal, ladestation, lavage auto, lava jato, liikenneasema, llantas, lube, mazda finance
    mechanic*, mercedes-benz financial, metro card, metro de, metro rail, minicab*, mot, motor acceptance
    motor credit, motor group, motors, muffler, myjnia, nct booking, neumáticos, nissan finance, officina
    oficina mecânica, oil change, otopark, paliw*, panelbeater*, parcheggi*, parkade, park and ride, parkeer*, parken
    parkeren, *parkering*, parkhaus, parkolás, parkovné, parkplatz, parkschein, parqueadero, péage, peaje, pedaggi*
    pedágio, petroleum, petrol ofisi, petrol station, pneus, pneuservis, portagem, portagens, posto, pratirio
    pysäköinti, rail, railway*, refaccionaria, rego, reifen*, roadside, s-bahn, servicentro, service stat
    service station, service stn, serv stn, smash repairs, smog check, spbu, stacja paliw, stadtbahn, stationnement
    station service, staz di servizio, stazione eni, stazione ip, stazione servizio, staz serv, subaru motors finance
    subway fare, svc stn, synshal, taksi, taller, talleres, taller mecánico, tankla, tankst, tankstation, taxi*
    tiefgarage, tire, tires, tol, toll, tolls, tollway, toyota finance, trains, tram, tramway, transit, travel plaza
    truck stop, turnpike, tyre, tyres, verificentro, *verkehrs*, verkehrsbetrieb*, vignette, warsztat, waschstrasse
    wulkanizacja, πρατήριο, азс, метро, парковка, такси, таксі, 교통, 버스, 주유소, 지하철, 철도, 택시, タクシー, 中油
    交通, 公交, 出行, 单车, 地下鉄, 地铁, 定期券, 客運, 打车, 捷運, 鉄道, 铁路, 電鉄, 高速, 高鐵`,

  hint: `
    auto, bmw, ferry, garage, gasol, honda, hyundai, leasing, mazda, metro, nissan, peugeot, renault, skoda, stn
    subaru, toyota, transport, transportes, transports, trasporti, volkswagen, volvo`,
}
