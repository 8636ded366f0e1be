import { SourceSerif4_600SemiBold } from '@expo-google-fonts/source-serif-4/600SemiBold';
import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import { useFonts } from 'expo-font';
import { useEffect } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { Button } from '../../components/Button';
import { ParcelBadge } from '../../components/ParcelBadge';
import { StandaloneScreen } from '../../components/StandaloneScreen';
import { StateMessage } from '../../components/StateMessage';
import { SERIF_FONT } from '../../constants/theme';
import { useServices } from '../../context/ServicesContext';
import { useAppLifecycle } from '../../hooks/useAppLifecycle';
import { selectIsLoaded, selectStorageStatus } from '../../store/storageStatusSlice';
import { retryRead } from '../../store/storageThunks';

const FONTS = { [SERIF_FONT]: SourceSerif4_600SemiBold, ...MaterialCommunityIcons.font };

const READ_ERRORS = {
  failed: {
    title: 'Couldn’t open your returns',
    message: 'Nothing was changed or lost. Try again, or restart your device.',
  },
  slow: {
    title: 'Still opening your returns',
    message: 'This is taking longer than it should. Nothing was changed or lost.',
  },
  newerFormat: {
    title: 'Update Boxback',
    message: 'Your returns were saved by a newer version. Update the app to open them.',
  },
};

/** Renders `children` once the fonts and the stored data are loaded. */
export function LaunchGate({ children }) {
  const dispatch = useDispatch();
  const { splashScreen } = useServices();
  const [areFontsLoaded, fontError] = useFonts(FONTS);
  const isLoaded = useSelector(selectIsLoaded);
  const { readError } = useSelector(selectStorageStatus);
  const areFontsSettled = areFontsLoaded || fontError !== null;
  const hasContent = areFontsSettled && (isLoaded || readError !== null);
  useAppLifecycle();

  useEffect(() => {
    if (hasContent) {
      splashScreen.hide();
    }
  }, [hasContent, splashScreen]);

  if (!areFontsSettled) {
    return null;
  }
  if (isLoaded) {
    return children;
  }
  return (
    <StandaloneScreen>
      {readError ? (
        <StateMessage icon="database-alert-outline" tone="warning" {...READ_ERRORS[readError]}>
          <Button label="Retry" onPress={() => dispatch(retryRead())} />
        </StateMessage>
      ) : (
        <StateMessage
          illustration={<ParcelBadge />}
          title="Boxback"
          message="Opening your returns…"
        />
      )}
    </StandaloneScreen>
  );
}
