"""Prints what the server would read from each file or .eml message, as one JSON line a file."""

import argparse
import json
import sys
from pathlib import Path

from couvert.extraction.errors import InputRefusedError, UnreadableFileError
from couvert.extraction.file_types import FileType, check_file
from couvert.extraction.mail.message import parse_message
from couvert.extraction.pipeline import read_document
from couvert.extraction.results import PaymentSlip

JsonObject = dict[str, object]


def describe_file(path: Path) -> JsonObject:
    """Return the documents of the file or message at `path`, or the reason for its refusal."""
    content = path.read_bytes()
    skipped = []
    try:
        if path.suffix.lower() == FileType.EML.extension:
            files = parse_message(content)
            documents = [_describe_document(file.content, file.file_type) for file in files]
            skipped_parts = dict.fromkeys(part for file in files for part in file.skipped)
            skipped = [{"file": part.file_name, "reason": part.reason} for part in skipped_parts]
        else:
            documents = [_describe_document(content, check_file(content, path.name))]
    except InputRefusedError as error:
        return {"file": str(path), "accepted": False, "error": str(error), "documents": []}
    result: JsonObject = {
        "file": str(path),
        "accepted": True,
        "error": None,
        "documents": documents,
    }
    return result | {"skippedAttachments": skipped} if skipped else result


def _describe_document(content: bytes, file_type: FileType) -> JsonObject:
    try:
        extraction = read_document(content, file_type)
    except UnreadableFileError as error:
        return {"pageCount": None, "text": "", "invoices": [], "failure": error.cause}
    return {
        "pageCount": extraction.page_count,
        "text": extraction.text,
        "invoices": [_describe_slip(slip) for slip in extraction.slips],
    }


def _describe_slip(slip: PaymentSlip) -> JsonObject:
    return {
        "creditorName": slip.creditor_name,
        "iban": slip.iban,
        "reference": slip.reference,
        "amount": None if slip.amount is None else str(slip.amount),
        "currency": slip.currency,
        "dueDate": None if slip.due_date is None else slip.due_date.isoformat(),
        "extractionConfidence": slip.confidence,
        "fieldsToCheck": slip.fields_to_check,
    }


def main(arguments: list[str]) -> None:
    parser = argparse.ArgumentParser(prog="python -m couvert.extraction", description=__doc__)
    parser.add_argument("paths", metavar="FILE", nargs="+", type=Path)
    paths = parser.parse_args(arguments).paths
    if missing_paths := [str(path) for path in paths if not path.is_file()]:
        parser.error(f"not a file: {', '.join(missing_paths)}")
    for path in paths:
        sys.stdout.write(json.dumps(describe_file(path)) + "\n")


if __name__ == "__main__":
    main(sys.argv[1:])
