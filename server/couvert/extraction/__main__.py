"""Prints what the server would read from each file or .eml message, as one JSON line a file."""

import argparse
import json
import sys
from collections.abc import Mapping, Sequence
from dataclasses import astuple
from pathlib import Path

from couvert.extraction.errors import FailureCause, InputRefusedError, UnreadableFileError
from couvert.extraction.file_types import FileType, check_file
from couvert.extraction.mail.body_message import is_bill_or_receipt
from couvert.extraction.mail.message import MailFile, group_by_body_message, parse_message
from couvert.extraction.pipeline import read_document
from couvert.extraction.results import DetailField, Extraction, Origin, PaymentSlip, SlipField
from couvert.swiss_payments.address import Address

JsonObject = dict[str, object]
Reading = Extraction | FailureCause


def describe_file(path: Path, *, explain: bool = False) -> JsonObject:
    """Return the documents of the file or message at `path`, or the reason for its refusal."""
    content = path.read_bytes()
    skipped = []
    try:
        if path.suffix.lower() == FileType.EML.extension:
            files = parse_message(content)
            readings = _read_mail_files(files)
            skipped_parts = dict.fromkeys(part for file in files for part in file.skipped)
            skipped = [{"file": part.file_name, "reason": part.reason} for part in skipped_parts]
        else:
            readings = [_read_file(content, check_file(content, path.name))]
    except InputRefusedError as error:
        return {"file": str(path), "accepted": False, "error": str(error), "documents": []}
    result: JsonObject = {
        "file": str(path),
        "accepted": True,
        "error": None,
        "documents": [_describe_document(reading, explain) for reading in readings],
    }
    return result | {"skippedAttachments": skipped} if skipped else result


def _read_mail_files(files: Sequence[MailFile]) -> list[Reading]:
    """Read `files`, then each body that is a bill or a receipt while none of its attachments is."""
    readings = [_read_file(file.content, file.file_type) for file in files]
    for body_message, indexes in group_by_body_message(files).items():
        if not any(_is_bill_or_receipt(readings[index]) for index in indexes):
            body_reading = _read_file(body_message, FileType.EML)
            readings += [body_reading] if _is_bill_or_receipt(body_reading) else []
    return readings


def _read_file(content: bytes, file_type: FileType) -> Reading:
    try:
        return read_document(content, file_type)
    except UnreadableFileError as error:
        return error.cause


def _is_bill_or_receipt(reading: Reading) -> bool:
    return isinstance(reading, Extraction) and is_bill_or_receipt(reading)


def _describe_document(extraction: Reading, explain: bool) -> JsonObject:
    if isinstance(extraction, FailureCause):
        return {"pageCount": None, "text": "", "invoices": [], "failure": extraction}
    details = extraction.details
    document: JsonObject = {
        "pageCount": extraction.page_count,
        "text": extraction.text,
        "senderName": details.sender_name,
        "title": details.title,
        "documentDate": details.document_date,
        "category": details.category,
        "taxYear": details.tax_year,
        "deadline": details.deadline,
        "invoices": [_describe_slip(slip, explain) for slip in extraction.slips],
    }
    if explain and (rejection := extraction.rejection):
        origin = _describe_origin(rejection.origin) if rejection.origin else {}
        document["notABill"] = {"reason": rejection.reason, **origin}
    return document | _describe_origins(details.origins) if explain else document


def _describe_slip(slip: PaymentSlip, explain: bool) -> JsonObject:
    invoice: JsonObject = {
        "creditorName": slip.creditor_name,
        "creditorAddress": _describe_address(slip.creditor_address),
        "iban": slip.iban,
        "reference": slip.reference,
        "amount": slip.amount,
        "currency": slip.currency,
        "dueDate": slip.due_date,
        "invoiceNumber": slip.invoice_number,
        "invoiceDate": slip.invoice_date,
        "vatNumber": slip.vat_number,
        "vatLines": [{"rate": line.rate, "amount": line.amount} for line in slip.vat_lines],
        "debtorName": slip.debtor_name,
        "debtorAddress": _describe_address(slip.debtor_address),
        "extractionConfidence": slip.confidence,
        "fieldsToCheck": slip.fields_to_check,
    }
    return invoice | _describe_origins(slip.origins) if explain else invoice


def _describe_address(address: Address) -> JsonObject | None:
    if address == Address():
        return None
    return {
        "street": address.street,
        "buildingNumber": address.building_number,
        "postalCode": address.postal_code,
        "town": address.town,
        "country": address.country,
    }


def _describe_origins(
    origins: Mapping[DetailField, Origin] | Mapping[SlipField, Origin],
) -> JsonObject:
    return {"origins": {field: _describe_origin(origin) for field, origin in origins.items()}}


def _describe_origin(origin: Origin) -> JsonObject:
    return {
        "page": origin.page_index + 1,
        "box": astuple(origin.box) if origin.box else None,
        "rule": origin.rule,
        "phrases": origin.phrases,
    }


def main(arguments: list[str]) -> None:
    parser = argparse.ArgumentParser(prog="python -m couvert.extraction", description=__doc__)
    parser.add_argument("paths", metavar="FILE", nargs="+", type=Path)
    parser.add_argument(
        "--explain",
        action="store_true",
        help='add the page, box, rule and wording of each value, and the reason for "notABill"',
    )
    options = parser.parse_args(arguments)
    if missing_paths := [str(path) for path in options.paths if not path.is_file()]:
        parser.error(f"not a file: {', '.join(missing_paths)}")
    for path in options.paths:
        description = describe_file(path, explain=options.explain)
        # Dates and amounts become strings.
        sys.stdout.write(json.dumps(description, default=str) + "\n")


if __name__ == "__main__":
    main(sys.argv[1:])
