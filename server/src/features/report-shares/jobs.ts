import type { QueueJob } from '../../jobs/definitions.ts';
import { getShareFileKey, SHARE_FILE_FORMATS } from './queries.ts';

export const deleteShareFilesJob: QueueJob<{ orgId: string; id: string }> = {
  name: 'delete-share-files',
  async run({ mediaStorage }, share) {
    for (const format of SHARE_FILE_FORMATS) await mediaStorage.deleteFile(getShareFileKey(share, format));
  },
};
