"""The stored form of a segment: the lengths of its six arrays, then the arrays, little-endian."""

import math
import struct
from collections import defaultdict
from itertools import chain, groupby

import numpy as np

from couvert.search_terms.segments import Segment, TermLists, list_rows

_HEADER = struct.Struct("<6I")
_DTYPES = ("<u4", "<u4", "<u4", "<u4", "<u2", "u1")

# About 4,000 letters. A larger segment shares more vocabulary, but takes longer to rewrite.
MAX_SEGMENT_WEIGHT = 16 * 1024 * 1024
# Keeps a segment below the 65,536 rows that a 16-bit posting can address.
_ROW_WEIGHT = 512


def encode_segment(term_lists: TermLists) -> bytes:
    """Return a segment that has each term of `term_lists` once."""
    rows_by_term = defaultdict(list)
    lines = chain.from_iterable(terms.split(b"\n") for terms in term_lists.values())
    for row, line in enumerate(lines):
        for term in line.split():
            rows_by_term[term].append(row)
    segment = Segment(
        *list_rows(term_lists),
        term_offsets=np.cumsum([0, *(len(term) + 1 for term in rows_by_term)])[:-1],
        posting_offsets=np.cumsum([0, *map(len, rows_by_term.values())]),
        postings=np.fromiter(chain.from_iterable(rows_by_term.values()), np.uint16),
        vocabulary=np.frombuffer(b" ".join([b"", *rows_by_term]), np.uint8),
    )
    arrays = (array.astype(dtype).tobytes() for array, dtype in zip(segment, _DTYPES, strict=True))
    return b"".join([_HEADER.pack(*map(len, segment)), *arrays])


def decode_segment(content: bytes) -> Segment:
    """Return the arrays of `content`, without copying them."""
    arrays = []
    offset = _HEADER.size
    for length, dtype in zip(_HEADER.unpack_from(content), _DTYPES, strict=True):
        arrays.append(np.frombuffer(content, dtype, length, offset))
        offset += arrays[-1].nbytes
    return Segment(*arrays)


def extract_term_lists(segment: Segment) -> dict[int, bytes]:
    """Return the term lists from which `segment` was encoded. The order within a line differs."""
    terms = np.array(segment.vocabulary.tobytes().split(), np.object_)
    posting_terms = np.repeat(terms, np.diff(segment.posting_offsets))
    term_counts = np.bincount(segment.postings, minlength=len(segment.document_numbers))
    row_terms = np.split(
        posting_terms[np.argsort(segment.postings, kind="stable")], np.cumsum(term_counts)
    )
    rows = zip(segment.document_numbers.tolist(), row_terms[:-1], strict=True)
    return {
        number: b"\n".join(b" ".join(line_terms) for _, line_terms in document_rows)
        for number, document_rows in groupby(rows, key=lambda row: row[0])
    }


def partition_term_lists(term_lists: TermLists) -> list[TermLists]:
    """Split `term_lists` into ranges of document numbers, of equal weight, one for each segment."""
    total_weight = sum(map(_compute_weight, term_lists.values()))
    partition_count = math.ceil(total_weight / MAX_SEGMENT_WEIGHT)
    partitions: dict[int, dict[int, bytes]] = defaultdict(dict)
    preceding_weight = 0
    for number, terms in sorted(term_lists.items()):
        partitions[preceding_weight * partition_count // total_weight][number] = terms
        preceding_weight += _compute_weight(terms)
    return list(partitions.values())


def _compute_weight(terms: bytes) -> int:
    return len(terms) + (terms.count(b"\n") + 1) * _ROW_WEIGHT
