import { formatDay } from '@va/contract/day'
import { plainAmount } from '@va/contract/money'
import PiggyBank from 'lucide-react-native/icons/piggy-bank'
import Plus from 'lucide-react-native/icons/plus'
import { useState, type ReactElement } from 'react'
import type { Stores } from '../../data/account/openStores'
import { useStored } from '../../data/db/useStored'
import { budgetId, type Budget } from '../../data/ledger/budgets'
import { categoryKey } from '../../format/words'
import { builtInCategories } from '../../data/payees/bankRow'
import { runQuery } from '../../data/query/runQuery'
import { usePorts, useStores, useToday } from '../../host/context'
import type { ScreenProps } from '../../host/routes'
import { budgetLine, MoneyRow, type MoneyLine } from '../../kit/results/rows'
import { Button } from '../../ui/Button'
import { EmptyState } from '../../ui/EmptyState'
import { Unreadable } from '../../ui/Notice'
import { Page, PageScroll } from '../../ui/Page'
import { Group } from '../../ui/Row'
import { BudgetSheet, type BudgetForm } from './BudgetSheet'

type Overview = { rows: { budget: Budget; line: MoneyLine }[]; categories: string[]; currency?: string }

/** Each budget with this month's spending, and what a new one might be for: `first`, everything, or a category. */
async function readOverview({ database, budgets, records }: Stores, today: string, first: string): Promise<Overview> {
  // Asked for in turn, each would wait behind all that the screens under this one read after a write.
  const [list, { totals }, used, spent] = await Promise.all([
    budgets.list(),
    database.read((db) => runQuery(db, { source: 'spending', budget: true }, today)),
    records.categories(),
    records.totals({}),
  ])
  const all = new Map(list.map((budget) => [budget.id, budget]))
  const rows = totals.flatMap(({ budget: found, currency }) =>
    (found ? [found.whole, ...found.lines] : []).flatMap((line) => {
      const budget = all.get(budgetId({ category: line.label, currency }))
      return budget ? { budget, line: budgetLine(line, { currency }) } : []
    }),
  )
  const names = [first, ...used, ...builtInCategories].filter(Boolean)
  const keys = names.map((name) => categoryKey(name))
  const categories = ['', ...names.filter((name, i) => keys.indexOf(categoryKey(name)) === i)]
  return { rows, categories, currency: spent[0]?.currency }
}

export function BudgetsScreen({ route, navigation }: ScreenProps<'Budgets'>): ReactElement {
  const stores = useStores()
  const today = useToday()
  const region = usePorts().region()
  const adding = route.params?.adding
  const { data, isError, refetch } = useStored(['records', 'budgets', today, adding], () =>
    readOverview(stores, today, adding ?? ''),
  )
  const [open, setOpen] = useState<Budget | 'new' | undefined>(adding === undefined ? undefined : 'new')
  // What was typed outlives a sheet that is swiped away.
  const [typed, setTyped] = useState<BudgetForm>()
  const blank: BudgetForm =
    typeof open === 'object'
      ? { ...open, amount: plainAmount(open.amount, open.currency) }
      : { category: adding ?? '', amount: '', currency: data?.currency ?? region.currency ?? '' }
  const add = (
    <Button
      kind={data?.rows.length ? 'tinted' : 'filled'}
      icon={Plus}
      label="Add a budget"
      onPress={() => setOpen('new')}
    />
  )

  return (
    <Page title="Budgets" onBack={navigation.goBack}>
      <PageScroll>
        {isError && <Unreadable what="your budgets" onRetry={refetch} />}
        {data?.rows.length === 0 && (
          <EmptyState
            icon={PiggyBank}
            title="No budgets yet"
            hint="Set a monthly amount for a category, or for all your spending. Then ask “Am I on budget?”"
          >
            {add}
          </EmptyState>
        )}
        {data && data.rows.length > 0 && (
          <>
            <Group
              title={formatDay(today, 'MMMM y')}
              footer="Budgets start again each month. The mark shows the pace up to today."
            >
              {data.rows.map(({ budget, line }) => (
                <MoneyRow key={budget.id} line={line} inGroup onPress={() => setOpen(budget)} />
              ))}
            </Group>
            {add}
          </>
        )}
      </PageScroll>
      {data && open && (
        <BudgetSheet
          form={typed && typed.id === blank.id ? typed : blank}
          budgets={data.rows.map(({ budget }) => budget)}
          categories={data.categories}
          onChange={setTyped}
          onClose={(how) => {
            setOpen(undefined)
            if (how === 'done') setTyped(undefined)
          }}
        />
      )}
    </Page>
  )
}
