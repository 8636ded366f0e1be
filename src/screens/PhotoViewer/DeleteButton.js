import { useDispatch } from 'react-redux';
import { useServices } from '../../context/ServicesContext';
import { useSnackbar } from '../../context/SnackbarContext';
import { useExclusiveTask } from '../../hooks/useExclusiveTask';
import { deletePhoto } from '../../store/photoThunks';
import { ViewerButton } from './ViewerButton';

const DELETE_PROMPT = {
  title: 'Delete this photo?',
  message: 'It will be removed from this return on all your devices. This can’t be undone.',
  confirmLabel: 'Delete',
  cancelLabel: 'Cancel',
  isDestructive: true,
};

export function DeleteButton({ photoId }) {
  const dispatch = useDispatch();
  const { dialogs } = useServices();
  const { showSnackbar } = useSnackbar();
  const runExclusively = useExclusiveTask();

  async function confirmDeletion() {
    if (await dialogs.confirm(DELETE_PROMPT)) {
      dispatch(deletePhoto(photoId));
      showSnackbar('Photo deleted');
    }
  }

  return (
    <ViewerButton
      icon="trash-can-outline"
      color="danger"
      label="Delete photo"
      onPress={() => runExclusively(confirmDeletion)}
    />
  );
}
