import { useState } from 'react';
import { v4 as createUuid } from 'uuid';

import { joinDetails } from '../../components/documents/documentStatus';
import { useServices } from '../../context/ServicesContext';
import { useLanguage } from '../../hooks/useLanguage';
import { useSharedFiles } from '../../hooks/useSharedFiles';
import { formatFileSize } from '../../i18n/fileSize';
import type { Language } from '../../i18n/languages';
import { deleteSharedFile, isSharedPath } from '../../services/sharedFiles';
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

/** Holds the picked and shared files, divided into those that can be uploaded and those that cannot. */
export function useFileSelection(isShared: boolean) {
  const { pickers, files, crashReporter } = useServices();
  const language = useLanguage();
  const [acceptedFiles, setAcceptedFiles] = useState<PickedFile[]>([]);
  const [refusedFiles, setRefusedFiles] = useState<RefusedFile[]>([]);

  function refuseFile(file: Omit<RefusedFile, 'id'>) {
    const id = createUuid();
    setRefusedFiles(current => [...current, { ...file, id }]);
  }

  function deleteFile({ path }: PickedFile): Promise<void> {
    const deletion = isSharedPath(path)
      ? deleteSharedFile(files, path)
      : files.deletePath(path);
    return deletion.catch(crashReporter.recordError);
  }

  async function addFile(file: PickedFile) {
    const validation = await validateFile(files, file);
    if (typeof validation === 'string') {
      refuseFile({
        fileName: file.fileName,
        description: describeFile(file, language),
        reason: validation,
      });
      await deleteFile(file);
    } else {
      setAcceptedFiles(current => [...current, validation]);
    }
  }

  useSharedFiles(isShared, async newFiles => {
    for (const file of newFiles) {
      if (file.isReadable) {
        await addFile(file);
      } else {
        refuseFile({ fileName: file.fileName, reason: 'unreadable' });
        await deleteFile(file);
      }
    }
  });

  /** Opens the picker and resolves to false if the user cancels it. */
  async function addFromPicker(kind: PickerKind): Promise<boolean> {
    const result = await (kind === 'photos'
      ? pickers.pickPhotos()
      : pickers.pickFiles());
    for (const file of result.files) {
      await addFile(file);
    }
    result.unreadableFileNames.forEach(fileName =>
      refuseFile({ fileName, reason: 'unreadable' }),
    );
    return result.files.length + result.unreadableFileNames.length > 0;
  }

  function removeFile(file: PickedFile | RefusedFile) {
    setAcceptedFiles(current => current.filter(other => other !== file));
    setRefusedFiles(current => current.filter(other => other !== file));
    if ('path' in file) {
      deleteFile(file);
    }
  }

  /** A shared file is offered again, also after a restart, until it is deleted. */
  async function deleteAcceptedFiles() {
    await Promise.all(acceptedFiles.map(deleteFile));
  }

  return {
    acceptedFiles,
    refusedFiles,
    addFromPicker,
    removeFile,
    deleteAcceptedFiles,
  };
}
