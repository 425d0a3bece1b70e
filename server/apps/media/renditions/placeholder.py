import blurhash
from PIL import Image

SAMPLE_SIZE = (32, 32)


def encode_blurhash(image: Image.Image) -> str:
    x_components, y_components = (4, 3) if image.width >= image.height else (3, 4)
    # The encoder's cost grows with the pixel count, and a blurhash holds no fine detail.
    sample = image.resize(SAMPLE_SIZE, Image.Resampling.BOX)
    return str(blurhash.encode(sample, x_components, y_components))
