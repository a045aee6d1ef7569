"""Infrastructure that the feature packages share."""
