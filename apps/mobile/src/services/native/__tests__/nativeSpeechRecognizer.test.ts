import { getLocales } from "expo-localization";
import { ExpoSpeechRecognitionModule } from "expo-speech-recognition";
import { EventEmitter } from "node:events";
import { Platform } from "react-native";

import { createNativeSpeechRecognizer } from "../nativeSpeechRecognizer";

jest.mock("expo-localization", () => ({ getLocales: jest.fn() }));
jest.mock("expo-speech-recognition", () => ({ ExpoSpeechRecognitionModule: {} }));

const ON_DEVICE_LOCALE = { languageTag: "en-US", isOnDevice: true };
const speechModule = jest.mocked(ExpoSpeechRecognitionModule);
let events: EventEmitter;

function setPlatform(os: "ios" | "android", version = 33) {
  jest.replaceProperty(Platform, "OS", os);
  jest.spyOn(Platform, "Version", "get").mockReturnValue(version);
}

function setSystemLocale(languageTag: string, regionCode: string) {
  const [languageCode, languageRegionCode = null] = languageTag.split("-");
  jest.mocked(getLocales).mockReturnValue([{ languageCode, languageRegionCode, regionCode }]);
}

async function startSession(
  locale = ON_DEVICE_LOCALE,
  recognizer = createNativeSpeechRecognizer()
) {
  const onResult = jest.fn();
  const session = recognizer.startSession(locale, onResult);
  await jest.advanceTimersByTimeAsync(0);
  return { ...session, onResult, recognizer };
}

beforeEach(() => {
  jest.clearAllTimers();
  events = new EventEmitter();
  const locales = ["en-GB", "en-US", "zh-CN"];
  Object.assign(speechModule, {
    isRecognitionAvailable: jest.fn(() => true),
    supportsOnDeviceRecognition: jest.fn(() => true),
    getSupportedLocales: jest.fn(async () => ({ locales, installedLocales: locales })),
    getPermissionsAsync: jest.fn(),
    requestPermissionsAsync: jest.fn(),
    start: jest.fn(),
    stop: jest.fn(),
    abort() {
      events.emit("error", { error: "aborted" });
      events.emit("end");
    },
    addListener(eventName, listener) {
      events.on(eventName, listener);
      return { remove: () => events.off(eventName, listener) };
    },
  });
});

afterEach(() => jest.restoreAllMocks());

describe("permissions", () => {
  it.each([
    [{ status: "granted", granted: true, canAskAgain: true }, "ready"],
    [{ status: "undetermined", granted: false, canAskAgain: true }, "undetermined"],
    [{ status: "denied", granted: false, canAskAgain: true }, "undetermined"],
    [{ status: "denied", granted: false, canAskAgain: false }, "denied"],
  ])("maps %j to the status %s", async (response, expectedStatus) => {
    speechModule.getPermissionsAsync.mockResolvedValue(response);

    expect(await createNativeSpeechRecognizer().getStatus()).toBe(expectedStatus);
  });

  it("reports a missing recognizer", async () => {
    speechModule.isRecognitionAvailable.mockReturnValue(false);

    expect(await createNativeSpeechRecognizer().getStatus()).toBe("missing");
  });

  it.each([true, false])("resolves a request to granted: %s", async (granted) => {
    speechModule.requestPermissionsAsync.mockResolvedValue({ granted });

    expect(await createNativeSpeechRecognizer().requestPermission()).toBe(granted);
  });
});

