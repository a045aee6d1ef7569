from datetime import timedelta

import pytest

from couvert.core.clock import get_today
from couvert.payments.debits import reconcile_debits
from tests.factories.camt import build_camt, build_details, build_entry, build_statement
from tests.factories.payments import (
    QR_REFERENCE,
    REGULAR_IBAN,
    create_funded_account,
    create_invoice,
    import_camt,
)
from tests.support.file_bank import create_delivered_payment, install_file_bank
from tests.support.ledger import get_result

INSTRUCTED_AMOUNT = '<AmtDtls><InstdAmt><Amt Ccy="CHF">80.00</Amt></InstdAmt></AmtDtls>'
CHARGES = '<Chrgs><TtlChrgsAndTaxAmt Ccy="CHF">0.50</TtlChrgsAndTaxAmt></Chrgs>'


@pytest.fixture
def create_sent_payment(app, tmp_path):
    bank = install_file_bank(tmp_path)

    def create_payment(account, reference=QR_REFERENCE, **slip_values):
        invoice = create_invoice(account, reference=reference, **slip_values)
        return create_delivered_payment(bank, account, invoice)

    return create_payment


@pytest.fixture
def payment(account, create_sent_payment):
    return create_sent_payment(account)


def import_debit(*details, build_file=build_camt, **entry_values):
    values = {"direction": "DBIT", "value_date": get_today(), **entry_values}
    import_camt(build_file(build_entry(*details, **values)))
    reconcile_debits()


@pytest.mark.parametrize("tag", ["EndToEndId", "InstrId", "PmtInfId", "MsgId"])
def test_any_order_id_settles_the_payment(payment, tag):
    import_debit(f"<TxDtls><Refs><{tag}>{payment.id.hex.upper()}</{tag}></Refs></TxDtls>")

    assert payment.status == "executed"


@pytest.mark.parametrize("tag", ["PmtInfId", "MsgId"])
def test_batch_id_of_an_entry_without_details_settles_the_payment(payment, tag):
    import_debit(f"<Btch><{tag}>{payment.id.hex}</{tag}></Btch>")

    assert payment.status == "executed"


def test_debit_of_another_amount_waits_for_the_operator(account, payment):
    import_debit(build_details(amount="79.00", end_to_end_id=payment.id.hex), amount="79.00")

    assert (payment.status, get_result(account)) == ("sent", ("20.00", ["unexplained_debit"]))


@pytest.mark.parametrize(
    "amounts",
    [
        f'<Amt Ccy="CHF">80.50</Amt>{INSTRUCTED_AMOUNT}',
        f'<Amt Ccy="CHF">80.00</Amt>{INSTRUCTED_AMOUNT}{CHARGES}',
        f"{INSTRUCTED_AMOUNT}{CHARGES}",
    ],
    ids=["fee in the transaction", "fee in the entry", "only the instructed amount"],
)
def test_debit_that_includes_a_fee_settles_the_payment(account, payment, amounts):
    references = f"<Refs><EndToEndId>{payment.id.hex}</EndToEndId></Refs>"

    import_debit(f"<TxDtls>{references}{amounts}</TxDtls>", amount="80.50")

    assert (payment.status, get_result(account)) == ("executed", ("20.00", []))


def test_debit_below_its_instructed_amount_waits_for_the_operator(account, payment):
    references = f"<Refs><EndToEndId>{payment.id.hex}</EndToEndId></Refs>"
    amounts = f'<Amt Ccy="CHF">30.00</Amt>{INSTRUCTED_AMOUNT}'

    import_debit(f"<TxDtls>{references}{amounts}</TxDtls>", amount="30.00")

    assert (payment.status, get_result(account)) == ("sent", ("20.00", ["unexplained_debit"]))


def test_reference_and_amount_settle_the_only_such_payment(payment):
    import_debit(build_details(QR_REFERENCE))

    assert payment.status == "executed"


def test_reference_of_two_payments_settles_neither(payment, create_sent_payment):
    other_payment = create_sent_payment(create_funded_account("100.00"))

    import_debit(build_details(QR_REFERENCE))

    assert (payment.status, other_payment.status) == ("sent", "sent")


def test_reference_in_a_debit_before_the_confirmation_settles_nothing(payment):
    import_debit(build_details(QR_REFERENCE), value_date=get_today() - timedelta(days=30))

    assert payment.status == "sent"


def test_amount_alone_settles_nothing(account, create_sent_payment):
    payment = create_sent_payment(account, reference=None, iban=REGULAR_IBAN)

    import_debit(text="Account fee")

    assert payment.status == "sent"


def test_equal_debits_without_bank_ids_settle_their_own_payments(payment, create_sent_payment):
    payments = [payment, create_sent_payment(create_funded_account("100.00"))]

    for item in payments:
        import_debit(build_details(transaction_id="", end_to_end_id=item.id.hex), entry_id="")

    assert [item.status for item in payments] == ["executed", "executed"]


def test_later_file_can_supply_the_order_id(payment):
    import_debit(build_details(), build_file=build_statement)

    import_debit(build_details(end_to_end_id=payment.id.hex))

    assert payment.status == "executed"


def test_statement_with_other_bank_ids_restates_the_debit(account, payment):
    import_debit(build_details(end_to_end_id=payment.id.hex))

    details = build_details(transaction_id="S1", end_to_end_id=payment.id.hex)
    import_debit(details, build_file=build_statement, entry_id="S1")

    assert get_result(account) == ("20.00", [])


def test_second_debit_of_a_payment_waits_for_the_operator(account, payment):
    import_debit(build_details(end_to_end_id=payment.id.hex))

    import_debit(build_details(transaction_id="T2", end_to_end_id=payment.id.hex), entry_id="E2")

    assert get_result(account) == ("20.00", ["unexplained_debit"])
