"""Identifies uploaded files and renders their previews. Nothing here imports Django."""
