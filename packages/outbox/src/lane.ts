import type { Clock } from './ports';

const FIRST_DELAY_MS = 1000;
export const LONGEST_DELAY_MS = 60_000;

/** Doubles up to a cap, less up to half, so that a factory's phones do not all return at once. */
export function backOffMs(failures: number, random: number): number {
  return Math.min(FIRST_DELAY_MS * 2 ** (failures - 1), LONGEST_DELAY_MS) * (1 - random / 2);
}

export type Step = 'progressed' | 'idle' | 'failed';

/** Repeats one step until there is nothing to do, and backs off for as long as it fails or throws. */
export class Lane {
  private failures = 0;
  private running = false;
  private wokenMeanwhile = false;
  private cancelRetry?: () => void;

  constructor(
    private readonly clock: Clock,
    private readonly step: () => Promise<Step>,
  ) {}

  /** Starts at once, even in the middle of a back-off. */
  wake(): void {
    this.cancelRetry?.();
    this.cancelRetry = undefined;
    this.wokenMeanwhile = true;
    if (!this.running) void this.run();
  }

  /** Starts unless it is backing off. */
  nudge(): void {
    if (!this.cancelRetry) this.wake();
  }

  private async run(): Promise<void> {
    this.running = true;
    let step: Step;
    do {
      this.wokenMeanwhile = false;
      step = await this.step().catch((): Step => 'failed');
      this.failures = step === 'failed' ? this.failures + 1 : 0;
    } while (step === 'progressed' || this.wokenMeanwhile);
    this.running = false;
    if (step === 'failed') {
      this.cancelRetry = this.clock.schedule(
        () => this.wake(),
        backOffMs(this.failures, this.clock.random()),
      );
    }
  }
}
