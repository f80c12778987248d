import type { en } from "../en";
import type { Translation } from "../Translation";
import { alterations } from "./alterations";
import { backup } from "./backup";
import { cards } from "./cards";
import { common } from "./common";
import { compare } from "./compare";
import { dictation } from "./dictation";
import { finalNotes } from "./finalNotes";
import { fitGuide } from "./fitGuide";
import { fittings } from "./fittings";
import { issues } from "./issues";
import { launch } from "./launch";
import { photos } from "./photos";
import { projectCopy } from "./projectCopy";
import { projects } from "./projects";
import { reviews } from "./reviews";
import { settings } from "./settings";
import { validation } from "./validation";
import { vocabulary } from "./vocabulary";

export const zh: Translation<typeof en> = {
  alterations,
  backup,
  cards,
  common,
  compare,
  dictation,
  finalNotes,
  fitGuide,
  fittings,
  issues,
  launch,
  photos,
  projectCopy,
  projects,
  reviews,
  settings,
  validation,
  vocabulary,
};
