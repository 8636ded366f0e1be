/** Events of expo-camera, with the code that each stands for. */
export const SCAN_CASES = [
  {
    description: 'GS1-128 with an inner separator only',
    scan: { type: 'code128', data: '42010001\u001d9400100000000000000006' },
    expected: {
      symbology: 'code128',
      payload: '42010001\u001d9400100000000000000006',
      isGs1: true,
    },
  },
  {
    description: 'GS1-128 with a symbology identifier prefix',
    scan: {
      type: 'code128',
      data: '42010001\u001d9400100000000000000006',
      raw: ']C142010001\u001d9400100000000000000006',
    },
    expected: {
      symbology: 'code128',
      payload: '42010001\u001d9400100000000000000006',
      isGs1: true,
    },
  },
  {
    description: 'GS1 Data Matrix with a leading separator',
    scan: { type: 'datamatrix', data: '\u001d42010001\u001d9400100000000000000006' },
    expected: {
      symbology: 'dataMatrix',
      payload: '42010001\u001d9400100000000000000006',
      isGs1: true,
    },
  },
  {
    description: 'ISO 15434 PDF417 keeps literal control characters',
    scan: { type: 'org.iso.PDF417', data: '[)>\u001e01\u001d0210001\u001d840\u001e\u0004' },
    expected: {
      symbology: 'pdf417',
      payload: '[)>\u001e01\u001d0210001\u001d840\u001e\u0004',
      isGs1: false,
    },
  },
  {
    description: 'UPC-A reported as EAN-13 on iOS',
    scan: { type: 'ean13', data: '036000291452' },
    expected: { symbology: 'upcA', payload: '036000291452', isGs1: false },
  },
  {
    description: 'UPC-A on Android',
    scan: { type: 'upc_a', data: '036000291452' },
    expected: { symbology: 'upcA', payload: '036000291452', isGs1: false },
  },
  {
    description: 'raw takes precedence over the display value',
    scan: { type: 'qr', data: 'Shop pw', raw: 'WIFI:S:Shop;P:pw;;' },
    expected: { symbology: 'qr', payload: 'WIFI:S:Shop;P:pw;;', isGs1: false },
  },
  {
    description: "Code 39 under Apple's type name gets no added check character",
    scan: { type: 'org.iso.Code39', data: 'RMA123$' },
    expected: { symbology: 'code39', payload: 'RMA123$', isGs1: false },
  },
  {
    description: 'Trailing spaces are significant',
    scan: { type: 'datamatrix', data: 'JGB 6209F0000001   ' },
    expected: { symbology: 'dataMatrix', payload: 'JGB 6209F0000001   ', isGs1: false },
  },
  {
    description: 'Non-ASCII QR text',
    scan: { type: 'qr', data: 'Gr\u00f6\u00dfe 42 \u8fd4\u54c1 \ud83d\udce6' },
    expected: {
      symbology: 'qr',
      payload: 'Gr\u00f6\u00dfe 42 \u8fd4\u54c1 \ud83d\udce6',
      isGs1: false,
    },
  },
  {
    description: 'Latin-1 Code 128',
    scan: { type: 'code128', data: 'RETOUR-\u00e9-1234' },
    expected: { symbology: 'code128', payload: 'RETOUR-\u00e9-1234', isGs1: false },
  },
  {
    description: 'Caret is literal',
    scan: { type: 'qr', data: '\u00e9^FNC1^065' },
    expected: { symbology: 'qr', payload: '\u00e9^FNC1^065', isGs1: false },
  },
  {
    description: 'NUL does not end the payload',
    scan: { type: 'pdf417', data: 'AB\u0000CD' },
    expected: { symbology: 'pdf417', payload: 'AB\u0000CD', isGs1: false },
  },
  {
    description: '12-digit ITF keeps its length',
    scan: { type: 'itf14', data: '563102430313' },
    expected: { symbology: 'itf', payload: '563102430313', isGs1: false },
  },
  {
    description: 'Unsupported symbology',
    scan: { type: 'code93', data: 'ABC123' },
    expectsError: true,
  },
];
