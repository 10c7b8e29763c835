import helmet from 'helmet';
import type { FeatureHost } from '../featureHost';

/** `publicUrl` is an origin, so it holds no markup. */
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
          main {
            max-width: 26rem;
            margin: 15vh auto;
            padding: 0 1rem;
            font: 1rem/1.5 system-ui;
            overflow-wrap: anywhere;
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
