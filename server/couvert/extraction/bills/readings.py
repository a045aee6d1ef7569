"""What a rule returns."""

from collections.abc import Mapping
from dataclasses import dataclass
from typing import Generic, TypeVar

from couvert.extraction.results import Origin, SlipField

ValueT = TypeVar("ValueT", covariant=True)


@dataclass(frozen=True)
class Reading(Generic[ValueT]):
    """A value, with where it is printed and the rule that chose it."""

    value: ValueT
    origin: Origin


def collect_origins(
    readings: Mapping[SlipField, Reading[object] | None],
) -> dict[SlipField, Origin]:
    return {field: reading.origin for field, reading in readings.items() if reading}
