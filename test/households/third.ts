// Model-written.
import { comma, csv, dayAs, newestFirst, point, type Household } from './household'

const westpac = (account: string) =>
  newestFirst(
    csv(
      'Bank Account,Date,Narrative,Debit Amount,Credit Amount,Balance,Categories,Serial',
      ({ date, amount, balance, cells: [text, type = 'OTHER'] }) =>
        `${account},${dayAs(date, 'dd/mm/yyyy')},"${text}",${amount < 0 ? `${point(-amount)},` : `,${point(amount)}`},${point(balance)},${type},`,
    ),
  )

/** Westpac's account and card. */
export const australia: Household = {
  locale: 'en-AU',
  currency: 'AUD',
  accounts: [
    [
      westpac('734044719020'),
      `m14 +8420.16 income DEPOSIT-SALARY QLD DEPT OF EDUC 00447190~DEP
      m1 -2730 Housing PAYMENT BY AUTHORITY TO DEFT PAYMENTS DEFT ########~PAYMENT
      m3 -612.40 Education PAYMENT BY AUTHORITY TO DebitSuccess Little Gumnuts ELC ^^^#######~PAYMENT
      x3 -310..460 Bills WITHDRAWAL MOBILE ####### BPAY ALINTA ENE~PAYMENT
      m9 -89 Bills PAYMENT BY AUTHORITY TO Superloop #########~PAYMENT
      m11 -288.15 Bills PAYMENT BY AUTHORITY TO TUH Health Fund ########~PAYMENT
      m12 -96.20 Bills PAYMENT BY AUTHORITY TO SUNCORP INSURANC ^^^########~PAYMENT
      m15 -700 transfer WITHDRAWAL MOBILE ####### TFR Westpac Lif~PAYMENT
      m20 -1800..2600 transfer WITHDRAWAL ONLINE ####### TFR Altitude Bl => TFR FROM Westpac Choice
      x4 -100 Cash WITHDRAWAL AT WBC ATM ANNERLEY ######## {dd/mm/yy}~ATM
      x36 -5..13 Coffee DEBIT CARD PURCHASE SQ *LADY MARMALADE CAF Greenslopes AUS~POS | DEBIT CARD PURCHASE ZARRAFFAS COFFEE MOOROOKA AUS~POS`,
    ],
    [
      westpac('7730'),
      `m4 -20.99 Subscriptions NETFLIX.COM Melbourne AUS
      m10 -30 Subscriptions HUBBL - KAYO ARTARMON AUS
      m17 -13.99 Subscriptions Spotify P2^##^#^#^ Sydney AUS
      m21 -69.80 Subscriptions EZI*Jetts Annerley Mooloolaba AUS
      x52 -15..230 Groceries WOOLWORTHS 2### ANNERLEY AUS | COLES 4### FAIRFIELD AUS | ALDI STORES - MOOROOKA AUS | ROCK N ROLL BUTCHER GREENSLOPES AUS | BAKERS DELIGHT FAIRFIELD AUS
      x26 -16..110 Eating_out GUZMAN Y GOMEZ ANNERLEY AUS | DOORDASH*SUNNYBANKO MELBOURNE AUS | LS Easy Times Brewing Woolloongabba AUS | RED BRICK HOTEL WOOLLOONGABBA AUS
      x18 -25..95 Transport AMPOL MOOROOKA 1####F MOOROOKA AUS | LINKT BRISBANE EIGHT MILE PL AUS | Reddy Express 1### Annerley AUS
      x22 -12..160 Shopping BUNNINGS ###000 ROCKLEA AUS | KMART 1### MT GRAVATT AUS | BABY BUNTING MACGREGOR AUS | AMAZON AU MARKETPLACE SYDNEY SOUTH AUS
      x3 +12..60 Shopping KMART 1### MT GRAVATT AUS
      x8 -15..110 Health CHEMIST WAREHOUSE ANNERLEY AUS | YERONGA FAMILY PRACTIC YERONGA AUS
      x2 -340..820 Travel JETSTAR AIRWAYS MELBOURNE AUS | BIG4 CALOUNDRA AUS
      x4 -30..140 Leisure LONE PINE KOALA SANCT FIG TREE POCK AUS | EVENT CINEMAS MT GRAVATT AUS`,
    ],
  ],
}

const pos = (name: string) => `Pagamento Visa Debit~${name} BOLOGNA IT Carta N. ***** 447 Data operazione {dd/mm/yy}`
const sdd = (name: string) =>
  `SEPA Direct Debit~${name} Addebito SDD fattura a Vs carico da IT##ZZZ00000######## Mand ########`
const fineco = (number: string) =>
  newestFirst(
    csv(
      `Conto Corrente: ${number};;;;;;\r\nIntestazione Conto Corrente: MARCHETTI ELISA;;;;;;\r\n;;;;;;\r\nData_Operazione;Data_Valuta;Entrate;Uscite;Descrizione;Descrizione_Completa;Stato`,
      ({ date, amount, cells }) =>
        `${dayAs(date, 'dd/mm/yyyy')};${dayAs(date, 'dd/mm/yyyy')};${amount < 0 ? `;${comma(amount)}` : `${comma(amount)};`};${cells.join(';')};Contabilizzato`,
    ),
  )

