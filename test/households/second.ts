// Model-written.
import { workbookOf } from '../support/statementOf'
import { comma, csv, dayAs, newestFirst, point, type Household, type Row } from './household'

const quoted = (...cells: string[]) => cells.map((cell) => `"${cell}"`).join(';')
const pin =
  'BA~Betaalautomaat~Pasvolgnr: 004 {dd-mm-yyyy} 1#:2# Transactie: ^##^## Term: ^^#### Valutadatum: {dd-mm-yyyy}'
const debit = (name: string, words: string) =>
  `${name}~IC~Incasso~Naam: ${name} Omschrijving: ${words} IBAN: NL##RABO0######### Kenmerk: ######## Machtiging ID: ###### Doorlopende incasso`

/** ING's current account and its credit card. */
export const netherlands: Household = {
  locale: 'nl-NL',
  currency: 'EUR',
  accounts: [
    [
      newestFirst(
        csv(
          '"Datum";"Naam / Omschrijving";"Rekening";"Tegenrekening";"Code";"Af Bij";"Bedrag (EUR)";"Mutatiesoort";"Mededelingen";"Saldo na mutatie";"Tag"',
          ({ date, amount, balance, cells: [name, code, type, memo] }) =>
            quoted(
              dayAs(date, 'yyyymmdd'),
              name,
              'NL69INGB0004471902',
              '',
              code,
              amount < 0 ? 'Af' : 'Bij',
              comma(Math.abs(amount)),
              type,
              memo,
              comma(balance),
              '',
            ),
        ),
      ),
      `m24 +4210.33 income UMC Utrecht~OV~Overschrijving~Naam: UMC Utrecht Omschrijving: Salaris periode {mm}
      m20 +612 income BELASTINGDIENST~OV~Overschrijving~Naam: BELASTINGDIENST Omschrijving: VOORSCHOT KINDEROPVANG NR. #########
      m1 -1325 Housing ${debit('MVGM Wonen', 'Termijn {mm-yyyy} Kanaalweg 88')}
      m26 -905.60 Education ${debit('Stichting Ludens', 'Factuur 26###### KDV Noor')}
      m3 -148 Bills ${debit('Vattenfall Klantenservice N.V.', 'Termijnbedrag klantnr #######')}
      m4 -301.50 Bills ${debit('Zorg en Zekerheid', 'Premie {mm-yyyy} relatienr #######')}
      m6 -52.50 Bills ${debit('ZIGGO SERVICES BV', 'Factuur #########')}
      m28 -71.12 Bills ${debit('BghU', 'Aanslag 2026 termijn')}
      m2 -32.99 Subscriptions ${debit('TrainMore Utrecht', 'Contributie {mm-yyyy}')}
      m9 -10.99 Subscriptions ${debit('Videoland door Buckaroo', 'Videoland Plus')}
      m13 -13.99 Subscriptions ${debit('NETFLIX INTERNATIONAL B.V.', 'Netflix Monthly Subscription')}
      m25 -350 transfer Oranje Spaarrekening~GT~Online bankieren~Naar Oranje spaarrekening V44719020
      x2 +200..700 transfer Oranje Spaarrekening~GT~Online bankieren~Van Oranje spaarrekening V44719020
      m5 -150..420 transfer INCASSO CREDITCARD ACCOUNTNR 21000447~DV~Diversen~Zie uw creditcardoverzicht => AFLOSSING~Incasso
      x70 -6..95 Groceries ALBERT HEIJN 1### UTRECHT NLD~${pin} | PLUS Verhoef UTRECHT NLD~${pin} | CCV*Kaashandel De Brink UTRECHT~${pin} | Jumbo Utrecht Merelstr UTRECHT~${pin}
      x16 -12..70 Eating_out BCK*Broodje Mario UTRECHT NLD~${pin} | CCV*Eetcafe De Poort UTRECHT NLD~${pin} | Thuisbezorgd.nl via Takeaway.com~ID~iDEAL~Naam: Thuisbezorgd.nl via Takeaway.com Omschrijving: ^^##^^ bestelling
      m27 -40..120 Transport ${debit('NS GROEP IZ NS REIZIGERS', 'Factuur NS Flex')}
      x22 -8..110 Shopping bol.com b.v.~ID~iDEAL~Naam: bol.com b.v. Omschrijving: ########## bol.com bestelling | HEMA EV0## UTRECHT NLD~${pin} | Kruidvat 7### UTRECHT NLD~${pin} | Prenatal via Stichting Mollie Payments~ID~iDEAL~Naam: Prenatal via Stichting Mollie Payments Omschrijving: Order ######
      x3 +10..60 Shopping bol.com b.v.~OV~Overschrijving~Naam: bol.com b.v. Omschrijving: Terugstorting bestelling ##########
      x3 -30..140 Health Infomedics B.V.~ID~iDEAL~Naam: Infomedics B.V. Omschrijving: Betaalkenmerk ##########
      m26 -3.90 Fees Kosten OranjePakket~DV~Diversen~1 {mm} t/m 30 {mm} ING BANK N.V.`,
    ],
    [
      newestFirst(
        csv(
          '"Datum";"Naam / Omschrijving";"Mutatiesoort";"Af Bij";"Bedrag (EUR)";"Mededelingen";"Kaartnummer"',
          ({ date, amount, cells: [name, type = 'Betaling'] }) =>
            quoted(
              date,
              name,
              type,
              amount < 0 ? 'Af' : 'Bij',
              comma(Math.abs(amount)),
              `Transactiedatum: ${dayAs(date, 'dd-mm-yyyy')}`,
              '5248 **** **** 4471',
            ),
        ),
      ),
      `m8 -2.99 Subscriptions APPLE.COM/BILL ITUNES.COM
      x4 -150..480 Travel TRANSAVIA ^^#^^# SCHIPHOL | Roompot Service BV Goes | Hotel at Booking.com Amsterdam
      x8 -20..70 Transport MyWheels Amsterdam | SHELL HAARRIJN BREUKELEN
      x5 -20..90 Leisure TivoliVredenburg Utrecht | Spoorwegmuseum Utrecht`,
    ],
  ],
}

