"""The creditor of a bill that has no payment part."""

import re
from collections.abc import Collection, Iterator, Sequence
from itertools import islice

from couvert.extraction.bills.passages import Mention, SearchablePage, find_mentions
from couvert.extraction.wording import compile_wording, fold_text
from couvert.swiss_payments.address import Address, is_town_line, parse_address_lines

_LABELLED_NAME = compile_wording(
    r"{creditor_labels}[\s:;,\"]{1,4}(?P<name>[^\W\d][^\t\n,;(·|\"]{2,69}?)"
    r"(?=[\t\n,;(·|\"]|$|(?<=\w{3})\.(?:\s|$)|(?<= [a-z]{2})\.(?:\n|$)| iban| - )"
)
_COMPANY_NAME = compile_wording(r"(?:\S+ ){1,6}{legal_forms}")
_LABEL = compile_wording(
    "{invoice_titles}|{reminder_titles}|{creditor_labels}|{due_date_labels}|{invoice_date_labels}"
    "|{generic_date_labels}|{amount_due_labels}|{total_labels}|{amount_words}|{amount_labels}"
)
_LOGO_INITIAL = re.compile(r"^\S (?=[A-Z])")
_SEPARATOR = re.compile(r"\s*[,·•|]\s*| [-\u2013] ")
_MAX_NAME_WORDS = 7
_MAX_LETTERHEAD_CELLS = 5


def find_creditor_name(pages: Sequence[SearchablePage]) -> str | None:
    """Return the account holder, else the first company, else the first name in the letterhead."""
    if account_holder := next(_iterate_account_holders(pages), None):
        return account_holder
    letterhead_cells = pages[0].page_text.cells[:_MAX_LETTERHEAD_CELLS]
    names = [name for cell in letterhead_cells if (name := _read_leading_name(cell.text))]
    # Further down, a company is more likely the recipient or the bank.
    companies = [name for name in names[:2] if _COMPANY_NAME.fullmatch(fold_text(name))]
    return next(iter(companies or names), None)


def guess_creditor_name(page: SearchablePage, recipient_names: Collection[str]) -> str | None:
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
        *(name for name in names if _COMPANY_NAME.fullmatch(fold_text(name))),
    ]
    return next((name for name in candidates if not _is_recipient(name, recipient_names)), None)


def find_creditor_address(
    pages: Sequence[SearchablePage], creditor_name: str, country: str | None
) -> Address:
    """Return the address that follows `creditor_name` on its line or on the lines below."""
    addresses = [
        parse_address_lines(lines[index - 1] if index else "", line, country)
        for lines in _iterate_lines_after(pages, creditor_name)
        for index, line in enumerate(lines)
        if is_town_line(line)
    ]
    return max(addresses, key=lambda address: bool(address.building_number), default=Address())


def _iterate_account_holders(pages: Sequence[SearchablePage]) -> Iterator[str]:
    for mention in find_mentions(pages, _LABELLED_NAME):
        name = _read_labelled_name(mention)
        if not name[0].islower() and not _LABEL.match(fold_text(name)):
            company = _COMPANY_NAME.match(fold_text(name))
            yield name[: company.end() if company else None].strip()


def _read_leading_name(line: str) -> str | None:
    """Return the part of `line` before its first separator, if that has the form of a name."""
    name = _LOGO_INITIAL.sub("", _SEPARATOR.split(line)[0])
    is_name = (
        name[:1].isupper()
        and 0 < name.count(" ") < _MAX_NAME_WORDS
        and not re.search("[0-9@:]", name)
        and not _LABEL.search(fold_text(name))
    )
    return name if is_name else None


def _is_recipient(name: str, recipient_names: Collection[str]) -> bool:
    def split_words(text: str) -> set[str]:
        return set(re.findall(r"\w+", fold_text(text)))

    return any(split_words(recipient) <= split_words(name) for recipient in recipient_names)


def _read_labelled_name(mention: Mention) -> str:
    page_text, label = mention.page.page_text, mention.passage.cell
    is_inner_cell = "\t" in mention.match[0] and page_text.find_cell_to_left(label)
    below = page_text.find_cell_below(label)
    # In a row of headings, the cell to the right is the next heading.
    if is_inner_cell and below and not label.text.endswith(":"):
        return below.text
    return mention.get_printed_text("name")


def _iterate_lines_after(pages: Sequence[SearchablePage], name: str) -> Iterator[list[str]]:
    for page in pages:
        for cell in page.page_text.cells:
            if name in cell.text:
                below = (other.text for other in islice(page.page_text.iterate_column(cell), 2))
                texts = [cell.text.partition(name)[2], *below]
                yield [line for text in texts for line in _SEPARATOR.split(text) if line][:2]
