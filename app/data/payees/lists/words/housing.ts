import type { TellingWords } from '../../bankRow'

/** Model-written. */
export const housing: TellingWords = {
  purpose: `
    administración conjunto, administración edificio, affitti, affitto, aidat, aidatı, albérlet, alq piso, alquiler
    alquileres, aluguel, aluguer, annuitätendarlehen, apartment rental, appel de fonds, apsaimniekošan*, arrendamiento
    arriendo, arriendos, asociația de locatari, assoc dues, association dues, asuntolaina*, baudarlehen, baufinanz*
    bauspardarlehen, bayar kos, bayar kost, bayar sewa, bérleti díj, betriebskosten*, body corporate, bolån*
    boligafgift, boliglån, boligydelse, bond instalment, bond payment, bond repayment, bostadslån, bostadsrätt*, brf
    būsto paskola, būsto paskolos, canon de arrendamiento, canone affitto, canone locazione, cdad prop
    cdad propietarios, charges copro, charges de copropriété, charges locatives, chiria, chirie, com prop
    comunidad de propietarios, comunidad de vecinos, comunidad edificio, comunidad propietarios
    comunitat de propietaris, condo assoc, condo dues, condo fee, condo fees, condomini*, condominium, condo rental
    conjunto residencial, conservancy, consorcio propietarios, co-op maintenance, copropriété, c.p. comunidad
    crédit habitat, crédit hypothécaire, crédit immobilier, credit ipotecar, crédit logement, crédito de vivienda
    crédito habitação, crédito imobiliário, crédito vivienda, cuota comunidad, cuota de mantenimiento, czynsz*
    dividendo hipotecario, eigentümergemeinschaft, ejari, eluasemelaen*, empréstimo habitação, enoikio, enoikiou
    erneuerungsfonds, estate levy, expensas, fællesudgift*, felleskost*, fellesutgift*, financiamento casa
    financiamento habitacional, financiamento imobiliário, financ imob, flat maintenance, flat rental, fond oprav
    fovissste, fundusz remontowy, garagenmiete, gasto común, gastos comunes, ground rent, grundejerforening*
    habitacional, hausdarlehen, hausgeld, hauskredit, heloc, hipotec*, hloan, hoa, hoa dues, hoitovastike
    home finance emi, home loan, homeloan*, home loans, home mtg, homeowners assoc, homeowners association, houserent
    house rental, housing finance, housing loan, huishuur, huslån, husleie, *husleie, husleje, huslejen, huur
    huurbetaling, huurgeld, huurpenningen, huurprijs, hypoték*, hypothe*, hypozins*, hyra, hyres*, immobiliendarlehen
    immobilienfinanz*, immobilienkredit, infonavit, întreținere, īres maksa, iuran ipl, jelzálog*, kale huur
    kaltmiete, *kaltmiete, kamerhuur, kira, kira bedeli, kira ödemesi, kirası, kirija, kodulaen*, koinochrista
    koinoxrista, kontrakan, konut kredisi, korteriühistu, korteri üür, közös költség, kpr, kredyt hipoteczny
    kredyt mieszkaniowy, kredytu hipotecznego, lakásbérlet, lakáshitel*, lakbér, landlord, leasing habitacional
    leie bolig, levies, lloguer, locazione, lot rent, loyer, loyers, maandhuur, maintenance charges, månadsavgift brf
    månadshyra, mantenimiento condominio, mcst, mensualidad casa, mietanteil, miete, mieten, mietkonto, mietkosten
    mietvertrag, mietzahlung, mietzins, mietzinskonto, monatsmiete, monthly rental, mortg, mortgag, mortgage*
    mortg pmt, mort pmt, mtg, mtge, mtgpmt, mtg pymt, mutuo, najam, najamnina, najem, nájemné, najemnina, najmu, nájom
    *nebenkosten*, nuoma, nuomos, nutzungsentgelt wohnung, nutzungsgebühr, nutzungsgebühr wohnung, odstępne
    opłata za mieszkanie, owners corp, owners corporation, pago de renta, pago renta, pinjaman perumahan
    prestação casa, prestação habitação, préstamo vivienda, prest habitação, prêt habitat, prêt immo, prêt immobilier
    prêt logement, pričuva, prima casă, prioritetslån, quittance loyer, rahoitusvastike, rata hipoteki, rata mutuo
    realkredit*, renda, renda casa, renda de casa, rent, renta casa, renta depa, renta departamento, renta depto
    rental payment, renta mensual, rentpay*, rent pmt, rent pymt, rents, room rental, s&cc, service charge flat
    servicekosten, sewa apartemen, sewa apt, sewa bilik, sewa kos, sewa rumah, site aidatı, society maintenance
    spese condominiali, stambeni kredit, stambenog kredita, stanarina, stanovanjski kredit, stegastik*
    stellplatzmiete, strata, strata fees, strata levy, syndicus, thuê nhà, tiền nhà, tiền phòng, uang kost
    unit rental, untermiete, üürileping, vastike, *vastike, vme, vorschreibung miete, vuokra, *vuokra, vuokran*, vve
    vve bijdrage, warmmiete, weekly rental, wohnbaudarlehen, wohnbaukredit, wohngeld weg, wohnkredit, wohnungsdarlehen
    wohnungseigentümer*, wohnungskredit, wohnungsmiete, woninghuur, woonkrediet, woonlening, wynajem
    wynajem mieszkania, yhtiövastike, ενοίκιο, ενοικίου, κοινόχρηστα, στεγαστικ*, аренда, аренда квартиры, аренду
    ипотек*, іпотек*, квартплата, наем, оренда, оренду, осбб, ועד בית, משכנתא, שכירות, שכר דירה, إيجار, الإيجار
    ค่าเช่า, ค่าส่วนกลาง, ผ่อนบ้าน, สินเชื่อบ้าน, 관리비, 월세, 임대료, 전세, 주담대, 주택담보, カンリヒ
    ジュウタクローン, チンリョウ, ヤチン, 住宅ローン, 修繕積立, 共益費, 家賃, 房租, 房貸, 房贷, 按揭, 物业, 租金
    管理費, 賃料`,

  trade: `
    administración de fincas, administradora de condomínios, administradora de imóveis, agence immobilière
    amministrazione stabili, andelsbolig*, apartman yönetimi, apartment community, apartment homes, apartment owners
    apartments, apts, arrendamientos, asociația de proprietari, as oy, asunnot, asunto oy, bailleur, barfoot
    *baugenossenschaft, bauverein, bienes raíces, bolig*, boligbyggelag, boligforening*, boligkontor*, boligselskab*
    borettslag*, bostad, *bostäder, bostads*, bytové družstvo, bytový podnik, canalizador, ccpp, chimney sweep, chs
    communities, community association, condo corp, cp avda, cp calle, dachdecker*, eiendom*, ejendom*, ejerforening*
    electrician*, emlak, estate agent, estate agents, fastighet*, fincas, fontaner*, gérance, gestion locative
    grundbesitz*, grundstücks*, grundstücksverwaltung, handyman, *hausverwaltung*, hlm, home finance, home lenders
    home lending, homeowners, housing, housing association, housing society, housing trust, huisvesting, hvac
    hydraulik, hypotheken, hyresbostäder, idraulico, immobiliare, immobilien*, immobilienverwaltung, immobilier*
    imobiliar*, imobiliári*, imóveis, ingatlan*, inmobiliari*, isännöinti, kaminfeger*, kinnisvara, kodit, letting
    lettings, liegenschaft*, loan servicing, locksmith*, lofts, loodgieter*, makelaar*, mieszkaniow*
    mortgage services, nekretnin*, nieruchomości, office public habitat, opac, oph, owners assn, owners association
    pest control, plomberie, plombier, plumber*, plumbing, ppty, properties, property group, property management
    property mgmt, property mgt, property partners, property rentals, property services, propiedades, prop man
    prop mgmt, prop mgt, rauchfangkehrer*, real est, real estate, realtor, realtors, realty, régie immobilière
    rentals llc, rentals trust, rent trust, residences, residential, roofer*, roofing, rørlegger*, rörmokare, rwa
    sameie*, sanitär*, schornsteinfeger*, senhorio, serrurier, siedlungsgen*, site yönetimi, spółdzielnia
    společenství vlastníků, správa domů, svj, syndic, társasház, tenancy, townhomes, upravnik, utleie*, vastgoed*
    verhuurder, vermiet*, vuokra-asunnot, wohnbau*, wohnbaugen*, wohnen, wohnungs*, wohnungsbau*, wohnungsgen*
    wohnungsges*, wohnungsverwaltung, woning*, woningcorporatie, woningstichting, woonbedrijf, woonmaatschappij
    woonstichting, wspólnota, тсж, управляющая компания, 부동산, カンリクミアイ, ジュウタク, チンタイ, ハウジング
    フドウサン, 不動産, 住宅, 公寓, 物業, 管理組合, 賃貸`,

  hint: `
    amortering, apartamento, apartment, appartamento, appartement, apt, byt, comunidad, cond, condo, cons prop
    darlehen*, échéance prêt, estates, flat, habitat, homes, immo, kiinteistö*, lakás, lease, leasing office
    mieszkanie, piso, property, remboursement de prêt, remboursement prêt, renta, rental, rentals, resid, rls, sci
    tilgung, web pmts, whg, wohnung, wonen, ysi`,
}
