import createClient from "openapi-fetch";
import { z } from "zod";

import { reviewContentSchema } from "@/domain/schemas/review";

import { ApiError, convertErrorResponse } from "./apiError";
import type { components, paths } from "./schema.gen";

export const REQUEST_TIMEOUT_MS = 60_000;

export type Quota = components["schemas"]["Quota"];
export type ReviewRequest = components["schemas"]["ReviewRequest"];

const quotaSchema: z.ZodType<Quota> = z.object({
  date: z.iso.date(),
  used: z.int(),
  limit: z.int(),
  resetsAt: z.iso.datetime({ offset: true }),
  providerName: z.string(),
});
const reviewReplySchema = reviewContentSchema.extend({ quota: quotaSchema });
export type ReviewReply = z.infer<typeof reviewReplySchema>;

export interface ApiTransport {
  baseUrl: string;
  fetch: (request: Request) => Promise<Response>;
}

export interface ReviewUpload {
  request: ReviewRequest;
  photos: Blob[];
  comparePhotos: Blob[];
}

/** Every method rejects with an ApiError. */
export interface ApiClient {
  getQuota: () => Promise<Quota>;
  createReview: (upload: ReviewUpload) => Promise<ReviewReply>;
}

export function createApiClient(transport: ApiTransport, installId: string): ApiClient {
  const client = createClient<paths>(transport);
  const params = { header: { "X-Install-Id": installId } };
  return {
    getQuota: () => sendRequest(quotaSchema, (signal) => client.GET("/quota", { params, signal })),
    createReview: (upload) =>
      sendRequest(reviewReplySchema, (signal) =>
        client.POST(`/${upload.request.kind}`, {
          params,
          signal,
          body: { request: upload.request },
          bodySerializer: () => createFormData(upload),
        })
      ),
  };
}

function createFormData({ request, photos, comparePhotos }: ReviewUpload): FormData {
  const formData = new FormData();
  formData.append("request", JSON.stringify(request));
  for (const photo of photos) formData.append("photos", photo);
  for (const photo of comparePhotos) formData.append("comparePhotos", photo);
  return formData;
}

interface FetchResult {
  data?: unknown;
  error?: components["schemas"]["Error"];
  response: Response;
}

async function sendRequest<Body>(
  bodySchema: z.ZodType<Body>,
  send: (signal: AbortSignal) => Promise<FetchResult>
): Promise<Body> {
  const controller = new AbortController();
  const timer = setTimeout(() => controller.abort(), REQUEST_TIMEOUT_MS);
  let result: FetchResult;
  try {
    result = await send(controller.signal);
  } catch (cause) {
    // expo/fetch does not reject with an AbortError, so only the signal identifies a timeout.
    if (controller.signal.aborted) throw new ApiError("timeout", { cause });
    throw new ApiError(cause instanceof SyntaxError ? "unreadableReply" : "unreachable", { cause });
  } finally {
    clearTimeout(timer);
  }
  if (!result.response.ok) throw convertErrorResponse(result.response.status, result.error?.code);
  const body = bodySchema.safeParse(result.data);
  if (!body.success) throw new ApiError("unreadableReply", { cause: body.error });
  return body.data;
}
