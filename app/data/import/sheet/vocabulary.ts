import { fold } from '../../../format/words'

const longestLabel = 160

// Each title goes through several tests in a row.
let last = { text: '', words: ' ' }

/** Words without case, accents or punctuation, so that `Débit_EUR` and `debitEur` are both ` debit eur `. */
function spaced(text: string): string {
  if (text === last.text) return last.words
  const folded = ` ${fold(text.slice(0, longestLabel).replace(/([a-z])([A-Z])/g, '$1 $2'))} `
  last = { text, words: folded.replace(/^[ -~]*$/.test(folded) ? /[^a-z\d]+/g : /[^\p{L}\p{N}\p{M}]+/gu, ' ') }
  return last.words
}

/** A test for any of a comma-separated list of words. `*` stands for the rest of a word, `^` and `$` for the text's ends. */
function anyOf(list: string): (text: string) => boolean {
  const patterns = list.split(',').map((entry) =>
    ` ${fold(entry.trim())} `
      .replace(/^ \*|\* $/g, '')
      .replace(/^ \^/, '^ ')
      .replace(/\$ $/, ' $'),
  )
  const pattern = new RegExp(patterns.join('|'))
  return (text) => text !== '' && pattern.test(spaced(text))
}

// Values say what a column can be. These words only choose among columns whose values fit.
const words = {
  date: anyOf(`date*, *datum*, data, *dato, fecha, day, *dag, buchungstag, *päivä, pvm, tarih*, tanggal, ngày, дата,
    ημερομηνία, תאריך, *تاريخ, *日*, *时间*, *일자, *일시, time*, created, when`),
  laterDate: anyOf(`post*, value, valeur, valor, valut*, wert*, process*, settle*, clear*, complet*, due, statement,
    updated, verrekening, rentedat*, zaúčtování, księgowania, értéknap, contabil*, comptab*`),
  amount: anyOf(`amount*, amt, total*, gross, sum, *betrag*, umsatz, montant, importe, monto, valor, importo,
    *bedrag*, belopp, beløb, beløp, määrä, summa, suma, kwota, částka, objem, összeg*, tutar*, jumlah, số tiền,
    сумма, сума, ποσό, סכום, *مبلغ, *金額*, *金额*, *금액*, value, ut fra konto, ut av konto, inn på konto`),
  debit: anyOf(`debit*, debet*, dr, out, outflow*, withdraw*, spent, spend*, expense*, cost*, price, paid$, charge*,
    soll, ausgabe*, ausgang*, belastung*, lastschrift*, kosten$, preis, dépense*, sortie*, prix, cargo*, debe,
    gasto*, retiro*, saída*, despesa*, uscit*, dare, addebit*, af, uit, ut, uttag, hævet, obciążeni*, výdaj*,
    terhelés, borç, расход*, дебет, χρέωση, חובה, *支出*, *出金*, *引出*, *支払*, *출금*`),
  credit: anyOf(`credit*, kredit, cr, ^in$, money in, paid in, amount in$, inflow*, deposit*, income, received,
    ^payments$, haben, einnahme*, eingang*, gutschrift*, recette*, entrée*, abono*, haber, ingreso*, entrada*,
    receita*, entrat*, avere, accredit*, bij, inn, insättning*, indsat, uznani*, příjem, jóváírás, alacak, приход*,
    доход*, кредит, πίστωση, זכות, *收入*, *収入*, *入金*, *預入*, *預り*, *입금*`),
  balance: anyOf(`balance*, bal, running, cumulative, *saldo*, solde, sold, kontostand, disponible, zůstatek,
    zostatok, egyenleg, bakiye, số dư, остаток, баланс, залишок, υπόλοιπο, יתרה, *رصيد, *残高*, *余额*, *餘額*, *잔액*`),
  foreign: anyOf(`foreign, orig*, local, fx, target, converted, *fremd*, ursprung*, étrang*, extranjer*, estera,
    oorspronkelijk*, vreemde, původní, oryginaln*, eredeti, ^currency amount$`),
  extra: anyOf(`tax*, vat, tip, rate, cashback, round up, points, quantity, qty, unit,
    per, budget*, planned, difference, *kurs, mwst, taux, tva, iva, cambio, koers, kosten op, кэшбэк`),
  fee: anyOf('fee, fees, commission*, comisión, *gebühr*, frais, poplatek, prowizja, комиссия, *手数料*'),
  identifier: anyOf(`id, no, nr, num, number, *nummer*, numéro, ref, code, iban, bic, card, check, cheque, chq, zip,
    account*, *konto*, compte, cuenta, *rekening*, číslo, účtu, *számla*, method, member, *holder, *kaarthouder, rekeninghouder, address,
    wallet, author, who, tags`),
  currency: anyOf(`currency, ccy, *währung*, *waehrung*, devise, moneda, moeda, divisa, valuta, munt*, waluta, měna,
    deviza*, para birimi, валюта, 通貨, 币种`),
  payee:
    anyOf(`payee, merchant*, vendor, counterparty, counter party, partner*, beneficia*, ^title$, transaction title, expense title, ^name$, store,
    shop, *empfänger*, *empfaenger*, begünstigter, beguenstigter, target name, zahlungsbeteiligter, händler,
    commerçant, comercio, estabelecimento, esercente, handelaar, tegenpartij, mottagare, saaja*, odbiorca,
    kontrahent*, protiúčtu, protistran*, obchodní místo, obchodník, kedvezményezett*, favorecido, destinat*, modtager,
    mottaker, alıcı, penerima, δικαιούχος, получатель, *店名*, *对方*, *가맹점*, *받는분*, 기재내용, 거래처, nom contrepartie,
    receiver, recipient, contraparte, controparte, saņēmēj*, gavėj*, tegenrekeninghouder, получател, 取引先, 交易场所, príjemca`),
  description: anyOf(`descri*, desc, detail*, narrat*, particulars, ^action$, item, what, text, tekst, *beschreibung,
    buchungstext, libellé*, intitulé, concepto, histórico, lançamento, causale, *omschrijving*, beskriv*, rubrik,
    detalhe*, detalle*, dettagli*, detalii, glosa, αιτιολογία, uraian, butiran, diễn giải, รายละเอียด,
    forklaring, opis*, tytuł*, popis*, açıklama, keterangan, описание, περιγραφή, *摘要*, *内容*, *商品*, *적요*,
    내용`),
  note: anyOf(`note*, memo, comment*, remark*, reference, referens, pre príjemcu, основание, paskirtis, selgitus, ref[1-3], verwendungszweck, notiz*, bemerkung*, nota, notas,
    *mededeling*, viesti, zpráva, poznámka, közlemény, комментарий, назначение, メモ, 備考, 备注`),
  category: anyOf('categor*, *kategor*, категор*, κατηγορία, カテゴリ*, 大項目, *分类*, *分類*, 类别, 분류'),
  subcategory: anyOf(`subcategor*, sub categor*, sous catégorie, sottocategoria, unterkategorie, underkategori,
    podkategori*, alakategoria, alkategória, mcc, merchant category, gebührenschlüssel, gebuehrenschluessel,
    мсс, 中項目, 소분류`),
  type: anyOf(`type, *typ, *type, tipo, típusa, *art, *soort, *laji, selitys, vorgang, rodzaj, türü, 收 支, *类型,
    *類型`),
  status: anyOf('status, state, statut, état, estado, stato, stav, статус, *状态, *狀態, 상태'),
  item: anyOf('item*, product*, artikel*, article, *商品*'),
  postingDate: anyOf('post*, complet*, settle*, clear*'),
  payer: anyOf(
    'payer, sender, source name, zahlungspflichtige*, ^auftraggeber$, maksaja, avsändare, avsender, nadawca',
  ),
  account: anyOf(`account, acct, a c, iban, *konto, kontonummer, kontonr, kontoname, compte, cuenta, conta, conto,
    *rekening, *rekeningnummer, *účtu, *számla*, rachun*, sąskait*, tilinumero, счет*, *账号, 口座*, 계좌*`),
  accountName: anyOf(`^account$, account name, ^konto$, kontoname, bezeichnung auftragskonto, ^compte$, nom du compte,
    ^cuenta$, ^conta$, název účtu, számla neve, ^wallet$`),
  accountType: anyOf('account type, kontoart, kontotyp, type de compte'),
  card: anyOf(`^card$, card no, card num*, card used, card ending, last 4, kartennummer, kreditkarte*, kredietkaart,
    kaartnummer, carte, tarjeta, cartão, kortnummer, kártyaszám, номер карты, 卡号, 카드번호`),
  counterparty: anyOf(`counter*, partner*, payee, payer, beneficia*, recipient, other party, to, destination, gegen*,
    *empfänger*, zahlungsbeteiligter, tegen*, protiúčtu, kontrahent*, odbiorcy, mottagar*, saajan, til, 对方*`),
  id: anyOf(`^id$, transaction id, trans id, txn id, unique id, fitid, transaktions id, transaktionscode, id transakce,
    id de transaction, id de transacción, id transazione, identificador, 交易订单号, 交易单号, 交易号`),
  line: anyOf(`^no$, ^nr$, ^n$, ^id$, ^index$, ^line$, ^row$, line no, line number, row no, row number, s no, sr no,
    sl no, serial, seq*, lfd, ^lp$, ^stt$, 序号, 番号, 번호`),
}

