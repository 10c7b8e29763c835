import { expect, it } from 'vitest';
import { buildOpenApiDocument } from './openApiDocument';

it('keeps docs/openapi.json equal to the declared routes (run `npm run openapi`)', async () => {
  await expect(
    `${JSON.stringify(buildOpenApiDocument(), null, 1)}\n`,
  ).toMatchFileSnapshot('../../docs/openapi.json');
});
