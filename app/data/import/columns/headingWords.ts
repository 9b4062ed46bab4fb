import { anyOf } from '../cells/anyOf'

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
    oorspronkelijk*, vreemde, původní, oryginaln*, eredeti`),
  extra: anyOf(`tax*, vat, tip, rate, cashback, round up, points, quantity, qty, unit,
    per, budget*, planned, difference, *kurs, mwst, taux, tva, iva, cambio, koers, kosten op, кэшбэк`),
  fee: anyOf('fee, fees, commission*, comisión, *gebühr*, frais, poplatek, prowizja, комиссия, *手数料*'),
  identifier: anyOf(`id, no, nr, num, number, *nummer*, numéro, ref, code, iban, bic, card, check, cheque, chq, zip,
    account*, *konto*, compte, cuenta, *rekening*, číslo, účtu, *számla*, method, member, *holder, *houder, address,
    wallet, author, who, tags`),
  currency: anyOf(`currency, ccy, *währung*, *waehrung*, devise, moneda, moeda, divisa, valuta, munt*, waluta, měna,
    deviza*, para birimi, валюта, 通貨, 币种`),
  payee: anyOf(`payee, merchant*, vendor, counterparty, counter party, partner*, beneficia*, title, ^name$, store,
    shop, *empfänger*, *empfaenger*, begünstigter, beguenstigter, target name, zahlungsbeteiligter, händler,
    commerçant, comercio, estabelecimento, esercente, handelaar, tegenpartij, mottagare, saaja*, odbiorca,
    kontrahent*, protiúčtu, получатель, *店名*, *对方*, *가맹점*`),
  description: anyOf(`descri*, desc, detail*, narrat*, particulars, item, what, text, tekst, beschreibung,
    buchungstext, libellé*, intitulé, concepto, histórico, lançamento, causale, *omschrijving*, beskriv*, rubrik,
    forklaring, opis*, tytuł*, popis*, açıklama, keterangan, описание, περιγραφή, *摘要*, *内容*, *商品*, *적요*,
    내용`),
  note: anyOf(`note*, memo, comment*, remark*, reference, verwendungszweck, notiz*, bemerkung*, nota, notas,
    *mededeling*, viesti, zpráva, poznámka, közlemény, комментарий, назначение, メモ, 備考, 备注`),
  category: anyOf('categor*, *kategor*, категор*, κατηγορία, カテゴリ*, 大項目, *分类*, *分類*, 类别, 분류'),
  type: anyOf(`type, *typ, *type, tipo, típusa, *art`),
  status: anyOf('status, state, statut, état, estado, stato, stav, статус'),
}

export type Meaning = keyof typeof words

const meanings = Object.keys(words) as Meaning[]

/** All that a heading may mean: "Debit account number" is a `debit` and an `identifier`. */
export const meaningsOf = (heading: string): Meaning[] => meanings.filter((meaning) => words[meaning](heading))
