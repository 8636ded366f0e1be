import { act, fireEvent, screen, within } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { advanceTime } from './renderApp';

async function pressElement(element) {
  await act(async () => {
    fireEvent.press(element);
  });
  await advanceTime();
}

export async function pressButton(name, role = 'button') {
  await pressElement(screen.getByRole(role, { name }));
}

export async function typeText(label, text) {
  await act(async () => {
    fireEvent.changeText(screen.getByLabelText(label), text);
  });
  await advanceTime();
}

export async function toggleSwitch(name) {
  const control = screen.getByRole('switch', { name });
  await act(async () => {
    fireEvent(control, 'valueChange', !control.props.value);
  });
  await advanceTime();
}

/** Queries within the open system dialog. */
export const getDialog = () => within(screen.getByTestId('dialog'));

/** Queries within a form field, which includes its error. */
export const getField = (label) => within(screen.getByTestId(`${label} field`));

export async function answerDialog(buttonName) {
  await pressElement(getDialog().getByRole('button', { name: buttonName }));
}

export function getRow(title) {
  return screen.getByRole('button', { name: new RegExp(`^${title}( from |, )`) });
}

export async function openReturn(title) {
  await pressElement(getRow(title));
}

export async function openSettings() {
  await pressButton('Settings', 'tab');
}

export async function setAppState(services, state) {
  await act(async () => services.appState.setState(state));
  await advanceTime();
}

/** Drags a row horizontally by `translationX` points and ends the gesture in `endState`. */
export async function swipeRow(returnId, translationX, endState = State.END) {
  await act(async () => {
    fireGestureHandler(getByGestureTestId(`swipe ${returnId}`), [
      { state: State.BEGAN, translationX: 0 },
      { state: State.ACTIVE, translationX: 0 },
      { state: State.ACTIVE, translationX },
      { state: endState, translationX, velocityX: 0 },
    ]);
  });
  await advanceTime(300);
}

/** Picks `calendarDate` in the date field `label`, paging back through months to reach it. */
export async function pickDate(label, calendarDate) {
  await pressButton(new RegExp(`^${label}, `));
  while (
    screen.getAllByRole('button', { name: /^\d{4}-\d\d-01$/ })[0].props.accessibilityLabel >
    calendarDate
  ) {
    await pressButton('Previous month');
  }
  await pressButton(calendarDate);
  await pressButton('Done');
}
