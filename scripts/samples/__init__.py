"""Generates the sample shades and the room textures from fixed seeds."""
