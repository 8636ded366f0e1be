import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { IconTile } from '../../components/IconTile';
import { NoticeBadge } from '../../components/NoticeBadge';
import { Touchable } from '../../components/Touchable';
import { STATUSES } from '../../constants/statuses';
import { RADII, TOUCH_TARGET } from '../../constants/theme';
import { useLayoutMode } from '../../context/LayoutContext';
import { useTheme } from '../../context/ThemeContext';
import { buildReturnSentence, describeReturn } from '../../domain/returnDescription';
import { useFormatters } from '../../hooks/useFormatters';

const CODE_TILE_SIZE = 32;

function CodeButton({ title, onPress }) {
  const { colors } = useTheme();
  return (
    <Touchable aria-label={`Show code for ${title}`} style={styles.codeButton} onPress={onPress}>
      <View style={[styles.codeTile, { backgroundColor: colors.surfaceMuted }]}>
        <Icon name="qrcode" size={18} />
      </View>
    </Touchable>
  );
}

/** `actions` fill the screen reader's menu. `onShowCode` is null for a return without codes. */
export function ReturnCard({ returnItem, isSelected, actions, onPress, onShowCode }) {
  const { title, seller, status } = returnItem;
  const { colors } = useTheme();
  const { isLargeText } = useLayoutMode();
  const description = describeReturn(returnItem, useFormatters());
  const { amount, step, notice } = description;
  const subtitle = [seller, step].filter(Boolean).join(' · ');
  const codeClearance = isLargeText ? styles.codeClearanceBelow : styles.codeClearanceBeside;

  function runAction({ nativeEvent }) {
    actions.find(({ name }) => name === nativeEvent.actionName).run();
  }

  return (
    <Card style={styles.card}>
      <Touchable
        aria-label={buildReturnSentence(returnItem, description)}
        aria-selected={isSelected}
        accessibilityActions={actions.map(({ name, label }) => ({ name, label }))}
        onAccessibilityAction={runAction}
        style={styles.content}
        onPress={onPress}
      >
        {!isLargeText && (
          <IconTile name={STATUSES[status].icon} tone={status} size={44} borderRadius={12} />
        )}
        <View style={styles.texts}>
          <View style={!isLargeText && styles.titleLine}>
            <AppText variant="bodyStrong" style={styles.title}>
              {title}
            </AppText>
            {amount && (
              <AppText variant="bodyStrong" style={styles.amount}>
                {amount}
              </AppText>
            )}
          </View>
          <View style={[styles.details, onShowCode && codeClearance]}>
            {subtitle !== '' && (
              <AppText variant="secondary" color="textSecondary">
                {subtitle}
              </AppText>
            )}
            {notice && <NoticeBadge {...notice} />}
          </View>
        </View>
      </Touchable>
      {/* A sibling of the row's button, because a screen reader cannot reach a nested one. */}
      {onShowCode && <CodeButton title={title} onPress={onShowCode} />}
      {isSelected && <View style={[styles.selection, { borderColor: colors.primary }]} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: 0 },
  content: { flexDirection: 'row', gap: 12, padding: 12 },
  texts: { flex: 1, gap: 1 },
  titleLine: { flexDirection: 'row', gap: 8 },
  title: { flexGrow: 1 },
  amount: { flexShrink: 0, fontVariant: ['tabular-nums'] },
  details: { gap: 6 },
  codeClearanceBeside: { minHeight: CODE_TILE_SIZE, paddingEnd: CODE_TILE_SIZE + 4 },
  codeClearanceBelow: { paddingBottom: CODE_TILE_SIZE + 8 },
  codeButton: {
    position: 'absolute',
    end: 4,
    bottom: 2,
    width: TOUCH_TARGET,
    height: TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
  },
  codeTile: {
    width: CODE_TILE_SIZE,
    height: CODE_TILE_SIZE - 2,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 8,
  },
  selection: {
    position: 'absolute',
    inset: -1,
    borderWidth: 2,
    borderRadius: RADII.card,
    pointerEvents: 'none',
  },
});
