// Households whose savings and cards are in accounts that are not imported. Model-written.
import { comma, table, whole, type Household } from './household'

export const madrid: Household = {
  locale: 'es-ES',
  currency: 'EUR',
  accounts: [
    [
      table(
        'Movimientos de la Cuenta;;Número de cuenta:;1465 0100 91 1712345678\n;;Titular:;MARTA RUIZ BELMONTE\n\nF. VALOR;CATEGORÍA;SUBCATEGORÍA;DESCRIPCIÓN;COMENTARIO;IMPORTE (€);SALDO (€)',
        '{dd/mm/yyyy};{0};{1};{2};;{sum};{balance}',
        comma,
      ),
      `m27 +2750.40 income Nómina y otras prestaciones~Nómina o Pensión~Nomina recibida INDRA SISTEMAS
      m1 -712.44 Housing Hogar~Hipoteca~Cargo cuota de préstamo 00########
      m3 -70 Housing Hogar~Comunidad~Recibo C.P. ALCALA 212
      m5 -48..110 Bills Hogar~Luz y gas~Recibo IBERDROLA CLIENTES
      m6 -52 Bills Hogar~Teléfono, TV e internet~Recibo O2 FIBRA
      m7 -237.50 transfer Otros gastos~Transferencias~Transferencia emitida a Marta Ruiz
      m8 -150 transfer Inversión~Fondos de inversión~Suscripción FONDO NARANJA S&P
      m9 -100 transfer Otros gastos~Transferencias~Transferencia emitida a Openbank
      m10 -180 Education Educación y salud~Educación~Recibo FUND. SANTA MARIA
      m12 -10.99 Subscriptions Ocio y viajes~Libros, música y videojuegos~Pago en Spotify P#####
      m13 -39.90 Subscriptions Educación y salud~Deporte y gimnasio~Recibo DREAMFIT VENTAS
      x60 -6..90 Groceries Alimentación~Supermercados y alimentación~Pago en AHORRAMAS MADRID ES | Alimentación~Supermercados y alimentación~Pago en LA PLAZA MADRID ES
      x25 -8..60 Eating_out Ocio y viajes~Cafeterías y restaurantes~Pago en CASA PACO MADRID ES
      x12 -30..70 Transport Vehículo y transporte~Gasolina y combustible~Pago en CEDIPSA ES
      x14 -12..90 Shopping Compras~Ropa y complementos~Pago en LEFTIES MADRID ES
      x3 -20..70 Health Educación y salud~Farmacia, herbolario y nutrición~Pago en LDO GARCIA PEREZ
      x3 -90..300 Travel Ocio y viajes~Hotel y alojamiento~Pago en CASONA DE LLANES`,
    ],
  ],
}

export const texas: Household = {
  locale: 'en-US',
  currency: 'USD',
  accounts: [
    [
      table(
        'Date,Description,Original Description,Category,Amount,Status',
        '{yyyy-mm-dd},"{0}","{1}",{2},{sum},Posted',
      ),
      `m15 +3400.18 income H-E-B~H-E-B LP        DIRECT PAY ***####~Paycheck
      m28 +3400.18 income H-E-B~H-E-B LP        DIRECT PAY ***####~Paycheck
      m1 -1890.77 Housing Colonial Savings~COLONIAL SAVINGS MTG PYMT ***####~Category Pending
      m3 -500 transfer USAA Transfer~USAA FUNDS TRANSFER DB~Transfer
      m4 -250 transfer Victory Capital~VICTORY FUNDS PURCHASE ***####~Financial
      m6 -200 transfer Synchrony Bank~SYNCHRONY BANK TRANSFER ***####~Transfer
      m18 -600..1900 transfer Chase~CHASE EPAY ***####~Category Pending
      m9 -431.20 Transport Rbfcu~RBFCU AUTO LN PMT ***####~Category Pending
      m10 -120..280 Bills Pedernales~PEDERNALES ELEC ELEC_BILL ***####~Category Pending
      m11 -64..90 Bills Saws~SAWS EBILL ***####~Category Pending
      m12 -780 Education The Pillars~THE PILLARS CHRI TUITION ***####~Category Pending
      m13 -17.99 Subscriptions Netflix~NETFLIX.COM 866-579-7172 CA~Television
      x50 -20..190 Groceries H-E-B~H-E-B \\#### SAN ANTONIO TX~Groceries
      x20 -9..60 Eating_out Whataburger~WHATABURGER ###~Fast Food
      x4 -40..140 Shopping Academy~ACADEMY SPORTS \\###~Sporting Goods`,
    ],
  ],
}

