"""The From header of a received message."""

from email.parser import BytesHeaderParser
from email.utils import getaddresses


def find_from_address(raw_message: bytes) -> str | None:
    """Return the address in the From header of `raw_message`, in lower case."""
    from_values = BytesHeaderParser().parsebytes(raw_message).get_all("From", [])
    addresses = [address for _, address in getaddresses(from_values) if "@" in address]
    return addresses[0].lower() if addresses else None
