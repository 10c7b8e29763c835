import path from 'node:path';

export const PROJECT_DIRECTORY = path.resolve(import.meta.dirname, '..');

/** `npm run dev` downloads the models here, and the tests use them once they exist. */
export const MODEL_DIRECTORY = path.resolve(
  process.env.MODEL_DIR || path.join(PROJECT_DIRECTORY, '.cache/models'),
);
