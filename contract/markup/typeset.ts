import { type } from 'arktype'

export const texLimits = {
  characters: 2000,
  /** In one component. Further ones show as their source. */
  formulas: 200,
  /** Glyphs and rules in one formula. */
  ink: 1500,
  /** All the path data of one component. */
  pathCharacters: 256 * 1024,
} as const

/** In thousandths of an em. `x` runs from the piece's left edge, and `y` down from its baseline. */
const Length = type('-200000 <= number <= 200000')
const Extent = type('0 <= number <= 200000')
const Scale = type('0 < number <= 10')

/** A part of a formula that is never broken across lines. */
const Piece = type({
  '+': 'delete',
  width: Extent,
  ascent: Extent,
  descent: Extent,
  /** The space before it, unless it begins a line. */
  gap: Extent,
  /** It begins with a relation such as "=", which is the best place to break. */
  'isRelation?': 'true',
  /** A key of `shapes`, with its x, y and scale. */
  ink: type(['string', Length, Length, Scale]).array().atMostLength(texLimits.ink),
  /** Words in a script that the device's own fonts must draw. */
  'words?': type({ '+': 'delete', text: 'string', x: Length, y: Length, scale: Scale, width: Extent })
    .array()
    .atMostLength(texLimits.ink),
})
export type Piece = typeof Piece.infer

export const Formula = type({
  '+': 'delete',
  tex: 'string',
  /** It is set for a line of its own, with full-size fractions. */
  display: 'boolean',
  /** As it would be typed: "x = 7/2". */
  text: 'string',
  /** As it would be said: "x equals seven halves". */
  spoken: 'string',
  pieces: Piece.array().atLeastLength(1).atMostLength(texLimits.ink),
})
export type Formula = typeof Formula.infer
export type Tex = Pick<Formula, 'tex' | 'display'>

/** A component's formulas, as the relay set them. They share the outlines in `shapes`, which are SVG path data. */
export const Typeset = type({
  '+': 'delete',
  formulas: Formula.array().atMostLength(texLimits.formulas),
  shapes: type({ '[string]': type(/^M[MLHVCSQTZ\d .-]*$/).as<string>() }).narrow(
    (shapes) => Object.values(shapes).join('').length <= texLimits.pathCharacters,
  ),
})
export type Typeset = typeof Typeset.infer

export const findFormula = (typeset: Typeset | undefined, { tex, display }: Tex): Formula | undefined =>
  typeset?.formulas.find((formula) => formula.tex === tex && formula.display === display)
