"""Renders previews in a child process, so that no upload can hang or crash the caller.

The child is a new interpreter rather than a fork: PDFium is not thread-safe, and a Celery
prefork worker is daemonic, so `multiprocessing` refuses to start children in it.
"""

import json
import os
import signal
import subprocess
import sys
from dataclasses import dataclass
from pathlib import Path

from projects.previews import render_process

# Enough for 100 large drawings at almost two seconds each.
TIMEOUT_SECONDS = 180
# Enough for the three copies that flattening an RGBA image at Pillow's pixel limit takes.
MAX_MEMORY_BYTES = 3 * 1024**3
IMPORT_ROOT = Path(__file__).resolve().parents[2]
# SIGKILL is not among these, because the kernel sends it when a file exhausts the memory.
INTERRUPTION_STATUSES = {os.EX_TEMPFAIL, -signal.SIGHUP, -signal.SIGINT, -signal.SIGTERM}


class PreviewUnavailable(Exception):
    """The file is unsupported, damaged or encrypted, or exceeds a pixel, time or memory limit."""


class RenderingInterrupted(Exception):
    """The child process was stopped or the disk is full, so another attempt can succeed."""


@dataclass(frozen=True, kw_only=True)
class RenderedPreviews:
    """JPEG files without metadata. `width` and `height` are the first page image's size."""

    thumbnail_path: Path
    page_paths: list[Path]
    total_page_count: int
    width: int
    height: int


def render_previews(*, source_path: Path, output_directory: Path) -> RenderedPreviews:
    """Write the thumbnail and page images of a PDF or image into `output_directory`.

    Raises `PreviewUnavailable` or `RenderingInterrupted`, which can leave partial output.
    """
    command = [
        sys.executable,
        "-m",
        render_process.__name__,
        str(source_path.resolve()),
        str(output_directory.resolve()),
        str(MAX_MEMORY_BYTES),
    ]
    try:
        process = subprocess.run(
            command, cwd=IMPORT_ROOT, capture_output=True, check=True, timeout=TIMEOUT_SECONDS
        )
    except subprocess.TimeoutExpired as error:
        raise PreviewUnavailable(
            f"rendering exceeded the timeout of {TIMEOUT_SECONDS} s"
        ) from error
    except subprocess.CalledProcessError as error:
        last_error_line = error.stderr.decode(errors="replace").strip().rpartition("\n")[-1]
        message = f"rendering exited with status {error.returncode}: {last_error_line}"
        if error.returncode in INTERRUPTION_STATUSES:
            raise RenderingInterrupted(message) from error
        raise PreviewUnavailable(message) from error

    result: render_process.RenderResult = json.loads(process.stdout)
    return RenderedPreviews(
        thumbnail_path=output_directory / render_process.THUMBNAIL_FILE_NAME,
        page_paths=[output_directory / file_name for file_name in result["page_file_names"]],
        total_page_count=result["total_page_count"],
        width=result["width"],
        height=result["height"],
    )
