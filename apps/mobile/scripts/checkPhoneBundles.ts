// Fails if an exported phone bundle contains a project file from outside index.tsx and src/.
import assert from "node:assert/strict";
import { readFileSync } from "node:fs";

interface ExportMetadata {
  fileMetadata: Record<"ios" | "android", { bundle: string }>;
}

function readExportedJson<Content>(path: string): Content {
  return JSON.parse(readFileSync(`dist/${path}`, "utf8"));
}

const { fileMetadata } = readExportedJson<ExportMetadata>("metadata.json");

for (const platform of ["ios", "android"] as const) {
  const { sources } = readExportedJson<{ sources: string[] }>(
    `${fileMetadata[platform].bundle}.map`
  );
  const projectFiles = sources.filter((source) => source.startsWith("/apps/"));
  const unexpectedFiles = projectFiles.filter(
    (source) => !/^\/apps\/mobile\/(index\.tsx$|src\/)/.test(source)
  );

  assert.ok(
    projectFiles.includes("/apps/mobile/src/App.tsx"),
    `${platform} source map does not list App.tsx`
  );
  assert.deepEqual(
    unexpectedFiles,
    [],
    `${platform} bundle contains ${unexpectedFiles.join(", ")}`
  );
  console.log(`${platform}: ${projectFiles.length} project files, none from dev/ or test/`);
}
