import { clueWording } from './lists/clues'
import { routingBanks } from './lists/clutter'
import { keysIn } from './phrases'

// Where the other party stands in the text of each payment system.

export const bankKeys = keysIn(`${clueWording.bank},${routingBanks}`)

/** These systems name the other party's bank before the party. */
export const namesBankFirst = (text: string): boolean =>
  /\b(?:spei|interbancari[oa]|pix|ted|nip|nibss|instapay|pesonet|bi-fast|duitnow|ibg|payshap|a (?:nequi|daviplata))\b/i.test(
    text,
  )

/** Labels after which the name stands, however much comes before. */
const nameLabels = [
  // "PP.4711.PP . Spotify, Ihr Einkauf bei Spotify", "BONIFICO A FAVORE DI ROSSI", "Card transaction issued by Lidl"
  /\b(?:ihr einkauf bei|a favore? d[ie]|presso|esercente|issued by)[: ]+(?=\S)/i,
  // "/TRTP/SEPA INCASSO/NAME/Eneco/", "Naam: Eneco", "ORIG CO NAME:GEICO", "ABWA+Lidl"
  /\/NAME\/|\bABW[AE]\+|\b(?:naam|name|empf(?:ä|ae)nger|auftraggeber|odbiorca|beneficiario|pour|de) ?: ?/i,
  // "EUROPESE DOMICILIERING SCHULDEISER : LUMINUS"
  /\b(?:schuldeiser|(?<!bankier )begunstigde|cr[ée]ancier|b[ée]n[ée]ficiaire|creditore?|acreedor|payee|merchant|beneficiary?|ordonator|tranzac[tț]ie la) ?: ?(?=\p{L}{3})/iu,
  // "Ord: BARILLA SPA Ben: ROSSI MARCO", where the first is the other party
  /\b(?:ord|ordinante|ben|benef|nadawca|příjemce|mottagare|mottaker|modtager|saaja|kedvezményezett|alıcı|favorecido)\.?: ?(?=\p{L}{3})/iu,
  // "PAGO INTERBANCARIO A BANORTE AL BENEF. ANA RUIZ", "SPEI RECIBIDO DE BANAMEX DEL CLIENTE ACME"
  /\b(?:spei|interbancario)\b.*? (?:benef\.?|(?:al|del) cliente|por orden de) (?=\p{L}{3})/iu,
  // "TRANSFERENCIA PIX DES: ANA LIMA", "Pix enviado: Cp :60701190-ANA LIMA"
  /\b(?:pix|ted)\b.{0,24} (?:(?:des|dest|rem|remet)[:.] ?|"?cp ?: ?\d+-)/i,
  // "VIR SEPA EMIS /MOTIF cadeau /BEN LUC MARTIN"
  / \/(?:ben|de|frm) (?=\p{L})/iu,
  // "Nazwa odbiorcy: JAN NOWAK", "Lokalizacja: Adres: ZABKA", "PayNow Transfer 4711 To: TAN WEI"
  /\b(?:nazwa (?:odbiorcy|nadawcy)|lokalizacja ?:.{0,60}adres|paynow.{0,40}\b(?:to|from)) ?: ?(?=\p{L})/iu,
  // "FASTER PAYMENTS RECEIPT REF.DINNER FROM ANN LEE", "TRF/food/FRM CHI OBI TO ADE BELLO"
  /^faster payments receipt ref.* from |\bfrm .{5,60}? to (?=\p{L})/iu,
  // "Miete OG/000001234 BKAUATWWXXX AT611904300234573201 Eva Gruber"
  /\b(?:[BFOVZ][GDEI]|MC)\/0+ [A-Z\d]{8,11} [A-Z]{2}0+ (?=\p{L})/u,
  // "NIBSS Instant Payment Outward via GTWORLD food TO OPAY/ADE BELLO", "Abbuchung Dauerauftrag FE/000123 EVA GRUBER"
  /^nibss .{0,120}? to [\w ]{2,20}\/ ?(?=\p{L})|^(?:abbuchung|gutschrift) [\p{L} ]{0,30}[A-Z]{2}\/0+ /iu,
  // "50100123456789-TPT-rent-RAMESH KUMAR"
  /^0+-tpt-[^-]*-/i,
  // "三菱UFJ銀行 渋谷支店 普通預金 1234567 ヤマダ タロウ"
  /支店 ?(?:普通|当座)(?:預金)? ?\d+ ?(?=\D)/,
  // "Bill payment MB-ENBRIDGE", for mobile banking
  /(?:^|\| |payment )mb-(?!way)/i,
  // "Einkauf ZKB Visa Debit Card Nr. xxxx 1234, Migros"
  /\b(?:card|karte) nr\.? [x\d ]+, /i,
  // "BETALING VIA BANCONTACT 03-02-2026 OM 12.30 UUR DELHAIZE". A row's time has become 000 by now.
  / (?:om|[aà]) [\d.:]{3,5} (?:uur|heures),? /i,
  // "ADDEBITO SEPA DD PER FATTURA A VOSTRO CARICO Incasso 4711 SDD da IT39001000002221101203 HERA"
  /\bsdd da (?=[a-z]{2}\d)/i,
  // "PAIEMENT CB 1403 ST HERBLAIN DECATHLON CARTE 4412", where the town comes first
  /^paiement (?:cb|psc) \d{4} (?:(?:ste?|sainte?|l[ae]s?) )?\S+ (?:sur \S+ |\d\d? )?(?=.+ carte \d)/i,
]
// "UPI/DR/412345678901/SWIGGY/YESB/swiggy@ybl/Pay", "NEFT CR-HDFC0000001-ACME PVT LTD-SALARY"
const indianPayment =
  /^(?:(?:to|by) transfer[- ]+(?:inb )?|(?:wdl|dep) tfr |(?:mmt|inf|bil|ib|mb)[/:]|sent ?|recd:)?(?:upi(?:out|in|a[rb])?|neft|imps|rtgs|n?ach)(?: ?[dc]r?)? ?(?:[-/*:]|0{3}(?=\p{L}))/iu
const indianCode = /^(?:[dc]r|p2[amp]|upi|na|[im]b|pay(?:ment)?(?: .*)?|\S*\d{3}.*|.*\bbank(?: ltd| of \w+)?|\s*)$/i

/** What these systems run into the name, or put in its way. */
const repairs: [RegExp, string][] = [
  // "SPEI RECIBIDOBANORTE / 0123456789 072 0140326RENTA"
  [/^(spei (?:enviado|recibido))(?=\p{L})/iu, '$1 '],
  [/^(spei .* 000)(?=\p{L})/iu, '$1 '],
  // "PIX TRANSF ANA LIMA14/03"
  [/^((?:pix|rshop)\b.*\p{L})(?=000$)/iu, '$1 '],
  // "TRSF E-BANKING DB 0910/FTFVA/WS95031 39358/OVO", "口座振替4"
  [/(ftfva\S* \d+)\/|^(口座振替|振込)\d\b/i, '$1$2 '],
  // "[PR]METRO 742", "Kredit: ALZA", "4835-****-****-7714 Df"
  [/^\[[A-Z]{2}\]|^Kredit:|^0+-[*-]{10}0+ +[DI]f\b/, ''],
  // "GIDEN FAST-ALI KAYA-kira"
  [/^g[eiİ][dl]en (?:fast|eft|havale) ?-([^-]+)-?/i, '$1 | '],
  // "CASH APP*ANN LEE", 'Zelle payment to ANN LEE for "rent"'
  [/^(?:cash app|venmo) ?\*(?=.*\p{L}{3})| for (?=")/iu, '|'],
  // "Belastung TWINT: MEIER, URS"
  [/(twint: [^\s,]+),/i, '$1'],
  // "Empfänger: Eva GruberKto/IBAN: DE02"
  [/Kto\/IBAN/, '|'],
  // "BANKIER BEGUNSTIGDE: GKCCBEBB AN PEETERS"
  [/\b(?:bankier (?:begunstigde|opdrachtgever)|bic) ?:? [a-z]{6}[a-z\d]{2}(?:[a-z\d]{3})?\b/i, '|'],
]

/** The text from where a label or a fixed order of fields puts the name, or else all of it. */
export function fromNameOn(written: string): string {
  if (indianPayment.test(written)) {
    const fields = written.replace(indianPayment, '').split(/[-/*|]/)
    const name = fields.find((field) => !indianCode.test(field.trim()))
    return name?.replace(/(.*?)\d*@.*/, (_, user: string) => user.replaceAll('.', ' ')) ?? written
  }
  const text = repairs.reduce((mended, [fault, repair]) => mended.replace(fault, repair), written)
  for (const label of nameLabels) {
    const found = label.exec(text)
    if (found) return text.slice(found.index + found[0].length)
  }
  return text
}
