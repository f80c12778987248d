import type { en } from "../en";
import type { Translation } from "../Translation";
import { common } from "./common";
import { fittings } from "./fittings";
import { launch } from "./launch";
import { photos } from "./photos";
import { projects } from "./projects";
import { reviews } from "./reviews";
import { validation } from "./validation";
import { vocabulary } from "./vocabulary";

export const zh: Translation<typeof en> = {
  common,
  fittings,
  launch,
  photos,
  projects,
  reviews,
  validation,
  vocabulary,
};
