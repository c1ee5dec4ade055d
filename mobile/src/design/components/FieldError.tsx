import type { ReactElement } from 'react';
import { useAnnouncement } from '../useAnnouncement';
import { AppText } from './AppText';

export function FieldError({ message }: { message?: string }): ReactElement | null {
  useAnnouncement(message);
  if (!message) return null;
  return (
    <AppText role="alert" variant="captionStrong" color="danger">
      {message}
    </AppText>
  );
}
