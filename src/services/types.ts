import type { Manifest } from '../domain/collection';
import type { DeliveryStatus, RecipientRole } from '../domain/emailSend';

export interface KeyValueStorage {
  getAllKeys(): Promise<string[]>;
  getMany(keys: string[]): Promise<Record<string, string | null>>;
  /** Writes all entries or none. */
  setMany(entries: Record<string, string>): Promise<void>;
  removeMany(keys: string[]): Promise<void>;
}

/**
 * A `path` is relative to the documents directory, whose absolute path changes with each iOS app
 * update. An `assetPath` names a read-only file shipped with the app: `collection/bundle.json`,
 * `collection/images/<name>` or `room/<name>`. The parent directory of a written file must exist.
 */
export interface FileSystem {
  /** Returns a URI that an image component can load. */
  getUri(path: string): string;
  exists(path: string): Promise<boolean>;
  getSizeBytes(path: string): Promise<number>;
  /** Returns entry names, or an empty array when the directory does not exist. */
  listDirectory(path: string): Promise<string[]>;
  /** Creates missing parents too, and accepts an existing directory. */
  makeDirectory(path: string): Promise<void>;
  readText(path: string): Promise<string>;
  readBase64(path: string): Promise<string>;
  writeText(path: string, text: string): Promise<void>;
  /** Rejects when `destinationPath` exists. */
  copyFile(sourcePath: string, destinationPath: string): Promise<void>;
  /** Renames a file or directory. Rejects when `destinationPath` exists. */
  move(sourcePath: string, destinationPath: string): Promise<void>;
  /** Removes a file or a directory tree, and accepts a missing path. */
  remove(path: string): Promise<void>;
  /** Rejects with `HttpError` or `NetworkError` when the transfer fails, and leaves no file. */
  download(url: string, destinationPath: string): Promise<void>;
  getAssetUri(assetPath: string): string;
  readAssetText(assetPath: string): Promise<string>;
  readAssetBase64(assetPath: string): Promise<string>;
  copyAsset(assetPath: string, destinationPath: string): Promise<void>;
}

export interface PdfRequest {
  html: string;
  pageWidthPt: number;
  pageHeightPt: number;
}

export interface PdfRenderer {
  /** Prints without margins, and replaces any file at `outputPath`. */
  renderPdf(request: PdfRequest, outputPath: string): Promise<void>;
}

export interface SharedFile {
  path: string;
  /** The name that the receiving app sees. */
  fileName: string;
  mimeType: string;
}

export interface ShareSheet {
  /** Resolves also when the user dismisses the sheet. */
  shareFile(file: SharedFile): Promise<void>;
}

export interface PickedDocument {
  sizeBytes: number;
  readText(): Promise<string>;
}

export interface DocumentPicker {
  /** Resolves to null when the user cancels. */
  pickDocument(): Promise<PickedDocument | null>;
}

export interface Connectivity {
  /** Reports the current state, then each change. Returns the function that unsubscribes. */
  subscribe(listener: (isOnline: boolean) => void): () => void;
}

export interface Haptics {
  triggerLightImpact(): void;
}

export interface SendFailure {
  attemptCount: number;
  httpStatus: number | null;
}

export interface ErrorReporter {
  reportError(error: unknown): void;
  recordSendFailure(failure: SendFailure): void;
}

export interface SendRequest {
  id: string;
  recipient: string;
  role: RecipientRole;
  note: string;
  includeEstimate: boolean;
  documentKind: 'drawing' | 'quote';
  projectName: string;
  senderName: string;
  replyTo: string;
  pdfPath: string;
}

/** Each call rejects with `HttpError`, `NetworkError` or `InvalidResponseError`. */
export interface ApiClient {
  /** Makes an absolute URL from one in a manifest or a record. */
  resolveUrl(url: string): string;
  fetchManifest(): Promise<Manifest>;
  /** Returns the parsed JSON of a record file, which the caller validates. */
  fetchRecords(url: string): Promise<unknown>;
  submitSend(request: SendRequest): Promise<void>;
  /** Resolves to null when the server does not know `id`. */
  fetchSendStatus(id: string): Promise<DeliveryStatus | null>;
}

/** Everything that the app needs from the device and the network. */
export interface Services {
  storage: KeyValueStorage;
  files: FileSystem;
  pdfRenderer: PdfRenderer;
  shareSheet: ShareSheet;
  documentPicker: DocumentPicker;
  connectivity: Connectivity;
  haptics: Haptics;
  errorReporter: ErrorReporter;
  api: ApiClient;
}
