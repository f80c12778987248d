import plist from "@expo/plist";
import { AndroidConfig } from "expo/config-plugins";
import { execFileSync } from "node:child_process";
import { cpSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";

import chineseStrings from "../locales/zh-Hans.json";

const APP_DIRECTORY = path.join(__dirname, "..");
const projectDirectory = mkdtempSync(path.join(tmpdir(), "basteline-prebuild-"));

function runExpo(commandArguments: string[], environment = {}): string {
  return execFileSync(process.execPath, [require.resolve("expo/bin/cli"), ...commandArguments], {
    cwd: projectDirectory,
    env: { ...process.env, EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1", ...environment },
    encoding: "utf8",
    stdio: "pipe",
  });
}

function readProjectFile(relativePath: string): string {
  return readFileSync(path.join(projectDirectory, relativePath), "utf8");
}

beforeAll(() => {
  for (const name of ["app.config.ts", "package.json", "assets", "locales"]) {
    cpSync(path.join(APP_DIRECTORY, name), path.join(projectDirectory, name), { recursive: true });
  }
  symlinkSync(
    path.join(APP_DIRECTORY, "../../node_modules"),
    path.join(projectDirectory, "node_modules")
  );
  runExpo(["prebuild", "--no-install"]);
});

afterAll(() => rmSync(projectDirectory, { recursive: true }));

describe("release configuration", () => {
  const readConfig = (apiBaseUrl: string) =>
    runExpo(["config", "--json"], { NODE_ENV: "production", API_BASE_URL: apiBaseUrl });

  it.each(["", "http://api.example"])("fails with API_BASE_URL %j", (apiBaseUrl) => {
    expect(() => readConfig(apiBaseUrl)).toThrow("API_BASE_URL must be an https URL");
  });

  it("passes an https API_BASE_URL to the app", () => {
    expect(JSON.parse(readConfig("https://api.example")).extra.apiBaseUrl).toBe(
      "https://api.example"
    );
  });
});

describe("iOS project", () => {
  const readInfoPlist = () => plist.parse(readProjectFile("ios/Basteline/Info.plist"));

  it.each(["Camera", "PhotoLibrary", "PhotoLibraryAdd", "Microphone", "SpeechRecognition"])(
    "explains the %s permission in English and Chinese",
    (permission) => {
      const key = `NS${permission}UsageDescription`;

      expect(readInfoPlist()[key]).toMatch(/^Basteline /);
      expect(readProjectFile("ios/Basteline/Supporting/zh-Hans.lproj/InfoPlist.strings")).toContain(
        chineseStrings.ios[key]
      );
    }
  );

  it("keeps the journal's records in device backups", () => {
    expect(readInfoPlist().RCTAsyncStorageExcludeFromBackup).toBe(false);
  });
});

describe("Android project", () => {
  async function readManifest() {
    const manifestPath = path.join(projectDirectory, "android/app/src/main/AndroidManifest.xml");
    return (await AndroidConfig.Manifest.readAndroidManifestAsync(manifestPath)).manifest;
  }

  async function listPermissions(mergeRule: "remove" | undefined) {
    const permissions = (await readManifest())["uses-permission"].map((element) => element.$);
    return permissions
      .filter((permission) => permission["tools:node"] === mergeRule)
      .map((permission) => permission["android:name"].replace("android.permission.", ""))
      .sort();
  }

  it("requests only the expected permissions", async () => {
    expect(await listPermissions(undefined)).toEqual([
      "INTERNET",
      "READ_EXTERNAL_STORAGE",
      "RECORD_AUDIO",
      "VIBRATE",
      "WRITE_EXTERNAL_STORAGE",
    ]);
  });

  it("removes the permissions that libraries add without need", async () => {
    expect(await listPermissions("remove")).toEqual([
      "READ_MEDIA_VISUAL_USER_SELECTED",
      "SYSTEM_ALERT_WINDOW",
    ]);
  });

  it("disables cloud backup", async () => {
    expect((await readManifest()).application[0].$["android:allowBackup"]).toBe("false");
  });

  it("raises the AsyncStorage database limit to 512 MB", () => {
    expect(readProjectFile("android/gradle.properties")).toContain(
      "AsyncStorage_db_size_in_MB=512"
    );
  });
});
