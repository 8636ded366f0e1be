const USPS_PAYLOAD = '42010001\u001d9400100000000000000006';
const CARRIER_PAYLOAD = '[)>\u001e01\u001d0210001\u001d840\u001e\u0004';
const WIFI_PAYLOAD = 'WIFI:S:Returns desk;P:parcel;;';

/** `ios` and `android` hold the fields in which that platform's event differs from the default. */
function defineLabel(name, type, content, { ios, android } = {}) {
  const { payload } = content;
  return {
    name,
    content: { isGs1: false, ...content },
    events: {
      ios: { type, data: payload, ...ios },
      android: { type, data: payload, raw: payload, ...android },
    },
  };
}

/** Labels for the fake camera, with the events that expo-camera's native code sends for them. */
export const SAMPLE_LABELS = [
  defineLabel('Shipping label', 'code128', { symbology: 'code128', payload: 'RET5520381167' }),
  defineLabel('Drop-off QR', 'qr', { symbology: 'qr', payload: 'RMA-20418-7731' }),
  defineLabel(
    'USPS',
    'code128',
    { symbology: 'code128', payload: USPS_PAYLOAD, isGs1: true },
    { android: { raw: `]C1${USPS_PAYLOAD}` } },
  ),
  defineLabel(
    'Carrier PDF417',
    'pdf417',
    { symbology: 'pdf417', payload: CARRIER_PAYLOAD },
    { ios: { type: 'org.iso.PDF417' } },
  ),
  defineLabel(
    'Binary Aztec',
    'aztec',
    { symbology: 'aztec', payload: 'TICKET-4471' },
    { ios: { data: 'TK\ufffd\ufffd71' }, android: { data: 'null', raw: 'TK\ufffd\ufffd71' } },
  ),
  defineLabel(
    'Code 39',
    'code39',
    { symbology: 'code39', payload: 'RMA 88-1207' },
    { ios: { type: 'org.iso.Code39' } },
  ),
  defineLabel('EAN-13', 'ean13', { symbology: 'ean13', payload: '4006381333931' }),
  defineLabel(
    'UPC-A',
    'upc_a',
    { symbology: 'upcA', payload: '036000291452' },
    { ios: { type: 'ean13' } },
  ),
  defineLabel('Data Matrix', 'datamatrix', {
    symbology: 'dataMatrix',
    payload: 'JGB 6209F0000001   ',
  }),
  defineLabel('ITF', 'itf14', { symbology: 'itf', payload: '563102430313' }),
  defineLabel(
    'Wi-Fi QR',
    'qr',
    { symbology: 'qr', payload: WIFI_PAYLOAD },
    { android: { data: 'Returns desk parcel' } },
  ),
];
