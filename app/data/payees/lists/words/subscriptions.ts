import type { TellingWords } from '../../bankRow'

/** Model-written. */
export const subscriptions: TellingWords = {
  purpose: `
    abbonamento palestra, abonnement salle, cuota gimnasio, digitalabo*, digital subscription, fitnessbeitrag
    fitness membership, gym dues, gym fee, gym fees, gymkort, gym membership, karnet siłownia, magazine subscription
    mensalidade academia, mensualidad gimnasio, mensualidad gym, newspaper bill, newspaper subscription
    sportabonnement, studiobeitrag, zeitungsabo*`,

  trade: `
    abendblatt, *anzeiger, athletic club, *avisen, *bladet, bootcamp, cloud storage, crossfit, *dagblad*, edzőterem
    fit club, *fitness*, *fitness, fitnesscenter, fitnessstudio, gimnasio, ginásio, gym, *gym, gymnase club, gyms
    health club, health clubs, health & fitness, kuntosali, leisure club, *nachrichten, newspaper*, palestra
    rundschau, salle de sport, *sanomat, siłownia, spin studio, spor salonu, sportschool, sportstudio, streaming
    tageblatt, *tidning*, training club, träningscenter, treningssenter, vpn, web hosting, *zeitung, 헬스
    フィットネス, 会员, 健身`,

  hint: `
    abbonamento, abo, abonnement, assinatura, athletic, contributie, membership, mitgliedsbeitrag, paddle.net
    prenumeration, subscr, subscription, suscripción`,

  faint: `
    abonament, abonelik, chronicle, daily, diario, előfizetés, fit, gazette, gazzetta, herald, jäsenmaksu, jornal
    kontingent, langganan, lidmaatschap, magazine, medlemsavgift, medlemskap, membresía, mitglied*, monthly plan, news
    plus plan, předplatné, premium plan, prenumerata, software, subscript*, subskrypcja, *tidende, tribune, verlag
    підписка, подписка`,
}
