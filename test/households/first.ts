// Model-written.
import { camt, comma, csv, dayAs, grouped, latin1, newestFirst, ofx, point, type Household } from './household'

/** Chase checking, and a Citi card as OFX. */
export const unitedStates: Household = {
  locale: 'en-US',
  currency: 'USD',
  accounts: [
    [
      newestFirst(
        csv(
          'Details,Posting Date,Description,Amount,Type,Balance,Check or Slip #',
          ({ date, amount, balance, cells: [type, text] }) =>
            `${amount < 0 ? 'DEBIT' : 'CREDIT'},${dayAs(date, 'mm/dd/yyyy')},"${text}",${point(amount)},${type},${point(balance)},,`,
        ),
      ),
      `m1 +4120.55 income ACH_CREDIT~CARDINAL HEALTH  DIR DEP                    PPD ID: 9111111101
      m15 +4120.55 income ACH_CREDIT~CARDINAL HEALTH  DIR DEP                    PPD ID: 9111111101
      x1 +1312 income ACH_CREDIT~IRS  TREAS 310     TAX REF                  PPD ID: 9111036170
      m2 -1875 Housing ACH_DEBIT~Oakwood Commons  WEB PMTS   ^^#^^#          WEB ID: 9000327993
      m3 -1140 Education ACH_DEBIT~BRGHTWHL* LITTLE ACORNS   ST-^#^#^#^#  WEB ID: 1800948598
      m8 -80..190 Bills ACH_DEBIT~AEP OHIO         BILL PAY   ###########     WEB ID: 7529071411
      m11 -30..120 Bills ACH_DEBIT~COLUMBIA GAS OH  SERV PYMT                  PPD ID: 1310673990
      m14 -142.18 Bills ACH_DEBIT~STATE FARM RO 27 SFPP                       PPD ID: 9000313004
      m19 -128.40 Bills ACH_DEBIT~VERIZON WIRELESS PAYMENTS                   PPD ID: 7223344794
      m21 -389.12 Transport ACH_DEBIT~HONDA PMT        8004579929 ##########      WEB ID: A953472715
      m16 -500 transfer ACCT_XFER~Online Transfer to SAV ...4471 transaction\\#: ########### {mm/dd}
      m17 -250 transfer ACH_DEBIT~VANGUARD BUY     INVESTMENT                 PPD ID: VMC PUR
      m24 -1500..2300 transfer ACH_DEBIT~CITI AUTOPAY     PAYMENT    ###############  WEB ID: CITICARDAP => AUTOPAY 999990000012345RAUTOPAY~AUTO-PMT
      x6 -100 Cash ATM~ATM WITHDRAWAL                       ######  {mm/dd}3100 N HI
      x2 -3 Fees FEE_TRANSACTION~NON-CHASE ATM FEE-WITH
      x30 -35..190 Groceries DEBIT_CARD~KROGER \\#942 COLUMBUS OH                      {mm/dd} | DEBIT_CARD~GIANT-EAGLE \\#6515 COLUMBUS OH   {mm/dd}
      x8 -60 Education QUICKPAY_DEBIT~Zelle payment to Ms Alvarez Piano JPM99^^#^#^^`,
    ],
    [
      ofx('USD', 'XXXXXXXXXXXX5521', true),
      `m4 -17.99 Subscriptions Netflix.com 866-579-7172 CA
      m9 -19.99 Subscriptions Spotify USA 877-778-1161 NY
      m12 -24.99 Subscriptions PLANET FIT CLUB FEES 844-880-718
      m22 -7.99 Subscriptions Peacock ^#^## Premium NEW YORK N
      x10 -90..260 Groceries COSTCO WHSE \\#1160 COLUMBUS OH | WEILAND'S MARKET COLUMBUS OH
      x22 -28..58 Transport SPEEDWAY 0#### COLUMBUS OH | UNITED DAIRY FARMERS FUEL \\#64
      x34 -14..85 Eating_out TST* NORTHSTAR - BEECHW COLUMBUS | CHIPOTLE #### COLUMBUS OH | DD *DOORDASH HOTCHICKE 855-973-1 | TST*LAVASH CAFE Columbus OH | HOUNDDOGS PIZZA COLUMBUS OH
      x36 -4..9 Coffee SQ *STAUF'S COFFEE ROAS Columbus | STARBUCKS STORE ##### COLUMBUS
      x30 -12..140 Shopping AMAZON MKTPL*^^#^^#^^# Amzn.com/ | TARGET 000#### COLUMBUS OH | THE HOME DEPOT \\#3819 COLUMBUS O | SP ALLBIRDS SAN FRANCISCO CA
      x4 +12..70 Shopping AMAZON MKTPLACE PMTS Amzn.com/bi | TARGET 000#### COLUMBUS OH
      x7 -15..160 Health CVS/PHARMACY \\#06151 COLUMBUS OH | OHIOHEALTH MYCHART 614-566-5594 | CLINTONVILLE PEDIATRIC DENT
      x3 -220..540 Travel SOUTHWES 526########## 800-435-9 | HAMPTON INNS TRAVERSE CITY MI
      x5 -25..110 Leisure COLUMBUS ZOO ADMISSIONS POWELL O | TM *BLUE JACKETS 800-653-8000`,
    ],
  ],
}

