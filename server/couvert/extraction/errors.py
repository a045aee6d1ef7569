"""Why an input is refused, and why an accepted file cannot be read."""

from enum import StrEnum

from couvert.extraction import limits


class RefusalReason(StrEnum):
    EMPTY_FILE = "empty_file"
    UNSUPPORTED_TYPE = "unsupported_type"
    FILE_TOO_LARGE = "file_too_large"
    IMAGE_TOO_LARGE = "image_too_large"
    UNPACKED_TOO_LARGE = "unpacked_too_large"
    MESSAGE_TOO_LARGE = "message_too_large"
    TOO_MANY_ATTACHMENTS = "too_many_attachments"
    NESTING_TOO_DEEP = "nesting_too_deep"


class FailureCause(StrEnum):
    PASSWORD_PROTECTED = "password_protected"
    DAMAGED = "damaged"


_REFUSAL_MESSAGES = {
    RefusalReason.EMPTY_FILE: "The file is empty",
    RefusalReason.UNSUPPORTED_TYPE: (
        "The file type is not one of PDF, JPG, PNG, HEIC, TIFF, DOCX, XLSX and TXT"
    ),
    RefusalReason.FILE_TOO_LARGE: (
        f"The file exceeds the limit of {limits.MAX_FILE_BYTES // limits.MEGABYTE} MB"
    ),
    RefusalReason.IMAGE_TOO_LARGE: (
        f"The image exceeds the limit of {limits.MAX_IMAGE_PIXELS // 1_000_000} megapixels"
    ),
    RefusalReason.UNPACKED_TOO_LARGE: (
        f"The unpacked file exceeds the limit of {limits.MAX_UNPACKED_BYTES // limits.MEGABYTE} MB"
    ),
    RefusalReason.MESSAGE_TOO_LARGE: (
        f"The message exceeds the limit of {limits.MAX_MESSAGE_BYTES // limits.MEGABYTE} MB"
    ),
    RefusalReason.TOO_MANY_ATTACHMENTS: (
        f"The message exceeds the limit of {limits.MAX_ATTACHMENT_COUNT} attachments"
    ),
    RefusalReason.NESTING_TOO_DEEP: (
        f"The message exceeds the limit of {limits.MAX_NESTING_DEPTH} nesting levels"
    ),
}


class InputRefusedError(Exception):
    """A file or message is not accepted. The ASCII error message names the limit."""

    def __init__(self, reason: RefusalReason) -> None:
        super().__init__(reason)
        self.reason = reason

    def __str__(self) -> str:
        return _REFUSAL_MESSAGES[self.reason]


class UnreadableFileError(Exception):
    """An accepted file cannot be read. A retry gives the same result."""

    def __init__(self, cause: FailureCause) -> None:
        super().__init__(cause)
        self.cause = cause
