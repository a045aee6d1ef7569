"""Sets the details that extraction returns, so that a test does not depend on its rules."""

from dataclasses import replace

import pytest

from couvert.extraction.results import DocumentDetails
from couvert.ingestion import job_runner


@pytest.fixture
def set_read_details(monkeypatch):
    extract_document = job_runner.extract_document

    def set_details(**values):
        def extract_with_details(*arguments, **options):
            extraction = extract_document(*arguments, **options)
            return replace(extraction, details=DocumentDetails(**values))

        monkeypatch.setattr(job_runner, "extract_document", extract_with_details)

    return set_details
