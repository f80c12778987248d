import { act, fireEvent, render, screen } from "@testing-library/react-native";
import { AppState, type AppStateStatus } from "react-native";
import { ScreenStackItem } from "react-native-screens";

import { App } from "@/App";
import type { ProjectRecords } from "@/domain/journal";
import { createAppStores } from "@/stores/AppStores";

import { createFakeServices, type FakeServices } from "./createFakeServices";
import { storeProjects } from "./storedJournal";

/** Covers a chain of zero-delay timers, each of which takes 1 ms of fake time. */
const FLUSH_DURATION_MS = 10;

interface RenderAppOptions {
  /** The journal that is in storage at launch. */
  projects?: ProjectRecords[];
  services?: FakeServices;
}

/** Launches the whole app and waits for its first screen. */
export async function renderApp({
  projects,
  services = createFakeServices(),
}: RenderAppOptions = {}): Promise<FakeServices> {
  if (projects) await storeProjects(services, projects);
  await mountApp({ services, stores: createAppStores(services) });
  return services;
}

async function mountApp(props: Parameters<typeof App>[0]): Promise<void> {
  render(<App {...props} />);
  await screen.findAllByRole("button");
  await flushTasks();
}

/** Mounts the app again in the same process, as Android does when it recreates the Activity. */
export async function remountApp(): Promise<void> {
  const { services, stores } = screen.UNSAFE_getByType(App).props;
  screen.unmount();
  await mountApp({ services, stores });
}

/** Kills the app and launches it again on the same storage and files. */
export async function relaunchApp(services: FakeServices): Promise<void> {
  screen.unmount();
  await renderApp({ services });
}

/** Runs the promise callbacks, animation frames and renders that an event has queued. */
export async function flushTasks(): Promise<void> {
  await act(() => jest.advanceTimersByTimeAsync(FLUSH_DURATION_MS));
}

export async function pressControl(
  role: "button" | "radio" | "checkbox" | "switch" | "tab",
  name: string | RegExp
): Promise<void> {
  fireEvent.press(await screen.findByRole(role, { name }));
  await flushTasks();
}

export function pressButton(name: string | RegExp): Promise<void> {
  return pressControl("button", name);
}

/** Presses a button twice with no render in between. */
export async function doubleTapButton(name: string): Promise<void> {
  const button = await screen.findByRole("button", { name });
  await act(async () => {
    fireEvent.press(button);
    fireEvent.press(button);
  });
  await flushTasks();
}

export async function enterText(label: string, text: string): Promise<void> {
  fireEvent.changeText(await screen.findByLabelText(label), text);
  await flushTasks();
}

/** Sends the event of the native back button and back gesture. */
export async function dismissTopScreen(): Promise<void> {
  fireEvent(screen.UNSAFE_getAllByType(ScreenStackItem).at(-1)!, "dismissed", {
    nativeEvent: { dismissCount: 1 },
  });
  await flushTasks();
}

/** Calls the listeners that AppState's mock recorded. Clear that mock before each test. */
export async function emitAppState(appState: AppStateStatus): Promise<void> {
  const { calls } = jest.mocked(AppState.addEventListener).mock;
  await act(async () => calls.forEach(([, listener]) => listener(appState)));
}

/** Launches the app with one project and opens it. */
export async function openProject(
  records: ProjectRecords,
  services?: FakeServices
): Promise<FakeServices> {
  const appServices = await renderApp({ projects: [records], services });
  await pressButton(records.project.name);
  return appServices;
}

/** Launches the app with one project and opens one of its rounds. */
export async function openFitting(
  records: ProjectRecords,
  round = 1,
  services?: FakeServices
): Promise<FakeServices> {
  const appServices = await openProject(records, services);
  await pressButton(`Round ${round}`);
  return appServices;
}
