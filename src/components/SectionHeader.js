import { StyleSheet, View } from 'react-native';
import { AppText } from './AppText';
import { Button } from './Button';

/** A serif heading with an optional `detail` such as "1 of 5", and `action` as Button props. */
export function SectionHeader({ title, detail, action }) {
  return (
    <View style={styles.header}>
      <View style={styles.texts}>
        <AppText role="heading" variant="subheading">
          {title}
        </AppText>
        {detail && (
          <AppText variant="secondary" color="textSecondary">
            {detail}
          </AppText>
        )}
      </View>
      {action && <Button variant="text" icon="plus" {...action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: 12,
    minHeight: 40,
    paddingHorizontal: 2,
  },
  texts: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: 8,
    maxWidth: '100%',
  },
});
