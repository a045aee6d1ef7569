"""The transaction account: its movements, and top-ups from the operator's bank statements."""
