// Model-written.
import { csv, dayAs, grouped, latin1, newestFirst, point, type Household } from './household'

const sides = (amount: number, write: (cents: number) => string, mark: string) =>
  amount < 0 ? `${write(-amount)}${mark}` : `${mark}${write(amount)}`

/** Bank of America checking, and a Wells Fargo card, which has no header. */
export const northCarolina: Household = {
  locale: 'en-US',
  currency: 'USD',
  accounts: [
    [
      csv(
        'Description,,Summary Amt.\r\nBeginning balance as of 05/01/2026,,"9,361.20"\r\n\r\nDate,Description,Amount,Running Bal.',
        ({ date, amount, balance, cells }) =>
          `${dayAs(date, 'mm/dd/yyyy')},"${cells[0]}","${grouped(amount, 'en')}","${grouped(balance, 'en')}"`,
      ),
      `m15 +3720.40 income IQVIA INC DES:PAYROLL ID:###### INDN:OKAFOR,DANA CO ID:1561323952 PPD
      m28 +3720.40 income IQVIA INC DES:PAYROLL ID:###### INDN:OKAFOR,DANA CO ID:1561323952 PPD
      m2 -1986.33 Housing NSM DBAMR.COOPER DES:NSM DBAMR ID:####### INDN:DANA OKAFOR CO ID:0000000160 WEB
      m3 -1040 Education BRIGHTWHEEL DES:LITTLE ACO ID:^^##^# INDN:DANA OKAFOR CO ID:4270465600 WEB
      m9 -95..230 Bills DUKEENERGY DES:BILL PAY ID:######### INDN:DANA OKAFOR CO ID:DEFPAYMENT WEB
      m12 -163.20 Bills NC FARM BUREAU DES:INS PREM ID:####### INDN:DANA OKAFOR CO ID:1560624180 PPD
      m18 -412.77 Transport TOYOTA ACH RTL DES:{mmddyyyy} ID:^^##^^# INDN:DANA OKAFOR CO ID:4953775816 WEB
      m16 -400 transfer Online Banking transfer to SAV 8841 Confirmation\\# ##########
      m17 -250 transfer FID BKG SVC LLC DES:MONEYLINE ID:Z######## INDN:DANA OKAFOR CO ID:0368004600 PPD
      m21 -1200..2100 transfer WELLS FARGO CARD DES:CCPYMT ID:######## INDN:OKAFOR DANA CO ID:3411692930 WEB => ONLINE ACH PAYMENT THANK YOU
      x5 -80 Cash BKOFAMERICA ATM {mm/dd} \\#00000#### WITHDRWL NORTH HILLS RALEIGH NC`,
    ],
    [
      newestFirst((rows) =>
        rows
          .map(
            ({ date, amount, cells }) => `"${dayAs(date, 'mm/dd/yyyy')}","${point(amount)}","*","","${cells[0]}"\r\n`,
          )
          .join(''),
      ),
      `m6 -18.99 Subscriptions HLU*HULUPLUS HULU.COM/BILLCA
      m11 -2.99 Subscriptions APPLE.COM/BILL 866-712-7753 CA
      m5 -49 Subscriptions ABC*O2 FITNESS 888-8279262 NC
      x58 -14..190 Groceries HARRIS TEETER \\#0### RALEIGH NC | FOOD LION \\##### RALEIGH NC | LOWES FOODS \\#1## CARY NC | GRAND ASIA MARKET RALEIGH NC
      x34 -11..85 Eating_out TST* BEASLEYS CHICKEN RALEIGH NC | BOJANGLES ### RALEIGH NC | DD *DOORDASH COOKOUT 855-973-1040 CA | BIDA MANDA RALEIGH NC
      x26 -4..9 Coffee SQ *JUBALA Raleigh NC | DUNKIN \\#35#### RALEIGH NC
      x22 -28..62 Transport SHEETZ 0### RALEIGH NC | MURPHY7###ATWALMART GARNER NC
      x30 -9..150 Shopping AMAZON MKTPL*^##^^#^^# Amzn.com/billWA | TARGET 000##### RALEIGH NC | BELK \\#### CRABTREE RALEIGH NC
      x3 +15..70 Shopping BELK \\#### CRABTREE RALEIGH NC
      x7 -15..160 Health WAKEMED MYCHART 919-350-8359 NC | WALGREENS \\##### RALEIGH NC
      x3 -220..620 Travel BREEZE AIRWAYS ^^#^^ UT | TWIDDY & COMPANY DUCK NC`,
    ],
  ],
}

