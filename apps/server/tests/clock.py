from datetime import UTC, datetime, timedelta


class FixedClock:
    def __init__(self):
        self.now = datetime(2027, 3, 1, 12, 0, tzinfo=UTC)

    def __call__(self):
        return self.now

    def advance(self, **duration):
        self.now += timedelta(**duration)
