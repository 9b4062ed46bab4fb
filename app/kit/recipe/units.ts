import { letter } from './numbers'

const startsWith = (words: string): RegExp =>
  new RegExp(String.raw`^[\s-]?(?:heap(?:ed|ing) |level |scant |more )?(?:${words})(?!${letter})`, 'i')

const small = 'gr?|gramm?e?s?|gramos?|mg|ml|millilit(?:re|er)s?|г|мл|克|毫升|غرام|جرام|مل'
const metric = `${small}|kg|kilo(?:gram)?s?|[cd]?l|lit(?:re|er|ro)s?|кг|л`
const spoons =
  'tsps?|tbsps?|tbs|(?:tea|table)spoons?|el|tl|cuillères?|c\\. à|cucharad(?:it)?as?|cucchia(?:i|in)[oi]?|[汤茶]匙'
const imperial = 'cups?|(?:fl\\.? )?oz|ounces?|lbs?|pounds?|pints?|quarts?|gallons?|sticks?|tazas?|tassen?'

export const foods =
  'egg|yolk|white|onion|shallot|carrot|pepper|lemon|lime|orange|apple|banana|avocado|fillet|breast|thigh'
export const foodKinds = 'large|medium|small|ripe|red|green|white|bell|garlic|chicken|egg'

/** Tests for the words that follow a number. */
export const units = {
  small: startsWith(small),
  metric: startsWith(metric),
  measure: startsWith(`${metric}|${spoons}|${imperial}`),
  food: startsWith(`(?:(?:${foodKinds}) )*(?:${foods}|clove|tomato|potato)(?:e?s)?|eier|œufs?|huevos?|uova`),
  length: startsWith(
    String.raw`[cm]m|centimet(?:re|er)s?|inch(?:es)?|in|["”″]|[x×] ?\d+(?:\s?(?:cm|"|”)|[ -]in(?:ch)?)`,
  ),
  /** Heat, strength and names, none of which grows with the servings. */
  fixed:
    /^[\s-]?(?:[°º℃℉%度]|:\d|(?:degrees?|grad(?:os)?|percent|spice|proof|st|nd|rd|th|k?cal|F|days?|months?|years?)(?![a-zA-Zà-ž]))/,
}
