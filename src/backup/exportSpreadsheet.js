import { toCalendarDate } from '../domain/calendarDates';
import { buildReturnsCsv } from '../domain/returnsCsv';
import { getTemporaryUri } from '../store/temporaryFiles';
import { splitIntoBatches } from '../store/timeSlicing';
import { writeTemporaryFile } from './writeTemporaryFile';

const ROW_BATCH_SIZE = 200;

/** A typed array sorts natively. A comparator function takes more than a frame at 5,000 returns. */
async function sortByCreation(returnItems, task) {
  const itemsByTimestamp = new Map();
  for (const returnItem of returnItems) {
    const items = itemsByTimestamp.get(returnItem.createdAt) ?? [];
    items.push(returnItem);
    itemsByTimestamp.set(returnItem.createdAt, items);
  }
  await task.advance();
  const timestamps = new Float64Array([...itemsByTimestamp.keys()]).sort();
  const sortedItems = [];
  timestamps.forEach((timestamp) => sortedItems.push(...itemsByTimestamp.get(timestamp)));
  return sortedItems;
}

/** Writes `returnItems` to a temporary CSV file, oldest first, and returns its URI. */
export async function exportSpreadsheet(returnItems, { files, clock, locale }, task) {
  const uri = getTemporaryUri(files, `Boxback-returns-${toCalendarDate(clock.now())}.csv`);
  const hasDecimalComma = locale.getLocale().decimalSeparator === ',';
  const textEncoder = new TextEncoder();

  task.startPhase('exporting', returnItems.length);
  const sortedItems = await sortByCreation(returnItems, task);
  await task.advance();
  await writeTemporaryFile(files, uri, async (writer) => {
    for (const [batchIndex, batch] of splitIntoBatches(sortedItems, ROW_BATCH_SIZE).entries()) {
      const text = buildReturnsCsv(batch, { hasDecimalComma, hasHeader: batchIndex === 0 });
      writer.writeBytes(textEncoder.encode(text));
      await task.advance(batch.length);
    }
  });
  return uri;
}
