import { setImmediate as microtasksDone } from 'node:timers/promises';

import fc from 'fast-check';

/** Virtual time and seeded chance. One event runs at a time, so a seed always gives the same run. */
export class World {
  now = 0;
  /** While false, `happens` is never true, and the queues can drain. */
  faulty = true;
  /** How often each fault struck. */
  readonly faults: Record<string, number> = {};
  private events: { at: number; run: () => unknown }[] = [];
  private readonly draws: Iterator<number>;

  constructor(seed: number) {
    const batches = function* () {
      for (let batch = 0; ; batch++) {
        const options = { seed: seed * 10_000 + batch, numRuns: 2000, unbiased: true };
        yield* fc.sample(fc.integer({ min: 0, max: 2 ** 30 - 1 }), options);
      }
    };
    this.draws = batches();
  }

  random = () => this.draws.next().value / 2 ** 30;
  below = (limit: number) => Math.floor(this.random() * limit);
  pick = <Item>(items: Item[]) => items[this.below(items.length)];

  happens(fault: string, chance: number) {
    const struck = this.faulty && this.random() < chance;
    if (struck) this.faults[fault] = (this.faults[fault] ?? 0) + 1;
    return struck;
  }

  after(delayMs: number, run: () => unknown) {
    const event = { at: this.now + delayMs, run };
    this.events.push(event);
    this.events.sort((one, other) => one.at - other.at);
    return () => {
      this.events = this.events.filter((other) => other !== event);
    };
  }

  async runUntil(time: number) {
    await microtasksDone();
    while (this.events.length > 0 && this.events[0].at <= time) {
      const event = this.events.shift()!;
      this.now = event.at;
      await event.run();
      await microtasksDone();
    }
    this.now = time;
  }
}
