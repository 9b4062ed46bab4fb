/** Firms and products that only hold the user's money, even when they are paid by card. Model-written. */
export const brokers = `
  # The best known
  vanguard, fidelity investments, fid bkg svc, moneyline, robinhood, e*trade, betterment, wealthfront, acorns invest
  merrill edge, interactive brokers, webull, treasury direct, marcus by goldman, goldman sachs, ally bank
  wealthsimple, questrade, eq bank, commsec, raiz invest, pearler, sharesies, ns&i, hargreaves lansdown, aj bell
  moneybox, freetrade, trading 212, nutmeg saving, investengine, etoro, degiro, flatex, trade republic
  scalable capital, weltsparen, union investment, dekabank, viac, finpension, swissquote, yomoni, linxea, myinvestor
  indexa capital, moneyfarm, directa sim, xp investimentos, nuinvest, meesman, brand new day, avanza bank, nordnet
  xtb, portu, zerodha, groww, upstox, kuvera, indian clearing corp, iccl, coinbase, binance, bitpanda, bitvavo
  revolut, 証券, ショウケン, 证券, fidelity brokerage, td ameritrade, edward jones, raymond james, ameriprise, merrill lynch
  morgan stanley, t rowe price, tiaa, american funds, m1 finance, stash capital, stash financial, sofi invest
  sofi securities, public.com, tastytrade, fundrise, apex clearing, ibkr, moomoo, healthequity, kraken.com, payward
  crypto.com, gemini trust, bitstamp, qtrade, disnat, investorline, direct investing, itrade, selfwealth, stockspot
  betashares, spaceship capital, australiansuper, hostplus, coinspot, investnow, kernel wealth, hatch invest
  interactive investor, wealthify, plum fintech, chip financial, pensionbee, st james's place, bestinvest
  charles stanley, atom bank, paragon bank, raisin bank, raisin uk, state savings, smartbroker, justtrade
  finanzen.net zero, baader bank, quirion, growney, ebase, fondsdepot bank, fil fondsbank, dws investment, dadat
  frankly 3a, true wealth, saxo bank, bourse direct, nalo, amundi, renta 4, finizens, inbestme, self bank, mintos
  anima sgr, eurizon, gimme5, peaks b.v., bux b.v., bolero, keytrade, opti ab, kron as, seligson, finax, fondee
  conseq, államkincstár, tradeville, midas menkul, btg pactual, rico investimentos, clear corretora
  avenue securities, corretora de valores, dtvm, casa de bolsa, gbm, kuspit, bitso, fintual, angel one, paytm money
  icici direct, hdfc securities, indmoney, smallcase, bse star, nse clearing, syfe, stashaway, endowus, tiger brokers
  easyequities, allan gray, satrix, bibit, ajaib, ウェルスナビ, 증권, cetesdirecto, cetes, fidelity inv, fidelity intl
  fidelity international, fid brokerage, stash invest, ellevest, empower retirement, principal financial
  transamerica retire, lpl financial, janus henderson, franklin templeton, invesco, blackrock, jpms, my529
  scholarshare, nysaves, ugift, optum bank, hsa bank, cit bank, capital one 360, amex savings, barclays savings
  ci direct, justwealth, mackenzie investments, ig wealth, fonds ftq, fondaction, épargne placements, oaken financial
  embark student, spaceship voyager, hellostake, superhero securities, cmc markets, nabtrade, colonial first state
  aware super, rest super, unisuper, hesta, australian retirement trust, swyftx, simplicity funds, simplicity nz
  milford asset, fisher funds, smartshares, superlife, national savings, ns and i, hl fund, hargreaves lans
  hargreaves l, dodl, penfold, chip savings, getchip, withplum, zopa savings, ford money, true potential, quilter
  abrdn, foresters financial, onefamily, davy select, zinspilot, dws, union invest, comdirect depot, sbroker
  finvesto, fnz bank, ginmon, visualvest, oskar.de, traders place, bison app, selma finance, findependent, inyova
  yuh, boursorama vie, goodvest, ramify, cashbee, afer, spirica, mon petit placement, easyvest, birdee, medirect
  semmie, asn beleggen, evi van lanschot, centraal beheer beleggen, leaseplan bank, indexa, bestinver, cobas asset
  azvalor, cometa fondo, arca fondi, fideuram, tinaba, optimize investment, savr, fondo ab, spiltan, skagen fondene
  odin forvaltning, firi, norm invest, evli, nordea rahastot, emakler, dom maklerski, biuro maklerskie, inpzu
  obligacjeskarbowe, patria finance, investown, fundamenta, webkincstár, bt capital partners, freedom24
  freedom finance, funderbeam, tuleva, bondora, indexo, btcturk, paribu, bitbuy, luno, bitflyer, coincheck, upbit
  업비트, 빗썸, mercado bitcoin, foxbit, warren brasil, órama, ágora investimentos, genial investimentos, easynvest
  inter invest, nafin, actinver, finsus, tyba, trii, invertironline, balanz, cocos capital, bull market brokers
  indian clearing, bse limited, bse ltd, camsonline, kfintech, et money, scripbox, 5paisa, sharekhan, motilal oswal
  ppfas, nippon india, mirae asset, fsmone, ifast, phillip securities, longbridge, versa asia, wahed, kenanga
  public mutual, rakuten trade, stockbit, bareksa, pluang, indodax, col financial, ginvest, finnomena, innovestx
  tcbs, vndirect, sarwa, national bonds, sygnia, coronation fund, 10x investments, ninety one, stanlib, piggyvest
  cowrywise, risevest, m-shwari, 證券, ウエルスナビ, acorns later, acorns round-ups, uob kay hian, deka investment, aussuper
  lysa ab, lysa spar, corum l'épargne, sogecap, nseclearing*, indianclearing*
  # Securities, which are bought without being spent
  etf, etfs, wkn, ucits, treasury bill, treasury bills, savings bond, savings bonds, government bond
  government bonds, premium bonds, index fund, mutual fund, mutual funds, money market fund, unit trust
  sovereign gold bond, digital gold, tesouro direto, tesouro selic, tesouro ipca, tesouro prefixado, compra cdb
  compra de cdb, compra de fii, compra de criptomoedas, letras del tesoro, tesoro público, cedear, cedears, dólar mep
  fondo de inversión, fondos mutuos, fondo mutuo, certificados de aforro, titoli di stato, btp italia, btp valore
  buoni fruttiferi, opcvm, staatsbon, bon d'état, bundesschatz, aktienkauf, fondsanteil*, fondsandel*, aktieköp
  aksjekjøp, rahastomerkintä, jednostek uczestnictwa, obligacji skarbowych, dluhopis*, podílových listů, állampapír*
  befektetési jegy, titluri de stat, unități de fond, αμοιβαίο κεφάλαιο, αμοιβαίων κεφαλαίων, αεδακ, aedak
  έντοκα γραμμάτια, yatırım fonu, reksadana, sukuk, sbn ritel, uitf, chứng khoán, chứng chỉ quỹ, หลักทรัพย์
  กองทุนรวม, 投資信託, 投信積立, 個人向け国債, 純金積立
  # United States
  fidelity ira, fid bkg, fmtc, charles schwab, vanguard buy, etrade, ml edge, merrill invest, mspbna
  national financial, natl fin svc, ally invest, ally financial savings, marcus savings, goldman sachs ba
  synchrony savings, discover savings, discover bank etrans, amex national bank, americanexpress transfer
  apple gs savings, live oak bank, ufb direct, bask bank, bread savings, vio bank, tab bank, salem five direct
  treas drct, albert savings, qapital, digit.co, oportun save, stash cash, public holdings, titan invest, firstrade
  tradestation, drivewealth, stifel, robert w baird, rw baird, osaic, janney montgomery
  dodge & cox, capital bank & trust, american century, putnam invest, columbia threadneedle, lord abbett, pimco
  nuveen, jackson national, valic, missionsquare, voya retirement, voya financial, ascensus
  guideline retire, human interest, thrift savings, collegeamerica, collegeadvantage, collegeinvest, college bound
  bright start, edvest, invest529, virginia529, path2college, nextgen 529, future scholar, collegechoice
  oregon college savings, florida prepaid, calsavers, oregonsaves, lively hsa, inspira financial, yieldstreet
  arrived homes, groundfloor, swan bitcoin, river financial, primerica invest, pfs investments
  # Canada
  ws investments, wealthsimple investments, td direct, td waterhouse, td mutual, td mf, rbc ds, rbc dominion
  rbc investease, rbc mutual, cibc investors edge, investors edge, cibc securities, cibc wood gundy, scotia itrade
  scotiamcleod, bmo nesbitt, bmo smartfolio, nbdb, national bank direct, banque nationale courtage
  tangerine investment, ci investments, ci financial, agf investments, dynamic funds, fidelity canada
  investors group, mackenzie financial, sun life global, manulife securities, manulife investment, nei investments
  aviso wealth, credential asset, steadyhand, edgepoint, nest wealth, modernadvisor, moka financial
  mogo invest, cst savings, canadian scholarship trust, knowledge first, fonds de solidarité
  épargne québec, motive financial, achieva financial, hubert financial, saven financial, peoples trust, shakepay
  newton crypto, ndax, coinsquare, sask pension plan
  # United Kingdom and Ireland
  vanguard asset, fidelity isa, fil investments, nutmeg isa, jp morgan personal invest, digital moneybox
  plum savings, plum isa, saveable, chip invest, wealthyhood, circa5000, lightyear financial, prosper savings
  halifax share dealing, hsdl, smart investor, investdirect, equiniti, computershare, willis owen
  cavendish online, aegon platform, cofunds, nucleus financial, parmenion, 7im, brewin dolphin
  rathbones, evelyn partners, killik, fundsmith, baillie gifford, jupiter unit, m&g investments, m&g securities
  l&g unit trust, janus hend, liontrust, sjp unit, st james place, true potential inv, shepherds friendly
  scottish friendly, kingston unity, unity mutual, sheffield mutual, smart pension, now pensions, nest corporation
  nest pensions, profile pensions, cushon, bullionvault, royal mint digigold, oaknorth, charter savings, cynergy bank
  hampshire trust, investec save
  hl active savings, chase saver, kroo savings, prize bonds, prize bond co, ireland state savings, an post savings
  goodbody, cantor fitzgerald, irish life inv, zurich invest
  # Australia and New Zealand
  vanguard personal, vanguard super, commsec pocket, commonwealth securities, stake aus, stakeshop, superhero super
  spaceship super, raiz investment, six park, investsmart, bell direct, cmc invest, westpac share, macquarie cma
  netwealth, hub24, bt panorama, amp super, mlc super, cbus super, caresuper, qsuper, sunsuper, art super
  spirit super, vision super, brighter super, equip super, ngs super, telstrasuper, future super, australian ethical
  gesb, generation life, la trobe financial, perpetual invest, btc markets, independent reserve, perth mint
  booster invest, generate kiwisaver, generate wealth, pathfinder asset, kiwi wealth, nzx wealth, sharesies nominee
  investnow saving, squirrel money, craigs investment, forsyth barr, easy crypto, rabodirect, rabobank online
  heartland savings
  # Germany, Austria and Switzerland
  deka investments, deka depot, union investment service, uniprofirente, unionfonds, allianz global investors
  flossbach, fondsdepot, finanzen.net, onvista, flatexdegiro, lynx broker, captrader, consors depot, ing depot
  direkt-depot, dab bnp, dab bank, sutor bank, raisin gmbh, mhb bank, upvest, liqid, whitebox gmbh, cominvest
  fintego, vividam, ökoworld, gold republic, auvesta, ophirum, renault bank direkt, opel direktbank
  stellantis direktbank, bank of scotland tagesgeld, suresse, moneyou, bsdex, erste asset, erste sparinvest
  raiffeisen kapitalanlage, raiffeisen kag, amundi austria, 3 banken generali, kepler fonds, easybroker
  sunrise securities, own360, savity, kommunalkredit invest, viac invest
  terzo vorsorgestiftung, vorsorgestiftung, freizügigkeit*, sparen 3, frankly zkb, zkb frankly, descartes finance
  vz depotbank, vz vermögenszentrum, swisscanto, avadis, neon invest, cornertrader, relai ag, bitcoin suisse
  clevercircles, sparbatze
  # France and the Low Countries
  boursorama épargne, bourso vie, fortuneo bourse, assurancevie.com, placement-direct, altaprofits
  meilleurtaux placement, wesave, grisbee, finary, mon petit plac, green-got épargne, saxo banque
  easybourse, carmignac, comgest, la française am, iroko zen, sofidy, primonial, remake live, amundi esr
  natixis interépargne, epsens, préfon, gaipare, asac fapes, coinhouse, stackinsat, homunity
  clubfunding, lendosphere, enerfip, flatex bank, bux zero, stichting degiro, stichting bux, brand new day bank
  bright pensioen, bright lijfrente, peaks beleggen, stichting peaks, robeco, fitvermogen, nn beleggen, actiam
  doelbeleggen, binck, upinco, vive beleggen, axento, ayvens bank, bigbank sparen, openbank sparen
  yapi kredi bank nederland, nibc direct, lloyds bank sparen, knaken, bolero kbc, nibc savings
  pricos, pensioenspaarfonds, fonds d'épargne-pension
  # Spain, Portugal and Italy
  indexa capital av, finanbest, openbank invest, inversis, cecabank valores, magallanes value, horos asset
  true value fi, mutuactivos, caixabank am, santander am, bankinter broker, bit2me, urbanitae, housers, civislend
  kutxabank pensiones, baskepensiones, laboral kutxa epsv, lagun aro epsv, ibercaja pensión, gvc gaesco
  casa de investimentos, sgf ppr, golden sgf, banco invest, banco carregosa, banco best
  caixa gestão de ativos, bpi gestão de activos, aforronet, goparity, mfm investment, fineco replay, euclidea
  online sim, fundstore, acomea, azimut capital, amundi sgr, mediolanum gestione, bcc risparmio, kairos partners
  secondapensione, fonchim, laborfonds, perseo sirio, fondo espero, fondoposte, solidarietà veneto
  arca previdenza, allianz insieme, postaprevidenza, young platform, satispay risparmi
  # The Nordic and Baltic countries
  avanza pension, avanza isk, nordnet bank, lysa fonder, swedbank robur, spp fonder, amf fonder, carnegie fonder
  lannebo, didner & gerge, öhman fonder, fondmarknaden, levler, sigmastocks, dreams securities, savelend, safello
  klp fondene, klp kapitalforvaltning, storebrand asset, storebrand fondene, dnb asset, dnb fond, dnb spare
  delphi fondene, holberg fondene, alfred berg, landkreditt forvaltning, kron sparing, duvi, danske invest
  nordea invest, sparinvest, sparindex, bankinvest, jyske invest, sydinvest, maj invest, nord.investments
  saxoinvestor, june by danske, månedsopsparing, velliv, pfa pension, danica pension, ap pension, sampension
  pensiondanmark, op-rahastot, op rahastoyhtiö, s-pankki rahastot, s-rahastoyhtiö, nordea funds
  ålandsbanken rahastoyhtiö, aktia rahastoyhtiö, mandatum trader, coinmotion, lhv kasvukonto, kasvukonto, estateguru
  goindex, evernord
  # Central and Eastern Europe
  pko tfi, pekao tfi, tfi pzu, nn investment, goldman sachs tfi, quercus tfi, skarbiec tfi, esaliens, uniqa tfi
  santander tfi, investors tfi, generali investments, dm boś, x-trade brokers, supermakler, kupfundusz, zondacrypto
  mennica skarbowa, wood & company, wood retail, amundi czech, čsob asset, reico, j&t banka, j&t investiční, rentea
  edward invest, ronda invest, zonky rentier, coinmate, modrá pyramida spoření, buřinka spoření, nn penzijní
  iad investments, eurizon sk, tatra asset, dds tatra, stabilita dds, kincstári, otp alapkezelő, erste befektetési
  hold alapkezelő, concorde értékpapír, equilor, random capital, bt asset, erste asset management, brd asset
  raiffeisen asset, otp asset, nn pensii, bcr pensii, allianz-țiriac pensii, programul tezaur, intercapital
  raiffeisen dobrovoljni, az dobrovoljni, triglav skladi, nlb skladi, ilirika, карол капитал, доверие дпф, инжур
  inzhur, icu trade, тинькофф инвестиции, т-инвестиции, финам, бкс
  # Greece, Turkey and the Middle East
  eurobank asset, alpha asset, piraeus asset, alpha finance, nbg securities, εθνική χρηματιστηριακή, αχεπευ
  anadolu hayat emeklilik, agesa, türkiye hayat emeklilik, garanti emeklilik, allianz yaşam, katılım emeklilik
  iş yatırım, garanti yatırım, ak yatırım, yapı kredi yatırım, ziraat yatırım, gedik yatırım, info yatırım
  midas yatırım, ak portföy, iş portföy, takasbank, tefas, eminevim, fuzul ev, birevim, katılımevim, sarwa digital
  baraka financial, stashaway mena, emirates nbd securities, al ramz, bhm capital, rain trading, bitoasis, getstake
  smartcrowd, al rajhi capital, derayah, snb capital, sahm capital, abyan capital, thndr, efg hermes, אלטשולר שחם
  מיטב גמל, מיטב טרייד, ילין לפידות
  # Latin America
  xp corretora, banco xp, rico corretora, nu asset, btg investimentos, toro investimentos, ativa investimentos
  guide investimentos, modalmais, íon itaú, nomad invest, icatu previdência, bradesco previdência
  itaú vida e previdência, caixa previdência, zurich santander previdência, funcef, funpresp, bitso brasil, gbm plus
  gbm homebroker, grupo bursátil, nacional financiera, hey inversión, bursanet, vector casa, skandia méxico
  allianz optimaxx, optimaxx, aforemóvil, supertasas, yotepresto, iol invertironline
  portfolio personal, ppi inversiones, ieb+, allaria, lemon cash, buenbit, fondo fima, fima premium, fondos pionero
  fintual agf, racional app, racional stocks, banchile inversiones, banchile agf, larrainvial, principal agf
  soyfocus, betterplan, buda.com, afp habitat, afp cuprum, afp provida, afp modelo, afp capital, afp planvital
  afp integra, prima afp, profuturo, credicorp capital, porvenir voluntarias, protección voluntarias, colfondos
  skandia colombia, fiduciaria bancolombia, valores bancolombia, fidurenta, acciones y valores, fidubogotá
  fidudavivienda, ualet, a2censo, cuenta afc, hapi app
  # India, Pakistan and South-East Asia
  nextbillion, groww invest, rksv, angel broking, dhan raise, moneylicious, fyers, kotak securities, icici securities
  axis securities, sbicap, geojit, mf utilities, mfu india, mfcentral, cams mf, bse starmf, nse mfss, nj india invest
  fundsindia, wint wealth, goldenpi, stable money, jar app, safegold, mmtc-pamp, coindcx, wazirx, coinswitch
  rbi retail direct, protean nps, nsdl nps, enps, india post savings, quant mf, sbi mf, hdfc mf, axis mf, uti mf
  kotak mf, dsp mf, icici pru mf, icici prudential mf, birla sun life mf, absl mf, parag parikh, canara robeco
  al meezan, national savings centre, dbs vickers, poems phillip, ocbc securities, cgs international, cgs-cimb
  lim & tan, futu singapore, asia wealth platform, chocolate finance, autowealth, invest saver, blue chip investment
  singapore savings bond, ssb application, cpf voluntary, rstu, amanah saham, myasnb, tabung haji, i-saraan
  simpan sspn, principal asset, aham asset, eastspring, kdi save, mytheo, raiz malaysia
  malacca securities, public gold, ppa prs, bibit tumbuh, ajaib sekuritas, indo premier, ipot, mandiri sekuritas
  mirae asset sekuritas, tanamduit, makmur.id, tokocrypto, pintu kemana, tabungan emas, rekening dana nasabah
  top up rdn, first metro sec, bpi trade, bdo securities, atram, dragonfi, gsave, gfunds, gstocks, coins.ph
  pdax, sun life asset, pag-ibig mp2, kasikorn asset, scbam, bblam, krungsri asset, bitkub, jitta wealth
  dragon capital, vinacapital, fmarket, finhay, infina, tikop
  # East Asia
  sbiショウケン, ラクテンショウケン, マネックス, ひふみ, レオスキャピタル, セゾン投信, セゾントウシン, コモンズ投信, 鎌倉投信, コクミンネンキンキキン, 国民年金基金, 小規模企業共済, ショウキボ
  持株会, 田中貴金属, ビットフライヤー, コインチェック, 키움, 미래에셋, 한국투자, 삼성자산, 코인원, 주택청약, 청년도약, 노란우산, 교직원공제, 蚂蚁财富, 天天基金, 理财通, 余利宝, 朝朝宝, 銀證轉帳
  银证转账, 富途, 基富通, 定期定額, 強積金, 月供股票, 投顧
  # Africa
  first world trader, satrixnow, old mutual unit, old mutual invest, sanlam collective, sanlam glacier
  momentum wealth, psg wealth, nedgroup investments, discovery invest, foord, etfsa, fedgroup, franc app
  stash by liberty, rsa retail bonds, valr, piggytech, bamboo invest, investbamboo, trove finance, stanbic ibtc asset
  stanbic ibtc pension, arm investment, arm pensions, fbnquest, afrinvest, cardinalstone
  united capital asset, owealth, cic asset, cic money market, sanlam investments, britam asset, etica capital, ziidi
  ndovu, dhowcsd
  # Ordinary words, with what makes them the firm
  acorns transfer, acorns grow, acorns early, acorns securities, pershing brokerage, schwab brokerage, schwab bank
  schwab moneylink, schwab invest, schwab one, mackenzie inv, fondos inversión, fondo fon.te, cetera advisor
  cetera investment, flagstone group, iweb share, distingo bank, mawer investment, reee universitas`
