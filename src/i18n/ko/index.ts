import type { Catalogue } from "../catalogue";
import { background } from "./background";
import { calls } from "./calls";
import { chat } from "./chat";
import { common } from "./common";
import { connections } from "./connections";
import { discovery } from "./discovery";
import { files } from "./files";
import { library } from "./library";
import { onboarding } from "./onboarding";
import { pets } from "./pets";
import { sessions } from "./sessions";
import { settings } from "./settings";
import { sharing } from "./sharing";

export const ko: Catalogue = {
  background,
  calls,
  chat,
  common,
  connections,
  discovery,
  files,
  library,
  onboarding,
  pets,
  sessions,
  settings,
  sharing,
};
