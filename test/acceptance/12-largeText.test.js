// Jest has no layout. test/e2e/largestText.spec.js measures every screen in Chromium.
import { screen, within } from '@testing-library/react-native';
import { StyleSheet } from 'react-native';
import { buildReturnItem } from '../support/recordBuilders';
import { renderApp, resizeWindow } from '../support/renderApp';
import { getRow } from '../support/userActions';

const LONGEST_TITLE = 'Waterproof jacket '.repeat(7).slice(0, 120);

beforeEach(async () => {
  await resizeWindow({ width: 320, fontScale: 3.1 });
  const returnItem = buildReturnItem({ title: LONGEST_TITLE, expectedRefundMinor: 1_000_000_000 });
  await renderApp({ returnItems: [returnItem] });
});

function listAncestors(element) {
  return element.parent ? [element.parent, ...listAncestors(element.parent)] : [];
}

test('no text in the list is truncated or has a capped scale', () => {
  const texts = screen.getAllByText(/./);
  expect(texts.length).toBeGreaterThan(5);
  for (const { props } of texts) {
    expect(props.numberOfLines).toBeUndefined();
    expect(props.maxFontSizeMultiplier).toBeUndefined();
    expect(props.allowFontScaling).not.toBe(false);
  }
});

test('a row has no fixed height, so it grows with its text', () => {
  const row = getRow(LONGEST_TITLE);
  const ancestors = listAncestors(screen.getByText(LONGEST_TITLE));
  const heights = ancestors
    .slice(0, ancestors.indexOf(row) + 1)
    .filter(({ type }) => type === 'View')
    .map(({ props }) => StyleSheet.flatten(props.style)?.height);
  expect(new Set(heights)).toEqual(new Set([undefined]));
});

test('a row’s amount moves onto its own line', () => {
  const amount = within(getRow(LONGEST_TITLE)).getByText('$10,000,000.00');
  const container = listAncestors(amount).find(({ type }) => type === 'View');
  expect(container).not.toHaveStyle({ flexDirection: 'row' });
});
