import { StyleSheet, View } from 'react-native';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';
import { useTheme } from '../../context/ThemeContext';

const FADE_HEIGHT = 64;

/** Darkens the camera behind its parent, so that white controls stay readable over a label. */
export function HeaderScrim() {
  const { colors } = useTheme();
  return (
    <View style={styles.scrim}>
      <Svg width="100%" height="100%">
        <Defs>
          <LinearGradient id="headerScrim" x1="0" y1="0" x2="0" y2="1">
            <Stop offset="0.5" stopColor={colors.black} stopOpacity={0.55} />
            <Stop offset="1" stopColor={colors.black} stopOpacity={0} />
          </LinearGradient>
        </Defs>
        <Rect width="100%" height="100%" fill="url(#headerScrim)" />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  scrim: {
    position: 'absolute',
    top: 0,
    bottom: -FADE_HEIGHT,
    start: 0,
    end: 0,
    pointerEvents: 'none',
  },
});
