import { createInterface } from 'node:readline';
import { runCommand } from '../runCommand';
import { finishRestore } from './finishRestore';
import { readDeletedUserIds } from './readDeletedUserIds';

await runCommand(async (context) => {
  if (process.stdin.isTTY) throw new Error("pipe the server's logs to standard input");
  const deletedUserIds = await readDeletedUserIds(createInterface(process.stdin));
  const { registeredPhotoCount } = await finishRestore(context, deletedUserIds);
  console.log(`Account deletions replayed: ${deletedUserIds.length}`);
  console.log(`Photo files registered: ${registeredPhotoCount}`);
});
