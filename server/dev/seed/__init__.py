"""The development database's users and mail. dev/README.md lists the logins."""
