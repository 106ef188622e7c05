"""Draws the app icon and the launch screens' logo."""
