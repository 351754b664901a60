// Metro can't import .sql files, so the migrations ship as one JSON list.
import { readMigrationFiles } from "drizzle-orm/migrator";
import { writeFileSync } from "node:fs";

const migrationsFolder = "src/db/migrations";
const scripts = readMigrationFiles({ migrationsFolder }).map(({ sql }) => sql.join(""));
writeFileSync(`${migrationsFolder}/scripts.json`, `${JSON.stringify(scripts, null, 2)}\n`);
