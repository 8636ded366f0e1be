import { StyleSheet, View } from 'react-native';
import { MAX_CONTENT_WIDTH, SCREEN_MARGIN } from '../constants/theme';

/** Applies the screen margin, and centers the content on a tablet. */
export function ContentColumn({ style, ...viewProps }) {
  return <View style={[styles.column, style]} {...viewProps} />;
}

const styles = StyleSheet.create({
  column: {
    alignSelf: 'center',
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH + 2 * SCREEN_MARGIN,
    paddingHorizontal: SCREEN_MARGIN,
  },
});
