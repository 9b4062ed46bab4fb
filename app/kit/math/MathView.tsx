import { memo, type ReactElement } from 'react'
import { View } from 'react-native'
import { badgeSide, NumberBadge } from '../../ui/Figures'
import { Gradual } from '../../ui/later'
import { directionOf, isRightToLeft, useIsLargeText } from '../../ui/layout'
import { useTextScale } from '../../ui/textScale'
import { space, themedStyles } from '../../ui/theme'
import type { ViewProps } from '../host'
import { RichBlocks } from '../markup/RichBlocks'
import { RichText } from '../markup/RichText'
import { Panel } from '../Panel'
import { DisplayFormula } from './Formula'

export function MathView({ props: { title, tex, steps, body }, typeset }: ViewProps<'math'>): ReactElement {
  const [firstLetter = ''] = /\p{L}/u.exec(steps?.map(({ why }) => why).join('') ?? '') ?? []
  return (
    <Panel title={title}>
      {tex ? <DisplayFormula tex={tex} typeset={typeset} size={20} align="center" /> : null}
      {steps && (
        <View role="list">
          <Gradual first={12}>
            {steps.map((step, i) => (
              <StepRow key={i} number={i + 1} isLast={i === steps.length - 1} {...{ step, firstLetter, typeset }} />
            ))}
          </Gradual>
        </View>
      )}
      {body?.trim() ? <RichBlocks text={body} variant="secondary" tone="soft" /> : null}
    </Panel>
  )
}

MathView.drawsMarkup = true

type StepProps = Pick<ViewProps<'math'>, 'typeset'> & {
  step: { why?: string; tex?: string }
  number: number
  isLast: boolean
  firstLetter: string
}

const railGap = 10

/** A step comes with its formula, so those that later steps add to `typeset` change nothing in it. */
const isSameStep = (before: StepProps, after: StepProps): boolean =>
  (['step', 'number', 'isLast', 'firstLetter'] as const).every((key) => before[key] === after[key])

const StepRow = memo(function StepRow({ step, number, isLast, firstLetter, typeset }: StepProps): ReactElement {
  const styles = useStyles()
  // With large text a formula needs the whole width, so the numbers leave their rail.
  const hasRail = !useIsLargeText()
  const railWidth = badgeSide * useTextScale() + railGap
  return (
    <View role="listitem" style={[directionOf(firstLetter), styles.step]}>
      {hasRail && (
        <View style={styles.rail}>
          <NumberBadge number={number} />
          {!isLast && <View style={styles.line} />}
        </View>
      )}
      <View style={[styles.working, !isLast && styles.spaced]}>
        {step.why || !hasRail ? (
          <RichText
            text={`${hasRail ? '' : `${number}. `}${step.why ?? ''}`}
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
            beside={hasRail ? railWidth : 0}
            align={isRightToLeft(firstLetter) ? 'flex-end' : 'flex-start'}
          />
        ) : null}
      </View>
    </View>
  )
}, isSameStep)

const useStyles = themedStyles((colors) => ({
  step: { gap: railGap },
  rail: { alignItems: 'center' },
  line: { flex: 1, width: 2, marginVertical: 3, borderRadius: 1, backgroundColor: colors.accentTint },
  working: { flex: 1 },
  spaced: { paddingBottom: space.s },
  why: { paddingVertical: 2 },
}))
