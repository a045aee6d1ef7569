import type { Invoice, InvoiceWarning } from '../../../api/invoices';
import { ChangedDetailsWarning } from './ChangedDetailsWarning';
import { DuplicateWarning } from './DuplicateWarning';
import { FirstPaymentWarning } from './FirstPaymentWarning';
import { HiddenCauseWarning } from './HiddenCauseWarning';
import { NewIbanWarning } from './NewIbanWarning';

interface InvoiceWarningNoticeProps {
  invoice: Invoice;
  warning: InvoiceWarning;
  /** Shows only the title and the cause, as the confirmation repeats them. */
  isBrief?: boolean;
}

export function InvoiceWarningNotice({
  invoice,
  warning,
  isBrief = false,
}: InvoiceWarningNoticeProps) {
  const { earlierInvoice, mail, changes } = warning;

  if (warning.isCauseHidden && warning.kind !== 'changed_details') {
    return <HiddenCauseWarning kind={warning.kind} isBrief={isBrief} />;
  }
  switch (warning.kind) {
    case 'possible_duplicate':
      return (
        <DuplicateWarning
          invoice={invoice}
          warning={warning}
          isBrief={isBrief}
        />
      );
    case 'new_iban':
      return (
        earlierInvoice && (
          <NewIbanWarning
            invoice={invoice}
            earlierInvoice={earlierInvoice}
            isBrief={isBrief}
          />
        )
      );
    case 'first_payment':
      return (
        mail && (
          <FirstPaymentWarning
            invoice={invoice}
            mail={mail}
            isBrief={isBrief}
          />
        )
      );
    case 'changed_details':
      return (
        <ChangedDetailsWarning
          invoice={invoice}
          changes={changes}
          isBrief={isBrief}
        />
      );
  }
}
