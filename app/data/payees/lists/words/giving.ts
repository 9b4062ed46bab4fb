import type { TellingWords } from '../../bankRow'

/** Model-written. */
export const giving: TellingWords = {
  purpose: `
    abuloy, adomány, adozione a distanza, bağış, bağış*, child sponsorship, church giving, cuota socio ong, dakshina
    darowizn*, darowizna, dar pro, denier de l'église, diezmo, dízimo, doação, doações, donacija, donación, donación*
    donasi, donate, donateur, donatie, donatii, donation*, donativo, donativos, donazione, don mensuel, don ponctuel
    don régulier, erogazione liberale, fadder, fadderskap, fast gave, fast giver, förderbeitrag, fördermitglied*, gåva
    gift aan, gift aid, hundi, infak, infaq, kerkbalans, kerkbijdrage, kirchgeld, kolekte, kollekt, kollekte
    kuukausilahjoitu*, lahjoitus, lillah, limosna, månadsgåva, månadsgivare, na cele kultu, oferta igreja, offering
    offerings, offertory, ofiara, ofrenda, patenschaft, perpuluhan, persembahan, planned giving, sadaqa, sadaqah
    sadqa, sedekah, spende, *spende, spenden, spenden*, sponsor a child, sponsorship, stewardship, støttebidrag, tithe
    tithely, tithes, tithing, từ thiện, vrijwillige bijdrage kerk, wakaf, waqf, zakah, zakat, δωρεά, благодійн*, донат
    милостыня, пожертвовани*, מעשר, תרומה, تبرع, زكاة, صدقة, ทำบุญ, บริจาค, 기부, 십일조, 헌금, 후원, ふるさと納税
    奉獻, 奉納, 寄付, 寄附, 捐款, 捐赠, 献金`,

  trade: `
    air ambulance, animal rescue, animal shelter, archdiocese, association diocésaine, chabad, charitable, charity
    churches, devasthanam*, diaconie, diocese, egyházközség, evangelical, farnost, food bank, församling*, freikirche
    fundrais*, gereja, gurdwara, gurudwara, hilfswerk, hospice, humane society, iglesia, islamic center
    islamic centre, islamic relief, *kinderhilfe, kirchgemeinde, mandir, masjid, menighet*, ministries, *nothilfe
    obispado, parafia, parochie, paróquia, parrocchia, pentecostal, pfarramt, pfarre, pfarrei, protestantse gemeente
    relief fund, rescue mission, seurakunta*, spca, tabernacle, temple trust, tierheim, tierschutz*, wildlife trust
    교회, 성당, 公益, 基金会, 慈善, 教会, 教會`,

  hint: `
    church, fundacja, igreja, kirchengemeinde, mosque, parish, paroisse, parroquia, synagogue`,

  faint: `
    angpao, baptist, bday, birthday, cadeau, catholic, chapel, denier, episcopal, fellowship, fondation, fondazione
    foundation, fundação, fundación, geburtstag, geschenk, gift, kado, lutheran, methodist, onlus, presb, presbyterian
    prezent, regalo, shagun, stiftung, st marys, umc, verjaardag`,
}
