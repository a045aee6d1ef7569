"""The type check for uploads and attachments. It reads headers only and decodes no pixels."""

import re
import struct
import warnings
import zipfile
from enum import StrEnum
from io import BytesIO
from itertools import islice

import pillow_heif
from PIL import Image, ImageSequence

from couvert.extraction import limits
from couvert.extraction.errors import InputRefusedError, RefusalReason
from couvert.extraction.text_cleanup import decode_text

pillow_heif.register_heif_opener(thumbnails=False, depth_images=False, aux_images=False)
Image.MAX_IMAGE_PIXELS = limits.MAX_IMAGE_PIXELS
# Pillow only warns between its limit and twice its limit. `open_image` raises instead.
warnings.simplefilter("ignore", Image.DecompressionBombWarning)


class FileType(StrEnum):
    """The type of a stored original. The value is its MIME type."""

    PDF = "application/pdf"
    JPG = "image/jpeg"
    PNG = "image/png"
    HEIC = "image/heic"
    TIFF = "image/tiff"
    DOCX = "application/vnd.openxmlformats-officedocument.wordprocessingml.document"
    XLSX = "application/vnd.openxmlformats-officedocument.spreadsheetml.sheet"
    TXT = "text/plain"
    # A message whose body is the document. `check_file` never returns it.
    EML = "message/rfc822"

    @property
    def extension(self) -> str:
        return f".{self.name.lower()}"


_FILE_IMAGE_FORMATS = ("JPEG", "PNG", "TIFF", "HEIF")
EMBEDDED_IMAGE_FORMATS = (*_FILE_IMAGE_FORMATS, "GIF", "BMP", "WEBP")
COMPOUND_FILE_SIGNATURE = b"\xd0\xcf\x11\xe0\xa1\xb1\x1a\xe1"

# Pillow's plugins and libheif have no common exception class for malformed data.
IMAGE_DECODE_ERRORS = (
    OSError,
    EOFError,
    SyntaxError,
    ValueError,
    TypeError,
    LookupError,
    ArithmeticError,
    RuntimeError,
    struct.error,
    Image.DecompressionBombError,
)

_IMAGE_SIGNATURES = {
    FileType.JPG: re.compile(rb"\xff\xd8\xff"),
    FileType.PNG: re.compile(rb"\x89PNG\r\n\x1a\n"),
    FileType.TIFF: re.compile(rb"II[*+]\x00|MM\x00[*+]"),
    FileType.HEIC: re.compile(rb".{4}ftyp(?:.{4}){0,8}?(?:hei[cxms]|hev[cxms])", re.DOTALL),
}
_PDF_HEADER = re.compile(rb"%PDF-[12]\.[0-9]")
_PDF_OBJECT = re.compile(rb"[0-9]\s+obj")
_PDF_HEADER_SEARCH_BYTES = 1024
_OFFICE_MAIN_PARTS = {FileType.DOCX: "word/document", FileType.XLSX: "xl/workbook"}
_ENCRYPTED_PACKAGE_NAME = "EncryptedPackage".encode("utf-16-le")
_TEXT_SAMPLE_BYTES = 64 * 1024
_MAX_BINARY_SHARE = 0.01
_BINARY_CHARACTER = re.compile(r"[\x00-\x08\x0e-\x19\x1c-\x1f]")
_OTHER_TEXT_FORMAT = re.compile(
    r"\s*(?:<(?:\?xml|!doctype|!--|html|head|body|svg|script)|\{\\rtf|%!PS|#!/"
    r"|BEGIN:V(?:CALENDAR|CARD)|-----BEGIN (?!PGP SIGNED))",
    re.IGNORECASE,
)


