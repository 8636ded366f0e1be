import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { RowCard } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { SectionHeader } from '../../components/SectionHeader';
import { Touchable } from '../../components/Touchable';
import { TOUCH_TARGET } from '../../constants/theme';
import { useServices } from '../../context/ServicesContext';
import { useSnackbar } from '../../context/SnackbarContext';
import { getShortfallMinor } from '../../domain/attention';
import { useFormatters } from '../../hooks/useFormatters';

function DetailRow({ label, value, color }) {
  return (
    <View accessible aria-label={`${label}: ${value || 'none'}`} style={styles.row}>
      <AppText color="textSecondary">{label}</AppText>
      <AppText color={color}>{value || '–'}</AppText>
    </View>
  );
}

function CopyableRow({ label, value }) {
  const { clipboard } = useServices();
  const { showSnackbar } = useSnackbar();
  if (value === '') {
    return <DetailRow label={label} />;
  }

  async function copyValue() {
    await clipboard.copyText(value);
    showSnackbar(`${label} copied`);
  }

  return (
    <Touchable aria-label={`Copy ${label}: ${value}`} style={styles.row} onPress={copyValue}>
      <AppText color="textSecondary">{label}</AppText>
      <View style={styles.copyableValue}>
        <AppText>{value}</AppText>
        <Icon name="content-copy" size={16} color="primary" />
      </View>
    </Touchable>
  );
}

export function DetailsSection({ returnItem }) {
  const { orderRef, trackingNumber, returnDeadline, notes } = returnItem;
  const { formatDate, formatMoney } = useFormatters();
  const formatAmount = (amountMinor) =>
    amountMinor === null ? null : formatMoney(amountMinor, returnItem);
  const shortfallMinor = getShortfallMinor(returnItem);
  return (
    <View>
      <SectionHeader title="Details" />
      <RowCard>
        <CopyableRow label="Order reference" value={orderRef} />
        <CopyableRow label="Tracking number" value={trackingNumber} />
        <DetailRow label="Return deadline" value={returnDeadline && formatDate(returnDeadline)} />
        <DetailRow label="Expected refund" value={formatAmount(returnItem.expectedRefundMinor)} />
        <DetailRow label="Actual refund" value={formatAmount(returnItem.actualRefundMinor)} />
        {shortfallMinor > 0 && (
          <DetailRow label="Missing" value={formatAmount(shortfallMinor)} color="danger" />
        )}
        <DetailRow label="Currency" value={returnItem.currency} />
        {notes !== '' && (
          <View style={styles.notes}>
            <AppText color="textSecondary">Notes</AppText>
            <AppText selectable>{notes}</AppText>
          </View>
        )}
      </RowCard>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: 16,
    minHeight: TOUCH_TARGET,
    paddingVertical: 13,
  },
  copyableValue: { flexDirection: 'row', alignItems: 'center', gap: 8, maxWidth: '100%' },
  notes: { gap: 4, paddingVertical: 13 },
});
