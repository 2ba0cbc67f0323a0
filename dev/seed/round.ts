import type { FlueType, VisitType } from '@fluebook/contract';

const appliance = (
  location: string,
  type: string,
  make: string,
  model: string,
  flue_type: FlueType,
) => ({
  location,
  type,
  make,
  model,
  flue_type,
});

const combi = appliance(
  'Kitchen',
  'Combi boiler',
  'Calder',
  'C30',
  'room_sealed',
);
const systemBoiler = appliance(
  'Cellar',
  'System boiler',
  'Wharfe',
  'S24',
  'room_sealed',
);
const fire = appliance('Living room', 'Gas fire', 'Embsay', 'Inset 16', 'open');
const hob = appliance('Kitchen', 'Hob', 'Nidd', 'H4', 'flueless');

interface Call {
  who: string;
  where: [
    street: string,
    town: string,
    postcode: string,
    lat: number,
    lng: number,
  ];
  type: VisitType;
  purpose: string;
  notes?: string;
  noEmail?: true;
  appliances: (typeof combi)[];
}

/** Made-up people and streets, in and around Leeds. */
export const calls: Call[] = [
  {
    who: 'Helen Ashdown',
    where: ['27 Tenter Mount', 'Leeds', 'LS6 2AB', 53.8195, -1.5702],
    type: 'gas_safety',
    purpose: "Landlord's annual check.",
    notes:
      'Tenant. The landlord is Kirkgate Lettings, 3 Cloth Row, Leeds LS2 7DJ.',
    appliances: [combi, hob],
  },
  {
    who: 'Adaeze Okoro',
    where: ['14 Fuller Terrace', 'Leeds', 'LS8 1NT', 53.8305, -1.5094],
    type: 'repair',
    purpose: 'No hot water. The boiler shows a fault code.',
    notes: 'Park at the rear. Dog in the garden.',
    appliances: [combi],
  },
  {
    who: 'Siân Pritchard',
    where: ['3 Carder Croft', 'Leeds', 'LS17 6PZ', 53.8478, -1.5331],
    type: 'service',
    purpose: 'Annual service of the boiler and the fire.',
    notes: 'Hard of hearing, so knock loudly and wait.',
    noEmail: true,
    appliances: [systemBoiler, fire],
  },
  {
    who: 'Łukasz Nowak',
    where: ['88 Spindle Lane', 'Shipley', 'BD18 3LA', 53.8381, -1.7889],
    type: 'install',
    purpose: 'Fit a new combi boiler. It has been delivered.',
    appliances: [],
  },
  {
    who: 'Graham Hale',
    where: ['5 Bobbin Court', 'Leeds', 'LS12 4RT', 53.7869, -1.5921],
    type: 'service',
    purpose: 'Annual boiler service.',
    appliances: [combi],
  },
  {
    who: 'Nasreen Iqbal',
    where: ['41 Weft Avenue', 'Pudsey', 'LS28 7LD', 53.7972, -1.6631],
    type: 'repair',
    purpose: 'The pressure drops overnight.',
    notes: 'Ring when you set off.',
    appliances: [systemBoiler],
  },
  {
    who: 'Orla Fitzgerald-Whitlow',
    where: ['9 Dyehouse Fold', 'Horsforth', 'LS18 5BL', 53.8372, -1.6388],
    type: 'other',
    purpose: 'Quote for moving the boiler to the loft.',
    appliances: [combi],
  },
];
