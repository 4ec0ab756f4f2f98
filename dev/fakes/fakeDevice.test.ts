import axios from 'axios';
import { once } from 'node:events';
import { createServer } from 'node:http';
import { createFakeDevice } from '.';
import { createHold, dropResponse, respondWith } from './interceptors';

let server;
let baseURL;
let receivedRequests;

beforeEach(async () => {
  receivedRequests = [];
  server = createServer((request, response) => {
    receivedRequests.push(request);
    request.resume().on('end', () => response.end('{}'));
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  baseURL = `http://127.0.0.1:${server.address().port}`;
});

afterEach(() => {
  server.close();
  server.closeAllConnections();
});

const createClient = (device) => axios.create({ baseURL, adapter: device.network.httpAdapter });

describe('restart', () => {
  it('keeps finished writes', async () => {
    const device = createFakeDevice();
    await device.storage.openStore('user').setMany({ key: 'value' });

    const values = await device.restart().storage.openStore('user').getMany(['key']);

    expect(values).toEqual({ key: 'value' });
  });

  it('discards pending writes', async () => {
    const device = createFakeDevice();
    device.storage.openStore('user').setMany({ key: 'value' });

    const values = await device.restart().storage.openStore('user').getMany(['key']);

    expect(values).toEqual({ key: null });
  });

  it('never sends a request that the killed launch had pending', async () => {
    const device = createFakeDevice();
    const hold = createHold('request');
    device.network.addInterceptor(hold.interceptor);
    createClient(device).get('/old');
    await hold.reached;

    const nextDevice = device.restart();
    hold.release();
    await createClient(nextDevice).get('/new');

    expect(receivedRequests.map(({ url }) => url)).toEqual(['/new']);
  });
});

describe('network', () => {
  it('fails a request in flight when the phone goes offline', async () => {
    const device = createFakeDevice();
    const hold = createHold('response');
    device.network.addInterceptor(hold.interceptor);
    const response = createClient(device).get('/');
    await hold.reached;

    device.network.setOnline(false);

    await expect(response).rejects.toMatchObject({ code: 'ERR_NETWORK' });
  });

  it('delivers a request whose response is dropped', async () => {
    const device = createFakeDevice();
    device.network.addInterceptor(dropResponse);

    await expect(createClient(device).get('/')).rejects.toMatchObject({ code: 'ERR_NETWORK' });

    expect(receivedRequests).toHaveLength(1);
  });

  it('intercepts only the first maxCount matching requests', async () => {
    const device = createFakeDevice();
    device.network.addInterceptor(respondWith(500), { match: /^PUT /, maxCount: 1 });
    const client = createClient(device);
    const config = { validateStatus: () => true };

    const responses = [
      await client.get('/', config),
      await client.put('/', null, config),
      await client.put('/', null, config),
    ];

    expect(responses.map(({ status }) => status)).toEqual([200, 500, 200]);
  });

  it('uploads a photo as multipart form data', async () => {
    const device = createFakeDevice();
    await device.files.importFile(device.files.createTemporaryPhoto(), 'photos/a.jpg');
    const form = await device.files.createUploadForm('photo', 'photos/a.jpg');

    await createClient(device).post('/media', form, { onUploadProgress() {} });

    expect(receivedRequests[0].headers['content-type']).toMatch(/^multipart\/form-data; boundary=/);
  });
});

it('refuses a stored value over 2 MB', async () => {
  const store = createFakeDevice().storage.openStore('user');

  await expect(store.setMany({ key: 'é'.repeat(1_100_000) })).rejects.toThrow('Row too big');
});
