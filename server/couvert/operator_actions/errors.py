"""The errors of a recovery. Only the web app shows them, so they have no code in the API."""


class RecoveryError(Exception):
    code: str


class UnknownRecoveryError(RecoveryError):
    code = "recovery_unknown"


class RecoveryWaitingError(RecoveryError):
    code = "recovery_waiting"


class RecoveryEndedError(RecoveryError):
    code = "recovery_ended"
