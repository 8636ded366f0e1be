import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { AppText } from '../../components/AppText';
import { OPEN_STATUSES, STATUSES } from '../../constants/statuses';
import { useTheme } from '../../context/ThemeContext';
import { getFractionDigits } from '../../domain/moneyFormat';
import { useFormatters } from '../../hooks/useFormatters';
import { selectOpenSummary } from '../../store/listSelectors';
import { selectDefaultCurrency } from '../../store/settings';

const SEGMENT_COLORS = {
  toSend: 'summaryToSend',
  sent: 'summarySent',
  atSeller: 'summaryAtSeller',
};

function StatusBreakdown({ segments }) {
  return (
    <>
      <View style={styles.bar}>
        {segments.map(({ status, count, color }) => (
          <View
            key={status}
            style={[styles.segment, { flexGrow: count, backgroundColor: color }]}
          />
        ))}
      </View>
      <View style={styles.legend}>
        {segments.map(({ status, text, color }) => (
          <View key={status} style={styles.legendEntry}>
            <View style={[styles.dot, { backgroundColor: color }]} />
            <AppText variant="secondary" color="onSummary">
              {text}
            </AppText>
          </View>
        ))}
      </View>
    </>
  );
}

export function OpenTotalCard() {
  const { colors } = useTheme();
  const { formatMoney, formatCount } = useFormatters();
  const currency = useSelector(selectDefaultCurrency);
  const { totals, countsByStatus, missingAmountCount } = useSelector(selectOpenSummary);

  const zeroTotal = { currency, amountMinor: 0, fractionDigits: getFractionDigits(currency) };
  const amounts = (totals.length > 0 ? totals : [zeroTotal]).map((total) =>
    formatMoney(total.amountMinor, total),
  );
  const missingText = missingAmountCount > 0 && `+${missingAmountCount} without an amount`;
  const segments = OPEN_STATUSES.filter((status) => countsByStatus[status] > 0).map((status) => ({
    status,
    count: countsByStatus[status],
    color: colors[SEGMENT_COLORS[status]],
    text: `${formatCount(countsByStatus[status])} ${STATUSES[status].label.toLowerCase()}`,
  }));
  const label = [`Still owed to you: ${amounts.join(' and ')}`, missingText]
    .concat(segments.map(({ text }) => text))
    .filter(Boolean)
    .join(', ');

  return (
    <View
      accessible
      role="summary"
      aria-label={label}
      style={[styles.card, { backgroundColor: colors.summary }]}
    >
      <AppText variant="overline" color="onSummarySecondary">
        Still owed to you
      </AppText>
      <View style={styles.amounts}>
        <AppText variant="display" color="onSummary">
          {amounts[0]}
        </AppText>
        {amounts.slice(1).map((amount) => (
          <AppText key={amount} variant="subheading" color="onSummarySecondary">
            + {amount}
          </AppText>
        ))}
      </View>
      {missingText && (
        <AppText variant="secondary" color="onSummarySecondary">
          {missingText}
        </AppText>
      )}
      {segments.length > 0 && <StatusBreakdown segments={segments} />}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { paddingHorizontal: 18, paddingVertical: 15, borderRadius: 18 },
  amounts: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: 12 },
  bar: { flexDirection: 'row', gap: 3, marginTop: 6, marginBottom: 8 },
  segment: { height: 6, minWidth: 6, borderRadius: 3 },
  legend: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 16 },
  legendEntry: { flexDirection: 'row', alignItems: 'center', gap: 6, maxWidth: '100%' },
  dot: { width: 8, height: 8, borderRadius: 4 },
});
