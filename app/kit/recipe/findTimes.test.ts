import { expect, test } from 'vitest'
import { findTimes } from './findTimes'

test.each([
  ['Bake at 180 °C for 20 minutes.', [20]],
  ['Fry for 30 seconds, then simmer 1½ hours.', [0.5, 90]],
  ['Roast for 1 hour 15 minutes, then rest for 10 mins.', [75, 10]],
  ['Braise for 1 hour and 30 minutes.', [90]],
  ['Cook 8–10 min.', [8]],
  ['Prove for 45 minutes to 1 hour 15 minutes.', [45]],
  ['Chill for half an hour, or an hour and a half.', [30, 90]],
  ['Stir for two to three minutes.', [2]],
  ['Give it a 5-minute rest, then 2 more minutes.', [5, 2]],
  ['Sear 3 minutes a side, 3 minutes on the edge.', [3]],
  ['1,5 Stunden köcheln lassen.', [90]],
  ['Cuire 1h30, puis 1 h 05 min.', [90, 65]],
  ['10分煮る', [10]],
  ['اتركه ٢٠ دقيقة', [20]],
  ['Add a second layer, 2 hot peppers, 3 minced cloves and 4 slices.', []],
  ['Boil for 6:30 minutes, or 2 min 30.', [6.5, 2.5]],
  ['Bake 1h 5m, then forty five minutes.', [65, 45]],
  ['Cook for between 8 and 10 minutes, then 3 additional minutes.', [8, 3]],
  ['Rest for three quarters of an hour.', [45]],
  ['3分の1を1時間半煮込む', [90]],
  ['Leave for thirty-two minutes, sixty five minutes or 9999 hours.', []],
])('"%s" offers timers of %j minutes', (step, minutes) => {
  expect(findTimes(step).map((seconds) => seconds / 60)).toEqual(minutes)
})
