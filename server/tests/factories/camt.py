"""camt files: the synthetic samples, and builders of small notifications and statements."""

from pathlib import Path

CAMT_DIRECTORY = Path(__file__).parent.parent / "fixtures" / "camt"
NOTIFICATION_PATH = CAMT_DIRECTORY / "synthetic_054_v08_batch_pending.xml"
STATEMENT_PATH = CAMT_DIRECTORY / "synthetic_053_v08_overlap.xml"
REVERSALS_PATH = CAMT_DIRECTORY / "synthetic_054_v08_reversals.xml"
COLLECTION_IBAN = "CH6307990000471100815"


def build_camt(*entries, iban=COLLECTION_IBAN, message_id="M1"):
    return f"""<Document xmlns="urn:iso:std:iso:20022:tech:xsd:camt.054.001.08">
      <BkToCstmrDbtCdtNtfctn><GrpHdr><MsgId>{message_id}</MsgId></GrpHdr><Ntfctn>
        <Acct><Id><IBAN>{iban}</IBAN></Id></Acct>{"".join(entries)}
      </Ntfctn></BkToCstmrDbtCdtNtfctn>
    </Document>""".encode()


def build_statement(*entries):
    return f"""<Document xmlns="urn:iso:std:iso:20022:tech:xsd:camt.053.001.08">
      <BkToCstmrStmt><Stmt>
        <Acct><Id><IBAN>{COLLECTION_IBAN}</IBAN></Id></Acct>{"".join(entries)}
      </Stmt></BkToCstmrStmt>
    </Document>""".encode()


def build_entry(
    *details,
    amount="80.00",
    currency="CHF",
    direction="CRDT",
    is_reversal=False,
    entry_id="E1",
    batch_size=1,
    value_date="2027-01-05",
    text="",
):
    return f"""<Ntry>
      <Amt Ccy="{currency}">{amount}</Amt><CdtDbtInd>{direction}</CdtDbtInd>
      <RvslInd>{str(is_reversal).lower()}</RvslInd><Sts><Cd>BOOK</Cd></Sts>
      <ValDt><Dt>{value_date}</Dt></ValDt><AcctSvcrRef>{entry_id}</AcctSvcrRef>
      <NtryDtls><Btch><NbOfTxs>{batch_size}</NbOfTxs></Btch>{"".join(details)}</NtryDtls>
      <AddtlNtryInf>{text}</AddtlNtryInf>
    </Ntry>"""


def build_details(
    reference="",
    amount="80.00",
    currency="CHF",
    transaction_id="T1",
    uetr="",
    end_to_end_id="NOTPROVIDED",
    counter_value_chf="",
):
    return f"""<TxDtls>
      <Refs>
        <AcctSvcrRef>{transaction_id}</AcctSvcrRef><EndToEndId>{end_to_end_id}</EndToEndId>
        <UETR>{uetr}</UETR>
      </Refs>
      <Amt Ccy="{currency}">{amount}</Amt>
      <AmtDtls><CntrValAmt><Amt Ccy="CHF">{counter_value_chf}</Amt></CntrValAmt></AmtDtls>
      <RmtInf><Strd><CdtrRefInf><Ref>{reference}</Ref></CdtrRefInf></Strd></RmtInf>
    </TxDtls>"""
