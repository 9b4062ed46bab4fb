/** Where people put money aside. Model-written. */
export const savingWording = {
  /** Own money, also when an insurer keeps it. */
  pension: `
    sipp, pension contribution, pension contributions, pension contrib, pension cont, pension plan, pension scheme
    pension fund, personal pension, private pension, stakeholder pension, workplace pension, pensions, aviva pension
    life pension, widows pension, london pension, general pension, aegon pension, nest pension, peoples pension, prsa
    cash isa, shares isa, s&s isa, lifetime isa, junior isa, rrsp, tfsa, fhsa, resp contribution, reer, celi
    ira contribution, 401k, 403b, 529 plan, kiwisaver, superannuation, super contribution, super fund
    retirement annuity, retirement savings, retirement fund, unit trust, unit trusts, mutual fund, mutual funds
    life investments, riester*, rürup*, altersvorsorge*, basisrente, *sparplan*, bausparbeitrag, bausparvertrag
    bausparen, vermögenswirksam*, zukunftsvorsorge, säule 3a, pilier 3a, 3e pilier, 3ème pilier, pilastro 3a
    assurance vie, ass vie, épargne retraite, plan épargne, per individuel, versement programmé, versements programmés
    versement libre, épargne pension, pensioensparen, langetermijnsparen, lijfrente*, pensioenbeleggen
    plan de pensiones, plan pensiones, plan de ahorro, plan ahorro, epsv, apv, ahorro voluntario, pensión voluntaria
    pensiones voluntarias, aporte voluntario, plan personal de retiro, fondo pensione, previdenza complementare
    piano pensionistico, previdência privada, brasilprev, vgbl, pgbl, ppr, pensionsspar*, kapitalförsäkring
    pensjonssparing, ratepension, aldersopsparing, pensionsopsparing, eläkesäästö*, ikze, ppk, penzijní, penzijko
    dôchodkové, nyugdíjpénztár, önkéntes nyugdíj, pensie privată, pensie facultativă, pilon 3, pilonul iii
    bireysel emeklilik, bes katkı, bes ödeme, iii sammas, iii pakopa, nps contribution, nps trust, atal pension
    cpf top up, srs contribution, mpf, kwsp, dplk, mp2, ideco, イデコ, 確定拠出, カクテイキョシュツ, 個人年金, 연금저축, 퇴직연금, irp, 个人养老金
    קרן השתלמות, קופת גמל, roth ira, roth contribution, rsp contribution, rsp cont`,

  /** Own money, unless a shop or a bill is named. */
  savings: `
    savings, saving account, esavings, esaver, netbank saver, goal saver, online saver, regular saver, easy saver
    instant saver, everyday saver, bonus saver, cash isa, shares isa, s&s isa, lifetime isa, junior isa, sipp
    premium bonds, emergency fund, rainy day, money market, brokerage, ira contribution, 401k, 529 plan, tfsa, rrsp
    fhsa, celi, reer, resp contribution, kiwisaver, term deposit, fixed deposit, recurring deposit, rd installment
    fd booking, ppf, mutual fund, mutual funds, mf sip, index fund, etf, investment account, high interest savings
    high interest saver, transfer to xx, transfer from xx, internal transfer, account transfer, linked account
    *tagesgeld*, festgeld*, *sparkonto, *sparplan*, sparrate, sparbuch, sparen, sparauftrag, extra-konto, rücklage*
    wertpapier*, depotkonto, verrechnungskonto, bausparvertrag, säule 3a, übertrag, notgroschen, épargne, livret, ldds
    ldd, pel, assurance vie, compte titres, ahorro, ahorros, hucha, cuenta remunerada, fondo de inversión
    plan de pensiones, risparmio, risparmi, conto deposito, salvadanaio, libretto, piano di accumulo, poupança, poup
    aplicação, aplic, resgate, cdb, rdb, tesouro direto, caixinha, cofrinho, depósito a prazo, aforro, *spaarrekening
    spaargeld, beleggingsrekening, beleggen, pensioensparen, *sparande, *sparekonto, *sparing, buffert, bufferkonto
    *opsparingskonto, bsu, säästö*, rahastomerkintä, oszczędno*, lokata, lokaty, spořicí, spoření, 投資信託, 投信, 理财, 基金申购
    基金赎回, 定期存款, 적금, tfr-to 000, tfr-fr 000, investments inv, saving plan, savings plan, savings acct, high yield, hysa
    certificate of deposit, sep ira, traditional ira, hsa contribution, help to save, help to buy isa, monthly saver
    flex saver, triple access, limited access saver, digital saver, isaver, maxi saver, progress saver, reward saver
    incentive saver, savings maximiser, super contribution, superannuation, notice saver, gic purchase, reee, celiapp
    rdsp, elss, nps contribution, srs contribution, cpf top up, unit trust, tax free savings, geldmarktkonto, sparcard
    sparvertrag, spareinlage, vermögensaufbau, fondsdepot, sparen 3a, vorsorgekonto, plan épargne, compte à terme
    cuenta naranja, plazo fijo, cuenta de valores, cuenta de inversión, fondos de inversión, aportación voluntaria
    afore, fiducuenta, buoni fruttiferi, buono fruttifero, fondo pensione, accantonamento, pac fondi
    previdência privada, vgbl, pgbl, lci, dinheiro reservado, dinheiro guardado, ppr, spaardeposito, spaarplan
    spaarpot*, spaaropdracht, termijnrekening, automatisch sparen, månadsspar*, fondspar*, investeringssparkonto
    kapitalförsäkring, spareavtale, aksjesparekonto, høyrentekonto, *opsparing, aktiesparekonto, ratepension
    *säästötili, asp-tili, arvo-osuustili, ikze, obligacje, stavební spoření, penzijní, termínovaný vklad, sporenie
    sporiaci, megtakarít*, lekötés, állampapír*, economii, depozit, vadeli, birikim, yatırım hesabı, накопительный
    вклад, tabungan, reksa dana, deposito berjangka, 定額貯金, 財形, nisa口座, ideco, 定投, 예금, 청약, apartado bnet, apartados
    cajita, svgs, savs, svg acct, sav acct, savings a/c, holiday fund, house fund, car fund, college fund
    wedding fund, travel fund, vacation fund, sinking fund, christmas club, xmas club, holiday saver, house saver
    home saver, smart saver, super saver, rapid save, serious saver, loyalty saver, club saver, standard saver
    flexible saver, websaver, save up, autosave, share account, time deposit, call deposit, notice deposit
    notice account, 32 day notice, auto invest, recurring investment, monthly investment, stock purchase
    share dealing, college savings, 529 contrib, 529 college, investment plan, investment contribution, rd instalment
    rd a/c, e-rd, fd a/c, tagesgeldkonto, sparbetrag, sparbeitrag, sparbrief, sparziel, spardose, ansparen, ansparung
    erspartes, ersparnis*, urlaubskonto, urlaubskasse, plus konto, direkt-depot, depoteinzahlung, kindersparen
    juniordepot, livret a, livret jeune, compte sur livret, cuenta ahorro, cuenta de ahorro, depósito a plazo
    fondo mutuo, fondos mutuos, fondo común, fondo indexado, fondo de emergencia, inversión a plazo, pagaré, bolsillo
    alcancía, estalvi*, conto arancio, deposito vincolato, buoni postali, fondi comuni, piano accumulo
    sottoscrizione quote, sottoscr, btp, certificados de aforro, certificados do tesouro, igcp, porquinho
    reserva de emergência, fundo de investimento, spaar rekening, *spaarrek, spaarboekje, spaardoel, direct sparen
    beleggingsplan, indexfond*, buffertspar*, barnspar*, sparekonti, aksjefond*, fondssparing, rahastosäästö*
    osakesäästö*, skarbonka, konto oszczędnościowe, oszczędzanie, cel oszczędnościowy, spořák, stavebné sporenie
    lakástakarék*, tbsz, cont de economii, titluri de stat, štednja, štedni, štednju, oročen*, varčeval*, varčevanje
    kogumis*, säästu*, hoius, krājkont*, uzkrājum*, taupom*, taupym*, indėlis, спестов*, депозит*, копилк*, накоплени*
    сбережени*, вклада, иис, брокерский счет, брокерского счета, заощадження, накопичення, поповнення банки, овдп
    αποταμίευση, αποταμιευτικ*, ταμιευτηρίου, προθεσμιακ*, altın alış, altın hesabı, döviz alış, fon alım, hisse alım
    simpanan, tabung haji, asnb, amanah saham, sspn, tiết kiệm, ออมเงิน, เงินออม, ฝากประจำ, กองทุน, ادخار, توفير
    חיסכון, חסכון, פיקדון, פקדון, 貯金, チョキン, ツミタテ, テイキヨキン, 定期積金, nisa, 定存, 储蓄, 儲蓄, 基金, 저축, 펀드, 파킹통장, 세이프박스, altın alım
    döviz alım, money maximiser, invest-saver, sukanya samriddhi, sparzahlung, spareinzahlung, deposit account
    find & save, *spaarfonds, savin, regular saving, monthly saving, rescate, fci, suscripción fima, suscripción fci
    suscripción fondos, colocación fondo, *poupança*, cuentahorro, constituição dp, reforço dp, reforço automático dp
    constituição depósito, arvopaperi*, värdepapper*, verdipapir*, værdipapir*, értékpapír*, cenné papíry
    cenných papírů, papierów wartościowych, effectenrekening, dossier titoli, deposito titoli, wertschrift*`,

  /** Own money only beside a word of moving, since "The Honey Pot" is a shop. */
  pot: `
    pot, pots, vault, space, spaces, pocket, jar, saver, isa, goal, checking, chk, chequing, current account
    joint account, everyday account, offset, investment, investments, sip, hsa, resp, nps, girokonto, unterkonto
    gemeinschaftskonto, hauptkonto, haushaltskonto, depot, compte courant, compte joint, pea, lep, cuenta conjunta
    betaalrekening, zichtrekening, gezamenlijke rekening, lönekonto, brukskonto, lønkonto, budgetkonto, käyttötili`,

  /** Firms that only hold the user's money, even when they are paid by card. */
  broker: `
    vanguard, fidelity investments, fid bkg svc, moneyline, schwab, robinhood, e*trade, betterment, wealthfront
    acorns invest, merrill edge, interactive brokers, webull, treasury direct, marcus by goldman, goldman sachs
    ally bank, wealthsimple, questrade, eq bank, commsec, raiz invest, pearler, sharesies, ns&i, hargreaves lansdown
    aj bell, moneybox, freetrade, trading 212, nutmeg saving, investengine, etoro, degiro, flatex, trade republic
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
    icici direct, hdfc securities, indmoney, smallcase, bse star, nse clearing, syfe, stashaway, endowus
    tiger brokers, easyequities, allan gray, satrix, bibit, ajaib, ウェルスナビ, 증권, cetesdirecto, cetes, fidelity inv
    fidelity intl, fidelity international, fid brokerage, stash invest, ellevest, empower retirement
    principal financial, transamerica retire, lpl financial, janus henderson, franklin templeton, invesco, blackrock
    jpms, my529, scholarshare, nysaves, ugift, optum bank, hsa bank, cit bank, capital one 360, amex savings
    barclays savings, ci direct, justwealth, mackenzie investments, ig wealth, fonds ftq, fondaction
    épargne placements, oaken financial, embark student, spaceship voyager, hellostake, superhero securities
    cmc markets, nabtrade, colonial first state, aware super, rest super, unisuper, hesta, australian retirement trust
    swyftx, simplicity funds, simplicity nz, milford asset, fisher funds, smartshares, superlife, national savings
    ns and i, hl fund, hargreaves lans, hargreaves l, dodl, penfold, chip savings, getchip, withplum, zopa savings
    ford money, true potential, quilter, abrdn, foresters financial, onefamily, davy select, zinspilot, dws
    union invest, comdirect depot, sbroker, finvesto, fnz bank, ginmon, visualvest, oskar.de, traders place, bison app
    selma finance, findependent, inyova, yuh, boursorama vie, goodvest, ramify, cashbee, afer, spirica
    mon petit placement, easyvest, birdee, medirect, semmie, asn beleggen, evi van lanschot, centraal beheer beleggen
    leaseplan bank, indexa, bestinver, cobas asset, azvalor, cometa fondo, arca fondi, fideuram, tinaba
    optimize investment, savr, fondo ab, spiltan, skagen fondene, odin forvaltning, firi, norm invest, evli
    nordea rahasto*, emakler, dom maklerski, biuro maklerskie, inpzu, obligacjeskarbowe, patria finance, investown
    fundamenta, webkincstár, bt capital partners, freedom24, freedom finance, funderbeam, tuleva, bondora, indexo
    btcturk, paribu, bitbuy, luno, bitflyer, coincheck, upbit, 업비트, 빗썸, mercado bitcoin, foxbit, warren brasil, órama
    ágora investimentos, genial investimentos, easynvest, inter invest, nafin, actinver, finsus, tyba, trii
    invertironline, balanz, cocos capital, bull market brokers, indian clearing, bse limited, bse ltd, camsonline
    kfintech, et money, scripbox, 5paisa, sharekhan, motilal oswal, ppfas, nippon india, mirae asset, fsmone, ifast
    phillip securities, longbridge, versa asia, wahed, kenanga, public mutual, rakuten trade, stockbit, bareksa
    pluang, indodax, col financial, ginvest, finnomena, innovestx, tcbs, vndirect, sarwa, national bonds, sygnia
    coronation fund, 10x investments, ninety one, stanlib, piggyvest, cowrywise, risevest, m-shwari, 證券, ウエルスナビ
    acorns later, acorns round-ups, uob kay hian, deka investment, aussuper, lysa ab, lysa spar, corum l'épargne
    sogecap, nseclearing*, indianclearing*`,
}
