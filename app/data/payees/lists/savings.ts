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
    קרן השתלמות, קופת גמל, roth ira, roth contribution, rsp contribution, rsp cont, avc contribution, pension top up
    lisa contribution, simple ira, 457b, rrsp contribution, spousal rsp, voluntary super, personal super
    private altersvorsorge, privatrente, rentenfonds, vl-sparen, vwl, pensionskasse einkauf, säule 3b, 3a konto
    3. säule, plan épargne retraite, versement per, versement volontaire, abondement, pensioeninleg
    inleg pensioen, aanvullend pensioen, vapz, plcia, plan de previsión, plan de jubilación, aportación ppa, sialp
    ahorro previsional, ahorro para el retiro, aportaciones voluntarias, aportes voluntarios, plano poupança
    fundo de pensões, previdenza integrativa, pensione integrativa, previdência complementar, aporte previdência
    privat pension, pensionsindbetaling, pensionsordning, livrente, individuell pensjon, ps-sopimus
    eläkevakuutussäästö, wpłata na ike, konto ike, ike obligacje, oipe, penzijní připojištění, doplňkové penzijní
    dlouhodobý investiční, iii. pilier, nyugdíj-előtakarékosság, nyesz, nyugdíjbiztosítás*, önkéntes pénztár
    pensii facultative, pilonul 3, bes tahsilat, bes katkı payı, vpf contribution, apy contribution, nps tier
    epf self contribution, private retirement scheme, pera contribution, jaminan hari tua, 年金積立, 연금펀드, 养老储蓄
    tax free investment, tfia`,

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
    sottoscrizione quote, sottoscr, certificados de aforro, certificados do tesouro, igcp, porquinho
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
    cenných papírů, papierów wartościowych, effectenrekening, dossier titoli, deposito titoli, wertschrift*
    # Further countries' accounts, schemes and savers
    way2save, save as you go, to mmkt, to money market, to hysa, share savings, regular share, to shares
    coverdell, utma, able account, tfsa contribution, pre-authorized contribution
    simply save, bank the rest, to gic, compte épargne, épargne à terme, reg saver, reg savings, help to buy
    digital regular, member regular, loyalty isa, fixed rate isa, e-isa, save to buy, start to save, growth saver
    life saver account, online call, youthsaver, orange everyday round, mortgage saver, regular deposit
    demand deposit, cu shares, credit union shares, credit union savings, kleingeld plus, aufrunden sparen
    rundungssparen, prämiensparen, zuwachssparen, s-sparen, vermögensplan, sparkarte, sparbox
    sparanlage, sparkässeli, geschenksparkonto, bauspareinzahlung, bausparrate, ldd solidaire, livret bleu
    livret d'épargne, épargne logement, versement pel, versement cel, versement pea, vers pea, compte d'épargne
    épargne automatique, spaarbedrag, spaartegoed, spaarinleg, zilvervloot*, groeirekening, toprekening, doelsparen
    pinsparen, cuenta metas, regla de ahorro, aportación periódica, aportación a plan, aportación plan
    imposición a plazo, conta poupança, conta aforro, mealheiro digital, deposito a risparmio
    conto risparmio, xme salvadanaio, pac etf, pac fondo, piano di risparmio, versamento pac
    rata pac, sparkonton, e-sparkonto, kapitalspar*, autospar*, fondkonto, isk-konto, aktiespar*, mikrospar*
    småspar*, boligspar*, fast sparing, sparetrekk, fondskonto, fondshandel, børneopsparing, opsparingskonto
    højrentekonto, investeringskonto, frie midler, säästölipas, säästöön, asp-säästö, osakesäästötili, tuottotili
    määräaikaistalletus, autooszczędzanie, końcówki, moje cele, konto oszcz, rachunek oszcz
    rachunek maklerski, stavební spořitelna spoření, spořicí účet, drobné spoření, pravidelná investice
    sporiaci účet, pravidelné investovanie, takarékszámla, betétlekötés, lakáskassza, babakötvény, start számla
    cont economii, constituire depozit, economisire, αποταμιευτικό, αποταμίευσης, κουμπαράς, apotamiefsi, apotamieusi
    birikim hesabı, vadeli hesap, vadeli mevduat, katılma hesabı, gram altın, cajitas, guardadito, meta de ahorro
    inversión vista, inversión creciente, mis metas, bolsillos, ahorro programado, apertura cdt
    constitución cdt, toma dap, dap renovable, constitución plazo fijo, dinero reservado, dinero retirado
    guardado na caixinha, caixinhas, cofrinhos, aplicação automática, apl aplic, bb rende, rf simples
    sip installment, sip instalment, sip debit, rd instl, rd inst, trf to rd
    trf to fd, fd booked, ssy deposit, kisan vikas, nsc purchase, sweep to fd, saye account
    save as you earn, multiplier account, stash account, savings pocket, tabung simpanan, simpanan tetap
    tahapan berjangka, tahaka, tabungan rencana, setoran berkala, autodebet tabungan, kantong nabung, deposito bca
    go save, goal save, maya savings, 自動積立, 積立定期, ジドウツミタテ, 貯蓄口座, 目的別口座, ハイブリッド預金, マネーブリッジ, スイープ
    정기적금, 자유적금, 저금통, 모으기, 零存整付, 零存整取, 小荷包, 笔笔攒, notice savings, stokvel, spend and save, spend & save, target savings
    safelock, ajo contribution, thrift contribution, sacco savings, lock savings, mshwari
    millionaire account, وديعة, حساب التوفير, חסכון לכל ילד, twoje cele, to hisa`,

  /** Own money only beside a word of moving, since "The Honey Pot" is a shop. */
  pot: `
    pot, pots, vault, space, spaces, pocket, jar, saver, isa, goal, checking, chk, chequing, current account
    joint account, everyday account, offset, investment, investments, sip, hsa, resp, nps, girokonto, unterkonto
    gemeinschaftskonto, hauptkonto, haushaltskonto, depot, compte courant, compte joint, pea, lep, cuenta conjunta
    betaalrekening, zichtrekening, gezamenlijke rekening, lönekonto, brukskonto, lønkonto, budgetkonto, käyttötili`,
}
