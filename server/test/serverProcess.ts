import { serveParent } from './childServer';
import { startTestServer } from './testServer';

const server = await startTestServer();
await serveParent(server, { getLatestCode: ({ email }) => server.inbox.getLatestCode(email) });
