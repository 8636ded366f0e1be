import { StyleSheet, View } from 'react-native';
import { RADII } from '../constants/theme';
import { useLayoutMode } from '../context/LayoutContext';
import { useTheme } from '../context/ThemeContext';
import { AppTextInput } from './AppTextInput';
import { Icon } from './Icon';
import { IconButton } from './IconButton';

export function SearchField({ label, placeholder, value, onChangeText, style }) {
  const { colors } = useTheme();
  const { isLargeText } = useLayoutMode();
  return (
    <View style={[styles.field, { backgroundColor: colors.surfaceMuted }, style]}>
      <Icon name="magnify" color="textSecondary" />
      <AppTextInput
        role="searchbox"
        aria-label={label}
        // A placeholder cannot wrap.
        placeholder={isLargeText ? 'Search' : placeholder}
        value={value}
        onChangeText={onChangeText}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        style={styles.input}
      />
      {value !== '' && (
        <IconButton
          icon="close-circle"
          size={20}
          color="textSecondary"
          label="Clear search"
          onPress={() => onChangeText('')}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingStart: 12,
    borderRadius: RADII.button,
  },
  input: { paddingHorizontal: 8 },
});
