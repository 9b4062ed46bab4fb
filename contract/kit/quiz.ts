import { type } from 'arktype'
import { mapItems } from '../json'
import { joinLines } from '../text'
import { defineComponent } from './defineComponent'
import { Cell, validItems, withoutAbsentEnd, Words } from './fields'

export const optionLetters = 'ABCDEFGH'

/** With no wrong answers, it is a flashcard. */
const Question = type({
  '+': 'delete',
  question: Words,
  answer: Words,
  'why?': Cell,
  'wrong?': validItems(Words, optionLetters.length - 1),
})
export type Question = typeof Question.infer

function toQuestion(written: unknown): unknown {
  if (!Array.isArray(written)) return written
  const [question, answer, why, ...wrong]: unknown[] = written
  return { question, answer, why, ...(wrong.length > 0 && { wrong: wrong.flat() }) }
}

function hash(text: string): number {
  let mixed = 1
  for (let i = 0; i < text.length; i++) mixed = Math.imul(mixed ^ (mixed >>> 15) ^ text.charCodeAt(i), 0x2c1b3c6d)
  return mixed
}

/** Each answer once, shuffled by the words themselves, so that a round has the same order whenever it is drawn. */
export function optionsOf(
  { question, answer, wrong = [] }: Question,
  round = 0,
  plain = (text: string): string => text,
): string[] {
  const options = new Map([...wrong, answer].map((option) => [plain(option).trim(), option]))
  const rankOf = (words: string): number => hash(`${round} ${words} ${plain(question)}`)
  return [...options].sort(([a], [b]) => rankOf(a) - rankOf(b)).map(([, option]) => option)
}

export const isFlashcard = ({ answer, wrong = [] }: Question): boolean =>
  wrong.every((option) => option.trim() === answer.trim())

/** A sheet to work through, with the answers at its end. */
export function quizToText({ title, questions }: { title?: string; questions: Question[] }, round = 0): string {
  const explained = ({ answer, why }: Question): string => (why ? `${answer} (${why})` : answer)
  const cards = questions.filter(isFlashcard).map((card) => `${card.question} → ${explained(card)}`)
  const asked = questions.filter((each) => !isFlashcard(each)).map((it) => ({ ...it, options: optionsOf(it, round) }))
  const sheet = asked.map(({ question, options }, i) =>
    joinLines(`${i + 1}. ${question}`, ...options.map((option, place) => `${optionLetters[place]}) ${option}`)),
  )
  const key = asked.map((it, i) => `${i + 1}. ${optionLetters[it.options.indexOf(it.answer)]}) ${explained(it)}`)
  return [joinLines(title, ...cards), ...sheet, key.length > 0 && joinLines('Answers', ...key)]
    .filter(Boolean)
    .join('\n\n')
}

const Begun = type({ '+': 'delete', 'title?': Cell, questions: validItems(Question, 100) })

export const quiz = defineComponent({
  description: 'Practice, shuffled and marked for you. [front,back] rows make flashcards.',
  usage: [{ quiz: [['Question', 'Right answer', 'Why', 'Wrong', 'Wrong too']] }],
  props: Begun.narrow(({ questions }) => questions.length > 0),
  partProps: Begun,
  expand: (head, rest) => ({ ...rest, questions: mapItems(head, toQuestion) }),
  shorten: ({ questions, ...rest }) => [
    questions.map(({ question, answer, why, wrong = [] }) => withoutAbsentEnd([question, answer, why, ...wrong])),
    rest,
  ],
  example: {
    title: 'Check yourself',
    questions: [
      {
        question: 'Which planet is the hottest?',
        answer: 'Venus',
        why: 'Its thick air traps heat, although Mercury is nearer the Sun.',
        wrong: ['Mercury', 'Mars', 'Jupiter'],
      },
      {
        question: 'What causes the seasons?',
        answer: 'The tilt of the Earth’s axis',
        why: 'The half that leans towards the Sun gets longer days and steeper light.',
        wrong: ['The changing distance to the Sun', 'The Moon’s shadow'],
      },
    ],
  },
  toText: (props) => quizToText(props),
})
