import { issuers } from './transfers'

/** Words that settle nothing by themselves, but do with the sums and days of a payee's rows. Model-written. */
export const clueWording = {
  /** What those who keep others' money call themselves and their products. */
  fund: `
    fund, funds, invest*, asset man, asset management, asset mgmt, asset mgt, wealth*, securities, stockbrok*
    portfolio*, nominee, nominees, custodian, capital markets, equities, trading account, crypto*, bitcoin, bullion
    pension*, retirement, annuity, *fonds, fonds*, fonder, fondo, fondos, fondi, fundo, fundos, fundusz*, rahasto*
    *depot, aktie*, aksje*, osake*, vermögen*, *vorsorge*, bauspar*, geldanlage, kapitalforvaltning, kapitalanlage*
    placement, placements, bourse, patrimoine, retraite, scpi, inversi*, valores, gestora, sgiic, sgr, corredora
    fiduciaria, afp, jubilación, previdên*, previdenz*, corretora, aportación, belegg*, pensioen*, pensjon*, eläke*
    sijoit*, inwest*, tfi, emerytal*, penzij*, befektet*, nyugdíj*, pensii, yatırım, menkul, portföy, emeklilik
    инвест*, брокер*, інвест*, επενδ*, sekuritas, השקעות, racional, azimut, futu, voya, lightyear, raiz, skandia
    whitebox, cbus, stake.com.au, rsp, avc, capital group, ra contribution, *bausparkasse, schwäbisch hall, wüstenrot
    lbs, bhw, standard life, *prumf, generali vie, cardif vie, axa vie, index, indeks*, indeksi*, msci, ishares
    s&p 500, ucits, sicav, opcvm, fcp, oeic, capital mgmt, capital management, capital partners, financial planning
    financial advisors, friendly society, edelmetall*, goldspar*, fonden, *fonder, fondsen, *rahasto, vermogens*
    gestão de ativos, gestión de activos, imga, varainhoito, alapkezelő*, investiční, isin, superfund, unit linked
    wealth management, asset manager, fund services, fund managers, transfer agency, investmentfonds
    kapitalverwaltung*, kvg, société de gestion, gestion privée, épargnant*, sociedad de valores, agencia de valores
    sociedad de bolsa, comisionista de bolsa, administradora de fondos, agf, sofipo, gestione del risparmio
    fondbolag*, fondförvaltning, investeringsforening*, pensionsselskab*, rahastoyhtiö*, sijoituspalvelu*, maklersk*
    správcovská, administrare a investițiilor, επενδύσεων, manajemen investasi, aset manajemen, 자산운용, 투자, アセットマネジメント
    lakástakarék*, stavební spořitelna, stavebná sporiteľňa, s bausparkasse, start bausparkasse`,

  /** What people put money by for. */
  goal: `
    goals, goal, holiday, holidays, hols, vacation, travel, xmas, christmas, wedding, house deposit, new car
    emergency, emergencies, buffer, reserve, reserves, nest egg, future, sinking, stash, pot, vault, urlaub*
    reisekasse, ferien, puffer, polster, vacances, projet, projets, cagnotte, économies, vacaciones, viaje
    emergencia*, colchón, reserva, meta, metas, vacanze, férias, viagem, vakantie*, potje, semester*, resa, ferie*
    loma*, puskuri, wakacje, poduszka, rezerva, dovolená, nyaralás, tartalék, vacanță, tatil, отпуск, подушка
    dana darurat, 비상금, 여행, super, *super, save, saver, saving, spar, spare, spara, spaar*, broker*, trustees
    provident, shares, stocks, bonds, fond, anlage, bolsa, aporte, aportes, cel, cdt, cma, isk, pias, tvc, isa
    sip, amc, mf, kraken, nutmeg, raisin, poems, frankly, avanza, deka, makler*, maximiser, lysa, corum, lca, sukanya
    ext trnsfr, ext transfer, ext xfer, external transfer, external xfer, transfer ppd, transfer web id
    transfer 000 web id, transfer 000 ppd, des transfer, ach transfer, ach xfer, xfer ppd, a2a transfer, contrib
    contribution, contributions, inves, inv plan, savi, simpan, nabung, félretett, zurücklegen, mise de côté, opzij
    odkładanie, advisors, advisers, trust co, trust company, *savings, *saver, *sparen, *sparverein, flexgeld, *ahorro
    *épargne*, *risparmi*, *spaar*, *oszczędz*, livret*, csl, aport, aportaciones, suscrip fi, sottoscrizione
    subscrição up, entrega programada, reforço, rende fácil, money on call, call account, cele, obálk*, persely
    kumbara*, pușculiț*, tirelire, mealheiro, spargris*, sparegris, sparschwein, to roth, na ike, pera, ssb
    prs, rdn, dap, afc, ips, aop, pee, perco, saye, lisa isa, sacco, chama, koperasi, redondeo, arredondamento
    arrotondamento, capitalização, beanstalk, pershing, directa, ipon, regenpuffer, notfall*, eigenheim, spaarbuffer
    framtid*, resekassa, reisekonto, rejsekonto, matkakassa, pahan päivän, czarna godzina, vésztartalék
    fond de urgență, acil durum, tabung, darurat, plum, chip, to rd`,

  /** A fund, a reserve or a "CC" that bears one of these is a cause or a club. */
  cause: `
    *cancer*, wildlife, relief, hospital, memorial, benevolent, mission, missions, building fund, church, parish, appeal
    rescue, charity, dues, golf, cricket, country club, forces, *hilfs*, *hilfe, e.v., naturschutz*, solidarité
    dotation, longfonds, natuurfonds, diabetesfonds, reumafonds, cultuurfonds, *kanker*, lungfonden, naturfonden
    världsnaturfonden, hjärnfonden, børnefonden, barnefond*, ambiente, pcc, fabric fund, membership, oranje fonds
    zahn*, consórcio`,

  firm: `ltd, limited, llc, inc, pty`,

  /** These insurers take both premiums and savings. */
  life: `
    vie, vita, cardif, cnp, lebensvers*, leben, levensverzekering*, livförsäkring*, livsforsikring*
    irish life, zurich life, new ireland, royal london, scottish widows, prudential, swiss life, sun life, manulife
    canada life, generali vie, livförsäkring, henkivakuutus, vida caixa`,

  /** Insurers that mostly take savings, and the savings plans of others. A round sum to them is saved. */
  savingsInsurer: `
    predica, suravenir, oradea vie, antarius, ecureuil vie, bpce vie, acm vie, cardif assurance vie, generali vie
    axa france vie, groupama gan vie, abeille vie, apicil épargne, ageas france, mutavie, parnasse maif, carac
    la france mutualiste, garance, agipi, cnp assurances, swisslife assurance et patrimoine, vidacaixa, bansabadell vida
    alleanza assicurazioni, intesa sanpaolo vita, fideuram vita, mediolanum vita, genertellife, bnp cardif vita
    ocidental vida, heidelberger leben, skandia liv, nordea liv, spp pension, futur pension, mandatum, op-henkivakuutus
    singlife account, irish life assurance, new ireland assurance, isa, pias, bes, fond, mutual ra, sanlam ra
    liberty ra, momentum ra, discovery ra, pensionsvorsorge, fondsrente, fondspolice, unit linked`,

  /** What tells a life insurer's premium from savings with it. */
  premium: `
    premium, premiums, prem, ins, protection, protect, term life, life cover, health, dental, takaful, prévoyance
    décès, obsèques, emprunteur, santé, iard, risiko*, berufsunfähig*, unfall*, sterbegeld*, tcm, infortuni, riesgo
    decesos, overlijden*, uitvaart*`,

  childBenefit: `
    child benefit, child tax benefit, child tax credit, canada child, ccb, family tax benefit, child care subsidy
    working for families, kindergeld, familienkasse, elterngeld, familienbeihilfe, kinderzulage*, familienzulage*
    allocations familiales, allocation famille, paje, kinderbijslag, kinderopvangtoeslag, groeipakket, assegno unico
    abono de família, barnbidrag, barnetrygd, børnepenge, børne- og ungeydelse, lapsilisä, świadczenie wychowawcze
    rodičovský příspěvek, családi pótlék, alocație de stat, 児童手当, ジドウテアテ, 아동수당, επίδομα παιδιού, børneydelse
    kindgebonden budget, rodzina 800, přídavek na dítě, asignación familiar, alocație copil`,

  card: `
    card, cards, crd, cc, visa, mastercard, mc, diners, platinum, karte, carte, cartes, tarjeta*, tarj, tdc, tc, carta
    cartão, kaart, kort, kortti, karta, karty, kártya, kart, kartı, kartica, kartice, kartu, карта, карты, κάρτα
    κάρτας, カード, 카드, 卡費`,

  bank: `
    ${issuers}
    bank, *bank, *banken, banco, banque, banca, banka, bankası, pankki, банк, τράπεζα, 銀行, 银行, 은행, ギンコウ, credit union
    cu, fcu, building society, building soc, bldg soc, b soc, bs, *sparkasse, sparekasse*, raiffeisen*, sparda*
    discover, fidelity, marcus, ally, sofi, ing, avanza, usaa, regions, huntington, citizens, tangerine, simplii
    macquarie, st george, suncorp, bendigo, boq, asb, zopa, tandem, shawbrook, aldermore, cahoot, boi, ebs, consors
    norisbank, bawag, erste, zkb, crédit agricole, crédit mutuel, caisse d'épargne, société générale, bnp, lcl, cic
    boursorama, fortuneo, argenta, kbc, crelan, beobank, asn, sns, triodos, knab, nibc, sabadell, abanca, unicaja
    ibercaja, cajamar, caja rural, caixa, cgd, millennium, bpi, montepio, intesa, fineco, bper, mediolanum, credem
    seb, dnb, danske, jyske, nykredit, resurs, ikano, pko, pekao, alior, čsob, moneta, fio, otp, bcr, brd, garanti
    ziraat, yapı kredi, enpara, banorte, inbursa, davivienda, bci, bcp, galicia, inter, c6, axis, idfc, indusind, cimb
    rhb, posb, bca, mandiri, bni, bri, bdo, stanchart, standard chartered, hang seng, fnb, investec, enbd, adcb, fab
    mashreq, al rajhi, leumi, hapoalim, nubank, picpay bank, sicredi, sicoob, banrisul, bancoestado, scotia, brubank
    interbank, alpha bank, eurobank, piraeus, akbank, isbank, qnb, unionbank, metrobank, gotyme, seabank, jago
    jenius, gxs, maribank, gtbank, zenith bank, kuda, stanbic, wio, rakbank, adib, ubank, up bank, mbank, velobank
    air bank, creditas, mbh, cec, openbank, imagin, activobank, moey, illimity, widiba, isybank, sbab, marginalen
    bulder, sbanken, lunar bank, nu pagamentos, tuya, creation.co.uk, sparebank*, yorkshire building
    coventry building, leeds building, skipton building, principality, building so`,

  /** Banks that are also filled by card. */
  neobank: `
    monzo, starling, wise, transferwise, n26, bunq, chime, koho, monese, vivid money, lunar, ualá, tymebank, youtrip`,

  /** What a transfer to nothing but a number says beside it. */
  account: `
    account, acct, acc, a/c, no, nr, number, ref, online, mobile, internet, banking, app, web, net, netbank, ib, mb
    m-banking, auto, automatic, scheduled, recurring, regular, monthly, periodic, funds, external, outgoing, out
    debit, withdrawal, conf, confirmation, konto, kto, auf, an, iban, compte, cpte, permanent, périodique, émis
    cuenta, cta, a, periódica, programada, automática, conto, conta, para, rekening, periodieke, automatische, stående
    fast, oppdrag, via, mobil, nettbank, tili, tilille, rachunek, na, účet, számla, cont, hesap, счет, на
    funds transfer, fund transfer, funds tfer, funds trf, bank transfer, ke, sepa, canal electronic, i-bank, e-banking
    federal, first, national, the, des, der, les, del, per, for, ltd, plc, gmbh, inc, eur, usd, gbp, channel
    mobile-channel, customer, cust, dr, cr, www, dda, other bank, another, digital, self service
    internal, accèsd, bills, spending, everyday, *konto, *kontoen, *rekening, *tilille, contaordem, ordem
    corrente, corriente, courant, telephone banking, phone banking, taloustili, yhteistili, tavoitetili, etutili`,

  /** Ways of paying someone else, whose name may be missing. */
  toPerson: `
    zelle, venmo, e-transfer, e-tfr, interac, cash app, third party, 3rd party, terceros, tercero, terceiros, spei
    pix, bizum, swish, vipps, mobilepay, twint, tikkie, mb way, blik, upi, paynow, duitnow, promptpay, sinpe, yape
    plin, cheque, check, chq, traspaso a terceros, traspaso a otros bancos`,
}
