import { accountHandlers } from './accountHandlers';
import { billingHandlers } from './billingHandlers';
import { radioHandlers } from './radioHandlers';
import { revealHandlers } from './revealHandlers';
import { roomHandlers } from './roomHandlers';
import { turnHandlers } from './turnHandlers';
import { userHandlers } from './userHandlers';

export const defaultHandlers = [
  ...userHandlers,
  ...accountHandlers,
  ...roomHandlers,
  ...turnHandlers,
  ...revealHandlers,
  ...radioHandlers,
  ...billingHandlers,
];
