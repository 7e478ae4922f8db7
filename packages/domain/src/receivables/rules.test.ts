import fc from 'fast-check';
import { expect, test } from 'vitest';

import { paymentProblem, receivableStatus } from './rules';

const paise = fc.integer({ min: 1, max: 50 });

test('accepted payments only move the status forward, and exactly the full amount ends it', () => {
  fc.assert(
    fc.property(paise, fc.array(paise), (amountPaise, payments) => {
      const balance = { amountPaise, receivedPaise: 0 };
      expect(receivableStatus(balance)).toBe('pending');
      for (const payment of payments) {
        const refused = paymentProblem(balance, payment) !== undefined;
        expect(refused).toBe(balance.receivedPaise + payment > amountPaise);
        if (refused) continue;
        balance.receivedPaise += payment;
        expect(receivableStatus(balance)).toBe(
          balance.receivedPaise === amountPaise ? 'received' : 'partial',
        );
      }
    }),
  );
});
