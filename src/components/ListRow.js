import { StyleSheet, View } from 'react-native';
import { useLayoutMode } from '../context/LayoutContext';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { IconTile } from './IconTile';
import { Touchable } from './Touchable';

/**
 * A row of a RowCard or a Sheet. `trailing` is a control or value at its end. With `onPress`, the
 * whole row is one button, `trailingIcon` follows, and other props go to Touchable.
 */
export function ListRow({
  icon,
  tone = 'primary',
  title,
  subtitle,
  trailing,
  trailingIcon = 'chevron-right',
  onPress,
  ...touchableProps
}) {
  const { isLargeText } = useLayoutMode();
  const content = (
    <>
      {icon && !isLargeText && <IconTile name={icon} tone={tone} />}
      <View style={[styles.body, isLargeText && styles.stackedBody]}>
        <View style={isLargeText ? styles.stackedTexts : styles.texts}>
          <AppText color={tone === 'danger' ? 'danger' : 'text'}>{title}</AppText>
          {subtitle && (
            <AppText variant="secondary" color="textSecondary">
              {subtitle}
            </AppText>
          )}
        </View>
        {trailing}
      </View>
    </>
  );
  if (!onPress) {
    return <View style={styles.row}>{content}</View>;
  }
  return (
    <Touchable
      aria-label={subtitle ? `${title}, ${subtitle}` : title}
      style={styles.row}
      onPress={onPress}
      {...touchableProps}
    >
      {content}
      {trailingIcon && <Icon name={trailingIcon} color="textSecondary" />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 12, minHeight: 58, paddingVertical: 6 },
  body: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: 8 },
  stackedBody: { flexDirection: 'column', alignItems: 'flex-start' },
  texts: { flex: 1, paddingVertical: 4 },
  stackedTexts: { alignSelf: 'stretch' },
});
