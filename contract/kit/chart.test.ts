import { expect, test } from 'vitest'
import { expandComponent, shortenComponent } from '../screen/shorthand'
import { componentToText, parseComponent } from '../screen/spec'

const read = (json: string) => parseComponent({ id: 'c1', ...expandComponent(JSON.parse(json)) })?.component
const sent = (value) => JSON.parse(JSON.stringify(value))

const several = '{"chart":"bar","unit":"kg","names":["A","B"],"stacked":true,"series":[["May",1,null],["June",3,4]]}'
const gap = '{"chart":"line","series":[["Start",2027],["Break",null],["End",2057]]}'

test.each([
  several,
  gap,
  '{"chart":"line","series":[["1",2]],"xUnit":"days"}',
  '{"chart":"line","curves":[["y","a*x"],["z",2]],"x":[0,"n","years"],"marks":[[0,0],["n","a*n","End"]]}',
])('%s survives the wire and the shorthand', (json) => {
  expect(sent(shortenComponent(parseComponent(sent(read(json))).component))).toEqual(JSON.parse(json))
})

test('null is a gap, and a year is not grouped', () => {
  expect(componentToText(read(gap))).toBe('Start: 2027\nBreak: no value\nEnd: 2057')
  expect(componentToText(read(several))).toBe('May: A 1 kg, B no value\nJune: A 3 kg, B 4 kg')
  expect(componentToText(read(several.replace('1,null', 'null')))).toContain('May: A no value, B no value')
})

test('several series travel with no `value`, so an app that knows one series drops them whole', () => {
  expect(JSON.stringify(read(several))).not.toContain('"value"')
})

test.each([
  '{"chart":"bar","series":[["May",1,2]]}',
  '{"chart":"bar","names":["A","B"],"series":[["May",1,2],["June",3]]}',
  '{"chart":"bar","names":["A","B"],"series":[{"label":"May","value":1,"values":[1,2]}]}',
  '{"chart":"bar","names":[1,2,3,4,5,6,7],"series":[["May",1,2,3,4,5,6,7]]}',
  '{"chart":"line","series":[["May",null]]}',
  '{"chart":"line","curves":[["y","x +"]]}',
  '{"chart":"line","curves":[["y","x"]],"series":[["May",1]]}',
])('%s is dropped', (json) => expect(read(json)).toBeUndefined())

test('keys that mean nothing to one series do not cost it', () => {
  const { props } = read('{"chart":"bar","series":[["A",1]],"names":"A","x":"Month","marks":true,"stacked":false}')
  expect(props).toEqual({ kind: 'bar', series: [{ label: 'A', value: 1 }] })
})
