"""What DOCX and XLSX files share."""

import re
import warnings
import zipfile
import zlib
from collections.abc import Callable, Iterator
from contextlib import contextmanager
from io import BytesIO

from docx.exceptions import PythonDocxError
from docx.opc.exceptions import OpcError

from couvert.extraction.errors import FailureCause, UnreadableFileError
from couvert.extraction.file_types import COMPOUND_FILE_SIGNATURE

# openpyxl's warnings quote sheet names and cell values, which must stay out of logs.
warnings.filterwarnings("ignore", module="openpyxl")

# The libraries know only the namespaces of the transitional format, and no template or macro type.
_STANDARD_IDENTIFIERS = {
    **{
        f"purl.oclc.org/ooxml/{name}/": f"schemas.openxmlformats.org/{name}/2006/"
        for name in ("officeDocument", "wordprocessingml", "spreadsheetml", "drawingml")
    },
    **dict.fromkeys(
        (
            "ms-word.document.macroEnabled.main",
            "ms-word.template.macroEnabledTemplate.main",
            "openxmlformats-officedocument.wordprocessingml.template.main",
        ),
        "openxmlformats-officedocument.wordprocessingml.document.main",
    ),
}
_VARIANT_IDENTIFIER = re.compile("|".join(map(re.escape, _STANDARD_IDENTIFIERS)).encode())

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
        yield _standardize_package(BytesIO(content))
    except _PACKAGE_ERRORS as error:
        raise UnreadableFileError(FailureCause.DAMAGED) from error


def rewrite_package(package: zipfile.ZipFile, get_part: Callable[[str], bytes]) -> BytesIO:
    """Return a copy of `package` in which each part is the result of `get_part` for its name."""
    output = BytesIO()
    with zipfile.ZipFile(output, "w", zipfile.ZIP_DEFLATED, compresslevel=1) as new_package:
        for name in package.namelist():
            new_package.writestr(name, get_part(name))
    return output


def _standardize_package(stream: BytesIO) -> BytesIO:
    """Return a Strict Open XML, template or macro-enabled package as an ordinary one."""
    package = zipfile.ZipFile(stream)
    manifest = package.read("[Content_Types].xml") + package.read("_rels/.rels")
    if not _VARIANT_IDENTIFIER.search(manifest):
        return stream
    return rewrite_package(
        package, lambda name: _VARIANT_IDENTIFIER.sub(_get_standard_identifier, package.read(name))
    )


def _get_standard_identifier(match: re.Match[bytes]) -> bytes:
    return _STANDARD_IDENTIFIERS[match[0].decode()].encode()
