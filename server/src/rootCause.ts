/** Returns the message of the innermost cause, because Drizzle's own quotes the whole query. */
export function getRootMessage(error: unknown): string {
  if (error instanceof AggregateError) return error.errors.map(getRootMessage).join('; ');
  if (!(error instanceof Error)) return String(error);
  return error.cause ? getRootMessage(error.cause) : error.message;
}
