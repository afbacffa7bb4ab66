import pytest

from projects.previews.rendering import render_previews


@pytest.fixture
def render_content(tmp_path):
    def render_bytes(content):
        source_path = tmp_path / "source"
        source_path.write_bytes(content)
        return render_previews(source_path=source_path, output_directory=tmp_path)

    return render_bytes
