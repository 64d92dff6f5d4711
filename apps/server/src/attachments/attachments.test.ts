import * as api from '@fam/domain/api/attachments';
import { LIMITS } from '@fam/domain/limits';
import { beforeEach, expect, test } from 'vitest';
import type { Company } from '../testing/company';
import { describeServer } from '../testing/engines';

// Each type is known by its first bytes.
const fileOf = (start: string, size: number) =>
  Buffer.concat([Buffer.from(start, 'latin1'), Buffer.alloc(size - start.length, 0xc3)]);
const jpeg = (size = 300) => fileOf('\xff\xd8\xff\xe0', size);
const pdf = (size = 300) => fileOf('%PDF-1.7\n', size);

describeServer('attachments', (server) => {
  let company: Company;
  let asset;
  beforeEach(async () => {
    company = await server.company();
    asset = await company.addAsset();
  });

  const add = (name: string, bytes: Buffer, { by = company.manager, thumbnail = undefined } = {}) =>
    by.attempt(api.addAttachment, {
      params: asset,
      body: { name, data: bytes.toString('base64'), thumbnail: thumbnail?.toString('base64') },
    });
  const remove = ({ id }, by = company.manager) =>
    by.attempt(api.removeAttachment, { params: { id: asset.id, attachmentId: id } });
  const list = async () => (await company.viewer.call(api.listAttachments, { params: asset })).items;
  const download = ({ id }, token?: string) =>
    fetch(`${server.url}/attachments/${id}/content`, {
      headers: token ? { authorization: `Bearer ${token}` } : {},
    });

  test('a file of the largest size comes back byte for byte, to members only', async () => {
    const manual = pdf(LIMITS.attachmentBytes);
    const { body: added } = await add('Manual "Ü"; x=\r\n(1).pdf', manual);
    expect(await list()).toEqual([added]);

    const response = await download(added, company.viewer.token);
    expect(Buffer.from(await response.arrayBuffer()).equals(manual)).toBe(true);
    expect(Object.fromEntries(response.headers)).toMatchObject({
      'content-type': 'application/pdf',
      'content-disposition': "attachment; filename*=UTF-8''Manual%20%22%C3%9C%22%3B%20x%3D%0D%0A%281%29.pdf",
      'content-security-policy': "default-src 'none'; sandbox",
      'x-content-type-options': 'nosniff',
      'cache-control': 'no-store',
    });
    expect((await download(added)).status).toBe(401);
    expect((await download(added, (await server.company()).admin.token)).status).toBe(404);
  });

  test('the content decides the type, whatever the name says', async () => {
    expect((await add('scan.html', jpeg())).body).toMatchObject({
      name: 'scan.html.jpg',
      contentType: 'image/jpeg',
    });
    const page = Buffer.from('<svg xmlns="http://www.w3.org/2000/svg"><script>alert(1)</script></svg>');
    for (const bytes of [page, fileOf('GIF89a', 300), Buffer.from('\x89PNG\r\n\x1a\n', 'latin1')])
      expect(await add('photo.jpg', bytes)).toMatchObject({
        status: 400,
        body: { field: 'data', message: expect.stringContaining('photo.jpg is not a JPEG') },
      });
    expect((await add('photo.jpg', jpeg(), { thumbnail: page })).body.field).toBe('thumbnail');
    const garbled = await company.manager.attempt(api.addAttachment, {
      params: asset,
      body: { name: 'a', data: 'not base64!!' },
    });
    expect(garbled.body.message).toBe('The file is not base64.');
    expect(await list()).toHaveLength(1);
  });

  test('the first photo is the picture, and no photo makes an edit stale', async () => {
    await add('invoice.pdf', pdf());
    const { body: front } = await add('front.jpg', jpeg());
    const { body: back } = await add('back.jpg', jpeg());
    expect(await company.readAsset(asset.id)).toMatchObject({ pictureId: front.id, version: 1 });
    expect((await remove(front)).body.pictureId).toBe(back.id);
    expect((await remove(back)).body).toMatchObject({ pictureId: null, version: 1 });
    expect((await download(front, company.admin.token)).status).toBe(404);
  });

  test('a thumbnail is never a large photo', async () => {
    const thumbnailOf = async ({ body: params }) =>
      (await company.viewer.call(api.getThumbnail, { params })).dataUri;
    const small = `data:image/jpeg;base64,${jpeg().toString('base64')}`;
    expect(await thumbnailOf(await add('a.jpg', jpeg(200_000), { thumbnail: jpeg() }))).toBe(small);
    expect(await thumbnailOf(await add('b.jpg', jpeg()))).toBe(small);
    expect(await thumbnailOf(await add('c.jpg', jpeg(200_000)))).toBeNull();
    expect((await add('d.jpg', jpeg(), { thumbnail: jpeg(200_000) })).status).toBe(413);
  });

  test('a technician adds photos, and nothing else', async () => {
    const by = company.technician;
    const photo = await add('leak.jpg', jpeg(), { by });
    expect(photo.status).toBe(201);
    expect((await add('leak.jpg', pdf(), { by })).status).toBe(403);
    expect((await remove(photo.body, by)).status).toBe(403);
    expect((await add('leak.jpg', jpeg(), { by: company.auditor })).status).toBe(403);
  });

  test('the limits on size and count hold, under simultaneous uploads too', async () => {
    expect(await add('big.pdf', pdf(LIMITS.attachmentBytes + 1))).toMatchObject({
      status: 413,
      body: { message: 'big.pdf is 10.1 MB, and the limit is 10 MB.' },
    });
    const answers = await Promise.all(Array.from({ length: 22 }, () => add('photo.jpg', jpeg())));
    expect(answers.filter(({ status }) => status === 400)).toHaveLength(2);
    expect(await list()).toHaveLength(LIMITS.attachmentsPerAsset);
  });

  test("one asset's attachment cannot be removed through another", async () => {
    const { body: photo } = await add('front.jpg', jpeg());
    asset = await company.addAsset();
    expect((await remove(photo)).status).toBe(404);
  });
});
