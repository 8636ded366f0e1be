import { useNavigation } from '@react-navigation/native';
import { memo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { ActionSheet } from '../../components/ActionSheet';
import { AppText } from '../../components/AppText';
import { ProgressBar } from '../../components/ProgressBar';
import { SectionHeader } from '../../components/SectionHeader';
import { MAX_PHOTOS_PER_RETURN } from '../../constants/limits';
import { formatQuantity } from '../../domain/textRules';
import { useReturnItem } from '../../hooks/useReturnItem';
import { selectItemPhotos } from '../../store/photoSelectors';
import { PhotoGrid } from './PhotoGrid';
import { useAddPhotos } from './useAddPhotos';

function getCaption(photos, status) {
  if (photos.length === 0) {
    return status === 'toSend'
      ? 'Photograph the item before it leaves, in case its condition is questioned.'
      : 'Keep your drop-off receipt or any other proof here.';
  }
  const failedCount = photos.filter((photo) => photo.uploadState === 'failed').length;
  return failedCount > 0
    ? `${formatQuantity(failedCount, 'photo')} not uploaded yet. Boxback will try again.`
    : null;
}

export const PhotosSection = memo(function PhotosSectionContent({ returnId }) {
  const navigation = useNavigation();
  const photos = useSelector((state) => selectItemPhotos(state, returnId));
  const status = useReturnItem(returnId)?.status;
  const { addPhotos, progress, remainingCount, showLimitMessage } = useAddPhotos(returnId);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const isAdding = progress !== null;
  const caption = getCaption(photos, status);

  const startAdding = () => (remainingCount > 0 ? setIsSheetOpen(true) : showLimitMessage());

  const sourceActions = [
    { label: 'Take a photo', icon: 'camera-outline', onPress: () => addPhotos('camera') },
    {
      label: 'Choose from library',
      description: `Room for ${remainingCount} more`,
      icon: 'image-multiple-outline',
      onPress: () => addPhotos('library'),
    },
  ];

  return (
    <View>
      <SectionHeader
        title="Photos"
        detail={`${photos.length} of ${MAX_PHOTOS_PER_RETURN}`}
        action={{ label: 'Add photo', isDisabled: isAdding, onPress: startAdding }}
      />
      <View style={styles.body}>
        <PhotoGrid
          photos={photos}
          hasAddTile={remainingCount > 0}
          isAdding={isAdding}
          onOpenPhoto={(photoId) => navigation.navigate('PhotoViewer', { returnId, photoId })}
          onAddPhoto={startAdding}
        />
        {isAdding && <ProgressBar {...progress} />}
        {!isAdding && caption && (
          <AppText variant="secondary" color="textSecondary">
            {caption}
          </AppText>
        )}
      </View>
      {isSheetOpen && (
        <ActionSheet
          title="Add photo"
          actions={sourceActions}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  body: { gap: 8 },
});
