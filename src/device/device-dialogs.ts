import { Alert, type AlertButton } from 'react-native';

import type { DialogRequest, Dialogs } from '../services/dialogs';

function showDialog<Choice>({ title, message, buttons }: DialogRequest<Choice>): Promise<Choice | null> {
  // iOS positions the cancel button by its style. Android ignores styles and makes the last button the positive one.
  const orderedButtons = [
    ...buttons.filter(({ style }) => style === 'cancel'),
    ...buttons.filter(({ style }) => style !== 'cancel'),
  ];
  return new Promise((resolve) => {
    const alertButtons = orderedButtons.map<AlertButton>(({ label, choice, style }, index) => ({
      text: label,
      style,
      isPreferred: style === undefined && index === orderedButtons.length - 1,
      onPress: () => resolve(choice),
    }));
    Alert.alert(title, message, alertButtons, { cancelable: true, onDismiss: () => resolve(null) });
  });
}

export function createDeviceDialogs(): Dialogs {
  return { showDialog };
}
