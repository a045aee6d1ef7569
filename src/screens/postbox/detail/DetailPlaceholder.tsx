import { PagePlaceholder } from '../../../components/documents/PagePlaceholder';
import {
  LoadingPlaceholder,
  PlaceholderBlock,
} from '../../../components/ui/LoadingPlaceholder';
import { PreviewFrame } from './PreviewFrame';

export function DetailPlaceholder() {
  return (
    <>
      <PreviewFrame aria-hidden>
        <PagePlaceholder />
      </PreviewFrame>
      <LoadingPlaceholder>
        <PlaceholderBlock width="60%" height={26} />
        <PlaceholderBlock width="80%" height={40} />
        <PlaceholderBlock width="45%" height={36} />
      </LoadingPlaceholder>
    </>
  );
}
