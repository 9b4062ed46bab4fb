import type { Samples } from '../sample'

const tex = String.raw

export const math: Samples<'math'> = {
  'One formula': {
    marked: true,
    props: {
      title: 'The quadratic formula',
      tex: tex`x=\frac{-b\pm\sqrt{b^2-4ac}}{2a}`,
      body: 'It solves $ax^2+bx+c=0$. There are **two roots** when $b^2>4ac$.',
    },
  },
  'Long steps': {
    marked: true,
    props: {
      steps: [
        {
          why: 'Put in $x=190$',
          tex: tex`h(190^\circ)=-0.26\sin 190^\circ+0.28\approx-0.26(-0.1736)+0.28\approx0.325`,
        },
        { why: 'Expand', tex: tex`(a+b)^6=a^6+6a^5b+15a^4b^2+20a^3b^3+15a^2b^4+6ab^5+b^6` },
        { why: 'So the heights are **equal**', tex: tex`h(550^\circ)\approx\boxed{0.325\text{ m}}` },
      ],
    },
  },
  Notation: {
    props: {
      steps: [
        { tex: tex`\sum_{n=1}^\infty\frac1{n^2}\quad\int_0^1\overline{ab}\,dx\in\mathbb{R}` },
        {
          tex: tex`\left(\begin{array}{cc|c}1&0&2\\0&1&3\\0&0&1\\1&1&0\end{array}\right)\frac{\cancel{2}x}{\cancel{2}}`,
        },
        { tex: tex`|x|=\begin{cases}x&x>0\\-x&x<0\end{cases}` },
        { tex: tex`\ce{2H2 + O2 -> 2H2O}` },
      ],
    },
  },
  'Any script': {
    props: {
      steps: [
        { why: '速度', tex: tex`\text{速度}=\frac{\text{距离}}{\text{时间}}` },
        { tex: tex`\text{السرعة}=\frac{\text{المسافة الكلية}}{\text{दूरी}}\cdot\text{км}` },
      ],
    },
  },
  'Too wide': { props: { tex: tex`\frac{${'1+2+3+4+5+'.repeat(4)}6}{2}` } },
  'Bad TeX': { props: { steps: [{ why: 'This one is broken', tex: tex`\frac{1}{` }, { tex: 'x=1' }] } },
}
