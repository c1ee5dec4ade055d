import { spawnSync } from 'node:child_process';
import path from 'node:path';
import { SERVER_DIRECTORY } from '../src/paths';

/** Runs `scriptPath`, which is relative to `src`, with the variables of a test server. */
export function runScript(
  { databaseUrl, dependencies },
  scriptPath,
  { scriptArguments = [], input },
) {
  const environment = {
    ...process.env,
    DATABASE_URL: databaseUrl,
    AUTH_SECRET: dependencies.authSecret,
    MEDIA_DIRECTORY: dependencies.mediaDirectory,
  };
  return spawnSync(
    process.execPath,
    ['--import', 'tsx', path.join(SERVER_DIRECTORY, 'src', scriptPath), ...scriptArguments],
    { env: environment, input, encoding: 'utf8' },
  );
}
