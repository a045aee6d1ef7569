"""JSON routes under /dev/api, through which the end-to-end tests arrange their data."""
