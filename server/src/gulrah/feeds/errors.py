class FeedError(Exception):
    """A feed cannot be used. The message names the cause, and the file and line if known."""
