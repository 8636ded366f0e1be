import { ActionSheet } from '../../components/ActionSheet';
import { STATUSES } from '../../constants/statuses';
import { getPreviousStatus } from '../../domain/status';
import { useStatusActions } from '../../hooks/useStatusActions';
import { useShareSummary } from './useShareSummary';

export function ReturnMenu({ returnItem, onDelete, onClose }) {
  const { id, status } = returnItem;
  const { refundReturn, stepBackReturn, closeReturn } = useStatusActions();
  const shareSummary = useShareSummary(returnItem);
  const previousStatus = getPreviousStatus(status);
  const actions = [
    {
      label: 'Share summary',
      description: 'A message for the seller',
      icon: 'share-variant-outline',
      onPress: shareSummary,
    },
    (status === 'toSend' || status === 'sent') && {
      label: 'Mark as Refunded',
      description: 'The money is already back',
      icon: STATUSES.refunded.icon,
      onPress: () => refundReturn(id),
    },
    previousStatus && {
      label: 'Step back',
      description: `Back to ${STATUSES[previousStatus].label}`,
      icon: 'undo-variant',
      onPress: () => stepBackReturn(id),
    },
    status !== 'closed' && {
      label: 'Close return',
      description: 'You kept it, or the seller said no',
      icon: STATUSES.closed.icon,
      onPress: () => closeReturn(id),
    },
    { label: 'Delete', icon: 'trash-can-outline', isDestructive: true, onPress: onDelete },
  ];
  return <ActionSheet title="More actions" actions={actions.filter(Boolean)} onClose={onClose} />;
}
