import { account } from "./account";
import { admin } from "./admin";
import { checklists } from "./checklists";
import { conversion } from "./conversion";
import { dailyLogs } from "./dailyLogs";
import { drawings } from "./drawings";
import { editor } from "./editor";
import { general } from "./general";
import { history } from "./history";
import { mail } from "./mail";
import { mapView } from "./mapView";
import { maps } from "./maps";
import { modelView } from "./modelView";
import { models } from "./models";
import { more } from "./more";
import { photos } from "./photos";
import { projects } from "./projects";
import { reports } from "./reports";
import { reviews } from "./reviews";
import { rules } from "./rules";
import { server } from "./server";
import { siteWalks } from "./siteWalks";
import { sync } from "./sync";
import { tasks } from "./tasks";
import { viewer } from "./viewer";
import { words } from "./words";

export const en = {
  account,
  admin,
  checklists,
  conversion,
  dailyLogs,
  drawings,
  editor,
  general,
  history,
  mail,
  mapView,
  maps,
  modelView,
  models,
  more,
  photos,
  projects,
  reports,
  reviews,
  rules,
  server,
  siteWalks,
  sync,
  tasks,
  viewer,
  words,
};
