import { validateTextLength } from './textRules';

// A USPS label is GS1 data: application identifier 420 with the ZIP code, then the number.
const USPS_ROUTING_PREFIX = /^420\d{5}(\d{4})?\u001d/;

/** Returns the part of a saved code that can serve as a tracking number, or null. */
export function extractTrackingNumber({ payload, isGs1 }) {
  const text = (isGs1 ? payload.replace(USPS_ROUTING_PREFIX, '') : payload).trim();
  const isPrintable = /^[\x20-\x7e]+$/.test(text);
  return isPrintable && !validateTextLength('trackingNumber', text) ? text : null;
}
