"""The faults that run against a `ProductionStack`. Each affects only that stack."""

import time

import psycopg
from redis import Redis

from dev.fake_bank.records import Behavior

STORAGE_OUTAGE_SECONDS = 2


def kill_api(stack, random):
    random.choice(stack.find_processes("http-api")).kill_and_restart()


def kill_smtp(stack, random):
    stack.processes["smtp"].kill_and_restart()


def kill_extraction_worker(stack, random):
    random.choice(stack.find_processes("worker-default")).kill_and_restart()


def kill_payment_worker(stack, random):
    random.choice(stack.find_processes("worker-payments")).kill_and_restart()


def flush_redis(stack, random):
    with Redis.from_url(stack.redis_url) as redis:
        redis.flushall()


def drop_database_connections(stack, random):
    with psycopg.connect(stack.database_url) as connection:
        connection.execute(
            "SELECT pg_terminate_backend(pid) FROM pg_stat_activity"
            " WHERE datname = current_database() AND pid <> pg_backend_pid()"
        )


def unmount_storage(stack, random):
    unmounted_directory = stack.storage_directory.rename(stack.directory / "unmounted")
    time.sleep(STORAGE_OUTAGE_SECONDS)  # The length of the outage, not a wait for a result.
    unmounted_directory.rename(stack.storage_directory)


def time_out_bank(stack, random):
    for _ in range(3):
        stack.bank.controls.set_next_behavior(Behavior.TIME_OUT_BEFORE_ACCEPTING)
        stack.bank.controls.set_next_behavior(Behavior.TIME_OUT_AFTER_ACCEPTING)


FAULTS = (
    time_out_bank,
    kill_api,
    drop_database_connections,
    kill_extraction_worker,
    unmount_storage,
    kill_smtp,
    flush_redis,
    kill_payment_worker,
)