export const korea: Household = {
  locale: 'ko-KR',
  currency: 'KRW',
  accounts: [
    [
      table(
        '성명,김서연\n계좌번호,3333-01-1234567\n\n거래일시,구분,거래금액,거래 후 잔액,거래구분,내용,메모',
        '{yyyy.mm.dd} 12:10:11,{출금|입금},{sum},{balance},{0},{1},',
        whole,
      ),
      `m25 +4120350 income 일반입금~(주)한빛소프트 급여
      m1 -850000 Housing 자동이체~박영수
      m26 -500000 transfer 자동이체~김서연
      m26 -300000 transfer 자동이체~26주적금
      m27 -200000 transfer 일반이체~미래에셋증권
      m14 -400000..900000 transfer 자동이체~삼성카드
      m20 -150000..230000 Housing 자동이체~아파트관리비
      m21 -69000 Bills 자동이체~SKT통신요금
      m22 -112340 Bills 자동이체~DB손보07###
      m9 -17000 Subscriptions 체크카드결제~넷플릭스서비시스코리아
      x50 -4000..90000 Groceries 체크카드결제~이마트 성수점 | 체크카드결제~씨유(CU)왕십리점 | 체크카드결제~지에스25 행당
      x30 -9000..45000 Eating_out 체크카드결제~(주)우아한형제들 | 체크카드결제~본죽 왕십리점
      x14 -10000..90000 Shopping 체크카드결제~쿠팡(쿠페이)
      x8 -5000..40000 Health 체크카드결제~연세이비인후과의원`,
    ],
  ],
}

export const turkey: Household = {
  locale: 'tr-TR',
  currency: 'TRY',
  accounts: [
    [
      table(
        'Ad Soyad;EMRE YILDIZ\nIBAN;TR33 0006 1005 1978 6457 8413 26\n\nTarih;Açıklama;Etiket;Tutar;Bakiye;Dekont No',
        '{dd/mm/yyyy};{0};{1};{sum};{balance};{id}',
        comma,
      ),
      `m1 +98500.40 income MAAŞ ÖDEMESİ ASELSAN~Maaş
      m3 -28000 Housing FAST-HASAN KARA-Kira {mm}~Para Transferi
      m4 -2200 Housing HAVALE-GÜL SİTESİ-aidat~Para Transferi
      m5 -10000 transfer FAST-EMRE YILDIZ-~Para Transferi
      m6 -3000 transfer AGESA HAYAT VE EMEKLİLİK BES~Emeklilik / Sigorta
      x5 -4000..9000 transfer ALTIN ALIM 1,50 GR~Döviz Al / Sat
      m12 -14000..30000 transfer K.Kartı Ödeme 5549 **** **** 1023~Kart Ödemesi
      m14 -600..1400 Bills ENERJİSA BAŞKENT ELEKTRİK~Fatura Ödemesi
      m15 -540 Bills TURKCELL 532#######~Fatura Ödemesi
      m9 -229.99 Subscriptions SATIŞ-517041*1023-NETFLIX.COM~Alışveriş
      x40 -150..2200 Groceries SATIŞ-517041*1023-BIM ### CANKAYA~Alışveriş | SATIŞ-517041*1023-MIGROS AYRANCI~Alışveriş | SATIŞ-517041*1023-A101 ####~Alışveriş
      x10 -900..2400 Transport SATIŞ-517041*1023-OPET BALGAT~Alışveriş
      x8 -2000 Cash ATM PARA ÇEKME~Para Çekme`,
    ],
  ],
}

