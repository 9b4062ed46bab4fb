// @ts-check
// A worker thread loads this file as it is, with no bundler or TypeScript loader, so its types are in comments.
import { MathJaxMhchemFontExtension } from '@mathjax/mathjax-mhchem-font-extension/js/svg.js'
import { MathJaxNewcmFont } from '@mathjax/mathjax-newcm-font/js/svg.js'
import { liteAdaptor } from '@mathjax/src/js/adaptors/liteAdaptor.js'
import { SerializedMmlVisitor } from '@mathjax/src/js/core/MmlTree/SerializedMmlVisitor.js'
import { RegisterHTMLHandler } from '@mathjax/src/js/handlers/html.js'
import { TeX } from '@mathjax/src/js/input/tex.js'
import { mathjax } from '@mathjax/src/js/mathjax.js'
import { SVG } from '@mathjax/src/js/output/svg.js'
import { createRequire } from 'node:module'
import { characterWidths, piecesOf } from './pieces.js'
import { typed } from './typed.js'

/** @import { MmlNode } from '@mathjax/src/js/core/MmlTree/MmlNode.js' */
/** @import { Tex, Typeset } from '@va/contract/markup/typeset' */

// Left out are the packages that load others (require, autoload), make links or HTML, or define macros.
const packages = {
  ams: 'Ams',
  boldsymbol: 'Boldsymbol',
  braket: 'Braket',
  cancel: 'Cancel',
  color: 'Color',
  configmacros: 'ConfigMacros',
  gensymb: 'Gensymb',
  mathtools: 'Mathtools',
  mhchem: 'Mhchem',
  textcomp: 'Textcomp',
  textmacros: 'TextMacros',
  upgreek: 'Upgreek',
}
await Promise.all(
  Object.entries(packages).map(([name, file]) => import(`@mathjax/src/js/input/tex/${name}/${file}Configuration.js`)),
)

/** The font's rarer glyphs are the one thing that a formula can cause to be read. */
const fontFile = /^@mathjax\/mathjax-newcm-font\/js\/svg\/dynamic\/[\w-]+\.js$/
mathjax.asyncLoad = (name) => (fontFile.test(name) ? import(name) : Promise.reject(new Error('Not a font file')))

/** @type {{ setupEngine: (options: object) => Promise<void>, toSpeech: (mathMl: string) => string }} */
const speech = createRequire(import.meta.url)('speech-rule-engine')
await speech.setupEngine({ locale: 'en', domain: 'clearspeak', modality: 'speech' })

RegisterHTMLHandler(liteAdaptor(characterWidths))
MathJaxNewcmFont.addExtension(MathJaxMhchemFontExtension)
const svg = new SVG({ fontCache: 'none', fontData: MathJaxNewcmFont })
const mathMl = new SerializedMmlVisitor()

/** MathJax sets one glyph after another, which cannot join Arabic letters or reorder Indic ones. */
const needsShaping = /(?![\p{Script=Latin}\p{Script=Greek}\p{Script=Cyrillic}\p{Script=Common}])\p{L}/u

/**
 * Sets one formula, or throws.
 * @param {Tex} source
 * @returns {Promise<Typeset>}
 */
export default async function typeset({ tex, display }) {
  // A parser of its own, since `\DeclareMathOperator` and `\label` would otherwise reach other people's formulas.
  const parser = new TeX({
    packages: ['base', ...Object.keys(packages)],
    macros: {
      bm: '\\boldsymbol',
      cancelto: ['(\\cancel{#2}\\to #1)', 2],
      euro: '\\text{€}',
      pounds: '\\text{£}',
      tag: ['\\quad(\\text{#1})', 1],
    },
    formatError: (/** @type {unknown} */ _, /** @type {Error} */ { message }) => {
      throw new Error(message)
    },
  })
  let text = ''
  let spoken = ''
  parser.postFilters.add(() => {
    const { root } = parser.parseOptions
    text = typed(root)
    spoken = speech.toSpeech(mathMl.visitTree(root))
    root.walkTree((node) => {
      const token = /** @type {MmlNode} */ (node)
      if (token.isToken && needsShaping.test(typed(token))) token.attributes.set('fontfamily', 'system-ui')
    })
  })
  // Only inline maths comes in pieces that a line may break between, so a display formula just borrows the style.
  const container = await mathjax
    .document('', { InputJax: parser, OutputJax: svg })
    .convertPromise(`${display ? '\\displaystyle ' : ''}${forOneLine(tex)}`, { display: false })
  const { pieces, shapes } = piecesOf(container)
  return { formulas: [{ tex, display, text, spoken, pieces }], shapes }
}

/**
 * A bare `%` would silently comment out the rest, and the page-wide environments need a page.
 * @param {string} tex
 */
function forOneLine(tex) {
  const mended = tex
    .replace(/(?<!\\)%/g, '\\%')
    .replace(/\\(begin|end)\{(align|gather)\*?\}/g, '\\$1{$2ed}')
    .replace(/\\(begin|end)\{split\}/g, '\\$1{aligned}')
    .replace(/\\(begin|end)\{equation\*?\}/g, '')
  return /&=|\\\\/.test(mended) && !/\\(begin|substack)/.test(mended)
    ? `\\begin{aligned}${mended.includes('&') ? mended : `&${mended.replaceAll('\\\\', '\\\\&')}`}\\end{aligned}`
    : mended
}
