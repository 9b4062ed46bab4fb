import { longLabel, longWord, type Samples } from '../sample'

export const text: Samples<'text'> = {
  'As written': { props: { text: '**Not bold**, <b>not markup</b> and https://example.com is not a link.' } },
  'Long labels': { props: { text: `${longWord}. ${`${longLabel}. `.repeat(16)}The end.` } },
  'Right to left': { props: { text: 'تبقى الصلصة صالحة ثلاثة أيام في الثلاجة. أضف البيض عند إعادة تسخينها.' } },
}
