name: listing-photos-models
channels:
  - conda-forge
  - nodefaults
dependencies:
  - python=3.12
  - numpy=2.5.4
  - onnx=1.20.0
  - onnxruntime=1.24.2
  - pillow=12.3.0
  - scikit-image=0.26.0
  - tensorflow=2.19.1
  - mypy=1.20.0
  - ruff=0.16.9
