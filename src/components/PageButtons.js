import { StyleSheet, View } from 'react-native';
import { IconButton } from './IconButton';

/**
 * Gives screen readers and switch controls what a Pager's swipe gives a finger. `noun` names a
 * page in the labels, and `children` go between the buttons.
 */
export function PageButtons({
  noun,
  currentIndex,
  pageCount,
  onSelectIndex,
  children,
  ...iconButtonProps
}) {
  return (
    <View style={styles.row}>
      <IconButton
        icon="chevron-left"
        label={`Previous ${noun}`}
        isDisabled={currentIndex === 0}
        onPress={() => onSelectIndex(currentIndex - 1)}
        {...iconButtonProps}
      />
      {children}
      <IconButton
        icon="chevron-right"
        label={`Next ${noun}`}
        isDisabled={currentIndex === pageCount - 1}
        onPress={() => onSelectIndex(currentIndex + 1)}
        {...iconButtonProps}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: 6 },
});
