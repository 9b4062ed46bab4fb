import type { Category } from '../payees/bankRow'

// People's own words, folded, with commas between phrases. A word that is in no list must name something of the user's.

export const risePhrases = `gone up, going up, went up, go up, increase, increased, increases, risen, rise, rises, crept up,
  creeping up, dearer, more expensive, up in price`

/** What a phrase asks for. */
export const cuePhrases = {
  filler: `how, i, ive, im, id, me, my, mine, we, weve, our, us, you, your, a, an, the, what, whats, wat, hows, which, did,
    have, has, had, am, are, were, be, been, being, on, at, in, for, of, to, from, with, by, it, its, that, this, these,
    there, please, pls, show, tell, give, see, check, find, open, look, pull up, bring up, can, could, would, about, so far,
    roughly, exactly, actually, really, just, again, already, now, right now, currently, current, up, out, go, goes, going,
    gone, went, get, getting, got, gotten, put, stuff, things, during, over, within, through, across, using, via, like,
    looking, doing, hey, ok, so, um, lol, ugh, thanks, damn, bloody, hell, on earth, any, some, all, into, as, yet, still,
    end up, ended up, remind me, want, know, need, u, these days, at the moment, even, whole, entire, take, took,
    done, logged, log, recorded, will, manage, managed, hit, come to, add up to, rack up, racked up, use, used, away,
    back, till now, until now, to date, supposed to, meant to, called, say, said, set, gonna, was it, does, thing, down,
    gets, taken, i take out, we take out, remember, forgot, quick, quickly, thats, her, his, their, added up, approx,
    approximately, honestly, generally, anyway, come through, came through, gone through`,
  spend: `spend, spent, spending, spends, spendings, blow, blew, blown, blowing, cost, costs, costing, pay, paid, paying,
    expenses, expenditure, outgoings, money, waste, wasted, wasting, splurge, splurged, splash, splashed, drop, dropped,
    dropping, burn, burned, burnt, burning, fork out, forked out, forking out, shell out, shelled out, damage, charged,
    charge, charging, set me back, set us back, went out, gone out, goes out, going out of, money going out, come out of, came out,
    sunk, chucked, price, prices, much on`,
  purchase: `purchase, purchases, transaction, transactions, payment, payments, expense, buy, bought, buys, buying, charges,
    order, orders, ordered, bill, shop, single, item, outgoing, in one go, at once, one off`,
  much: 'much, how far, amount',
  usually: 'do i, do we, am i paying, are we paying',
  is: 'is, was',
  total: 'total, totals, altogether, overall, in all, all in, all together, together, sum, everything, combined',
  income: `income, money in, earn, earned, earnt, earning, earnings, get paid, got paid, was i paid, paid me, pay me, paid us,
    pay us, came in, come in, comes in, coming in, bring in, brought in, i make, we make, i made, we made,
    receive, received, sales, sold, selling`,
  wage: 'been paid, take home, my pay, salary, salaries, wage, wages, paycheck, paycheque, pay check, pay cheque, payslip, payday, pay day',
  net: `net, save, saving, i saved, we saved, cash flow, cashflow, left over, leftover, surplus, in and out, in vs out,
    in vs money out, within my means, within our means, savings rate`,
  refunds: 'refund, refunds, refunded, money back, get back, got back, returns',
  transfers: 'transfer, transfers, transferred, move, moved, moving',
  savings:
    'savings, savings pot, savings account, saver, isa, put away, putting away, put aside, putting aside, set aside',
  count: 'times, how often, number of, count, visits, visit, visited, sessions',
  many: 'many',
  average:
    'average, avg, averaging, averaged, typical, typically, usual, usually, normally, normal, mean, much on average',
  perDay: 'a day, per day, each day, every day, daily, a night, per night, each night, nightly',
  perWeek: 'a week, per week, each week, every week, weekly',
  perMonth: 'a month, per month, each month, every month, monthly',
  perYear: 'a year, per year, each year, every year, yearly, annual, annually',
  perRecord: 'each time, a time, per visit, per trip, per shop, per order, per purchase, per transaction',
  largest: `biggest, largest, most expensive, priciest, dearest, highest, big, max, maximum, heaviest, longest, best, furthest,
    farthest, peak, most i, most ive, most we, most weve`,
  most: 'most, top, mostly, main, favourite, favorite',
  lowest: 'lowest, smallest, cheapest, least, minimum, lightest, shortest, fewest, worst',
  latest: 'last, latest, last time, most recent, recent, newest',
  when: 'when, whens, what time, what times, what day, what date, how long until, how long till, how many days until, how many days till',
  next: 'next, due, upcoming, coming up, soon, renew, renews, come out, coming out, comes out',
  where: 'where, wheres',
  byCategory:
    'category, categories, each category, per category, breakdown, break down, broken down, summary, overview, pie',
  byPayee:
    'shops, which shop, what shop, store, stores, merchant, merchants, payee, payees, retailers, places, place, who',
  byAccount: 'accounts, by account, per account, each account, which account, which card',
  byMonth: 'by month, month by month, which month, what month, months, month, trend, trending, over time, chart, graph',
  byWeekday: 'what day of the week, day of the week, day of week, by weekday',
  compare: `vs, versus, v, compare, compared, comparison, against, than, more, less, higher, lower, up or down, gone down,
    going down, difference, ${risePhrases}`,
  and: 'and, or, plus',
  budget: `budget, budgets, budgeted, over budget, under budget, on track, overspent, overspending, overspend, allowance,
    how close, within budget, left to spend, can i spend, can i still spend, can we spend`,
  left: 'left, remaining',
  recurring: `recurring, repeating, regular, direct debit, direct debits, standing order, standing orders, subscribed,
    signed up, fixed costs`,
  except: `except, excluding, exclude, without, apart from, other than, besides, not counting, not including, minus,
    aside from, but not, ignoring, except at, other than at`,
  account: 'account, acct',
  change: 'lost, lose, losing, loss, gained, gain, gaining, change, changed, progress',
  streak: 'streak, in a row',
  days: 'days, nights',
  list: 'list, checklist, history',
  plans: `plans, plan, planned, reminders, reminder, appointments, appointment, appt, agenda, schedule, scheduled, todo,
    todos, to do, tasks, whats on, got on, have on, anything, happening, booked, diary, events, calendar, what am i doing, what are we doing,
    am i free, are we free, busy`,
  notes: 'notes, note, noted, write, wrote, written, jot, jotted, need to buy',
  saved: 'saved, screen, screens',
  /** They change the meaning in a way that no query can say. They are listed so that none is mended into another word. */
  unsupported: `not, no, non, never, dont, didnt, doesnt, isnt, wasnt, havent, wont, cant, nor, but, only, unless, if, weekend,
    weekends, weekday, weekdays, weeknights, mondays, tuesdays, wednesdays, thursdays, fridays, saturdays,
    sundays, every, morning, mornings, evening, evenings, night, since, before, after, until, till,
    between, ago, under, above, below, first, second, half, same, this time, should, why, afford, forecast, predict, will i,
    will we, going to spend, percent, percentage, share, median, balance, owe, owed, other, else, each, per, week, weeks,
    year, years, day, quarter, add, delete, remove, cancel, remind me to, cut, reduce, how to, how do i, how can i, abroad`,
}

