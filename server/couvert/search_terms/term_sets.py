"""The stored form of a document's terms, and the test of a query against it.

A serialized term set is a signature followed by the terms, separated by spaces. The signature is
a Bloom filter of the terms' byte trigrams. One integer operation on it rules out most documents,
so that a search scans the terms of the others only.
"""

import zlib
from collections.abc import Iterable
from typing import NamedTuple

from couvert.search_terms.folding import extract_terms, get_variants, split_query

SIGNATURE_BYTES = 512
_GRAM_LENGTH = 3


class TermSet(NamedTuple):
    signature: int
    terms: bytes


def serialize_terms(text: str) -> bytes:
    terms = sorted(term.encode() for term in extract_terms(text))
    return _compute_signature(terms).to_bytes(SIGNATURE_BYTES) + b" ".join(terms)


def deserialize_terms(data: bytes) -> TermSet:
    return TermSet(int.from_bytes(data[:SIGNATURE_BYTES]), data[SIGNATURE_BYTES:])


def find_matching_keys(query: str, term_sets: dict[int, TermSet]) -> set[int]:
    """Return the keys of the `term_sets` that contain every term of `query`.

    A `query` without letters and digits matches nothing.
    """
    candidates = term_sets
    matches: dict[int, TermSet] = {}
    # The longest term is the most selective one.
    for term in sorted(split_query(query), key=len, reverse=True):
        matches = {}
        for variant in get_variants(term):
            matches |= _filter_by_substring(candidates, variant.encode())
        candidates = matches
    return set(matches)


def _filter_by_substring(term_sets: dict[int, TermSet], substring: bytes) -> dict[int, TermSet]:
    required_bits = _compute_signature([substring])
    return {
        key: term_set
        for key, term_set in term_sets.items()
        if term_set.signature & required_bits == required_bits and substring in term_set.terms
    }


def _compute_signature(terms: Iterable[bytes]) -> int:
    grams = {
        term[start : start + _GRAM_LENGTH]
        for term in terms
        for start in range(len(term) - _GRAM_LENGTH + 1)
    }
    bit_indexes = {zlib.crc32(gram) % (SIGNATURE_BYTES * 8) for gram in grams}
    return sum(1 << index for index in bit_indexes)
