import type { Database } from './db/database';

export interface Storage {
  database: Database;
  mediaDirectory: string;
}

/** The dependencies that every module shares. */
export interface Context extends Storage {
  authSecret: string;
  getNow: () => Date;
}
