import { parseIntegerOptions } from "../support/command-line.ts";
import { formatCounts } from "../support/event-counter.ts";
import { runSimulation } from "./run-simulation.ts";

const { seed, customers, months } = parseIntegerOptions({ seed: 1, customers: 200, months: 36 });
console.log(`Seed ${seed}: ${customers} customers over ${months} months`);
const { counts, digest } = await runSimulation({ seed, customerCount: customers, monthCount: months });
console.log(formatCounts(counts));
console.log(`Seed ${seed} passed in ${Math.round(process.uptime())} s. Digest of the books: ${digest}`);
