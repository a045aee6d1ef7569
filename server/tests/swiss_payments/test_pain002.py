import pytest

from couvert.swiss_payments.pain002 import OrderStatus, parse_pain002
from couvert.swiss_payments.xml_messages import InvalidMessageError


def build_report(group="", payment=None, message_id="M1"):
    payment_level = f"<OrgnlPmtInfAndSts><OrgnlPmtInfId>P1</OrgnlPmtInfId>{payment}"
    return f"""<Document xmlns="urn:iso:std:iso:20022:tech:xsd:pain.002.001.10"><CstmrPmtStsRpt>
      <OrgnlGrpInfAndSts><OrgnlMsgId>{message_id}</OrgnlMsgId>{group}</OrgnlGrpInfAndSts>
      {"" if payment is None else payment_level + "</OrgnlPmtInfAndSts>"}
    </CstmrPmtStsRpt></Document>""".encode()


def build_reason(code, text="Text"):
    return f"<StsRsnInf><Rsn><Cd>{code}</Cd></Rsn><AddtlInf>{text}</AddtlInf></StsRsnInf>"


def test_group_status_stands_for_the_whole_file():
    assert parse_pain002(build_report("<GrpSts>ACCP</GrpSts>")) == [OrderStatus(("M1",), "ACCP")]


def test_payment_status_needs_no_group_status():
    report = build_report(payment="<PmtInfSts>ACWC</PmtInfSts>")

    assert parse_pain002(report) == [OrderStatus(("P1", "M1"), "ACWC")]


def test_payment_inherits_the_group_status():
    [status] = parse_pain002(build_report("<GrpSts>RJCT</GrpSts>", payment=""))

    assert status.is_rejected


def test_transaction_without_id_or_status_inherits_from_its_payment():
    reason = build_reason("AGNT", "<![CDATA[Nicht zulässig & <falsch>]]>")
    report = build_report(payment=f"<PmtInfSts>RJCT</PmtInfSts>{reason}<TxInfAndSts/>")

    assert parse_pain002(report) == [
        OrderStatus(("P1", "M1"), "RJCT", ("AGNT",), "Nicht zulässig & <falsch>")
    ]


def test_transaction_status_outranks_a_partial_acceptance():
    transactions = (
        "<TxInfAndSts><OrgnlEndToEndId>E1</OrgnlEndToEndId><TxSts>RJCT</TxSts></TxInfAndSts>"
        "<TxInfAndSts><OrgnlInstrId>I2</OrgnlInstrId></TxInfAndSts>"
    )

    statuses = parse_pain002(build_report("<GrpSts>PART</GrpSts>", transactions))

    assert [(status.order_ids[0], status.is_rejected) for status in statuses] == [
        ("E1", True),
        ("I2", False),
    ]


def test_duplicate_code_of_the_group_applies_beside_a_more_specific_reason():
    group = f"<GrpSts>RJCT</GrpSts>{build_reason('DU01')}"

    [status] = parse_pain002(build_report(group, payment=build_reason("NARR")))

    assert status.is_duplicate


def test_report_without_the_original_message_id_is_refused():
    with pytest.raises(InvalidMessageError, match="OrgnlMsgId is missing"):
        parse_pain002(build_report(message_id=""))
