const styles = `
  :root {
    --ocean: #1565c0; --deep: #0d47a1; --tint: #e3f2fd; --buoy: #ff5722;
    --text: #212121; --muted: #616161; --error: #d32f2f;
  }
  * { box-sizing: border-box; }
  body {
    min-height: 100vh; margin: 0; padding: 0 16px 32px; color: var(--text);
    background: linear-gradient(var(--ocean) 200px, var(--tint) 200px);
    font: 1rem/1.5 Inter, system-ui, sans-serif;
  }
  header {
    display: flex; align-items: center; justify-content: center; gap: 12px;
    padding: 48px 0 32px; color: white; font-size: 1.75rem; font-weight: 700;
  }
  main {
    max-width: 420px; margin: 0 auto; padding: 28px 24px; border-radius: 16px;
    background: white; box-shadow: 0 4px 24px #0d47a126;
  }
  h1 { margin: 0; font-size: 1.5rem; line-height: 1.25; }
  p { margin: 12px 0 0; color: var(--muted); }
  strong { color: var(--text); }
  label { display: block; margin: 20px 0 6px; font-weight: 600; }
  input, button { width: 100%; min-height: 52px; border-radius: 12px; font: inherit; }
  input { padding: 0 14px; border: 1px solid var(--muted); }
  small { display: block; margin-top: 8px; color: var(--muted); font-size: 0.875rem; }
  button {
    margin-top: 24px; border: 0; background: var(--ocean); color: white;
    font-weight: 600; cursor: pointer;
  }
  button:hover, button:active { background: var(--deep); }
  :focus-visible { outline: 2px solid var(--ocean); outline-offset: 2px; }
  [aria-invalid='true'] { border-color: var(--error); outline-color: var(--error); }
  [role='alert'] { color: var(--error); }
`;

const buoy = `
  <svg width="40" height="40" viewBox="0 0 40 40" aria-hidden="true">
    <circle cx="20" cy="20" r="20" fill="white" />
    <circle cx="20" cy="9" r="2.5" fill="var(--buoy)" />
    <path d="M17.5 13h5L26 25H14z" fill="var(--buoy)" />
    <path d="M8 28q3 3 6 0q3 3 6 0q3 3 6 0q3 3 6 0" fill="none" stroke="var(--ocean)"
      stroke-width="2" stroke-linecap="round" stroke-linejoin="round" />
  </svg>`;

export function layout(title: string, contentHtml: string): string {
  return `<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8">
    <meta name="viewport" content="width=device-width, initial-scale=1">
    <link rel="icon" href="data:,">
    <title>${title} · Lagan</title>
    <style>${styles}</style>
  </head>
  <body>
    <header>${buoy} Lagan</header>
    <main><h1>${title}</h1>${contentHtml}</main>
  </body>
</html>`;
}
