import { useState, type Dispatch } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, type ScrollView } from 'react-native';
import { useAnimatedRef } from 'react-native-reanimated';

import { MAX_TITLE_LENGTH } from '../../components/documents/inputLimits';
import { ActionBar } from '../../components/ui/ActionBar';
import { AppBar } from '../../components/ui/AppBar';
import { AppText } from '../../components/ui/AppText';
import { Button } from '../../components/ui/Button';
import { InlineAlert } from '../../components/ui/InlineAlert';
import { Screen } from '../../components/ui/Screen';
import { ScrollContent } from '../../components/ui/ScrollContent';
import { TextField } from '../../components/ui/TextField';
import { useToast } from '../../context/ToastContext';
import type { FilePath } from '../../services/types';
import type { ScanPage } from '../../store/uploadQueueSlice';
import { useStarterAllowance } from '../../sync/uploadHooks';
import { maxFontScales, spacing } from '../../theme/tokens';
import { PageGrid } from './PageGrid';
import { PageSheet } from './PageSheet';
import { MAX_PAGE_COUNT, type PageAction } from './scanPages';

interface ReviewStepProps {
  pages: ScanPage[];
  name: string;
  isResumed: boolean;
  isSaving: boolean;
  dispatch: Dispatch<PageAction>;
  onChangeName(name: string): void;
  onOpenCamera(): void;
  onSave(): void;
  onSaveAndScanNext(): void;
}

export function ReviewStep({
  pages,
  name,
  isResumed,
  isSaving,
  dispatch,
  onChangeName,
  onOpenCamera,
  onSave,
  onSaveAndScanNext,
}: ReviewStepProps) {
  const { t } = useTranslation();
  const { showToast } = useToast();
  const scrollRef = useAnimatedRef<ScrollView>();
  const [openedPath, setOpenedPath] = useState<FilePath | null>(null);
  const remainingCount = useStarterAllowance()?.remainingCount ?? Infinity;
  const openedIndex = pages.findIndex(({ path }) => path === openedPath);

  function deletePage(page: ScanPage, index: number) {
    dispatch({ type: 'delete', path: page.path });
    showToast(t('scan.review.pageDeleted', { number: index + 1 }), {
      label: t('common.undo'),
      onPress: () => dispatch({ type: 'restore', page, index }),
    });
  }

  return (
    <Screen>
      <AppBar
        title={t('scan.review.title')}
        onBack={onOpenCamera}
        actions={
          <AppText
            variant="label"
            color="tertiary"
            maxFontSizeMultiplier={maxFontScales.bar}
            style={styles.pageCount}
          >
            {t('scan.review.pageCount', {
              number: pages.length,
              total: MAX_PAGE_COUNT,
            })}
          </AppText>
        }
      />
      <ScrollContent ref={scrollRef} keyboardDismissMode="on-drag">
        {isResumed && (
          <InlineAlert tone="accent" message={t('scan.draft.resumed')} />
        )}
        <TextField
          label={t('scan.review.name')}
          value={name}
          placeholder={t('details.scanNamePlaceholder')}
          maxLength={MAX_TITLE_LENGTH}
          autoComplete="off"
          returnKeyType="done"
          leadingIcon="create-outline"
          onChangeText={onChangeName}
        />
        <PageGrid
          pages={pages}
          scrollRef={scrollRef}
          dispatch={dispatch}
          onOpen={setOpenedPath}
          onDelete={deletePage}
          onAdd={onOpenCamera}
        />
        {pages.length > 1 && (
          <AppText variant="label" color="tertiary" align="center">
            {pages.length < MAX_PAGE_COUNT
              ? t('scan.review.reorderHint')
              : t('scan.pageLimit')}
          </AppText>
        )}
      </ScrollContent>
      <ActionBar>
        {remainingCount > 1 && (
          <Button
            variant="tinted"
            icon="scan-outline"
            label={t('scan.review.saveAndScanNext')}
            disabled={pages.length === 0 || isSaving}
            onPress={onSaveAndScanNext}
          />
        )}
        {remainingCount === 1 && (
          <AppText variant="label" color="tertiary" align="center">
            {t('scan.allowance.lastDocument')}
          </AppText>
        )}
        <Button
          label={t('common.save')}
          disabled={pages.length === 0}
          isPending={isSaving}
          onPress={onSave}
        />
      </ActionBar>
      {openedIndex !== -1 && (
        <PageSheet
          pages={pages}
          index={openedIndex}
          dispatch={dispatch}
          onClose={() => setOpenedPath(null)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  pageCount: { paddingHorizontal: spacing.sm },
});
