import type { ViewAngle } from "@/domain/schemas/photo";

/** SVG paths in a 120 by 120 view box. */
export interface BaseDrawing {
  viewAngle: ViewAngle;
  /** Filled shapes, from back to front. */
  outlines: string[];
  seams: string;
  stitches: string;
}

export const bodiceFront: BaseDrawing = {
  viewAngle: "front",
  outlines: ["M45 14Q60 38 75 14L96 21Q88 46 98 58L90 106Q60 112 30 106L22 58Q32 46 24 21Z"],
  seams: "M45 108V88M75 108V88",
  stitches: "M41 16Q60 45 79 16M30 101Q60 107 90 101",
};

export const bodiceBack: BaseDrawing = {
  viewAngle: "back",
  outlines: ["M45 14Q60 21 75 14L96 21Q90 46 98 58L90 106Q60 112 30 106L22 58Q30 46 24 21Z"],
  seams: "M60 18V109",
  stitches: "M41 16Q60 27 79 16M30 101Q60 107 90 101",
};

export const bodiceSide: BaseDrawing = {
  viewAngle: "side",
  outlines: [
    "M46 14Q56 15 68 22Q74 36 87 54Q91 62 86 72L82 106Q60 111 38 106Q41 82 34 56Q31 32 46 14Z",
    "M46 14Q60 10 68 22Q54 24 46 14Z",
  ],
  seams: "M57 30C43 30 43 62 58 64C72 62 70 30 57 30M58 64L60 108",
  stitches: "M39 101Q60 106 82 101",
};

export const topFront: BaseDrawing = {
  viewAngle: "front",
  outlines: [
    "M48 18Q60 36 72 18L88 25Q100 31 112 62L96 69L88 56Q85 84 89 108Q60 114 31 108Q35 84 32 56L24 69L8 62Q20 31 32 25Z",
  ],
  seams: "M46 110V90M74 110V90",
  stitches: "M44 20Q60 43 76 20M32 103Q60 109 88 103M10 58L26 65M110 58L94 65",
};

export const sleeveSide: BaseDrawing = {
  viewAngle: "side",
  outlines: [
    "M46 6Q58 6 70 13Q78 28 93 48Q97 56 92 66L88 94H32Q34 76 27 52Q25 24 46 6Z",
    "M46 6Q61 1 70 13Q55 15 46 6Z",
    "M39 48Q39 18 59 18Q79 18 80 48L76 104H46Z",
    "M47 104H75V113H47Z",
  ],
  seams: "M58 13L59 18M70 108.5h.1",
  stitches: "M46 100H76",
};

export const skirtFront: BaseDrawing = {
  viewAngle: "front",
  outlines: ["M39 22Q27 40 27 60L28 108Q60 113 92 108L93 60Q93 40 81 22Z", "M39 13H81V22H39Z"],
  seams: "M49 22L47 35M71 22L73 35",
  stitches: "M28 103Q60 108 92 103",
};

export const TROUSER_LEGS = "M34 17Q25 36 26 56L30 114H55L60 58L65 114H90L94 56Q95 36 86 17Z";
export const TROUSER_WAISTBAND = "M35 9H85L86 17H34Z";
const TROUSER_HEMS = "M30 110H55M65 110H90";

export const trousersFront: BaseDrawing = {
  viewAngle: "front",
  outlines: [TROUSER_LEGS, TROUSER_WAISTBAND],
  seams: "M60 9V58M43 17Q41 28 29 32M77 17Q79 28 91 32M63 13h.1",
  stitches: `M66 18V33Q66 39 60 40${TROUSER_HEMS}`,
};

export const trousersBack: BaseDrawing = {
  viewAngle: "back",
  outlines: trousersFront.outlines,
  seams: "M60 17V58M36 30H50M70 30H84",
  stitches: TROUSER_HEMS,
};
