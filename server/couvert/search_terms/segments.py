"""An inverted index of many documents, and the test of a query against it."""

from collections.abc import Iterable, Mapping, Sequence
from typing import NamedTuple

import numpy as np
from numpy.typing import NDArray

from couvert.search_terms.folding import get_variants, is_amount, split_query
from couvert.search_terms.passages import create_term_list

# A document number, and its term list as `create_term_list` returns it.
TermLists = Mapping[int, bytes]

_NUMBER_BYTES = np.frombuffer(b"0123456789.", np.uint8)


class Segment(NamedTuple):
    """A row is one passage of one document. A posting is the index of a row that has a term.

    Attributes:
        document_numbers: The document of each row. `passage_indexes` has its passage.
        term_offsets: The start of each term in `vocabulary`.
        posting_offsets: The start of each term's postings in `postings`, and then their end.
        vocabulary: The terms in UTF-8, each after a space or a newline.
    """

    document_numbers: NDArray[np.integer]
    passage_indexes: NDArray[np.integer]
    term_offsets: NDArray[np.integer]
    posting_offsets: NDArray[np.integer]
    postings: NDArray[np.integer]
    vocabulary: NDArray[np.uint8]


def list_rows(term_lists: TermLists) -> tuple[NDArray[np.integer], NDArray[np.integer]]:
    """Return the `Segment.document_numbers` and `Segment.passage_indexes` of `term_lists`."""
    row_counts = np.array([terms.count(b"\n") + 1 for terms in term_lists.values()], np.intp)
    document_numbers = np.repeat(np.array(list(term_lists), np.intp), row_counts)
    return document_numbers, _concatenate_ranges(np.zeros_like(row_counts), row_counts)


def concatenate_term_lists(term_lists: TermLists) -> Segment:
    """Return a segment whose vocabulary repeats terms. It is quick to build, for one search."""
    vocabulary = np.frombuffer(b"\n".join([b"", *term_lists.values()]), np.uint8)
    term_offsets = np.flatnonzero(vocabulary <= ord(" "))
    postings = np.cumsum(vocabulary[term_offsets] == ord("\n")) - 1
    posting_offsets = np.arange(len(postings) + 1)
    return Segment(*list_rows(term_lists), term_offsets, posting_offsets, postings, vocabulary)


def find_documents(segment: Segment, query: str) -> dict[int, int]:
    """Return the documents that have every term of `query`, with the first passage that has any.

    A `query` without letters and digits matches nothing.
    """
    numbers = segment.document_numbers
    is_candidate = np.ones(len(numbers), np.bool_)
    has_any_term = np.zeros(len(numbers), np.bool_)
    # Long terms are rare, and often leave no candidate for the costly short ones.
    for term in sorted(split_query(query), key=len, reverse=True):
        has_term = np.zeros(len(numbers), np.bool_)
        for variant in get_variants(term):
            has_term[_find_rows(segment, variant)] = True
        has_any_term |= has_term
        is_candidate &= np.isin(numbers, numbers[has_term])
        if not is_candidate.any():
            break
    # In reverse order, the first passage of a document overwrites its later ones.
    rows = np.flatnonzero(is_candidate & has_any_term)[::-1]
    return dict(zip(numbers[rows].tolist(), segment.passage_indexes[rows].tolist(), strict=True))


def find_matching_texts(texts: Iterable[str], query: str) -> set[str]:
    """Return the `texts` that match `query` as a document would."""
    distinct_texts: Sequence[str] = list(set(texts))
    term_lists = {index: create_term_list([text]) for index, text in enumerate(distinct_texts)}
    return {
        distinct_texts[index] for index in find_documents(concatenate_term_lists(term_lists), query)
    }


def _find_rows(segment: Segment, term: str) -> NDArray[np.integer]:
    positions = _find_positions(segment.vocabulary, term.encode())
    if is_amount(term):
        positions = positions[~np.isin(segment.vocabulary[positions - 1], _NUMBER_BYTES)]
    # With another dtype, `searchsorted` would copy all offsets.
    positions = positions.astype(segment.term_offsets.dtype)
    term_indexes = np.searchsorted(segment.term_offsets, positions, side="right") - 1
    starts = segment.posting_offsets[term_indexes].astype(np.intp)
    lengths = segment.posting_offsets[term_indexes + 1] - starts
    return segment.postings[_concatenate_ranges(starts, lengths)]


def _find_positions(text: NDArray[np.uint8], pattern: bytes) -> NDArray[np.intp]:
    """Return every start of `pattern`. A loop over `bytes.find` is slow for a frequent one."""
    start_count = max(len(text) - len(pattern) + 1, 0)
    has_ends = (text[:start_count] == pattern[0]) & (text[len(pattern) - 1 :] == pattern[-1])
    positions = np.flatnonzero(has_ends)
    for offset in range(1, len(pattern) - 1):
        positions = positions[text[positions + offset] == pattern[offset]]
    return positions


def _concatenate_ranges(starts: NDArray[np.intp], lengths: NDArray[np.intp]) -> NDArray[np.intp]:
    output_starts = np.cumsum(lengths) - lengths
    shifts: NDArray[np.intp] = np.repeat(starts - output_starts, lengths)
    return shifts + np.arange(len(shifts), dtype=np.intp)
