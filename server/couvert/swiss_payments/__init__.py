"""Swiss payment standards. This package imports neither Flask nor the database."""
