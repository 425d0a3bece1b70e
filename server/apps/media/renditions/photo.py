from io import BytesIO
from pathlib import Path

from PIL import Image, ImageCms, ImageOps
from pillow_heif import register_heif_opener

from apps.media.errors import InvalidMediaError, MediaErrorCode
from apps.media.limits import MAX_PHOTO_PIXELS
from apps.media.renditions.output import PHOTO_FILENAME, THUMBNAIL_FILENAME, RenditionMetadata
from apps.media.renditions.placeholder import encode_blurhash

ACCEPTED_FORMATS = ("JPEG", "HEIF", "PNG", "WEBP", "AVIF")
PHOTO_MAX_EDGE = 1920
THUMBNAIL_MAX_EDGE = 960
JPEG_QUALITY = 80

register_heif_opener()
Image.MAX_IMAGE_PIXELS = MAX_PHOTO_PIXELS


def convert_photo(source_path: Path, output_directory: Path) -> RenditionMetadata:
    """Write an upright sRGB photo and its thumbnail, without metadata, to output_directory."""
    photo = _convert_to_srgb(_decode_downscaled(source_path))
    # Pillow would copy entries such as the JPEG comment, which can hold a location.
    photo.info.clear()
    thumbnail = _downscale_image(photo, THUMBNAIL_MAX_EDGE)

    for image, filename in ((photo, PHOTO_FILENAME), (thumbnail, THUMBNAIL_FILENAME)):
        image.save(output_directory / filename, quality=JPEG_QUALITY, optimize=True)
    return RenditionMetadata(photo.width, photo.height, encode_blurhash(thumbnail))


def _decode_downscaled(source_path: Path) -> Image.Image:
    try:
        with Image.open(source_path, formats=ACCEPTED_FORMATS) as source:
            # Pillow only warns below twice its MAX_IMAGE_PIXELS.
            if source.width * source.height > MAX_PHOTO_PIXELS:
                raise Image.DecompressionBombError(
                    f"size {source.size} exceeds MAX_PHOTO_PIXELS {MAX_PHOTO_PIXELS}"
                )
            # A JPEG then decodes at a fraction of its size, which saves time and memory.
            reduction = max(1, max(source.size) // PHOTO_MAX_EDGE)
            source.draft(None, (source.width // reduction or 1, source.height // reduction or 1))
            image = _downscale_image(_convert_to_8_bit_channels(source), PHOTO_MAX_EDGE)
            return ImageOps.exif_transpose(image)
    except Image.DecompressionBombError as error:
        raise InvalidMediaError(MediaErrorCode.RESOLUTION_TOO_HIGH, str(error)) from error
    except (OSError, EOFError, SyntaxError, ValueError) as error:
        raise InvalidMediaError(MediaErrorCode.UNREADABLE_FILE, str(error)) from error


def _downscale_image(image: Image.Image, max_edge: int) -> Image.Image:
    # Image.thumbnail would round the short edge of a very narrow image down to zero.
    factor = min(1, max_edge / max(image.size))
    width, height = (max(1, round(edge * factor)) for edge in image.size)
    return image.resize((width, height), Image.Resampling.LANCZOS, reducing_gap=2)


def _convert_to_8_bit_channels(image: Image.Image) -> Image.Image:
    """Convert the PNG modes that Pillow would clip (16-bit) or resize without filtering."""
    if image.mode == "I;16":
        return image.point(lambda value: value / 257).convert("L")
    if image.mode in ("1", "P"):
        return image.convert("RGBA")
    return image


def _convert_to_srgb(image: Image.Image) -> Image.Image:
    icc_profile = image.info.get("icc_profile")
    if image.has_transparency_data:
        background = Image.new("RGBA", image.size, "white")
        image = Image.alpha_composite(background, image.convert("RGBA")).convert("RGB")
    if not icc_profile:
        return image.convert("RGB")
    try:
        transform = ImageCms.buildTransform(
            BytesIO(icc_profile), ImageCms.createProfile("sRGB"), image.mode, "RGB"
        )
    except ImageCms.PyCMSError:
        # Photo viewers ignore a damaged profile too, so this is what the uploader saw.
        return image.convert("RGB")
    return transform.apply(image)
