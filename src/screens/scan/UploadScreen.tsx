import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionBar } from '../../components/ui/ActionBar';
import { AppBar } from '../../components/ui/AppBar';
import { AppText } from '../../components/ui/AppText';
import { Button } from '../../components/ui/Button';
import { InlineAlert } from '../../components/ui/InlineAlert';
import { Screen } from '../../components/ui/Screen';
import { ScrollContent } from '../../components/ui/ScrollContent';
import { Section } from '../../components/ui/Section';
import { StateMessage } from '../../components/ui/StateMessage';
import { useServices } from '../../context/ServicesContext';
import { useDeviceAction } from '../../hooks/useDeviceAction';
import { useLanguage } from '../../hooks/useLanguage';
import type { RootScreenProps } from '../../navigation/types';
import { useEnqueueFiles, useStarterAllowance } from '../../sync/uploadHooks';
import { AllowanceGuard } from './AllowanceGuard';
import { getMimeType } from './fileValidation';
import { SelectedFileRow } from './SelectedFileRow';
import {
  describeFile,
  useFileSelection,
  type PickerKind,
} from './useFileSelection';
import { useSaveToPostbox } from './useSaveToPostbox';

export function UploadScreen({ route }: RootScreenProps<'Upload'>) {
  const { t } = useTranslation();
  return (
    <AllowanceGuard title={t('scan.upload.title')}>
      <FileSelection picker={route.params.picker} />
    </AllowanceGuard>
  );
}

interface FileSelectionProps {
  picker: PickerKind;
}

function FileSelection({ picker }: FileSelectionProps) {
  const { t } = useTranslation();
  const language = useLanguage();
  const navigation = useNavigation();
  const { files } = useServices();
  const { acceptedFiles, refusedFiles, addFromPicker, removeFile } =
    useFileSelection();
  const isEmpty = acceptedFiles.length + refusedFiles.length === 0;
  const enqueueFiles = useEnqueueFiles();
  const remainingCount = useStarterAllowance()?.remainingCount ?? Infinity;
  const excessCount = acceptedFiles.length - remainingCount;
  const { saveDocuments, isSaving } = useSaveToPostbox({
    documentCount: acceptedFiles.length,
    enqueueDocuments: () =>
      enqueueFiles(
        acceptedFiles.map(file => ({ ...file, mimeType: getMimeType(file) })),
      ),
    discardPrompt: {
      title: t('scan.upload.discardTitle'),
      body: t('scan.upload.discardBody', { count: acceptedFiles.length }),
    },
  });

  const { runAction: openPicker, isPending: isPicking } = useDeviceAction(
    async (onCancel?: () => void) => {
      if (!(await addFromPicker(picker))) {
        onCancel?.();
      }
    },
    t('scan.upload.pickerFailed'),
  );

  const openInitialPicker = useEffectEvent(() => openPicker(navigation.goBack));
  useEffect(() => {
    openInitialPicker();
  }, []);

  return (
    <Screen>
      <AppBar title={t('scan.upload.title')} />
      <ScrollContent>
        {isEmpty && (
          <StateMessage
            title={t('scan.upload.emptyTitle')}
            body={t('scan.upload.emptyBody')}
          />
        )}
        {excessCount > 0 && !isSaving && (
          <InlineAlert
            tone="warning"
            message={t('scan.allowance.excess', { count: excessCount })}
          />
        )}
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
                onRemove={() => removeFile(file)}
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
                onRemove={() => removeFile(file)}
              />
            ))}
          </Section>
        )}
        <Button
          variant="tinted"
          size="small"
          icon="add"
          label={
            isEmpty
              ? t(`scan.upload.choose.${picker}`)
              : t(`scan.upload.chooseMore.${picker}`)
          }
          isPending={isPicking}
          onPress={openPicker}
        />
        <AppText variant="caption" color="tertiary" align="center">
          {t('scan.upload.limits')}
        </AppText>
      </ScrollContent>
      <ActionBar>
        <Button
          label={
            acceptedFiles.length > 0
              ? t('scan.upload.save', { count: acceptedFiles.length })
              : t('common.save')
          }
          disabled={acceptedFiles.length === 0 || isPicking}
          isPending={isSaving}
          onPress={saveDocuments}
        />
      </ActionBar>
    </Screen>
  );
}
