"""The name that a bill gives for the holder of its account."""

import re
from collections.abc import Iterator, Sequence

from couvert.extraction.details.finding import Finding
from couvert.extraction.details.lines import find_label, iterate_label_values
from couvert.extraction.details.names import Name, read_name
from couvert.extraction.tokens.page import TokenPage
from couvert.extraction.tokens.spans import IbanToken, Phrase, Span, Word

_NAME_START = re.compile(r"[ :;,\"]*")
_NAME_END = re.compile(r'[("]| IBAN\b|(?<=\w{3})\.(?: |$)')
_NAME_BEFORE_IBAN = re.compile(r" (?P<name>[^,:\d]+ [^,:\d]+), IBAN:? ")
_FIELD_LABELS = ("date_labels.due_date", "amounts.due_labels", "amounts.amount_words")


def iterate_account_holders(pages: Sequence[TokenPage]) -> Iterator[Finding[str]]:
    """Yield the names that `pages` give to the holder, from the strongest evidence."""
    for find_holders in (_find_account_holder, _find_holder_above_iban, _find_holder_before_iban):
        for page in pages:
            yield from find_holders(page)


def _find_account_holder(page: TokenPage) -> Iterator[Finding[str]]:
    """As in "Kontoinhaber: Urs Egli" or "auf das Konto CH93 …, lautend auf Urs Egli"."""
    for label in page.find("accounts.payee_words"):
        for name in filter(None, map(_read_holder, _iterate_label_values(label))):
            yield Finding(name.text, name.span.create_origin("_find_account_holder", label))


def _find_holder_above_iban(page: TokenPage) -> Iterator[Finding[str]]:
    """Directly above an IBAN, "Empfänger: Urs Egli" names the recipient of the payment."""
    for cell in filter(None, (iban.cell.cell_above for iban in page.get_tokens(IbanToken))):
        if label := find_label(cell, "accounts.transfer_recipient_labels"):
            for name in filter(None, map(_read_holder, _iterate_label_values(label))):
                yield Finding(name.text, name.span.create_origin("_find_holder_above_iban", label))


def _find_holder_before_iban(page: TokenPage) -> Iterator[Finding[str]]:
    """As in "Please remit to Urs Egli, IBAN CH93 …"."""
    for iban in page.get_tokens(IbanToken):
        for word in iban.before.find("accounts.payee_prepositions")[-1:]:
            match = _NAME_BEFORE_IBAN.fullmatch(page.text, word.end, iban.start)
            name = _read_holder(Span(page, *match.span("name"))) if match else None
            if name and not name.span.find("accounts.bank_names", "letter.bank_labels"):
                yield Finding(name.text, name.span.create_origin("_find_holder_before_iban", word))


def _read_holder(span: Span) -> Name | None:
    name = read_name(span)
    is_holder = name and name.text[0].isupper() and not name.span.find_leading(*_FIELD_LABELS)
    return name if is_holder else None


def _iterate_label_values(label: Phrase) -> Iterator[Span]:
    page, rest = label.page, label.after
    if not any(word.folded.isalpha() for word in rest.get_tokens(Word)):
        values = [] if label.before.tokens else list(iterate_label_values(label))
        # A single word below the label with a value beside it, such as "Bank", is the next label.
        is_list = len(values) > 1 and " " not in values[0].text and values[0].cell.right_cells
        yield from values[1:] if is_list else values[:1]
        return
    separator = _NAME_START.match(page.text, rest.start, rest.end)
    start = separator.end() if separator else rest.start
    # A point after the first word belongs to a title, as in "Geom. Paolo Rossi".
    end = _NAME_END.search(page.text, max(start, page.text.find(" ", start, rest.end)), rest.end)
    yield Span(page, start, end.start() if end else rest.end)
