"""Intake of uploads, mail and redirected letters, and the tasks that extract their content."""
