// The backup document is one JSON object with each record on a line of its own. A JSON string
// holds no raw line break, so both directions can work record by record, without one long call.
import { RECORD_KINDS } from '../constants/records';
import { splitIntoBatches } from '../store/timeSlicing';
import { BackupError } from './BackupError';

const WRITE_BATCH_SIZE = 50;
/** For progress and the free space check, before the real size is known. */
export const TYPICAL_RECORD_BYTE_COUNT = 600;

/** Writes `header`'s fields and one array for each kind. `serializeRecord` returns one line. */
export async function writeDocument({ header, recordsByKind, serializeRecord, writeText, task }) {
  writeText(JSON.stringify(header, null, 2).replace(/\n}$/, ''));
  for (const kind of RECORD_KINDS) {
    writeText(`,\n  "${kind}": [`);
    const batches = splitIntoBatches(recordsByKind[kind], WRITE_BATCH_SIZE);
    for (const [batchIndex, records] of batches.entries()) {
      const lines = records.map((record) => serializeRecord(kind, record));
      writeText(`${batchIndex === 0 ? '' : ','}\n${lines.join(',\n')}`);
      await task.advance(records.length * TYPICAL_RECORD_BYTE_COUNT);
    }
    writeText('\n  ]');
  }
  writeText('\n}\n');
}

/**
 * Parses UTF-8 JSON in any formatting. Each record line is parsed on arrival and leaves its index
 * in the remaining text, which `finish` parses.
 */
export function createDocumentParser() {
  // TextDecoder drops a leading byte order mark.
  const textDecoder = new TextDecoder('utf-8', { fatal: true });
  const lineRecords = [];
  const remainingLines = [];
  let partialLine = '';

  function parseLine(line) {
    const text = line.trimEnd();
    const hasComma = text.endsWith('},');
    if (remainingLines.length > 0 && text.startsWith('{"') && (hasComma || text.endsWith('}'))) {
      const index = lineRecords.push(JSON.parse(hasComma ? text.slice(0, -1) : text)) - 1;
      remainingLines.push(hasComma ? `${index},` : `${index}`);
    } else if (text !== '') {
      remainingLines.push(text);
    }
  }

  function parseChunk(bytes) {
    const lines = textDecoder.decode(bytes, { stream: true }).split('\n');
    lines[0] = partialLine + lines[0];
    partialLine = lines.pop();
    lines.forEach(parseLine);
  }

  function parseRemainingText() {
    parseLine(partialLine + textDecoder.decode());
    const backupDocument = JSON.parse(remainingLines.join('\n'));
    for (const kind of RECORD_KINDS) {
      if (Array.isArray(backupDocument?.[kind])) {
        backupDocument[kind] = backupDocument[kind].map((value) =>
          typeof value === 'number' ? lineRecords[value] : value,
        );
      }
    }
    return backupDocument;
  }

  function runParseStep(step) {
    try {
      return step();
    } catch (error) {
      throw new BackupError('damagedDocument', error.message);
    }
  }

  return {
    pushBytes: (bytes) => runParseStep(() => parseChunk(bytes)),
    finish: () => runParseStep(parseRemainingText),
  };
}
