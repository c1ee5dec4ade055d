import X from 'lucide-react-native/icons/x';
import { useState, type ReactElement } from 'react';
import { Button } from '@/design/components/Button';
import { Card } from '@/design/components/Card';
import { IconButton } from '@/design/components/IconButton';
import { ListRow, type ListRowContent } from '@/design/components/ListRow';
import { useSession } from '@/services/session/sessionContext';
import { closeOffer, isOfferOpen, type OfferName } from './offers';

interface OneTimeOfferProps extends ListRowContent {
  name: OfferName;
  acceptLabel: string;
  onAccept: () => void;
}

/** A card that appears after onboarding, until the user accepts or dismisses it. */
export function OneTimeOffer({
  name,
  acceptLabel,
  onAccept,
  ...content
}: OneTimeOfferProps): ReactElement | null {
  const { localValues } = useSession().database;
  const [isOpen, setIsOpen] = useState(() => isOfferOpen(localValues, name));
  if (!isOpen) return null;

  function dismissOffer(): void {
    closeOffer(localValues, name);
    setIsOpen(false);
  }

  function acceptOffer(): void {
    dismissOffer();
    onAccept();
  }

  return (
    <Card>
      <ListRow
        {...content}
        trailing={
          <IconButton
            icon={X}
            label={`Dismiss: ${content.title}`}
            color="textSecondary"
            onPress={dismissOffer}
          />
        }
      />
      <Button label={acceptLabel} variant="tonal" isCompact onPress={acceptOffer} />
    </Card>
  );
}
