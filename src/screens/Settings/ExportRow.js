import { useStore } from 'react-redux';
import { toBackupError } from '../../backup/BackupError';
import { exportSpreadsheet } from '../../backup/exportSpreadsheet';
import { ListRow } from '../../components/ListRow';
import { useServices } from '../../context/ServicesContext';
import { useCancelableTask } from '../../hooks/useCancelableTask';
import { selectLiveReturnItems } from '../../store/recordSelectors';

const SHARE_OPTIONS = {
  mimeType: 'text/csv',
  uti: 'public.comma-separated-values-text',
  title: 'Export your returns',
};

const EMPTY_MESSAGE = {
  title: 'Nothing to export yet',
  message: 'Add a return first. Each return becomes a row in the spreadsheet.',
};

const FAILURE_MESSAGES = {
  diskFull: {
    title: 'Not enough space',
    message: 'This device has no room for the spreadsheet. Free up some space and try again.',
  },
  failed: {
    title: 'Couldn’t export',
    message: 'The spreadsheet couldn’t be saved or shared. Try again.',
  },
};

export function ExportRow() {
  const store = useStore();
  const services = useServices();
  const { progress, setProgress, runTask } = useCancelableTask();
  const { dialogs, files, sharing } = services;

  async function exportReturns(task) {
    const returnItems = selectLiveReturnItems(store.getState());
    if (returnItems.length === 0) {
      await dialogs.showMessage(EMPTY_MESSAGE);
      return;
    }
    try {
      const uri = await exportSpreadsheet(returnItems, services, task);
      setProgress(null);
      // The file stays until the next launch: on Android, the receiving app can read it later.
      await sharing.shareFile(uri, SHARE_OPTIONS);
    } catch (error) {
      setProgress(null);
      const { code } = toBackupError(error, files);
      if (code !== 'canceled') {
        await dialogs.showMessage(FAILURE_MESSAGES[code]);
      }
    }
  }

  return (
    <ListRow
      icon="table-large"
      title="Export as a spreadsheet"
      subtitle={progress && `Exporting… ${progress.percent}%`}
      aria-busy={progress !== null}
      onPress={() => runTask(exportReturns)}
    />
  );
}
