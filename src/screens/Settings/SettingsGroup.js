import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { RowCard } from '../../components/Card';

export function SettingsGroup({ title, footnote, children }) {
  return (
    <View style={styles.group}>
      <AppText role="heading" variant="overline" color="textSecondary" style={styles.text}>
        {title}
      </AppText>
      <RowCard>{children}</RowCard>
      {footnote && (
        <AppText variant="secondary" color="textSecondary" style={styles.text}>
          {footnote}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { gap: 8, marginTop: 4 },
  text: { paddingHorizontal: 4 },
});
