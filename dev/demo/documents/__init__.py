"""The plans, order and spreadsheet that the demo users post."""
