import type { ReviewContent } from "@/domain/schemas/review";
import type { ApiTransport, Quota } from "@/services/api/apiClient";

export const REVIEW_CONTENT: ReviewContent = {
  evidence: ["Diagonal folds run from the bust point to the side seam."],
  suggestedIssues: [
    {
      title: "Too little room at the bust",
      area: "bust",
      description: "The folds point at the apex.",
      confidence: "high",
    },
    {
      title: "Front armhole gapes",
      area: "armhole",
      description: "The edge stands away.",
      confidence: "med",
    },
    {
      title: "Fabric pools at the back waist",
      area: "back",
      description: "The back is too long.",
      confidence: "low",
    },
  ],
  plans: ["Slash the muslin over the bust point."],
  fabricNotes: ["Linen relaxes with wear."],
  nextSteps: ["Take a back photo."],
};

export function createJsonResponse(body: unknown, status = 200): Response {
  return new Response(JSON.stringify(body), { status });
}

interface FakeApiTransport extends ApiTransport {
  quota: Quota;
  handleQuota: (request: Request) => Promise<Response>;
  /** Handles POST /review and POST /compare. */
  handleReview: (request: Request) => Promise<Response>;
}

/** Answers the API routes from memory and counts each review. A test spies on one handler to change it. */
export function createFakeApiTransport(): FakeApiTransport {
  const quota = {
    date: "2027-01-08",
    used: 0,
    limit: 10,
    resetsAt: "2027-01-09T00:00:00Z",
    providerName: "Sample AI",
  };
  const transport: FakeApiTransport = {
    quota,
    baseUrl: "https://api.invalid",
    fetch: (request) =>
      request.url.endsWith("/quota")
        ? transport.handleQuota(request)
        : transport.handleReview(request),
    handleQuota: async () => createJsonResponse(quota),
    async handleReview(request) {
      if (quota.used >= quota.limit)
        return createJsonResponse({ code: "quota_exhausted", message: "" }, 429);
      quota.used += 1;
      const summary = request.url.endsWith("/compare")
        ? "The later round lies smoother."
        : undefined;
      return createJsonResponse({ ...REVIEW_CONTENT, summary, quota });
    },
  };
  return transport;
}

interface DeferredReview {
  /** Resolves when the transport receives the request. */
  request: Promise<Request>;
  sendReply: () => void;
}

/** Delays the reply to the next review until sendReply is called. It ignores the abort signal. */
export function deferNextReview(transport: FakeApiTransport): DeferredReview {
  const { handleReview } = transport;
  let sendReply = (): void => {};
  const replyAllowed = new Promise<void>((resolve) => (sendReply = resolve));
  const request = new Promise<Request>((resolve) => {
    transport.handleReview = async (receivedRequest) => {
      transport.handleReview = handleReview;
      resolve(receivedRequest);
      await replyAllowed;
      return handleReview(receivedRequest);
    };
  });
  return { request, sendReply };
}
