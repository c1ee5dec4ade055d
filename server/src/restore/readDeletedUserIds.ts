import { z } from 'zod';

const logEntrySchema = z.object({ level: z.number(), deletedUserId: z.uuid().optional() });

/** Returns undefined for another program's line. Skips a prefix, such as `journalctl` adds. */
function parseLogEntry(line: string): z.infer<typeof logEntrySchema> | undefined {
  try {
    return logEntrySchema.safeParse(JSON.parse(line.slice(line.indexOf('{')))).data;
  } catch (error) {
    if (error instanceof SyntaxError) return undefined;
    throw error;
  }
}

/** Returns each `deletedUserId` in the server's log. Throws if one could have been missed. */
export async function readDeletedUserIds(lines: AsyncIterable<string>): Promise<string[]> {
  const userIds = new Set<string>();
  let hasLogEntry = false;
  let lineNumber = 0;

  for await (const line of lines) {
    lineNumber++;
    const entry = parseLogEntry(line);
    if (entry) {
      hasLogEntry = true;
      if (entry.deletedUserId) userIds.add(entry.deletedUserId);
    } else if (line.includes('deletedUserId')) {
      throw new Error(`line ${lineNumber} names deletedUserId but is not the server's JSON`);
    }
  }

  if (!hasLogEntry) throw new Error("the input must be the server's log, as uncompressed UTF-8");
  return [...userIds];
}
