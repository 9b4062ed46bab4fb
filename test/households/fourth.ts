// Model-written.
import { comma, csv, dayAs, grouped, latin1, newestFirst, point, type Household } from './household'

const aib = (account: string) =>
  csv(
    'Posted Account, Posted Transactions Date, Description1, Description2, Description3, Debit Amount, Credit Amount,Balance,Posted Currency,Transaction Type,Local Currency Amount,Local Currency',
    ({ date, amount, balance, cells: [text, more = '', type = amount < 0 ? 'Debit' : 'Credit'] }) =>
      `"932086 - ${account}","${dayAs(date, 'dd/mm/yyyy')}","${text}","${more}","",${amount < 0 ? `"${grouped(-amount, 'en')}",` : `,"${grouped(amount, 'en')}"`},"${point(balance)}",EUR,"${type}"," ${point(Math.abs(amount))}",EUR`,
  )

/** AIB's current and savings accounts. */
export const ireland: Household = {
  locale: 'en-IE',
  currency: 'EUR',
  accounts: [
    [
      aib('44719020'),
      `m26 +4630.71 income MEDTRONIC VASCULAR~IE2#############
      m2 +140 income DSP CHILD BENEFIT~IE2#############
      m1 -1750 Housing *MOBI RENT KNOCKNACARRA~IE2#############
      m3 -640 Education D/D TIGERS CHILDCA~IE2#############~Direct Debit
      m8 -90..210 Bills D/D SSE AIRTRICITY~IE2#############~Direct Debit
      m12 -55 Bills D/D VIRGIN MEDIA I~IE2#############~Direct Debit
      m4 -212.40 Bills D/D LAYA HEALTHCAR~IE2#############~Direct Debit
      m6 -16.99 Subscriptions VDP-NETFLIX.COM
      m14 -11.99 Subscriptions VDP-Spotify P3^#^#
      m5 -39 Subscriptions D/D FLYEFIT~IE2#############~Direct Debit
      m27 -500 transfer *MOBI SAVINGS-118 => *MOBI CURRENT-020
      x10 -50 transfer VDP-Revolut**4471*
      x64 -9..140 Groceries VDC-DUNNES KNOCKNA | VDC-ALDI 72 0## | VDC-JOYCES SUPERMA | VDC-TESCO STORES 3 | VDC-CENTRA SALTHIL
      x24 -12..85 Eating_out VDC-SUPERMACS EYRE | VDC-THE DOUGH BROS | VDP-JUST EAT IRELA | VDC-O'CONNORS PUB
      x30 -3..9 Coffee VDC-COFFEEWERK AND | VDC-SumUp *Jungle Caf
      x18 -20..85 Transport VDC-CIRCLE K WESTS | VDC-APPLEGREEN GAL | VDP-IRISH RAIL
      x22 -9..130 Shopping VDC-PENNEYS GALWAY | VDP-Amazon.ie*^^## | VDC-WOODIES GALWAY | VDC-SMYTHS TOYS
      x2 +10..45 Shopping VDP-Amazon.ie
      x8 -9..70 Health VDC-MCSHARRYS PHAR | VDC-BARNA MEDICAL
      x2 -180..560 Travel VDP-RYANAIR | VDP-WESTPORT WOODS
      x5 -60 Cash VDA-AIB SALTHILL~~ATM
      x3 -18 Fees FEE-QTR TO 28AUG26~932086-44719020`,
    ],
    [aib('44719118'), 'x1 +38.12 income NET INTEREST'],
  ],
}

const mBank = (account: string) =>
  newestFirst(
    csv(
      `mBank S.A. Bankowość Detaliczna;\r\n\r\n#Klient;\r\nANNA WRÓBEL;\r\n\r\n#Za okres:;\r\n01.05.2026;31.12.2026;\r\n\r\n#Data operacji;#Opis operacji;#Rachunek;#Kategoria;#Kwota;`,
      ({ date, amount, cells: [text, category = 'Bez kategorii'] }) =>
        `${date};"${text}";"${account}";"${category}";${grouped(amount, 'fr').replace(/\s/g, ' ')} PLN;;`,
    ),
  )
const byCard = '  ZAKUP PRZY UŻYCIU KARTY W KRAJU'
const sent = '  PRZELEW ZEWNĘTRZNY WYCHODZĄCY  ##########################'

