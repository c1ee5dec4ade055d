import { spawn, type ChildProcess } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { mkdtemp, open, readFile, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { setTimeout } from 'node:timers/promises';
import { SERVER_DIRECTORY } from '../src/paths';
import { createTemporaryDatabase } from './localPostgres';
import { startSmtpInbox, type SmtpInbox } from './smtpInbox';

const SOURCE_ARGUMENTS = ['--import', 'tsx', path.join(SERVER_DIRECTORY, 'src/main.ts')];
const POLL_INTERVAL_MS = 100;
const MAX_POLL_COUNT = 1200;

export interface ServerInstance {
  url: string;
  process: ChildProcess;
  /** Resolves to the exit code, which is null if `signal` killed the process. */
  stop: (signal: NodeJS.Signals) => Promise<number | null>;
}

export interface Deployment {
  environment: Record<'DATABASE_URL' | 'AUTH_SECRET' | 'MEDIA_DIRECTORY', string>;
  inbox: SmtpInbox;
  /** Resolves once the process listens. If it exits first, rejects with its output. */
  startInstance: (variables?: Record<string, string>) => Promise<ServerInstance>;
  /** Returns the output of every instance so far. */
  readLogs: () => Promise<string>;
  close: () => Promise<void>;
}

async function waitForListeningUrl(child: ChildProcess, logPath: string): Promise<string> {
  for (let pollCount = 0; pollCount < MAX_POLL_COUNT && child.exitCode === null; pollCount++) {
    const url = /listening at (http:[^"]+)"/.exec(await readFile(logPath, 'utf8'))?.[1];
    if (url) return url;
    await setTimeout(POLL_INTERVAL_MS);
  }
  const output = await readFile(logPath, 'utf8');
  throw new Error(`The server did not start (exit code ${child.exitCode}): ${output}`);
}

/** Prepares a database, an SMTP inbox and a media directory for processes of the production entry. */
export async function createDeployment(nodeArguments = SOURCE_ARGUMENTS): Promise<Deployment> {
  const directory = await mkdtemp(path.join(tmpdir(), 'weektide-deployment-'));
  const database = await createTemporaryDatabase();
  const inbox = await startSmtpInbox();
  const children: { logPath: string; stop: ServerInstance['stop'] }[] = [];
  const environment = {
    DATABASE_URL: database.url,
    SMTP_URL: inbox.url,
    MAIL_FROM: 'hello@example.com',
    AUTH_SECRET: randomUUID(),
    MEDIA_DIRECTORY: path.join(directory, 'media'),
    HOST: '127.0.0.1',
    PORT: '0',
  };

  async function startInstance(variables = {}): Promise<ServerInstance> {
    const logPath = path.join(directory, `${randomUUID()}.log`);
    const logFile = await open(logPath, 'w');
    const child = spawn(process.execPath, nodeArguments, {
      cwd: path.dirname(SERVER_DIRECTORY),
      // Inherits no store or vision model from the shell.
      env: {
        NODE_ENV: 'production',
        PGPASSWORD: process.env.PGPASSWORD,
        ...environment,
        ...variables,
      },
      stdio: ['ignore', logFile.fd, logFile.fd],
    });
    const exit = once(child, 'exit');
    async function stop(signal: NodeJS.Signals): Promise<number | null> {
      child.kill(signal);
      await exit;
      return child.exitCode;
    }
    children.push({ logPath, stop });
    await logFile.close();
    return { url: await waitForListeningUrl(child, logPath), process: child, stop };
  }

  return {
    environment,
    inbox,
    startInstance,
    readLogs: async () =>
      (await Promise.all(children.map(({ logPath }) => readFile(logPath, 'utf8')))).join(''),
    async close() {
      for (const { stop } of children) await stop('SIGKILL');
      await inbox.close();
      await database.drop();
      await rm(directory, { recursive: true });
    },
  };
}
