import helmet from 'helmet';
import type { FeatureHost } from '../featureHost';

/** `publicUrl` is an origin, so it holds no markup. The colours are those of LOOK.md. */
function renderLandingPage(publicUrl: string): string {
  return /* HTML */ `<!doctype html>
    <html lang="en">
      <head>
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <meta name="color-scheme" content="light dark" />
        <meta name="robots" content="noindex" />
        <link rel="icon" href="/console/icon.svg" />
        <title>Lintel</title>
        <style>
          body {
            margin: 10vh 1rem;
            background: light-dark(#f8fafc, #0f172a);
            color: light-dark(#0f172a, #f8fafc);
            font: 0.9375rem/1.5 system-ui;
            overflow-wrap: anywhere;
          }
          main {
            max-width: 26rem;
            margin: auto;
            padding: 1.5rem;
            border: 1px solid light-dark(#e2e8f0, #334155);
            border-radius: 1rem;
            background: light-dark(#ffffff, #1e293b);
          }
          h1 {
            font-size: 1.5rem;
          }
          a {
            color: light-dark(#2563eb, #60a5fa);
          }
        </style>
      </head>
      <body>
        <main>
          <img src="/console/icon.svg" alt="" width="64" height="64" />
          <h1>This is a Lintel server</h1>
          <p>
            Open the Lintel app on your phone, set its server to
            <strong>${publicUrl}</strong>, and sign in with your email address.
            If you were invited, the invitation is waiting there.
          </p>
          <p>If you don’t have the app, ask whoever runs this server.</p>
          <p>Agents and operators use <a href="/console/">the console</a>.</p>
        </main>
      </body>
    </html>`;
}

/** Mails name PUBLIC_URL, and mail clients turn it into a link. */
export function registerLandingPage({ context, router }: FeatureHost): void {
  const html = renderLandingPage(context.config.PUBLIC_URL);
  router.get('/', helmet(), (_request, response) => {
    response.send(html);
  });
}
