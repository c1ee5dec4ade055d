import { emailSchema } from '@weektide/core/api/account';
import { eq } from 'drizzle-orm';
import { users } from '../db/schema/users';
import { createLogger } from '../logger';
import { runCommand } from '../runCommand';
import { deleteAccount, logDeletion } from './deleteAccount';

// Serves the deletion requests that the public page invites by email.
await runCommand(async (context) => {
  const { data: email } = emailSchema.safeParse(process.argv[2]);
  if (!email) throw new Error('the argument must be an email address');
  const [user] = await context.database.select().from(users).where(eq(users.email, email));
  if (!user) throw new Error(`no account has the address ${email}`);

  await deleteAccount(context, user.id);
  logDeletion(createLogger('info'), user.id);
});
