import { StyleSheet, View } from 'react-native';
import { AppText } from './AppText';
import { IconTile } from './IconTile';

/** An empty, loading, denied or error state. `children` are the buttons that say what to do next. */
export function StateMessage({ icon, tone, illustration, title, message, children }) {
  return (
    <View style={styles.container}>
      {illustration ?? <IconTile name={icon} tone={tone} size={80} />}
      <View style={styles.texts}>
        <AppText role="heading" variant="heading" isCentered>
          {title}
        </AppText>
        <AppText color="textSecondary" isCentered>
          {message}
        </AppText>
      </View>
      {children && <View style={styles.actions}>{children}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 20,
    paddingVertical: 32,
  },
  texts: { gap: 8, width: '100%', maxWidth: 296 },
  actions: { gap: 8, minWidth: 112, maxWidth: '100%' },
});