/** Nubank's account as OFX, and its card, whose purchases are positive. */
export const brazil: Household = {
  locale: 'pt-BR',
  currency: 'BRL',
  accounts: [
    [
      ofx('BRL', '4471902-3'),
      `m5 +11800 income ~Transferência Recebida - TOTVS S.A. - 53.113.791/0001-22 - ITAÚ UNIBANCO S.A. (0341) Agência: 912 Conta: 4410-2
      m6 -2650 Housing ~Pagamento de boleto efetuado - QUINTO ANDAR SERVICOS IMOBILIARIOS LTDA
      m7 -720 Housing ~Pagamento de boleto efetuado - CONDOMINIO EDIFICIO JACARANDA
      m8 -1480 Education ~Pagamento de boleto efetuado - ESCOLA DE EDUCACAO INFANTIL PINGO DE GENTE
      m10 -140..260 Bills ~Pagamento de boleto efetuado - ENEL DISTRIBUICAO SAO PAULO
      m12 -129.99 Bills ~Transferência enviada pelo Pix - TELEFONICA BRASIL S.A. - 02.558.157/0001-62 - BCO DO BRASIL S.A. (0001) Agência: 3070 Conta: 5533-1
      m13 -2400..3600 transfer ~Pagamento de fatura => Pagamento recebido
      m14 -800 transfer ~Aplicação RDB
      x2 +300..900 transfer ~Resgate RDB
      x24 -12..60 Groceries ~Compra no débito - PANIFICADORA FLOR DO BAIRRO | ~Compra no débito - SACOLAO VILA MARIANA
      x6 -220 Health ~Transferência enviada pelo Pix - CLINICA ODONTOLOGICA SORRIR LTDA - 11.222.333/0001-44 - BCO SANTANDER (BRASIL) S.A. (0033) Agência: 1 Conta: 1300-5`,
    ],
    [
      newestFirst(csv('date,title,amount', ({ date, amount, cells }) => `${date},${cells[0]},${point(-amount)}`)),
      `m3 -44.90 Subscriptions Netflix.Com
      m11 -21.90 Subscriptions Dm*Spotify
      m18 -129.90 Subscriptions Smartfit
      m20 -24.90 Subscriptions Globo Globoplay
      x30 -60..420 Groceries Pao de Acucar-#### | Assai Atacadista Lj## | Supermercado Hirota
      x34 -30..140 Eating_out Ifd*Cantina da Nonna | Ifd*Ifood | Boteco do Ze | Mp *Pastelariasaito
      x44 -11..48 Transport Uber* Trip | 99app *99app | Dl*Uberrides
      x9 -150..260 Transport Auto Posto Domingos | Posto Ipiranga
      x12 -25..170 Health Drogasil#### | Raia###
      x16 -40..320 Shopping Mercadolivre*3produtos | Shopee *Lojadamari | Lojas Renner Fl ## | Magalu*Magazineluiza - Parcela 1/3
      x2 +40..120 Shopping "Estorno de ""Mercadolivre*3produtos"""
      x2 -700..1400 Travel Latam Air*^^^^^^ | Pousada Mar Azul`,
    ],
  ],
}

