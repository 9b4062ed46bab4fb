import { expectAccessible } from './support/expectAccessible'
import { expect, test } from './support/test'

test('a screen is changed by asking and by hand, in its thread and once saved, and keeps its ticks', async ({
  page,
  context,
  app,
  model,
}) => {
  const ui = [
    { list: ['Passport', 'Socks', 'Umbrella'], as: 'checklist', title: 'To pack' },
    { agenda: ['2027-03-19', '09:00-12:00 Vatican', '2027-03-20', '10:00-12:00 Colosseum'] },
  ]
  const sunny = [
    { id: 'c1', find: 'Umbrella', put: ['Cap'] },
    { id: 'c1', find: 'Socks', put: ['5 pairs of socks'] },
  ]
  model.script(
    { reply: { title: 'Rome', ui } },
    { reply: { note: 'Swapped the days', edit: [{ id: 'c2', swap: ['2027-03-19', '2027-03-20'] }] } },
    { reply: { note: 'Packed for sun', edit: sunny } },
    { reply: { note: 'Added a fan', edit: [{ id: 'c1', add: ['Fan'] }] } },
    { reply: { ui: [{ text: 'It opens at eight.' }] } },
  )
  const box = (name: string) => page.getByRole('checkbox', { name, exact: true })
  const [boxes, ticked] = [page.getByRole('checkbox'), page.getByRole('checkbox', { checked: true })]

  await app.start()
  await app.ask('Plan two days in Rome')
  for (const name of ['Socks', 'Umbrella']) await box(name).click()
  await app.ask('Swap Friday and Saturday')
  await expect(page.getByTestId('kit-agenda')).toHaveText(/Colosseum.*Vatican/)
  await app.ask('It will be sunny')
  await expect(ticked).toHaveText([/pairs of socks/])
  await expect(page.getByTestId('changed-words')).toHaveText([/pairs of socks/, 'Cap'])
  await expect(app.button('Undo change')).toBeInViewport()
  await expect(page.getByTestId('kit-agenda')).toBeInViewport({ ratio: 1 })
  await app.button('First version').click()
  await expect(box('Umbrella')).toBeChecked()
  await expectAccessible(page)
  await app.button('First version').click()

  await box('Passport').click()
  await app.button('Undo change').click()
  await expect(ticked).toHaveText(['Passport', 'Socks', 'Umbrella'])
  await app.button('Redo').click()

  await context.setOffline(true)
  await app.button('Change by hand').click()
  await app.field('Title').fill('Anniversary')
  await app.button('Edit Passport').click()
  await app.field('Item').fill('Both *ID* cards')
  await app.button('Move down').click()
  await app.button('Remove Cap').click()
  await app.button(/^Add to Saturday/).click()
  await app.field('What').fill('Dinner')
  await app.field('Time').fill('late')
  await app.button('Done').click()
  await expect(page.getByText(/^Type a time such as/)).toBeVisible()
  await expectAccessible(page)
  await app.field('Time').fill('8-10pm')
  await app.button('Done').click()
  await expect(page.getByTestId('kit-agenda')).toHaveText(/Vatican.*Dinner/)
  await app.button('Save screen').click()
  await expect(page.getByText('Screen saved')).toBeVisible()
  await context.setOffline(false)
  await page.reload()
  await expect(ticked).toHaveText([/pairs of socks/, 'Both *ID* cards'])

  await app.goTo('Saved')
  await page.getByRole('searchbox').fill('umbrella')
  await expect(page.getByText('No saved screen holds that.')).toBeVisible()
  await page.getByRole('searchbox').fill('dinner')
  await app.button(/^Anniversary, /).click()
  await app.ask('Add a fan')
  await expect(boxes).toHaveText([/pairs of socks/, 'Both *ID* cards', 'Fan'])
  await expect(ticked).toHaveCount(2)
  await expectAccessible(page)
  await app.ask('When does the Vatican open?')
  await expect(app.screen.getByText('It opens at eight.')).toBeVisible()
  await app.button('Go back').click()
  await app.button('Undo change').click()
  await expect(boxes).toHaveCount(2)
})
