import type { ReactElement } from 'react'
import { StyleSheet } from 'react-native'
import { Button } from './Button'
import { space } from './theme'

type Props = { isOpen: boolean; onChange: (isOpen: boolean) => void }

/** Unfolds the text above it, with which its own words line up. */
export function MoreButton({ isOpen, onChange }: Props): ReactElement {
  return (
    <Button
      small
      kind="plain"
      label={isOpen ? 'Less' : 'More'}
      aria-expanded={isOpen}
      style={styles.more}
      onPress={() => onChange(!isOpen)}
    />
  )
}

const styles = StyleSheet.create({ more: { alignSelf: 'flex-start', marginStart: -space.m } })
