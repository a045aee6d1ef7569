"""The entry point of the SMTP process: `python -m couvert.smtp`."""

from couvert.base_app import create_base_app
from couvert.core.config import SmtpSettings, load_settings
from couvert.ingestion.smtp_server import run_smtp_server
from couvert.production import create_production_app

if __name__ == "__main__":
    run_smtp_server(create_production_app(create_base_app), load_settings(SmtpSettings))
