import { useTranslation } from 'react-i18next';
import { Image, StyleSheet, View } from 'react-native';

import { AppText } from '../../components/ui/AppText';
import { Card } from '../../components/ui/Card';
import { FieldMessage } from '../../components/ui/FieldMessage';
import { Icon } from '../../components/ui/Icon';
import { IconButton } from '../../components/ui/IconButton';
import { createThemedStyles } from '../../theme/createThemedStyles';

interface SelectedFileRowProps {
  fileName: string;
  description?: string;
  /** Covers the icon if the phone can decode the image. */
  imageUri?: string;
  error?: string;
  onRemove(): void;
}

export function SelectedFileRow({
  fileName,
  description,
  imageUri,
  error,
  onRemove,
}: SelectedFileRowProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Card
      variant="listItem"
      role="group"
      aria-label={fileName}
      style={styles.row}
    >
      <View
        style={[styles.thumbnail, Boolean(error) && styles.refusedThumbnail]}
      >
        <Icon
          name={error ? 'document-outline' : 'document-text-outline'}
          color={error ? 'danger' : 'accent'}
        />
        {imageUri ? (
          <Image
            source={{ uri: imageUri }}
            accessibilityIgnoresInvertColors
            style={StyleSheet.absoluteFill}
          />
        ) : null}
      </View>
      <View style={styles.texts}>
        <AppText weight="semibold" numberOfLines={2}>
          {fileName}
        </AppText>
        {description ? (
          <AppText variant="label" color="tertiary">
            {description}
          </AppText>
        ) : null}
        <FieldMessage error={error} />
      </View>
      <IconButton
        icon="close"
        iconSize={22}
        color="tertiary"
        label={t('scan.upload.removeFile', { fileName })}
        onPress={onRemove}
      />
    </Card>
  );
}

const useStyles = createThemedStyles(({ tones, spacing, radii }) => ({
  row: { flexDirection: 'row', alignItems: 'center', paddingRight: spacing.xs },
  thumbnail: {
    width: 44,
    height: 60,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radii.xs,
    backgroundColor: tones.accent.tint,
  },
  refusedThumbnail: { backgroundColor: tones.danger.tint },
  texts: { flex: 1, marginLeft: spacing.row },
}));
