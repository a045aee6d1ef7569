"""A bill's number, date, VAT and debtor. A value from a code or an e-invoice outranks the print."""

from collections.abc import Sequence
from dataclasses import replace
from decimal import Decimal

from couvert.extraction.bills.bill_number import find_bill_number
from couvert.extraction.bills.creditor import add_creditor
from couvert.extraction.bills.debtor import find_debtor
from couvert.extraction.bills.due_dates import select_own_pages
from couvert.extraction.bills.issue_date import find_issue_date
from couvert.extraction.bills.titles import find_largest_titles
from couvert.extraction.bills.vat_lines import find_vat_lines
from couvert.extraction.bills.vat_number import find_vat_number
from couvert.extraction.details.finding import Finding, collect_origins
from couvert.extraction.results import Origin, PaymentSlip, SlipField, VatLine
from couvert.extraction.tokens.page import TokenPage
from couvert.swiss_payments.swico import VatRate
from couvert.swiss_payments.vat import compute_vat_in_gross, compute_vat_on_net


def add_bill_data_to_each(
    slips: Sequence[PaymentSlip], pages: Sequence[TokenPage]
) -> list[PaymentSlip]:
    """Apply `add_bill_data` to each of the `slips` of one file, with the pages of its own bill."""
    bill_pages = [_select_bill_pages(slip, slips, pages) for slip in slips]
    results = []
    for slip, own_pages in zip(slips, bill_pages, strict=True):
        group = [
            other
            for other, other_pages in zip(slips, bill_pages, strict=True)
            if other_pages == own_pages
        ]
        # The print of two creditors' slips on one page belongs to neither with certainty.
        has_one_creditor = len({other.creditor_name for other in group}) == 1
        is_total = 2 * (slip.amount or 0) == sum(other.amount or 0 for other in group)
        is_instalment = len(group) > 1 and not is_total
        printed_pages = own_pages if has_one_creditor else []
        # An EPC code has no address.
        slip_with_creditor = add_creditor(slip, printed_pages)
        results.append(
            add_bill_data(slip_with_creditor, printed_pages, is_instalment=is_instalment)
        )
    return results


def _select_bill_pages(
    slip: PaymentSlip, slips: Sequence[PaymentSlip], pages: Sequence[TokenPage]
) -> list[TokenPage]:
    """A slip whose pages have no title belongs to the bill before it, if that has its IBAN."""
    earlier_slips = [other for other in slips if other.page_index < slip.page_index]
    for current in (slip, *sorted(earlier_slips, key=lambda other: -other.page_index)):
        own_pages = select_own_pages(current, slips, pages)
        if current.iban != slip.iban:
            break
        if any(map(find_largest_titles, own_pages)):
            return own_pages
    return select_own_pages(slip, slips, pages)


def add_bill_data(
    slip: PaymentSlip, pages: Sequence[TokenPage], *, is_instalment: bool = False
) -> PaymentSlip:
    """Return `slip` with the values that it lacks, from its Swico data, else from `pages`.

    Printed VAT amounts concern the whole bill, so an instalment gets only their rates.
    """
    slip = _read_swico_data(slip)
    if not pages:
        return slip
    number = None if slip.invoice_number else _find_invoice_number(pages)
    issue_date = None if slip.invoice_date else find_issue_date(pages)
    vat_number = None if slip.vat_number else find_vat_number(pages)
    vat_lines = None if slip.vat_lines else find_vat_lines(pages)
    debtor = None if slip.debtor_name else find_debtor(pages)
    if vat_lines and is_instalment:
        rates = tuple(VatLine(line.rate, None) for line in vat_lines.value)
        vat_lines = replace(vat_lines, value=rates)
    origins = collect_origins(
        {
            SlipField.INVOICE_NUMBER: number,
            SlipField.INVOICE_DATE: issue_date,
            SlipField.VAT_NUMBER: vat_number,
            SlipField.VAT_LINES: vat_lines,
            SlipField.DEBTOR: debtor,
        }
    )
    return replace(
        slip,
        invoice_number=number.value if number else slip.invoice_number,
        invoice_date=issue_date.value if issue_date else slip.invoice_date,
        vat_number=vat_number.value if vat_number else slip.vat_number,
        vat_lines=vat_lines.value if vat_lines else slip.vat_lines,
        debtor_name=debtor.value.name if debtor else slip.debtor_name,
        debtor_address=debtor.value.address if debtor else slip.debtor_address,
        origins={**slip.origins, **origins},
    )


def _read_swico_data(slip: PaymentSlip) -> PaymentSlip:
    swico = slip.billing_information
    vat_lines = tuple(VatLine(vat.rate, _compute_vat(vat, slip.amount)) for vat in swico.vat_rates)
    values = {
        SlipField.INVOICE_NUMBER: swico.invoice_number,
        SlipField.INVOICE_DATE: swico.invoice_date,
        SlipField.VAT_NUMBER: swico.vat_number,
        SlipField.VAT_LINES: vat_lines,
    }
    origin = Origin(slip.page_index, None, "_read_swico_data")
    return replace(
        slip,
        invoice_number=slip.invoice_number or swico.invoice_number,
        invoice_date=slip.invoice_date or swico.invoice_date,
        vat_number=slip.vat_number or swico.vat_number,
        vat_lines=slip.vat_lines or vat_lines,
        origins={field: origin for field, value in values.items() if value} | dict(slip.origins),
    )


def _compute_vat(vat: VatRate, slip_amount: Decimal | None) -> Decimal | None:
    if vat.net_amount is not None:
        return compute_vat_on_net(vat.net_amount, vat.rate)
    return compute_vat_in_gross(slip_amount, vat.rate) if slip_amount else None


def _find_invoice_number(pages: Sequence[TokenPage]) -> Finding[str] | None:
    if not (found := find_bill_number(pages)):
        return None
    label, number = found
    return Finding(number.text, number.create_origin("find_bill_number", label))
