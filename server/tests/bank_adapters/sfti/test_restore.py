from couvert.core.database import db
from couvert.restore.preparation import prepare_restored_database
from dev.fake_bank.scenarios import poll_payment


def test_payment_that_was_waiting_in_the_backup_is_not_submitted(payment, sfti_bank):
    prepare_restored_database()
    db.session.commit()

    poll_payment(payment)
    poll_payment(payment)

    assert (payment.status, payment.notice) == ("pending", "outcome_unknown")
    assert sfti_bank.submissions == {}
