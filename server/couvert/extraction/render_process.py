"""Runs PDFium's rendering for a request in a child process, which a timeout can end.

A PDF of a few hundred bytes can take minutes to render, and a thread cannot be interrupted.
"""

import logging
import pickle
import subprocess
import sys
from collections.abc import Callable

from pypdfium2 import PdfiumError

# Below the app's request timeout of 15 seconds.
RENDER_TIMEOUT_SECONDS = 10

logger = logging.getLogger(__name__)


def render_in_child_process(render: Callable[..., bytes], *arguments: object) -> bytes:
    """Return `render(*arguments)`. `render` must be a module-level function.

    Raises:
        PdfiumError: If `render` raises, crashes or exceeds `RENDER_TIMEOUT_SECONDS`.
    """
    try:
        return subprocess.check_output(
            [sys.executable, "-m", __name__],
            input=pickle.dumps((render, arguments)),
            stderr=subprocess.PIPE,
            timeout=RENDER_TIMEOUT_SECONDS,
        )
    except (subprocess.CalledProcessError, subprocess.TimeoutExpired) as error:
        logger.warning("Rendering failed: %s stderr=%r", error, error.stderr)
        raise PdfiumError(f"Rendering failed: {error}") from error


if __name__ == "__main__":
    function, function_arguments = pickle.load(sys.stdin.buffer)
    sys.stdout.buffer.write(function(*function_arguments))
