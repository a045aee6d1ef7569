import { useTranslation } from 'react-i18next';

import { usePaymentReview } from '../../api/invoiceSelection';
import { AppBar } from '../../components/ui/AppBar';
import { ListGroupPlaceholder } from '../../components/ui/ListGroupPlaceholder';
import {
  LoadingPlaceholder,
  PlaceholderBlock,
} from '../../components/ui/LoadingPlaceholder';
import { QueryState } from '../../components/ui/QueryState';
import { Screen } from '../../components/ui/Screen';
import type { RootScreenProps } from '../../navigation/types';
import { radii } from '../../theme/tokens';
import { BatchResult } from './batch/BatchResult';
import { BatchReview } from './batch/BatchReview';
import {
  useBatchSubmission,
  type BatchSubmission,
} from './batch/useBatchSubmission';

/** Reviews several invoices and, after the confirmation, shows the result of each. */
export function PaymentReviewScreen({
  route,
}: RootScreenProps<'PaymentReview'>) {
  const submission = useBatchSubmission();

  return (
    <Screen>
      {submission.batch ? (
        <BatchResult batch={submission.batch} submission={submission} />
      ) : (
        <ReviewStep
          invoiceIds={route.params.invoiceIds}
          submission={submission}
        />
      )}
    </Screen>
  );
}

interface ReviewStepProps {
  invoiceIds: readonly string[];
  submission: BatchSubmission;
}

function ReviewStep({ invoiceIds, submission }: ReviewStepProps) {
  const { t } = useTranslation();
  const reviewQuery = usePaymentReview(invoiceIds);

  return (
    <>
      <AppBar title={t('paySeveral.review.title')} />
      <QueryState
        query={reviewQuery}
        placeholder={
          <LoadingPlaceholder>
            <PlaceholderBlock height={66} radius={radii.md} />
            <ListGroupPlaceholder rowCount={4} />
          </LoadingPlaceholder>
        }
      >
        {review => <BatchReview review={review} submission={submission} />}
      </QueryState>
    </>
  );
}
