"""Draws a floor plan as SVG. The viewer template styles its classes."""

from html import escape

from fake_measurement_provider.floor_plans import Door, FloorPlan, Point, Room, format_length

PLAN_WIDTH_PIXELS = 310
DIMENSION_OFFSET_PIXELS = 14


def render_floor_plan_svg(floor_plan: FloorPlan) -> str:
    scale = PLAN_WIDTH_PIXELS / floor_plan.width
    rooms = floor_plan.rooms
    elements = [
        *(_render_room(room, get_material_class(floor_plan, room), scale) for room in rooms),
        *(_render_door(door, scale) for door in floor_plan.doors),
        *(_render_dimension(room.x, room.width, scale) for room in rooms if room.y == 0),
        '<g transform="rotate(-90)">',
        _render_dimension(-floor_plan.depth, floor_plan.depth, scale),
        "</g>",
    ]
    view_box = f"-38 -44 {PLAN_WIDTH_PIXELS + 54} {floor_plan.depth * scale + 68:.0f}"
    return f'<svg viewBox="{view_box}" role="img" aria-label="Floor plan">{"".join(elements)}</svg>'


def get_material_class(floor_plan: FloorPlan, room: Room) -> str:
    is_primary = room.material == floor_plan.rooms[0].material
    return "primary-material" if is_primary else "secondary-material"


def _render_room(room: Room, material_class: str, scale: float) -> str:
    return (
        f'<rect class="room {material_class}" x="{room.x * scale:.1f}" y="{room.y * scale:.1f}" '
        f'width="{room.width * scale:.1f}" height="{room.depth * scale:.1f}"/>'
        f'<g transform="translate({_format_point(room.center, scale)})">'
        f'<text class="room-name" y="-2">{escape(room.name)}</text>'
        f'<text y="12">{room.area:,} sq ft</text></g>'
    )


def _render_door(door: Door, scale: float) -> str:
    hinge, closed_tip, open_tip, *control_points = (
        _format_point(point, scale)
        for point in (door.hinge, door.closed_tip, door.open_tip, *door.swing_control_points)
    )
    return (
        f'<path class="opening" d="M{hinge} L{closed_tip}"/>'
        f'<path d="M{closed_tip} C{" ".join(control_points)} {open_tip} L{hinge}"/>'
    )


def _render_dimension(start_feet: float, length_feet: float, scale: float) -> str:
    length = length_feet * scale
    return (
        f'<g transform="translate({start_feet * scale:.1f} {-DIMENSION_OFFSET_PIXELS})">'
        f'<path d="M0,-4 v8 M0,0 h{length:.1f} m0,-4 v8"/>'
        f'<text x="{length / 2:.1f}" y="-5">{escape(format_length(length_feet))}</text></g>'
    )


def _format_point(point: Point, scale: float) -> str:
    return f"{point.x * scale:.1f},{point.y * scale:.1f}"
