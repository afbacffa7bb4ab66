"""A vector PDF of three sheets: the floor plan, the finishes and the quantities."""

from dataclasses import dataclass
from io import BytesIO

from reportlab.pdfgen.canvas import Canvas

from demo.documents.plan_drawing import INK_COLOR, PlanDrawing
from demo.documents.tables import build_table
from demo.documents.takeoff import build_takeoff_rows
from fake_measurement_provider.floor_plans import FloorPlan, Rectangle

# Lengths are in points.
PAGE_SIZE = (792, 486)
CONTENT_LEFT = 76
CONTENT_TOP = 420
CONTENT_WIDTH = 660


@dataclass(frozen=True, kw_only=True)
class PlanSet:
    title: str
    floor_plan: FloorPlan
    fixtures: list[Rectangle]
    revision: int = 1
    revised_area: Rectangle | None = None


def render_plan_set(plan_set: PlanSet) -> bytes:
    buffer = BytesIO()
    canvas = Canvas(buffer, pagesize=PAGE_SIZE, invariant=True)
    canvas.setTitle(plan_set.title)
    sheets = {
        "A1  Floor plan": _draw_floor_plan_sheet,
        "A2  Finishes": _draw_finishes_sheet,
        "A3  Quantities": _draw_quantities_sheet,
    }
    for sheet_name, draw_sheet in sheets.items():
        _draw_title_block(canvas, plan_set, sheet_name)
        draw_sheet(canvas, plan_set)
        canvas.showPage()
    canvas.save()
    return buffer.getvalue()


def _draw_title_block(canvas: Canvas, plan_set: PlanSet, sheet_name: str) -> None:
    right = CONTENT_LEFT + CONTENT_WIDTH
    canvas.setStrokeColor(INK_COLOR)
    canvas.setFillColor(INK_COLOR)
    canvas.line(CONTENT_LEFT, 62, right, 62)
    canvas.setFont("Helvetica-Bold", 14)
    canvas.drawString(CONTENT_LEFT, 42, plan_set.title)
    canvas.drawRightString(right, 42, sheet_name)
    canvas.setFont("Helvetica", 11)
    canvas.drawString(CONTENT_LEFT, 26, "Carter Flooring · Verify all dimensions on site")
    canvas.drawRightString(right, 26, f"Revision {plan_set.revision}")


def _draw_floor_plan_sheet(canvas: Canvas, plan_set: PlanSet) -> None:
    drawing = _create_drawing(canvas, plan_set.floor_plan)
    for fixture in plan_set.fixtures:
        drawing.draw_fixture(fixture)
    drawing.draw_walls()
    drawing.draw_dimensions()
    for room in plan_set.floor_plan.rooms:
        drawing.draw_room_label(room, f"{room.area} sq ft")
    if plan_set.revised_area:
        drawing.draw_revision_mark(plan_set.revised_area, plan_set.revision)


def _draw_finishes_sheet(canvas: Canvas, plan_set: PlanSet) -> None:
    drawing = _create_drawing(canvas, plan_set.floor_plan)
    drawing.draw_finishes()
    drawing.draw_walls()
    for room in plan_set.floor_plan.rooms:
        drawing.draw_room_label(room, room.material)


def _draw_quantities_sheet(canvas: Canvas, plan_set: PlanSet) -> None:
    rows = [[str(cell) for cell in row] for row in build_takeoff_rows(plan_set.floor_plan)]
    table = build_table(rows, [CONTENT_WIDTH / len(rows[0])] * len(rows[0]))
    _, height = table.wrapOn(canvas, CONTENT_WIDTH, CONTENT_TOP)
    table.drawOn(canvas, CONTENT_LEFT, CONTENT_TOP - height)


def _create_drawing(canvas: Canvas, floor_plan: FloorPlan) -> PlanDrawing:
    return PlanDrawing(canvas, floor_plan, left=CONTENT_LEFT, top=CONTENT_TOP, width=CONTENT_WIDTH)