export type Cue = keyof typeof cuePhrases

/** All that can be asked of a tracker. */
export const trackerCues =
  'much many count total average perDay largest most lowest latest when change compare and byMonth streak days'.split(
    ' ',
  ) as Cue[]

/** Other names for a whole category. */
export const categoryPhrases: Partial<Record<Category | 'Groceries|Eating out' | 'Gifts' | 'Pets' | 'Kids', string>> = {
  Groceries: `grocery, supermarket, food shop, food shopping, grocery shop, grocery shopping, big shop, weekly shop,
    supermarket shop`,
  'Groceries|Eating out': 'food, food and drink',
  'Eating out':
    'eat out, ate out, eaten out, dining, dining out, restaurant, meal out, meals out, dinner out, dinners out',
  Coffee: 'cafe, latte, caffeine, coffee shop, flat white, cappuccino, coffee habit',
  Transport: 'transportation, getting around, commute, commuting',
  Travel: 'holiday, vacation, travelling, traveling',
  Housing: 'house, home',
  Bills: 'bills, utility, utility bill, household bill',
  Subscriptions: 'subs, membership',
  Health: 'medical, healthcare',
  Leisure: 'entertainment, fun, going out, hobby, night out, nights out, days out',
  Giving: 'charity, donation, donate, donated',
  Fees: 'bank fee, bank charge',
  Cash: 'atm, cashpoint, cash machine, withdrawal, cash withdrawal, withdraw, withdrew, withdrawn',
  Gifts: 'present',
  Pets: 'dog, cat',
  Kids: 'children',
}

