/** The limiter's look-ahead at 48 kHz. */
export const LATENCY_FRAMES = 64;

/** Returns `samples` as a host that compensates the latency places them. */
export const removeLatency = samples => samples.subarray(LATENCY_FRAMES);
