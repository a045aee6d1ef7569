"""The server of Couvert, a Swiss digital postbox."""
