"""Encodes the JPEG previews of an upload. They carry no metadata, so no location either."""

import io

from PIL import Image

THUMBNAIL_EDGE_PIXELS = 320
JPEG_QUALITY = 82


def flatten_image(image: Image.Image) -> Image.Image:
    """Return a copy of `image` in RGB, with white behind transparent pixels and no metadata."""
    # A new canvas has no EXIF, XMP or comment.
    canvas = Image.new("RGB", image.size, "white")
    if image.has_transparency_data:
        foreground = image.convert("RGBA")
        canvas.paste(foreground, mask=foreground)
    else:
        canvas.paste(image)
    return canvas


def encode_preview(image: Image.Image) -> bytes:
    output = io.BytesIO()
    flatten_image(image).save(output, "JPEG", quality=JPEG_QUALITY)
    return output.getvalue()


def encode_thumbnail(image: Image.Image) -> bytes:
    scale = min(1, THUMBNAIL_EDGE_PIXELS / max(image.size))
    width, height = (max(1, round(edge * scale)) for edge in image.size)
    return encode_preview(image.resize((width, height)))
