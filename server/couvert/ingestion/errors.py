from couvert.core.errors import ConflictError, InvalidInputError, NotFoundError, TooLargeError


class ExtractionRunningError(ConflictError):
    code = "extraction_running"


class EmptyFileError(InvalidInputError):
    code = "empty_file"


class FileTooLargeError(TooLargeError):
    code = "file_too_large"


class ImageTooLargeError(TooLargeError):
    code = "image_too_large"


class UnpackedFileTooLargeError(TooLargeError):
    code = "unpacked_too_large"


class TooManyScanPagesError(TooLargeError):
    code = "too_many_scan_pages"


class UnknownRedirectCodeError(NotFoundError):
    code = "unknown_redirect_code"
