"""A value with the place and the rule that gave it."""

from dataclasses import dataclass
from typing import Generic, TypeVar

from couvert.extraction.results import Origin

ValueT_co = TypeVar("ValueT_co", covariant=True)


@dataclass(frozen=True)
class Finding(Generic[ValueT_co]):
    value: ValueT_co
    origin: Origin
