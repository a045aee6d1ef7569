"""Follows the backup and restore procedure of docs/backups.md."""

import subprocess

from couvert.core.task_queue import Queue
from dev.databases import create_temporary_database
from dev.deployment.client import UserClient, register_user
from dev.deployment.stack import ProductionStack, Topology, start_temporary_stack
from dev.letters.rendering import render_sample_bill

TOPOLOGY = Topology(gunicorn_worker_count=1, worker_queues=(Queue.MAIL, Queue.DEFAULT))


def copy_files(source, destination):
    subprocess.run(["rsync", "--archive", "--exclude=*.tmp", f"{source}/", destination], check=True)


def create_backup(stack, backup_directory):
    backup_directory.mkdir()
    copy_files(stack.storage_directory, backup_directory / "storage")
    dump_options = ["--format=custom", f"--file={backup_directory}/database.dump"]
    subprocess.run(["pg_dump", *dump_options, stack.database_url], check=True)
    copy_files(stack.storage_directory, backup_directory / "storage")


def restore_backup(backup_directory, stack):
    restore_options = ["--no-owner", f"--dbname={stack.database_url}"]
    subprocess.run(["pg_restore", *restore_options, backup_directory / "database.dump"], check=True)
    copy_files(backup_directory / "storage", stack.storage_directory)


def test_every_document_opens_after_a_restore(tmp_path):
    originals = [render_sample_bill(key) for key in ("electricity", "rent", "household_policy")]
    with start_temporary_stack(TOPOLOGY) as stack:
        user = register_user(stack)
        paths = [f"/documents/{user.upload_file(pdf)['id']}/file" for pdf in originals]
        create_backup(stack, tmp_path / "backup")

    with create_temporary_database() as database_url:
        restored_stack = ProductionStack(tmp_path / "restored", database_url, TOPOLOGY)
        restore_backup(tmp_path / "backup", restored_stack)
        with restored_stack:
            user = UserClient(restored_stack, user.token, user.account_id)

            assert [user.send_request("GET", path).content for path in paths] == originals
            assert restored_stack.run_command("storage", "verify") == "Every document opens.\n"
