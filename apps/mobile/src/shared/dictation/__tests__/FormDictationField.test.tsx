import { act, screen } from "@testing-library/react-native";
import { AppState } from "react-native";

import { buildRecords } from "@test/builders";
import { createFakeServices, type FakeServices } from "@test/createFakeServices";
import { emitAppState, enterText, openProject, pressButton, relaunchApp } from "@test/renderApp";
import { readStoredProjects } from "@test/storedJournal";

const MICROPHONE_LABEL = "Dictate: Fit notes";

let services: FakeServices;
let recognizer: FakeServices["speechRecognizer"];

beforeEach(() => {
  jest.mocked(AppState.addEventListener).mockClear();
  services = createFakeServices();
  recognizer = services.speechRecognizer;
});

async function openEditor() {
  await openProject(buildRecords(), services);
  await pressButton("Final notes");
}

async function startDictation() {
  await openEditor();
  await pressButton(MICROPHONE_LABEL);
}

async function emitInterimResult(transcript: string) {
  await act(async () => recognizer.activeSession.emitResult({ transcript, isFinal: false }));
}

it("shows interim words after the typed text", async () => {
  await openEditor();
  await enterText("Fit notes", "Sits well.");
  await pressButton(MICROPHONE_LABEL);

  await emitInterimResult("I can");
  await emitInterimResult("I can reach");

  expect(screen.getByLabelText("Fit notes")).toHaveDisplayValue("Sits well. I can reach");
});

it("saves words that are still interim", async () => {
  await startDictation();
  await emitInterimResult("Pulls at the back");

  await pressButton("Save");

  const [{ project }] = await readStoredProjects(services);
  expect(project.finalFitNotes).toBe("Pulls at the back");
});

it("leaves no fitting draft behind when a result arrives during the save", async () => {
  await openProject(buildRecords(), services);
  await pressButton("New fitting");
  await pressButton("Dictate: Notes");
  const { emitResult } = recognizer.activeSession;
  const { multiRemove } = services.storage;
  jest.spyOn(services.storage, "multiRemove").mockImplementation((keys) => {
    emitResult({ transcript: "Late words", isFinal: true });
    return multiRemove(keys);
  });

  await pressButton("Save");
  expect(services.storage.multiRemove).toHaveBeenCalled();
  await relaunchApp(services);

  expect(screen.getByRole("button", { name: "New project" })).toBeOnTheScreen();
});

it("leaves interim words editable after a stop", async () => {
  await startDictation();
  await emitInterimResult("Pulls at the back");

  await pressButton("Stop dictating");

  expect(screen.getByDisplayValue("Pulls at the back")).toHaveProp("readOnly", false);
});

it.each([
  ["the screen closes", () => pressButton("Close")],
  ["the app enters the background", () => emitAppState("background")],
])("stops listening when %s", async (_name, leaveScreen) => {
  await startDictation();
  expect(recognizer.activeSession).not.toBeNull();

  await leaveScreen();

  expect(recognizer.activeSession).toBeNull();
});

it("listens for one field at a time", async () => {
  await startDictation();

  await pressButton("Dictate: Cutting notes");
  await emitInterimResult("Single layer");

  expect(screen.getAllByText("Listening…")).toHaveLength(1);
  expect(screen.getByLabelText("Cutting notes")).toHaveDisplayValue("Single layer");
});

it("listens in the interface language", async () => {
  services.systemSettings.getLocales.mockReturnValue([{ languageCode: "zh", regionCode: "CN" }]);
  await openProject(buildRecords(), services);
  await pressButton("定版笔记");

  await pressButton("语音输入：裁剪笔记");

  expect(recognizer.activeSession.locale.languageTag).toBe("zh");
});

it("explains a failure and keeps the interim words", async () => {
  await startDictation();
  await emitInterimResult("Pulls");

  await act(async () => recognizer.activeSession.end("network"));

  expect(screen.getByRole("alert")).toHaveTextContent(/could not be reached/);
  expect(screen.getByLabelText("Fit notes")).toHaveDisplayValue("Pulls");
});

it("does not report silence after speech as a failure", async () => {
  await startDictation();
  await emitInterimResult("Pulls");

  await act(async () => recognizer.activeSession.end("noSpeech"));

  expect(screen.queryByRole("alert")).toBeNull();
});

it("disables the microphone with a hint when the phone has no recognizer", async () => {
  jest.spyOn(recognizer, "getStatus").mockResolvedValue("missing");

  await openEditor();

  expect(screen.getByRole("button", { name: MICROPHONE_LABEL })).toBeDisabled();
  expect(screen.getAllByText(/not available on this phone/)[0]).toBeOnTheScreen();
});

describe("when permission is refused", () => {
  beforeEach(async () => {
    jest.spyOn(recognizer, "requestPermission").mockResolvedValue(false);
    await startDictation();
  });

  it("disables the microphone", () => {
    expect(screen.getByRole("button", { name: MICROPHONE_LABEL })).toBeDisabled();
  });

  it("links to the system settings", async () => {
    await pressButton("Open Settings");

    expect(services.systemSettings.openAppSettings).toHaveBeenCalledTimes(1);
  });

  it("enables the microphone on return from granting it in the system settings", async () => {
    jest.spyOn(recognizer, "getStatus").mockResolvedValue("ready");

    await emitAppState("active");

    expect(screen.getByRole("button", { name: MICROPHONE_LABEL })).toBeEnabled();
  });
});

describe("when recognition may be online", () => {
  beforeEach(async () => {
    jest
      .spyOn(recognizer, "resolveLocale")
      .mockResolvedValue({ languageTag: "en-US", isOnDevice: false });
    jest.spyOn(recognizer, "startSession");
    await startDictation();
  });

  it("starts no session without consent", async () => {
    await pressButton("Not now");

    expect(recognizer.startSession).not.toHaveBeenCalled();
  });

  it("listens after consent", async () => {
    await pressButton("Allow");

    expect(screen.getByText("Listening…")).toBeOnTheScreen();
  });

  it("does not ask again after a relaunch", async () => {
    await pressButton("Allow");
    await relaunchApp(services);
    await pressButton("Linen shift dress");
    await pressButton("Final notes");

    await pressButton(MICROPHONE_LABEL);

    expect(screen.getByText("Listening…")).toBeOnTheScreen();
  });
});
