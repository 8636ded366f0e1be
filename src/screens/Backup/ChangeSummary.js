import { Banner } from '../../components/Banner';
import { RowCard } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { formatQuantity } from '../../domain/textRules';
import { describeReturns } from './describeReturns';

const NOUNS = { returnItems: 'return', returnCodes: 'code', itemPhotos: 'photo' };

const CHANGE_TYPES = {
  removed: {
    icon: 'trash-can-outline',
    tone: 'danger',
    plannedTitle: 'Will be deleted',
    doneTitle: 'Deleted',
    reason: 'Deleted on the device that made the backup, after your last change here.',
  },
  added: { icon: 'plus', tone: 'refunded', plannedTitle: 'Will be added', doneTitle: 'Added' },
  updated: { icon: 'update', tone: 'sent', plannedTitle: 'Will be updated', doneTitle: 'Updated' },
};

/** Such as "1 return, 2 photos". Empty without a change of `changeType`. */
export function describeCounts(counts, changeType) {
  return Object.entries(NOUNS)
    .filter(([kind]) => counts[kind][changeType] > 0)
    .map(([kind, noun]) => formatQuantity(counts[kind][changeType], noun))
    .join(', ');
}

/** Shows a result of `summarizeChanges`, before or after the restore. */
export function ChangeSummary({ summary, isDone }) {
  const { counts, removedReturns, photoWithoutImageCount } = summary;
  const rows = Object.entries(CHANGE_TYPES).map(([changeType, row]) => {
    const quantities = describeCounts(counts, changeType);
    const details = changeType === 'removed' ? [describeReturns(removedReturns), row.reason] : [];
    return (
      quantities !== '' && (
        <ListRow
          key={changeType}
          icon={row.icon}
          tone={row.tone}
          title={isDone ? row.doneTitle : row.plannedTitle}
          subtitle={[quantities, ...details].filter(Boolean).join('\n')}
        />
      )
    );
  });
  return (
    <>
      {summary.changeCount > 0 && <RowCard>{rows}</RowCard>}
      {photoWithoutImageCount > 0 && (
        <Banner
          icon="image-off-outline"
          message={`This backup was made without ${formatQuantity(photoWithoutImageCount, 'photo')}. Boxback will fetch any that are in your cloud.`}
        />
      )}
    </>
  );
}
