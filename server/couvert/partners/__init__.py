"""Contacts and companies of an account."""