export const romania: Household = {
  locale: 'ro-RO',
  currency: 'RON',
  accounts: [
    [
      table(
        'Client:,POPESCU ANDREI-MIHAI\nNumar cont:,RO49BTRL0130120512345678 RON\n\nData tranzactie,Data valuta,Descriere,Referinta tranzactiei,Debit,Credit,Sold contabil',
        '{yyyy-mm-dd},{yyyy-mm-dd},"{0}",{id},{debit},{credit},{balance}',
      ),
      `m10 +11240 income Incasare OP - canal electronic;salariu;ENDAVA ROMANIA SRL
      m12 -2410.18 Housing Rambursare principal credit;ctr #######
      m11 -1500 transfer Transfer intern - canal electronic;;Andrei Popescu;RO12BTRL##########
      m13 -500 transfer Plata OP inter - canal electronic;subscriere;BT ASSET MANAGEMENT SAI
      x6 -300 transfer Plata la POS non-BT cu card VISA;EPOS {dd/mm/yyyy} TID:######## Revolut**4410* Dublin IE
      m15 -140..320 Bills Plata utilitati;E.ON ENERGIE ROMANIA;cod #########
      m16 -96 Bills Plata la POS;EPOS {dd/mm/yyyy} TID:######## DIGI ROMANIA SA BUCURESTI RO
      m17 -1400 Education Plata OP intra - canal electronic;taxa Maria;GRADINITA HELEN
      m9 -59.99 Subscriptions Plata la POS non-BT cu card VISA;EPOS {dd/mm/yyyy} TID:######## NETFLIX.COM Amsterdam NL
      x60 -20..380 Groceries Plata la POS;POS {dd/mm/yyyy} TID:^^###### LIDL 0### CLUJ-NAPOCA RO | Plata la POS;POS {dd/mm/yyyy} TID:^^###### PROFI #### CLUJ RO | Plata la POS non-BT cu card VISA;POS {dd/mm/yyyy} TID:######## KAUFLAND #### CLUJ RO
      x12 -150..330 Transport Plata la POS;POS {dd/mm/yyyy} TID:######## OMV #### CLUJ RO | Plata la POS;POS {dd/mm/yyyy} TID:######## MOL ##### CLUJ RO
      x12 -50..400 Shopping Plata la POS;EPOS {dd/mm/yyyy} TID:######## PayU*eMAG.ro BUCURESTI RO
      x5 -300 Cash Retragere de numerar de la ATM BT;ATM {dd/mm/yyyy}`,
    ],
  ],
}

export const chile: Household = {
  locale: 'es-CL',
  currency: 'CLP',
  accounts: [
    [
      table(
        'Sr(a): ;Camila Andrea Soto Rojas\nCuenta:;00-123-45678-09\n\nFecha;Descripción;Canal o Sucursal;Cargos (CLP);Abonos (CLP);Saldo (CLP)',
        '{dd/mm/yyyy};{0};Internet;{debit};{credit};{balance}',
        whole,
      ),
      `m28 +2350480 income Pago:de Sueldos 0765432109
      m3 -620000 Housing Traspaso A:Jorge Valdes Pino
      m5 -95000..125000 Housing Traspaso A:Comunidad Edificio Lyon
      m1 -250000 transfer Traspaso A:Camila Soto
      m2 -100000 transfer Traspaso A:Fintual Agf
      m6 -300000..600000 transfer Cargo Por Pago Tc
      m10 -28000..52000 Bills Pago:enel Distribucion
      m11 -32990 Bills Pac Vtr Banda Ancha
      m9 -8990 Subscriptions Pago:spotify
      x40 -8000..90000 Groceries Pago:jumbo Bilbao | Pago:sta Isabel Los Leo | Pago:unimarc Manuel Mon
      x14 -20000..50000 Transport Pago:copec App | Pago:uber Trip
      x4 -35000 Health Traspaso A:Paula Diaz Psicologa`,
    ],
  ],
}

