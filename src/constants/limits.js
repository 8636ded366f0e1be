// Text limits count Unicode code points after trimming.
export const MAX_TEXT_LENGTHS = {
  title: 120,
  seller: 80,
  orderRef: 60,
  trackingNumber: 60,
  notes: 2000,
  label: 40,
  payload: 2000,
};

export const MAX_AMOUNT_MAJOR = 10_000_000;
export const MAX_CODES_PER_RETURN = 5;
export const MAX_PHOTOS_PER_RETURN = 10;
export const DEADLINE_WARNING_DAYS = 3;
export const LATE_REFUND_DAYS = 14;
