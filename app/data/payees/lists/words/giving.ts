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
    ajuda mãe, allowance, ang bao, angpao, apoyo familiar, apoyo mamá, argent de poche, ayuda familiar, ayuda mamá
    bani de buzunar, biếu, birthday gift, birthday money, birthday present, black tax, buat ibu, buat mama
    bursdagsgave, cadeau anniversaire, cadeau de noël, cadeau mariage, christmas gift, christmas present, church
    duit emak, duit ibu, duit mak, duit raya, džeparac, eidi, family maintenance, family support, fickpengar
    fødselsdagsgave, for amma, for parents, fundacja, geburtstagsgeschenk, gửi bố mẹ, gửi mẹ, harambee, harçlığı
    harçlık, hochzeitsgeschenk, hongbao, igreja, kapesné, kieszonkowe, kirchengemeinde, kiriman ortu, kleedgeld
    kuukausiraha, lommepenge*, månadspeng, mesada, money for mom, money for mum, mosque, mừng cưới, nafkah, orang tua
    ortu, padala, paghetta, pamasko, para mamá, parish, paroisse, parroquia, pocket money, prenda de anos
    presente aniversário, regalo boda, regalo compleanno, regalo cumple, regalo cumpleaños, regalo matrimonio
    sackgeld, shagun, support for mom, support for mum, sustento, synagogue, taschengeld, taskuraha, to parents
    uang jajan, uang saku, ukelønn, untuk ibu, untuk mama, veckopeng, verjaardagscadeau, viikkoraha, vreckové
    wedding gift, wedding present, weihnachtsgeschenk, xmas gift, zakgeld, zsebpénz, χαρτζιλίκι, карманные, кишенькові
    маме, ค่าขนม, ให้แม่, 경조사, 부의금, 용돈, 조의금, 축의금, お小遣い, お年玉, ご祝儀, シオクリ, 仕送り, 孝亲, 孝親
    礼金, 紅包, 红包, 零花钱, 香典`,

  faint: `
    amma, anne@TRY, ansari exchange, appeal, baptist, bday, birthday, bombeiros, bomberos, cadeau, cancer, catholic
    cebuana, chapel, dad, denier, enjaz, episcopal, fardan exchange, fellowship, fondation, fondazione, foundation
    fundação, fundación, geburtstag, geschenk, gift, grandma, humane, kado, lemfi, lhuillier, lulu exchange
    luonnonsuojelu*, lutheran, mãe@BRL, mama money, methodist, mom, moneygram, mukuru, mum, mummy, mutti, nanay
    naturschutz*, onlus, palawan express, parents, paroq*, parroq*, presb, presbyterian, prezent, regalo, relief
    remesa, remit, remitly, remittance, ria money, sendwave, sharaf exchange, stiftung, st marys, tahweel, taptap send
    tatay, uae exchange, umc, upkeep, verjaardag, western union, wildlife, worldremit, xoom, 부모님, 아빠, 어머니
    엄마`,
}
