"""Production's default gateway: files for the collection account, and an API for linked banks."""

from collections.abc import Sequence
from dataclasses import dataclass

from couvert.bank_adapters.files.gateway import FileBankGateway
from couvert.bank_adapters.sfti.gateway import SftiBankGateway
from couvert.payments.errors import BankNotReachedError
from couvert.payments.gateway import (
    Bank,
    BankGateway,
    Consent,
    ConsentGrant,
    ConsentRequest,
    ConsentResponse,
    PaymentOrder,
    StatusReport,
)


@dataclass(frozen=True)
class RoutingBankGateway:
    """`collection_account` is None for an operator who has none."""

    collection_account: FileBankGateway | None
    linked_banks: SftiBankGateway | BankGateway

    def list_banks(self) -> Sequence[Bank]:
        return self.linked_banks.list_banks()

    def start_consent(self, request: ConsentRequest) -> str:
        return self.linked_banks.start_consent(request)

    def complete_consent(self, response: ConsentResponse) -> ConsentGrant:
        return self.linked_banks.complete_consent(response)

    def revoke_consent(self, bank_id: str, token: str) -> None:
        self.linked_banks.revoke_consent(bank_id, token)

    def create_payment(self, consent: Consent | None, order: PaymentOrder) -> StatusReport:
        if consent is None:
            return self._get_collection_account().create_payment(order)
        return self.linked_banks.create_payment(consent, order)

    def cancel_payment(self, consent: Consent | None, order: PaymentOrder) -> StatusReport:
        if consent is None:
            return self._get_collection_account().cancel_payment(order)
        return self.linked_banks.cancel_payment(consent, order)

    def get_payment_status(self, consent: Consent | None, order: PaymentOrder) -> StatusReport:
        if consent is None:
            return self._get_collection_account().get_payment_status(order)
        return self.linked_banks.get_payment_status(consent, order)

    def _get_collection_account(self) -> FileBankGateway:
        if self.collection_account is None:
            raise BankNotReachedError("PAYMENT_SPOOL_DIRECTORY or COLLECTION_IBAN is not set")
        return self.collection_account
