import { createHash } from 'node:crypto';
import type { IncomingMessage } from 'node:http';
import { MAX_VERIFIED_FILE_BYTES, type Verification } from '@patrol/domain/schemas/report-shares';
import type { Database } from '../../database/connection.ts';
import { ApiError } from '../../http/api-error.ts';

function assertFileSize(sizeBytes: number): void {
  if (sizeBytes > MAX_VERIFIED_FILE_BYTES) {
    throw new ApiError(
      'payload_too_large',
      `the file exceeds the limit of ${MAX_VERIFIED_FILE_BYTES / 1024 / 1024} MB`,
    );
  }
}

/** Anyone may upload, so the file is hashed as it arrives and is never held in memory. */
export async function hashRequestBody(request: IncomingMessage): Promise<string> {
  assertFileSize(Number(request.headers['content-length'] ?? 0));
  const hash = createHash('sha256');
  let sizeBytes = 0;
  for await (const chunk of request) {
    sizeBytes += chunk.length;
    assertFileSize(sizeBytes);
    hash.update(chunk);
  }
  return hash.digest('hex');
}

/** The hash identifies an issued file. `verificationCode` tells an altered file from one that was never issued. */
export async function verifyPdfHash(database: Database, pdfHash: string, verificationCode = ''): Promise<Verification> {
  const shares = database.selectFrom('reportShares').select(['createdAt', 'deletedAt']);
  const share = await shares.where('pdfHash', '=', pdfHash).executeTakeFirst();
  if (share !== undefined) {
    return { status: share.deletedAt === null ? 'authentic' : 'revoked', issuedAt: share.createdAt };
  }
  const linkedShare = await shares.where('verificationCode', '=', verificationCode).executeTakeFirst();
  return linkedShare === undefined ? { status: 'unknown' } : { status: 'altered', issuedAt: linkedShare.createdAt };
}
