import { Platform, StyleSheet, Text } from 'react-native';
import { SERIF_FONT } from '../constants/theme';
import { useLayoutMode } from '../context/LayoutContext';
import { useTheme } from '../context/ThemeContext';

const BODY_FONT_SIZE = 16;
const MONOSPACE_FONT = Platform.select({ ios: 'Menlo', default: 'monospace' });

/**
 * The system multiplies every size by `fontScale`. As in the platforms' own type ramps, sizes
 * above the body size grow more slowly, so that a heading's words still fit the screen.
 */
function getHeadingSize(variantStyle, fontScale) {
  const { fontSize, lineHeight } = variantStyle;
  if (fontScale <= 1 || fontSize <= BODY_FONT_SIZE) {
    return null;
  }
  const baseSize = BODY_FONT_SIZE + (fontSize - BODY_FONT_SIZE) / fontScale ** 1.5;
  return { fontSize: baseSize, lineHeight: (lineHeight * baseSize) / fontSize };
}

/** `variant` is a key of the styles below. `color` is a key of the theme's colors. */
export function AppText({ variant = 'body', color = 'text', isCentered, style, ...textProps }) {
  const { colors } = useTheme();
  const { fontScale } = useLayoutMode();
  return (
    <Text
      style={[
        styles.base,
        styles[variant],
        getHeadingSize(styles[variant], fontScale),
        { color: colors[color] },
        isCentered && styles.centered,
        style,
      ]}
      {...textProps}
    />
  );
}

const styles = StyleSheet.create({
  // React Native mirrors 'left' in a right-to-left layout. On iOS, it does not mirror the default.
  base: { flexShrink: 1, minWidth: 0, maxWidth: '100%', textAlign: 'left' },
  centered: { textAlign: 'center' },

  display: { fontFamily: SERIF_FONT, fontSize: 38, lineHeight: 48 },
  title: { fontFamily: SERIF_FONT, fontSize: 32, lineHeight: 40 },
  heading: { fontFamily: SERIF_FONT, fontSize: 24, lineHeight: 31 },
  subheading: { fontFamily: SERIF_FONT, fontSize: 19, lineHeight: 26 },
  body: { fontSize: BODY_FONT_SIZE, lineHeight: 22 },
  bodyStrong: { fontSize: BODY_FONT_SIZE, lineHeight: 22, fontWeight: '600' },
  control: { fontSize: 14, lineHeight: 20, fontWeight: '500' },
  secondary: { fontSize: 13, lineHeight: 18 },
  label: { fontSize: 13, lineHeight: 18, fontWeight: '600' },
  badge: { fontSize: 12, lineHeight: 16, fontWeight: '600' },
  caption: { fontSize: 12, lineHeight: 16 },
  overline: {
    fontSize: 12,
    lineHeight: 16,
    fontWeight: '600',
    letterSpacing: 1.2,
    textTransform: 'uppercase',
  },
  monospace: { fontFamily: MONOSPACE_FONT, fontSize: BODY_FONT_SIZE, lineHeight: 22 },
});
