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

/** Answers the three API routes from memory and counts each review against `quota`. */
export function createFakeApiTransport(): ApiTransport & { quota: Quota } {
  const quota = {
    date: "2027-01-08",
    used: 0,
    limit: 10,
    resetsAt: "2027-01-09T00:00:00Z",
    providerName: "Sample AI",
  };
  return {
    quota,
    baseUrl: "https://api.invalid",
    async fetch(request) {
      if (request.url.endsWith("/quota")) return createJsonResponse(quota);
      if (quota.used >= quota.limit)
        return createJsonResponse({ code: "quota_exhausted", message: "" }, 429);
      quota.used += 1;
      const summary = request.url.endsWith("/compare")
        ? "The later round lies smoother."
        : undefined;
      return createJsonResponse({ ...REVIEW_CONTENT, summary, quota });
    },
  };
}
