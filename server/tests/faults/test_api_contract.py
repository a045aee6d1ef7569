"""Schemathesis sends valid and invalid requests to every operation of openapi.json."""

from contextvars import Context
from pathlib import Path

import pytest
import schemathesis
from hypothesis import HealthCheck, given, settings, strategies
from schemathesis import GenerationMode
from schemathesis.checks import not_a_server_error
from schemathesis.specs.openapi.checks import (
    content_type_conformance,
    response_schema_conformance,
    status_code_conformance,
)

from couvert.core.config import get_settings
from couvert.core.database import db
from couvert.core.rate_limits import limiter
from tests.access.scenario import Scenario
from tests.factories.accounts import create_business_account, create_token, get_owner_membership

CHECKS = [
    not_a_server_error,
    status_code_conformance,
    content_type_conformance,
    response_schema_conformance,
]
SCHEMA = schemathesis.openapi.from_path(Path(__file__).parents[2] / "openapi.json")
OPERATIONS = [result.ok() for result in SCHEMA.get_all_operations()]


@pytest.mark.parametrize("operation", OPERATIONS, ids=lambda operation: operation.label)
def test_responses_match_the_description(app, operation):
    account = create_business_account()
    owner = get_owner_membership(account).user
    scenario = Scenario(account, owner)
    # Generated ids would all answer 404, so the paths name existing resources.
    path_values = {
        item.name: str(getattr(scenario, item.name)) for item in operation.path_parameters
    }
    is_scanning_centre = operation.path.startswith("/scanning-centre")

    @settings(max_examples=50, suppress_health_check=list(HealthCheck))
    @given(strategies.one_of(operation.as_strategy(mode) for mode in GenerationMode))
    def check_response(case):
        token = get_settings().scanning_centre_token if is_scanning_centre else create_token(owner)
        db.session.commit()
        limiter.reset()
        case.path_parameters = path_values
        case.headers = {"Authorization": f"Bearer {token}", "X-Account-Id": str(account.id)}

        response = Context().run(case.call, app=app)

        case.validate_response(response, checks=CHECKS)

    check_response()
