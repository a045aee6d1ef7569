"""The bank's files state more about a payment than one debit, one rejection or one return."""

from dataclasses import replace
from datetime import timedelta
from decimal import Decimal

import pytest

from couvert.core.clock import get_today
from dev.test_banks.files.messages import Booking, build_notification, build_status_report
from tests.support.file_bank import run_ledger_command
from tests.support.ledger import get_result


@pytest.fixture
def order(file_bank, sent_payment):
    return file_bank.orders[sent_payment.id]


@pytest.fixture
def import_content(tmp_path):
    def import_file(content):
        path = tmp_path / "message.xml"
        path.write_bytes(content)
        return run_ledger_command("import", path).output

    return import_file


def build_booking(order, amount, **values):
    return Booking(Decimal(amount), get_today(), order.reference, order, **values)


def test_second_debit_in_a_statement_waits_for_the_operator(
    file_bank, account, order, sent_payment
):
    run_ledger_command("import", file_bank.execute_order(sent_payment.id))
    file_bank.bookings.append(build_booking(order, "-80.00"))

    run_ledger_command("import", file_bank.write_statement())

    assert get_result(account) == ("20.00", ["unexplained_debit"])


def test_return_of_a_second_debit_is_not_refunded(file_bank, order, sent_payment):
    file_bank.execute_order(sent_payment.id)
    file_bank.bookings.append(build_booking(order, "-80.00"))
    file_bank.bookings.append(build_booking(order, "80.00", is_reversal=True))

    run_ledger_command("import", file_bank.write_statement())

    assert sent_payment.status == "executed"


def test_second_return_waits_for_the_operator(file_bank, account, order, sent_payment):
    file_bank.execute_order(sent_payment.id)
    file_bank.return_order(sent_payment.id)
    file_bank.bookings.append(build_booking(order, "80.00", is_reversal=True))

    run_ledger_command("import", file_bank.write_statement())

    assert get_result(account) == ("100.00", ["unmatched_return"])


def test_rejection_is_not_refunded_while_a_debit_is_under_review(
    file_bank, order, sent_payment, import_content
):
    import_content(build_notification(file_bank.iban, build_booking(order, "-79.00")))

    import_content(build_status_report(order, "group", "RJCT", "MS03", "Unspecified"))

    assert sent_payment.status == "sent"


@pytest.mark.parametrize(
    "text", ["Duplicate order", "Duplikat", "Doppeleinlieferung", "Doublon", "Ordine doppio"]
)
def test_duplicate_that_only_the_text_names_is_not_refunded(
    order, sent_payment, import_content, text
):
    import_content(build_status_report(order, "group", "RJCT", "NARR", text))

    assert sent_payment.status == "sent"


def test_import_names_a_rejected_payment_that_it_does_not_refund(
    order, sent_payment, import_content
):
    output = import_content(build_status_report(order, "group", "RJCT", "DU01", "Duplicate"))

    assert f"Payment {sent_payment.id}: rejected as a duplicate, not refunded" in output


def test_debit_without_ids_does_not_settle_a_payment_of_a_later_month(
    file_bank, order, sent_payment, import_content
):
    sent_payment.execution_date += timedelta(days=30)
    booking = replace(build_booking(order, "-80.00"), order=None)

    import_content(build_notification(file_bank.iban, booking))

    assert sent_payment.status == "sent"
