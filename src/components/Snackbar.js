import { ScrollView, StyleSheet, View } from 'react-native';
import Animated, { FadeInDown } from 'react-native-reanimated';
import { RADII, TRANSITION_MS } from '../constants/theme';
import { useLayoutMode } from '../context/LayoutContext';
import { useCurrentSnackbar, useSnackbar } from '../context/SnackbarContext';
import { useTheme } from '../context/ThemeContext';
import { AppText } from './AppText';
import { Button } from './Button';

export function Snackbar() {
  const { colors } = useTheme();
  const { isLargeText } = useLayoutMode();
  const snackbar = useCurrentSnackbar();
  const { hideSnackbar } = useSnackbar();
  if (!snackbar) {
    return null;
  }

  function runAction(action) {
    hideSnackbar();
    action.onPress();
  }

  const isSingleRow = !isLargeText && snackbar.actions.length < 2;
  return (
    <Animated.View
      testID="snackbar"
      entering={FadeInDown.duration(TRANSITION_MS)}
      style={[
        styles.snackbar,
        isSingleRow && styles.singleRow,
        { backgroundColor: colors.text, boxShadow: `0 4px 12px ${colors.shadow}` },
      ]}
    >
      {/* At the largest text sizes, a long title would push the actions off the screen. */}
      <ScrollView contentContainerStyle={isSingleRow ? styles.message : styles.stackedMessage}>
        <AppText variant={isLargeText ? 'secondary' : 'body'} color="background">
          {snackbar.message}
        </AppText>
      </ScrollView>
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
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  snackbar: { flexShrink: 1, paddingHorizontal: 16, borderRadius: RADII.button },
  singleRow: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  message: { paddingVertical: 13 },
  stackedMessage: { paddingTop: 13, paddingBottom: 4 },
  actions: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'flex-end', columnGap: 20 },
});
