"""The trash, and the deletion of accounts and logins."""
