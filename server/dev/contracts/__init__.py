"""Checks what Couvert and its test banks exchange against the published schemas."""
