import type { ReactElement } from 'react'
import { View } from 'react-native'
import { NumberBadge } from '../../ui/Figures'
import { directionOf, isRightToLeft, useIsLargeText } from '../../ui/layout'
import { space, themedStyles } from '../../ui/theme'
import type { ViewProps } from '../host'
import { RichBlocks } from '../markup/RichBlocks'
import { RichText } from '../markup/RichText'
import { Panel } from '../Panel'
import { DisplayFormula } from './Formula'

export function MathView({ props: { title, tex, steps, body }, typeset }: ViewProps<'math'>): ReactElement {
  const styles = useStyles()
  // With large text a formula needs the whole width, so the numbers leave their rail.
  const hasRail = !useIsLargeText()
  const reasons = steps?.map(({ why }) => why).join('') ?? ''
  return (
    <Panel title={title}>
      {tex ? <DisplayFormula tex={tex} typeset={typeset} size={20} align="center" /> : null}
      {steps && (
        <View role="list">
          {steps.map((step, i) => {
            const isLast = i === steps.length - 1
            return (
              <View key={i} role="listitem" style={[directionOf(reasons), styles.step]}>
                {hasRail && (
                  <View style={styles.rail}>
                    <NumberBadge number={i + 1} />
                    {!isLast && <View style={styles.line} />}
                  </View>
                )}
                <View style={[styles.working, !isLast && styles.spaced]}>
                  {step.why || !hasRail ? (
                    <RichText
                      text={`${hasRail ? '' : `${i + 1}. `}${step.why ?? ''}`}
                      variant="secondary"
                      tone="soft"
                      selectable
                      style={styles.why}
                    />
                  ) : null}
                  {step.tex ? (
                    <DisplayFormula
                      tex={step.tex}
                      typeset={typeset}
                      align={isRightToLeft(reasons) ? 'flex-end' : 'flex-start'}
                    />
                  ) : null}
                </View>
              </View>
            )
          })}
        </View>
      )}
      {body?.trim() ? <RichBlocks text={body} variant="secondary" tone="soft" /> : null}
    </Panel>
  )
}

MathView.drawsMarkup = true

const useStyles = themedStyles((colors) => ({
  step: { gap: 10 },
  rail: { alignItems: 'center' },
  line: { flex: 1, width: 2, marginVertical: 3, borderRadius: 1, backgroundColor: colors.accentTint },
  working: { flex: 1 },
  spaced: { paddingBottom: space.s },
  why: { paddingVertical: 2 },
}))
