import type { ImportChoices } from '../../../data/import/statement'

export type Change = (choices: ImportChoices) => ImportChoices

export type Option = { label: string; detail?: string; isChosen: boolean; change: Change }

/** Something about the reading of a file that the user can change. It has a `question` if the file leaves it open. */
export type ImportSetting = { name: string; options: Option[]; question?: { text: string; options: Option[] } }
