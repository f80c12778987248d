import type { GuideEntry } from "../GuideEntry";

export const bustAndBackEntries: GuideEntry[] = [
  {
    id: "bustStrain",
    area: "bust",
    garmentParts: ["bodice"],
    startingAmount: { cm: 1.3, in: 0.5 },
    confusedWith: ["armholeGape", "dartHeight"],
    searchTerms: "FBA full bust adjustment drag lines tight cup 胸量不足 加大胸围",
    text: {
      en: {
        title: "Lines radiate from the bust",
        symptom: "Taut lines fan out from the bust points, and the front hem lifts.",
        cause: "The front may be drafted with too little length and width over the bust.",
        test: "Slash a cross over each bust point and measure how far it opens both ways.",
        change:
          "Make a full bust adjustment: slash and spread the front, which also deepens the dart.",
        amountNote: "On each side, for each cup size.",
      },
      zh: {
        title: "胸点周围有放射状拉纹",
        symptom: "拉纹从胸点向四周散开，前下摆起吊。",
        cause: "可能是前片胸部的长度和宽度不足。",
        test: "在两侧胸点剪十字口，量出横竖各张开多少。",
        change: "剪开拉展前片，加大胸量，胸省随之加深。",
        amountNote: "每差一个罩杯，每侧增加的量。",
      },
    },
  },
  {
    id: "bustSlack",
    area: "bust",
    garmentParts: ["bodice"],
    startingAmount: { cm: 0.6, in: 0.25 },
    confusedWith: ["dartHeight", "shoulderSlopeShallow"],
    searchTerms: "SBA small bust adjustment baggy loose cup 胸量过多",
    text: {
      en: {
        title: "Empty folds at the bust",
        symptom: "The bust shaping collapses into soft folds, and the front hem droops.",
        cause: "The front may be drafted with too much bust shaping.",
        test: "Pin one tuck across and one down through each bust point.",
        change:
          "Make a small bust adjustment: slash and overlap the front, which also narrows the dart.",
        amountNote: "On each side.",
      },
      zh: {
        title: "胸部有空褶",
        symptom: "胸部塌成松软的褶，前下摆下垂。",
        cause: "可能是前片胸量过多。",
        test: "经过两侧胸点，横竖各别一道褶。",
        change: "剪开重叠前片，减小胸量，胸省随之变小。",
        amountNote: "每侧减去的量。",
      },
    },
  },
  {
    id: "dartHeight",
    area: "bust",
    garmentParts: ["bodice"],
    startingAmount: { cm: 1, in: 0.375 },
    confusedWith: ["bustStrain", "bustSlack"],
    searchTerms: "lower raise move dart apex high low 胸点偏高 胸点偏低 BP",
    text: {
      en: {
        title: "Dart misses the bust point",
        symptom: "The dart aims above or below the bust point and leaves a bubble at its tip.",
        cause: "The pattern’s bust point may be at a different height.",
        test: "Mark the bust point on the muslin and measure up or down to the line of the dart.",
        change: "Move the whole dart, or the princess curve, by the measured distance.",
        amountNote: "A common offset. Use what you measure.",
      },
      zh: {
        title: "省尖没有对准胸点",
        symptom: "省道指向胸点上方或下方，省尖处起包。",
        cause: "可能是纸样的胸高位置不合适。",
        test: "在坯样上标出胸点，量出它与省道指向的高度差。",
        change: "按量得的距离平移整个省道或公主线弧度。",
        amountNote: "常见的偏差量，以实测为准。",
      },
    },
  },
  {
    id: "upperBackShort",
    area: "back",
    garmentParts: ["bodice"],
    startingAmount: { cm: 1, in: 0.375 },
    confusedWith: ["shoulderSeamBack", "backNeckGape"],
    searchTerms: "high round rounded back adjustment 圆背 驼背 后背长度不足",
    text: {
      en: {
        title: "Back neck pulls down, hem lifts",
        symptom: "Lines run from the upper back toward the sides, and the back hem rides up.",
        cause: "The upper back may be too short at the centre.",
        test: "Slash across the upper back, from armhole to armhole, and let it open.",
        change:
          "Open a wedge at the centre back, then take the extra shaping into a neck or shoulder dart.",
        amountNote: "At the centre back, tapering to nothing at the armhole.",
      },
      zh: {
        title: "后领下坠、后摆起吊",
        symptom: "拉纹从后背上部斜向两侧，后下摆向上吊起。",
        cause: "可能是后背上部的中间长度不足。",
        test: "在后背上部两袖窿之间横向剪开，让它自然张开。",
        change: "在后中线拉展出楔形量，多出的量收进领省或肩省。",
        amountNote: "后中线处的量，向袖窿顺至零。",
      },
    },
  },
  {
    id: "backNarrow",
    area: "back",
    garmentParts: ["bodice"],
    startingAmount: { cm: 0.6, in: 0.25 },
    confusedWith: ["shoulderSeamShort", "sleeveNarrow", "armholeDeep"],
    searchTerms: "broad back adjustment shoulder blades reach 背宽不足",
    text: {
      en: {
        title: "Tight across the upper back",
        symptom: "Taut horizontal lines cross the back, most of all when reaching forward.",
        cause: "The back may be too narrow between the armholes.",
        test: "Slash down over each shoulder blade, reach forward and measure the openings.",
        change:
          "Widen the back below the shoulder and redraw the armhole. Keep the shoulder seam as it is.",
        amountNote: "On each side.",
      },
      zh: {
        title: "后背横向绷紧",
        symptom: "后背有绷紧的横纹，向前伸臂时更明显。",
        cause: "可能是背宽不足。",
        test: "在两侧肩胛骨处竖向剪开，向前伸臂，量出张开的量。",
        change: "在肩线以下加宽后片并画顺袖窿，肩线长度不变。",
        amountNote: "每侧增加的量。",
      },
    },
  },
  {
    id: "backWaistPooling",
    area: "back",
    garmentParts: ["bodice"],
    startingAmount: { cm: 1.3, in: 0.5 },
    confusedWith: ["hipStrain", "waistSeamHeight"],
    searchTerms: "swayback sway back adjustment wrinkles lower back 塌腰",
    text: {
      en: {
        title: "Fabric pools at the back waist",
        symptom: "Loose horizontal folds gather above the back waist.",
        cause: "The centre back may be too long, or a tight hip may be pushing the garment up.",
        test: "Open the side seams at the hip first. If the folds stay, pin them out as a wedge.",
        change: "Fold out the wedge at the centre back and true the seam and the grainline.",
        amountNote: "At the centre back, tapering to nothing at the sides.",
      },
      zh: {
        title: "后腰堆量",
        symptom: "后腰上方堆着松的横褶。",
        cause: "可能是后中线太长，也可能是臀围太紧把衣服顶了上去。",
        test: "先拆开臀部的侧缝。如果横褶还在，再把它别成楔形。",
        change: "在后中线折叠去掉楔形量，修正缝线和布纹线。",
        amountNote: "后中线处的量，向侧缝顺至零。",
      },
    },
  },
];