describe("resolveLocale", () => {
  const { resolveLocale } = createNativeSpeechRecognizer();

  it.each([
    ["en-GB", "GB", "en", "en-GB", true],
    ["en", "US", "en", "en-US", true],
    ["zh-CN", "CN", "zh", "zh-CN", true],
    ["en-GB", "GB", "zh", "zh-CN", false],
    ["en-GB", "US", "en", "en-GB", false],
    ["en-NL", "NL", "en", "en-US", false],
  ])(
    "on iOS set to %s in %s resolves %s to %s, on-device: %s",
    async (systemTag, regionCode, language, languageTag, isOnDevice) => {
      setPlatform("ios");
      setSystemLocale(systemTag, regionCode);

      expect(await resolveLocale(language)).toEqual({ languageTag, isOnDevice });
    }
  );

  it.each([
    [["en-US", "en-AU"], "en", "en-AU", true],
    [["cmn-Hans-CN"], "zh", "cmn-Hans-CN", true],
    [["en-US"], "zh", "zh-CN", false],
    [[], "en", "en-US", false],
  ])(
    "on Android with %j installed resolves %s to %s, on-device: %s",
    async (installedLocales, language, languageTag, isOnDevice) => {
      setPlatform("android");
      setSystemLocale("en-AU", "AU");
      speechModule.getSupportedLocales.mockResolvedValue({ locales: ["zh-CN"], installedLocales });

      expect(await resolveLocale(language)).toEqual({ languageTag, isOnDevice });
    }
  );

  it.each(["ios", "android"] as const)("is online on %s without on-device support", async (os) => {
    setPlatform(os);
    setSystemLocale("en-US", "US");
    speechModule.supportsOnDeviceRecognition.mockReturnValue(false);

    expect(await resolveLocale("en")).toMatchObject({ isOnDevice: false });
  });

  it("is online when the Android recognizer rejects the query", async () => {
    setPlatform("android");
    setSystemLocale("en-US", "US");
    speechModule.getSupportedLocales.mockRejectedValue(new Error("error_14"));

    expect(await resolveLocale("en")).toMatchObject({ isOnDevice: false });
  });
});

describe("startSession", () => {
  it.each([
    ["ios", 18, false, { requiresOnDeviceRecognition: true, continuous: true }],
    ["android", 33, true, { requiresOnDeviceRecognition: true, continuous: true }],
    ["android", 32, false, { requiresOnDeviceRecognition: false, continuous: false }],
  ] as const)(
    "on %s %i with on-device: %s passes %j",
    async (os, version, isOnDevice, expectedOptions) => {
      setPlatform(os, version);

      await startSession({ languageTag: "zh-CN", isOnDevice });

      expect(speechModule.start.mock.calls).toMatchObject([
        [{ lang: "zh-CN", ...expectedOptions }],
      ]);
    }
  );

  it.each([
    ["result", { isFinal: false, results: [{ transcript: " Hem" }] }, "Hem", false],
    ["result", { isFinal: true, results: [] }, "", true],
    ["nomatch", null, "", true],
  ])("forwards the event %s %j", async (eventName, payload, transcript, isFinal) => {
    const { onResult } = await startSession();

    events.emit(eventName, payload);

    expect(onResult.mock.calls).toEqual([[{ transcript, isFinal }]]);
  });

  it.each([
    ["no-speech", "noSpeech"],
    ["network", "network"],
    ["language-not-supported", "unavailable"],
    ["interrupted", "unknown"],
  ])(
    "ends after the error %s with %s, even without an end event",
    async (error, expectedFailure) => {
      const { outcome } = await startSession();

      events.emit("error", { error });
      jest.runAllTimers();

      expect(await outcome).toBe(expectedFailure);
    }
  );

  it("aborts without a failure when a stop times out", async () => {
    const { stop, outcome } = await startSession();

    stop();
    jest.runAllTimers();

    expect(await outcome).toBeNull();
  });

  it("removes its listeners and timer at the end", async () => {
    const { stop } = await startSession();

    stop();
    events.emit("end");

    expect([events.eventNames(), jest.getTimerCount()]).toEqual([[], 0]);
  });

  it("sends a late result to the session that a new one is replacing", async () => {
    const first = await startSession();
    const second = await startSession(ON_DEVICE_LOCALE, first.recognizer);

    events.emit("result", { isFinal: true, results: [{ transcript: "Hem" }] });

    expect(first.onResult).toHaveBeenCalledTimes(1);
    expect(second.onResult).not.toHaveBeenCalled();
  });

  it("never opens the microphone for a session that is stopped immediately", async () => {
    const { stop, outcome } = createNativeSpeechRecognizer().startSession(
      ON_DEVICE_LOCALE,
      jest.fn()
    );

    stop();
    await outcome;

    expect(speechModule.start).not.toHaveBeenCalled();
  });
});
