import { getButton, openSettings } from '../../e2e/preview';

async function showRemindersRow(page) {
  await openSettings(page);
  await page
    .getByRole('switch', { name: 'Reminders' })
    .or(getButton(page, /^(Open Settings|Turn off reminders)$/))
    .scrollIntoViewIfNeeded();
}

export const scenes = [
  { name: 'reminders-on', query: { notificationPermission: 'granted' }, prepare: showRemindersRow },
  {
    name: 'reminders-denied',
    query: { notificationPermission: 'denied' },
    prepare: showRemindersRow,
  },
  {
    name: 'reminders-error',
    query: { notificationPermission: 'granted', notificationFault: 1 },
    prepare: showRemindersRow,
  },
];
