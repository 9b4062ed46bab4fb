import type { TellingWords } from '../../bankRow'

/** Model-written. */
export const housing: TellingWords = {
  purpose: `
    accommodation fee, accommodation fees, administración apto, administración conjunto, administración@COP
    administración edificio, administración ph, admon conjunto, admon@COP, admon edificio, affitti, affitto, affitto*
    aidat, aidat*, aidatı, aide à domicile, aide ménagère, akonto nk, albérlet, albérlet*, alícuota*, alq, alq piso
    alquiler, alquiler*, alquileres, alug, aluguéis, aluguel, aluguel*, aluguer, andelsboligforening*, angsuran rumah
    annuitätendarlehen, apartman aidat*, apartment maintenance, apartment rental, appartementshuur, appel de charges
    appel de fonds, appel de provisions, appel fonds, apsaimniekošan*, apt maint, apt maintenance, arenda, arrdo
    arrend*, arrendamiento, arriendo, arriendos, aseo apto, aseo casa, aseo@CLP@COP, aseo depto, asesora del hogar
    asistenta, asoc de proprietari, asociación de residentes, asociația de locatari, asociatia de prop
    asociatia proprietarilor, asoc prop, assn dues, assoc dues, association dues, asumisoikeus*, asuntolain*
    asuntolaina*, avgift lägenhet, badan pengurusan, bai salary, ban quản lý, bari vara, basa vara, baudarlehen
    baufinanz*, baukredit, bauspardarlehen, bayar kos, bayar kost, bayar sewa, bendrija, bérleti díj, betriebskosten*
    bhada, bk vorschreibung, block management, board & lodging, body corp, body corporate, boiler repair
    boiler service, bolån, bolåne*, bolåneränta, boligafgift, boligkreditt, boliglån, boliglån*, boligydelse
    bond instalment, bond lodgement, bond payment, bond repay, bond repayment, bostadslån, bostadsrätt*, bottenlån
    brf, bruttomiete, building maintenance, būsto kredit*, būsto paskola, būsto paskolos, canon de arrendamiento
    canone affitto, canone locazione, cdad de prop, cdad. de propietarios, cdad prop, cdad propietarios
    charges communes, charges copro, charges de copropriété, charges locatives, charges trimestrielles, chèque service
    chiria, chirie, chirii, chung cư, cicilan rumah, čišćenje, cleaner, cleaners wages, cleaning lady, cofinavit
    colegio mayor, colf, collaboratrice domestica, colonos, comdad prop, common charges, common expenses, com prop
    com. propietarios, comunidad de propietarios, comunidad de vecinos, comunidad edificio, comunidad prop
    comunidad propietarios, comunitat de propietaris, comunitat propietaris, comun prop, cond@BRL, cond ed, cond edif
    condo assoc, condo association, condo board, condo dues, condo fee, condo fees, condomini*, condominium
    condóminos, condo rental, cond res, conj res, conj resid, conjunto residencial, conservancy
    consorcio de copropietarios, consorcio propietarios, contributi domestici, cook salary, co-op maintenance, copro
    copropriétaires, copropriété, c.p. comunidad, cred hab, cred habit, cred hip, cred hipot, cred imob
    cred imobiliario, crédit habitat, crédit hypothécaire, crédit immobilier, credit imobiliar, credit ipotecar
    crédit logement, crédito de vivienda, crédito habitação, credito hip, crédito imobiliário, crédito uva
    crédito vivienda, cuota administración, cuota admon, cuota comunidad, cuota de administración
    cuota de mantenimiento, cuota hipot*, cuota mant, cuota mantenimiento, cuota mtto, cuota vecinal, curățenie
    czynsz*, déneigement, derrama, diarista, dienstencheque*, dividendo casa, dividendo@CLP, dividendo hipotecario
    dividendo vivienda, domestic help, domestic salary, domestic wages, domestic worker, dorm fee, driver salary
    dzīvokļa īre, eavestrough*, échéance immo, eigentümergemeinschaft, ejari, eluasemelaen*, emp habitação, empleada
    empregada, emprest habit, empréstimo habitação, enikio, enoiki*, enoikio, enoikiou, entretien chaudière
    entretien ménager, erbbauzins, erbpacht*, erfpachtcanon, erneuerungsfonds, esocial, estate dues, estate levy
    estate management, estate service charge, expensas, factoring fee, fællesudgift*, faxina, faxineira, fdw levy
    fellesgjeld, felleskost*, felleskostnad*, fellesutgift*, femme de ménage, fensterreinigung, festhypothek
    financ hab, financiamento casa, financiamento habitacional, financiamento imobiliário, financ imob, flat maint
    flat maintenance, flatrent, flat rental, fond oprav, fönsterputs*, fovissste, frais de condo, fundusz remontowy
    fwl, gaji art, gaji mbak, gaji pembantu, gaji sopir, gaji supir, garagenmiete, gardener, gardening, garden service
    garden services, gartenpflege, gasto común, gastos com, gastos comunes, gebäudereinigung
    gemeenschappelijke kosten, gesamtmiete, ggcc, giardiniere, giúp việc, glazenwasser*, ground rent, grundejer*
    grundejerforening*, grundmiete, gutter cleaning, habitacional, habit caixa, halls of residence, hausdarlehen
    hausfinanzierung, hausgeld, hausgeld*, haushaltshilfe, haushaltsscheck, hauskredit, hausmeister*, hausmiete
    hauswart*, heizungswartung, heloc, helper allowance, helper salary, hemstäd*, heures de ménage, hipot, hipotec*
    hipoteczn*, hipotekār*, hl emi, hloan, hme loan, hm loan, hoa, hoa dues, hoitovastike, home cleaning
    home equity loan, home finance emi, home financing, home help, home ln, home loan, homeloan*, home loans, home mtg
    homeowners assoc, homeowners association, home repair, home repairs, hostel fee, hostel fees, house clean
    house cleaning, house financing, house help, housekeep*, house loan, housemaid, houserent, house rental
    house repair, house repairs, housing amort, housing finance, housing ln, housing loan, hovenier*, hse loan
    hsg loan, huishoudelijke hulp, huishuur, huisverband, húsaleiga, húsfélag*, huslån, husleie, *husleie, huslej*
    husleje, huslejen, húsnæðislán, hússjóður, huur, huur*, huurbetaling, huurgeld, huurpenningen, huurprijs
    *huurwoning, hybel*, hypoteční, hypoték*, hypotekárn*, hypothe*, hypothecair*, hypotheek*, hypo úvěr, hypozins*
    hyra, hyra*, hyran, hyres*, íbúðalán, ijara, immobiliendarl*, immobiliendarlehen, immobilienfinanz*
    immobilienkredit, indekos, infonavit, instandhaltungsrücklage, întreținere, intretinere*, ipl@IDR, ipotecar*
    ipoteka, īres maksa, iuran ipl, iuran keamanan, iuran lingkungan, iuran rt, iuran warga, jardinage, jardineiro
    jardinero, jardinier, jelzálog*, jmb, junta de propietarios, kaamwali, kale huur, kaltmiete, *kaltmiete, kamerhuur
    kamwali, kasambahay, katharistria, kaution wohnung, kfw darlehen, kinoxrista, kira, kira bedeli, kira öde*
    kira ödemesi, kirası, kiraya, kirija, kodi ya nyumba, kodulaen*, koinochrista, koinohrista, koinoxrist*
    koinoxrista, kolejné, kollegie*, kollégiumi díj, kontrakan, konut finansman*, konut kredi*, konut kredisi
    korteri*, korteriühis*, korteriühistu, korteri üür, kosan, kos@IDR, kost@IDR, kothuur, közös költség, közös ktg
    kpr, kreditforening*, kredyt hip, kredyt hipoteczny, kredyt mieszkaniowy, kredytu hipotecznego
    kredytu mieszkaniowego, kvartplata, labandera, lägenhetshyra, lakásbérlet, lakáscélú, lakáshitel*, lakáskölcsön
    lakbér, lakbér*, landlord, lavoro domestico, lawn care, lawn mowing, lawn service, leasing habitacional
    leie bolig, leie hybel, leie leilighet, leiga, levies, levies@ZAR, levy@ZAR, limpeza, limpezas, limpieza, lloguer
    locazione, lot rent, loyer, loyers, maandhuur, maid, maids, maintenance charges, maintenance fee condo
    mājokļa kredīt*, mama fua, månadsavgift brf, månadsavgift lgh, månadshyra, management corporation
    mancomunidad propietarios, mantenimiento casa, mantenimiento condominio, mantenimiento coto, mantenimiento depa
    mantenimiento departamento, mantenimiento depto, mantenimiento edificio, mantenimiento fracc
    mantenimiento fraccionamiento, mantenimiento@MXN@PEN@GTQ@DOP@CRC@PAB, mantenimiento privada
    mantenimiento residencial, mantenimiento torre, manutenzione caldaia, mcst, mdw levy, mede-eigenaars, menajer*
    mensualidad casa, mietanteil, miete, mieten, mieternr, mieternummer, mietkaution, mietkonto, mietkosten, mietnr
    mietobjekt, mietvertrag, mietzahl*, mietzahlung, mietzins, *mietzins*, mietzinskonto, minha casa minha vida
    minijob-zentrale, mivivienda, modulimmo, monatsmiete, monthly amortization house, monthly rental, morgage, mortg
    mortgag, mortgage*, mortg pmt, mort pmt, mowing, mtg, mtge, mtgpmt, mtg pymt, mtto@MXN, muchacha, mutuo, naem
    najam, najamnina, najem, najem*, nájemné, najemnin*, najemnina, najmu, nájom, nájomné, namu pārvald*
    *nebenkosten*, nettomiete, nk nachzahlung, nk vorauszahlung, noua casă, nuoma, nuomos, nutzungsentgelt wohnung
    nutzungsgebühr, nutzungsgebühr wohnung, održavanje zgrade, odstępne, opłata eksploatacyjna, opłata mieszkaniowa
    opłata za lokal, opłata za mieszkanie, opłaty eksploatacyjne, opłaty mieszkaniowe, opłaty za lokal, orenda
    owners corp, owners corpn, owners corporation, owners welfare, pago administración, pago de renta, pago renta
    parcela imóvel, pembantu, pembiayaan perumahan, perbadanan pengurusan, phí chung cư, phí quản lý, phòng trọ
    pigione, pinjaman perumahan, pitch fee, podnájem, podnájom, poetshulp, pool service, posto letto, prestação casa
    prestacao hab, prestação habitação, préstamo hip, préstamo vivienda, prest hab, prest habit, prest habitação
    prêt accession, prêt à taux zéro, prêt habitat, pret hypo, prêt immo, prêt immobilier, prêt logement
    prêt modulimmo, prêt primo, prêt tout habitat, pričuv*, pričuva, prima casă, prioritetslån, property factor
    property factors, property loan, propiedad horizontal, provision charges, provisions sur charges, ptmo hip, ptz
    pulizie, putzen, putzfrau, putzhilfe, putzkraft, quittance loyer, rahoitusvastike, ramonage
    rata finanziamento casa, rata hipoteki, rata mutuo, raumpfleg*, realkredit*, redevance logement, reforma baño
    reforma cocina, reforma piso, reinigungskraft, remont mieszkania, renda, renda casa, renda de casa, rendas
    rengøring*, renhold*, renovasi, renovation*, renovierung*, rent, renta abril, renta agosto, renta apartamento
    renta apto, renta casa, renta cuarto, renta del mes, renta depa, renta depa*, renta departamento, renta depto
    renta diciembre, renta enero, renta febrero, renta habitación, renta julio, renta junio, rental bond, renta local
    rental payment, rental pmt, renta marzo, renta mayo, renta mensual, renta@MXN, renta noviembre, renta octubre
    renta piso, renta septiembre, renta vivienda, rente en aflossing, rentpay*, rent pmt, rent pymt, rents, résidence étudiante
    residencia de estudiantes, residents assoc, residents association, residents welfare, rezervni sklad
    ristrutturazion*, rnt, roof repair, room & board, roomrent, room rental, samfällighet*, s&cc, schoonmaak*
    schoonmaken, señora del aseo, service charge estate, service charge flat, service chg flat, servicekosten
    servicio doméstico, sewa apartemen, sewa apt, sewa bilik, sewa@IDR@MYR, sewa kamar, sewa kos, sewa kost
    sewa rumah, shamba, *siivous*, sinking fund condo, site aidatı, site fees, snow removal, society charges
    society dues, society maint, society maintenance, soc maint, spese condominiali, splátka hypo, sprzątanie
    städfirma, städhjälp, städning, stambena zajednica, stambeni, stambeni kredit, stambenog, stambenog kredita
    stanarina, stanovanjsk*, stanovanjski kredit, stegastik*, stellplatzmiete, stockwerkeigentum*, strata, strata fees
    strata levy, student accommodation, studentenwohnheim, stwe, stweg, supercondominio, syndicus, tadilat, takarítás
    takarító*, temizlik*, tenancy deposit, terminsbetaling, terminsydelse, thermenwartung, thuê nhà, tiền nhà
    tiền phòng, tiền thuê, tiền trọ, titres-services, tomträtt*, town council, trabajadora del hogar, travaux
    treppenhausreinigung, tuinman, uang kost, uang sewa, úklid*, unidad residencial, unit rental, untermiete, upa@PHP
    upa sa bahay, upratovanie, üüri*, üürileping, úvěr na bydlení, úver na bývanie, vaskehjelp, vastike, *vastike
    *vastikemaksu, *vastikkeet, vay mua nhà, velforening*, verbouwing, vereniging van eigenaars
    vereniging van eigenaren, vereniging van mede-eigenaars, ver van eigenaars, villalån, vinduespuds*, vme
    vorschreibung miete, vuokra, *vuokra, vuokra*, vuokran*, vve, vve bijdrage, warmmiete, weekly rental, werkster
    wg zimmer, window cleaning, wohnbaudarlehen, wohnbauförder*, wohnbaukredit, wohndarlehen, wohngeld, wohngeld weg
    wohnheim*, wohnkredit, wohnungsdarlehen, wohnungseigentümer*, wohnungskredit, wohnungsmiet*, wohnungsmiete
    wohnungsreinigung, woninghuur, woonkrediet, woonlening, wynajem, wynajem mieszkania, yhtiövastike, yurt ücreti
    zakupnina, zakup stana, zaliczka eksploatacyjna, záloha na služby, zálohy na služby, za lokal, za mieszkanie
    za pokój, zimmermiete, ενοίκι*, ενοίκιο, ενοικίου, καθαρίστρια, κοινόχρηστα, μίσθωμα, στεγαστικ*, аренда
    аренда квартиры, арендная плата, аренду, домоуправител, етажна собственост, жилищен кредит, жку, за квартиру
    ипотек*, ипотечен, іпотек*, капремонт, квартплат*, квартплата, наем, найм, оренда, орендна плата, оренду, осбб
    прибирання, такса вход, уборка, уборку, ארנונה ועד, ועד בית, ועד הבית, משכנתא, משכנתאות, משכנתה, ניקיון, עוזרת
    שכ"ד, שכירות, שכר דירה, إيجار, اتحاد الملاك, الإيجار, تمويل عقاري, خادمة, رسوم الصيانة, عاملة منزلية, قرض عقاري
    ค่าคอนโด, ค่าเช่า, ค่าบ้าน, ค่าส่วนกลาง, ค่าหอ, ค่าห้อง, นิติบุคคล, ผ่อนบ้าน, แม่บ้าน, สินเชื่อบ้าน, 가사도우미
    관리비, 기숙사비, 디딤돌, 보금자리론, 아파트관리, 월세, 인테리어, 임대료, 전세, 주담대, 주택담보, 주택대출, 집세
    청소, カンリヒ, キョウエキヒ, シュウゼン, ジュウタクローン, チンリョウ, フラット35, ヤチン, リフォーム, 个贷
    住宅ローン, 住宅融資, 住宿费, 供樓, 保洁, 修繕積立, 公积金贷款, 共益, 共益費, 地代, 家事代行, 家政, 家賃, 宿舍费
    寮費, 房屋貸款, 房屋贷款, 房租, 房貸, 房贷, 按揭, 更新料, 樓按, 物业, 租屋, 租金, 管委會, 管理委員會, 管理費, 装修
    賃料, 钟点工, 駐車場付家賃`,

  trade: `
    aannemer*, administración de fincas, administradora de bens, administradora de condomínios
    administradora de imóveis, administrateur de biens, administration de biens, agence immobilière, aircon
    air conditioning services, albañil*, amm cond, amministrazione stabili, amministrazioni, andelsbolig*, apartemen
    apartman yönetimi, apartme*, apartment community, apartment homes, apartment owners, apartments, appliance repair
    apt homes, aptmts, apts, apt yönetimi, arborist*, arrendamientos, asociația de proprietari, as oy, asunnot
    *asunnot, asunto-osakeyhtiö, asunto oy, bai@INR, bailleur, barfoot, bất động sản, *baugenossen*
    *baugenossenschaft, baugesellschaft, bauverein, bedachung*, bienes raíces, boiler*, bolig*, boligbyggelag
    bolig@DKK, boligforening*, *boligforening*, boligkontor*, boligsameie*, boligselskab*, *boligselskab*
    boligstiftelse*, borettslag*, bostad, *bostad, *bostaden, *bostäder, bostads*, bouwbedrijf, building services
    bytové, bytové družstvo, bytový, bytový podnik, caldaie, canalizaç*, canalizador, carpenter services, carpentry
    carpinter*, ccpp, cerrajer*, cghs, chauffage, chauffagist*, chauffagiste, chimney sweep, chs, chsl, cleaning
    climatizaci*, co-living, comm assn, comm assoc, communities, community assn, community assoc
    community association, condo corp, condos, contractors, cook@INR, co-op hsg, couvreur, cp avda, cp calle
    dachdecker*, dakdekker*, dakwerken, decorating, decorators, dedetiz*, déménage*, drainage, drains, eiendom*
    *eiendom*, ejendom*, *ejendomme, ejendomsadmin*, ejerforening*, electrical contractor, electrical contractors
    electrical services, electrician*, électricien, electricista, elektricien, elektriciteitswerken, elektriker*
    elektroinstall*, elektromeister, elektrotechnik, elektryk, eletricista, elettricista, elinstallat*, emlak
    encanador, estate agent, estate agents, exterminat*, falegname*, fastighet*, *fastigheter*, *fastighets*
    finca raíz, fincas, finques, fliesenleg*, flooring, foncière, fontaner*, fraccionamiento, fumigaci*, galabau
    garage door, garage doors, gartenbau, gas engineer, gasfiter*, gas services, gayrimenkul, gázszerelő
    gebäudetechnik, gemeinnützige wohn*, gérance, gérances, gestioni immobiliari, gestion immo, gestion locative
    glaserei, glazing, grundbesitz*, grundstückges*, grundstücks*, grundstücksverwaltung, guttering, gutters
    habitations, handyman, handyman*, hartanah, haustechnik, hausverw*, *hausverwaltung*, heating & air
    heating & cooling, heimstätte*, heizungsbau*, heizungstechnik, hlm, home finance, home lenders, home lending
    homeowners, home services, home warranty, housing, housing association, housing society, housing trust, hsg soc
    hsg society, huisvesting, huurwoning*, hvac, hydraulik, hypotheken, hyresbostäder, idraulic*, idraulico
    imbianchino, immeubles, immobiliare, immobiliària, immobilien*, *immobilien*, immobilienverwaltung, immobilier*
    *immobilier, *immobilière, imob, imobiliar*, imobiliári*, imóveis, impermeabiliz*, impresa edile, ingatlan*, inmob
    inmobiliari*, inmuebles, instalatér*, instalator, installateur*, installatiebedrijf, installatietechniek
    installationen, isännöinti, *isännöinti*, joinery, kaminfeger*, kaminkehrer*, kéménysepr*, kiinteistö oy
    kinnisvara, klempner*, klusbedrijf, klusjes*, kodit, kominiar*, kominictví, kominík, kondominium, lakásszövetkezet
    lakóközösség, landscap*, låsesmed*, låssmed*, lawns, letting, lettings, lettings*, liegenschaft*, loan care
    loan servicing, locksmith*, lofts, logements, loodgieter*, lvi, maçonnerie, makelaar*, malerbetrieb, malerei
    malerfirma, måleri*, malermeister, marcenaria, master assoc, master association, menuiser*, mieszkaniow*
    mieterbund, mieterverband, mieterverein, mortgage services, movers, moving company, mudanzas, murermester
    nekretnin*, nieruchomości, nuohous*, obras, odd jobs, office public habitat, opac, oph, opiskelija-asun*
    owners assn, owners association, painters, pangsapuri, paysagiste, pedreiro, pest control, pest services
    plomberie, plombier, plomer*, plowing, plumb*, plumber*, plumbing, polykatoikia*, ppty, properti, properties
    property care, property co, property consultants, property group, property holdings, property maintenance
    property man, property management, property mg, property mgmnt, property mgmt, property mgt, property mngt
    property owners, property partners, property rentals, property services, property solutions, property trust
    propiedades, prop man, prop management, prop mgmnt, prop mgmt, prop mgt, putkipalvelu, ramoneur, ratepayers
    rauchfangkehrer*, real est, real esta, real estate, realitní, realtor, realtors, realty, realty*, reformas, régie
    régie immobilière, remodel*, remodela*, removals, rental agency, rental homes, rental management, rental mgmt
    rental property, rentals llc, rentals trust, rental trust, rent trust, residences, residencies, residential
    restoration services, rlty, rohrreinigung, roofer*, roofing, rooter, rørlegger*, rörmokare, rörservice, rwa
    sameie*, sanitair*, sanitär*, sbd@CZK, schildersbedrijf, schilderwerken, schlosserei, schlüsseldienst
    schoorsteenveg*, schornsteinfeger*, *schornsteinfeger*, schreinerei, self storage, senhorio, septic, serralharia
    serrurerie, serrurier, service ac, servis ac, siedlungsgen*, siedlungsges*, siedlungswerk*, sitesi yönetimi
    site yönetim*, site yönetimi, skorstensfej*, sm@PLN, snekker*, snickeri*, snow plow*, society@INR, sotare
    sotning*, spazzacamino, spenglerei, sp mieszk, spółdzielnia, spółdz mieszk, společenství vlast*
    společenství vlastníků, spoločenstvo vlastníkov, správa bytov, správa domů, správa nemovitostí, stambeno
    stanoupravitelj, studentbolig*, studentenhuisvesting, studentenwerk wohn*, student homes, student living, svj
    syndic, társasház, társasházi, tenancy, termite, termoidraulic*, tesisat*, tischlerei, toiture*, tømrer*
    townhomes, townhouses, traslochi, tree service, tree services, tree surgeon, tree surgery, tuinonderhoud, umzüge
    upravnik, urbanización@COP, usługi hydrauliczne, usługi remontowe, utleie*, vastgoed*, *vastgoed*, verhuurder, vermiet*
    *verwaltungsges*, verwarming*, villanyszerelő, vízszerelő, vodoinstalater*, vuokra-asunnot, vvs, windows & doors
    wm@PLN, wohnanlage*, wohnbau*, *wohnbau*, wohnbaugen*, wohnen, wohngenossen*, wohnpark*, wohnstätte*, wohnungs*
    wohnungsbau*, *wohnungsbau*, wohnungsgen*, wohnungsges*, wohnungsverwaltung, woning*, woningbouw*
    woningcorporatie, *woningen, woningstichting, woonbedrijf, woonmaatschappij, woonstichting, woonzorg*, wsp mieszk
    wspólnota, ydravlik*, zgm, zgn, zimmerei, διαχείριση πολυκατοικίας, ηλεκτρολόγ*, υδραυλικ*, жек, жск, жэк
    недвижимост*, сантехник*, тсж, управляющая компания, אינסטלטור, עמידר, العقارية, عقارات, للعقارات, คอนโด
    อพาร์ทเม้นท์, 공인중개, 관리사무소, 부동산, エステート, カンリクミアイ, ジュウタク, ジュウハン, タテモノ, チンタイ
    ハウジング, ハウス管理, フドウサン, レジデンス, 不動産, 住宅, 公寓, 地产, 地所, 地產, 工務店, 建物管理, 房产, 物業
    管理組合, 置业, 賃貸`,

  hint: `
    amortering, apartamento, apartment, appartamento, appartement, apt, byt, comunidad, cond, condo, cons prop
    darlehen*, échéance prêt, estates, flat, habitat, homes, immo, kiinteistö*, lakás, lease, leasing office
    mieszkanie, piso, property, remboursement de prêt, remboursement prêt, renta, rental, rentals, resid, rls, sci
    tilgung, web pmts, whg, wohnung, wonen, ysi`,

  faint: `
    administración, admon, afdrag, akademik, apartament, apto, arreglo*, aseo, asunto, avant money, avdrag, builders
    bytu, commons, conjunto, conserto, construction, contracting, daire, departamento, depto, dividendo, dpto, edif
    edificio, fencing, habitação, hdmf, heating, helper, hypo, immo*, *immo, ipl, lägenhet, landlady, lawn, leaseco
    leilighet, lejlighed, lgh, lodger, logement, lyhennys, maint, maintenance, management corp, mantenimiento, mantto
    ménage, mtto, omsetning lån, pag-ibig, painting, pepper money, reinigung, repairs, reparaciones, reparações
    réparation*, reparatur*, residence, residencial, residenza, riparazioni, service charge, sewa, städ, tenant
    terminbeløp, terraces, towers, verwaltung, vivienda, wohn*, квартира, квартиру`,
}
