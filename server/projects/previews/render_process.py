"""The child process of `rendering.render_previews`: writes the images and prints a JSON result."""

import argparse
import errno
import json
import os
import resource
import sys
from collections.abc import Iterator
from itertools import islice
from pathlib import Path
from typing import BinaryIO, TypedDict

from PIL import Image

from projects.previews.images import count_image_pages, render_image, save_jpeg
from projects.previews.inspection import inspect_file
from projects.previews.pdfs import open_pdf, render_pdf_page

MAX_PAGE_COUNT = 100
# The largest texture that every supported phone can display.
MAX_PAGE_SIDE_PIXELS = 4096
MAX_THUMBNAIL_SIDE_PIXELS = 720
THUMBNAIL_FILE_NAME = "thumbnail.jpg"


class RenderResult(TypedDict):
    page_file_names: list[str]
    total_page_count: int
    width: int
    height: int


def write_previews(*, source_path: Path, output_directory: Path) -> RenderResult:
    page_file_names = []
    with source_path.open("rb") as file:
        pages, total_page_count = _render_pages(file)
        for page_number, page in enumerate(islice(pages, MAX_PAGE_COUNT), start=1):
            file_name = f"page-{page_number}.jpg"
            save_jpeg(page, output_directory / file_name)
            page_file_names.append(file_name)

    with Image.open(output_directory / page_file_names[0]) as first_page:
        width, height = first_page.size
        first_page.thumbnail((MAX_THUMBNAIL_SIDE_PIXELS, MAX_THUMBNAIL_SIDE_PIXELS))
        save_jpeg(first_page, output_directory / THUMBNAIL_FILE_NAME)

    return RenderResult(
        page_file_names=page_file_names,
        total_page_count=total_page_count,
        width=width,
        height=height,
    )


def _render_pages(file: BinaryIO) -> tuple[Iterator[Image.Image], int]:
    """Return the page images, rendered one at a time, and the total page count of `file`."""
    if inspect_file(file).is_pdf:
        document = open_pdf(file)
        pages = (render_pdf_page(page, max_side_pixels=MAX_PAGE_SIDE_PIXELS) for page in document)
        return pages, len(document)
    page_count = count_image_pages(file)
    pages = (
        render_image(file, page_index=index, max_side_pixels=MAX_PAGE_SIDE_PIXELS)
        for index in range(page_count)
    )
    return pages, page_count


def main() -> None:
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("source_path", type=Path)
    parser.add_argument("output_directory", type=Path)
    parser.add_argument("max_memory_bytes", type=int)
    arguments = parser.parse_args()

    # macOS refuses the limit, because every process there starts with a larger address space.
    if sys.platform == "linux":
        limit = arguments.max_memory_bytes
        resource.setrlimit(resource.RLIMIT_AS, (limit, limit))

    try:
        result = write_previews(
            source_path=arguments.source_path, output_directory=arguments.output_directory
        )
    except OSError as error:
        if error.errno not in (errno.ENOSPC, errno.EDQUOT):
            raise
        parser.exit(os.EX_TEMPFAIL, str(error))
    json.dump(result, sys.stdout)


if __name__ == "__main__":
    main()
