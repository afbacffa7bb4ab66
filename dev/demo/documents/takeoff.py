"""The quantities of material that a floor plan needs."""

from io import BytesIO

from openpyxl import Workbook
from openpyxl.styles import Font

from fake_measurement_provider.floor_plans import FloorPlan

WASTE_RATIO = 0.15


def build_takeoff_rows(floor_plan: FloorPlan) -> list[list[str | int]]:
    """Return a header, one row for each room, and a total."""
    rows: list[list[str | int]] = [["Room", "Material", "Area (sq ft)", "Waste", "To order"]]
    total_waste = 0
    for room in floor_plan.rooms:
        waste = round(room.area * WASTE_RATIO)
        total_waste += waste
        rows.append([room.name, room.material, room.area, waste, room.area + waste])
    return [*rows, ["Total", "", floor_plan.area, total_waste, floor_plan.area + total_waste]]


def render_takeoff_spreadsheet(floor_plan: FloorPlan) -> bytes:
    workbook = Workbook()
    sheet = workbook.worksheets[0]
    sheet.title = "Takeoff"
    for row in build_takeoff_rows(floor_plan):
        sheet.append(row)
    for column_letter in "ABCDE":
        sheet.column_dimensions[column_letter].width = 16
        sheet[f"{column_letter}1"].font = Font(bold=True)
    buffer = BytesIO()
    workbook.save(buffer)
    return buffer.getvalue()
