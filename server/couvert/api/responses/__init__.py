"""Loads and combines the values that the response schemas serialise."""
