import click
from flask.cli import AppGroup

from couvert.core.database import db
from couvert.ingestion.jobs import retry_failed_extractions

cli = AppGroup("ingestion", help="Manage the extraction of incoming documents.")


@cli.command("retry-failed")
def retry_failed() -> None:
    """Extract again the documents whose attempts or time limit were exhausted."""
    document_count = retry_failed_extractions()
    db.session.commit()
    click.echo(f"Documents scheduled for extraction: {document_count}")
