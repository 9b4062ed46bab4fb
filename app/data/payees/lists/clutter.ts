// What banks write around a name. Model-written.

/** Before the name, in any number. */
export const leadIns = `
  # English
  dd, d/d, so, s/o, sto, bgc, fpi, fpo, bp to, tfr, deb, vis, pos, vdp, vdc, vda, bacs, chaps, ach, eft, eftpos, bpay
  visa, mastercard, maestro, debit, direct debit, direct credit, direct deposit, standing order, card payment, payment
  card purchase, card transaction, card no, debit card, dbt crd, checkcard, check card, chkcard, purchase, contactless
  recurring, authorized on, faster payment, faster payments, faster payments receipt, bill payment, bill pay, billpay
  online payment, online bill payment, online banking payment, mobile payment, automatic payment, electronic payment
  transfer to, transfer from, bank transfer, online transfer, online banking transfer, internet transfer
  fast transfer, internet banking, bank giro credit, bank credit, ach credit, ach withdrawal, ach deposit
  electronic withdrawal, preauthorized, pre-auth, pad to, point of sale, interac, retail purchase, e-transfer, e-tfr
  osko, payid, payto, zelle, apple pay, google pay, refund, reversal, purchase return, pending, pin purchase
  mobile purchase, ecom, nach, ecs, upi, neft, imps, atw, nwd, thank, thank you, send, sent money, received money, bil
  payment by authority, withdrawal mobile, withdrawal online, deposit online, pymt, onl, sq, tst, sp, sumup, zettle
  izettle
  # German
  sepa, lastschrift, basislastschrift, folgelastschrift, erstlastschrift, sepa-lastschrift, sepa-basislastschrift
  überweisung, sepa-überweisung, online-überweisung, echtzeitüberweisung, dauerauftrag, sepa-dauerauftrag, gutschrift
  sepa-gutschrift, kartenzahlung, kartenumsatz, girocard, debitkarte, karte, ec, elv, einkauf, zahlung, belastung, lsv
  twint, ebill, e-banking, auftrag, kauf/dienstleistung, kauf dienstleistung, bezahlung, erstattung, rückerstattung
  danke, vielen dank
  # French
  cb, carte, paiement, paiement par carte, psc, achat, facture carte, prlv, prélèvement, prelevement europeen, vir
  virt, virement, permanent, perm, inst, instantané, émis, reçu, merci, en faveur, domiciliation, avoir, remboursement
  echeance, ann carte, annulation, effectué
  # Spanish, Portuguese and Italian
  compra, compras, pago, pago movil, tarjeta, tarj, recibo, adeudo, domiciliado, cargo, transferencia, transf, trf
  bizum, emitida, recibida, periodica, inmediata, enviado, enviada, recebido, recebida, devolucion, pix, ted
  pagamento, pagto, pgto, fatura, pag, boleto, débito, débito automático, deb aut, deb automatico, débito direto
  cartão, estorno, mb way, addebito, addebito diretto, sdd, core, bonifico, disposizione, istantaneo, carta
  operazione, acquisto, tramite, rimborso, storno, pagopa, efetuado, efetuada, realizado, realizada, efectuado
  efectuada, effettuato, agendado, aprovada, spei, recibido
  # Dutch
  bea, gea, betaalpas, betaalautomaat, betaling, incasso, algemeen doorlopend, ideal betaling, sepa ideal, overboeking
  overschrijving, europese domiciliering, domiciliering, bancontact, nr, ontvangen, tikkie
  # Nordic, Polish and Czech
  kortköp, köp, overførsel, autogiro, swish, betalning, överföring, bg, pg, varekjøp, avtalegiro, efaktura, nettgiro
  vipps, dankort, dankort-nota, visa/dankort, dk-nota, nota, betalingsservice, bs, mobilepay, korttiosto, tilisiirto
  e-lasku, płatność, kartą, zakup, przy użyciu karty, transakcja, przelew, wychodzący, przychodzący, zlecenie stałe
  blik, platba, kartou, nákup, trvalý příkaz, inkaso, odchozí, příchozí, úhrada, via internet, kortkøb, kortkjøp
  kártyás vásárlás, vásárlás, átutalás, plată, cumpărare, havale, giro
  # Japanese and Chinese
  振込, 振替, 口座振替, 自動引落, デビット, visaデビット, 消费, 快捷支付
  # Elsewhere
  pos purchase, pos debit, visa debit, ach debit, external withdrawal, debit order, debicheck, magtape, ib payment to
  fnb app payment to, nets, nets qr, paynow, fast payment, duitnow, duitnow qr, jompay, fpx, ibg, sale debit, qris
  trsf, e-banking db, bi-fast, pembayaran, pembelian, transaksi debit, kartu debit, thanh toán, instapay
  bills payment, pay bill, merchant payment, misc payment, opos, fpos, apos, idp, d/c, a/p, kartenverfügung
  bankomatzahlung, ordre permanent, débito inmediato, compra nacional, compra internacional, pac, pse
  pago de servicios, pago servicio, domiciliación, consumo, cobrança, devol, korttimaksu, pkorttimaksu
  polecenie zapłaty, zewnętrzny, platba kartou, csoportos beszedés, állandó megbízás, kártyatranzakció, plata la pos
  tranzacție, comerciant, kupovina, plaćanje, trajni nalog, plačilo, kaardimakse, pirkums, pirkimas, alışveriş
  harcama, sanal pos, fatura ödemesi, otomatik ödeme, giden, оплата, покупка, платеж, перевод, переказ, плащане, αγορά
  πληρωμή, πάγια εντολή, شراء, הוראת קבע, 체크카드, 자동이체, 消費, tid, mid, rrn, tgl, qr, epos, non-bt, cu card, satış, bif
  transfer ke, canal electronic, transfer intern, traspaso, paynow transfer, nets qr payment, sepa transfer
  scheduled payment, external transfer, funds transfer, fund transfer, outgoing transfer, instant transfer
  mobile transfer, wire transfer, 체크카드결제, doorlopende betalingsopdracht, tankbeurt, intl, bezhotovostní platba
  online banking, clearing, traslado, pagamento on line, pagamento online, pagamento internet, pagamento e-commerce
  compra online, compra internet, c.deb, e-rechnung, cbill, vostri emolumenti, vostra disposizione
  periodieke overboeking, fast overførsel, stående överföring, állandó átutalás, scheduled trf, scheduled transfer
  banking app transfer, app transfer, recurring transfer, automatic transfer, miscellaneous payment
  überweisungsauftrag, verkkomaksu, paytrail oyj, viesti, kártyával, azonnali fizetés, azonnali átutalás
  web authorized pmt, instant pmt, standard pmt, electronic deposit, bonifico sepa italia, bonifico sepa estero
  # Ways of paying a person, and more of their wording
  transfer, withdrawal, money sent, funds received, funds sent, autodeposit, etrnsfr, e-trf, send e-tfr, cw, payshap
  immediate payment, internet pmt, pay anyone, npp, mpesa, m-pesa, pay bill online, buy goods, small business to, fps
  轉數快, ict, paynow-mobile, paynow-fast, fast transfer, inward credit, fpxpay, i-payment, i-funds, ibft, fr a/c, ftscy
  ftfva, pesonet, nip, nibss, pos/web, web purchase, web pmt, ipi, outward, inward, remittance, promptpay, paytr, ödeal
  wero, paylib, virement web, vir web, émis web, geld senden, geld empfangen, telefon-nr, karten nr, online-shopping
  kauf/online-shopping, kontoübertrag auf, envío, envio, traspaso a, tef, sinpe, sinpe móvil, pago interbancario
  interbancario, interbancaria, otra entidad, otros bancos, otro bancos, su favor, su cargo, terceros, tercero, bnet
  abono transferencia, cuenta de tercero, pix qrs, qr code, qr code dinâmico, qr code estático, emitido, outra if, rshop
  compra elo, débito vista, débito à vista, pagto eletron, recebimento, sepa+, vostro favore, vs favore, disposto
  skickad, mottagen, swish inbetalning, køb, innland, straksoverføring, na telefon, nr transakcji, p2p, op inter, op intra
  încasare, încasare op, μεταφορά, έμβασμα, iris προς, gelen, フリコミ, パソコン振込, ネット振込, atm振込, 振込入金, 送金, 타행이체
  당행이체, 전자금융, 오픈뱅킹, 인터넷이체, 모바일이체, visa direct, other bank netbank, nequi, daviplata, off-us, nota de crédito
  deb autom de serv, acreditamiento, byr via e-banking, db otomatis, bill payment to, retur marfa, compra con tarjeta
  pagamento de boleto, nómina recibida, received from, deposit from, business payment, salary payment, 급여입금, carte n
  consumo local ajeno, abono tarjeta, kartengutschrift, visa credit, sent to, przelew środków, przelew własny
  nr klienta, pur 000, to a/c, from a/c, fnb app payment from, gtworld bill payment, abbuchung, retur, návrat
  payroll deposit, transfer home'bank, plată debit direct, pago de nómina, cr pymt, rembt, transfe, dop visa, effec
  gutschrift salär`

