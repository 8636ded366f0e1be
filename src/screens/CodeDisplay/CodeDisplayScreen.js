import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import { Button } from '../../components/Button';
import { DeletedReturnMessage } from '../../components/DeletedReturnMessage';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { ScrollContent } from '../../components/ScrollContent';
import { StateMessage } from '../../components/StateMessage';
import { ThemeProvider } from '../../context/ThemeContext';
import { useReturnCodes } from '../../hooks/useReturnCodes';
import { useReturnItem } from '../../hooks/useReturnItem';
import { CodeViewer } from './CodeViewer';

function NoCodesMessage({ onClose }) {
  return (
    <ScrollContent>
      <StateMessage
        icon="qrcode-remove"
        title="No code to show"
        message="This return’s codes were deleted, perhaps on another of your devices."
      >
        <Button variant="secondary" label="Go back" onPress={onClose} />
      </StateMessage>
    </ScrollContent>
  );
}

/** Light in both appearances, because scanners need dark modules on white. */
export function CodeDisplayScreen({ route, navigation }) {
  const { returnId, codeId } = route.params;
  const returnItem = useReturnItem(returnId);
  const codes = useReturnCodes(returnId);
  const isFocused = useIsFocused();
  return (
    <ThemeProvider scheme="light">
      {isFocused && <StatusBar style="dark" />}
      {returnItem && codes.length > 0 ? (
        <CodeViewer returnItem={returnItem} codes={codes} initialCodeId={codeId} />
      ) : (
        <Screen background="white" header={<ScreenHeader leading="close" />}>
          {returnItem ? (
            <NoCodesMessage onClose={() => navigation.isFocused() && navigation.goBack()} />
          ) : (
            <DeletedReturnMessage />
          )}
        </Screen>
      )}
    </ThemeProvider>
  );
}
