import { ScrollView, StyleSheet } from 'react-native';
import { ContentColumn } from './ContentColumn';

/** The scrolling body of a screen without text fields. */
export function ScrollContent({ children }) {
  return (
    <ScrollView contentContainerStyle={styles.container}>
      <ContentColumn style={styles.column}>{children}</ContentColumn>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1 },
  column: { flexGrow: 1, gap: 12, paddingBottom: 24 },
});
