import { longLabel, longWord, type Samples } from '../sample'

export const text: Samples<'text'> = {
  Markup: {
    marked: true,
    props: {
      text: [
        '**Yes, for about 3 months.** Cool it first, *then* freeze it in 500 ml tubs, at $5 or $6 a dozen.',
        '## How to do it\n1. Cool it within 2 hours.\n2. Label each tub:\n   - the date, as `2027-03-15`\n   - ~~sauce~~ **tomato sauce**',
        '> When in doubt, throw it out.\n>\n> Ask on +44 20 7946 0958.',
        '---',
        '### Stays as written\n2*3*4, snake_case, <b>tags</b> and [links](https://example.com).',
      ].join('\n\n'),
    },
  },
  Formulas: {
    marked: true,
    props: {
      text: 'The slope of $y=x^2$ is $\\frac{dy}{dx}=2x$, so at $x_1=\\sqrt{2}$ it is **about 2.83**.\n\n$$\\int_0^1 x^2\\,dx=\\frac13$$\n\n```python\nprint(2 * 2 ** 0.5)\n```',
    },
  },
  'Other scripts': {
    marked: true,
    props: {
      text: '这是**“重点”**内容，*请注意*。\n\n## الخطوات\n1. برّد **الصلصة** أولاً.\n2. احسب $y=x^2$ ثم `save()`.\n\n> تبقى 3 أشهر.',
    },
  },
  'As written': { props: { text: '**Not bold**, <b>not markup</b> and https://example.com is not a link.' } },
  'Long labels': { props: { text: `${longWord}. ${`${longLabel}. `.repeat(16)}The end.` } },
  'Right to left': { props: { text: 'تبقى الصلصة صالحة ثلاثة أيام في الثلاجة. أضف البيض عند إعادة تسخينها.' } },
}
