import type { FileContent } from '../../src/adapters/files.ts';

export function createFakeFiles() {
  const files = {
    savedFiles: [] as FileContent[],
    /** What the user picks next. Null means that they cancel. */
    fileToPick: null as Omit<FileContent, 'mimeType'> | null,
    async saveFile(file: FileContent) {
      files.savedFiles.push(file);
    },
    async pickFile() {
      const file = files.fileToPick;
      return file && { name: file.name, sizeBytes: file.bytes.length, readBytes: async () => file.bytes };
    },
  };
  return files;
}
