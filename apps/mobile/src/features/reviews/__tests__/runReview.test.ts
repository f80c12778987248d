import { QueryClient } from "@tanstack/react-query";

import { deleteFitting } from "@/domain/fittingDeletion";
import { buildReviewDraft } from "@/domain/reviewSelection";
import { prepareUploadPhoto } from "@/services/photos/prepareUploadPhoto";
import { getQuotaQueryKey } from "@/shared/hooks/useQuota";
import { createAppStores } from "@/stores/AppStores";
import { buildReview } from "@test/builders";
import { listCacheFileNames } from "@test/cacheFiles";
import { createFakeServices } from "@test/createFakeServices";
import { createJsonResponse, deferNextReview, REVIEW_CONTENT } from "@test/fakes/fakeApiTransport";
import { readStoredProjects, storeProjects } from "@test/storedJournal";
import { buildTaggedRecords, REVIEW_OPTIONS } from "@test/taggedRecords";

import { runReview } from "../runReview";

const records = { ...buildTaggedRecords(), reviews: [buildReview({ status: "pending" })] };
const [photo] = records.photos;

async function createPendingReview(fieldNames = []) {
  const services = createFakeServices();
  await storeProjects(services, [records]);
  const stores = createAppStores(services);
  await stores.journalStore.getState().load();
  const queryClient = new QueryClient({ defaultOptions: { queries: { gcTime: Infinity } } });
  const draft = buildReviewDraft(
    { records, fitting: records.fittings[0] },
    { fieldNames, photoIds: [photo.id] },
    REVIEW_OPTIONS
  );
  const job = { projectId: "project-1", reviewId: "review-1", draft };
  return {
    services,
    queryClient,
    journalState: stores.journalStore.getState(),
    quotaKey: getQuotaQueryKey(stores.preferencesStore.getState().preferences.installId),
    startReview: () => runReview({ services, stores, queryClient }, job),
  };
}

it.each([
  [["markers"], photo.markers],
  [[], []],
])("uploads for the fields %j a copy with the matching pins", async (fieldNames, markers) => {
  const { services, startReview } = await createPendingReview(fieldNames);
  const handleReview = jest.spyOn(services.apiTransport, "handleReview");

  await startReview();

  const formData = await handleReview.mock.lastCall[0].formData();
  const expectedBytes = await prepareUploadPhoto(services.photoFiles, photo, markers);
  expect(Buffer.from(await formData.get("photos").arrayBuffer())).toEqual(
    Buffer.from(expectedBytes)
  );
});

it.each([0, 10])("deletes the uploaded copies when %d calls are used", async (usedCount) => {
  const { services, startReview } = await createPendingReview();
  services.apiTransport.quota.used = usedCount;

  await startReview();

  expect(await listCacheFileNames(services)).toEqual([]);
});

it("fails as photoUnavailable when a photo cannot be decoded", async () => {
  const { services, startReview } = await createPendingReview();
  await services.fileSystem.writeFile(services.photoFiles.directoryUri + photo.fileUri, "damaged");

  expect(await startReview()).toMatchObject({ status: "failed", error: "photoUnavailable" });
});

it("fails as saveFailed when storage refuses the result", async () => {
  const { services, startReview } = await createPendingReview();
  jest.spyOn(services.storage, "setItem").mockRejectedValueOnce(new Error("disk is full"));

  expect(await startReview()).toMatchObject({ status: "failed", error: "saveFailed" });
});

it.each([
  ["control characters and a lone surrogate", ["\u0000\u2028\ud83d {{count}} $t(common.save)"]],
  ["280,000 three-byte characters", Array(14).fill("褶".repeat(20_000))],
])("stores a reply with %s", async (_description, evidence) => {
  const { services, startReview } = await createPendingReview();
  const reply = { ...REVIEW_CONTENT, evidence, quota: services.apiTransport.quota };
  jest.spyOn(services.apiTransport, "handleReview").mockResolvedValue(createJsonResponse(reply));

  await startReview();

  const [{ reviews }] = await readStoredProjects(services);
  expect(reviews).toMatchObject([{ status: "done", evidence }]);
});

it("caches the quota of the reply", async () => {
  const { queryClient, quotaKey, startReview } = await createPendingReview();

  await startReview();

  expect(queryClient.getQueryData(quotaKey)).toMatchObject({ used: 1 });
});

it("marks the cached quota as exhausted on status 429", async () => {
  const { services, queryClient, quotaKey, startReview } = await createPendingReview();
  queryClient.setQueryData(quotaKey, { ...services.apiTransport.quota });
  services.apiTransport.quota.used = 10;

  await startReview();

  expect(queryClient.getQueryData(quotaKey)).toMatchObject({ used: 10 });
});

describe.each([
  [
    "the fitting",
    (state) => state.updateProject("project-1", (current) => deleteFitting(current, "fitting-1")),
  ],
  ["every project", (state) => state.updateJournal(() => new Map())],
])("deleting %s during the request", (_description, deleteRecords) => {
  async function deleteDuringRequest() {
    const { services, journalState, startReview } = await createPendingReview();
    const deferredReview = deferNextReview(services.apiTransport);
    const settledReview = startReview();
    const request = await deferredReview.request;
    await deleteRecords(journalState);
    deferredReview.sendReply();
    await settledReview;
    return { services, request };
  }

  it("aborts the request", async () => {
    const { request } = await deleteDuringRequest();

    expect(request.signal.aborted).toBe(true);
  });

  it("drops the reply", async () => {
    const { services } = await deleteDuringRequest();

    expect((await readStoredProjects(services)).flatMap(({ reviews }) => reviews)).toEqual([]);
  });
});
