import type { Page } from '@playwright/test'

/** This figure in the month total of the Records screen. */
export const monthTotal = (page: Page, figure: string) =>
  page.getByRole('group', { name: 'Month total' }).getByText(figure, { exact: true })
