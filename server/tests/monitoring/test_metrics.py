import math
from datetime import UTC, date, datetime, timedelta

import pytest

from couvert.accounts.mails import queue_operator_mail
from couvert.core.database import db
from couvert.ingestion.jobs import enqueue_stale_jobs
from couvert.monitoring.beat_ticks import record_tick
from couvert.subscriptions.models import BillingStatement
from tests.factories.accounts import create_account, create_client
from tests.factories.payments import create_accepted_payment, create_funded_account, create_payment
from tests.support.documents import upload_file
from tests.support.metrics import METRICS_HEADERS, find_sample


@pytest.fixture(autouse=True)
def stop_clock(time_machine):
    time_machine.move_to(datetime(2027, 1, 12, 12, tzinfo=UTC), tick=False)


@pytest.fixture
def get_age_after_five_minutes(client, time_machine):
    def get_age(subject):
        db.session.commit()
        time_machine.shift(timedelta(minutes=5))
        text = client.get("/metrics", headers=METRICS_HEADERS).text
        return find_sample(text, f"couvert_{subject}_age_seconds")

    return get_age


@pytest.mark.parametrize("headers", [{}, {"Authorization": "Bearer wröng"}])
def test_metrics_need_the_token(client, headers):
    assert client.get("/metrics", headers=headers).status_code == 404


def test_metrics_are_off_without_the_setting(app, client, settings):
    app.extensions["settings"] = settings.model_copy(update={"metrics_token": None})

    assert client.get("/metrics", headers=METRICS_HEADERS).status_code == 404


def test_request_times_name_the_rule_and_not_the_url(client):
    client.get("/web/invitation/secret-token")
    client.get("/secret-path")

    text = client.get("/metrics", headers=METRICS_HEADERS).text

    assert 'route="GET /web/invitation/<token>"' in text
    assert "secret" not in text


def test_age_is_zero_without_a_backlog(get_age_after_five_minutes):
    assert get_age_after_five_minutes("oldest_unsent_mail") == 0


def test_age_of_unsent_mail(get_age_after_five_minutes):
    queue_operator_mail("Subject")

    assert get_age_after_five_minutes("oldest_unsent_mail") == 300


def test_age_of_a_job_survives_its_recovery(get_age_after_five_minutes, time_machine):
    upload_file(create_client(create_account()))
    time_machine.shift(timedelta(minutes=5))
    enqueue_stale_jobs()

    assert get_age_after_five_minutes("oldest_extraction_job") == 600


@pytest.mark.parametrize("subject", ["oldest_unsubmitted_payment", "oldest_unsettled_payment"])
def test_age_of_a_new_payment(get_age_after_five_minutes, subject):
    create_payment(create_funded_account("100.00"))

    assert get_age_after_five_minutes(subject) == 300


def test_payment_has_no_age_before_its_execution_date(get_age_after_five_minutes):
    payment = create_accepted_payment(create_funded_account("100.00"))
    payment.execution_date += timedelta(days=1)

    assert get_age_after_five_minutes("oldest_unsettled_payment") == 0


def test_age_of_the_last_tick(get_age_after_five_minutes):
    record_tick()

    assert get_age_after_five_minutes("beat_tick") == 300


def test_tick_age_is_infinite_until_beat_runs(get_age_after_five_minutes):
    assert get_age_after_five_minutes("beat_tick") == math.inf


def test_age_of_the_last_billing_statement(get_age_after_five_minutes):
    day = date(2027, 1, 11)
    db.session.add(BillingStatement(first_day=day, last_day=day, closing_balance=0))

    # Its last day ended at 23:00 UTC.
    assert get_age_after_five_minutes("billing_statement") == 13 * 3600 + 300
