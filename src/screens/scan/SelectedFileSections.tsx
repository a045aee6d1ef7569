import { useTranslation } from 'react-i18next';

import { Section } from '../../components/ui/Section';
import { useServices } from '../../context/ServicesContext';
import { useLanguage } from '../../hooks/useLanguage';
import type { PickedFile } from '../../services/types';
import { getMimeType } from './fileValidation';
import { SelectedFileRow } from './SelectedFileRow';
import { describeFile, type RefusedFile } from './useFileSelection';

interface SelectedFileSectionsProps {
  acceptedFiles: PickedFile[];
  refusedFiles: RefusedFile[];
  onRemove(file: PickedFile | RefusedFile): void;
}

export function SelectedFileSections({
  acceptedFiles,
  refusedFiles,
  onRemove,
}: SelectedFileSectionsProps) {
  const { t } = useTranslation();
  const language = useLanguage();
  const { files } = useServices();

  return (
    <>
      {acceptedFiles.length > 0 && (
        <Section title={t('scan.upload.accepted')}>
          {acceptedFiles.map(file => (
            <SelectedFileRow
              key={file.path}
              fileName={file.fileName}
              description={describeFile(file, language)}
              imageUri={
                getMimeType(file).startsWith('image/')
                  ? files.getUri(file.path)
                  : undefined
              }
              onRemove={() => onRemove(file)}
            />
          ))}
        </Section>
      )}
      {refusedFiles.length > 0 && (
        <Section title={t('scan.upload.refused')}>
          {refusedFiles.map(file => (
            <SelectedFileRow
              key={file.id}
              fileName={file.fileName}
              description={file.description}
              error={t(`scan.upload.reasons.${file.reason}`)}
              onRemove={() => onRemove(file)}
            />
          ))}
        </Section>
      )}
    </>
  );
}
