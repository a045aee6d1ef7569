"""`flask storage …`"""

import click
from flask.cli import AppGroup

from couvert.maintenance.key_rotation import rotate_keys
from couvert.maintenance.storage_checks import delete_orphaned_files, find_unreadable_documents

cli = AppGroup("storage", help="Rotate the encryption key and check the stored files.")


@cli.command("rotate-keys")
def run_key_rotation() -> None:
    """Re-encrypt every row and file under the key of ENCRYPTION_KEY_VERSION."""
    result = rotate_keys()
    click.echo(f"Re-encrypted {result.row_count} rows and {result.file_count} files.")
    for item in result.undecryptable_items:
        click.echo(f"Cannot decrypt {item}")
    if result.undecryptable_items:
        raise click.ClickException("Their key is not in ENCRYPTION_KEYS, or they are damaged.")
    if result.remaining_row_count:
        raise click.ClickException(
            f"{result.remaining_row_count} rows still use an earlier key. Run the command again."
        )


@cli.command("verify")
def verify_documents() -> None:
    """Decrypt every document's files, and list the documents that do not open."""
    if document_ids := find_unreadable_documents():
        click.echo("\n".join(map(str, sorted(document_ids))))
        raise click.ClickException(f"{len(document_ids)} documents do not open.")
    click.echo("Every document opens.")


@cli.command("delete-orphans")
def delete_orphans() -> None:
    """Delete the files that belong to no document and are older than a day."""
    click.echo(f"Deleted {delete_orphaned_files()} files.")
