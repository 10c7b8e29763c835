import { afterAll } from 'vitest';
import { Teardown } from './teardown';

/** Closes a test file's resources in reverse order, also when its set-up has failed. */
export function useTeardown() {
  const teardown = new Teardown();
  afterAll(() => teardown.run());
  return teardown;
}
