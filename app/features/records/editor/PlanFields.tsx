import type { Day } from '@va/contract/day'
import { isDoneOn, repeats, shownDay } from '@va/contract/plan'
import type { ReactElement } from 'react'
import { useController, useWatch } from 'react-hook-form'
import { View } from 'react-native'
import { typedTime } from '../../../data/ledger/form/typedDay'
import { describeRepeat, nameDay } from '../../../format/time'
import { usePorts } from '../../../host/context'
import { Chip, ChipRow } from '../../../ui/Chip'
import { Text } from '../../../ui/Text'
import { TickRow } from '../../../ui/TickRow'
import { FormField, type FormControl } from './fields'

const repeatNames = { daily: 'Daily', weekdays: 'Weekdays', weekly: 'Weekly', monthly: 'Monthly', yearly: 'Yearly' }

type Props = { control: FormControl; day?: Day; today: Day; isStored: boolean; onSubmit: () => void }

/** A plan's time and repeat and, once it is stored, whether it is done. */
export function PlanFields({ control, day, today, isStored, onSubmit }: Props): ReactElement {
  const { now } = usePorts()
  const { time } = typedTime(useWatch({ control, name: 'time' }))
  const {
    field: repeating,
    fieldState: { error },
  } = useController({ control, name: 'repeat' })
  const { field: done } = useController({ control, name: 'done' })
  const repeat = repeats.find((each) => each === repeating.value)
  const due = day && shownDay({ date: day, repeat }, today)
  const isDone = due !== undefined && isDoneOn({ done: done.value }, due)
  return (
    <>
      <FormField
        name="time"
        label="Time"
        control={control}
        placeholder="Optional"
        hint={time ? `A reminder at ${time}` : 'With a time, such as 18:30, this is a reminder'}
        autoCapitalize="none"
        autoCorrect={false}
        keyboardType="numbers-and-punctuation"
        enterKeyHint="done"
        onSubmitEditing={onSubmit}
      />
      <View role="radiogroup" aria-label="Repeat">
        <Text aria-hidden variant="secondary" strong tone="muted">
          Repeat
        </Text>
        <ChipRow>
          {[undefined, ...repeats].map((each) => (
            <Chip
              key={each ?? ''}
              role="radio"
              aria-checked={(each ?? '') === repeating.value}
              label={each ? repeatNames[each] : 'Never'}
              active={(each ?? '') === repeating.value}
              onPress={() => repeating.onChange(each ?? '')}
            />
          ))}
        </ChipRow>
        {error && (
          <Text role="alert" variant="footnote" tone="danger">
            {error.message}
          </Text>
        )}
        {day && repeat && (
          <Text variant="footnote" tone="muted">
            {describeRepeat({ date: day, repeat })}
          </Text>
        )}
      </View>
      {isStored && due && (
        <TickRow
          text={repeat ? `Done for ${nameDay(due, now())}` : 'Done'}
          ticked={isDone}
          onToggle={() => done.onChange(isDone ? '' : due)}
        />
      )}
    </>
  )
}
