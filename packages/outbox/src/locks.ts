import type { Exclusively } from './ports';

/** Locks among the callers in one process. */
export function processLocks(): Exclusively {
  const tails = new Map<string, Promise<unknown>>();
  return (name, work) => {
    const result = (tails.get(name) ?? Promise.resolve()).then(work);
    tails.set(name, Promise.allSettled([result]));
    return result;
  };
}
