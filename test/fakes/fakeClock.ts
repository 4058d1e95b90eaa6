/** Times without an offset, such as `2027-01-11T08:00`, are local. */
export function createFakeClock(initialTime: string) {
  let nowMs = new Date(initialTime).getTime();
  return {
    getNow: () => new Date(nowMs),
    setNow(time: string) {
      nowMs = new Date(time).getTime();
    },
    advanceByMs(durationMs: number) {
      nowMs += durationMs;
    },
  };
}
