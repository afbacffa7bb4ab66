"""Each revision of the demo's two plans."""

from dataclasses import replace

from demo.documents.plan_set import PlanSet
from fake_measurement_provider.floor_plans import FLOOR_PLANS, Point, Rectangle

KITCHEN = FLOOR_PLANS["kitchen"]
PANTRY_DOOR, *OTHER_DOORS = KITCHEN.doors
INWARD_PANTRY_DOOR = replace(PANTRY_DOOR, open_tip=Point(16.5, PANTRY_DOOR.hinge.y))
CABINETS = [
    Rectangle(0, 0, 11, 2),
    Rectangle(0, 2, 2, 7),
    Rectangle(14, 0, 7.5, 1.2),
    Rectangle(21.5, 0, 4, 1.6),
]

SMITH_LEVEL_1_V1 = PlanSet(
    title="Smith residence, Level 1",
    floor_plan=replace(KITCHEN, doors=[INWARD_PANTRY_DOOR, *OTHER_DOORS]),
    fixtures=[*CABINETS, Rectangle(4.5, 7.8, 5.5, 2.8)],
)
SMITH_LEVEL_1_V2 = replace(
    SMITH_LEVEL_1_V1,
    revision=2,
    fixtures=[*CABINETS, Rectangle(5, 7.8, 5.5, 2.8)],
    revised_area=Rectangle(4.4, 7.3, 6.7, 3.8),
)
SMITH_LEVEL_1_V3 = replace(
    SMITH_LEVEL_1_V2, revision=3, floor_plan=KITCHEN, revised_area=Rectangle(10.9, 2.8, 3.9, 3.8)
)

LAB_COUNTER = Rectangle(38, 0, 10, 2.5)
HARBOR_LEVEL_2_V1 = PlanSet(
    title="Harbor Dental, Suite 200",
    floor_plan=FLOOR_PLANS["office"],
    fixtures=[Rectangle(3, 4, 7, 2.5)],
)
HARBOR_LEVEL_2_V2 = replace(
    HARBOR_LEVEL_2_V1,
    revision=2,
    fixtures=[Rectangle(3, 4, 7, 2.5), LAB_COUNTER],
    revised_area=Rectangle(37.2, -0.8, 11.6, 4.1),
)
HARBOR_LEVEL_2_V3 = replace(
    HARBOR_LEVEL_2_V2,
    revision=3,
    fixtures=[Rectangle(3, 4, 10, 2.5), LAB_COUNTER],
    revised_area=Rectangle(2, 3, 12, 4.5),
)
