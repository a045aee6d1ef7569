"""Random sequences of user, bank and worker actions keep every money invariant."""

from contextlib import suppress

from flask import current_app
from hypothesis import seed, settings
from hypothesis import strategies as st
from hypothesis.stateful import invariant, rule, run_state_machine_as_test

from couvert.bank_adapters.sfti.config import load_bank_configs
from couvert.bank_adapters.sfti.gateway import SftiBankGateway
from couvert.core.clock import get_now, get_today
from couvert.core.database import db
from couvert.payments.errors import PaymentNotSettleableError
from couvert.payments.manual_settlement import settle_payment
from couvert.payments.submission import advance_payment
from dev.fake_bank.gateway import get_fake_bank
from dev.fake_bank.records import Behavior
from dev.fake_bank.scenarios import poll_payment
from dev.test_banks.sfti.bank import Fault
from tests.factories.accounts import get_owner_membership
from tests.factories.payments import create_bank_account
from tests.payments.money_model import PaymentMachine
from tests.support.file_bank import deliver_file, install_file_bank, run_ledger_command
from tests.support.sfti import link_sfti_account

payments = PaymentMachine.payments

SUBMISSION_FAULTS = {
    "outage": ("api.list_accounts", Fault(503)),
    "lost request": ("api.create_payment", Fault()),
    "lost response": ("api.create_payment", Fault(is_processed=True)),
    "gateway timeout": ("api.create_payment", Fault(504, is_processed=True)),
    "expired token": ("api.create_payment", Fault(401)),
    "refusal": ("api.create_payment", Fault(400)),
}
DELETION_FAULTS = [Fault(), Fault(is_processed=True), Fault(201), Fault(404)]
STATUS_BY_CODE = {"ACCP": "pending", "ACSP": "sent", "ACSC": "executed", "RJCT": "rejected"}


class FakeBankMachine(PaymentMachine):
    submission_behaviors = tuple(Behavior)

    def __init__(self):
        self.bank = get_fake_bank()
        self.bank.controls.clear_state()
        super().__init__()

    @rule(
        payment=payments,
        control_name=st.sampled_from(["reject_payment", "release_payment", "send_payment"]),
        is_poll_delayed=st.booleans(),
    )
    def change_status_at_bank(self, payment, control_name, is_poll_delayed):
        if payment.id in self.get_bank_statuses():
            getattr(self.bank.controls, control_name)(payment.id)
        if not is_poll_delayed:
            poll_payment(payment)

    def link_bank_account(self):
        return create_bank_account(self.account)

    def submit_payment(self, payment, behavior):
        self.bank.controls.set_next_behavior(behavior)
        poll_payment(payment)

    def expire_bank_consent(self):
        self.bank.controls.expire_consent(self.bank_account.consent.token)

    def get_bank_statuses(self):
        return {record.payment_id: record.status for record in self.bank.controls.list_payments()}


