import type { TellingWords } from '../../bankRow'

/** Model-written. */
export const giving: TellingWords = {
  purpose: `
    adomány, bağış, darowizna, diezmo, dízimo, doação, donacija, donación, donasi, donate, donateur, donatie
    donation*, donativo, donativos, donazione, don mensuel, fadder, fast giver, förderbeitrag, gåva, gift aan, infaq
    lahjoitus, månadsgivare, offering, offertory, ofrenda, patenschaft, sadaqah, sedekah, spende, spenden, spenden*
    sponsorship, tithe, tithing, zakat, δωρεά, благодійн*, пожертвовани*, תרומה, บริจาค, 기부, 헌금, 후원, 寄付, 寄附
    捐款, 捐赠`,

  trade: `
    charitable, charity, food bank, fundrais*, hilfswerk, hospice, 公益, 基金会, 慈善`,

  hint: `
    church, fundacja, igreja, kirchengemeinde, mosque, parish, paroisse, parroquia, synagogue`,
}
