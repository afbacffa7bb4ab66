import sys

import pytest
from PIL import Image

from projects.previews import rendering
from projects.previews.rendering import PreviewUnavailable, RenderingInterrupted
from projects.previews.tests.samples import (
    build_image,
    encode_image,
    encode_oversized_png,
    encode_pdf,
)


@pytest.mark.parametrize(
    ("content", "expected_cause"),
    [
        pytest.param(encode_pdf()[:100], "Data format error", id="damaged-pdf"),
        pytest.param(encode_pdf(encrypt="secret"), "password", id="password-protected-pdf"),
        pytest.param(encode_oversized_png(), "DecompressionBombError", id="over-pixel-limit"),
        pytest.param(encode_image(build_image(), "PNG")[:200], "truncated", id="truncated-image"),
        pytest.param(encode_image(build_image(), "EPS"), "UnidentifiedImageError", id="eps"),
    ],
)
def test_unreadable_file_has_no_preview(render_content, content, expected_cause):
    with pytest.raises(PreviewUnavailable, match=expected_cause):
        render_content(content)


def test_rendering_stops_at_timeout(render_content, monkeypatch):
    monkeypatch.setattr(rendering, "TIMEOUT_SECONDS", 0)

    with pytest.raises(PreviewUnavailable, match="timeout"):
        render_content(encode_pdf())


@pytest.mark.skipif(sys.platform != "linux", reason="RLIMIT_AS is set only on Linux")
def test_rendering_stops_at_memory_limit(render_content, monkeypatch):
    monkeypatch.setattr(rendering, "MAX_MEMORY_BYTES", 256 * 1024**2)
    content = encode_image(Image.new("1", (9000, 9000)), "PNG")

    with pytest.raises(PreviewUnavailable, match="MemoryError"):
        render_content(content)


@pytest.mark.skipif(sys.platform != "linux", reason="/dev/full exists only on Linux")
def test_full_disk_is_not_attributed_to_the_file(render_content, tmp_path):
    (tmp_path / "page-1.jpg").symlink_to("/dev/full")

    with pytest.raises(RenderingInterrupted):
        render_content(encode_pdf())
