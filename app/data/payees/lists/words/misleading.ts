/** These hold a telling word and say nothing. Model-written. */
export const misleading = `
  accèsd internet, accèsd mobile, account maintenance, air conditioning, alimentare card, alimentare cont
  alimentation compte, alimentation du compte, alimentation livret, annual membership, app mobile, assurance vie
  augsburger, auto debit, auto invest, auto pay, auto payment, auto pmt, auto save, auto sweep, auto top up
  auto transfer, banca internet, banca móvil, bank mobile, belfius mobile, cbc mobile, child maintenance
  comisión administración, comisión de administración, comisión de mantenimiento, comisión mantenimiento
  compra internet, compte courant, cuota de administración tarjeta, cuota de mantenimiento cuenta
  cuota de mantenimiento tarjeta, cuota mantenimiento cuenta, cuota mantenimiento tarjeta, da internet, da mobile
  diners club, duisburger, försäkringskassan, freiburger, hamburger, imposto de renda, internetbank, internet banking
  internet bill, internet deposit, internet payment, internet purchase, internet tfr, internet transfer, internet trf
  internet withdrawal, kbc mobile, limburger, magdeburger, mastercard black, mastercard classic, mastercard gold
  mastercard world, medicine hat, mehrwertsteuer, metro bank, mobile app, mobile banking, mobile channel
  mobile deposit, mobile pay, mobile payment, mobile pmt, mobile purchase, mobile transfer, mobile xfer, money market
  mutual fund, mutual funds, national insurance, oak lawn, oldenburger, open air, pagamento internet, pago móvil
  pag seguro, paiement internet, par internet, payid mobile, payid phone, payment from phone, paynow mobile
  phone banking, phone transfer, platba internet, por internet, porto seguro bank, premium bonds, przelew internet
  regensburger, renda fixa, renta fija, renta variable, salzburger, sp z o o, store card, tax free, toll free
  transferencia internet, via internet, via mobile, virement internet, visa classic, visa gold, visa infinite
  visa platinum, visa premier, visa signature, withdrawal mobile`
