import { useRef, useState } from 'react';

import { toFailure } from '@/lib/failure';
import { describeProblem } from '@/locales/i18n';

interface Attempt {
  run: (work: () => Promise<unknown>) => Promise<void>;
  busy: boolean;
  /** Why the last one failed. */
  error: string | undefined;
}

/** Signing in has no receipts, so unlike a record's form it never locks, and shows its failure in place. */
export function useAttempt(): Attempt {
  const [state, setState] = useState<{ busy: boolean; error?: string }>({ busy: false });
  const running = useRef(false);
  async function run(work: () => Promise<unknown>): Promise<void> {
    if (running.current) return;
    running.current = true;
    setState({ busy: true });
    const error = await work().then(
      () => undefined,
      (failure: unknown) => describeProblem(toFailure(failure)),
    );
    running.current = false;
    setState({ busy: false, error });
  }
  return { run, busy: state.busy, error: state.error };
}