/** A bank's words where more of its wording follows, as in "Pay online to", and else the start of a name. */
export const fillers = `
  online, mobile, internet, web, app, banking, phone, customer, customers, account, acct, a/c, credit, deposit, instant
  fast, express, immediate, incoming, outgoing, external, other bank, between, money, funds, transaction, conf, receipt
  digital, domestic, international, local, interbank, off-us, on-us, fuliza, netbank, commbank app, gtworld, clicks
  anz mobile banking, anz internet banking, td zelle, cr, dr, dt, id, number, cuenta, cta, clabe, hora, nacional, móvil
  internacional, conta, eletrônica, europeen, transacción, transação, konto, rachunek, crédito, tc, tdc, propio
  propia, serv, e-payment, cms, bmov`

/** Banks and wallets that a payment passes through, beside those in the list of clues. */
export const routingBanks = `
  stp, azteca, bancoppel, banregio, bajío, banbajío, afirme, mifel, bancomer, bbva méxico, citibanamex, nu méxico, spin
  mercado pago, hey banco, nequi, daviplata, gcash, maya, unionbank, metrobank, landbank, gtbank, gtb, opay, palmpay
  moniepoint, kuda, uba, zenith, access bank, first bank, fbn, fcmb, wema, stanbic`

/** Between a lead-in and the name. At the very start they belong to it: "De Bijenkorf". */
export const connectives = `
  to, from, at, on, by, via, sent, received, card, ref, an, ihr, ihre, von, vom, bei, mit, du, de, a, vers, par, en
  em, con, com, no, para, p/, pelo, por, da, di, del, ore, naar, van, till, från, til, fra, do, eur, usd, gbp, chf
  nok, sek, dkk, pln, db, ke, la, προς, από, su, avec`

