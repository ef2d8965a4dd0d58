// Preloaded by the npm scripts, because Node's --env-file-if-exists prints "not found", which reads as an error.
// Loads .env, or the file that `?path=` names in the import. A variable that is already set keeps its value.
import { existsSync } from "node:fs";

const filePath = new URL(import.meta.url).searchParams.get("path") ?? ".env";
if (existsSync(filePath)) process.loadEnvFile(filePath);
