"""A supplier's order confirmation."""

from decimal import Decimal
from io import BytesIO

from reportlab.lib.pagesizes import LETTER
from reportlab.lib.styles import ParagraphStyle
from reportlab.platypus import Paragraph, SimpleDocTemplate

from demo.documents.plan_drawing import INK_COLOR
from demo.documents.tables import build_table

# Description, unit, quantity and unit price.
ORDER_LINES = [
    ("Porcelain 4x16, Pewter", "Box", 16, Decimal("58.40")),
    ("Thinset mortar, 50 lb", "Bag", 3, Decimal("31.50")),
    ("Sanded grout, Warm White", "Bag", 2, Decimal("22.75")),
    ("Edge trim, satin nickel", "8 ft", 2, Decimal("18.90")),
]
BODY_STYLE = ParagraphStyle(
    "body", fontSize=12, leading=18, spaceBefore=20, spaceAfter=20, textColor=INK_COLOR
)
TITLE_STYLE = ParagraphStyle("title", BODY_STYLE, fontName="Helvetica-Bold", fontSize=26)


def render_tile_order() -> bytes:
    rows = [["Item", "Unit", "Qty", "Price", "Amount"]]
    rows += [
        [description, unit, str(quantity), f"${price}", f"${quantity * price:,}"]
        for description, unit, quantity, price in ORDER_LINES
    ]
    total = sum(quantity * price for _, _, quantity, price in ORDER_LINES)
    rows.append(["Total", "", "", "", f"${total:,}"])

    buffer = BytesIO()
    SimpleDocTemplate(buffer, pagesize=LETTER, title="Order 4471", invariant=True).build(
        [
            Paragraph("Rose City Tile Supply", TITLE_STYLE),
            Paragraph(
                "<b>Order confirmation 4471</b><br/>Sold to: Carter Flooring<br/>"
                "Deliver to: Smith residence, 418 Maple Ave, Portland",
                BODY_STYLE,
            ),
            build_table(rows, [200, 56, 50, 70, 80]),
            Paragraph(
                "Curbside delivery. Check the dye lot on every box before you open it.<br/>"
                "Questions: (503) 555-0142",
                BODY_STYLE,
            ),
        ]
    )
    return buffer.getvalue()
