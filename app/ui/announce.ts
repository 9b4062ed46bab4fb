import { AccessibilityInfo } from 'react-native'

/**
 * Speaks on a phone, where an `alert` or `status` role says nothing by itself.
 * A browser is the other way round, so pair it with text that has such a role.
 */
export const announce = (text: string): void => AccessibilityInfo.announceForAccessibility(text)
