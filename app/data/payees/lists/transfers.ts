import { phrasesIn } from '../phrases'

/** Banks that issue cards. */
const issuers = `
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
    mezi účty, mezi vlastními účty, 余额宝, 零钱通, 零钱提现, 零钱充值, 余额提现, 余额充值, 定期預金, 貯蓄預金, 積立
    つみたて
    withdrawal mobile 000 tfr, withdrawal online 000 tfr, deposit online 000 tfr, to checking, to share savings
    transfer to share, transfer from share, inter account, own transfer, own acc, übertrag eigen, eigenumbuchung
    virement personnel, vers mon compte, depuis mon compte, entre mis cuentas, a mi cuenta, traspaso propio
    traspaso interno, trasferimento tra conti, tra i miei conti, contas próprias, tussen eigen, mellan konton
    mellom kontoer, mellem konti, omien tilien, przelew wewnętrzny, między kontami, własne konto, vlastní převod
    saját számla, saját számlák, átvezetés, conturi proprii, cont propriu, virman, hesaplar arası, hesaplarım arası
    между своими, між своїми, rekening sendiri, 본인계좌, 内部转账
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
    coles mastercard, coles credit card, qantas money, 信用卡还款, 花呗还款, 白条还款, 还款成功, 楽天カード
    ラクテンカード, イオンカード, イオンフィナンシャル`,

  /** Own money, unless a shop or a bill is named. */
  savings: `
    savings, saving account, esavings, esaver, netbank saver, goal saver, online saver, regular saver, easy saver
    instant saver, everyday saver, bonus saver, cash isa, shares isa, s&s isa, lifetime isa, junior isa, sipp
    premium bonds, emergency fund, rainy day, money market, brokerage, roth, ira contribution, 401k, 529 plan, tfsa
    rrsp, fhsa, celi, reer, resp contribution, kiwisaver, term deposit, fixed deposit, recurring deposit
    rd installment, fd booking, ppf, mutual fund, mutual funds, mf sip, index fund, etf, investment account
    high interest savings, high interest saver, transfer to xx, transfer from xx, internal transfer, account transfer
    linked account, *tagesgeld*, festgeld*, *sparkonto, *sparplan*, sparrate, sparbuch, sparen, sparauftrag
    extra-konto, rücklage*, wertpapier*, depotkonto, verrechnungskonto, bausparvertrag, säule 3a, übertrag
    notgroschen, épargne, livret, ldds, ldd, pel, assurance vie, compte titres, ahorro, ahorros, traspaso, hucha
    cuenta remunerada, fondo de inversión, plan de pensiones, risparmio, risparmi, conto deposito, salvadanaio
    libretto, piano di accumulo, poupança, poup, aplicação, aplic, resgate, cdb, rdb, tesouro direto, caixinha
    cofrinho, depósito a prazo, aforro, *spaarrekening, spaargeld, beleggingsrekening, beleggen, pensioensparen
    *sparande, *sparekonto, *sparing, buffert, bufferkonto, *opsparingskonto, bsu, säästö*, rahastomerkintä
    oszczędno*, lokata, lokaty, spořicí, spoření, 投資信託, 投信, 理财, 基金申购, 基金赎回, 定期存款, 적금, tfr-to 000, tfr-fr 000
    investments inv, saving plan, savings plan, savings acct, high yield, hysa, certificate of deposit, sep ira
    traditional ira, hsa contribution, help to save, help to buy isa, monthly saver, flex saver, triple access
    limited access saver, digital saver, isaver, maxi saver, progress saver, reward saver, incentive saver
    savings maximiser, super contribution, superannuation, notice saver, gic purchase, reee, celiapp, rdsp, sukanya
    elss, nps contribution, srs contribution, cpf top up, unit trust, tax free savings, geldmarktkonto, sparcard
    sparvertrag, spareinlage, vermögensaufbau, fondsdepot, sparen 3a, vorsorgekonto, plan épargne, compte à terme
    cuenta naranja, plazo fijo, cuenta de valores, cuenta de inversión, fondos de inversión, aportación voluntaria
    afore, fiducuenta, buoni fruttiferi, buono fruttifero, fondo pensione, accantonamento, pac fondi
    previdência privada, vgbl, pgbl, lci, lca, dinheiro reservado, dinheiro guardado, ppr, spaardeposito, spaarplan
    spaarpot*, spaaropdracht, termijnrekening, automatisch sparen, månadsspar*, fondspar*, investeringssparkonto
    kapitalförsäkring, spareavtale, aksjesparekonto, høyrentekonto, *opsparing, aktiesparekonto, ratepension
    *säästötili, asp-tili, arvo-osuustili, ikze, obligacje, stavební spoření, penzijní, termínovaný vklad, sporenie
    sporiaci, megtakarít*, lekötés, állampapír*, economii, depozit, vadeli, birikim, yatırım hesabı, накопительный
    вклад, tabungan, reksa dana, deposito berjangka, 定額貯金, 財形, nisa口座, ideco, 定投, 예금, 청약, apartado bnet
    apartados, cajita`,

  /** Own money only beside a word of moving, since "The Honey Pot" is a shop. */
  pot: `
    pot, pots, vault, space, spaces, pocket, jar, saver, isa, goal, checking, chk, chequing, current account
    joint account, everyday account, offset, investment, investments, sip, hsa, resp, nps, girokonto, unterkonto
    gemeinschaftskonto, hauptkonto, haushaltskonto, depot, compte courant, compte joint, pea, lep, cuenta conjunta
    betaalrekening, zichtrekening, gezamenlijke rekening, lönekonto, brukskonto, lønkonto, budgetkonto, käyttötili`,

  /** Firms that only hold the user's money, even when they are paid by card. */
  broker: `
    vanguard, fidelity investments, fid bkg svc, moneyline, schwab, robinhood, e*trade, betterment, wealthfront
    acorns invest, merrill edge, interactive brokers, webull, treasury direct, marcus by goldman, goldman sachs
    ally bank, wealthsimple, questrade, eq bank, commsec, raiz invest, pearler, sharesies, ns&i, hargreaves lansdown
    aj bell, moneybox, freetrade, trading 212, nutmeg saving, investengine, etoro, degiro, flatex, trade republic
    scalable capital, weltsparen, union investment, dekabank, viac, finpension, swissquote, yomoni, linxea, myinvestor
    indexa capital, moneyfarm, directa sim, xp investimentos, nuinvest, meesman, brand new day, avanza bank, nordnet
    xtb, portu, zerodha, groww, upstox, kuvera, indian clearing corp, iccl, coinbase, binance, bitpanda, bitvavo
    revolut, 証券, ショウケン, 证券, fidelity brokerage, td ameritrade, edward jones, raymond james, ameriprise
    merrill lynch, morgan stanley, t rowe price, tiaa, american funds, m1 finance, stash capital, stash financial
    sofi invest, sofi securities, public.com, tastytrade, fundrise, apex clearing, ibkr, moomoo, healthequity
    kraken.com, payward, crypto.com, gemini trust, bitstamp, qtrade, disnat, investorline, direct investing, itrade
    selfwealth, stockspot, betashares, spaceship capital, australiansuper, hostplus, coinspot, investnow
    kernel wealth, hatch invest, interactive investor, wealthify, plum fintech, chip financial, pensionbee
    st james's place, bestinvest, charles stanley, atom bank, paragon bank, raisin bank, raisin uk, state savings
    smartbroker, justtrade, finanzen.net zero, baader bank, quirion, growney, ebase, fondsdepot bank, fil fondsbank
    dws investment, dadat, frankly 3a, true wealth, saxo bank, bourse direct, nalo, amundi, corum, renta 4, finizens
    inbestme, self bank, mintos, anima sgr, eurizon, gimme5, peaks b.v., bux b.v., bolero, keytrade, lysa, opti ab
    kron as, seligson, finax, fondee, conseq, államkincstár, tradeville, midas menkul, btg pactual, rico investimentos
    clear corretora, avenue securities, corretora de valores, dtvm, casa de bolsa, gbm, kuspit, bitso, fintual
    angel one, paytm money, icici direct, hdfc securities, indmoney, smallcase, bse star, nse clearing, syfe
    stashaway, endowus, tiger brokers, easyequities, allan gray, satrix, bibit, ajaib, ウェルスナビ, 증권
    cetesdirecto, cetes`,

  /** A credit card as the other party. */
  creditCard: `
    ${issuersCards.join()}
    credit card, credit cards, credit card payment, cc payment, cc pymt, cc autopay, cc billpay, crcardpmt
    cardmember serv, card services, card autopay, card online payment, card repayment, payment to crd, chase card
    citi card, citi autopay, barclaycard, american express, amex, capital one, mbna, discover e-payment, discover card
    discover payment, synchrony, comenity, newday, vanquis, aqua card, wells fargo card, wf credit card
    bank of america card, bk of amer visa, bk of amer mc, td visa, rbc visa, cibc visa, scotia visa, scotiabank visa
    visa desjardins, bmo mastercard, to visa, to mastercard, to c/c, latitude go, 28 degrees, cred club, cred, hdfccc
    autopay si-tad, sbi card, sbi cards, bnk vsa, bank cc, money cc, bank platinum, halifax clarity, santander cards
    kreditkarte, kartenabrechnung, visa abrechnung, mastercard abrechnung, kreditkartenrechnung, advanzia, viseca
    swisscard, cornercard, cembra, card complete, paylife, carte de crédit, débit différé, relevé carte
    débit mensuel carte, tarjeta de crédito, tarjeta crédito, liquidación tarjeta, liquidación de tarjeta
    liquidación de la tarjeta, liq tarjeta, recibo tarjeta, adeudo mensual de tarjeta, wizink, carta di credito
    carta credito, estratto conto carta, saldo carta, nexi, cartasi, cartão de crédito, cartão crédito, fatura cartão
    fatura do cartão, pagamento de fatura, pagamento fatura, pagamento da fatura, pagto fatura, pgto fatura
    pag fatura, international card services, int card services, kredietkaart, kreditkort*, kredittkort*, luottokort*
    spłata karty, karty kredytowej, splátka karty, kreditní karty, 三井住友カード, ミツイスミトモカード, エポスカード
    ビューカード, セゾン, ジェーシービー, ニコス, カード引落, カード代金, jcb, credit card pmt, cr card, cr crd
    cc pmt, cc bill, crd pmt, crd pymt, crd epay, crd autopay, card epay, bankcard, credit one bank, merrick bank
    mission lane, bread financial, elan financial, syf, bilt card, capital on tap, zopa credit, tymit, jaja finance
    avant money, avantcard, latitude gem, gem visa, q mastercard, barclays kreditkarte, hanseatic bank, tf bank
    visa-umsätze, kreditkartenumsätze, bonuscard, topcard, dépenses carte, factures carte à débit, achats différés
    cumul des débits différés, uitgavenstaat, afrekening kredietkaart, relevé mastercard, relevé visa, décompte visa
    décompte mastercard, afrekening visa, afrekening mastercard, ics creditcard, liquidación visa
    amortización tarjeta, cuota tarjeta, pago tc, pago resumen, abono a tarjeta, addebito carta di credito
    utilizzo carta di credito, saldo e/c carta, pagamento cartão de crédito, pag cartão crédito, unicre
    gastos cartão de crédito, eurocard, entercard, seb kort, re:member, kortfaktura, korttilasku
    spłata zadłużenia karty, kreditná karta, kreditnej karty, hitelkártya*, card de credit, kredi kartı, kk ödeme
    kart borcu, ekstre ödeme, кредитной карты, kartu kredit, kad kredit, dカード, paypayカード, オリコ, ジャックス
    ライフカード, 카드대금, pago tdc`,

  /** A loan's instalment is spending, though a bank is paid and interest is named. */
  loan: `
    loan, loans, mortgage*, emi, *darlehen*, darl, tilgung*, kreditrate, échéance prêt, prêt immobilier, préstamo
    hipotec*, hypothe*, mutuo, prestito, empréstimo, financiamento, lening, lån, bolån*, boliglån, *laina, kredytu
    úvěru, ローン, 贷款, financiación, crédito automotriz, finanziamento, crédito pessoal, prêt personnel, ratenkredit
    privatlån, billån, rata kredytu, pożyczk*, půjčk*, hiteltörleszt*, kredi taksit, rata credit, 대출`,

  /** What a card says of its repayment. */
  cardRepaid: `
    payment received, payment thank you, thank you for your payment, autopay, auto-pmt, automatic payment
    ihre zahlung, zahlung erhalten, lastschrifteinzug, votre paiement, paiement merci, paiement reçu, pago recibido
    su pago, pagamento recebido, pagamento efetuado, pagamento ricevuto, directpay, 还款, 返済, ヘンサイ, payment recd
    direct debit received, ausgleich kreditkarte, uw betaling, betaling ontvangen, gracias por su pago
    pagamento com sucesso, inbetalning tack, teşekkür ederiz`,

  payment: `
    payment, payments, pymt, pmt, epay, epayment, repayment, direct debit, dd, bpay, billpay, thank you, zahlung
    einzahlung, zahlungseingang, *lastschrift, *ausgleich, abrechnung, einzug, lsv, paiement, règlement, prélèvement
    prlv, pago, recibo, liquidación, ingreso, pagamento, pagto, pgto, addebito, betaling, incasso, geincasseerd
    aflossing, *betalning, innbetaling, indbetaling, autogiro, maksu, suoritus, spłata, wpłata, splátka, úhrada, 支払
    入金, 引落, befizetés, beszedés, plată, ödeme, pembayaran, platba, inkaso, 납부`,

  bankTransfer: `
    transfer, transfers, tfr, trf, xfer, trnsfr, standing order, so, sto, fpo, fpi, faster payment, faster payments
    wire, osko, ach, nach, imps, rtgs, *überweisung*, dauerauftrag, virement, vir, virt, transferencia, transf, ted
    pix, spei, bonifico, overboeking, overschrijving, överföring, overføring, overførsel, *siirto, przelew, převod
    trvalý příkaz, átutalás, havale, 振込, 振替, 转账, 转入, 转出, 提现, 이체, sinpe, paynow, duitnow, instapay
    utalás, перевод, переказ, μεταφορά`,

  toOrFrom: `to, from, vers, naar, till, från, til, fra`,
  topUp: `
    top up, topped up, add money, added money, money added, add cash, reload, aufladung, ricarica, doładowanie
    チャージ, 充值`,

  /** Paid both to fill a balance and to pay someone. */
  wallet: `
    paypal, venmo, cash app, apple cash, zelle, e-transfer, wise, transferwise, monzo, starling, n26, bunq, lydia
    satispay, bizum, tikkie, swish, mercado pago, picpay, paytm, upi lite, wallet, postepay, prepagata, paypay
    ペイペイ, 支付宝, 微信, mobilepay, twint, wero, payconiq, mb way, nequi, daviplata, yape, gcash, grabpay, paylah
    papara, 카카오페이`,

  bank: `
    ${issuers}
    bank, banco, banque, banca, credit union, building society, sparkasse, volksbank, raiffeisen, discover, fidelity
    marcus, ally, sofi, ing, avanza, pankki, banka, bankası, sparebank*, sparekasse*
    visa, mastercard, deposit, withdrawal, exchange, converted`,

  /** Phrases that hold one of the words above and mean none of them. */
  unrelated: `
    savings bank, savings and loan, caisse d'épargne, caja de ahorros, cash and carry, cash converters, no fee
    fee free, interest free, tax return, atm milano, dépôt de garantie, to go, sin comisión, sans frais
    visa debit card, sent from revolut, revolut user, revolut pay`,
}
