"""The stored form of a document's terms, and the test of a query against many documents.

A term set is a signature followed by the terms, separated by spaces. The signature is a Bloom
filter of the terms' byte n-grams. It rules out most documents, so that a search scans the terms
of the others only.
"""

import re
import zlib
from collections.abc import Iterable, Iterator, Mapping

import numpy as np
from numpy.typing import NDArray

from couvert.search_terms.folding import extract_terms, get_variants, is_amount, split_query

SIGNATURE_BYTES = 1024
# Short terms need the trigrams. Alone, they yield 50 times as many candidates.
_GRAM_LENGTHS = (3, 5)


def create_term_set(text: str) -> bytes:
    terms = sorted(term.encode() for term in extract_terms(text))
    return _compute_signature(terms) + b" ".join(terms)


def find_matching_texts(texts: Iterable[str], query: str) -> set[str]:
    """Return the `texts` that match `query` as in `TermTable`, without computing signatures."""
    terms = [get_variants(term) for term in split_query(query)]

    def is_match(text: str) -> bool:
        term_set = bytes(SIGNATURE_BYTES) + " ".join(extract_terms(text)).encode()
        return all(_contains_any(term_set, variants) for variants in terms)

    return set(filter(is_match, texts)) if terms else set()


class TermTable:
    """Term sets by key, with their signatures as the rows of one matrix."""

    def __init__(self, term_sets: Mapping[int, bytes]) -> None:
        self._keys = list(term_sets)
        self._term_sets = list(term_sets.values())
        signatures = b"".join(term_set[:SIGNATURE_BYTES] for term_set in self._term_sets)
        self._signatures = np.frombuffer(signatures, np.uint8).reshape(-1, SIGNATURE_BYTES)

    def find_matching_keys(self, query: str) -> Iterator[int]:
        """Yield, in order, the keys of the term sets that contain every term of `query`.

        A `query` without letters and digits matches nothing.
        """
        terms = [get_variants(term) for term in split_query(query)]
        row_indexes = np.arange(len(self._keys) if terms else 0)
        for variants in terms:
            candidates = [self._filter_by_signature(row_indexes, variant) for variant in variants]
            row_indexes = row_indexes[np.isin(row_indexes, np.concatenate(candidates))]
        for index in row_indexes.tolist():
            if all(_contains_any(self._term_sets[index], variants) for variants in terms):
                yield self._keys[index]

    def _filter_by_signature(self, row_indexes: NDArray[np.intp], term: str) -> NDArray[np.intp]:
        """Keep the rows whose signature has every bit of the signature of `term`."""
        signature = np.frombuffer(_compute_signature([term.encode()]), np.uint8)
        for column_index in np.flatnonzero(signature):
            bits = signature[column_index]
            row_indexes = row_indexes[self._signatures[row_indexes, column_index] & bits == bits]
        return row_indexes


def _contains_any(term_set: bytes, variants: Iterable[str]) -> bool:
    return any(_contains_term(term_set, variant) for variant in variants)


def _contains_term(term_set: bytes, term: str) -> bool:
    if term_set.find(term.encode(), SIGNATURE_BYTES) < 0:
        return False
    if not is_amount(term):
        return True
    amount_pattern = rb"(?<![\d.])" + re.escape(term.encode())
    return re.search(amount_pattern, term_set[SIGNATURE_BYTES:]) is not None


def _compute_signature(terms: Iterable[bytes]) -> bytes:
    grams = {
        term[start : start + length]
        for term in terms
        for length in _GRAM_LENGTHS
        for start in range(len(term) - length + 1)
    }
    bits = np.zeros(SIGNATURE_BYTES * 8, np.bool_)
    bits[[zlib.crc32(gram) % bits.size for gram in grams]] = True
    return np.packbits(bits).tobytes()
