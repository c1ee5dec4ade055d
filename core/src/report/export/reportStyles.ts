import { PAGE_MARGIN_PT } from './paperSize';

/** The severity fills differ in lightness, and each cell names its rating, so they print in gray. */
export const REPORT_STYLES = /* CSS */ `
  /* Only iOS has this property. It takes its margins from the print call, and would add these. */
  @supports not (-webkit-touch-callout: none) { @page { margin: ${PAGE_MARGIN_PT}pt; } }
  * { box-sizing: border-box; margin: 0; }
  html { -webkit-print-color-adjust: exact; print-color-adjust: exact; -webkit-text-size-adjust: none; }
  body { color: #0f172a; font: 11px/15px -apple-system, Roboto, Helvetica, Arial, sans-serif; }
  header { display: flex; justify-content: space-between; align-items: baseline; padding-bottom: 6px; border-bottom: 2px solid; }
  header p { font-size: 13px; font-weight: 600; }
  h1 { font-size: 22px; line-height: 28px; }
  h2 { margin: 14px 0 3px; font-size: 13px; line-height: 18px; break-after: avoid; }
  h2 small { margin-left: 6px; font-size: 10px; font-weight: 400; }
  small, dl, th, footer { color: #475569; }
  dl { display: flex; flex-wrap: wrap; }
  dl div { width: 32%; padding: 9px 8px 0 0; }
  dl div:nth-child(3n + 1) { width: 36%; }
  dl b { display: block; color: #0f172a; font-size: 14px; line-height: 19px; }
  strong, aside { display: block; margin-top: 6px; }
  table { width: 100%; border-collapse: collapse; table-layout: fixed; }
  tr { break-inside: avoid; }
  th { font-size: 10px; font-weight: 600; text-align: left; border-bottom: 1px solid #64748b; }
  td { border-bottom: 1px solid #cbd5e1; vertical-align: top; white-space: pre-wrap; overflow-wrap: anywhere; unicode-bidi: plaintext; }
  th, td { padding: 2px 8px 2px 0; }
  footer { margin-top: 12px; font-size: 10px; break-inside: avoid; }
  .grid th:first-child { width: 140px; }
  .grid th + th, .grid td + td { padding: 2px 0; font-size: 10px; text-align: center; white-space: nowrap; }
  .grid td { vertical-align: middle; }
  .grid td + td { padding: 1px 0; border: 1px solid #cbd5e1; line-height: 11px; }
  .grid b { display: block; }
  .grid table { width: calc(100% - 1px); }
  .severity-1 { background: #fef3c7; }
  .severity-2 { background: #fdb874; }
  .severity-3 { background: #7c2d12; color: #fff; }
  .periods th:first-child { width: 27%; }
  .periods th:last-child { width: 23%; }
  .notes th { width: 14%; }
  .notes th:nth-child(3) { width: 8%; }
  .notes th:nth-child(4) { width: 24%; }
  .notes th:last-child { width: 40%; }
  .columns { display: flex; justify-content: space-between; }
  .weight { flex: 1; }
  .weight svg { display: block; width: 100%; height: 150px; }
  .intake { width: 33%; }
  .intake th + th, .intake td + td { padding-right: 0; text-align: right; }
  .details { break-before: page; }
`;
