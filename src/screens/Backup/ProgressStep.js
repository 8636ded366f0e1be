import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { ProgressBar } from '../../components/ProgressBar';
import { StateMessage } from '../../components/StateMessage';
import { useTheme } from '../../context/ThemeContext';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { BackupFrame } from './BackupFrame';

const CHECKING = {
  icon: 'file-search-outline',
  title: 'Checking the backup',
  message: 'Nothing changes until you confirm.',
};

const PHASES = {
  downloading: {
    icon: 'cloud-download-outline',
    title: 'Fetching photos',
    message: 'Some photos are only in your cloud. They’re needed for the backup.',
  },
  writing: {
    icon: 'tray-arrow-up',
    title: 'Creating your backup',
    message: 'Keep Boxback open until it’s ready.',
  },
  opening: CHECKING,
  checking: CHECKING,
  comparing: {
    icon: 'compare-horizontal',
    title: 'Looking for changes',
    message: 'Comparing the backup with your latest returns.',
  },
  restoring: {
    icon: 'backup-restore',
    title: 'Restoring',
    message: 'Keep Boxback open until it’s done.',
  },
};

export function ProgressStep({ phase, percent, isCancelable, onCancel }) {
  const { colors } = useTheme();
  useAnnouncement(PHASES[phase].title);
  const cancelButton = (
    <Button key="cancel" variant="secondary" label="Cancel" onPress={onCancel} />
  );
  return (
    <BackupFrame actions={isCancelable ? [cancelButton] : null}>
      <StateMessage {...PHASES[phase]}>
        <View style={styles.indicator}>
          {percent === null ? (
            <ActivityIndicator color={colors.primary} aria-label={PHASES[phase].title} />
          ) : (
            <ProgressBar label={`${percent}% done`} fraction={percent / 100} />
          )}
        </View>
      </StateMessage>
    </BackupFrame>
  );
}

const styles = StyleSheet.create({
  indicator: { justifyContent: 'center', width: 280, maxWidth: '100%', minHeight: 32 },
});
