import type { Books } from '@fam/domain/books';
import { type Day, dayIn } from '@fam/domain/day';
import { formatMoney, type Minor } from '@fam/domain/money';
import type { Member, Membership, Organization } from '@fam/domain/people/records';
import { can, type Permission } from '@fam/domain/roles';
import { createContext, type ReactNode, use, useMemo, useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

interface OpenOrganization {
  organization: Organization;
  member: Member;
  /** In the organization's time zone. It moves on at midnight there. */
  today: Day;
  books: Books;
  can: (permission: Permission) => boolean;
  /** A decimal string, or a count of minor units, for people to read. */
  money: (amount: string | Minor | bigint) => string;
}

const OrganizationContext = createContext<OpenOrganization | null>(null);

export function useOrganization(): OpenOrganization {
  const value = use(OrganizationContext);
  if (!value) throw new Error('useOrganization needs an OrganizationProvider above it.');
  return value;
}

const MINUTE = 60_000;

// Every time zone's midnight falls on a whole minute. Timers stop in the background, hence the listener.
function onEachMinute(notify: () => void) {
  let timer: ReturnType<typeof setTimeout>;
  const tick = () => {
    timer = setTimeout(tick, MINUTE - (Date.now() % MINUTE));
    notify();
  };
  tick();
  const foreground = AppState.addEventListener('change', notify);
  return () => {
    clearTimeout(timer);
    foreground.remove();
  };
}

export function OrganizationProvider({
  membership,
  children,
}: {
  membership: Membership;
  children: ReactNode;
}) {
  const today = useSyncExternalStore(onEachMinute, () => dayIn(membership.organization.timeZone, new Date()));
  const value = useMemo((): OpenOrganization => {
    const { organization, ...member } = membership;
    const { currency, closedThrough } = organization;
    return {
      organization,
      member,
      today,
      books: { currency, closedThrough, today },
      can: (permission) => can(member.role, permission),
      money: (amount) => formatMoney(amount, currency),
    };
  }, [membership, today]);
  return <OrganizationContext value={value}>{children}</OrganizationContext>;
}
