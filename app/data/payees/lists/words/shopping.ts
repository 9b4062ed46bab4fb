import type { TellingWords } from '../../bankRow'

/** Model-written. */
export const shopping: TellingWords = {
  trade: `
    abbigliamento, almacenes, animalerie, anthopol*, apparel, appliance*, arredament*, *baumarkt, bazar, blumen*
    boekhandel, boghandel, bokhandel, books, bookshop, bookstore, bouwmarkt, bricolage, brinquedos, bücher
    buchhandlung, builders merchants, byggemarked, byggevare*, byggvaru*, calçados, calzados, calzature, cartoleria
    charity shop, chaussures, clothing, computers, cosmetics, department store, drogeria, drogerie*, drogist*
    einrichtung*, electrodomésticos, électroménager, electronics, elektromarkt, elettrodomestici, fashion*, ferramenta
    ferreter*, fleuriste, florărie, florist*, footwear, furnishings, furniture, garden center, garden centre
    gartencenter, giocattoli, giyim, hardware, home center, home centre, home improvement, homewares, jardinerie
    jewel*, jouets, juguet*, kaufhaus, kirjakauppa, kitabevi, kırtasiye, kleding, knihkupectví, księgarnia, leksak*
    librairie, librărie, libreria, livraria, lumber, menswear, meubles, möbel*, mobilya, modehaus, móveis, mueblería
    muebles, newsagen*, obuwie, odzież*, outfitters, papelaria, papeler*, papeterie, parfumerie, perfumer*, pet food
    pet shop, petstore, pet supplies, plant nursery, profumeria, quincaillerie, rautakauppa, schoenen, schreibwaren
    schuh*, shoes, speelgoed*, spielwaren, sporthaus, sporting goods, sportswear, stationer*, thrift
    tienda departamental, tierbedarf, toko buku, toys, tuincentrum, vivliopol*, warenhaus, womenswear, zabawk*
    zapater*, züccaciye, ανθοπωλ*, βιβλιοπωλ*, одежда, одяг, 문구, 백화점, 서점, 아울렛, ホームセンター, 商城, 家電
    旗舰店, 書店, 服饰, 百貨, 百貨店, 百货`,

  hint: `
    affirm, afterpay, boutique, clearpay, cycles, flowers, furnit, gifts, hardw, hardwa, jewe, klarna, loja, lojas
    negozio, outlet, pets, riverty, scalapay, shop, sports, store, tienda, zippay`,
}
