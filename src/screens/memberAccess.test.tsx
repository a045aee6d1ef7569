import { screen } from '@testing-library/react-native';
import { createDocumentServer } from '../../test/documentServer';
import {
  buildAssignedAccount,
  buildReadOnlyAccount,
} from '../../test/factories/accounts';
import {
  buildDocument,
  buildPartner,
  buildTag,
  DOCUMENT_ID,
} from '../../test/factories/documents';
import {
  buildInvoiceDetail,
  buildInvoiceWarning,
} from '../../test/factories/payments';
import { pressButton } from '../../test/formActions';
import { renderApp, type RenderAppOptions } from '../../test/renderApp';
import type { Account } from '../api/accounts';
import type { InvoiceDetail } from '../api/invoices';

const PARTNER = buildPartner();

function renderAs(
  account: Account,
  route?: RenderAppOptions['route'],
  detail?: InvoiceDetail,
) {
  const server = createDocumentServer({
    documents: [buildDocument({ title: 'Lease', mayDelete: false })],
    tags: [buildTag('Office', 1)],
    partners: [PARTNER],
  });
  server.respond('get', '/bank-accounts', { items: [] });
  server.respond('get', '/business-day', {
    isBusinessDay: true,
    earlierBusinessDay: null,
  });
  if (detail) {
    server.respond('get', '/invoices/{invoice_id}', detail);
  }
  return renderApp({ server, accounts: [account], route });
}

function renderInvoiceAs(account: Account, detail: InvoiceDetail) {
  return renderAs(
    account,
    ['InvoiceDetail', { invoiceId: detail.invoice.id }],
    detail,
  );
}

describe('a read-only member', () => {
  it('can neither add nor select documents in the postbox', async () => {
    await renderAs(buildReadOnlyAccount());

    await screen.findByText(/but change nothing/);
    expect(screen.queryByRole('button', { name: /^(Add|Select)/ })).toBeNull();
  });

  it('can share a document, but not process it', async () => {
    await renderAs(buildReadOnlyAccount(), [
      'DocumentDetail',
      { documentId: DOCUMENT_ID },
    ]);

    await screen.findByText('Details');
    expect(screen.getByRole('button', { name: 'Share' })).toBeOnTheScreen();
    expect(
      screen.queryByRole('button', {
        name: /More|Archive|Forward|Comment|Mark|Edit|Add|Delete|Send/,
      }),
    ).toBeNull();
  });

  it('sees an unchecked invoice without its form', async () => {
    const detail = buildInvoiceDetail(
      { needsCheck: true },
      {
        canPay: false,
        canCheck: false,
        canMarkPaid: false,
        canDismiss: false,
        canRepeat: false,
      },
    );

    await renderInvoiceAs(buildReadOnlyAccount(), detail);

    expect(await screen.findByText(/but change nothing/)).toBeOnTheScreen();
    expect(
      screen.queryByRole('button', { name: /Edit|Save|VAT|Pay/ }),
    ).toBeNull();
  });

  it('sees the tags without any action', async () => {
    await renderAs(buildReadOnlyAccount(), ['Tags']);

    await screen.findByText('Office');
    expect(screen.getByRole('button')).toHaveAccessibleName('Back');
  });
});

describe('a member with assigned access', () => {
  it('cannot edit, merge or delete a partner', async () => {
    await renderAs(buildAssignedAccount(), [
      'PartnerDetail',
      { partnerId: PARTNER.id },
    ]);

    await screen.findByText('Lease');
    expect(
      screen.queryByRole('button', { name: /Edit|Merge|Delete/ }),
    ).toBeNull();
  });

  it('is not told that a chosen partner applies to later mail', async () => {
    await renderAs(buildAssignedAccount(), [
      'DocumentDetail',
      { documentId: DOCUMENT_ID },
    ]);

    await pressButton('More actions');
    await pressButton('Change partner');

    await screen.findByRole('radio', { name: 'No partner' });
    expect(screen.queryByText(/later mail/)).toBeNull();
  });

  it('sees neither balance nor movements', async () => {
    await renderAs(buildAssignedAccount(), ['TransactionAccount']);

    expect(await screen.findByText('Balance not shown')).toBeOnTheScreen();
  });

  it('can pay from the transaction account without seeing its balance', async () => {
    await renderInvoiceAs(
      {
        ...buildAssignedAccount(),
        permissions: ['change_content', 'pay_invoices'],
      },
      buildInvoiceDetail(),
    );

    await screen.findByRole('radio', {
      name: /Balance not shown/,
      checked: true,
    });
    expect(
      await screen.findByRole('button', { name: /^Pay CHF/, disabled: false }),
    ).toBeOnTheScreen();
  });

  it.each([
    ['possible_duplicate', /an earlier payment that you cannot see/],
    ['new_iban', /paid the creditor to another IBAN/],
    ['first_payment', /an e-mail that you cannot see/],
  ] as const)(
    'gets the warning %s without its hidden cause',
    async (kind, expectedText) => {
      const warning = buildInvoiceWarning(kind, {
        earlierInvoice: null,
        earlierPayment: null,
        mail: null,
        isCauseHidden: true,
      });

      await renderInvoiceAs(
        buildAssignedAccount(),
        buildInvoiceDetail({}, { warnings: [warning] }),
      );

      expect(await screen.findByText(expectedText)).toBeOnTheScreen();
    },
  );
});
