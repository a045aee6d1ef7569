"""Runs the rules for each detail, in the order in which they depend on each other."""

from collections.abc import Sequence
from datetime import date

from couvert.extraction.details.capitalisation import normalize_name_case, normalize_title_case
from couvert.extraction.details.category import find_category
from couvert.extraction.details.deadline import find_deadline
from couvert.extraction.details.document_date import find_document_date
from couvert.extraction.details.finding import Finding, collect_origins
from couvert.extraction.details.letter import create_letter
from couvert.extraction.details.sender import find_sender
from couvert.extraction.details.tax_year import find_tax_year
from couvert.extraction.details.title import find_title
from couvert.extraction.results import (
    DetailField,
    DocumentCategory,
    DocumentDetails,
    Origin,
    PaymentSlip,
    SlipField,
)
from couvert.extraction.tokens.page import TokenPage


def read_details(pages: Sequence[TokenPage], slips: Sequence[PaymentSlip]) -> DocumentDetails:
    """Return what `pages` state about their document. `slips` are its bills."""
    letter = create_letter(pages)
    if letter is None:
        return DocumentDetails()

    sender = _find_creditor(slips) or find_sender(letter)
    title = find_title(letter, sender.value if sender else None)
    issue = find_document_date(letter) or _find_invoice_date(slips)
    document_date = issue.value if issue else None
    deadline = find_deadline(letter, document_date, [slip.due_date for slip in slips])
    category = _classify_bill(slips) or find_category(letter, title, has_deadline=bool(deadline))
    tax_year = None
    match category.value if category else None:
        case DocumentCategory.CONTRACT:
            sender = find_sender(letter, is_contract=True)
        case DocumentCategory.CERTIFICATE:
            tax_year = find_tax_year(letter, title, document_date)
        case DocumentCategory.RECEIPT if letter.salutation is None:
            # A till receipt grants a right of return, and asks for nothing.
            deadline = None

    findings: dict[DetailField, Finding[object] | None] = {
        DetailField.SENDER_NAME: sender,
        DetailField.TITLE: title,
        DetailField.DOCUMENT_DATE: issue,
        DetailField.CATEGORY: category,
        DetailField.TAX_YEAR: tax_year,
        DetailField.DEADLINE: deadline,
    }
    return DocumentDetails(
        sender_name=normalize_name_case(sender.value, letter.first_page) if sender else None,
        title=normalize_title_case(title.value, letter.first_page) if title else None,
        document_date=document_date,
        category=category.value if category else None,
        tax_year=tax_year.value if tax_year else None,
        deadline=deadline.value if deadline else None,
        deadline_quote=deadline.quote if deadline else None,
        origins=collect_origins(findings),
    )


def _classify_bill(slips: Sequence[PaymentSlip]) -> Finding[DocumentCategory] | None:
    if not slips:
        return None
    return Finding(DocumentCategory.INVOICE, Origin(slips[0].page_index, None, "_classify_bill"))


def _find_creditor(slips: Sequence[PaymentSlip]) -> Finding[str] | None:
    for slip in slips:
        if slip.creditor_name:
            default = Origin(slip.page_index, None, "_find_creditor")
            return Finding(slip.creditor_name, slip.origins.get(SlipField.CREDITOR_NAME, default))
    return None


def _find_invoice_date(slips: Sequence[PaymentSlip]) -> Finding[date] | None:
    for slip in slips:
        if slip.invoice_date:
            default = Origin(slip.page_index, None, "_find_invoice_date")
            return Finding(slip.invoice_date, slip.origins.get(SlipField.INVOICE_DATE, default))
    return None
