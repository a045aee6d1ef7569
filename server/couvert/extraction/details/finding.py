"""A value with its location and the rule that chose it."""

from collections.abc import Mapping
from dataclasses import dataclass
from typing import Generic, TypeVar

from couvert.extraction.results import Origin

FieldT = TypeVar("FieldT")
ValueT_co = TypeVar("ValueT_co", covariant=True)


@dataclass(frozen=True)
class Finding(Generic[ValueT_co]):
    value: ValueT_co
    origin: Origin


def collect_origins(findings: Mapping[FieldT, Finding[object] | None]) -> dict[FieldT, Origin]:
    return {field: finding.origin for field, finding in findings.items() if finding}
