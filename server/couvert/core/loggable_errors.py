"""Decides which exception messages can be logged without quoting users' content."""

import errno
import os
import socket
import ssl

import psycopg
import redis

from couvert.core.encryption import DecryptionError
from couvert.core.errors import ApplicationError
from couvert.core.mail_sender import MailRejectedError

CONTENT_FREE_ERROR_TYPES = (
    ApplicationError,
    DecryptionError,
    ImportError,
    MailRejectedError,
    NameError,
    psycopg.OperationalError,
    redis.RedisError,
    socket.gaierror,
    ssl.SSLError,
)


def get_content_free_message(error: BaseException) -> str | None:
    if isinstance(error, CONTENT_FREE_ERROR_TYPES):
        return str(error)
    # Subclasses such as smtplib's put the peer's reply into `strerror`, so only `errno` is used.
    if isinstance(error, OSError) and error.errno and error.errno in errno.errorcode:
        return os.strerror(error.errno)
    return None
