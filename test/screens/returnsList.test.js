import { act, fireEvent, screen } from '@testing-library/react-native';
import { AccessibilityInfo, I18nManager } from 'react-native';
import { State } from 'react-native-gesture-handler';
import { getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import * as returnDescription from '../../src/domain/returnDescription';
import { buildReturnItem } from '../support/recordBuilders';
import { advanceTime, renderApp } from '../support/renderApp';
import {
  answerDialog,
  getField,
  getRow,
  openSettings,
  pressButton,
  setAppState,
  swipeRow,
  typeText,
} from '../support/userActions';

const DAY_MS = 24 * 60 * 60 * 1000;

const jacket = buildReturnItem();
const lamp = buildReturnItem({
  title: 'Desk lamp',
  seller: 'Brightside',
  expectedRefundMinor: 12900,
  status: 'sent',
  sentAt: '2027-01-07',
});
const mat = buildReturnItem({ title: 'Yoga mat', status: 'closed', statusBeforeClose: 'toSend' });

const listActionLabels = (title) =>
  getRow(title).props.accessibilityActions.map(({ label }) => label);

async function runRowAction(title, actionName) {
  await act(async () => {
    fireEvent(getRow(title), 'accessibilityAction', { nativeEvent: { actionName } });
  });
  await advanceTime();
}

describe('rows', () => {
  test('a row reads as one sentence', async () => {
    await renderApp({ returnItems: [{ ...lamp, sentAt: '2026-12-20' }] });
    expect(getRow('Desk lamp')).toHaveAccessibleName(
      'Desk lamp from Brightside, $129.00, Sent, Sent Dec 20, No refund after 21 days',
    );
  });

  test('a short refund shows the actual amount and what is missing', async () => {
    await renderApp({ returnItems: [{ ...jacket, status: 'refunded', actualRefundMinor: 5000 }] });
    expect(screen.getByText('$50.00')).toBeOnTheScreen();
    expect(screen.getByText('$9.90 short')).toBeOnTheScreen();
  });

  test('the deadline badge changes at midnight', async () => {
    jest.setSystemTime(new Date('2027-01-10T23:59:59'));
    await renderApp({ returnItems: [{ ...jacket, returnDeadline: '2027-01-10' }] });
    expect(screen.getByText('Due today')).toBeOnTheScreen();
    await advanceTime(1000);
    expect(screen.getByText('Overdue')).toBeOnTheScreen();
  });

  test('the deadline badge changes on foreground', async () => {
    const app = await renderApp({ returnItems: [{ ...jacket, returnDeadline: '2027-01-13' }] });
    await setAppState(app.services, 'background');
    jest.setSystemTime(Date.now() + 2 * DAY_MS);
    await setAppState(app.services, 'active');
    expect(screen.getByText('Due in 1 day')).toBeOnTheScreen();
  });

  test('an edit re-renders only its own row', async () => {
    await renderApp({ returnItems: [jacket, lamp, buildReturnItem({ title: 'Kettle' })] });
    const describeReturn = jest.spyOn(returnDescription, 'describeReturn');
    await runRowAction('Blue jacket', 'advance');
    await advanceTime(5000);
    const renderedTitles = describeReturn.mock.calls.map(([returnItem]) => returnItem.title);
    expect(new Set(renderedTitles)).toEqual(new Set(['Blue jacket']));
  });
});

describe('open total', () => {
  test('it names each currency and the returns without an amount', async () => {
    const returnItems = [
      jacket,
      buildReturnItem({ currency: 'CAD' }),
      buildReturnItem({ expectedRefundMinor: null }),
    ];
    await renderApp({ returnItems });
    expect(screen.getByRole('summary')).toHaveAccessibleName(
      'Still owed to you: $59.90 and CA$59.90, +1 without an amount, 3 to send',
    );
  });

  test('a search does not change it', async () => {
    await renderApp({ returnItems: [jacket, lamp] });
    await typeText('Search returns', 'lamp');
    expect(screen.getByRole('summary')).toHaveAccessibleName(/\$188\.90/);
  });
});

describe('search and filter', () => {
  test('a search keeps only matching rows', async () => {
    await renderApp({ returnItems: [jacket, lamp] });
    await typeText('Search returns', 'bright');
    expect(getRow('Desk lamp')).toBeOnTheScreen();
    expect(screen.queryByText('Blue jacket')).toBeNull();
  });

  test('a search without results offers all returns', async () => {
    await renderApp({ returnItems: [jacket] });
    await typeText('Search returns', 'kayak');
    expect(screen.getByText('No matches')).toBeOnTheScreen();
    await pressButton('Show all returns');
    expect(getRow('Blue jacket')).toBeOnTheScreen();
  });

  test('a search that matches only hidden Closed returns offers them', async () => {
    await renderApp({ returnItems: [jacket, mat] });
    await typeText('Search returns', 'yoga');
    expect(screen.getByText('Your search finds 1 Closed return.')).toBeOnTheScreen();
    await pressButton('Show Closed returns');
    expect(getRow('Yoga mat')).toBeOnTheScreen();
  });

  test('the Closed chip and the Settings toggle are one setting', async () => {
    await renderApp({ returnItems: [jacket, mat] });
    await pressButton('Closed', 'checkbox');
    await openSettings();
    expect(screen.getByRole('switch', { name: 'Show Closed returns' })).toBeChecked();
  });
});

describe('swipes', () => {
  test('a committed swipe plays a haptic', async () => {
    const { services } = await renderApp({ returnItems: [jacket] });
    await swipeRow(jacket.id, 150);
    expect(services.haptics.playImpact).toHaveBeenCalledTimes(1);
  });

  test('a short swipe changes nothing', async () => {
    const app = await renderApp({ returnItems: [jacket] });
    await swipeRow(jacket.id, 40);
    expect(app.readStoredRecords('returnItems')).toEqual([jacket]);
  });

  test('in a right-to-left layout, the leading swipe goes left', async () => {
    const isRtlProperty = jest.replaceProperty(I18nManager, 'isRTL', true);
    const app = await renderApp({ returnItems: [jacket] });
    await swipeRow(jacket.id, -150);
    isRtlProperty.restore();
    expect(app.readStoredRecords('returnItems')).toMatchObject([{ status: 'sent' }]);
  });

  test('Step back lowers the status and keeps the date', async () => {
    const app = await renderApp({ returnItems: [lamp] });
    await swipeRow(lamp.id, -180);
    await pressButton('Step back');
    expect(app.readStoredRecords('returnItems')).toMatchObject([
      { status: 'toSend', sentAt: '2027-01-07' },
    ]);
  });

  test.each([
    ['Delete', expect.any(Number)],
    ['Cancel', null],
  ])('Delete asks first, and "%s" is respected', async (answer, expectedDeletedAt) => {
    const app = await renderApp({ returnItems: [lamp] });
    await swipeRow(lamp.id, -180);
    await pressButton('Delete');
    await answerDialog(answer);
    expect(app.readStoredRecords('returnItems')).toMatchObject([{ deletedAt: expectedDeletedAt }]);
  });

  test('opening a row closes the one that was open', async () => {
    await renderApp({ returnItems: [jacket, lamp] });
    await swipeRow(lamp.id, -180);
    await swipeRow(jacket.id, -180);
    expect(screen.getAllByRole('button', { name: 'Delete' })).toHaveLength(1);
  });

  test('a recycled row does not inherit an open swipe', async () => {
    await renderApp({ returnItems: [jacket, lamp] });
    await typeText('Search returns', 'lamp');
    await swipeRow(lamp.id, -180);
    await typeText('Search returns', 'jacket');
    expect(screen.queryByRole('button', { name: 'Delete' })).toBeNull();
  });

  test('a row that is recycled during a swipe does not advance its new return', async () => {
    const app = await renderApp({ returnItems: [jacket, lamp] });
    const getHandlers = ({ id }) => getByGestureTestId(`swipe ${id}`).handlers;
    await typeText('Search returns', 'lamp');
    await act(async () => getHandlers(lamp).onStart());
    await typeText('Search returns', 'jacket');
    await act(async () => {
      getHandlers(jacket).onUpdate({ translationX: 150 });
      getHandlers(jacket).onEnd({ velocityX: 0 }, true);
    });
    await advanceTime();
    expect(app.readStoredRecords('returnItems')).toEqual([jacket, lamp]);
  });

  test('a swipe that the system cancels changes nothing', async () => {
    const app = await renderApp({ returnItems: [jacket] });
    await swipeRow(jacket.id, 150, State.CANCELLED);
    expect(app.readStoredRecords('returnItems')).toEqual([jacket]);
  });
});

describe('status changes', () => {
  test.each([
    ['toSend', ['Mark as Sent', 'Delete']],
    ['sent', ['Mark as At Seller', 'Step back', 'Delete']],
    ['refunded', ['Step back', 'Delete']],
    ['closed', ['Delete']],
  ])('the screen reader’s menu for %s is %j', async (status, expectedLabels) => {
    await renderApp({ returnItems: [{ ...jacket, status }], settings: { showClosed: true } });
    expect(listActionLabels('Blue jacket')).toEqual(expectedLabels);
  });

  test('a status change is announced', async () => {
    await renderApp({ returnItems: [jacket] });
    await runRowAction('Blue jacket', 'advance');
    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(
      'Blue jacket marked Sent',
    );
  });

  test('Undo restores the status, the date and the amount', async () => {
    const app = await renderApp({ returnItems: [{ ...lamp, status: 'atSeller' }] });
    await runRowAction('Desk lamp', 'advance');
    await pressButton('Undo');
    expect(app.readStoredRecords('returnItems')).toMatchObject([
      { status: 'atSeller', refundedAt: null, actualRefundMinor: null },
    ]);
  });

  test('after a refund, a different amount can be entered', async () => {
    await renderApp({ returnItems: [{ ...lamp, status: 'atSeller' }] });
    await runRowAction('Desk lamp', 'advance');
    await pressButton('Different amount');
    await typeText('Actual refund', '120');
    await pressButton('Save');
    expect(screen.getByText('$9.00 short')).toBeOnTheScreen();
  });

  test('an advance that would break the date order opens the form with the error', async () => {
    const returnItem = { ...jacket, sellerReceivedAt: '2027-01-05' };
    const app = await renderApp({ returnItems: [returnItem] });
    await runRowAction('Blue jacket', 'advance');
    expect(getField('Seller received').getByText(/^Can’t be before you sent it/)).toBeOnTheScreen();
    expect(app.readStoredRecords('returnItems')).toEqual([returnItem]);
  });
});
