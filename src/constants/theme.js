// The same in both appearances.
const FIXED_COLORS = {
  onSummarySecondary: '#E3E1F3',
  summaryToSend: '#C9C6EA',
  summarySent: '#8FBFE6',
  summaryAtSeller: '#7CCBC4',
  switchThumb: '#FFFFFF',
  shadow: 'rgba(15, 14, 30, 0.3)',
  // Barcodes, the camera and the photo viewer.
  black: '#000000',
  white: '#FFFFFF',
  mediaOverlay: 'rgba(0, 0, 0, 0.55)',
};

export const PALETTES = {
  light: {
    ...FIXED_COLORS,
    background: '#F9F8F1',
    surface: '#FFFFFF',
    surfaceMuted: '#F1F0E6',
    border: '#E4E2D6',
    inputBorder: '#8C8A80',
    text: '#2B2E34',
    textSecondary: '#5C6066',
    primary: '#5D5B8A',
    onPrimary: '#FFFFFF',
    primaryTint: '#EEEDF4',
    summary: '#4A4870',
    onSummary: '#FFFFFF',
    toSend: '#5D5B8A',
    toSendTint: '#EEEDF4',
    sent: '#2F6690',
    sentTint: '#E6F0F7',
    atSeller: '#1F6F6B',
    atSellerTint: '#E2F1EF',
    refunded: '#3B7047',
    refundedTint: '#E7F2E8',
    closed: '#5C6066',
    closedTint: '#EEEEEA',
    warning: '#805A0C',
    warningTint: '#FBF0D6',
    danger: '#A93A37',
    dangerTint: '#FBE9E7',
  },
  dark: {
    ...FIXED_COLORS,
    background: '#18191A',
    surface: '#242526',
    surfaceMuted: '#303132',
    border: '#393A3B',
    inputBorder: '#7C7F84',
    text: '#E4E6EB',
    textSecondary: '#B0B3B8',
    primary: '#B7B4DE',
    onPrimary: '#1F1E33',
    primaryTint: '#2F2E3D',
    summary: '#3B3958',
    onSummary: '#FFFFFF',
    toSend: '#B7B4DE',
    toSendTint: '#2F2E3D',
    sent: '#8FBFE6',
    sentTint: '#22313D',
    atSeller: '#7CCBC4',
    atSellerTint: '#1F3533',
    refunded: '#92C9A0',
    refundedTint: '#233328',
    closed: '#B0B3B8',
    closedTint: '#303132',
    warning: '#E3C07A',
    warningTint: '#3A3120',
    danger: '#F0918D',
    dangerTint: '#3D2524',
  },
};

export const SERIF_FONT = 'SourceSerif4_600SemiBold';
export const RADII = { card: 14, button: 12, input: 10, pill: 999 };
export const SCREEN_MARGIN = 16;
export const TOUCH_TARGET = 48;
export const MAX_CONTENT_WIDTH = 640;
export const TABLET_MIN_WIDTH = 768;
export const LARGE_TEXT_MIN_SCALE = 1.35;
export const TRANSITION_MS = 200;
