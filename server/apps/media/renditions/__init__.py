"""Conversion of an uploaded file into renditions. Uses neither the database nor a storage."""
