"""Floor plan geometry, in feet from the top left corner."""

from dataclasses import dataclass
from typing import NamedTuple


class Point(NamedTuple):
    x: float
    y: float


@dataclass(frozen=True)
class Rectangle:
    x: float
    y: float
    width: float
    depth: float

    @property
    def center(self) -> Point:
        return Point(self.x + self.width / 2, self.y + self.depth / 2)


@dataclass(frozen=True)
class Room(Rectangle):
    name: str
    material: str

    @property
    def area(self) -> int:
        return round(self.width * self.depth)


@dataclass(frozen=True)
class Door:
    """`closed_tip` and `open_tip` are the positions of the leaf's free edge."""

    hinge: Point
    closed_tip: Point
    open_tip: Point

    @property
    def swing_control_points(self) -> tuple[Point, Point]:
        """The control points of the cubic Bezier curve that approximates the leaf's arc."""
        circle_ratio = 0.5523
        first, second = (
            Point(
                tip.x + (other_tip.x - self.hinge.x) * circle_ratio,
                tip.y + (other_tip.y - self.hinge.y) * circle_ratio,
            )
            for tip, other_tip in [
                (self.closed_tip, self.open_tip),
                (self.open_tip, self.closed_tip),
            ]
        )
        return first, second


@dataclass(frozen=True, kw_only=True)
class FloorPlan:
    rooms: list[Room]
    doors: list[Door]

    @property
    def width(self) -> float:
        return max(room.x + room.width for room in self.rooms)

    @property
    def depth(self) -> float:
        return max(room.y + room.depth for room in self.rooms)

    @property
    def area(self) -> int:
        return sum(room.area for room in self.rooms)


def format_length(feet: float) -> str:
    whole_feet, inches = divmod(round(feet * 12), 12)
    return f"{whole_feet}'-{inches}\""


FLOOR_PLANS = {
    "kitchen": FloorPlan(
        rooms=[
            Room(0, 0, 14, 14, "Kitchen", "White oak"),
            Room(14, 0, 7.5, 7.5, "Pantry", "White oak"),
            Room(21.5, 0, 6.5, 7.5, "Bath", "Porcelain tile"),
            Room(14, 7.5, 14, 6.5, "Hall", "Porcelain tile"),
        ],
        doors=[
            Door(Point(14, 3.5), Point(14, 6), Point(11.5, 3.5)),
            Door(Point(27, 7.5), Point(24.5, 7.5), Point(27, 10)),
            Door(Point(14, 12.5), Point(14, 9.8), Point(16.7, 12.5)),
            Door(Point(28, 13.4), Point(28, 10.7), Point(25.3, 13.4)),
            Door(Point(1, 14), Point(3.7, 14), Point(1, 11.3)),
        ],
    ),
    "office": FloorPlan(
        rooms=[
            Room(0, 0, 16, 24, "Reception", "Vinyl plank"),
            Room(16, 0, 11, 14, "Exam 1", "Sheet vinyl"),
            Room(27, 0, 11, 14, "Exam 2", "Sheet vinyl"),
            Room(38, 0, 10, 14, "Lab", "Sheet vinyl"),
            Room(16, 14, 32, 10, "Corridor", "Vinyl plank"),
        ],
        doors=[
            Door(Point(39, 14), Point(42, 14), Point(39, 17)),
            Door(Point(17, 14), Point(20, 14), Point(17, 11)),
            Door(Point(28, 14), Point(31, 14), Point(28, 11)),
            Door(Point(16, 21), Point(16, 17.5), Point(19.5, 21)),
            Door(Point(2, 24), Point(5.5, 24), Point(2, 20.5)),
        ],
    ),
    "basement": FloorPlan(
        rooms=[
            Room(0, 0, 20, 20, "Family room", "Vinyl plank"),
            Room(20, 0, 12, 11.5, "Bedroom", "Vinyl plank"),
            Room(20, 11.5, 12, 8.5, "Laundry", "Porcelain tile"),
        ],
        doors=[
            Door(Point(20, 10.5), Point(20, 7.8), Point(22.7, 10.5)),
            Door(Point(20, 19), Point(20, 16.3), Point(17.3, 19)),
        ],
    ),
    "gym": FloorPlan(
        rooms=[
            Room(0, 0, 74, 50, "Court", "Maple"),
            Room(74, 0, 22, 28, "Stage", "Maple"),
            Room(74, 28, 22, 22, "Storage", "Rubber"),
        ],
        doors=[
            Door(Point(74, 46), Point(74, 40), Point(68, 46)),
            Door(Point(8, 50), Point(14, 50), Point(8, 44)),
        ],
    ),
    "stairs": FloorPlan(
        rooms=[
            Room(0, 0, 8, 10, "Entry", "Slate"),
            Room(8, 0, 11, 4, "Stairs", "Red oak"),
            Room(19, 0, 6, 10, "Landing", "Red oak"),
            Room(8, 4, 11, 6, "Hall", "Red oak"),
        ],
        doors=[
            Door(Point(1, 10), Point(4, 10), Point(1, 7)),
            Door(Point(8, 9.3), Point(8, 6.8), Point(10.5, 9.3)),
        ],
    ),
}
