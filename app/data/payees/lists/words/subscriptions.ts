import type { TellingWords } from '../../bankRow'

/** Model-written. */
export const subscriptions: TellingWords = {
  trade: `
    athletic club, crossfit, edzőterem, *fitness*, fitnesscenter, fitnessstudio, gimnasio, ginásio, gym, *gym, gyms
    health club, kuntosali, leisure club, palestra, salle de sport, siłownia, spor salonu, sportschool, sportstudio
    träningscenter, treningssenter, 헬스, フィットネス, 会员, 健身`,

  hint: `
    abbonamento, abo, abonnement, assinatura, athletic, contributie, membership, mitgliedsbeitrag, paddle.net
    prenumeration, subscr, subscription, suscripción`,
}
