import { Alert } from 'react-native';

import type { Dialogs } from '../user-interface';

export const expoDialogs: Dialogs = {
  showDialog: ({ title, message, buttons }) =>
    new Promise((resolve) => {
      Alert.alert(
        title,
        message,
        buttons.map(({ label, value, style }) => ({ text: label, style, onPress: () => resolve(value) })),
        // Android only: the back button and a tap outside the dialog dismiss it.
        { cancelable: true, onDismiss: () => resolve(null) },
      );
    }),
};
