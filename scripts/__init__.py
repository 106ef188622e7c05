"""Generators of the files that the app ships."""
