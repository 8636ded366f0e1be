import { Alert } from 'react-native';

/** Resolves to the pressed button's `value`, or to false when Android's back button dismisses it. */
function showAlert({ title, message }, buttons) {
  return new Promise((resolve) => {
    Alert.alert(
      title,
      message,
      buttons.map(({ value, ...button }) => ({ ...button, onPress: () => resolve(value) })),
      { cancelable: true, onDismiss: () => resolve(false) },
    );
  });
}

export const dialogs = {
  confirm: ({ confirmLabel, cancelLabel = 'Cancel', isDestructive = false, ...texts }) =>
    showAlert(texts, [
      { text: cancelLabel, style: 'cancel', value: false },
      { text: confirmLabel, style: isDestructive ? 'destructive' : 'default', value: true },
    ]),
  showMessage: (texts) => showAlert(texts, [{ text: 'OK', value: true }]),
};
