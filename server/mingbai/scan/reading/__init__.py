"""The steps from uploaded bytes to a `Page`."""
