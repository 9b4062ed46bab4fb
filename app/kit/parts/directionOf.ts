import { StyleSheet, type ViewStyle } from 'react-native'

const rightToLeftLetter = /[\u0590-\u08FF\uFB1D-\uFDFF\uFE70-\uFEFC]/

/** As in a browser, the first letter decides. */
export const isRightToLeft = (text: string): boolean => rightToLeftLetter.test(/\p{L}/u.exec(text)?.[0] ?? '')

/** A row that starts on the side where this text does, so that a tick or a number comes before its words. */
export const directionOf = (text: string): ViewStyle => (isRightToLeft(text) ? styles.reversed : styles.row)

const styles = StyleSheet.create({ row: { flexDirection: 'row' }, reversed: { flexDirection: 'row-reverse' } })
