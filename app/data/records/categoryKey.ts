export const uncategorised = 'Uncategorised'

/** What spellings of one category share, whatever their case, outer spaces or Unicode form. */
export const categoryKey = (category = ''): string =>
  // Going through upper case makes ß meet SS.
  (category.normalize('NFKC').trim() || uncategorised).toUpperCase().toLowerCase().replaceAll('i\u0307', 'i')
