// The bodies of CaptureSheet, one per step.
import { Image } from 'expo-image';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { CodeLabelForm } from '../../components/CodeLabelForm';
import { Columns } from '../../components/Columns';
import { ListRow } from '../../components/ListRow';
import { SYMBOLOGIES } from '../../constants/symbologies';
import { RADII } from '../../constants/theme';
import { useServices } from '../../context/ServicesContext';
import { useTheme } from '../../context/ThemeContext';
import {
  abbreviateText,
  formatPayload,
  getCodeName,
  summarizePayload,
} from '../../domain/codeRules';
import { isPossiblyIncomplete } from '../../domain/scanResult';

// Longer text would push Save off the sheet. Code Display shows all of it.
const MAX_SHOWN_LENGTH = 200;

function PayloadText({ payload }) {
  const { colors } = useTheme();
  return (
    <View style={[styles.payload, { backgroundColor: colors.surfaceMuted }]}>
      <AppText variant="monospace">
        {abbreviateText(formatPayload(payload), MAX_SHOWN_LENGTH)}
      </AppText>
    </View>
  );
}

export function DecodingStep() {
  const { colors } = useTheme();
  return (
    <View style={styles.progress}>
      <ActivityIndicator size="large" color={colors.primary} aria-hidden />
      <AppText color="textSecondary">Looking for codes…</AppText>
    </View>
  );
}

export function ChoiceStep({ capture, chooseContents }) {
  return (
    <View>
      {capture.contents.map((content) => (
        <ListRow
          key={content.payload}
          icon={SYMBOLOGIES[content.symbology].icon}
          title={summarizePayload(content.payload)}
          subtitle={SYMBOLOGIES[content.symbology].label}
          onPress={() => chooseContents([content])}
        />
      ))}
      <ListRow
        icon={SYMBOLOGIES.image.icon}
        title="Use the whole image"
        subtitle="If you’re not sure which one they scan"
        onPress={() => chooseContents([])}
      />
    </View>
  );
}

export function DuplicateStep({ content, duplicateCode, dismissAction }) {
  return (
    <>
      <PayloadText payload={content.payload} />
      <AppText color="textSecondary">
        This return already has this code as “{getCodeName(duplicateCode)}”.
      </AppText>
      <Button variant="secondary" {...dismissAction} />
    </>
  );
}

export function FoundStep({
  capture,
  content,
  encoding,
  isSaving,
  dismissAction,
  chooseContents,
  takePhoto,
  saveCapture,
}) {
  return (
    <>
      <PayloadText payload={content.payload} />
      {capture.image && (
        <Banner
          icon="image-outline"
          tone="primary"
          message="The image is kept too. Wrong code? Show the image instead."
          action={{ label: 'Use image', onPress: () => chooseContents([]) }}
        />
      )}
      {!capture.image && isPossiblyIncomplete(content) && (
        <Banner
          icon="alert-outline"
          message="A scan can miss parts of this kind of code. Keep a photo of it to be safe."
          action={{ label: 'Take photo', onPress: takePhoto }}
        />
      )}
      <CodeLabelForm
        secondaryAction={dismissAction}
        isBusy={isSaving || !encoding}
        onSave={(label) => saveCapture({ label, encoding })}
      />
    </>
  );
}

export function ImageStep({ capture, isSaving, dismissAction, saveCapture }) {
  const { colors } = useTheme();
  const { files } = useServices();
  return (
    <>
      <Image
        source={files.getImageSource(capture.image.uri)}
        accessibilityLabel="The image to keep"
        contentFit="contain"
        // The picked file is temporary, and no copy of it may outlive the code.
        cachePolicy="none"
        style={[styles.image, { backgroundColor: colors.surfaceMuted }]}
      />
      <AppText color="textSecondary">
        {capture.isChosen ? '' : 'Boxback can’t redraw a code from this image. '}
        The image itself will be your code: zoom in on it at the counter.
      </AppText>
      <CodeLabelForm
        secondaryAction={dismissAction}
        isBusy={isSaving}
        onSave={(label) => saveCapture({ label })}
      />
    </>
  );
}

export function PhotoOfferStep({ dismissAction, takePhoto }) {
  return (
    <>
      <AppText color="textSecondary">
        Boxback can’t draw this code exactly as it is printed. Take a photo of it, and show the
        photo at the counter.
      </AppText>
      <Columns>
        <Button variant="secondary" {...dismissAction} />
        <Button label="Take photo" icon="camera-outline" onPress={takePhoto} />
      </Columns>
    </>
  );
}

const styles = StyleSheet.create({
  payload: { paddingHorizontal: 14, paddingVertical: 12, borderRadius: RADII.input },
  progress: { alignItems: 'center', gap: 12, paddingVertical: 32 },
  image: { height: 160, borderRadius: RADII.input },
});