export type Meaning = keyof typeof words

const meanings = Object.keys(words) as Meaning[]

/** All that a heading may mean: "Debit account number" is a `debit` and an `identifier`. */
export const meaningsOf = (heading: string): Meaning[] => meanings.filter((meaning) => words[meaning](heading))

const marksOutflow = anyOf(`^d$, ^dr$, ^db$, ^s$, ^af$, ^out$, ^ut$, ^exp$, dbit, debit*, debet*, soll, *lastschrift,
  belastung, ausgabe*, ausgang, expense*, outflow, outgoing, money out, paid out, spend*, spent, withdraw*,
  purchase*, ^sale$, charge*, fee, pos, atm, check, cheque, card payment, dépense*, achat*, sortie, gasto*, cargo,
  compra*, egreso*, despesa*, saída, uscit*, spesa, addebito, uitgave*, utgift*, udgift*, uttag, meno, wydatek,
  obciążenie, výdaj*, odchozí, kiadás, terhelés, gider, borç, расход*, списание, ^χ$, χρέωση, ^wn$, ^дт$, дебет, keluar, *支出*, *出金*, 출금, 지출`)

const marksInflow = anyOf(`^c$, ^cr$, ^h$, ^bij$, ^in$, crdt, credit*, kredit, haben, *gutschrift, einnahme*,
  eingang, income, inflow, incoming, money in, paid in, deposit*, received, salary, recette*, revenu*, entrée,
  ingreso*, abono, receita*, entrada, entrat*, accredito, inkomst*, indtægt*, inntekt*, insättning, tulo, wpływ,
  przychód, uznanie, příjem, příchozí, bevétel, jóváírás, gelir, alacak, доход*, пополнение, зачисление, ^π$, πίστωση, ^k$, ^кт$, ^кредит$, masuk,
  *收入*, *収入*,
  *入金*, 입금, 수입`)

