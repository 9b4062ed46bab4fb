import { anyOf } from './anyOf'

const marksOutflow = anyOf(`^d$, ^dr$, ^db$, ^s$, ^af$, ^out$, ^ut$, ^exp$, dbit, debit*, debet*, soll, *lastschrift,
  belastung, ausgabe*, ausgang, expense*, outflow, outgoing, money out, paid out, spend*, spent, withdraw*,
  purchase*, ^sale$, charge*, fee, pos, atm, check, cheque, card payment, dépense*, achat*, sortie, gasto*, cargo,
  compra*, egreso*, despesa*, saída, uscit*, spesa, addebito, uitgave*, utgift*, udgift*, uttag, meno, wydatek,
  obciążenie, výdaj*, odchozí, kiadás, terhelés, gider, borç, расход*, списание, *支出*, *出金*, 출금, 지출`)

const marksInflow = anyOf(`^c$, ^cr$, ^h$, ^bij$, ^in$, crdt, credit*, kredit, haben, *gutschrift, einnahme*,
  eingang, income, inflow, incoming, money in, paid in, deposit*, received, salary, recette*, revenu*, entrée,
  ingreso*, abono, receita*, entrada, entrat*, accredito, inkomst*, indtægt*, inntekt*, insättning, tulo, wpływ,
  przychód, uznanie, příjem, příchozí, bevétel, jóváírás, gelir, alacak, доход*, пополнение, зачисление, *收入*, *収入*,
  *入金*, 입금, 수입`)

const namesRefund = anyOf(`refund*, return, reversal, cashback, *erstattung, rembours*, reembolso, devolución,
  estorno, rimborso, terugbetaling, zwrot, возврат`)

/** What a cell of a type column says of the money. "Credit card purchase" is an outflow, "Purchase refund" is not. */
export function directionOf(mark: string): 'out' | 'in' | undefined {
  if (mark === '+' || namesRefund(mark)) return 'in'
  if (mark === '-' || marksOutflow(mark)) return 'out'
  return marksInflow(mark) ? 'in' : undefined
}

/** The title of a table of money that came in. */
export const headsInflow =
  anyOf(`^income$, ^earnings$, ^deposits, ^credits$, ^money in$, ^payments and credits$, ^einnahmen$,
  ^revenus$, ^recettes$, ^ingresos$, ^entrate$, ^receitas$, ^inkomsten$, ^доходы$, ^収入$, ^收入$`)

/** What a card statement calls the holder's own payment. Its sign is the sign of money coming in. */
export const namesRepayment = anyOf(`thank you, payment received, pagamento recebido, pago recibido, paiement reçu,
  zahlung erhalten, betaling ontvangen, su pago`)

export const namesWages = anyOf(`salary, payroll, paycheck, wages, ^income$, *gehalt*, lohn*, salaire, nómina, salario,
  stipendio, salaris, ^lön, løn, lønn, palkka, wynagrodzenie, mzda, maaş, зарплата, 給与, 給料, 工资, 급여`)

const namesCredit = anyOf('deposit, *gutschrift, statement credit, ^payment$')

export const namesIncome = (title: string): boolean => namesWages(title) || namesCredit(title) || namesRefund(title)

export const namesFailure = anyOf(`declined, denied, failed, rejected, reverted, cancel*, void*, abgelehnt,
  storniert, fehlgeschlagen, refusé*, annul*, échoué*, rechazad*, anulad*, recusad*, rifiutat*, geweigerd,
  odrzucon*, отклон*`)

/** Money that is set aside or due later. The payment itself has a row of its own. */
export const namesHold = anyOf(`general authori*, ^authorization$, ^authorisation$, account hold, payment hold,
  temporary hold, allgemeine autorisierung, einbehaltung, autorisation standard, autorización general`)

export const namesBalance = anyOf(`opening balance, closing balance, beginning balance, starting balance, ^balance$,
  ending balance, previous balance, brought forward, carried forward, balance forward, ^saldo$, anfangssaldo,
  endsaldo, schlusssaldo, kontostand, beginsaldo, eindsaldo, ancien solde, nouveau solde, solde au, solde initial,
  solde final, saldo anterior, saldo inicial, saldo iniziale, saldo final*, saldo do dia, saldo contabile`)

export const namesTotal = anyOf(`total$, totals$, totale$, subtotal, total debit*, total amount, total spen*, ^sum$,
  *summe$, gesamt$, totaal$, summa$, suma$, razem$, итого, 合計, 合计`)
