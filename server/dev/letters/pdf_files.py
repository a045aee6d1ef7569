"""Turns sample letters into a stack of paper and a password-protected file."""

from io import BytesIO

import pikepdf


def join_pdfs(*pdfs: bytes) -> bytes:
    output = BytesIO()
    sources = [pikepdf.open(BytesIO(pdf)) for pdf in pdfs]
    with pikepdf.new() as joined:
        for source in sources:
            joined.add_pages_from(source)
        joined.save(output)
    return output.getvalue()


def encrypt_pdf(pdf: bytes, password: str, *, uses_aes: bool = True) -> bytes:
    """Return `pdf` encrypted with AES-256, or else with RC4."""
    output = BytesIO()
    encryption = pikepdf.Encryption(
        "owner", password, R=6 if uses_aes else 3, aes=uses_aes, metadata=uses_aes
    )
    with pikepdf.open(BytesIO(pdf)) as document:
        document.save(output, encryption=encryption)
    return output.getvalue()
