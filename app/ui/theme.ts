import { use } from 'react'
import { StyleSheet } from 'react-native'
import { IsDarkContext } from './SchemeProvider'

const light = {
  page: '#F5F5F2',
  card: '#FFFFFF',
  fill: '#ECECE8',
  /** A fill that shows on any surface, as behind inline code. */
  wash: 'rgba(22, 23, 26, 0.07)',
  /** A control that sits on `fill`, such as the chosen segment. */
  raised: '#FFFFFF',
  text: '#16171A',
  /** Running text under a bold lead. */
  soft: '#3B3E45',
  muted: '#5C6068',
  accent: '#1D5FD6',
  onAccent: '#FFFFFF',
  accentTint: '#E3EBF9',
  accentWash: '#F1F5FC',
  danger: '#BE2A2A',
  dangerTint: '#FAE8E6',
  success: '#17733F',
  successTint: '#E1F2E7',
  caution: '#8A5200',
  cautionTint: '#FCF0D8',
  outline: '#81858D',
  hairline: '#E0E0DC',
  thumb: '#FFFFFF',
  scrim: 'rgba(14, 15, 18, 0.4)',
  shadow: 'rgba(14, 15, 18, 0.12)',
  /** Blue, orange, green, rose, purple, and grey for "Other". Their uneven lightness keeps them apart for everyone. */
  chart: ['#1D5FD6', '#D56803', '#36A27B', '#8A1131', '#602E66', '#686A6F'] as ChartColors,
  /** For categories' icons. */
  hues: {
    blue: '#1D5FD6',
    teal: '#0B7F93',
    green: '#1F8249',
    gold: '#9A7000',
    orange: '#C25700',
    brown: '#84573A',
    red: '#C53030',
    pink: '#C02F7C',
    purple: '#7444C8',
    grey: '#686A6F',
  },
  /** From freezing to hot. */
  warmth: ['#1D5FD6', '#1598BD', '#36A27B', '#BD8B00', '#D56803', '#BE2A2A'],
  /** Behind a forecast's first day. */
  sky: { sun: '#CFE6FD', wet: '#D8DFEC', grey: '#E1EAF3' },
  land: '#F0F0E7',
  water: '#CFE2F3',
  border: '#C4C8C0',
  /** Grounds for a film that has no poster. */
  covers: ['#1F3A5F', '#6B2437', '#1F4D43', '#7A3E14', '#43306B', '#2E3440'],
  onCover: '#FBF5E9',
  /** A drawing's ground and its default line. */
  paper: '#FFFFFF',
  ink: '#16171A',
}

const dark: Colors = {
  page: '#0E0F12',
  card: '#1B1C20',
  fill: '#282A30',
  wash: 'rgba(243, 243, 241, 0.12)',
  raised: '#44474F',
  text: '#F3F3F1',
  soft: '#CDD0D6',
  muted: '#A4A8B1',
  accent: '#6EA8FF',
  onAccent: '#0E0F12',
  accentTint: '#1C2A42',
  accentWash: '#1C2331',
  danger: '#FF8A80',
  dangerTint: '#3A2022',
  success: '#5BCF8E',
  successTint: '#173024',
  caution: '#F5C065',
  cautionTint: '#352A14',
  outline: '#787C86',
  hairline: '#31333A',
  thumb: '#FFFFFF',
  scrim: 'rgba(0, 0, 0, 0.64)',
  shadow: 'rgba(0, 0, 0, 0.5)',
  chart: ['#6EA8FF', '#FFC88A', '#00856F', '#ED689A', '#855BC0', '#C8CFDC'],
  hues: {
    blue: '#6EA8FF',
    teal: '#5CD0E0',
    green: '#5BCF8E',
    gold: '#F2D45C',
    orange: '#FFA24D',
    brown: '#D2A987',
    red: '#FF8A80',
    pink: '#F58FC2',
    purple: '#B69AF7',
    grey: '#A4A8B1',
  },
  warmth: ['#6EA8FF', '#5CD0E0', '#5BCF8E', '#F2D45C', '#FFA24D', '#FF8A80'],
  sky: { sun: '#123A63', wet: '#232B42', grey: '#283444' },
  land: '#2A2D32',
  water: '#142133',
  border: '#484C55',
  covers: ['#27476F', '#7A2C41', '#25594E', '#844517', '#4F3A7C', '#3B4252'],
  onCover: '#FBF5E9',
  paper: '#ECECE8',
  ink: '#16171A',
}

/** Code is drawn on the dark card in both schemes. */
export const codeColors = {
  keyword: '#FF8FB8',
  string: '#8FDB9E',
  comment: '#9499A3',
  number: '#FFC88A',
  name: '#82B4FF',
  type: '#6FD8E6',
} as const

type ChartColors = [string, string, string, string, string, string]
export type Colors = typeof light
export type Tone = 'text' | 'soft' | 'muted' | 'accent' | 'onAccent' | 'danger' | 'caution' | 'success'

export const space = { xs: 4, s: 8, m: 12, l: 16, xl: 24, xxl: 32, xxxl: 48 } as const
/** From the side of an answer's panel to what it holds. */
export const inset = 14
export const radius = { thumbnail: 8, control: 12, panel: 16, card: 20, sheet: 28, pill: 999 } as const
export const size = { target: 44, button: 48, column: 640, wideWindow: 900 } as const

export const typeScale = {
  display: { size: 34, line: 41, weight: '700' },
  title: { size: 28, line: 34, weight: '700' },
  /** The title of a guide, plan or creative work. */
  answer: { size: 22, line: 27, weight: '700' },
  section: { size: 20, line: 25, weight: '600' },
  heading: { size: 18, line: 23, weight: '700' },
  /** An answer's opening words. */
  lead: { size: 17, line: 24, weight: '400' },
  prose: { size: 16, line: 23, weight: '400' },
  headline: { size: 17, line: 22, weight: '600' },
  body: { size: 17, line: 22, weight: '400' },
  secondary: { size: 15, line: 20, weight: '400' },
  cell: { size: 14, line: 19, weight: '400' },
  footnote: { size: 13, line: 18, weight: '400' },
  axis: { size: 12, line: 16, weight: '400' },
} as const
export type TextVariant = keyof typeof typeScale

export const useIsDark = (): boolean => use(IsDarkContext)
export const useColors = (): Colors => (useIsDark() ? dark : light)

export const floating = (colors: Colors): { boxShadow: string } => ({ boxShadow: `0 4px 20px ${colors.shadow}` })

/** Builds a style sheet once for each scheme that is used, and gives the hook that picks one. */
export function themedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  build: (colors: Colors) => Styles,
): () => Styles {
  const sheets = new Map<Colors, Styles>()
  function sheetOf(colors: Colors): Styles {
    const sheet = sheets.get(colors) ?? StyleSheet.create(build(colors))
    sheets.set(colors, sheet)
    return sheet
  }
  return function useStyles() {
    return sheetOf(useColors())
  }
}
