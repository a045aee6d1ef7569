"""The VAT number that a bill prints."""

import re
from collections.abc import Sequence

from couvert.extraction.details.finding import Finding
from couvert.extraction.tokens.labels import find_heading
from couvert.extraction.tokens.page import TokenPage
from couvert.extraction.tokens.spans import IbanToken, Span
from couvert.swiss_payments.vat import normalize_vat_number

_SWISS_NUMBER = re.compile(r"\bCHE[- \u2013]?[0-9]{3}[. ]?[0-9]{3}[. ]?[0-9]{3}(?![0-9])")
_FOREIGN_NUMBER = re.compile(r"\b[A-Z]{2} ?U?[0-9](?: ?[0-9]){7,11}(?:B[0-9]{2})?\b")
_MAX_LABEL_TOKEN_COUNT = 6


def find_vat_number(pages: Sequence[TokenPage]) -> Finding[str] | None:
    """Return the first number beside the name of the tax that is not marked as the debtor's."""
    for page in pages:
        for pattern, keys in (
            (_SWISS_NUMBER, ["vat.names"]),
            (_FOREIGN_NUMBER, ["vat.names", "vat.foreign_number_labels"]),
        ):
            for span in (Span(page, *match.span()) for match in pattern.finditer(page.text)):
                label, suffix = _find_label(span), Span(page, span.end, span.cell.end)
                names = [*label.find(*keys), *filter(None, [suffix.find_leading(*keys)])]
                is_other = label.find("vat.debtor_words") or bool(span.get_tokens(IbanToken))
                if names and not is_other and (number := normalize_vat_number(span.text)):
                    return Finding(number, span.create_origin("find_vat_number", names[0]))
    return None


def _find_label(number: Span) -> Span:
    """Return the last words before `number` in its cell, else the cell beside or above it."""
    cell = number.cell
    before = Span(number.page, cell.start, number.start)
    if not before.tokens:
        return cell.left_cell or find_heading(cell) or before
    return Span(number.page, before.tokens[-_MAX_LABEL_TOKEN_COUNT:][0].start, number.start)
