import type { ByCategory } from '../bankRow'

/** Words that say what a payment is for, whoever is paid. Model-written. */
export const purposes: ByCategory = {
  Housing: `
    rent, rents, rentpay*, houserent, landlord, mortgage*, mortg, mtg, mtge, home loan, home loans, housing loan, hoa
    homeowners association, homeowners assoc, condo fee, condo fees, strata, body corporate, owners corp
    owners corporation, society maintenance, flat maintenance, miete, kaltmiete, warmmiete, wohnungsmiete, monatsmiete
    garagenmiete, mietzins, mietzahlung, mietvertrag, hausgeld, *nebenkosten*, betriebskosten*, baufinanz*
    baudarlehen, immobiliendarlehen, wohnkredit, wohnbaukredit, hypothe*, loyer, loyers, prêt immobilier, prêt immo
    crédit immobilier, prêt habitat, copropriété, alquiler, arriendo, arrendamiento, hipotec*
    comunidad de propietarios, comunidad propietarios, cdad prop, com prop, affitto, locazione, mutuo, condomini*
    aluguel, renda casa, renda de casa, renda, crédito habitação, prestação habitação, financiamento imobiliário
    financiamento habitacional, huur, maandhuur, huishuur, woninghuur, woonkrediet, woonlening, vve, hyra, hyres*
    bolån*, brf, husleie, boliglån, felleskost*, fellesutgift*, husleje, realkredit*, vuokra, hoitovastike
    yhtiövastike, asuntolaina*, czynsz*, najem, wynajem mieszkania, nájemné, hypoték*, lakbér, kira ödemesi, 家賃
    ヤチン, 賃料, 管理費, 住宅ローン, 房租, 租金, 房贷, 物业, 월세, 관리비, rental payment, ground rent, lot rent
    home mtg, mtg pymt, mtgpmt, heloc, bond repayment, condo assoc, condominium, co-op maintenance
    nutzungsentgelt wohnung, nutzungsgebühr wohnung, wohngeld weg, wohnungsdarlehen, annuitätendarlehen
    bauspardarlehen, charges locatives, appel de fonds, prêt logement, renta departamento, renta casa, renta mensual
    pago de renta, pago renta, infonavit, fovissste, expensas, gastos comunes, cuota comunidad, lloguer
    canone locazione, crédito imobiliário, prestação casa, huurpenningen, servicekosten, syndicus, månadsavgift brf
    bostadslån, huslån, boligafgift, fællesudgift*, prioritetslån, *vuokra, rahoitusvastike, kredyt hipoteczny
    kredytu hipotecznego, kredyt mieszkaniowy, fond oprav, albérlet, közös költség, lakáshitel*, chirie
    credit ipotecar, kira, konut kredisi, site aidatı, аренда квартиры, ипотек*, ενοίκιο, sewa rumah, kpr, 共益費
    전세, renta depa, renta depto`,

  Bills: `
    # Insurance
    insur*, ins prem, assurance*, assur, mutuelle, prévoyance, *versicherung*, *haftpflicht*, hausrat*, *krankenkasse*
    seguro, seguros, segurad*, assicura*, polizza, rc auto, *verzeker*, zorgpremie, mutualiteit, ziekenfonds
    *försäkring*, *forsikring*, *vakuutus*, ubezpiecz*, pojišt*, pojistné, biztosít*, sigorta, 保険, ホケン, 生命
    セイメイ, 損保, 保险, 보험, ins premium, insurance premium, asigur*, poisten*, asuransi, страхов*, ασφάλ*
    plano de saúde, medical aid, obra social, isapre
    # Power, water and heat
    electricity, electric bill, gas bill, water bill, power bill, energy bill, utility, utilities, natural gas, sewer
    strom, stromabschlag, stromrechnung, ökostrom, erdgas, fernwärme, abwasser*, électricité, electricidad
    gas natural, bolletta, conta de luz, conta de água, eletricidade, energia elétrica, energia elettrica, elräkning
    nettleie, prąd, elektřin*, 電気料, 電気代, デンキリョウ, 電力, デンリョク, ガス料, ガス代, 水道, スイドウ, 电费
    水费, 燃气, 供暖, 电力, 自来水, water rates, water district, water dept, water authority, sewerage, heating oil
    propane, electric coop, gasabschlag, heizöl, heizkosten, fioul, assainissement, agua potable, recibo de luz
    recibo de agua, servizio idrico, conta de gás, elektriciteit, stadsverwarming, elavtal, strøm, elregning
    kaukolämpö, vesimaksu, energia elektryczna, vodné, áramdíj, gázdíj, vízdíj, távhő, energie electrică
    elektrik faturası, doğalgaz, su faturası, жкх, listrik, 전기요금, 도시가스, 수도요금
    # Phone, television and local taxes
    broadband, phone bill, mobile bill, mobile recharge, postpaid, mobilfunk*, festnetz*, bredband, bredbånd
    tv licence, tv licensing, rundfunk*, council tax, ctax, property tax, council rates, grundsteuer, müllgebühr*
    abfall*, taxe foncière, taxe d'habitation, ibi, iptu, tari, gemeentebelasting*, waterschap*, 携帯電話, 通信料
    住民税, 话费, 宽带, real estate tax, county tax, tax collector, county treasurer, municipal tax, taxes municipales
    taxe scolaire, city rates, local property tax, lpt, grundbesitzabgabe*, hundesteuer, gemeindeabgabe*
    gemeindesteuer*, ordures ménagères, précompte immobilier, onroerende voorheffing, gemeentelijke belastingen
    afvalstoffenheffing, predial, tasa de basura, tasa basuras, contribuciones, imu, tassa rifiuti, imi
    fastighetsskatt, eiendomsskatt, kommunale avgifter, kommunale gebyrer, ejendomsskat, kiinteistövero
    podatek od nieruchomości, opłata za odpady, daň z nemovit, emlak vergisi, 固定資産税, 통신요금`,

  Transport: `
    petrol, fuel, fuels, gasoline, pfs, pay at pump, filling station, gas station, gas bar, parking, car park
    car loan, auto loan, auto finance, car finance, car lease, car payment, carpay, vehicle tax, road tax, motor tax
    *tankstelle*, kfz-steuer, kraftfahrzeugsteuer, autokredit, deutschlandticket, jobticket, klimaticket, carburant*
    gasolin*, combusti*, ipva, bollo auto, motorrijtuigenbelasting, wegenbelasting, fordonsskatt, trängselskatt
    ガソリン, 駐車, 加油, 停车, vehicle finance, motor finance, auto lease, auto pymt, vehicle registration
    congestion charge, ulez, kfz-leasing, autoleasing, crédit auto, prêt auto, crédito automotriz, préstamo coche
    ivtm, tenencia vehicular, iuc, licenciamento, financiamento veículo, verkeersbelasting, private lease, billån
    drivstoff, drivmedel, brændstof, polttoaine, ajoneuvovero, üzemanyag, akaryakıt, 自動車税`,

  Travel: `
    rent a car, car rental, car hire, vacation rental, holiday rental, mietwagen, autovermietung, ferienwohnung
    location de voiture, alquiler de coches, alquiler coche, autonoleggio, aluguel de carros, autoverhuur`,

  Education: `
    childcare, child care, daycare, childmind*, nanny, babysit*, day nursery, nursery fees, preschool, kindergarten*
    early learning, after school, oshc, montessori, tuition, school fee, school fees, student loan, student loans
    student ln, kita, kitabeitrag, kitagebühr*, kindertages*, *krippe, kinderbetreuung*, elternbeitrag, tagesmutter
    hort, hortbeitrag, schulgeld, essensgeld, semesterbeitrag, studiengebühr*, crèche, garderie, cantine scolaire
    périscolaire, scolarité, restauration scolaire, assistante maternelle, nounou, guardería, escuela infantil
    comedor escolar, colegiatura, asilo, retta, mensa scolastica, infantário, berçário, mensalidade escolar, propina
    *kinderopvang*, kinderdagverblijf, bso, gastouder*, collegegeld, ouderbijdrage, förskol*, barnomsorg*, *barnehage*
    sfo, børnehave*, vuggestue*, daginstitution*, päiväko*, päivähoito*, varhaiskasvatus*, przedszkol*, żłob*, czesne
    školk*, školné, 保育, ホイク, 幼稚園, ヨウチエン, 授業料, 学費, 給食, 幼儿园, 学费, 어린이집, kdv, kindercentrum, peuterspeelzaal
    centro infantil, escoleta, escola bressol, llar d'infants, educación infantil, educação infantil, nido, micronido
    multi accueil, petite enfance, kinderhaus, kinderladen, early education, early childhood, child development
    childrens centre, childrens center, out of school, playschool, fritids*, preschool fees, breakfast club
    holiday club, wraparound care, school meals, school lunch, au pair, kindertagespflege, mittagsbetreuung
    ganztagsbetreuung, betreuungsbeitrag, spielgruppe, halte garderie, centre de loisirs, service de garde
    jardín infantil, jardín de niños, estancia infantil, sala cuna, scuola materna, scuola infanzia, refezione
    tasse universitarie, jardim de infância, peuteropvang, buitenschoolse, schoolfactuur, dagis, dagpleje
    aktivitetsskole*, iltapäiväkerho, świetlica, školní jídelna, družina, óvoda*, bölcsőde*, tandíj, grădiniț*
    anaokulu, kreş, детский сад, 学童, 유치원, hmrc tfc`,

  Health: `pharmacy, pharmacie, *apotheke, farmacia, opticians`,

  Giving: `
    donation*, donate, tithe, tithing, zakat, spende, spenden, donación, donativo, donazione, doação, dízimo, donatie
    gåva, lahjoitus, darowizna, 寄付, 寄附, 捐款, 捐赠`,
}
