import { longLabel, written, type Samples } from '../sample'

export const drawing: Samples<'drawing'> = {
  Geometry: written({
    title: 'A right triangle',
    drawing: [
      ['path', 'M70 200H290V35Z', '#DBEAFE', 'navy', 2],
      ['path', 'M272 200v-18h18', 'none', 'navy', 1.5],
      ['path', 'M110 200a40 40 0 0 0-8-24', 'none', 'crimson'],
      ['text', 180, 218, 'a = 4', 'black', 15],
      ['text', 320, 120, 'b = 3', 'black', 15],
      ['text', 155, 105, 'c = 5', 'black', 15],
      ['text', 130, 184, '37°', 'crimson'],
    ],
  }),
  Logo: written({
    drawing: [
      ['circle', 180, 100, 76, '#F6B26B>#B45F06'],
      ['mirror', 'M180 46L150 100 138 88 116 138H180Z', '#3B2314'],
      ['icon', 180, 114, 34, 'coffee'],
      ['rect', 90, 186, 180, 38, '#3B2314', 19],
      ['text', 180, 205, 'SUMMIT COFFEE', null, 16],
    ],
  }),
  'Pale ink': written({
    drawing: [
      ['ellipse', 180, 120, 120, 60, 'none', 'white'],
      ['line', 60, 120, 300, 120, '#FFF>#FFD'],
    ],
  }),
  'Long labels': written({
    title: longLabel,
    drawing: [
      ['circle', 330, 120, 70],
      ['text', 0, 0, longLabel],
      ['text', 360, 240, 'Two\nlines'],
    ],
  }),
}
