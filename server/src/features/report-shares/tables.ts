import type { ReportShare } from '@patrol/domain/schemas/report-shares';
import type { SoftDeletable } from '../records/tables.ts';

export type ReportShareRow = SoftDeletable<Omit<ReportShare, 'fileKey' | 'csvFileKey'>> & {
  /** Part of the link in the PDF. It gives access to nothing but the result of a verification. */
  verificationCode: string;
  /** SHA-256, in hexadecimal. */
  pdfHash: string;
};

export interface ReportShareTables {
  reportShares: ReportShareRow;
}
