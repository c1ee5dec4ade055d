import { expect, test } from 'vitest';
import { createLogger } from './logger';

test.each(['params: nausea', 'params: a note\n    at breakfast, nausea:10:30'])(
  'logs the stack frames of an error, but not its message %j',
  (message) => {
    let output = '';
    const logger = createLogger('info', { write: (line) => (output += line) });

    logger.error({ err: new Error(message) }, 'request failed');

    expect(output).toContain('logger.test.ts');
    expect(output).not.toContain('nausea');
  },
);
