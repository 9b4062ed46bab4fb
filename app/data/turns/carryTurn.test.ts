import { expect, test } from 'vitest'
import { scheduleAskedFor } from './carryTurn'

test.each([
  ['what’s my day look like?', '15', '15'],
  ['How is my afternoon looking', '15', '15'],
  ["What's on my calendar today?", '15', '15'],
  ['Do I have any meetings tomorrow?', '16', '16'],
  ['What does my day tomorrow look like?', '16', '16'],
  ['What do I have on this week?', '15', '22'],
  ['Show me my schedule', '15', '22'],
])('%s', (question, from, to) => {
  expect(scheduleAskedFor(question, '2027-03-15')).toEqual({ from: `2027-03-${from}`, to: `2027-03-${to}` })
})

test.each([
  'Plan my day in Porto',
  'Show my week of spending',
  'Am I free to park here?',
  'What do I have to pack?',
  'What is the train schedule today?',
])('"%s" is about something else', (question) => {
  expect(scheduleAskedFor(question, '2027-03-15')).toBeUndefined()
})
