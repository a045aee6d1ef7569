"""What DOCX and XLSX files share."""

import zipfile
import zlib
from collections.abc import Iterator
from contextlib import contextmanager
from io import BytesIO

from docx.exceptions import PythonDocxError
from docx.opc.exceptions import OpcError

from couvert.extraction.errors import FailureCause, UnreadableFileError
from couvert.extraction.file_types import COMPOUND_FILE_SIGNATURE

# python-docx and openpyxl do not validate a package: a malformed part fails where it is used.
_PACKAGE_ERRORS = (
    zipfile.BadZipFile,
    zlib.error,
    OpcError,
    PythonDocxError,
    OSError,
    EOFError,
    SyntaxError,
    LookupError,
    ValueError,
    TypeError,
    AttributeError,
    RuntimeError,
)


@contextmanager
def open_package(content: bytes) -> Iterator[BytesIO]:
    """Yield `content` as a stream.

    Raises:
        UnreadableFileError: If `content` is encrypted, or the block fails to parse it.
    """
    if content.startswith(COMPOUND_FILE_SIGNATURE):
        raise UnreadableFileError(FailureCause.PASSWORD_PROTECTED)
    try:
        yield BytesIO(content)
    except _PACKAGE_ERRORS as error:
        raise UnreadableFileError(FailureCause.DAMAGED) from error
