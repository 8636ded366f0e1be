import { StyleSheet, View } from 'react-native';
import Animated, { ZoomIn } from 'react-native-reanimated';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { STATUS_SEQUENCE, STATUSES } from '../../constants/statuses';
import { TRANSITION_MS } from '../../constants/theme';
import { useLayoutMode } from '../../context/LayoutContext';
import { useTheme } from '../../context/ThemeContext';
import { getReachedStatus } from '../../domain/status';
import { useFormatters } from '../../hooks/useFormatters';

const PHASE_LABELS = { done: 'done', current: 'current step', upcoming: 'not yet' };

function StepMarker({ status, phase }) {
  const { colors } = useTheme();
  const tint = colors[`${status}Tint`];
  if (phase === 'current') {
    return (
      <Animated.View
        key="current"
        entering={ZoomIn.duration(TRANSITION_MS)}
        style={[styles.marker, { backgroundColor: colors[status], boxShadow: `0 0 0 4px ${tint}` }]}
      >
        <Icon name={STATUSES[status].icon} size={18} color="surface" />
      </Animated.View>
    );
  }
  const isDone = phase === 'done';
  return (
    <View style={[styles.marker, { backgroundColor: isDone ? tint : colors.surfaceMuted }]}>
      <Icon
        name={isDone ? 'check' : STATUSES[status].icon}
        size={18}
        color={isDone ? status : 'textSecondary'}
      />
    </View>
  );
}

/** Half of the line between two markers. `color` is undefined at both ends of the stepper. */
function Connector({ color }) {
  return <View style={[styles.connector, { backgroundColor: color }]} />;
}

function Step({ returnItem, index, reachedIndex }) {
  const { colors } = useTheme();
  const { isLargeText } = useLayoutMode();
  const { formatShortDate } = useFormatters();
  const status = STATUS_SEQUENCE[index];
  const { label, dateField, dateLabel } = STATUSES[status];
  const date = returnItem[dateField];
  // The first step's date is the arrival, which its label does not imply.
  const dateText = date && `${index === 0 ? `${dateLabel} ` : ''}${formatShortDate(date)}`;
  const reachedPhase = status === returnItem.status ? 'current' : 'done';
  const phase = index <= reachedIndex ? reachedPhase : 'upcoming';

  function getLineColor(endIndex) {
    if (endIndex === 0 || endIndex === STATUS_SEQUENCE.length) {
      return undefined;
    }
    return endIndex <= reachedIndex ? colors[STATUS_SEQUENCE[endIndex]] : colors.border;
  }

  return (
    <View
      accessible
      role="listitem"
      aria-label={[label, PHASE_LABELS[phase], dateText].filter(Boolean).join(', ')}
      style={isLargeText ? styles.verticalStep : styles.step}
    >
      <View style={styles.markerLine}>
        {!isLargeText && <Connector color={getLineColor(index)} />}
        <StepMarker status={status} phase={phase} />
        {!isLargeText && <Connector color={getLineColor(index + 1)} />}
      </View>
      <View style={isLargeText && styles.verticalTexts}>
        <AppText variant={phase === 'current' ? 'label' : 'secondary'} isCentered={!isLargeText}>
          {label}
        </AppText>
        <AppText variant="caption" color="textSecondary" isCentered={!isLargeText}>
          {dateText ?? '–'}
        </AppText>
      </View>
    </View>
  );
}

export function StatusStepper({ returnItem }) {
  const { isLargeText } = useLayoutMode();
  const reachedIndex = STATUS_SEQUENCE.indexOf(getReachedStatus(returnItem));
  return (
    <Card role="list" style={isLargeText ? styles.verticalCard : styles.card}>
      {STATUS_SEQUENCE.map((status, index) => (
        <Step key={status} returnItem={returnItem} index={index} reachedIndex={reachedIndex} />
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', paddingHorizontal: 4, paddingTop: 16, paddingBottom: 12 },
  verticalCard: { gap: 12 },
  step: { flex: 1, gap: 6 },
  verticalStep: { flexDirection: 'row', alignItems: 'center', gap: 14 },
  verticalTexts: { flex: 1 },
  markerLine: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  marker: {
    width: 36,
    height: 36,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 18,
  },
  connector: { flex: 1, height: 2 },
});
