import { useRef, useState } from 'react';

import { showFailure } from '@/components/toast';
import { outcomeIsUnknown, toFailure } from '@/lib/failure';
import { newId } from '@/lib/new-id';

export interface Action {
  run: () => Promise<void>;
  busy: boolean;
}

/** A write behind one button. It keeps its id while the outcome is unknown, and shows a failure as a message. */
export function useAction(perform: (writeId: string) => Promise<unknown>): Action {
  const [busy, setBusy] = useState(false);
  const attempt = useRef<{ writeId?: string; running?: boolean }>({});

  async function run(): Promise<void> {
    if (attempt.current.running) return;
    const writeId = attempt.current.writeId ?? newId();
    attempt.current = { running: true };
    setBusy(true);
    try {
      await perform(writeId);
      attempt.current = {};
    } catch (error) {
      const failure = toFailure(error);
      attempt.current = outcomeIsUnknown(failure) ? { writeId } : {};
      showFailure(failure);
    }
    setBusy(false);
  }

  return { run, busy };
}
