import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useEffect, useEffectEvent, useMemo, useRef, useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { Keyboard } from 'react-native';
import { useDispatch } from 'react-redux';
import { CODE_ERROR_MESSAGES, PREVIEW_DELAY_MS, PROGRESS_DELAY_MS } from '../../constants/codes';
import { useServices } from '../../context/ServicesContext';
import { useSnackbar } from '../../context/SnackbarContext';
import { findDuplicateCode, isShortPayload } from '../../domain/codeRules';
import { parseTypedPayload } from '../../domain/payloadRules';
import { validateTextLength } from '../../domain/textRules';
import { useDiscardPrompt } from '../../hooks/useDiscardPrompt';
import { useDraftEncoding } from '../../hooks/useDraftEncoding';
import { useReturnCodes } from '../../hooks/useReturnCodes';
import { addCode } from '../../store/codeThunks';

const DEFAULT_VALUES = { symbology: 'qr', text: '', label: '' };

/** Returns `{ content }`, `{ error }`, or neither for blank text. It never encodes. */
function parseContent(symbology, text) {
  if (text.trim() === '') {
    return {};
  }
  const { payload, error } = parseTypedPayload(symbology, text);
  return error ? { error } : { content: { symbology, payload, isGs1: false } };
}

/** Null means that a long payload waits for blur or Save, so that typing never stalls. */
function getEncodingDelayMs(content, isTyping) {
  if (!isTyping) {
    return PROGRESS_DELAY_MS;
  }
  return content && isShortPayload(content.payload) ? PREVIEW_DELAY_MS : null;
}

function getPreviewStatus({ content, error, delayMs }) {
  if (error) {
    return 'invalid';
  }
  if (!content) {
    return 'empty';
  }
  return delayMs === null ? 'deferred' : 'encoding';
}

export function useCodeForm(returnId) {
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const { dialogs } = useServices();
  const { showSnackbar } = useSnackbar();
  const codes = useReturnCodes(returnId);
  const { control } = useForm({ mode: 'onChange', defaultValues: DEFAULT_VALUES });
  const { symbology, text, label } = useWatch({ control });
  const [isTyping, setIsTyping] = useState(false);
  // The content for which Save was pressed, so that a later edit cancels the request.
  const [submittedContent, setSubmittedContent] = useState(null);
  const isStoredRef = useRef(false);

  const { content, error } = useMemo(() => parseContent(symbology, text), [symbology, text]);
  const isSubmitted = content === submittedContent;
  const delayMs = getEncodingDelayMs(content, isTyping && !isSubmitted);
  const encoding = useDraftEncoding(content, delayMs);
  const isDuplicate = content && !isSubmitted && findDuplicateCode(codes, content.payload);
  const textError =
    error ?? encoding?.error ?? (isDuplicate ? CODE_ERROR_MESSAGES.duplicate.title : undefined);
  const isValid = Boolean(content) && !textError && !validateTextLength('label', label);
  const isSaving = isSubmitted && isValid;

  const saveAndLeave = useDiscardPrompt((text !== '' || label !== '') && !isSaving);
  // A save in progress cannot be discarded, and closes the screen itself.
  usePreventRemove(isSaving, ({ data }) => isStoredRef.current && navigation.dispatch(data.action));

  const storeCode = useEffectEvent(() => {
    dispatch(addCode({ returnId, origin: 'created', label, encoding })).then((result) => {
      if (result.error) {
        setSubmittedContent(null);
        dialogs.showMessage(CODE_ERROR_MESSAGES[result.error]);
      } else {
        isStoredRef.current = true;
        saveAndLeave(() => showSnackbar('Code saved'));
      }
    });
  });

  // Only encoding shows that a payload fits, so Save waits for it.
  const isReadyToStore = isSaving && encoding !== undefined;
  useEffect(() => {
    if (isReadyToStore) {
      storeCode();
    }
  }, [isReadyToStore]);

  function submitCode() {
    if (isValid) {
      Keyboard.dismiss();
      setSubmittedContent(content);
    }
  }

  return {
    control,
    symbology,
    symbol: encoding?.symbol,
    previewStatus: getPreviewStatus({ content, error: textError, delayMs }),
    textError,
    isValid,
    isSaving,
    setIsTyping,
    submitCode,
  };
}
