import fc from 'fast-check';

/** The part of JSON Schema that the OpenAPI document uses. */
export interface Shape {
  type?: string | string[];
  format?: string;
  enum?: unknown[];
  const?: unknown;
  anyOf?: Shape[];
  oneOf?: Shape[];
  properties?: Record<string, Shape>;
  required?: string[];
  items?: Shape;
}

const cursorOf = (value: unknown) => Buffer.from(JSON.stringify(value)).toString('base64url');
/** JSON.stringify cannot write these numbers, so they travel as marked text. */
const raw = (digits: string) => `raw:${digits}`;
export const jsonOf = (value: unknown) => JSON.stringify(value)?.replace(/"raw:([^"]+)"/g, '$1');

const HOSTILE = [
  ...[
    '\0',
    'a\0b',
    '\ud800',
    'a\udc00',
    '',
    ' ',
    '\u202e',
    '%',
    '\\',
    `'; drop table sites; --`,
    '{"a"}',
    '../..',
    '__proto__',
    'constructor',
  ],
  ...['x'.repeat(5000), 'ﷺ'.repeat(100), 'İ'.repeat(200), '😀'.repeat(50), 'NaN', 'Infinity', '1,5', '0x10'],
  ...[
    '0000-00-00',
    '2027-02-30',
    '0001-01-01',
    '2000-01-01',
    '2099-12-31',
    '9999-12-31',
    '2027-01-01T25:00:00Z',
    '2000-01-01T00:00:00+23:59',
    '2099-12-31T23:59:59Z',
  ],
  ...['00000000-0000-0000-0000-000000000000', 'FFFFFFFF-FFFF-FFFF-FFFF-FFFFFFFFFFFF', '_', 'a_b'],
  ...[
    0,
    -1,
    0.00001,
    1e-320,
    999_999_999,
    999_999_999.9999,
    2 ** 31,
    2 ** 53,
    1e21,
    -1e308,
    raw('1e999'),
    raw('-0'),
    raw('9'.repeat(400)),
  ],
  ...[
    null,
    undefined,
    true,
    false,
    [],
    [null],
    [[]],
    {},
    { toString: 1 },
    { length: 1e9 },
    Array(300).fill('a'),
  ],
  ...[
    [],
    {},
    ['\0'],
    ['\0', '\0'],
    ['\ud800', 'a'],
    [1e308, 1e308],
    ['a', 'b'],
    ['a', 'b', 'c'],
    [-1],
    [1.5],
    ['infinity', '00000000-0000-0000-0000-000000000000'],
  ].map(cursorOf),
];
const hostile = fc.constantFrom(...HOSTILE);

const TEXT_BY_NAME = {
  email: 'stores@example.com',
  phone: '9876543210',
  gstin: '27AAACS1111A1ZA',
  param: 'Viscosity',
  batchNo: 'F1',
};

/** A value that is likely to pass, so that the one spoiled part gets as deep as it can. */
export function plausible(
  shape: Shape,
  name: string,
  idFor: (name: string) => fc.Arbitrary<string>,
): fc.Arbitrary<unknown> {
  const choices = shape.anyOf ?? shape.oneOf;
  if (choices) return fc.oneof(...choices.map((choice) => plausible(choice, name, idFor)));
  if (shape.enum || 'const' in shape) return fc.constantFrom(...(shape.enum ?? [shape.const]));
  if (shape.format === 'uuid' || /Id$/.test(name)) return idFor(name);
  if (shape.format?.startsWith('date'))
    return fc.constant(new Date().toISOString().slice(0, shape.format === 'date' ? 10 : 24));
  switch ([shape.type].flat()[0]) {
    case 'object': {
      const fields = Object.entries(shape.properties ?? {}).map(([key, field]) => [
        key,
        plausible(field, key, idFor),
      ]);
      return fc.record(Object.fromEntries(fields), { requiredKeys: shape.required ?? [] });
    }
    case 'array':
      return fc.array(plausible(shape.items ?? {}, name.replace(/s$/, ''), idFor), {
        minLength: 1,
        maxLength: 2,
      });
    case 'integer':
    case 'number':
      return fc.constantFrom(1, 1, 2, 5);
    case 'boolean':
      return fc.boolean();
    case 'null':
      return fc.constant(null);
    default:
      if (name === 'cursor') return fc.constant(undefined);
      return name in TEXT_BY_NAME ? fc.constant(TEXT_BY_NAME[name]) : fc.stringMatching(/^[a-z]{3,8}$/);
  }
}

/** Puts a hostile value in one place that the schema knows, at any depth. */
export function spoiled(value, shape: Shape): fc.Arbitrary<unknown> {
  const { properties = {}, items } = shape.anyOf?.[0] ?? shape.oneOf?.[0] ?? shape;
  const keys = Object.keys(properties);
  if (items && Array.isArray(value))
    return fc.oneof(
      hostile,
      spoiled(value[0], items).map((item) => [item, ...value.slice(1)]),
    );
  if (keys.length === 0 || !value) return hostile;
  const inside = fc
    .constantFrom(...keys)
    .chain((key) => spoiled(value[key], properties[key]).map((field) => ({ ...value, [key]: field })));
  return fc.oneof({ arbitrary: inside, weight: 19 }, { arbitrary: hostile, weight: 1 });
}

/** A lone surrogate has no encoding, so it goes as the bytes that a careless client would send. */
export function inUrl(value: unknown) {
  const text = typeof value === 'string' ? value.replace(/^raw:/, '') : (JSON.stringify(value) ?? '');
  return encodeURIComponent(text.toWellFormed()).replaceAll('%EF%BF%BD', '%ED%A0%80');
}

export const brokenMultipart = fc
  .tuple(
    fc.constantFrom('id', 'name', 'siteId', '__proto__', 'file'),
    hostile,
    hostile,
    hostile,
    fc.constantFrom(0, 0, 0, 8, 60),
  )
  .map(([field, text, name, content, cut]) => {
    const part = (disposition, value) =>
      `--x\r\nContent-Disposition: form-data; ${disposition}\r\n\r\n${value}\r\n`;
    const written = (value) => (typeof value === 'string' ? value : jsonOf(value));
    const whole = `${part(`name="${field}"`, written(text))}${part(`name="file"; filename="${written(name)}.csv"`, `Name,Type,Unit\n${written(content)},raw,kg`)}--x--\r\n`;
    return whole.slice(0, whole.length - cut);
  });
