import type { Host } from '../host'
import type { OpenRecords } from '../results/Readout'
import type { Chart } from './readChart'

/** What each way of drawing a chart is given. */
export type DrawingProps = {
  chart: Chart
  /** What the chart as a whole is called, aloud and above its records. */
  name: string
  width: number
  host: Host
  isNew: boolean
  openRecords?: OpenRecords
}
