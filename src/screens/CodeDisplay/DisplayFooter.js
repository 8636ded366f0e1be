import { StyleSheet, View } from 'react-native';
import { Badge } from '../../components/Badge';
import { Button } from '../../components/Button';
import { ContentColumn } from '../../components/ContentColumn';
import { IconButton } from '../../components/IconButton';
import { STATUSES } from '../../constants/statuses';
import { useTheme } from '../../context/ThemeContext';
import { useBottomInset } from '../../hooks/useBottomInset';
import { useStatusActions } from '../../hooks/useStatusActions';

/** The buttons give screen readers and switch controls what the swipe gives a finger. */
function PageControl({ pageCount, currentIndex, onSelectIndex }) {
  const { colors } = useTheme();
  return (
    <View style={styles.pageControl}>
      <IconButton
        icon="chevron-left"
        label="Previous code"
        isDisabled={currentIndex === 0}
        onPress={() => onSelectIndex(currentIndex - 1)}
      />
      {Array.from({ length: pageCount }, (_, index) => (
        <View
          key={index}
          style={[
            styles.dot,
            { backgroundColor: index === currentIndex ? colors.text : colors.border },
          ]}
        />
      ))}
      <IconButton
        icon="chevron-right"
        label="Next code"
        isDisabled={currentIndex === pageCount - 1}
        onPress={() => onSelectIndex(currentIndex + 1)}
      />
    </View>
  );
}

export function DisplayFooter({ returnItem, ...pageProps }) {
  const { advanceReturn } = useStatusActions();
  const bottomInset = useBottomInset();
  const { label, icon } = STATUSES[returnItem.status];
  return (
    <ContentColumn style={{ paddingTop: 4, paddingBottom: bottomInset + 10 }}>
      {pageProps.pageCount > 1 && <PageControl {...pageProps} />}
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
  pageControl: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: 5 },
  dot: { width: 8, height: 8, borderRadius: 4 },
  // As high as the button that it replaces, so that the code does not move under a scanner.
  status: { alignItems: 'center', justifyContent: 'center', minHeight: 50 },
});
