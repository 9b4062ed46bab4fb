import type { TellingWords } from '../../bankRow'

/** Model-written. */
export const giving: TellingWords = {
  purpose: `
    abuloy, adomány, adozione a distanza, ajuda mãe, allowance, ang bao, angpao, apoyo familiar, apoyo mamá
    argent de poche, ayuda familiar, ayuda mamá, bağış, bağış*, bani de buzunar, biếu, birthday gift, birthday money
    birthday present, black tax, buat ibu, buat mama, bursdagsgave, cadeau anniversaire, cadeau de noël
    cadeau mariage, child sponsorship, christmas gift, christmas present, church giving, cuota socio ong, dakshina
    darowizn*, darowizna, dar pro, denier de l'église, diezmo, dízimo, doação, doações, donacija, donación, donación*
    donasi, donate, donateur, donatie, donatii, donation*, donativo, donativos, donazione, don mensuel, don ponctuel
    don régulier, duit emak, duit ibu, duit mak, duit raya, džeparac, eidi, erogazione liberale, fadder, fadderskap
    family maintenance, family support, fast gave, fast giver, fickpengar, fødselsdagsgave, for amma, förderbeitrag
    fördermitglied*, for parents, gåva, geburtstagsgeschenk, gift aan, gift aid, gửi bố mẹ, gửi mẹ, harambee, harçlığı
    harçlık, hochzeitsgeschenk, hongbao, hundi, infak, infaq, kapesné, kerkbalans, kerkbijdrage, kieszonkowe
    kirchgeld, kiriman ortu, kleedgeld, kolekte, kollekt, kollekte, kuukausilahjoitu*, kuukausiraha, lahjoitus, lillah
    limosna, lommepenge*, månadsgåva, månadsgivare, månadspeng, mesada, money for mom, money for mum, mừng cưới
    na cele kultu, nafkah, oferta igreja, offering, offerings, offertory, ofiara, ofrenda, orang tua, ortu, padala
    paghetta, pamasko, para mamá, patenschaft, perpuluhan, persembahan, planned giving, pocket money, prenda de anos
    presente aniversário, regalo boda, regalo compleanno, regalo cumple, regalo cumpleaños, regalo matrimonio
    sackgeld, sadaqa, sadaqah, sadqa, sedekah, shagun, spende, *spende, spenden, spenden*, sponsor a child
    sponsorship, stewardship, støttebidrag, support for mom, support for mum, sustento, taschengeld, taskuraha, tithe
    tithely, tithes, tithing, to parents, từ thiện, uang jajan, uang saku, ukelønn, untuk ibu, untuk mama, veckopeng
    verjaardagscadeau, viikkoraha, vreckové, vrijwillige bijdrage kerk, wakaf, waqf, wedding gift, wedding present
    weihnachtsgeschenk, xmas gift, zakah, zakat, zakgeld, zsebpénz, δωρεά, χαρτζιλίκι, благодійн*, донат, карманные
    кишенькові, маме, милостыня, пожертвовани*, מעשר, תרומה, تبرع, زكاة, صدقة, ค่าขนม, ทำบุญ, บริจาค, ให้แม่, 경조사
    기부, 부의금, 십일조, 용돈, 조의금, 축의금, 헌금, 후원, お小遣い, お年玉, ご祝儀, シオクリ, ふるさと納税, 仕送り
    奉獻, 奉納, 孝亲, 孝親, 寄付, 寄附, 捐款, 捐赠, 献金, 礼金, 紅包, 红包, 零花钱, 香典`,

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
    amma, anne@TRY, ansari exchange, appa, appeal, baptist, bday, birthday, bombeiros, bomberos, cadeau, cancer
    catholic, cebuana, chapel, dad, denier, enjaz, episcopal, fardan exchange, fellowship, fondation, fondazione
    foundation, fundação, fundación, geburtstag, geschenk, gift, grandma, humane, kado, lemfi, lhuillier
    lulu exchange, luonnonsuojelu*, lutheran, mãe, mama money, maman, methodist, mom, moneygram, mukuru, mum, mummy
    mutti, nanay, naturschutz*, onlus, palawan express, parents, paroq*, parroq*, presb, presbyterian, prezent, regalo
    relief, remesa, remit, remitly, remittance, ria money, sendwave, sharaf exchange, stiftung, st marys, tahweel
    taptap send, tatay, uae exchange, umc, upkeep, verjaardag, western union, wildlife, worldremit, xoom, 부모님, 아빠
    어머니, 엄마`,
}
