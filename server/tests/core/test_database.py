from io import StringIO
from unittest.mock import Mock

from alembic import command
from sqlalchemy import text

from couvert.core.database import db, run_after_commit
from couvert.core.migration import create_alembic_config


def test_callback_runs_once_after_the_commit():
    callback = Mock()
    run_after_commit(callback)

    db.session.commit()
    db.session.commit()

    callback.assert_called_once()


def test_rollback_discards_the_callback():
    callback = Mock()
    run_after_commit(callback)

    db.session.rollback()
    db.session.commit()

    callback.assert_not_called()


def test_failed_callback_does_not_stop_the_next_one():
    next_callback = Mock()
    run_after_commit(Mock(side_effect=ConnectionError))
    run_after_commit(next_callback)

    db.session.commit()

    next_callback.assert_called_once()


def test_failed_query_of_a_callback_leaves_the_session_usable():
    run_after_commit(lambda: db.session.execute(text("SELECT 1 / 0")))

    db.session.commit()

    assert db.session.scalar(text("SELECT 1")) == 1


def test_migrated_empty_database_equals_the_models(settings):
    config = create_alembic_config(settings.database_url)
    config.stdout = StringIO()

    command.check(config)

    assert config.stdout.getvalue() == "No new upgrade operations detected.\n"
