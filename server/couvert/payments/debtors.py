"""The ultimate debtor: whom a creditor sees as the payer, whichever account is debited."""

from couvert.accounts.models import Account
from couvert.accounts.queries import get_postal_address
from couvert.core.database import db
from couvert.invoices.models import Invoice
from couvert.swiss_payments.address import Address, Party, parse_address_lines


def get_ultimate_debtor(invoice: Invoice) -> Party:
    """Return the debtor that the bill of `invoice` names, or else the holder of its account."""
    if invoice.debtor_name:
        return Party(invoice.debtor_name, invoice.debtor_address or Address())
    account = db.session.get_one(Account, invoice.account_id)
    address = get_postal_address(account)
    street = parse_address_lines(address.street, "", None)
    return Party(
        account.name,
        Address(street.street, street.building_number, address.postal_code, address.town, "CH"),
    )
