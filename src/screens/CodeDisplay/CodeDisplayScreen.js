import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import { useState } from 'react';
import { Button } from '../../components/Button';
import { DeletedReturnMessage } from '../../components/DeletedReturnMessage';
import { IconButton } from '../../components/IconButton';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { ScrollContent } from '../../components/ScrollContent';
import { StateMessage } from '../../components/StateMessage';
import { ThemeProvider } from '../../context/ThemeContext';
import { isImageCode } from '../../domain/codeRules';
import { useReturnCodes } from '../../hooks/useReturnCodes';
import { useReturnItem } from '../../hooks/useReturnItem';
import { CodePager } from './CodePager';
import { DisplayFooter } from './DisplayFooter';
import { useFullBrightness } from './useFullBrightness';

function toggleId(ids, id) {
  return ids.includes(id) ? ids.filter((otherId) => otherId !== id) : [...ids, id];
}

function CodeViewer({ returnItem, codes, initialCodeId }) {
  // By id, so that the same code stays on screen when sync adds or deletes another.
  const [currentCodeId, setCurrentCodeId] = useState(initialCodeId ?? codes[0].id);
  const [turnedCodeIds, setTurnedCodeIds] = useState([]);
  const [originalCodeIds, setOriginalCodeIds] = useState([]);
  useFullBrightness();

  const currentIndex = Math.max(
    0,
    codes.findIndex((code) => code.id === currentCodeId),
  );
  const currentCode = codes[currentIndex];
  const selectIndex = (index) => setCurrentCodeId(codes[index].id);
  const isShowingImage = (code) => isImageCode(code) || originalCodeIds.includes(code.id);

  const header = (
    <ScreenHeader
      title={codes.length > 1 ? `${currentIndex + 1} of ${codes.length}` : undefined}
      leading="close"
    >
      {!isShowingImage(currentCode) && (
        <IconButton
          icon="phone-rotate-landscape"
          label="Rotate code"
          onPress={() => setTurnedCodeIds(toggleId(turnedCodeIds, currentCode.id))}
        />
      )}
    </ScreenHeader>
  );
  const footer = (
    <DisplayFooter
      returnItem={returnItem}
      pageCount={codes.length}
      currentIndex={currentIndex}
      onSelectIndex={selectIndex}
    />
  );
  return (
    <Screen background="white" header={header} footer={footer}>
      <CodePager
        codes={codes}
        currentIndex={currentIndex}
        onSelectIndex={selectIndex}
        getPageProps={(code) => ({
          returnItem,
          isTurned: turnedCodeIds.includes(code.id),
          isShowingImage: isShowingImage(code),
          onToggleOriginal: () => setOriginalCodeIds(toggleId(originalCodeIds, code.id)),
        })}
      />
    </Screen>
  );
}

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
