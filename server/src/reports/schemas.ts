import { z } from 'zod';
import { reportReason, reportTargetType } from './tables.js';

export const reportRequestSchema = z
  .object({
    targetType: z.enum(reportTargetType.enumValues),
    targetId: z.uuid().describe('The id of the sentence or track, or of the room for the others.'),
    reason: z.enum(reportReason.enumValues),
  })
  .meta({ id: 'ReportRequest' });

export const blockSchema = z
  .object({ id: z.uuid(), displayName: z.string(), createdAt: z.iso.datetime() })
  .meta({ id: 'Block' });

export type ReportRequest = z.infer<typeof reportRequestSchema>;
export type Block = z.infer<typeof blockSchema>;
