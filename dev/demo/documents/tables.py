"""The table style that the PDFs share."""

from reportlab.lib.colors import white
from reportlab.platypus import Table

from demo.documents.plan_drawing import FIXTURE_COLOR, INK_COLOR


def build_table(rows: list[list[str]], column_widths: list[float]) -> Table:
    """The first row is the header and the last the total. Numbers start in the third column."""
    return Table(
        rows,
        colWidths=column_widths,
        rowHeights=34,
        style=[
            ("FONT", (0, 0), (-1, -1), "Helvetica", 12),
            ("TEXTCOLOR", (0, 0), (-1, -1), INK_COLOR),
            ("VALIGN", (0, 0), (-1, -1), "MIDDLE"),
            ("ALIGN", (2, 0), (-1, -1), "RIGHT"),
            ("LINEBELOW", (0, 1), (-1, -1), 1, FIXTURE_COLOR),
            ("BACKGROUND", (0, 0), (-1, 0), INK_COLOR),
            ("TEXTCOLOR", (0, 0), (-1, 0), white),
            ("BACKGROUND", (0, -1), (-1, -1), FIXTURE_COLOR),
            ("FONT", (0, -1), (-1, -1), "Helvetica-Bold", 12),
        ],
    )
