import { readStorageConfig } from './config';
import type { Context } from './context';
import { connectDatabase } from './db/database';
import { getRootMessage } from './rootCause';

/** Runs an operator's `command` on the server's database and media directory, and reports a failure. */
export async function runCommand(command: (context: Context) => Promise<void>): Promise<void> {
  try {
    const config = readStorageConfig(process.env);
    const database = connectDatabase(config.DATABASE_URL, (error) => console.error(error.message));
    await command({
      database,
      authSecret: config.AUTH_SECRET,
      mediaDirectory: config.MEDIA_DIRECTORY,
      getNow: () => new Date(),
    }).finally(() => database.$client.end());
  } catch (error) {
    console.error(`Failed: ${getRootMessage(error)}`);
    process.exitCode = 1;
  }
}
