import errno
import json
import logging
import smtplib
from unittest.mock import patch

import psycopg
import pytest
import redis

from couvert.core.errors import NotFoundError
from couvert.core.logs import configure_logging
from couvert.core.task_queue import celery

CONTENT = "Krankenkasse"


@celery.task
def raise_content():
    raise ValueError(CONTENT)


@pytest.fixture(autouse=True)
def restore_root_logger(monkeypatch):
    monkeypatch.setattr(logging.root, "handlers", [])
    yield
    logging.root.setLevel(logging.WARNING)


def test_request_is_logged_as_json_with_its_id(client, capsys):
    configure_logging()

    response = client.get("/health")

    line = json.loads(capsys.readouterr().err)
    assert (line["message"], line["request_id"]) == (
        "GET /health",
        response.headers["X-Request-Id"],
    )


def test_token_in_a_path_is_not_logged(client, capsys):
    configure_logging()

    client.get("/web/invitation/secret-token")

    assert json.loads(capsys.readouterr().err)["message"] == "GET /web/invitation/<token>"


def test_token_in_the_path_of_a_failed_request_is_not_logged(client, capsys):
    configure_logging()

    with patch("couvert.web.public_pages.get_invitation", side_effect=ValueError):
        client.get("/web/invitation/secret-token")

    output = capsys.readouterr().err
    assert "ValueError" in output
    assert "secret-token" not in output


def test_exception_is_logged_without_its_message(capsys):
    configure_logging()

    logging.error("Extraction failed", exc_info=ValueError(CONTENT))

    assert json.loads(capsys.readouterr().err)["exc_info"] == "builtins.ValueError"


@pytest.mark.parametrize(
    ("error", "expected_ending"),
    [
        (NotFoundError("Tag 7 does not exist"), "NotFoundError: Tag 7 does not exist"),
        (psycopg.OperationalError("too many clients"), "OperationalError: too many clients"),
        (redis.TimeoutError("Timeout reading"), "TimeoutError: Timeout reading"),
        (OSError(errno.ENOSPC, CONTENT), "OSError: No space left on device"),
        (smtplib.SMTPDataError(550, CONTENT), "SMTPDataError"),
        (psycopg.DataError(CONTENT), "DataError"),
    ],
)
def test_message_is_logged_only_if_it_cannot_hold_content(capsys, error, expected_ending):
    configure_logging()

    logging.error("Task failed", exc_info=error)

    assert json.loads(capsys.readouterr().err)["exc_info"].endswith(expected_ending)


def test_failed_task_is_logged_without_the_exception_message(capsys):
    configure_logging()

    raise_content.apply()

    output = capsys.readouterr().err
    assert "ValueError" in output
    assert CONTENT not in output
