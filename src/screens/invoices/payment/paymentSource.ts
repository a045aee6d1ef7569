import type { BankAccount } from '../../../api/bankAccounts';
import { isBalanceBlocked } from '../../../api/transactionAccount';
import type { Schemas } from '../../../api/types';
import { toCents } from '../../../utils/money';

/** The source id of the transaction account. Every other source id is a bank account id. */
export const TRANSACTION_SOURCE_ID = 'transaction';

export interface PaymentSource {
  sourceId: string | null;
  bankAccount: BankAccount | null;
  /** The reason why valid invoices cannot be paid this way. */
  blocker:
    | 'addressUnverified'
    | 'noSource'
    | 'balanceBlocked'
    | 'balanceTooLow'
    | 'invalidDate'
    | null;
}

interface SourceInput {
  account: Schemas['Account'];
  /** Undefined until they have loaded. */
  bankAccounts: BankAccount[] | undefined;
  chosenId: string | null | undefined;
  /** What the transaction account would be debited, or null if it cannot be used. */
  debitCents: number | null;
}

/** A chosen source that has become unusable is not replaced, so that no other account is debited. */
export function resolveSourceId(input: SourceInput): string | null {
  const { bankAccounts, chosenId } = input;
  const usableIds = (bankAccounts ?? [])
    .filter(({ status }) => status === 'active')
    .map(({ id }) => id);
  if (input.account.isTransactionAccountEnabled && input.debitCents !== null) {
    usableIds.push(TRANSACTION_SOURCE_ID);
  }

  if (chosenId) {
    return usableIds.includes(chosenId) ? chosenId : null;
  }
  if (bankAccounts === undefined) {
    return null;
  }
  return (
    usableIds.find(
      id => id !== TRANSACTION_SOURCE_ID || findBalanceBlocker(input) === null,
    ) ?? null
  );
}

export function resolvePaymentSource(
  input: SourceInput,
  hasDateError: boolean,
): PaymentSource {
  const sourceId = resolveSourceId(input);
  return {
    sourceId,
    bankAccount: input.bankAccounts?.find(({ id }) => id === sourceId) ?? null,
    blocker: findBlocker(input, sourceId, hasDateError),
  };
}

/** Only the server can check a balance that is hidden from the user. */
function findBalanceBlocker({ account, debitCents }: SourceInput) {
  if (isBalanceBlocked(account)) {
    return 'balanceBlocked';
  }
  return account.balanceChf !== null &&
    (debitCents ?? 0) > toCents(account.balanceChf)
    ? 'balanceTooLow'
    : null;
}

function findBlocker(
  input: SourceInput,
  sourceId: string | null,
  hasDateError: boolean,
): PaymentSource['blocker'] {
  if (input.account.needsAddressVerification) {
    return 'addressUnverified';
  }
  if (sourceId === null) {
    return 'noSource';
  }
  if (hasDateError) {
    return 'invalidDate';
  }
  return sourceId === TRANSACTION_SOURCE_ID ? findBalanceBlocker(input) : null;
}
