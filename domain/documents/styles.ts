import { Markup } from './html';

// A printer that ships its own fonts sets --fonts. Phones use their system fonts.
export const paperStyles = new Markup(`<style>
  * { box-sizing: border-box; margin: 0; }
  html { -webkit-print-color-adjust: exact; -webkit-text-size-adjust: 100%; }
  body { font: 9.5pt/1.5 var(--fonts, -apple-system, Roboto, sans-serif); color: #111827; }
  h1 { font-size: 24pt; line-height: 1.15; letter-spacing: -0.02em; color: #14284b; }
  h2 { font-size: 14pt; line-height: 1.3; color: #14284b; margin-bottom: 4mm; break-after: avoid; }
  h3 { font-size: 8.5pt; color: #4b5563; margin-bottom: 1mm; break-after: avoid; }
  section { margin-bottom: 6mm; }
  table { border-collapse: collapse; }
  th, td { vertical-align: top; }
  th { font-weight: inherit; text-align: left; }
  .name { font-size: 12pt; font-weight: 700; }
  .text { white-space: pre-wrap; overflow-wrap: anywhere; }
  .muted { color: #4b5563; }
  .figure { text-align: right; white-space: nowrap; font-variant-numeric: tabular-nums; }
  .unbreakable { break-inside: avoid; }

  header, .parties { display: flex; justify-content: space-between; gap: 10mm; }
  header { padding-bottom: 6mm; margin-bottom: 7mm; border-bottom: 0.6mm solid #14284b; }
  .title { text-align: right; white-space: nowrap; }
  .logo { display: block; max-width: 64mm; max-height: 20mm; margin-bottom: 4mm; }
  .badge { display: inline-block; margin-top: 2mm; padding: 0.5mm 3.5mm; border: 0.4mm solid #14284b; border-radius: 5mm; font-weight: 700; color: #14284b; }
  .parties { margin-bottom: 2mm; }
  .parties section { flex: 1; }
  .facts { max-width: 42%; align-self: flex-start; margin-bottom: 6mm; }
  .facts th { padding: 0 5mm 0.6mm 0; white-space: nowrap; color: #4b5563; }
  .facts td { padding: 0 0 0.6mm; text-align: right; }

  .lines { width: 100%; }
  .lines th, .lines td { padding: 2mm 3mm; }
  .lines th { font-size: 8.5pt; font-weight: 700; color: #14284b; background: #eef2f7; }
  .lines td { border-bottom: 0.2mm solid #e5e7eb; }
  .description { width: 100%; }
  .code { min-width: 34mm; overflow-wrap: anywhere; }

  .sums { margin: 3mm 0 8mm auto; min-width: 76mm; }
  .sums th, .sums td { padding: 1.2mm 3mm; }
  .sums td { text-align: right; font-variant-numeric: tabular-nums; }
  .sums .strong { font-size: 11.5pt; font-weight: 700; color: #14284b; background: #eef2f7; }

  figure { break-before: page; break-inside: avoid; }
  figcaption { margin-bottom: 4mm; font-weight: 700; color: #14284b; }
  figure img { display: block; max-width: 100%; max-height: 215mm; margin: auto; }
</style>`);

const escapeCssString = (text: string) =>
  text.replace(/\W/gu, character => `\\${character.codePointAt(0)?.toString(16)} `);

/** Repeats `text` at the foot of every page. WebKit has no margin boxes, and ignores the rule. */
export const renderFooterRule = (text: string) =>
  new Markup(`<style>@page {
    font: 8pt var(--fonts, sans-serif); color: #6b7280;
    @bottom-left { content: "${escapeCssString(text)}"; }
  }</style>`);

/** A4 in points. */
export const PAGE = {
  width: 595,
  height: 842,
  margins: { top: 48, right: 45, bottom: 57, left: 45 },
};

const { top, right, bottom, left } = PAGE.margins;

/** The page box for Chromium: the server's, and Android's WebView. */
export const PAGE_RULE = `@page { size: A4; margin: ${top}pt ${right}pt ${bottom}pt ${left}pt; }`;
