import { StyleSheet, View } from 'react-native';
import { AppText } from './AppText';
import { Card } from './Card';
import { IconTile } from './IconTile';

export function FormSection({ title, icon, children }) {
  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        <IconTile name={icon} />
        <AppText role="heading" variant="bodyStrong">
          {title}
        </AppText>
      </View>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 12 },
  header: { flexDirection: 'row', alignItems: 'center', gap: 10 },
});
