import { afterAll } from 'vitest';
import { startStack } from './stack';

/** A stack that lasts for one test file. */
export async function stackForFile(options?) {
  const stack = await startStack(options);
  afterAll(() => stack.close());
  return stack;
}
