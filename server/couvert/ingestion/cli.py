from time import sleep

import click
from flask.cli import AppGroup

from couvert.core.database import db
from couvert.ingestion import reprocessing
from couvert.ingestion.jobs import retry_failed_extractions

POLL_INTERVAL_SECONDS = 0.5

cli = AppGroup("ingestion", help="Manage the extraction of incoming documents.")


@cli.command("retry-failed")
def retry_failed() -> None:
    """Extract again the documents whose attempts or time limit were exhausted."""
    document_count = retry_failed_extractions()
    db.session.commit()
    click.echo(f"Documents scheduled for extraction: {document_count}")


@cli.command("reprocess")
@click.option(
    "--max-jobs",
    "max_job_count",
    type=click.IntRange(min=1),
    default=1,
    show_default=True,
    help="Queue a document only while there are fewer extraction jobs, new mail included.",
)
def reprocess_documents(max_job_count: int) -> None:
    """Let the workers read the stored documents again. Titles, edits and invoices are kept.

    An unfinished run is resumed, and an upgrade that reads more starts one. Otherwise every
    document is read. It is safe to interrupt.
    """
    if reprocessing.count_remaining_documents() == 0:
        reprocessing.mark_all_documents()
    reported_count = None
    while remaining_count := reprocessing.count_remaining_documents():
        if remaining_count != reported_count:
            click.echo(f"Documents remaining: {remaining_count}")
            reported_count = remaining_count
        reprocessing.queue_next_documents(max_job_count)
        db.session.commit()
        sleep(POLL_INTERVAL_SECONDS)
    click.echo("Reprocessing is complete.")
