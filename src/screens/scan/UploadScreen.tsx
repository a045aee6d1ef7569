import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useAccounts, type Account } from '../../api/accounts';
import {
  ActiveAccountContext,
  useActiveAccount,
} from '../../api/ActiveAccountContext';
import { ActionBar } from '../../components/ui/ActionBar';
import { AppBar } from '../../components/ui/AppBar';
import { AppText } from '../../components/ui/AppText';
import { Button } from '../../components/ui/Button';
import { InlineAlert } from '../../components/ui/InlineAlert';
import { Screen } from '../../components/ui/Screen';
import { ScrollContent } from '../../components/ui/ScrollContent';
import { StateMessage } from '../../components/ui/StateMessage';
import { ActiveAccountIdContext } from '../../context/ActiveAccountIdContext';
import { useDeviceAction } from '../../hooks/useDeviceAction';
import type { RootScreenProps } from '../../navigation/types';
import { accountSelected } from '../../store/activeAccountSlice';
import { useAppDispatch } from '../../store/hooks';
import { useEnqueueFiles, useStarterAllowance } from '../../sync/uploadHooks';
import { AllowanceGuard } from './AllowanceGuard';
import { getMimeType } from './fileValidation';
import { SelectedFileSections } from './SelectedFileSections';
import { UploadAccountField } from './UploadAccountField';
import { useFileSelection, type PickerKind } from './useFileSelection';
import { useSaveToPostbox } from './useSaveToPostbox';

function canAddDocuments({ permissions }: Account): boolean {
  return permissions.includes('change_content');
}

export function UploadScreen({ route }: RootScreenProps<'Upload'>) {
  const { t } = useTranslation();
  const { picker, isShared = false } = route.params;
  const activeAccount = useActiveAccount();
  const { data: accounts = [] } = useAccounts();
  const [chosenId, setChosenId] = useState(activeAccount.id);
  const choices = isShared ? accounts.filter(canAddDocuments) : [];
  const account =
    choices.find(({ id }) => id === chosenId) ?? choices.at(0) ?? activeAccount;

  // The chosen account applies to this screen only: an account switch would close all others.
  return (
    <ActiveAccountIdContext value={account.id}>
      <ActiveAccountContext value={account}>
        <AllowanceGuard title={t('scan.upload.title')} isEnabled={!isShared}>
          <FileSelection
            picker={picker}
            isShared={isShared}
            accountField={
              choices.length > 0 && (
                <UploadAccountField accounts={choices} onSelect={setChosenId} />
              )
            }
          />
        </AllowanceGuard>
      </ActiveAccountContext>
    </ActiveAccountIdContext>
  );
}

interface FileSelectionProps {
  picker: PickerKind;
  isShared: boolean;
  accountField: ReactNode;
}

function FileSelection({ picker, isShared, accountField }: FileSelectionProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const account = useActiveAccount();
  const {
    acceptedFiles,
    refusedFiles,
    addFromPicker,
    removeFile,
    deleteAcceptedFiles,
  } = useFileSelection(isShared);
  const isEmpty = acceptedFiles.length + refusedFiles.length === 0;
  const enqueueFiles = useEnqueueFiles();
  const remainingCount = useStarterAllowance()?.remainingCount ?? Infinity;
  const excessCount = acceptedFiles.length - remainingCount;
  const { saveDocuments, isSaving, openPostbox, allowLeave } = useSaveToPostbox(
    {
      documentCount: acceptedFiles.length,
      async enqueueDocuments() {
        await enqueueFiles(
          acceptedFiles.map(file => ({ ...file, mimeType: getMimeType(file) })),
        );
        await deleteAcceptedFiles();
      },
      discardPrompt: {
        title: t('scan.upload.discardTitle'),
        body: t('scan.upload.discardBody', { count: acceptedFiles.length }),
      },
      onDiscard: deleteAcceptedFiles,
    },
  );

  function getBlockingReason(): string | undefined {
    if (!canAddDocuments(account)) {
      return t('shareIn.readOnly');
    }
    if (isShared && remainingCount === 0) {
      return t('errors.codes.starter_allowance_used');
    }
  }
  const blockingReason = getBlockingReason();

  /** A share can interrupt any screen, which then keeps its input. */
  function closeScreen() {
    const isAboveTabs = navigation.getState()?.routes.at(-2)?.name === 'Tabs';
    if (isShared && !isAboveTabs) {
      allowLeave();
      navigation.goBack();
    } else {
      openPostbox();
      dispatch(accountSelected(account.id));
    }
  }

  const { runAction: openPicker, isPending: isPicking } = useDeviceAction(
    async (onCancel?: () => void) => {
      if (!(await addFromPicker(picker))) {
        onCancel?.();
      }
    },
    t('scan.upload.pickerFailed'),
  );

  const openInitialPicker = useEffectEvent(() => {
    if (!isShared) {
      openPicker(navigation.goBack);
    }
  });
  useEffect(() => {
    openInitialPicker();
  }, []);

  return (
    <Screen>
      <AppBar title={t('scan.upload.title')} />
      <ScrollContent>
        {accountField}
        {isEmpty && (
          <StateMessage
            title={t('scan.upload.emptyTitle')}
            body={t('scan.upload.emptyBody')}
          />
        )}
        {(blockingReason || excessCount > 0) && !isSaving && (
          <InlineAlert
            tone="warning"
            message={
              blockingReason ??
              t('scan.allowance.excess', { count: excessCount })
            }
          />
        )}
        <SelectedFileSections
          acceptedFiles={acceptedFiles}
          refusedFiles={refusedFiles}
          onRemove={removeFile}
        />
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
          disabled={
            acceptedFiles.length === 0 || isPicking || Boolean(blockingReason)
          }
          isPending={isSaving}
          onPress={() => saveDocuments(closeScreen)}
        />
      </ActionBar>
    </Screen>
  );
}