const santander = (title: string[][], hasBalance: boolean) => (rows: Row[]) =>
  workbookOf([
    ...title,
    ['FECHA OPERACIÓN', 'CONCEPTO', 'IMPORTE EUR', ...(hasBalance ? ['SALDO'] : [])],
    ...rows
      .toReversed()
      .map(({ date, amount, balance, cells }) => [
        dayAs(date, 'dd/mm/yyyy'),
        cells[0],
        amount / 100,
        ...(hasBalance ? [balance / 100] : []),
      ]),
  ])
const card = ', Tarjeta 5489010447190211 , Comision 0,00'
const receipt = ' Nº Recibo 0049 1555 755 ^^^^^^^ Ref. Mandato ########, De'

/** Santander's account and card, as workbooks. */
export const spain: Household = {
  locale: 'es-ES',
  currency: 'EUR',
  accounts: [
    [
      santander(
        [
          ['Cuenta Online', 'ES7600491555112044719020'],
          ['Titular', 'LUCIA FERRER SOLER'],
        ],
        true,
      ),
      `m28 +3240.18 income Transferencia De Ford España S.l., Concepto Nomina {mm/yyyy}.
      m2 -890 Housing Transferencia A Favor De Amparo Gil Marti Concepto: Alquiler Piso Sueca 41
      m4 -335 Education Recibo Centro Infantil Els Menuts S.l.${receipt}
      m7 -48..105 Bills Recibo Iberdrola Clientes, S.a.u${receipt}
      x4 -45..70 Bills Recibo Emivasa${receipt}
      m9 -35 Bills Recibo Digi Spain Telecom Slu${receipt}
      m3 -58.20 Bills Recibo Sanitas S A De Seguros${receipt}
      m5 -34.90 Subscriptions Recibo Vivagym Ruzafa${receipt}
      m29 -250 transfer Transferencia A Favor De Lucia Ferrer Soler Concepto: Ahorro
      m1 -300..560 transfer Liquidacion De Las Tarjetas De Credito Del Contrato 0049 1555 502 => Pago Recibo Mes Anterior
      x64 -7..110 Groceries Pago Movil En Mercadona Cadiz, Valencia Es, Tarj. :*190211 | Compra Consum V. Literato, Valencia${card} | Pago Movil En Horno San Valero, Valencia Es, Tarj. :*190211 | Compra Frutas Y Verduras Ali, Valencia${card}
      x34 -6..62 Eating_out Pago Movil En Bar Ricardo, Valencia Es, Tarj. :*190211 | Compra Rte Casa Carmela, Valencia${card} | Compra Glovo ##^^^, Barcelona${card} | Compra Cerveceria Maipi, Valencia${card}
      x12 -10..65 Transport Compra E.s. Pista De Silla, Alfafar${card} | Compra Plenoil Us ###, Valencia${card} | Compra Renfe Virtual Internet, Madrid${card}
      x8 -5..38 Health Pago Movil En Fcia. Ruzafa, Valencia Es, Tarj. :*190211 | Compra Farmacia Lda Pons, Valencia${card}
      x5 -60 Cash Retirada De Efectivo En Cajero Automatico 0049155500## El {dd/mm/yyyy} A Las 18:10..pan:5489010447190211.`,
    ],
    [
      santander([['Tarjeta Crédito Santander', '**** **** **** 7730']], false),
      `m11 -13.99 Subscriptions Netflix.com
      m16 -9.99 Subscriptions Filmin
      x22 -12..120 Shopping Www.amazon* ^^#^^#### | Zara Valencia Colon | El Corte Ingles | Juguettos Ruzafa | Decathlon Alfafar
      x3 +15..50 Shopping Zara Valencia Colon
      x3 -90..380 Travel Vueling Airlines | Casa Rural El Molino | Balearia Web
      x6 -14..70 Leisure Cines Lys | Oceanografic Taquillas | Entradas.com`,
    ],
  ],
}

