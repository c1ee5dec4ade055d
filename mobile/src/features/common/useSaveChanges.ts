import { isLogType, type RecordChange } from '@weektide/core/records/recordTypes';
import { useNavigation } from 'expo-router';
import { useSetToast } from '@/design/toast/ToastProvider';
import { useCheckIsCurrentRoute } from '@/design/useCloseScreen';
import { useServices } from '@/services/services';
import { useSession } from '@/services/session/sessionContext';
import { useLoggingGate } from './loggingGate';

/**
 * Stores all of `changes` or none, and returns whether it did. After false, the user has been shown
 * the paywall or an error. With a `message`, success shows a toast with Undo.
 */
type SaveChanges = (changes: RecordChange[], message?: string, onUndone?: () => void) => boolean;

/** The returned function returns the changes that undo the write, or shows an error and returns null. */
export function useUngatedWrite(): (changes: RecordChange[]) => RecordChange[] | null {
  const { writeRecords } = useSession().database;
  const { reportError } = useServices();
  const setToast = useSetToast();

  return (changes) => {
    try {
      return writeRecords(changes);
    } catch (error) {
      reportError(error);
      setToast({ message: "Couldn't save. Check that your phone has free space, then try again." });
      return null;
    }
  };
}

/** For changes that add no new log, and so need no entitlement. */
export function useUngatedSave(): SaveChanges {
  const writeChanges = useUngatedWrite();
  const setToast = useSetToast();

  return (changes, message, onUndone) => {
    const undoChanges = writeChanges(changes);
    if (!undoChanges) return false;
    const undoSave = (): void => {
      if (writeChanges(undoChanges)) onUndone?.();
    };
    // An earlier toast is hidden too, because its Undo could overwrite these changes.
    setToast(message ? { message, action: { label: 'Undo', onPress: undoSave } } : null);
    return true;
  };
}

/** Every log is written through this hook. */
export function useSaveChanges(): SaveChanges {
  const saveUngated = useUngatedSave();
  const checkCanLog = useLoggingGate();

  return (changes, message, onUndone) => {
    const isLogging = changes.some(({ type, payload }) => isLogType(type) && payload !== null);
    if (isLogging && !checkCanLog()) return false;
    return saveUngated(changes, message, onUndone);
  };
}

/** Saves and then leaves the route. A second press does nothing. */
export function useSaveAndClose(): (changes: RecordChange[], message: string) => void {
  const saveChanges = useSaveChanges();
  const navigation = useNavigation();
  const checkIsCurrentRoute = useCheckIsCurrentRoute();
  return (changes, message) => {
    if (checkIsCurrentRoute() && saveChanges(changes, message)) navigation.goBack();
  };
}
