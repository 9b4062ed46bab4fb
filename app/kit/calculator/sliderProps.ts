export type SliderProps = {
  label: string
  value: number
  /** The value before the user moved it. */
  start: number
  /** The value with its unit, for a screen reader. */
  spoken: string
  min: number
  max: number
  step: number
  onChange: (value: number) => void
}
