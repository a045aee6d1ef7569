from dataclasses import replace
from datetime import date, datetime
from decimal import Decimal

import pytest
from sqlalchemy import delete, text

from couvert.bank_adapters.files.models import SpoolOrder, find_spool_order
from couvert.core.clock import ZURICH, get_now, get_today
from couvert.core.database import db
from couvert.core.encryption import KeyRing
from couvert.maintenance.key_rotation import rotate_keys
from couvert.payments.cancellation import cancel_payment
from couvert.payments.errors import PaymentNotCancellableError, PaymentOutcomeUnknownError
from couvert.payments.gateway import get_bank_gateway
from couvert.payments.models import Payment
from couvert.payments.submission import advance_payment
from dev.fake_bank.scenarios import poll_payment
from tests.factories.payments import create_invoice, create_payment
from tests.support.concurrency import run_concurrently
from tests.support.file_bank import create_delivered_payment, deliver_file, run_ledger_command

MONDAY = datetime(2027, 3, 22, 9, tzinfo=ZURICH)
WEDNESDAY = date(2027, 3, 24)
CUT_OFF = datetime(2027, 3, 23, 18, tzinfo=ZURICH)


@pytest.fixture(autouse=True)
def monday(time_machine):
    time_machine.move_to(MONDAY, tick=False)


@pytest.fixture
def waiting_payment(account):
    """A submitted payment for Wednesday."""
    payment = create_payment(account, create_invoice(account, due_date=WEDNESDAY))
    poll_payment(payment)
    return payment


@pytest.fixture
def due_payment(waiting_payment, time_machine):
    time_machine.move_to(CUT_OFF, tick=False)
    return waiting_payment


@pytest.fixture(params=[None, "OwnGateway"], ids=["release 1.0.0", "BANK_GATEWAY"])
def unanswered_payment(request, account):
    """Another adapter has submitted it, and got no response."""
    payment = create_payment(account)
    payment.gateway_name = request.param
    payment.submission_attempted_at = get_now()
    payment.submission_attempt_count = 1
    db.session.commit()
    return payment


def list_spool(bank):
    return [path.name for path in bank.spool_directory.iterdir()]


def poll_and_crash(payment):
    advance_payment(payment)
    db.session.rollback()


@pytest.mark.parametrize(
    ("execution_date", "expected"),
    [
        (WEDNESDAY, "2027-03-23T18:00+01:00"),
        (date(2027, 3, 30), "2027-03-25T18:00+01:00"),
        (date(2027, 4, 3), "2027-04-02T18:00+02:00"),
        (date(2027, 4, 5), "2027-04-02T18:00+02:00"),
    ],
    ids=["weekday", "after Easter", "Saturday", "Monday"],
)
def test_cut_off_is_on_the_business_day_before(account, execution_date, expected):
    payment = create_payment(account, create_invoice(account, due_date=execution_date))

    poll_payment(payment)

    assert payment.next_poll_at == datetime.fromisoformat(expected)


def test_order_waits_until_its_cut_off(file_bank, waiting_payment, time_machine):
    time_machine.move_to(CUT_OFF.replace(hour=17, minute=59), tick=False)

    deliver_file(waiting_payment)

    assert (waiting_payment.status, list_spool(file_bank)) == ("pending", [])


def test_order_is_written_at_its_cut_off(file_bank, due_payment):
    deliver_file(due_payment)

    assert (due_payment.status, list_spool(file_bank)) == ("sent", [f"{due_payment.id.hex}.xml"])


def test_bank_receives_the_confirmed_details(file_bank, account):
    invoice = create_invoice(account, creditor_name="L’Atelier – Gene\u0300ve")

    order = file_bank.orders[create_delivered_payment(file_bank, account, invoice).id]

    assert (order.creditor_name, order.creditor_iban) == ("L'Atelier - Genève", invoice.iban)
    assert (order.amount, order.reference) == (Decimal("80.00"), invoice.reference)
    assert order.ultimate_debtor_name == account.name


def test_late_order_asks_for_today(file_bank, waiting_payment, time_machine):
    time_machine.move_to(datetime(2027, 4, 6, 9, tzinfo=ZURICH))

    deliver_file(waiting_payment)

    [payment_id] = file_bank.collect_orders()
    assert file_bank.orders[payment_id].execution_date == get_today()


def test_order_that_no_bank_would_accept_is_rejected_and_refunded(account):
    payment = create_payment(account)
    # Release 1.0.0 accepted such a name.
    payment.creditor_name = "🌷"
    db.session.commit()

    poll_payment(payment)

    assert (payment.status, account.balance_chf) == ("rejected", Decimal("100.00"))


def test_cancelled_order_is_refunded_and_never_written(
    file_bank, account, waiting_payment, time_machine
):
    cancel_payment(account.id, waiting_payment.id)

    time_machine.move_to(CUT_OFF)
    deliver_file(waiting_payment)

    assert (account.balance_chf, list_spool(file_bank)) == (Decimal("100.00"), [])


def test_order_with_a_staged_file_cannot_be_cancelled(account, due_payment):
    poll_payment(due_payment)

    with pytest.raises(PaymentNotCancellableError):
        cancel_payment(account.id, due_payment.id)