/** Lloyds' current account, and a NatWest card, whose purchases are positive. */
export const unitedKingdom: Household = {
  locale: 'en-GB',
  currency: 'GBP',
  accounts: [
    [
      newestFirst(
        csv(
          'Transaction Date,Transaction Type,Sort Code,Account Number,Transaction Description,Debit Amount,Credit Amount,Balance',
          ({ date, amount, balance, cells: [type, text] }) =>
            `${dayAs(date, 'dd/mm/yyyy')},${type},'30-94-57,28817460,${text},${sides(amount, point, ',')},${point(balance)}`,
        ),
      ),
      `m25 +4312.18 income BGC~LEEDS TEACHING HOS
      m1 -1043.61 Housing DD~SKIPTON B S
      m1 -178 Bills DD~LEEDS CITY COUNCIL
      m4 -142 Bills DD~OCTOPUS ENERGY
      m8 -44.50 Bills DD~YORKSHIRE WATER
      m14 -31.20 Bills DD~H3G
      m19 -52.84 Bills DD~ADMIRAL INSURANCE
      m3 -520 Education FPO~HMRC TFC 1100######### 40 {ddmmyy}
      m2 -26.99 Subscriptions DD~PURE GYM LTD
      m26 -300 transfer SO~R J HOLDSWORTH
      x2 +200..600 transfer FPI~R J HOLDSWORTH RAINY DAY RP4679#########
      m27 -150 transfer DD~VANGUARD ASSET MAN
      m16 -600..1300 transfer DD~NATWEST BANK => Payment~DIRECT DEBIT PAYMENT - THANK YOU
      x24 -3..8 Coffee DEB~LAYNES ESPRESSO CD 4417 | DEB~CAFFE NERO CD 4417
      x18 -2..19 Transport DEB~FIRST WEST YORKSHI CD 4417 | DEB~NORTHERN TRAINS CD 4417
      x6 -40 Cash CPT~LNK SAINSBURYS BAN CD 4417 {ddmmyy}`,
    ],
    [
      csv(
        '\r\nDate, Type, Description, Value, Balance, Account Name, Account Number\r\n',
        ({ date, amount, cells: [type, text] }) =>
          `${dayAs(date, 'dd/mm/yyyy')},${type},"'${text}",${point(-amount)},,"'HOLDSWORTH RJ","'552085******9032",`,
      ),
      `m7 -12.99 Subscriptions Purchase~NETFLIX.COM LONDON GBR
      m13 -9.99 Subscriptions Purchase~NOW ##^## ENTERTAINMENT ISLEWORTH GBR
      x62 -6..120 Groceries Purchase~WM MORRISONS STORE LEEDS GBR | Purchase~SAINSBURYS S/MKTS MOORTOWN GBR | Purchase~CO-OP GROUP 07#### LEEDS GBR
      x24 -9..75 Eating_out Purchase~BUNDOBUST LEEDS GBR | Purchase~DELIVEROO LONDON GBR | Purchase~THE MUSTARD POT LEEDS GBR | Purchase~NANDOS.CO.UK LONDON GBR
      x14 -35..72 Transport Purchase~TESCO PAY AT PUMP 3### LEEDS GBR | Purchase~MFG MOORTOWN LEEDS GBR
      x26 -7..120 Shopping Purchase~AMZNMKTPLACE*^##^^ AMAZON.CO.UK GBR | Purchase~NEXT DIRECTORY ONLINE GBR | Purchase~DUNELM SOFT FURNISHINGS LEEDS GBR
      x4 +12..60 Shopping Purchase~NEXT DIRECTORY ONLINE GBR
      x4 -9..75 Health Purchase~MYDENTIST LEEDS GBR | Purchase~SPECSAVERS LEEDS GBR
      x3 -190..700 Travel Purchase~JET2HOLIDAYS LEEDS GBR | Purchase~SYKES COTTAGES CHESTER GBR`,
    ],
  ],
}

