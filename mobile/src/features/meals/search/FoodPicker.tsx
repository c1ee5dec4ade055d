import type { EditableItem } from '@weektide/core/nutrition/mealItems';
import { MAX_NAME_LENGTH } from '@weektide/core/records/limits';
import Search from 'lucide-react-native/icons/search';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useState, type ReactElement } from 'react';
import { Modal } from 'react-native';
import { EmptyState } from '@/design/components/EmptyState';
import { Screen } from '@/design/components/Screen';
import { TextField } from '@/design/components/TextField';
import { useIsOnline } from '@/services/sync/useSyncStatus';
import { FoodSearchResults, isSearchable } from './FoodSearchResults';

interface FoodPickerProps {
  title: string;
  initialQuery?: string;
  onSelect: (item: EditableItem) => void;
  onClose: () => void;
}

/** A search for one food, shown over the form so that the form keeps its state. */
export function FoodPicker({
  title,
  initialQuery = '',
  onSelect,
  onClose,
}: FoodPickerProps): ReactElement {
  const isOnline = useIsOnline();
  const [query, setQuery] = useState(initialQuery);

  return (
    <Modal aria-label={title} animationType="slide" onRequestClose={onClose}>
      <Screen title={title} exit="close" onExit={onClose}>
        <TextField
          label="Search foods"
          placeholder="Banana, brown rice, latte…"
          value={query}
          onChangeText={setQuery}
          maxLength={MAX_NAME_LENGTH}
          returnKeyType="search"
          autoFocus
        />
        {!isOnline && (
          <EmptyState
            icon={WifiOff}
            title="You're offline"
            message="Search needs a connection. You can go back and type the values instead."
          />
        )}
        {isOnline && isSearchable(query) && (
          <FoodSearchResults
            query={query}
            onSelect={onSelect}
            emptyState={
              <EmptyState
                icon={Search}
                title="No food matches"
                message="Try another name, or go back and type the values."
              />
            }
          />
        )}
      </Screen>
    </Modal>
  );
}
