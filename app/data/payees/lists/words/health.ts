import type { TellingWords } from '../../bankRow'

/** Model-written. */
export const health: TellingWords = {
  purpose: `
    aged care, *apotheke, arzthonorar, arztrechnung, asiakasmaksu*, badante, behandlungskosten, berobat, blood test
    bono médico, caregiver, care home, consulta dental, consulta médica, consulta pediatra, consulta psicolog*
    consultation fee, consultation médicale, convênio médico, copago, copay, corte de pelo, counselling session
    cuota moderadora, dental treatment, doctor fee, doctors fee, doctor visit, egenandel, egenbetaling lege, ehpad
    eigen bijdrage, eigen risico, eps@COP, farmacia, gp fee, gp visit, haircut, heilbehandlung, hmo
    honoraires médicaux, hospital bill, isapre, kostenbeteiligung, krankengymnastik, laborrechnung, lab test, leczenie
    medical aid, medical bill, medical scheme, medicamentos, medication, medicina prepagada, medicines, muayene
    nursing home, obra social, opticians, ortodoncia, patientavgift, pflegedienst, pflegeheim, pharmacie, pharmacy
    plan complementario, plan de salud, plano de saúde, plano odonto*, plano saúde, prepaga, prepagada, prescription
    prestazioni sanitarie, privatliquidation, privatrechnung, rehabilitac*, remédios, remgeld, rezeptgebühr, sairaala*
    séance kiné, spitex, tandartsrekening, taxa moderadora, terapia, therapy session, ticket sanitario, vårdavgift
    vet bill, visita medica, visita specialistica, wahlarzt, wizyta lekarska, zahnarzt*, zahnbehandlung, zahnreinigung
    zuzahlung, лекарства, лечение, 진료, 医療費, 挂号, 診療, 门诊`,

  trade: `
    acconciatur*, acupunct*, állatorvos*, ambulance, ambulancia, *ambulatorio, análises clínicas, anesthes*
    animal care, animal hospital, apotek*, *apotek*, apoteka, *apoteket, *apotheek, *apotheke*, *apotheken, apotik
    apteek, *apteekki, apteka, apteki, aptieka, *arzt*, *ärzte*, *ärztin, ärztlich*, asl, audiolog*, augenoptik*
    augenzentrum, ausl, ayurved*, azienda ospedaliera, azienda usl, barbearia*, barber*, barbería*, barbershop*
    barbiere, beauty parlor, beauty parlour, beauty salon, beauty studio, behavioral, bệnh viện, bolnica, botica
    boticas, botika, brows, cabeleireir*, cabinet dentaire, cabinet médical, cardiolog*, casa di cura, centre de santé
    centre hospitalier, centro de salud, centrum medyczne, chemist, chemists, chemst, childrens hospital, chiropract*
    chirurgien*, clin, clinic*, clinica, clínica*, *clínica, clinique, coafor, coiff*, coiffeur*, consultorio
    counseling, counselling, day spa, day surgery, dds, dentaire, dental, dental*, *dental, dentist*, dentista*
    dentistic*, denture*, dentyst*, dermato*, dermatolog*, diagnostic*, diagnostiko, dierenarts*, dierenkliniek
    dietitian*, dispensary, djursjukhus*, dmd, docteur, doctor*, dokter, dom zdravlja, drog, drogaria, drogarias
    droguería, droguerías, drug mart, drugs, drugstore, dyrehospital*, dyreklinikk*, dyrlæge*, dyrlege*, eczane
    eczane*, eczanesi, egészségközpont, endodont*, erboristeria, ergotherap*, estética, estetista, esthétique
    eye associates, eye care, eye center, eye centre, eyewear, family care, family doctor*, family health
    family medicine, family practic, family practice, farma, *farma, farmacia*, farmacias, farmacie, farmak*
    farmakeio, farmasi, farm com, farm comunale, farm@MXN, fcia, fertility, fisio*, fisioterap*, fizjoterap*, fodrász*
    fogászat*, fogorvos*, folktandvård*, friseur*, *friseur*, frisör*, *frisör*, frizer*, frizerie, fryzjer*
    fußpflege, fysio*, gastroenter*, general hospital, gezondheidscentrum, ginecolog*, gp practice, gynaecolog*
    gynéco*, gynecolog*, gyógyszer*, gyógyszertár, haarmode, haarstudio, hair, haircut*, hairdress*, hairstyl*
    hälsocentral*, hambaravi, hammas*, *hammaslääk*, hastane*, healthcare, healthcare*, health center, health centre
    health ctr, health network, health partners, health services, health system, hearing, hebamme, heilpraktik*
    heilsugæsla*, helsesenter, homeopath*, homoeo*, hörakustik*, hörgerät*, hospital billing, hospitals, huisarts*
    hyvinvointialue*, iatreio, imagenolog*, imagerie, imaging, infirmi*, institut de beauté, kadeřnic*, kampaamo*
    kantonsspital, kapper, kappers, kapsalon, kedai gunting, kieferorthop*, kiné, kinesiolog*, kinesist, kinésith*
    kiroprakt*, kliinik*, *kliniek, *klinik*, klinik, *kliniken, *klinikk*, *klinikum, klippotek*, kommotirio
    kosmetikstudio, kosmetyczn*, *krankenhaus, krankenhaus*, ktiniatr*, kuaför*, lääkäri*, *lääkäri*, labo
    laboratoire, laboratories, laboratorio, laboratorios, laboratorium, labor dr, lægehus*, *lægerne, läkar*, *läkar*
    lashes, lcsw, lecznica, legekontor, *legekontor, legesenter, *legesenter, legevakt, lékař*, lekáreň, lékárn*
    lékárna, lekarz, ljekarn*, ljekarna, lmft, logoped*, lpc, maison de santé, manicur*, massage, maternity
    med center, med centre, med ctr, médecin, médecins, med group, med grp, medica, medical, medical*, medical center
    medical group, medical practice, medicals, medicare centre, medico, medicos, medisch*, medyczn*, memorial hospital
    mental health, midwi*, mondhygi*, mondzorg, *mottagning*, mudr, mvz, mychart, nagelstudio, nail bar, nails
    nail salon, nail spa, naprapat*, naturopath*, nemocnica, neurolog*, nha khoa, nhà thuốc, nutricion*, nutriólog*
    nutritionist*, nzoz, obgyn, odontiatr*, odonto*, odontolog*, odontologij*, oftalmolog*, okulist*, oncolog*
    ophtalmo*, ophthalm*, optica, optical, ópticas, optician, opticien, opticiens, optics, optik*, optikko*, optique
    optometr*, optyk*, oral surgery, ordinace, ordinacija, ordination, orthodont*, orthodontist*, orthopäd*
    orthopaedic*, orthoped*, orthophon*, orthoptist*, ortodon*, ortoped*, orvos*, osteopat*, ostéopathe, ótica*
    ottica, paediatric*, parafarmacia, parrucch*, parturi*, pathlab*, path lab, path labs, patholog*, patika, *patika
    pediatr*, pédiatre, pediatric*, peluquer*, pergigian, periodont*, perruqueria, pet hospital, pharm*, pharma*
    *pharmacy, phcy, phòng khám, phrmcy, physician*, physio*, podiatr*, podolog*, pôle santé, poliambulatorio
    policlínic*, poliklinik*, polyclinique, *praxis, primary care, przychodnia, psicolog*, psiquiatr*, psychiatr*
    psycholog*, psychother*, psychothera*, psyd, puskesmas, quiropr*, radiolog*, regional hospital, rendelő*, rsia
    rs@IDR, rumah sakit, sage-femme, sağlık, salão de beleza, salón de belleza, sanatorio, sanitaria, sanitätshaus
    schoonheidssalon, *sjukhus*, sjukvård*, spectacles, spitalul, stomatolog*, studio dent, studio dentistico
    surgeon*, surgery centre, surgical, sykehus*, tandarts*, tandheelkund*, tandhygien*, tandklinik*, tandlæge*
    *tandlæge*, tandläk*, *tandvård*, tandzorg, tannhelse*, tannklinikk*, tannlækn*, tannlege*, *tannlege*, terveys*
    *therapeut*, *therapie*, therapies, therapist*, therapy, tierarzt*, tierklinik*, tıp merkezi, traumatolog*, ulss
    urgent care, urolog*, usl, vaistinė, vårdcentral*, verloskund*, verrechnungsstelle, vet, vétérinaire*, veterinar*
    veterinari*, vets, vision care, vision center, waxing, weterynar*, womens health, x-ray, *zahnarzt*, zahnklinik
    zahnmedizin*, zahnzentrum, zdravstveni dom, *ziekenhuis, zobārst*, zubař*, zubn*, zubní, διαγνωστικ*, ιατρ*
    κομμωτήριο, νοσοκομ*, οδοντιατρ*, οπτικά, φαρμακ*, φαρμακείο, аптека, больница, ветеринар*, дентал*, клиника
    клініка, лікар*, медицин*, медцентр, оптика, парикмахер*, поликлиника, салон красоты, стоматолог*, אופטיקה, מרפאה
    מרפאת, מרקחת, קופת חולים, שיניים, أسنان, الطبي, صيدليات, صيدلية, عيادة, مجمع طبي, مستشفى, مستوصف, คลินิก, ทันตกรรม
    ร้านยา, โรงพยาบาล, 내과, 미용실, 병원, 소아과, 안경, 안과, 약국, 의원, 이비인후과, 정형외과, 치과, 피부과, 한방
    한의원, 헤어, クリニック, シカイイン, ドラッグ, ビョウイン, ヤッキョク, 中醫, 体检, 内科, 医药, 医院, 口腔, 大药
    小児科, 接骨院, 整体, 整形外科, 整骨院, 歯科, 牙科, 牙醫, 理发, 理容, 病院, 皮膚科, 眼科, 美容室, 美容院, 耳鼻
    药业, 药店, 药房, 薬局, 藥局, 診所, 诊所, 調剤, 醫院`,

  hint: `
    clini, denta, dr dent, dr med, dr med dent, *health, hôpital, hospital*, medic, nemocnice, optici, ospedale, phar
    phie, salon, saúde, spital, surgery, szpital, ziekenhuis`,

  faint: `
    allergy, audition, beauté, beauty, beleza, belleza, bellezza, braces, carer, chu, consulta, consultas, cuts
    derma*, dottor, dottoressa, dr, dra, eye, eyes, gesundheit*, hälsa, helse, kosmetik, lab, labs, medicine, nursing
    nutrition, salone, salong, salud, salute, santé, scans, seduta, skin, smile, vision, vitamin*, wellbeing, wellness
    zdrowie, zorg`,
}
