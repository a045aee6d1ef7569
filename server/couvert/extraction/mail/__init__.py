"""Unpacks e-mail messages."""
