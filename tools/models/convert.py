"""Converts the app's models from ONNX to TFLite, and checks each against onnxruntime."""

import argparse
import copy
import sys
from dataclasses import dataclass
from pathlib import Path
from typing import Literal

import numpy as np
import onnx
import onnxruntime
import tensorflow as tf
from PIL import Image

import photos
import sensitivity
import sources
from factorise import factorise
from graph import Array, Hooks, replay, set_input_side
from interface import Normalisation, to_bytes, to_rgba
from quantise import Int8

ASSETS = Path(__file__).resolve().parents[2] / "assets" / "models"
SENSITIVITY_PHOTOS = 80
# The sample photos are no larger, and sensitivities and ranges hold at any size.
CALIBRATION_SIDE = 512
# The most that factorising may move a mask, in mean probability.
MAX_DRIFT = 0.03

IMAGENET = (0.485, 0.456, 0.406), (0.229, 0.224, 0.225)


@dataclass(frozen=True)
class Recipe:
    source: sources.Source
    side: int
    normalisation: Normalisation
    precision: Literal["float32", "float16", "int8"]
    tolerance: float
    """The largest mean difference in probability from onnxruntime, on any one photo."""
    work: float | None = None
    """The share of its convolutions' work that factorising leaves."""


RECIPES = {
    "u2netp": Recipe(
        sources.U2NETP,
        256,
        Normalisation(*IMAGENET, white_is_brightest=True),
        "float32",
        1e-5,
        work=0.4,
    ),
    "isnet": Recipe(
        sources.ISNET, 1024, Normalisation((0.5, 0.5, 0.5), (1, 1, 1)), "int8", 1e-2, work=0.5
    ),
    "ppocr-det": Recipe(sources.PPOCR, 960, Normalisation(*IMAGENET, bgr=True), "float16", 1e-3),
}


def to_tensor(photo: Image.Image, recipe: Recipe) -> Array:
    """Normalises apart from `interface`, so that the parity check covers that too."""
    wanted = recipe.normalisation
    values = np.asarray(photo)[..., :: -1 if wanted.bgr else 1]
    white = max(1, values.max()) if wanted.white_is_brightest else 255
    return np.asarray([(values / white - wanted.mean) / wanted.deviation], np.float32)


def at_side(model: onnx.ModelProto, side: int) -> onnx.ModelProto:
    resized = copy.deepcopy(model)
    set_input_side(resized.graph, side)
    return resized


def lighten(original: onnx.ModelProto, recipe: Recipe) -> onnx.ModelProto:
    lighter = copy.deepcopy(original)
    if recipe.work:
        side = min(recipe.side, CALIBRATION_SIDE)
        samples = (to_tensor(p, recipe) for p in photos.variations(SENSITIVITY_PHOTOS, side))
        layers = sensitivity.measure(at_side(original, side).graph, samples)
        factorise(lighter.graph, layers, recipe.work)
    return lighter


def convert(model: onnx.ModelProto, recipe: Recipe) -> bytes:
    hooks = Hooks()
    if recipe.precision == "int8":
        samples = (to_tensor(photos.load(n, CALIBRATION_SIDE), recipe) for n in photos.CALIBRATION)
        hooks = Int8(at_side(model, CALIBRATION_SIDE).graph, samples)
    graph = at_side(model, recipe.side).graph
    function = tf.function(
        lambda rgba: to_bytes(replay(graph, recipe.normalisation.apply(rgba), hooks)),
        autograph=False,
    )
    shape = [1, recipe.side, recipe.side, 4]
    traced = function.get_concrete_function(tf.TensorSpec(shape, tf.uint8))
    converter = tf.lite.TFLiteConverter.from_concrete_functions([traced], tf.Module())
    if recipe.precision != "float32":
        converter.optimizations = [tf.lite.Optimize.DEFAULT]
    if recipe.precision == "float16":
        converter.target_spec.supported_types = [tf.float16]
    return bytes(converter.convert())


def difference(model: onnx.ModelProto, converted: bytes, recipe: Recipe) -> float:
    """From onnxruntime, in mean probability, on the photo where it is largest."""
    session = onnxruntime.InferenceSession(at_side(model, recipe.side).SerializeToString())
    interpreter = tf.lite.Interpreter(model_content=converted, num_threads=2)
    interpreter.allocate_tensors()
    errors = []
    for name in photos.PARITY:
        photo = photos.load(name, recipe.side)
        feed = {model.graph.input[0].name: to_tensor(photo, recipe).transpose(0, 3, 1, 2)}
        expected = np.round(session.run(None, feed)[0] * 255)
        interpreter.set_tensor(interpreter.get_input_details()[0]["index"], to_rgba(photo))
        interpreter.invoke()
        actual = interpreter.get_tensor(interpreter.get_output_details()[0]["index"])
        errors.append(np.abs(actual.ravel() - expected.ravel()).mean() / 255)
    return float(np.max(errors))


def main() -> None:
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("models", nargs="*", choices=list(RECIPES), help="default: all")
    parser.add_argument("--out", type=Path, default=ASSETS, help="default: assets/models")
    arguments = parser.parse_args()
    onnxruntime.set_default_logger_severity(3)  # It warns of every weight that was replaced.
    sys.setrecursionlimit(10_000)  # The graphs are walked depth first.
    arguments.out.mkdir(parents=True, exist_ok=True)
    for name in arguments.models or RECIPES:
        recipe = RECIPES[name]
        original = onnx.load_from_string(sources.fetch(recipe.source))
        lighter = lighten(original, recipe)
        converted = convert(lighter, recipe)
        error, drift = (difference(model, converted, recipe) for model in (lighter, original))
        report = f"differs from onnxruntime by {error:.2g}, from the original by {drift:.2g}"
        if not (error <= recipe.tolerance and drift <= MAX_DRIFT):
            raise SystemExit(f"{name}: {report}")
        (arguments.out / f"{name}.tflite").write_bytes(converted)
        print(f"{name}: {len(converted) / 1e6:.1f} MB, {report}")


if __name__ == "__main__":
    main()
