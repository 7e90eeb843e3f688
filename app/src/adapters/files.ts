export interface FileContent {
  name: string;
  mimeType: string;
  bytes: Uint8Array<ArrayBuffer>;
}

export interface PickedFile {
  name: string;
  sizeBytes: number;
  readBytes(): Promise<Uint8Array<ArrayBuffer>>;
}

export interface Files {
  /** A download in the browser, the share sheet on a phone. */
  saveFile(file: FileContent): Promise<void>;
  /** Resolves to null if the user cancels. */
  pickFile(mimeTypes: string[]): Promise<PickedFile | null>;
}
