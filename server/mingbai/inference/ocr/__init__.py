"""The PP-OCR text detection and recognition models."""
