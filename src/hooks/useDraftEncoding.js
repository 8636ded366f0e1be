import { useEffect, useState } from 'react';
import { createEncoding } from '../domain/barcodeEncoder';
import { hasSameContent } from '../domain/codeRules';

/**
 * Encodes unsaved `content` once it has been the same object for `delayMs`; either may be null,
 * which encodes nothing. Returns its encoding, or undefined while there is none.
 */
export function useDraftEncoding(content, delayMs) {
  const [lastEncoding, setLastEncoding] = useState(null);
  const isCurrent = content && lastEncoding && hasSameContent(lastEncoding.content, content);

  useEffect(() => {
    if (!content || delayMs === null || isCurrent) {
      return undefined;
    }
    const timer = setTimeout(() => setLastEncoding(createEncoding(content)), delayMs);
    return () => clearTimeout(timer);
  }, [content, delayMs, isCurrent]);

  return isCurrent ? lastEncoding : undefined;
}