export const belgium: Household = {
  locale: 'nl-BE',
  currency: 'EUR',
  accounts: [
    [
      table(
        'Rekeningnummer;Rubrieknaam;Naam;Munt;Afschriftnummer;Datum;Omschrijving;Valuta;Bedrag;Saldo;credit;debet;rekeningnummer tegenpartij;BIC tegenpartij;Naam tegenpartij;Adres tegenpartij;gestructureerde mededeling;Vrije mededeling',
        'BE68539007547034;;PEETERS LOTTE;EUR;2026012;{dd/mm/yyyy};{0};{dd/mm/yyyy};{sum};{balance};{credit};{debit};;;{1};;;{2}',
        comma,
      ),
      `m27 +3120.80 income OVERSCHRIJVING VAN BE12 3456~UZ LEUVEN~/A/ WEDDE {mm}
      m2 -968.41 Housing TERUGBETALING WONINGKREDIET 726-#######-##~~
      m28 -262.50 transfer DOORLOPENDE BETALINGSOPDRACHT NAAR BE71 0961~LOTTE PEETERS~
      m5 -87.50 transfer STORTING PRICOS PENSIOENSPAARFONDS~~
      m8 -150..600 transfer AFREKENING KREDIETKAART UITGAVENSTAAT NUMMER ###~~
      m10 -164 Bills EUROPESE DOMICILIERING SCHULDEISER : ENGIE~ENGIE~Voorschot
      m11 -380..520 Education OVERSCHRIJVING NAAR BE45~VZW DE BENGELTJES~opvang Finn
      m12 -11.99 Subscriptions BETALING VIA DEBIT MASTERCARD {dd-mm-yyyy} OM 03.12 UUR SPOTIFY SE STOCKHOLM MET KBC-DEBETKAART 5127 88XX XXXX 1234 KAARTHOUDER: PEETERS LOTTE~~
      x60 -8..130 Groceries BETALING VIA BANCONTACT {dd-mm-yyyy} OM 17.12 UUR #### COLRUYT HEVERLEE BE3001 MET KBC-DEBETKAART 5127 88XX XXXX 1234 KAARTHOUDER: PEETERS LOTTE~~
      x10 -40..80 Transport BETALING TANKBEURT VIA BANCONTACT {dd-mm-yyyy} OM 08.12 UUR GABRIELS LEUVEN MET KBC-DEBETKAART~~
      x6 -90 Bills OVERSCHRIJVING NAAR BE41~PLUXEE DIENSTENCHEQUES~`,
    ],
  ],
}

export const japan: Household = {
  locale: 'ja-JP',
  currency: 'JPY',
  accounts: [
    [
      table(
        '"日付","摘要","摘要内容","支払い金額","預かり金額","差引残高","メモ","未資金化区分","入払区分"',
        '"{yyyy/mm/dd}","{0}","{1}","{debit}","{credit}","{balance}","","","{振替支払い|振替入金}"',
        whole,
      ),
      `m25 +412380 income 給料~カ）ミナトセイサクシヨ
      m27 -118330 Housing 口座振替３~ＳＭＢＣ（エイブル
      m26 -30000 transfer 口座振替３~ＳＢＩシヨウケン
      m26 -23000 transfer 口座振替３~カクテイキヨシユツカケキン
      m26 -40000 transfer 振込ＩＢ１~スミシンＳＢＩネツト
      m10 -40000..90000 transfer 口座振替３~ミツビシＵＦＪニコス
      m12 -6000..14000 Bills 電気~トウキヨウデンリヨク
      m13 -3000..9000 Bills ガス~トウキヨウガス
      m27 -12480 Bills 保険~ソニ－セイメイ
      m28 -38500 Education 口座振替３~セタガヤクホイクリヨウ
      m9 -1590 Subscriptions デビット１~###### ＮＥＴＦＬＩＸ
      x50 -400..6000 Groceries デビット１~###### オオゼキ | デビット１~###### セブン－イレブン | デビット１~###### サミツト
      x8 -20000 Cash カ－ド~セブンギンコウ
      x4 -220 Fees 手数料~`,
    ],
  ],
}

