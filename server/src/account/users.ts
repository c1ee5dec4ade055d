import assert from 'node:assert';
import type { Context } from '../context';
import { users } from '../db/schema/users';

/** Returns the id of the user with `email`. */
export async function findOrCreateUser(
  { database, getNow }: Context,
  email: string,
): Promise<string> {
  const [user] = await database
    .insert(users)
    .values({ email, createdAt: getNow() })
    .onConflictDoUpdate({ target: users.email, set: { email } })
    .returning({ id: users.id });
  assert(user, 'The upsert into users returned no row');
  return user.id;
}
