import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { TRANSITION_MS } from '../../constants/theme';
import { useTheme } from '../../context/ThemeContext';

const READ_SCALE = 0.95;
const CORNER_POSITIONS = [
  { top: 0, start: 0, borderTopWidth: 4, borderStartWidth: 4, borderTopStartRadius: 14 },
  { top: 0, end: 0, borderTopWidth: 4, borderEndWidth: 4, borderTopEndRadius: 14 },
  { bottom: 0, start: 0, borderBottomWidth: 4, borderStartWidth: 4, borderBottomStartRadius: 14 },
  { bottom: 0, end: 0, borderBottomWidth: 4, borderEndWidth: 4, borderBottomEndRadius: 14 },
];

/** Four corner brackets, which close in and change color while `hasRead` is true. */
export function ScanFrame({ hasRead, style }) {
  const { colors } = useTheme();
  const borderColor = hasRead ? colors.summaryAtSeller : colors.white;
  const scaleStyle = useAnimatedStyle(() => ({
    transform: [{ scale: withTiming(hasRead ? READ_SCALE : 1, { duration: TRANSITION_MS }) }],
  }));
  return (
    <Animated.View style={[styles.frame, style, scaleStyle]}>
      {CORNER_POSITIONS.map((position, index) => (
        <View key={index} style={[styles.corner, position, { borderColor }]} />
      ))}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  frame: { alignSelf: 'center', width: '80%', maxWidth: 420, pointerEvents: 'none' },
  corner: { position: 'absolute', width: 34, height: 34 },
});
