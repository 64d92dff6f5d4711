import { z } from 'zod';
import type { Books } from '../books';
import { dayIn } from '../day';
import { ROLES } from '../roles';

export const organizationRecord = z.object({
  id: z.string(),
  name: z.string(),
  currency: z.string(),
  fiscalStartMonth: z.number(),
  timeZone: z.string(),
  closedThrough: z.string().nullable(),
  createdAt: z.string(),
});

export const memberRecord = z.object({
  id: z.string(),
  orgId: z.string(),
  userId: z.string().nullable(),
  email: z.string(),
  role: z.enum(ROLES),
  status: z.enum(['invited', 'active', 'removed']),
});

export const membershipRecord = memberRecord.extend({ organization: organizationRecord });

export type Organization = z.output<typeof organizationRecord>;
export type Member = z.output<typeof memberRecord>;
export type Membership = z.output<typeof membershipRecord>;

export const booksOf = ({ currency, closedThrough, timeZone }: Organization, now: Date): Books => ({
  currency,
  closedThrough,
  today: dayIn(timeZone, now),
});
