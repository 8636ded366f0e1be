const EVENT_DESCRIPTIONS = { itemReceivedAt: 'the item arrived', sentAt: 'you sent it' };

/** Returns `{ field, earlierField }` for each step date that is before the step it must follow. */
export function findDateOrderViolations(returnItem) {
  const shipmentField = returnItem.sentAt === null ? 'itemReceivedAt' : 'sentAt';
  return [
    { field: 'sentAt', earlierField: 'itemReceivedAt' },
    { field: 'sellerReceivedAt', earlierField: shipmentField },
    { field: 'refundedAt', earlierField: shipmentField },
  ].filter(
    ({ field, earlierField }) =>
      returnItem[field] !== null &&
      returnItem[earlierField] !== null &&
      returnItem[field] < returnItem[earlierField],
  );
}

/** Returns errors by field. Only `changedStepFields` are checked against today. */
export function validateStepDates(returnItem, changedStepFields, { today, formatShortDate }) {
  const errors = {};
  for (const { field, earlierField } of findDateOrderViolations(returnItem)) {
    const earlierDate = formatShortDate(returnItem[earlierField]);
    errors[field] = `Can’t be before ${EVENT_DESCRIPTIONS[earlierField]} (${earlierDate})`;
  }
  for (const field of changedStepFields) {
    if (returnItem[field] !== null && returnItem[field] > today) {
      errors[field] = 'Can’t be in the future';
    }
  }
  return errors;
}
