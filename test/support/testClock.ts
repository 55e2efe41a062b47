export function createTestClock(initialTime = Date.parse('2027-01-08T10:00:00Z')) {
  let time = initialTime;
  return {
    now: () => time,
    uses24HourFormat: () => true,
    advance(durationMs) {
      time += durationMs;
    },
  };
}
