"""Model inputs made from the sample photos that ship with scikit-image."""

from collections.abc import Iterator
from importlib.resources import files

import numpy as np
from PIL import Image, ImageDraw, ImageEnhance, ImageFilter

FOLDER = files("skimage.data")
CALIBRATION = [
    "astronaut.png",
    "camera.png",
    "chelsea.png",
    "coffee.png",
    "coins.png",
    "motorcycle_left.png",
    "rocket.jpg",
]
TEXTURES = ["brick.png", "grass.png", "gravel.png", "ihc.png", "moon.png", "text.png"]
PARITY = ["motorcycle_right.png", "clock_motion.png", "page.png"]
# Shares of the variations.
COLLAGES = 0.5
RECOLOURED = 0.6


def load(name: str, side: int) -> Image.Image:
    return _open(name).resize((side, side), Image.Resampling.BILINEAR)


def variations(count: int, side: int) -> Iterator[Image.Image]:
    """Crops in other colours, and shapes cut from one photo on another. Always the same ones."""
    random = np.random.default_rng(0)
    for _ in range(count):
        if random.random() < COLLAGES:
            item, ground = (_crop(random, CALIBRATION + TEXTURES, side) for _ in range(2))
            ground = ImageEnhance.Contrast(ground).enhance(random.uniform(0.1, 1))
            yield Image.composite(item, ground, _silhouette(random, side))
        else:
            yield _crop(random, CALIBRATION, side)


def _open(name: str) -> Image.Image:
    return Image.open(str(FOLDER / name)).convert("RGB")


def _crop(random: np.random.Generator, names: list[str], side: int) -> Image.Image:
    photo = _open(names[random.integers(len(names))])
    size = random.uniform(0.5, 1, 2) * photo.size
    left, top = random.random(2) * (photo.size - size)
    box = (left, top, left + size[0], top + size[1])
    photo = photo.resize((side, side), Image.Resampling.BICUBIC, box)
    if random.random() < 0.5:
        photo = photo.transpose(Image.Transpose.FLIP_LEFT_RIGHT)
    values = np.asarray(photo) / 255
    if random.random() < RECOLOURED:
        values = values[..., random.permutation(3)] ** np.exp(random.normal(0, 0.3, 3))
    values = values ** np.exp(random.normal(0, 0.4))
    return Image.fromarray((values * 255).astype(np.uint8))


def _silhouette(random: np.random.Generator, side: int) -> Image.Image:
    """Round and square bodies, with thin legs."""
    mask = Image.new("L", (side, side))
    draw = ImageDraw.Draw(mask)
    for _ in range(random.integers(1, 4)):
        centre, reach = random.uniform(0.3, 0.7, 2) * side, random.uniform(0.08, 0.3, 2) * side
        draw.rounded_rectangle(
            [*(centre - reach), *(centre + reach)], int(random.random() * min(reach)), fill=255
        )
        for _ in range(random.integers(4)):
            foot = random.uniform(0.05, 0.95, 2) * side
            draw.line([*centre, *foot], fill=255, width=int(random.uniform(0.004, 0.04) * side))
    return mask.rotate(random.normal(0, 20)).filter(ImageFilter.GaussianBlur(0.7))
