import fc from 'fast-check';
import { expect, test } from 'vitest';

import { fitWithin, storedFileName } from './rules';

test('any name becomes one that can be stored, sent in a header and saved, and then stays the same', () => {
  fc.assert(
    fc.property(
      fc.string({
        unit: fc.oneof(
          fc.string({ unit: 'binary', minLength: 1, maxLength: 1 }),
          fc.constantFrom(...'./\\ \n\0"', '\uD800'),
        ),
        maxLength: 300,
        size: 'max',
      }),
      (typed) => {
        const name = storedFileName(`${typed}a.pdf`);
        expect(name).toMatch(/^(?![.\s])[^/\\"\p{Cc}\p{Cs}]{0,145}a\.pdf$/u);
        expect(storedFileName(name)).toBe(name);
      },
    ),
  );
});

test('a name in an Indian script is kept, joiners included', () => {
  for (const name of ['सुरक्षा नियम (2).pdf', 'மஞ்சள்.docx', 'क्\u200Dष.txt'])
    expect(storedFileName(name)).toBe(name);
  expect(storedFileName(' .. ')).toBe('file');
});

test('a fitted photo keeps its shape, and is never enlarged or emptied', () => {
  const side = fc.integer({ min: 1, max: 20_000 });
  fc.assert(
    fc.property(side, side, side, (width, height, limit) => {
      const fitted = fitWithin({ width, height }, limit);
      const long = Math.max(width, height);
      expect(Math.max(fitted.width, fitted.height)).toBe(Math.min(long, limit));
      expect(Math.min(fitted.width, fitted.height)).toBeGreaterThan(0);
      expect(Math.abs(fitted.width * height - fitted.height * width)).toBeLessThanOrEqual(long);
    }),
  );
});