/** A way to pay, which says nothing of credit in the sense of money coming in. */
const namesMeans = anyOf(`credit card$, ^visa credit$, ^mastercard credit$, kreditkarte$, carte de crédit$,
  tarjeta de crédito$, cartão de crédito$, carta di credito$`)

const marksNeutral = anyOf('不计收支, 不計收支, 中性交易, ^neutral$')

/** A wallet's mark for money that only changed pockets. */
export const namesNeutral = (mark: string): boolean => mark === '/' || marksNeutral(mark)

export const namesRefund = anyOf(`refund*, return, reversal, cashback, *erstattung, rembours*, reembolso, devolución,
  estorno, rimborso, terugbetaling, zwrot, возврат, 退款*`)

/** What a cell of a type column says of the money. "Credit card purchase" is an outflow, "Purchase refund" is not. */
export function directionOf(mark: string): 'out' | 'in' | undefined {
  if (mark === '+' || namesRefund(mark)) return 'in'
  if (mark === '-' || marksOutflow(mark) || namesMeans(mark)) return 'out'
  return marksInflow(mark) ? 'in' : undefined
}

/** The title of a table of money that came in. */
export const headsInflow =
  anyOf(`^income$, ^earnings$, ^deposits, ^credits$, ^money in$, ^payments and credits$, ^einnahmen$,
  ^revenus$, ^recettes$, ^ingresos$, ^entrate$, ^receitas$, ^inkomsten$, ^доходы$, ^収入$, ^收入$`)