class AdapterMachine(PaymentMachine):
    """Pays from the balance through the file adapter, and from the bank through the SFTI one."""

    submission_behaviors = ("no fault", "killed worker", *SUBMISSION_FAULTS)

    def __init__(self, sfti_server, directory):
        self.sfti_bank = sfti_server.reset_bank()
        configs = load_bank_configs(sfti_server.banks_file)
        current_app.extensions["bank_gateway"] = SftiBankGateway(configs)
        self.file_bank = install_file_bank(directory)
        super().__init__()

    @rule(payment=payments)
    def kill_task_before_its_commit(self, payment):
        advance_payment(payment)
        db.session.rollback()

    @rule(rejected_amount=st.sampled_from([None, 80, 20, 65]), is_report_delayed=st.booleans())
    def settle_at_banks(self, rejected_amount, is_report_delayed):
        """Deliver each unsettled payment. The banks execute all but those of `rejected_amount`."""
        unsettled_payments = self.list_payments("pending", "sent")
        for payment in unsettled_payments:
            deliver_file(payment)
            self.settle_at_bank(payment.id, is_executed=payment.amount != rejected_amount)
        if not is_report_delayed:
            self.import_bank_files()
            for payment in unsettled_payments:
                poll_payment(payment)

    @rule(payment=payments)
    def return_executed_payment(self, payment):
        if self.file_bank.statuses.get(payment.id) == "executed":
            self.file_bank.return_order(payment.id)
            self.import_bank_files()

    @rule(payment=payments)
    def redeliver_file(self, payment):
        """The bank rejects the second copy as a duplicate."""
        run_ledger_command("redeliver", payment.id)
        deliver_file(payment)
        self.file_bank.collect_orders()
        self.import_bank_files()

    @rule()
    def import_bank_files(self):
        """Import every earlier file again, and a statement that repeats all bookings."""
        self.file_bank.write_statement()
        assert run_ledger_command("import", self.file_bank.write_archive()).exit_code == 0

    @rule(payment=payments, fault=st.sampled_from(DELETION_FAULTS))
    def request_cancellation_under_fault(self, payment, fault):
        self.sfti_bank.add_fault("api.delete_payment", fault)
        self.request_cancellation(payment)
        self.sfti_bank.faults.clear()

    @rule(payment=payments)
    def record_outcome_from_e_banking(self, payment):
        status = self.get_bank_statuses().get(payment.id)
        if status not in ("pending", "sent"):
            paid_date = get_today() if status == "executed" else None
            with suppress(PaymentNotSettleableError):
                settle_payment(get_owner_membership(self.account), payment.id, paid_date)
            db.session.commit()

    @rule()
    def expire_access_token(self):
        self.sfti_bank.expire_access_tokens()

    @invariant()
    def check_one_submission_per_payment(self):
        payment_ids = [item.payment_id for item in self.sfti_bank.submissions.values()]
        assert len(payment_ids) == len(set(payment_ids))

    @invariant()
    def check_one_file_content_per_payment(self):
        assert len(set(self.file_bank.received_files)) == len(self.file_bank.orders)

    def teardown(self):
        """Once the faults end, each payment is settled or has an unknown outcome."""
        self.link_bank_account()
        self.settle_at_banks(rejected_amount=65, is_report_delayed=False)
        assert {item.notice for item in self.list_payments("pending", "sent")} <= {
            "outcome_unknown"
        }
        self.check_balance()
        self.check_final_statuses_against_the_bank()
        self.check_one_submission_per_payment()

    def settle_at_bank(self, payment_id, is_executed):
        self.file_bank.collect_orders()
        if payment_id in self.file_bank.list_open_ids():
            settle = self.file_bank.execute_order if is_executed else self.file_bank.reject_order
            settle(payment_id)
        elif self.sfti_bank.list_submissions(payment_id):
            self.sfti_bank.set_status(payment_id, "ACSC" if is_executed else "RJCT")

    def link_bank_account(self):
        return link_sfti_account(self.sfti_bank, self.account)

    def submit_payment(self, payment, behavior):
        if behavior in SUBMISSION_FAULTS:
            self.sfti_bank.add_fault(*SUBMISSION_FAULTS[behavior])
        if behavior == "killed worker":
            self.kill_task_before_its_commit(payment)
        poll_payment(payment)
        self.sfti_bank.faults.clear()

    def expire_bank_consent(self):
        self.sfti_bank.expire_consents()

    def get_bank_statuses(self):
        """A file in the spool counts as delivered, so the bank collects the files first."""
        self.file_bank.collect_orders()
        return self.file_bank.statuses | {
            item.payment_id: "cancelled" if item.is_deleted else STATUS_BY_CODE[item.status_code]
            for item in self.sfti_bank.submissions.values()
        }


def test_random_actions_keep_every_money_invariant(time_machine):
    time_machine.move_to(get_now(), tick=False)

    run_state_machine_as_test(
        seed(20270109)(FakeBankMachine), settings=settings(max_examples=60, stateful_step_count=12)
    )


def test_random_actions_through_both_adapters_keep_every_money_invariant(
    time_machine, sfti_server, tmp_path_factory
):
    time_machine.move_to(get_now(), tick=False)

    run_state_machine_as_test(
        seed(20270109)(lambda: AdapterMachine(sfti_server, tmp_path_factory.mktemp("files"))),
        settings=settings(max_examples=16, stateful_step_count=20),
    )
