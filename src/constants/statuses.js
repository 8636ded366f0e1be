// `closed` is outside the sequence: it is reachable from any step.
export const STATUS_SEQUENCE = ['toSend', 'sent', 'atSeller', 'refunded'];
export const ALL_STATUSES = [...STATUS_SEQUENCE, 'closed'];
export const OPEN_STATUSES = ['toSend', 'sent', 'atSeller'];

// Each key is also the name of the status's color in the theme.
export const STATUSES = {
  toSend: {
    label: 'To Send',
    icon: 'package-variant',
    dateField: 'itemReceivedAt',
    dateLabel: 'Arrived',
  },
  sent: { label: 'Sent', icon: 'truck-outline', dateField: 'sentAt', dateLabel: 'Sent' },
  atSeller: {
    label: 'At Seller',
    icon: 'storefront-outline',
    dateField: 'sellerReceivedAt',
    dateLabel: 'At seller',
  },
  refunded: {
    label: 'Refunded',
    icon: 'cash-check',
    dateField: 'refundedAt',
    dateLabel: 'Refunded',
  },
  closed: { label: 'Closed', icon: 'archive-outline' },
};
