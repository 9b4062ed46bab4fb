import type { TellingWords } from '../../bankRow'

/** Model-written. */
export const education: TellingWords = {
  purpose: `
    accueil de loisirs, accueil familial, accueil parascolaire, ada ya shule, aftercare, after school, afterschool*
    aks@NOK, aktivitetsskole*, alsh, anaokul*, anaokulu, angol óra, arancel*, asilo, asociación de padres
    assistante mat, assistante maternelle, assmat, atl escola, aula de, aula matinal, aula particular, aulas, au pair
    auto-école, babá@BRL, babysit*, babysitter*, baby-sitting, bafög, bakıcı, baon, *barnehage*, barnepass
    barnomsorg*, barnvakt*, bayar les, bébiszitter, before & after, before school, berçário, bērnudārz*
    betreuungsbeitrag, *betreuungsentgelt*, betreuungsgebühr*, betreuungsgeld, betreuungskosten, biaya pendidikan
    bijles*, bildungskredit, bölcsi, bölcsőde*, børnehave*, *børnehave*, *børnehus*, børnepasning, breakfast club, bso
    buitenschoolse, buoni mensa, buoni pasto scuola, būrelis, bursar, bursars, caf escola, campamento de verano
    camp de jour, canguro, cantine école, cantine scolaire, casal d'estiu, centre aéré, centre de loisirs
    centri estivi, centro de estudos, centro de padres, centro estivo, centro infantil, childcar*, childcare
    child development, childmind*, child minder, child minding, childrens center, childrens centre, chinder*, clase de
    clases, clases de inglés, clases particulares, class fee, class fees, coaching class, coaching classes
    coaching fee, coaching fees, coleg, colegiatura, colegiaturas, college fee, college fees, collegegeld
    colonie de vacances, comedor escolar, contributo scolastico, contributo universitario, cooperadora
    cours d'anglais, cours de guitare, cours de maths, cours de musique, cours de piano, course fee
    cours particuliers, cpe, crèche, creche*, creche fees, crédito cae, crédito educativo, crédito universitario
    creșă, cuidadora niños, cuota colegio, cuota escolar, cuota escuela, cuota facultad, cuota jardín, curso de verano
    cursusgeld, cvec, czesne, dagforeldr*, daginstitution*, dagis, dagmamma, dagpleje, dagplejer, dagsinstitution*
    dagtilbud*, *dagverblijf, dance class, dance classes, daržel*, day camp, daycar*, daycare, day nursery, dept educ
    dept education, dept of ed, dept of education, dershane, diákhitel, didaktra, dinner money, diplomado, doposcuola
    doučování, doučovanie, droits d'inscription, družina, early childhood, early education, early learning
    early years, educação infantil, educación infantil, educare, education loan, edu loan, efterskole*, eğitim kurum*
    eğitim ücreti, ekpaideftiria, *elternbeitr*, elternbeitrag, elternentgelt, enrollment fee, enrolment fee
    escola bressol, escoleta, escolinha, escuela infantil, esiopetus, essengeld, essensbeitrag, essensgeld
    estancia infantil, étkezési térítési díj, étude surveillée, etüt, exam fee, explicações, explicador*
    extended care, extended day, extraescolar*, fahrschule, ferienbetreuung, ferienlager, fies, first campus
    forældrebet*, forældrebetaling, foreldrebetaling, förskol*, frais de garde, frais scolaires, friskole*, frístund*
    fritids*, fritidshem*, frontistir*, frontistirio, furgón@CLP, furgón escolar, ganztagsbetreuung, garde d'enfant
    garde d'enfants, garde enfant, garderie, gardienne, gastouder*, gia sư, gitaarles, gita scolastica, grădiniț*
    guardería, guarderia*, halte garderie, harç ödemesi, hecs, help debt, hlídání, hmrc tfc, học phí, hoc phi*
    học thêm, hoërskool, holiday camp, holiday club, holiday programme, hort, hortbeitrag, *hortgebühr*
    huiswerkbegeleiding, huvikool*, idiaitera, iltapäiväkerho, iltapäivätoimin*, infantário, inschrijvingsgeld
    inscripción escolar, institutionsbetaling, instrukcije, iscrizione scuola, iskola*, jardim de infância
    jardín de niños, jardín infantil, jasle, jesle, kdv, kerhomaksu, kernzeit*, kids camp, kids club, kiga
    kinderbetreuung*, kindercentrum, kinderdagverbl*, kinderdagverblijf, kindergarten*, *kindergarten*
    kindergartenbeitrag, kinderhaus, kinderhort, kinderkrippe*, kinderladen, kinderopv*, *kinderopvang*, kindertages*
    kindertagespflege, kindertagesst*, kindy fees, kita, kitabeitrag, kitagebühr*, kitaplatz, klassenfahrt
    klassenkasse, klavierunterricht, kleuterskool, koleji, kolonie letnie, komitet rodzicielski, korepetycje
    korrepetálás, kostpenger, krabbelgruppe, krabbelstube, kreş, kribbe, *krippe, kroužek, különóra, kulturskol*
    kurs angielskiego, kursavgift, kursgebühr*, laerskool, lasteaed, lasteaia*, lastenhoi*, läxhjälp, leihoma
    leikskól*, lekcje, lesgeld, les@IDR, les inggris, les piano, les privat, lesson, lezione, lezioni, llar d'infants
    ludoteca, lukukausimaksu*, lunch account, mācību maksa, madordning, magánóra, maman de jour, mầm non
    material escolar, mateřská škola, matrícula colegio, matrícula universidad, matrikula, maxtaxa, meditații
    menjador, mensalidade colégio, mensalidade curso, mensalidade escola, mensalidade escolar, mensalidade faculdade
    mensalidade universidade, mensa scolastica, mensualidad colegio, mensualidad escolar, mensualidad escuela
    mensualidad jardín, mensualidad kinder, microcrèche, micronido, minerval, mittagessen schule, mittagsbetreuung
    montessori, movilidad escolar, mš@CZK, multi accueil, music class, music lessons, musiikkiopisto*, musikschul*
    musikskole*, musikunterricht, muziekles, my first skool, nachhilfe*, nachmittagsbetreuung, nanny, napközi
    naschoolse, naskool, niania, nido, niñera, nipiagogeio, nounou, nourrice, nursery fees, nyelvóra, obědy škola
    obiady szkolne, obiady w szkole, ogs, öh-beitrag, okul, okul taksit, okulu, okul ücreti, opiekunka, opintolaina
    oppas, oppasgeld, oppassen, õppemaks, oppholdsbetaling, opvang, *opvang, oscar programme, oshc, osztálypénz
    ouderbijdrage, out of school, overblijf*, óvoda*, özel ders, paidikos stathmos, päivähoito*, päivähoitomaksu*
    päiväko*, *päiväkoti*, parascolaire, parvulario, pasningsordning, paud, pengasuh, penitipan anak, pensión colegio
    pensión escolar, pensiones colegio, pensión jardín, périscolaire, perua escolar, pesantren, petite enfance
    peuteropvang, peuterschool, peuterspeelzaal, piano class, pianoles, piano lessons, pirmsskol*, playgroup
    playschool, półkolonie, posgrado, post scuola, pré-escola*, preescolar, pre-k, preschool, preschool fees
    pre scuola, prêt étudiant, privatskole*, produženi boravak, profe particular, profesor particular, propina
    propinas, przedszkol*, pusat jagaan, rada rodziców, refeições escolares, refezione, refuerzo escolar
    régie cantine, régie enfance, régie périscolaire, régie scolaire, registration fee school, regularización escolar
    reinscripción, rematrícula, restaurant scolaire, restauration scolaire, retta, rette, rijles*, ripetizioni
    rückmeldung semester, ruta escolar, sala cuna, sch fee, sch fees, schl fee, schl fees, school account, school bus
    school camp, school contribution, school dinner, school dinners, school donation, school excursion, schoolfactuur
    school fee, schoolfee*, school fees, schoolgeld, schoolkosten, school levy, school lunch, school meals
    schoolreis*, schoolrekening, school transport, school trip, school uniform, school van, schulausflug, schulbeitrag
    schulessen, schulgeld, schulkindbetreuung, schulkosten, schulverpflegung, școal*, scolarité, școlarizare
    scuolabus, scuola dell'infanzia, scuola guida, scuola infanzia, scuola materna, scuola paritaria, sekolah
    semesteravgift, semesterbeitrag, semester fee, semester fees, semestergebühr*, service de garde, servis ücreti
    servizi educativi, servizi scolastici, sfo, sitter, skólagjöld, skólamatur, školarina, skolavgift, skolefritid*
    *skolefritid*, skolepenge, školk*, školné, školní, školní jídelna, školsk*, skoolgeld, šolnina, soutien scolaire
    speelpleinwerking, spielgruppe, spp@IDR, spp sekolah, sprachkurs*, stdnt loan, stravné, student care, student fees
    student finance, student ln, student loan, studentloan*, student loans, studiefinanciering, studiegeld, studielån
    studielån*, studiemedel, studienbeitrag*, studiengebühr*, studienkredit, studieschuld, studnt loan, study loan
    su-gæld, su-lån, summer camp, świetlica, tabika, tadika, tagesheim, tagesmutter, tagesschule, tagesstruktur*
    tandíj, taska, tassa universitaria, tasse scolastiche, tasse universitarie, taxa scolara, taxa școlarizare
    tax free childcare, térítési díj, term fee, term fees, terminsavgift, tiền học, tiểu học, transit sekolah
    transporte escolar, trasporto scolastico, tuisyen, tuit, tuition, tuition fee, tuition fees, tuitions, tution
    tutions, tutor, tutorial fee, tutorials, tutoring, tutors, uang kuliah, uang les, uang pangkal, uang sekolah, ukt
    uni fees, uniformes escolares, university fees, *unterricht, útiles escolares, vacation care, van escolar
    varhaiskasv*, varhaiskasvatus*, verpflegungsgeld, verpflegungspauschale, voyage scolaire, vrtec, vrtić*
    vuggestue*, wraparound care, wycieczka szkolna, wyżywienie, wyżywienie dziecka, yuran, zajęcia dodatkowe
    za obiady, żłob*, zš@CZK, zuš@CZK, zwemles, βρεφονηπιακ*, δίδακτρα, εκπαιδευτήρια, ιδιαίτερα, νηπιαγωγ*
    παιδικός σταθμός, φροντιστήρι*, φροντιστήριο, гурток, детсад, детска градина, детский сад, детского сада
    дитячий садок, занималня, навчання, няне, няня, обучение, продлёнка, репетитор, репетитор*, садик, садочок, уроци
    училище, школьное питание, ясла, אוניברסיטת, בייביסיטר, בית ספר, גן ילדים, מטפלת, מכללת, מעון, מעונות, צהרון
    קייטנה, שיעורים, שיעור פרטי, שכר לימוד, תשלומי הורים, جامعة, حضانة, دروس, رسوم دراسية, رسوم مدرسية, روضة, مدارس
    مدرسة, مدرسه, กยศ, ค่าเทอม, ค่าเรียน, ค่าเล่าเรียน, มหาวิทยาลัย, เรียนพิเศษ, โรงเรียน, อนุบาล, 과외, 교습소
    교육비, 급식비, 돌봄, 등록금, 방과후, 보육료, 수업료, 어린이집, 원비, 유치원, 태권도, 학습지, 학원비, 학자금
    ガクセイシエン, ガクドウ, ガクヒ, キュウショク, キョウザイ, ゲッシャ, コドモエン, こども園, ジュギョウリョウ
    ジュク, ショウガクキン, ゼミナール, ホイク, ヨウチエン, 予備校, 保姆, 保教费, 保母, 保育, 兴趣班, 奨学金, 学杂费
    学生支援機構, 学童, 学納金, 学費, 学费, 學費, 學雜費, 安親班, 家庭教師, 家教, 幼儿园, 幼兒園, 幼稚, 幼稚園, 才藝
    托儿, 托嬰, 托班, 托育, 授業料, 教材費, 月謝, 校納金, 給食, 習い事, 補習, 辅导班`,

  trade: `
    academia de idiomas, academia de inglés, academy trust, agrupamento, agrupamento de escolas, akademia nauki
    *akademie, ampa, apel, atheneum, autoescuela, autoscuola, bachillerato, basisschool, bildungswerk*
    bildungszentrum, bimbel, board of ed, board of education, catholic school, cégep, ceip, centro paroquial
    centro social paroq, centro social paroquial, charter school, childrens academy, children's house
    christian school, city schools, coaching, colegio, colegios, colegiul, collège, col·legi, community school
    conservatoire, conservatorio, convent school, corporación educacional, county schools, csd, dance academy
    dance school, day school, dětská skupina, driver training, driving school, early learn*, école, écoles
    educacional, educandário, educational, education society, education trust, educativa, educativo, edu trust
    egyetem, *egyetem*, elementary, elterninitiative, elternverein, enrichment, ensino, escola, escolar, escuela
    escuelas, externato, faculdade, facultad, fakultet*, familienzentrum, fees office, fundación educacional
    gimnasio campestre, gimnasio moderno, gimnazija, gimnázium, gimnazj*, grammar school, gümnaasium, gurukul*
    *gymnasiet, gymnasium, *gymnasium, háskól*, haurreskola*, high school, *hochschul*, hogeschool, högskol*, idiomas
    ikastola, infant school, institute of technology, institution saint, institution sainte, instituto bilingüe
    instituto educativo, instituto tecnológico, international school, ipss, isd, *iskola, ist comp
    istituto comprensivo, istituto paritario, jardim escola, junior school, kids academy, kids care, kidz
    kinderfreunde, *kindergruppe, kinderinsel, kinderland, kindernest, kindervilla, kinderwelt, klub dziecięcy
    klub malucha, kōhanga, kolej, *koulu, language center, language centre, language school, learning academy
    learning center, learning centre, learning experience, lernstudio, lessons, liceo, liceul, liceum, lisesi, *lukio
    lycée, lyceum, madrasa, madrasah, middle school, mokykla, music academy, music school, nachhilfe, national school
    nurseries, nursery, ogec, okulları, onderwijs*, *onderwijs, onthaalouder*, *opisto, osnovna, parents association
    p&c, petits chaperons, p&f, põhikool, politechnik*, politecnico, polytechnic, preparatoria, preparatory
    prep school, primary school, pta, ptsa, public school, public schools, rijschool, sch dist, schl, *scholen*
    school board, school dist, school district, school of dance, school of motoring, school of music, *schule
    *schule*, *schulen, schulförderverein, *schulverein*, scolaire, scolastic*, scuola, scuole, secondary school
    sekolah*, senior secondary, shiksha*, škola, *skola, *skolan, *skole, *skolen, *skoler, školy
    sociedad educacional, sr sec, studentkår*, students union, student union, studieförbund*, studierendenwerk
    study centre, sveučilišt*, swim school, szkoła, szkoła*, szkole, szkoły, tafe, tageseltern*, tagesfamilie*
    tagespflege, tutor*, uczelnia, ülikool*, unified school, universidad, universidade, università, universitaire
    universitas, universität, universitat*, *universität*, université, üniversite*, universiteit, üniversitesi
    *universitet*, univerzit*, uniwersyte*, usd school, vhs, vidyalay*, vidyalaya, vidya mandir, vidyapeeth
    volkshochschul*, wānanga, yayasan pendidikan, *yliopisto*, ylioppilaskun*, πανεπιστήμι*, σχολ*, гимназия, лицей
    ліцей, университет*, університет*, школа, 독서실, 스터디, 아카데미, 어학, 학교, 학원, ガクイン, ガクエン, ガッコウ
    ダイガク, 中学, 國小, 培训, 塾, 大學, 学園, 学校, 学習塾, 学院, 學校, 學院, 小学, 教室, 教育, 高校`,

  hint: `
    academy, angielski, ballet, bambini, bambins, cantine, centro social, child, children, childrens, curso
    early birds, educação, education*, elc, enfance, first steps, guitar, infantil, infanzia, inglés, junior
    kabouter*, kinder*, kindy, klavier, learning, little, lutins, math, maths, matrícula, niños, pequeños, peques
    peuter*, pitchoun*, prep, primary, rasselbande, school, schools, solfège, *spatzen, stepping stones, *strolche
    tiny toes, toddler*, tots, tuition centre, ukkie*, univ, universi*, uniwersytet, violin, *wichtel, *zwerge, 大学`,

  faint: `
    abacus, academia de, acorns, anglais, bambin*, barnas, bimbi, bright beginnings, buttercups, caterpillar*, cherubs
    chiquit*, classes, *college, cooperativa sociale, coop soc, coop sociale, course, crianç*, cubs, cursus, ducklings
    dzieci, enfants, englisch, enrolment, escolares, exams, inglese, institut, institute, instituto, istituto, *käfer
    kiddie*, kiddo*, kids, kleuter*, *knirpse, ladybird*, lunch money, maluch*, *mäuse, munchkins, olympiad, piano
    pitufos, p'tits, pusteblume, regenbogen, sch, *school, small world, sonnenschein, spp, student, studenten*
    students, sunbeams, villa kunterbunt, violon`,
}
