import { StyleSheet, View } from 'react-native';
import { Badge } from '../../components/Badge';
import { Button } from '../../components/Button';
import { ContentColumn } from '../../components/ContentColumn';
import { PageButtons } from '../../components/PageButtons';
import { STATUSES } from '../../constants/statuses';
import { useTheme } from '../../context/ThemeContext';
import { useBottomInset } from '../../hooks/useBottomInset';
import { useStatusActions } from '../../hooks/useStatusActions';

function PageDots({ pageCount, currentIndex }) {
  const { colors } = useTheme();
  return Array.from({ length: pageCount }, (_, index) => (
    <View
      key={index}
      style={[
        styles.dot,
        { backgroundColor: index === currentIndex ? colors.text : colors.border },
      ]}
    />
  ));
}

export function DisplayFooter({ returnItem, ...pageProps }) {
  const { advanceReturn } = useStatusActions();
  const bottomInset = useBottomInset();
  const { label, icon } = STATUSES[returnItem.status];
  return (
    <ContentColumn style={{ paddingTop: 4, paddingBottom: bottomInset + 10 }}>
      {pageProps.pageCount > 1 && (
        <PageButtons noun="code" {...pageProps}>
          <PageDots {...pageProps} />
        </PageButtons>
      )}
      {returnItem.status === 'toSend' ? (
        <Button
          variant="secondary"
          icon={STATUSES.sent.icon}
          label="Mark as Sent"
          onPress={() => advanceReturn(returnItem.id)}
        />
      ) : (
        <View style={styles.status}>
          <View>
            <Badge text={label} icon={icon} tone={returnItem.status} />
          </View>
        </View>
      )}
    </ContentColumn>
  );
}

const styles = StyleSheet.create({
  dot: { width: 8, height: 8, borderRadius: 4 },
  // As high as the button that it replaces, so that the code does not move under a scanner.
  status: { alignItems: 'center', justifyContent: 'center', minHeight: 50 },
});
