import { useEffect, useState } from 'react';
import { useWindowDimensions } from 'react-native';
import { IconButton } from '../../components/IconButton';
import { Pager } from '../../components/Pager';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { useSnackbar } from '../../context/SnackbarContext';
import { isImageCode } from '../../domain/codeRules';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useCurrentIndex } from '../../hooks/useCurrentIndex';
import { CodePage } from './CodePage';
import { DisplayFooter } from './DisplayFooter';
import { useFullBrightness } from './useFullBrightness';

// The header, footer and system bars. It sizes the first frame, before the layout is known.
const ESTIMATED_CHROME_HEIGHT = 240;

function toggleId(ids, id) {
  return ids.includes(id) ? ids.filter((otherId) => otherId !== id) : [...ids, id];
}

export function CodeViewer({ returnItem, codes, initialCodeId }) {
  const { width, height } = useWindowDimensions();
  const [pageSize, setPageSize] = useState({ width, height: height - ESTIMATED_CHROME_HEIGHT });
  const [currentIndex, selectIndex] = useCurrentIndex(codes, initialCodeId);
  const [turnedCodeIds, setTurnedCodeIds] = useState([]);
  const [originalCodeIds, setOriginalCodeIds] = useState([]);
  const title = codes.length > 1 ? `${currentIndex + 1} of ${codes.length}` : undefined;
  useAnnouncement(title);
  useFullBrightness();

  // A snackbar from the previous screen would cover the end of a tall code.
  const { hideSnackbar } = useSnackbar();
  useEffect(() => hideSnackbar(), [hideSnackbar]);

  const currentCode = codes[currentIndex];
  const isShowingImage = (code) => isImageCode(code) || originalCodeIds.includes(code.id);

  const header = (
    <ScreenHeader title={title} leading="close">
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
      <Pager
        records={codes}
        currentIndex={currentIndex}
        onSelectIndex={selectIndex}
        onLayout={({ nativeEvent: { layout } }) => setPageSize(layout)}
        renderPage={(code, { isCurrent, onZoomChange }) => (
          <CodePage
            code={code}
            returnItem={returnItem}
            size={pageSize}
            isCurrent={isCurrent}
            isTurned={turnedCodeIds.includes(code.id)}
            isShowingImage={isShowingImage(code)}
            onToggleOriginal={() => setOriginalCodeIds(toggleId(originalCodeIds, code.id))}
            onZoomChange={onZoomChange}
          />
        )}
      />
    </Screen>
  );
}
