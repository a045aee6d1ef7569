"""The days that the statements of a camt.053 file cover."""

from dataclasses import dataclass
from datetime import date
from decimal import Decimal
from xml.etree.ElementTree import Element

from couvert.swiss_payments.camt.parser import parse_amount, parse_date
from couvert.swiss_payments.camt.transactions import Direction
from couvert.swiss_payments.iban import normalize_iban
from couvert.swiss_payments.xml_messages import find_elements, find_text, require_text


@dataclass(frozen=True)
class StatementPeriod:
    account_iban: str
    first_day: date
    last_day: date
    opening_balance: Decimal | None
    closing_balance: Decimal


def parse_statement_periods(root: Element) -> list[StatementPeriod]:
    """Return the period of each statement that has a closing booked balance.

    An intraday statement has none, and neither has any page but the last of a long statement.
    """
    periods = map(_parse_period, find_elements(root, "*/Stmt"))
    return [period for period in periods if period]


def _parse_period(statement: Element) -> StatementPeriod | None:
    balances = {
        find_text(item, "Tp/CdOrPrtry/Cd"): item for item in find_elements(statement, "Bal")
    }
    closing = balances.get("CLBD")
    if closing is None or (last_day := parse_date(closing, "Dt/Dt", "Dt/DtTm")) is None:
        return None
    opening = balances.get("OPBD", balances.get("PRCD"))
    opening_day = None if opening is None else parse_date(opening, "Dt/Dt", "Dt/DtTm")
    return StatementPeriod(
        account_iban=normalize_iban(require_text(statement, "Acct/Id/IBAN")),
        first_day=parse_date(statement, "FrToDt/FrDtTm") or opening_day or last_day,
        last_day=last_day,
        opening_balance=None if opening is None else _parse_balance(opening),
        closing_balance=_parse_balance(closing),
    )


def _parse_balance(balance: Element) -> Decimal:
    amount, _ = parse_amount(balance, "Amt")
    return -amount if find_text(balance, "CdtDbtInd") == Direction.DEBIT else amount