const bbva = (title: string) =>
  newestFirst(
    csv(
      `${title}\r\nDETALLE DE MOVIMIENTOS\r\nFECHA,DESCRIPCIÓN,CARGO,ABONO,SALDO`,
      ({ date, amount, balance, cells }) =>
        `${dayAs(date, 'dd/mm/yyyy')},"${cells[0]}",${amount < 0 ? `"${grouped(amount, 'en')}",` : `,"${grouped(amount, 'en')}"`},"${grouped(balance, 'en')}"`,
    ),
  )

/** BBVA's account and card. */
export const mexico: Household = {
  locale: 'es-MX',
  currency: 'MXN',
  accounts: [
    [
      bbva('Cuenta: 1528840917'),
      `m14 +27450.30 income PAGO DE NOMINA / IN 42######## CONTINENTAL AUTOMOTIVE
      m28 +27450.30 income PAGO DE NOMINA / IN 42######## CONTINENTAL AUTOMOTIVE
      m2 -13500 Housing SPEI ENVIADO BANORTE / 00######## 072 {ddmmyy}0renta depa
      m6 -5200 Education SPEI ENVIADO SANTANDER / 00######## 014 {ddmmyy}0colegiatura Sofia
      m11 -380..900 Bills CFE SUMINISTRADOR / GUIA:####### REF:############ CIE:0578869
      m17 -649 Bills TOTAL PLAY TELECOM / ******4410 RFC: TPT 890516JP5 AUT: ######
      m15 -3000 transfer SPEI ENVIADO NAFIN / 00######## 135 {ddmmyy}0cetesdirecto
      m16 -1500 transfer APARTADO / BNET ########## VACACIONES
      m20 -9000..16000 transfer PAGO TARJETA DE CREDITO / ########## CUENTA: BMOV => BMOVIL.PAGO TDC
      x12 -1000 Cash RETIRO SIN TARJETA / ******4410 | RETIRO CAJERO AUTOMATICO / ******4410 FOLIO:####`,
    ],
    [
      bbva('Tarjeta: 4772********6031'),
      `m8 -249 Subscriptions NETFLIX MX
      m19 -129 Subscriptions STR*SPOTIFY MEXICO
      m4 -599 Subscriptions SMART FIT PROVIDENCIA
      x60 -90..1900 Groceries SORIANA### PROVIDENCIA | FRESKO MIDTOWN | OXXO TERRANOVA GDL | BODEGA AURRERA COLON
      x28 -140..1100 Eating_out REST KARNE GARIBALDI | CLIP MX*TACOS PROVI | DLO*DIDI FOOD | MERPAGO*LACHATA
      x22 -55..140 Coffee STARBUCKS PUNTO SAO PAULO | ZTL*CAFE PALREAL
      x26 -90..1000 Transport GASOL SERV LOS ARCOS | UBER TRIP | OXXO GAS AMERICAS
      x22 -200..2400 Shopping LIVERPOOL ANDARES | MERCADO LIBRE MX | AMAZON MX MARKETPLACE | COPPEL GDL
      x2 +200..900 Shopping LIVERPOOL ANDARES
      x9 -120..950 Health FARM GUADALAJARA ### | SALUD DIGNA GDL
      x2 -2800..7500 Travel VOLARIS WEB | VIVA AEROBUS CIB`,
    ],
  ],
}

const dnb = csv(
  '"Dato";"Forklaring";"Rentedato";"Ut fra konto";"Inn på konto"',
  ({ date, amount, cells }) =>
    `"${dayAs(date, 'dd.mm.yyyy')}";"${cells[0]}";"${dayAs(date, 'dd.mm.yyyy')}";${sides(amount, point, ';')}`,
)

