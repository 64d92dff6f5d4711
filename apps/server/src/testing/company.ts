import { createAsset, getAsset } from '@fam/domain/api/assets';
import { getAccount } from '@fam/domain/api/auth';
import { createOrganization } from '@fam/domain/api/organizations';
import type { Member } from '@fam/domain/people/records';
import { type Role, ROLES } from '@fam/domain/roles';
import { enrol, signInDirectly } from '../auth/enrol';
import { newId } from '../ids';
import type { Services } from '../services';
import { commitWrite } from '../writes/commit';
import { type Client, clientOf } from './client';

export type Person = Client & { member: Member; email: string };

export async function createCompany(services: Services, url: string, organization = {}) {
  const domain = `${newId().slice(-10)}.example`;
  const founder = clientOf(url, (await signInDirectly(services, `admin@${domain}`)).token);
  const org = await founder.call(createOrganization, {
    body: { name: 'Acme Works', currency: 'USD', fiscalStartMonth: 1, timeZone: 'UTC', ...organization },
  });
  const [{ organization: _, ...member }] = (await founder.call(getAccount)).members;

  async function addMember(role: Role, name: string = role): Promise<Person> {
    const joined = await enrol(services, org.id, `${name}@${domain}`, role);
    return { ...clientOf(url, joined.token), member: joined.member, email: joined.member.email };
  }
  const people = { admin: { ...founder, member, email: member.email } } as Record<Role, Person>;
  for (const role of ROLES) people[role] ??= await addMember(role);

  async function addEntry(table: 'locations' | 'departments' | 'categories', fields: any): Promise<any> {
    const entry = { id: newId(), orgId: org.id, archived: 0, nameKey: fields.name.toLowerCase(), ...fields };
    await commitWrite(services, member, async (write) => {
      await write.db.insertInto(table).values(entry).execute();
      write.touchReferences();
    });
    return entry;
  }
  const location = await addEntry('locations', { name: 'Plant' });
  const department = await addEntry('departments', { name: 'Production' });
  const category = await addEntry('categories', { name: 'Machinery', defaultLifeMonths: 60 });

  let tags = 0;
  /** A valid body for POST /assets. */
  const assetBody = (fields = {}) => ({
    tag: `A-${String(++tags).padStart(4, '0')}`,
    name: 'Lathe',
    categoryId: category.id,
    locationId: location.id,
    departmentId: department.id,
    purchaseDate: '2024-01-15',
    cost: '12000',
    salvageValue: '2000',
    usefulLifeMonths: 60,
    ...fields,
  });

  return {
    org,
    ...people,
    location,
    department,
    category,
    addMember,
    addEntry,
    assetBody,
    addAsset: (fields = {}) => founder.call(createAsset, { body: assetBody(fields) }),
    readAsset: (id: string, asOf?: string) => founder.call(getAsset, { params: { id }, query: { asOf } }),
  };
}

export type Company = Awaited<ReturnType<typeof createCompany>>;
