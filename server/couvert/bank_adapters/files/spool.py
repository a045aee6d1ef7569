"""The directory from which the operator collects `*.xml`.

A file is delivered in two steps with a commit between them: it is staged under a hidden name that
contains its `delivery_id`, and then renamed. The rename removes the staged file, so repeating it
after a crash has no effect, also once the operator has removed the delivered file. A staged file
whose `delivery_id` was never committed is never renamed.
"""

import os
from contextlib import suppress
from dataclasses import dataclass
from pathlib import Path
from uuid import UUID

from couvert.core.atomic_files import sync_directory


@dataclass(frozen=True)
class PaymentSpool:
    directory: Path

    def stage_file(self, payment_id: UUID, delivery_id: UUID, content: bytes) -> None:
        with self._get_staged_path(payment_id, delivery_id).open("xb") as file:
            file.write(content)
            file.flush()
            os.fsync(file.fileno())
        sync_directory(self.directory)

    def publish_file(self, payment_id: UUID, delivery_id: UUID) -> None:
        """Give the staged file its final name, unless an earlier call has done so."""
        staged_path = self._get_staged_path(payment_id, delivery_id)
        with suppress(FileNotFoundError):
            staged_path.replace(self.directory / f"{payment_id.hex}.xml")
        sync_directory(self.directory)

    def delete_uncommitted_files(self, payment_id: UUID, delivery_id: UUID) -> None:
        """Delete the staged files of `payment_id`, except that of `delivery_id`."""
        committed_path = self._get_staged_path(payment_id, delivery_id)
        for path in self.directory.glob(f".{payment_id.hex}.*.staged"):
            if path != committed_path:
                path.unlink(missing_ok=True)

    def _get_staged_path(self, payment_id: UUID, delivery_id: UUID) -> Path:
        return self.directory / f".{payment_id.hex}.{delivery_id.hex}.staged"
