import { ScrollView, StyleSheet, View } from 'react-native';
import Animated, { FadeInDown } from 'react-native-reanimated';
import { RADII, TRANSITION_MS } from '../constants/theme';
import { useCurrentSnackbar, useSnackbar } from '../context/SnackbarContext';
import { useTheme } from '../context/ThemeContext';
import { AppText } from './AppText';
import { Button } from './Button';

export function Snackbar() {
  const { colors } = useTheme();
  const snackbar = useCurrentSnackbar();
  const { hideSnackbar } = useSnackbar();
  if (!snackbar) {
    return null;
  }

  function runAction(action) {
    hideSnackbar();
    action.onPress();
  }

  return (
    <Animated.View
      entering={FadeInDown.duration(TRANSITION_MS)}
      style={[
        styles.snackbar,
        { backgroundColor: colors.text, boxShadow: `0 4px 12px ${colors.shadow}` },
      ]}
    >
      {/* At the largest text sizes, a long title is taller than the screen. */}
      <ScrollView contentContainerStyle={styles.content}>
        <AppText color="background" style={styles.message}>
          {snackbar.message}
        </AppText>
        <View style={styles.actions}>
          {snackbar.actions.map((action) => (
            <Button
              key={action.label}
              variant="text"
              color="background"
              label={action.label}
              onPress={() => runAction(action)}
            />
          ))}
        </View>
      </ScrollView>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  snackbar: { flexShrink: 1, borderRadius: RADII.button },
  content: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    columnGap: 16,
    paddingHorizontal: 16,
  },
  message: { flexGrow: 1, paddingVertical: 13 },
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    columnGap: 20,
    maxWidth: '100%',
  },
});
