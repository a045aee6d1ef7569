"""Operator work on the stored data: key rotation and storage checks."""
