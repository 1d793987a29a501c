import { adminRoutes } from './adminRoutes';
import { alertRoutes } from './alertRoutes';
import { callRoutes } from './callRoutes';
import { deviceRoutes } from './deviceRoutes';
import { mediaRoutes } from './mediaRoutes';
import { monitorRoutes } from './monitorRoutes';
import { peopleRoutes } from './peopleRoutes';
import { pushRoutes } from './pushRoutes';
import { settingsRoutes } from './settingsRoutes';

/** The screens of a signed-in member, by route name. */
export const memberRoutes = {
  ...adminRoutes,
  ...alertRoutes,
  ...callRoutes,
  ...deviceRoutes,
  ...mediaRoutes,
  ...monitorRoutes,
  ...peopleRoutes,
  ...pushRoutes,
  ...settingsRoutes,
};
