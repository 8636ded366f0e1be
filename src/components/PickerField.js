import { StyleSheet } from 'react-native';
import { TOUCH_TARGET } from '../constants/theme';
import { AppText } from './AppText';
import { FieldFrame } from './FieldFrame';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { Touchable } from './Touchable';

/** A field that opens a picker. With `onClear`, a clear button replaces `icon` once it has a value. */
export function PickerField({
  label,
  valueText,
  placeholder,
  icon = 'chevron-down',
  onPress,
  onClear,
  ...frameProps
}) {
  const isClearable = Boolean(onClear && valueText);
  return (
    <FieldFrame label={label} {...frameProps}>
      <Touchable
        aria-label={`${label}, ${valueText ?? placeholder}`}
        accessibilityHint={frameProps.error}
        style={styles.value}
        onPress={onPress}
      >
        <AppText color={valueText ? 'text' : 'textSecondary'}>{valueText ?? placeholder}</AppText>
        {!isClearable && <Icon name={icon} color="textSecondary" />}
      </Touchable>
      {isClearable && (
        <IconButton
          icon="close-circle"
          size={20}
          color="textSecondary"
          label={`Clear ${label}`}
          onPress={onClear}
        />
      )}
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  value: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: 8,
    minHeight: TOUCH_TARGET,
    paddingHorizontal: 13,
    paddingVertical: 8,
  },
});
