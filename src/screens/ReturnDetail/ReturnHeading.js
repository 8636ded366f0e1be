import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Badge } from '../../components/Badge';
import { Button } from '../../components/Button';
import { NoticeBadge } from '../../components/NoticeBadge';
import { STATUSES } from '../../constants/statuses';
import { describeReturn } from '../../domain/returnDescription';
import { useFormatters } from '../../hooks/useFormatters';
import { useShareSummary } from './useShareSummary';

const LONG_TITLE_LENGTH = 36;

export function ReturnHeading({ returnItem }) {
  const { title, seller, status, returnDeadline } = returnItem;
  const formatters = useFormatters();
  const { amount, notice } = describeReturn(returnItem, formatters);
  const shareSummary = useShareSummary(returnItem);
  const deadlineSuffix =
    notice && status === 'toSend' ? ` · ${formatters.formatShortDate(returnDeadline)}` : '';
  return (
    <View>
      {seller !== '' && (
        <AppText variant="overline" color="textSecondary">
          {seller}
        </AppText>
      )}
      <View style={styles.titleLine}>
        <AppText role="heading" variant={title.length > LONG_TITLE_LENGTH ? 'heading' : 'title'}>
          {title}
        </AppText>
        {amount && <AppText variant="heading">{amount}</AppText>}
      </View>
      <View style={styles.badges}>
        {status === 'closed' && (
          <Badge text={STATUSES.closed.label} icon={STATUSES.closed.icon} tone="closed" />
        )}
        {notice && (
          <View style={styles.notice}>
            <NoticeBadge type={notice.type} text={notice.text + deadlineSuffix} />
          </View>
        )}
        {notice?.type === 'lateRefund' && (
          <Button variant="text" label="Ask the seller" onPress={shareSummary} />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  titleLine: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: 12,
    marginBottom: 4,
  },
  badges: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: 12,
    rowGap: 8,
  },
  notice: { maxWidth: '100%' },
});
