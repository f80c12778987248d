import {
  createFakeApiTransport,
  createJsonResponse,
  deferNextReview,
  REVIEW_CONTENT,
} from "@test/fakes/fakeApiTransport";

import { createApiClient, isRequestTooLarge, REQUEST_TIMEOUT_MS } from "../apiClient";

const INSTALL_ID = "0b0e8c5e-6f0c-4a53-9a55-3f1d2c7b9e10";
const VALID_REPLY = { ...REVIEW_CONTENT, quota: createFakeApiTransport().quota };

function createReview(transport, { kind = "review", signal = new AbortController().signal } = {}) {
  const upload = { request: { kind, fields: { notes: "Tight" } }, photos: [], comparePhotos: [] };
  return createApiClient(transport, INSTALL_ID).createReview(upload, signal);
}

function createTransport(response: Response) {
  return { baseUrl: "https://api.invalid", fetch: jest.fn(async (_request: Request) => response) };
}

it("sends the install ID", async () => {
  const transport = createTransport(createJsonResponse(VALID_REPLY));

  await createReview(transport);

  expect(transport.fetch.mock.lastCall[0].headers.get("X-Install-Id")).toBe(INSTALL_ID);
});

it.each([
  [400, "invalid_request", "requestRejected"],
  [404, "not_found", "serverError"],
  [408, "request_timeout", "timeout"],
  [429, "quota_exhausted", "quotaExhausted"],
  [500, "internal_error", "serverError"],
  [502, "provider_failed", "serverError"],
  [502, "unreadable_reply", "unreadableReply"],
  [503, "rate_limited", "serverBusy"],
  [504, "provider_timeout", "timeout"],
])("maps status %d with code %s to %s", async (status, code, expectedCode) => {
  const transport = createTransport(createJsonResponse({ code, message: "" }, status));

  await expect(createReview(transport)).rejects.toMatchObject({ code: expectedCode });
});

it.each([
  [200, "unreadableReply"],
  [403, "unreachable"],
  [404, "unreachable"],
  [413, "requestRejected"],
  [429, "quotaExhausted"],
  [502, "serverError"],
  [504, "timeout"],
])("maps a proxy's HTML page with status %d to %s", async (status, expectedCode) => {
  const transport = createTransport(new Response("<html></html>", { status }));

  await expect(createReview(transport)).rejects.toMatchObject({ code: expectedCode });
});

it.each([
  ["a missing section", { plans: undefined }],
  ["a blank title", { suggestedIssues: [{ ...REVIEW_CONTENT.suggestedIssues[0], title: " " }] }],
  ["a paragraph above the text limit", { evidence: ["a".repeat(20_001)] }],
  ["more text than one stored record holds", { evidence: Array(20).fill("褶".repeat(20_000)) }],
])("rejects a reply with %s as unreadable", async (_description, patch) => {
  const transport = createTransport(createJsonResponse({ ...VALID_REPLY, ...patch }));

  await expect(createReview(transport)).rejects.toMatchObject({ code: "unreadableReply" });
});

it("rejects a comparison without a summary as unreadable", async () => {
  const transport = createTransport(createJsonResponse(VALID_REPLY));

  await expect(createReview(transport, { kind: "compare" })).rejects.toMatchObject({
    code: "unreadableReply",
  });
});

it("maps a network error to unreachable", async () => {
  const transport = createFakeApiTransport();
  jest.spyOn(transport, "handleReview").mockRejectedValue(new Error("fetch failed"));

  await expect(createReview(transport)).rejects.toMatchObject({ code: "unreachable" });
});

it("aborts the request at 60 seconds and not before", async () => {
  const transport = createFakeApiTransport();
  const deferredReview = deferNextReview(transport);
  createReview(transport).catch(() => {});
  const { signal } = await deferredReview.request;

  jest.advanceTimersByTime(59_999);
  expect(signal.aborted).toBe(false);
  jest.advanceTimersByTime(1);
  expect(signal.aborted).toBe(true);
});

it("times out when the body read never settles", async () => {
  const reply = createReview(createTransport(new Response(new ReadableStream())));
  const error = reply.catch((reason) => reason);

  await jest.advanceTimersByTimeAsync(REQUEST_TIMEOUT_MS);

  expect(await error).toMatchObject({ code: "timeout" });
});

it("sends nothing if the signal is already aborted", async () => {
  const transport = createTransport(createJsonResponse(VALID_REPLY));

  await expect(createReview(transport, { signal: AbortSignal.abort() })).rejects.toThrow();

  expect(transport.fetch).not.toHaveBeenCalled();
});

describe("isRequestTooLarge", () => {
  const buildRequest = (notes: string) => ({ kind: "review" as const, fields: { notes } });
  const maxNotesBytes = 256 * 1024 - JSON.stringify(buildRequest("")).length;

  it.each([
    [0, false],
    [1, true],
  ])("returns for %d bytes above 256 KB %s", (excessBytes, expectedResult) => {
    const request = buildRequest("a".repeat(maxNotesBytes + excessBytes));

    expect(isRequestTooLarge(request)).toBe(expectedResult);
  });

  it("counts UTF-8 bytes and not characters", () => {
    expect(isRequestTooLarge(buildRequest("褶".repeat(90_000)))).toBe(true);
  });
});
