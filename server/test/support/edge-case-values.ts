import fc from 'fast-check';

/** PROPERTY_RUN_FACTOR=50 searches 50 times as long as CI does. */
const RUN_FACTOR = Number(process.env.PROPERTY_RUN_FACTOR ?? 1);

export const PROPERTY_TEST_OPTIONS = { timeout: 180_000 * RUN_FACTOR };

export function assertProperty(runCount: number, arbitrary, checkValue) {
  return fc.assert(fc.asyncProperty(arbitrary, checkValue), { seed: 1, numRuns: runCount * RUN_FACTOR });
}

const UNSTORABLE_TEXTS = ['\0', 'a\0b', '\uD800', 'a\uDC00'];
const SYNTAX_TEXTS = [
  '',
  ' ',
  '%',
  '\\',
  '"',
  "';--",
  '=1+1',
  '<b>',
  'a\r\nb',
  '{{url}} $t(common.yes) $&',
  '{a,b}',
  '([',
];
const PROPERTY_NAMES = ['__proto__', 'constructor', 'toString', 'null'];
const LONG_TEXTS = ['x'.repeat(80), '😀'.repeat(80), 'ﷺ'.repeat(80), '漢'.repeat(500), 'x'.repeat(10_000)];
// None is in the year after the test clock's start, where a stored shift would overlap those of later tests.
const EXTREME_DATES = ['1000-01-01', '1582-10-10', '1893-04-01', '1969-12-31', '2026-03-29', '8999-12-31'];
const EXTREME_NUMBERS = [0, -1, 0.5, 5e-324, 1e-308, 1e308, 2 ** 31 - 1, 2 ** 31, 2 ** 53];

export const edgeCaseText = fc.oneof(
  { weight: 3, arbitrary: fc.constantFrom(...UNSTORABLE_TEXTS, ...SYNTAX_TEXTS, ...PROPERTY_NAMES, ...LONG_TEXTS) },
  fc.string({ unit: 'binary' }),
);

export const edgeCaseDate = fc.constantFrom(...EXTREME_DATES, '0000-00-00', '2027-02-30', '9999-12-31');

export const edgeCaseTime = fc.constantFrom('00:00', '02:30', '23:59', '24:00');

export const edgeCaseInstant = fc
  .tuple(edgeCaseDate, edgeCaseTime, fc.constantFrom('Z', ':59.999999999Z', '+23:59', '-23:59', '+99:99'))
  .map(([date, time, suffix]) => `${date}T${time}${suffix}`);

export const edgeCaseNumber = fc.constantFrom(...EXTREME_NUMBERS);

export const edgeCaseJson = fc.oneof(
  fc.jsonValue({ maxDepth: 3 }),
  edgeCaseText,
  edgeCaseNumber,
  fc.constant(JSON.parse('{"__proto__":{"role":"admin"},"constructor":{"prototype":{}},"toString":1}')),
);

const edgeCaseCursor = fc
  .array(fc.oneof(edgeCaseText, edgeCaseNumber, edgeCaseInstant), { minLength: 2, maxLength: 2 })
  .map((values) => Buffer.from(JSON.stringify(values)).toString('base64url'));

/** Extreme values of the JSON Schema's own type, so that many of them pass validation and reach a handler. */
function generateTypedValues(schema) {
  if (schema.anyOf) return fc.oneof(...schema.anyOf.map(generateTypedValues));
  if (schema.enum) return fc.constantFrom(...schema.enum);
  switch (schema.type) {
    case 'null':
      return fc.constant(null);
    case 'boolean':
      return fc.boolean();
    case 'integer':
    case 'number':
      return fc.oneof(fc.constantFrom(schema.minimum ?? 0, schema.maximum ?? 0), edgeCaseNumber);
    case 'array':
      return fc.array(generateTypedValues(schema.items), { maxLength: 3 });
    case 'object':
      return generateFieldOverrides(schema.properties);
    case 'string': {
      const matchesPattern = (example) => schema.pattern !== undefined && new RegExp(schema.pattern).test(example);
      if (matchesPattern('record_id')) return fc.oneof(fc.uuid(), edgeCaseText);
      if (matchesPattern('2027-01-01T00:00Z')) return edgeCaseInstant;
      if (matchesPattern('2027-01-01')) return edgeCaseDate;
      return matchesPattern('00:00') ? edgeCaseTime : edgeCaseText;
    }
    default:
      return edgeCaseJson;
  }
}

/** Edge-case values for up to three of `properties`, to be merged into a valid object. */
export function generateFieldOverrides(properties: object = {}) {
  const entries = Object.entries(properties).map(([name, schema]) => {
    const typedValues = name === 'cursor' ? edgeCaseCursor : generateTypedValues(schema);
    return fc.tuple(fc.constant(name), fc.oneof({ weight: 5, arbitrary: typedValues }, edgeCaseJson));
  });
  if (entries.length === 0) return fc.constant({});
  return fc.array(fc.oneof(...entries), { minLength: 1, maxLength: 3 }).map(Object.fromEntries);
}
