import { expect, test } from 'vitest'
import { loadPayees } from './payees'

const describeRow = (await loadPayees()).createRowDescriber()

// The texts are model-written, in the forms of each payment system.
test.each([
  'SPEI ENVIADO BANORTE / 0012345678 072 1403260ANA QUUX',
  'SPEI RECIBIDOBANCOPPEL / 0123456789 137 ANA QUUX',
  'PAGO INTERBANCARIO A BANORTE AL BENEF. ANA QUUX CTA.BENEFICIARIO 072180001234567891',
  'PAGO TRANSFERENCIA SPEI HORA 12:31:05 ENVIADO A AZTECA A LA CUENTA 127180001234567891 AL CLIENTE ANA QUUX (1)',
  'Pix enviado: "Cp :60701190-ANA QUUX"',
  'PIX TRANSF ANA QUUX14/03',
  'TRANSFERENCIA PIX DES: ANA QUUX 14/03',
  'MMT/IMPS/412345678901/HDFC Bank/ANA QUUX',
  'WDL TFR UPI/DR/412345678901/ANA QUUX/SBIN/ana@ok/UPI',
  'Zelle Transfer Conf# a1b2c3d4; Ana Quux',
  'Zelle payment to ANA QUUX for "tickets"; Conf# a1b2c3',
  '[CW]INTERAC ETRNSFR SENT ANA QUUX 20260731234ABC',
  'ANZ MOBILE BANKING PAYMENT 123456 TO Ana Quux',
  'ENVIO BIZUM Ana Quux',
  'Swish skickad +46701234567 Ana Quux',
  'MobilePay køb MobilePay Ana Quux',
  'TWINT GELD SENDEN VOM 14.03.2026 AN TELEFON-NR. +41791234567 ANA QUUX MITTEILUNGEN: Danke',
  'Przelew na telefon BLIK do: Ana Quux',
  'Customer Transfer to - 2547******123 ANA QUUX',
  'ICT PayNow Transfer 1234567 To: ANA QUUX OTHR',
  'FPS/ANA QUUX/FRN20260314PAYC0101',
  'DUITNOW TO ACCOUNT|ANA QUUX|Thanks',
  'NIBSS Instant Payment Outward 000013260501794095 via GTWORLD cloth TO PALMPAY/ ANA QUUX',
  'Abbuchung Dauerauftrag FE/000123 ANA QUUX',
  'Kredit: ANA QUUX',
  'NIP TRANSFER TO GTBANK - ANA QUUX',
  '三菱UFJ銀行 渋谷支店 普通預金 1234567 ANA QUUX',
  'FASTER PAYMENTS RECEIPT REF.TICKETS FROM ANA QUUX',
  'VIR SEPA EMIS /MOTIF merci /BEN ANA QUUX /REFDO 123',
  'EREF+123 MREF+456 CRED+DE98ZZZ09999999999 SVWZ+Danke ABWA+Ana Quux',
  'OVERSCHRIJVING NAAR BE68 5390 0754 7034 BANKIER BEGUNSTIGDE: GKCCBEBB ANA QUUX',
])('%s is a payment to Ana Quux', (text) => {
  expect(describeRow({ text, direction: 'out', isCard: false })).toMatchObject({ payee: 'Ana Quux', kind: 'spending' })
})

test.each([
  ['SPEI ENVIADO BANORTE / 0012345678 072', 'Banorte'],
  ['CARD PAYMENT TO MOBILE QUUX', 'Mobile Quux'],
  ['TRANSFER TO QUUX BANK 12345678 MY NOTE', 'Quux Bank'],
  ['ZTL*QUUXERIA9ESQ', 'Quuxeria9esq'],
  ['ŞEMİKLER KUMRUCUSU', 'Şemikler Kumrucusu'],
])('%s keeps the name %s', (text, payee) => {
  expect(describeRow({ text, direction: 'out', isCard: false }).payee).toBe(payee)
})
