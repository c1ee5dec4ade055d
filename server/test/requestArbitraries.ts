import fc from 'fast-check';

const BOUNDARY = 'boundary';
const DEPTH = 50_000;

const textArbitrary = fc.oneof(
  fc.string({ unit: 'binary' }),
  fc.string(),
  fc.constantFrom(
    '',
    '\0',
    'two\0eggs',
    '\ud800',
    '__proto__',
    'constructor',
    "'\\%_&|:*!",
    '../..',
  ),
  fc.constantFrom(999, 1001, 40_000).map((length) => 'x'.repeat(length)),
);

/** JSON source text, including values that `JSON.stringify` cannot produce. */
const jsonArbitrary = fc.oneof(
  fc.json({ stringUnit: 'binary', maxDepth: 3 }),
  textArbitrary.map((text) => JSON.stringify(text)),
  fc.constantFrom(
    '1e999',
    '-0',
    '9007199254740993',
    '{"__proto__":{"isPolluted":true}}',
    '{"constructor":{"prototype":{"isPolluted":true}}}',
    '{"constructor":null,"toString":1,"valueOf":1,"toJSON":1}',
    '['.repeat(DEPTH) + ']'.repeat(DEPTH),
    `${'{"a":'.repeat(DEPTH)}1${'}'.repeat(DEPTH)}`,
  ),
);

/** The JSON of `value`, with arbitrary JSON in place of one node or in one added field. */
export function buildMutatedJsonArbitrary(value) {
  if (typeof value !== 'object' || value === null) return jsonArbitrary;
  const marker = 'replaced node';
  const keys = Array.isArray(value) ? Object.keys(value) : [...Object.keys(value), 'extra'];
  const mutations = keys.map((key) => {
    const template = JSON.stringify(Object.assign(structuredClone(value), { [key]: marker }));
    return buildMutatedJsonArbitrary(value[key]).map((json) =>
      template.replace(`"${marker}"`, () => json),
    );
  });
  return fc.oneof(jsonArbitrary, ...mutations);
}

/** `bytes` cut short, or with a run of them overwritten. */
function buildCorruptedArbitrary(bytes) {
  return fc.tuple(fc.nat(bytes.length), fc.option(fc.uint8Array())).map(([index, patch]) => {
    const head = bytes.subarray(0, index);
    return patch ? Buffer.concat([head, patch, bytes.subarray(index + patch.length)]) : head;
  });
}

/** A Buffer becomes a file. */
function encodeForm(entries) {
  const parts = entries.flatMap(([name, value, contentType = 'text/plain']) => [
    `--${BOUNDARY}\r\nContent-Disposition: form-data; name="${name}"`,
    Buffer.isBuffer(value) ? '; filename="photo.jpg"' : '',
    `\r\nContent-Type: ${contentType}\r\n\r\n`,
    value,
    '\r\n',
  ]);
  return Buffer.concat([...parts, `--${BOUNDARY}--\r\n`].map((part) => Buffer.from(part)));
}

const contentTypeArbitrary = fc.oneof(
  fc.constantFrom(
    'application/json',
    'application/json; charset=utf-16',
    'text/plain',
    'text/plain; charset=unknown',
    'image/jpeg',
    'application/x-www-form-urlencoded',
    'multipart/form-data',
    'multipart/form-data; boundary=',
    `multipart/form-data; boundary=${BOUNDARY}`,
    `multipart/mixed; boundary=${BOUNDARY}`,
  ),
  fc.string(),
);

export const anyBodyArbitrary = fc.record({
  contentType: contentTypeArbitrary,
  body: fc.oneof(jsonArbitrary, fc.uint8Array().map(Buffer.from), fc.constant('1'.repeat(2 ** 21))),
});

export function buildJsonBodyArbitrary(validBody) {
  return fc.record({
    contentType: fc.constant('application/json'),
    body: fc.oneof(
      { weight: 4, arbitrary: buildMutatedJsonArbitrary(validBody) },
      buildCorruptedArbitrary(Buffer.from(JSON.stringify(validBody))),
    ),
  });
}

export function buildFormBodyArbitrary(validFields) {
  const validEntries = Object.entries(validFields);
  const imageArbitrary = buildCorruptedArbitrary(validFields.image);
  const entryArbitrary = fc.tuple(
    fc.oneof(fc.constantFrom(...Object.keys(validFields)), textArbitrary),
    fc.oneof(textArbitrary, jsonArbitrary, imageArbitrary),
    contentTypeArbitrary,
  );
  return fc.record({
    contentType: fc.constant(`multipart/form-data; boundary=${BOUNDARY}`),
    body: fc.oneof(
      fc.array(fc.oneof(fc.constantFrom(...validEntries), entryArbitrary)).map(encodeForm),
      entryArbitrary.map((entry) => encodeForm([...validEntries, entry])),
      imageArbitrary.map((image) => encodeForm(Object.entries({ ...validFields, image }))),
      buildCorruptedArbitrary(encodeForm(validEntries)),
    ),
  });
}

/** A path segment or a query value, validly encoded or not. */
export const urlComponentArbitrary = fc.oneof(
  textArbitrary.map((text) => encodeURIComponent(text.toWellFormed())),
  fc.constantFrom(
    '%',
    '%zz',
    '%c0%af',
    '%ed%a0%80',
    '1e999',
    '-1',
    '9'.repeat(30),
    '1&since=2&query=3',
  ),
  fc.stringMatching(/^\d{1,15}$/),
);