/** Parts of a category: what people call one, the words in the names of its payees, and the category if it is most of that. */
export const topics: [phrases: string, payees: string, category?: Category][] = [
  [
    'takeaway, take away, takeout, food delivery, delivery',
    'takeaway, deliveroo, just eat, uber eats, doordash, grubhub, lieferando, wolt, dominos, papa johns',
    'Eating out',
  ],
  ['fast food, junk food', 'mcdonalds, burger king, kfc, subway, five guys, wendys, taco bell, greggs'],
  ['maccies, maccas', 'mcdonalds'],
  ['m and s, marks and sparks', 'marks and spencer'],
  ['pub, bar, drinks, booze, alcohol', 'pub, bar, arms, tavern, lion, wetherspoon, brewdog, wine'],
  [
    'petrol, fuel, diesel, gasoline, fill up, filled up, filling up',
    'petrol, fuel, shell, bp, esso, texaco, chevron, exxon, aral',
  ],
  ['car, motoring, driving', 'car, parking, garage, petrol, fuel, shell, bp, esso, texaco, chevron, exxon, aral'],
  ['taxi, cab, ride', 'taxi, cab, uber, lyft, bolt, freenow'],
  ['train, rail, train ticket, train fare', 'train, trainline, rail, railway, lner, gwr, avanti, amtrak, bahn, sncf'],
  ['tube, bus, public transport', 'tfl, transport for london, bus, stagecoach, metro'],
  ['flight, plane ticket, airfare', 'flight, airways, airlines, easyjet, ryanair, jet2, wizz, lufthansa, klm'],
  ['hotel, accommodation', 'hotel, airbnb, booking com, premier inn, travelodge, hilton, marriott'],
  ['rent, landlord', 'rent, lettings, landlord', 'Housing'],
  ['mortgage', 'mortgage', 'Housing'],
  [
    'energy, electricity, electric, leccy, power, heating, gas, gas and electric, gas and electricity',
    'energy, electricity, electric, gas, edf, eon, ovo',
  ],
  ['phone, mobile, mobile phone, cell phone, phone contract', 'phone, mobile, vodafone, ee, o2, giffgaff, verizon'],
  ['internet, broadband, wifi', 'internet, broadband, bt, virgin media, plusnet, talktalk, hyperoptic, comcast'],
  ['insurance', 'insurance, aviva, admiral, axa, direct line, allianz, geico'],
  ['streaming, streaming service', 'netflix, spotify, disney, prime video, now tv, hulu, youtube'],
  ['gym, gym membership, fitness', 'gym, puregym, fitness, david lloyd'],
  ['clothes, clothing', 'clothes, uniqlo, zara, h and m, primark, asos', 'Shopping'],
  ['cinema, movie, film', 'cinema, odeon, vue, cineworld, picturehouse'],
  ['book', 'book, bookshop, waterstones, kindle'],
  ['pharmacy, chemist, medicine, prescription', 'pharmacy, chemist, boots, superdrug, cvs, walgreens'],
  ['dentist, dental, teeth', 'dentist, dental'],
  ['haircut, hair, barber, hairdresser', 'haircut, hair, barber, salon'],
  ['childcare, nursery, daycare', 'childcare, nursery, daycare, childminder', 'Education'],
  ['diy', 'diy, hardware, b and q, screwfix, wickes, home depot'],
]

