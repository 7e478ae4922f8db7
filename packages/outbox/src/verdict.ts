import type { Reason } from './entry';
import type { Reply } from './ports';

export type Verdict =
  { outcome: 'applied'; answer: unknown } | { outcome: 'refused'; reason: Reason } | { outcome: 'unknown' };

const TRY_AGAIN_STATUSES = [401, 408, 429];

/** Only our own server's reply, echoing the id, settles a write. A Wi-Fi login page also answers 200. */
export function verdictOn(id: string, { status, body }: Reply): Verdict {
  if (typeof body !== 'object' || body === null || !('id' in body) || body.id !== id)
    return { outcome: 'unknown' };
  if (status >= 200 && status < 300) return { outcome: 'applied', answer: body };
  const isRefusal = status >= 400 && status < 500 && !TRY_AGAIN_STATUSES.includes(status);
  return isRefusal && 'code' in body
    ? { outcome: 'refused', reason: body as Reason }
    : { outcome: 'unknown' };
}
