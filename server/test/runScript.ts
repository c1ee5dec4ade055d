import { spawnSync } from 'node:child_process';
import path from 'node:path';
import { SERVER_DIRECTORY } from '../src/paths';

/** Runs `scriptPath`, which is relative to `src`, and returns its `status`, `stdout` and `stderr`. */
export function runScript(scriptPath, variables, { scriptArguments = [], input }) {
  return spawnSync(
    process.execPath,
    ['--import', 'tsx', path.join(SERVER_DIRECTORY, 'src', scriptPath), ...scriptArguments],
    { env: { ...process.env, ...variables }, input, encoding: 'utf8' },
  );
}
