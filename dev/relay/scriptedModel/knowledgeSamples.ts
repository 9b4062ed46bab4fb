import { shiftDay, startOf, type Day } from '@va/contract/day'
import type { Sample } from './sample'

const nextSaturday = (today: Day): Day => shiftDay(today, 6 - startOf(today).getDay() || 7)

/** How much of a mortgage is paid off after x years. */
const repaid = '(r==0?12*m*x:(m*1200/r-p)*((1+r/1200)^(12*x)-1))'

export const knowledgeSamples: Sample[] = [
  {
    question: 'Solve x² − 5x + 6 = 0, then check it in Python',
    title: '',
    ui: () => [
      { text: '**There are two solutions:** $x=2$ and $x=3$.' },
      {
        math: [
          ['Find a pair with product 6 and sum $-5$', '(-2)(-3)=6'],
          ['Factorise', 'x^2-5x+6=(x-2)(x-3)=0'],
          ['One factor must be zero', '\\boxed{x=2}\\quad\\text{or}\\quad\\boxed{x=3}'],
        ],
      },
      {
        chart: 'line',
        curves: [['y', 'x^2-5*x+6']],
        x: [1, 4],
        marks: [
          [2, 0, 'x = 2'],
          [3, 0, 'x = 3'],
        ],
      },
      { lang: 'python', code: 'for x in (2, 3):\n    print(x**2 - 5*x + 6)  # 0' },
    ],
  },
  {
    question: 'Plan a Saturday on foot in Porto',
    title: 'A Saturday in Porto',
    ui: (today) => [
      { text: 'A walk of about 4 km that ends across the river.' },
      {
        map: [
          ['Bolhão Market', 41.1496, -8.6072],
          ['Clérigos Tower', 41.1457, -8.6146],
          ['São Bento Station', 41.1456, -8.6105],
          ['Ribeira', 41.1407, -8.613, 'Riverside cafés'],
          ['Jardim do Morro', 41.1373, -8.6093, 'The best view at sunset'],
        ],
      },
      {
        agenda: [
          nextSaturday(today),
          '09:30-10:30 Breakfast at Bolhão Market',
          '11:00-12:00 Climb Clérigos Tower',
          '12:15-12:45 Tile panels at São Bento',
          '13:15-15:30 Long lunch in Ribeira',
          '17:45-19:00 The view from Jardim do Morro',
        ],
      },
      {
        button: 'Keep as a plan',
        save: 'plan',
        title: 'A day on foot in Porto',
        date: nextSaturday(today),
        body: 'Bolhão Market, Clérigos Tower, São Bento, Ribeira, Jardim do Morro.',
      },
      { button: 'Open the area map', url: 'https://www.openstreetmap.org/#map=15/41.144/-8.611' },
    ],
  },
  {
    question: 'Split an 84 EUR bill between four, with a tip',
    title: 'Split the bill',
    ui: () => [
      {
        calculator: [
          ['bill', 'Bill', 84, 'EUR'],
          ['people', 'People', 4, '', 1, 12, 1],
          ['rate', 'Tip', { '10%': 0.1, '15%': 0.15, None: 0 }],
        ],
        out: [
          ['each', 'Each pays', 'total/people', 'EUR'],
          ['total', 'Total with tip', 'bill*(1+rate)', 'EUR'],
        ],
      },
    ],
  },
  {
    question: 'What does a 300,000 EUR mortgage cost over time?',
    title: '',
    ui: () => [
      {
        calculator: [
          ['p', 'Loan', 300000, 'EUR', 50000, 800000, 5000],
          ['r', 'Interest rate', 4, '%', 0, 10, 0.1],
          ['n', 'Term', 25, 'years', 5, 40, 1],
        ],
        out: [
          ['m', 'Each month', 'r==0?p/n/12:p*r/1200/(1-(1+r/1200)^(-12*n))', 'EUR'],
          ['cost', 'Interest in all', 'm*12*n-p', 'EUR'],
        ],
      },
      {
        chart: 'line',
        title: 'The early years are mostly interest',
        unit: 'EUR',
        curves: [
          ['Balance', `p-${repaid}`],
          ['Interest paid', `12*m*x-${repaid}`],
          ['Principal paid', repaid],
        ],
        x: [0, 'n', 'years'],
      },
    ],
  },
  {
    question: 'How do I make shakshuka for two?',
    title: 'Shakshuka for two',
    ui: () => [
      { text: 'Eggs poached in a smoky tomato and pepper sauce: **one pan, 30 minutes.**' },
      {
        servings: 2,
        recipe: [
          '{2} tbsp olive oil',
          '{1 onion|onions}, sliced',
          '{1 red pepper|red peppers}, sliced',
          '{2 garlic cloves|garlic clove}, crushed',
          '{1} tsp ground cumin',
          '{1} tsp smoked paprika',
          '{400} g tinned tomatoes',
          '{4 eggs|egg}',
          '{50} g feta',
        ],
        steps: [
          'Warm the oil in a wide pan over medium heat.',
          'Cook the onion and pepper for {8 minutes|8}, until soft.',
          'Stir in the garlic, cumin and paprika and cook for {1 minute|1}.',
          'Add the tomatoes and a pinch of salt. Simmer for {10 minutes|10}.',
          'Make {4 hollows|hollow} and crack 1 egg into each.',
          'Cover and cook for {6 minutes|6}, until the whites are set.',
          'Scatter with feta and serve.',
        ],
      },
      { text: 'The sauce keeps for three days in the fridge. Add the eggs when you reheat it.' },
      { button: 'A film for afterwards', ask: 'Suggest a few gentle mystery films for tonight' },
    ],
  },
  {
    question: 'E-bike or e-scooter for an 8 km commute?',
    title: 'E-bike or e-scooter',
    ui: () => [
      {
        card: 'Choose the e-bike',
        body: 'It is faster, steadier and usable all year. The scooter wins only if you must carry it.',
      },
      {
        comparison: ['E-bike', 'E-scooter'],
        pick: 'E-bike',
        rows: [
          ['Price', '1,400 to 2,500 EUR', '400 to 900 EUR'],
          ['8 km trip', '22 minutes', '27 minutes'],
          ['Weight', '20 to 26 kg', '13 to 19 kg'],
          ['Range', '60 to 100 km', '25 to 45 km'],
          ['In the rain', 'Stable with mudguards', 'Small wheels slip'],
        ],
      },
      {
        chart: 'bar',
        title: 'Rough cost over three years',
        unit: 'EUR',
        series: [
          ['E-bike', 2400],
          ['Transit pass', 2100],
          ['E-scooter', 900],
        ],
      },
    ],
  },
  {
    question: 'How can I sleep better?',
    title: '',
    ui: () => [
      { text: '**Wake at the same time every day.** It does more than anything that you change at night.' },
      {
        card: [
          ['Sleep', '7–9 h'],
          ['Bedroom', '18 °C'],
          ['Last coffee', '2 pm'],
        ],
      },
      {
        title: 'What helps most',
        list: [
          ['Morning light', 'Ten minutes outside sets your body clock for the day.', 'sun'],
          ['Less caffeine', 'Half of a cup is still in you five hours later.', 'coffee'],
          ['Bed is for sleep', 'If you lie awake for 20 minutes, get up and read.', 'bed'],
        ],
      },
      {
        title: 'An evening that works',
        as: 'timeline',
        list: [
          ['19:30', 'Finish dinner'],
          ['21:30', 'Dim the lights', 'Put the phone in another room.'],
          ['22:30', 'Go to bed'],
        ],
      },
      {
        card: 'See a doctor if',
        body: 'You gasp in your sleep, or poor sleep lasts **over three months**.',
        tone: 'warning',
      },
      { button: ['Show my week', 'Show my plans and notes'] },
    ],
  },
]
