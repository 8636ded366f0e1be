import { StyleSheet } from 'react-native';
import { AppText } from './AppText';

/** The large title of a tab's first screen. It scrolls with the content. */
export function ScreenTitle({ children }) {
  return (
    <AppText role="heading" variant="title" style={styles.title}>
      {children}
    </AppText>
  );
}

const styles = StyleSheet.create({
  title: { marginTop: 8 },
});