export const ontario: Household = {
  locale: 'en-CA',
  currency: 'CAD',
  accounts: [
    [
      table(
        '"Account Type","Account Number","Transaction Date","Cheque Number","Description 1","Description 2","CAD$","USD$"',
        'Chequing,01234-5678901,{mm/dd/yyyy},,"{0}","{1}",{sum},',
      ),
      `m15 +6120.10 income PAYROLL DEPOSIT~CITY OF GUELPH
      m1 -2210.45 Housing MISC PAYMENT~CMLS FINANCIAL
      m16 -250 transfer INVESTMENT~SUN LIFE GLOBAL
      m16 -200 transfer MISC PAYMENT~WS INVESTMENTS
      m17 -400 transfer ONLINE TRANSFER TO DEPOSIT ACCOUNT-####~
      x4 -100..700 transfer ONLINE BANKING TRANSFER - ####~
      x20 -20..50 transfer TO FIND & SAVE~
      m20 -400..1200 transfer ONLINE BANKING PAYMENT - ####~CAPITAL ONE M/C
      m21 -200..500 transfer ONLINE BANKING PAYMENT - ####~CDN TIRE MC
      m5 -90..160 Bills HYDRO BILL PMT~ALECTRA
      m6 -214.33 Bills AUTO INSURANCE~GORE MUTUAL
      m7 -395 Bills PROPERTY TAX~GUELPH TAX
      m8 -480 Education E-TRANSFER SENT~MISS ANNAS DAYCARE
      m9 -12.42 Subscriptions VISA DEBIT PURCHASE - ####~SPOTIFY
      x60 -15..180 Groceries CONTACTLESS INTERAC PURCHASE - ####~ZEHRS \\#### | C-IDP PURCHASE-####~FOOD BASICS ###
      x2 +20..60 Shopping INTERAC PURCHASE REFUND - ####~WINNERS ###
      m28 -16.95 Fees MONTHLY FEE~
      m28 +6 Fees MULTIPRODUCT REBATE~`,
    ],
  ],
}

export const scotland: Household = {
  locale: 'en-GB',
  currency: 'GBP',
  accounts: [
    [
      table(
        'Date,Counter Party,Reference,Type,Amount (GBP),Balance (GBP),Spending Category,Notes',
        '{dd/mm/yyyy},{0},{1},{2},{sum},{balance},{3},',
      ),
      `m28 +2980.31 income NHS Lothian~NHS LOTHIAN~DIRECT CREDIT~INCOME
      m1 -925 Housing Umega~FLAT 3F2~FASTER PAYMENT~BILLS_AND_SERVICES
      m2 -168 Bills City of Edinburgh~#########~DIRECT DEBIT~BILLS_AND_SERVICES
      m2 -200 transfer Isla McRae~Chase saver~FASTER PAYMENT~PAYMENTS
      m3 -80 transfer Plum~PLUM ^^##~DIRECT DEBIT~SAVING
      m4 -120 transfer Standard Life~K#########~DIRECT DEBIT~PENSION
      m15 -150..600 transfer Creation.co.uk~############~DIRECT DEBIT~DEBT_REPAYMENT
      m16 -200..500 transfer Halifax~5253########1234~DIRECT DEBIT~BILLS_AND_SERVICES
      m9 -5.99 Subscriptions Disney+~Disney Plus~CARD SUBSCRIPTION~ENTERTAINMENT
      m5 -34 Subscriptions Edinburgh Leisure~EL######~DIRECT DEBIT~LIFESTYLE
      x60 -4..60 Groceries Scotmid~SCOTMID COOP~CONTACTLESS~GROCERIES
      x30 -3..6 Coffee Artisan Roast~ARTISAN ROAST~APPLE PAY~EATING_OUT
      x16 -12..50 Eating_out Ting Thai~TING THAI~APPLE PAY~EATING_OUT
      x4 -30..120 Shopping IKEA~IKEA LTD~CHIP & PIN~HOME`,
    ],
  ],
}
