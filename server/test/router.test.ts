import { once } from 'node:events';
import { createServer } from 'node:http';
import { afterAll, expect, test } from 'vitest';
import { stackForFile } from '../../test/support/stackForFile';

// Answers as OSRM's HTTP documentation says that it does.
let answer;
const asked = [];
const osrm = createServer((request, response) => {
  asked.push(request.url);
  answer(response);
});
await once(osrm.listen(0, '127.0.0.1'), 'listening');
afterAll(() => osrm.close().closeAllConnections());

const json = (status, body) => response =>
  response.writeHead(status).end(JSON.stringify(body));

const stack = await stackForFile({
  env: { ROUTER_URL: `http://127.0.0.1:${osrm.address().port}/` },
});
const { api, job } = await stack.engineerWithJob();
const route = async from =>
  (await api.post(`/jobs/${job.id}/route`, from)).body;

test('the route and estimate come from the router, which takes longitude first', async () => {
  const geometry = {
    type: 'LineString',
    coordinates: [
      [0, 51.48],
      [-1.5094, 53.8305],
    ],
  };
  answer = json(200, {
    code: 'Ok',
    routes: [{ duration: 12_601.4, distance: 320_000, geometry, legs: [] }],
    waypoints: [],
  });

  expect(await route({ lat: 51.48, lng: 1e-7 })).toEqual({
    line: [
      { lat: 51.48, lng: 0 },
      { lat: 53.8305, lng: -1.5094 },
    ],
    etaMinutes: 211,
    approximate: false,
  });
  expect(asked.at(-1)).toBe(
    '/route/v1/driving/0.000000,51.480000;-1.509400,53.830500?overview=simplified&geometries=geojson',
  );
});

test.each([
  ...['NoRoute', 'NoSegment', 'InvalidQuery', 'TooBig'].map(code => [
    code,
    json(400, { code, message: 'Near 53.8067' }),
  ]),
  ['no routes', json(200, { code: 'Ok', routes: [] })],
  ['a proxy’s page', response => response.writeHead(502).end('<html>53.8067')],
  ['a cut connection', response => response.destroy()],
  ['silence', () => {}],
])(
  '%s from the router gives the labelled approximation',
  async (_, failure) => {
    answer = failure;
    expect(await route({ lat: 53.8067, lng: -1.5812 })).toMatchObject({
      etaMinutes: 14,
      approximate: true,
      line: [{ lat: 53.8067 }, { lat: 53.8305 }],
    });
    expect(stack.logLines.join()).not.toContain('53.8067');
  },
);
