import { ListPlaceholder } from '../ui/ListPlaceholder';
import { DOCUMENT_ROW_HEIGHT } from './DocumentListItem';
import { THUMBNAIL_SIZE } from './DocumentThumbnail';

export function DocumentListPlaceholder() {
  return (
    <ListPlaceholder
      rowHeight={DOCUMENT_ROW_HEIGHT}
      leadingSize={THUMBNAIL_SIZE}
      hasSectionHeader
    />
  );
}