/** What a card statement calls the holder's own payment. Its sign is the sign of money coming in. */
export const namesRepayment = anyOf(`thank you, payment received, pagamento recebido, pago recibido, paiement reçu,
  zahlung erhalten, betaling ontvangen, su pago, thankyou, ^directpay, ^direct pay full, ^full balance, ^autopay full, ^autopay payment,
  autopay pymt, mobile pymt, ^automatic payment$, ^online payment$, ^internet payment$, ^mobile payment$,
  ^direct debit payment$, direct debit received, payment by direct debit, ^card repayment$, paiement merci,
  votre paiement, ihre zahlung, ausgleich kreditkarte*, ^lastschrifteinzug$, uw betaling, ^pagamento efetuado$,
  pagamento ricevuto, ^inbetalning$, ^innbetaling$, spłata karty$, ^indbetaling$, ^suoritus$, splátka karty,
  gracias por su, pagamento de fatura, pagamento fatura, pagamento da fatura, teşekkür*, ευχαριστούμε,
  monto cancelado`)

export const namesHolder = anyOf(`^account holder, ^account owner, ^cardholder, ^card holder, ^card member$,
  ^customer name$, ^kontoinhaber*, ^karteninhaber*, ^kunde$, ^titulaire, ^titular*, ^cliente$, ^intestatario,
  ^intestazione, ^titolare, ^rekeninghouder, ^kontohavare, ^kontoeier, ^kontohaver, ^tilinomistaja, ^klient$,
  ^właściciel, ^majitel účtu, ^számlatulajdonos, ^hesap sahibi, *名義*, *户名*, *戶名*, 姓名, 氏名, *예금주*, 성명, 고객명, ^holder,
  ^inhaber*, ^kundenname, ^nom du titulaire, ^nombre del titular, ^nombre del cliente, ^nome do cliente, ^naam rekeninghouder,
  ^tenaamstelling, ^kontoinnehavare, ^kontoejer, ^posiadacz, ^majiteľ, ^ügyfél*, ^nume client, ^ad soyad*, ^adı soyadı,
  ^müşteri adı, ^vlasnik, владелец, клиент, клієнт, титуляр, δικαιούχος λογαριασμού, ονοματεπώνυμο, ^nama$, ^nama nasabah,
  chủ tài khoản, tên khách hàng, *ชื่อบัญชี*, اسم العميل, בעל החשבון`)

export const namesRecipient = anyOf(`beneficia*, *empfänger*, *empfaenger*, begünstigter, beguenstigter, target name,
  mottagare, mottaker, modtager, saaja*, odbiorca, получатель, kedvezményezett*, favorecido, destinat*, alıcı, penerima,
  δικαιούχος`)

/** What stands before the other party's name in a line of its own, as in "Terminal: Lidl". */
const labelsShop = anyOf('^terminal$, ^tranzacție la$, ^ordonator$, ^des$, ^rem$, ^to$, ^from$, ^at$')
export const labelsParty = (label: string): boolean =>
  labelsShop(label) || ((words.payee(label) || words.payer(label)) && !words.identifier(label) && !namesBank(label))

export const namesPlace = anyOf(
  'place, city, town, country, location, area, region, district, *ort, land, ville, pays, ciudad, país, città, plaats',
)

export const namesBank = anyOf(`*bank*, banc*, banque, *sparkasse*, caisse, caixa, caja, crédit, building society,
  raiffeisen*, fargo, amro, paribas, société générale, intesa, *банк*`)

export const namesCreditCard = anyOf(`credit card, creditcard, credit limit, card member, minimum payment, amex,
  american express, mastercard$, visa$, kreditkarte*, kredietkaart, kreditkort, carte de crédit, tarjeta de crédito,
  cartão de crédito, carta di credito, karta kredytowa, kredittkort, luottokortti, kreditní karta, hitelkártya,
  kredi kartı, card de credit, kartu kredit, *信用卡*, *クレジットカード*, 신용카드`)

/** Those that are paid far more often than they pay. Their sign is the sign of money going out. */
export const namesShop = anyOf(`purchase, netflix*, spotify*, amazon*, amzn*, apple com, uber, lyft, starbucks,
  mcdonalds, walmart, costco, tesco, sainsburys, lidl, aldi, rewe, carrefour, mercadona, ikea, shell, restaurant*,
  ristorante, cafe, coffee, pizz*, bakery, bäckerei, boulangerie, supermar*, supermerc*, grocer*, pharma*, farmacia,
  apotheke, fuel, parking, hotel, airline*, taxi, cinema, subscription`)

export const namesWages = anyOf(`salary, payroll, paycheck, wages, ^income$, *gehalt*, lohn*, salaire, nómina, salario,
  stipendio, salaris, ^lön, løn, lønn, palkka, wynagrodzenie, mzda, maaş, зарплата, μισθοδοσία, sueldo, haberes, ordenado,
  proventos, munkabér, salariu, gaji, lương, เงินเดือน, راتب, משכורת, 給与, 給料, 工资, 급여`)

