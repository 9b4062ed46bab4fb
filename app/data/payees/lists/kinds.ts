/** How banks word refunds, income, fees, cash and purchases. Model-written. */
export const kindWording = {
  refund: `
    refund*, rfnd, return, returned, returns, reversal, reversed, chargeback, credit voucher, merchant credit
    statement credit, credit adjustment, dispute, rebate, unpaid, medicare benefit, mcare benefits, *erstattung*
    retoure*, storno*, rückzahlung, rückbuchung, rücklastschrift, rückgabe, rücküberweisung, rückvergütung
    rücksendung, guthaben, rembours*, remb, rbt, cpam, avoir, annulation, rétrocession, devolución, reembolso
    anulación, abono compra, rimborso, reso, estorno, devolução, terugbetaling, terugboeking, restitutie, retour*
    återbetalning, återköp, retur, tilbakebetaling, tilbagebetaling, refusjon, refusion, palautus, zwrot, vratka
    vrácení, visszatérítés, iade, 返金, 返品, 取消, 退款, 退货, 환불, credit note, money back, price adjustment
    gutschrift kartenzahlung, händlergutschrift, note de crédit, bonificación compra, reverso, reversión, contracargo
    riaccredito, ressarcimento, cancelamento de compra, teruggave, terugstorting, creditnota, kreditering
    tilbakeføring, tilbageførsel, hyvitys, reklamacja, vrátenie, rambursare, stornare, возврат, повернення, επιστροφή
    pengembalian, 취소, refnd, rfd, reimbursement, claim payment, claim benefit, claims payment, overpayment, dishonour
    indemnity claim, gutschrift aus abrechnung, rückbelastung, wiedergutschrift, beitragsrück*, rejet, impayé
    trop perçu, devol, dev compra, anul, retrocesión, abono por devolución, extorno, stornering, terugbet*, teruggaaf
    återbet*, refundering, tilbakebet*, korrigering, korekta, vrácená, visszautalás, jóváírás vásárlás, restituire
    povrat, povraćaj, vračilo, tagastus, tagasimakse, atmaksa, grąžinimas, iadesi, iptal, отмена, скасування
    възстановяване, ακύρωση, αντιλογισμός, bayaran balik, hoàn tiền, คืนเงิน, استرداد, החזר, ヘンキン, 退費, 退刷
    jahresabrechnung, *kostenabrechnung, verbrauchsabrechnung, leistungsabrechnung, jaarnota, eindnota
    régularisation de charges, régularisation charges, přeplatek, preplatok, nadpłata, nadpłaty, túlfizetés
    tasauslasku, korttioston korjaus, *retur, purchase credit, card credit voucher, gutschrift händler
    retourenbetrag, avoir carte, abono tarjeta compra, devolução compra, crédito de compra, anulação, rückzlg
    tilbageførsel af, återföring, kortretur, palautettu, uznanie karty, zwrot płatności, sztornó, stornare tranzacție
    rvsl, rvrsl, rev-upi, upi rev, upiret, pemulangan, koreksi, hoàn trả, rev imps, rev neft, rev atm, rev txn
    txn rev, visa credit, kartengutschrift, crédit carte bancaire, abono tarjeta, claim, claims, adse, multicare
    mutuelle, mutualité, ziekenfonds, mutualiteit, gesundheitskasse, beihilfestelle, isapre, fonasa, sygeforsikring*
    helfo, korekta zakupu`,

  income: `
    # Work
    salary, sal, payroll, wages, wage, paycheck, paycheque, net pay, stipend, pension, expenses, expense reimbursement
    payout, *gehalt*, lohn*, bezüge, besoldung, salär, *rente, honorar, reisekosten*, spesen*, salaire, paie, retraite
    note de frais, nómina, sueldo, salario, ordenado, vencimento, proventos, stipendio, emolumenti, pensione
    tredicesima, salaris, loon, vakantiegeld, pensioen, lön, lønn, lønoverførsel, feriepenge*, palkka, eläke
    wynagrodzenie, pensja, emerytura, mzda, výplata, důchod, fizetés, maaş, 給与, 給料, 賞与, 年金, キュウヨ, ショウヨ, 工资, 薪资, 奖金, 급여
    # The state
    hmrc, dwp, child benefit, universal credit, tax credit, tax refund, tax ref, paye refund, irs treas, soc sec, social security
    unemployment, canada child, ccb, cra, gst credit, centrelink, ato, itd, kindergeld, familienkasse, elterngeld
    familienbeihilfe, bundesagentur, finanzamt, finanzkasse, steuererstattung, steuerrückerstattung, caf, allocation*
    france travail, dgfip, aeat, agencia tributaria, hacienda, prestación, inps, assegno unico, inss, restituição
    reembolso irs, abono de família, belastingdienst, *toeslag, kinderbijslag, groeipakket, barnbidrag
    försäkringskassan, skatteverket, skatteåterbäring, barnetrygd, skatteetaten, udbetaling danmark, overskydende skat
    kela, lapsilisä, veronpalautus, zus, zwrot podatku, 児童手当, 国税還付, 退税
    # Capital and rewards
    dividend*, dywidenda, ausschüttung, cashback, cash reward, cash rewards, reward, rewards, rendimento*, 配当, 收益, 分红
    pay credit, aguinaldo, haberes, remuneração, remuneración, subsídio de férias, retribuzione, rémunération, wedde
    munkabér, nyugdíj, salariu, pensie, gaji, зарплата, μισθοδοσία, 월급, working for families, carbon rebate
    børnepenge, børne- og ungeydelse, świadczenie, rodičovský příspěvek, családi pótlék, bolsa família
    # More of all these
    salaries, payrl, pay run, direct pay salary, earnings, bonus payment, commission payment, entgeltzahlung
    verdienst*, vergütung, arbeitsentgelt, traitement, nóminas, abono nómina, pago nómina, quincena, honorarios
    pró-labore, folha, adiantamento salarial, competenze, salarisbetaling, maandloon, löneinsättning, lønnsoverføring
    palkkio, wypłata wynagrodzenia, plaća, zarada, töötasu, palk, alga, darba alga, atlyginimas, darbo užmokestis
    заплата, заработная плата, заробітна плата, аванс, maaşı, payroll credit, sweldo, lương, เงินเดือน, راتب, رواتب
    משכורת, 薪資, 薪金, 代发, 상여
    # Tax offices and what they pay back, and further countries' wages and benefits
    income tax, tax rebate, tax rfd, state tax, franchise tax, dept of revenue, dept revenue, dor refund, canada rit
    canada fed, canada pro, revenu québec, remboursement d'impôt, remb impôt, impôts, trésor public
    revenue commissioners, rev comm, inland revenue, ird, einkommensteuer*, steuerverwaltung, steueramt
    arbeitnehmerveranlagung, fod financiën, spf finances, devolución renta, devolución irpf, irpf
    devolución de impuestos, devolución isr, tesofe, tesorería general, dian, afip, sunat, agenzia entrate
    agenzia delle entrate, irpef, rimborso 730, autoridade tributária, receita federal, skattestyrelsen
    skatteoppgjør, verohallinto, urząd skarbowy, zwrot pit, finanční úřad, přeplatek daně, daňový, adóvisszatérítés
    szja, anaf, impozit, ααδε, επιστροφή φόρου, vergi iadesi, it refund, cbdt, iras, lhdn, hasil dalam negeri, cukai
    restitusi pajak, 還付金, ゼイムシヨ, 국세, 연말정산, sars, cedola, cedole, coupon payment, dividende*, dividendo*, utdelning
    utbytte, udbytte, osinko, temettü, misthodosia, μισθός, σύνταξη, επίδομα, οπεκα, εφκα, δυπα, emekli, sgk
    segurança social, seguridad social, anses, prima de servicios, cesantías, décimo terceiro, 13th month, thr, elaun
    tunjangan, gratificación, sassa, studiefinanciering, studiemedel, csn, lånekassen, opintotuki, bafög
    student finance, nsfas, ssa treas, va benef, employment insurance, old age security, mangopay, amazon flex
    driver partner, etsy deposit, etsy payout, cash deposit, frais professionnels, frais de déplacement, ndf
    auslagen*, exp reimb, expense claim, declaratie, utlägg, reiseregning, matkalasku`,

  /** A tax that comes back is income. */
  tax: `
    tax, taxes, *steuer, impôt, impuesto, impuestos, imposto, imposta, imposte, *belasting, skatt, skat, podatku, daně
    adó, vergi, φόρου, pajak, tesorería, налога, 税金`,

  /** Income when it comes in, a fee when it goes out. */
  interest: `
    interest, int pd, *zinsen, zins, zinsgutschrift, intérêts, intereses, interessi, juros, creditrente, debetrente
    renter, korko, odsetki, úrok, úroky, 利息, 利子, dobândă, kamata, obresti, intress, faiz, проценты, відсотки, τόκοι
    bunga, ดอกเบี้ย, 이자, ränta, sparränta, inlåningsränta, kreditränta, kamatjóváírás
    rend pago, rend pago aplic aut, rentab invest`,

  /** The bank's own fee, even beside the name of a shop. */
  bankFee: `
    transaction fee, trans fee, txn fee, purchase fee, purch fee, conversion fee, exchange fee, fx fee, overseas fee
    international fee, foreign fee, non-sterling fee, transfer fee, atm fee, advance fee, overdraft fee
    overdraft interest, interest charge, interest charged, purchase interest, finance charge, bank charge
    bank charges, bank fee, account fee, card fee, markup fee, atm charges, sms charges, sms alert, pos chg
    stamp duty, kontoführung*, kontogebühr*, kartengebühr, auslandseinsatz*, fremdwährungsgebühr, fremdwährungsentgelt
    entgeltabschluss, entgeltabrechnung, rechnungsabschluss, frais bancaires, tenue de compte, cotisation carte
    cotis carte, f cotis, cotisation cb, agios, commission d'intervention, imposta di bollo, canone conto
    canone mensile conto, canone carta, iof, anuidade, imposto do selo, imposto de selo, manutenção de conta
    pacote de serviços, cesta de serviços, *betaalpakket, oranjepakket, basispakket, kortavgift, cotisation offre
    cotisation mensuelle offre, prowadzenie rachunku, vedení účtu, maintenance fee, monthly service fee, nsf fee
    late payment fee, kontoführungsentgelt, comisión mantenimiento, comisión de mantenimiento, cuota de manejo
    comisión por manejo, spese di gestione conto, beheerskosten, kortgebyr, számlavezetés*, comision administrare
    hesap işletim, kart aidatı, biaya admin, monthly account fee, wire fee, intl fee, cash fee, kontoentgelt
    kontopreis, frais de tenue, cotisation compte, cotisation formule, comisión administración
    gastos de mantenimiento, comisión mantención, gmf, 4x1000, itf, spese tenuta conto, competenze di chiusura
    manut conta, comissão de manutenção, tarifa bancária, kosten betaalrekening, pakketkosten, bankkosten
    opłata za konto, poplatok za vedenie, vedenie účtu, vođenje računa, vodenje računa, bsmv, плата за обслуживание
    biaya adm, phí dịch vụ, ค่าธรรมเนียม, costo fisso, canone mensile, plusrekening, bijdrage rekening
    päivittäispalvelu*, package fee, plan fee, kontopaket, bankpaket, paketpreis
    tar pacote, tar cesta, tar maxiconta, tarifa pacote, manejo de cuenta, fall below fee, account keeping`,

  /** The bank's fee, unless the row is for something else, such as a school. */
  fee: `
    fee, fees, surcharge, *gebühr, *gebühren, frais, comisión, comisiones, commissione, commissioni, comissão, tarifa
    årsavgift, uttagsavgift, *gebyr*, palvelumaksu*, prowizja, poplatek, 手数料, テスウリョウ, 年会費, 手续费, 年费, 수수료, poplatok
    *csomagdíj, számlavezetési díj, kártyadíj
    naknada, provizija, teenustasu, komisija, komisyon, masraf, комиссия, комісія, такса, προμήθεια, رسوم, עמלה, עמלת
    手續費`,

  /** The same, but also written in the small print of a withdrawal. */
  charge: `
    charges, chg, chgs, chrg, service charge, monthly charge, overdraft, commission, *entgelt, *entgelte, abschluss
    kosten, spese tenuta, opłata za kartę, opłata za prowadzenie`,

  cash: `
    cash withdrawal, atm withdrawal, atm cash, atm wdl, cash wdl, cash advance, cash machine, cashpoint, cash at
    cash lnk, notemachine, cardtronics, abm withdrawal, bargeld*, barauszahlung, barabhebung, barbehebung
    geldautomat*, auszahlung ga, ga nr, automat 000, bezug bancomat, bancomat bezug, retrait, cajero
    retirada efectivo, retirada de efectivo, disposición efectivo, reintegro, prelievo, prelevamento, saque
    levantamento, geldopname, geldmaat, opname, kontantuttag, uttag bankomat, minibank, kontantuttak, hævning
    pengeautomat, käteisnosto, automaattinosto, bankomatu, bankomacie, wypłata gotówki, výběr hotovosti, 現金引出, 引き出し
    引出, 取现, 取款, atm withdrwl, atm wd, cash wd, retiro de efectivo, retiro efectivo, retiro atm, extracción
    avance en efectivo, geldafhaling, geldopneming, automatuttag, kontanthævning, wypłata z bankomatu, készpénzfelvét*
    retragere numerar, para çekme, снятие наличных, ανάληψη, tarik tunai, 현금인출, retiro sin tarjeta, cash withdrawl
    cash out, cardless cash, auszahlung geldautomat, sb-auszahlung, bankomatbehebung, postomat, ret cajero
    disp cajero, giro cajero, retiro cajero, retiro corresponsal, lev atm, lev multibanco, otto automaatti, výběr z bankomatu, kp felvét
    retragere atm, isplata gotovine, podizanje gotovine, dvig gotovine, sularaha*, skaidras naudas, grynųjų
    nakit çekim, nakit avans, выдача наличных, зняття готівки, видача готівки, теглене, tarikan tunai, tarikan atm
    penarikan tunai, pengeluaran tunai, rút tiền, ถอนเงิน, سحب نقدي, משיכת מזומן, משיכה מבנקט, 提款, 현금출금, セブンギンコウ
    ローソンギンコウ, イーネット, カード出金, autom nosto, otto nosto, automaatti nosto`,

  /** Some banks also write these on a purchase by card. */
  cashMachine: `
    atm, atmd, abm, atw, nwd, lnk, cpt, gaa, gea, dab, bankomat, bancomat, withdrawal at, awl, vda`,

  /** Cash, unless the row is for something else. */
  withdrawal: `
    bezug, uttag, uttak, nosto, výběr, auszahlung`,

  purchase: `
    purchase, pos, card payment, card transaction, contactless, checkcard, debit card, visa debit, eftpos
    point of sale, kartenzahlung, kartenumsatz, girocard, einkauf, cb, achat, paiement par carte, paiement carte
    compra, acquisto, pagobancomat, pagamento bancomat, bea, betaalautomaat, kortköp, varekjøp, korttiosto
    płatność kartą, zakup, platba kartou, 消费, nota dankort, dankort, kortkøb, kortkjøp, kártyás vásárlás, vásárlás
    cumpărare, alışveriş, pembelian, покупка, αγορά, card purchase, visa purchase, debit purchase, ecom, nets
    debitkarte, kartenverfügung, bezahlung karte, facture carte, pago con tarjeta, pagamento pos, pagamento carta
    betaalpas, bancontact, korttimaksu, transakcja kartą, nákup, plata la pos, kupovina, kaardimakse, pirkums
    pirkimas, harcama, оплата товаров, 체크카드, デビット, pkorttimaksu, *kartenumsatz, *kartenzahlung, karteneinsatz, kaartbetaling
    pinbetaling, kortbetaling, kortbetalning, kártyatranzakció, kártyás fizetés`,

  /** How wages come when nothing calls them so. */
  directCredit: `
    bgc, bacs, bank giro credit, direct credit, direct deposit, direct dep, dir dep, ach credit, ppd, neft`,
}

