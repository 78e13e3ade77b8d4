import { Markup } from '../documents/html';

// Tiles are inline blocks, because WebKit does not honour break-inside within a grid or flex box.
export const proofStyles = new Markup(`<style>
  .proof > h3 { font-size: 11pt; color: #14284b; margin-bottom: 2mm; }
  .proof tr, .note { break-inside: avoid; }
  .proof .lines + .lines, .note + .note { margin-top: 3mm; }
  .proof .lines .tick { padding-right: 0; }
  .tick svg { display: block; width: 4.5mm; height: 4.5mm; stroke-width: 2; }
  .proof svg { fill: none; stroke: #14284b; stroke-linecap: round; stroke-linejoin: round; }
  .tile { display: inline-block; vertical-align: top; width: 48.5%; margin-bottom: 4mm; break-inside: avoid; }
  .tile:nth-of-type(odd) { margin-right: 2.9%; }
  .tile img { display: block; width: 100%; height: 64.8mm; margin-bottom: 1.5mm; object-fit: contain; background: #f3f4f6; }
  .tile svg { display: block; width: 100%; height: 32mm; margin-bottom: 1.5mm; border-bottom: 0.2mm solid #111827; }
  .tile .muted { font-size: 8.5pt; }
</style>`);
