import { useDispatch, useSelector } from 'react-redux';
import { Button } from '../../components/Button';
import { ListRow } from '../../components/ListRow';
import { SwitchRow } from '../../components/SwitchRow';
import { useServices } from '../../context/ServicesContext';
import { selectReminderStatus } from '../../store/reminderStatusSlice';
import { setRemindersEnabled } from '../../store/reminderThunks';
import { selectSettings } from '../../store/settings';

export function RemindersRow() {
  const dispatch = useDispatch();
  const { systemSettings } = useServices();
  const isEnabled = useSelector((state) => selectSettings(state).areRemindersEnabled);
  const { permission, isRequestingPermission, hasScheduleError } =
    useSelector(selectReminderStatus);

  if (isEnabled && permission === 'denied') {
    return (
      <ListRow
        icon="bell-off-outline"
        tone="warning"
        title="Reminders"
        subtitle="Notifications are off"
        trailing={
          <Button variant="text" label="Open Settings" onPress={() => systemSettings.open()} />
        }
      />
    );
  }

  if (isEnabled && hasScheduleError) {
    return (
      <ListRow
        icon="bell-alert-outline"
        tone="warning"
        title="Reminders"
        subtitle="Couldn’t be set. Trying again…"
        trailing={
          <Button
            variant="text"
            label="Turn off"
            aria-label="Turn off reminders"
            onPress={() => dispatch(setRemindersEnabled(false))}
          />
        }
      />
    );
  }

  return (
    <SwitchRow
      icon="bell-outline"
      title="Reminders"
      subtitle="Deadlines and late refunds"
      // The switch stays on under the system prompt, so that it does not jump back and forth.
      value={isEnabled && (permission === 'granted' || isRequestingPermission)}
      onValueChange={(value) => dispatch(setRemindersEnabled(value))}
    />
  );
}
