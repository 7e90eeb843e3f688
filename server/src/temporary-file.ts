import { randomUUID } from 'node:crypto';
import { open, unlink } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import type { Readable } from 'node:stream';

export type WriteChunk = (chunk: Buffer) => Promise<void>;

const READ_CHUNK_BYTES = 512 * 1024;

/**
 * Runs `writeContent` to its end, and then returns a stream of what it wrote. The writer therefore never waits
 * for a slow reader, and it fails before the first byte is read.
 */
export async function spoolToTemporaryFile(
  writeContent: (writeChunk: WriteChunk) => Promise<unknown>,
): Promise<Readable> {
  const filePath = path.join(tmpdir(), `patrol-${randomUUID()}`);
  const file = await open(filePath, 'wx+', 0o600);
  try {
    // An unlinked file is freed when its handle closes, also after a crash.
    await unlink(filePath);
    await writeContent((chunk) => file.appendFile(chunk));
    return file.createReadStream({ start: 0, highWaterMark: READ_CHUNK_BYTES });
  } catch (error) {
    await file.close();
    throw error;
  }
}
