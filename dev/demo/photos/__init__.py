"""Site photos, rendered from seeded noise. Lengths are in feet."""
