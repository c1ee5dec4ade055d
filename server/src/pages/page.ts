export interface Page {
  path: string;
  title: string;
  /** Returns HTML. `contactLink` is an anchor to the operator's email address. */
  renderBody: (contactLink: string) => string;
}

const STYLES = /* CSS */ `
  :root {
    color-scheme: light dark;
    --background: #f4f6fb; --text: #0f172a; --border: #e2e8f0; --primary: #1d5be0; --tint: #e3edfe;
  }
  @media (prefers-color-scheme: dark) {
    :root {
      --background: #0b1220; --text: #f1f5f9; --border: #24304a; --primary: #60a5fa; --tint: #1d2e52;
    }
  }
  body {
    max-width: 40rem; margin: 0 auto; padding: 1.5rem 1.25rem; overflow-wrap: break-word;
    background: var(--background); color: var(--text); font: 1.0625rem/1.55 system-ui, sans-serif;
  }
  header { color: var(--primary); font-weight: 700; }
  h1 { margin: 0.5rem 0 1rem; font-size: 1.875rem; line-height: 1.2; }
  h2 { margin: 2rem 0 0; font-size: 1.25rem; line-height: 1.3; }
  p, ul, ol { margin: 0.75rem 0; }
  ul, ol { padding-left: 1.5rem; }
  li + li { margin-top: 0.5rem; }
  a { color: var(--primary); }
  .summary { padding: 1rem; border-radius: 1rem; background: var(--tint); }
  nav { margin-top: 2rem; padding-top: 0.75rem; border-top: 1px solid var(--border); }
  nav a { display: inline-block; margin-right: 1.25rem; padding: 0.625rem 0; }
`;

export function renderPage(page: Page, linkedPages: Page[], contactLink: string): string {
  const links = linkedPages.map(({ path, title }) => `<a href=".${path}">${title}</a>`);
  return /* HTML */ `<!doctype html>
    <html lang="en">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <title>${page.title} · Weektide</title>
        <style>
          ${STYLES}
        </style>
      </head>
      <body>
        <header>Weektide</header>
        <main>
          <h1>${page.title}</h1>
          ${page.renderBody(contactLink)}
        </main>
        <nav>${links.join('')}</nav>
      </body>
    </html>`;
}
