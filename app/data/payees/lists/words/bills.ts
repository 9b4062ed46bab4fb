import type { TellingWords } from '../../bankRow'

/** Model-written. */
export const bills: TellingWords = {
  purpose: `
    aanslag*, aansprakelijkheid*, abfall*, abfallgebühr*, abfallwirtschaft*, abl, abonament rtv, abonament telefon
    abonnement internet, abonnement mobile, abschlag gas, abschlagsplan, abschlag strom, abschlagszahlung, abwasser*
    acompte impôt, aconto el, aconto vand, aconto varme, acueducto, advance tax, afvalstoffenheffing
    agenzia delle entrate, agenzia entrate, água e esgoto, agua potable, ahv beiträge, airtime, alcantarillado
    amilyar, apa canal, apă și canal, apdrošināšan*, aportes en línea, áramdíj, áramszámla, arbitrios, asegurador*
    aseguradora, aseo urbano, asfaleia, asfalis*, asfalistr*, asigur*, assainissement, assegurances, assessment tax
    assic, assicura*, assicuraz*, ass.ni, assur, assur*, assurance*, asuransi, ausgleichskasse, auto ins, autónomos
    autoridade tributária, bağkur, bảo hiểm, basura, basuras, *belasting, *belastingen, berufsunfähig*, bijli bill
    bil air, bil elektrik, bin charges, bin collection, biztosít*, biztosító*, blancolån, boiler cover
    bois de chauffage, bollett*, bolletta, botijão, box internet, breakdown cover, bredband, broadband, bundessteuer*
    burial society, butano, cable bill, cable tv, caisse maladie, canone rai, cấp nước, careshield, car ins, caruman
    cell bill, cell phone, cep telefonu fatura, cessione del quinto, challan, chiller, city rates, city tax
    city util*, complémentaire santé, comptroller, consignado, consumer loan, conta água, conta de água, conta de gás
    conta de luz, conta luz, contribuciones, council rates, council tax, county tax, county treasurer, crédit conso
    crédit consommation, crédito consumo, crédito de consumo, crédito personal, crédito pessoal, critical illness
    csatornadíj, ctax, cukai, curent electric, current bill, cylinder booking, daňový úrad, daň z nemovit
    daň z príjmu, darf, dask, das mei, data bundle, data plan, decesos, delega unica, deleghe f24
    department of revenue, dept of revenue, dept of taxation, dept revenue, điện lực, district cooling, doğalgaz
    doładowanie telefonu, dpvat, draudim*, drinkwater, dsl, dth recharge, dual fuel, eb bill, eiendomsskatt
    einkommensteuer*, ejendomsbidrag, ejendomsskat, elavtal, eldershield, elec bill, elec token, electric bill
    electric coop, electric & gas, electricidad, électricité, électricité*, electricity, electricity*
    electricity bill, elekter, elektriciteit, električna energija, elektrienergia, elektrik, elektrik faturası
    elektřin*, elektrina, elektřina*, elektroenerģ*, elektros, eletricidade, elförbrukning, elhandel, elkostnad
    elnätsavgift, elräkning, elregning, emlak vergisi, empréstimo pessoal, energia e gas, energía eléctrica
    energia elektryczna, energia elétrica, energia elettrica, energie electrică, energię elektryczną, energiekosten
    energienota, energy bill, enfia, ennakkovero, építményadó, erdgas, erstprämie, estimated tax, exequial
    factura agua, factura curent, factura gas, factura gaze, factura luz, facture d'eau, facture eau, facture gaz
    fasteignagjöld, fastighetsavgift, fastighetsskatt, fernwärme, festnetz*, fibre internet, finances publiques
    finanční úřad, fioul, firewood, flüssiggas, folgebeitrag, folgeprämie, forbrugslån, forbrukslån, forfait mobile
    fornitura energia, fornitura gas, fornitura luce, foros, *försäkr*, *försäkring*, *forsikr*, *forsikring*
    forskuddsskatt, franchise tax, funeral cover, funeral plan, gap cover, garantie accidents, garbage, gasabschlag
    gasabschlag*, gas bill, gas cylinder, gas & elec, gas e luce, gás encanado, gas en licht, gas estacionario, gas lp
    gas natural, gasóleo calefacción, gasrechnung, gas refill, gastos médicos, gas & water & sewer, gázdíj
    gaze naturale, gázszámla, gaz ziemny, gebäudevers*, gemeentebelasting*, gemeentelijke belastingen, gemeindeabgabe*
    gemeindesteuer*, glasfaser*, gmm, gospodarowanie odpadami, gotovinski kredit, gps inss, granulés, green slip
    grejanje, grijanje, grundabgaben, grundbesitzabg*, grundbesitzabgabe*, grundskyld, grundsteuer, grundversicherung
    gst payment, gunoi, *haftpflicht*, handy-abo, handyrechnung, handyvertrag, hausbesitzabgabe*, hausrat*
    hausratvers*, health ins, health premium, heating oil, heat oil, heizkosten, heizöl, hitaveita, hlth ins
    holzpellets, home cover, home heating, home ins, home internet, hospital cover, hospitalisatie*, hospital plan
    house tax, hulladék*, hundesteuer, ibi, ihtiyaç kredisi, iibb, imi, imp inmobiliario, imposte, imposto de renda pf
    imposto municipal, impôt des personnes, impôts fonciers, impôt sur le revenu, impozit*, impuesto bienes inmuebles
    impuesto predial, impuesto renta, impuestos, imss, imu, inboedel*, income protection, income tax, ingresos brutos
    inkomstenbelasting, inland revenue, insce, ins plan, ins pmt, ins policy, ins prem, ins premium, ins pymt, insur
    insura*, insurance*, insurance premium, insurans, insure*, insurn*, internetanschluss, internet bill
    internet faturası, internet hogar, iparűzési, iptu, irpef, irpf, jäännösvero, jätehuolto, jätemaksu*
    kabelanschluss, kabelfernsehen, kanalgebühr*, kasko, kaukolämpö, kehricht*, kerosene, kfz-vers, kfz versicherung
    kgfb, kiinteistövero, kindlustus*, kirchenbeitrag, kirchensteuer, kommunalabgabe*, kommunale avgifter
    kommunale gebyrer, kommunális adó, komunal*, koncesionářsk*, konsumkredit, *krankenkasse*, krankenkassen*
    kranken- und pflege, krankenvers*, kredyt gotówkowy, kredytu gotówkowego, kulutusluotto, kuryente, kvarskatt
    laajakaista, lamal, lämmitysöljy, landline, land rates, land tax, lebensvers*, libranza, libre inversión
    lic premium, life cover, life premium, light bill, listrik, local property tax, local tax, lpg cylinder, lpt
    luce e gas, maamaks, mahanagara palike, mazout, medical plan, medicare premium, mediclaim, medielicens, medigap
    medishield, miestne dane, mikrorachunek, mobilabonnement, mobile bill, mobile plan, mobile recharge, mobilfunk*
    mobilregning, mobiltelefoni, modello f24, mod f24, monotributo, müllabfuhr, müllgebühr*, multirisque*
    municipal account, municipal corp, municipal corporation, municipal rates, municipal tax, mutualité*, mutualiteit
    mutuelle, mutuelles, nagar nigam, nahwärme, national insurance contributions, natural gas, nbn
    nekustamā īpašuma nodoklis, nettleie, netzentgelt*, nevoi personale, nodokl*, oc/ac, odpady, odvoz otpada
    odvoz smeća, ogrevanje, ökostrom, ökostrom*, onroerende voorheffing, opłata za odpady, ordures ménagères
    osiguranj*, ozb, pagamento ao estado, pag estado, pago agua, pago de agua, pago de luz, pago gas, pago luz, pajak
    paket data, pdam, pellets, pers loan, personal financing, personal ln, personal loan, persoonlijke lening
    pet cover, pet ins, petrelaio thermansis, pflegevers*, phone bill, phone contract, phone plan, pinjaman peribadi
    piped gas, plan celular, planilla pila, plan móvil, plano funerário, plyn, podatek, podatek*
    podatek od nieruchomości, podatku, poisten*, poistné, poisťov*, pojišt*, pojištění*, pojistné, policy premium
    polisa, póliza, polizza, polizze, poplatek za odpad, porez, postpaid, povinné ručení, power bill, power & gas
    prąd, prämie kvg, prämienrechnung, précompte immobilier, predial, prélèvement à la source, premio polizza
    premium collection, prem pmt, prem pymt, prepaid elec, prepaid electricity, prepaid meter, prepaid power
    prepaid recharge, préstamo personal, prestito personale, prêt personnel, prévoyance, privatkredit, privatlån
    professional tax, propane, property tax, property taxes, prop tax, prop taxes, provisional tax, puhelinlasku
    pulsa, pzp, quit rent, rafmagn, ratenkredit, rates instalment, rates payment, rates & taxes, rc auto
    real estate tax, recarga celular, recarga móvil, recharge prepaid, rechtsschutz*, recibo agua, recibo de agua
    recibo de luz, recibo gas, recibo luz, refuse collection, renewal premium, renhållningsavgift, renters ins
    residuos, responsabilité civile, restskat, restskatt, re tax, reuma, revenue commissioners, revenue dept, revma
    ricarica cellulare, ricarica telefonica, rioolheffing, risikoleben*, rozhlasový poplatek, rtv prispevek
    rtv pristojba, rundfunk*, sähkölasku, sähkönsiirto, salubr*, saneamiento, school tax, ścieki
    secretaría de finanzas, secretaría de hacienda, seg auto, seg hogar, seg resid, seg salud, seg saude, seg social
    segurad*, segurança social, seguridad social, seguro, seguros, seg vida, self assessment, service des eaux
    servicio de agua, servicio de luz, servicios públicos, servizio idrico, sewer, sewerage, sgk prim, sgmm, sigorta
    sigortası, šildymas, sim only, simples nacional, skat, skatt, skatteinbetalning, skattekonto, składka oc
    składka ubezp, składka zus, składki zus, soat, solid waste, sophämtning, spildevand*, spotřebitelský úvěr
    staatssteuer*, stadsverwarming, state tax, sterbegeld*, *steuer, steuerbezug, steuerkonto, steuern, *steuern
    steuernachzahlung, steuerrate, steuerverwaltung, steuervorauszahlung, stočné, stookolie, stormwater, strom
    stromabschlag, stromkosten, stromlieferung, stromrechnung, strømregning, stromversorg*, stroom, struja
    su faturası, su idaresi, suministro de agua, suministro eléctrico, su ve kanalizasyon, svoz odpadu
    személyi kölcsön, szemétdíj, szja, tagihan air, takaful, tari, tasa basuras, tasa de basura, tasa municipal
    tasas municipales, tassa rifiuti, távhő, tax assessor, tax bill, tax board, tax collector, tax commissioner
    tax dept, taxe communale, taxe d'habitation, taxe fonc*, taxe foncière, taxe locale, taxe ordures, taxe scolaire
    taxes foncières, taxes municipales, taxes scolaires, tax installment, tax instalment, tax office, tax payment
    tax payments, tax pmt, tax pymnt, tax pymt, tds payment, telefonía, telefonrechnung, telemóvel, teleriscaldamento
    televizní poplatek, terminal tax, term life, termoficare, term plan, tesorería, tgss, tiempo aire, tiền điện
    tiền nước, token listrik, token pln, toplana, town tax, trash, trésor public, tributaria, tributi, tributos
    trinkwasser*, trygging*, tubig, tulovero, tv licence, tv license, tv licensing, ubezp, ubezpiecz*, ubezpieczenie*
    uitvaart*, unfallvers*, urząd skarbowy, usataxpymt, util bill, utilities, utility, util pmt, util pymt
    użytkowanie wieczyste, va-avgift, *vakuutu*, *vakuutus*, valorización, vandafgift, vann og avløp, vattenavgift
    vatten och avlopp, vergi, vergisi, verohallinto, vers ag, versich*, *versich*, *versicherung*, *verzeker*
    *verzekering*, vesimaksu, villany*, vízdíj, vízszámla, vodné, vodovod*, voorschot energie, voorschotfactuur
    vorauszahlung est, vvg, wärmeversorg*, wassergebühr*, *wassergebühr*, wassergeld, wastewater, water authority
    water bill, water board, water charges, water corp, water dept, water district, waterfactuur, water rates
    waterschap*, water services, water tanker, water tax, wifi, wtr, wywóz śmieci, ydrefsi, za energię, za gaz
    za internet, záloha plyn, za prąd, za śmieci, za telefon, zavarova*, za wodę, ziekenfonds, zorgkas, zorgpolis
    zorgpremie, zorgpremie*, zorgverz*, zorunlu trafik, zuiveringsheffing, zusatzvers*, ααδε, ασφάλ*, ενφια
    πετρέλαιο θέρμανσης, ρεύμα, τέλη, ύδρευση, φόρος, φυσικό αέριο, водоканал, водопостач*, водоснабж*, вывоз мусора
    газопостач*, газоснабж*, данък, данъци, електроенерг*, єсв, жкх, за газ, за світло, застрахов*, коммунальн*
    комунальн*, мобильная связь, налог*, опалення, осаго, отопление, парно, податки, податок, полис, поліс
    поповнення мобільного, страхов*, страховк*, страхуван*, теплосеть, топлофикация, электричество, электроэнерг*
    ארנונה, ביטוח, ביטוחים, החשמל, חשמל, מי אביבים, מס הכנסה, תאגיד מים, الغاز, الكهرباء, المياه, تأمين, ضريبة, كهرباء
    للتأمين, للكهرباء, مياه, การประปา, การไฟฟ้า, ค่าโทรศัพท์, ค่าน้ำ, ค่าเน็ต, ค่าไฟ, ค่ามือถือ, ประกัน, ภาษี
    가스요금, 국민건강, 국민연금, 국세, 난방비, 도시가스, 보험, 상수도, 생명, 손보, 손해, 수도요금, 재산세, 전기료
    전기세, 전기요금, 종합소득세, 주민세, 지방세, 통신비, 통신요금, 화재, 휴대폰, ガスダイ, ガスリョウ, ガス代, ガス料
    キョウサイ, ケータイ, コクホ, コクミンネンキン, コテイシサン, シケンミンゼイ, ジュウミンゼイ, スイドウ, セイメイ
    ソンポ, ツウシンリョウ, デンキダイ, デンキリョウ, デンキ料, デンリョク, デンワリョウ, プロパン, ホケン, 个税, 人壽
    人寿, 住民税, 供暖, 供电, 保費, 保费, 保险, 保険, 保險, 健保, 共済, 勞保, 区民税, 医保, 取暖费, 受信料, 固定資産税
    国民健康保険, 国民年金, 地價稅, 天然气, 天然氣, 宽带, 寬頻, 差餉, 市民税, 市県民税, 房屋稅, 所得稅, 所得税
    手机充值, 損保, 携帯電話, 暖气, 水務, 水費, 水费, 水道, 灯油, 煤气, 煤氣, 燃气, 瓦斯費, 生命, 產險, 电力, 电费
    県民税, 社保, 稅務, 税务, 納税, 綜所稅, 自來水, 自来水, 话费, 财险, 通信料, 都市計画税, 都民税, 電信, 電力, 電気代
    電気料, 電話料, 電話費, 電費`,

  trade: `
    3f@DKK, aade, acqua, acque, acquedott*, acquedotto, adó@HUF, aeat, agua, aguas, aguas de, aigua, aigües, aigües*
    ajuntament, a-kassa, a-kasse, alarm monitoring, alcaldía, ambiente spa, ammattiliitto, anaf, apa serv
    arbetslöshetskassa, arca@ARS, ase@DKK, assurances, ato@AUD, australian taxation, ayuntamiento, belastingdienst
    belastingsamenwerking, belediye*, benefit society, bijli, bir@PHP, bkk, bps@UYU, broadband*, bundeskasse, cable
    cablevision, cak@EUR, câmara municipal, canada revenue, casualty, cbdt, ccss, cellular, ciepło*, čistoća
    cms medicare, communications, companhia de água, compania de apă, concello, consell comarcal, council, cra@CAD
    čssz, daň@CZK, defence health, dewan bandaraya, dgfip, dgi@UYU, dian@COP, diputación, discom, disposal
    distribuidora de energia, dmae, dth, eau, eaux, efka, einwohnergemeinde, electric, eléctrica, electric co
    electric company, electric cooperative, electrificadora, électrique, elec@ZAR, elektrár*, elektrizität*
    elektrizitätswerk*, elektrodistribu*, elektro distribucija, elétrica, elnät, *elnät, elnet, elverk
    empresas públicas, energeti*, energética, energetik*, energetyk*, energetyka, energi, *energi, energi*, energia
    *energia, *energie*, *energien, energieversorg*, enerģij*, energija, energiverk, *energiverk, energy, enerj*
    enerji, entsorgung*, ersatzkasse, essalud, e-werk, f24, fackförbund*, fagforbund*, fagforening*, farm bureau
    fbr@PKR, fiber, fibernet, fibra, fibra óptica, fibre, fibrenet, finanzamt, finanzkasse, finanzverwaltung, firs@NGN
    fjärrvärme, fjernvarme, *fjernvarme, fod financiën, *förbundet, *forsyning*, furs@EUR, gas agency, gas co
    gas company, gas corp, gas distribution, gas & electric, gases, gas light, gas ltd, gas networks, gas & power
    gas service, gasversorg*, gaz, gazownia, gemeindekasse, gemeindeverwaltung, gemeindewerk*, general ins, gen ins
    gewerkschaft, gosi, health cover, health fund, health insur*, health plan, hidroeléctrica, hmrc, home security
    hoogheemraadschap, hydro, idrico, iess, impôt, impôts, indemnity, ins agency, ins co, ins group, ins services
    ins svcs, intendencia, ird@NZD@HKD, irs, jal board, jal nigam, junta de freguesia, kabel, kraft ab, kraft as
    kraftlag, kraft@NOK@SEK, kra@KES, *krankenkasse, kreiskasse, krifa, labor union, landeshauptstadt, landesoberkasse
    landratsamt, life assurance, life ins, life insur*, life ltd, light dept, light & power, lpg, luce, magistrat
    majlis bandaraya, majlis perbandaran, marktgemeinde, mbc, mdc, městský úřad, mobile ltd, muface, multiservizi
    municipalidad, municipalité, municipality, municipal light, município, municipiul, mutua, mutual ins, mutual life
    nav@HUF, *netze, netzgesellschaft, nutsbedrijf, nys dtf, občina, obecní úřad, önkormányzat*, općina, opština
    pbb@IDR, perkeso, plinara, plyn*, police health, porezna uprava, power authority, power co, power company
    power corp, power district, power & light, prefeitura, previred, primăria, public service co, pud, pwik, rca@RON
    receita federal, recycling, régie des eaux, renhållning*, renovasjon, reykjavíkurborg, rifiuti, saae, *sähkö*
    *sähkö, samtgemeinde, saneamento, sanitary district, sanitation, sars@ZAR, sat@MXN, semae, servicios sanitarios
    serviços municipalizados, servizi idrici, sgk@TRY, sii@CLP, sindacato, sindicato, sipo, skatteetaten
    skattestyrelsen, skatteverket, skatturinn, smas, sodra@EUR, spf finances, sss@PHP, stadtgemeinde, stadtkasse
    stadtverwaltung, stadtwerk*, steueramt, sva@CHF, syndicat cotisation, teachers health, telco, telecom*
    telecommunication*, telecomunica*, telecomunicaciones, telefon*, telefonica, telekom*, telephone, téléphonie
    teplárn*, tgr@CLP, tolliamet, trade union, treasurer@USD, trésorerie, työttömyyskassa, überlandwerk*, underwrit*
    union dues, union fees, union subs, urssaf, urząd gminy, urząd miasta, urząd miejski, us treasury, util, vakbond
    vand, *vandforsyning, vandværk, varme, vatten, verbandsgemeinde, *verkko, vero.fi, *versorgung
    versorgungsbetrieb*, vesi, vesihuolto, *vesihuolto, vidyut, vidyut*, vízmű*, *vízmű*, vmi@EUR, vodáren*, vodárn*
    wasserbetrieb*, wasserverband, *wasserverband, wasserversorg*, *wasserwerk*, wasserwerk*, waste, water, water auth
    waterbedrijf, water co, waterworks, wireless, wodociąg*, wsc, ytk, zatca, zorgverzeker*, zus@PLN, zweckverband
    zwik, βεβαιωμένες οφειλές, δήμος, εφκα, οφειλες δου, *енерго*, нап, община, телеком, фнс, *энерго*, энергосбыт
    בזק, עיריית, 구청, 시청, 区役所, 市役所, 日本年金機構, 瓦斯`,

  hint: `
    aanslag, abschlag, beitragsrechnung, borough, bpy, city cou, city of, comune di, cotisation, county of, *energy
    gas, gemeente, gemeinde, gmina, ins, internet, kommun, kommune, life, luz, mairie, mobile, mobile phone, móvil
    mutual, phone, pol, policy, power, prämie, premie, premium, premium due, rachunek za, rates, recharge, shire
    stadt, steuer, tax, taxes, termijnbedrag, town of, utenza, utenze, vers, village of, voorschot, wasser, záloha
    zálohy, ガス`,

  faint: `
    addi, aeon credit, agos, akulaku, alarm, alarmas, alarms, alleanza, angsuran, ansuran, apólice, armed response
    bajaj fin*, bigbank, brasilseg, ca consumer finance, celular, cembra, cetelem, cicilan, cnty, cofidis, cofinoga
    comm svcs, commune de, compass banca, comune, consors finanz, creation finance, credibom, creditas, creditplus
    cuota crédito, cuota préstamo, ecster, elec, emi@INR@BDT@NPR@PKR@AED, essox, eurolife, faturası, fawry, fe credit
    fiditalia, financeira, financiera, finans, finanziaria, findomestic, finserv, floa, franfinance, funeral
    gem finance, harel, home credit, humm, icatu, impuesto, inbank, installment, instalment, instalments, kaupunki
    klesia, kreditrate, kredivo, kueski, kunta, latitude fin*, lendingclub, ln pmt
    loan@GBP@USD@EUR@AUD@NZD@CAD@INR@ZAR@SGD@MYR@NGN@KES@PHP@AED, loans, manappuram, marginalen, město, miasto, migdal
    municipal, muthoot, nordax, obec, oney, oportun, pago préstamo, parcela empréstimo, plenti, portmone, pro btp
    protect, protection, public works, qander, rata finanziamento, rata prestito, ratei, ratenzahlung, rca
    recaudación, repayment plan, rezsi, sadad, sencillito, servipag, sistecrédito, sofinco, sozialvers*, svea ekonomi
    swk bank, tagihan, tassa, tasse, tata capital, tbi bank, thrivent, treasurer, unicre, unired, upgrade inc, vann
    vidacaixa, ville de, voda, wärme, *werke, woda, zonky, интернет, інтернет, 電気`,
}
