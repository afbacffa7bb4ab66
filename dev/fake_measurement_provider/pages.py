"""The HTML pages. Every template value is escaped unless it is `Markup`."""

from html import escape
from pathlib import Path
from string import Template

from fake_measurement_provider.catalog import Project
from fake_measurement_provider.floor_plan_svg import get_material_class, render_floor_plan_svg
from fake_measurement_provider.floor_plans import FLOOR_PLANS, format_length

TEMPLATE_DIRECTORY = Path(__file__).with_name("templates")


class Markup(str):
    """HTML that is already escaped."""

    __slots__ = ()


def render_sign_in_page(*, email: str = "", error: str = "") -> str:
    return _render_page("sign_in.html", title="Sign in", email=email, error=error)


def render_redirect_page(redirect_url: str) -> str:
    return _render_page("redirect.html", title="Returning to Chalkline", redirect_url=redirect_url)


def render_missing_project_page() -> str:
    return _render_page("missing_project.html", title="Project not found")


def render_viewer_page(project: Project) -> str:
    floor_plan = FLOOR_PLANS[project.floor_plan_name]
    room_rows = (
        _render_template(
            "room_row.html",
            name=room.name,
            material=room.material,
            material_class=get_material_class(floor_plan, room),
            width=format_length(room.width),
            depth=format_length(room.depth),
            area=f"{room.area:,}",
        )
        for room in floor_plan.rooms
    )
    return _render_page(
        "viewer.html",
        title=project.name,
        modified_date=f"{project.modified_at:%b %-d, %Y}",
        floor_plan=Markup(render_floor_plan_svg(floor_plan)),
        room_rows=Markup("".join(room_rows)),
        total_area=f"{floor_plan.area:,}",
    )


def _render_page(template_name: str, *, title: str, **values: str) -> str:
    content = _render_template(template_name, title=title, **values)
    styles = _render_template("styles.css")
    return _render_template(
        "layout.html", title=title, styles=Markup(f"<style>{styles}</style>"), content=content
    )


def _render_template(template_name: str, **values: str) -> Markup:
    template = Template((TEMPLATE_DIRECTORY / template_name).read_text(encoding="utf-8"))
    escaped_values = {
        key: value if isinstance(value, Markup) else escape(value) for key, value in values.items()
    }
    return Markup(template.substitute(escaped_values))
