"""The dev console at /dev, and the JSON routes that the end-to-end tests use."""
