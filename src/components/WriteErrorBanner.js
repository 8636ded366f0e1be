import { StyleSheet, View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { SCREEN_MARGIN } from '../constants/theme';
import { selectStorageStatus } from '../store/storageStatusSlice';
import { startWriting } from '../store/storageThunks';
import { Banner } from './Banner';

export function WriteErrorBanner() {
  const dispatch = useDispatch();
  const { hasWriteError } = useSelector(selectStorageStatus);
  if (!hasWriteError) {
    return null;
  }
  return (
    <View style={styles.container}>
      <Banner
        tone="danger"
        icon="content-save-alert-outline"
        message="Not saved yet. Free up storage."
        action={{ label: 'Retry', onPress: () => dispatch(startWriting()) }}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { paddingHorizontal: SCREEN_MARGIN, paddingVertical: 4 },
});
