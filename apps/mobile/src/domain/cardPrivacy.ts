import type { ProjectRecords } from "./journal";
import { findById } from "./recordList";
import { findLatestReview } from "./reviews";
import type { Fitting } from "./schemas/fitting";
import type { Fabric } from "./schemas/project";
import { normalizeSearchText } from "./searchText";

/**
 * Returns the fabric notes of the fitting's latest review, without those that could reveal a private
 * fabric. A review sees the round's fabric in the photos, and may be older than a fabric's private flag.
 */
export function listShareableFabricNotes(records: ProjectRecords, fitting: Fitting): string[] {
  const notes = findLatestReview(records, fitting.id)?.fabricNotes ?? [];
  const privateFabrics = records.project.fabrics.filter((fabric) => fabric.isPrivate);
  if (privateFabrics.length === 0) return notes;

  const publicFabrics = records.project.fabrics.filter((fabric) => !fabric.isPrivate);
  if (!findById(publicFabrics, fitting.fabricId)) return [];

  const publicWords = publicFabrics.flatMap(listFabricWords);
  const privateWords = privateFabrics
    .flatMap(listFabricWords)
    .filter((word) => !publicWords.includes(word));
  return notes.filter((note) => !splitWords(note).some((word) => privateWords.includes(word)));
}

/** Matches whole words, so the name "Al" is not found in "alteration". */
export function containsName(text: string, name: string): boolean {
  const phrase = splitWords(name).join(" ");
  return phrase !== "" && ` ${splitWords(text).join(" ")} `.includes(` ${phrase} `);
}

function listFabricWords({ name, fiber, weight }: Fabric): string[] {
  return [name, fiber, weight].flatMap(splitWords);
}

/** Chinese has no word separator, so each of its characters counts as a word. */
function splitWords(text: string): string[] {
  const separatedText = normalizeSearchText(text).replace(/[\u3400-\u9fff]/g, " $& ");
  return separatedText.match(/[\p{L}\p{N}]+/gu) ?? [];
}
