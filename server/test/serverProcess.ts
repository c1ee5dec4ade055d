import { serveParent } from './childServer';
import { startTestServer } from './testServer';

const server = await startTestServer();
await serveParent(server, {
  advanceClock: server.advanceClock,
  getLatestCode: ({ email }) => server.inbox.getLatestCode(email),
});