/** DNB's current and savings accounts. */
export const norway: Household = {
  locale: 'nb-NO',
  currency: 'NOK',
  accounts: [
    [
      newestFirst(dnb),
      `m12 +48211 income Lønn Sintef As
      m15 -14280..14390 Housing Lån 1636.44.81920 Terminbeløp
      m1 -4120 Housing Giro ### Ila Borettslag Avtalegiro
      m20 -1630 Education Giro ### Læringsverkstedet As Efaktura
      m18 -600..1700 Bills Giro ### Tibber Norge As Avtalegiro
      m21 -1044 Bills Giro ### Fremtind Forsikring As Avtalegiro
      m24 -449 Bills Giro ### Telenor Norge As Efaktura
      m13 -3000 transfer Kontoregulering ### Fast Oppdrag => Kontoregulering ### Fast Oppdrag
      m14 -2000 transfer Giro ### Nordnet Bank Avtalegiro
      m6 -159 Subscriptions Visa 100021 Netflix.Com
      m9 -199 Subscriptions Visa 100022 Tv 2 Play
      m3 -599 Subscriptions Giro ### 3t-Produkter As Avtalegiro
      x85 -60..1200 Groceries Varekjøp Rema 1000 Ila Mellomila Trondheim Dato {dd.mm} kl. 1#.2# | Varekjøp Kiwi ### Ilsvika Trondheim Dato {dd.mm} kl. 1#.3# | Varekjøp Bunnpris Munkeg Trondheim Dato {dd.mm} kl. 1#.4#
      x18 -150..900 Eating_out Visa 100121 Foodora Norway | Varekjøp Egon Tårnet Trondheim Dato {dd.mm} kl. 19.1#
      x20 -45..110 Coffee Varekjøp Dromedar Kaffeb Nordre Trondheim Dato {dd.mm} kl. 08.1#
      x22 -45..850 Transport Visa 100221 Vipps*Atb As | Varekjøp Uno-X Sluppen Trondheim Dato {dd.mm} kl. 16.0# | Giro ### Autosync As Efaktura
      x22 -99..1500 Shopping Varekjøp Xxl Lade Trondheim Dato {dd.mm} kl. 13.1# | Varekjøp Europris Tiller Dato {dd.mm} kl. 12.2# | Visa 100321 Komplett.No
      x2 +200..700 Shopping Visa 100321 Komplett.No
      x7 -90..600 Health Varekjøp Apotek 1 Torget Trondheim Dato {dd.mm} kl. 11.3#
      x3 -1200..4500 Travel Visa 100421 Norwegian Air | Visa 100421 Thon Hotel Opera`,
    ],
    [newestFirst(dnb), 'x1 +812 income Renter'],
  ],
}

const cgd = (account: string) =>
  latin1(
    newestFirst(
      csv(
        `Consultar saldos e movimentos à ordem - 31-12-2026\r\n\r\nConta ;${account}\r\nData de início ;01-05-2026\r\nData de fim ;31-12-2026\r\n\r\nData mov. ;Data valor ;Descrição ;Débito ;Crédito ;Saldo contabilístico ;Saldo disponível ;Categoria ;`,
        ({ date, amount, balance, cells: [text, category = 'Diversos'] }) =>
          `${dayAs(date, 'dd-mm-yyyy')};${dayAs(date, 'dd-mm-yyyy')};${text} ;${sides(amount, (cents) => grouped(cents, 'de'), ';')};${grouped(balance, 'de')};${grouped(balance, 'de')};${category} ;`,
      ),
    ),
  )

/** Caixa Geral's current and savings accounts, whose categories say little. */
export const portugal: Household = {
  locale: 'pt-PT',
  currency: 'EUR',
  accounts: [
    [
      cgd('0255041877300 - EUR - Conta à ordem'),
      `m23 +2684.12 income TRF UNIVERSIDADE COIM
      m2 -618..626 Housing COBRANCA PRESTACAO
      m8 -45 Housing TRF CONDOMINIO LT 12
      m6 -235 Education TRF JARDIM ESCOLA JOA
      m11 -55..120 Bills EDP COMERCIAL COMERCI
      m15 -22..38 Bills AC AGUAS DE COIMBRA
      m19 -64.99 Bills MEO SA
      m3 -41.37 Bills FIDELIDADE COMPANHIA
      m24 -200 transfer TRF CXDAPP => TRF CXDAPP
      m25 -100 transfer IGCP CERT AFORRO
      m9 -12.99 Subscriptions COMPRA NETFLIX COM~COMPRAS
      m4 -34.90 Subscriptions SOLINCA HEALTH FITNES
      m5 -5.15 Fees MANUT CONTA PACOTE CA
      x70 -7..110 Groceries COMPRA PINGO DOCE COI~COMPRAS | COMPRA CONTINENTE BOM~COMPRAS | COMPRA TALHO CENTRAL~COMPRAS
      x24 -9..55 Eating_out COMPRA REST ZE MANEL~COMPRAS | COMPRA CHURRASQUEIRA~COMPRAS
      x26 -2..6 Coffee COMPRA PASTELARIA VEN~COMPRAS
      x22 -8..70 Transport COMPRA PRIO ENERGY~COMPRAS | BX VALOR 03 VIA VERDE
      x16 -9..110 Shopping COMPRA WORTEN COIMBRA~COMPRAS | COMPRA ZIPPY FORUM~COMPRAS
      x2 +10..50 Shopping DEVOL COMPRA WORTEN C
      x8 -6..60 Health COMPRA FARMACIA ESTAD~COMPRAS | COMPRA CUF COIMBRA~COMPRAS
      x14 -40 Cash LEVANTAMENTO R Brasil~LEVANTAMENTOS`,
    ],
    [cgd('0255041877961 - EUR - Caixapoupança'), 'x1 +11.42 income JUROS CREDORES'],
  ],
}

