import type { ActivityStatus } from '@waypost/domain';
import { z } from 'zod';
import {
  calendarDateSchema,
  idSchema,
  timestampSchema,
} from '../../http/schemas';
import { projectSchema } from './schemas';

const statusCountsSchema = z.object({
  draft: z.int(),
  released: z.int(),
  in_progress: z.int(),
  completion_requested: z.int(),
  completed: z.int(),
} satisfies Record<ActivityStatus, z.ZodInt>);

const progressSchema = z
  .object({
    statusCounts: statusCountsSchema,
    plannedHours: z.number().nullable(),
    loggedMinutes: z.int().describe('On activities that have planned hours'),
    unplannedLoggedMinutes: z.int().describe('On the other activities'),
  })
  .meta({ id: 'ProjectProgress' });

export const projectWithProgressSchema = projectSchema
  .extend({ progress: progressSchema })
  .meta({ id: 'ProjectWithProgress' });

export const projectOverviewSchema = z
  .object({
    project: projectWithProgressSchema,
    weeks: z
      .array(
        z.object({
          startDate: calendarDateSchema,
          statusCounts: statusCountsSchema,
        }),
      )
      .describe('The weeks in which an activity starts, each from Monday'),
    latestUpdates: z.array(
      z.object({
        id: idSchema,
        activityId: idSchema,
        activityTitle: z.string(),
        authorName: z.string(),
        body: z.string(),
        attachmentCount: z.int(),
        createdAt: timestampSchema,
      }),
    ),
  })
  .meta({ id: 'ProjectOverview' });

export const onboardingSchema = z.object({
  hasProject: z.boolean(),
  hasTeam: z.boolean(),
  hasActivity: z.boolean(),
  hasReleasedActivity: z.boolean(),
  hasAccessCode: z.boolean(),
});

export type Onboarding = z.output<typeof onboardingSchema>;
