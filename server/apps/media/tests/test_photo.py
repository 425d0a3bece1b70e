import blurhash
import pytest
from PIL import Image

from apps.media.errors import InvalidMediaError
from apps.media.renditions.photo import convert_photo
from apps.media.tests.decoding import read_first_frame
from apps.media.tests.uploads import SAMPLE_DIRECTORY


def test_large_photo_is_downscaled(tmp_path):
    metadata = convert_photo(SAMPLE_DIRECTORY / "108_megapixels.jpg", tmp_path)

    assert (metadata.width, metadata.height) == (1920, 1440)
    assert read_first_frame(tmp_path / "thumbnail.jpg").size == (960, 720)


@pytest.mark.parametrize("filename", ["gps.jpg", "motion_photo.jpg", "rotated.heic"])
def test_renditions_hold_no_metadata(tmp_path, filename):
    convert_photo(SAMPLE_DIRECTORY / filename, tmp_path)

    for path in (tmp_path / "photo.jpg", tmp_path / "thumbnail.jpg"):
        assert [marker for marker, _ in read_first_frame(path).applist] == ["APP0"]
        assert b"ftyp" not in path.read_bytes()


def test_transparency_is_flattened_onto_white(tmp_path):
    convert_photo(SAMPLE_DIRECTORY / "alpha.png", tmp_path)

    assert read_first_frame(tmp_path / "photo.jpg").getpixel((4, 4)) == (255, 255, 255)


def test_blurhash_resembles_the_photo(tmp_path):
    metadata = convert_photo(SAMPLE_DIRECTORY / "portrait.jpg", tmp_path)

    red, _, blue = blurhash.decode(metadata.blurhash, 8, 8).getpixel((4, 1))
    assert red > 2 * blue


def test_narrow_photo_keeps_a_nonzero_height(tmp_path):
    Image.new("RGB", (5000, 1)).save(tmp_path / "source.png")

    assert convert_photo(tmp_path / "source.png", tmp_path).height == 1


def test_16_bit_gray_keeps_its_brightness(tmp_path):
    Image.new("I;16", (16, 16), 128 * 257).save(tmp_path / "source.png")

    convert_photo(tmp_path / "source.png", tmp_path)

    assert read_first_frame(tmp_path / "photo.jpg").getpixel((8, 8)) == (128, 128, 128)


def test_damaged_icc_profile_is_ignored(tmp_path):
    Image.new("RGB", (16, 16), "gray").save(tmp_path / "source.png", icc_profile=b"damaged")

    convert_photo(tmp_path / "source.png", tmp_path)

    assert read_first_frame(tmp_path / "photo.jpg").getpixel((8, 8)) == (128, 128, 128)


@pytest.mark.filterwarnings("ignore::PIL.Image.DecompressionBombWarning")
def test_photo_above_the_pixel_limit_is_rejected(tmp_path):
    Image.new("1", (15_000, 14_001)).save(tmp_path / "source.png", compress_level=1)

    with pytest.raises(InvalidMediaError) as error:
        convert_photo(tmp_path / "source.png", tmp_path)

    assert error.value.error_code == "resolution_too_high"
