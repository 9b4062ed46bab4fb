import fc from 'fast-check'
import { expect, test } from 'vitest'
import { propertyRuns } from '../../../test/support/propertyRuns'
import { findOriginal, markChanges } from './changes'

function changesIn(question: string, draft: string) {
  const original = findOriginal(question, draft)
  const pieces = original && markChanges(original, draft)
  return pieces?.flatMap((it) => ('kept' in it ? [] : `${it.removed.trim()}>${it.added.trim()}`)).join(' | ')
}

const school = 'He goes to the school every day.'

test.each([
  'He go to the school every day.',
  'Fix the grammar: He go to the school every day.',
  'fix the grammar in the sentence He go to the school every day.',
  'Hi! Please check this, it is for the school.\n\nHe go to the school every day.\n\nThanks a lot!',
  'Is "He go to the school every day." correct, or is the verb wrong?',
  'He go to the school every day. Is that right?',
  'He go to the school every day. - proofread',
  'Hello\nplease fix He go to the school every day.\nthanks',
  'Note: I am learning English. Correct me. He go to the school every day.',
  'Fix: He go to the school every day. And tell me why.',
  '英文重写一遍：He go to the school every day.',
  'Corrige « He go to the school every day. » merci',
  'Proofread:\n```\nHe go to the school every day.\n```',
])('the instruction is no change: %j', (question) => {
  expect(changesIn(question, school)).toBe('go>goes')
})

test.each([
  ['Correct: Me and him goes to the shop', 'He and I go to the shop.', 'Me>He | him goes>I go | >.'],
  ['please fix teh cat sat on the mat', 'The cat sat on the mat', 'teh>The'],
  ['fix grammar dog runs very fast', 'The dog runs very fast', '>The'],
  ['fix this we met at the libary', 'We met at the library.', 'we>We | libary>library.'],
  [
    'Shorten: Well, basically, we need more time, you know.',
    'We need more time.',
    'Well, basically, we>We | , you know>',
  ],
  ["Check: It's fine, isn't it?", 'It’s fine, isn’t it?', ''],
  ['Edit:\nDear Sam,\nI has a idea.\nBest,\nAl', 'Dear Sam,\n\nI have an idea.\n\nBest,\nAl', 'has a>have an'],
  ['Fix: She said "hello" and leaved quick', 'She said “hello” and left quickly', 'leaved quick>left quickly'],
  ['请帮我修改病句：通过这次活动，使我明白了团结的重要。', '通过这次活动，我明白了团结的重要性。', '使> | >性'],
  ['「私は昨日学校を行きます」を直してください', '私は昨日学校に行きました', 'を>に | す>した'],
  ['ช่วยแก้ ฉันชอบกินข้าวผัดกระเพรา', 'ฉันชอบกินข้าวผัดกะเพรา', 'ร>'],
  ['صحح: ذهبت الى المدرسة امس', 'ذهبت إلى المدرسة أمس', 'الى>إلى | امس>أمس'],
  ['Fix: We loves it 👨‍👩‍👧 🇵🇹', 'We love it 👨‍👩‍👦 🇵🇱', 'loves>love | 👨‍👩‍👧 🇵🇹>👨‍👩‍👦 🇵🇱'],
])('%j against %j', (question, draft, changes) => {
  expect(changesIn(question, draft)).toBe(changes)
})

test.each([
  ['Make it more formal', school],
  ['Write to the school about my son', 'Dear Ms Lee, my son will be away on Monday to see the dentist.'],
  ['Translate: Where is the station?', 'Où est la gare ?'],
  ['', school],
])('a question that holds no version of the draft marks nothing: %j', (question, draft) => {
  expect(findOriginal(question, draft)).toBeUndefined()
})

test('the longest question is marked, and two unlike texts of that length are given up', () => {
  const essay = (verb: string) => Array.from({ length: 130 }, (_, i) => `On day ${i} she ${verb} to work.`).join(' ')
  expect(changesIn(`Proofread: ${essay('go')}`, essay('went')).split(' | ')).toEqual(Array(130).fill('go>went'))
  expect(markChanges('天地'.repeat(2000), '山水天'.repeat(1300))).toBeUndefined()
})

test('the marks never alter the draft, and the original is part of the question', () => {
  const unit = fc.constantFrom(
    'a',
    'the ',
    'cat ',
    'Cat',
    ' ',
    '\n',
    ': ',
    '"',
    '.',
    '的',
    '我',
    'é',
    'e\u0301',
    '👍🏽',
    "'",
  )
  const text = fc.string({ unit, maxLength: 30, size: 'max' })
  fc.assert(
    fc.property(text, text, text, (before, shared, after) => {
      const [question, draft] = [before + shared, (shared + after).trim()]
      const original = findOriginal(question, draft)
      fc.pre(original !== undefined)
      expect(question).toContain(original)
      expect(
        markChanges(original, draft)
          .map((it) => it.kept ?? it.added)
          .join(''),
      ).toBe(draft)
    }),
    propertyRuns(),
  )
})
