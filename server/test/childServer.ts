import { fork } from 'node:child_process';
import { once } from 'node:events';

// The server's ES modules load under neither jest-expo nor Playwright, so their tests fork it.

/** Forks `scriptPath`, which must call `serveParent`, and resolves once it listens. */
export async function forkServer(scriptPath) {
  const child = fork(scriptPath, { execArgv: ['--import', 'tsx'] });
  const exit = once(child, 'exit');
  const [{ url }] = await Promise.race([once(child, 'message'), exit]);
  if (!url) throw new Error(`${scriptPath} exited before it listened`);

  return {
    url,
    async runCommand(command, parameters) {
      child.send({ command, parameters });
      const [{ result }] = await once(child, 'message');
      return result;
    },
    async close() {
      child.disconnect();
      await exit;
    },
  };
}

/** Listens on loopback, runs the `commands` that the parent process sends, and closes with it. */
export async function serveParent(server, commands) {
  process.on('message', async ({ command, parameters }) =>
    process.send({ result: await commands[command](parameters) }),
  );
  process.on('disconnect', () => server.close());
  process.send({ url: await server.app.listen({ host: '127.0.0.1', port: 0 }) });
}
