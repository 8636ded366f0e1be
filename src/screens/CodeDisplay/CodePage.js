import { useLayoutMode } from '../../context/LayoutContext';
import { CodeHeading } from './CodeHeading';
import { CodeTexts } from './CodeTexts';
import { ImagePage } from './ImagePage';
import { SymbolPage } from './SymbolPage';

const MIN_HEIGHT_WITH_TEXTS = 480;

export function CodePage({
  code,
  returnItem,
  size,
  isShowingImage,
  onToggleOriginal,
  ...pageProps
}) {
  const { isLargeText } = useLayoutMode();
  const Page = isShowingImage ? ImagePage : SymbolPage;
  return (
    <Page
      code={code}
      size={size}
      // When the texts do not fit too, the code comes first, so that it never needs scrolling.
      isCompact={isLargeText || size.height < MIN_HEIGHT_WITH_TEXTS}
      heading={<CodeHeading returnItem={returnItem} />}
      texts={
        <CodeTexts
          code={code}
          isShowingImage={isShowingImage}
          onToggleOriginal={onToggleOriginal}
        />
      }
      {...pageProps}
    />
  );
}
