"""Where the development processes listen and keep their data. `npm run dev` sets the variables."""

import os
from pathlib import Path

from platformdirs import user_data_path
from sqlalchemy import make_url

from dev.settings import get_database_url

DATABASE_NAME = (
    os.environ.get("DATABASE_NAME") or make_url(get_database_url()).database or "couvert"
)
API_HOST = os.environ.get("API_HOST", "127.0.0.1")
API_PORT = int(os.environ.get("API_PORT", "8000"))
SMTP_PORT = int(os.environ.get("SMTP_PORT", "2525"))
PREVIEW_URL = f"http://localhost:{os.environ.get('PREVIEW_PORT', '5173')}/"
PUBLIC_BASE_URL = os.environ.get("PUBLIC_BASE_URL", f"http://localhost:{API_PORT}")
APP_LINK_BASE_URL = os.environ.get("APP_LINK_BASE_URL", PREVIEW_URL)

# The files belong to the database, which outlives the checkout and is shared between checkouts.
DATA_DIRECTORY: Path = user_data_path("couvert") / DATABASE_NAME
STORAGE_DIRECTORY = DATA_DIRECTORY / "storage"
OUTBOX_DIRECTORY = DATA_DIRECTORY / "outbox"
