import { Badge } from '../../components/Badge';
import { Sheet } from '../../components/Sheet';
import { PROGRESS_DELAY_MS } from '../../constants/codes';
import { SYMBOLOGIES } from '../../constants/symbologies';
import { findDuplicateCode } from '../../domain/codeRules';
import { hasLostBytes } from '../../domain/scanResult';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useDraftEncoding } from '../../hooks/useDraftEncoding';
import { useReturnCodes } from '../../hooks/useReturnCodes';
import {
  ChoiceStep,
  DecodingStep,
  DuplicateStep,
  FoundStep,
  ImageStep,
  PhotoOfferStep,
} from './CaptureSteps';

const STEPS = {
  decoding: { title: 'Reading the image', Body: DecodingStep },
  choice: { title: 'Choose a code', Body: ChoiceStep },
  duplicate: { title: 'Already saved', Body: DuplicateStep },
  found: { title: 'Code found', Body: FoundStep },
  image: { title: 'Keep the image', Body: ImageStep },
  photoOffer: { title: 'Can’t copy this code', Body: PhotoOfferStep },
};

function getStepName({ contents, image }, { isDrawable, duplicateCode }) {
  if (contents === null) {
    return 'decoding';
  }
  if (contents.length > 1) {
    return 'choice';
  }
  if (!isDrawable) {
    return image ? 'image' : 'photoOffer';
  }
  return duplicateCode ? 'duplicate' : 'found';
}

/** The one sheet of an open capture. `codeCapture` is the result of useCodeCapture. */
export function CaptureSheet({ returnId, codeCapture }) {
  const { capture, isSaving, dismissCapture } = codeCapture;
  const codes = useReturnCodes(returnId);
  const content = capture.contents?.length === 1 ? capture.contents[0] : null;
  const intactContent = content && !hasLostBytes(content) ? content : null;
  const encoding = useDraftEncoding(intactContent, PROGRESS_DELAY_MS);
  const isDrawable = intactContent !== null && !encoding?.error;
  // The code that is being saved is not its own duplicate.
  const duplicateCode = isDrawable && !isSaving && findDuplicateCode(codes, content.payload);
  const { title, Body } = STEPS[getStepName(capture, { isDrawable, duplicateCode })];
  useAnnouncement(title);

  const symbology = isDrawable && SYMBOLOGIES[content.symbology];
  const dismissAction = {
    label: capture.origin === 'scanned' ? 'Scan again' : 'Cancel',
    onPress: dismissCapture,
  };
  return (
    <Sheet
      title={title}
      accessory={symbology && <Badge text={symbology.label} icon={symbology.icon} />}
      isBackdropClear={capture.origin === 'scanned'}
      onClose={dismissCapture}
    >
      <Body
        {...codeCapture}
        content={content}
        encoding={encoding}
        duplicateCode={duplicateCode}
        dismissAction={dismissAction}
      />
    </Sheet>
  );
}
