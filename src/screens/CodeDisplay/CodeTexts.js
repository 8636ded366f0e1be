import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Chip } from '../../components/Chip';
import { ContentColumn } from '../../components/ContentColumn';
import { useServices } from '../../context/ServicesContext';
import { useSnackbar } from '../../context/SnackbarContext';
import { formatPayload, isImageCode, isShortPayload } from '../../domain/codeRules';

export function CodeTexts({ code, isShowingImage, onToggleOriginal }) {
  const { clipboard } = useServices();
  const { showSnackbar } = useSnackbar();

  async function copyPayload() {
    await clipboard.copyText(code.payload);
    showSnackbar('Code copied');
  }

  return (
    <ContentColumn style={styles.texts}>
      {isImageCode(code) && (
        <AppText variant="secondary" color="textSecondary" isCentered>
          Pinch or double-tap to zoom
        </AppText>
      )}
      {!isImageCode(code) && (
        <AppText
          variant="monospace"
          isCentered
          style={isShortPayload(code.payload) && styles.shortPayload}
        >
          {formatPayload(code.payload)}
        </AppText>
      )}
      {code.label !== '' && (
        <AppText color="textSecondary" isCentered>
          {code.label}
        </AppText>
      )}
      {!isImageCode(code) && (
        <View style={styles.actions}>
          <Chip isTall icon="content-copy" label="Copy" onPress={copyPayload} />
          {code.sourcePhotoId !== null && (
            <Chip
              isTall
              icon={isShowingImage ? 'qrcode' : 'image-outline'}
              label={isShowingImage ? 'Show code' : 'Show original'}
              onPress={onToggleOriginal}
            />
          )}
        </View>
      )}
    </ContentColumn>
  );
}

const styles = StyleSheet.create({
  texts: { gap: 4 },
  shortPayload: { fontSize: 18, lineHeight: 25, fontWeight: '700' },
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    gap: 8,
    paddingVertical: 8,
  },
});
