import { authRoutes } from '../auth/routes.js';
import { billingRoutes } from '../billing/routes.js';
import { creditRoutes } from '../credits/routes.js';
import { mediaRoutes } from '../media/routes.js';
import { monitoringRoutes } from '../metrics/routes.js';
import { notificationRoutes } from '../notifications/routes.js';
import { radioRoutes } from '../radio/routes.js';
import { reportRoutes } from '../reports/routes.js';
import { revealRoutes } from '../reveals/routes.js';
import { roomRoutes } from '../rooms/routes.js';
import { sharingRoutes } from '../sharing/routes.js';
import { turnRoutes } from '../turns/routes.js';
import { userRoutes } from '../users/routes.js';
import type { Route } from './route.js';

/** Express matches in order, so the most frequent routes come first. */
export const routeTable: Route[] = [
  ...turnRoutes,
  ...roomRoutes,
  ...revealRoutes,
  ...mediaRoutes,
  ...radioRoutes,
  ...authRoutes,
  ...userRoutes,
  ...creditRoutes,
  ...billingRoutes,
  ...notificationRoutes,
  ...reportRoutes,
  ...sharingRoutes,
  ...monitoringRoutes,
];