/** The words of each line may stand for one another in the name of a tracker, plan, note or screen. */
export const sameThings = [
  'weight, weigh, weighed, weighing, heavy, scales',
  'sleep, slept, sleeping, kip',
  'run, ran, running, jog, jogging, jogged',
  'step, walk, walked, walking',
  'water, drink, drank, drunk, drinking, hydration',
  'gym, workout, exercise, exercised, training',
  'meditation, meditate, meditated, meditating',
  'read, reading',
  'swim, swam, swimming',
  'bike, bicycle, cycling, cycled',
  'wifi, internet, wireless, router',
  'password, pw, pwd, passcode',
  'code, combination, combo, pin',
  'birthday, bday',
  'mum, mom, mother',
  'dad, father',
  'doctor, gp, dr',
  'dentist, dental',
  'bin, rubbish, trash, garbage',
  'gift, present',
  'trip, holiday, vacation, itinerary',
  'flight, fly, flying',
  'pack, packing',
  'tyre, tire',
  'living, lounge',
  'registration, reg, plate',
  'renew, renewal',
  'expire, expiry',
  'vaccination, jab, vaccine, booster',
]

export const currencyPhrases = {
  GBP: '£, gbp, pound, quid, sterling',
  EUR: '€, eur, euro',
  USD: '$, usd, dollar, buck',
  JPY: '¥, jpy, yen',
}

/** For someone with no account in it, what was paid in a currency is what was spent in these places. */
export const currencyPlaces = {
  EUR: 'spain, france, italy, germany, portugal, greece, ireland, austria, belgium, holland, the netherlands, europe',
  USD: 'america, the usa, the us, the states',
  GBP: 'the uk, britain, england, scotland, wales',
  JPY: 'japan',
}

/** Each has its first and last day. A longer name comes before one that it holds. */
export const holidays: [names: string, first: string, last?: string][] = [
  ['christmas eve', '12-24'],
  ['christmas day', '12-25'],
  ['boxing day', '12-26'],
  ['christmas and new year', '12-20', '01-01'],
  [
    '(?:over|at|during|around) christmas|christmas (?:period|break|holidays|week)|festive (?:period|season)',
    '12-20',
    '12-31',
  ],
  ['christmas(?= (?:presents?|gifts?|shopping) )', '11-01', '12-25'],
  ['christmas', '12-01', '12-31'],
  ['new years eve|nye', '12-31'],
  ['new years day', '01-01'],
  ['(?:over|at) new years?', '12-31', '01-01'],
  ['valentines(?: day)?', '02-14'],
  ['halloween', '10-31'],
  ['bonfire night', '11-05'],
]

/** Words that people put beside a name, and that the thing itself need not hold. */
export const looseWords =
  'number, detail, info, date, time, day, night, name, recipe, should, long, make, idea, trip, ingredient, plan, list'

/** Whose thing it is, also without a possessive. */
export const relations = 'mum, dad, wife, husband, partner, son, daughter, sister, brother, gran, grandma, grandad, nan'

/** What follows one of these is a remark on the question, and does not narrow it. */
export const remarkOpeners = `feels like, feel like, it feels, i feel, seems, it seems, i think, i reckon, i swear, i bet, because, cos,
  just curious, just wondering, just checking, out of interest, out of curiosity, be honest, im trying, trying to, im worried,
  i forgot, i forget, ive forgotten, i cant remember, cant remember, i keep forgetting, ive lost track, dreading, not sure,
  i need it, need it for, and is that, and is it, and has it, and how, and what, and whats, and which, and when, and where`

export const personalWords = 'i, im, ive, my, we, weve, our, us, saved, when, whens'

/** They open a question whose answer is not an amount. */
export const questionOpeners =
  'is, are, am, was, were, do, does, did, has, have, will, would, can, could, which, how often, what percent, what percentage, what share'

export const priceWords = 'expensive, cheap, cheaper, cheapest, pricey, good value, a good deal, rip off'

/** Words that ask the model for its judgement, and the questions whose figures bear on it if no subject is named. */
export const judgements: [phrases: string, questions: string][] = [
  ['afford, affordable, save up, save enough, run out of money, financially, finances', 'net per month'],
  [
    'cut back, cut down, save money, save more, spend less, skint, broke, waste of money',
    'spending per month, subscriptions',
  ],
  ['worth it, worth keeping, cancel, cancelled, cancelling, switch, overpaying', 'subscriptions'],
  [
    'will i spend, will we spend, will i have spent, will we have spent, going to spend, likely to spend',
    'spending per month',
  ],
  [
    `why, should, enough, too, reduce, improve, reasonable, realistic, healthy, a lot, advice, tips,
    help, affect, affects, link, correlation, pattern, patterns, better, worse, if, at this rate, forecast, predict, will i, will we,
    ${priceWords}`,
    '',
  ],
]
