"""Users, passwords, e-mailed codes and sessions."""
