import * as icons from '../../app/kit/icons/everyday'
import { iconNamed } from '../../app/kit/icons/iconNamed'

test('an icon is found by its name, an alias or its family, and an unknown one is not', () => {
  const names = ['book-open', 'BookOpen', 'home', 'bar-chart-3', 'alert-triangle', 'calendar-check', 'gamepad-2']
  const { BookOpen, House, ChartColumn, TriangleAlert, Calendar, Gamepad2 } = icons
  expect(names.map(iconNamed)).toEqual([BookOpen, BookOpen, House, ChartColumn, TriangleAlert, Calendar, Gamepad2])
  expect(['', 'no-such-icon', 'constructor', '__esModule', '🌙'].filter(iconNamed)).toEqual([])
})
