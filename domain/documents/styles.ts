import { Markup } from './html';

export const paperStyles = new Markup(`<style>
  @page {
    size: A4;
    margin: 18mm 16mm 20mm;
    @bottom-right { content: counter(page) " / " counter(pages); font: 8pt Inter, sans-serif; color: #6b7280; }
  }
  * { box-sizing: border-box; margin: 0; }
  body { font: 9.5pt/1.5 Inter, -apple-system, Roboto, "Noto Sans", sans-serif; color: #111827; }
  h1 { font-size: 22pt; line-height: 1.2; color: #14284b; }
  h2 { font-size: 7.5pt; letter-spacing: 0.06em; text-transform: uppercase; color: #6b7280; margin-bottom: 1mm; break-after: avoid; }
  header, .parties { display: flex; justify-content: space-between; gap: 12mm; margin-bottom: 8mm; }
  header { padding-bottom: 6mm; border-bottom: 0.6mm solid #14284b; }
  .name { font-size: 13pt; font-weight: 700; }
  .text { white-space: pre-wrap; overflow-wrap: anywhere; }
  .quiet { color: #4b5563; }
  .figure { text-align: right; white-space: nowrap; font-variant-numeric: tabular-nums; }
  table { border-collapse: collapse; }
  .facts { max-width: 55%; align-self: flex-start; }
  .facts td { padding: 0.3mm 0 0.3mm 6mm; text-align: right; vertical-align: top; }
  .lines { width: 100%; }
  .lines th { font-size: 8pt; color: #4b5563; border-bottom: 0.3mm solid #9ca3af; }
  .lines th:first-child { text-align: left; width: 100%; }
  .lines th, .lines td { padding: 2mm 0 2mm 6mm; vertical-align: top; }
  .lines th:first-child, .lines td:first-child { padding-left: 0; }
  .lines td { border-bottom: 0.2mm solid #e5e7eb; }
  .lines tr.short { break-inside: avoid; }
  .sums { margin: 4mm 0 8mm auto; min-width: 72mm; break-inside: avoid; }
  .sums td { padding: 1mm 0; }
  .sums .strong td { font-size: 11.5pt; font-weight: 700; border-top: 0.3mm solid #111827; padding-top: 2mm; }
  section { margin-bottom: 6mm; }
</style>`);
