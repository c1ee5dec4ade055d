import { expect, test } from 'vitest';
import { readDeletedUserIds } from './readDeletedUserIds';

const USER_ID = '3f2c1a9e-5b7d-4c8e-9a10-0123456789ab';
const DELETION_LINE = `{"level":30,"time":1,"deletedUserId":"${USER_ID}","msg":"account deleted"}`;
const REQUEST_LINE = '{"level":30,"time":1,"msg":"request completed"}';

test.each([
  ['plain lines', [REQUEST_LINE, DELETION_LINE]],
  ['overlapping files', [DELETION_LINE, DELETION_LINE]],
  ["npm's banner and empty lines", ['> weektide start', '', DELETION_LINE]],
  ["journalctl's prefix", [`Jan 08 10:00:00 host node[7]: ${DELETION_LINE}`]],
  ['a byte order mark and CRLF', [`\ufeff${DELETION_LINE}\r`]],
])('finds the id once in %s', async (_, lines) => {
  expect(await readDeletedUserIds(lines)).toEqual([USER_ID]);
});

test('finds no id in a log without deletions', async () => {
  expect(await readDeletedUserIds([REQUEST_LINE])).toEqual([]);
});

test.each([
  ['empty input', [], "must be the server's log"],
  ['gzip data', ['\x1f\x8b\x08\0'], "must be the server's log"],
  ['a truncated deletion', [REQUEST_LINE, DELETION_LINE.slice(0, 50)], 'line 2'],
  ['a deletion wrapped in other JSON', [JSON.stringify({ log: DELETION_LINE })], 'line 1'],
])('refuses %s', async (_, lines, message) => {
  await expect(readDeletedUserIds(lines)).rejects.toThrow(message);
});
