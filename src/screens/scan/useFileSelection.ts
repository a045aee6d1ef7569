import { useState } from 'react';
import { v4 as createUuid } from 'uuid';

import { joinDetails } from '../../components/documents/documentStatus';
import { useServices } from '../../context/ServicesContext';
import { useLanguage } from '../../hooks/useLanguage';
import { formatFileSize } from '../../i18n/fileSize';
import type { Language } from '../../i18n/languages';
import type { PickedFile } from '../../services/types';
import {
  getTypeLabel,
  validateFile,
  type RefusalReason,
} from './fileValidation';

export type PickerKind = 'photos' | 'files';

export interface RefusedFile {
  id: string;
  fileName: string;
  description?: string;
  reason: RefusalReason;
}

export function describeFile(file: PickedFile, language: Language): string {
  return joinDetails(
    getTypeLabel(file),
    formatFileSize(file.sizeBytes, language),
  );
}

/** Holds the picked files, divided into those that can be uploaded and those that cannot. */
export function useFileSelection() {
  const { pickers, files } = useServices();
  const language = useLanguage();
  const [acceptedFiles, setAcceptedFiles] = useState<PickedFile[]>([]);
  const [refusedFiles, setRefusedFiles] = useState<RefusedFile[]>([]);

  function refuseFile(file: Omit<RefusedFile, 'id'>) {
    const id = createUuid();
    setRefusedFiles(current => [...current, { ...file, id }]);
  }

  /** Opens the picker and resolves to false if the user cancels it. */
  async function addFromPicker(kind: PickerKind): Promise<boolean> {
    const result = await (kind === 'photos'
      ? pickers.pickPhotos()
      : pickers.pickFiles());
    for (const file of result.files) {
      const validation = await validateFile(files, file);
      if (typeof validation === 'string') {
        refuseFile({
          fileName: file.fileName,
          description: describeFile(file, language),
          reason: validation,
        });
        await files.deletePath(file.path);
      } else {
        setAcceptedFiles(current => [...current, validation]);
      }
    }
    result.unreadableFileNames.forEach(fileName =>
      refuseFile({ fileName, reason: 'unreadable' }),
    );
    return result.files.length + result.unreadableFileNames.length > 0;
  }

  function removeFile(file: PickedFile | RefusedFile) {
    setAcceptedFiles(current => current.filter(other => other !== file));
    setRefusedFiles(current => current.filter(other => other !== file));
  }

  return { acceptedFiles, refusedFiles, addFromPicker, removeFile };
}