def check_file(content: bytes, file_name: str | None = None) -> FileType:
    """Return the type of `content`. A damaged or encrypted file of a supported type is accepted.

    `file_name` only distinguishes encrypted XLSX and DOCX files, which have the same signature.

    Raises:
        InputRefusedError: If `content` is empty, has an unsupported type or exceeds a limit.
    """
    if not content:
        raise InputRefusedError(RefusalReason.EMPTY_FILE)
    if len(content) > limits.MAX_FILE_BYTES:
        raise InputRefusedError(RefusalReason.FILE_TOO_LARGE)
    for image_type, signature in _IMAGE_SIGNATURES.items():
        if signature.match(content):
            _check_pixel_count(content)
            return image_type
    if content.startswith(b"PK\x03\x04"):
        return _check_office_archive(content)
    if content.startswith(COMPOUND_FILE_SIGNATURE):
        return _check_encrypted_office_file(content, file_name)
    if _is_pdf(content):
        return FileType.PDF
    if _is_plain_text(content):
        return FileType.TXT
    raise InputRefusedError(RefusalReason.UNSUPPORTED_TYPE)


def is_binary_document(content: bytes) -> bool:
    """Return whether `content` is a supported file other than text."""
    try:
        return check_file(content) is not FileType.TXT
    except InputRefusedError:
        return False


def open_image(content: bytes, formats: tuple[str, ...] = _FILE_IMAGE_FORMATS) -> Image.Image:
    """Parse the header of `content` with the Pillow plugins named in `formats`.

    Raises:
        Image.DecompressionBombError: If the image has more than `MAX_IMAGE_PIXELS` pixels.
    """
    image = Image.open(BytesIO(content), formats=formats)
    frames = ImageSequence.Iterator(image) if image.format == "TIFF" else [image]
    first_frame_index = image.tell()
    for frame in islice(frames, limits.MAX_EXTRACTED_PAGES):
        if frame.width * frame.height > limits.MAX_IMAGE_PIXELS:
            raise Image.DecompressionBombError(f"Image size {frame.size} exceeds the pixel limit")
    image.seek(first_frame_index)
    return image


def _check_pixel_count(content: bytes) -> None:
    try:
        open_image(content)
    except Image.DecompressionBombError as error:
        raise InputRefusedError(RefusalReason.IMAGE_TOO_LARGE) from error
    except IMAGE_DECODE_ERRORS:
        return  # The worker reports the file as damaged.


def _check_office_archive(content: bytes) -> FileType:
    try:
        entries = zipfile.ZipFile(BytesIO(content)).infolist()
    except (zipfile.BadZipFile, NotImplementedError, ValueError):
        return _check_damaged_office_archive(content)
    for office_type, main_part in _OFFICE_MAIN_PARTS.items():
        if any(re.fullmatch(rf"{main_part}\d*\.xml", entry.filename) for entry in entries):
            # zipfile never reads more than the declared size of an entry.
            if sum(entry.file_size for entry in entries) > limits.MAX_UNPACKED_BYTES:
                raise InputRefusedError(RefusalReason.UNPACKED_TOO_LARGE)
            return office_type
    raise InputRefusedError(RefusalReason.UNSUPPORTED_TYPE)


def _check_damaged_office_archive(content: bytes) -> FileType:
    """Identify a ZIP archive without a central directory by the names in its local headers."""
    for office_type, main_part in _OFFICE_MAIN_PARTS.items():
        if f"{main_part}.xml".encode() in content:
            return office_type
    raise InputRefusedError(RefusalReason.UNSUPPORTED_TYPE)


def _check_encrypted_office_file(content: bytes, file_name: str | None) -> FileType:
    if _ENCRYPTED_PACKAGE_NAME not in content:
        raise InputRefusedError(RefusalReason.UNSUPPORTED_TYPE)
    is_workbook = (file_name or "").lower().endswith(FileType.XLSX.extension)
    return FileType.XLSX if is_workbook else FileType.DOCX


def _is_pdf(content: bytes) -> bool:
    header = _PDF_HEADER.search(content, endpos=_PDF_HEADER_SEARCH_BYTES)
    # A text that only mentions the header has no PDF object after it.
    return header is not None and (header.start() == 0 or bool(_PDF_OBJECT.search(content)))


def _is_plain_text(content: bytes) -> bool:
    sample = decode_text(content[:_TEXT_SAMPLE_BYTES])
    is_binary = len(_BINARY_CHARACTER.findall(sample)) > _MAX_BINARY_SHARE * len(sample)
    return not is_binary and not _OTHER_TEXT_FORMAT.match(sample)
