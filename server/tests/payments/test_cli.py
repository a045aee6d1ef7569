from decimal import Decimal
from uuid import uuid4

import pytest

from couvert.core.database import db
from couvert.ledger.models import TopUpReference
from couvert.ledger.review import list_unmatched_transactions
from dev.fake_bank.scenarios import execute_payment
from tests.factories.accounts import create_account
from tests.factories.camt import (
    NOTIFICATION_PATH,
    REVERSALS_PATH,
    STATEMENT_PATH,
    build_camt,
    build_entry,
)
from tests.factories.payments import (
    create_accepted_payment,
    create_funded_account,
    create_invoice,
    import_camt,
)

SAMPLE_REFERENCES = [
    "000000000037596330787918583",
    "000000000047906054030226304",
    "376927000039078356666580772",
    "RF9367906934",
]


@pytest.fixture
def sample_accounts():
    """One account per top-up reference of the sample files."""
    accounts = [create_account() for _ in SAMPLE_REFERENCES]
    for account, reference in zip(accounts, SAMPLE_REFERENCES, strict=True):
        db.session.add(TopUpReference(account_id=account.id, reference=reference))
    db.session.commit()
    return accounts


@pytest.fixture
def sample_payer():
    """The account whose payment the sample files debit and return."""
    account = create_funded_account("500.00")
    invoice = create_invoice(account, amount="495.85", reference="435741000087387279584540194")
    execute_payment(create_accepted_payment(account, invoice))
    return account


@pytest.fixture
def unmatched_credit():
    import_camt(build_camt(build_entry(amount="40.00", text="Guthaben aufladen")))
    return list_unmatched_transactions()[0]


def get_balances(accounts):
    db.session.expire_all()
    return [str(account.balance_chf) for account in accounts]


@pytest.mark.usefixtures("sample_payer")
@pytest.mark.parametrize(
    "paths",
    [
        [NOTIFICATION_PATH, STATEMENT_PATH],
        [STATEMENT_PATH, NOTIFICATION_PATH],
        [STATEMENT_PATH, NOTIFICATION_PATH] * 3,
    ],
)
def test_overlapping_files_credit_each_transfer_once(run_ledger, sample_accounts, paths):
    for path in paths:
        run_ledger("import", path)

    assert get_balances(sample_accounts) == ["400.00", "1250.50", "75.00", "500.00"]
    assert [row.amount for row in list_unmatched_transactions()] == [Decimal("40.00")]


def test_reversals_debit_a_top_up_and_refund_a_payment(run_ledger, sample_accounts, sample_payer):
    run_ledger("import", STATEMENT_PATH)

    run_ledger("import", REVERSALS_PATH, REVERSALS_PATH)

    assert get_balances([sample_accounts[1], sample_payer]) == ["0.00", "500.00"]


def test_pending_entry_is_not_credited(run_ledger, sample_accounts):
    run_ledger("import", NOTIFICATION_PATH)

    assert get_balances(sample_accounts) == ["400.00", "1250.50", "0.00", "0.00"]


@pytest.mark.usefixtures("sample_accounts")
def test_import_prints_a_summary(run_ledger):
    assert run_ledger("import", NOTIFICATION_PATH).output.splitlines() == [
        f"{NOTIFICATION_PATH}: 1 pending, 3 credited",
        "Debits matched to payments: 0",
        "Returned payments refunded: 0",
        "Transactions to review: 0",
    ]


def test_invalid_file_stops_the_whole_import(run_ledger, sample_accounts, tmp_path):
    truncated_path = tmp_path / "truncated.xml"
    truncated_path.write_bytes(STATEMENT_PATH.read_bytes()[:500])

    result = run_ledger("import", NOTIFICATION_PATH, truncated_path)

    assert result.output.startswith(f"Error: {truncated_path}: not well-formed XML")
    assert get_balances(sample_accounts) == ["0.00"] * 4


def test_unmatched_credit_is_listed(run_ledger, unmatched_credit):
    assert run_ledger("list-unmatched").output == (
        f"{unmatched_credit.id}\t2027-01-05\tCHF 40.00\tunknown_reference\t-\tGuthaben aufladen\n"
    )


def test_assigned_credit_reaches_the_account(run_ledger, account, unmatched_credit):
    run_ledger("assign", unmatched_credit.id, account.postbox_email.upper())

    assert (get_balances([account]), list_unmatched_transactions()) == (["140.00"], [])


def test_assigned_debit_above_the_balance_is_reported_as_not_booked(run_ledger, account):
    import_camt(build_camt(build_entry(amount="150.00", direction="DBIT")))

    result = run_ledger("assign", list_unmatched_transactions()[0].id, account.id)

    assert result.output.startswith("Not booked: ")


def test_account_can_be_named_by_its_reference(run_ledger, sample_accounts, unmatched_credit):
    run_ledger("assign", unmatched_credit.id, "rf93 6790 6934")

    assert get_balances(sample_accounts) == ["0.00", "0.00", "0.00", "40.00"]


def test_account_can_be_named_by_its_id(run_ledger, account, unmatched_credit):
    run_ledger("assign", unmatched_credit.id, account.id)

    assert get_balances([account]) == ["140.00"]


@pytest.mark.parametrize(("amount", "expected"), [("40.00", "rejected"), ("39.00", "executed")])
def test_credit_can_be_the_return_of_a_payment_that_covers_it(
    run_ledger, account, unmatched_credit, amount, expected
):
    payment = create_accepted_payment(account, create_invoice(account, amount=amount))
    execute_payment(payment)

    run_ledger("assign-return", unmatched_credit.id, payment.id)

    assert payment.status == expected


def test_credit_cannot_be_assigned_twice(run_ledger, account, unmatched_credit):
    run_ledger("assign", unmatched_credit.id, create_account().postbox_email)

    result = run_ledger("assign", unmatched_credit.id, account.postbox_email)

    assert result.output == f"Error: Transaction {unmatched_credit.id} is not under review\n"


def test_unknown_account_is_named_in_the_error(run_ledger):
    result = run_ledger("assign", uuid4(), "absent@example.ch")

    assert result.output == (
        "Error: No account has the id, postbox address or redirect code 'absent@example.ch'\n"
    )


def test_dismissed_transaction_leaves_the_list(run_ledger, unmatched_credit):
    run_ledger("dismiss", unmatched_credit.id)

    assert run_ledger("list-unmatched").output == "No transactions to review.\n"


def test_verify_accepts_a_balance_that_equals_its_movements(run_ledger, account):
    assert run_ledger("verify").exit_code == 0


def test_verify_names_an_unbalanced_account(run_ledger):
    account = create_account(balance_chf=Decimal("5.00"))

    assert run_ledger("verify").output == f"Error: Unbalanced accounts: {account.id}\n"
