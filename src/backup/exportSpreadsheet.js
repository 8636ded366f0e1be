import { toCalendarDate } from '../domain/calendarDates';
import { buildReturnsCsv } from '../domain/returnsCsv';
import { getTemporaryUri, writeTemporaryFile } from './temporaryFiles';

/** Writes `returnItems` to a temporary CSV file, oldest first, and returns its URI. */
export async function exportSpreadsheet(returnItems, { files, clock, locale }, task) {
  const uri = getTemporaryUri(files, `Boxback-returns-${toCalendarDate(clock.now())}.csv`);
  const hasDecimalComma = locale.getLocale().decimalSeparator === ',';
  const textEncoder = new TextEncoder();

  task.startPhase('exporting', returnItems.length);
  const sortedItems = [...returnItems].sort((first, second) => first.createdAt - second.createdAt);
  await task.advance();
  await writeTemporaryFile(files, uri, (writer) => {
    function writeRows(batch, batchIndex) {
      const text = buildReturnsCsv(batch, { hasDecimalComma, hasHeader: batchIndex === 0 });
      writer.writeBytes(textEncoder.encode(text));
    }
    return task.forEachBatch(sortedItems, writeRows, 1);
  });
  return uri;
}
