"""The creditor of a bill that has no payment part."""

import re
from collections.abc import Collection, Iterator, Sequence
from itertools import islice

from couvert.extraction.tokens.labels import iterate_value_spans
from couvert.extraction.tokens.page import TokenPage, tokenize_text
from couvert.extraction.wording import fold_text
from couvert.swiss_payments.address import Address, is_town_line, parse_address_lines

_LABELS = (
    "titles.invoice",
    "titles.reminder",
    "accounts.payee_words",
    "date_labels.due_date",
    "date_labels.invoice_date",
    "date_labels.any_date",
    "amounts.due_labels",
    "amounts.total_labels",
    "amounts.amount_words",
    "amounts.price_labels",
)
_NAME = re.compile(r"[^\W\d][^,;(·|\"]{2,69}?(?=[,;(·|\"]|$|(?<=\w{2})\.(?: |$)| IBAN| - )")
_LOGO_INITIAL = re.compile(r"^\S (?=[A-Z])")
_SEPARATOR = re.compile(r"\s*[,·•|]\s*| [-\u2013] ")
_MAX_NAME_WORDS = 7
_MAX_LETTERHEAD_CELLS = 5


def find_creditor_name(pages: Sequence[TokenPage]) -> str | None:
    """Return the account holder, else the first company, else the first name in the letterhead."""
    if account_holder := next(_iterate_account_holders(pages), None):
        return account_holder
    letterhead_cells = pages[0].page_text.cells[:_MAX_LETTERHEAD_CELLS]
    names = [name for cell in letterhead_cells if (name := _read_leading_name(cell.text))]
    # Further down, a company is more likely the recipient or the bank.
    companies = [name for name in names[:2] if _is_company(name)]
    return next(iter(companies or names), None)


def guess_creditor_name(page: TokenPage, recipient_names: Collection[str]) -> str | None:
    """Return the account holder, else the name in a return address, else the first company.

    `page` is stored text, whose order does not show the letterhead. A name that contains every
    word of one of `recipient_names` is skipped.
    """
    lines = [cell.text for cell in page.page_text.cells]
    return_addresses = [
        line for line in lines if any(map(is_town_line, _SEPARATOR.split(line)[2:]))
    ]
    names = filter(None, map(_read_leading_name, lines))
    candidates = [
        *_iterate_account_holders([page]),
        *filter(None, map(_read_leading_name, return_addresses)),
        *(name for name in names if _is_company(name)),
    ]
    return next((name for name in candidates if not _is_recipient(name, recipient_names)), None)


def find_creditor_address(
    pages: Sequence[TokenPage], creditor_name: str, country: str | None
) -> Address:
    """Return the address that follows `creditor_name` on its line or on the lines below."""
    addresses = [
        parse_address_lines(lines[index - 1] if index else "", line, country)
        for lines in _iterate_lines_after(pages, creditor_name)
        for index, line in enumerate(lines)
        if is_town_line(line)
    ]
    return max(addresses, key=lambda address: bool(address.building_number), default=Address())


def _iterate_account_holders(pages: Sequence[TokenPage]) -> Iterator[str]:
    for label in (label for page in pages for label in page.find("accounts.payee_words")):
        for span in iterate_value_spans(label):
            name = _NAME.match(span.text.lstrip(' :;,"'))
            if name and not name[0][0].islower() and not span.find(*_LABELS):
                yield name[0].strip()


def _is_company(name: str) -> bool:
    return bool(tokenize_text(name).sentences[-1].find_trailing("companies.legal_forms"))


def _read_leading_name(line: str) -> str | None:
    """Return the part of `line` before its first separator, if that has the form of a name."""
    name = _LOGO_INITIAL.sub("", _SEPARATOR.split(line)[0])
    is_name = (
        name[:1].isupper()
        and 0 < name.count(" ") < _MAX_NAME_WORDS
        and not re.search("[0-9@:]", name)
        and not tokenize_text(name).find(*_LABELS)
    )
    return name if is_name else None


def _is_recipient(name: str, recipient_names: Collection[str]) -> bool:
    def split_words(text: str) -> set[str]:
        return set(re.findall(r"\w+", fold_text(text)))

    return any(split_words(recipient) <= split_words(name) for recipient in recipient_names)


def _iterate_lines_after(pages: Sequence[TokenPage], name: str) -> Iterator[list[str]]:
    for page in pages:
        for cell in page.page_text.cells:
            if name in cell.text:
                below = (other.text for other in islice(page.page_text.iterate_column(cell), 2))
                texts = [cell.text.partition(name)[2], *below]
                yield [line for text in texts for line in _SEPARATOR.split(text) if line][:2]