/** A Sparkasse's account as CAMT, and a DKB card. */
export const germany: Household = {
  locale: 'de-DE',
  currency: 'EUR',
  accounts: [
    [
      camt('EUR', 'DE02860555921100223344'),
      `m27 +4380.12 income LOHN GEHALT~Porsche Leipzig GmbH~Entgeltabrechnung {mm/yyyy} PersNr 00441
      m9 +259 income GUTSCHR. UEBERWEISUNG~Bundesagentur fuer Arbeit - Familienkasse~KG123456FK778899 {mmyy}
      m1 -1090 Housing DAUERAUFTRAG~Dr. Helga Brandt~Miete + NK Whg 2. OG links
      m3 -211.14 Education FOLGELASTSCHRIFT~FROEBEL Bildung und Erziehung gGmbH~Elternbeitrag {mm/yyyy} Emil
      m4 -94 Bills FOLGELASTSCHRIFT~Stadtwerke Leipzig GmbH~Abschlag VK 2003#####
      m6 -44.95 Bills FOLGELASTSCHRIFT~Telekom Deutschland GmbH~Festnetz Vertragskonto 55######## RG ##########
      m2 -61.30 Bills FOLGELASTSCHRIFT~HUK-COBURG UNTERNEHMENSGRUPPE~KFZ-VERS. L-EM 412
      x3 -55.08 Bills FOLGELASTSCHRIFT~Rundfunk ARD, ZDF, DRadio~Rundfunk Beitragsnr. 4########
      m2 -63 Transport FOLGELASTSCHRIFT~Leipziger Verkehrsbetriebe (LVB) GmbH~D-Ticket Abo 77#####
      m5 -29.90 Subscriptions FOLGELASTSCHRIFT~RSG Group GmbH~McFIT Mitgliedsbeitrag 1-22#####
      m12 -12.99 Subscriptions FOLGELASTSCHRIFT~PayPal Europe S.a.r.l. et Cie S.C.A~10########### PP.4411.PP . Spotify AB, Ihr Einkauf bei Spotify AB
      m28 -400 transfer DAUERAUFTRAG~Jonas Richter~Sparrate Tagesgeld
      m15 -150 transfer FOLGELASTSCHRIFT~Scalable Capital GmbH~Scalable Capital Broker Sparplan
      m22 -350..700 transfer FOLGELASTSCHRIFT~DKB AG~KREDITKARTENABRECHNUNG VISA 4930XXXXXXXX1188 => Ausgleich Kreditkarte gem. Abrechnung~Lastschrift
      x60 -9..105 Groceries KARTENZAHLUNG~REWE SAGT DANKE. 4165####//Leipzig/DE~{yyyy-mm-dd}T1#:2# Debitk.1 2028-12 | KARTENZAHLUNG~KONSUM LEIPZIG EG//Leipzig/DE~{yyyy-mm-dd}T1#:1# Debitk.1 2028-12 | KARTENZAHLUNG~DANKE, IHR LIDL//Leipzig/DE~{yyyy-mm-dd}T1#:4# Debitk.1 2028-12
      x20 -3..14 Groceries KARTENZAHLUNG~Baeckerei Wendl Fil. ##//Leipzig/DE~{yyyy-mm-dd}T08:1# Debitk.1 2028-12
      x14 -15..130 Shopping FOLGELASTSCHRIFT~AMAZON PAYMENTS EUROPE S.C.A.~302-#######-####### AMZN Mktp DE | ONLINE-UEBERWEISUNG~Zalando Payments GmbH~101########### | FOLGELASTSCHRIFT~PayPal Europe S.a.r.l. et Cie S.C.A~10########### PP.4411.PP . Thalia Bucher GmbH, Ihr Einkauf bei Thalia Bucher GmbH
      x3 +20..80 Shopping GUTSCHR. UEBERWEISUNG~Zalando Payments GmbH~Erstattung Bestellung 101###########
      x1 +86.40 Bills GUTSCHR. UEBERWEISUNG~Stadtwerke Leipzig GmbH~Guthaben Jahresabrechnung VK 2003#####
      x7 -100 Cash BARGELDAUSZAHLUNG~GA NR0000#### BLZ86055592 1~{dd.mm}/17.12UHR SUEDPLATZ
      m30 -7.90 Fees ENTGELTABSCHLUSS~~Entgeltabrechnung siehe Anlage
      x6 -6..40 Health KARTENZAHLUNG~Loewen-Apotheke//Leipzig/DE~{yyyy-mm-dd}T10:0# Debitk.1 2028-12`,
    ],
    [
      newestFirst(
        csv(
          '\uFEFF"Karte";"Visa Kreditkarte";"4930 •••• •••• 1188"\r\n""\r\n"Saldo vom 31.12.2026:";"-412,20 EUR"\r\n""\r\n"Belegdatum";"Wertstellung";"Status";"Beschreibung";"Umsatztyp";"Betrag (€)";"Fremdwährungsbetrag"',
          ({ date, amount, cells: [text, type = 'Im Geschäft'] }) =>
            `"${dayAs(date, 'dd.mm.yy')}";"${dayAs(date, 'dd.mm.yy')}";"Gebucht";"${text}";"${type}";"${comma(amount).replace(/,?0+$/, (end) => (end.startsWith(',') ? '' : end))}";""`,
        ),
      ),
      `m7 -13.99 Subscriptions NETFLIX.COM~Onlinezahlung
      m19 -9.95 Subscriptions Audible Gmbh*^^#^^####~Onlinezahlung
      x14 -45..85 Transport ARAL Station 1412##### | JET-Tankstelle | DB Vertrieb GmbH~Onlinezahlung
      x20 -14..75 Eating_out Gasthaus Barthels Hof | SumUp *Shady Imbiss | Lieferando.de~Onlinezahlung | Pekar
      x14 -3..9 Coffee SumUp *Kaffeeroesterei Ganos | Zettle_*Cafe Maitre
      x10 -10..140 Shopping IKEA 139 GUENTHERSDORF | OBI Markt ### | Spielwaren Tintenfass
      x2 -280..620 Travel Ferienhof Moewenblick | Hotel at Booking.com~Onlinezahlung
      x5 -12..60 Leisure Zoo Leipzig GmbH | Passage Kinos | Sachsen-Therme`,
    ],
  ],
}

