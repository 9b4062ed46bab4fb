// Reads one PDF or web page in a process of its own, and ends. A thread would not do: its memory limit leaves out
// the buffers that a compression bomb fills.
import { once } from 'node:events'
import { Worker } from 'node:worker_threads'
import { pageText } from './pageText.js'

/** @typedef {import('./textExtractor').Job} Job */
/** @typedef {Awaited<ReturnType<import('../../tools/ports').ExtractText>>} Result */

/** It has its own thread, since parsing does not yield. It also ends a process whose relay has died. */
const watchdog = `const { memoryBytes, timeMs } = require('node:worker_threads').workerData
setInterval(() => {
  if (process.memoryUsage.rss() > memoryBytes || process.uptime() * 1000 > timeMs) process.kill(process.pid, 'SIGKILL')
}, 10)`

/** A scan may carry a page number or the scanner's stamp as text. */
const stampCharacters = 40

/** @param {Job} job @returns {Promise<Result>} */
async function readPdf({ bytes, limits }) {
  const { getDocumentProxy, getResolvedPDFJS } = await import('unpdf')
  const { OPS } = await getResolvedPDFJS()

  /** @param {import('unpdf/pdfjs').PDFPageProxy} page @param {string} text */
  async function isScan(page, text) {
    if (text.length > stampCharacters) return false
    const { fnArray: steps, argsArray } = await page.getOperatorList()
    if (text === '') return steps.includes(OPS.transform) || steps.includes(OPS.constructPath)
    // No picture is decoded, so each leaves only the step that would have placed it.
    const { width, height } = page.getViewport({ scale: 1 })
    return argsArray
      .filter((_, i) => steps[i] === OPS.transform && (steps[i + 1] ?? OPS.restore) === OPS.restore)
      .some(([a, b, c, d]) => Math.abs(a * d - b * c) > (width * height) / 4)
  }

  try {
    const pdf = await getDocumentProxy(new Uint8Array(bytes), { maxImageSize: 0, verbosity: 0 })
    const parts = []
    const scanned = []
    for (let length = 0; parts.length < Math.min(pdf.numPages, limits.pages) && length < limits.characters;) {
      const page = await pdf.getPage(parts.length + 1)
      const { items } = await page.getTextContent()
      const printed = pageText(items.filter((item) => 'str' in item))
      // What someone typed into a form is not part of the page's text.
      const filled = (await page.getAnnotations()).flatMap(({ fieldName, alternativeText, fieldValue }) =>
        fieldValue?.length ? `${alternativeText || fieldName}: ${fieldValue}` : [],
      )
      const text = [printed, ...filled].join('\n').trim()
      length += text.length
      parts.push(text.slice(0, limits.characters))
      if (await isScan(page, text)) scanned.push(parts.length)
      page.cleanup()
    }
    return { unit: 'page', total: pdf.numPages, parts, scanned }
  } catch (error) {
    return { fault: error instanceof Error && error.name === 'PasswordException' ? 'locked' : 'damaged' }
  }
}

const asPlainText = {
  wordwrap: /** @type {const} */ (false),
  selectors: [
    { selector: 'a', options: { ignoreHref: true } },
    { selector: 'table', format: 'dataTable', options: { uppercaseHeaderCells: false, maxColumnWidth: 200 } },
    // Without their signs, 10³ would read as 103, and a price that is struck out as the one to pay.
    { selector: 'sup', format: 'inlineSurround', options: { prefix: '^', suffix: '' } },
    ...['del', 's', 'strike'].map((selector) => ({
      selector,
      format: 'inlineSurround',
      options: { prefix: '~~', suffix: '~~' },
    })),
    ...['img', 'svg'].map((selector) => ({ selector, format: 'skip' })),
    ...[1, 2, 3, 4, 5, 6].map((level) => ({ selector: `h${level}`, options: { uppercase: false } })),
  ],
}

/** @param {Job} job @returns {Promise<Result>} */
async function readHtml({ bytes, charset, limits }) {
  const { legacyHookDecode } = await import('@exodus/bytes/encoding.js')
  const { Readability } = await import('@mozilla/readability')
  const { default: sniff } = await import('html-encoding-sniffer')
  const { convert } = await import('html-to-text')
  const { parseHTML } = await import('linkedom')
  const { parse, serialize } = await import('parse5')
  const html = legacyHookDecode(bytes, sniff(bytes, { transportLayerEncodingLabel: charset, defaultEncoding: 'UTF-8' }))
  // linkedom needs the tags that HTML lets a page leave out, such as <body>.
  const article = new Readability(parseHTML(serialize(parse(html))).document).parse()
  const text = convert(article?.content ?? '', asPlainText).trim()
  const parts = [text.slice(0, limits.characters)]
  return { title: article?.title?.slice(0, 1000), unit: 'character', total: text.length, parts, scanned: [] }
}

const [job] = /** @type {[Job]} */ (await once(process, 'message'))
new Worker(watchdog, { eval: true, workerData: job.limits })
process.send?.(await (job.format === 'pdf' ? readPdf(job) : readHtml(job)))
