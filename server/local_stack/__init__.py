"""Temporary instances of the server, for tests, benchmarks and development scripts."""
