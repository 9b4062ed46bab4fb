import Banknote from 'lucide-react-native/icons/banknote'
import Coffee from 'lucide-react-native/icons/coffee'
import GraduationCap from 'lucide-react-native/icons/graduation-cap'
import HandHeart from 'lucide-react-native/icons/hand-heart'
import HeartPulse from 'lucide-react-native/icons/heart-pulse'
import House from 'lucide-react-native/icons/house'
import Percent from 'lucide-react-native/icons/percent'
import Plane from 'lucide-react-native/icons/plane'
import Receipt from 'lucide-react-native/icons/receipt-text'
import Repeat from 'lucide-react-native/icons/repeat'
import ShoppingBag from 'lucide-react-native/icons/shopping-bag'
import ShoppingBasket from 'lucide-react-native/icons/shopping-basket'
import Tag from 'lucide-react-native/icons/tag'
import Ticket from 'lucide-react-native/icons/ticket'
import TramFront from 'lucide-react-native/icons/tram-front'
import Utensils from 'lucide-react-native/icons/utensils'
import Zap from 'lucide-react-native/icons/zap'
import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import { Icon, type Glyph } from './Icon'
import { radius, useColors, type Colors } from './theme'

/** An icon and its colour. */
export type Emblem = readonly [Glyph, keyof Colors['hues']]

const none: Emblem = [Receipt, 'grey']

const emblems = new Map<string, Emblem>(
  Object.entries<Emblem>({
    groceries: [ShoppingBasket, 'green'],
    'eating out': [Utensils, 'orange'],
    coffee: [Coffee, 'brown'],
    transport: [TramFront, 'teal'],
    travel: [Plane, 'teal'],
    housing: [House, 'blue'],
    bills: [Zap, 'gold'],
    subscriptions: [Repeat, 'purple'],
    shopping: [ShoppingBag, 'pink'],
    health: [HeartPulse, 'red'],
    leisure: [Ticket, 'purple'],
    education: [GraduationCap, 'blue'],
    giving: [HandHeart, 'pink'],
    fees: [Percent, 'red'],
    cash: [Banknote, 'brown'],
    uncategorised: none,
    '': none,
  }),
)

const ownHues = ['blue', 'teal', 'gold', 'orange', 'pink', 'purple'] as const

/** A category of the user's own takes a colour from its letters, so that it always has the same one. */
export function emblemOf(category = ''): Emblem {
  const name = category.trim().toLowerCase()
  const sum = [...name].reduce((all, letter) => all + letter.charCodeAt(0), 0)
  return emblems.get(name) ?? [Tag, ownHues[sum % ownHues.length] ?? 'grey']
}

export const emblemSize = 38

/** An emblem on a tint of its colour, or in a dashed ring while what it stands for is not yet settled. */
export function EmblemIcon({ of: [icon, hue], isHollow }: { of: Emblem; isHollow?: boolean }): ReactElement {
  const color = useColors().hues[hue]
  const ground = isHollow ? [styles.hollow, { borderColor: color }] : { backgroundColor: `${color}22` }
  return (
    <View aria-hidden style={[styles.disc, ground]}>
      <Icon of={icon} size={19} color={color} />
    </View>
  )
}

const styles = StyleSheet.create({
  disc: {
    width: emblemSize,
    height: emblemSize,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
  },
  hollow: { borderWidth: 1.5, borderStyle: 'dashed' },
})
