import type { Readable } from 'node:stream';
import type { FastifyReply } from 'fastify';

export const CONTENT_TYPES = {
  csv: 'text/csv; charset=utf-8',
  jpg: 'image/jpeg',
  json: 'application/json; charset=utf-8',
  pdf: 'application/pdf',
};

export type FileFormat = keyof typeof CONTENT_TYPES;

export interface Download {
  /** The file name without its extension. It may be users' text. */
  name: string;
  format: FileFormat;
  content: Uint8Array | Readable;
}

/** ASCII letters, digits and hyphens are valid in a header and on every file system. */
function toSafeFileName(name: string): string {
  const withoutAccents = name.normalize('NFKD').replace(/\p{Mark}/gu, '');
  return withoutAccents.match(/[A-Za-z0-9]+/g)?.join('-') ?? 'download';
}

export function sendDownload(reply: FastifyReply, { name, format, content }: Download): FastifyReply {
  return reply
    .type(CONTENT_TYPES[format])
    .header('content-disposition', `attachment; filename="${toSafeFileName(name)}.${format}"`)
    .send(content);
}
