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
    withdrawal mobile 000 tfr, withdrawal online 000 tfr, deposit online 000 tfr
    # Securities
    compravendita titoli, acquisto titoli, wertpapierkauf, wertpapierabrechnung, achat de titres, compra de valores
    suscripción fondo, aankoop effecten, fondköp, fondskjøp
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
    investments inv`,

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
    revolut, 証券, ショウケン, 证券`,

  /** A credit card as the other party. */
  creditCard: `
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
    ビューカード, セゾン, ジェーシービー, ニコス, カード引落, カード代金, jcb`,

  /** A loan's instalment is spending, though a bank is paid and interest is named. */
  loan: `
    loan, loans, mortgage*, emi, *darlehen*, darl, tilgung*, kreditrate, échéance prêt, prêt immobilier, préstamo
    hipotec*, hypothe*, mutuo, prestito, empréstimo, financiamento, lening, lån, bolån*, boliglån, *laina, kredytu
    úvěru, ローン, 贷款`,

  /** What a card says of its repayment. */
  cardRepaid: `
    payment received, payment thank you, thank you for your payment, autopay, auto-pmt, automatic payment
    ihre zahlung, zahlung erhalten, lastschrifteinzug, votre paiement, paiement merci, paiement reçu, pago recibido
    su pago, pagamento recebido, pagamento efetuado, pagamento ricevuto, directpay, 还款, 返済, ヘンサイ`,

  payment: `
    payment, payments, pymt, pmt, epay, epayment, repayment, direct debit, dd, bpay, billpay, thank you, zahlung
    einzahlung, zahlungseingang, *lastschrift, *ausgleich, abrechnung, einzug, lsv, paiement, règlement, prélèvement
    prlv, pago, recibo, liquidación, ingreso, pagamento, pagto, pgto, addebito, betaling, incasso, geincasseerd
    aflossing, *betalning, innbetaling, indbetaling, autogiro, maksu, suoritus, spłata, wpłata, splátka, úhrada, 支払
    入金, 引落`,

  bankTransfer: `
    transfer, transfers, tfr, trf, xfer, trnsfr, standing order, so, sto, fpo, fpi, faster payment, faster payments
    wire, osko, ach, nach, imps, rtgs, *überweisung*, dauerauftrag, virement, vir, virt, transferencia, transf, ted
    pix, spei, bonifico, overboeking, overschrijving, överföring, overføring, overførsel, *siirto, przelew, převod
    trvalý příkaz, átutalás, havale, 振込, 振替, 转账, 转入, 转出, 提现, 이체`,

  toOrFrom: `to, from, vers, naar, till, från, til, fra`,
  topUp: `
    top up, topped up, add money, added money, money added, add cash, reload, aufladung, ricarica, doładowanie
    チャージ, 充值`,

  /** Paid both to fill a balance and to pay someone. */
  wallet: `
    paypal, venmo, cash app, apple cash, zelle, e-transfer, wise, transferwise, monzo, starling, n26, bunq, lydia
    satispay, bizum, tikkie, swish, mercado pago, picpay, paytm, upi lite, wallet, postepay, prepagata, paypay
    ペイペイ, 支付宝, 微信`,

  bank: `
    bank, banco, banque, banca, credit union, building society, sparkasse, volksbank, raiffeisen, barclays, hsbc
    lloyds, natwest, nationwide, halifax, santander, chase, citi, wells fargo, discover, fidelity, marcus, ally, sofi
    td, rbc, cibc, bmo, anz, nab, westpac, commbank, ing, dkb, comdirect, bbva, nubank, itaú, avanza, hdfc, icici, sbi
    visa, mastercard, deposit, withdrawal, exchange, converted`,

  /** Phrases that hold one of the words above and mean none of them. */
  unrelated: `
    savings bank, savings and loan, caisse d'épargne, caja de ahorros, cash and carry, cash converters, no fee
    fee free, interest free, tax return, atm milano, dépôt de garantie, to go, sin comisión, sans frais
    visa debit card, sent from revolut, revolut user, revolut pay`,
}
