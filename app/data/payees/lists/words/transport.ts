import type { TellingWords } from '../../bankRow'

/** Model-written. */
export const transport: TellingWords = {
  purpose: `
    abbonamento atm, abbonamento treno, abonnement tcl, abono transporte, affitto box, ajoneuvovero, akaryakıt
    alquiler garaje, alquiler plaza, amende, angsuran mobil, angsuran motor, ansuran kereta, anwohnerpark*, apk
    araç kredisi, årsavgift bil, auto emi, auto fare, auto fin, auto finance, autofinanciamiento, autofinanciering
    auto financing, autofinanz*, autofinanzierung*, autóhitel, autokeuring, autokredit, autokredit*, autolaina
    autolån, auto lease, autoleasing, autolening, autoliising*, autólízing, auto ln, auto loan, auto loans, automotriz
    auton osamaksu, autopaikka*, autópálya*, auto pymt, autorahoitu*, bahncard, bayar kereta, bencina, bensin, bérlet
    besiktning*, bifreiðagjöld, bike emi, bike loan, bilafgift, bílalán, bilet miesięczny, bilet okresowy, bilfinans*
    bilkredit, billån, billåne*, billeasing, bollo aci, bollo auto, brændstof, bus fare, bus pass, bußgeld*, cab fare
    carburant*, car emi, car fin, car finance, car financing, car instalment, car lease, car ln, car loan
    car loan emi, car loans, car park, carpay, car payment, car pmt, car pymt, car registration, car rego
    car repayment, car repayments, car servicing, car tax, carte grise, cdc veículo*, cestarina, cicilan mobil
    cicilan motor, cng, cochera, combusti*, commuter pass, congestion charge, consórcio auto, covoiturage, crédit auto
    crédito auto, crédito automotriz, crédito automóvel, crédito carro, crédito coche, crédito vehicular
    crédito vehículo, crédit véhicule, crédit voiture, cukai jalan, cuota auto, cuota carro, cuota coche
    cuota vehículo, dac auchan, dac carrefour, dac hyper u, dac intermarché, dac leclerc, dac super u, dálniční známka
    deutschlandticket, diesel fuel, drivmedel, drivstoff, d-ticket, ejerafgift, e-matrica, etag, e-toll, eu-kontroll
    ezyreg, fahrzeugfinanz*, fahrzeugkredit, fahrzeugleasing, fahrzeugsteuer*, fastag recharge, filling station
    financ auto, financement auto, financiación coche, financiación vehículo, financiamento auto, financiamento carro
    financiamento veículo, financiamiento auto, financ veic, financ veículo, finanziamento auto
    finanziamento autovettura, fordonsskatt, forfait navigo, fuel, fuels, gas bar, gasolin*, gasoline, gas station
    generalabonnement, gépjárműadó, gorivo, grøn ejerafgift, halbtax, hauptuntersuchung, hgs, hire purchase, hp@MYR
    immatriculation*, impozit auto, impuesto de circulación, impuesto vehicular, impuesto vehículos, imp vehiculos
    inspeção automóvel, inspektion kfz, ipva, iuc, ivtm, jahreskarte öffi, jahreskarte wiener, jobrad, jobticket
    kfz-darlehen, kfz-finanzierung, kfz-kredit, kfz-leasing, kfz-steuer, kkb, klimaticket, kraftfahrzeugsteuer
    kredit mobil, kredit motor, kredyt auto, kredyt samochodowy, lån bil, leasing auto, leasingrate, leasing samochod*
    licence disc, licenciamento, license plate, lld, loa, location longue durée, loyer lld, loyer loa, loyer véhicule
    månadskort, månedskort, marchamo, mensualidad auto, metro recharge, miejsce parkingowe, monatskarte, monthly pass
    motorbezogene, motorfahrzeugsteuer*, motor fin, motor finance, motor loan, motorlu taşıt*, motorrijtuigenbel*
    motorrijtuigenbelasting, motor tax, mot test, mrb, mtv ödemesi, multa tráfico, nafta, noleggio lungo termine
    novated lease, pago auto, pajak kendaraan, parcela carro, parkeerbelasting, parkeervergunning, parkgebühr*
    parking, parkir, parkpickerl, parquímetro*, passe navegante, pass navigo, patente automotor, patentes, pay at pump
    pcp, pendlerkort, periodebillett, permiso de circulación, petrol, pfs, pinjaman kereta, pkw finanzierung
    pkw-kredit, plaza de garaje, polttoaine, prendario, prestação carro, préstamo auto, préstamo automóvil
    préstamo coche, prestito auto, prêt auto, prêt véhicule, prêt voiture, private lease, privatleasing
    przegląd samochodu, railcard, rail pass, rata auto, rata masina, rata za samochód, refrendo, registracija vozila
    rego renewal, reifenwechsel, relais total, revisione auto, revisión técnica, rifornimento, road tax
    road user charges, rovinieta, samsat, season ticket, semesterticket, sewa beli, speeding fine, station u
    strassenverkehrsamt, streckenabo, tagliando, tag renewal, tankbeurt, *tankstelle*, taşıt kredisi
    tassa automobilistica, taxe de circulation, tecnomecánica, teli kykloforias, tenencia, tenencia vehicular
    toll road, traffic fine, traffic fines, trả góp xe, train fare, trängselskatt, travelcard, truck loan
    truck payment, two wheeler loan, ulez, unleaded, úvěr na auto, üzemanyag, vægtafgift, vaf@ZAR, vale transporte
    veh fin, vehicle asset finance, vehicle emi, vehicle finance, vehicle financing, vehicle instalment, vehicle lease
    vehicle licence, vehicle license, vehicle licensing, vehicle loan, vehicle registration, vehicle tax, veh loan
    verificación vehicular, verkeersbelasting, verkehrsabgabe*, verwarnungsgeld, vtv, warrant of fitness
    wegenbelasting, wof, xăng, zona azul, διόδια, καύσιμα, τέλη κυκλοφορίας, автокредит, бензин, транспортный налог
    דלק, חניון, تمويل سيارة, قسط السيارة, وقود, ค่างวดรถ, ทางด่วน, น้ำมัน, ผ่อนรถ, 오토론, 자동차세, 자동차할부, 주유
    주차, 하이패스, オートローン, ガソリン, ジドウシャゼイ, ジドウシャローン, チュウシャジョウ, マイカーローン, 停車
    停车, 加油, 汽车金融, 燃料費, 牌照稅, 自動車ローン, 自動車税, 車検, 車貸, 车贷, 駐車`,

  trade: `
    ally paymt, aparcamiento, area di servizio, area servizio, autobank, autobedrijf, auto body, autobus*, auto care
    autocenter, autocentre, autocentro, auto clinic, auto credit, auto electric*, autofficina, autogarage, auto glass
    auto group, autohaus, *autohaus, autohof, autohuolto, autokorjaamo, autolavado, autolavaggio, autolinee
    automecánica, automobile*, automotive, automotor*, automóveis, automóvil*, auto parts, autopeças, autopista*
    autoposto, autopraonica, auto repair, autoricambi, autorimessa, autoriparazion*, autoroute*, auto sales
    autoschade, auto service, autoservice*, autoservis, auto serwis, autostrad*, autószerviz, auto tech, autoteile
    autoværk*, autoværksted, autowäsche, auto wash, *autowerkstatt, auto works, autozentrum, bandenservice, bencinski
    bengkel, bensin*, benzin*, benzinkút, benzinska, bike repair, bike shop, bildelar, bilprovning, *bilservice
    bilvask, bilverkstad, *bilverkstad, bilverksted, *bilverksted, black horse finance, black horse ltd, bmv, bmw bank
    bmw financial, bompeng*, bomring*, bomstasjon, bomvei, borracharia, brakes, breakdown, bus, buses, buslines, cab
    cabs, car care, carpark*, car parks, car repair, carrosserie, carrossier, carrozzeria, car service, cars@GBP
    carshare, car spa, car wash, carwash*, caseta, centre auto, centro automotivo, čerpací, čerpacia, coaches
    coachlines, collision, contrôle technique, cooperativa de transporte, credipar, cuci mobil, cycle repair, cykel*
    däckcenter, däckia, däckservice, dækcenter, dealership, degalinė, dekk, dekkmann, diodia, distr carb, distributore
    dmv, dopravní podnik, eds@COP, elettrauto, estacionamento, estacionamiento, estación de serv, estación de servicio
    estación servicio, est de serv, est serv, est servicio, ev charging, exhaust, express wash, fahrkarte*, fahrrad*
    fastag, ferjeselskap, ferrocarril*, ferrovi*, fietsen*, fietsenmaker, filling st, filling stn, fill stn
    financial services auto, forecourt, freie tank, fuel stop, garage ag, garage auto, garagebedrijf, garages
    gasolinera*, gas stat, gas stn, gomme, gommista, grifo, gumiszerviz, huoltoasema, hyundai finance
    hyundai motor finance, ip stazione, itv, jízdn*, kafsima, karosserie*, katsastus, kedai tayar, kfz, kfz-meister*
    kia finance, koleje, komunikacja miejska, laadpaal, ladestation, lavacar, lavadero, lavage auto, lava jato
    liikenneasema, limo, llantas, llantera, lube, lubricentro, mazda finance, mecánica, mecánico, mechanic*, mechanik
    mercedes-benz financial, metro card, metro de, metro rail, minicab*, mobilità, mot, motor acceptance, motor co
    motor company, motor credit, motorcycle*, motor group, motor repairs, motors, motor services, motor spares
    motor vehicle, motor vehicles, motorway*, motor works, muffler, mvd@USD, myjnia, nahverkehr*, nct booking
    neumáticos, nissan finance, officina, officine, oficina mecânica, oil change, oil co, oto lastik, otomotiv
    otopark, oto servis, oto yıkama, otoyol*, paliw*, panelbeater*, parcheggi*, parkade, park and ride, parkeer*
    *parkeergarage, parken, parkeren, *parkeren, *parkering*, parkgarage*, parkhaus, *parkhaus*, parking*, park mobile
    parkolás, parkovné, parkplatz, parkraum*, parkschein, parqueadero, parqueo, pay & display, péage, peaje, pedaggi*
    pedágio, perodua, petroleum, petroleums, petrol ofisi, petrol station, pneu, pneuhaus, pneumatici, pneus
    pneuservis, portagem, portagens, posto, postos, pratirio, private hire, pysäköinti, radio cars, radsport, rail
    railway*, refaccionaria, regionalverkehr, rego, reg renewal, reifen*, rengas*, rideshare, rijwiel*, rmv, roadside
    rodoviári*, s-bahn, sb-tank, service auto, service centre auto, servicentro, servicentro*, service sta
    service stat, service station, service stn, serviteca, servo, serv stn, serwis samochodowy, smash repairs
    smog check, spălătorie auto, spbu, stacja, stacja paliw, stadtbahn, station essence, stationnement
    station service, stat service, staz di servizio, stazione di servizio, stazione eni, stazione ip
    stazione servizio, staz serv, stesen minyak, subaru motors finance, subte, subway fare, svc stn, sykkel*
    synergeio, synshal, taksi, taller, talleres, taller mecánico, tankcenter, tankla, tank & rast, tankst, tankstation
    *tankstation, taxi*, thruway, tiefgarage, tire, tires, tol, toll, tolling, tollroad*, tolls, tollway, töltőállomás
    towing, toyota finance, *trafiken, *trafikk, trains, tram, tramway, transit, transportation authority
    transportes urbanos, travel plaza, truck stop, turnpike, tyre, tyres, ulaşım, vélos, venzin*, verificentro
    *verkehrs*, verkehrsbetrieb*, *verkehrsges*, *verkehrsverbund, viação, vignette, vulcanizadora, vulcanizare
    warsztat, waschstrasse, windscreen*, windshield*, wulkanizacja, zweirad*, βενζιν*, πρατήριο, συνεργείο, автомойка
    автосервис, азс, бензиностанция, метро, парковка, такси, таксі, шиномонтаж, מוסך, محطة, مواقف, ปั๊ม, 교통
    도로공사, 모터스, 버스, 주유소, 지하철, 철도, 충전소, 카센터, 택시, サービスステーション, タクシー, パーキング
    モータース, 中油, 交通, 充电, 公交, 出行, 单车, 地下鉄, 地铁, 定期券, 客運, 打车, 捷運, 汽車, 汽车, 洗车, 石油
    自動車, 鉄道, 铁路, 電鉄, 高速, 高鐵`,

  hint: `
    auto, bmw, ferry, garage, gasol, honda, hyundai, leasing, mazda, metro, nissan, peugeot, renault, skoda, stn
    subaru, toyota, transport, transportes, transports, trasporti, volkswagen, volvo`,

  faint: `
    abastecimento, audi, autos, bahn, *bahn, bank11, bike, bikes, bv financeira, byd, car, carpool, carro, cars
    chevrolet, citroën, coche, dacia, diesel, dnb finans, eds, essence, estación, fahrzeug*, fare, fiat
    heartland finance, isuzu, jeep, kia, lexus, mahindra finance, maruti, mercedes-benz, mitsubishi, mobilität
    mobilité, mobility, moto, motor, movilidad, nordea finans, opel, pkw, porsche, proton cars, renting, samochód
    scooter, shriram fin*, shuttle, station, stazione, sundaram finance, tanken, tesla, train, transmission, trein
    tren, treno, vauxhall, vehicle, vehículo, veículo, veículos, vélo, voiture, volvofinans, vw, ziklo`,
}
