import { useNavigation } from '@react-navigation/native';
import { useDispatch } from 'react-redux';
import { ActionSheet } from '../../components/ActionSheet';
import { useServices } from '../../context/ServicesContext';
import { useSnackbar } from '../../context/SnackbarContext';
import { getCodeName } from '../../domain/codeRules';
import { deleteCode } from '../../store/codeThunks';

export function CodeMenu({ code, onRename, onClose }) {
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const { dialogs } = useServices();
  const { showSnackbar } = useSnackbar();
  const { returnId, sourcePhotoId } = code;
  const name = getCodeName(code);

  async function confirmDeletion() {
    const isConfirmed = await dialogs.confirm({
      title: `Delete “${name}”?`,
      message: `The code${sourcePhotoId ? ' and its image are' : ' is'} deleted on all your devices.`,
      confirmLabel: 'Delete',
      isDestructive: true,
    });
    if (isConfirmed) {
      dispatch(deleteCode(code.id));
      showSnackbar('Code deleted');
    }
  }

  const showOriginalAction = {
    label: 'Show original',
    icon: 'image-outline',
    onPress: () => navigation.navigate('PhotoViewer', { returnId, photoId: sourcePhotoId }),
  };
  const actions = [
    { label: 'Rename', icon: 'pencil-outline', onPress: onRename },
    ...(sourcePhotoId ? [showOriginalAction] : []),
    { label: 'Delete code', icon: 'delete-outline', isDestructive: true, onPress: confirmDeletion },
  ];
  return <ActionSheet title={name} actions={actions} onClose={onClose} />;
}
