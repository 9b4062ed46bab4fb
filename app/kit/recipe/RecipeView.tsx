import { definitionOf } from '@va/contract/kit'
import { toggled } from '@va/contract/lists'
import { itemKeys } from '@va/contract/screen/stored'
import { type } from 'arktype'
import ChefHat from 'lucide-react-native/icons/chef-hat'
import ListOrdered from 'lucide-react-native/icons/list-ordered'
import { useRef, type ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import { formatCount } from '../../format/numbers'
import { Button } from '../../ui/Button'
import { Card, CardTitle, Divider } from '../../ui/Card'
import { Text } from '../../ui/Text'
import { space } from '../../ui/theme'
import type { Shown, ViewProps } from '../host'
import { HeaderPhoto } from '../photos/HeaderPhoto'
import { indexOfKey, readViewState, useViewState } from '../viewState'
import { AllSteps } from './AllSteps'
import { CookMode } from './CookMode'
import { Ingredients } from './Ingredients'
import { recipeDecimalMark, scaleLine, type Scaling } from './scaleLine'
import { Servings } from './Servings'

/** `step` is set while cook mode is on. */
const State = type({ 'servings?': 'number > 0', 'ticked?': 'string[]', 'step?': 'string | undefined' })

function scalingOf(
  { servings = 1, ingredients }: Shown<'recipe'>['props'],
  locale: string,
  wanted = servings,
): Scaling {
  return { factor: wanted / servings, decimalMark: recipeDecimalMark(ingredients, locale) }
}

export function RecipeView({ id, props, host }: ViewProps<'recipe'>): ReactElement {
  const { title, image, ingredients, steps } = props
  const [{ servings, ticked, step: stepKey }, update] = useViewState(host, id, State)
  const stepKeys = itemKeys(steps)
  const step = indexOfKey(stepKeys, stepKey)
  const scaling = scalingOf(props, host.locale, servings)
  const modeButton = useRef<View>(null)
  const isCooking = step !== undefined

  const go = (next?: number): void => {
    // Finish is about to go, and would take the keyboard's place in the page with it.
    if (next === undefined) modeButton.current?.focus()
    update({ step: stepKeys[next ?? -1] })
  }
  const tick = (key: string): void => {
    host.haptic('select')
    update({ ticked: toggled(readViewState(host, id, State).ticked, key) })
  }
  return (
    <Card flush>
      <HeaderPhoto image={image} />
      <View style={styles.content}>
        {title ? (
          <Text heading={3} variant="section" selectable>
            {title}
          </Text>
        ) : null}
        <View style={styles.section}>
          <View style={styles.greedy}>
            <CardTitle title={formatCount(ingredients.length, 'ingredient')} />
          </View>
          <Servings
            count={servings ?? props.servings ?? 1}
            inBatches={!props.servings}
            onChange={(count) => update({ servings: count })}
          />
        </View>
        <Ingredients lines={ingredients} ticked={ticked} scaling={scaling} onToggle={tick} />
        {scaling.factor !== 1 && (
          <Text variant="footnote" tone="muted">
            Amounts in bold are scaled. Times, temperatures and pan sizes are not.
          </Text>
        )}
        <Divider />
        <View style={styles.section}>
          <CardTitle title={formatCount(steps.length, 'step')} />
          <Button
            ref={modeButton}
            small
            kind="tinted"
            label={isCooking ? 'All steps' : 'Cook mode'}
            icon={isCooking ? ListOrdered : ChefHat}
            onPress={() => update({ step: isCooking ? undefined : stepKeys[0] })}
          />
        </View>
        {isCooking ? (
          <CookMode steps={steps} index={step} recipeId={id} scaling={scaling} host={host} onGo={go} />
        ) : (
          <AllSteps steps={steps} recipeId={id} scaling={scaling} host={host} />
        )}
      </View>
    </Card>
  )
}

RecipeView.toText = ({ id, props, host }: Shown<'recipe'>): string => {
  const { servings = props.servings } = readViewState(host, id, State)
  const scaling = scalingOf(props, host.locale, servings)
  return definitionOf('recipe').toText({
    title: props.title,
    servings: props.servings && servings,
    ingredients: props.ingredients.map((line) => scaleLine(line, 'ingredient', scaling).join('')),
    steps: props.steps.map((line) => scaleLine(line, 'step', scaling).join('')),
  })
}

const styles = StyleSheet.create({
  content: { padding: space.l, gap: space.m },
  // The stepper beside it stretches only once it has a line to itself.
  greedy: { flexGrow: 1000, flexShrink: 1 },
  section: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: space.s,
  },
})
