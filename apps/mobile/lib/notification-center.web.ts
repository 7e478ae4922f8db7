import { followLink, type Notice, showInApp } from './notice';

// A page cannot wake itself, so what is scheduled here fires only while the app stays open.
const timers = new Map<string, ReturnType<typeof setTimeout>>();
/** A longer time-out overflows, and fires at once. */
const LONGEST_WAIT_MS = 2 ** 31 - 1;

export async function isPermitted(): Promise<boolean> {
  return globalThis.Notification?.permission === 'granted';
}

/** Browsers allow the question only in answer to a click, so Settings alone asks it. */
export async function askPermission(): Promise<boolean> {
  return (await globalThis.Notification?.requestPermission()) === 'granted';
}

async function show(notice: Notice): Promise<void> {
  if (!document.hidden || !(await isPermitted())) return showInApp(notice);
  new Notification(notice.title, { body: notice.body, tag: notice.id }).onclick = () => {
    window.focus();
    followLink(notice.link);
  };
}

export async function post(notice: Notice, at?: Date): Promise<void> {
  void cancel(notice.id);
  const wait = at ? at.getTime() - Date.now() : 0;
  if (wait <= 0) return show(notice);
  timers.set(
    notice.id,
    setTimeout(() => void post(notice, at), Math.min(wait, LONGEST_WAIT_MS)),
  );
}

export async function waitingIds(): Promise<string[]> {
  return [...timers.keys()];
}

export async function cancel(id: string): Promise<void> {
  clearTimeout(timers.get(id));
  timers.delete(id);
}

export async function clearAll(): Promise<void> {
  await Promise.all([...timers.keys()].map(cancel));
}

/** Here each notification has its own click handler. */
export function followTaps(): () => void {
  return () => undefined;
}
