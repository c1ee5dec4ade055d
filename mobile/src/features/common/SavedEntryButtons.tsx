import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '@/design/components/Button';
import { IconButton } from '@/design/components/IconButton';
import { Row } from '@/design/components/Row';
import { useCloseScreen } from '@/design/useCloseScreen';

/** The buttons of a ruler sheet whose entry is already stored. */
export function SavedEntryButtons({ onDelete }: { onDelete: () => void }): ReactElement {
  const closeScreen = useCloseScreen();
  return (
    <Row>
      <IconButton
        icon={Trash}
        label="Delete entry"
        color="textSecondary"
        fill="primaryTint"
        onPress={onDelete}
      />
      <Button label="Done" onPress={closeScreen} style={styles.done} />
    </Row>
  );
}

const styles = StyleSheet.create({ done: { flex: 1 } });
