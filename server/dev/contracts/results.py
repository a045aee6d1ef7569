from dataclasses import dataclass


@dataclass(frozen=True)
class CheckResult:
    """`error` is None for a check that has passed."""

    name: str
    error: str | None = None
