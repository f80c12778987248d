import "./shell.css";

import { useRef, useState, type ReactElement } from "react";

import {
  getApiBaseUrl,
  getPreviewFlag,
  PREVIEW_FLAG_LABELS,
  setPreviewFlag,
  type PreviewFlag,
} from "../previewSettings";
import { createSampleJournal } from "../samples/sampleJournal";

const PROVIDER_MODE_LABELS = {
  normal: "Sample review",
  delay: "Slow reply",
  error: "Status 500",
  malformed: "Malformed reply",
};

/** The page around the app: a phone-sized frame and the panel that controls the stand-ins. */
export function PreviewShell(): ReactElement {
  const frameRef = useRef<HTMLIFrameElement>(null);
  const [providerError, setProviderError] = useState("");

  async function loadSampleJournal(): Promise<void> {
    if (!confirm("Replace the preview’s journal with the sample journal?")) return;
    await frameRef.current?.contentWindow?.preview?.loadJournal(createSampleJournal());
  }

  async function setProviderMode(mode: string): Promise<void> {
    const response = await fetch(`${getApiBaseUrl()}/dev/provider-mode/${mode}`, {
      method: "PUT",
    }).catch(() => null);
    setProviderError(response?.ok ? "" : "The dev server’s stand-in provider is not running.");
  }

  return (
    <main className="shell">
      <iframe ref={frameRef} src="/?app" title="Basteline" />
      <aside>
        <h1>Basteline preview</h1>
        <button onClick={loadSampleJournal}>Load the sample journal</button>
        <h2>Phone</h2>
        {(Object.keys(PREVIEW_FLAG_LABELS) as PreviewFlag[]).map((flag) => (
          <label key={flag}>
            <input
              type="checkbox"
              defaultChecked={getPreviewFlag(flag)}
              onChange={(event) => setPreviewFlag(flag, event.target.checked)}
            />
            {PREVIEW_FLAG_LABELS[flag]}
          </label>
        ))}
        <h2>AI provider</h2>
        <select aria-label="AI provider" onChange={(event) => setProviderMode(event.target.value)}>
          {Object.entries(PROVIDER_MODE_LABELS).map(([mode, label]) => (
            <option key={mode} value={mode}>
              {label}
            </option>
          ))}
        </select>
        <p role="alert">{providerError}</p>
      </aside>
    </main>
  );
}
