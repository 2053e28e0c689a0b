import { CLEAN_WATER } from './cleanWater';
import { COAST_SANITATION } from './coastSanitation';
import { DRYLAND_FARMING } from './drylandFarming';

export type { DemoProject, DemoTeam, TemplateName } from './demoProject';

/** Each team's tasks are in date order: the first are completed and the last are drafts. */
export const DEMO_PROJECTS = [CLEAN_WATER, DRYLAND_FARMING, COAST_SANITATION];
