"""From which source and until which date an invoice can be paid."""

from datetime import date

from dateutil.relativedelta import relativedelta

from couvert.core.clock import get_today
from couvert.core.config import get_settings
from couvert.invoices.models import Invoice
from couvert.invoices.validation import LAST_EUR_QR_IBAN_DATE, is_eur_to_qr_iban
from couvert.payments.errors import PaymentFieldError
from couvert.swiss_payments.currency import Currency
from couvert.swiss_payments.iban import is_swiss_iban


def get_latest_execution_date(invoice: Invoice) -> date:
    """Return the date in one year or, if that is earlier, the last one for EUR to a QR-IBAN."""
    today = get_today()
    latest_date = today + relativedelta(years=1)
    # Once `LAST_EUR_QR_IBAN_DATE` is past, the currency has the field error instead of the date.
    if is_eur_to_qr_iban(invoice) and today <= LAST_EUR_QR_IBAN_DATE:
        return min(latest_date, LAST_EUR_QR_IBAN_DATE)
    return latest_date


def find_execution_date_error(invoice: Invoice, execution_date: date) -> PaymentFieldError | None:
    if execution_date < get_today():
        return PaymentFieldError.EXECUTION_DATE_IN_PAST
    if execution_date > get_latest_execution_date(invoice):
        return PaymentFieldError.EXECUTION_DATE_TOO_LATE
    return None


def find_transaction_account_error(invoice: Invoice) -> PaymentFieldError | None:
    """Return why the transaction account cannot pay `invoice`, whatever its balance."""
    if not get_settings().transaction_account_enabled:
        return PaymentFieldError.TRANSACTION_ACCOUNT_DISABLED
    if invoice.currency is Currency.EUR:
        return PaymentFieldError.TRANSACTION_ACCOUNT_CHF_ONLY
    if invoice.iban and not is_swiss_iban(invoice.iban):
        return PaymentFieldError.TRANSACTION_ACCOUNT_SWISS_IBAN_ONLY
    return None
