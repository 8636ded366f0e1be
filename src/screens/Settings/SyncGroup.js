import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { Button } from '../../components/Button';
import { ListRow } from '../../components/ListRow';
import { SyncProgress } from '../../components/SyncProgress';
import { formatQuantity } from '../../domain/textRules';
import { useFormatters } from '../../hooks/useFormatters';
import { useManualSync } from '../../hooks/useManualSync';
import { useSyncProblem, useSyncRemedies, useSyncTexts } from '../../hooks/useSyncProblem';
import {
  selectIsSyncRunning,
  selectLastSyncAt,
  selectSyncDirectory,
  selectSyncProgress,
  selectWaitingChangeCount,
} from '../../store/syncStatusSlice';
import { SettingsGroup } from './SettingsGroup';

function SyncStatusRow({ problem }) {
  const texts = useSyncTexts();
  const { formatTimestamp } = useFormatters();
  const { isSyncing, syncNow } = useManualSync();
  const lastSyncAt = useSelector(selectLastSyncAt);
  const isRunning = useSelector(selectIsSyncRunning);
  const waitingCount = useSelector(selectWaitingChangeCount);

  const firstSyncText = isRunning ? 'Syncing…' : 'Not synced yet';
  const lastSyncText =
    lastSyncAt === null ? firstSyncText : `${texts.synced} ${formatTimestamp(lastSyncAt)}`;
  const lines = [
    problem?.message ?? lastSyncText,
    waitingCount > 0 && `${formatQuantity(waitingCount, 'change')} waiting`,
  ];
  const action = problem?.action ?? { label: 'Sync now', isBusy: isSyncing, onPress: syncNow };
  return (
    <ListRow
      icon={problem?.icon ?? 'cloud-check-outline'}
      tone={problem ? 'warning' : 'primary'}
      title={texts.name}
      subtitle={lines.filter(Boolean).join('\n')}
      trailing={<Button variant="text" {...action} />}
    />
  );
}

export function SyncGroup() {
  const problem = useSyncProblem();
  const { pickDirectory } = useSyncRemedies();
  const directory = useSelector(selectSyncDirectory);
  const hasProgress = useSelector((state) => selectSyncProgress(state) !== null);
  return (
    <SettingsGroup title="Sync" footnote={problem?.advice}>
      <SyncStatusRow problem={problem} />
      {hasProgress && (
        <View style={styles.progress}>
          <SyncProgress />
        </View>
      )}
      {directory && (
        <ListRow
          icon="folder-outline"
          title="Change folder"
          subtitle={directory.name}
          onPress={pickDirectory.onPress}
        />
      )}
    </SettingsGroup>
  );
}

const styles = StyleSheet.create({
  progress: { paddingVertical: 12 },
});