const td = (form: string, sign: number) => (rows: Row[]) =>
  rows
    .map(
      ({ date, amount, balance, cells }) =>
        `${dayAs(date, form)},${cells[0]},${amount < 0 ? `${point(-amount)},` : `,${point(amount)}`},${point(sign * balance)}`,
    )
    .join('\n')

/** TD's chequing account and Visa card, which have no header. */
export const canada: Household = {
  locale: 'en-CA',
  currency: 'CAD',
  accounts: [
    [
      td('yyyy-mm-dd', 1),
      `m15 +3105.77 income SHOPIFY INC      PAY
      m30 +3105.77 income SHOPIFY INC      PAY
      m20 +318.40 income CANADA           CCB
      m1 -2140 Housing MINTO APARTMENT  RLS
      m2 -478.50 Education ANDREW FLECK CHILD  FEE
      m9 -60..130 Bills HYDRO OTTAWA     BPY
      m12 -96.05 Bills ROGERS       ^#^#^#
      m14 -163.12 Bills TD Ins/TD Assur  INS
      m16 -400 transfer ^^### TFR-TO 6447190
      m17 -250 transfer WS INVESTMENTS   INV
      m22 -1400..2100 transfer ^^### TFR-TO C/C => PAYMENT - THANK YOU
      m18 -412.30 Transport TOYOTA FINANCE   LOAN
      x5 -80 Cash TD ATM W/D    00####
      m28 -16.95 Fees MONTHLY ACCOUNT FEE`,
    ],
    [
      newestFirst(td('mm/dd/yyyy', -1)),
      `m3 -21.46 Subscriptions NETFLIX.COM
      m8 -14.34 Subscriptions Spotify P3^#^#^##^
      m13 -24.86 Subscriptions CRAVE
      m19 -45.19 Subscriptions MOVATI ATHLETIC TRAIN
      x44 -18..190 Groceries FARM BOY \\#90 | LOBLAWS \\#1050 | FOOD BASICS 884 | COSTCO WHOLESALE W540 | HERB & SPICE SHOP
      x26 -14..90 Eating_out SHAWARMA PALACE | TST-Elgin Street Diner | UBER CANADA/UBEREATS | THE ROYAL OAK BANK ST
      x36 -3..9 Coffee TIM HORTONS \\#2### | BRIDGEHEAD GLEBE
      x16 -20..75 Transport PETRO-CANADA 6#### | PRESTO FARE/^^#^^# | PIONEER STN \\#2##
      x22 -12..150 Shopping AMZN Mktp CA*^^#^^#### | CDN TIRE STORE \\#00### | DOLLARAMA \\# 4## | MOUNTAIN EQUIPMENT COMPAN
      x3 +15..70 Shopping CDN TIRE STORE \\#00###
      x8 -12..180 Health SHOPPERS DRUG MART \\#06## | GLEBE DENTAL CENTRE
      x2 -300..640 Travel PORTER AIRLINES | AIRBNB * HM^^^^^^
      x4 -25..90 Leisure CINEPLEX \\#72## | CDN MUSEUM OF NATURE`,
    ],
  ],
}
