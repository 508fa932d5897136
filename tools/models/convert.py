"""Converts the app's models from ONNX to TFLite, and checks each against onnxruntime."""

import argparse
import sys
from dataclasses import dataclass
from importlib.resources import files
from pathlib import Path
from typing import Literal

import numpy as np
import onnx
import onnxruntime
import tensorflow as tf
from PIL import Image

import sources
from graph import Array, Hooks, replay, set_input_side
from quantise import Int8

ASSETS = Path(__file__).resolve().parents[2] / "assets" / "models"
# Sample photos that ship with scikit-image.
PHOTOS = files("skimage.data")
CALIBRATION_PHOTOS = [
    "astronaut.png",
    "camera.png",
    "chelsea.png",
    "coffee.png",
    "coins.png",
    "motorcycle_left.png",
    "rocket.jpg",
]
PARITY_PHOTOS = ["motorcycle_right.png", "clock_motion.png", "page.png"]

type Triple = tuple[float, float, float]
IMAGENET: tuple[Triple, Triple] = ((0.485, 0.456, 0.406), (0.229, 0.224, 0.225))


@dataclass(frozen=True)
class Recipe:
    source: sources.Source
    side: int
    mean_and_deviation: tuple[Triple, Triple]
    precision: Literal["float32", "float16", "int8"]
    tolerance: float
    """The largest mean difference in probability from onnxruntime, on any one photo."""


RECIPES = {
    "u2netp": Recipe(sources.U2NETP, 256, IMAGENET, "float32", 1e-5),
    "isnet": Recipe(sources.ISNET, 896, ((0.5, 0.5, 0.5), (1, 1, 1)), "int8", 1e-2),
    "ppocr-det": Recipe(sources.PPOCR, 960, IMAGENET, "float16", 1e-3),
}


def load_photo(name: str, recipe: Recipe) -> Array:
    size = (recipe.side, recipe.side)
    photo = Image.open(str(PHOTOS / name)).convert("RGB").resize(size, Image.Resampling.BILINEAR)
    mean, deviation = recipe.mean_and_deviation
    return np.asarray([(np.asarray(photo) / 255 - mean) / deviation], np.float32)


def convert(graph: onnx.GraphProto, recipe: Recipe) -> bytes:
    hooks = Hooks()
    if recipe.precision == "int8":
        hooks = Int8(graph, (load_photo(name, recipe) for name in CALIBRATION_PHOTOS))
    function = tf.function(lambda image: replay(graph, image, hooks), autograph=False)
    traced = function.get_concrete_function(tf.TensorSpec([1, recipe.side, recipe.side, 3]))
    converter = tf.lite.TFLiteConverter.from_concrete_functions([traced], tf.Module())
    if recipe.precision != "float32":
        converter.optimizations = [tf.lite.Optimize.DEFAULT]
    if recipe.precision == "float16":
        converter.target_spec.supported_types = [tf.float16]
    return bytes(converter.convert())


def parity_error(original: onnx.ModelProto, converted: bytes, recipe: Recipe) -> float:
    session = onnxruntime.InferenceSession(original.SerializeToString())
    interpreter = tf.lite.Interpreter(model_content=converted, num_threads=2)
    interpreter.allocate_tensors()
    errors = []
    for name in PARITY_PHOTOS:
        photo = load_photo(name, recipe)
        expected = session.run(None, {original.graph.input[0].name: photo.transpose(0, 3, 1, 2)})
        interpreter.set_tensor(interpreter.get_input_details()[0]["index"], photo)
        interpreter.invoke()
        actual = interpreter.get_tensor(interpreter.get_output_details()[0]["index"])
        errors.append(np.abs(actual.ravel() - expected[0].ravel()).mean())
    return float(np.max(errors))


def main() -> None:
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("models", nargs="*", choices=list(RECIPES), help="default: all")
    parser.add_argument("--out", type=Path, default=ASSETS, help="default: assets/models")
    arguments = parser.parse_args()
    sys.setrecursionlimit(10_000)  # The graphs are walked depth first.
    arguments.out.mkdir(parents=True, exist_ok=True)
    for name in arguments.models or RECIPES:
        recipe = RECIPES[name]
        original = onnx.load_from_string(sources.fetch(recipe.source))
        set_input_side(original.graph, recipe.side)
        converted = convert(original.graph, recipe)
        error = parity_error(original, converted, recipe)
        if not error <= recipe.tolerance:
            raise SystemExit(f"{name}: differs from onnxruntime by {error:.2g}")
        (arguments.out / f"{name}.tflite").write_bytes(converted)
        print(f"{name}: {len(converted) / 1e6:.1f} MB, differs from onnxruntime by {error:.2g}")


if __name__ == "__main__":
    main()
