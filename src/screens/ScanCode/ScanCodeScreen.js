import { useState } from 'react';
import { AddCodeGuard } from '../../components/AddCodeGuard';
import { Button } from '../../components/Button';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { ScrollContent } from '../../components/ScrollContent';
import { StateMessage } from '../../components/StateMessage';
import { useServices } from '../../context/ServicesContext';
import { CaptureSheet } from './CaptureSheet';
import { useCameraAccess } from './useCameraAccess';
import { useCodeCapture } from './useCodeCapture';
import { Viewfinder } from './Viewfinder';

const TITLE = 'Scan code';

const CAMERA_MESSAGES = {
  asking: {
    icon: 'camera-outline',
    title: 'Allow the camera',
    message: 'Boxback uses the camera to read the code on your return label.',
  },
  denied: {
    icon: 'camera-off-outline',
    title: 'Camera access is off',
    message: 'Boxback needs the camera to read the code on your label. Allow it in Settings.',
  },
  unavailable: {
    icon: 'camera-off-outline',
    title: 'No camera available',
    message: 'This device has no camera, or another app is using it.',
  },
};

function Scanner({ returnId, navigation }) {
  const { systemSettings } = useServices();
  const access = useCameraAccess();
  const [isUnavailable, setIsUnavailable] = useState(false);
  const codeCapture = useCodeCapture({
    returnId,
    onSaved: () => navigation.isFocused() && navigation.goBack(),
  });
  const status = isUnavailable ? 'unavailable' : access;
  const typeInstead = () =>
    navigation.isFocused() && navigation.replace('CreateCode', { returnId });

  return (
    <>
      {status in CAMERA_MESSAGES ? (
        <Screen header={<ScreenHeader title={TITLE} leading="close" />}>
          <ScrollContent>
            <StateMessage {...CAMERA_MESSAGES[status]}>
              {status === 'denied' && (
                <Button label="Open Settings" onPress={() => systemSettings.open()} />
              )}
              {status === 'unavailable' && (
                <Button label="Try again" onPress={() => setIsUnavailable(false)} />
              )}
              <Button
                variant="secondary"
                icon="image-outline"
                label="From screenshot"
                onPress={codeCapture.importScreenshot}
              />
              <Button role="link" variant="text" label="Type it instead" onPress={typeInstead} />
            </StateMessage>
          </ScrollContent>
        </Screen>
      ) : (
        <Viewfinder
          title={TITLE}
          hasAccess={status === 'granted'}
          codeCapture={codeCapture}
          onUnavailable={() => setIsUnavailable(true)}
          onTypeInstead={typeInstead}
        />
      )}
      {codeCapture.capture && <CaptureSheet returnId={returnId} codeCapture={codeCapture} />}
    </>
  );
}

export function ScanCodeScreen({ route, navigation }) {
  const { returnId } = route.params;
  return (
    <AddCodeGuard returnId={returnId} title={TITLE}>
      <Scanner returnId={returnId} navigation={navigation} />
    </AddCodeGuard>
  );
}