/** Before a star, with the shop after it. */
export const processors = `
  sq, squ, sumup, zettle, izettle, iz, ztl, paypal, pp, dojo, tst, sp, stripe, paddle, paddle.net, dri, fs, fsp, 2co
  clv, ccv, bck, mol, mollie, msp, adyen, pay.nl, nya, nyx, smp, zlr, lsp, ls, sumup.com, crv, curve, klarna, afterpay
  clearpay, zip, gc, gocardless, wpy, wl, py, py2, in, int, bt, ckc, cko, spo, par, ezi, eb, dd, ic, mp, mercadopago
  pag, pagseguro, pg, ebn, ebanx, dl, dlo, ec, ton, stone, cielo, picpay, payu, raz, rzp, razorpay, ptm, paytm, vipps
  mobilepay, mob.pay, gopay, tpay, google, wix, toast, yoco, teya, viva, sunday, ppl, pl, ysi, hlu, merpago
  simplep, barionp, comgate, netopia, iyzico, mpy, bold, ezypay, fp, pstk, flw`

export const legalForms = `
  ltd, limited, plc, llp, llc, inc, incorporated, corp, corporation, pty, pvt, private limited, pte, dac, ulc, gmbh
  ggmbh, mbh, ag, kg, kgaa, ohg, gbr, ug, e.v., eg, e.k., se, sa, sas, sasu, sarl, eurl, sca, et cie, sl, slu, sau
  srl, srls, snc, lda, ltda, eireli, unipessoal, bv, nv, vof, bvba, vzw, ab, as, asa, aps, oy, oyj, sp z o o, sp zoo
  sro, zrt, kft, nyrt, ltd şti, d.o.o., tbk`

/** The name ends before any of these. */
export const trailers = `
  applepay, googlepay, aus card,
  ref, reference, mandate, ppd, ccd, web id, ach, purchase, pos, debit, direct debit, dd, direct dep, dir dep, payroll
  salary, wages, autopay, auto pay, payment, payments, pymt, pmt, epay, epayment, billpay, bill pay, web pmts, conf
  card ending, value date, invoice, inv, refund, rent, ctax, orig, commbank app, fpi, fpo, bgc, sto, gbp, eur, usd
  chf, sek, nok, dkk, pln, sagt danke, dankt, danke, fil, fl, filial, filiale, iban, bic, eref, mref, svwz, mandat, mandatsref
  kundennr, kd-nr, nr, rechnung, miete, gehalt, lohn, abschlag, beitrag, kartenzahlung, lastschrift, dauerauftrag
  motif, ech, mdt, rum, facture, carte, cb, loyer, salaire, concepto, tarjeta, tarj, recibo, alquiler, nomina, causale
  carta, affitto, stipendio, parcela, parc 000, aluguel, renda, omschrijving, kenmerk, machtiging, pasvolgnr, huur
  tytuł, notanr, january, february, september, october, november, december, januar, februar, märz, oktober, dezember
  via stichting, via mollie, via adyen, door buckaroo, addebito, sdd, zakup, przelew, blik, dato, operazione, mandato
  trn, mandaatreferte, kaarthouder, via mobile, via online, met kbc, avec cbc, via tikkie, payid
  othr, mitteilungen, acc, m-bca, clave de rastreo, clave rastreo, cta, cta.beneficiario, visa direct, sa de cv, iuv
  enero, febrero, marzo, septiembre, octubre, noviembre, diciembre, sdn bhd, berhad, bhd, to payid, bq, fact 000`

/** After a chain's name, these say only which part of it was paid. */
export const branchWords = `
  store, stores, shop, online, com, co, net, retail, group, direct, directory, express, local, extra, city, market
  markt, super, supermarket, mobile, telecom, wireless, internet, energy, energie, energia, app, bill, billing
  premium, autopay, subscription, membership, digital, services, fibre, fibra, broadband, top up, auto top up, vám děkuje, uk, gb, us
  usa, ireland, canada, australia, deutschland, france, españa, espagne, italia, polska, brasil, sverige, tienda, loja
  suc, sucursal, filiale, hrvatska, romania, norge, danmark, suomi, nederland, belgium, schweiz, austria, méxico
  chile, colombia, india`

/** Lower case within a name, and never its last word. */
export const smallWords = `
  and, of, the, for, on, at, to, from, by, und, am, im, von, der, de, du, des, et, del, di, da, do, dos, das, van, en
  y`
