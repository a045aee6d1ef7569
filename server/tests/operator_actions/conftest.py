import pytest

from couvert.core.database import db


@pytest.fixture
def run_command(app):
    def run_operator_command(arguments):
        result = app.test_cli_runner().invoke(args=f"operator {arguments}", catch_exceptions=False)
        db.session.expire_all()
        return result

    return run_operator_command
