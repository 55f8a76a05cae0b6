import { deleteAllKeys } from '@/ai/ownKeys';
import type { Runtime } from '@/runtime/runtime';
import { deleteUserFiles } from './deleteUserFiles';
import { clearDatabase } from './userData';

/** Deletes all that the app stores on the device except the trial record. It is safe to repeat. */
export async function deleteEverything(runtime: Runtime): Promise<void> {
  // Files go first: on a full disk, that frees the space that the database's journal needs.
  await deleteUserFiles();
  await runtime.services.notifier.cancelAll();
  await deleteAllKeys(runtime);
  await clearDatabase(runtime);
}
