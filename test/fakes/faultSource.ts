const FAULT_PROBABILITY = 0.04;
const MAX_LATENCY_TICKS = 20;

/** Decides when a scripted cloud misbehaves: as queued by a test, or at random. Nothing waits in real time. */
export function createFaultSource() {
  const queuedFaults = [];
  let random = null;
  let nowMs = 0;

  return {
    queueFault: (faultName, count = 1) => queuedFaults.push(...Array(count).fill(faultName)),
    setRandom(nextRandom) {
      random = nextRandom;

      // Any delay that the server asked for has now passed.
      nowMs += 86_400_000;
    },
    takeFault(faultName) {
      const faultIndex = queuedFaults.indexOf(faultName);
      if (faultIndex !== -1) queuedFaults.splice(faultIndex, 1);
      return faultIndex !== -1 || Boolean(random?.getChance(FAULT_PROBABILITY));
    },
    /** Returns a random index below `length`, or the middle one. */
    pickIndex: (length) => random?.getInteger(0, length - 1) ?? Math.floor(length / 2),
    pickRetryAfterSeconds: () => random?.pickValue([undefined, 2, 2, 45]),
    /** Lets concurrent calls overtake this one. */
    async waitForLatency() {
      for (let tick = random?.getInteger(0, MAX_LATENCY_TICKS); tick > 0; tick--) await null;
    },
    /** The stores' retry timer. Each reading of it takes ten seconds. */
    timer: {
      getNowMs: () => (nowMs += 10_000),
      waitForDelay: async (delayMs) => void (nowMs += delayMs)
    }
  };
}
