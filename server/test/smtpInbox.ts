import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { text } from 'node:stream/consumers';
import { SMTPServer } from 'smtp-server';

const UNAVAILABLE_ERROR = Object.assign(new Error('Service not available'), { responseCode: 421 });

export interface SmtpInbox {
  url: string;
  getLatestCode: (email: string) => string | undefined;
  /** While false, every connection is refused with 421. */
  setAvailable: (isAvailable: boolean) => void;
  close: () => Promise<void>;
}

/** Starts an in-memory SMTP server on loopback that keeps the latest sign-in code per recipient. */
export async function startSmtpInbox(
  onCode?: (email: string, code: string) => void,
): Promise<SmtpInbox> {
  const codesByEmail = new Map<string, string>();
  let isAvailable = true;
  const smtpServer = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    onConnect: (_session, callback) => callback(isAvailable ? null : UNAVAILABLE_ERROR),
    onData(stream, { envelope }, callback) {
      text(stream).then((message) => {
        const email = envelope.rcptTo[0]?.address;
        const code = /^Subject: (\d+)/m.exec(message)?.[1];
        if (!email || !code) return callback(new Error('The message has no recipient or no code'));
        codesByEmail.set(email, code);
        onCode?.(email, code);
        callback();
      }, callback);
    },
  });
  const listener = smtpServer.listen(0, '127.0.0.1');
  await once(listener, 'listening');
  // A listening TCP server always has an AddressInfo.
  const { port } = listener.address() as AddressInfo;

  return {
    url: `smtp://127.0.0.1:${port}`,
    getLatestCode: (email) => codesByEmail.get(email),
    setAvailable(value) {
      isAvailable = value;
    },
    close: () => new Promise((resolve) => smtpServer.close(resolve)),
  };
}
