import { expect } from 'vitest';

import type { Device } from './device';
import type { Person } from '../../../apps/server/test/support/people';
import { canFix } from '../src/entry';
import { KEY_PREFIX } from '../src/entry-store';

export interface Intent {
  mark: string;
  kind: 'movement' | 'upload' | 'comment';
  memberId: string;
  device: Device;
  /** Whether the app said that it was saved. */
  saved: boolean;
  discarded: boolean;
}

/** Compares what people were told with what the server holds. */
export async function audit(admin: Person, intents: Intent[], removedMemberId?: string) {
  const all = async (path: string) => (await admin.get(`${path}?limit=200`)).items;
  const movements = await all('/stock/movements');
  const uploads = await all('/uploads');
  const comments = (await Promise.all(uploads.map(({ id }) => all(`/uploads/${id}/comments`)))).flat();
  const records = [
    ...movements.map(({ reference, byId }) => ({ mark: reference, by: byId })),
    ...uploads.map(({ comment, authorId }) => ({ mark: comment, by: authorId })),
    ...comments.map(({ text, authorId }) => ({ mark: text, by: authorId })),
  ];
  const totals = { saved: 0, applied: 0, refused: 0, discarded: 0 };

  for (const { mark, memberId, device, saved, discarded } of intents) {
    const applied = records.filter((record) => record.mark === mark);
    expect(applied.length, `${mark} is doubled`).toBeLessThanOrEqual(1);
    for (const { by } of applied) expect(by, `${mark} was sent as someone else`).toBe(memberId);

    for (const { view } of device.tabs) {
      const shown = view.entries.find((entry) => entry.note === mark);
      if (saved && !discarded)
        expect(applied.length > 0 || shown !== undefined, `${mark} is lost`).toBe(true);
      if (!shown) continue;
      // The entry that it waits for may be hidden behind its correction.
      const isHeldBack = shown.after.some((id) => device.disk.has(KEY_PREFIX + id));
      expect(shown.refusal !== undefined || isHeldBack, `${mark} is stuck`).toBe(true);
      // A removed member is told nothing, not even that an earlier attempt arrived.
      if (applied.length > 0)
        expect([memberId, canFix(shown)], `${mark} is applied and refused`).toEqual([removedMemberId, false]);
    }
    if (!saved) continue;
    totals.saved++;
    totals[
      applied.length > 0
        ? 'applied'
        : device.tabs[0].view.entries.some(({ note }) => note === mark)
          ? 'refused'
          : 'discarded'
    ]++;
  }

  for (const level of await all('/stock')) {
    const ledger = movements
      .filter(({ productId }) => productId === level.productId)
      .reduce((sum, { type, quantity }) => sum + (type === 'in' ? quantity : -quantity), 0);
    expect(level.onHand, 'A level differs from its ledger').toBe(ledger);
    expect(level.onHand).toBeGreaterThanOrEqual(0);
  }
  for (const path of uploads.flatMap(({ photoPaths }) => photoPaths)) await admin.get(`/files/${path}`);
  return totals;
}
