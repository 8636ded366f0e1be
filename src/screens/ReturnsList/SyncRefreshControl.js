import { RefreshControl } from 'react-native';
import { useTheme } from '../../context/ThemeContext';
import { useManualSync } from '../../hooks/useManualSync';

/** Pull to sync. On Android, ScrollView passes itself and its style in `controlProps`. */
export function SyncRefreshControl(controlProps) {
  const { colors } = useTheme();
  const { isSyncing, syncNow } = useManualSync();
  return (
    <RefreshControl
      refreshing={isSyncing}
      onRefresh={syncNow}
      tintColor={colors.primary}
      colors={[colors.primary]}
      progressBackgroundColor={colors.surface}
      {...controlProps}
    />
  );
}
