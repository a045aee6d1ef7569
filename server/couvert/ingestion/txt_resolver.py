"""The DNS lookups of DKIM verification."""

from typing import Protocol

import dns.exception
import dns.resolver
from flask import current_app


class TxtResolver(Protocol):
    def resolve_txt(self, name: str, timeout_seconds: float) -> bytes | None:
        """Return the TXT record of the absolute domain `name`, or None if the lookup fails."""


class DnsTxtResolver:
    """Queries the name servers of the operating system."""

    def resolve_txt(self, name: str, timeout_seconds: float) -> bytes | None:
        try:
            records = dns.resolver.resolve(name, "TXT", lifetime=timeout_seconds)
        except dns.exception.DNSException:
            return None
        return b"".join(records[0].strings)


def get_txt_resolver() -> TxtResolver:
    resolver: TxtResolver = current_app.extensions["txt_resolver"]
    return resolver
