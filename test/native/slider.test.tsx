import SystemSlider from '@react-native-community/slider'
import { fireEvent, render, screen } from '@testing-library/react-native'
import { InputControl } from '../../app/kit/calculator/InputControl'

// The values are those at the first notch, the start's, the one after it, and the last.
test.each([
  [{ value: 284_317.45, min: 0, max: 1_000_000 }, 1000, [0, 284_317.45, 285_000, 1_000_000]],
  [{ value: 5003, min: 1000, max: 25_001, step: 1 }, 241, [1000, 5003, 5100, 25_001]],
  [{ value: 0.2, min: -1, max: 1, step: 0.1 }, 20, [-1, 0.2, 0.3, 1]],
])('a slider for %j has %i notches, and reaches its exact start and both ends', (range, notches, values) => {
  const onEnter = jest.fn()
  render(<InputControl input={{ name: 'loan', label: 'Loan', ...range }} mark="." width={330} onEnter={onEnter} />)
  const slider = screen.UNSAFE_getByType(SystemSlider)
  const { value, maximumValue } = slider.props
  expect(maximumValue).toBe(notches)

  for (const notch of [0, value, value + 1, notches]) fireEvent(slider, 'valueChange', notch)
  expect(onEnter.mock.calls.map(([, entry]) => entry)).toEqual(values)
})
