import { createHash, createHmac } from 'node:crypto';

export function calculateHmac(secret: string, message: string): string {
  return createHmac('sha256', secret).update(message).digest('hex');
}

/** For random values only. A guessable one, such as an email address, needs `calculateHmac`. */
export function calculateSha256(value: string): string {
  return createHash('sha256').update(value).digest('hex');
}
