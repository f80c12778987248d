import type { GuideEntryId } from "@/domain/fitGuide/GuideEntry";

import {
  bodiceBack,
  bodiceFront,
  bodiceSide,
  skirtFront,
  sleeveSide,
  topFront,
  TROUSER_LEGS,
  TROUSER_WAISTBAND,
  trousersBack,
  trousersFront,
  type BaseDrawing,
} from "./baseDrawings";

/** A base drawing, reshaped where the problem changes the silhouette, with the problem drawn over it. */
export interface Diagram extends BaseDrawing {
  /** Folds, strain lines and misplaced seams. */
  folds: string;
  /** Closed shapes where the cloth stands away. */
  gaps?: string;
  /** Where a misplaced seam or edge belongs. */
  targets?: string;
  /** Repeats folds, gaps and targets on the other side of the centre line. */
  isMirrored?: boolean;
}

export const DIAGRAMS: Record<GuideEntryId, Diagram> = {
  frontNeckGape: {
    ...bodiceFront,
    gaps: "M45 14Q60 36 75 14Q77 28 70 32Q67 40 60 37Q53 40 50 32Q43 28 45 14Z",
    folds: "M50 34L47 46M60 39V50M70 34L73 46",
  },
  backNeckGape: {
    ...bodiceBack,
    gaps: "M45 14Q60 7 75 14Q73 28 60 28Q47 28 45 14Z",
    folds: "M51 28L49 41M69 28L71 41",
  },
  shoulderSlopeShallow: {
    ...bodiceFront,
    isMirrored: true,
    folds: "M40 23Q38 36 31 45M45 30Q41 47 29 56M50 38Q44 56 29 65",
  },
  shoulderSlopeSteep: {
    ...bodiceFront,
    isMirrored: true,
    folds: "M28 23L52 41M28 27L47 50M29 33L40 54M48 33Q54 36 60 36",
  },
  shoulderSeamLong: {
    ...topFront,
    isMirrored: true,
    gaps: "M32 25Q37 42 32 56Q29 43 20 37Q26 28 32 25Z",
    folds: "M20 37Q29 43 32 56M18 46Q22 48 24 54",
    targets: "M32 17V25Q37 42 32 56",
  },
  shoulderSeamShort: {
    ...topFront,
    isMirrored: true,
    folds: "M41 21Q45 42 32 56M38 28L22 41M38 35L20 50M36 43L23 56",
    targets: "M31 15V30",
  },
  shoulderSeamBack: {
    ...bodiceSide,
    folds: "M49 18L48 35M72 38L78 55M78 14Q64 2 44 7M50 2L44 7L51 10",
    targets: "M58 22V34",
  },
  bustStrain: {
    ...bodiceFront,
    outlines: ["M45 14Q60 38 75 14L96 21Q88 46 98 58L90 106Q60 92 30 106L22 58Q32 46 24 21Z"],
    seams: "M45 100V88M75 100V88",
    stitches: "M41 16Q60 45 79 16",
    isMirrored: true,
    folds: "M40 56L31 46M38 61L27 60M39 66L28 76M43 69L35 87M51 59H60M51 65H60M44.5 62h.1",
    targets: "M30 106Q45 109 60 109",
  },
  bustSlack: {
    ...bodiceFront,
    isMirrored: true,
    folds: "M37 48Q31 64 39 77M45 47Q39 56 45 62Q50 69 44 79M53 50Q57 64 51 76",
  },
  dartHeight: {
    ...bodiceFront,
    isMirrored: true,
    gaps: "M23 62L45 48L24 69Z",
    folds: "M47 43Q52 47 48 53",
    targets: "M40 70a5 5 0 1 0 10 0a5 5 0 1 0-10 0M26 80L38 73",
  },
  upperBackShort: {
    ...bodiceSide,
    outlines: [
      "M43 20Q56 15 68 22Q74 36 87 54Q91 62 86 72L82 106Q56 108 31 93Q34 76 30 54Q28 34 43 20Z",
      "M43 20Q57 12 68 22Q54 27 43 20Z",
    ],
    stitches: "M33 89Q57 103 82 101",
    folds: "M35 42Q40 62 53 74M34 56Q40 75 54 85M35 72Q42 87 54 95M31 93Q45 102 60 105",
    targets: "M30 107H80",
  },
  backNarrow: { ...bodiceBack, folds: "M31 35H89M32 43H88M31 51H89M34 59H86" },
  backWaistPooling: {
    ...bodiceBack,
    folds: "M45 74Q60 81 75 74M38 81Q60 90 82 81M36 89Q60 98 84 89M43 98Q60 104 77 98",
  },
  armholeGape: {
    ...bodiceFront,
    isMirrored: true,
    gaps: "M26 32Q30 42 38 49Q30 52 22 58Q28 47 26 32Z",
    folds: "M38 49L45 58M33 56L39 61",
  },
  armholeDeep: {
    ...topFront,
    outlines: [
      "M44 24Q56 40 68 23L82 24L104 8L116 26L88 66L86 94Q60 110 27 110Q31 88 28 66L22 73L6 66Q16 37 28 31Z",
    ],
    seams: "M28 31Q35 48 28 66M82 24Q78 50 88 66",
    stitches: "M40 26Q56 47 72 24M101 11L113 29",
    folds: "M88 58L104 30M83 69L58 90M84 76L69 94M80 63L52 79M101 88V66M96 72L101 66L106 72",
    targets: "M32 111H88",
  },
  sleeveNarrow: {
    ...sleeveSide,
    folds: "M42 44Q59 48 77 44M42 52Q59 56 77 52M43 60Q59 64 77 60M44 68Q60 72 76 68",
  },
  sleeveCapLow: { ...sleeveSide, folds: "M55 24L43 50M57 34L45 66M63 24L76 50M61 34L75 66" },
  sleeveCapPuckers: {
    ...sleeveSide,
    folds:
      "M40 39L46 41M43 30L49 35M48 23L52 30M55 19L56 28M63 19L62 28M70 23L66 30M76 30L70 35M79 39L73 41",
  },
  waistSeamHeight: {
    ...bodiceFront,
    outlines: [
      "M49 8Q60 24 71 8L85 13Q81 30 87 39L80 68L96 111Q60 118 24 111L40 68L33 39Q39 30 35 13Z",
    ],
    seams: "M49 80L43 107M60 80V109M71 80L77 107",
    stitches: "M45 10Q60 30 75 10",
    folds: "M37 53Q60 57 83 53M100 53V68M96 64L100 68L104 64",
    targets: "M30 68Q60 73 90 68",
  },
  waistbandTight: {
    ...skirtFront,
    outlines: ["M42 22Q27 28 27 60L28 108Q60 113 92 108L93 60Q93 28 78 22Z"],
    gaps: "M40 13H80Q76 17 78 22H42Q44 17 40 13Z",
    folds:
      "M41 28Q60 25 79 28M37 35Q60 31 83 35M20 17H33M29 13L33 17L29 21M100 17H87M91 13L87 17L91 21",
  },
  backWaistGape: {
    ...trousersBack,
    outlines: [TROUSER_LEGS, "M35 9H85L86 17Q60 38 34 17Z"],
    seams: "M60 28V58M36 36H50M70 36H84",
    gaps: "M35 9Q60 3 85 9Q60 31 35 9Z",
    folds: "M52 29L54 38M68 29L66 38",
  },
  abdomenStrain: {
    ...skirtFront,
    outlines: ["M39 22Q27 40 27 60L28 108Q60 92 92 108L93 60Q93 40 81 22Z", "M39 13H81V22H39Z"],
    stitches: "M28 103Q60 87 92 103",
    isMirrored: true,
    folds: "M52 38L37 34M52 43L32 48M54 48L33 66M57 52L43 79",
    targets: "M28 108Q44 111 60 111",
  },
  hipStrain: {
    ...skirtFront,
    folds: "M34 43Q60 46 86 43M30 51Q60 54 90 51M30 59Q60 62 90 59M33 67Q60 70 87 67",
  },
  hipCurveSlack: {
    ...skirtFront,
    isMirrored: true,
    gaps: "M35 29Q9 50 27 76Q29 50 35 29Z",
    folds: "M37 42Q33 54 35 68",
  },
  hemUneven: {
    ...skirtFront,
    outlines: [
      "M39 24Q27 42 28 62L32 109Q66 107 97 93L95 52Q94 32 81 19Z",
      "M38 15L80 10L81 19L39 24Z",
    ],
    stitches: "M32 104Q66 102 97 88",
    folds: "M85 37L42 68M87 45L48 85M89 55L66 88M32 109Q66 107 97 93",
    targets: "M36 111H98",
  },
  seatStrain: {
    ...trousersBack,
    outlines: [
      "M34 17Q25 36 26 56L30 114H55L60 58L65 114H90L94 56Q95 36 86 17L60 27Z",
      "M35 9L60 19L85 9L86 17L60 27L34 17Z",
    ],
    seams: "M60 19V58",
    isMirrored: true,
    folds: "M35 9L60 19M33 30L55 40M31 41L55 47M32 53H55",
    targets: "M39 8H60",
  },
  seatSlack: {
    ...trousersBack,
    isMirrored: true,
    folds: "M31 54Q42 66 56 60M32 64Q43 75 55 69M34 75Q44 84 54 78",
  },
  frontCrotchShort: {
    ...trousersFront,
    isMirrored: true,
    folds: "M56 51L40 35M55 55L33 43M54 59L32 54",
  },
  frontCrotchLong: {
    ...trousersFront,
    isMirrored: true,
    folds: "M57 45Q42 46 32 60M56 52Q44 55 35 71M55 59Q47 65 42 81",
  },
  crotchDepthLong: {
    ...trousersFront,
    outlines: [
      "M34 17Q25 36 26 56L30 114H55L60 82L65 114H90L94 56Q95 36 86 17Z",
      TROUSER_WAISTBAND,
    ],
    seams: `${trousersFront.seams}M60 58V82`,
    folds: "M45 58Q60 74 75 58M43 66Q60 84 77 66M48 78Q60 87 72 78",
    targets: "M38 53H82",
  },
  thighStrain: {
    ...trousersFront,
    isMirrored: true,
    folds: "M29 62Q43 65 57 63M29 69Q43 72 56 70M30 76Q43 79 56 77",
  },
  offGrain: {
    ...trousersFront,
    seams: `${trousersFront.seams}M43 40V114`,
    folds: "M92 46Q90 84 67 112M90 78Q86 96 78 108",
    targets: "M77 40V114",
  },
};
