import type { TellingWords } from '../../bankRow'

/** Model-written. */
export const education: TellingWords = {
  purpose: `
    accueil de loisirs, aftercare, after school, aktivitetsskole*, anaokulu, asilo, assistante maternelle, atl escola
    aula matinal, au pair, babysit*, bafög, *barnehage*, barnomsorg*, before school, berçário, bērnudārz*
    betreuungsbeitrag, betreuungsgebühr*, betreuungsgeld, betreuungskosten, bölcsőde*, børnehave*, børnepasning
    breakfast club, bso, buitenschoolse, cantine scolaire, centre aéré, centre de loisirs, centro infantil, childcare
    child development, childmind*, child minder, childrens center, childrens centre, chinder*, clases de inglés
    clases particulares, colegiatura, college fees, collegegeld, comedor escolar, cours de piano, course fee, cpe
    crèche, creche fees, creșă, cuota colegio, cuota escolar, czesne, daginstitution*, dagis, dagpleje, dagtilbud*
    daržel*, day camp, daycare, day nursery, dept education, dept of ed, dershane, didaktra, doposcuola, družina
    early childhood, early education, early learning, early years, educação infantil, educación infantil, educare
    elternbeitrag, escola bressol, escoleta, escuela infantil, esiopetus, essensgeld, estancia infantil, exam fee
    explicações, extraescolar*, forældrebetaling, foreldrebetaling, förskol*, frais de garde, fritids*, frontistirio
    ganztagsbetreuung, garde enfant, garderie, gastouder*, grădiniț*, guardería, halte garderie, hmrc tfc, học phí
    holiday club, hort, hortbeitrag, iltapäiväkerho, infantário, institutionsbetaling, iskola*, jardim de infância
    jardín de niños, jardín infantil, kdv, kerhomaksu, kernzeit*, kiga, kinderbetreuung*, kindercentrum
    kinderdagverblijf, kindergarten*, kindergartenbeitrag, kinderhaus, kinderladen, *kinderopvang*, kindertages*
    kindertagespflege, kindy fees, kita, kitabeitrag, kitagebühr*, kitaplatz, klavierunterricht, koleji, korepetycje
    kostpenger, kreş, *krippe, kroužek, lasteaed, lasteaia*, llar d'infants, madordning, mầm non, maxtaxa, meditații
    menjador, mensalidade escolar, mensalidade faculdade, mensa scolastica, mensualidad colegio, micronido
    mittagsbetreuung, montessori, multi accueil, musikunterricht, muziekles, nachmittagsbetreuung, nanny, naschoolse
    nido, nipiagogeio, nounou, nursery fees, obiady szkolne, ogs, okul taksit, okulu, okul ücreti, opintolaina
    oppholdsbetaling, opvang, oshc, ouderbijdrage, out of school, overblijf*, óvoda*, paidikos stathmos, päivähoito*
    päiväko*, pasningsordning, pensión colegio, pensión escolar, périscolaire, petite enfance, peuteropvang
    peuterspeelzaal, playschool, preschool, preschool fees, propina, przedszkol*, rada rodziców, refeições escolares
    refezione, restauration scolaire, retta, ripetizioni, sala cuna, school bus, school dinner, school dinners
    schoolfactuur, school fee, school fees, schoolgeld, school lunch, school meals, school trip, schulessen, schulgeld
    schulkindbetreuung, școal*, scolarité, scuola infanzia, scuola materna, sekolah, semesterbeitrag, service de garde
    servizi educativi, servizi scolastici, sfo, školarina, skolavgift, skolefritid*, skolepenge, školk*, školné
    školní jídelna, spielgruppe, spp sekolah, stravné, student care, student ln, student loan, studentloan*
    student loans, studielån, studiemedel, studiengebühr*, studieschuld, summer camp, świetlica, tadika, tagesmutter
    tagesschule, tagesstruktur*, tandíj, taska, tasse universitarie, tax free childcare, term fee, term fees
    transporte escolar, trasporto scolastico, tuition, tuition fee, tuition fees, uang sekolah, university fees
    varhaiskasvatus*, verpflegungsgeld, vrtec, vrtić*, vuggestue*, wraparound care, yuran, żłob*, zwemles, δίδακτρα
    παιδικός σταθμός, φροντιστήριο, детска градина, детский сад, навчання, обучение, репетитор, садик, садочок
    גן ילדים, צהרון, שכר לימוד, حضانة, مدارس, مدرسة, ค่าเทอม, โรงเรียน, 교육비, 등록금, 어린이집, 유치원, 학자금
    ガクセイシエン, ガクドウ, キュウショク, こども園, ジュギョウリョウ, ショウガクキン, ホイク, ヨウチエン, 保育
    奨学金, 学生支援機構, 学童, 学費, 学费, 學費, 安親班, 幼儿园, 幼兒園, 幼稚園, 授業料, 月謝, 給食, 補習`,

  trade: `
    academia de idiomas, ampa, autoescuela, autoscuola, basisschool, bimbel, catholic school, ceip, centro paroquial
    centro social paroq, centro social paroquial, christian school, coaching, colegio, collège, conservatoire
    day school, dětská skupina, driving school, école, educativa, educativo, egyetem, elementary, elterninitiative
    elternverein, escola, escuela, externato, faculdade, gimnázium, gimnazj*, grammar school, gymnasium, high school
    hogeschool, instituto educativo, international school, ipss, isd, istituto comprensivo, jardim escola
    kinderfreunde, klub dziecięcy, klub malucha, *koulu, language school, learning center, learning centre
    learning experience, lessons, liceo, lycée, middle school, music school, nachhilfe, nurseries, nursery, ogec
    onthaalouder*, petits chaperons, preparatory, prep school, primary school, pta, public school, rijschool
    school district, *schule, *schulen, scolaire, scuola, škola, *skolan, *skole, studierendenwerk, swim school
    szkoła, szkoły, tageseltern*, tagesfamilie*, tagespflege, tutor*, universidad, universidade, università
    universität, universitat*, universiteit, üniversitesi, vhs, vidyalaya, σχολ*, школа, 학교, 학원, ガクエン
    ガッコウ, 培训, 塾, 学園, 学校, 学習塾, 學校, 教育`,

  hint: `
    academy, angielski, ballet, bambini, bambins, cantine, centro social, child, children, childrens, curso
    early birds, educação, education*, elc, enfance, first steps, guitar, infantil, infanzia, inglés, junior
    kabouter*, kinder*, kindy, klavier, learning, little, lutins, math, maths, matrícula, niños, pequeños, peques
    peuter*, pitchoun*, prep, primary, rasselbande, school, schools, solfège, *spatzen, stepping stones, *strolche
    tiny toes, toddler*, tots, tuition centre, ukkie*, univ, universi*, uniwersytet, violin, *wichtel, *zwerge, 大学`,
}
