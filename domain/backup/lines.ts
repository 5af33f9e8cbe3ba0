import { BackupError } from './backupError';

const LINE_FEED = 0x0a;

/** Android cannot read back a stored value of more than 2 MB. The limit also bounds memory on a foreign file. */
export const MAX_LINE_BYTES = 2_000_000;

export interface Line {
  text: string;
  /** The count of bytes read up to the end of this line. */
  endByte: number;
}

function concatenateBytes(first: Uint8Array, second: Uint8Array): Uint8Array {
  if (first.length === 0) return second;
  const bytes = new Uint8Array(first.length + second.length);
  bytes.set(first);
  bytes.set(second, first.length);
  return bytes;
}

function assertLineLength(bytes: Uint8Array): void {
  if (bytes.length > MAX_LINE_BYTES) throw new BackupError('corrupt', `A line exceeds ${MAX_LINE_BYTES} bytes.`);
}

/** Yields the trimmed, non-empty lines of UTF-8 `chunks`. Only whole lines are decoded, so a chunk may end anywhere. */
export async function* splitLines(chunks: AsyncIterable<Uint8Array>): AsyncGenerator<Line> {
  const decoder = new TextDecoder();
  let remainder: Uint8Array = new Uint8Array(0);
  let endByte = 0;

  for await (const chunk of chunks) {
    remainder = concatenateBytes(remainder, chunk);
    for (let index = remainder.indexOf(LINE_FEED); index !== -1; index = remainder.indexOf(LINE_FEED)) {
      const lineBytes = remainder.subarray(0, index);
      assertLineLength(lineBytes);
      remainder = remainder.subarray(index + 1);
      endByte += index + 1;
      const text = decoder.decode(lineBytes).trim();
      if (text !== '') yield { text, endByte };
    }
    assertLineLength(remainder);
  }

  const text = decoder.decode(remainder).trim();
  if (text !== '') yield { text, endByte: endByte + remainder.length };
}
