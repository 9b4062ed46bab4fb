import type { TellingWords } from '../../bankRow'

/** Model-written. */
export const health: TellingWords = {
  purpose: `
    *apotheke, arztrechnung, consulta médica, copay, egenandel, eigen risico, farmacia, opticians, patientavgift
    pharmacie, pharmacy, prescription, rezeptgebühr, ticket sanitario, visita medica, wizyta lekarska, zahnarzt*
    zuzahlung`,

  trade: `
    *ambulatorio, análises clínicas, anesthes*, animal hospital, apotek*, apoteka, *apotheek, apotik, apteek
    *apteekki, apteka, aptieka, *arzt*, audiolog*, ausl, barber*, beauty salon, bệnh viện, botica, boticas
    cabinet dentaire, cabinet médical, centre de santé, centrum medyczne, chemist, chiropract*, clinic*, clinica
    clinique, coiff*, consultorio, counseling, counselling, dds, dentaire, dental, dentist*, dentistic*, dentyst*
    dermatolog*, diagnostic*, docteur, doctor*, dom zdravlja, drogaria, drogarias, droguería, drug mart, drugs
    drugstore, eczane, eczanesi, ergotherap*, eye care, family medicine, family practic, family practice, farma
    *farma, farmacias, farmacie, farmakeio, farmasi, farm com, farm comunale, fcia, fisioterap*, fogorvos*
    folktandvård*, friseur*, frisör*, frizerie, fysio*, gyógyszertár, hair, hairdress*, hammas*, hastane*, healthcare
    health centre, health partners, health system, hebamme, heilpraktik*, hospital billing, huisarts*, iatreio
    imaging, infirmi*, kapper, kapsalon, kieferorthop*, kiné, kinesist, kinésith*, kiroprakt*, *klinik*, klinik
    kommotirio, *krankenhaus, lääkäri*, laboratoire, laboratorio, labor dr, lægehus*, läkar*, legekontor, legesenter
    legevakt, lékař*, lekáreň, lékárna, lekarz, ljekarna, logoped*, massage, médecin, médecins, medica, medical
    medical center, medical group, medical practice, medicals, medico, medicos, mondzorg, mudr, mvz, mychart, nails
    nail salon, naprapat*, nhà thuốc, obgyn, odontiatr*, odonto*, ophtalmo*, ophthalm*, optica, optical, optician
    opticien, optik*, optometr*, ordination, orthodont*, orthopaedic*, orthoped*, orthophon*, osteopat*, ostéopathe
    ottica, paediatric*, parafarmacia, parrucch*, patholog*, patika, pediatr*, pédiatre, pediatric*, peluquer*, pharm*
    phòng khám, physician*, physio*, podiatr*, poliambulatorio, policlínic*, poliklinik*, *praxis, przychodnia
    psicolog*, psycholog*, psychothera*, radiolog*, rendelő*, rumah sakit, sage-femme, sanatorio, sanitätshaus
    stomatolog*, studio dentistico, tandarts*, tandklinik*, tandlæge*, tandläk*, *tandvård*, tannlege*, terveys*
    therapy, urgent care, vaistinė, vårdcentral*, verloskund*, vet, veterinar*, vets, vision center, zahnklinik
    zahnmedizin*, zubní, ιατρ*, κομμωτήριο, οδοντιατρ*, φαρμακείο, аптека, клиника, клініка, стоматолог*, מרקחת
    קופת חולים, صيدلية, عيادة, مستشفى, คลินิก, ร้านยา, โรงพยาบาล, 미용실, 병원, 소아과, 약국, 의원, 치과, 한의원
    クリニック, ドラッグ, ビョウイン, ヤッキョク, 内科, 医院, 口腔, 小児科, 整骨院, 歯科, 牙醫, 病院, 皮膚科, 眼科
    美容室, 药店, 药房, 薬局, 藥局, 診所, 诊所, 醫院`,

  hint: `
    clini, denta, dr dent, dr med, dr med dent, *health, hôpital, hospital*, medic, nemocnice, optici, ospedale, phar
    phie, salon, saúde, spital, surgery, szpital, ziekenhuis`,
}
