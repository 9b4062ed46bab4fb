import type { About } from '@va/contract/about'
import { limits } from '@va/contract/limits'
import CalendarDays from 'lucide-react-native/icons/calendar-days'
import ChartNoAxesColumn from 'lucide-react-native/icons/chart-no-axes-column'
import FileText from 'lucide-react-native/icons/file-text'
import Image from 'lucide-react-native/icons/image'
import MessageSquareText from 'lucide-react-native/icons/message-square-text'
import UserRound from 'lucide-react-native/icons/user-round'
import Wallet from 'lucide-react-native/icons/wallet'
import type { ReactElement } from 'react'
import type { Choices } from '../../../data/sharing/consent'
import { Icon } from '../../../ui/Icon'
import { Toggle } from '../../../ui/Row'

const wording = {
  shareQuestions: {
    icon: MessageSquareText,
    label: 'Questions and conversation',
    detail: `Needed to ask. Includes the last ${limits.historyTurns} turns with what you ticked or entered, your earlier questions, local time and language.`,
  },
  shareRecords: {
    icon: Wallet,
    label: 'Saved records',
    detail: `Up to ${limits.sharedRecords} that fit the question or that the AI asks for (trackers too), totals of your spending, income and budgets, and up to ${limits.sharedScreens} saved screens that fit it. Charts work without this.`,
  },
  shareCalendar: {
    icon: CalendarDays,
    label: 'Calendar events',
    detail: `Today and the next ${limits.calendarDaysAhead} days. Your agenda shows without this.`,
  },
  shareAboutMe: {
    icon: UserRound,
    label: 'About me',
    detail: 'The facts that you choose to keep, such as a diet or an allergy, with every question.',
  },
  sharePhotos: { icon: Image, label: 'Photos', detail: 'Only one that you attach, with its location removed.' },
  shareFiles: {
    icon: FileText,
    label: 'Files',
    detail:
      'A PDF, text file or long paste that you attach. It goes with each later question in that conversation too.',
  },
  analytics: {
    icon: ChartNoAxesColumn,
    label: 'Analytics',
    detail: 'Anonymous counts of use, sent to PostHog. Never what you ask or keep.',
  },
}

export const sharingChoices = [
  'shareQuestions',
  'shareRecords',
  'shareCalendar',
  'shareAboutMe',
  'sharePhotos',
  'shareFiles',
] as const

type Props = { name: keyof typeof wording; choices: Choices; onChange: (change: Partial<Choices>) => void }

export function ChoiceToggle({ name, choices, onChange }: Props): ReactElement {
  const { icon, ...words } = wording[name]
  return (
    <Toggle
      {...words}
      leading={<Icon of={icon} tone="muted" />}
      value={choices[name]}
      onChange={(value) => onChange({ [name]: value })}
    />
  )
}

const whatIsKept =
  'The server keeps only the answer, encrypted with a key from this device, until the app has fetched it and for at most 24 hours.'

/** Who receives what is shared, by name. */
export function describeRecipients(about: About | undefined): string {
  if (!about)
    return `What you allow goes through our server to its AI provider. Go online to see which one. ${whatIsKept}`
  const { providers, search, readsPages, forecast, pictures } = about
  return [
    `What you allow goes through our server to ${providers.primary}${providers.alternate ? `, or to ${providers.alternate} when that is unavailable` : ''}.`,
    whatIsKept,
    search && `The model’s search queries go to ${search}, but never private words that you did not type or allow.`,
    readsPages && 'To read a link that you type or a search finds, our server fetches it from that site.',
    forecast && `Place names for forecasts go to ${forecast.name}.`,
    pictures && `Names of things to picture go to ${pictures}, but never private words that you did not type.`,
  ]
    .filter(Boolean)
    .join(' ')
}
