from datetime import timedelta
from itertools import permutations
from zipfile import ZipFile

import pytest
from sqlalchemy import select

from couvert.bank_adapters.files.models import SpoolOrder
from couvert.core.clock import get_now, get_today
from couvert.core.database import db
from couvert.deletion.account_purge import purge_account
from dev.test_banks.files.messages import build_status_report
from tests.factories.payments import create_funded_account, create_invoice
from tests.support.file_bank import create_delivered_payment, deliver_file, run_ledger_command
from tests.support.ledger import get_result


def import_status_report(bank, payment, *arguments):
    path = bank.report_directory / "report.xml"
    path.write_bytes(build_status_report(bank.orders[payment.id], *arguments))
    return run_ledger_command("import", path).output


@pytest.mark.parametrize("code", ["ACTC", "ACCP", "ACWC", "ACSP", "ACSC", "PART", "PDNG"])
def test_acceptance_settles_nothing(file_bank, sent_payment, code):
    import_status_report(file_bank, sent_payment, "group", code)

    assert sent_payment.status == "sent"


def test_debit_pays_the_invoice_on_its_booking_date(file_bank, invoice, sent_payment):
    booking_date = get_today() + timedelta(days=2)

    run_ledger_command("import", file_bank.execute_order(sent_payment.id, booking_date))

    assert (sent_payment.status, invoice.status) == ("executed", "paid")
    assert invoice.status_date == booking_date


@pytest.mark.parametrize("level", ["group", "payment", "transaction"])
def test_rejection_at_any_level_refunds_once(file_bank, account, sent_payment, level):
    path = file_bank.reject_order(sent_payment.id, level)

    run_ledger_command("import", path, path)

    assert (sent_payment.status, sent_payment.bank_message) == ("rejected", "Account closed")
    assert get_result(account) == ("100.00", [])


@pytest.mark.parametrize(
    ("level", "reason_code"), [("group", "DU01"), ("payment", "DU02"), ("transaction", "AM05")]
)
def test_duplicate_rejection_never_refunds(file_bank, account, sent_payment, level, reason_code):
    output = import_status_report(file_bank, sent_payment, level, "RJCT", reason_code, "Duplicate")

    assert (sent_payment.status, get_result(account)) == ("sent", ("20.00", []))
    assert "1 rejected as a duplicate, not refunded" in output


def test_rejection_after_a_redelivery_is_not_refunded(file_bank, account, sent_payment):
    run_ledger_command("redeliver", sent_payment.id)
    deliver_file(sent_payment)

    import_status_report(file_bank, sent_payment, "payment", "RJCT", "CH04", "Date in the past")

    assert (sent_payment.status, get_result(account)) == ("sent", ("20.00", []))


def test_debit_outranks_a_rejection_in_the_same_import(file_bank, account, sent_payment, tmp_path):
    rejection_path = tmp_path / "rejection.xml"
    order = file_bank.orders[sent_payment.id]
    rejection_path.write_bytes(build_status_report(order, "group", "RJCT", "MS03", "Unspecified"))

    run_ledger_command("import", rejection_path, file_bank.execute_order(sent_payment.id))

    assert (sent_payment.status, get_result(account)) == ("executed", ("20.00", []))


def test_report_about_another_order_is_counted(file_bank, sent_payment):
    path = file_bank.reject_order(sent_payment.id)
    path.write_bytes(path.read_bytes().replace(sent_payment.id.hex.encode(), b"SALARIES-1"))

    output = run_ledger_command("import", path).output

    assert f"{path}: 1 not an order from the spool" in output


@pytest.mark.parametrize("indexes", list(permutations(range(3))))
def test_return_has_one_result_in_any_file_order(file_bank, account, sent_payment, indexes):
    paths = [
        file_bank.execute_order(sent_payment.id),
        file_bank.return_order(sent_payment.id),
        file_bank.write_statement(),
    ]

    for index in indexes:
        run_ledger_command("import", paths[index])

    assert (sent_payment.status, get_result(account)) == ("rejected", ("100.00", []))


def test_archive_settles_each_payment_once(file_bank, account, sent_payment):
    invoice = create_invoice(account, amount="15.00")
    rejected_payment = create_delivered_payment(file_bank, account, invoice)
    file_bank.execute_order(sent_payment.id)
    file_bank.reject_order(rejected_payment.id)
    file_bank.write_statement()

    for _ in range(2):
        run_ledger_command("import", file_bank.write_archive())

    assert (sent_payment.status, rejected_payment.status) == ("executed", "rejected")
    assert get_result(account) == ("20.00", [])


def test_invalid_member_is_named_and_stops_the_import(file_bank, sent_payment):
    file_bank.execute_order(sent_payment.id)
    archive_path = file_bank.write_archive()
    with ZipFile(archive_path, "a") as archive:
        archive.writestr("advice.pdf", "%PDF")

    output = run_ledger_command("import", archive_path).output

    assert output.startswith(f"Error: {archive_path}/advice.pdf: not well-formed XML")
    assert sent_payment.status == "sent"


def test_purge_deletes_only_the_file_of_its_account(file_bank, sent_payment):
    purged_account = create_funded_account("80.00")
    payment = create_delivered_payment(file_bank, purged_account)
    run_ledger_command("import", file_bank.execute_order(payment.id))
    purged_account.deletion_due_at = get_now()
    db.session.commit()

    purge_account(purged_account.id)

    assert db.session.scalars(select(SpoolOrder.payment_id)).all() == [sent_payment.id]