const asb = (account: string) =>
  csv(
    `Created date / time : 31 December 2026 / 20:14:07\r\n${account}\r\nFrom date 20260501\r\nTo date 20261231\r\nDate,Unique Id,Tran Type,Cheque Number,Payee,Memo,Amount\r\n`,
    ({ date, amount, id, cells: [type, payee, memo = ''] }) =>
      `${dayAs(date, 'yyyy/mm/dd')},${id},${type},,"${payee}","${memo}",${point(amount)}`,
  )

/** ASB's everyday account and Visa card. */
export const newZealand: Household = {
  locale: 'en-NZ',
  currency: 'NZD',
  accounts: [
    [
      asb('Bank 12; Branch 3141; Account 0288416-00 (Streamline)'),
      `m14 +7420.55 income D/C~D/C FROM BECA LIMITED~SALARY
      m1 -2700 Housing A/P~QUINOVIC KENT TCE~14B HAWKER T88213
      m3 -690 Education D/D~BESTSTART EDUCARE~PARATA M
      m10 -130..290 Bills D/D~MERCURY NZ LTD~#########
      m17 -95 Bills D/D~2DEGREES~BROADBAND ######
      m20 -88.41 Bills D/D~AA INSURANCE~AMV#######
      m15 -400 transfer TFR OUT~MB TRANSFER~TO 12-3141-0288416-50
      m16 -200 transfer A/P~Sharesies Nominee~HP######
      m22 -1100..2000 transfer TFR OUT~MB TRANSFER~TO CARD 7712 THANK YOU => CREDIT~PAYMENT RECEIVED THANK YOU
      x24 -5..12 Coffee EFTPOS~MOJO WILLIS WELLINGTON~EFTPOS | EFTPOS~CUSTOMS BREW BAR WELLINGTON~EFTPOS
      x10 -4..25 Groceries EFTPOS~HATAITAI DAIRY WELLINGTON~EFTPOS`,
    ],
    [
      asb('Card Number XXXX-XXXX-XXXX-7712 (Visa Light)'),
      `m7 -19.99 Subscriptions DEBIT~NEON AUCKLAND
      m12 -18.99 Subscriptions DEBIT~Spotify P3^#^#^# Stockholm
      m5 -119 Subscriptions DEBIT~LES MILLS NZ AUCKLAND
      x54 -20..260 Groceries DEBIT~PAK N SAVE KILBIRNIE WELLINGTON | DEBIT~NEW WORLD CHAFFERS WELLINGTON | DEBIT~MOORE WILSONS WELLINGTON
      x24 -16..120 Eating_out DEBIT~HELL PIZZA HATAITAI | DEBIT~BURGERFUEL CUBA WELLINGTON | DEBIT~LITTLE PENANG WELLINGTON
      x22 -20..115 Transport DEBIT~Z VIVIAN ST WELLINGTON | DEBIT~SNAPPER SERVICES WELLINGTON | DEBIT~WAITOMO TINAKORI WELLINGTON
      x24 -12..180 Shopping DEBIT~THE WAREHOUSE 1## LYALL BAY | DEBIT~MITRE 10 MEGA PETONE | DEBIT~BRISCOES WELLINGTON
      x2 +20..90 Shopping CREDIT~BRISCOES WELLINGTON
      x6 -12..75 Health DEBIT~UNICHEM KILBIRNIE WELLINGTON
      x3 -180..640 Travel DEBIT~AIR NZ ONLINE AUCKLAND`,
    ],
  ],
}
