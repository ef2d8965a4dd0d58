import { parseIntegerOptions } from "../support/command-line.ts";
import { formatCounts } from "../support/event-counter.ts";
import { runCrashTest } from "./run-crash-test.ts";

const { rounds: roundCount } = parseIntegerOptions({ rounds: 50 });
const counts = await runCrashTest(roundCount, console.log);
console.log(formatCounts(counts));
console.log(`Passed in ${Math.round(process.uptime())} s: every payment taken was credited exactly once.`);
