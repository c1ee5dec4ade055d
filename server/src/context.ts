import type { Database } from './db/database';

/** The dependencies that every module shares. */
export interface Context {
  database: Database;
  authSecret: string;
  mediaDirectory: string;
  getNow: () => Date;
}
