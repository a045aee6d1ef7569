"""The entry point of gunicorn and of the `flask` command."""

from couvert.app import create_app
from couvert.production import create_production_app

app = create_production_app(create_app)
