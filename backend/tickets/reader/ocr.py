"""Neural OCR that returns words in the frame of the upright, deskewed page.

Importing this module takes seconds, so only the process that reads a photo imports it.
"""

import math
import re
from collections.abc import Iterator
from dataclasses import dataclass
from functools import cache
from importlib.resources import files
from pathlib import Path
from typing import Any

import numpy as np
from numpy.typing import NDArray
from PIL import Image
from rapidocr import RapidOCR
from rapidocr.main import RapidOCRError

from tickets.reader.layout import Word

MODEL_FILE_NAMES = {
    "Det": "PP-OCRv6_det_small.onnx",
    "Cls": "ch_ppocr_mobile_v2.0_cls_mobile.onnx",
    "Rec": "PP-OCRv6_rec_small.onnx",
}
MAX_SIDE_PIXELS = 2000
# The detector enlarges the shorter side to 736 pixels, so a narrow image would exhaust memory.
MAX_ASPECT_RATIO = 2.7
MIN_TEXT_SCORE = 0.5
ORIENTATION_SAMPLE_SIZE = 12
# The detector pads its boxes; this is the fraction of a box's height that is text.
TEXT_HEIGHT_FRACTION = 0.8

# Shape (box count, 4 corners in clockwise order, x and y).
Boxes = NDArray[np.float32]


@dataclass(frozen=True)
class OcrPage:
    words: list[Word]
    # Rotating the image anticlockwise by this angle makes its text horizontal.
    rotation_degrees: float = 0.0


@cache
def get_engine(model_directory: str | None) -> RapidOCR:
    """Return this process's engine. Explicit model paths keep rapidocr from downloading."""
    directory = Path(model_directory) if model_directory else files("rapidocr") / "models"
    paths = {f"{step}.model_path": str(directory / name) for step, name in MODEL_FILE_NAMES.items()}
    options = {
        "Global.log_level": "error",
        # Padding would shift the detected boxes relative to the image.
        "Global.use_vertical_padding": False,
    }
    return RapidOCR(params=paths | options)


def convert_to_pixels(image: Image.Image) -> NDArray[np.uint8]:
    """Return BGR pixels, scaled down and padded to the detector's input size."""
    scale = min(1.0, MAX_SIDE_PIXELS / max(image.size))
    size = (max(1, round(image.width * scale)), max(1, round(image.height * scale)))
    min_side = math.ceil(max(size) / MAX_ASPECT_RATIO)
    padded = Image.new("RGB", (max(size[0], min_side), max(size[1], min_side)), "white")
    padded.paste(image.resize(size))
    return np.ascontiguousarray(np.asarray(padded)[:, :, ::-1])


def estimate_text_angle(boxes: Boxes) -> float:
    """Return the direction of the text lines in radians, modulo half a turn."""
    edges = np.concatenate([boxes[:, 1] - boxes[:, 0], boxes[:, 3] - boxes[:, 0]])
    # Squaring makes opposite directions equal and lets the long edges dominate.
    return float(np.angle(np.sum((edges[:, 0] + 1j * edges[:, 1]) ** 2)) / 2)


def rotate_boxes(boxes: Boxes, angle: float) -> Boxes:
    cosine, sine = math.cos(angle), math.sin(angle)
    return boxes @ np.array([[cosine, -sine], [sine, cosine]], dtype=np.float32)


def order_corners(boxes: Boxes, angle: float) -> Boxes:
    """Start each box at the corner that is top left for text running along `angle`."""
    first_corners = rotate_boxes(boxes, angle).sum(axis=2).argmin(axis=1)
    return np.stack(
        [np.roll(box, -first, axis=0) for box, first in zip(boxes, first_corners, strict=True)]
    )


def is_upside_down(engine: RapidOCR, pixels: NDArray[np.uint8], boxes: Boxes) -> bool:
    """Let the longest lines vote: the classifier often errs on a single line."""
    lengths = np.linalg.norm(boxes[:, 1] - boxes[:, 0], axis=1)
    sample = boxes[np.argsort(lengths)[-ORIENTATION_SAMPLE_SIZE:]]
    _, result = engine.cls_and_rotate(engine.crop_text_regions(pixels, sample))
    votes = [score if label == "180" else -score for label, score in result.cls_res or []]
    return sum(votes) > 0


def remove_perspective(boxes: Boxes) -> Boxes:
    """Level lines whose slope changes from the top of the page to the bottom."""
    edges = boxes[:, 1] - boxes[:, 0]
    is_long = edges[:, 0] > 5 * np.linalg.norm(boxes[:, 3] - boxes[:, 0], axis=1)
    centre_ys = boxes[is_long, :, 1].mean(axis=1)
    if len(centre_ys) < 6 or np.ptp(centre_ys) < 0.3 * np.ptp(boxes[:, :, 1]):
        return boxes
    lengths = edges[is_long, 0]
    slope_fit = np.polyfit(centre_ys, edges[is_long, 1] / lengths, deg=1, w=lengths)
    xs, ys = boxes[:, :, 0], boxes[:, :, 1]
    return np.stack([xs, ys - np.polyval(slope_fit, ys) * (xs - xs.mean())], axis=2)


def split_box(box: Boxes, text: str, word_info: Any) -> Iterator[Word]:
    """Position each word of a recognised box by the recogniser's character columns."""
    columns = [column for word_columns in word_info.word_cols for column in word_columns]
    scores = [score for word_scores in word_info.char_confs for score in word_scores]
    left, right = float(box[[0, 3], 0].mean()), float(box[[1, 2], 0].mean())
    height = TEXT_HEIGHT_FRACTION * float(np.linalg.norm(box[3] - box[0]))
    column_width = (right - left) / word_info.line_txt_len
    start = 0
    for word in re.findall(r"\S+", text):
        end = start + len(word)
        yield Word(
            word,
            left=left + (columns[start] + 0.5) * column_width - height / 4,
            right=left + (columns[end - 1] + 0.5) * column_width + height / 4,
            y=float(box[:, 1].mean()),
            height=height,
            confidence=min(0.99, *map(float, scores[start:end])),
        )
        start = end


def recognize_page(image: Image.Image, model_directory: str | None) -> OcrPage:
    engine = get_engine(model_directory)
    pixels = convert_to_pixels(image)
    try:
        _, detection = engine.detect_and_crop(pixels, {})
    except RapidOCRError:
        return OcrPage(words=[])
    boxes = np.asarray(detection.boxes, dtype=np.float32)
    angle = estimate_text_angle(boxes)
    if is_upside_down(engine, pixels, order_corners(boxes, angle)):
        angle += math.pi
    boxes = order_corners(boxes, angle)
    engine.return_word_box = True
    result = engine.recognize_txt(engine.crop_text_regions(pixels, boxes))
    upright_boxes = remove_perspective(rotate_boxes(boxes, angle))
    words = [
        word
        for box, text, score, word_info in zip(
            upright_boxes, result.txts or (), result.scores, result.word_results, strict=True
        )
        if score >= MIN_TEXT_SCORE and text.strip()
        for word in split_box(box, text, word_info)
    ]
    return OcrPage(words, math.degrees(angle))
