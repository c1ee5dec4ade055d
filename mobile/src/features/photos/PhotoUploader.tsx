import { useEffect } from 'react';
import { ApiError } from '@/services/api/apiError';
import { useServices } from '@/services/services';
import { useSession } from '@/services/session/sessionContext';
import { createRetryingTask } from '@/services/sync/retryingTask';
import { uploadQueuedPhotos } from './uploadQueuedPhotos';

/** Uploads on launch, after each local write, on foreground, on reconnect, and with backoff. */
export function PhotoUploader(): null {
  const services = useServices();
  const session = useSession();

  useEffect(() => {
    const task = createRetryingTask(
      () => uploadQueuedPhotos(services, session),
      (error) => {
        // A failed request is routine on a phone, and the task repeats it.
        if (!(error instanceof ApiError)) services.reportError(error);
      },
    );
    const cleanups = [
      task.stop,
      services.subscribeToForeground(() => void task.run()),
      services.subscribeToConnectivity((isOnline) => {
        if (isOnline) void task.run();
      }),
      session.database.changeTracker.subscribe((origin) => {
        if (origin === 'local') void task.run();
      }),
    ];
    return () => cleanups.forEach((cleanUp) => cleanUp());
  }, [services, session]);

  return null;
}
