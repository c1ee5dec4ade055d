import { spawnSync } from 'node:child_process';
import { expect, test } from 'vitest';

function runPreview(fileName, options = [], timeZone = 'UTC') {
  const filePath = `core/test/imports/${fileName}`;
  return spawnSync('npm', ['run', '--silent', 'import:preview', '--', filePath, ...options], {
    encoding: 'utf8',
    env: { ...process.env, TZ: timeZone },
  });
}

test('prints one JSON line per record, dated in the zone of TZ', () => {
  const { stdout } = runPreview('libra-v6.csv', [], 'Europe/Berlin');

  expect(stdout.trimEnd().split('\n')).toEqual([
    '{"type":"weight","payload":{"date":"2026-03-02","kg":104.3}}',
    '{"type":"weight","payload":{"date":"2026-03-09","kg":103.7}}',
  ]);
});

test('prints skipped rows on stderr', () => {
  expect(runPreview('loseit-food-logs.csv').stderr).toContain('Line 5 skipped: This was deleted');
});

test('reads a file with no unit in the unit of --weight-unit', () => {
  expect(runPreview('happy-scale.csv', ['--weight-unit', 'lb']).stdout).toContain('"kg":104.961');
});

test.each([
  [[], 'Which unit is the weight “231.4” in? Answer with --weight-unit kg|lb|st|st.lb.'],
  [['--weight-unit', 'oz'], '--weight-unit must be one of kg, lb, st, st.lb; received oz'],
])(
  'exits with 1 and prints no record for a file with no unit and the options %j',
  (options, message) => {
    expect(runPreview('happy-scale.csv', options)).toMatchObject({
      status: 1,
      stdout: '',
      stderr: expect.stringContaining(message),
    });
  },
);
