import { StyleSheet, View } from 'react-native';

import type { DocumentSummary } from '../../api/documents';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { Card, type CardProps } from '../ui/Card';
import { CheckboxIndicator } from '../ui/Checkbox';
import { EXTRACTION_ICONS } from './documentStatus';
import { DocumentThumbnail } from './DocumentThumbnail';

export interface ThumbnailCardProps extends CardProps {
  document: DocumentSummary;
  /** Makes the card a checkbox. */
  isSelected?: boolean;
}

/** A list item that starts with the thumbnail of `document`. */
export function ThumbnailCard({
  document,
  isSelected,
  style,
  children,
  ...cardProps
}: ThumbnailCardProps) {
  const styles = useStyles();

  return (
    <Card
      variant="listItem"
      role={isSelected === undefined ? 'button' : 'checkbox'}
      aria-checked={isSelected}
      style={[styles.card, isSelected && styles.selectedCard, style]}
      {...cardProps}
    >
      <View>
        <View style={isSelected !== undefined && styles.dimmed}>
          <DocumentThumbnail
            documentId={document.id}
            renditionVersion={document.renditionVersion}
            hasThumbnail={document.hasThumbnail}
            fallbackIcon={EXTRACTION_ICONS[document.extractionStatus]}
          />
        </View>
        {isSelected !== undefined && (
          <View style={styles.checkboxOverlay}>
            <View style={styles.checkbox}>
              <CheckboxIndicator isChecked={isSelected} />
            </View>
          </View>
        )}
      </View>
      {children}
    </Card>
  );
}

const useStyles = createThemedStyles(({ colors, tones, spacing, radii }) => ({
  card: { flexDirection: 'row', gap: spacing.row },
  selectedCard: {
    borderColor: colors.accentGraphic,
    backgroundColor: tones.accent.tint,
  },
  dimmed: { opacity: 0.3 },
  checkboxOverlay: {
    ...StyleSheet.absoluteFill,
    alignItems: 'center',
    justifyContent: 'center',
  },
  checkbox: { borderRadius: radii.sm, backgroundColor: colors.background },
}));
