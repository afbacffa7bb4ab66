"""The measurement projects of the two accounts."""

from dataclasses import dataclass
from datetime import UTC, datetime, timedelta

from fake_measurement_provider.credentials import MANY_PROJECTS_EMAIL, SINGLE_PROJECT_EMAIL

MANY_PROJECTS_COUNT = 250
# Name, floor plan and age in days.
RECENT_PROJECTS = [
    ("Smith Kitchen", "kitchen", 1),
    ("Harbor Dental 200", "office", 2),
    ("Okafor Basement", "basement", 4),
    ("Lincoln Gym", "gym", 21),
    ("Alder Street Stairs", "stairs", 28),
]
# The two lengths are coprime, so cycling through both lists repeats no pair.
CLIENT_NAMES = (
    "Abbott Alvarez Bauer Bennett Brooks Castillo Chen Cohen Dalton Delgado Ellis Farrell Fischer "
    "Garcia Gupta Hansen Hayes Ibarra Ito Jensen Kaplan Kim Larsen Lopez Mahoney Meyer Morales "
    "Nguyen Novak Olsen Ortiz Park Patel Quinn Ramos Reed Rossi Sato Schultz Silva Tanaka Torres "
    "Vargas Vogel Walsh Weber Wong Young Zimmer"
)
JOB_TYPES = [
    ("Remodel", "kitchen"),
    ("Lower Level", "basement"),
    ("Entry", "stairs"),
    ("Clinic", "office"),
    ("Rental", "kitchen"),
]


@dataclass(kw_only=True)
class Project:
    id: str
    owner_email: str
    name: str
    floor_plan_name: str
    modified_at: datetime
    viewer_url: str

    def serialize(self) -> dict[str, str]:
        return {
            "id": self.id,
            "name": self.name,
            "modifiedAt": self.modified_at.isoformat().replace("+00:00", "Z"),
            "viewerUrl": self.viewer_url,
        }


def build_projects(*, public_url: str) -> dict[str, Project]:
    """Return the projects by id: `m1` for the first account, `m2` onwards for the second."""
    projects: dict[str, Project] = {}

    def add_project(email: str, name: str, floor_plan_name: str, modified_at: datetime) -> None:
        project_id = f"m{len(projects) + 1}"
        projects[project_id] = Project(
            id=project_id,
            owner_email=email,
            name=name,
            floor_plan_name=floor_plan_name,
            modified_at=modified_at,
            viewer_url=f"{public_url}/v/{project_id}",
        )

    add_project(
        SINGLE_PROJECT_EMAIL, "Smith Kitchen", "kitchen", datetime(2025, 1, 10, 9, tzinfo=UTC)
    )
    noon_today = datetime.now(UTC).replace(hour=12, minute=0, second=0, microsecond=0)
    for name, floor_plan_name, age_days in RECENT_PROJECTS + _generate_older_projects():
        add_project(MANY_PROJECTS_EMAIL, name, floor_plan_name, noon_today - timedelta(age_days))
    return projects


def _generate_older_projects() -> list[tuple[str, str, int]]:
    client_names = CLIENT_NAMES.split()
    projects = []
    for index in range(MANY_PROJECTS_COUNT - len(RECENT_PROJECTS)):
        client_name = client_names[index % len(client_names)]
        job_type, floor_plan_name = JOB_TYPES[index % len(JOB_TYPES)]
        projects.append((f"{client_name} {job_type}", floor_plan_name, 32 + 3 * index))
    return projects
