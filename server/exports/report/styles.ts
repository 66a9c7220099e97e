import { NOT_FOR_NAVIGATION } from '../words';

export const styles = `
  :root {
    --ocean: #1565c0; --deep: #0d47a1; --tint: #e3f2fd; --buoy: #ff5722; --border: #e0e0e0;
    --text: #212121; --muted: #616161; --caution: #8a3b00; --caution-tint: #fff3e0;
  }
  * { box-sizing: border-box; margin: 0; }
  body { color: var(--text); font: 1rem/1.5 Inter, system-ui, sans-serif; overflow-wrap: anywhere; }
  header, main { padding: 24px max(16px, 50% - 420px); }
  header { border-bottom: 4px solid var(--buoy); background: var(--ocean); color: white; }
  nav { display: flex; flex-wrap: wrap; gap: 8px; margin-top: 16px; }
  nav a {
    padding: 10px 16px; border-radius: 22px; background: var(--deep); color: white;
    text-decoration: none;
  }
  h1 { margin-top: 8px; font-size: 2rem; line-height: 1.2; }
  h2 { margin: 32px 0 12px; color: var(--deep); font-size: 1.5rem; }
  h3 { font-size: 1.125rem; line-height: 1.35; }
  h4, dt, small, .quiet { color: var(--muted); font-size: 0.875rem; font-weight: 400; }
  h4, dl, blockquote, p.typed, .vertices { margin-top: 10px; }
  p.description { margin-top: 20px; font-size: 1.125rem; }
  a { color: var(--ocean); }
  article { margin-bottom: 12px; padding: 16px; border: 1px solid var(--border); border-radius: 12px; }
  article:target { border-color: var(--ocean); }
  dl { display: flex; flex-wrap: wrap; gap: 10px 32px; }
  ol { padding-left: 1.75em; }
  blockquote { padding-left: 12px; border-left: 3px solid var(--border); }
  img { display: block; width: 100%; max-height: 280px; margin-bottom: 10px; object-fit: contain; }
  small { display: block; }
  ::marker { color: var(--ocean); font-size: 0.75rem; font-weight: 700; }
  .row { display: list-item; margin-left: 1em; }
  .typed { white-space: pre-wrap; }
  .caution { padding: 12px 16px; border-radius: 12px; background: var(--caution-tint); color: var(--caution); }
  .vertices { columns: 15em; padding: 0; list-style-position: inside; font-variant-numeric: tabular-nums; }
  .tiles { display: grid; grid-template-columns: repeat(auto-fill, minmax(14rem, 1fr)); gap: 0 12px; }
  .card {
    display: block; margin-top: 8px; padding: 8px 12px; border-radius: 8px;
    background: var(--tint); color: inherit; text-decoration: none;
  }

  @page {
    margin: 18mm 16mm;
    @bottom-left { content: '${NOT_FOR_NAVIGATION}'; font: 9pt sans-serif; }
    @bottom-right { content: counter(page) ' of ' counter(pages); font: 9pt sans-serif; }
  }
  @media print {
    html { font-size: 10pt; }
    header, main { padding: 12px 2px; }
    header { background: none; color: var(--deep); }
    nav { display: none; }
    h2, h3, h3 + .quiet, h4, dt { break-after: avoid; }
    .tiles article, .card, li { break-inside: avoid; }
    .caution { border: 1px solid; }
    .card { border: 1px solid var(--border); }
  }
`;
