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
    yhtiövastike, asuntolaina*, czynsz*, najem, wynajem mieszkania, nájemné, hypoték*, lakbér, kira ödemesi, 家賃, ヤチン
    賃料, 管理費, 住宅ローン, 房租, 租金, 房贷, 物业, 월세, 관리비, rental payment, ground rent, lot rent, home mtg, mtg pymt, mtgpmt, heloc
    bond repayment, condo assoc, condominium, co-op maintenance, nutzungsentgelt wohnung, nutzungsgebühr wohnung
    wohngeld weg, wohnungsdarlehen, annuitätendarlehen, bauspardarlehen, charges locatives, appel de fonds
    prêt logement, renta departamento, renta casa, renta mensual, pago de renta, pago renta, infonavit, fovissste
    expensas, gastos comunes, cuota comunidad, lloguer, canone locazione, crédito imobiliário, prestação casa
    huurpenningen, servicekosten, syndicus, månadsavgift brf, bostadslån, huslån, boligafgift, fællesudgift*
    prioritetslån, *vuokra, rahoitusvastike, kredyt hipoteczny, kredytu hipotecznego, kredyt mieszkaniowy, fond oprav
    albérlet, közös költség, lakáshitel*, chirie, credit ipotecar, kira, konut kredisi, site aidatı, аренда квартиры
    ипотек*, ενοίκιο, sewa rumah, kpr, 共益費, 전세, renta depa, renta depto, rent pmt, rent pymt, monthly rental
    flat rental, house rental, room rental, condo rental, apartment rental, unit rental, weekly rental, mortgag
    mort pmt, mortg pmt, homeloan*, housing finance, home finance emi, bond payment, bond instalment
    service charge flat, estate levy, levies, strata levy, strata fees, condo dues, association dues, assoc dues
    hoa dues, mcst, conservancy, s&cc, maintenance charges, ejari, *kaltmiete, mieten, mietanteil, stellplatzmiete
    untermiete, mietkosten, wohnungskredit, immobilienfinanz*, immobilienkredit, hauskredit, hausdarlehen
    wohnbaudarlehen, eigentümergemeinschaft, wohnungseigentümer*, vorschreibung miete, hypozins*, crédit logement
    crédit habitat, crédit hypothécaire, charges copro, charges de copropriété, quittance loyer, alquileres, alq piso
    arriendos, canon de arrendamiento, crédito vivienda, crédito de vivienda, préstamo vivienda, leasing habitacional
    dividendo hipotecario, gasto común, cuota de mantenimiento, mantenimiento condominio, administración conjunto
    administración edificio, conjunto residencial, comunidad de vecinos, comunitat de propietaris, cdad propietarios
    c.p. comunidad, consorcio propietarios, affitti, canone affitto, spese condominiali, rata mutuo, aluguer
    financ imob, financiamento casa, prest habitação, empréstimo habitação, habitacional, kamerhuur, huurbetaling
    huurgeld, huurprijs, kale huur, vve bijdrage, vme, månadshyra, bostadsrätt*, *husleie, leie bolig, huslejen
    boligydelse, grundejerforening*, vuokran*, vastike, *vastike, wynajem, najmu, odstępne, opłata za mieszkanie
    rata hipoteki, fundusz remontowy, nájom, bérleti díj, lakásbérlet, jelzálog*, chiria, întreținere
    asociația de locatari, prima casă, najam, najamnina, stanarina, kirija, pričuva, stambeni kredit
    stambenog kredita, najemnina, stanovanjski kredit, korteriühistu, kodulaen*, eluasemelaen*, īres maksa
    apsaimniekošan*, nuoma, nuomos, būsto paskola, būsto paskolos, kirası, kira bedeli, aidat, aidatı, аренда, аренду
    квартплата, оренда, оренду, іпотек*, осбб, наем, ενοικίου, κοινόχρηστα, στεγαστικ*, sewa apartemen, sewa kos
    bayar kos, kontrakan, iuran ipl, pinjaman perumahan, tiền nhà, thuê nhà, tiền phòng, ค่าเช่า, ค่าส่วนกลาง
    ผ่อนบ้าน, สินเชื่อบ้าน, إيجار, الإيجار, שכר דירה, שכירות, משכנתא, ועד בית, ジュウタクローン, カンリヒ, チンリョウ, 修繕積立, 房貸, 按揭
    임대료, 주택담보, 주담대, bayar kost, uang kost, sewa apt, sewa bilik, bayar sewa, korteri üür, üürileping
    comunidad edificio, hloan, mietkonto, mietzinskonto, erneuerungsfonds, nutzungsgebühr, mensualidad casa
    enoikio, enoikiou, koinoxrista, koinochrista, stegastik*`,

  Bills: `
    # Insurance
    insur, insura*, insure*, insurn*
    ins prem, assurance*, assur, mutuelle, prévoyance, *versicherung*, *haftpflicht*, hausrat*, *krankenkasse*
    seguro, seguros, segurad*, assicura*, polizza, rc auto, *verzeker*, zorgpremie, mutualiteit, ziekenfonds
    *försäkring*, *forsikring*, *vakuutus*, ubezpiecz*, pojišt*, pojistné, biztosít*, sigorta, 保険, ホケン, 生命, セイメイ, 損保
    保险, 보험, ins premium, insurance premium, asigur*, poisten*, asuransi, страхов*, ασφάλ*, plano de saúde, medical aid
    obra social, isapre
    # Power, water and heat
    electricity, electric bill, gas bill, water bill, power bill, energy bill, utility, utilities, natural gas, sewer
    strom, stromabschlag, stromrechnung, ökostrom, erdgas, fernwärme, abwasser*, électricité, electricidad
    gas natural, bolletta, conta de luz, conta de água, eletricidade, energia elétrica, energia elettrica, elräkning
    nettleie, prąd, elektřin*, 電気料, 電気代, デンキリョウ, 電力, デンリョク, ガス料, ガス代, 水道, スイドウ, 电费, 水费, 燃气, 供暖, 电力, 自来水, water rates
    water district, water dept, water authority, sewerage, heating oil, propane, electric coop, gasabschlag, heizöl
    heizkosten, fioul, assainissement, agua potable, recibo de luz, recibo de agua, servizio idrico, conta de gás
    elektriciteit, stadsverwarming, elavtal, strøm, elregning, kaukolämpö, vesimaksu, energia elektryczna, vodné
    áramdíj, gázdíj, vízdíj, távhő, energie electrică, elektrik faturası, doğalgaz, su faturası, жкх, listrik, 전기요금
    도시가스, 수도요금
    # Phone, television and local taxes
    broadband, phone bill, mobile bill, mobile recharge, postpaid, mobilfunk*, festnetz*, bredband, bredbånd
    tv licence, tv licensing, rundfunk*, council tax, ctax, property tax, council rates, grundsteuer, müllgebühr*
    abfall*, taxe foncière, taxe d'habitation, ibi, iptu, tari, gemeentebelasting*, waterschap*, 携帯電話, 通信料, 住民税, 话费
    宽带, real estate tax, county tax, tax collector, county treasurer, municipal tax, taxes municipales, taxe scolaire
    city rates, local property tax, lpt, grundbesitzabgabe*, hundesteuer, gemeindeabgabe*, gemeindesteuer*
    ordures ménagères, précompte immobilier, onroerende voorheffing, gemeentelijke belastingen, afvalstoffenheffing
    predial, tasa de basura, tasa basuras, contribuciones, imu, tassa rifiuti, imi, fastighetsskatt, eiendomsskatt
    kommunale avgifter, kommunale gebyrer, ejendomsskat, kiinteistövero, podatek od nieruchomości, opłata za odpady
    daň z nemovit, emlak vergisi, 固定資産税, 통신요금
    # More of all these, and other taxes
    ins pymt, ins pmt, insce, life cover, funeral cover, funeral plan, takaful, policy premium, vers ag, versich*
    krankenvers*, lebensvers*, rechtsschutz*, berufsunfähig*, grundversicherung, prämienrechnung, caisse maladie
    complémentaire santé, aseguradora, póliza, medicina prepagada, prepaga, assegurances, premio polizza, zorgverz*
    inboedel*, aansprakelijkheid*, składka oc, polisa, poisťov*, poistné, osiguranj*, zavarova*, kindlustus*
    apdrošināšan*, draudim*, застрахов*, страхуван*, осаго, sigortası, insurans, bảo hiểm, ประกัน, تأمين, للتأمين
    ביטוח, 保險, 人壽, ソンポ, キョウサイ, 共済, 화재, 생명, 손해, elec bill, electricity bill, prepaid electricity, gas & water & sewer
    water services, water corp, water board, trash, garbage, refuse collection, stromkosten, stromlieferung
    stromversorg*, abschlag strom, abschlag gas, gasrechnung, wassergeld, wassergebühr*, trinkwasser*, netzentgelt*
    facture eau, facture gaz, service des eaux, factura luz, factura gas, factura agua, recibo luz, recibo agua
    recibo gas, acueducto, alcantarillado, servicios públicos, luce e gas, conta luz, conta água, voorschot energie
    drinkwater, elförbrukning, elhandel, vattenavgift, sophämtning, sähkölasku, sähkönsiirto, jätehuolto, za prąd
    za gaz, za wodę, za energię, ścieki, wywóz śmieci, záloha plyn, stočné, elektrina, villany*, gaze naturale
    salubr*, struja, električna energija, vodovod*, komunal*, toplana, elekter, elektrienergia, elektroenerģ*
    elektros, šildymas, elektrik, коммунальн*, комунальн*, электроэнерг*, електроенерг*, водоканал, топлофикация
    ρεύμα, ύδρευση, φυσικό αέριο, token listrik, pdam, bil air, bil elektrik, tiền điện, tiền nước, ค่าไฟ, ค่าน้ำ
    การไฟฟ้า, การประปา, كهرباء, الكهرباء, للكهرباء, المياه, חשמל, החשמל, ארנונה, 電費, 水費, 瓦斯費, 煤氣, デンキダイ, ガスリョウ, 가스요금
    전기료, 상수도, internet bill, cell phone, airtime, mobile plan, handyvertrag, handyrechnung, kabelanschluss, glasfaser*
    dsl, forfait mobile, telefonía, ricarica telefonica, mobilabonnement, laajakaista, puhelinlasku, abonament rtv
    za internet, za telefon, pulsa, ค่าโทรศัพท์, 電話費, 電信, 電話料, 통신비, 휴대폰, income tax, tax payment, tax pymt, usataxpymt
    estimated tax, self assessment, advance tax, state tax, city tax, prop tax, franchise tax, dept of revenue
    department of revenue, dept revenue, inland revenue, revenue commissioners, tax office, rates & taxes
    einkommensteuer*, kirchensteuer, kirchenbeitrag, staatssteuer*, bundessteuer*, steuerverwaltung, steuern
    vorauszahlung est, impôt sur le revenu, prélèvement à la source, finances publiques, trésor public, impuestos
    impuesto predial, impuesto renta, irpf, monotributo, autónomos, tgss, agenzia entrate, agenzia delle entrate
    irpef, darf, autoridade tributária, inkomstenbelasting, *belastingen, kvarskatt, restskatt, restskat, verohallinto
    podatek, urząd skarbowy, finanční úřad, daňový úrad, impozit*, porez, vergi, vergisi, налог*, податок, ενφια, ααδε
    pajak, cukai, ภาษี, 所得税, 市民税, 国民年金, 国民健康保険, 지방세, 재산세, 국민연금, 差餉, 房屋稅, 손보, folgeprämie, polizze, folgebeitrag
    erstprämie, skattekonto, steuerkonto`,

  Transport: `
    petrol, fuel, fuels, gasoline, pfs, pay at pump, filling station, gas station, gas bar, parking, car park
    car loan, auto loan, auto finance, car finance, car lease, car payment, carpay, vehicle tax, road tax, motor tax
    dac super u, dac hyper u, dac leclerc, dac intermarché, dac carrefour, dac auchan, relais total, station u
    *tankstelle*, kfz-steuer, kraftfahrzeugsteuer, autokredit, deutschlandticket, jobticket, klimaticket, carburant*
    gasolin*, combusti*, ipva, bollo auto, motorrijtuigenbelasting, wegenbelasting, fordonsskatt, trängselskatt, ガソリン
    駐車, 加油, 停车, vehicle finance, motor finance, auto lease, auto pymt, vehicle registration, congestion charge, ulez
    kfz-leasing, autoleasing, crédit auto, prêt auto, crédito automotriz, préstamo coche, ivtm, tenencia vehicular
    iuc, licenciamento, financiamento veículo, verkeersbelasting, private lease, billån, drivstoff, drivmedel
    brændstof, polttoaine, ajoneuvovero, üzemanyag, akaryakıt, 自動車税, auto ln, auto fin, car loan emi, vehicle loan
    motor loan, car instalment, novated lease, season ticket, travelcard, monthly pass, bus pass, diesel fuel
    unleaded, autofinanz*, fahrzeugfinanz*, kfz-finanzierung, kfz-kredit, leasingrate, monatskarte, jahreskarte öffi
    halbtax, generalabonnement, strassenverkehrsamt, loa, lld, pass navigo, abono transporte, crédito vehicular
    crédito vehículo, préstamo auto, préstamo automóvil, permiso de circulación, impuesto de circulación
    impuesto vehículos, nafta, bencina, finanziamento auto, prestito auto, crédito automóvel, financ veículo
    autolening, autolaina, kredyt samochodowy, bilet miesięczny, dálniční známka, autópálya*, rovinieta, cestarina
    gorivo, taşıt kredisi, mtv ödemesi, hgs, бензин, καύσιμα, διόδια, kredit mobil, kredit motor, bensin, parkir, xăng
    น้ำมัน, ทางด่วน, ผ่อนรถ, وقود, דלק, חניון, マイカーローン, オートローン, 车贷, 車貸, 停車, 주유, 주차, 하이패스, 자동차세, tankbeurt`,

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
    anaokulu, kreş, детский сад, 学童, 유치원, hmrc tfc, child minder, creche fees, educare, early years, kindy fees
    aftercare, before school, summer camp, day camp, school trip, school dinner, school dinners, school bus, term fees
    term fee, college fees, university fees, course fee, exam fee, tuition fee, tuition fees, tax free childcare
    dept education, dept of ed, studentloan*, kitaplatz, kiga, kindergartenbeitrag, betreuungsgeld, betreuungskosten
    betreuungsgebühr*, verpflegungsgeld, schulessen, tagesschule, ogs, musikunterricht, klavierunterricht, bafög
    frais de garde, garde enfant, centre aéré, cours de piano, cpe, pensión colegio, pensión escolar, cuota colegio
    cuota escolar, mensualidad colegio, extraescolar*, clases particulares, clases de inglés, doposcuola, ripetizioni
    mensalidade faculdade, explicações, atl escola, overblijf*, schoolgeld, studieschuld, muziekles, zwemles
    studielån, studiemedel, foreldrebetaling, forældrebetaling, institutionsbetaling, opintolaina, korepetycje
    obiady szkolne, rada rodziców, stravné, kroužek, iskola*, creșă, școal*, vrtić*, vrtec, školarina, lasteaed
    lasteaia*, bērnudārz*, daržel*, okul taksit, okul ücreti, okulu, koleji, dershane, садик, обучение, репетитор
    садочок, навчання, детска градина, δίδακτρα, φροντιστήριο, παιδικός σταθμός, uang sekolah, spp sekolah, sekolah
    tadika, taska, yuran, học phí, mầm non, ค่าเทอม, โรงเรียน, مدرسة, مدارس, حضانة, גן ילדים, צהרון, שכר לימוד, 奨学金
    ショウガクキン, ガクセイシエン, 学生支援機構, キュウショク, ジュギョウリョウ, ガクドウ, 月謝, こども園, 學費, 幼兒園, 補習, 安親班, 등록금, 교육비, 학자금, opvang, chinder*
    dagtilbud*, børnepasning, pasningsordning, madordning, skolepenge, skolefritid*, oppholdsbetaling, kostpenger
    maxtaxa, skolavgift, esiopetus, kerhomaksu, kernzeit*, schulkindbetreuung, nachmittagsbetreuung, tagesstruktur*
    servizi scolastici, servizi educativi, trasporto scolastico, accueil de loisirs, aula matinal, menjador
    refeições escolares, transporte escolar, student care, naschoolse
    didaktra, frontistirio, nipiagogeio, paidikos stathmos, meditații`,

  Health: `
    pharmacy, pharmacie, *apotheke, farmacia, opticians, copay, prescription, zahnarzt*, arztrechnung, zuzahlung
    rezeptgebühr, consulta médica, ticket sanitario, visita medica, eigen risico, egenandel, patientavgift
    wizyta lekarska`,

  Giving: `
    donation*, donate, tithe, tithing, zakat, spende, spenden, donación, donativo, donazione, doação, dízimo, donatie
    gåva, lahjoitus, darowizna, 寄付, 寄附, 捐款, 捐赠, offering, offertory, sponsorship, sadaqah, sedekah, infaq, donasi
    don mensuel, spenden*, förderbeitrag, patenschaft, diezmo, ofrenda, donativos, donateur, gift aan, månadsgivare
    fast giver, fadder, adomány, donacija, bağış, пожертвовани*, благодійн*, δωρεά, บริจาค, תרומה, 헌금, 기부, 후원`,
}
