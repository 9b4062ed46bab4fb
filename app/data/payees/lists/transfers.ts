import { phrasesIn } from '../phrases'

/** Banks that issue cards. */
export const issuers = `
  barclays, hsbc, lloyds, natwest, nationwide, halifax, santander, rbs, tsb, virgin money, first direct, chase, citi
  citibank, wells fargo, bank of america, bofa, us bank, pnc, truist, navy federal, nfcu, fifth third, fnbo, td, rbc
  cibc, bmo, scotiabank, desjardins, anz, nab, westpac, commbank, bankwest, bnz, kiwibank, aib, ptsb, dkb, comdirect
  commerzbank, postbank, targobank, ubs, postfinance, bbva, caixabank, bankinter, banamex, bancolombia, nubank, itaú
  bradesco, unicredit, rabobank, abn amro, belfius, nordea, swedbank, handelsbanken, hdfc, icici, sbi, kotak, dbs
  ocbc, uob, maybank, absa, nedbank, capitec`
const issuersCards = phrasesIn(issuers).flatMap((bank) =>
  ['cards', 'card pay', 'card pymt', 'card srvc', 'crd', 'cc', 'visa', 'mastercard', 'mc'].map(
    (card) => `${bank} ${card}`,
  ),
)

/** How banks word money that moves between accounts. Model-written. */
export const transferWording = {
  /** The user's own money, whatever else the row says. */
  ownTransfer: `
    # Between accounts
    own account, own accounts, between accounts, between my accounts, between your accounts, self transfer, to self
    to savings, from savings, to sav, from sav, to my savings, savings transfer, from chk, from checking
    from chequing, pot transfer, to pot, from pot, savings pot, savings vault, savings space, round up, round ups
    keep the change, save the change, overdraft transfer, balance transfer, sweep in, sweep out, autosweep, sweep trf
    venmo cashout, *umbuchung, kontoübertrag, eigenübertrag, eigenes konto, eigenüberweisung, virement interne
    vir interne, compte à compte, entre comptes, entre mes comptes, entre cuentas, cuenta propia, cuentas propias
    giroconto, girofondi, entre contas, mesma titularidade, mesmo titular, conta própria, eigen rekening
    eigen rekeningen, egen överföring, eget konto, egen konto, egna konton, egne kontoer, egne konti, oma siirto
    oma tilisiirto, omalle tilille, omalta tililtä, przelew własny, między rachunkami, rachunek własny, vlastní účet
    mezi účty, mezi vlastními účty, 余额宝, 零钱通, 零钱提现, 零钱充值, 余额提现, 余额充值, 定期預金, 貯蓄預金, 積立, つみたて, withdrawal mobile 000 tfr
    withdrawal online 000 tfr, deposit online 000 tfr, to checking, to share savings, transfer to share
    transfer from share, inter account, own transfer, own acc, übertrag eigen, eigenumbuchung, virement personnel
    vers mon compte, depuis mon compte, entre mis cuentas, a mi cuenta, traspaso propio, traspaso interno
    trasferimento tra conti, tra i miei conti, contas próprias, tussen eigen, mellan konton, mellom kontoer
    mellem konti, omien tilien, między kontami, własne konto, vlastní převod, saját számla, saját számlák, átvezetés
    conturi proprii, cont propriu, virman, hesaplar arası, hesaplarım arası, между своими, між своїми
    rekening sendiri, 본인계좌, 内部转账
    # Securities
    compravendita titoli, acquisto titoli, wertpapierkauf, wertpapierabrechnung, achat de titres, compra de valores
    suscripción fondo, aankoop effecten, fondköp, fondskjøp, securities purchase, fund purchase, fondskauf
    fondssparen, souscription opcvm, aportación fondo, aportación plan, sottoscrizione fondi, subscrição fundo
    køb af værdipapirer, zakup jednostek, nákup podílových, fon alış
    # Currencies
    exchanged to, exchanged from, exchange to, currency exchange, general currency conversion, wymiana walut
    # Paying a card, and cards that bear a shop's name
    credit card repayment, credit card bill, credit crd, kreditkartenabrechnung, kreditkartenausgleich, tesco bank
    tesco credit card, sainsburys bank, m&s bank, m&s credit card, john lewis finance, partnership card, apple card
    applecard gsbank, amazon store card, amz storecrd, amazon visa, prime visa, target card srvc, costco visa
    costco anywhere, canadian tire bank, triangle mastercard, triangle mc, pc mastercard, rogers bank
    coles mastercard, coles credit card, qantas money, 信用卡还款, 花呗还款, 白条还款, 还款成功, 楽天カード, ラクテンカード, イオンカード, イオンフィナンシャル
    # Further forms of all these
    to own, from own, own a/c, self trf, trf to self, self a/c, to my account, from my account, to saver, from saver
    to isa, from isa, to vault, from vault, to pocket, from pocket, pocket withdrawal, to flexible cash
    to investment account, spare change, wise balance, balance conversion, eigenkonto, eigenuebertrag
    kontoübertragung, übertrag auf, transfert de compte, virement compte à compte, vir cpte à cpte, mismo titular
    misma titularidad, cuentas mismo, cta propia, ctas propias, entre productos, compra de dólares, compra dólar mep
    compra de moneda extranjera, stesso intestatario, mesma tit, kontoregulering, intern overførsel, egen overførsel
    egen overføring, oma tili, przelew na własne, przelew środków własnych, przewalutowanie środków, medzi vlastnými
    vlastný účet, vlastními účty, între conturi, conturile proprii, schimb valutar, vlastiti račun, vlastitih računa
    interni prijenos, interni prenos, med svojimi, oma kontode, oma kontole, starp saviem, tarp savo, собствени сметки
    собственных средств, своими счетами, свой счет, свою карту, свою картку, власний рахунок, власними рахунками
    μεταξύ λογαριασμών, ιδίου, kendi hesabıma, kendi hesabına, hesaplar arasi, pindah dana, pindah kantong
    akaun sendiri, chính chủ, บัญชีตนเอง, بين حساباتي, בין חשבונות, 내계좌, 본인이체, 同名转账, 本人账户, 自分口座, target card
    target redcard, redcard payment, macys card, macys autopay, kohls card, kohls payment, nordstrom card
    home depot credit, home depot online pmt, best buy card, best buy payment, lowes credit, walmart card
    walmart mastercard, paypal credit card, venmo credit card, amazon mastercard, pc financial, ctfs, asda money
    argos card, amazon newday, jl partnership, woolworths credit card, everyday rewards card, david jones card
    farmers finance card, cumulus kreditkarte, migros bank karte, coop supercard, miles & more, ica banken
    coop mastercard, trumf visa, bank norwegian, servicios financieros carrefour, tarjeta pass, carte pass
    carrefour banque, financiera el corte inglés, cartão universo, tarjeta cmr, pago cmr, tarjeta cencosud
    tarjeta ripley, tarjeta naranja, naranja x, tarjeta liverpool, rappicard, woolworths financial, 현대카드결제, 카드결제대금
    信用卡款, 信用卡費, 繳卡費, 繳信用卡, 还信用卡, 自动还款, dana top up, top up dana, maya cash in, cash in maya, funds purchase
    investment purchase, shares purchase, share purchase, units purchase, gold purchase, compra de fondos
    compra de acciones, compra de títulos, compra de ações, achat opcvm, acquisto fondi, cdn tire mc, canadian tire mc
    walmart mc, costco mc, pc mc, auto debit cc, college contrib, 529 ach, λογ/σμο μου, λογαριασμό μου
    λογαριασμών μου, mijn rekening, mitt konto, min konto, moje konto, můj účet, contul meu, mio conto, mis cuentas
    hesabıma
    # Further countries
    own bank account, own a/c transfer, to own account, my own account, between own, intra account
    self fund transfer, funds transfer own, me2me, auf eigenes, eigenes girokonto, eigene konten
    virement de compte à compte, virement entre comptes, propre compte, transfert interne, entre folios, eigen rek
    naar mezelf, traspaso entre cuentas, a cuenta propia, cuentas del mismo, mis productos, entre mis productos
    productos propios, titularidad propia, transf mesma tit, mesmo cpf, entre minhas contas, transferência própria
    conto proprio, mellan egna, mellom egne, mellem egne, til egen, till eget, omalle, własnymi, vlastní účty
    sajat szlak, între conturile, transfer propriu, μεταξύ ιδίων, ίδιο δικαιούχο, kendi hesapları, own account trf
    rek sendiri, antar kantong, 본인명의, 내 계좌로, compra venta de dólares, compra venta moneda, compra de divisas
    compra usd, compra de usd, dólar ahorro, compra dólares, beli valas, döviz alış, zakup waluty, valutavétel, 外貨預金
    外貨積立, 购汇
    # Repayments in so many words
    spłata karty, spłata karty kredyt, spłata karty kredytowej, splátka karty, splátka kreditní karty
    kredi kartı ödemesi, rambursare card de credit, hitelkártya törlesztés
    liquidación tarjeta de crédito`,

  /** Own money where nobody is named. Some banks call any payment to another of their customers so. */
  internal: `traspaso, przelew wewnętrzny, transfer intern, transferencia interna, transferência interna`,

  /** Own money as the whole name of a payee. */
  oneself: `self, myself, me, own, my account, my savings, ich, selbst, moi, moi-même, yo mismo, me stesso, mezelf`,

  /** A credit card as the other party. */
  creditCard: `
    ${issuersCards.join()}
    credit card, credit cards, credit card payment, cc payment, cc pymt, cc autopay, cc billpay, crcardpmt
    cardmember serv, card services, card autopay, card online payment, card repayment, payment to crd, chase card
    citi card, citi autopay, barclaycard, american express, amex, capital one, mbna, discover e-payment, discover card
    discover payment, synchrony, comenity, newday, vanquis, aqua card, wells fargo card, wf credit card
    bank of america card, bk of amer visa, bk of amer mc, td visa, rbc visa, cibc visa, scotia visa, scotiabank visa
    visa desjardins, bmo mastercard, to visa, to mastercard, to c/c, latitude go, 28 degrees, cred club, hdfccc
    autopay si-tad, sbi card, sbi cards, bnk vsa, bank cc, money cc, bank platinum, halifax clarity, santander cards
    kreditkarte, kartenabrechnung, visa abrechnung, mastercard abrechnung, kreditkartenrechnung, advanzia, viseca
    swisscard, cornercard, cembra, card complete, paylife, carte de crédit, débit différé, relevé carte
    débit mensuel carte, tarjeta de crédito, tarjeta crédito, liquidación tarjeta, liquidación de tarjeta
    liquidación de la tarjeta, liq tarjeta, recibo tarjeta, adeudo mensual de tarjeta, wizink, carta di credito
    carta credito, estratto conto carta, saldo carta, nexi, cartasi, cartão de crédito, cartão crédito, fatura cartão
    fatura do cartão, pagamento de fatura, pagamento fatura, pagamento da fatura, pagto fatura, pgto fatura
    pag fatura, international card services, int card services, kredietkaart, kreditkort*, kredittkort*, luottokort*
    karty kredytowej, kreditní karty, 三井住友カード, ミツイスミトモカード, エポスカード, ビューカード, セゾン, ジェーシービー
    ニコス, カード引落, カード代金, jcb, credit card pmt, cr card, cr crd, cc pmt, cc bill, crd pmt, crd pymt, crd epay
    crd autopay, card epay, bankcard, credit one bank, merrick bank, mission lane, bread financial, elan financial
    syf, bilt card, capital on tap, zopa credit, tymit, jaja finance, avant money, avantcard, latitude gem, gem visa
    q mastercard, barclays kreditkarte, hanseatic bank, tf bank, visa-umsätze, kreditkartenumsätze, bonuscard, topcard
    dépenses carte, factures carte à débit, achats différés, cumul des débits différés, uitgavenstaat
    afrekening kredietkaart, relevé mastercard, relevé visa, décompte visa, décompte mastercard, afrekening visa
    afrekening mastercard, ics creditcard, liquidación visa, amortización tarjeta, cuota tarjeta, pago tc
    pago resumen, abono a tarjeta, addebito carta di credito, utilizzo carta di credito, saldo e/c carta
    pagamento cartão de crédito, pag cartão crédito, unicre, gastos cartão de crédito, eurocard, entercard, seb kort
    re:member, kortfaktura, korttilasku, spłata zadłużenia karty, kreditná karta, kreditnej karty, hitelkártya*
    card de credit, kredi kartı, kk ödeme, kart borcu, ekstre ödeme, кредитной карты, kartu kredit, kad kredit, dカード
    paypayカード, オリコ, ジャックス, ライフカード, 카드대금, pago tdc, credit card autopay, credit card settlement, credit cd, cred card
    ccard, cc repayment, cc pay, card settlement, card account, cardmember, visa pymt, mastercard payment
    mastercard pymt, visa autopay, visa bill, to card ending, to credit card, discover dc, discover bank card
    citicards, citictp, barclays us, barclaycard us, bcard, gs bank, fia card, usaa credit, amex epayment
    american exp, diners club, yonder card, fluid card, marbles card, creation finance, virgin money card
    neo financial, brim financial, latitude financial, q card, an post money, onecard, dreamplug, slice card
    cheq digital, kreditkarten*, kartenkonto, kartensaldo, visa card abrechnung, monatsabrechnung visa
    easybank kreditkarte, ubs card center, cornèr banca, bawag kreditkarte, relevé cb, total carte, carte différé
    débit carte différé, cb différé, liquidacion tarj, liq tarj, tarj crédito, t.crédito, pago tarjeta crédito
    pago de tarjeta, pago visa, pago mastercard, pago tarj cred, pago a tarjeta, pago de tc, pago de tdc, stori card
    estratto conto, addebito nexi, cartabcc, carta oro, pag cartão, pgto cartão, pagto cartão, liquidação cartão
    fatura nubank, fatura itaucard, itaucard, ourocard, credicard, bradescard, hipercard, incasso creditcard
    kredietkaartafrekening, kortregning, kortskuld, spłata kk, kreditní karta, kreditka, kreditky, kreditna kartica
    kreditne kartice, cardul de credit, card credit, rambursare card, krediitkaar*, kredītkart*, kredito kortelės
    kredi kart, k.kartı, kk borç, kk otomatik, кредитная карта, кредитную карту, кредитки, кредитної картки
    кредитна карта, πιστωτικής, πιστωτική, εξόφληση κάρτας, πληρωμή κάρτας, thẻ tín dụng, บัตรเครดิต, بطاقة ائتمان
    البطاقة الائتمانية, بطاقة ائتمانية, ישראכרט, כרטיס אשראי, כרטיסי אשראי, מקס איט, כאל, アメリカンエキスプレス, ユーシーカード
    トヨタファイナンス, アプラス, ペイペイカード, ディーカード, カードサービス, 신한카드, 삼성카드, 현대카드, 국민카드, 롯데카드, 하나카드, 우리카드, 비씨카드, 농협카드, 카드값, cap one
    carte bancaire différé, op vähittäisasiakkaat, b/card
    # Further countries
    upi cred, cred ccbp, on cred, via cred, cred mandate, ics cards, ics klantnummer, ics visa, ics mastercard
    ics betaling, cc epay, crdt crd, crdt card, cr cd, e-payment discover, citi payment, comenity pay, syncb
    barclaycard cc, bofa visa, usaa cc, nfcu cc, prosper card, petal card, upgrade card, robinhood card, cardless inc
    concora credit, first premier, premier bankcard, amex bank, mbna canada, cibc card, td canada trust visa
    hfc card, coles nab, latitude mastercard, humm90, kogan money, gem finance card, capital one uk, newday ltd
    bip card, zable, vanquis bank, tesco bank cc, lloyds platinum, mycard, aib visa, boi credit card, awa7
    gebührenfrei mastercard, lufthansa miles & more, kartenausgleich, certo card, cashback cards, relevé différé
    encours carte, dépenses cb, carte à débit différé, kaartuitgaven, uitgavenstaat kredietkaart, recibo mes anterior
    liquidación de las tarjetas, traspaso a tarjeta, ingreso en tarjeta, pago tarjeta de crédito, pago de resumen
    pago automático tarjeta, pago automático tdc, pago tdc internet, pago tarjeta visa, pago tarjeta master, abono tc
    pago suc virt tc, cargo pago tc, pago cuenta tarjeta, nu tarjeta, plata card, tarjeta nu, débito fatura
    deb automático fatura, pagto cartão crédito, fatura de cartão, gasto c crédito, fatura paga, liq cartão
    pag cta cartão, universo cartão, saldo nexi, carta attiva, kortkredit*, mastercard faktura, mastercard regning
    til mastercard, til kredittkort, luoton maksu, luottolasku, visa-lasku, spłata kredytowej
    automatyczna spłata karty, splátka kk, kártyatartozás, hitelkeret törlesztés, alimentare card de credit
    plată card credit, πληρωμή πιστωτικής, οφειλής κάρτας, pliromi kartas, plirwmi kartas, kart ödemesi
    kredi kartı borç, ekstre borcu, cc payment dr, cc auto debit, ib billpay dr, bill ccc, card centre, cards centre
    credit card centre, bayaran kad, pembayaran kk, tagihan kartu, tagihan kk, bca card, bankard, bpi cc, bdo cc
    カードご利用代金, エムアイカード, jalカード, セディナ, ポケットカード, auペイカード, メルカード, 信用咭, 卡數, cc settlement, covered card
    cred card transfer, ccard pmt, factures carte, doorlopend ics, incasso ics
    card bill payment, sparebank 1 kreditt`,

  /** A loan's instalment is spending, though a bank is paid and interest is named. */
  loan: `
    loan, loans, mortgage*, emi, *darlehen*, darl, kreditrate, échéance prêt, prêt immobilier, préstamo
    hipotec*, hypothe*, mutuo, prestito, empréstimo, financiamento, lening, lån, bolån*, boliglån, *laina, kredytu
    úvěru, ローン, 贷款, financiación, crédito automotriz, finanziamento, crédito pessoal, prêt personnel, ratenkredit
    privatlån, billån, rata kredytu, pożyczk*, půjčk*, hiteltörleszt*, kredi taksit, rata credit, 대출, ln pmt, ln pymt
    lns, mtg, mtge, homeloan, lending, hire purchase, auto finance, car finance, motor finance, baufinanz*, annuität*
    sofortkredit, privatkredit, konsumkredit, wohnkredit, prêt, prêts, ech pret, crédit immobilier, crédit conso
    cofidis, cetelem, sofinco, findomestic, agos ducato, compass banca, ptmo, prést, cuota crédito, crédito de consumo
    crédito habitação, woonkrediet, *lening, terminbeløp, lainan*, kredyt, úvěr
    rambursare credit, rata kredita, anuitet, obrok kredita, laenu*, paskol*, kredīta, kredisi
    кредита, кредиту, ипотек*, δανείου, δάνειο, pinjaman, pembiayaan, khoản vay, สินเชื่อ, قرض
    تمويل, הלוואה, משכנתא, 房贷, 房貸, 貸款, laen, huslån, studielån, forbrukslån, banklån, väikelaen, capital one auto`,

  /** Said of a loan, unless a card is named. */
  payingOff: `törleszt*, amortering, lyhennys, otplata, tilgung*, cicilan, angsuran, prestação`,

  /** What a card says of its repayment. */
  cardRepaid: `
    payment received, payment thank you, thank you for your payment, autopay, auto-pmt, automatic payment
    ihre zahlung, zahlung erhalten, lastschrifteinzug, votre paiement, paiement merci, paiement reçu, pago recibido
    su pago, pagamento recebido, pagamento efetuado, pagamento ricevuto, directpay, 还款, 返済, ヘンサイ, payment recd
    direct debit received, ausgleich kreditkarte, uw betaling, betaling ontvangen, gracias por su pago
    pagamento com sucesso, inbetalning tack, teşekkür ederiz, payment - thanks, thankyou, online payment thank
    card repayment, zahlungseingang lsv, saldoausgleich, règlement relevé, abono pago, su abono, pagamento da fatura
    incasso vorig, betalning mottagen, kiitos maksusta, hesaptan ödeme, ödemeniz için, πληρωμή ευχαριστούμε
    ευχαριστούμε, monto cancelado, pago tarjeta, pago en línea, pago pesos, su pago en pesos, abono sucursal virtual
    pgto debito conta, pagamento em conta, addebito in c/c, pembayaran diterima, mulțumim, köszönjük
    dziękujemy za wpłatę, děkujeme za, お支払いありがとう, 결제대금`,

  payment: `
    payment, payments, pymt, pmt, epay, epayment, repayment, thank you, zahlung, einzahlung, zahlungseingang
    *ausgleich, abrechnung, paiement, règlement, pago, liquidación, ingreso, pagamento, pagto, pgto, betaling
    aflossing, *betalning, innbetaling, indbetaling, maksu, suoritus, spłata, wpłata, splátka, úhrada, 支払, 入金
    befizetés, plată, ödeme, pembayaran, platba, 납부, bill`,

  /** How bills are collected or paid. */
  directDebit: `
    direct debit, dd, bpay, billpay, *lastschrift, einzug, lsv, prélèvement, prlv, recibo, addebito, incasso
    geincasseerd, autogiro, 引落, beszedés, inkaso, ddr, ach debit, ach pmt, ppd, web id, preauthorized, pre-auth, pad
    bill payment, bill pymt, debit order, giro, ecs, nach, ach d, bbps, jompay, autodebit, ebill, domiciliation
    domiciliering, adeudo, domiciliación, domiciliado, débito automático, deb aut, deb automatico, débito direto, pac
    pago de servicios, pago servicio, pagamento de serviços, pag serv, sdd, rid, avtalegiro, efaktura
    betalingsservice, pbs, e-lasku, suoramaksu, polecenie zapłaty, csoportos, debitare directă, trajni nalog
    otomatik ödeme, fatura, πάγια, הוראת קבע, 口座振替, 자동이체, payment by authority, magtape debit, debicheck, nach debit`,

  bankTransfer: `
    transfer, transfers, tfr, trf, xfer, trnsfr, standing order, so, sto, fpo, fpi, faster payment, faster payments
    wire, osko, ach, nach, imps, rtgs, *überweisung*, dauerauftrag, virement, vir, virt, transferencia, transf, ted
    pix, spei, bonifico, overboeking, overschrijving, överföring, overføring, overførsel, *siirto, przelew, převod
    trvalý příkaz, átutalás, havale, 振込, 振替, 转账, 转入, 转出, 提现, 이체, sinpe, paynow, duitnow, instapay, utalás, перевод
    переказ, μεταφορά, trsf, trnsf, transfr, tfer, ft, a/p, übertragung, ordre permanent, transfert, traspàs
    trasferimento, doorlopende opdracht, överf, zlecenie stałe, állandó megbízás, virament, prijenos, prenos, nakazilo
    ülekanne, püsikorraldus, pārskaitījums, pervedimas, превод, eft, pemindahan, chuyển khoản, chuyển tiền, โอนเงิน
    تحويل, העברה, 轉帳, funds transfer, fund transfer, funds tfer, funds trf, bank transfer, traspaso
    przelew wewnętrzny, transfer intern, transferencia interna, betalingsopdracht, doorlopende betalingsopdracht
    traslado, bezhotovostní platba, tf, *overschrijving, *overboeking, *överföring, *overføring, *overførsel, neft
    nip, ibg, ibft, pesonet, bi-fast, tef, έμβασμα, フリコミ, 送金, payshap, 口座振替`,

  toOrFrom: `to, from, vers, naar, till, från, til, fra`,
  topUp: `
    top up, topped up, add money, added money, money added, add cash, reload, aufladung, ricarica, doładowanie, チャージ
    充值, top-ups, cash in, load wallet, wallet load, add funds, added to wallet, add to balance, funding, aufladen
    rechargement, recarga, carga saldo, ingreso de dinero, carregamento, opwaarderen, opwaardering, påfyllning, dobití
    feltöltés, alimentare, yükleme, isi saldo, tambah nilai, nạp tiền, เติมเงิน, 충전, 儲值, 增值`,

  /** Paid both to fill a balance and to pay someone. */
  wallet: `
    paypal, venmo, cash app, apple cash, zelle, e-transfer, wise, transferwise, monzo, starling, n26, bunq, lydia
    satispay, bizum, tikkie, swish, mercado pago, picpay, paytm, upi lite, wallet, postepay, prepagata, paypay, ペイペイ
    支付宝, 微信, mobilepay, twint, wero, payconiq, mb way, nequi, daviplata, yape, gcash, grabpay, paylah, papara, 카카오페이
    ewallet, ovo, gopay, shopeepay, linkaja, bigpay, paymaya, momo, zalopay, truemoney, line pay
    rakuten pay, 楽天ペイ, au pay, メルペイ, kyash, 네이버페이, 토스, payme, alipay, wechat, phonepe, mobikwik, amazon pay, m-pesa
    opay, stc pay, skrill, neteller, payoneer, hype, ualá, tenpo, ininal, youtrip, prepaid card, tng digital
    dana wallet, boost wallet, maya wallet, paytm wallet, careem pay, e& money, palmpay, tpaga, prex, personal pay
    spin by oxxo, hey wallet, vodapay, easypaisa, jazzcash, bkash, 街口, 쿠팡페이, tng ewallet, tng wallet`,

  /** Wallets that a bank account only fills, so that a transfer to one alone pays nobody. */
  prepaid: `
    paypay, ペイペイ, kyash, メルペイ, 楽天キャッシュ, gopay, shopeepay, linkaja, gcash, paymaya, grabpay, paylah, bigpay, ovo
    tng ewallet, tng digital, truemoney, momo, zalopay, upi lite, papara, ininal, 카카오페이, 네이버페이, 토스머니, postepay, satispay`,

  banking: `visa, mastercard, deposit, withdrawal, exchange, converted`,

  /** Phrases that hold one of the words above and mean none of them. */
  unrelated: `
    savings bank, savings and loan, caisse d'épargne, caja de ahorros, cash and carry, cash converters, no fee
    fee free, interest free, tax return, atm milano, dépôt de garantie, to go, sin comisión, sans frais
    visa debit card, sent from revolut, revolut user, revolut pay, savings & loan, savings credit union
    ahorro y crédito, farmacias del ahorro, fondo nacional del ahorro, pensión alimenticia, pensão alimentícia
    pension alimentaire, appel de fonds, fonds travaux, fond oprav, fundusz remontowy, health fund, home depot
    office depot, food bank, gift card, card factory, 修繕積立, シュウゼンツミタテ, 基金会, 基金會, instandhaltungsrücklage
    security deposit, cash sale, return flight, return ticket, day return, pad thai, ft worth, ft lauderdale
    erneuerungsfonds, reservefonds, fondo de reserva, fundo de reserva, afrekening, eindafrekening, jaarafrekening
    kundenkonto, vertragskonto, beitragskonto, irish life health, risikolebensversicherung, supermercados ahorro
    tiendas ahorro, savings insurance, nisa local, nisa retail, super ahorro, seguro de tarjeta, seguro tarjeta
    seguro cartão, card protection, card insurance, credit card insurance, tesco bank ins, tesco bank insurance
    tesco bank pet, tesco bank home, tesco bank car, pension de famille, pensión alimentos, vanguard storage
    vanguard cleaning, vanguard academy, schwab versand, spese estratto conto, invio estratto conto, fondo cassa
    fundo de maneio, fond de rulment, fond de reparații, fondo común gastos, reparaturfonds, renovierungsfonds
    sinking fund levy, strata fund, pension enfant, pension enfants, pensión hijo, pensión hijos, pensión hija
    pensão filho, pensão filhos, maison de retraite, fondo reserva, fundo reserva, fondo de empleados
    aportes en línea, pago de tarjeta transporte, vanguard self storage, autosweep rfid`,
}
