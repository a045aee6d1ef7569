from couvert.search_terms.segment_format import (
    MAX_SEGMENT_WEIGHT,
    decode_segment,
    encode_segment,
    extract_term_lists,
    partition_term_lists,
)


def test_segment_returns_its_term_lists():
    term_lists = {2: b"haus rat\n\npolice", 9: b"\nhaus", 70_000: b"rat\n"}

    assert extract_term_lists(decode_segment(encode_segment(term_lists))) == term_lists


def test_encoded_segment_has_the_stored_format():
    assert encode_segment({7: b"ab\nc", 9: b"c"}).hex(" ", -4) == (
        "03000000 03000000 02000000 03000000 03000000 05000000 "
        "07000000 07000000 09000000 00000000 01000000 00000000 00000000 03000000 "
        "00000000 01000000 03000000 00000100 02002061 622063"
    )


def test_oversized_range_is_split_into_halves():
    term_lists = dict.fromkeys([4, 3, 2, 1], b"x" * (MAX_SEGMENT_WEIGHT // 3))

    assert [list(lists) for lists in partition_term_lists(term_lists)] == [[1, 2], [3, 4]]


def test_partition_has_no_more_rows_than_a_posting_can_address():
    partitions = partition_term_lists(dict.fromkeys(range(70_000), b"x"))

    assert max(map(len, partitions)) < 2**16
