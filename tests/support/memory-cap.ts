// Preloaded into a server process. --max-old-space-size would not count Buffers or the image decoder's memory.
const CHECK_INTERVAL_MS = 20;
const limitMb = Number(process.env.MEMORY_CAP_MB);

setInterval(() => {
  const peakMb = Math.round(process.resourceUsage().maxRSS / 1024);
  if (peakMb > limitMb)
    throw new Error(`Resident memory reached ${peakMb} MB, over MEMORY_CAP_MB of ${limitMb}`);
}, CHECK_INTERVAL_MS).unref();
