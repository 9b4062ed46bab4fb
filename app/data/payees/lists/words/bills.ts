import type { TellingWords } from '../../bankRow'

/** Model-written. */
export const bills: TellingWords = {
  purpose: `
    aansprakelijkheid*, abfall*, abonament rtv, abschlag gas, abschlag strom, abwasser*, acueducto, advance tax
    afvalstoffenheffing, agenzia delle entrate, agenzia entrate, agua potable, airtime, alcantarillado, apdrošināšan*
    áramdíj, aseguradora, asigur*, assainissement, assegurances, assicura*, assur, assurance*, asuransi, autónomos
    autoridade tributária, bảo hiểm, *belastingen, berufsunfähig*, bil air, bil elektrik, biztosít*, bolletta
    bredband, broadband, bundessteuer*, caisse maladie, cell phone, city rates, city tax, complémentaire santé
    conta água, conta de água, conta de gás, conta de luz, conta luz, contribuciones, council rates, council tax
    county tax, county treasurer, ctax, cukai, daňový úrad, daň z nemovit, darf, department of revenue
    dept of revenue, dept revenue, doğalgaz, draudim*, drinkwater, dsl, eiendomsskatt, einkommensteuer*, ejendomsskat
    elavtal, elec bill, electric bill, electric coop, electricidad, électricité, electricity, electricity bill
    elekter, elektriciteit, električna energija, elektrienergia, elektrik, elektrik faturası, elektřin*, elektrina
    elektroenerģ*, elektros, eletricidade, elförbrukning, elhandel, elräkning, elregning, emlak vergisi
    energia elektryczna, energia elétrica, energia elettrica, energie electrică, energy bill, erdgas, erstprämie
    estimated tax, factura agua, factura gas, factura luz, facture eau, facture gaz, fastighetsskatt, fernwärme
    festnetz*, finances publiques, finanční úřad, fioul, folgebeitrag, folgeprämie, forfait mobile, *försäkring*
    *forsikring*, franchise tax, funeral cover, funeral plan, garbage, gasabschlag, gas bill, gas natural, gasrechnung
    gas & water & sewer, gázdíj, gaze naturale, gemeentebelasting*, gemeentelijke belastingen, gemeindeabgabe*
    gemeindesteuer*, glasfaser*, grundbesitzabgabe*, grundsteuer, grundversicherung, *haftpflicht*, handyrechnung
    handyvertrag, hausrat*, heating oil, heizkosten, heizöl, hundesteuer, ibi, imi, impôt sur le revenu, impozit*
    impuesto predial, impuesto renta, impuestos, imu, inboedel*, income tax, inkomstenbelasting, inland revenue, insce
    ins pmt, ins prem, ins premium, ins pymt, insur, insura*, insurance premium, insurans, insure*, insurn*
    internet bill, iptu, irpef, irpf, isapre, jätehuolto, kabelanschluss, kaukolämpö, kiinteistövero, kindlustus*
    kirchenbeitrag, kirchensteuer, kommunale avgifter, kommunale gebyrer, komunal*, *krankenkasse*, krankenvers*
    kvarskatt, laajakaista, lebensvers*, life cover, listrik, local property tax, lpt, luce e gas, medical aid
    medicina prepagada, mobilabonnement, mobile bill, mobile plan, mobile recharge, mobilfunk*, monotributo
    müllgebühr*, municipal tax, mutualiteit, mutuelle, natural gas, nettleie, netzentgelt*, obra social, ökostrom
    onroerende voorheffing, opłata za odpady, ordures ménagères, osiguranj*, pajak, pdam, phone bill, plano de saúde
    podatek, podatek od nieruchomości, poisten*, poistné, poisťov*, pojišt*, pojistné, policy premium, polisa, póliza
    polizza, polizze, porez, postpaid, power bill, prąd, prämienrechnung, précompte immobilier, predial
    prélèvement à la source, premio polizza, prepaga, prepaid electricity, prévoyance, propane, property tax, prop tax
    puhelinlasku, pulsa, rates & taxes, rc auto, real estate tax, rechtsschutz*, recibo agua, recibo de agua
    recibo de luz, recibo gas, recibo luz, refuse collection, restskat, restskatt, revenue commissioners
    ricarica telefonica, rundfunk*, sähkölasku, sähkönsiirto, salubr*, ścieki, segurad*, seguro, seguros
    self assessment, service des eaux, servicios públicos, servizio idrico, sewer, sewerage, sigorta, sigortası
    šildymas, skattekonto, składka oc, sophämtning, staatssteuer*, stadsverwarming, state tax, steuerkonto, steuern
    steuerverwaltung, stočné, strom, stromabschlag, stromkosten, stromlieferung, stromrechnung, stromversorg*, struja
    su faturası, takaful, tari, tasa basuras, tasa de basura, tassa rifiuti, távhő, tax collector, taxe d'habitation
    taxe foncière, taxe scolaire, taxes municipales, tax office, tax payment, tax pymt, telefonía, tgss, tiền điện
    tiền nước, token listrik, toplana, trash, trésor public, trinkwasser*, tv licence, tv licensing, ubezpiecz*
    urząd skarbowy, usataxpymt, utilities, utility, *vakuutus*, vattenavgift, vergi, vergisi, verohallinto, vers ag
    versich*, *versicherung*, *verzeker*, vesimaksu, villany*, vízdíj, vodné, vodovod*, voorschot energie
    vorauszahlung est, wassergebühr*, wassergeld, water authority, water bill, water board, water corp, water dept
    water district, water rates, waterschap*, water services, wywóz śmieci, za energię, za gaz, za internet
    záloha plyn, za prąd, za telefon, zavarova*, za wodę, ziekenfonds, zorgpremie, zorgverz*, ααδε, ασφάλ*, ενφια
    ρεύμα, ύδρευση, φυσικό αέριο, водоканал, електроенерг*, жкх, застрахов*, коммунальн*, комунальн*, налог*, осаго
    податок, страхов*, страхуван*, топлофикация, электроэнерг*, ארנונה, ביטוח, החשמל, חשמל, الكهرباء, المياه, تأمين
    كهرباء, للتأمين, للكهرباء, การประปา, การไฟฟ้า, ค่าโทรศัพท์, ค่าน้ำ, ค่าไฟ, ประกัน, ภาษี, 가스요금, 국민연금
    도시가스, 보험, 상수도, 생명, 손보, 손해, 수도요금, 재산세, 전기료, 전기요금, 지방세, 통신비, 통신요금, 화재
    휴대폰, ガスリョウ, ガス代, ガス料, キョウサイ, スイドウ, セイメイ, ソンポ, デンキダイ, デンキリョウ, デンリョク
    ホケン, 人壽, 住民税, 供暖, 保险, 保険, 保險, 共済, 固定資産税, 国民健康保険, 国民年金, 宽带, 差餉, 市民税, 房屋稅
    所得税, 損保, 携帯電話, 水費, 水费, 水道, 煤氣, 燃气, 瓦斯費, 生命, 电力, 电费, 自来水, 话费, 通信料, 電信, 電力
    電気代, 電気料, 電話料, 電話費, 電費`,

  trade: `
    acqua, acquedotto, agua, aguas, aguas de, aigua, aigües, ajuntament, a-kassa, a-kasse, alarm monitoring
    assurances, ayuntamiento, belastingdienst, belastingsamenwerking, belediye*, bijli, bkk, cable, câmara municipal
    casualty, cellular, ciepło*, čistoća, communications, companhia de água, council, defence health, dgfip
    diputación, disposal, distribuidora de energia, dth, eau, eaux, electric, eléctrica, electric co, electric company
    electric cooperative, électrique, elektrár*, elektrizität*, elektrizitätswerk*, elektro distribucija, elnät, elnet
    elverk, empresas públicas, energética, energetik*, energetyk*, energetyka, energi, *energi, energia, *energia
    *energie*, energieversorg*, energija, energiverk, energy, enerji, entsorgung*, f24, fackförbund*, fagforening*
    farm bureau, fiber, fibra, fibre, finanzamt, fjärrvärme, fjernvarme, *forsyning*, gas co, gas company
    gas & electric, gas light, gas & power, gas service, gasversorg*, gaz, gazownia, gemeindekasse, gemeindewerk*
    gewerkschaft, health cover, health fund, health plan, hmrc, home security, hoogheemraadschap, hydro, idrico, impôt
    impôts, indemnity, ins co, irs, kabel, kraft ab, kraft as, kraftlag, life assurance, life ins, light & power, lpg
    luce, mbc, mdc, mobile ltd, municipalidad, municipality, mutua, mutual ins, mutual life, nutsbedrijf, plinara
    plyn*, police health, power co, power company, power corp, power & light, prefeitura, public service co, pud
    recycling, régie des eaux, renhållning*, renovasjon, rifiuti, *sähkö*, saneamento, sanitation
    serviços municipalizados, sipo, smas, stadtkasse, stadtwerk*, steueramt, teachers health, telco, telecom*
    telecomunica*, telecomunicaciones, telefon*, telefonica, telekom*, telephone, téléphonie, teplárn*, überlandwerk*
    underwrit*, util, vand, vandværk, varme, vatten, versorgungsbetrieb*, vesi, vesihuolto, vidyut, vízmű*, vodáren*
    vodárn*, wasserbetrieb*, wasserverband, wasserversorg*, *wasserwerk*, waste, water, water auth, waterbedrijf
    water co, waterworks, wireless, wodociąg*, zorgverzeker*, zweckverband, *енерго*, телеком, *энерго*, энергосбыт
    瓦斯`,

  hint: `
    aanslag, abschlag, beitragsrechnung, borough, bpy, city cou, city of, comune di, cotisation, county of, *energy
    gas, gemeente, gemeinde, gmina, ins, internet, kommun, kommune, life, luz, mairie, mobile, mobile phone, móvil
    mutual, phone, pol, policy, power, prämie, premie, premium, premium due, rachunek za, rates, recharge, shire
    stadt, steuer, tax, taxes, termijnbedrag, town of, utenza, utenze, vers, village of, voorschot, wasser, záloha
    zálohy, ガス`,
}
