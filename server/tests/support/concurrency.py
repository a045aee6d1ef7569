"""Runs functions concurrently, each in its own thread."""

from concurrent.futures import ThreadPoolExecutor
from threading import Barrier

from couvert.core.database import db


def run_concurrently(functions):
    """Return the results of `functions`: requests, tasks, or others that push an app context."""
    barrier = Barrier(len(functions))

    def run_function(function):
        barrier.wait()
        return function()

    with ThreadPoolExecutor(max_workers=len(functions)) as executor:
        results = list(executor.map(run_function, functions))
    db.session.expire_all()
    return results