/** Crédit Mutuel's account and its savings book. */
const creditMutuel = latin1(
  csv(
    'Date;Date de valeur;Débit;Crédit;Libellé;Solde',
    ({ date, amount, balance, cells }) =>
      `${dayAs(date, 'dd/mm/yyyy')};${dayAs(date, 'dd/mm/yyyy')};${amount < 0 ? `${comma(amount)};` : `;${comma(amount)}`};${cells[0].replace(/^CB (.*)/, `PAIEMENT CB ${dayAs(date, 'ddmm')} $1 CARTE 4412`)};${comma(balance)}`,
  ),
)
export const france: Household = {
  locale: 'fr-FR',
  currency: 'EUR',
  accounts: [
    [
      creditMutuel,
      `m28 +3910.44 income VIR AIRBUS ATLANTIC SALAIRE {mm/yyyy}
      m5 +196.60 income VIR CAF DE LOIRE ATLANTIQUE ########
      m3 -980 Housing PRLV SEPA CABINET THIERRY GERANCE QUITTANCE {mmyyyy}
      m6 -310..380 Education PRLV SEPA LES PETITS CHAPERONS ROUGES FACT ######
      m7 -88 Bills PRLV SEPA EDF CLIENTS PARTICULIERS MM97########
      m8 -39.99 Bills PRLV SEPA FREE TELECOM FREE HAUTDEBIT ##########
      m9 -71.22 Bills PRLV SEPA MAIF ##########
      m10 -96.10 Bills PRLV SEPA HARMONIE MUTUELLE COTISATION
      m11 -29.99 Subscriptions PRLV SEPA BASIC FIT II SA
      m12 -11.99 Subscriptions CB PARIS DEEZER
      m4 -27.99 Subscriptions PRLV SEPA CANAL+ FRANCE
      m29 -300 transfer VIR LIVRET BLEU => VIR C/C EUROCOMPTE CONFORT
      x2 +200..600 transfer VIR DE M OU MME LE GALL => VIR M OU MME LE GALL
      x44 -20..150 Groceries CB NANTES SUPER U DALBY | CB REZE E.LECLERC | CB NANTES CRF CITY | CB NANTES BOUCHERIE MOREAU
      x40 -2..12 Groceries PAIEMENT PSC {ddmm} NANTES AU FOURNIL D ANTAN CARTE 4412 | PAIEMENT PSC {ddmm} NANTES BOUL HONORE CARTE 4412
      x22 -14..70 Eating_out CB NANTES CREPERIE HEB KEN | CB NANTES LA CIGALE | CB PARIS DELIVEROO | CB NANTES LE BISTROT BASQUE
      x14 -20..80 Transport CB REZE DAC LECLERC CARB | CB VEDENE AUTOROUTES ASF | CB PARIS SNCF-VOYAGEURS | CB NANTES SEMITAN
      x16 -15..130 Shopping CB VERTOU DECATHLON 0### | CB PAYLI2441535/ AMAZON PAYMENTS | CB NANTES LIBRAIRIE COIFFARD | CB TOURCOING VERTBAUDET
      x2 +15..50 Shopping ANN CARTE {ddmm} VERTOU DECATHLON 0###
      x10 -12..60 Health CB NANTES PHIE DU PONT | CB NANTES DR MARCHAND
      x5 +9..21 Health VIR CPAM LOIRE ATLANTIQUE ############
      x2 -300..700 Travel CB CARNAC CAMPING LES MENHIRS | CB LUXEMBOURG AIRBNB * HM^^^^
      x6 -60 Cash RETRAIT DAB {ddmm} REF0####A01 CARTE 4412
      m2 -8.65 Fees F COTIS EUROCOMPTE CONFORT`,
    ],
    [creditMutuel, 'x1 +104.12 income INTERETS 2026'],
  ],
}

