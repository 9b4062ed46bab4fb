const lists: Record<string, string> = {
  en: `a about above after again all also am an and any anything are as at be because been before being best between both
    but by can can't could day days did didn't do does doesn't doing don't done down during each else ever every few find
    for from get give go going good got had has have he help her here him his how i i'd i'll i'm i've if in into is it
    it's its just know last less let like list long look made make many may me might month months more most much must my
    need new next no not now of off on once one only or other our out over own per please same see she should show so
    some something such take tell than thanks that that's the their them then there these they thing things this those
    through time to today tomorrow too two under until up us use very vs want was way we week weeks were what what's when
    where where's which while who who's whom why will with without would year years yes yesterday you your`,
  de: `aber alle als am an auch auf aus bei bin bis bitte das dass dem den der des die diese diesem diesen dieser du ein
    eine einem einen einer er es für gibt hab habe haben hat heute ich im ist jahr kann letzte letzten mein meine meinem
    meinen meiner mich mir mit monat nach nicht noch oder sich sie sind über um und uns viel vom von vor wann war warum
    welche wer wie wir wird wo woche zeig zeige zu zum zur`,
  es: `al año como con cual cuando cuanto de del dime donde el ella en es esta este esto fue ha hay hoy la las le lo los
    más mes mi mis muestra muéstrame muy para pero por que quien se semana ser si sin sobre son su sus te tengo tu un una
    uno yo`,
  fr: `ai au aujourd'hui aux avec ce ces cette combien comment dans elle est et il je les ma mais moi mois mon montre ne
    nous ont ou par pas plus pour pourquoi qu quand quel quelle quelles quels qui quoi sa semaine ses sont sur une vous`,
  it: `alla che chi ci cosa da dei della di dove gli ho mese mia mie miei mio mostrami nel nella non quale questa questo sono`,
  pt: `ao com da das dos ele em eu foi isso meu meus minha minhas na não nas nos onde os qual quando quanto quem são tem uma`,
  nl: `aan dat deze dit een heb het hoe hoeveel ik maand mijn naar niet op van voor waar wat zijn`,
  ru: `без бы был где для до если есть же за из или как какой когда кто ли меня мне мои мой моя мы на не но он она они от по
    покажи про сколько так то что это этом`,
  ar: `في من على إلى عن ما ماذا هل كم كيف هذا هذه أنا مع`,
  hi: `का की के को में से है हैं और पर क्या मैं मैंने मेरा मेरी मेरे यह इस कितना`,
}

/** Words that say nothing of a text's subject, with spaces between them. */
export const commonWords = Object.values(lists).join(' ')

export const commonWordsOf = (language: string): string => (Object.hasOwn(lists, language) && lists[language]) || ''
