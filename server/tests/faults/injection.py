"""The faults that run against a `ProductionStack`. Each affects only that stack."""

import time

import psycopg
from redis import Redis

from dev.test_banks.sfti.bank import Fault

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
    unmount_directory(stack.storage_directory)


def unmount_payment_spool(stack, random):
    unmount_directory(stack.file_bank.spool_directory)


def unmount_directory(directory):
    unmounted_directory = directory.rename(directory.with_name("unmounted"))
    time.sleep(STORAGE_OUTAGE_SECONDS)  # The length of the outage, not a wait for a result.
    unmounted_directory.rename(directory)


def interrupt_linked_bank(stack, random):
    bank = stack.sfti_bank
    bank.add_fault("api.list_accounts", Fault(503))
    bank.add_fault("api.get_payment_status", Fault())
    bank.add_fault("api.create_payment", Fault())
    bank.add_fault("api.create_payment", Fault(is_processed=True))
    bank.add_fault("api.create_payment", Fault(504, is_processed=True))


FAULTS = (
    interrupt_linked_bank,
    kill_api,
    drop_database_connections,
    kill_extraction_worker,
    unmount_storage,
    kill_smtp,
    flush_redis,
    kill_payment_worker,
    unmount_payment_spool,
)