/** Fineco's account, and a Nexi card. */
export const italy: Household = {
  locale: 'it-IT',
  currency: 'EUR',
  accounts: [
    [
      fineco('4471902'),
      `m27 +3180 income Stipendio~Ord: DUCATI MOTOR HOLDING SPA Ben: MARCHETTI ELISA Info-Cli: EMOLUMENTI {mm/yyyy}
      m3 -920 Housing Bonifico SEPA Italia~Ben: Giorgio Venturi Ins: {dd/mm/yyyy} Da: INTERNET Iban: IT60X0542811101000000123456 Causale: Canone locazione via Saragozza
      m10 -345 Education ${sdd('CADIAI COOPERATIVA SOCIALE')}
      m12 -70..190 Bills ${sdd('HERA COMM S.p.A.')}
      m15 -27.95 Bills ${sdd('FASTWEB SPA')}
      x1 -486 Bills ${pos('UNIPOLSAI AG. 1###')}
      m5 -200 transfer Compravendita Titoli~Piano Replay acquisto VANGUARD FTSE ALL-WORLD ETF
      m15 -300..620 transfer SEPA Direct Debit~NEXI PAYMENTS SPA Addebito SDD SALDO E/C CARTA => ADDEBITO IN C/C SALDO PRECEDENTE
      x58 -8..115 Groceries ${pos('COOP ALLEANZA 3.0')} | ${pos('ESSELUNGA SANTA VIOLA')} | ${pos('FORNO BRISA')} | ${pos('CONAD CITY')}
      x40 -1.3..6 Coffee ${pos('CAFFE TERZI')} | ${pos('SumUp *Bar Billi')}
      x20 -16..85 Eating_out ${pos('TRATTORIA DA VITO')} | ${pos('BERBERE')} | ${pos('CREMERIA CAVOUR')} | ${pos("OSTERIA DELL'ORSA")}
      x12 -30..70 Transport ${pos('ENI 0####')} | ${pos('STAZIONE IP 4####')}
      x8 -9..70 Health ${pos('FARMACIA COMUNALE 12')} | ${pos('AUSL TICKET CUP')}
      x5 -100 Cash Prelievo Bancomat~Prelevamento carta N. ***** 447 ATM UNICREDIT BOLOGNA
      m28 -3.95 Fees Canone Mensile Conto~Canone Mensile Conto {mm yyyy}`,
    ],
    [
      csv(
        'Data;Riferimento;Descrizione;Importo (€)',
        ({ date, id, amount, cells }) => `${dayAs(date, 'dd/mm/yyyy')};${id};${cells[0]};${comma(-amount)}`,
      ),
      `m6 -13.99 Subscriptions NETFLIX.COM AMSTERDAM
      m13 -34.99 Subscriptions WWW.DAZN.COM LONDON
      m20 -11.99 Subscriptions SPOTIFYIT STOCKHOLM
      x20 -10..120 Shopping AMZN Mktp IT*^^#^^#### | DECATHLON CASALECCHIO | LA FELTRINELLI BOLOGNA | TIGOTA 4## BOLOGNA
      x2 +15..50 Shopping AMZN Mktp IT
      x6 -20..90 Transport TRENITALIA - LEFRECCE ROMA | ITALOTRENO ROMA
      x2 -190..540 Travel RYANAIR DUBLIN | HOTEL BELVEDERE RICCIONE`,
    ],
  ],
}

const swedbank = (number: string, product: string) =>
  newestFirst((rows) =>
    csv(
      '* Transaktioner Period 2026-05-01 – 2026-12-31 Skapad 2027-01-02 09:14 CET\r\nRadnummer,Clearingnummer,Kontonummer,Produkt,Valuta,Bokföringsdag,Transaktionsdag,Valutadag,Referens,Beskrivning,Belopp,Bokfört saldo',
      (row) =>
        `${rows.indexOf(row) + 1},83279,${number},"${product}",SEK,${row.date},${row.date},${row.date},"${row.cells[0]}","${row.cells.at(-1)}",${point(row.amount)},${point(row.balance)}`,
    )(rows),
  )

/** Swedbank's account and savings. */
export const sweden: Household = {
  locale: 'sv-SE',
  currency: 'SEK',
  accounts: [
    [
      swedbank('9447190201', 'Privatkonto'),
      `m25 +39850 income VOLVO CARS~Lön
      m20 +1250 income FKASSA~Barnbidrag
      m28 -10940 Housing Bostads AB Poseidon
      m28 -1688 Education Göteborgs Stad~Göteborgs Stad Förskola
      m27 -380..820 Bills Göteborg Energi
      m27 -399 Bills TELENOR SVERIGE
      m1 -612 Bills LÄNSFÖRSÄKRINGAR
      m26 -235 Bills Unionen
      m2 -499 Subscriptions NORDIC WELLNESS
      m7 -129 Subscriptions Spotify P3^#^##^
      m15 -169 Subscriptions TV4 PLAY
      m26 -3000 transfer Buffert~Överföring via internet => Buffert~Överföring via internet
      m26 -1500 transfer AVANZA BANK
      x62 -70..1250 Groceries ICA KVANTUM SANN | WILLYS GOTEBORG | HEMKOP MAJORNA | SYSTEMBOLAGET | STORA COOP BACKA
      x26 -115..720 Eating_out MAX BURGERS 20## | FOODORA AB | RESTAURANG KINO | TULLEN MAJORNA
      x20 -38..110 Coffee ESPRESSO HOUSE 3 | Zettle_*da Matte
      x20 -37..860 Transport VASTTRAFIK TO GO | CIRCLE K GOTEBOR | EASYPARK
      x18 -99..1300 Shopping CLAS OHLSON 2### | K*lindex.com | IKEA BACKEBOL | STADIUM 1## GBG
      x2 +99..500 Shopping IKEA BACKEBOL
      x7 -60..420 Health APOTEK HJARTAT | KRONANS APOTEK
      x3 -200..1200 Leisure LISEBERG | FILMSTADEN
      x2 -1800..4800 Travel STENA LINE | FIRST CAMP`,
    ],
    [swedbank('9447190555', 'e-sparkonto'), 'x1 +412.50 income Ränta'],
  ],
}
