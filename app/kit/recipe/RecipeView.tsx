import { definitionOf } from '@va/contract/kit'
import { toggled } from '@va/contract/lists'
import { joinLines } from '@va/contract/text'
import { type } from 'arktype'
import ChefHat from 'lucide-react-native/icons/chef-hat'
import ListOrdered from 'lucide-react-native/icons/list-ordered'
import { useMemo, useRef, type ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import { formatCount } from '../../format/numbers'
import { Button } from '../../ui/Button'
import { Divider } from '../../ui/Card'
import { Text } from '../../ui/Text'
import { inset, size, space } from '../../ui/theme'
import { useHasGrown, useIsGrowing } from '../growth'
import type { Shown, ViewProps } from '../host'
import { Panel } from '../Panel'
import { HeaderPhoto } from '../photos/HeaderPhoto'
import { indexOfKey, readViewState, useViewState } from '../viewState'
import { Ingredients, Servings } from './Ingredients'
import { readRecipe } from './readRecipe'
import { AllSteps, CookMode } from './Steps'

/** `step` is set while cook mode is on, and `leftAt` is where it resumes. */
const State = type({
  'servings?': 'number > 0',
  'ticked?': 'string[]',
  'step?': 'string | undefined',
  'leftAt?': 'string | undefined',
})

export function RecipeView({ id, props, host }: ViewProps<'recipe'>): ReactElement {
  const { title, image, steps } = props
  const [{ servings: chosen, ticked, step: stepKey, leftAt }, update] = useViewState(host, id, State)
  const servings = chosen ?? props.scaleTo
  const recipe = useMemo(() => readRecipe(props, host.locale, servings), [props, host.locale, servings])
  const stepKeys = recipe.steps.map(({ key }) => key)
  const step = indexOfKey(stepKeys, stepKey)
  const modeButton = useRef<View>(null)
  const isCooking = step !== undefined
  const hasGrown = useHasGrown()
  const isGrowing = useIsGrowing()
  const hasSteps = steps.length > 0

  const go = (next?: number): void => {
    // Finish is about to go, and would take the keyboard's place in the page with it.
    if (next === undefined) modeButton.current?.focus()
    update({ step: stepKeys[next ?? -1] })
  }
  const tick = (key: string): void => {
    host.haptic('select')
    update({ ticked: toggled(readViewState(host, id, State).ticked, key) })
  }
  // It depends on every step, so it follows those that were drawn as they came.
  const stepsNote = !isGrowing && recipe.stepsNote && (
    <Text variant="footnote" strong tone="caution">
      {recipe.stepsNote}
    </Text>
  )
  return (
    <Panel flush title={title}>
      <HeaderPhoto image={image} />
      <View style={styles.content}>
        <View style={styles.section}>
          <View style={styles.greedy}>
            <Text heading={3} variant="prose" strong>
              Ingredients
            </Text>
          </View>
          <Servings
            count={servings ?? props.servings ?? 1}
            inBatches={!props.servings}
            onChange={(count) => update({ servings: count })}
          />
        </View>
        <Ingredients recipe={recipe} ticked={ticked} onToggle={tick} />
        {recipe.isScaled && hasSteps && (
          <Text variant="footnote" tone="muted">
            Amounts in bold are scaled. Times, temperatures and pan sizes are not. {recipe.ingredientsNote}
          </Text>
        )}
        {hasSteps && <Divider />}
        {hasSteps && (
          <View style={styles.section}>
            <Text heading={3} variant="prose" strong>
              {isGrowing ? 'Steps' : formatCount(steps.length, 'step')}
            </Text>
            <Button
              ref={modeButton}
              small
              kind="tinted"
              disabled={isGrowing}
              label={isCooking ? 'All steps' : 'Cook mode'}
              icon={isCooking ? ListOrdered : ChefHat}
              onPress={() =>
                update({ step: isCooking ? undefined : stepKeys[indexOfKey(stepKeys, leftAt) ?? 0], leftAt: stepKey })
              }
            />
          </View>
        )}
        {!hasGrown && stepsNote}
        {isCooking ? (
          <CookMode recipe={recipe} index={step} recipeId={id} host={host} onGo={go} />
        ) : (
          <AllSteps recipe={recipe} recipeId={id} host={host} />
        )}
        {hasGrown && stepsNote}
      </View>
    </Panel>
  )
}

RecipeView.drawsMarkup = true

RecipeView.toText = ({ id, props, host }: Shown<'recipe'>): string => {
  const { servings = props.scaleTo ?? props.servings } = readViewState(host, id, State)
  const { ingredients, steps, ingredientsNote, stepsNote } = readRecipe(props, host.locale, servings)
  const text = definitionOf('recipe').toText({
    title: props.title,
    servings: props.servings && servings,
    ingredients: ingredients.map(({ parts }) => parts.join('')),
    steps: steps.map(({ parts }) => parts.join('')),
  })
  return joinLines(text, ingredientsNote, stepsNote)
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: inset, paddingVertical: space.m, gap: space.s },
  // The stepper beside it stretches only once it has a line to itself.
  greedy: { flexGrow: 1000, flexShrink: 1 },
  section: {
    minHeight: size.target,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: space.s,
  },
})
