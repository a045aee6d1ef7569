"""For any input, the parser returns well-formed transactions or raises `InvalidMessageError`."""

from xml.etree import ElementTree

from hypothesis import given, settings
from hypothesis import strategies as st

from couvert.swiss_payments.camt.free_text import find_reference_in_text
from couvert.swiss_payments.camt.parser import parse_camt
from couvert.swiss_payments.references import create_qr_reference
from couvert.swiss_payments.separators import group_characters
from couvert.swiss_payments.xml_messages import InvalidMessageError
from tests.factories.camt import CAMT_DIRECTORY, build_camt, build_entry

samples = st.sampled_from(sorted(CAMT_DIRECTORY.glob("*.xml"))).map(lambda path: path.read_bytes())
values = st.text() | st.sampled_from(["", "-1", "1e9", "Infinity", "٣", "9" * 40, "2027-02-30"])
indexes = st.integers(min_value=0, max_value=10_000)


def assert_parsed_or_refused(content):
    try:
        transactions = parse_camt(content)
    except InvalidMessageError:
        return
    for transaction in transactions:
        assert 0 <= transaction.amount < 10**10
        assert transaction.amount.as_tuple().exponent == -2


@settings(max_examples=300)
@given(samples, indexes, st.integers(0, 20), st.binary(max_size=20))
def test_sample_with_replaced_bytes(sample, index, length, replacement):
    start = index % len(sample)

    assert_parsed_or_refused(sample[:start] + replacement + sample[start + length :])


@settings(max_examples=300)
@given(samples, st.dictionaries(indexes, values, max_size=10))
def test_sample_with_replaced_values(sample, values_by_index):
    elements = list(ElementTree.fromstring(sample).iter())
    for index, value in values_by_index.items():
        elements[index % len(elements)].text = value

    assert_parsed_or_refused(ElementTree.tostring(elements[0]))


@settings(max_examples=300)
@given(samples, st.lists(indexes, max_size=10))
def test_sample_with_emptied_elements(sample, emptied_indexes):
    elements = list(ElementTree.fromstring(sample).iter())
    for index in emptied_indexes:
        elements[index % len(elements)].clear()

    assert_parsed_or_refused(ElementTree.tostring(elements[0]))


@given(st.decimals(min_value="0.01", max_value="999999999.99", places=2))
def test_amount_is_read_exactly(amount):
    assert parse_camt(build_camt(build_entry(amount=amount)))[0].amount == amount


@given(st.integers(min_value=1, max_value=10**26 - 1))
def test_formatted_qr_reference_is_found_in_a_message(number):
    reference = create_qr_reference(str(number))
    printed_reference = f"{reference[:2]} {group_characters(reference[2:], 5)}"

    assert find_reference_in_text(f"Top-up {printed_reference}, thanks") == reference
