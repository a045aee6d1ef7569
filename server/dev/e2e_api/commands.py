"""Runs the operator's `flask` commands without the start-up time of a new process."""

from flask import Blueprint, current_app, request

blueprint = Blueprint("e2e_commands", __name__)


@blueprint.post("/commands")
def run_command() -> tuple[dict[str, object], int]:
    result = current_app.test_cli_runner().invoke(args=request.get_json()["args"])
    return {"output": result.output}, 200 if result.exit_code == 0 else 422
