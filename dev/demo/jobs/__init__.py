"""What was said and posted in each project."""
