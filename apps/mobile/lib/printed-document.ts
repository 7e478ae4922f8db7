import { Html, html, type HtmlPart } from './html';

export interface PrintedDocument {
  /** Without the extension. */
  fileName: string;
  html: string;
  landscape: boolean;
}

const A4_POINTS = { short: 595, long: 842 };
const PIXELS_PER_POINT = 96 / 72;
export const MARGIN_POINTS = 36;

export function paperPoints(landscape: boolean): { width: number; height: number } {
  const { short, long } = A4_POINTS;
  return landscape ? { width: long, height: short } : { width: short, height: long };
}

export function paperPixelWidth(landscape: boolean): number {
  return Math.round(paperPoints(landscape).width * PIXELS_PER_POINT);
}

// Paper is white in either theme, so these colours are not the app's tokens.
const styleFor = (landscape: boolean): Html =>
  new Html(`<style>
@page { size: A4 ${landscape ? 'landscape' : 'portrait'}; margin: ${MARGIN_POINTS}pt; }
* { box-sizing: border-box; }
html { background: #fff; -webkit-text-size-adjust: 100%; -webkit-print-color-adjust: exact; print-color-adjust: exact; }
body { margin: 0; color: #1f2a37; font: 10.5pt/1.45 system-ui, Roboto, 'Noto Sans', sans-serif; overflow-wrap: anywhere; }
@media screen { body { padding: ${MARGIN_POINTS}pt; } }
header { display: flex; justify-content: space-between; gap: 24pt; padding-bottom: 10pt; margin-bottom: 14pt; border-bottom: 2pt solid #c2410c; }
header > :last-child { text-align: right; }
h1, .company { margin: 0; font-size: 16pt; font-weight: 700; }
h1 { color: #c2410c; }
h2 { margin: 16pt 0 6pt; font-size: 12pt; break-after: avoid; }
p { margin: 6pt 0; }
dl { display: grid; grid-template-columns: repeat(3, 1fr); gap: 8pt 16pt; margin: 0 0 12pt; break-inside: avoid; }
dt, .muted { color: #475569; font-size: 9pt; }
dd { margin: 0; font-weight: 600; }
table { width: 100%; margin: 6pt 0 12pt; border-collapse: collapse; }
thead { display: table-header-group; }
tr, .together { break-inside: avoid; }
th, td { padding: 5pt 7pt; border: 0.5pt solid #b6c2cf; text-align: left; vertical-align: top; }
th { background: #eff3f7; font-size: 9pt; overflow-wrap: normal; }
.total td { font-weight: 700; background: #eff3f7; }
.number { text-align: right; font-variant-numeric: tabular-nums; }
td.number, .nowrap { white-space: nowrap; }
.lines { white-space: pre-line; }
.good { color: #166534; font-weight: 700; }
.bad { color: #991b1b; font-weight: 700; }
.stamp { display: inline-block; padding: 3pt 12pt; border: 1.5pt solid; border-radius: 4pt; font-size: 12pt; }
.signatures { display: flex; justify-content: space-between; gap: 32pt; margin-top: 48pt; break-inside: avoid; }
.signatures > div { flex: 0 1 160pt; padding-top: 4pt; border-top: 0.5pt solid #475569; color: #475569; font-size: 9pt; }
</style>`);

interface DocumentParts {
  title: string;
  /** Under the title: a number or a period. It also goes into the file's name. */
  subtitle?: string;
  company: { name: string; gstin?: string | null };
  language: string;
  landscape?: boolean;
  body: HtmlPart;
}

/** An A4 document under the company's letterhead. It can load nothing and run nothing. */
export function printedDocument({
  title,
  subtitle,
  company,
  language,
  landscape = false,
  body,
}: DocumentParts): PrintedDocument {
  const fileName = subtitle ? `${title} ${subtitle}` : title;
  const page = html`<!doctype html>
    <html lang="${language}">
      <head>
        <meta charset="utf-8" />
        <meta http-equiv="Content-Security-Policy" content="default-src 'none'; style-src 'unsafe-inline'" />
        <meta name="viewport" content="width=${paperPixelWidth(landscape)}" />
        <title>${fileName}</title>
        ${styleFor(landscape)}
      </head>
      <body>
        <header>
          <div>
            <div class="company">${company.name}</div>
            ${company.gstin && html`<div class="muted">GSTIN ${company.gstin}</div>`}
          </div>
          <div>
            <h1>${title}</h1>
            <div>${subtitle}</div>
          </div>
        </header>
        ${body}
      </body>
    </html>`;
  return { fileName, landscape, html: page.markup };
}

/** Labelled values, three to a row. Those with no value are left out. */
export function printedFacts(facts: readonly [label: string, value: HtmlPart][]): Html {
  const given = facts.filter(([, value]) => value || value === 0);
  return html`<dl>
    ${given.map(
      ([label, value]) =>
        html`<div>
          <dt>${label}</dt>
          <dd>${value}</dd>
        </div>`,
    )}
  </dl>`;
}

export interface PrintedColumn {
  heading: string;
  numeric?: boolean;
}

/** A table whose headings repeat on each page. `total` is a last row in bold. */
export function printedTable(
  columns: readonly PrintedColumn[],
  rows: readonly (readonly HtmlPart[])[],
  total?: readonly HtmlPart[],
): Html {
  const classOf = (index: number): string => (columns[index]?.numeric ? 'number' : '');
  const cells = (row: readonly HtmlPart[]): Html[] =>
    row.map((cell, index) => html`<td class="${classOf(index)}">${cell}</td>`);
  return html`<table>
    <thead>
      <tr>
        ${columns.map(({ heading }, index) => html`<th class="${classOf(index)}">${heading}</th>`)}
      </tr>
    </thead>
    <tbody>
      ${rows.map(
        (row) =>
          html`<tr>
            ${cells(row)}
          </tr>`,
      )}
      ${
        total &&
        html`<tr class="total">
          ${cells(total)}
        </tr>`
      }
    </tbody>
  </table>`;
}

/** A line to sign on for each label. */
export function printedSignatures(labels: readonly string[]): Html {
  return html`<div class="signatures">${labels.map((label) => html`<div>${label}</div>`)}</div>`;
}
