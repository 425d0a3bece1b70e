"""Reads renditions back without the code under test."""

import json
import subprocess
from io import BytesIO

from PIL import Image


def read_streams(path):
    command = ["ffprobe", "-v", "error", "-of", "json", "-show_streams", path]
    streams = json.loads(subprocess.check_output(command))["streams"]
    return {stream["codec_type"]: stream for stream in streams}


def read_first_frame(path):
    if path.suffix == ".jpg":
        return Image.open(BytesIO(path.read_bytes()))
    output_arguments = ["-frames:v", "1", "-c:v", "png", "-f", "image2pipe", "-"]
    command = ["ffmpeg", "-v", "error", "-i", path, *output_arguments]
    return Image.open(BytesIO(subprocess.check_output(command)))
