"""Draws a floor plan on a PDF page."""

from reportlab.lib.colors import HexColor, white
from reportlab.pdfgen.canvas import Canvas

from fake_measurement_provider.floor_plans import (
    Door,
    FloorPlan,
    Point,
    Rectangle,
    Room,
    format_length,
)

INK_COLOR = HexColor("#1e293b")
FIXTURE_COLOR = HexColor("#e2e8f0")
REVISION_COLOR = HexColor("#dc2626")
PRIMARY_MATERIAL_COLOR = HexColor("#f6e3bf")
SECONDARY_MATERIAL_COLOR = HexColor("#dbe4ec")


class PlanDrawing:
    """Maps feet to the points of a box whose top left corner is `left`, `top`."""

    def __init__(
        self, canvas: Canvas, floor_plan: FloorPlan, *, left: float, top: float, width: float
    ) -> None:
        self._canvas = canvas
        self._floor_plan = floor_plan
        self._origin = Point(left, top)
        self._scale = width / floor_plan.width

    def draw_finishes(self) -> None:
        for room in self._floor_plan.rooms:
            is_primary = room.material == self._floor_plan.rooms[0].material
            self._canvas.setFillColor(
                PRIMARY_MATERIAL_COLOR if is_primary else SECONDARY_MATERIAL_COLOR
            )
            self._canvas.rect(*self._convert_rectangle(room), stroke=0, fill=1)

    def draw_fixture(self, fixture: Rectangle) -> None:
        self._canvas.setLineWidth(1)
        self._canvas.setFillColor(FIXTURE_COLOR)
        self._canvas.rect(*self._convert_rectangle(fixture), fill=1)

    def draw_walls(self) -> None:
        self._canvas.setLineWidth(7)
        for room in self._floor_plan.rooms:
            self._canvas.rect(*self._convert_rectangle(room))
        for door in self._floor_plan.doors:
            self._draw_door(door)

    def draw_room_label(self, room: Room, detail: str) -> None:
        x, y = self._convert_point(room.center)
        self._canvas.setFillColor(INK_COLOR)
        self._canvas.setFont("Helvetica-Bold", 18)
        self._canvas.drawCentredString(x, y + 22, room.name.upper())
        self._canvas.setFont("Helvetica", 12)
        self._canvas.drawCentredString(x, y + 7, detail)

    def draw_dimensions(self) -> None:
        for room in self._floor_plan.rooms:
            if room.y == 0:
                self._draw_dimension(Point(room.x, 0), room.width, angle_degrees=0)
        depth = self._floor_plan.depth
        self._draw_dimension(Point(0, depth), depth, angle_degrees=90)

    def draw_revision_mark(self, area: Rectangle, revision: int) -> None:
        x, y, width, height = self._convert_rectangle(area)
        self._canvas.saveState()
        self._canvas.setStrokeColor(REVISION_COLOR)
        self._canvas.setLineWidth(2)
        self._canvas.setDash(7, 4)
        self._canvas.roundRect(x, y, width, height, 12)
        self._canvas.setFillColor(REVISION_COLOR)
        self._canvas.circle(x, y, 12, stroke=0, fill=1)
        self._canvas.setFillColor(white)
        self._canvas.setFont("Helvetica-Bold", 14)
        self._canvas.drawCentredString(x, y - 5, str(revision))
        self._canvas.restoreState()

    def _draw_door(self, door: Door) -> None:
        hinge, closed_tip, open_tip, first_control, second_control = map(
            self._convert_point,
            (door.hinge, door.closed_tip, door.open_tip, *door.swing_control_points),
        )
        self._canvas.setStrokeColor(white)
        self._canvas.setLineWidth(8)
        self._canvas.line(*hinge, *closed_tip)
        self._canvas.setStrokeColor(INK_COLOR)
        self._canvas.setLineWidth(1.4)
        self._canvas.line(*hinge, *open_tip)
        self._canvas.bezier(*closed_tip, *first_control, *second_control, *open_tip)

    def _draw_dimension(self, start: Point, length_feet: float, *, angle_degrees: int) -> None:
        length = length_feet * self._scale
        self._canvas.saveState()
        self._canvas.translate(*self._convert_point(start))
        self._canvas.rotate(angle_degrees)
        self._canvas.setLineWidth(1)
        self._canvas.lines([(0, 22, length, 22), (0, 14, 0, 30), (length, 14, length, 30)])
        self._canvas.setFillColor(INK_COLOR)
        self._canvas.setFont("Helvetica", 13)
        self._canvas.drawCentredString(length / 2, 28, format_length(length_feet))
        self._canvas.restoreState()

    def _convert_point(self, point: Point) -> Point:
        return Point(self._origin.x + point.x * self._scale, self._origin.y - point.y * self._scale)

    def _convert_rectangle(self, rectangle: Rectangle) -> tuple[float, float, float, float]:
        x, y = self._convert_point(Point(rectangle.x, rectangle.y + rectangle.depth))
        return x, y, rectangle.width * self._scale, rectangle.depth * self._scale
