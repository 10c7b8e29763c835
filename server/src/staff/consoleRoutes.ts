import { hash } from 'node:crypto';
import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';
import express, { type Response } from 'express';
import helmet from 'helmet';
import { ApiError } from '../core/errors';
import { PACKAGE_DIRECTORY } from '../core/packageDirectory';
import type { FeatureHost } from '../featureHost';

export const CONSOLE_OUTPUT_DIRECTORY = path.join(
  PACKAGE_DIRECTORY,
  '../console/out',
);
const NOT_FOUND_PAGE_PATH = path.join(CONSOLE_OUTPUT_DIRECTORY, '404.html');

/** A static export cannot carry nonces, so the policy lists the hashes of the page's inline scripts. */
function buildContentSecurityPolicy(html: string, publicUrl: string): string {
  const scriptHashes = [
    ...html.matchAll(/<script(?![^>]* src=)[^>]*>(.*?)<\/script>/gs),
  ].map(([, script = '']) => `'sha256-${hash('sha256', script, 'base64')}'`);
  const sources = `'self' ${new URL(publicUrl).origin}`;
  return [
    "default-src 'none'",
    `script-src 'self' ${scriptHashes.join(' ')}`,
    // The toast and dialog libraries add style elements at run time.
    "style-src 'self' 'unsafe-inline'",
    `connect-src ${sources}`,
    `img-src ${sources}`,
    // hls.js feeds the video element through a blob: URL.
    `media-src ${sources} blob:`,
    "base-uri 'none'",
    "form-action 'none'",
    "frame-ancestors 'none'",
  ].join('; ');
}

export function registerConsole({ context, router }: FeatureHost): void {
  function setPagePolicy(response: Response, filePath: string): void {
    if (filePath.endsWith('.html')) {
      const html = readFileSync(filePath, 'utf8');
      response.set(
        'Content-Security-Policy',
        buildContentSecurityPolicy(html, context.config.PUBLIC_URL),
      );
    }
  }

  router.use('/console', helmet());
  router.use(
    '/console/_next/static',
    express.static(path.join(CONSOLE_OUTPUT_DIRECTORY, '_next/static'), {
      immutable: true,
      maxAge: '1y',
    }),
  );
  router.use(
    '/console',
    express.static(CONSOLE_OUTPUT_DIRECTORY, { setHeaders: setPagePolicy }),
  );
  router.get('/console{/*page}', (_request, response) => {
    if (!existsSync(NOT_FOUND_PAGE_PATH)) {
      throw new ApiError(
        'unavailable',
        'The console has not been built. Run npm run build.',
      );
    }
    setPagePolicy(response, NOT_FOUND_PAGE_PATH);
    response.status(404).send(readFileSync(NOT_FOUND_PAGE_PATH, 'utf8'));
  });
}
