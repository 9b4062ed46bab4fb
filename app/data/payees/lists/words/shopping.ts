import type { TellingWords } from '../../bankRow'

/** Model-written. */
export const shopping: TellingWords = {
  trade: `
    abbigliamento, almacenes, ameublement, animalerie, anthopol*, antiques, apparel, appliance*, arredament*
    art supplies, ayakkabı, baby shop, baby store, babywear, barkács*, *baumarkt, baustoffe, bazar, beds, *bekleidung*
    bettenhaus, bijouterie, bisutería, bloemen, bloemist*, blommor, blomster*, blumen*, boekhandel, boghandel
    bokhandel, book depot, books, bookseller*, bookshop, bookstore, bouwmarkt, bricolage, brinquedos, bücher
    buchhandlung, *buchhandlung*, budowlan*, builders merchants, building supplies, bútor*, byggemarked, byggevare*
    byggvaru*, calçados, calzados, calzature, cameras, carpets, cartoleria, cartolibreria, casalinghi, charity shop
    chaussures, çiçekçi*, clothes, clothiers, clothing, colchones, comics, computer, computers, confecciones
    confecções, cosmetics, craft store, cvjećar*, décoration, department store, deportes, điện máy, dierenspeciaalzaak
    dierenwinkel, discount store, diy, djuraffär, doe-het-zelf, dollar store, drogeria, drogerie*, drogist*
    dry clean*, drycleaner*, edicola, einrichtung*, eisenwaren, electricals, electrodomésticos, électroménager
    electronics, elektromarkt, eletro, eletrônicos, elettrodomestici, estanco, expendeduría, fabrics, *fachmarkt
    fashion*, feed store, ferramenta, ferreter*, fioreria, fiorista, fleuriste, floral, florărie, florería
    floricultura, florist*, flower shop, footwear, furnishings, furniture, futterhaus, garden center, garden centre
    garden supplies, garments, gartencenter, gärtnerei, genbrug*, geschenke, gift shop, giftware, giocattoli
    gioielleria, giyim, greenhouse*, haberdash*, hagesenter, handbags, handelsträdgård, hardware, hırdavat
    home center, home centre, home decor, home goods, home improvement, home store, homewares, horlogerie, housewares
    hračky, huonekalu*, ijzerhandel, încălțăminte, informática, interiors, isenkram, jardinerie, *järnhandel
    játékbolt, jernvare*, jewel*, joalheria, jouets, joyería, juguet*, juwelier*, kaufhaus, kedai buku, kidswear
    kirjakauppa, kirpputori, kitabevi, kitchenware, kırtasiye, kläder, klær, kleding, *kleding, knihkupectví, knjižara
    könyvesbolt, kringloop*, księgarnia, küchenstudio, kukkakauppa, kuyumcu*, květin*, kwiaciarnia, launderette
    laundromat, laundry, lavandería, leksak*, librairie, librărie, libreria, lighting, lingerie, literie, livraria
    lumber, mağaza*, maroquinerie, mascotas, material de construção, mattress*, meble, menswear, merceria, mercerie
    meubel*, meubles, möbel*, *möbel*, mobilă, mobiles, mobile store, mobilya, möbler, modas, modehaus, móveis
    mueblería, muebles, music store, nábytek, namještaj, newsagen*, nhà sách, nurseries & garden, obuv, obuwie, oděvy
    odzież*, office supplies, op shop, optic shop, ourivesaria, outfitters, paints, pakaian, papelaria, papeler*
    papeterie, papiernicz*, papírnictví, parfumerie, parfümerie*, pelletteria, perfumer*, pet barn, pet centre
    pet food, pet shop, petstore, pet supplies, pet supply, pet world, phone shop, pinturas, planteskole
    plant nursery, plantskola, postage, pressing, prêt-à-porter, profumeria, quilting, quincaillerie, rautakauppa
    readymade*, record store, relojería, ropa, roupas, rugs, ruházat*, sapataria, saree, sarees, schoenen, *schoenen
    schreibwaren, schuh*, *schuhe, *schuhhaus, second hand, shoe, shoes, silks, sklep zoologiczny, sneakers, sofas
    speelgoed*, spielwaren, sporthaus, sporting goods, sports shop, sports store, sportswear, stationer*, surf shop
    tabac, tabacaria, tabacch*, tabak*, tailors, tekstil, textiles, thời trang, thrift, tienda departamental
    tierbedarf, tiles, tintorería, tlapalería, tobacco*, toko bangunan, toko buku, tools, toys, toy shop, toy store
    trælast, tuincentrum, utilidades, vape*, variety store, vestuário, vêtements, virágbolt, vivaio, vivero
    vivliopol*, warenhaus, watches, womenswear, wool shop, woonwinkel, yapı market, yarn, yarns, zabawk*, zapater*
    železářství, zoofachhandel, zoohandlung, züccaciye, ανθοπωλ*, βιβλιοπωλ*, ενδύματα, έπιπλα, υποδήματα, взуття
    зоомагазин, книги, мебель, обувь, одежда, одяг, цветы, أثاث, مجوهرات, مكتبة, ملابس, 가구, 마켓플레이스, 문고, 문구
    백화점, 서점, 스토어, 아울렛, 의류, 화장품, ホームセンター, 五金, 商城, 家具, 家居, 家電, 数码, 旗舰店, 書店, 服装
    服饰, 百貨, 百貨店, 百货, 花屋, 衣料, 雑貨, 電機`,

  hint: `
    affirm, afterpay, boutique, clearpay, cycles, flowers, furnit, gifts, hardw, hardwa, jewe, klarna, loja, lojas
    negozio, outlet, pets, riverty, scalapay, shop, sports, store, tienda, zippay`,

  faint: `
    accessories, aplazo, atome, baby, butik*, butikk*, crafts, decor, emporium, fleurs, flower, kauppa, laybuy
    leather, magasin, magazin, marketplace, materiais, materiales, moda, obchod, oney 3x, outdoors, outlets, paint
    payflex, pet, presentes, presse, regalos, sezzle, shoppe, shops, sklep, stores, tabby, timber, traders, vintage
    wear, *wear, winkel, магазин`,
}
