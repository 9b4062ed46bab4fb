import type { ComponentType } from '@va/contract/kit'
import { isProposal } from '@va/contract/kit/button'
import { withoutMarkup } from '@va/contract/markup/component'
import type { Result, Results } from '@va/contract/screen/results'
import { withResult } from '@va/contract/screen/stored'
import type { ScreenSpec, KitComponent } from '@va/contract/screen/spec'
import {
  createElement,
  Fragment,
  memo,
  use,
  useMemo,
  useState,
  type PropsWithChildren,
  type ReactElement,
  type ReactNode,
} from 'react'
import { ErrorBoundary } from 'react-error-boundary'
import { StyleSheet, View } from 'react-native'
import { Gradual } from '../ui/later'
import { viewOf } from '.'
import { Appear } from '../ui/Appear'
import { ChipRow } from '../ui/Chip'
import { Notice } from '../ui/Notice'
import { Text } from '../ui/Text'
import { space, useColors } from '../ui/theme'
import { ChangedContext } from './edit/changed'
import { GrowthContext, type Growing } from './growth'
import { DrawnContext, ScreenContext, type Host, type ViewProps } from './host'
import { MarkupContext, NewWordsContext } from './markup/RichText'
import { FindingsView, hasFindings } from './results/FindingsView'

type Props<T extends ComponentType> = Pick<ViewProps<T>, 'host' | 'isNew' | 'isOpening'> & {
  component: KitComponent<T>
  growing?: Growing
}

function Guarded<T extends ComponentType>({ component, isNew: isNewNow, growing, ...rest }: Props<T>): ReactElement {
  const [isNew] = useState(isNewNow)
  const [ended] = useState(growing && ('ended' as const))
  const drawn = useMemo(() => (viewOf(component.type).drawsMarkup ? component : withoutMarkup(component)), [component])
  const { type, id, props, origin, coverage, marked, typeset, sources, pictures } = drawn
  const newWords = use(ChangedContext)?.get(id)
  const markup = useMemo(() => ({ marked, typeset, sources }), [marked, typeset, sources])
  const reach = useMemo(() => ({ host: rest.host, pictures }), [rest.host, pictures])
  return (
    // A text takes the place of its own draft, so an entrance would make the words blink.
    <Appear
      still={!isNew || type === 'text'}
      testID={`kit-${type}`}
      aria-busy={growing && true}
      style={styles.component}
    >
      <ErrorBoundary resetKeys={[component]} fallback={<Notice text="This part of the answer could not be shown." />}>
        <MarkupContext value={markup}>
          <NewWordsContext value={newWords}>
            <DrawnContext value={reach}>
              <GrowthContext value={growing ?? ended}>
                {hasFindings(coverage) ? (
                  <FindingsView {...{ type, props, origin, coverage }} host={rest.host} />
                ) : (
                  createElement<ViewProps<T>>(viewOf(type), { id, props, origin, coverage, typeset, isNew, ...rest })
                )}
              </GrowthContext>
            </DrawnContext>
          </NewWordsContext>
        </MarkupContext>
      </ErrorBoundary>
      {newWords && type !== 'button' && <ChangeMark />}
    </Appear>
  )
}

/** A bar in the margin, as beside a revised paragraph. */
function ChangeMark(): ReactElement {
  const { success } = useColors()
  return <View accessible role="img" aria-label="Changed" style={[styles.mark, { backgroundColor: success }]} />
}

function Filled({ component, result, ...rest }: Props<ComponentType> & { result?: Result }): ReactElement[] {
  const parts = useMemo(() => withResult(component, result), [component, result])
  return parts.map((part) => <Guarded key={part.id} component={part} {...rest} />)
}

/** One component in its own error boundary. The end of the stream changes `isNew`, which must not draw it again. */
const ComponentView = memo(Filled, (before, after) =>
  (['component', 'result', 'host', 'isOpening', 'growing'] as const).every((key) => before[key] === after[key]),
)

const isChip = ({ type, props }: KitComponent): boolean =>
  type === 'button' && !('title' in props) && !isProposal(props)

type Line = [KitComponent, ...KitComponent[]]

/** Each component has a line to itself, except that chips which follow one another share one. */
function linesOf(components: KitComponent[]): Line[] {
  const lines: Line[] = []
  for (const component of components) {
    const last = lines.at(-1)
    if (last && isChip(last[0]) && isChip(component)) last.push(component)
    else lines.push([component])
  }
  return lines
}

export type ScreenViewProps = PropsWithChildren<{
  screen: ScreenSpec
  results?: Results
  host: Host
  /** The screen is streaming in, so what arrives may animate. */
  isNew: boolean
  /** The components that are still being written, by id. */
  growing?: ReadonlyMap<string, Growing>
  underTitle?: ReactNode
  /** What to draw above a component, by its id. */
  above?: ReadonlyMap<string, ReactNode>
}>

/** Draws streaming, finished and saved screens alike. Its children follow the last component. */
export function ScreenView({
  screen,
  results,
  host,
  isNew,
  growing,
  underTitle,
  above,
  children,
}: ScreenViewProps): ReactElement {
  const { title, components } = screen
  const draw = (component: KitComponent): ReactElement => (
    <ComponentView
      key={component.id}
      component={component}
      result={results?.[component.id]}
      host={host}
      isNew={isNew}
      growing={growing?.get(component.id)}
      isOpening={components[0] === component}
    />
  )
  return (
    <View style={styles.screen}>
      {title || underTitle ? (
        <View>
          {title.trim() ? (
            <Text heading={2} variant="answer" selectable>
              {title}
            </Text>
          ) : null}
          {underTitle}
        </View>
      ) : null}
      <ScreenContext value={components}>
        <Gradual first={8} step={4}>
          {linesOf(components).map((line) => (
            <Fragment key={line[0].id}>
              {line.map(({ id }) => above?.get(id))}
              {isChip(line[0]) ? <ChipRow style={styles.chips}>{line.map(draw)}</ChipRow> : draw(line[0])}
            </Fragment>
          ))}
        </Gradual>
      </ScreenContext>
      {children}
    </View>
  )
}

const styles = StyleSheet.create({
  screen: { gap: 10 },
  component: { maxWidth: '100%' },
  mark: { position: 'absolute', top: 0, bottom: 0, start: -9, width: 3, borderRadius: 2 },
  chips: { marginVertical: -space.xs },
})
