import { useEffect } from 'react';
import { useWatch } from 'react-hook-form';
import { View } from 'react-native';
import { Banner } from '../../components/Banner';
import { Chip, ChipRow } from '../../components/Chip';
import { FormSection } from '../../components/FormSection';
import { STATUSES } from '../../constants/statuses';
import { addCalendarDays } from '../../domain/calendarDates';
import { useFormatters } from '../../hooks/useFormatters';
import { useReturnItem } from '../../hooks/useReturnItem';
import { DateField } from './DateField';
import { setFieldValue } from './formControls';

const DEADLINE_SHORTCUT_DAYS = [14, 30, 60];
const STEP_LABELS = {
  itemReceivedAt: 'Arrived',
  sentAt: 'Sent',
  sellerReceivedAt: 'Seller received',
  refundedAt: 'Refunded',
};
const STEP_FIELDS = Object.keys(STEP_LABELS);

/** `dates` are step dates to enter and validate at once. */
export function DatesSection({ form, initialItem, dates, applyValues }) {
  const { control, setValue, trigger } = form;
  const { status } = useReturnItem(initialItem.id) ?? initialItem;
  const { today } = useFormatters();
  const [itemReceivedAt] = useWatch({ control, name: STEP_FIELDS });
  const nextStatus = applyValues(form.getValues()).returnItem.status;
  const setDeadline = (date) => setFieldValue(form, 'returnDeadline', date);

  useEffect(() => {
    if (dates) {
      Object.entries(dates).forEach(([name, date]) => setValue(name, date, { shouldDirty: true }));
      trigger(undefined, { shouldFocus: true });
    }
  }, [dates, setValue, trigger]);

  return (
    <FormSection title="Dates" icon="calendar-blank-outline">
      <View>
        <DateField
          control={control}
          name="returnDeadline"
          label="Return deadline"
          onChange={setDeadline}
        />
        <ChipRow>
          {DEADLINE_SHORTCUT_DAYS.map((dayCount) => (
            <Chip
              key={dayCount}
              label={`${dayCount} days`}
              aria-label={`Deadline ${dayCount} days from ${itemReceivedAt ? 'arrival' : 'today'}`}
              onPress={() => setDeadline(addCalendarDays(itemReceivedAt ?? today, dayCount))}
            />
          ))}
        </ChipRow>
      </View>
      {STEP_FIELDS.map((name) => (
        <DateField
          key={name}
          control={control}
          name={name}
          label={STEP_LABELS[name]}
          maximumDate={today}
          onChange={(date) => setFieldValue(form, name, date, STEP_FIELDS)}
        />
      ))}
      {nextStatus !== status && (
        <Banner
          tone={nextStatus}
          icon={STATUSES[nextStatus].icon}
          message={`Status will become ${STATUSES[nextStatus].label}`}
        />
      )}
    </FormSection>
  );
}
