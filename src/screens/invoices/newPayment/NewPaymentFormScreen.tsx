import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';

import { useInvoiceTemplate } from '../../../api/newPayments';
import { AppBar } from '../../../components/ui/AppBar';
import {
  LoadingPlaceholder,
  PlaceholderBlock,
} from '../../../components/ui/LoadingPlaceholder';
import { QueryState } from '../../../components/ui/QueryState';
import { Screen } from '../../../components/ui/Screen';
import type { RootScreenProps } from '../../../navigation/types';
import { radii, sizes } from '../../../theme/tokens';
import { NewPaymentForm } from './NewPaymentForm';

const PLACEHOLDER_FIELD_COUNT = 5;

export function NewPaymentFormScreen({
  route,
}: RootScreenProps<'NewPaymentForm'>) {
  const { t } = useTranslation();
  const { typedValues, ...source } = route.params;
  const query = useInvoiceTemplate(source);

  return (
    <Screen>
      <AppBar title={t('newPayment.title')} />
      <QueryState query={query} placeholder={<FieldsPlaceholder />}>
        {({ values }) => (
          <NewPaymentForm
            source={source}
            templateValues={values}
            typedValues={typedValues}
          />
        )}
      </QueryState>
    </Screen>
  );
}

function FieldsPlaceholder() {
  return (
    <LoadingPlaceholder>
      {Array.from({ length: PLACEHOLDER_FIELD_COUNT }, (_, index) => (
        <Fragment key={index}>
          <PlaceholderBlock width="30%" height={12} />
          <PlaceholderBlock height={sizes.field} radius={radii.sm} />
        </Fragment>
      ))}
    </LoadingPlaceholder>
  );
}
