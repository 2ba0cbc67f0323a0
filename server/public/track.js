/* eslint-env browser */
/* global L */

/** @typedef {import('../src/features/travel/page').TrackingView} View */

const POLL_MS = 15_000;

/** @param {string} id */
const element = id => /** @type {HTMLElement} */ (document.getElementById(id));

function createMap() {
  // It follows the journey by itself, and must not trap a thumb that is scrolling the page.
  const map = L.map('map', {
    attributionControl: false,
    zoomControl: false,
    dragging: false,
    keyboard: false,
    scrollWheelZoom: false,
  });
  const { tiles } = element('map').dataset;
  if (tiles) {
    // A tile host learns our origin, never this page's address.
    L.tileLayer(tiles, { referrerPolicy: 'strict-origin' }).addTo(map);
  }
  return map;
}

/**
 * @param {string} kind
 * @param {string} name
 * @param {L.Direction} direction
 */
function createMarker(kind, name, direction) {
  const icon = L.divIcon({ className: `marker ${kind}`, iconSize: [24, 24] });
  // Leaflet would read a string as HTML.
  const label = Object.assign(document.createElement('span'), {
    textContent: name,
  });
  return L.marker([0, 0], {
    icon,
    interactive: false,
    keyboard: false,
  }).bindTooltip(label, {
    permanent: true,
    direction,
    offset: [0, direction === 'top' ? -12 : 12],
  });
}

/** @type {{ map: L.Map, home: L.Marker, engineer: L.Marker } | undefined} */
let drawn;

/** @param {View} view */
function drawMap({ firstName = '', destination, lat, lng }) {
  if (!destination) {
    drawn?.engineer.remove();
    return;
  }
  drawn ??= {
    map: createMap(),
    home: createMarker('home', 'You', 'bottom'),
    engineer: createMarker('engineer', firstName, 'top'),
  };
  const { map, home, engineer } = drawn;
  const position =
    lat === undefined || lng === undefined ? undefined : { lat, lng };
  const frame = () =>
    map.fitBounds(L.latLngBounds(destination, position ?? destination), {
      padding: [48, 56],
      maxZoom: 16,
      animate: false,
    });
  frame().off('resize').on('resize', frame);
  home.setLatLng(destination).addTo(map);
  if (position) {
    engineer.setLatLng(position).addTo(map);
  }
}

let shownAt = new Date();

/** @param {View} view */
function show(view) {
  shownAt = new Date();
  element('journey').dataset.state = view.state;
  for (const [id, text] of Object.entries({ ...view.words, connection: '' })) {
    // A screen reader reads out even a rewrite of the same words.
    if (element(id).textContent !== text) {
      element(id).textContent = text;
    }
  }
  drawMap(view);
  if (view.state !== 'expired') {
    const waiting = view.state === 'live' && view.lat === undefined;
    setTimeout(poll, waiting ? POLL_MS / 3 : POLL_MS);
  }
}

async function poll() {
  try {
    const reply = await fetch(`${location.pathname}/position`, {
      // Safari has had this only since version 16.
      signal: AbortSignal.timeout?.(POLL_MS),
    });
    if (!reply.ok) {
      throw new Error(reply.statusText);
    }
    show(await reply.json());
  } catch {
    const time = shownAt.toLocaleTimeString('en-GB', { timeStyle: 'short' });
    element(
      'connection',
    ).textContent = `Reconnecting. This page was last updated at ${time}.`;
    setTimeout(poll, POLL_MS);
  }
}

show(JSON.parse(element('journey').dataset.view ?? ''));
delete element('journey').dataset.view;