/** mBank's account and card, with the bank's own categories. */
export const poland: Household = {
  locale: 'pl-PL',
  currency: 'PLN',
  accounts: [
    [
      mBank('eKonto 4411 ... 9020'),
      `m10 +11240.50 income NOKIA SOLUTIONS AND NETWORKS, WYNAGRODZENIE ZA {mm/yyyy}  PRZELEW ZEWNĘTRZNY PRZYCHODZĄCY~Wynagrodzenie
      m5 -3100 Housing MAREK ZIELIŃSKI, NAJEM UL. JEDNOŚCI 12/4${sent}~Czynsz i wynajem
      m6 -1250 Education AKADEMIA MALUCHA SP. Z O.O., ZOSIA WRÓBEL OPŁATA {mm/yyyy}${sent}~Przedszkole i opiekunka
      m14 -160..290 Bills TAURON SPRZEDAŻ SP. Z O.O., FAKTURA ########${sent}~Prąd
      m18 -139.99 Bills ORANGE POLSKA S.A., F00########${sent}~TV, internet, telefon
      m11 -1000 transfer ANNA WRÓBEL, PRZELEW ŚRODKÓW  PRZELEW WŁASNY~Przelew własny
      m20 -1100..1900 transfer RĘCZNA SPŁATA KARTY KREDYT.~Spłata karty kredytowej => SPŁATA - PRZELEW WEWNĘTRZNY~Spłata karty kredytowej
      x80 -12..260 Groceries JMP S.A. BIEDRONKA 3###${byCard}~Żywność i chemia domowa | ZABKA Z#### K.1${byCard}~Żywność i chemia domowa | HERT 41${byCard}~Żywność i chemia domowa
      x16 -30..380 Shopping ALLEGRO.PL  BLIK ZAKUP E-COMMERCE~Akcesoria i wyposażenie | ROSSMANN 0#${byCard}~Zdrowie i uroda
      x2 +30..140 Shopping ALLEGRO.PL  BLIK KOR. ZAKUPU E-COMMERCE~Wpływy - inne
      x4 -200 Cash EURONET 4###  WYPŁATA W BANKOMACIE~Wypłata gotówki`,
    ],
    [
      mBank('Visa Classic 4056 ... 7730'),
      `m3 -49 Subscriptions NETFLIX.COM${byCard}~Multimedia, książki i prasa
      m9 -26.99 Subscriptions Spotify P3^##^${byCard}~Multimedia, książki i prasa
      m2 -169 Subscriptions ZDROFIT${byCard}~Sport i hobby
      x26 -28..190 Eating_out PYSZNE.PL${byCard}~Jedzenie poza domem | KONSPIRA${byCard}~Jedzenie poza domem | PASIBUS${byCard}~Jedzenie poza domem
      x12 -170..320 Transport ORLEN STACJA NR 4##${byCard}~Paliwo
      x8 -20..220 Health APTEKA GEMINI${byCard}~Zdrowie i uroda
      x8 -60..340 Shopping RESERVED 11####${byCard}~Odzież i obuwie | SMYK${byCard}~Art. dziecięce i zabawki
      x2 -700..1900 Travel WILLA POD REGLAMI${byCard}~Podróże i wyjazdy`,
    ],
  ],
}

const george = (iban: string) =>
  newestFirst(
    csv(
      'Eigene IBAN;Buchungsdatum;Partnername;Betrag;Währung;Buchungs-Details;Buchungsreferenz',
      ({
        date,
        amount,
        id,
        cells: [name, details = `POS ${comma(Math.abs(amount))} AT K1 ${dayAs(date, 'dd.mm.')} 17:12`],
      }) => `${iban};${dayAs(date, 'dd.mm.yyyy')};${name};${grouped(amount, 'de')};EUR;${details};20111${id}ALB`,
    ),
  )

/** Erste Bank's account and savings. */
export const austria: Household = {
  locale: 'de-AT',
  currency: 'EUR',
  accounts: [
    [
      latin1(george('AT482011184471902000')),
      `m28 +3720.40 income AVL List GmbH~Gehalt {mm/yyyy}
      m8 +209.30 income Finanzamt Österreich~Familienbeihilfe {mm/yyyy}
      m5 -964.18 Housing ÖWG Wohnbau~Vorschreibung {mm/yyyy} Obj. 4411/12
      m10 -286 Education WIKI Kinderbetreuungs GmbH~Beitrag {mm/yyyy} Lena
      m7 -96 Bills Energie Graz GmbH~Teilbetrag Strom ##########
      m15 -42.90 Bills T-Mobile Austria GmbH~Magenta Rechnung ############
      m1 -88.14 Bills Grazer Wechselseitige~Pol. ####### Folgeprämie
      m2 -15.30 Bills ORF-Beitrags Service GmbH~Beitragsnummer ##########
      m3 -29.90 Subscriptions FITINN Sportstudio~Mitgliedsbeitrag {mm/yyyy}
      m11 -13.99 Subscriptions NETFLIX.COM~E-COMM 13,99 NL K1 {dd.mm.} 04:10
      m16 -32.90 Subscriptions Kleine Zeitung GmbH & Co KG~Abo ########
      m29 -400 transfer Katharina Hofer~Urlaub => Katharina Hofer~Urlaub
      x70 -7..115 Groceries BILLA DANKT 000#### | SPAR DANKT #### | HOFER DANKT | MARTIN AUER GMBH
      x22 -12..80 Eating_out DER STEIRER | GASTHAUS ZUR ALTEN PRESS | MCDONALDS 0## | foodora~E-COMM AT K1 {dd.mm.}
      x14 -20..80 Transport TURMOEL 4## | OEBB TICKETSHOP~E-COMM AT K1 {dd.mm.} | OMV 2###
      x22 -8..130 Shopping DM-FIL. 0### | KASTNER & OEHLER | XXXLUTZ DANKT | AMAZON* ^^#^^####~E-COMM LU K1 {dd.mm.}
      x2 +15..50 Shopping AMAZON* ^^#^^####~Gutschrift E-COMM LU K1
      x6 -8..60 Health ADLER APOTHEKE
      x2 -250..640 Travel JUFA HOTEL SCHLADMING
      x6 -100 Cash ~AUTOMAT 0004#### K1 {dd.mm.} 12:40`,
    ],
    [latin1(george('AT212011184471902001')), 'x1 +21.40 income ~Habenzinsen'],
  ],
}
