import {
  buildBankAccount,
  buildInvoice,
} from '../../../../test/factories/payments';
import { resolvePaymentOptions, type PaymentFunds } from './paymentOptions';

const INVOICE = buildInvoice({ amount: '80.00' });
const EXPIRED_ACCOUNT = buildBankAccount({ id: 'expired', status: 'expired' });
const ACTIVE_ACCOUNT = buildBankAccount({ id: 'active' });

function buildFunds(overrides: Partial<PaymentFunds> = {}): PaymentFunds {
  return {
    balanceChf: '500.00',
    needsAddressVerification: false,
    bankAccounts: [],
    ...overrides,
  };
}

describe('source', () => {
  it('defaults to the first active bank account', () => {
    const funds = buildFunds({
      bankAccounts: [EXPIRED_ACCOUNT, ACTIVE_ACCOUNT],
    });

    expect(resolvePaymentOptions(INVOICE, funds, {}).sourceId).toBe('active');
  });

  it.each([
    ['80.00', 'transaction'],
    ['79.99', null],
  ])(
    'without a bank and with a balance of %s defaults to %s',
    (balanceChf, expected) => {
      expect(
        resolvePaymentOptions(INVOICE, buildFunds({ balanceChf }), {}).sourceId,
      ).toBe(expected);
    },
  );

  it('is not replaced when the chosen bank account expires', () => {
    const funds = buildFunds({
      bankAccounts: [EXPIRED_ACCOUNT, ACTIVE_ACCOUNT],
    });

    expect(
      resolvePaymentOptions(INVOICE, funds, { sourceId: 'expired' }).blocker,
    ).toBe('noSource');
  });

  it('is never the transaction account for EUR', () => {
    const invoice = buildInvoice({ currency: 'EUR' });

    expect(
      resolvePaymentOptions(invoice, buildFunds(), { sourceId: 'transaction' })
        .sourceId,
    ).toBeNull();
  });
});

describe('execution date at 00:30 in Zurich', () => {
  beforeEach(() =>
    jest.useFakeTimers({ now: new Date('2027-01-09T23:30:00Z') }),
  );
  afterEach(() => jest.useRealTimers());

  it('defaults to the date that the server proposes', () => {
    expect(resolvePaymentOptions(INVOICE, buildFunds(), {}).executionDate).toBe(
      '2099-01-15',
    );
  });

  it('moves from yesterday to today', () => {
    const options = resolvePaymentOptions(INVOICE, buildFunds(), {
      executionDate: '2027-01-09',
    });

    expect(options.executionDate).toBe('2027-01-10');
  });
});
