"""Lets a model take RGBA bytes and give bytes, so that the app loops over no pixels for it."""

from dataclasses import dataclass

import numpy as np
import tensorflow as tf
from PIL import Image

from graph import Array

type Triple = tuple[float, float, float]


@dataclass(frozen=True)
class Normalisation:
    """`(value / white - mean) / deviation`, in the model's order of channels."""

    mean: Triple
    deviation: Triple
    bgr: bool = False
    white_is_brightest: bool = False

    def apply(self, rgba: tf.Tensor) -> tf.Tensor:
        """The mean is weighted by alpha, so that padding with clear black comes out as 0."""
        values = tf.cast(rgba, tf.float32)
        order = np.eye(3)[::-1] if self.bgr else np.eye(3)
        colour = np.vstack([order, np.zeros(3)]) / self.deviation
        offset = np.vstack([np.zeros((3, 3)), self.mean]) / self.deviation / 255
        if not self.white_is_brightest:
            return _mix(values, colour / 255 - offset)
        white = tf.maximum(tf.reduce_max(values[..., :3]), 1.0)
        return _mix(values, colour) / white - _mix(values, offset)


def to_rgba(photo: Image.Image) -> Array:
    return np.asarray([photo.convert("RGBA")], np.uint8)


def to_bytes(probabilities: tf.Tensor) -> tf.Tensor:
    """Never stretched to the full range: that would make a subject of noise."""
    return tf.cast(probabilities * 255 + 0.5, tf.uint8)


def _mix(values: tf.Tensor, weights: Array) -> tf.Tensor:
    return tf.nn.conv2d(values, weights[None, None].astype(np.float32), 1, "VALID")