def test_file_is_hidden_until_its_delivery_is_committed(file_bank, due_payment):
    poll_and_crash(due_payment)

    assert file_bank.collect_orders() == []


def test_crash_before_the_commit_delivers_one_file(file_bank, due_payment):
    poll_and_crash(due_payment)

    deliver_file(due_payment)

    assert list_spool(file_bank) == [f"{due_payment.id.hex}.xml"]


def test_order_from_a_backup_cannot_be_cancelled_after_its_cut_off(account, due_payment):
    """Its row has no file, but the bank can have one that was written after the backup."""
    with pytest.raises(PaymentNotCancellableError):
        cancel_payment(account.id, due_payment.id)


def test_cancellation_is_logged_for_a_restore(account, waiting_payment, caplog):
    with caplog.at_level("INFO"):
        cancel_payment(account.id, waiting_payment.id)

    logged_ids = [record.id for record in caplog.records if record.msg == "Payment cancelled"]
    assert logged_ids == [waiting_payment.id]


def test_cancellation_that_a_restore_repeats_is_never_written(app, file_bank, due_payment):
    app.test_cli_runner().invoke(args=["restore", "cancel-payments", str(due_payment.id)])

    deliver_file(due_payment)

    assert (due_payment.status, list_spool(file_bank)) == ("cancelled", [])


def test_crash_after_the_rename_does_not_repeat_a_collected_file(file_bank, due_payment):
    poll_payment(due_payment)
    poll_and_crash(due_payment)
    file_bank.collect_orders()

    deliver_file(due_payment)

    assert (len(file_bank.received_files), list_spool(file_bank)) == (1, [])


def test_concurrent_polls_deliver_once(app, file_bank, due_payment):
    def poll_in_own_session():
        with app.app_context():
            deliver_file(db.session.get(Payment, due_payment.id))

    run_concurrently([poll_in_own_session] * 4)

    assert db.session.get(SpoolOrder, due_payment.id, populate_existing=True).delivery_count == 1
    assert list_spool(file_bank) == [f"{due_payment.id.hex}.xml"]


@pytest.mark.parametrize("earlier_poll_count", [0, 1])
def test_file_is_delivered_after_an_outage_of_the_spool(file_bank, due_payment, earlier_poll_count):
    for _ in range(earlier_poll_count):
        poll_payment(due_payment)
    unmounted_directory = file_bank.spool_directory.rename(file_bank.report_directory / "unmounted")
    deliver_file(due_payment)
    unmounted_directory.rename(file_bank.spool_directory)

    deliver_file(due_payment)

    assert file_bank.collect_orders() == [due_payment.id]


def test_repeated_submission_reports_a_written_order_as_sent(sent_payment):
    order = replace(sent_payment.order, is_resubmission=True)

    assert get_bank_gateway().create_payment(None, order).status == "sent"


def test_order_of_another_adapter_is_not_written(file_bank, due_payment):
    db.session.execute(delete(SpoolOrder))

    deliver_file(due_payment)

    assert (due_payment.status, list_spool(file_bank)) == ("pending", [])


def test_order_of_another_adapter_is_not_cancelled(account, waiting_payment):
    db.session.execute(delete(SpoolOrder))

    with pytest.raises(PaymentOutcomeUnknownError):
        cancel_payment(account.id, waiting_payment.id)


def test_unanswered_order_of_another_adapter_is_not_written(file_bank, unanswered_payment):
    deliver_file(unanswered_payment)

    assert (unanswered_payment.notice, list_spool(file_bank)) == ("outcome_unknown", [])


def test_unanswered_order_of_another_adapter_is_not_cancelled(account, unanswered_payment):
    with pytest.raises(PaymentOutcomeUnknownError):
        cancel_payment(account.id, unanswered_payment.id)


def test_crash_during_the_submission_delivers_one_file(file_bank, account):
    payment = create_payment(account)
    poll_and_crash(payment)

    deliver_file(payment)

    assert list_spool(file_bank) == [f"{payment.id.hex}.xml"]


def test_redelivery_repeats_the_same_bytes(file_bank, sent_payment, time_machine):
    time_machine.move_to(CUT_OFF)

    run_ledger_command("redeliver", sent_payment.id.hex)

    assert sent_payment.next_poll_at <= get_now()
    deliver_file(sent_payment)
    file_bank.collect_orders()
    first_content, second_content = file_bank.received_files
    assert second_content == first_content


def test_stored_file_survives_a_key_rotation(app, settings, file_bank, sent_payment):
    new_keys = {2: b"n" * 32}
    app.extensions["key_ring"] = KeyRing(settings.encryption_keys | new_keys, active_version=2)

    rotate_keys()

    app.extensions["key_ring"] = KeyRing(new_keys, active_version=2)
    assert [find_spool_order(sent_payment.id).content.encode()] == file_bank.received_files


def test_refunded_payment_cannot_be_redelivered(file_bank, sent_payment):
    run_ledger_command("import", file_bank.reject_order(sent_payment.id))

    result = run_ledger_command("redeliver", sent_payment.id)

    assert result.output == f"Error: Payment {sent_payment.id} is rejected, not sent\n"


def test_stored_file_is_encrypted(sent_payment):
    ciphertext = db.session.scalar(text("SELECT content FROM spool_orders"))

    assert sent_payment.iban.encode() not in ciphertext
