"""Installs the server outside the checkout. These tests download its dependencies."""

import subprocess
import sys
from pathlib import Path

from couvert.core.task_queue import Queue
from dev.deployment.stack import Topology, start_temporary_stack
from tests.support.emailed_bill import pay_emailed_bill

SERVER_DIRECTORY = Path(__file__).parents[2]


def install_and_pay_bill(requirement, directory):
    subprocess.run([sys.executable, "-m", "venv", directory / "venv"], check=True)
    python_path = str(directory / "venv/bin/python")
    subprocess.run([python_path, "-m", "pip", "install", "--quiet", requirement], check=True)
    topology = Topology(
        gunicorn_worker_count=1,
        worker_queues=(Queue.MAIL, Queue.DEFAULT, Queue.PAYMENTS),
        uses_supervisor=True,
        python_path=python_path,
    )
    with start_temporary_stack(topology) as stack:
        return pay_emailed_bill(stack)


def test_installed_wheel_pays_an_emailed_bill(tmp_path):
    options = ["--quiet", "--no-deps", f"--wheel-dir={tmp_path}"]
    subprocess.run([sys.executable, "-m", "pip", "wheel", *options, SERVER_DIRECTORY], check=True)
    [wheel_path] = tmp_path.glob("couvert-*.whl")

    paid_invoice = install_and_pay_bill(wheel_path, tmp_path)

    assert paid_invoice["amount"] == "248.65"


def test_installation_from_a_git_url_pays_an_emailed_bill(tmp_path):
    git_url = f"git+{SERVER_DIRECTORY.parent.as_uri()}#subdirectory=server"

    paid_invoice = install_and_pay_bill(git_url, tmp_path)

    assert paid_invoice["amount"] == "248.65"