const namesCredit = anyOf('deposit, *gutschrift, statement credit, ^payment$, interest earned, transfer from')

export const namesIncome = (title: string): boolean => namesWages(title) || namesCredit(title) || namesRefund(title)

/** In a list with no signs, a deposit or a return may well be a holiday's or a ticket. These leave less doubt. */
export const plainlyComesIn = (title: string): boolean =>
  namesWages(title) || /\brefund\b/i.test(title) || (/pay/i.test(title) && namesRepayment(title))

export const namesCreditInterest = anyOf(`^interest$, credit interest, interest earned, gross interest, net interest,
  bonus interest, habenzins*, zinsgutschrift, ^zinsen$, intérêts créditeurs, ^intérêts$, abono de intereses,
  interessi creditori, creditrente, ^ränta$, ^renter$, kapitalizacja odsetek`)

/** What the rows of a savings account say. */
export const namesDeposit = anyOf(`transfer*, tfr, xfer, deposit*, saving*, saver, standing order, from, interest,
  *überweisung, umbuchung, übertrag, dauerauftrag, gutschrift, *zinsen, *sparkonto, sparrate, vir, virement, versement,
  intérêts, traspaso, ingreso, ahorro, intereses, bonifico, giroconto, versamento, interessi, juros, rendimento*,
  overboeking, overschrijving, inleg, spaar*, rente, överföring, insättning, ränta, overføring, overførsel, renter,
  *siirto, korko, przelew, wpłata, odsetki, 振替, 入金, 利息`)

export const namesPending = anyOf(`pending, processing, authori*, unposted, uncleared, on hold, vorgemerkt,
  ausstehend, en attente, en cours, pendiente, pendente, in attesa, in behandeling, reserv*, oczekując*, blokada,
  в обработке, 处理中, 未確定`)

export const namesCleared = anyOf('cleared, posted, complete*, settled, booked, gebucht')

export const namesUnpaid = anyOf('^scheduled, 等待付款, 待支付')

export const namesFailure = anyOf(`declined, denied, failed, rejected, reverted, cancel*, void*, abgelehnt,
  storniert, fehlgeschlagen, refusé*, annul*, échoué*, rechazad*, anulad*, recusad*, rifiutat*, geweigerd,
  odrzucon*, отклон*, expired, *关闭, *失败, *撤销, *取消*`)

/** Money that is set aside or due later. The payment itself has a row of its own. */
export const namesHold = anyOf(`general authori*, ^authorization$, ^authorisation$, account hold, payment hold,
  temporary hold, allgemeine autorisierung, einbehaltung, autorisation standard, autorización general`)

const spellsBalance = anyOf(`opening balance, closing balance, beginning balance, starting balance,
  ending balance, previous balance, brought forward, carried forward, balance forward, anfangssaldo,
  endsaldo, schlusssaldo, kontostand, beginsaldo, eindsaldo, ancien solde, nouveau solde, solde au, solde initial,
  solde final, saldo anterior, saldo inicial, saldo iniziale, saldo final*, saldo do dia, saldo contabile,
  ^s a l d o$, algsaldo, lõppsaldo, alkusaldo, loppusaldo, ingående saldo, utgående saldo, inngående saldo, startsaldo,
  slutsaldo, saldo początkowe, saldo końcowe, saldo awal, saldo akhir, sold inițial, sold final, sold anterior,
  sākuma atlikums, beigu atlikums, likutis pradžiai, likutis pabaigai, počáteční zůstatek, konečný zůstatek,
  nyitó egyenleg, záró egyenleg, входящий остаток, исходящий остаток, ^käive$, ^apgrozījums$, ^apyvarta$, balance b f, balance c f`)

// Every row is asked, and the first test turns nearly all away.
export const namesBalance = (text: string): boolean =>
  /balance|forward|s ?[ao] ?l ?d|kontostand|liku|käive|apgroz|apyvar|statek|egyenleg|остаток/i.test(text) &&
  spellsBalance(text)

export const mayNameBalance = (text: string): boolean => /^\W*(balance|saldo)\W*$/i.test(text) || namesBalance(text)

export const namesTotal = anyOf(`total$, totals$, totale$, subtotal, total debit*, total amount, total spen*, ^sum$,
  *summe$, gesamt$, totaal$, summa$, suma$, razem$, итого, 合計, 合计, ^turnover$, ^rulaj, ^оборот*`)
