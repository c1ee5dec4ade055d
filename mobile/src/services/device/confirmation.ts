import { Alert } from 'react-native';

export interface Confirmation {
  title: string;
  message: string;
  confirmLabel: string;
  isDestructive?: boolean;
}

/** Resolves to true if the user confirms. */
export type RequestConfirmation = (confirmation: Confirmation) => Promise<boolean>;

export const requestNativeConfirmation: RequestConfirmation = ({
  title,
  message,
  confirmLabel,
  isDestructive,
}) =>
  new Promise((resolve) => {
    Alert.alert(
      title,
      message,
      [
        { text: 'Cancel', style: 'cancel', onPress: () => resolve(false) },
        {
          text: confirmLabel,
          style: isDestructive ? 'destructive' : 'default',
          onPress: () => resolve(true),
        },
      ],
      { cancelable: true, onDismiss: () => resolve(false) },
    );
  });
