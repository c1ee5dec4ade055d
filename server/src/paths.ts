import path from 'node:path';

/** The parent of both `src` and `dist`, so the value is the same in source and in the bundle. */
export const SERVER_DIRECTORY = path.dirname(import.meta.dirname);
