import { Markup } from '@jobwren/domain/documents/html';

// Inputs inherit 16px: iOS zooms the page when a smaller one is focused.
export const pageStyles = new Markup(`<style>
  :root { --brand: #14284b; --tint: #eef2f7; --border: #e5e7eb; --muted: #4b5563; --danger: #b91c1c; }
  * { box-sizing: border-box; margin: 0; }
  html { -webkit-text-size-adjust: 100%; }
  body { font: 1rem/1.5 -apple-system, 'Segoe UI', Roboto, Arial, sans-serif; color: #111827; background: #f9fafb; overflow-wrap: anywhere; }
  h1 { font-size: 1.5rem; line-height: 1.25; letter-spacing: -0.01em; }
  h2 { font-size: 1.0625rem; }
  a { color: var(--brand); }
  :focus-visible { outline: 3px solid #1d4ed8; outline-offset: 2px; }
  .text { white-space: pre-wrap; }
  .muted { color: var(--muted); font-size: 0.875rem; }

  header { padding: 20px 0 60px; background: var(--brand); color: #fff; font-size: 1.125rem; font-weight: 700; }
  header div, main { max-width: 640px; margin: auto; padding: 0 16px; }
  header div { display: flex; flex-wrap: wrap; align-items: center; gap: 12px; }
  header img { max-width: 160px; max-height: 48px; padding: 4px; border-radius: 10px; background: #fff; }
  main { display: grid; gap: 12px; margin-top: -40px; }
  footer { padding: 16px 0 32px; text-align: center; }
  footer a { display: inline-block; padding: 12px 8px; }

  section, form { display: grid; gap: 12px; }
  section { padding: 20px; border: 1px solid var(--border); border-radius: 16px; background: #fff; box-shadow: 0 1px 3px #1118270f; }
  .status { gap: 4px; }
  .accepted { border-color: #bbf7d0; background: #f0fdf4; color: #14532d; }
  .changed, .expired { border-color: #fde68a; background: #fffbeb; color: #78350f; }
  .total { font-size: 2.125rem; line-height: 1.2; font-weight: 700; letter-spacing: -0.02em; color: var(--brand); }
  .row { display: flex; justify-content: space-between; gap: 16px; padding: 4px 0; }
  .row dt { flex: none; color: var(--muted); }
  .row dd { text-align: right; font-variant-numeric: tabular-nums; }
  .line { padding: 12px 0; border-bottom: 1px solid var(--border); }
  .line:first-child { padding-top: 0; }
  .line dt { flex: 1; color: inherit; }
  .line dd { white-space: nowrap; font-weight: 600; }
  .strong { margin: 8px -12px -8px; padding: 12px; border-radius: 12px; background: var(--tint); font-size: 1.125rem; font-weight: 700; }
  .strong dt, .strong dd { color: var(--brand); }

  .actions { display: flex; flex-wrap: wrap; gap: 8px; }
  .button { flex: 1 0 auto; min-height: 48px; padding: 12px; border: 0; border-radius: 12px; background: var(--tint); color: var(--brand); font: inherit; font-weight: 600; text-align: center; text-decoration: none; cursor: pointer; }
  .button:active { opacity: 0.8; }
  .primary { background: var(--brand); color: #fff; }
  label { display: grid; gap: 4px; font-weight: 600; }
  input, textarea { width: 100%; padding: 12px; border: 1px solid #6b7280; border-radius: 12px; font: inherit; font-weight: 400; }
  [aria-invalid='true'] { border-color: var(--danger); }
  [role='alert'] { color: var(--danger); }
  details { margin: 8px 0 -8px; padding-top: 8px; border-top: 1px solid var(--border); }
  details form { padding-bottom: 8px; }
  summary { padding: 12px 0; color: var(--muted); cursor: pointer; }
</style>`);
