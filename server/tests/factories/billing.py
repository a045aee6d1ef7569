"""camt files of the billing account."""

from couvert.swiss_payments.references import create_qr_reference
from dev.settings import FIXED_VALUES
from tests.factories.camt import build_camt, build_details, build_entry

BILLING_ACCOUNT_IBAN = FIXED_VALUES["billing_account_iban"]
UNKNOWN_REFERENCE = create_qr_reference("9")


def build_credit(reference, amount="119.00", transaction_id="T1", **entry_values):
    details = build_details(reference, amount, transaction_id=transaction_id)
    return build_entry(details, amount=amount, **{"value_date": "2027-01-20", **entry_values})


def build_reversal(reference):
    return build_credit(reference, direction="DBIT", is_reversal=True)


def build_billing_notification(*entries):
    return build_camt(*entries, iban=BILLING_ACCOUNT_IBAN)


def build_billing_statement(first_day, last_day, *entries, opening="0.00", closing="0.00"):
    balances = "".join(
        f"""<Bal><Tp><CdOrPrtry><Cd>{code}</Cd></CdOrPrtry></Tp><Amt Ccy="CHF">{amount}</Amt>
        <CdtDbtInd>CRDT</CdtDbtInd><Dt><Dt>{day}</Dt></Dt></Bal>"""
        for code, amount, day in [("OPBD", opening, first_day), ("CLBD", closing, last_day)]
    )
    return f"""<Document xmlns="urn:iso:std:iso:20022:tech:xsd:camt.053.001.08">
      <BkToCstmrStmt><Stmt>
        <Acct><Id><IBAN>{BILLING_ACCOUNT_IBAN}</IBAN></Id></Acct>{balances}{"".join(entries)}
      </Stmt></BkToCstmrStmt>
    </Document>""".encode()
