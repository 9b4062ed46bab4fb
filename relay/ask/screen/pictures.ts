import { clientCan, type AskRequest } from '@va/contract/ask'
import { omit } from '@va/contract/json'
import { pointsOf } from '@va/contract/kit/list'
import { isPhotoKey, photoSubjects } from '@va/contract/photos'
import { subjectOfItem, type Picture } from '@va/contract/pictures'
import { cellsOf } from '@va/contract/screen/edit/part'
import { parseScreen, type KitComponent } from '@va/contract/screen/spec'
import type { BuildComponent } from './componentBuilder'
import { earlierTurns, looksEncoded, privateData, typedIn } from './mayOpen'

export type PictureSize = 'header' | 'item'

export type PictureShelf = {
  /** The same on every relay, and known before anything is looked up. */
  urlOf: (subject: string, size: PictureSize) => string
  /** Starts the look-up, and says whether a picture may come of it. */
  prepare: (subject: string, size: PictureSize) => boolean
}

const picturesPerTurn = 24
const subjectBytes = 120

/** No article's title is a path or an address, or holds one of `#<>[]|{}`. */
const isTitle = (subject: string): boolean =>
  /[\p{L}\p{N}]/u.test(subject) &&
  !/^[./]|:\/\/|[#<>[\]|{}\p{C}]/u.test(subject) &&
  Buffer.byteLength(subject) <= subjectBytes

function subjectsOf({ type, props }: KitComponent): (string | undefined)[] {
  if (type === 'card' || type === 'recipe') return [props.image]
  if (type === 'map') return props.pins.map(({ label }) => subjectOfItem(props.image, label))
  return type === 'list' && props.as ? pointsOf(props).map(({ lead }) => subjectOfItem(props.image, lead)) : []
}

const bundledPhoto = (image: unknown): string | undefined =>
  Object.entries(photoSubjects).find((names) => names.some((name) => name === image))?.[0]

/**
 * Gives each subject that a component names the address of its picture, and starts to look for it. Nothing waits for
 * that. `read` gives the private data that the model has read besides the request's own.
 */
export function withPictures(
  build: BuildComponent,
  request: AskRequest,
  shelf: PictureShelf | undefined,
  read: () => unknown[],
): BuildComponent {
  const mayLookUp = subjectGuard(request, read)
  const asked = new Set<string>()
  let earlier: string[] | undefined

  function pictureOf(subject: string | undefined, size: PictureSize): Picture[] {
    if (!shelf || !clientCan(request, 'pictures') || !subject || isPhotoKey(subject) || !isTitle(subject)) return []
    const url = shelf.urlOf(subject, size)
    // What an earlier screen pictured has been looked up already, so an edit keeps it whatever is private by now.
    if ((earlier ??= earlierPictures(request)).includes(url)) return [{ subject, url }]
    if ((asked.size >= picturesPerTurn && !asked.has(url)) || !mayLookUp(subject)) return []
    asked.add(url)
    return shelf.prepare(subject, size) ? [{ subject, url }] : []
  }

  function pictured(component: KitComponent): KitComponent {
    const { type, props } = component
    if (!('image' in props)) return component
    const size = type === 'list' || type === 'map' ? 'item' : 'header'
    const pictures = [...new Set(subjectsOf(component))].flatMap((subject) => pictureOf(subject, size))
    if (pictures.length > 0) return { ...component, pictures }
    const image = bundledPhoto(props.image)
    return { ...component, props: image ? { ...props, image } : omit(props, 'image') } as KitComponent
  }

  return (...written) => {
    const built = build(...written)
    return !built || built.component instanceof Promise ? built : { ...built, component: pictured(built.component) }
  }
}

const earlierPictures = (request: AskRequest): string[] =>
  earlierTurns(request)
    .flatMap(({ screen }) => parseScreen(screen)?.components ?? [])
    .flatMap(({ pictures = [] }) => pictures.map(({ url }) => url))

/** A run of a script that is written without spaces, or joins its endings on: "東京タワー". */
const unspaced = /[\p{scx=Han}\p{scx=Hira}\p{scx=Kana}\p{sc=Hang}\p{sc=Thai}\p{sc=Laoo}\p{sc=Khmr}\p{sc=Mymr}]+/gu

const inPairs = ([...letters]: string): string =>
  letters.length > 1
    ? letters
        .slice(1)
        .map((letter, i) => letters[i] + letter)
        .join(' ')
    : letters.join('')

/** The words of a text without case, accents or a plural's "s". Where there are no spaces, each pair of characters. */
function termsOf(text: string): string[] {
  const folded = text.normalize('NFKD').replace(/\p{M}/gu, '').normalize().toLowerCase()
  const words = folded.replace(unspaced, (run) => ` ${inPairs(run)} `).match(/[\p{L}\p{N}]+/gu) ?? []
  return words.map((word) => word.replace(/(?<=.{3})s$/, ''))
}

const linkingWords = new Set(['the', 'and', 'of', 'in', 'on', 'at', 'a', 's', 'de', 'la'])

/** A word this long is not found inside another by chance. */
const distinctive = 6

/** The app may word a button's question from a record or an event, where those are shared. */
function offeredQuestions(request: AskRequest): string[] {
  if ([request.records, request.calendar].every((source) => !source || source.status === 'off')) return []
  const turns = earlierTurns(request)
  const written = cellsOf(turns.map(({ screen }) => screen))
  return [...turns, request].flatMap(({ question, fromButton }) =>
    fromButton && !written.includes(question) ? question : [],
  )
}

/** A subject goes to a stranger, so it may repeat no private word that the user did not type. */
function subjectGuard(request: AskRequest, read: () => unknown[]): (subject: string) => boolean {
  let known: { reads: number; typed: Set<string>; secrets: Set<string> } | undefined

  function learn(reads: unknown[]): NonNullable<typeof known> {
    const data = [privateData(request), request.homeTown, offeredQuestions(request), reads]
    const secrets = new Set(termsOf(cellsOf(data).join('\n')))
    return { reads: reads.length, typed: new Set(termsOf(typedIn(request))), secrets }
  }

  return (subject) => {
    const reads = read()
    if (known?.reads !== reads.length) known = learn(reads)
    const { typed, secrets } = known
    const own = termsOf(subject).filter((term) => !typed.has(term) && !linkingWords.has(term))
    // What a photo shows cannot be compared, so any word may be from it.
    if (request.photo) return own.length === 0
    if (secrets.size === 0) return true
    if (own.some((term) => secrets.has(term) || looksEncoded(term))) return false
    const joined = own.join('')
    return !secrets.has(joined) && ![...secrets].some((term) => term.length >= distinctive && joined.includes(term))
  }
}
