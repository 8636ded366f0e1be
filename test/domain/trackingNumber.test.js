import { extractTrackingNumber } from '../../src/domain/trackingNumber';

test.each([
  [{ payload: '1Z999AA10123456784 ', isGs1: false }, '1Z999AA10123456784'],
  [{ payload: '42010001\u001d9400100000000000000006', isGs1: true }, '9400100000000000000006'],
  [{ payload: '420100011234\u001d9400100000000000000006', isGs1: true }, '9400100000000000000006'],
  [{ payload: '[)>\u001e01\u001d0210001', isGs1: false }, null],
  [{ payload: 'x'.repeat(61), isGs1: false }, null],
  [{ payload: '', isGs1: false }, null],
])('extractTrackingNumber(%j) is %j', (code, expectedNumber) => {
  expect(extractTrackingNumber(code)).toBe(expectedNumber);
});
