import { useSyncExternalStore } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { AppText } from '../../src/components/AppText';
import { Button } from '../../src/components/Button';
import { Card } from '../../src/components/Card';
import { ThemeProvider, useTheme } from '../../src/context/ThemeContext';

function Dialog({ title, message, buttons, onAnswer }) {
  const { colors } = useTheme();
  return (
    <View testID="dialog" style={[styles.backdrop, { backgroundColor: colors.mediaOverlay }]}>
      <Card role="alertdialog" aria-label={title} style={styles.card}>
        <ScrollView contentContainerStyle={styles.content}>
          <AppText variant="bodyStrong">{title}</AppText>
          {message && <AppText color="textSecondary">{message}</AppText>}
          <View style={styles.buttons}>
            {buttons.map(({ value, ...button }) => (
              <Button
                key={button.label}
                variant="text"
                onPress={() => onAnswer(value)}
                {...button}
              />
            ))}
          </View>
        </ScrollView>
      </Card>
    </View>
  );
}

/** Draws dialogs in `Host`, which is rendered beside the app, one at a time. */
export function createFakeDialogs() {
  const queue = [];
  const listeners = new Set();
  const notifyListeners = () => listeners.forEach((listener) => listener());

  function subscribe(listener) {
    listeners.add(listener);
    return () => listeners.delete(listener);
  }

  function showDialog(texts, buttons) {
    return new Promise((resolve) => {
      function onAnswer(value) {
        queue.shift();
        notifyListeners();
        resolve(value);
      }
      queue.push({ ...texts, buttons, onAnswer });
      notifyListeners();
    });
  }

  function Host() {
    const dialog = useSyncExternalStore(subscribe, () => queue[0]);
    return <ThemeProvider>{dialog && <Dialog {...dialog} />}</ThemeProvider>;
  }

  return {
    Host,
    confirm: ({ confirmLabel, cancelLabel = 'Cancel', isDestructive, ...texts }) =>
      showDialog(texts, [
        { label: cancelLabel, value: false },
        { label: confirmLabel, value: true, color: isDestructive ? 'danger' : 'primary' },
      ]),
    showMessage: (texts) => showDialog(texts, [{ label: 'OK', value: true }]),
  };
}

const styles = StyleSheet.create({
  backdrop: {
    position: 'absolute',
    inset: 0,
    alignItems: 'center',
    justifyContent: 'center',
    padding: 16,
  },
  card: { width: '100%', maxWidth: 320, maxHeight: '100%', padding: 0 },
  content: { gap: 8, padding: 20, paddingBottom: 8 },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'flex-end', columnGap: 24 },
});
