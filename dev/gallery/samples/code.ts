import { longLabel, longWord, type Samples } from '../sample'

export const code: Samples<'code'> = {
  'One command': { props: { lang: 'bash', code: 'git log --since="2 weeks ago" --author="$USER" --oneline -- docs/' } },
  'Long lines': {
    props: {
      title: 'median.py',
      lang: 'python',
      code: [
        'def median(values: list[float]) -> float:',
        '    # The middle value, or the mean of the two in the middle',
        '    if not values:',
        '        raise ValueError("The median of no values is not defined")',
        '',
        '    ordered = sorted(values)',
        '    half = len(ordered) // 2',
        '    return (ordered[half] + ordered[~half]) / 2',
      ].join('\n'),
    },
  },
  Spreadsheet: { props: { lang: 'excel', code: '=IF($A2>100,SUM($B$2:$B$9)*2,"Too low")' } },
  'Long labels': { props: { title: longLabel, code: `<b>**${longWord}**</b>` } },
}
