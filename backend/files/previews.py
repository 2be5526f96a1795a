"""Encodes the JPEG previews of an upload. They carry no metadata, so no location either."""

import io

from PIL import Image

THUMBNAIL_EDGE_PIXELS = 320
JPEG_QUALITY = 82


def encode_preview(image: Image.Image) -> bytes:
    # A new canvas has no EXIF, XMP or comment, and replaces transparency with white.
    canvas = Image.new("RGB", image.size, "white")
    foreground = image.convert("RGBA")
    canvas.paste(foreground, mask=foreground)
    output = io.BytesIO()
    canvas.save(output, "JPEG", quality=JPEG_QUALITY)
    return output.getvalue()


def encode_thumbnail(image: Image.Image) -> bytes:
    scale = min(1, THUMBNAIL_EDGE_PIXELS / max(image.size))
    width, height = (max(1, round(edge * scale)) for edge in image.size)
    return encode_preview(image.resize((width, height)))
