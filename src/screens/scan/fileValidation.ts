import { getExtension } from '../../services/filePaths';
import type { FileStore, PickedFile } from '../../services/types';
import { detectMimeType, SIGNATURE_BYTE_COUNT } from './fileSignatures';

const MAX_FILE_BYTES = 50 * 1024 * 1024;
const UNKNOWN_MIME_TYPE = 'application/octet-stream';

const SUPPORTED_TYPES = [
  { label: 'PDF', extensions: ['.pdf'], mimeType: 'application/pdf' },
  { label: 'JPG', extensions: ['.jpg', '.jpeg'], mimeType: 'image/jpeg' },
  { label: 'PNG', extensions: ['.png'], mimeType: 'image/png' },
  { label: 'HEIC', extensions: ['.heic', '.heif'], mimeType: 'image/heic' },
  { label: 'TIFF', extensions: ['.tif', '.tiff'], mimeType: 'image/tiff' },
  {
    label: 'DOCX',
    extensions: ['.docx'],
    mimeType:
      'application/vnd.openxmlformats-officedocument.wordprocessingml.document',
  },
  {
    label: 'XLSX',
    extensions: ['.xlsx'],
    mimeType:
      'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet',
  },
  { label: 'TXT', extensions: ['.txt'], mimeType: 'text/plain' },
];

export type RefusalReason =
  'tooLarge' | 'unsupportedType' | 'empty' | 'unreadable';

type FileDescription = Omit<PickedFile, 'path'>;

function findSupportedType({ fileName, mimeType }: FileDescription) {
  const extension = getExtension(fileName).toLowerCase();
  return (
    SUPPORTED_TYPES.find(({ extensions }) => extensions.includes(extension)) ??
    SUPPORTED_TYPES.find(type => type.mimeType === mimeType)
  );
}

/** Returns a short name of the type, such as "PDF", or '' if it is unknown. */
export function getTypeLabel(file: FileDescription): string {
  return (
    findSupportedType(file)?.label ??
    getExtension(file.fileName).slice(1).toUpperCase()
  );
}

export function getMimeType(file: FileDescription): string {
  return (
    findSupportedType(file)?.mimeType ?? file.mimeType ?? UNKNOWN_MIME_TYPE
  );
}

/**
 * Returns `file`, or the reason why it cannot be uploaded. A name never refuses a file: its content
 * does. The server checks the content of every file again.
 */
export async function validateFile(
  files: FileStore,
  file: PickedFile,
): Promise<PickedFile | RefusalReason> {
  if (file.sizeBytes > MAX_FILE_BYTES) {
    return 'tooLarge';
  }
  if (file.sizeBytes === 0) {
    return 'empty';
  }
  if (findSupportedType(file)) {
    return file;
  }
  const mimeType = detectMimeType(
    await files.readFirstBytes(file.path, SIGNATURE_BYTE_COUNT),
  );
  return mimeType ? { ...file, mimeType } : 'unsupportedType';
}
