import { StyleSheet, View } from 'react-native';
import { Icon } from '../../components/Icon';
import { PhotoImage } from '../../components/PhotoImage';
import { Touchable } from '../../components/Touchable';
import { RADII } from '../../constants/theme';
import { useTheme } from '../../context/ThemeContext';
import { usePhotoFile } from '../../hooks/usePhotoFile';

const GAP = 8;
const MAX_TILE_SIZE = 100;

function PhotoTile({ photo, label, onPress }) {
  const { colors } = useTheme();
  const isMissing = usePhotoFile(photo) === null;
  const hasUploadFailed = photo.uploadState === 'failed';
  const labelParts = [
    label,
    isMissing && 'not on this device yet',
    hasUploadFailed && 'not uploaded yet',
  ];
  return (
    <View style={styles.cell}>
      <Touchable aria-label={labelParts.filter(Boolean).join(', ')} onPress={onPress}>
        <PhotoImage photo={photo} style={styles.tile} />
        {hasUploadFailed && (
          <View style={[styles.uploadBadge, { backgroundColor: colors.mediaOverlay }]}>
            <Icon name="cloud-off-outline" size={14} color="white" />
          </View>
        )}
      </Touchable>
    </View>
  );
}

function AddPhotoTile(touchableProps) {
  const { colors } = useTheme();
  return (
    <View style={styles.cell}>
      <Touchable
        aria-label="Take or choose a photo"
        style={[styles.tile, styles.addTile, { borderColor: colors.inputBorder }]}
        {...touchableProps}
      >
        <Icon name="camera-plus-outline" size={26} color="primary" />
      </Touchable>
    </View>
  );
}

export function PhotoGrid({ photos, hasAddTile, isAdding, onOpenPhoto, onAddPhoto }) {
  return (
    <View style={styles.grid}>
      {photos.map((photo, index) => (
        <PhotoTile
          key={photo.id}
          photo={photo}
          label={`Photo ${index + 1} of ${photos.length}`}
          onPress={() => onOpenPhoto(photo.id)}
        />
      ))}
      {hasAddTile && <AddPhotoTile isDisabled={isAdding} onPress={onAddPhoto} />}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -GAP / 2 },
  // Slightly under a quarter, so that rounding never wraps the fourth column.
  cell: { width: '24.99%', maxWidth: MAX_TILE_SIZE + GAP, padding: GAP / 2 },
  tile: { aspectRatio: 1, borderRadius: RADII.button },
  addTile: {
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderStyle: 'dashed',
  },
  uploadBadge: { position: 'absolute', end: 5, bottom: 5, padding: 4, borderRadius: RADII.pill },
});
