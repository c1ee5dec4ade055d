import type { RecordType } from '@weektide/core/records/recordTypes';
import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useEffect, useRef } from 'react';
import { useServices } from '@/services/services';
import { useSession } from '@/services/session/sessionContext';

/** Asks before the route closes while `isDirty`, unless a `savedType` was saved since `draft` changed. */
export function useDiscardGuard(isDirty: boolean, draft: unknown, savedType: RecordType): void {
  const { requestConfirmation } = useServices();
  const { changeTracker } = useSession().database;
  const navigation = useNavigation();
  const isSavedRef = useRef(false);

  useEffect(() => {
    isSavedRef.current = false;
    return changeTracker.subscribe((origin, changes) => {
      if (origin === 'local' && changes.some(({ type }) => type === savedType))
        isSavedRef.current = true;
    });
  }, [changeTracker, draft, savedType]);

  usePreventRemove(isDirty, ({ data: { action } }) => {
    if (isSavedRef.current) return navigation.dispatch(action);
    void requestConfirmation({
      title: 'Discard your changes?',
      message: 'What you entered here has not been saved.',
      confirmLabel: 'Discard',
      isDestructive: true,
    }).then((isConfirmed) => {
      if (isConfirmed) navigation.dispatch(action);
    });
  });
}
