import { clientCan, type AskRequest } from '@va/contract/ask'
import { omit } from '@va/contract/json'
import { pointsOf } from '@va/contract/lists'
import { isPhotoKey, photoSubjects } from '@va/contract/photos'
import { subjectOfItem, type Picture } from '@va/contract/pictures'
import type { KitComponent } from '@va/contract/screen/spec'
import { componentsOf, earlierTurns, type OutboundGuard } from '../privateWords'
import type { BuildComponent } from './componentBuilder'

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
 * that. A subject that may be private is held: it is looked for only if the user has the app load that address.
 */
export function withPictures(
  build: BuildComponent,
  request: AskRequest,
  shelf: PictureShelf | undefined,
  privateIn: OutboundGuard,
): BuildComponent {
  const asked = new Set<string>()
  let earlier: string[] | undefined

  function pictureOf(subject: string | undefined, size: PictureSize): (Picture & { isHeld?: true })[] {
    if (!shelf || !clientCan(request, 'pictures') || !subject || isPhotoKey(subject) || !isTitle(subject)) return []
    const url = shelf.urlOf(subject, size)
    // What an earlier screen pictured has been looked up already, so an edit keeps it whatever is private by now.
    if ((earlier ??= earlierPictures(request)).includes(url)) return [{ subject, url }]
    if (asked.size >= picturesPerTurn && !asked.has(url)) return []
    const isHeld = privateIn(subject, 'picture').length > 0
    if (isHeld && !clientCan(request, 'held_pictures')) return []
    asked.add(url)
    if (isHeld) return [{ subject, url, isHeld }]
    return shelf.prepare(subject, size) ? [{ subject, url }] : []
  }

  function pictured(component: KitComponent): KitComponent {
    const { type, props } = component
    if (!('image' in props)) return component
    const size = type === 'list' || type === 'map' ? 'item' : 'header'
    const all = [...new Set(subjectsOf(component))].flatMap((subject) => pictureOf(subject, size))
    const pictures = all.filter(({ isHeld }) => !isHeld)
    const image = pictures.length === 0 && bundledPhoto(props.image)
    if (image) return { ...component, props: { ...props, image } } as KitComponent
    if (all.length === 0) return { ...component, props: omit(props, 'image') } as KitComponent
    const heldPictures = all.flatMap(({ isHeld, ...picture }) => (isHeld ? picture : []))
    return { ...component, ...(pictures.length > 0 && { pictures }), ...(heldPictures.length > 0 && { heldPictures }) }
  }

  return (...written) => {
    const built = build(...written)
    return !built || built.component instanceof Promise ? built : { ...built, component: pictured(built.component) }
  }
}

const earlierPictures = (request: AskRequest): string[] =>
  earlierTurns(request)
    .flatMap(componentsOf)
    .flatMap(({ pictures = [] }) => pictures.map(({ url }) => url))
