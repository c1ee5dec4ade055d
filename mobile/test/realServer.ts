import { forkServer } from '@weektide/server/test/childServer';

/** Starts the real server, on its own PostgreSQL database and SMTP inbox. */
export function startRealServer() {
  return forkServer(require.resolve('@weektide/server/test/serverProcess'));
}
