import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import type { ApiError } from '../../api/ApiError';
import type { DocumentDetail } from '../../api/documents';
import { useErrorMessage } from '../../hooks/useErrorMessage';
import { useTheme } from '../../theme/ThemeProvider';
import { spacing } from '../../theme/tokens';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { IconTile } from '../ui/IconTile';
import { EXTRACTION_ICONS } from './documentStatus';
import { useShareDocument } from './useShareDocument';

export const SYMBOL_SIZE = 56;

interface PagesUnavailableProps {
  document: DocumentDetail;
}

/** Explains why `document` has no pages to show, and offers its original. */
export function PagesUnavailable({ document }: PagesUnavailableProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { shareOriginal, isPending } = useShareDocument(document);
  const status =
    document.extractionStatus === 'completed'
      ? 'failed'
      : document.extractionStatus;

  return (
    <PageNotice
      symbol={
        status === 'pending' ? (
          <ActivityIndicator
            aria-hidden
            size="large"
            color={colors.accentGraphic}
          />
        ) : (
          <IconTile
            icon={EXTRACTION_ICONS[status]}
            tone="warning"
            shape="circle"
            size={SYMBOL_SIZE}
          />
        )
      }
      title={t(`postbox.extraction.titles.${status}`)}
      body={t(`postbox.extraction.bodies.${status}`)}
    >
      <Button
        variant="outlined"
        size="small"
        icon="open-outline"
        label={t('postbox.viewer.openOriginal')}
        isPending={isPending}
        onPress={shareOriginal}
      />
    </PageNotice>
  );
}

interface PageDownloadErrorProps {
  error: ApiError;
  onRetry: () => void;
}

export function PageDownloadError({ error, onRetry }: PageDownloadErrorProps) {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();

  return (
    <PageNotice
      symbol={
        <IconTile
          icon="cloud-offline-outline"
          tone="danger"
          shape="circle"
          size={SYMBOL_SIZE}
        />
      }
      title={t('postbox.viewer.downloadFailed')}
      body={getErrorMessage(error)}
    >
      <Button
        variant="outlined"
        size="small"
        icon="refresh-outline"
        label={t('common.tryAgain')}
        onPress={onRetry}
      />
    </PageNotice>
  );
}

interface PageNoticeProps {
  symbol: ReactNode;
  title: string;
  body: string;
  children: ReactNode;
}

export function PageNotice({ symbol, title, body, children }: PageNoticeProps) {
  return (
    <View style={styles.notice}>
      {symbol}
      <View style={styles.texts}>
        <AppText weight="semibold" align="center">
          {title}
        </AppText>
        <AppText variant="label" color="secondary" align="center">
          {body}
        </AppText>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
  texts: { gap: spacing.xs },
});
