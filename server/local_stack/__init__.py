"""Real server processes on loopback, for the tests, the fault run and the benchmark."""