/** What a type cell says when it holds nothing else. The short ones are OFX's. */
export const typeCells = {
  ownTransfer: `
    exchange, conversion, internal transfer, sparplan, übertrag, traspaso, umbuchung, giroconto, virement interne
    pot transfer, savings transfer, sweep, savings plan, round up, own account transfer, credit card repayment, sparen
    sparrate, épargne, aplicação, resgate, pagamento de fatura, pago de tarjeta de crédito, spłata karty
    spłata karty kredytowej, splátka kreditní karty, kredi kartı ödemesi, kredi kartı ödeme, sparande, sparing
    opsparing, säästö, lokata, spoření`,
  savings: `
    tfr out, tfr in, investment, investments, investimento, inversión, trade, wertpapiere, wertpapier, yatırım`,
  /** British banks keep this one for accounts with themselves, which are mostly the holder's. */
  goal: `tfr`,
  income: `income, div, directdep`,
  interest: `int`,
  fee: `srvchg`,
  purchase: `sale, deb`,
}

/** The same for the bank's own category. */
export const categoryCells = {
  creditCard: `
    credit card payment, credit card payments, credit card, credit card repayment, credit card repayments
    card repayments, kreditkarte, kreditkartenabrechnung, débit différé, liquidación de tarjeta, pago de tarjeta
    pago de tarjetas, carta di credito, pagamento de fatura, fatura do cartão, spłata karty, カード引き落とし, credit cards
    credit card bill, kreditkarten, cartes à débit différé, tarjeta de crédito, tarjetas de crédito, cartão de crédito
    kreditkort, kredittkort, kredi kartı, 카드대금`,
  savings: `
    savings, investments, savings & investments, sparen, sparen & investieren, épargne, ahorro, 投资理财, saving
    investment, investing, savings & investment, retirement contributions, securities trades, geldanlage
    sparen & anlegen, sparen & vorsorge, placements, épargne & placements, inversiones, ahorro e inversión, risparmio
    investimenti, poupança, investimentos, beleggen, sparen & beleggen, sparande, sparing, opsparing, säästäminen
    oszczędności, oszczędności i inwestycje, regularne oszczędzanie, spoření, spoření a investice, megtakarítás
    yatırım, 貯金, 저축, retirement, pension, pensions, pension contributions, savings transfer, transfer to savings
    saving & investing, altersvorsorge, vorsorge, bausparen, wertpapiere, kapitalanlage, sparen & anlage
    épargne financière, épargne bancaire, ahorros, inversión, planes de pensiones, risparmi, investimento, aplicações
    spaargeld, sparande & investeringar, säästöt, sijoitukset, inwestycje, investice, sporenie, befektetés, economii
    investiții, štednja, birikim, накопления, инвестиции, вклады, заощадження, αποταμίευση, tabungan, investasi, 投資
    貯蓄, 투자`,
  ownTransfer: `
    internal transfer, internal transfers, umbuchung, 信用借还, own transfer, own transfers, between accounts
    transfer between accounts, umbuchungen, interne umbuchung, virements internes, mouvements internes, traspasos
    entre cuentas, giroconti, giroconto, entre contas, eigen rekening, interne overboeking, egna överföringar
    przelew własny`,
  bankTransfer: `transfer, transfers`,
  income: `
    salary, paycheck, interest income, gehalt, wages, paychecks, lohn & gehalt, salaire, salaires, nómina, stipendio
    salário, salaris, lön, lønn, palkka, wynagrodzenie, mzda, 給与`,
  refund: `
    refund, refunds, 退款, erstattung, erstattungen, remboursements, devoluciones, rimborsi, estornos, reembolsos
    zwroty`,
  /** Some banks file all that comes in under these. */
  inflow: `income, einnahmen, revenus, ingresos, entrate, receitas, inkomen, inkomst, inntekt, wpływy`,
  withdrawal: `cash, atm`,
}