/** HDFC's savings account, and an ICICI card. */
export const india: Household = {
  locale: 'en-IN',
  currency: 'INR',
  accounts: [
    [
      csv(
        'Date,Narration,Chq./Ref.No.,Value Dt,Withdrawal Amt.,Deposit Amt.,Closing Balance',
        ({ date, amount, balance, id, cells }) =>
          `${dayAs(date, 'dd/mm/yy')},${cells[0]},0000${id},${dayAs(date, 'dd/mm/yy')},${amount < 0 ? `${point(-amount)},` : `,${point(amount)}`},${point(balance)}`,
      ),
      `m1 +168400 income NEFT CR-CITI0000002-INFOSYS LIMITED-PRIYA NAIR-CITIN########### SALARY
      x2 +900..1400 income CREDIT INTEREST CAPITALISED
      m3 -38000 Housing UPI-RAMESH GOWDA-RAMESHG@OKSBI-SBIN0004411-############-RENT
      m5 -4200 Housing UPI-MYGATE-MYGATE.RAZORPAY@ICICI-ICIC0DC0099-############-MAINTENANCE
      m6 -12500 Education UPI-KLAY PREP SCHOOLS AND-KLAY.PAYU@HDFCBANK-HDFC0000499-############-UPI
      m9 -1400..2900 Bills UPI-BESCOM-BESCOM.BILLDESK@HDFCBANK-HDFC0MERUPI-############-PAY
      m11 -1178.82 Bills UPI-AIRTEL-AIRTELPREDIRECT1@YBL-YESB0YBLUPI-############-PAYMENT FROM PHONE
      m12 -3120 Bills ACH D- LIC OF INDIA-#############
      m7 -15000 transfer ACH D- INDIAN CLEARING CORP-^#######X###
      m8 -10000 transfer 50400######### - RD INSTALLMENT-{mm yyyy}
      m18 -22000..36000 transfer UPI-CRED CLUB-CRED.CLUB@AXISB-UTIB0000114-############-PAYMENT ON CRED => BBPS Payment received
      x60 -150..1600 Groceries UPI-BLINKIT-BLINKIT.PAYU@HDFCBANK-HDFC0MERUPI-############-UPIINTENT | UPI-SRI LAKSHMI PROVISION ST-Q#########@YBL-YESB0YBLUPI-############-UPI | UPI-ZEPTO-ZEPTOONLINE@YBL-YESB0YBLUPI-############-UPI
      x24 -90..600 Eating_out UPI-UDUPI GRAND-PAYTMQR#^#^^#@PAYTM-YESB0PTMUPI-############-UPI | UPI-MEGHANA FOODS-MEGHANA.########@HDFCBANK-HDFC0000001-############-UPI
      x30 -60..420 Transport UPI-RAPIDO-RAPIDO522347.RZP@AXISBANK-UTIB0001507-############-UPI | UPI-BMRCL-BMRCL@YBL-YESB0YBLUPI-############-UPI
      x6 -5000 Cash NWD-416021XXXXXX4412-S1^^####-BANGALORE`,
    ],
    [
      csv(
        '"Accountno:","0000000012344471"\r\n"Customer Name:","MS PRIYA NAIR"\r\n\r\n"Transaction Details:"\r\n"Date","Sr.No.","Transaction Details","Reward Point Header","Intl.Amount","Amount(in Rs)","BillingAmountSign"\r\n"4315XXXXXXXX7003"',
        ({ date, amount, id, cells }) =>
          `"${dayAs(date, 'dd/mm/yyyy')}","${id.slice(1)}","${cells[0]}","${Math.max(0, Math.floor(-amount / 5000))}","0","${grouped(Math.abs(amount), 'en-IN')}","${amount > 0 ? 'CR' : ''}"`,
      ),
      `m4 -649 Subscriptions NETFLIX MUMBAI IN
      m14 -299 Subscriptions JIOHOTSTAR MUMBAI IN
      m21 -149 Subscriptions YOUTUBEGOOGLE MUMBAI IN
      x36 -280..1400 Eating_out SWIGGY BANGALORE IN | ZOMATO LTD GURGAON IN | TOIT BREWPUB BANGALORE IN
      x12 -1500..4800 Groceries AVENUE SUPERMARTS LTD BANGALORE IN | INNOVATIVE RETAIL CONC BANGALORE IN
      x22 -400..5200 Shopping AMAZON PAY INDIA PRIVA BANGALORE IN | MYNTRA DESIGNS PVT LTD BANGALORE IN | FLIPKART INTERNET PVT BANGALORE IN
      x3 +400..1900 Shopping MYNTRA DESIGNS PVT LTD BANGALORE IN
      x10 -1800..3200 Transport SRI BALAJI SERVICE STAT BANGALORE IN | HPCL AUTO CARE CENTRE BANGALORE IN
      x7 -300..2200 Health APOLLO PHARMACIES LIMI BANGALORE IN | MANIPAL HOSPITAL BANGALORE IN
      x3 -6000..16000 Travel MAKEMYTRIP INDIA PVT L GURGAON IN | INDIGO AIRLINE GURGAON IN
      x5 -500..1500 Leisure BOOKMYSHOW MUMBAI IN`,
    ],
  ],
}
